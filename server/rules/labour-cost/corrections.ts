import { TIME_PARTS, type TimePart } from '@/server/rules/pay/parts';
import { partsDueFor, timePay } from '@/server/rules/pay/time-pay';
import type { PayFacts, WorkAtOffice } from '@/server/rules/pay/types';
import type { Law } from '@/shared/api/law';
import { sumOf } from '@/shared/money';
import { allAt, type ByOffice, splitBy, sumByOffice, weightsOf } from './by-office';
import { isPayForTime, workByOffice } from './work';

export const NO_WORK = { pay: 0, overtimePay: 0, absencePay: 0, workedMin: 0, overtimeMin: 0, absenceMin: 0 };

const reversed = (work: WorkAtOffice): WorkAtOffice => ({
  officeId: work.officeId,
  pay: -work.pay,
  overtimePay: -work.overtimePay,
  absencePay: -work.absencePay,
  workedMin: -work.workedMin,
  overtimeMin: -work.overtimeMin,
  absenceMin: -work.absenceMin,
});

/** An earlier release kept no offices with what it paid, so only the change in pay is known. */
function spreadOver(weights: ByOffice, change: Pick<WorkAtOffice, 'pay' | 'overtimePay'>): WorkAtOffice[] {
  const overtimePay = splitBy(weights, change.overtimePay);
  return [...splitBy(weights, change.pay)].map(([officeId, pay]) => ({
    ...NO_WORK,
    officeId,
    pay,
    overtimePay: overtimePay.get(officeId)!,
  }));
}

/**
 * How a posted span's work has changed at each office. `weights` divide its adjustment. `moved` is the rest of each
 * office's change, as when a day turns out to have been worked at another site, and sums to zero.
 */
export function correctionOf(past: PayFacts['past'][number], law: Law) {
  const earned = timePay(past, law);
  const { work } = workByOffice(past, earned.map(({ line }) => line).filter(isPayForTime), law);
  const asItStands = weightsOf(work, ({ pay }) => pay) ?? allAt(work[0]!.officeId);

  const due = partsDueFor(past.span, earned);
  const riseIn = (part: TimePart) => (due[part] ?? 0) - (past.paid[part] ?? 0);
  const wasPaidWithoutOffices = !past.span.work && Object.keys(past.paid).length > 0;
  const changes = wasPaidWithoutOffices
    ? spreadOver(asItStands, { pay: sumOf(TIME_PARTS, riseIn), overtimePay: riseIn('overtime') })
    : [...work, ...(past.span.work ?? []).map(reversed)];

  const rise = sumOf(changes, ({ pay }) => pay);
  const weights = weightsOf(changes, ({ pay }) => pay * Math.sign(rise)) ?? asItStands;
  const adjusted = splitBy(weights, rise);
  const moved = [...sumByOffice(changes, ({ pay }) => pay)].map(([officeId, change]) => ({
    officeId,
    amount: change - (adjusted.get(officeId) ?? 0),
  }));
  return { start: past.span.start, work, changes, weights, moved };
}
