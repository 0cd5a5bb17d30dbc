import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { Exact } from '@/server/rules/exact';
import { pagIbigFor, philHealthFor, sssFor } from '@/server/rules/statutory/amounts';
import { coverageOn, sharesUnder, sssSharesUnder } from '@/server/rules/statutory/coverage';
import type { Law } from '@/shared/api/law';
import type { PayslipLine } from '@/shared/api/payslips';
import { type CalendarDate, earlierOf, inForceOn } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import { sharesDueBy } from '@/shared/pay-calendar';
import type { Label } from '@/shared/pay-wording/labels';
import type { Step } from '@/shared/pay-wording/steps';
import type { Carry, Coverages, Cutoff, EmployerShares, Fund, MonthSoFar, PayrollEmployment, Shares } from './types';
import { RunningTotal } from './workings';

/** In the order in which they are taken. */
export const FUNDS = ['sss', 'philhealth', 'pagibig'] as const;

export const sharesOf = (shareOf: (fund: Fund) => Centavos): Shares => ({
  sss: shareOf('sss'),
  philhealth: shareOf('philhealth'),
  pagibig: shareOf('pagibig'),
});
export const sumOfShares = ({ sss, philhealth, pagibig }: Shares) => sss + philhealth + pagibig;
export const noShares = () => sharesOf(() => 0);

export const monthlySharesOn = (
  monthPay: Exact,
  monthlyBasic: Exact,
  law: Law,
  date: CalendarDate,
  coverage: Coverages,
) => ({
  sss: sssSharesUnder(coverage.sss ?? 'table', sssFor(inForceOn(law.sss, date)!, monthPay)),
  philhealth: sharesUnder(
    coverage.philhealth ?? 'table',
    philHealthFor(inForceOn(law.philhealth, date)!, monthlyBasic),
  ),
  pagibig: sharesUnder(coverage.pagibig ?? 'table', pagIbigFor(inForceOn(law.pagibig, date)!, monthPay)),
});

export function coveragesOn(terms: TermEntry[], date: CalendarDate) {
  const coverages: Coverages = {};
  for (const fund of FUNDS) {
    const coverage = coverageOn(terms, fund, date);
    if (coverage !== 'table') coverages[fund] = coverage;
  }
  return coverages;
}

/** The funds take whole months, so the terms of this one day decide the month so far. */
export const decidingDayOf = ({ separatedOn }: PayrollEmployment, { end }: Cutoff) =>
  earlierOf(end, separatedOn ?? end);

/** What a payslip costs the employer beyond its gross pay. */
export const employerCostsOf = (employer: EmployerShares): { label: Label; amount: Centavos }[] => [
  ...FUNDS.map((fund) => ({ label: ['employer_share', fund] satisfies Label, amount: employer[fund] })),
  { label: ['employees_compensation'], amount: employer.compensation },
  { label: ['shares_advanced'], amount: sumOfShares(employer.advanced) },
  { label: ['shares_prepaid'], amount: sumOfShares(employer.prepaid) },
];

export interface ContributoryPay {
  /** What SSS and Pag-IBIG count. */
  contributionBase: Centavos;
  /** What PhilHealth counts for someone on call. */
  basicPay: Centavos;
  /** What contributions can be taken from. */
  available: Centavos;
  monthlyRate: Exact;
  employment: PayrollEmployment;
  final: boolean;
  prepaid: Carry['prepaid'];
}

const takesContributions = ({ kind, place, group: { contributionsOn } }: Cutoff) =>
  kind === 'regular' &&
  (contributionsOn === 'every' || place.index === place.count || (contributionsOn === 'first' && place.index === 1));

/** How far through its month a payslip is, and what of a monthly amount is due by then. Undefined if it takes none. */
export function monthProgressOf(final: boolean, cutoff: Cutoff) {
  if (!final && !takesContributions(cutoff)) return undefined;
  const { index, count } = final ? { index: 1, count: 1 } : cutoff.place;
  const shares = sharesDueBy(cutoff.group.contributionsOn, { index, count });
  const dueOf = (monthly: Centavos) => Exact.of(monthly * shares, count).round();
  const stepsTo = (monthly: Centavos): Step[] =>
    shares < count ? [['due_by_cutoff', index, count, monthly, shares, dueOf(monthly)]] : [];
  return { index, count, dueOf, stepsTo };
}

/** Takes what is due so far this month less what was taken, so that the month's last cutoff settles it exactly. */
export function takeContributions(pay: ContributoryPay, before: MonthSoFar, cutoff: Cutoff) {
  const lines: PayslipLine[] = [];
  const monthPay = before.pay + pay.contributionBase;
  const basicPay = (before.basicPay ?? before.pay) + pay.basicPay;
  const employer: EmployerShares = {
    compensation: 0,
    advanced: noShares(),
    prepaid: noShares(),
    provident: { employee: 0, employer: 0 },
    ...noShares(),
  };
  const progress = monthProgressOf(pay.final, cutoff);
  if (!progress) {
    const month: MonthSoFar = { ...before, pay: monthPay, basicPay, settled: false };
    return { lines, employer, month, prepaid: pay.prepaid };
  }

  const { index, count } = progress;
  const decidingDay = decidingDayOf(pay.employment, cutoff);
  const onCall = termOn(pay.employment.terms, 'onCall', decidingDay);
  const coverage = coveragesOn(pay.employment.terms, decidingDay);
  const projected = Exact.of(monthPay * count, index);
  const monthlyBasic = onCall ? Exact.of(basicPay * count, index) : pay.monthlyRate;
  const monthly = monthlySharesOn(projected, monthlyBasic, cutoff.law, cutoff.end, coverage);
  const soFar = (amount: Centavos) => (monthPay > 0 ? progress.dueOf(amount) : 0);
  const basicStep: Step =
    index < count
      ? ['projected_basic_pay', basicPay, count, index, monthlyBasic.round()]
      : ['month_basic_pay', basicPay];
  const payStep: Step =
    index < count ? ['projected_pay', monthPay, count, index, projected.round()] : ['month_pay', monthPay];
  const month: MonthSoFar = {
    month: before.month,
    settled: index === count,
    pay: monthPay,
    basicPay,
    onCall,
    coverage,
    savings: before.savings,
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
    const baseSteps = fund !== 'philhealth' ? [payStep] : onCall ? [basicStep] : [];
    const steps = coverage[fund] ? [...workings] : [...baseSteps, ...workings, ...progress.stepsTo(employee)];
    const due = new RunningTotal(soFar(employee), monthPay > 0 ? steps : [['month_without_pay', 0]]);
    due.less('taken_earlier', before.employee[fund]);
    const shown = due.amount !== 0;
    if (prepaid && prepaid.from <= cutoff.end) {
      employer.prepaid[fund] = Math.max(0, Math.min(due.amount, prepaid[fund]));
      prepaid[fund] -= employer.prepaid[fund];
      due.less('kept_from_top_up', employer.prepaid[fund]);
    }
    const short = Math.max(0, due.amount - available);
    due.less('not_covered', short);

    available -= due.amount;
    month.employee[fund] += due.amount + employer.prepaid[fund];
    month.advanced[fund] = index === count ? short : 0;
    employer.advanced[fund] = month.advanced[fund] - before.advanced[fund];
    employer[fund] = month.employer[fund] - before.employer[fund];
    if (shown) lines.push({ code: fund, ...due.result });
  }
  return { lines, employer, month, prepaid: prepaid && sumOfShares(prepaid) ? prepaid : undefined };
}
