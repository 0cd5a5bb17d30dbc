import { type Cell, type Filled, textOf, Unreadable } from '@/server/rules/imports/cells';
import { quoted } from '@/server/rules/imports/findings';
import type { ImportChoices } from '@/shared/api/imports';
import { columnLetter } from '@/shared/cell-names';
import { groupBy } from '@/shared/collections';
import {
  type Half,
  halfOf,
  type Heading,
  headingOf,
  isOfHoursOrShift,
  isPersonField,
  isTimeField,
  keyOfWord,
  PUNCH_FIELDS,
  type PunchField,
} from './headings';
import { holdsNames } from './likely-names';
import { dateIn } from './written-dates';
import { showsTime, timesIn } from './written-times';

type Row = readonly Cell[];

export interface Column extends Omit<Heading, 'field'> {
  index: number;
  header: string;
  hasHeader: boolean;
  field: PunchField | null;
  half?: Half;
  /** Its filled cells in the first rows that have times. */
  values: Filled[];
}

const filledIn = (rows: Row[], index: number) => rows.flatMap((cells) => cells[index] ?? []);
const mostly = (values: Filled[], holds: (value: Filled) => unknown) => values.filter(holds).length * 2 > values.length;
const distinctCount = (values: Filled[]) => new Set(values.map(textOf)).size;
const withField = (columns: Column[], ...fields: (PunchField | null)[]) =>
  columns.filter(({ field }) => fields.includes(field));

function setField(columns: Column[], field: PunchField | null) {
  for (const column of columns) column.field = field;
}

/** Gives a field to one column, and takes it from the others. */
function keepOnly(columns: Column[], field: PunchField, chosen: Column | undefined) {
  setField(withField(columns, field), null);
  if (chosen) chosen.field = field;
}

function isDatedTime(cell: Filled) {
  const stamp = timesIn(cell);
  return !(stamp instanceof Unreadable) && stamp.date && stamp.clocks.some(({ seconds }) => seconds);
}

/** Some terminals put two tabs after a short heading, to line it up on a screen. */
function linedUp(headers: Row, body: Row[]) {
  const standsOverTimes = (cells: Row) =>
    cells.some((cell, index) => isTimeField(headingOf(cell)?.field) && filledIn(body, index).some(isDatedTime));
  const closedUp = headers.filter((cell) => cell !== null);
  const margin = Math.max(
    0,
    headers.findIndex((cell) => cell !== null),
  );
  const moved = [...headers.slice(0, margin), ...closedUp];
  return !standsOverTimes(headers) && standsOverTimes(moved) ? moved : headers;
}

/** A heading can take three rows: Morning above, In at `headers`, and AM or First name below. */
function headedColumns(above: Row[], headers: Row, body: Row[]): Column[] {
  const own = linedUp(headers, body);
  const [first = []] = body;
  const below = first.some((cell) => /\d/.test(textOf(cell))) ? [] : first;
  const hasTimes = (cells: Row) =>
    cells.some(
      (cell, index) => showsTime(cell) || (isTimeField(headingOf(own[index])?.field) && /\d/.test(textOf(cell))),
    );
  const records = body.filter(hasTimes);
  let group: Cell = null;
  const width = Math.max(own.length, ...records.map((cells) => cells.length));
  return Array.from({ length: width }, (_, index) => {
    const header =
      own[index] ??
      (halfOf(below[index]) && own[index - 1]) ??
      [...above, below].map((cells) => cells[index]).findLast((cell) => headingOf(cell) && !/:/.test(textOf(cell)));
    const part = headingOf(`${textOf(below[index]).replace(/ ?name$/i, '')} name`)?.field;
    const heading: Heading | undefined =
      part === 'lastName' || part === 'firstName' ? { field: part } : headingOf(header);
    const isTime = isTimeField(heading?.field);
    group = isTime ? (above.at(-1)?.[index] ?? group) : null;
    return {
      ...heading,
      index,
      header: quoted(textOf(header)) || `Column ${columnLetter(index)}`,
      hasHeader: Boolean(header),
      field: heading?.field ?? null,
      isLoose: heading?.isLoose || /sched|official|planned|required/i.test(textOf(group)),
      half: halfOf(header) ?? halfOf(group) ?? halfOf(below[index]),
      values: filledIn(records, index),
    };
  });
}

/** “Clock-in date” may hold only the date, and “Date in” the time too. */
function settleDatedEnds(columns: Column[]) {
  const ends = withField(columns, 'in', 'out', 'date', 'outDate').filter(
    ({ header, values }) => values.length && /date/i.test(header) && /in|out|start|end/i.test(header),
  );
  const hasOtherTimes = withField(columns, 'in', 'out').some((column) => !ends.includes(column) && !column.isBreak);
  for (const column of ends.length > 1 ? ends : []) {
    const isOut = column.field === 'out' || column.field === 'outDate';
    if (!column.values.some(showsTime) && hasOtherTimes) column.field = isOut ? 'outDate' : 'date';
    else if (!hasOtherTimes && mostly(column.values, isDatedTime)) column.field = isOut ? 'out' : 'in';
  }
}

