import { Exact } from '@/server/rules/exact';
import { bracketFor, taxIn } from '@/server/rules/statutory/amounts';
import type { TaxBracket } from '@/shared/api/law';
import { inForceOn } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import { PARTS_PER_PERIOD } from '@/shared/pay-calendar';
import type { Step } from '@/shared/pay-wording/steps';
import { paydaysLeftIn, type TaxYear } from './tax-year';
import type { Cutoff } from './types';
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

/** The tax on the year's average pay, for all its periods so far. */
function onAverage(brackets: TaxBracket[], earlier: Centavos, taxable: Centavos, periodsSoFar: number) {
  const parts = Math.round(Math.max(1, periodsSoFar) * PARTS_PER_PERIOD);
  const periods = parts / PARTS_PER_PERIOD;
  const average = Exact.of(earlier + taxable, parts)
    .times(PARTS_PER_PERIOD)
    .round();
  const { amount, workings } = byTable(brackets, average, ['average_taxable', earlier, taxable, periods, average]);
  const total = Exact.of(amount, PARTS_PER_PERIOD).times(parts).round();
  return new RunningTotal(total, [...workings, ['tax_for_periods', amount, periods, total]]);
}

/** Leaves this payday its share of the tax that earlier pay is `behind` by. A special run takes none of it. */
function spreadCatchUp(due: RunningTotal, behind: Centavos, cutoff: Cutoff) {
  if (behind <= 0 || due.amount <= 0) return;
  const paydays = paydaysLeftIn(cutoff);
  const share = cutoff.kind === 'regular' ? Exact.of(behind, paydays).round() : 0;
  if (share) due.workings.push(['catch_up_share', behind, paydays, share]);
  due.less('catch_up_later', Math.min(behind - share, due.amount));
}

/**
 * Tax by the ordinary method, the cumulative average or the annual table. `before` counts every payer of the year, and its
 * periods include this one.
 */
export function withhold(
  { taxable, regular, supplementary }: TaxablePay,
  before: TaxYear,
  annualise: boolean,
  cutoff: Cutoff,
) {
  const { law, payDate, group, kind } = cutoff;
  const table = inForceOn(law.tax, payDate)!.brackets;
  const brackets = table[group.frequency];
  const averaged =
    before.averaged || (supplementary > 0 && (!bracketFor(brackets, regular) || supplementary >= regular));

  let due: RunningTotal;
  if (annualise) {
    const step: Step = ['year_taxable', before.year, before.taxable, taxable];
    due = byTable(table.annual, before.taxable + taxable, step).less('already_withheld', before.tax);
  } else if (averaged && (kind === 'regular' || taxable > 0)) {
    due = onAverage(brackets, before.taxable, taxable, before.periods).less('already_withheld', before.tax);
    const { catchUp } = before;
    if (catchUp?.periods && (catchUp.after === 'transfer' || due.amount * 2 > taxable)) {
      const onEarlierPay = onAverage(brackets, before.taxable, 0, catchUp.periods);
      spreadCatchUp(due, onEarlierPay.amount - before.tax, cutoff);
    }
    withoutRefund(due);
  } else {
    const step: Step = supplementary ? ['with_supplementary', regular, supplementary] : ['taxable', regular];
    due = withoutRefund(byTable(brackets, taxable, step, regular));
  }
  return { taxable, averaged, due };
}
