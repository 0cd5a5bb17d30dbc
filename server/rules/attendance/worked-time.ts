import { FULL_DAY_FROM_MIN, LONG_BREAK_OVER_MIN, minutesBeforeBreakOf, NORMAL_DAY_MIN } from '@/shared/api/shifts';
import type { DayPunch } from '@/shared/attendance/shift-day';
import {
  beyond,
  intersect,
  leading,
  lengthOf,
  overlapOf,
  type Span,
  span,
  subtract,
  unite,
} from '@/shared/attendance/spans';
import type { Minute } from '@/shared/company-time';
import { isNonWorking } from './plan';
import { overtimeFollowingShift, shiftMovedBy, type ShiftOwed, shiftOwed } from './shift-owed';
import type { DayPlan } from './types';

const MEAL_MIN = 60;
/** A call-in this short is worked without a meal. */
const NO_MEAL_UP_TO_MIN = 5 * 60;
/** A holiday's first in further than this from the shift's start is a call-in at other hours. */
const OTHER_HOURS_OVER_MIN = 3 * 60;

export interface Work {
  /** The shift that it was measured against. A call-in has none. */
  shift: ShiftOwed | null;
  regular: Span[];
  /** As the time record shows it, which leaves out the threshold. */
  overtime: Span[];
  /** Clocked overtime, by whether an approval covers it. */
  approved: Span[];
  unapproved: Span[];
  /** The minutes at work that came off as the break. */
  breakTaken: Span[];
  lateMin: number;
  undertimeMin: number;
  /** Time clocked out, between the first in and the last out and inside the shift. */
  gapMin: number;
}

/** Grace is a gate: past it, every minute counts. Suspended time is never lateness. */
export function lateMinutes(plan: DayPlan, start: Minute, firstIn: Minute, suspended: Span[]) {
  const minutes = firstIn - start - overlapOf(suspended, start, firstIn);
  return minutes > plan.terms.graceMin ? minutes : 0;
}

export const hasUnpaidGaps = ({ terms, reviews }: DayPlan) =>
  terms.gapsUnpaid || reviews.some(({ decision }) => decision === 'docked');

/** Unpaid gaps count as the break wherever they fall, so only the rest of it comes off the time at work. */
function lessUnpaidGaps({ terms }: DayPlan, { unpaidBreak }: ShiftOwed, present: Span[], gaps: Span[]) {
  if (terms.breakPaid) return { regular: subtract(present, beyond(gaps, terms.breakMin)), breakTaken: [] };
  const atWork = subtract(present, gaps);
  const breakTaken = leading(intersect(atWork, unpaidBreak), terms.breakMin - lengthOf(gaps));
  return { regular: subtract(atWork, breakTaken), breakTaken };
}

function approvalsFor(plan: DayPlan, { moved }: ShiftOwed, afterShift: Span[]) {
  const following = overtimeFollowingShift(plan, moved);
  if (following === plan.approvedOvertime) return following;
  // A call-back was worked at the hours that were filed, and stays there.
  const clockedIn = (approved: Span[]) => lengthOf(intersect(afterShift, approved));
  return clockedIn(plan.approvedOvertime) > clockedIn(following) ? plan.approvedOvertime : following;
}

/** Overtime that merely runs across a meal doesn't claim it. */
export function approvalsOfBreak({ terms, overtimeRequests, approvedOvertime }: DayPlan, { unpaidBreak }: ShiftOwed) {
  if (terms.breakMin > LONG_BREAK_OVER_MIN) return approvedOvertime;
  return unite(
    [],
    overtimeRequests.filter((request) => !subtract([request], unpaidBreak).length),
  );
}

