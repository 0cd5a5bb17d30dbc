import { type Cell, textOf, Unreadable } from '@/server/rules/imports/cells';
import { keyOfState } from '@/server/rules/terminals/taps';
import { Captions, isFootOrHead, type Titles } from './captions';
import { type Column, personColumnsOf, timeColumnsOf } from './columns';
import { headingOf, keyOfWord, type PunchField } from './headings';
import { remembering } from './remembering';
import type { Panel } from './tables';
import { dateIn, weekdayIn } from './written-dates';
import { type Found, timesOf, type WrittenDay } from './written-days';
import { personOf } from './written-people';
import { showsTime, timesIn } from './written-times';

type Row = readonly Cell[];

const LONGEST_WEEKDAY = 'wednesday'.length;
/** A column that is filled on fewer of the rows than this is written once for a group of them. */
const GROUPED_BELOW = 0.65;
const DITTO = /^(["”〃]|-?do-?|same)$/i;

const isLabel = (cell: Cell) => isFootOrHead(cell) || (!/\d/.test(textOf(cell)) && headingOf(cell) && !keyOfWord(cell));

/** A logbook's page may begin “Date, Monday, 1 June 2026”. */
function isPartOfDateLine(cell: Cell) {
  const date = dateIn(cell);
  return date ? date.kind !== 'day' && !showsTime(cell) : weekdayIn(cell) || headingOf(cell);
}

/** How to get each thing out of one table's rows. */
function tableReader(columns: Column[]) {
  const columnOf = (field: PunchField) => columns.find((column) => column.field === field);
  const people = personColumnsOf(columns);
  const times = timeColumnsOf(columns);
  const date = columnOf('date');
  const recordCount = Math.max(...times.map(({ values }) => values.length));
  const isSparse = ({ values }: Column) => values.length < recordCount * GROUPED_BELOW;
  const isWrittenOnce = ({ values }: Column) => new Set(values.map(textOf)).size === values.length;
  const weekday = columns.find(
    ({ field, values }) =>
      !field && values.length && values.every((value) => textOf(value).length <= LONGEST_WEEKDAY && weekdayIn(value)),
  );
  const key = columnOf('key');
  const outDate = columnOf('outDate');
  const keyOf = remembering(textOf, (cell: Cell | undefined) => keyOfWord(cell) ?? keyOfState(textOf(cell)));
  const dateOf = remembering((cell: Cell | undefined) => (cell instanceof Date ? +cell : textOf(cell)), dateIn);
  const datesRepeat = date?.values.some((value, index, all) => textOf(value) === textOf(all[index + 1]));
  const peopleTakeTurns = people.some(({ values }) => {
    const turns = values.map(textOf).filter((text, index, all) => text !== all[index - 1]);
    return new Set(turns).size < turns.length;
  });
  return {
    times,
    date,
    hasPeople: people.length > 0,
    hasKey: key !== undefined,
    isLog: times.length === 1,
    groupsPeople: people.every(isSparse) && people.some(isWrittenOnce),
    groupsDates: date !== undefined && !datesRepeat && (isSparse(date) || (isWrittenOnce(date) && peopleTakeTurns)),
    datesRepeat,
    isDitto: (cells: Row) => people.some(({ index }) => DITTO.test(textOf(cells[index]))),
    personIn: remembering(
      (cells: Row) => people.map(({ index }) => cells[index]).join('\t'),
      (cells) => personOf(Object.fromEntries(people.map(({ field, index }) => [field, cells[index]]))),
    ),
    dateIn: (cells: Row) => date && dateOf(cells[date.index]),
    outDateIn: (cells: Row) => outDate && dateOf(cells[outDate.index]),
    weekdayIn: (cells: Row) => weekdayIn(cells[(weekday ?? date)?.index ?? -1]),
    keyIn: (cells: Row) => (key ? keyOf(cells[key.index]) : null),
  };
}
type Table = ReturnType<typeof tableReader>;

/** Reads one panel from top to bottom, and keeps what a row leaves to the rows above it to say. */
class RowsDown {
  private readonly captions: Captions;
  private table: Table | undefined;
  private above: Pick<WrittenDay, 'person' | 'date' | 'weekday'> = { person: undefined, date: undefined };
  private dayAbove: WrittenDay | undefined;
  /** Whose the last table was, and its first date. */
  private lastForm: { person: WrittenDay['person']; start: string } | undefined;
  private isAtTop = false;

  constructor(
    titles: Titles,
    private readonly found: Found,
  ) {
    this.captions = new Captions(titles);
  }

  begin(columns: Column[]) {
    this.table = tableReader(columns);
    this.above = { ...this.above, date: undefined };
    this.isAtTop = true;
  }

  readCaption(...rows: Parameters<Captions['read']>) {
    this.captions.read(...rows);
    this.dayAbove = undefined;
  }

  /** A form that starts on the same day as the last, with no name of its own, is not a second page of it. */
  private personOfForm(table: Table, date: WrittenDay['date']) {
    if (this.isAtTop && date) {
      const start = `${date.text} ${this.captions.period?.start.text}`;
      const person = this.captions.takePerson();
      if (!table.isLog && this.lastForm?.start === start && this.lastForm.person === person)
        this.captions.forgetPerson();
      this.lastForm = { person, start };
      this.isAtTop = false;
    }
    return this.captions.takePerson();
  }

  private whoAndWhen(table: Table, cells: Row) {
    const date = table.dateIn(cells);
    const named = table.hasPeople ? table.personIn(cells) : this.personOfForm(table, date);
    const isAsAbove = table.hasPeople && (table.isDitto(cells) || (!named && table.groupsPeople));
    const person = isAsAbove ? this.above.person : named;
    if (date) return { person, date, weekday: table.weekdayIn(cells) };
    if (!table.date) return { person, date: this.captions.day };
    const written = textOf(cells[table.date.index]);
    const goesOn = table.groupsDates || (!table.datesRepeat && this.dayAbove && this.dayAbove.person === person);
    return (written ? DITTO.test(written) : goesOn) ? { ...this.above, person } : { person, date: undefined };
  }

  /** Whether the row is one of the table's own, with or without times. */
  isRecord(cells: Row) {
    const { table } = this;
    if (!table) return false;
    const filled = cells.filter((cell) => cell !== null);
    const hasDate = table.dateIn(cells) !== undefined;
    const hasTime = ({ index }: Column) => {
      const stamp = timesIn(cells[index]);
      return !(stamp instanceof Unreadable) && stamp.clocks.length > 0;
    };
    if (!table.hasPeople) {
      // “ID, 7” above a form is no row of it, although 7 could be a day or a time.
      const isCaption = hasDate ? isLabel(filled[0]!) : filled.some(isLabel);
      return !isCaption && (hasDate || table.times.some(hasTime));
    }
    if (hasDate) return true;
    if (isFootOrHead(filled[0]) || filled.every(isPartOfDateLine)) return false;
    return (filled.length > 1 && table.personIn(cells) !== undefined) || table.times.some(hasTime);
  }

  readRecord(cells: Row, row: number) {
    const table = this.table!;
    this.above = this.whoAndWhen(table, cells);
    const day: WrittenDay = { ...this.above, row, period: this.captions.period, times: [], isKeyed: table.hasKey };
    for (const { index, field, half, header } of table.times) {
      const stamp = timesIn(cells[index]);
      if (stamp instanceof Unreadable) {
        this.found.faults.push({ row, column: header, cell: cells[index], message: stamp.message });
        continue;
      }
      const times = timesOf(stamp, field === 'in' || field === 'out' ? field : table.keyIn(cells), half);
      const date =
        stamp.date ?? (field === 'out' && index === table.times.at(-1)!.index ? table.outDateIn(cells) : undefined);
      if (!date) day.times.push(...times);
      else if (times.length)
        this.found.days.push({ ...day, date, weekday: table.isLog ? day.weekday : undefined, times, isTap: true });
    }
    day.isTap = table.isLog && day.times.length === 1;
    const { dayAbove } = this;
    const goesOn =
      !day.isTap && table.date && !table.dateIn(cells) && day.date && dayAbove && dayAbove.person === day.person;
    if (goesOn) return void dayAbove.times.push(...day.times);
    if (day.times.length) this.found.days.push(day);
    this.dayAbove = day.times.length ? day : undefined;
  }
}

/** Reads tables with a row for each tap or each day. It pauses by yielding. */
export function* readRowsDown(rows: readonly Row[], tables: Map<number, Column[]>, panel: Panel, titles: Titles) {
  const found: Found = { days: [], faults: [] };
  const reader = new RowsDown(titles, found);
  for (const [index, wholeRow] of tables.size ? rows.entries() : []) {
    const columns = tables.get(index);
    if (columns) reader.begin(columns);
    if (columns && panel.nameOver) reader.readCaption(['Name', panel.nameOver(index - 1) ?? null]);
    const cells = panel.of(wholeRow);
    const isHeading = tables.has(index + 1) && cells.filter((cell) => cell !== null).length > 1;
    if (isHeading || wholeRow.every((cell) => cell === null)) continue;
    if (reader.isRecord(cells)) reader.readRecord(cells, index + 1);
    else reader.readCaption(cells, panel.of(rows[index - 1] ?? []), wholeRow);
    yield;
  }
  return found;
}
