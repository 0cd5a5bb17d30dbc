import type { PayslipLine } from '@/shared/api/payslips';
import { inForceOn } from '@/shared/calendar';
import { totalOf } from '@/shared/money';
import { contributionCutoffOf, contributionsOf } from './contribution-month';
import { isUnionDues, occasionOf, takeDeductions } from './deductions';
import { isBackOnPayroll, isFinalPay, isSettled } from './final-pay';
import { grossPay } from './gross-pay';
import { closingWageStatus } from './minimum-wage';
import { partsOf } from './parts';
import { rateAt } from './rates';
import { takeSavings } from './savings';
import { periodsAddedBy, withEveryPayer, yearBefore, yearToDateOf } from './tax-year';
import { taxablePayOf } from './taxable-pay';
import type { Carry, ComputedPayslip, Cutoff, PayFacts } from './types';
import { withhold } from './withholding';

function amountsByCode(lines: PayslipLine[]) {
  const amounts: NonNullable<Carry['last']>['amounts'] = {};
  for (const { code, amount } of lines) amounts[code] = (amounts[code] ?? 0) + amount;
  return amounts;
}

export const lastCutoffOf = ({ earlier, employment }: PayFacts) =>
  earlier.findLast(({ employmentId }) => employmentId === employment.id)?.carry.last;

/** One employment's payslip in any kind of run, or undefined if the run has nothing for it. */
export function computePayslip(facts: PayFacts, run: Cutoff): ComputedPayslip | undefined {
  const cutoff = facts.movesPastYearEnd ? { ...run, lastPaid: true } : run;
  const { employment, heldPay = 0 } = facts;
  const final = isFinalPay(employment, cutoff);
  const closesYear = final && !isBackOnPayroll(facts);
  const regularRun = cutoff.kind === 'regular';
  const own = yearBefore(facts, cutoff);
  const pay = grossPay(facts, own, closesYear, cutoff);
  const leftUnsettled = final && employment.position !== null && !isSettled(employment);
  const occasion = occasionOf(facts, final);
  const owesAtClearance =
    heldPay > 0 && occasion.final && facts.deductions.some(({ status, balance }) => status === 'active' && balance > 0);
  if (!facts.paysDays && !pay.waiting && !leftUnsettled && !owesAtClearance) return undefined;

  const contributionCutoff = contributionCutoffOf(facts, final, cutoff);
  const rate = rateAt(facts.time, contributionCutoff.end);
  const { exempt: minimumWageEarner, eightHourRate, region } = closingWageStatus(facts.time, cutoff.law);
  const { contributionBase, basicPay, forCarriedMonth } = pay;
  const available = pay.available + heldPay;
  const funds = contributionsOf(
    {
      contributionBase,
      basicPay,
      available,
      forCarriedMonth,
      employment,
      final,
      monthlyRate: rate.monthly,
      prepaid: pay.carry.prepaid,
    },
    facts,
    contributionCutoff,
  );
  const gross = totalOf(pay.lines);
  const contributions = totalOf(funds.lines);
  const dues = takeDeductions(facts.deductions.filter(isUnionDues), available - contributions, occasion, cutoff);
  // BIR's forms have one item for both.
  const beforeTax = contributions + totalOf(dues.lines);

  const periods = own.periods + periodsAddedBy(facts, cutoff);
  const before = withEveryPayer({ ...own, periods }, facts, cutoff);
  const exclusionLeft = inForceOn(cutoff.law.benefits, cutoff.payDate)!.exclusion - before.benefits;
  // Taxable pay that is taken back from held pay takes its tax with it.
  const leastTaxable = heldPay ? 0 - own.taxable : 0;
  const taxablePay = taxablePayOf(pay, {
    contributions: beforeTax,
    minimumWageEarner,
    exclusionLeft,
    leastTaxable,
  });
  const annualised = closesYear || cutoff.lastPaid || (!regularRun && own.annualised);
  const { taxable, averaged, due } = withhold(taxablePay, before, annualised, cutoff);
  const taxShort = Math.max(0, due.amount - (available - beforeTax));
  const tax = due.less('not_covered', taxShort).amount;

  const afterTax = available - beforeTax - tax;
  const others = takeDeductions(
    facts.deductions.filter((each) => !isUnionDues(each)),
    afterTax,
    occasion,
    cutoff,
  );
  const saved = takeSavings(
    { employment, employments: facts.employments, final, payLeft: afterTax - heldPay - totalOf(others.lines) },
    funds.month,
    contributionCutoff,
  );
  const taken = [...dues.lines, ...others.lines, ...saved.lines];
  const deductionsTotal = totalOf(taken);
  const reimbursed = totalOf(pay.reimbursements);
  const net = gross - contributions - tax - deductionsTotal + reimbursed;
  const lines: PayslipLine[] = [
    ...pay.lines,
    ...funds.lines,
    { code: 'tax', label: tax < 0 ? ['tax_refund'] : undefined, ...due.result },
    ...taken,
    ...pay.reimbursements,
  ];
  const year = {
    year: own.year,
    periods,
    gross: own.gross + gross,
    contributions: own.contributions + contributions,
    taxable: own.taxable + taxable,
    tax: own.tax + tax,
    benefits: own.benefits + (partsOf(pay.earned).benefits ?? 0),
    averaged,
    annualised,
    ...pay.ceilings,
  };

  return {
    kind: final ? 'final' : cutoff.kind,
    totals: { gross, contributions, taxable, tax, deductionsTotal, reimbursed, net },
    lines,
    items: taxablePay.items,
    loans: others.loans,
    deductions: [...dues.deductions, ...others.deductions],
    employer: funds.employer,
    carry: {
      year,
      ...pay.carry,
      month: { ...funds.month, savings: saved.savings },
      prepaid: funds.prepaid,
      last: facts.paysDays ? { net, amounts: amountsByCode(lines) } : lastCutoffOf(facts),
    },
    yearToDate: yearToDateOf(year, facts),
    terms: {
      rateKind: rate.kind,
      dailyRate: rate.daily.round(),
      monthlyRate: rate.monthly.round(),
      eightHourRate,
      daysPerYear: rate.daysPerYear,
      minimumWageEarner,
      region,
    },
    spans: pay.spans,
    earningsThrough: contributionCutoff.end,
    taxShort: annualised ? taxShort : 0,
  };
}
