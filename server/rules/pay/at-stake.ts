import type { Remedy } from '@/server/rules/attendance/loose-ends';
import { formTimesOf, remediesFor } from '@/server/rules/attendance/nudges';
import { recordDay } from '@/server/rules/attendance/record-day';
import { punchesOfTimes, spanOfTimes } from '@/server/rules/attendance/request-times';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { Law } from '@/shared/api/law';
import { inTimeOrder } from '@/shared/attendance/punch-order';
import { unite } from '@/shared/attendance/spans';
import { amountOf } from './parts';
import { daysOfSpan, timePay } from './time-pay';
import type { TimePayFacts } from './types';

function withRemedy(day: AttendanceDay, remedy: Remedy): AttendanceDay {
  const isOvertime = remedy.type === 'ot';
  const reached = [...new Set([...day.strays, ...(day.lateOut ? [day.lateOut] : [])])];
  const approvedOvertime = unite(day.plan.approvedOvertime, isOvertime ? spanOfTimes(remedy) : []);
  const punches = inTimeOrder(day.punches, isOvertime ? reached : punchesOfTimes('remedy', 'missed_punch', remedy));
  return recordDay({ ...day, plan: { ...day.plan, approvedOvertime }, punches }, Infinity);
}

/** What each missing punch and each stretch of unapproved overtime leaves unpaid. */
export function payAtStake(facts: TimePayFacts, law: Law) {
  const asItStands = amountOf(timePay(facts, law));
  return remediesFor(daysOfSpan(facts)).flatMap(({ day, remedy }) => {
    const { date } = day.plan;
    const days = facts.days.map((each) => (each === day ? withRemedy(day, remedy) : each));
    const amount = amountOf(timePay({ ...facts, days }, law)) - asItStands;
    return amount > 0 ? [{ type: remedy.type, ...formTimesOf(date, remedy), date, amount }] : [];
  });
}
