import type { HolidayType } from '@/shared/api/holidays';
import { codesOf } from '@/shared/collections';

const YEARS = [2025, 2026, 2027];
const everyYear = (day: string) => YEARS.map((year) => `${year}-${day}`);

// 2025: Proclamations 727, 729, 839, 878 and 911. 2026: 1006, 1189 and 1264. 2027: 1427, which leaves the Eids open.
const DATES: Record<HolidayType, Record<string, string[]>> = {
  regular: {
    'New Year’s Day': everyYear('01-01'),
    'Maundy Thursday': ['2025-04-17', '2026-04-02', '2027-03-25'],
    'Good Friday': ['2025-04-18', '2026-04-03', '2027-03-26'],
    'Araw ng Kagitingan': everyYear('04-09'),
    'Eid’l Fitr': ['2025-04-01', '2026-03-20'],
    'Labor Day': everyYear('05-01'),
    'Eid’l Adha': ['2025-06-06', '2026-05-27'],
    'Independence Day': everyYear('06-12'),
    'National Heroes Day': ['2025-08-25', '2026-08-31', '2027-08-30'],
    'Bonifacio Day': everyYear('11-30'),
    'Christmas Day': everyYear('12-25'),
    'Rizal Day': everyYear('12-30'),
  },
  special_non_working: {
    'Chinese New Year': ['2025-01-29', '2026-02-17', '2027-02-06'],
    'Black Saturday': ['2025-04-19', '2026-04-04', '2027-03-27'],
    'Election Day': ['2025-05-12'],
    'Iglesia ni Cristo Anniversary': ['2025-07-27'],
    'Ninoy Aquino Day': everyYear('08-21'),
    'All Saints’ Eve': ['2025-10-31'],
    'All Saints’ Day': everyYear('11-01'),
    'All Souls’ Day': ['2026-11-02', '2027-11-02'],
    'Immaculate Conception': everyYear('12-08'),
    'Christmas Eve': everyYear('12-24'),
    'Last Day of the Year': everyYear('12-31'),
  },
  special_working: { 'EDSA Anniversary': everyYear('02-25') },
};

export const NATIONAL_HOLIDAYS = codesOf(DATES).flatMap((type) =>
  Object.entries(DATES[type]).flatMap(([name, dates]) => dates.map((date) => ({ date, name, type }))),
);
