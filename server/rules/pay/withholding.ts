import { Exact } from '@/server/rules/exact';
import { bracketFor, taxIn } from '@/server/rules/statutory/amounts';
import type { TaxBracket } from '@/shared/api/law';
import { inForceOn } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import type { Cutoff, YearSoFar } from './types';
import { Reckoning, sumStep } from './workings';

export interface TaxablePay {
  regular: Centavos;
  supplementary: Centavos;
}

function byTable(brackets: TaxBracket[], pay: Centavos, firstStep: string, picksBracket = pay) {
  const bracket = bracketFor(brackets, picksBracket);
  if (!bracket)
    return new Reckoning(0, [
      firstStep,
      `Tax below the first bracket, which starts at ${formatPeso(brackets[0]!.over)}: ${formatPeso(0)}`,
    ]);
  const [tax, over] = [taxIn(bracket, pay), formatPeso(bracket.over)];
  return new Reckoning(tax, [
    firstStep,
    `Bracket from ${over}: ${formatPeso(bracket.fixed)} + ${bracket.percent}% × (${formatPeso(pay)} − ${over}) = ${formatPeso(tax)}`,
  ]);
}

const withoutRefund = (due: Reckoning) => due.plus('Any refund waits for the year’s end', Math.max(0, -due.amount));

function onAverage(brackets: TaxBracket[], taxable: Centavos, before: YearSoFar, periods: number) {
  const average = Exact.of(before.taxable + taxable, periods).round();
  const sum = `(${formatPeso(before.taxable)} + ${formatPeso(taxable)})`;
  const { amount, workings } = byTable(
    brackets,
    average,
    `Cumulative average of this year’s taxable pay: ${sum} ÷ ${periods} = ${formatPeso(average)}`,
  );
  const step = `For ${countOf(periods, 'period')}: ${formatPeso(amount)} × ${periods} = ${formatPeso(amount * periods)}`;
  return withoutRefund(new Reckoning(amount * periods, [...workings, step]).less('tax already withheld', before.tax));
}

/** Tax by the ordinary method, the cumulative average or the annual table. `before` counts every payer of the year. */
export function withhold(
  { regular, supplementary }: TaxablePay,
  before: YearSoFar,
  annualise: boolean,
  { law, payDate, group, kind }: Cutoff,
) {
  const table = inForceOn(law.tax, payDate)!.brackets;
  const brackets = table[group.frequency];
  const taxable = Math.max(0, regular + supplementary);
  const averaged =
    before.averaged || (supplementary > 0 && (!bracketFor(brackets, regular) || supplementary >= regular));

  let due: Reckoning;
  if (annualise) {
    const step = sumStep(`Taxable pay in ${before.year}, earlier and now`, [before.taxable, taxable]);
    due = byTable(table.annual, before.taxable + taxable, step).less('tax already withheld', before.tax);
  } else if (averaged && (kind === 'regular' || taxable > 0)) {
    due = onAverage(brackets, taxable, before, Math.max(1, before.periods + (kind === 'regular' ? 1 : 0)));
  } else {
    const heading = supplementary ? 'Regular pay, which picks the bracket, and supplementary pay' : 'Taxable pay';
    due = withoutRefund(byTable(brackets, taxable, sumStep(heading, [regular, supplementary]), regular));
  }
  return { taxable, averaged, due };
}
