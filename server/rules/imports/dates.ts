import type { DateOrder } from '@/shared/api/imports';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { calendarDate } from '@/shared/contract/fields';
import { type Filled, type Read, textOf, Unreadable } from './cells';

/** In English and Filipino. Any start of three letters or more counts. */
export const MONTHS = [
  'january enero',
  'february pebrero',
  'march marso',
  'april abril',
  'may mayo',
  'june hunyo',
  'july hulyo',
  'august agosto',
  'september setyembre',
  'october oktubre',
  'november nobyembre',
  'december disyembre',
].map((names) => names.split(' '));
const EXCEL_DAY_ZERO = '1899-12-30';
const LAST_SHORT_YEAR_AFTER_2000 = 44;
const TIME_OF_DAY = /[ t,]+\d\d?:\d\d(:\d\d(\.\d+)?)? ?([ap]m)? ?(z|[+-]\d\d:?\d\d)?$/;
const FILLER = /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|\bof\b|(?<=\d)(st|nd|rd|th)\b/g;
const LONGEST_DATE = 60;
/** Where one order is this many times commoner in a column, the others are slips, and HR is asked once for the rest. */
const PREVAILS_BY = 4;

function dateOf(year = '', month: string | number = '', day = ''): CalendarDate | undefined {
  const century = year.length !== 2 ? '' : Number(year) > LAST_SHORT_YEAR_AFTER_2000 ? '19' : '20';
  return calendarDate.safeParse(`${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`).data;
}

/** The date that a cell means under each order. The two are the same unless it is written like 03/04/2026. */
function readings(cell: Filled): Partial<Record<DateOrder, CalendarDate>> {
  const either = (date?: CalendarDate) => ({ dmy: date, mdy: date });
  const text = textOf(cell).slice(0, LONGEST_DATE).toLowerCase();
  if (/^\d{5}([.,]\d+)?$/.test(text)) return either(addDays(EXCEL_DAY_ZERO, parseInt(text, 10)));
  const parts = text
    .replace(TIME_OF_DAY, '')
    .replace(FILLER, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g);
  if (parts?.length !== 3) return {};
  const word = parts.find((part) => /^[a-z]{3}/.test(part));
  const [first = '', second, third] = parts.filter((part) => part !== word);
  if (word) {
    const month = MONTHS.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
    return either(first.length === 4 ? dateOf(first, month, second) : dateOf(second, month, first));
  }
  if (first.length === 4) return either(dateOf(first, second, third));
  return { dmy: dateOf(third, second, first), mdy: dateOf(third, first, second) };
}

/**
 * Excel, set to month first, turns a day-first 03/04 into 4 March and leaves 25/04 as text. The sign of it is a column
 * whose text is all day first, and whose real dates never pass the 12th.
 */
function mayBeSwapped(cells: Filled[]) {
  const typed = cells
    .filter((cell) => !(cell instanceof Date))
    .map(readings)
    .filter(({ dmy, mdy }) => dmy !== mdy);
  return (
    typed.length > 0 &&
    typed.every(({ mdy }) => !mdy) &&
    cells.every((cell) => !(cell instanceof Date) || cell.getUTCDate() <= 12)
  );
}

function orderStatedIn(header: string): DateOrder | undefined {
  if (/\bmm?\Wdd?\Wyy/i.test(header)) return 'mdy';
  return /\bdd?\Wmm?\Wyy/i.test(header) ? 'dmy' : undefined;
}

/** Settles day and month for a whole column. `doubt` is a cell that the column can't settle, so that HR must answer. */
export function dateColumn(cells: Filled[], answer: DateOrder | undefined, header = '') {
  const swapped = cells.some((cell) => cell instanceof Date) && mayBeSwapped(cells);
  const asTyped = (cell: Filled) =>
    swapped && cell instanceof Date ? textOf(cell).replace(/(.+)-(.+)-(.+)/, '$2/$3/$1') : textOf(cell);
  const known = new Map(
    [...new Set(cells.map(asTyped))].map((written) => [written, { written, ...readings(written) }]),
  );
  const all = [...known.values()];
  const onlyDayFirst = all.filter(({ dmy, mdy }) => dmy && !mdy);
  const onlyMonthFirst = all.filter(({ dmy, mdy }) => mdy && !dmy);
  const [dayFirst] = onlyDayFirst;
  const [monthFirst] = onlyMonthFirst;
  const counts = [onlyDayFirst.length, onlyMonthFirst.length];
  const hasSlips = dayFirst && monthFirst && Math.max(...counts) >= PREVAILS_BY * Math.min(...counts);
  const proven = swapped || hasSlips ? undefined : dayFirst ? 'dmy' : monthFirst ? 'mdy' : orderStatedIn(header);
  const open = proven ? undefined : all.find(({ dmy, mdy }) => dmy && mdy && dmy !== mdy);
  const order = proven ?? answer;

  return {
    doubt: open && { written: open.written, dmy: open.dmy!, mdy: open.mdy! },
    /** Undefined while the doubt is unanswered. */
    read(cell: Filled): Read<CalendarDate> | undefined {
      const { dmy, mdy } = known.get(asTyped(cell))!;
      if (!dmy || !mdy || dmy === mdy)
        return dmy ?? mdy ?? new Unreadable('Write a real date, such as 2026-06-15 or 15 June 2026.');
      if (dayFirst && monthFirst && !hasSlips)
        return new Unreadable(
          `This column has both ${dayFirst.written} and ${monthFirst.written}, so this date could be either day or month first. Write its month as a word.`,
        );
      return order && { dmy, mdy }[order];
    },
  };
}
