import type { DayPlan } from '@/server/rules/attendance/types';
import { Exact } from '@/server/rules/exact';
import type { RateKind } from '@/shared/api/employees';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import type { TimePayFacts } from './types';

export interface DayRate {
  kind: RateKind;
  daily: Exact;
  monthly: Exact;
  daysPerYear: number;
}
export type RateOn = (plan: Pick<DayPlan, 'date' | 'restDaysPerWeek'>) => DayRate;

export const daysPerYearWith = (restDaysPerWeek: number) => [365, 313][restDaysPerWeek] ?? 261;

/** Days at the same rate get the same object, so that their time can be added up before it is priced. */
export function ratesOf({ rates, span }: TimePayFacts): RateOn {
  const known: (DayRate & { amount: number })[] = [];
  return (plan) => {
    const { kind, amount } = inForceOn(rates, plan.date)!;
    const daysPerYear = span.terms.daysPerYear ?? daysPerYearWith(plan.restDaysPerWeek);
    let rate = known.find((each) => each.amount === amount && each.kind === kind && each.daysPerYear === daysPerYear);
    if (!rate) {
      const yearly = Exact.of(amount).times(kind === 'daily' ? daysPerYear : 12);
      known.push((rate = { kind, amount, daysPerYear, daily: yearly.over(daysPerYear), monthly: yearly.over(12) }));
    }
    return rate;
  };
}

/** The rate on any date, with the rest days that the period ends with. */
export const rateAt = (facts: TimePayFacts, date: CalendarDate) =>
  ratesOf(facts)({ date, restDaysPerWeek: facts.days.at(-1)!.plan.restDaysPerWeek });
