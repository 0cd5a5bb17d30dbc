import { type Filled, type Read, Unreadable } from '@/server/rules/imports/cells';
import { dateColumn } from '@/server/rules/imports/dates';
import type { Findings } from '@/server/rules/imports/findings';
import type { DateOrder, ImportChoices } from '@/shared/api/imports';
import {
  addMonths,
  type CalendarDate,
  type DateRange,
  datesIn,
  daysBetween,
  endOfMonth,
  isWithin,
  monthOf,
  startOfMonth,
  weekdayOf,
  yearOf,
} from '@/shared/calendar';
import { calendarDate } from '@/shared/contract/fields';
import { formatRange } from '@/shared/format';
import type { WrittenDate, WrittenPeriod } from './written-dates';
import type { WrittenDay } from './written-days';

type Dated = Pick<WrittenDay, 'weekday' | 'period'> & { date: WrittenDate };
type DateReader = ReturnType<typeof dateColumn>['read'];

/** A fall from one day's number to the next of more than this is a new month, and not a row out of order. */
const NEW_MONTH_FALL = 15;
const NEEDS_DAYS = new Unreadable(
  'The file doesn’t say which month or year its days are in. Choose the first and last day that it covers.',
);

const NEEDS_WEEK = new Unreadable(
  'These days have only weekdays. Write the week above them, such as June 15-21, 2026.',
);

const isReal = (date: string) => calendarDate.safeParse(date).success;
const distanceFrom = ({ start, end }: DateRange, date: CalendarDate) =>
  Math.max(0, daysBetween(date, start), daysBetween(end, date));

function inNearestYear(date: CalendarDate, range: DateRange) {
  const years = new Set([yearOf(range.end), yearOf(range.start), yearOf(range.start) - 1, yearOf(range.end) + 1]);
  return [...years]
    .map((year) => `${year}${date.slice(4)}`)
    .filter(isReal)
    .sort((a, b) => distanceFrom(range, a) - distanceFrom(range, b))[0];
}

function dayWithin(range: DateRange, day: string): Read<CalendarDate> {
  const fitting = [0, 1, 2]
    .map((months) => `${monthOf(addMonths(startOfMonth(range.start), months))}-${day.padStart(2, '0')}`)
    .filter((date) => isReal(date) && isWithin(date, range));
  if (fitting.length > 1) return NEEDS_DAYS;
  return fitting[0] ?? new Unreadable(`There is no day ${Number(day)} in ${formatRange(range)}.`);
}

function weekdayWithin(range: DateRange | undefined, weekday: string) {
  const week = range && daysBetween(range.start, range.end) < 7 ? datesIn(range) : [];
  return week.find((date) => weekdayOf(date) === weekday) ?? NEEDS_WEEK;
}

/** A title that names only June can't say whether 26, 27 … 1, 2 begin in June or end in it. */
function monthsRunOver(days: WrittenDay[]) {
  const overrun = new Set<WrittenPeriod | undefined>();
  const last = new Map<unknown, WrittenDay>();
  for (const day of days) {
    if (day.date?.kind !== 'day' || !day.period || day.period.end) continue;
    const before = last.get(day.person);
    if (before?.period === day.period && Number(before.date!.text) - Number(day.date.text) > NEW_MONTH_FALL)
      overrun.add(day.period);
    last.set(day.person, day);
  }
  return overrun;
}

/**
 * The date of each of a file's days. A missing year or month comes from the title, or else from the days that HR chose.
 * Day-first or month-first is settled by a day past the 12th, the title or the weekdays, or else asked. It pauses by yielding.
 */
