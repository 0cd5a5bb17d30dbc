import type { YearToDate } from '@/shared/api/payslips';
import { yearOf } from '@/shared/calendar';
import { PERIODS_PER_YEAR } from '@/shared/pay-calendar';
import { benefitsOf, grossOf, taxableOf } from '@/shared/tax-items';
import type { Cutoff, PayFacts, YearSoFar } from './types';

export function yearBefore({ carry }: PayFacts, { payDate }: Cutoff): YearSoFar {
  const year = yearOf(payDate);
  if (carry && carry.year.year >= year) return carry.year;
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

/** The year as tax sees it: what Tapat paid, what was paid before Tapat, and what a previous employer paid. */
export function withEveryPayer(own: YearSoFar, facts: PayFacts, { group }: Cutoff) {
  const { hiredOn } = facts.employee;
  const opening = facts.openings.find(({ year }) => year === own.year);
  const year = { ...own, ...yearToDateOf(own, facts) };
  if (!opening) return year;
  year.periods += opening.periods;
  year.benefits += Math.max(opening.thirteenthMonth, benefitsOf(opening.items));
  year.averaged ||= opening.averaged;

  const previous = opening.previousEmployer;
  if (!previous) return year;
  const months = previous.months ?? (yearOf(hiredOn) === own.year ? Number(hiredOn.slice(5, 7)) - 1 : 0);
  year.periods += Math.round((months * PERIODS_PER_YEAR[group.frequency]) / 12);
  year.taxable += taxableOf(previous.items);
  year.tax += previous.tax;
  year.benefits += benefitsOf(previous.items);
  year.averaged = true;
  return year;
}
