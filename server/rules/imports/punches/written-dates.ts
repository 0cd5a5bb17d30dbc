import { type Cell, textOf } from '@/server/rules/imports/cells';
import { MONTHS } from '@/server/rules/imports/dates';
import { WEEKDAYS } from '@/shared/calendar';

/** A date before its order, and any year or month that it lacks, are known. */
export interface WrittenDate {
  kind: 'whole' | 'yearless' | 'day' | 'weekday';
  text: string;
  /** Excel stored it as a date, and may have swapped its day and month in doing so. */
  isStored?: boolean;
}

/** The days that a title names. Without an end, it is the month that begins at `start`. */
export interface WrittenPeriod {
  start: WrittenDate;
  end?: WrittenDate;
}

const LONGEST_DATE = 60;
const LONGEST_TITLE = 300;
/** Programs give a time alone the date on which their calendar starts. */
const FIRST_REAL_YEAR = 1971;

const monthNames = [...MONTHS.flat(), 'sept', ...MONTHS.flat().map((name) => name.slice(0, 3))];
const MONTH = String.raw`(?<![a-z])(?:${monthNames.join('|')})(?![a-z])\.?`;
const DAY = String.raw`(?<![\d:])\d\d?(?![\d:])(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:19|20)\d\d(?!\d)`;
const IN_WORDS = `(?:${MONTH}[-/ ]?${DAY}|${DAY}[-/ ]?(?:of )?${MONTH})`;
const inDigits = (mark: string) =>
  String.raw`\d{4}${mark}\d\d?${mark}\d\d?|\d\d?${mark}\d\d?${mark}(?:\d{4}|\d\d(?!:))`;
const IN_DIGITS = String.raw`(?<![\d:])(?:${['-', '/', String.raw`\.`].map(inDigits).join('|')})(?!\d)`;
/** In `16 Jun 26`, the last number is surely a year only where the cell has no more than that and a time. */
const WITH_SHORT_YEAR = String.raw`^${IN_WORDS}[, '’]{0,3}\d\d(?=$| \d\d?:)`;
const WHOLE = String.raw`(?:${IN_DIGITS}|${WITH_SHORT_YEAR}|${IN_WORDS}(?:[-/, ]{1,2}${YEAR}|[-/]\d\d(?![\d:])))`;
const TO = String.raw` ?(?:[-–—~]{1,2}|to|until|thru|through|(?:end|to) date|date to):? ?`;

const WEEKDAY = /(?<![a-z])(mon?|tu(es?)?|we(d(nes)?)?|th(u(rs?)?)?|fri?|sa(t(ur)?)?|sun?)(day)?(?![a-z])(?<!\dth)/;
const FILIPINO_WEEKDAY = /\b(lunes|martes|mi?yerkules|hu?webes|bi?yernes|sabado|linggo)\b/;
const HAS_WHOLE = new RegExp(WHOLE);
const IS_WHOLE = new RegExp(String.raw`^(${WHOLE}|[3-6]\d{4}([.,]\d+)?|20\d{6})$`);
const IS_YEARLESS = new RegExp(String.raw`^(${IN_WORDS}|\d\d?[-/]\d\d?)$`);
const STARTS_YEARLESS = new RegExp(String.raw`^(${IN_WORDS}|\d\d?/\d\d?|\d\d-\d\d)(?=,? \d\d?:)`);

const whole = (text: string): WrittenDate => ({ kind: 'whole', text });
const dated = (day: string, month: string, year?: string): WrittenDate =>
  year ? whole(`${day} ${month} ${year}`) : { kind: 'yearless', text: `${day} ${month}` };

export function weekdayIn(cell: Cell | undefined) {
  const name = typeof cell === 'string' && WEEKDAY.exec(cell.slice(0, LONGEST_DATE).toLowerCase())?.[0];
  return name ? WEEKDAYS.find((day) => day.startsWith(name.slice(0, 2))) : undefined;
}

