import type { OpeningBalance } from '@/shared/api/opening-balances';
import { addDays, type CalendarDate, type DateRange, earlierOf, laterOf, yearOf } from '@/shared/calendar';
import { periodsTouching } from '@/shared/pay-calendar';
import type { Cutoff, PaidSpan, Position, TimeSpan, WorkTerms } from './types';

type Calendar = Pick<Cutoff, 'group'>;

const firstUnpaidDay = (position: Position | null) =>
  position?.paidThrough ? addDays(position.paidThrough, 1) : undefined;

function spanIn({ start, end }: DateRange, from: CalendarDate, employee: WorkTerms, { group }: Calendar): TimeSpan {
  const { hiredOn, separatedOn, daysPerYear, punchExempt, overtimeExempt, homeOfficeId } = employee;
  return {
    start: laterOf(start, from),
    end,
    period: { start, end },
    frequency: group.frequency,
    firstPeriodStart: earlierOf(group.firstPeriodStart, start),
    terms: { hiredOn, separatedOn, daysPerYear, punchExempt, overtimeExempt, homeOfficeId },
  };
}

function spansIn(range: DateRange, employee: WorkTerms, calendar: Calendar): TimeSpan[] {
  const employed = {
    start: laterOf(range.start, employee.hiredOn),
    end: earlierOf(range.end, employee.separatedOn ?? range.end),
  };
  return periodsTouching(calendar.group, employed).map((period) => ({
    ...spanIn(period, range.start, employee, calendar),
    end: earlierOf(period.end, range.end),
  }));
}

/** The days of a period that no other pay group has paid. */
export const unpaidSpanOf = (period: DateRange & Calendar, employee: WorkTerms, position: Position | null) =>
  spanIn(period, firstUnpaidDay(position) ?? period.start, employee, period);

/**
 * Days of posted periods that no payslip has paid: those between two pay groups, or those of a joiner who was entered
 * late. Someone hired before the group's first period, or with opening balances, was paid for earlier days elsewhere.
 */
export function missedSpans(
  cutoff: Cutoff,
  employee: WorkTerms,
  position: Position | null,
  openings: OpeningBalance[],
) {
  const { firstPeriodStart } = cutoff.group;
  const paidElsewhere = employee.hiredOn < firstPeriodStart || openings.some(({ periods, basic }) => periods || basic);
  const start = firstUnpaidDay(position) ?? (paidElsewhere ? undefined : firstPeriodStart);
  return start ? spansIn({ start, end: cutoff.postedThrough }, employee, cutoff) : [];
}

/** The days that a hire date, corrected to an earlier one, puts before the first span that was paid. */
export const spansBefore = (first: PaidSpan, employee: WorkTerms, cutoff: Cutoff) =>
  first.terms.hiredOn >= first.start
    ? spansIn({ start: cutoff.group.firstPeriodStart, end: addDays(first.start, -1) }, employee, cutoff)
    : [];

/**
 * A paid span keeps the undated settings that it was paid under, so that a promotion takes no overtime back. It follows
 * corrected hire and separation dates, unless those belong to a later employment.
 */
export function asNowEmployed(
  span: PaidSpan,
  { hiredOn, separatedOn }: WorkTerms,
  position: Position | null,
): PaidSpan {
  const left = position?.settledLeaving;
  const rehired = left && hiredOn > left && span.start <= left;
  return {
    ...span,
    terms: {
      ...span.terms,
      ...(rehired ? { separatedOn: earlierOf(left, span.terms.separatedOn ?? left) } : { hiredOn, separatedOn }),
    },
  };
}

/** The unpaid periods that end in the run's year, at full attendance. */
export function projectedSpans(cutoff: Cutoff, employee: WorkTerms, position: Position | null): TimeSpan[] {
  const range = {
    start: firstUnpaidDay(position) ?? addDays(cutoff.postedThrough, 1),
    end: `${yearOf(cutoff.end)}-12-31`,
  };
  return spansIn(range, { ...employee, punchExempt: true }, cutoff).filter(
    ({ period }) => yearOf(period.end) === yearOf(cutoff.end),
  );
}
