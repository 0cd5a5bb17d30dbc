import { Exact } from '@/server/rules/exact';
import { pagIbigFor, philHealthFor, sssFor } from '@/server/rules/statutory/amounts';
import type { PayslipLine } from '@/shared/api/payslips';
import { inForceOn, monthOf } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { type Centavos, formatPeso, sumOf } from '@/shared/money';
import type { Cutoff, EmployerShares, Fund, MonthSoFar } from './types';

/** In the order in which they are taken. */
const FUNDS: Record<Fund, string> = { sss: 'SSS', philhealth: 'PhilHealth', pagibig: 'Pag-IBIG' };

const noShares = () => ({ sss: 0, philhealth: 0, pagibig: 0 });

export function monthBefore(carried: MonthSoFar | undefined, cutoff: Cutoff): MonthSoFar {
  const month = monthOf(cutoff.end);
  return carried?.month === month
    ? carried
    : { month, pay: 0, employee: noShares(), employer: { ...noShares(), compensation: 0 } };
}

/** Takes what is due so far this month less what was taken, so that the month's last cutoff settles it exactly. */
export function takeContributions(
  pay: { counted: Centavos; gross: Centavos; monthlyRate: Exact },
  before: MonthSoFar,
  { law, end, place }: Cutoff,
) {
  const month: MonthSoFar = {
    ...before,
    pay: before.pay + pay.counted,
    employee: { ...before.employee },
    employer: { ...before.employer },
  };
  const projected = Exact.of(month.pay * place.count, place.index);
  const monthly = {
    sss: sssFor(inForceOn(law.sss, end)!, projected),
    philhealth: philHealthFor(inForceOn(law.philhealth, end)!, pay.monthlyRate),
    pagibig: pagIbigFor(inForceOn(law.pagibig, end)!, projected),
  };
  const soFar = (amount: Centavos) => (month.pay > 0 ? Exact.of(amount * place.index, place.count).round() : 0);
  const dueFor = (fund: Fund) => soFar(monthly[fund].employee) - before.employee[fund];

  month.employer.compensation = soFar(monthly.sss.compensation);
  const employer: EmployerShares = {
    ...noShares(),
    compensation: month.employer.compensation - before.employer.compensation,
    advanced: noShares(),
  };
  const lines: PayslipLine[] = [];
  // One fund's refund can pay another's due.
  let available = pay.gross - sumOf(codesOf(FUNDS), (fund) => Math.min(0, dueFor(fund)));

  for (const fund of codesOf(FUNDS)) {
    const { base, percent, employee } = monthly[fund];
    const due = dueFor(fund);
    const amount = Math.min(due, available);
    available -= Math.max(0, amount);
    month.employee[fund] += amount;
    month.employer[fund] = soFar(monthly[fund].employer);
    employer[fund] = month.employer[fund] - before.employer[fund];
    if (place.index === place.count) employer.advanced[fund] = due - amount;
    if (due === 0) continue;

    const workings = [`For the month: ${formatPeso(base)} × ${percent}% = ${formatPeso(employee)}`];
    if (place.index < place.count)
      workings.push(`Due by cutoff ${place.index} of ${place.count}: ${formatPeso(soFar(employee))}`);
    if (before.employee[fund]) workings.push(`Less taken earlier this month: ${formatPeso(before.employee[fund])}`);
    if (amount < due) workings.push(`Less what this pay can’t cover: ${formatPeso(due - amount)}`);
    lines.push({ code: fund, label: FUNDS[fund], amount, workings });
  }
  return { lines, employer, month };
}
