import type { z } from 'zod';
import { columnLetter } from '@/shared/cell-names';
import { countOf } from '@/shared/format';
import { type Asking, asking, labelled, type Reading } from './asking';
import { type Cell, isFilled, textOf } from './cells';
import { chosenColumns, guessFields, layoutKeysOf } from './columns';
import { type Fields, missingFields, type Values } from './fields';
import { quoted } from './findings';
import { type Header } from './headers';
import { recordTester } from './not-records';
import { describeLine, type MendedLine, mendLines } from './row-mends';
import { rowReader, type UsedColumn } from './row-reader';
import type { Table } from './table';

export interface SheetRow<F extends Fields> {
  /** As Excel numbers it. */
  row: number;
  values: Values<F>;
}

export interface GuessedColumn {
  header: Header;
  field: string | null;
  /** HR has matched it, so it must stay as it is. */
  isChosen: boolean;
}

/** What is particular to one kind of file. */
export interface SheetHabits {
  /** A second look at the columns, with their records at hand. It gives each one's field. */
  reconsider?: (columns: GuessedColumn[], records: Cell[][]) => (string | null)[];
  /** A row that names nobody is a total, even with no word to say so, and one with no amount is a note. */
  hasBareTotals?: boolean;
}

const usedOf = (names: (string | null)[], fields: Fields) =>
  names.flatMap((name, index) => (name ? { ...fields[name]!, name, index } : []));

/** Sets aside the totals, headings and signatures. */
function findRecords(lines: MendedLine[], used: ReturnType<typeof usedOf>, { hasBareTotals }: SheetHabits) {
  const isRecord = recordTester(used);
  // A name that is merged over two rows is for both, where an amount would count twice.
  const shared = new Set(used.filter(({ kind }) => kind === 'text' || kind === 'date').map(({ index }) => index));
  const naming = used.filter(({ namesPerson }) => namesPerson);
  const figures = used.filter(({ kind }) => kind === 'amount');
  const records: MendedLine[] = [];
  const others: MendedLine[] = [];
  for (const line of lines) {
    const { cells: own, asMerged } = line;
    const cells =
      own === asMerged ? own : own.map((cell, index) => cell ?? (shared.has(index) ? (asMerged[index] ?? null) : null));
    const isBare =
      hasBareTotals &&
      [naming, figures].some((group) => group.length && !group.some(({ index }) => isFilled(cells[index])));
    (isRecord(cells) && !isBare ? records : others).push({ ...line, cells });
  }
  return { records, others };
}

