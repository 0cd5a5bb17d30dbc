import { isEmployedIn } from '@/server/rules/employment';
import type { YearToDate } from '@/shared/api/payslips';
import { overlaps, wholeYear, yearOf } from '@/shared/calendar';
import { convertPeriods, periodsTouching } from '@/shared/pay-calendar';
import { benefitsOf, grossOf, taxableOf } from '@/shared/tax-items';
import { payGroupRanges } from './paid-days';
import type { Cutoff, PayFacts, PayrollEmployment, YearSoFar } from './types';

export function yearBefore({ earlier }: PayFacts, { payDate, group }: Cutoff): YearSoFar {
  const year = yearOf(payDate);
  const latest = earlier.findLast(({ carry }) => carry.year.year === year);
  if (latest)
    return {
      ...latest.carry.year,
      periods: convertPeriods(latest.carry.year.periods, latest.frequency, group.frequency),
    };
  return {
    year,
    periods: 0,
    gross: 0,
    contributions: 0,
    taxable: 0,
    tax: 0,
    benefits: 0,
    averaged: false,
    annualised: false,
    deMinimis: {},
    convertedLeaveDays: 0,
  };
}

/** A cutoff counts once in the year, even where it gives someone two payslips. */
export const periodsAddedBy = ({ earlier }: PayFacts, { kind, end, group }: Cutoff) =>
  kind === 'regular' &&
  !earlier.some(
    ({ runKind, periodEnd, frequency }) => runKind === kind && periodEnd === end && frequency === group.frequency,
  )
    ? 1
    : 0;

/** The regular paydays of a cutoff's tax year, from its own on. */
export function paydaysLeftIn({ group, end, payDate }: Cutoff) {
  const yearEnd = wholeYear(yearOf(payDate)).end;
  const periods = periodsTouching(group, { start: end, end: yearEnd });
  return 1 + periods.filter((period) => period.start > end && period.payDate <= yearEnd).length;
}

/** Opening balances count the periods of the pay group that someone's year with the employer began in. */
export const firstPayGroupIn = (year: number, { employerId }: PayrollEmployment, employments: PayrollEmployment[]) =>
  employments
    .filter((each) => each.employerId === employerId && isEmployedIn(wholeYear(year), each))
    .flatMap(payGroupRanges)
    .find((range) => range.payGroupId && overlaps(range, wholeYear(year)))?.payGroupId;

/** With this employer, opening balances included. */
export function yearToDateOf(own: YearSoFar, { openings }: PayFacts): YearToDate {
  const { items, tax = 0 } = openings.find(({ year }) => year === own.year) ?? {};
  return {
    gross: own.gross + grossOf(items ?? {}),
    contributions: own.contributions + (items?.contributions ?? 0),
    taxable: own.taxable + (items ? taxableOf(items) : 0),
    tax: own.tax + tax,
  };
}

export interface TaxYear extends YearSoFar {
  /** An earlier employment's final pay may have refunded the tax of these periods, which come before this payslip's. */
  catchUp?: { after: 'transfer' | 'rehire'; periods: number };
}

/** The year as tax sees it: what Tapat paid, what was paid before Tapat, and what a previous employer paid. */
export function withEveryPayer(own: YearSoFar, facts: PayFacts, cutoff: Cutoff) {
  const { group } = cutoff;
  const opening = facts.openings.find(({ year }) => year === own.year);
  const year: TaxYear = { ...own, ...yearToDateOf(own, facts) };
  if (opening) {
    year.periods += convertPeriods(opening.periods, facts.openingFrequency, group.frequency);
    year.benefits += Math.max(opening.thirteenthMonth, benefitsOf(opening.items));
    year.averaged ||= opening.averaged;
  }

  const previous = facts.previousEmployer;
  if (previous) {
    year.periods += Math.round(convertPeriods(previous.months, 'monthly', group.frequency));
    year.taxable += taxableOf(previous.items);
    year.tax += previous.tax;
    year.benefits += benefitsOf(previous.items);
    year.averaged = true;
  }

  const { employment, employments } = facts;
  const isBackThisYear = employments[0]!.id !== employment.id && yearOf(employment.hiredOn) === own.year;
  const after = previous?.employerIds.length ? 'transfer' : isBackThisYear ? 'rehire' : undefined;
  if (after) year.catchUp = { after, periods: year.periods - periodsAddedBy(facts, cutoff) };
  return year;
}
