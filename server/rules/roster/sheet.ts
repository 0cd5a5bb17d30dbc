import { type Cell, type Read, type Sheet, squashed, textOf, Unreadable } from '@/server/rules/imports/cells';
import { withMergesFilled } from '@/server/rules/imports/merged-cells';
import { type CalendarDate, weekHolding, yearOf } from '@/shared/calendar';
import { datesOfHeadings, type Heading, headingReader } from './sheet-headings';

const FEWEST_HEADINGS = 3;
/** Under the first header, fewer could be someone's shifts, such as `1`, `2` and `3`. */
const FEWEST_IN_LATER_HEADER = 5;

const NUMBER_LABEL = /^((employee|emp|staff)(id)?(no|num|number|id|code)|id(no|number)?)$/;
/** It may only count the lines. */
const BARE_NUMBER_LABEL = /^(no|num|number)$/;
const NAME_LABEL =
  /^(((employee|emp|staff|crew|full|complete|last|first|given|sur|family)s?)?names?(of.+)?|pangalan|(employee|staff|crew|personnel)s?)$/;
const NOT_A_PERSON =
  /^((sub|grand)?totals?|headcount|manpower|legend|notes?|(prepared|approved|noted|checked)by.*|total.+)$/;
const TIME = /^\d\d?(:?\d\d){0,2} ?([ap]\.?m?\.?|nn|mn)?$/i;

export interface SheetLine {
  name: string;
  employeeNo: string;
  /** Its column is headed as the employee's number, and not just “No.”. */
  isNumberSure: boolean;
  codes: Map<CalendarDate, string>;
}

export interface SheetRoster {
  lines: SheetLine[];
  dates: CalendarDate[];
  datesFollowWeek: boolean;
}

interface DayRow {
  columns: number[];
  headings: Heading[];
  dates: CalendarDate[];
}

interface Header extends DayRow {
  /** Of the columns before the days. */
  labels: string[];
  height: number;
}

/** As Excel shows it. A time of day is a date in 1899. */
function shownText(cell: Cell | undefined) {
  if (!(cell instanceof Date)) return textOf(cell);
  return cell.getUTCFullYear() < 1901
    ? cell.toISOString().slice(11, 16)
    : cell.toUTCString().slice(5, 11).replace(' ', '-');
}

/** A day may have two columns, for its time in and its time out. */
function codeAt(cells: Cell[], column: number, { columns }: Header) {
  const first = shownText(cells[column]);
  const second = columns[1]! - columns[0]! > 1 ? shownText(cells[column + 1]) : '';
  return TIME.test(first) && TIME.test(second) ? `${first}-${second}` : first;
}

function personIn(cells: Cell[], { labels }: Header) {
  const texts = labels.map((_, column) => textOf(cells[column]));
  const under = (label: RegExp) => texts.filter((text, column) => text && label.test(labels[column]!));
  const isNumberSure = labels.some((label) => NUMBER_LABEL.test(label));
  const [number = ''] = under(isNumberSure ? NUMBER_LABEL : BARE_NUMBER_LABEL);
  const unlabelled = texts.find((text) => /\p{L}/u.test(text)) ?? texts.find(Boolean) ?? '';
  const isLabelled = isNumberSure || labels.some((label) => NAME_LABEL.test(label));
  return {
    name: isLabelled ? under(NAME_LABEL).join(' ') : unlabelled,
    employeeNo: number.replace(/\.0+$/, ''),
    isNumberSure,
  };
}

const labelOf = (cell: Cell | undefined) => squashed(textOf(cell).replace('#', 'no'));

function lineIn(cells: Cell[], header: Header): SheetLine | undefined {
  const person = personIn(cells, header);
  const who = person.name || (person.isNumberSure ? person.employeeNo : '');
  const codes = header.columns.map((column) => codeAt(cells, column, header));
  // A section's title is alone in its row, or merged across it.
  const isTitle = codes.every((code) => !code || code === textOf(cells[0]));
  if (!who || isTitle || [NOT_A_PERSON, NAME_LABEL, NUMBER_LABEL].some((words) => words.test(labelOf(who))))
    return undefined;
  return { ...person, codes: new Map(header.dates.map((date, index) => [date, codes[index]!])) };
}

