import { ownItems } from './own-items';
import { computePayslip } from './payslip';
import type { ComputedPayslip, Cutoff, PayFacts } from './types';

interface Computed<Facts> {
  facts: Facts;
  payslip: ComputedPayslip;
}

/** The facts as they will stand once an earlier payslip, of the run `cutoff`, is posted. */
export function following<Facts extends PayFacts>(facts: Facts, before: Computed<Facts>, cutoff: Cutoff): Facts {
  const { carry, lines, deductions } = before.payslip;
  const { kind: runKind, end: periodEnd, group } = cutoff;
  const employmentId = before.facts.employment.id;
  const isPaid = (id: string) => lines.some(({ sourceId }) => sourceId === id);
  return {
    ...facts,
    earlier: [...facts.earlier, { employmentId, runKind, periodEnd, frequency: group.frequency, carry }],
    earnings: facts.earnings.map((earning) =>
      isPaid(earning.id) ? { ...earning, paidThrough: before.payslip.earningsThrough } : earning,
    ),
    serviceCharges: facts.serviceCharges.filter(
      (share) => share.employmentId !== employmentId || !isPaid(share.pool.id),
    ),
    deductions: facts.deductions
      .map((deduction) => deductions.find(({ id }) => id === deduction.id) ?? deduction)
      .filter(({ status }) => status !== 'paid'),
  };
}

/** A special run gives no such payslip. What it would have taken waits for the next regular one. */
const paysNothing = ({ totals }: ComputedPayslip) => totals.gross === 0 && totals.net === 0;

/** One person's payslips in a run, from the facts of their employments, oldest first. Each starts where the last ended. */
export function computeInTurn<Facts extends PayFacts>(all: Facts[], cutoff: Cutoff) {
  const computed: Computed<Facts>[] = [];
  for (const loaded of all) {
    const updated = computed.reduce((facts, before) => following(facts, before, cutoff), loaded);
    const facts = { ...updated, ...ownItems(updated, updated, cutoff) };
    const payslip = computePayslip(facts, cutoff);
    if (payslip && (cutoff.kind === 'regular' || !paysNothing(payslip))) computed.push({ facts, payslip });
  }
  return computed;
}
