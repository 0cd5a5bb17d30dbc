import { type Cell, textOf } from '@/server/rules/imports/cells';
import { dateColumn } from '@/server/rules/imports/dates';
import { indexOfDay } from '@/server/rules/imports/rest-days';
import { addDays, type CalendarDate, datesIn, dayOfMonth, daysBetween, weekdayOf, WEEKDAYS } from '@/shared/calendar';

/** What stands over a day's column. */
export interface Heading {
  says: 'weekday' | 'day' | 'date';
  fits: (date: CalendarDate) => boolean;
  /** Each that it can mean, where it names a month. */
  dates?: CalendarDate[];
}

const SEARCHED_DAYS = 200;
/** A sheet may leave out the weekend. */
const STEPS_TO_NEXT_COLUMN = [1, 2, 3];
const LONGEST_HEADING = 40;
const WORD = /\b[a-z]+\b/g;

const weekdaysMeantBy = (word: string) =>
  WEEKDAYS.filter((weekday, index) => (word.length === 1 ? weekday.startsWith(word) : index === indexOfDay(word)));

function datesMeantBy(text: string, year: number) {
  const spellings = [text, ...[year - 1, year, year + 1].map((each) => `${text} ${each}`)];
  return spellings
    .flatMap((spelling) => (['mdy', 'dmy'] as const).map((order) => dateColumn([spelling], order).read(spelling)))
    .filter((date) => typeof date === 'string');
}

function readHeading(text: string, year: number): Heading | undefined {
  const named = (text.match(WORD) ?? []).map(weekdaysMeantBy).filter(({ length }) => length);
  if (named.length > 1 || text.length > LONGEST_HEADING) return undefined;
  const isOnWeekday = (date: CalendarDate) => named[0]?.includes(weekdayOf(date)) ?? true;
  const rest = text.replace(WORD, (word) => (weekdaysMeantBy(word).length ? '' : word)).replace(/^\W+|\W+$/g, '');
  if (!rest) return named.length ? { says: 'weekday', fits: isOnWeekday } : undefined;
  if (/^\d\d?(st|nd|rd|th|\.0+)?$/.test(rest))
    return { says: 'day', fits: (date) => dayOfMonth(date) === parseInt(rest, 10) && isOnWeekday(date) };
  const dates = datesMeantBy(rest, year);
  return dates.length ? { says: 'date', dates, fits: (date) => dates.includes(date) && isOnWeekday(date) } : undefined;
}

/** Gives the reader of `Mon`, `Lunes`, `8`, `Mon 8`, `Jun 8` and `6/8/2026`. A date with no year is near this one. */
export function headingReader(year: number) {
  const known = new Map<string, Heading | undefined>();
  return (cell: Cell) => {
    // Excel may have taken a date's day for its month, so both ways round are tried.
    const text = cell instanceof Date ? textOf(cell).replace(/(.+)-(.+)-(.+)/, '$2/$3/$1') : textOf(cell).toLowerCase();
    if (!known.has(text)) known.set(text, readHeading(text, year));
    return known.get(text);
  };
}

function runFrom(start: CalendarDate, headings: Heading[]) {
  const dates = [start];
  for (const { fits } of headings.slice(1)) {
    const next = STEPS_TO_NEXT_COLUMN.map((step) => addDays(dates.at(-1)!, step)).find(fits);
    if (!next) return [];
    dates.push(next);
  }
  return [dates];
}

/** Orders runs of dates by how near they lie to the middle of a week, and then to its start. */
export function nearestTo(monday: CalendarDate) {
  const thursday = addDays(monday, 3);
  const fromMiddle = (dates: CalendarDate[]) =>
    Math.max(0, daysBetween(thursday, dates[0]!), daysBetween(dates.at(-1)!, thursday));
  const fromStart = (dates: CalendarDate[]) => Math.abs(daysBetween(monday, dates[0]!));
  return (a: CalendarDate[], b: CalendarDate[]) => fromMiddle(a) - fromMiddle(b) || fromStart(a) - fromStart(b);
}

/**
 * The dates of a row of headings, nearest to a week. Columns follow each other by a day, which settles whether `6/8` is
 * in June, and which days `T` and `S` are. Undefined if they can't.
 */
export function datesOfHeadings(headings: Heading[], monday: CalendarDate) {
  const first = headings[0]!;
  const starts =
    first.dates ?? datesIn({ start: addDays(monday, -SEARCHED_DAYS), end: addDays(monday, SEARCHED_DAYS) });
  return starts
    .filter(first.fits)
    .flatMap((start) => runFrom(start, headings))
    .sort(nearestTo(monday))[0];
}
