import { Exact } from '@/server/rules/exact';
import { pagIbigFor, philHealthFor, sssFor } from '@/server/rules/statutory/amounts';
import type { Law } from '@/shared/api/law';
import { LINE_NAMES, type PayslipLine } from '@/shared/api/payslips';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { type Centavos, formatPeso } from '@/shared/money';
import { sharesDueBy } from '@/shared/pay-calendar';
import type { Carry, Cutoff, EmployerShares, Fund, MonthSoFar, Shares } from './types';
import { Reckoning } from './workings';

/** In the order in which they are taken. */
export const FUNDS = ['sss', 'philhealth', 'pagibig'] as const;

export const sharesOf = (shareOf: (fund: Fund) => Centavos): Shares => ({
  sss: shareOf('sss'),
  philhealth: shareOf('philhealth'),
  pagibig: shareOf('pagibig'),
});
export const sumOfShares = ({ sss, philhealth, pagibig }: Shares) => sss + philhealth + pagibig;
export const noShares = () => sharesOf(() => 0);

export const monthlySharesOn = (monthPay: Exact, monthlyRate: Exact, law: Law, date: CalendarDate) => ({
  sss: sssFor(inForceOn(law.sss, date)!, monthPay),
  philhealth: philHealthFor(inForceOn(law.philhealth, date)!, monthlyRate),
  pagibig: pagIbigFor(inForceOn(law.pagibig, date)!, monthPay),
});

/** What a payslip costs the employer beyond its gross pay. */
export const employerCostsOf = (employer: EmployerShares) => [
  ...FUNDS.map((fund) => ({ label: `${LINE_NAMES[fund]}, employer’s share`, amount: employer[fund] })),
  { label: 'Employees’ Compensation', amount: employer.compensation },
  { label: 'Employee’s shares advanced', amount: sumOfShares(employer.advanced) },
  { label: 'Employee’s shares kept from the maternity top-up', amount: sumOfShares(employer.prepaid) },
];

export interface ContributoryPay {
  /** What SSS and Pag-IBIG count. */
  counted: Centavos;
  /** What contributions can be taken from. */
  available: Centavos;
  monthlyRate: Exact;
  final: boolean;
  prepaid: Carry['prepaid'];
}

const takesContributions = ({ kind, place, group: { contributionsOn } }: Cutoff) =>
  kind === 'regular' &&
  (contributionsOn === 'every' || place.index === place.count || (contributionsOn === 'first' && place.index === 1));

/** Takes what is due so far this month less what was taken, so that the month's last cutoff settles it exactly. */
export function takeContributions(pay: ContributoryPay, before: MonthSoFar, cutoff: Cutoff) {
  const lines: PayslipLine[] = [];
  const monthPay = before.pay + pay.counted;
  const employer: EmployerShares = {
    compensation: 0,
    advanced: noShares(),
    prepaid: noShares(),
    provident: { employee: 0, employer: 0 },
    ...noShares(),
  };
  if (!pay.final && !takesContributions(cutoff))
    return { lines, employer, month: { ...before, pay: monthPay, settled: false }, prepaid: pay.prepaid };

  const { index, count } = pay.final ? { index: 1, count: 1 } : cutoff.place;
  const shares = sharesDueBy(cutoff.group.contributionsOn, { index, count });
  const projected = Exact.of(monthPay * count, index);
  const monthly = monthlySharesOn(projected, pay.monthlyRate, cutoff.law, cutoff.end);
  const soFar = (amount: Centavos) => (monthPay > 0 ? Exact.of(amount * shares, count).round() : 0);
  const payStep =
    index < count
      ? `The month’s pay, projected: ${formatPeso(monthPay)} × ${count} ÷ ${index} = ${formatPeso(projected.round())}`
      : `The month’s pay: ${formatPeso(monthPay)}`;
  const month: MonthSoFar = {
    month: before.month,
    settled: index === count,
    pay: monthPay,
    bases: sharesOf((fund) => (monthPay > 0 ? monthly[fund].base : 0)),
    employee: { ...before.employee },
    advanced: noShares(),
    employer: { compensation: soFar(monthly.sss.compensation), ...sharesOf((fund) => soFar(monthly[fund].employer)) },
    provident: { employee: soFar(monthly.sss.provident.employee), employer: soFar(monthly.sss.provident.employer) },
  };
  employer.compensation = month.employer.compensation - before.employer.compensation;
  for (const side of ['employee', 'employer'] as const)
    employer.provident[side] = month.provident[side] - before.provident[side];
  const prepaid = pay.prepaid && { ...pay.prepaid };
  let { available } = pay;

  for (const fund of FUNDS) {
    const { employee, workings } = monthly[fund];
    const steps = fund === 'philhealth' ? [...workings] : [payStep, ...workings];
    if (shares < count)
      steps.push(
        `Due by cutoff ${index} of ${count}: ${formatPeso(employee)} × ${shares} ÷ ${count} = ${formatPeso(soFar(employee))}`,
      );
    const due = new Reckoning(soFar(employee), monthPay > 0 ? steps : [`Due on a month with no pay: ${formatPeso(0)}`]);
    due.less('what was taken earlier this month', before.employee[fund]);
    const shown = due.amount !== 0;
    if (prepaid && prepaid.from <= cutoff.end) {
      employer.prepaid[fund] = Math.max(0, Math.min(due.amount, prepaid[fund]));
      prepaid[fund] -= employer.prepaid[fund];
      due.less('what was kept from the maternity top-up', employer.prepaid[fund]);
    }
    const short = Math.max(0, due.amount - available);
    due.less('what this pay can’t cover', short);

    available -= due.amount;
    month.employee[fund] += due.amount + employer.prepaid[fund];
    month.advanced[fund] = index === count ? short : 0;
    employer.advanced[fund] = month.advanced[fund] - before.advanced[fund];
    employer[fund] = month.employer[fund] - before.employer[fund];
    if (shown) lines.push({ code: fund, label: LINE_NAMES[fund], ...due.result });
  }
  return { lines, employer, month, prepaid: prepaid && sumOfShares(prepaid) ? prepaid : undefined };
}
