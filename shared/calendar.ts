/** A day with no zone, written `2026-06-01`. Two of them compare as strings. */
export type CalendarDate = string;
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

/** Holds every date that the API takes. */
export const ALL_TIME: DateRange = { start: '1900-01-01', end: '2100-12-31' };

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// A cutoff converts the same few dates millions of times.
const dayNumbers = new Map<CalendarDate, number>();
const datesByNumber = new Map<number, CalendarDate>();

/** Days since 1 January 1970. */
export function dayNumber(date: CalendarDate): number {
  let day = dayNumbers.get(date);
  if (day === undefined) dayNumbers.set(date, (day = Date.parse(date) / DAY_MS));
  return day;
}

export function dateOfDayNumber(day: number): CalendarDate {
  let date = datesByNumber.get(day);
  if (date === undefined) datesByNumber.set(day, (date = new Date(day * DAY_MS).toISOString().slice(0, 10)));
  return date;
}

export const addDays = (date: CalendarDate, days: number) => dateOfDayNumber(dayNumber(date) + days);
export const daysBetween = (from: CalendarDate, to: CalendarDate) => dayNumber(to) - dayNumber(from);
export const weekdayOf = (date: CalendarDate): Weekday => WEEKDAYS.at((dayNumber(date) + 3) % 7)!;
export const yearOf = (date: CalendarDate) => Number(date.slice(0, 4));
/** `2026-06` */
export const monthOf = (date: CalendarDate) => date.slice(0, 7);
/** Months since January of the year 0. */
export const monthNumber = (date: CalendarDate) => yearOf(date) * 12 + Number(date.slice(5, 7)) - 1;
export const dayOfMonth = (date: CalendarDate) => Number(date.slice(8));
export const startOfMonth = (date: CalendarDate): CalendarDate => `${monthOf(date)}-01`;
export const endOfMonth = (date: CalendarDate) => addDays(startOfMonth(addDays(startOfMonth(date), 31)), -1);
export const wholeMonth = (month: string): DateRange => ({ start: `${month}-01`, end: endOfMonth(`${month}-01`) });
export const wholeYear = (year: number): DateRange => ({ start: `${year}-01-01`, end: `${year}-12-31` });
export const earlierOf = (a: CalendarDate, b: CalendarDate) => (a < b ? a : b);
export const laterOf = (a: CalendarDate, b: CalendarDate) => (a > b ? a : b);
/** The shortest range that holds all these dates, of which there must be one. */
export const rangeHolding = (dates: CalendarDate[]): DateRange => ({
  start: dates.reduce(earlierOf),
  end: dates.reduce(laterOf),
});
export const isWithin = (date: CalendarDate, { start, end }: DateRange) => date >= start && date <= end;

export const overlaps = (a: DateRange, b: DateRange) => laterOf(a.start, b.start) <= earlierOf(a.end, b.end);

/** What lies of each range within the bounds. */
export const clippedTo = <Range extends DateRange>(ranges: Range[], bounds: DateRange): Range[] =>
  ranges
    .filter((range) => overlaps(range, bounds))
    .map((range) => ({ ...range, start: laterOf(range.start, bounds.start), end: earlierOf(range.end, bounds.end) }));

/** The same day of a later month, or the last day of a month that is too short. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  const month = monthNumber(date) + months;
  const year = Math.floor(month / 12);
  const sameDay = Date.UTC(year, month % 12, dayOfMonth(date));
  const lastDay = Date.UTC(year, (month % 12) + 1, 0);
  return dateOfDayNumber(Math.min(sameDay, lastDay) / DAY_MS);
}

export function datesIn({ start, end }: DateRange): CalendarDate[] {
  const dates: CalendarDate[] = [];
  const last = dayNumber(end);
  for (let day = dayNumber(start); day <= last; day++) dates.push(dateOfDayNumber(day));
  return dates;
}

/** Monday to Sunday. */
export function weekHolding(date: CalendarDate): DateRange {
  const start = addDays(date, -WEEKDAYS.indexOf(weekdayOf(date)));
  return { start, end: addDays(start, 6) };
}

/** The entry in force on a date, from a list sorted by `from`. The first entry also covers the time before it. */
export function inForceOn<Entry extends { from: CalendarDate }>(entries: readonly Entry[], date: CalendarDate) {
  if (entries.length === 1) return entries[0];
  return entries.findLast((entry) => entry.from <= date) ?? entries[0];
}
