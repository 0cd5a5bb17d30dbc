import { Exact } from '@/server/rules/exact';
import type { Law, LawTable, TaxBracket } from '@/shared/api/law';
import type { WageRegion } from '@/shared/api/offices';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { type Centavos, formatPeso } from '@/shared/money';

/** A fund's amounts for one whole month. */
export interface MonthlyShares {
  base: Centavos;
  employee: Centavos;
  employer: Centavos;
  /** The steps to the employee's share. */
  workings: string[];
}

const percentStep = (heading: string, base: Exact, percent: number) =>
  `${heading}: ${formatPeso(base.round())} × ${percent}% = ${formatPeso(base.percent(percent).round())}`;

export function sssFor(table: LawTable<'sss'>, monthPay: Exact) {
  const { creditStep, compensation } = table;
  const credit = Math.min(
    Math.max(monthPay.over(creditStep).round() * creditStep, table.lowestCredit),
    table.highestCredit,
  );
  const bracket =
    credit === table.lowestCredit
      ? `under ${formatPeso(credit + Math.ceil(creditStep / 2))}`
      : `from ${formatPeso(credit - Math.floor(creditStep / 2))}`;
  const sharesOn = (base: Centavos) => ({
    employee: Exact.of(base).percent(table.employeePercent).round(),
    employer: Exact.of(base).percent(table.employerPercent).round(),
  });
  return {
    base: credit,
    ...sharesOn(credit),
    workings: [percentStep(`Salary credit for the bracket ${bracket}`, Exact.of(credit), table.employeePercent)],
    provident: sharesOn(Math.max(0, credit - table.regularCreditLimit)),
    compensation: credit >= compensation.highFromCredit ? compensation.high : compensation.low,
  };
}

export function philHealthFor(table: LawTable<'philhealth'>, monthlyRate: Exact): MonthlyShares {
  const base = monthlyRate.atLeast(Exact.of(table.floor)).atMost(Exact.of(table.ceiling));
  const basis = base === monthlyRate ? 'monthly rate' : base.exceeds(monthlyRate) ? 'salary floor' : 'salary ceiling';
  const premium = base.percent(table.percent).round();
  // The employer takes the odd centavo.
  const employee = Math.floor(premium / 2);
  return {
    base: base.round(),
    employee,
    employer: premium - employee,
    workings: [
      percentStep(`Premium on the ${basis}`, base, table.percent),
      `Less the employer’s half: ${formatPeso(premium)} − ${formatPeso(premium - employee)} = ${formatPeso(employee)}`,
    ],
  };
}

export function pagIbigFor(table: LawTable<'pagibig'>, monthPay: Exact): MonthlyShares {
  const base = monthPay.atMost(Exact.of(table.ceiling));
  const percent = monthPay.exceeds(Exact.of(table.lowPay)) ? table.employeePercent : table.lowPayPercent;
  return {
    base: base.round(),
    employee: base.percent(percent).round(),
    employer: base.percent(table.employerPercent).round(),
    workings: [percentStep(base === monthPay ? 'On that pay' : 'On the ceiling', base, percent)],
  };
}

/** Undefined in the nil bracket. */
export const bracketFor = (brackets: TaxBracket[], pay: Centavos) => brackets.findLast(({ over }) => pay >= over);

export const taxIn = ({ fixed, over, percent }: TaxBracket, pay: Centavos): Centavos =>
  fixed +
  Exact.of(pay - over)
    .percent(percent)
    .round();

/** The wage order in force, or the region's earliest for a date before any that is known. */
export const minimumWageIn = (law: Law, region: WageRegion, date: CalendarDate) =>
  inForceOn(
    law.minimumWages.filter((order) => order.region === region),
    date,
  )!;