/** A shift is worked from the first in to the last out. */
function measureShift(plan: DayPlan, shift: ShiftOwed, clocked: Span[], suspended: Span[]): Work {
  const { start, end, unpaidBreak } = shift;
  const { graceMin, otThresholdMin } = plan.terms;
  const firstIn = clocked[0]![0];
  const lastOut = clocked.at(-1)![1];
  const lateMin = lateMinutes(plan, start, firstIn, suspended);
  const missedStart = span(start, firstIn);
  const forgiven = lateMin ? [] : firstIn - start <= graceMin ? missedStart : subtract(missedStart, suspended);
  const inShift = span(Math.max(start, firstIn), Math.min(end, lastOut));
  const gaps = clocked.length > 1 ? subtract(inShift, clocked) : [];
  const present = unite(inShift, forgiven);
  const { regular, breakTaken } = hasUnpaidGaps(plan)
    ? lessUnpaidGaps(plan, shift, present, gaps)
    : { regular: subtract(present, unpaidBreak), breakTaken: intersect(present, unpaidBreak) };

  const beforeShift = intersect(clocked, [[-Infinity, start]]);
  const afterShift = intersect(clocked, [[end, Infinity]]);
  const workedBreak = intersect(clocked, breakTaken);
  const approvals = approvalsFor(plan, shift, afterShift);
  const approvedEarlier = approvals.length
    ? [...intersect(beforeShift, approvals), ...intersect(workedBreak, approvalsOfBreak(plan, shift))]
    : [];
  const claimable = [...beforeShift, ...(plan.terms.breakMin > LONG_BREAK_OVER_MIN ? workedBreak : []), ...afterShift];
  return {
    shift,
    regular,
    overtime: [...approvedEarlier, ...intersect(afterShift, [[end + otThresholdMin, Infinity]])],
    approved: [...approvedEarlier, ...intersect(afterShift, approvals)],
    unapproved: subtract(claimable, approvals),
    breakTaken,
    lateMin,
    undertimeMin: lengthOf(subtract(span(lastOut, end), suspended)),
    gapMin: lengthOf(gaps),
  };
}

/** With no hours to keep, only clocked time counts: a day's worth of it is regular, and the rest is overtime. */
function measureCallIn(plan: DayPlan, clocked: Span[]): Work {
  const { terms, regularMinutes, approvedOvertime } = plan;
  const clockedMin = lengthOf(clocked);
  const clockedOutMin = clocked.at(-1)![1] - clocked[0]![0] - clockedMin;
  const mealMin = terms.breakPaid ? 0 : Math.min(terms.breakMin, MEAL_MIN);
  const breakTaken = leading(
    beyond(clocked, minutesBeforeBreakOf(terms)),
    Math.min(mealMin - clockedOutMin, clockedMin - NO_MEAL_UP_TO_MIN),
  );
  const worked = subtract(clocked, breakTaken);
  const regular = leading(worked, regularMinutes < FULL_DAY_FROM_MIN ? NORMAL_DAY_MIN : regularMinutes);
  const extra = subtract(worked, regular);
  return {
    shift: null,
    regular,
    overtime: beyond(extra, terms.otThresholdMin),
    approved: intersect(extra, approvedOvertime),
    unapproved: subtract(extra, approvedOvertime),
    breakTaken,
    lateMin: 0,
    undertimeMin: 0,
    gapMin: 0,
  };
}

/** Sorts a day's clocked time, of which there must be some, into regular time, overtime and the break. */
export function measureWork(plan: DayPlan, punches: DayPunch[], clocked: Span[], suspended: Span[]): Work {
  if (plan.restDay) return measureCallIn(plan, clocked);
  const firstIn = clocked[0]![0];
  const shift = shiftOwed(plan, firstIn);
  const atOtherHours = !plan.approvedOvertime.length && Math.abs(firstIn - shift.start) > OTHER_HOURS_OVER_MIN;
  if (atOtherHours && plan.holidays.some(isNonWorking)) return measureCallIn(plan, clocked);
  const awayInstead =
    punches.every(({ addedBy }) => addedBy === 'ob') && !overlapOf(clocked, plan.start, plan.end + plan.flexMin);
  const kept = awayInstead ? shiftMovedBy(plan, shift.moved + firstIn - shift.start) : shift;
  return measureShift(plan, kept, clocked, suspended);
}
