import type { AttendanceDay, DayPlan } from '@/server/rules/attendance/types';
import { termOn } from '@/server/rules/employee-terms';
import { isEmployedIn } from '@/server/rules/employment';
import { Exact } from '@/server/rules/exact';
import { minimumWageAt } from '@/server/rules/statutory/amounts';
import type { Law } from '@/shared/api/law';
import { NORMAL_DAY_MIN } from '@/shared/api/shifts';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { givenOn, type PayItem, pricedEntries } from './items/given';
import { wageOrderColaOn } from './items/regular-allowances';
import { type DayRate, IS_SALARY, minutesPerDailyRate, type RateOn, ratesOf } from './rates';
import { paidMinutesWorked } from './straight-time';
import type { TimePayFacts } from './types';

const DAYS_AVERAGED = 7;
/** How far back those days are looked for. */
export const AVERAGED_WITHIN_DAYS = 31;

type Day = Parameters<RateOn>[0];

const isPieceRate = ({ terms }: PayItem) => terms[0]!.basis === 'piece';

export const hasPiecesOn = (date: CalendarDate, { payItems }: TimePayFacts) =>
  payItems?.held.some((item) => isPieceRate(item) && item.entries.some((entry) => entry.date === date));

/** How a person's pieces set the rate of each day. It is undefined for nearly everyone, who has no piece rate. */
export function pieceRatesOf(facts: TimePayFacts, law: Law) {
  const items = facts.payItems?.held.filter(isPieceRate);
  if (!items?.length) return undefined;
  const { employment, offices, payItems } = facts;
  const ownRateOn = ratesOf(facts);
  const entries = items
    .flatMap(pricedEntries)
    .filter(({ date }) => isEmployedIn({ start: date, end: date }, employment));
  const entriesByDate = groupBy(entries, ({ date }) => date);
  const datesWithPieces = [...entriesByDate.keys()].sort();

  const entriesOn = (date: CalendarDate) => entriesByDate.get(date) ?? [];
  const earnedOn = (date: CalendarDate) => Exact.sum(entriesOn(date).map(({ worth }) => worth));

  /** A salary stays whole, and any pieces are added to it. */
  const isPieceDay = (day: Day) =>
    !IS_SALARY[ownRateOn(day).kind] &&
    (entriesByDate.has(day.date) || items.some((item) => givenOn(item, payItems!.person, day.date)));

  /** Without a wage order's COLA, which its own line pays. */
  function minimumPerMinute(day: Day) {
    const { date } = day;
    const office = offices.get(termOn(employment.terms, 'homeOfficeId', date) ?? '');
    const minimum = office && minimumWageAt(law, office, date);
    if (!minimum || minimum.from > date) return Exact.zero;
    return Exact.of(minimum.daily - wageOrderColaOn(payItems, day), NORMAL_DAY_MIN);
  }

  /** What a minute's work earns at the least: the minimum wage, or their own rate where that is higher. */
  function floorOn(plan: DayPlan) {
    const own = ownRateOn(plan);
    const agreed = own.daily.over(minutesPerDailyRate(plan, own));
    const minimum = minimumPerMinute(plan);
    return { perMinute: agreed.atLeast(minimum), isMinimumWage: !agreed.exceeds(minimum) };
  }

  /** Of the last seven days with pieces. */
  function averageBefore(date: CalendarDate) {
    const earliest = addDays(date, -AVERAGED_WITHIN_DAYS);
    const dates = datesWithPieces.filter((each) => each >= earliest && each < date).slice(-DAYS_AVERAGED);
    const total = Exact.sum(dates.map(earnedOn));
    return { total, days: dates.length, daily: total.over(dates.length || 1) };
  }

  // Days at the same rate get the same object, so that their time can be added up before it is priced.
  const known: DayRate[] = [];
  function withDaily(own: DayRate, daily: Exact) {
    let rate = known.find((each) => each.kind === own.kind && !each.daily.exceeds(daily) && !daily.exceeds(each.daily));
    if (!rate) known.push((rate = { ...own, daily, byThePiece: true }));
    return rate;
  }

  /** For holidays, leave and paid suspensions. */
  const idleRateOn: RateOn = (day) => {
    const own = ownRateOn(day);
    if (!isPieceDay(day)) return own;
    const minimum = minimumPerMinute(day).times(Math.min(day.usualMinutes, NORMAL_DAY_MIN));
    return withDaily(own, averageBefore(day.date).daily.atLeast(own.daily).atLeast(minimum));
  };

  /** What the day's pieces earned for each minute worked, which premiums and overtime build on. */
  function rateEarnedOn(day: AttendanceDay) {
    const { plan } = day;
    const own = ownRateOn(plan);
    // Pieces that nobody clocked for are taken as a day's work.
    const minutes = paidMinutesWorked(day) || (entriesByDate.has(plan.date) ? minutesPerDailyRate(plan, own) : 0);
    if (!minutes || !isPieceDay(plan)) return undefined;
    const perMinute = earnedOn(plan.date).over(minutes).atLeast(floorOn(plan).perMinute);
    return withDaily(own, perMinute.times(minutesPerDailyRate(plan, own)));
  }

  const rateOn: RateOn = (asked) => {
    const day = facts.days.find(({ plan }) => plan.date === asked.date);
    return (day && rateEarnedOn(day)) ?? idleRateOn(asked);
  };

  return { entriesOn, earnedOn, isPieceDay, floorOn, averageBefore, idleRateOn, rateOn };
}
export type PieceRates = NonNullable<ReturnType<typeof pieceRatesOf>>;
