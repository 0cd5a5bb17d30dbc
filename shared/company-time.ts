import { type CalendarDate, dateOfDayNumber, dayNumber, MINUTE_MS } from './calendar';

/** A time of day on the company's clock, written `08:00`. */
export type ClockTime = string;
export type Instant = Date | string | number;
/** Whole minutes since 1970 on the company's clock: the unit of every attendance rule. */
export type Minute = number;

export const DAY_MIN = 1440;

// The Philippines has one zone and no daylight saving, so no result depends on a server's or phone's zone data.
export const MANILA_OFFSET_MIN = 480;

export const minuteOf = (instant: Instant): Minute =>
  Math.floor((typeof instant === 'string' ? Date.parse(instant) : +instant) / MINUTE_MS) + MANILA_OFFSET_MIN;
export const instantOfMinute = (minute: Minute) => new Date((minute - MANILA_OFFSET_MIN) * MINUTE_MS);
export const dateOfMinute = (minute: Minute) => dateOfDayNumber(Math.floor(minute / DAY_MIN));
export const dateAt = (instant: Instant) => dateOfMinute(minuteOf(instant));

const ZERO = '0'.charCodeAt(0);
// A cutoff reads millions of times of day, and cutting each into strings is many times slower.
const twoDigitsAt = (text: string, index: number) =>
  (text.charCodeAt(index) - ZERO) * 10 + text.charCodeAt(index + 1) - ZERO;
const minutesIntoDay = (time: ClockTime) => twoDigitsAt(time, 0) * 60 + twoDigitsAt(time, 3);

export const midnightOf = (date: CalendarDate): Minute => dayNumber(date) * DAY_MIN;
export const minuteAt = (date: CalendarDate, time: ClockTime): Minute => midnightOf(date) + minutesIntoDay(time);
export const instantAt = (date: CalendarDate, time: ClockTime = '00:00') => instantOfMinute(minuteAt(date, time));

/** The first minute, at or after `from`, when the clock shows `time`. */
export const nextMinuteShowing = (time: ClockTime, from: Minute): Minute =>
  from + ((minutesIntoDay(time) - (from % DAY_MIN) + DAY_MIN) % DAY_MIN);

/** An end that is earlier on the clock is on the next day. */
export const minutesBetween = (start: ClockTime, end: ClockTime) =>
  nextMinuteShowing(end, minutesIntoDay(start)) - minutesIntoDay(start);

/** `2026-06-01T08:00:00.000+08:00` */
export const withCompanyOffset = (instant: Instant) =>
  new Date(+new Date(instant) + MANILA_OFFSET_MIN * MINUTE_MS).toISOString().replace('Z', '+08:00');
export const clockAt = (instant: Instant): ClockTime => withCompanyOffset(instant).slice(11, 16);
export const clockOf = (minute: Minute) => clockAt(instantOfMinute(minute));
