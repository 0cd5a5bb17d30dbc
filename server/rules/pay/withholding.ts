import { Exact } from '@/server/rules/exact';
import { bracketFor, taxIn } from '@/server/rules/statutory/amounts';
import type { TaxBracket } from '@/server/rules/statutory/tables';
import { inForceOn, yearOf } from '@/shared/calendar';
import { type Centavos, formatPeso } from '@/shared/money';
import type { Cutoff, YearSoFar } from './types';

export interface TaxablePay {
  regular: Centavos;
  supplementary: Centavos;
}

export function yearBefore(carried: YearSoFar | undefined, cutoff: Cutoff): YearSoFar {
  const year = yearOf(cutoff.payDate);
  return carried?.year === year ? carried : { year, periods: 0, basic: 0, taxable: 0, tax: 0, averaged: false };
}

const tableWorking = (bracket: TaxBracket | undefined, pay: Centavos) =>
  bracket
    ? `${formatPeso(bracket.fixed)} + ${bracket.percent}% × (${formatPeso(pay)} − ${formatPeso(bracket.over)}) = ${formatPeso(taxIn(bracket, pay))}`
    : `${formatPeso(pay)} is below the first tax bracket`;

export function withhold({ regular, supplementary }: TaxablePay, before: YearSoFar, { law, payDate, group }: Cutoff) {
  const brackets = inForceOn(law.tax, payDate)!.brackets[group.frequency];
  const taxable = Math.max(0, regular + supplementary);
  const regularBracket = bracketFor(brackets, regular);
  const averaged = before.averaged || (supplementary > 0 && (!regularBracket || supplementary >= regular));
  if (!averaged)
    return {
      taxable,
      averaged,
      due: taxIn(regularBracket, taxable),
      workings: [tableWorking(regularBracket, taxable)],
    };

  const periods = before.periods + 1;
  const average = Exact.of(before.taxable + taxable, periods).round();
  const bracket = bracketFor(brackets, average);
  const onAverage = taxIn(bracket, average);
  return {
    taxable,
    averaged,
    due: Math.max(0, onAverage * periods - before.tax),
    workings: [
      `Average this year: ${formatPeso(before.taxable + taxable)} ÷ ${periods} = ${formatPeso(average)}`,
      tableWorking(bracket, average),
      `${formatPeso(onAverage)} × ${periods}, less ${formatPeso(before.tax)} already withheld`,
    ],
  };
}