function dayRowReader(year: number) {
  const readHeading = headingReader(year);
  return (cells: Cell[] | undefined, monday: CalendarDate): DayRow | undefined => {
    const found = (cells ?? []).map((cell, column) => (column && cell !== null ? readHeading(cell) : undefined));
    const headings = found.filter((heading) => heading !== undefined);
    const dates = headings.length >= FEWEST_HEADINGS ? datesOfHeadings(headings, monday) : undefined;
    return dates && { headings, dates, columns: found.flatMap((heading, column) => (heading ? column : [])) };
  };
}

const isOfWeekdays = ({ headings }: DayRow) => headings.every(({ says }) => says === 'weekday');

/** A row of dates and a row of weekdays, as one. Undefined if they disagree. */
function stacked(rows: [DayRow, DayRow], monday: CalendarDate): DayRow | undefined {
  const weekdays = rows.find(isOfWeekdays)!;
  const dated = rows.find((row) => row !== weekdays)!;
  const headings = dated.headings.map((heading, index) => ({
    ...heading,
    fits: (date: CalendarDate) => heading.fits(date) && weekdays.headings[index]!.fits(date),
  }));
  const dates = datesOfHeadings(headings, monday);
  return dates && { ...dated, headings, dates };
}

/**
 * Reads a sheet with people down and days across, in one block or several. Headings that name no month go by the week of
 * `monday`. Undefined if it holds no roster.
 */
export function readRosterSheet(
  sheet: Pick<Sheet, 'rows' | 'merges'>,
  monday: CalendarDate,
): Read<SheetRoster> | undefined {
  const readDayRow = dayRowReader(yearOf(monday));
  const shown = withMergesFilled(sheet);

  function headerAt(row: number, last: Header | undefined): Read<Header> | undefined {
    const near = last && !isOfWeekdays(last) ? weekHolding(last.dates.at(-1)!).start : monday;
    const top = readDayRow(sheet.rows[row], near);
    if (!top) return undefined;
    const below = readDayRow(sheet.rows[row + 1], near);
    const isStacked =
      below && String(below.columns) === String(top.columns) && isOfWeekdays(below) !== isOfWeekdays(top);
    const days = isStacked ? stacked([top, below], near) : top;
    if (!days)
      return new Unreadable(
        `The dates and the weekdays in rows ${row + 1} and ${row + 2} disagree. Correct one of them.`,
      );
    const labelRows = [shown[row], isStacked ? shown[row + 1] : undefined, last ? undefined : shown[row - 1]];
    const labels = Array.from({ length: top.columns[0]! }, (_, column) =>
      labelOf(labelRows.map((cells) => cells?.[column]).find(Boolean)),
    );
    const mayBeShifts = last && top.columns.length < FEWEST_IN_LATER_HEADER && String(labels) !== String(last.labels);
    return mayBeShifts ? undefined : { ...days, labels, height: isStacked ? 2 : 1 };
  }

  const headers: Header[] = [];
  const lines: SheetLine[] = [];
  for (let row = 0; row < shown.length;) {
    const last = headers.at(-1);
    const header = headerAt(row, last);
    if (header instanceof Unreadable) return header;
    if (header) headers.push(header);
    const line = !header && last && lineIn(shown[row]!, last);
    if (line) lines.push(line);
    row += header?.height ?? 1;
  }
  if (!lines.length) return undefined;
  return {
    lines,
    dates: [...new Set(lines.flatMap(({ codes }) => [...codes.keys()]))].sort(),
    datesFollowWeek: headers[0]!.headings.every(({ says }) => says !== 'date'),
  };
}
