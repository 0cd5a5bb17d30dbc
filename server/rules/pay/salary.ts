import { straightMinutesOf } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay, DayPlan } from '@/server/rules/attendance/types';
import type { Exact } from '@/server/rules/exact';
import { isWithin } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { PERIODS_PER_YEAR } from '@/shared/pay-calendar';
import { isOnMaternityLeave } from './maternity';
import { type DayRate, minutesPerDailyRate, type RateOn } from './rates';
import { minutesMissed, straightMinutesWorked, wasDue } from './straight-time';
import { exactSumOf, type Subtotal, TimeTally } from './time-tally';
import type { TimePayFacts } from './types';
import { scaledTo, UnpaidTally } from './unpaid-time';

/** In a compressed week, each shift is worth an equal share of the year's salary. */
function shiftRatesOf(rateOn: RateOn) {
  const known: { base: DayRate; rate: DayRate }[] = [];
  return (plan: DayPlan) => {
    const base = rateOn(plan);
    const daysPerYear = plan.shiftsPerYear;
    if (!daysPerYear) return base;
    let rate = known.find((each) => each.base === base && each.rate.daysPerYear === daysPerYear)?.rate;
    if (!rate) {
      rate = { ...base, daysPerYear, daily: base.monthly.times(120).over(Math.round(daysPerYear * 10)) };
      known.push({ base, rate });
    }
    return rate;
  };
}

/** The regular minutes of a day that a salary already pays for. */
const salariedMinutesOf = (plan: DayPlan, rateOn: RateOn) =>
  plan.terms.compressedWeek ? plan.regularMinutes : minutesPerDailyRate(plan, rateOn(plan));

export function timeBeyondTheUsualDay(days: AttendanceDay[], rateOn: RateOn): Subtotal[] {
  const beyond = new TimeTally(rateOn);
  for (const day of days)
    beyond.addMinutes(day.plan, Math.max(0, straightMinutesWorked(day) - salariedMinutesOf(day.plan, rateOn)));
  return beyond.subtotals((time) => ['beyond_usual_day', ...time]);
}

/** A period's salary is spread evenly over its days that aren't rest days. */
function salaryFor(days: AttendanceDay[], { days: all, span }: TimePayFacts, rateOn: RateOn): Subtotal[] {
  const spreadOver = all.filter(({ plan }) => !plan.restDay && isWithin(plan.date, span.period)).length;
  const periods = PERIODS_PER_YEAR[span.frequency];
  return [...groupBy(days, ({ plan }) => rateOn(plan))].map(([{ monthly }, { length }]): Subtotal => {
    const amount = monthly.times(12 * length).over(periods * spreadOver);
    if (length === spreadOver) return { amount, step: ['salary', monthly.round(), periods, amount.round()] };
    return { amount, step: ['part_salary', monthly.round(), periods, length, spreadOver, amount.round()] };
  });
}

function tallyDays(days: AttendanceDay[], facts: TimePayFacts, rateOn: RateOn) {
  const shiftRateOn = shiftRatesOf(rateOn);
  const employed = new TimeTally(shiftRateOn);
  const paid = new TimeTally(shiftRateOn);
  const unpaid = new UnpaidTally(shiftRateOn, facts);
  for (const day of days.filter(({ plan }) => plan.employed)) {
    const { plan } = day;
    const wholeDay = salariedMinutesOf(plan, rateOn);
    const dayLength = plan.shiftsPerYear ? wholeDay : undefined;
    // A short day that was rostered docks nothing.
    const owed = Math.min(straightMinutesOf(plan), wholeDay);
    const missed = wasDue(day) || isOnMaternityLeave(plan.date, facts) ? minutesMissed(day, owed) : 0;
    employed.addMinutes(plan, wholeDay, dayLength);
    unpaid.addMinutes(day, missed, dayLength);
    if (missed < owed) paid.addMinutes(plan, wholeDay - missed, dayLength);
  }
  return { employed, paid, unpaid: unpaid.priced() };
}

/** Up to half the salary, pay never falls below the time paid at the daily rate. Undefined where it hasn't. */
function floorUnder(amount: Exact, salary: Exact, paid: TimeTally): Subtotal[] | undefined {
  const half = salary.over(2);
  if (!half.exceeds(amount)) return undefined;
  const floor = paid.subtotals((time) => ['salary_floor', ...time]);
  if (!exactSumOf(floor).exceeds(amount)) return undefined;
  return half.exceeds(exactSumOf(floor))
    ? floor
    : [{ amount: half, step: ['half_salary', salary.round(), half.round()] }];
}

/** `inItsPlace` is the pay of someone who earned no salary at all. */
export function salaryLessTimeMissed(
  days: AttendanceDay[],
  facts: TimePayFacts,
  rateOn: RateOn,
  inItsPlace?: Subtotal[],
) {
  const { employed, paid, unpaid } = tallyDays(days, facts, rateOn);
  const salary = salaryFor(days, facts, rateOn);
  const whole = exactSumOf(salary);
  const byTheDay = days.every(({ plan }) => plan.employed)
    ? salary
    : employed.subtotals((time) => ['days_employed', ...time]);
  const fullPay = whole.exceeds(exactSumOf(byTheDay)) ? byTheDay : salary;
  const docked = [...fullPay, ...unpaid.subtotals];

  const instead = inItsPlace ?? floorUnder(exactSumOf(docked), whole, paid);
  if (!instead) return { subtotals: docked, unpaidTime: unpaid.unpaidTime };
  const withheld = exactSumOf(fullPay).round() - exactSumOf(instead).round();
  return { subtotals: instead, unpaidTime: scaledTo(withheld, unpaid.unpaidTime) };
}
