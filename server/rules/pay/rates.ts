import type { DayPlan } from '@/server/rules/attendance/types';
import { Exact } from '@/server/rules/exact';
import type { RateKind } from '@/shared/api/employees';
import { inForceOn } from '@/shared/calendar';
import type { TimePayFacts } from './types';

export interface DayRate {
  kind: RateKind;
  daily: Exact;
  monthly: Exact;
}
export type RateOn = (plan: DayPlan) => DayRate;

/** By the number of rest days in a week. */
const DAYS_PER_YEAR = [365, 313];
const FIVE_DAY_YEAR = 261;

/** Days at the same rate get the same object, so that their time can be added up before it is priced. */
export function ratesOf({ rates, employee }: TimePayFacts): RateOn {
  const known = new Map<string, DayRate>();
  return (plan) => {
    const { kind, amount } = inForceOn(rates, plan.date)!;
    const daysPerYear = employee.daysPerYear ?? DAYS_PER_YEAR[plan.restDaysPerWeek] ?? FIVE_DAY_YEAR;
    const key = `${kind} ${amount} ${daysPerYear}`;
    let rate = known.get(key);
    if (!rate) {
      const yearly = Exact.of(amount).times(kind === 'daily' ? daysPerYear : 12);
      known.set(key, (rate = { kind, daily: yearly.over(daysPerYear), monthly: yearly.over(12) }));
    }
    return rate;
  };
}
