import type { PairedDay } from '@/shared/attendance/shift-day';
import { intersect, lengthOf, type Span, span, subtract, unite } from '@/shared/attendance/spans';
import type { Minute } from '@/shared/company-time';
import { exceptionsOf } from './exceptions';
import { kindsOfPay, nightsBetween, paidTimeOf } from './paid-time';
import { isUncalled, leaveDaysOf } from './plan';
import { shiftOwed, straightMinutesOf } from './shift-owed';
import { spansOf, stretchesOf } from './stretches';
import { isClosed, officeOfDay, suspendedTimeAt, timeLost } from './suspension';
import type { AttendanceDay, DayPlan } from './types';
import { measureWork, type Work } from './worked-time';

const NO_WORK = {
  paidTime: [],
  straightMin: 0,
  paidOtMin: 0,
  nightDiffMin: 0,
  needsApproval: [],
  rejected: [],
  unplannedMin: 0,
};

/** What measured work earns, and what of it still waits for an approval. */
function earningsOf(plan: DayPlan, work: Work, clocked: Span[]) {
  const planned = unite(plan.approvedOvertime, plan.unclocked);
  const unplanned = plan.restDay && !plan.rostered ? subtract(work.regular, planned) : [];
  const withheld = plan.policy.restDayWorkNeedsApproval ? unplanned : [];
  const kinds = kindsOfPay(plan, work, withheld);
  const nights = nightsBetween(plan.terms, clocked[0]![0] - plan.terms.graceMin, clocked.at(-1)![1]);
  // Someone exempt from punching is taken to be present all through a long break, and has not worked it.
  const unapproved = plan.overtimeExempt ? [] : subtract(work.unapproved, intersect(work.breakTaken, plan.unclocked));
  const unpaid = unite(unapproved, withheld);
  return {
    paidTime: paidTimeOf(kinds, nights),
    straightMin: lengthOf(kinds.regular),
    paidOtMin: plan.overtimeExempt ? 0 : lengthOf(work.approved),
    nightDiffMin: lengthOf(intersect([...work.regular, ...work.overtime, ...kinds.break], nights)),
    needsApproval: subtract(unpaid, plan.rejectedOvertime),
    rejected: intersect(unpaid, unite([], plan.rejectedOvertime)),
    unplannedMin: lengthOf(unplanned) - lengthOf(withheld),
  };
}

/** Measures one shift day from the punches that pairing gave it. */
export function recordDay(day: PairedDay<DayPlan>, now: Minute): AttendanceDay {
  const { plan, punches } = day;
  const inIndex = punches.findIndex(({ type }) => type === 'in');
  const outIndex = punches.findLastIndex(({ type }) => type === 'out');
  const firstIn = punches[inIndex]?.at ?? null;
  const out = outIndex > inIndex ? punches[outIndex]!.at : null;
  const stretches = stretchesOf(punches, plan.unclocked);
  const clocked = spansOf(stretches);
  const officeId = officeOfDay(plan, punches);

  const [leave] = plan.leaves;
  const wholeDayLeave = leaveDaysOf(plan.leaves) === 1;
  const paidLeaveDays = leaveDaysOf(plan.leaves.filter(({ paid }) => paid));
  const counts = plan.employed && paidLeaveDays < 1;
  const work =
    counts && clocked.length ? measureWork(plan, punches, clocked, suspendedTimeAt(plan, officeId)) : undefined;
  const earned = work ? earningsOf(plan, work, clocked) : NO_WORK;
  const regular = work?.regular ?? [];
  const shift = work ? work.shift : plan.restDay ? null : shiftOwed(plan, firstIn);
  const closed = isClosed(plan, punches);
  const suspension =
    shift && plan.suspensions.length && plan.workday && !wholeDayLeave && !isUncalled(day)
      ? timeLost(plan, {
          officeId,
          unworked: subtract(span(shift.start, shift.end), [...shift.unpaidBreak, ...regular]),
          workedMin: lengthOf(regular) + earned.paidOtMin,
          payableMin: Math.max(0, Math.floor(straightMinutesOf(plan) * (1 - paidLeaveDays)) - earned.straightMin),
        })
      : null;
  const exceptions = exceptionsOf(day, { clocked, work, wholeDayLeave, counts, closed }, now);

  return {
    plan,
    punches,
    strays: day.strays,
    opens: day.opens,
    closes: day.closes,
    lateOut: day.lateOut,
    paidLeaveDays,
    paidTime: earned.paidTime,
    needsApproval: earned.needsApproval,
    rejected: earned.rejected,
    unplannedMin: earned.unplannedMin,
    closed,
    upcoming: !work && now < (shift?.end ?? plan.end),
    record: {
      date: plan.date,
      shift: { id: plan.shift.id, name: plan.shift.name, start: plan.terms.start, end: plan.terms.end },
      hours: shift && [shift.start, shift.end],
      officeId,
      restDay: plan.restDay,
      holidayType: plan.holidays[0]?.type ?? null,
      leave: leave ? { name: leave.name, paid: paidLeaveDays > 0, wholeDay: wholeDayLeave } : null,
      leaves: plan.leaves,
      suspension,
      firstIn,
      lastOut: out === firstIn && now > day.closes ? null : out,
      stretches,
      overtime: work?.overtime ?? [],
      regularMin: lengthOf(regular),
      lateMin: work?.lateMin ?? 0,
      undertimeMin: work?.undertimeMin ?? 0,
      gapMin: work?.gapMin ?? 0,
      otMin: work ? lengthOf(work.overtime) : 0,
      approvedOtMin: lengthOf(plan.approvedOvertime),
      paidOtMin: earned.paidOtMin,
      nightDiffMin: earned.nightDiffMin,
      exceptions,
      reviews: plan.reviews.map(({ exception, decision }) => ({ exception, decision })),
    },
  };
}
