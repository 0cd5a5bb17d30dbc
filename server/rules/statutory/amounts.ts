import { Exact } from '@/server/rules/exact';
import type { Centavos } from '@/shared/money';
import type { PagIbigTable, PhilHealthTable, SssTable, TaxBracket } from './tables';

/** A fund's amounts for one whole month. */
export interface MonthlyShares {
  base: Centavos;
  percent: number;
  employee: Centavos;
  employer: Centavos;
}

export function sssFor(table: SssTable, monthPay: Exact): MonthlyShares & { compensation: Centavos } {
  const { creditStep, compensation } = table;
  const credit = Math.min(
    Math.max(monthPay.over(creditStep).round() * creditStep, table.lowestCredit),
    table.highestCredit,
  );
  return {
    base: credit,
    percent: table.employeePercent,
    employee: Exact.of(credit).percent(table.employeePercent).round(),
    employer: Exact.of(credit).percent(table.employerPercent).round(),
    compensation: credit >= compensation.highFromCredit ? compensation.high : compensation.low,
  };
}

export function philHealthFor(table: PhilHealthTable, monthlyRate: Exact): MonthlyShares {
  const base = monthlyRate.atLeast(Exact.of(table.floor)).atMost(Exact.of(table.ceiling));
  const premium = base.percent(table.percent).round();
  // The employer takes the odd centavo.
  return {
    base: base.round(),
    percent: table.percent / 2,
    employee: Math.floor(premium / 2),
    employer: Math.ceil(premium / 2),
  };
}

export function pagIbigFor(table: PagIbigTable, monthPay: Exact): MonthlyShares {
  const base = monthPay.atMost(Exact.of(table.ceiling));
  const percent = monthPay.exceeds(Exact.of(table.lowPay)) ? table.employeePercent : table.lowPayPercent;
  return {
    base: base.round(),
    percent,
    employee: base.percent(percent).round(),
    employer: base.percent(table.employerPercent).round(),
  };
}

/** Undefined in the nil bracket. */
export const bracketFor = (brackets: TaxBracket[], pay: Centavos) => brackets.findLast(({ over }) => pay >= over);

export const taxIn = (bracket: TaxBracket | undefined, pay: Centavos): Centavos =>
  bracket
    ? Math.max(
        0,
        bracket.fixed +
          Exact.of(pay - bracket.over)
            .percent(bracket.percent)
            .round(),
      )
    : 0;
