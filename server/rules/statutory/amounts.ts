import { Exact } from '@/server/rules/exact';
import type { Law, LawTable, TaxBracket } from '@/shared/api/law';
import type { WageRegion, WageTier } from '@/shared/api/offices';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';

/** A fund's amounts for one whole month. */
export interface MonthlyShares {
  base: Centavos;
  employee: Centavos;
  employer: Centavos;
  /** The steps to the employee's share. */
  workings: Step[];
}

export function sssFor(table: LawTable<'sss'>, monthPay: Exact) {
  const { creditStep, compensation } = table;
  const credit = Math.min(
    Math.max(monthPay.over(creditStep).round() * creditStep, table.lowestCredit),
    table.highestCredit,
  );
  const sharesOn = (base: Centavos) => ({
    employee: Exact.of(base).percent(table.employeePercent).round(),
    employer: Exact.of(base).percent(table.employerPercent).round(),
  });
  const shares = sharesOn(credit);
  const lowest = credit === table.lowestCredit;
  const edge = lowest ? credit + Math.ceil(creditStep / 2) : credit - Math.floor(creditStep / 2);
  const workings: Step[] = [[lowest ? 'sss_under' : 'sss_from', edge, credit, table.employeePercent, shares.employee]];
  return {
    base: credit,
    ...shares,
    workings,
    provident: sharesOn(Math.max(0, credit - table.regularCreditLimit)),
    compensation: credit >= compensation.highFromCredit ? compensation.high : compensation.low,
  };
}

export function philHealthFor(table: LawTable<'philhealth'>, monthlyRate: Exact): MonthlyShares {
  const base = monthlyRate.atLeast(Exact.of(table.floor)).atMost(Exact.of(table.ceiling));
  const limit = base.exceeds(monthlyRate) ? 'premium_on_floor' : 'premium_on_ceiling';
  const premium = base.percent(table.percent).round();
  // The employer takes the odd centavo.
  const employee = Math.floor(premium / 2);
  return {
    base: base.round(),
    employee,
    employer: premium - employee,
    workings: [
      [base === monthlyRate ? 'premium_on_rate' : limit, base.round(), table.percent, premium],
      ['employer_half', premium, employee - premium],
    ],
  };
}

export function pagIbigFor(table: LawTable<'pagibig'>, monthPay: Exact): MonthlyShares {
  const base = monthPay.atMost(Exact.of(table.ceiling));
  const percent = monthPay.exceeds(Exact.of(table.lowPay)) ? table.employeePercent : table.lowPayPercent;
  const employee = base.percent(percent).round();
  return {
    base: base.round(),
    employee,
    employer: base.percent(table.employerPercent).round(),
    workings: [[base === monthPay ? 'on_pay' : 'on_ceiling', base.round(), percent, employee]],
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

/** What decides an office's minimum wage. */
export interface WageArea {
  wageRegion: WageRegion;
  wageTier: WageTier | null;
}

/** An office's minimum is `daily`. Until HR gives its tier, it may be as little as `lowestDaily`. */
export function minimumWageAt(law: Law, { wageRegion, wageTier }: WageArea, date: CalendarDate) {
  const { from, source, daily, lowestDaily } = minimumWageIn(law, wageRegion, date);
  const tiers = { highest: daily, lowest: lowestDaily ?? daily };
  return { from, source, daily: tiers[wageTier ?? 'highest'], lowestDaily: tiers[wageTier ?? 'lowest'] };
}

export const isMinimumWage = (eightHourRate: Centavos, { daily, lowestDaily }: ReturnType<typeof minimumWageAt>) =>
  eightHourRate <= lowestDaily || eightHourRate === daily;
