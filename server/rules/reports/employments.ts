import { type Employment, employmentAfter, employmentOwning, isEmployedIn } from '@/server/rules/employment';
import type { EmployeeFields } from '@/shared/api/employees';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import { formatLongDate } from '@/shared/format';

/**
 * Of a person's employments with one employer, those that a file of these dates and payslips speaks of. The latest to be
 * paid is the last of them, so a rehire changes no file until it has pay in it.
 */
export function employmentsReported<Each extends Employment & { id: string }>(
  employments: Each[],
  dates: DateRange,
  payslips: { employmentId: string }[],
): Each[] {
  const isPaid = ({ id }: Each) => payslips.some(({ employmentId }) => employmentId === id);
  const last = employments.findLast(isPaid) ?? employmentOwning(employments, dates.end);
  const earlier = employments.filter(
    (each) => each.hiredOn < last.hiredOn && (isPaid(each) || isEmployedIn(dates, each)),
  );
  return [...earlier, last];
}

type Job = Pick<EmployeeFields, 'position' | 'employmentStatus'>;
type WithLastJob = Employment & { lastPosition: string | null; lastStatus: Job['employmentStatus'] | null };

/** A person's record has the position and status of their latest employment. An earlier one keeps its own. */
export function jobIn(employment: WithLastJob, employments: Employment[], { position, employmentStatus }: Job): Job {
  if (!employmentAfter(employments, employment)) return { position, employmentStatus };
  return { position: employment.lastPosition ?? position, employmentStatus: employment.lastStatus ?? employmentStatus };
}

/** `from 2 March 2020 to 30 June 2026 and since 2 November 2026`, as they stand at the end of a day. */
export const wordEmployments = (employments: Employment[], date: CalendarDate) =>
  new Intl.ListFormat('en').format(
    employments.map(({ hiredOn, separatedOn }) =>
      separatedOn && separatedOn <= date
        ? `from ${formatLongDate(hiredOn)} to ${formatLongDate(separatedOn)}`
        : `since ${formatLongDate(hiredOn)}`,
    ),
  );
