import type { DayPlan } from '@/server/rules/attendance/types';
import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import { Exact } from '@/server/rules/exact';
import type { RateKind } from '@/shared/api/employees';
import { FULL_DAY_FROM_MIN, NORMAL_DAY_MIN } from '@/shared/api/shifts';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import type { Rate, TimePayFacts } from './types';

export interface DayRate {
  kind: RateKind;
  daily: Exact;
  monthly: Exact;
  daysPerYear: number;
  /** The daily rate follows their pieces, and time worked is paid as those. */
  byThePiece?: true;
}
export type RateOn = (plan: Pick<DayPlan, 'date' | 'restDaysPerWeek' | 'usualMinutes'>) => DayRate;

/** A salary is paid for the period, less time missed. Wages are paid for the time worked. */
export const IS_SALARY: Record<RateKind, boolean> = { hourly: false, daily: false, monthly: true };

export const daysPerYearWith = (restDaysPerWeek: number) => [365, 313][restDaysPerWeek] ?? 261;

export const daysPerYearOn = (terms: TermEntry[], date: CalendarDate, restDaysPerWeek: number) =>
  termOn(terms, 'daysPerYear', date) ?? daysPerYearWith(restDaysPerWeek);

function dailyRateOf(kind: RateKind, amount: number, daysPerYear: number, usualMinutes: number): Exact {
  switch (kind) {
    case 'hourly':
      return Exact.of(amount * Math.min(usualMinutes, NORMAL_DAY_MIN), 60);
    case 'daily':
      return Exact.of(amount);
    case 'monthly':
      return Exact.of(amount * 12, daysPerYear);
    default:
      throw new RangeError(`There is no rate of the kind "${kind satisfies never}".`);
  }
}

/** Days at the same rate get the same object, so that their time can be added up before it is priced. */
export function ratesOf({ rates, employment }: { rates: Rate[]; employment: { terms: TermEntry[] } }): RateOn {
  const known: (DayRate & { amount: number; usualMinutes: number })[] = [];
  return ({ date, restDaysPerWeek, usualMinutes }) => {
    const { kind, amount } = inForceOn(rates, date)!;
    const daysPerYear = daysPerYearOn(employment.terms, date, restDaysPerWeek);
    let rate = known.find(
      (each) =>
        each.amount === amount &&
        each.kind === kind &&
        each.daysPerYear === daysPerYear &&
        (kind !== 'hourly' || each.usualMinutes === usualMinutes),
    );
    if (!rate) {
      const daily = dailyRateOf(kind, amount, daysPerYear, usualMinutes);
      rate = { kind, amount, usualMinutes, daysPerYear, daily, monthly: daily.times(daysPerYear).over(12) };
      known.push(rate);
    }
    return rate;
  };
}

/** The rate on any date, with the schedule that the period ends with. */
export const rateAt = (facts: TimePayFacts, date: CalendarDate) => ratesOf(facts)({ ...facts.days.at(-1)!.plan, date });

/** What eight hours earn. A minimum wage is for that long, whatever the person's own shift. */
export const forEightHours = (daily: Exact, usualMinutes: number): Centavos =>
  daily.times(NORMAL_DAY_MIN).over(Math.min(usualMinutes, NORMAL_DAY_MIN)).round();

export const eightHourRateOf = ({ kind, amount }: Rate, daysPerYear: number, usualMinutes = NORMAL_DAY_MIN) =>
  forEightHours(dailyRateOf(kind, amount, daysPerYear, usualMinutes), usualMinutes);

/** The least rate of a kind, in whole centavos, at which eight hours earn a minimum wage. */
export function leastRateEarning(
  minimum: Centavos,
  kind: RateKind,
  daysPerYear: number,
  usualMinutes: number,
): Centavos {
  const forUsualDay = Exact.of(minimum * Math.min(usualMinutes, NORMAL_DAY_MIN), NORMAL_DAY_MIN);
  const exact = {
    hourly: Exact.of(minimum * 60, NORMAL_DAY_MIN),
    daily: forUsualDay,
    monthly: forUsualDay.times(daysPerYear).over(12),
  }[kind];
  const nearest = exact.round();
  return exact.exceeds(Exact.of(nearest)) ? nearest + 1 : nearest;
}

/** The minutes that one daily rate pays for: the usual shift's, or the day's own where both are full days. */
export function minutesPerDailyRate({ regularMinutes, usualMinutes }: DayPlan, { kind }: DayRate) {
  const bothFull = kind !== 'hourly' && Math.min(regularMinutes, usualMinutes) >= FULL_DAY_FROM_MIN;
  return Math.min(bothFull ? regularMinutes : usualMinutes, NORMAL_DAY_MIN);
}
