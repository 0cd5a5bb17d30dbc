import { Exact } from '@/server/rules/exact';
import type { SssLeaveKind } from '@/shared/api/leave';
import {
  addDays,
  addMonths,
  type CalendarDate,
  type DateRange,
  datesIn,
  earlierOf,
  monthNumber,
  monthOf,
  startOfMonth,
  yearOf,
} from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';

/** RA 11199, section 14. */
export const SICKNESS = { percent: 90, leastDays: 4, daysPerYear: 120, noticeDays: 5 };
/** RA 11210, sections 3 and 5. */
const MATERNITY = { percent: 100, days: 105, soloParentDays: 120, unpaidExtraDays: 30 };

export const BENEFIT_PERCENT: Record<SssLeaveKind, number> = {
  maternity: MATERNITY.percent,
  sss_sickness: SICKNESS.percent,
};
export const CREDIT_DIVISOR = 180;
const CREDITS_COUNTED = 6;
const LEAST_CONTRIBUTIONS = 3;

/** The twelve months before the semester of an event, which is its quarter and the one before. */
export function qualifyingMonths(eventOn: CalendarDate): string[] {
  const semesterStart = addMonths(startOfMonth(eventOn), -3 - (monthNumber(eventOn) % 3));
  return Array.from({ length: 12 }, (_, index) => monthOf(addMonths(semesterStart, index - 12)));
}

/** From the qualifying months' salary credits. Of equal credits, the latest are named. */
export function sssBenefitFor(
  kind: SssLeaveKind,
  days: number,
  credits: { month: string; credit: Centavos }[],
  creditLimit: Centavos,
) {
  const contributed = credits.filter(({ credit }) => credit > 0);
  const highest = contributed
    .map(({ month, credit }) => ({ month, credit: Math.min(credit, creditLimit) }))
    .sort((a, b) => b.credit - a.credit || b.month.localeCompare(a.month))
    .slice(0, CREDITS_COUNTED);
  const creditTotal = sumOf(highest, ({ credit }) => credit);
  const qualifies = contributed.length >= LEAST_CONTRIBUTIONS;
  const daily = Exact.of(qualifies ? creditTotal : 0, CREDIT_DIVISOR).percent(BENEFIT_PERCENT[kind]);
  return {
    qualifies,
    creditTotal,
    creditMonths: highest.map(({ month }) => month).sort(),
    /** No further month could raise it. */
    atMaximum: creditTotal === CREDITS_COUNTED * creditLimit,
    dailyBenefit: daily.round(),
    sssBenefit: daily.times(days).round(),
  };
}

/** The dates that a benefit pays for. */
export const benefitDatesOf = ({ start, end }: DateRange, days: number): DateRange => ({
  start,
  end: earlierOf(end, addDays(start, days - 1)),
});

/** A leave's length tells a solo parent's 120 days, and a miscarriage's 60, from the usual 105. */
export function usualMaternityDays(leaveDays: number): number {
  const { days, soloParentDays, unpaidExtraDays } = MATERNITY;
  const isSoloParent = leaveDays === soloParentDays || leaveDays === soloParentDays + unpaidExtraDays;
  return isSoloParent ? soloParentDays : Math.min(days, leaveDays);
}

/** The days of a sickness that each calendar year's limit still has room for. */
export function payableSickDays(leave: DateRange, claimedBefore: DateRange[]): number {
  const claimed = groupBy(claimedBefore.flatMap(datesIn), yearOf);
  return sumOf([...groupBy(datesIn(leave), yearOf)], ([year, dates]) =>
    Math.max(0, Math.min(dates.length, SICKNESS.daysPerYear - (claimed.get(year)?.length ?? 0))),
  );
}
