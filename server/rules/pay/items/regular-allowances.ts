import { Exact } from '@/server/rules/exact';
import type { LeavingFacts } from '@/server/rules/pay/leaving-pay';
import { rateAt } from '@/server/rules/pay/rates';
import type { TimePayFacts } from '@/server/rules/pay/types';
import type { Basis } from '@/shared/api/pay-items';
import { NORMAL_DAY_MIN } from '@/shared/api/shifts';
import { PERIODS_PER_YEAR } from '@/shared/pay-calendar';
import { givenOn } from './given';

/** Separation pay counts a month of each item that the last day has with no condition, other than a bonus. */
export function withRegularItems(leaving: LeavingFacts, time: TimePayFacts): LeavingFacts {
  if (!time.payItems) return leaving;
  const { held, person } = time.payItems;
  const { daysPerYear } = rateAt(time, leaving.lastDay);
  const timesAYear: Partial<Record<Basis, Exact>> = {
    cutoff: Exact.of(PERIODS_PER_YEAR[time.span.frequency]),
    month: Exact.of(12),
    month_end: Exact.of(12),
    day: Exact.of(daysPerYear),
    paid_day: Exact.of(daysPerYear),
    hour: Exact.of(daysPerYear * Math.min(time.days.at(-1)!.plan.usualMinutes, NORMAL_DAY_MIN), 60),
  };
  const yearly = held.flatMap((item) => {
    const given = givenOn(item, person, leaving.lastDay);
    if (!given || given.terms.conditions.length || given.terms.taxKind === 'benefits') return [];
    return timesAYear[given.terms.basis]?.times(given.amount) ?? [];
  });
  return { ...leaving, allowances: leaving.allowances + Exact.sum(yearly).over(12).round() };
}
