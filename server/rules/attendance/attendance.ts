import { NEIGHBOURING_DAYS, pairPunches } from '@/shared/attendance/pairing';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { addDays, type DateRange, isWithin } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { withTotals } from './days-from-totals';
import { withDirections } from './inferred-punches';
import { planDays } from './plan';
import { recordDay } from './record-day';
import type { AttendanceDay, ScheduleFacts } from './types';

export interface AttendanceFacts extends ScheduleFacts {
  /** The accepted ones, in time order. */
  punches: DayPunch[];
}

/** Neighbouring days compete for a range's punches, so its facts must reach this far. */
export const withNeighbours = ({ start, end }: DateRange): DateRange => ({
  start: addDays(start, -NEIGHBOURING_DAYS),
  end: addDays(end, NEIGHBOURING_DAYS),
});

/** One employee's days in a range, from facts that cover `withNeighbours(range)`. */
export function computeAttendance(facts: AttendanceFacts, range: DateRange, now: Minute): AttendanceDay[] {
  const plans = planDays(facts, withNeighbours(range));
  const days = pairPunches(plans, withDirections(facts.punches, plans))
    .filter(({ plan }) => isWithin(plan.date, range))
    .map((day) => recordDay(day, now));
  return withTotals(days, facts, now);
}