function settleTimes(columns: Column[]) {
  const directed = withField(columns, 'in', 'out');
  if (directed.some(({ isLoose, isBreak }) => !isLoose && !isBreak))
    setField(
      directed.filter(({ isLoose }) => isLoose),
      null,
    );
  // “Break in” begins the break in some offices and ends it in others.
  const breaks = withField(columns, 'in', 'out').filter(({ isBreak }) => isBreak);
  if (breaks.length % 2 === 0) for (const [index, column] of breaks.entries()) column.field = index % 2 ? 'in' : 'out';

  const headed = withField(columns, 'time');
  const timed = columns.filter(({ values }) => mostly(values, (value) => showsTime(value) || isDatedTime(value)));
  const shown = headed.filter((column) => timed.includes(column));
  const hasDirected = withField(columns, 'in', 'out').some(({ values }) => values.length || !shown.length);
  if (hasDirected) return setField(headed, null);
  setField(directed, null);

  // Punch 1, Punch 2 and so on are all times. Time and Time (unrounded) are one.
  const [first] = shown.length
    ? shown
    : headed.filter(({ values }) => !mostly(values, (value) => /^\d$/.test(textOf(value))));
  const seriesOf = ({ header }: Column) => header.replace(/\d/g, '');
  for (const column of headed)
    if (!first || seriesOf(column) !== seriesOf(first)) column.field = /^punch$/i.test(column.header) ? 'key' : null;
  if (first) {
    // One heading may be merged over all of a day's times.
    const after = columns.slice(first.index + 1);
    const next = after.findIndex(({ hasHeader }) => hasHeader);
    const unheaded = next < 0 ? after : after.slice(0, next);
    return setField(
      unheaded.filter((column) => timed.includes(column)),
      'time',
    );
  }
  const halves = timed.filter(({ half, field }) => half || field === 'key');
  setField(halves.length ? halves : timed.filter(({ values }) => mostly(values, isDatedTime)).slice(0, 1), 'time');
}

function settleDate(columns: Column[], body: Row[]) {
  const RANKS = { whole: 3, yearless: 2, day: 1, weekday: 0 };
  const ranked = withField(columns, 'date', null).flatMap((column) => {
    const isHeaded = column.field === 'date';
    const cells = isHeaded && !column.values.length ? filledIn(body, column.index) : column.values;
    // Without a heading, a number is no date.
    const dates = cells.flatMap((cell) => ((isHeaded || /[^\d.]/.test(textOf(cell))) && dateIn(cell)) || []);
    const isOther =
      !isHeaded &&
      (dates.length * 2 <= cells.length || /hire|birth|print|creat|period|sched|shift/i.test(column.header));
    const rank = Math.max(0, ...dates.map(({ kind }) => RANKS[kind]));
    return isOther || rank < (isHeaded ? RANKS.day : RANKS.whole) ? [] : { column, rank: rank + (isHeaded ? 0.5 : 0) };
  });
  const [best] = ranked.sort((a, b) => b.rank - a.rank);
  keepOnly(columns, 'date', best?.column ?? withField(columns, 'date').find(({ header }) => /date/i.test(header)));
}

function settleKey(columns: Column[]) {
  const headed = withField(columns, 'key');
  const coded = headed.filter(({ values }) => mostly(values, (value) => /^[0-5](\.0+)?$/.test(textOf(value))));
  const chosen =
    headed.find(({ values }) => values.some(keyOfWord)) ??
    withField(columns, null).find(({ values }) => mostly(values, keyOfWord)) ??
    // Beside a better column, “Status” says whether a finger or a card was used.
    coded.find(({ header }) => !/^(status|type)$/i.test(header)) ??
    coded[0];
  keepOnly(columns, 'key', withField(columns, 'time').length ? chosen : undefined);
}

/** Whether a column of numbers counts the rows, and so names nobody. */
function countsRows({ index, values, header }: Column, name: Column | undefined, body: Row[]) {
  const numbers = values.map(Number);
  if (!numbers.every(Number.isInteger)) return false;
  const steps = numbers.slice(1).map((number, position) => number - numbers[position]!);
  if (!name) return steps.length > 1 && steps.every((step) => step === 1);
  if (!/id/i.test(header) && steps.every((step) => step > 0) && numbers[0]! <= body.length) return true;
  const named = body.filter((cells) => cells[name.index] && cells[index]);
  const repeated = [...groupBy(named, (cells) => cells[name.index]).values()].filter((rows) => rows.length > 1);
  return repeated.length > 0 && repeated.every((rows) => distinctCount(filledIn(rows, index)) === rows.length);
}

