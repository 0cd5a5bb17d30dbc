import type { PayslipLine } from '@/shared/api/payslips';
import { inForceOn } from '@/shared/calendar';
import { totalOf } from '@/shared/money';
import { contributionsOf } from './contribution-month';
import { takeDeductions } from './deductions';
import { grossPay } from './gross-pay';
import { eightHourRateAt, rateAt } from './rates';
import { taxItemsOf } from './tax-items';
import { withEveryPayer, yearBefore, yearToDateOf } from './tax-year';
import type { Carry, ComputedPayslip, Cutoff, PayFacts } from './types';
import { withhold } from './withholding';

type Standing = Pick<PayFacts, 'employee' | 'position'>;

const isSettled = ({ employee, position }: Standing) => position?.settledLeaving === employee.separatedOn;

/** A leaver's last payslip, or a further one that settles everything again. */
export const isFinalPay = (facts: Standing, { kind, end }: Cutoff) =>
  facts.employee.separatedOn !== null && (kind === 'regular' ? facts.employee.separatedOn <= end : isSettled(facts));

function amountsByCode(lines: PayslipLine[]) {
  const amounts: NonNullable<Carry['last']>['amounts'] = {};
  for (const { code, amount } of lines) amounts[code] = (amounts[code] ?? 0) + amount;
  return amounts;
}

/** One person's payslip in any kind of run, or undefined if the run has nothing for them. */
export function computePayslip(facts: PayFacts, cutoff: Cutoff): ComputedPayslip | undefined {
  const { minimumWageEarner, region } = facts.employee;
  const final = isFinalPay(facts, cutoff);
  const regularRun = cutoff.kind === 'regular';
  const own = yearBefore(facts, cutoff);
  const pay = grossPay(facts, own, final, cutoff);
  const leftUnsettled = final && facts.position !== null && !isSettled(facts);
  if (!facts.paysDays && !pay.waiting && !leftUnsettled) return undefined;

  const rate = rateAt(facts.time, cutoff.end);
  const { contributionBase, available, forCarriedMonth } = pay;
  const funds = contributionsOf(
    { contributionBase, available, forCarriedMonth, final, monthlyRate: rate.monthly, prepaid: pay.carry.prepaid },
    facts,
    cutoff,
  );
  const gross = totalOf(pay.lines);
  const contributions = totalOf(funds.lines);

  const before = withEveryPayer(own, facts, cutoff);
  const exclusionLeft = inForceOn(cutoff.law.benefits, cutoff.payDate)!.exclusion - before.benefits;
  const { items, balance } = taxItemsOf(pay.parts, { contributions, minimumWageEarner, exclusionLeft });
  const { basic = 0, holiday = 0 } = pay.timeParts;
  const regular = (pay.parts.allowance ?? 0) + (minimumWageEarner ? 0 : basic + holiday - contributions);
  const annualised = final || cutoff.lastPaid || (!regularRun && own.annualised);
  const { taxable, averaged, due } = withhold(
    { regular, supplementary: balance - regular },
    before,
    annualised,
    cutoff,
  );
  const taxShort = Math.max(0, due.amount - (available - contributions));
  const tax = due.less('not_covered', taxShort).amount;

  const occasion = { first: !facts.position?.paidThrough, final, paysDays: facts.paysDays };
  const {
    lines: taken,
    deductions,
    loans,
  } = takeDeductions(facts.deductions, available - contributions - tax, occasion, cutoff);
  const deductionsTotal = totalOf(taken);
  const net = gross - contributions - tax - deductionsTotal;
  const lines: PayslipLine[] = [
    ...pay.lines,
    ...funds.lines,
    { code: 'tax', label: tax < 0 ? ['tax_refund'] : undefined, ...due.result },
    ...taken,
  ];
  const year = {
    year: own.year,
    periods: own.periods + (regularRun ? 1 : 0),
    gross: own.gross + gross,
    contributions: own.contributions + contributions,
    taxable: own.taxable + taxable,
    tax: own.tax + tax,
    benefits: own.benefits + (pay.parts.benefits ?? 0),
    averaged,
    annualised,
    ...pay.ceilings,
  };

  return {
    kind: final ? 'final' : cutoff.kind,
    totals: { gross, contributions, taxable, tax, deductionsTotal, net },
    lines,
    items,
    loans,
    deductions,
    employer: funds.employer,
    carry: {
      year,
      ...pay.carry,
      month: funds.month,
      prepaid: funds.prepaid,
      last: facts.paysDays ? { net, amounts: amountsByCode(lines) } : facts.carry?.last,
    },
    yearToDate: yearToDateOf(year, facts),
    terms: {
      rateKind: rate.kind,
      dailyRate: rate.daily.round(),
      monthlyRate: rate.monthly.round(),
      eightHourRate: eightHourRateAt(facts.time, cutoff.end).round(),
      daysPerYear: rate.daysPerYear,
      minimumWageEarner,
      region,
    },
    spans: pay.spans,
    taxShort: annualised ? taxShort : 0,
  };
}
