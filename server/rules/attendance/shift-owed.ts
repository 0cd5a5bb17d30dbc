import { minutesBeforeBreakOf, NORMAL_DAY_MIN } from '@/shared/api/shifts';
import { leading, lengthOf, type Span, span, subtract, unite } from '@/shared/attendance/spans';
import type { Minute } from '@/shared/company-time';
import type { DayPlan } from './types';

/** The minutes of a whole shift that are not overtime. */
export const straightMinutesOf = ({ terms, regularMinutes }: DayPlan) =>
  terms.compressedWeek ? regularMinutes : Math.min(regularMinutes, NORMAL_DAY_MIN);

export interface ShiftOwed {
  start: Minute;
  end: Minute;
  unpaidBreak: Span[];
  /** How far it has moved from the plan. */
  moved: number;
}

/** The shift less any half day of leave, some minutes later than planned. */
export function shiftMovedBy(plan: DayPlan, moved: number): ShiftOwed {
  const start = plan.start + moved;
  const end = plan.end + moved;
  const breakFrom = start + minutesBeforeBreakOf(plan.terms);
  const unpaidBreak = plan.terms.breakPaid ? [] : span(breakFrom, breakFrom + plan.terms.breakMin);
  const whole = { start, end, unpaidBreak, moved };
  // Of two halves, time worked in an unpaid one counts, as it does on a whole day of unpaid leave.
  const half = plan.leaves.find(({ paid }) => paid || plan.leaves.length === 1)?.half;
  if (!half) return whole;
  const regular = subtract(span(start, end), unpaidBreak);
  const firstHalf = leading(regular, Math.floor(lengthOf(regular) / 2));
  return half === 'first'
    ? { ...whole, start: subtract(regular, firstHalf)[0]?.[0] ?? end }
    : { ...whole, end: firstHalf.at(-1)?.[1] ?? start };
}

/** The shift as it is owed on the day. A flexible one moves to the first in, and is at its latest until there is one. */
export function shiftOwed(plan: DayPlan, firstIn: Minute | null): ShiftOwed {
  const planned = shiftMovedBy(plan, 0);
  if (!plan.flexMin) return planned;
  return shiftMovedBy(plan, Math.min(plan.flexMin, Math.max(0, (firstIn ?? Infinity) - planned.start)));
}

/** Approved overtime once a flexible shift has moved: what starts at one of its possible ends moves with it. */
export function overtimeFollowingShift(
  { end, flexMin, approvedOvertime }: Pick<DayPlan, 'end' | 'flexMin' | 'approvedOvertime'>,
  moved: number,
): Span[] {
  const following = flexMin ? approvedOvertime.find(([from]) => from >= end && from <= end + flexMin) : undefined;
  if (!following) return approvedOvertime;
  const others = approvedOvertime.filter((each) => each !== following);
  return unite(others, [[end + moved, end + moved + lengthOf([following])]]);
}