/** Works out a table's layout, with HR's corrections. `rows` then reads it, and gives the rows that have no problem. */
export function openSheet<F extends Fields>(table: Table, fields: F, reading: Reading, habits: SheetHabits = {}) {
  const { choices, findings, mends = [] } = reading;
  const questions = asking(reading);
  const lines = mendLines(table.lines, mends);
  const chosen = chosenColumns(table, fields, reading);
  const byHeader = chosen.over(guessFields(table, fields));
  const { records: listed, others } = findRecords(lines, usedOf(byHeader, fields), habits);
  const records = listed.filter(({ mend }) => !mend?.leftOut);
  const names =
    habits.reconsider?.(
      table.columns.map(({ header }, index) => ({ header, field: byHeader[index]!, isChosen: chosen.isChosen(index) })),
      records.map(({ cells }) => cells),
    ) ?? byHeader;

  const filledIn = (index: number) => records.map(({ cells }) => cells[index]).filter(isFilled);
  const columns = table.columns.map(({ header, key }, index) => ({
    index,
    key,
    header: quoted(header.join(' ')) || `Column ${columnLetter(index)}`,
    example: quoted(
      textOf((records.length ? records : lines).find(({ cells }) => isFilled(cells[index]))?.cells[index]),
    ),
    field: names[index]!,
    remembered: chosen.isRemembered(index),
  }));
  const used = usedOf(names, fields).map((field): UsedColumn => {
    const { name, index } = field;
    const column = columns[index]!.header;
    const read = field.read ?? findings.settleDates(name, column, filledIn(index), choices.dateOrders[name]);
    return { ...field, column, read };
  });
  const { fills, readRow, noteBlanks } = rowReader(fields, used, reading, questions);
  const missing = missingFields(fields, (name) => names.includes(name) || name in fills);
  for (const { label, fill } of missing.map((name) => fields[name]!))
    findings.refuse(
      `No column was recognised as “${label}”. ${fill ? 'Choose one above for all rows' : 'Add one'}, or match it to one of the file’s columns.`,
      { column: label },
    );

  function* rows(): Generator<SheetRow<F> | undefined> {
    if (missing.length) return;
    for (const { row, cells } of others)
      findings.leaveOut('This looks like a total, a heading or a note.', {
        row,
        value: cells.filter(isFilled).map(textOf).join(' · '),
      });
    for (const line of records) {
      const { row, cells, spills } = line;
      if (spills)
        findings.refuse(
          'This row has more cells than the header. Put quotes around a value that contains the separator.',
          { row },
        );
      const values = spills ? undefined : readRow(line, cells);
      yield values && { row, values: values as Values<F> };
    }
    noteBlanks();
    if (!listed.length) findings.refuse('There are no rows under the header.');
  }

  const lineAt = new Map([...listed, ...others].map((line) => [line.row, line]));
  const mended = lines.filter(({ mend }) => mend).map(({ row }) => row);
  if (mended.length < mends.length)
    findings.leaveOut(
      `Your changes to ${countOf(mends.length - mended.length, 'row')} no longer apply, since this file or sheet has no such row.`,
    );
  findings.showRowsWith(mended, (row) => {
    const line = lineAt.get(row);
    const who = used.filter(({ namesPerson }) => namesPerson).map(({ index }) => textOf(line?.cells[index]));
    const columnOf = (cell: string) => columns[Number(cell)]?.header ?? fields[cell]?.label ?? cell;
    return line && describeLine(line, quoted(who.filter(Boolean).join(' ')), columnOf);
  });

  const columnsOf = (name: string) => used.filter((each) => each.name === name || each.standsFor === name);
  const reportedOnce = new Set<string>();

  /** Blames a cell. Where the file has no such column, that is said once and not for every row. */
  function refuse(row: number, name: string, message: string) {
    const { label, fill, addable, namesPerson } = fields[name] ?? {};
    const { cells = [], mend } = lineAt.get(row) ?? {};
    const own = columnsOf(name);
    const found =
      own.find(({ index }) => isFilled(cells[index])) ??
      own[0] ??
      (namesPerson === 'by number' ? used.find((each) => each.namesPerson) : undefined);
    if (found) {
      const { column, index } = found;
      return findings.refuse(message, { row, column, value: textOf(cells[index]), cell: String(index) });
    }
    if (!label) return findings.refuse(message, { row });
    if (addable) return findings.refuse(message, { row, column: label, value: mend?.cells[name], cell: name });
    const advice = fill ? ' Choose one above for all rows.' : '';
    if (!reportedOnce.has(name))
      findings.refuse(`${message} No column was recognised as “${label}”.${advice}`, { row, column: label });
    reportedOnce.add(name);
  }

  const match: Asking['match'] = (unknown, offerFor) =>
    questions.match({ column: columnsOf(unknown.topic)[0]?.column, ...unknown }, offerFor);
  const hasGaps = (name: string) => !names.includes(name) || filledIn(names.indexOf(name)).length < records.length;

  return {
    rows,
    fills: fills as Partial<Values<F>>,
    recordCount: records.length,
    has: (name: keyof F & string) => columnsOf(name).length > 0,
    layout: {
      sheet: table.sheet,
      sheets: table.sheets,
      keys: layoutKeysOf(table),
      columns: columns.filter(({ index, example }) => example || table.columns[index]!.header.length),
      fields: Object.entries(fields).map(([value, { label, kind, fill }]) => ({
        value,
        label,
        isDate: kind === 'date',
        fillWith: fill && (hasGaps(value) || value in choices.fills) ? labelled(fill.labels ?? {}) : null,
      })),
      notes: [] as string[],
    },
    refuse,
    leaveOut: (row: number, message: string) => findings.leaveOut(message, { row }),
    ask: questions.ask,
    match,
  };
}

export type Refuse = (row: number, field: string, message: string) => void;

/** The ways of telling HR about a row, and of asking them. */
export interface Review extends Asking {
  refuse: Refuse;
  leaveOut: (row: number, message: string) => void;
}

/** Checks a whole row by the contract's schema, and blames each fault on its column. */
export function checkRow<Schema extends z.ZodType>(
  schema: Schema,
  values: object,
  row: number,
  refuse: Refuse,
): z.output<Schema> | undefined {
  const parsed = schema.safeParse(values);
  for (const { path, message } of parsed.error?.issues ?? []) refuse(row, path.join('.'), message);
  return parsed.data;
}

/** Refuses each row whose key an earlier row has, and gives the others. */
export function refuseRepeats<Row extends { row: number }>(
  rows: Row[],
  name: string,
  keyOf: (row: Row) => string | null | undefined,
  refuse: Refuse,
) {
  const firstRows = new Map<string, number>();
  return rows.filter((each) => {
    const key = keyOf(each);
    const first = key && firstRows.get(key);
    if (first) refuse(each.row, name, `Row ${first} has this too.`);
    else if (key) firstRows.set(key, each.row);
    return !first;
  });
}
