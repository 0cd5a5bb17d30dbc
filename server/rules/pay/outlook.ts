import { type AttendanceFacts, computeAttendance } from '@/server/rules/attendance/attendance';
import { planDays } from '@/server/rules/attendance/plan';
import { addDays, type CalendarDate, type DateRange, earlierOf } from '@/shared/calendar';
import { dateOfMinute, type Minute } from '@/shared/company-time';
import { type Centavos, sumOf } from '@/shared/money';
import { computeInTurn, following } from './in-turn';
import { payForDays } from './items/item-pay';
import { totalPaid } from './items/settle-items';
import { amountOf, sumOfParts } from './parts';
import { presentFrom } from './thirteenth-month';
import type { ComputedPayslip, Cutoff, PayFacts } from './types';

export type ComputeDays = typeof computeAttendance;

/** A payslip that is not posted yet. */
export interface Expected {
  cutoff: Cutoff;
  facts: PayFacts;
  payslip: ComputedPayslip;
}

/** Without later punches, so that two measurements as at one minute agree. */
const asAt = (now: Minute, facts: AttendanceFacts) => ({
  ...facts,
  punches: facts.punches.filter(({ at }) => at <= now),
});

/** Days whose shifts have ended stand as they are, and the others count as scheduled. */
export const asScheduled: ComputeDays = (facts, range, now) => {
  const today = dateOfMinute(now);
  const latest = planDays(facts, { start: addDays(today, -1), end: today });
  const unfinished = latest.find(({ end, flexMin }) => now < end + flexMin);
  const history = presentFrom(unfinished?.date ?? addDays(today, 1), facts.history);
  return computeAttendance({ ...asAt(now, facts), history }, range, now);
};

/** Each day's regular time and paid overtime, and whether the person clocked on it. */
export const minutesWorked = (facts: AttendanceFacts, range: DateRange, now: Minute) =>
  computeAttendance(asAt(now, facts), range, now).map(({ record, punches, strays }) => ({
    date: record.date,
    minutes: record.regularMin + record.paidOtMin,
    clocked: strays.length > 0 || punches.some(({ addedBy }) => addedBy !== 'exempt'),
  }));

/** The first payslip takes the corrections, adjustments and converted leave that wait. */
function after(facts: PayFacts, before: Expected, { postedThrough }: Cutoff): PayFacts {
  if (facts.employment.employerId !== before.facts.employment.employerId) return facts;
  const isOwn = facts.employment.id === before.facts.employment.id;
  return {
    ...following(facts, before, before.cutoff),
    past: facts.past.filter(({ span }) => !isOwn || span.start > postedThrough),
    adjustments: before.facts.adjustments.length ? [] : facts.adjustments,
    convertibleLeave: facts.convertibleLeave.slice(isOwn ? before.facts.convertibleLeave.length : 0),
  };
}

/** One person's payslips in some periods to come, oldest first, each as if those before it were posted. */
export function expectedPayslips(runs: { cutoff: Cutoff; facts: PayFacts[] }[]) {
  const expected: Expected[] = [];
  for (const { cutoff, facts } of runs) {
    const ended = expected.filter(({ payslip }) => payslip.kind === 'final').map((final) => final.facts.employment.id);
    const updated = facts
      .filter(({ employment }) => !ended.includes(employment.id))
      .map((loaded) => expected.reduce((own, before) => after(own, before, cutoff), loaded));
    expected.push(...computeInTurn(updated, cutoff).map((computed) => ({ ...computed, cutoff })));
  }
  return expected;
}

/** What a payslip adds or takes back for each earlier stretch of days. */
export const correctionsIn = ({ facts, payslip }: Expected) =>
  facts.past.map(({ span: { start, end, paidItems }, paid }) => {
    const due = payslip.spans.find((span) => span.start === start) ?? { paid, paidItems };
    const forTime = sumOfParts(due.paid) - sumOfParts(paid);
    return { start, end, amount: forTime + totalPaid(due.paidItems) - totalPaid(paidItems) };
  });

/** These payslips' pay for days, up to and including a day. */
export const earnedThrough = (date: CalendarDate, expected: Expected[]): Centavos =>
  sumOf(
    expected.filter(({ facts }) => facts.paysDays && facts.time.span.start <= date),
    ({ facts: { time }, cutoff }) =>
      amountOf(payForDays({ ...time, span: { ...time.span, end: earlierOf(time.span.end, date) } }, cutoff.law)),
  );