function settlePeople(columns: Column[], body: Row[]) {
  const filled = (field: PunchField) => withField(columns, field).filter(({ values }) => values.length);
  for (const field of ['name', 'lastName', 'firstName'] as const) keepOnly(columns, field, filled(field)[0]);
  const [name] = withField(columns, 'name', 'firstName');
  const numbers = [...filled('terminalNo'), ...filled('employeeNo')];
  const sure = numbers.filter(({ isLoose }) => !isLoose);
  const kept = sure.length ? sure : numbers.filter((column) => !countsRows(column, name, body)).slice(0, 1);
  for (const field of ['terminalNo', 'employeeNo'] as const) keepOnly(columns, field, withField(kept, field)[0]);
}

/** Names stand before the date or the times, unless several rows share each date. */
function guessNames(columns: Column[], isOwnerNamed: TableCells['isOwnerNamed']) {
  if (personColumnsOf(columns).length) return;
  const [date] = withField(columns, 'date');
  const datesRepeat = date && distinctCount(date.values) < date.values.length;
  const end = datesRepeat ? undefined : (date ?? timeColumnsOf(columns)[0])?.index;
  const names = withField(columns.slice(0, end), null).find(({ header, values }) => holdsNames(header, values));
  if (names && !isOwnerNamed()) names.field = 'name';
}

/** A terminal's states run from 0 to 5, and its methods include 15 for a face. */
const areCodes = (values: Filled[]) =>
  values.every((value) => /^([0-5]|15)$/.test(textOf(value))) && values.some((value) => /^(0|15)$/.test(textOf(value)));

/** Under no heading that is known: one or two columns of times, the first of numbers, and the most varied of words. */
function guessTheRest(columns: Column[], body: Row[]) {
  const unused = (holds: (value: Filled) => unknown) =>
    withField(columns, null).filter(({ values }) => mostly(values, holds));
  const timed = unused(showsTime).filter(({ header }) => !isOfHoursOrShift(header));
  if (timed.length <= 2 && !columns.some(({ field }) => isTimeField(field))) setField(timed, 'time');
  // An attlog.dat that was saved as a workbook has its state in the fourth of six columns.
  if (columns.length === 6 && columns[1]!.field === 'time' && !columns[3]!.hasHeader) columns[3]!.field ??= 'key';
  settleKey(columns);
  if (!withField(columns, 'terminalNo', 'employeeNo').length) {
    const numbers = unused((value) => /^[\w-]*\d$/.test(textOf(value))).filter(
      (column) => !countsRows(column, undefined, body),
    );
    keepOnly(
      columns,
      'terminalNo',
      numbers.find(({ values }) => distinctCount(values) > 1 && !areCodes(values)) ?? numbers[0],
    );
  }
  if (withField(columns, 'name', 'lastName', 'firstName').length) return;
  const words = unused((value) => /^\p{L}[\p{L}.,'’-]* [\p{L}.,'’ -]+$/u.test(textOf(value)));
  keepOnly(columns, 'name', words.sort((a, b) => distinctCount(b.values) - distinctCount(a.values))[0]);
}

function correct(columns: Column[], corrections: ImportChoices['columns']) {
  for (const { index, field: chosen } of corrections) {
    const column = columns[index];
    const field = chosen && Object.hasOwn(PUNCH_FIELDS, chosen) ? (chosen as PunchField) : null;
    if (column && field && !isTimeField(field)) keepOnly(columns, field, column);
    else if (column) column.field = field;
  }
}

interface TableCells {
  above: Row[];
  headers: Row;
  /** The first rows under the headings. */
  body: Row[];
  corrections: ImportChoices['columns'];
  isGuessed: boolean;
  /** Whether a label above says whose all its rows are. */
  isOwnerNamed: () => boolean;
}

/** What each column holds, by its heading, by what is under it, and last by HR's word. */
export function columnsOf({ above, headers, body, corrections, isGuessed, isOwnerNamed }: TableCells) {
  const columns = headedColumns(above, headers, body);
  settleDatedEnds(columns);
  settleTimes(columns);
  settleDate(columns, body);
  settleKey(columns);
  settlePeople(columns, body);
  if (isGuessed) guessTheRest(columns, body);
  guessNames(columns, isOwnerNamed);
  correct(columns, corrections);
  return columns;
}

export const personColumnsOf = (columns: Column[]) => columns.filter(({ field }) => isPersonField(field));

/** The columns of times, in the order of a day. A sheet may have the break after the out, or both ins before the outs. */
export function timeColumnsOf(columns: Column[]) {
  const all = columns.filter(({ field }) => isTimeField(field));
  const duty = all.filter(({ isBreak }) => !isBreak);
  if (duty[0]?.field === 'out' && duty.at(-1)!.field === 'in') duty.reverse();
  const byHalf = [...duty.filter(({ half }) => half === 'am'), ...duty.filter(({ half }) => half !== 'am')];
  const ins = withField(byHalf, 'in');
  const outs = withField(byHalf, 'out');
  const isPaired = ins.length === outs.length && ins.length * 2 === duty.length;
  const [first, ...rest] = isPaired ? ins.flatMap((column, position) => [column, outs[position]!]) : byHalf;
  return first ? [first, ...all.filter(({ isBreak }) => isBreak), ...rest] : all;
}
