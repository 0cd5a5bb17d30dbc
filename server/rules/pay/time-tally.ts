import type { DayPlan } from '@/server/rules/attendance/types';
import { Exact } from '@/server/rules/exact';
import type { CalendarDate } from '@/shared/calendar';
import { formatMinutes } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { type DayRate, minutesPerDailyRate } from './rates';
import { closingSteps, formatPrice } from './workings';

/** One step of a line: an exact amount, and the words that show it. */
export interface Term {
  amount: Exact;
  working: string;
}

export const sumOfTerms = (terms: Term[]) => Exact.sum(terms.map(({ amount }) => amount));
export const subtracted = (terms: Term[]) => terms.map((term) => ({ ...term, amount: term.amount.times(-1) }));

/** A line's amount and workings come from the same terms, so they can't disagree. */
export function reckon(terms: Term[]) {
  const amount = sumOfTerms(terms).round();
  return {
    amount,
    workings: [
      ...terms.map(({ working }) => working),
      ...closingSteps(
        terms.map((term) => term.amount.round()),
        amount,
      ),
    ],
  };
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

  terms(heading: string): Term[] {
    const multiplier = this.percent === 100 ? '' : ` × ${(this.percent / 100).toFixed(8).replace(/0{1,6}$/, '')}`;
    return this.times
      .filter(({ minutes }) => minutes)
      .map(({ rate, minutes, minutesPerDay }) => {
        const amount = rate.daily
          .times(minutes * 2)
          .over(minutesPerDay * 2)
          .percent(this.percent);
        const [length, shown] = [Math.abs(minutes), Math.abs(amount.round())];
        const hourly = formatPrice(rate.daily.times(60).over(minutesPerDay), (length * this.percent) / 6000, shown);
        const basis = multiplier ? '' : ` (${formatPeso(rate.daily.round())} a day of ${formatMinutes(minutesPerDay)})`;
        return {
          amount,
          working: `${minutes < 0 ? 'Less time worked' : heading}${basis}: ${formatMinutes(length)} × ${hourly}${multiplier} = ${formatPeso(shown)}`,
        };
      });
  }
}
