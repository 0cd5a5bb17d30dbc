import { punchSequence } from '@/shared/attendance/punch-order';
import { CLOSES_AFTER_END_MIN, type DayPunch, OPENS_BEFORE_START_MIN } from '@/shared/attendance/shift-day';
import { type CalendarDate, type DateRange, isWithin } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { type AttendanceFacts, withNeighbours } from './attendance';
import { planDays } from './plan';
import { recordDay } from './record-day';
import type { DayPlan, DayRecord } from './types';

// Tells a correction from a change of rules, in days that releases 1.0 and 1.1 posted. No day is shown or paid from this.

export type PostedRecord = DayRecord & { byRelease1?: true };

/** As those releases paired, so it must never change. */
export function pairByNearestStart(plans: DayPlan[], accepted: DayPunch[]) {
  const days = plans.map((plan) => ({ plan, punches: [...plan.added] }));
  type Day = (typeof days)[number];
  const firstInOf = ({ punches }: Day) => Math.min(...punches.filter(({ type }) => type === 'in').map(({ at }) => at));
  function holds(day: Day, minute: Minute) {
    const { restDay, start, end, closes } = day.plan;
    const movedEnd = restDay && firstInOf(day) < Infinity ? firstInOf(day) + end - start : end;
    return minute >= start - OPENS_BEFORE_START_MIN && minute <= Math.max(closes, movedEnd + CLOSES_AFTER_END_MIN);
  }

  for (const punch of punchSequence(accepted, [])) {
    const open = days.filter((day) => holds(day, punch.at));
    const distanceOf = ({ plan }: Day) => Math.abs((punch.type === 'in' ? plan.start : plan.end) - punch.at);
    const begun = punch.type === 'out' ? open.findLast((day) => firstInOf(day) < punch.at) : undefined;
    (begun ?? open.sort((a, b) => distanceOf(a) - distanceOf(b))[0])?.punches.push(punch);
  }
  return days.map(({ plan, punches }) => ({ plan, punches: punches.sort((a, b) => a.at - b.at) }));
}

/** All that those releases measured a day from, and the two facts that can be added to it since. */
const groundsOf = (day: DayRecord) =>
  JSON.stringify([
    [day.shift.id, day.shift.start, day.shift.end, day.restDay, day.holidayType],
    [day.firstIn, day.lastOut, day.approvedOtMin, day.leave?.paid, day.leave?.wholeDay],
    [day.suspension, day.reviews.some(({ decision }) => decision === 'docked')],
  ]);

/** The dates that they posted and that nobody has corrected since. The facts must cover `withNeighbours(range)`. */
export function datesStandingAsPosted(
  facts: AttendanceFacts,
  range: DateRange,
  locked: Map<CalendarDate, PostedRecord>,
): Set<CalendarDate> {
  if (![...locked.values()].some(({ byRelease1 }) => byRelease1)) return new Set();
  const standing = pairByNearestStart(planDays(facts, withNeighbours(range)), facts.punches).filter(
    ({ plan, punches }) => {
      const posted = locked.get(plan.date);
      if (!posted?.byRelease1 || !isWithin(plan.date, range)) return false;
      const { record } = recordDay({ plan, punches, strays: [], opens: plan.opens, closes: plan.closes }, Infinity);
      return groundsOf(record) === groundsOf(posted);
    },
  );
  return new Set(standing.map(({ plan }) => plan.date));
}
