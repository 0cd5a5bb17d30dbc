import type { RequestType } from '@/shared/api/requests';
import type { Nudge } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { clockOf } from '@/shared/company-time';
import { missedTimes } from '@/shared/missed-times';
import { missingPunchOf, unapprovedOvertimeOf } from './loose-ends';
import type { AttendanceDay } from './types';

interface Filed {
  type: RequestType;
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
}

function nudgeFor(day: AttendanceDay, overtimeExempt: boolean): Nudge | undefined {
  const { date } = day.record;
  if (missingPunchOf(day.record)) return { type: 'missed_punch', date, minutes: 0, ...missedTimes(day.record) };
  const [overtime] = unapprovedOvertimeOf(day, overtimeExempt);
  if (!overtime) return undefined;
  const [from, to] = overtime;
  return { type: 'ot', date, minutes: to - from, timeFrom: clockOf(from), timeTo: clockOf(to) };
}

/** The requests that these days call for and that nobody has filed, latest first. */
export const nudgesFor = (days: AttendanceDay[], filed: Filed[], overtimeExempt: boolean): Nudge[] =>
  days
    .flatMap((day) => nudgeFor(day, overtimeExempt) ?? [])
    .filter(
      ({ type, date }) => !filed.some((each) => each.type === type && each.dateFrom <= date && date <= each.dateTo),
    )
    .reverse();
