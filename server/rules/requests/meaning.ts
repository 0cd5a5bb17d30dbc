import type { FiledRequest } from '@/server/rules/attendance/types';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { DAY_MIN, instantOfMinute, midnightOf } from '@/shared/company-time';

type Settled = Pick<FiledRequest, 'dateFrom' | 'dateTo' | 'days'>;

const dayOffsetOf = (minutes: number | null = null) => (minutes === null ? null : Math.floor(minutes / DAY_MIN));

export const coversDate = ({ dateFrom, dateTo, days }: Settled, date: CalendarDate) =>
  days ? days.some((day) => day.date === date) : dateFrom <= date && date <= dateTo;

/** How many days after one of its shift days each of a request's times is. */
export function dayOffsetsOn({ days }: Pick<Settled, 'days'>, date: CalendarDate | undefined) {
  const day = days?.find((each) => each.date === date);
  return { dayFrom: dayOffsetOf(day?.from), dayTo: dayOffsetOf(day?.to) };
}

/** What a request's wording needs beside its clock times. It has `dates` only where it leaves some out. */
export const settledDatesOf = ({ dateFrom, dateTo, days }: Settled) => ({
  ...dayOffsetsOn({ days }, days?.[0]?.date),
  dates: days?.length && days.length <= daysBetween(dateFrom, dateTo) ? days.map(({ date }) => date) : null,
});

const instantOn = (date: CalendarDate, minutes: number | null) =>
  minutes === null ? null : instantOfMinute(midnightOf(date) + minutes);

/** What was settled at filing, as replies give it. */
export const meaningOf = (request: Settled) => ({
  ...settledDatesOf(request),
  times:
    request.days?.map(({ date, from, to }) => ({ date, from: instantOn(date, from), to: instantOn(date, to) })) ?? null,
});
