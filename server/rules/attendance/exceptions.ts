import type { Exception } from '@/shared/api/time-records';
import type { DayPunch, PairedDay } from '@/shared/attendance/shift-day';
import { lengthOf, overlapOf, type Span } from '@/shared/attendance/spans';
import type { Minute } from '@/shared/company-time';
import type { DayPlan } from './types';
import { hasUnpaidGaps, type Work } from './worked-time';

/** Two ins or two outs further apart than this hide a punch between them. */
const DOUBLE_PUNCH_OVER_MIN = 60;
const LONG_GAP_PAST_BREAK_MIN = 30;
/** An out that an in follows this soon was the wrong button. */
const SLIP_WITHIN_MIN = 10;

function startsWithLoneOut({ plan, punches }: PairedDay<DayPlan>) {
  if (punches[0]?.type !== 'out') return false;
  const inIndex = punches.findIndex(({ type }) => type === 'in');
  if (inIndex < 0) return true;
  const out = punches[inIndex - 1]!.at;
  return punches[inIndex]!.at - out > SLIP_WITHIN_MIN && (plan.restDay || overlapOf(plan.due, -Infinity, out) > 0);
}

/** A handover ends clocked work as a punch does. What a request adds was approved, and is no slip. */
const boundsClockedWork = ({ addedBy }: DayPunch) => !addedBy || addedBy === 'handover';

const hasDoublePunch = ({ plan, punches }: PairedDay<DayPlan>) =>
  punches.some((punch, index) => {
    const before = punches[index - 1];
    const bothClocked = before && boundsClockedWork(before) && boundsClockedWork(punch);
    if (!bothClocked || before.type !== punch.type) return false;
    // Two taps with no key in the middle of a shift may be its break, on a day whose first or last tap was forgotten.
    const mayBeBreak =
      before.typeInferred && punch.typeInferred && overlapOf(plan.due, before.at, punch.at) > SLIP_WITHIN_MIN;
    return mayBeBreak || punch.at - before.at > DOUBLE_PUNCH_OVER_MIN;
  });

/** A typed in or out beside a punched one. The longer day is paid, which may hide lateness or undertime. */
export const contradictsTimesheet = ({ plan, punches }: Pick<PairedDay<DayPlan>, 'plan' | 'punches'>) =>
  punches.some((punch, index) => {
    const before = punches[index - 1];
    if (before?.type !== punch.type || before.addedBy || punch.addedBy) return false;
    if (Boolean(before.fromTimesheet) === Boolean(punch.fromTimesheet)) return false;
    const paidBetween = plan.restDay ? punch.at - before.at : overlapOf(plan.due, before.at, punch.at);
    return paidBetween > (punch.type === 'in' ? plan.terms.graceMin : 0);
  });

/** Work mostly outside a shift that it leaves mostly unworked, as after a swap that nobody rostered. */
function isOffShift({ shift }: Work, clocked: Span[]) {
  if (!shift) return false;
  const inside = overlapOf(clocked, shift.start, shift.end);
  return inside * 2 < lengthOf(clocked) && inside * 2 < shift.end - shift.start;
}

interface Findings {
  clocked: Span[];
  work: Work | undefined;
  wholeDayLeave: boolean;
  /** Its punches can earn pay: the person is employed, and not on paid leave all day. */
  counts: boolean;
  closed: boolean;
}

export function exceptionsOf(day: PairedDay<DayPlan>, findings: Findings, now: Minute): Exception[] {
  const { plan, punches } = day;
  const { clocked, work, wholeDayLeave, counts, closed } = findings;
  const exceptions: Exception[] = [];
  if (!plan.employed && punches.length) exceptions.push('not_employed');
  if (wholeDayLeave && punches.length) exceptions.push('punched_on_leave');
  if (counts && startsWithLoneOut(day)) exceptions.push('no_in');
  if (counts && now > day.closes) {
    // An out in the minute of the in was a slip of the thumb, and a day that closes on it still lacks its out.
    const lacksOut = clocked.length ? punches.at(-1)!.type === 'in' : punches.some(({ type }) => type === 'in');
    if (lacksOut) exceptions.push('no_out');
    if (!punches.length && plan.workday && !plan.onCall && !wholeDayLeave && !closed) exceptions.push('absent');
  }
  if (counts && (hasDoublePunch(day) || contradictsTimesheet(day))) exceptions.push('double_punch');
  if (work && !hasUnpaidGaps(plan) && work.gapMin > plan.terms.breakMin + LONG_GAP_PAST_BREAK_MIN)
    exceptions.push('long_gap');
  if (work && isOffShift(work, clocked)) exceptions.push('off_shift');
  if (day.strays.length) exceptions.push('outside_shift');
  return exceptions;
}
