import { unapprovedOvertimeOf } from '@/server/rules/attendance/loose-ends';
import { unite } from '@/server/rules/attendance/spans';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { measureWork, shiftOwed } from '@/server/rules/attendance/worked-time';
import type { Law } from '@/shared/api/law';
import { clockOf } from '@/shared/company-time';
import { amountOf } from './parts';
import { daysOfSpan, timePay } from './time-pay';
import type { TimePayFacts, WorkTerms } from './types';

/** The request that would mend a day, with the day as it would then be. A missing punch is taken at the shift's time. */
function remedyFor(day: AttendanceDay, terms: WorkTerms) {
  const { plan, record } = day;
  const length = plan.end - plan.start;
  const firstIn = record.firstIn ?? (plan.restDay && record.lastOut ? record.lastOut - length : plan.start);
  const lastOut = record.lastOut ?? shiftOwed(plan, firstIn).end;
  const mended = (approvedOvertime = plan.approvedOvertime): AttendanceDay => ({
    ...day,
    paidTime: measureWork({ ...plan, approvedOvertime }, firstIn, lastOut, terms.overtimeExempt).paidTime,
  });
  if (record.exceptions.includes('no_in'))
    return { type: 'missed_punch' as const, timeFrom: clockOf(firstIn), mended: mended() };
  if (record.exceptions.includes('no_out'))
    return { type: 'missed_punch' as const, timeTo: clockOf(lastOut), mended: mended() };
  const [overtime] = unapprovedOvertimeOf(day, terms.overtimeExempt);
  if (!overtime) return undefined;
  const [timeFrom, timeTo] = overtime.map(clockOf);
  return { type: 'ot' as const, timeFrom, timeTo, mended: mended(unite(plan.approvedOvertime, [overtime])) };
}

/** What each missing punch and each stretch of unapproved overtime leaves unpaid. */
export function payAtStake(facts: TimePayFacts, law: Law) {
  const asItStands = amountOf(timePay(facts, law));
  return daysOfSpan(facts).flatMap((day) => {
    const remedy = remedyFor(day, facts.span.terms);
    if (!remedy) return [];
    const { mended, ...request } = remedy;
    const days = facts.days.map((each) => (each === day ? mended : each));
    const amount = amountOf(timePay({ ...facts, days }, law)) - asItStands;
    return amount > 0 ? [{ ...request, date: day.plan.date, amount }] : [];
  });
}
