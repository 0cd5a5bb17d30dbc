import type { Company } from '@/shared/api/company';
import {
  addDays,
  type CalendarDate,
  daysBetween,
  endOfMonth,
  monthOf,
  startOfMonth,
  weekdayOf,
  wholeMonth,
  yearOf,
} from '@/shared/calendar';
import { codesOf } from '@/shared/collections';

type Employer = Pick<Company, 'name' | 'philhealth'>;

const YEARLY_NOTICE_DAYS = 45;

/** By the employer's initial, and oldest first. `from` is the first month whose savings a schedule applies to. */
const PAG_IBIG_SCHEDULES = [
  {
    from: '1900-01',
    lastDays: [
      [/^[A-D]/, 14],
      [/^[E-L]/, 19],
      [/^[M-Q]/, 24],
    ],
    otherwise: 'last',
  },
  // Circular 499, in force from 21 August 2026.
  {
    from: '2026-08',
    lastDays: [
      [/^[A-F]/, 7],
      [/^[G-N]/, 11],
    ],
    otherwise: 15,
  },
] as const;

function pagIbigDay({ name }: Employer, month: string) {
  const initial = (name ?? 'A').normalize('NFD').toUpperCase();
  const { lastDays, otherwise } = PAG_IBIG_SCHEDULES.findLast(({ from }) => from <= month)!;
  return lastDays.find(([initials]) => initials.test(initial))?.[1] ?? otherwise;
}

/** BIR's annual return is due on Monday when its day falls on a weekend. */
const pastTheWeekend = (date: CalendarDate): CalendarDate =>
  ['sat', 'sun'].includes(weekdayOf(date)) ? pastTheWeekend(addDays(date, 1)) : date;

/** The last day to remit, in the following month. Where the company's details are missing, it is the earliest there is. */
const MONTHLY = {
  bir_1601c: (_, month) => (month.endsWith('-12') ? 15 : 10),
  philhealth: ({ philhealth }) => (/[5-9]$/.test(philhealth ?? '') ? 20 : 15),
  pagibig: pagIbigDay,
  pagibig_loan: pagIbigDay,
  sss: () => 'last',
  sss_loan: () => 'last',
} satisfies Record<string, (employer: Employer, month: string) => number | 'last'>;

const YEARLY = {
  thirteenth_month: [{ on: '01-15' }],
  bir_2316: [
    { on: '01-31', goesTo: 'employees' },
    { on: '02-28', goesTo: 'BIR' },
  ],
  alphalist: [{ on: '01-31' }],
};

/** The next deadline of each monthly remittance. */
export function monthlyDeadlines(today: CalendarDate, employer: Employer) {
  return codesOf(MONTHLY).map((report) => {
    const deadlineFor = (month: string) => {
      const { end } = wholeMonth(month);
      const day = MONTHLY[report](employer, month);
      return { report, month, dueOn: day === 'last' ? endOfMonth(addDays(end, 1)) : addDays(end, day) };
    };
    const forLastMonth = deadlineFor(monthOf(addDays(startOfMonth(today), -1)));
    return forLastMonth.dueOn >= today ? forLastMonth : deadlineFor(monthOf(today));
  });
}

/** The yearly filings whose deadlines are near. */
export function yearlyDeadlines(today: CalendarDate) {
  const dueIn = yearOf(addDays(today, YEARLY_NOTICE_DAYS));
  return codesOf(YEARLY).flatMap(
    (report) =>
      YEARLY[report]
        .map(({ on, ...deadline }) => ({
          ...deadline,
          report,
          year: dueIn - 1,
          dueOn: report === 'alphalist' ? pastTheWeekend(`${dueIn}-${on}`) : `${dueIn}-${on}`,
        }))
        .find(({ dueOn }) => dueOn >= today && daysBetween(today, dueOn) <= YEARLY_NOTICE_DAYS) ?? [],
  );
}
