import type { DayPlan } from '@/server/rules/attendance/types';
import { minutesPerDailyRate } from '@/server/rules/attendance/worked-time';
import { Exact } from '@/server/rules/exact';
import type { CalendarDate } from '@/shared/calendar';
import { formatMinutes } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import type { DayRate, RateOn } from './rates';

interface Term {
  rate: DayRate;
  minutesPerDay: number;
  minutes: number;
}

/** Time paid at one multiplier. The amount and its workings come from the same terms, so they can't disagree. */
export class TimeTally {
  readonly dates: CalendarDate[] = [];
  private readonly terms: Term[] = [];

  constructor(
    private readonly rateOn: RateOn,
    private readonly percent = 100,
  ) {}

  /** Takes half minutes, which half of an odd shift gives. */
  addMinutes(plan: DayPlan, minutes: number) {
    if (minutes <= 0) return;
    const [rate, minutesPerDay] = [this.rateOn(plan), minutesPerDailyRate(plan)];
    const term = this.terms.find((each) => each.rate === rate && each.minutesPerDay === minutesPerDay);
    if (term) term.minutes += minutes;
    else this.terms.push({ rate, minutesPerDay, minutes });
    if (this.dates.at(-1) !== plan.date) this.dates.push(plan.date);
  }

  addDays(plan: DayPlan, days: number) {
    this.addMinutes(plan, days * minutesPerDailyRate(plan));
  }

  get isEmpty() {
    return this.terms.length === 0;
  }

  get amount(): Exact {
    return Exact.sum(this.terms.map((term) => this.amountOf(term)));
  }

  workings(heading?: string): string[] {
    const multiplier = this.percent === 100 ? '' : ` × ${(this.percent / 100).toFixed(6).replace(/0{1,4}$/, '')}`;
    return this.terms.map((term) => {
      const hourly = formatPeso(term.rate.daily.times(60).over(term.minutesPerDay).round());
      return `${heading ? `${heading}: ` : ''}${formatMinutes(term.minutes)} × ${hourly}${multiplier} = ${formatPeso(this.amountOf(term).round())}`;
    });
  }

  private amountOf({ rate, minutes, minutesPerDay }: Term) {
    return rate.daily
      .times(minutes * 2)
      .over(minutesPerDay * 2)
      .percent(this.percent);
  }
}