export function* datesOfDays(days: WrittenDay[], { start, end, dateOrders }: ImportChoices, findings: Findings) {
  const chosen = start && end && start <= end ? { start, end } : undefined;
  const overrun = monthsRunOver(days);
  const distinct = new Map<string, Dated>();
  const datedOf = new Map<WrittenDay, Dated>();
  for (const day of days) {
    const { date, weekday } = day;
    if (!date) continue;
    const period = overrun.has(day.period) ? undefined : day.period;
    const key = [date.text, date.isStored, weekday, period?.start.text, period?.end?.text].join();
    if (!distinct.has(key)) distinct.set(key, { date, weekday, period });
    datedOf.set(day, distinct.get(key)!);
    yield;
  }

  const all = [...distinct.values()];
  const titleDates = [
    ...new Set(all.flatMap(({ period }) => (period ? [period.start, period.end ?? period.start] : []))),
  ];
  const someYear = /\d{4}/.exec(`${titleDates.map(({ text }) => text).join()} ${chosen?.end}`)?.[0];
  const cellOf = ({ kind, text, isStored }: WrittenDate): Filled =>
    isStored ? new Date(text) : kind === 'yearless' ? `${text}/${someYear}` : text;
  const rowCells = all.flatMap(({ date }) => (date.kind === 'day' || date.kind === 'weekday' ? [] : cellOf(date)));
  const titleCells = titleDates.map(cellOf);

  function dateOf(written: WrittenDate, read: DateReader, range: DateRange | undefined) {
    if (written.kind === 'whole') return read(cellOf(written));
    if (!range) return NEEDS_DAYS;
    if (written.kind === 'day') return dayWithin(range, written.text);
    const date = read(cellOf(written));
    return typeof date === 'string' ? inNearestYear(date, range) : date;
  }

  function rangeOf({ start: first, end: last }: WrittenPeriod, read: DateReader): DateRange | undefined {
    const to = dateOf(last ?? first, read, chosen);
    if (typeof to !== 'string') return undefined;
    if (!last) return { start: to, end: endOfMonth(to) };
    const from = dateOf(first, read, { start: to, end: to });
    if (typeof from !== 'string') return undefined;
    return { start: from, end: to < from ? addMonths(to, 12) : to };
  }

  function* readAs(order: DateOrder) {
    const rows = dateColumn(rowCells, order);
    const titles = dateColumn(titleCells, order);
    const dates = new Map<Dated, Read<CalendarDate> | undefined>();
    let fits = true;
    for (const dated of all) {
      const titled = dated.period && rangeOf(dated.period, titles.read);
      const { kind, text } = dated.date;
      const date = kind === 'weekday' ? weekdayWithin(titled, text) : dateOf(dated.date, rows.read, titled ?? chosen);
      const isOtherWeekday = typeof date === 'string' && dated.weekday && weekdayOf(date) !== dated.weekday;
      if (
        date === NEEDS_DAYS ||
        isOtherWeekday ||
        (titled && typeof date === 'string' && distanceFrom(titled, date) > 1)
      )
        fits = false;
      // The weekdays show that HR's days are not the file's.
      dates.set(dated, isOtherWeekday && !titled && dated.date.kind !== 'whole' ? NEEDS_DAYS : date);
      yield;
    }
    return { dates, fits, doubtful: rows.doubt ? rowCells : titleCells };
  }

  const readings = { mdy: yield* readAs('mdy'), dmy: yield* readAs('dmy') };
  const { mdy, dmy } = readings;
  const isDate = (reading: typeof mdy, dated: Dated) => typeof reading.dates.get(dated) === 'string';
  const differ = all.some(
    (dated) => (isDate(mdy, dated) || isDate(dmy, dated)) && mdy.dates.get(dated) !== dmy.dates.get(dated),
  );
  const proven = !differ || mdy.fits !== dmy.fits ? (dmy.fits ? dmy : mdy) : undefined;
  if (!proven) findings.settleDates('at', 'Date', mdy.doubtful, dateOrders.at);
  const dates = (proven ?? (dateOrders.at && readings[dateOrders.at]))?.dates;
  const lacksDays = [...(dates?.values() ?? [])].includes(NEEDS_DAYS);
  if (lacksDays) findings.refuse(NEEDS_DAYS.message);
  return dates && !lacksDays ? (day: WrittenDay) => dates.get(datedOf.get(day)!) : undefined;
}