/** `2026-06-15`, `Jun 15`, `15 Mo` and the like, with or without a time after it. */
export function dateIn(cell: Cell | undefined): WrittenDate | undefined {
  if (cell instanceof Date)
    return cell.getUTCFullYear() < FIRST_REAL_YEAR ? undefined : { ...whole(textOf(cell)), isStored: true };
  if (!cell || textOf(cell).length > LONGEST_DATE) return undefined;
  const text = textOf(cell)
    .toLowerCase()
    .replace(/(?<=.)[ t]\d\d?:\d\d.*/, '')
    .replace(WEEKDAY, '')
    .replace(FILIPINO_WEEKDAY, '')
    .replace(/^\W+|\W+$/g, '');
  const day = /^(0?[1-9]|[12]\d|3[01])(st|nd|rd|th|\.0+| [mtwfs]| st)?$/.exec(text)?.[1];
  if (day) return { kind: 'day', text: day };
  if (IS_WHOLE.test(text)) return whole(text);
  return IS_YEARLESS.test(text) ? { kind: 'yearless', text } : undefined;
}

/** Takes the date out of a cell that has times too. The text must be in lower case. */
export function withoutDate(text: string): { date?: WrittenDate; rest: string } {
  const found = HAS_WHOLE.exec(text)?.[0];
  const written = found ?? STARTS_YEARLESS.exec(text)?.[0];
  if (!written) return { rest: text };
  const rest = text.replace(written, ' ').replace(/^ [-t,]/, ' ');
  return /1899|1900|1970/.test(written)
    ? { rest }
    : { date: { kind: found ? 'whole' : 'yearless', text: written }, rest };
}

const NOT_OF_THE_PUNCHES = new RegExp(
  String.raw`\b(print|tabul|tabling|generat|creat|export|made|run date|hired|birth|signed|prepared|revis)\D{0,30}?${WHOLE}`,
  'g',
);

type Parts = (string | undefined)[];
const PERIODS: [RegExp, (parts: Parts) => WrittenPeriod][] = [
  [
    new RegExp(String.raw`(${WHOLE})(?: [\d:]{4,8})?${TO}(${WHOLE})`),
    ([start, end]) => ({ start: whole(start!), end: whole(end!) }),
  ],
  [
    new RegExp(String.raw`((${YEAR})[-/]\d\d?[-/]\d\d?)${TO}(\d\d?[-/]\d\d?)`),
    ([start, year, end]) => ({ start: whole(start!), end: whole(`${year}/${end}`) }),
  ],
  [
    new RegExp(`(${MONTH}) ?(${DAY})${TO}(${MONTH})? ?(${DAY})(?:,? ?(${YEAR}))?`),
    ([month, day, endMonth = month, endDay, year]) => ({
      start: dated(day!, month!),
      end: dated(endDay!, endMonth!, year),
    }),
  ],
  [
    new RegExp(`(${DAY}) ?(${MONTH})?${TO}(${DAY}) ?(${MONTH})(?:,? ?(${YEAR}))?`),
    ([day, month, endDay, endMonth, year]) => ({
      start: dated(day!, month ?? endMonth!),
      end: dated(endDay!, endMonth!, year),
    }),
  ],
];
const MONTH_AND_YEAR = new RegExp(String.raw`(${MONTH})[-, ]*(?:year\W*)?(${YEAR})`);
const MONTH_ALONE = new RegExp(String.raw`(?:month(?: of)?\W*|^(?=\S+$))(${MONTH})`);
const NUMBERED_MONTH = new RegExp(String.raw`(?:^|month\W*|period\W*|date\W*)(${YEAR})[-/](\d\d?)(?![-/\d])`);

/** The period, or else the one day, that a title names. The date on which it was printed is neither. */
export function datesOfTitle(title: string): { period?: WrittenPeriod; day?: WrittenDate } | undefined {
  const text = title.slice(0, LONGEST_TITLE).toLowerCase().replace(/[_ ]+/g, ' ').replace(NOT_OF_THE_PUNCHES, '');
  for (const [pattern, periodOf] of PERIODS) {
    const parts = pattern.exec(text)?.slice(1);
    if (parts) return { period: periodOf(parts) };
  }
  const day = dateIn(HAS_WHOLE.exec(text)?.[0] ?? text.replace(/^(date|petsa)\W*|^[\d.]+$/, ''));
  if (day && day.kind !== 'day') return { day };
  const [, month, year] = MONTH_AND_YEAR.exec(text) ?? MONTH_ALONE.exec(text) ?? [];
  if (month) return { period: { start: dated('1', month, year) } };
  const numbered = NUMBERED_MONTH.exec(text);
  return numbered ? { period: { start: whole(`${numbered[1]}-${numbered[2]}-1`) } } : undefined;
}
