import { Exact } from '@/server/rules/exact';
import type { LeavingFacts } from '@/server/rules/pay/leaving-pay';
import { daysPerYearOn, forEightHours, rateAt, type RateOn } from '@/server/rules/pay/rates';
import type { TimePayFacts } from '@/server/rules/pay/types';
import type { Basis, PayItemTerms } from '@/shared/api/pay-items';
import { NORMAL_DAY_MIN } from '@/shared/api/shifts';
import type { CalendarDate } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import { PERIODS_PER_YEAR } from '@/shared/pay-calendar';
import { givenOn, type PersonsItems } from './given';

/** A year of work on the terms of one day. */
interface Year {
  date: CalendarDate;
  daysPerYear: number;
  usualMinutes: number;
  cutoffs: number;
}

/** What such a year earns of the items that have no condition and are not entered. */
function yearlyWorth({ held, person }: PersonsItems, year: Year, counts: (terms: PayItemTerms) => boolean) {
  const { date, daysPerYear, usualMinutes, cutoffs } = year;
  const timesAYear: Partial<Record<Basis, Exact>> = {
    cutoff: Exact.of(cutoffs),
    month: Exact.of(12),
    month_end: Exact.of(12),
    day: Exact.of(daysPerYear),
    paid_day: Exact.of(daysPerYear),
    hour: Exact.of(daysPerYear * Math.min(usualMinutes, NORMAL_DAY_MIN), 60),
  };
  return Exact.sum(
    held.flatMap((item) => {
      const given = givenOn(item, person, date);
      if (!given || given.terms.conditions.length || !counts(given.terms)) return [];
      return timesAYear[given.terms.basis]?.times(given.amount) ?? [];
    }),
  );
}

/** Separation pay counts a month of each item that the last day has with no condition, other than a bonus. */
export function withRegularItems(leaving: LeavingFacts, time: TimePayFacts): LeavingFacts {
  if (!time.payItems) return leaving;
  const year = {
    date: leaving.lastDay,
    daysPerYear: rateAt(time, leaving.lastDay).daysPerYear,
    usualMinutes: time.days.at(-1)!.plan.usualMinutes,
    cutoffs: PERIODS_PER_YEAR[time.span.frequency],
  };
  const yearly = yearlyWorth(time.payItems, year, ({ taxKind }) => taxKind !== 'benefits');
  return { ...leaving, allowances: leaving.allowances + yearly.over(12).round() };
}

export const isWageOrderCola = ({ taxKind, exemptAtMinimumWage }: PayItemTerms) =>
  taxKind === 'cola' && exemptAtMinimumWage === true;

/** What eight hours earn of a wage order's COLA, which is part of the minimum wage. No order sets one by the cutoff. */
export function wageOrderColaOn(items: PersonsItems | undefined, day: Parameters<RateOn>[0]): Centavos {
  if (!items?.held.some(({ terms }) => terms.some(isWageOrderCola))) return 0;
  const { date, restDaysPerWeek, usualMinutes } = day;
  const daysPerYear = daysPerYearOn(items.person.terms, date, restDaysPerWeek);
  const yearly = yearlyWorth(items, { date, daysPerYear, usualMinutes, cutoffs: 0 }, isWageOrderCola);
  return forEightHours(yearly.over(daysPerYear), usualMinutes);
}
