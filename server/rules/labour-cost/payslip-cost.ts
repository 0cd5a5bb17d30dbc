import type { ComputedPayslip, PayFacts } from '@/server/rules/pay/types';
import type { Law } from '@/shared/api/law';
import type { PayslipLine } from '@/shared/api/payslips';
import { allAt, type ByOffice, splitBy, sumByOffice, weightsOf } from './by-office';
import { correctionOf } from './corrections';
import { officeCostsOf } from './office-costs';
import { homeOfficeOf, isPayForTime, workByOffice } from './work';

/**
 * A payslip's cost at each office, and its spans with the work that they are now paid for. Other pay follows its pay for
 * time. A special run has none, and follows `earlierCost`.
 */
export function labourCostOf(facts: PayFacts, payslip: ComputedPayslip, law: Law, earlierCost: ByOffice | undefined) {
  const { lines } = payslip;
  const { work, placed } = facts.paysDays
    ? workByOffice(facts.time, lines.filter(isPayForTime), law)
    : { work: [], placed: new Map<PayslipLine, ByOffice>() };
  const corrections = facts.past.map((past) => correctionOf(past, law));
  for (const { start, weights } of corrections)
    for (const line of lines.filter(({ label }) => label?.[0] === 'period_adjustment' && label[1] === start))
      placed.set(line, splitBy(weights, line.amount));
  for (const { pool } of facts.serviceCharges)
    for (const line of lines.filter(({ sourceId }) => sourceId === pool.id))
      placed.set(line, splitBy(allAt(pool.officeId), line.amount));

  const corrected = corrections.flatMap((correction) => correction.work);
  const usual =
    weightsOf(work, ({ pay }) => pay) ??
    weightsOf(corrected, ({ pay }) => pay) ??
    earlierCost ??
    allAt(homeOfficeOf(facts.time));
  const moves = corrections.flatMap(({ moved }) => moved);
  return {
    costs: officeCostsOf(payslip, {
      placed,
      usual,
      work: [...work, ...corrections.flatMap(({ changes }) => changes)],
      moved: sumByOffice(moves, ({ amount }) => amount),
    }),
    spans: payslip.spans.map((span) => ({
      ...span,
      work: corrections.find(({ start }) => start === span.start)?.work ?? work,
    })),
  };
}
