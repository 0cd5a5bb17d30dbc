import type { Company } from '@/shared/api/company';
import { addDays, type CalendarDate, daysBetween, monthOf, startOfMonth, wholeMonth, yearOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';

type Employer = Pick<Company, 'name' | 'philhealth'>;

const YEARLY_NOTICE_DAYS = 45;

function pagIbigDay({ name }: Employer) {
  const initial = (name ?? 'A').normalize('NFD').toUpperCase();
  return /^[A-D]/.test(initial) ? 14 : /^[E-L]/.test(initial) ? 19 : /^[M-Q]/.test(initial) ? 24 : 'last';
}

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
      const [following, day] = [monthOf(addDays(wholeMonth(month).end, 1)), MONTHLY[report](employer, month)];
      return { report, month, dueOn: day === 'last' ? wholeMonth(following).end : `${following}-${day}` };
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
        .map(({ on, ...deadline }) => ({ ...deadline, report, year: dueIn - 1, dueOn: `${dueIn}-${on}` }))
        .find(({ dueOn }) => dueOn >= today && daysBetween(today, dueOn) <= YEARLY_NOTICE_DAYS) ?? [],
  );
}
