import { LONG_BREAK_OVER_MIN } from '@/shared/api/shifts';
import { type Span, span, subtract, unite } from '@/shared/attendance/spans';
import { isUncalled } from './plan';
import { overtimeFollowingShift, type ShiftOwed, shiftOwed } from './shift-owed';
import { suspendedTimeAt } from './suspension';
import type { AttendanceDay, DayPlan } from './types';

/** A split shift is two stays at work. Any other is one, meal and all. */
export const staysOf = ({ terms }: DayPlan, { start, end, unpaidBreak }: ShiftOwed): Span[] =>
  subtract(span(start, end), terms.breakMin > LONG_BREAK_OVER_MIN ? unpaidBreak : []);

/** Leave costs nothing on a day off, but whoever has it is still away. */
export const isOnLeave = ({ plan, record }: AttendanceDay) =>
  plan.workday
    ? Boolean(record.leave?.wholeDay)
    : plan.rostered && plan.requests.some(({ type, half }) => type === 'leave' && !half);

/**
 * When others count on someone to be at work: a workday's shift, one that is rostered on a rest day or holiday, and
 * approved overtime. A flexible shift is taken at its latest.
 */
export function expectedTimeOf(day: AttendanceDay) {
  const { plan, record } = day;
  const available = plan.employed && !isOnLeave(day);
  const hasShift = (plan.workday || plan.rostered) && !isUncalled(day);
  const shift = available && hasShift ? staysOf(plan, shiftOwed(plan, null)) : [];
  const overtime = shift.length ? overtimeFollowingShift(plan, plan.flexMin) : plan.approvedOvertime;
  const planned = available ? unite(shift, overtime) : [];
  const suspended = suspendedTimeAt(plan, record.officeId);
  const hours = day.closed ? [] : subtract(planned, suspended);
  // Overtime before a shift makes nobody late.
  const dueAt = hours.length ? (subtract(shift, suspended)[0] ?? hours[0]!)[0] : undefined;
  return {
    planned,
    suspended,
    hours,
    arrival: dueAt === undefined ? null : { dueAt, lateFrom: dueAt + plan.terms.graceMin + 1 },
  };
}
