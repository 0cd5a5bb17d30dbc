import { type AttendanceFacts, withNeighbours } from '@/server/rules/attendance/attendance';
import { nightsBetween, paidTimeOf } from '@/server/rules/attendance/paid-time';
import { planDays } from '@/server/rules/attendance/plan';
import { recordDay } from '@/server/rules/attendance/record-day';
import { pairByNearestStart } from '@/server/rules/attendance/release-1-postings';
import { shiftMovedBy, straightMinutesOf } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay, DayPlan } from '@/server/rules/attendance/types';
import { intersect, leading, span, subtract, unite } from '@/shared/attendance/spans';
import { type DateRange, isWithin } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';

// Days as releases 1.0 and 1.1 built them. The upgrade needs these once, to tell a correction that was still waiting to be
// paid from a difference in the rules.

function paidFromFirstInToLastOut(plan: DayPlan, firstIn: Minute, lastOut: Minute) {
  const { start, end, unpaidBreak } = shiftMovedBy(plan, plan.restDay ? firstIn - plan.start : 0);
  const arrived = firstIn - start > plan.terms.graceMin ? firstIn : Math.min(firstIn, start);
  const inShift = intersect(span(arrived, lastOut), span(start, end));
  const regular = subtract(inShift, unpaidBreak);
  const straight = leading(regular, straightMinutesOf(plan));
  const approved = subtract(intersect(span(arrived, lastOut), plan.approvedOvertime), span(start, end));
  return paidTimeOf(
    {
      regular: straight,
      overtime: plan.overtimeExempt ? [] : unite(subtract(regular, straight), approved),
      break: plan.terms.breakStart ? [] : intersect(inShift, unpaidBreak),
    },
    nightsBetween(plan.terms, arrived, lastOut),
  );
}

/** Only what pay reads of them is as it was: their punches, their paid time and the minutes of a daily rate. */
export function computeRelease1Days(facts: AttendanceFacts, range: DateRange, now: Minute): AttendanceDay[] {
  const plans = planDays(facts, withNeighbours(range)).map((plan) => ({
    ...plan,
    usualMinutes: plan.regularMinutes,
    shiftsPerYear: null,
  }));
  return pairByNearestStart(plans, facts.punches)
    .filter(({ plan }) => isWithin(plan.date, range))
    .map(({ plan, punches }) => {
      const day = recordDay({ plan, punches, strays: [], opens: plan.opens, closes: plan.closes }, now);
      const { firstIn, lastOut } = day.record;
      const isPaid = plan.employed && day.paidLeaveDays < 1 && firstIn !== null && lastOut !== null;
      return { ...day, paidTime: isPaid ? paidFromFirstInToLastOut(plan, firstIn, lastOut) : [] };
    });
}
