import { span, unite } from '@/server/rules/attendance/spans';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { measureWork } from '@/server/rules/attendance/worked-time';
import type { Law } from '@/shared/api/law';
import { clockAt, instantOfMinute, type Minute } from '@/shared/company-time';
import { amountOf } from './parts';
import { daysOfSpan, timePay } from './time-pay';
import type { TimePayFacts, WorkTerms } from './types';

/** Less than this after a shift is packing up, and nobody would file for it. */
const NOTABLE_OVERTIME_MIN = 30;

export function unapprovedOvertimeOf({ record }: AttendanceDay, { overtimeExempt }: WorkTerms): number {
  const minutes = record.otMin - record.approvedOtMin;
  return overtimeExempt || minutes < NOTABLE_OVERTIME_MIN ? 0 : minutes;
}

/** The request that would mend a day, with the day as it would then be. A missing punch is taken at the shift's time. */
function remedyFor(day: AttendanceDay, terms: WorkTerms) {
  const { plan, record } = day;
  const length = plan.end - plan.start;
  const firstIn = record.firstIn ?? (plan.restDay && record.lastOut ? record.lastOut - length : plan.start);
  const shiftEnd = plan.restDay ? firstIn + length : plan.end;
  const lastOut = record.lastOut ?? shiftEnd;
  const mended = (approvedOvertime = plan.approvedOvertime): AttendanceDay => ({
    ...day,
    paidTime: measureWork({ ...plan, approvedOvertime }, firstIn, lastOut, terms.overtimeExempt).paidTime,
  });
  if (record.exceptions.includes('no_in')) return { type: 'missed_punch' as const, from: firstIn, mended: mended() };
  if (record.exceptions.includes('no_out')) return { type: 'missed_punch' as const, to: lastOut, mended: mended() };
  if (!unapprovedOvertimeOf(day, terms)) return undefined;
  const from = Math.max(shiftEnd, plan.approvedOvertime.at(-1)?.[1] ?? shiftEnd);
  return { type: 'ot' as const, from, to: lastOut, mended: mended(unite(plan.approvedOvertime, span(from, lastOut))) };
}

const clockOf = (minute: Minute | undefined) => (minute === undefined ? undefined : clockAt(instantOfMinute(minute)));

/** What each missing punch and each stretch of unapproved overtime leaves unpaid. */
export function payAtStake(facts: TimePayFacts, law: Law) {
  const asItStands = amountOf(timePay(facts, law));
  return daysOfSpan(facts).flatMap((day) => {
    const remedy = remedyFor(day, facts.span.terms);
    if (!remedy) return [];
    const days = facts.days.map((each) => (each === day ? remedy.mended : each));
    const amount = amountOf(timePay({ ...facts, days }, law)) - asItStands;
    return amount > 0
      ? [{ type: remedy.type, date: day.plan.date, timeFrom: clockOf(remedy.from), timeTo: clockOf(remedy.to), amount }]
      : [];
  });
}
