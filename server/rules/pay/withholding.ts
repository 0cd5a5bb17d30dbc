import { Exact } from '@/server/rules/exact';
import { bracketFor, taxIn } from '@/server/rules/statutory/amounts';
import type { TaxBracket } from '@/shared/api/law';
import { inForceOn } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import { PARTS_PER_PERIOD } from '@/shared/pay-calendar';
import type { Step } from '@/shared/pay-wording/steps';
import type { Cutoff, YearSoFar } from './types';
import { RunningTotal } from './workings';

export interface TaxablePay {
  /** The other two together, or zero where they come to less than may be. */
  taxable: Centavos;
  regular: Centavos;
  supplementary: Centavos;
}

function byTable(brackets: TaxBracket[], pay: Centavos, firstStep: Step, picksBracket = pay) {
  const bracket = bracketFor(brackets, picksBracket);
  if (!bracket) return new RunningTotal(0, [firstStep, ['below_brackets', brackets[0]!.over]]);
  const tax = taxIn(bracket, pay);
  return new RunningTotal(tax, [firstStep, ['bracket', bracket.over, bracket.fixed, bracket.percent, pay, tax]]);
}

const withoutRefund = (due: RunningTotal) => due.plus('refund_waits', Math.max(0, -due.amount));

function onAverage(brackets: TaxBracket[], taxable: Centavos, before: YearSoFar) {
  const parts = Math.round(Math.max(1, before.periods) * PARTS_PER_PERIOD);
  const periods = parts / PARTS_PER_PERIOD;
  const average = Exact.of(before.taxable + taxable, parts)
    .times(PARTS_PER_PERIOD)
    .round();
  const { amount, workings } = byTable(brackets, average, [
    'average_taxable',
    before.taxable,
    taxable,
    periods,
    average,
  ]);
  const total = Exact.of(amount, PARTS_PER_PERIOD).times(parts).round();
  const step: Step = ['tax_for_periods', amount, periods, total];
  return withoutRefund(new RunningTotal(total, [...workings, step]).less('already_withheld', before.tax));
}

/**
 * Tax by the ordinary method, the cumulative average or the annual table. `before` counts every payer of the year, and its
 * periods include this one.
 */
export function withhold(
  { taxable, regular, supplementary }: TaxablePay,
  before: YearSoFar,
  annualise: boolean,
  { law, payDate, group, kind }: Cutoff,
) {
  const table = inForceOn(law.tax, payDate)!.brackets;
  const brackets = table[group.frequency];
  const averaged =
    before.averaged || (supplementary > 0 && (!bracketFor(brackets, regular) || supplementary >= regular));

  let due: RunningTotal;
  if (annualise) {
    const step: Step = ['year_taxable', before.year, before.taxable, taxable];
    due = byTable(table.annual, before.taxable + taxable, step).less('already_withheld', before.tax);
  } else if (averaged && (kind === 'regular' || taxable > 0)) {
    due = onAverage(brackets, taxable, before);
  } else {
    const step: Step = supplementary ? ['with_supplementary', regular, supplementary] : ['taxable', regular];
    due = withoutRefund(byTable(brackets, taxable, step, regular));
  }
  return { taxable, averaged, due };
}
