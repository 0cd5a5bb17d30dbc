import type { LineCode, PayslipLine } from '@/shared/api/payslips';
import { type DateRange, isWithin } from '@/shared/calendar';
import { formatDate } from '@/shared/format';
import { type Centavos, sumOf } from '@/shared/money';
import { monthBefore, takeContributions } from './contributions';
import { loanLines } from './loans';
import { ratesOf } from './rates';
import { timePayLines } from './time-pay';
import type { ComputedPayslip, Cutoff, Earning, PayFacts } from './types';
import { type TaxablePay, withhold, yearBefore } from './withholding';

const totalOf = (items: { amount: Centavos }[]) => sumOf(items, ({ amount }) => amount);
const totalWithCode = (lines: PayslipLine[], ...codes: LineCode[]) =>
  totalOf(lines.filter(({ code }) => codes.includes(code)));

const isPaidIn = (period: DateRange, { recurring, startDate, endDate }: Earning) =>
  recurring ? startDate <= period.end && (!endDate || endDate >= period.start) : isWithin(startDate, period);

const earningLine = ({ id, kind, name, amount, recurring, startDate }: Earning): PayslipLine => ({
  code: kind,
  label: name,
  amount,
  sourceId: id,
  workings: [`${recurring ? 'Every cutoff from' : 'Once, for'} ${formatDate(startDate)}`],
});

function taxablePay(facts: PayFacts, time: PayslipLine[], earnings: Earning[], contributions: Centavos): TaxablePay {
  const other = earnings.filter(({ kind }) => kind === 'other_comp');
  const recurring = totalOf(other.filter((earning) => earning.recurring));
  if (facts.employee.minimumWageEarner) return { regular: recurring, supplementary: totalOf(other) - recurring };
  const regular = totalWithCode(time, 'basic', 'holiday') + recurring;
  return { regular: regular - contributions, supplementary: totalOf(time) + totalOf(other) - regular };
}

export function computePayslip(facts: PayFacts, cutoff: Cutoff): ComputedPayslip {
  const time = timePayLines(facts, cutoff);
  const earnings = facts.earnings.filter((earning) => isPaidIn(cutoff, earning));
  const earned = [...time, ...earnings.map(earningLine)];
  const gross = totalOf(earned);

  const counted = gross - totalWithCode(earned, 'allowance_nontaxable');
  const monthlyRate = ratesOf(facts)(facts.days.at(-1)!.plan).monthly;
  const funds = takeContributions({ counted, gross, monthlyRate }, monthBefore(facts.carry?.month, cutoff), cutoff);
  const contributions = totalOf(funds.lines);

  const before = yearBefore(facts.carry?.year, cutoff);
  const { taxable, due, averaged, workings } = withhold(
    taxablePay(facts, time, earnings, contributions),
    before,
    cutoff,
  );
  const tax = Math.min(due, gross - contributions);

  const loans = loanLines(facts.loans, gross - contributions - tax, cutoff);
  const deductionsTotal = totalOf(loans);

  return {
    totals: { gross, contributions, taxable, tax, deductionsTotal, net: gross - contributions - tax - deductionsTotal },
    lines: [...earned, ...funds.lines, { code: 'tax', label: 'Withholding tax', amount: tax, workings }, ...loans],
    employer: funds.employer,
    carry: {
      month: funds.month,
      year: {
        year: before.year,
        periods: before.periods + 1,
        basic: before.basic + totalWithCode(time, 'basic'),
        taxable: before.taxable + taxable,
        tax: before.tax + tax,
        averaged,
      },
    },
  };
}
