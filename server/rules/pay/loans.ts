import type { PayslipLine } from '@/shared/api/payslips';
import { type Centavos, formatPeso, sumOf } from '@/shared/money';
import { loanSchedule } from '@/shared/pay-calendar';
import type { Cutoff, Loan } from './types';

/** Takes what each loan is behind its schedule, oldest loan first, and never more than the pay that is left. */
export function loanLines(loans: Loan[], payLeft: Centavos, cutoff: Cutoff): PayslipLine[] {
  const lines: PayslipLine[] = [];
  let available = payLeft;
  for (const loan of loans.toSorted((a, b) => a.startDate.localeCompare(b.startDate) || a.id.localeCompare(b.id))) {
    const scheduled = sumOf(loanSchedule(cutoff.group, loan), ({ start, amount }) =>
      start <= cutoff.end ? amount : 0,
    );
    const due = scheduled - (loan.principal - loan.balance);
    if (due <= 0) continue;
    const amount = Math.min(due, available);
    available -= amount;
    const workings = [`Due: ${formatPeso(due)}`];
    if (amount < due) workings.push(`Carried over: ${formatPeso(due - amount)}`);
    lines.push({
      code: 'loan',
      label: loan.name,
      amount,
      sourceId: loan.id,
      workings: [...workings, `Balance after this: ${formatPeso(loan.balance - amount)}`],
    });
  }
  return lines;
}
