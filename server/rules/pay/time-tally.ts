import type { DayPlan } from '@/server/rules/attendance/types';
import { Exact } from '@/server/rules/exact';
import type { CalendarDate } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import type { PricedTime, Step } from '@/shared/pay-wording/steps';
import { type DayRate, minutesPerDailyRate } from './rates';
import { closingSteps, priceOf } from './workings';

/** An exact part of a line's amount, and the step that shows it. */
export interface Subtotal {
  amount: Exact;
  step: Step;
}

export const exactSumOf = (subtotals: Subtotal[]) => Exact.sum(subtotals.map(({ amount }) => amount));

/** A line's amount and workings come from the same subtotals, so they can't disagree. */
export function addUp(subtotals: Subtotal[]) {
  const amount = exactSumOf(subtotals).round();
  const shown = subtotals.map((subtotal) => subtotal.amount.round());
  return { amount, workings: [...subtotals.map(({ step }) => step), ...closingSteps(shown, amount)] };
}

/** Time paid at one multiplier. */
export class TimeTally {
  readonly dates: CalendarDate[] = [];
  private readonly times: { rate: DayRate; minutesPerDay: number; minutes: number }[] = [];

  constructor(
    private readonly rateOn: (plan: DayPlan) => DayRate,
    private readonly percent = 100,
  ) {}

  /** Takes half minutes, which half of an odd shift gives, and negative ones. */
  addMinutes(plan: DayPlan, minutes: number, dayLength?: number) {
    if (!minutes) return;
    const rate = this.rateOn(plan);
    const minutesPerDay = dayLength ?? minutesPerDailyRate(plan, rate);
    const time = this.times.find((each) => each.rate === rate && each.minutesPerDay === minutesPerDay);
    if (time) time.minutes += minutes;
    else this.times.push({ rate, minutesPerDay, minutes });
    if (this.dates.at(-1) !== plan.date) this.dates.push(plan.date);
  }

  addDays(plan: DayPlan, days: number) {
    if (days) this.addMinutes(plan, days * minutesPerDailyRate(plan, this.rateOn(plan)));
  }

  get minutes() {
    return sumOf(this.times, ({ minutes }) => minutes);
  }

  /** One for each rate. */
  subtotals(stepOf: (time: PricedTime) => Step): Subtotal[] {
    return this.times
      .filter(({ minutes }) => minutes)
      .map(({ rate, minutes, minutesPerDay }): Subtotal => {
        const amount = rate.daily
          .times(minutes * 2)
          .over(minutesPerDay * 2)
          .percent(this.percent);
        const minutesPerRate = rate.kind === 'hourly' ? 60 : minutesPerDay;
        const price = priceOf(rate.daily.times(minutesPerRate).over(minutesPerDay));
        const time: PricedTime = [Math.abs(minutes), price, minutesPerRate, Math.abs(amount.round())];
        return { amount, step: minutes < 0 ? ['less_time_worked', ...time] : stepOf(time) };
      });
  }
}
