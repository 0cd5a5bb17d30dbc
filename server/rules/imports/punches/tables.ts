import { type Cell, squashed } from '@/server/rules/imports/cells';
import { HEADER_WITHIN_ROWS } from '@/server/rules/imports/headers';
import type { ImportChoices } from '@/shared/api/imports';
import { type Column, columnsOf, timeColumnsOf } from './columns';
import { headingCount, headingOf, isTimeField } from './headings';
import { isLikelyName, saysWhose } from './likely-names';
import { showsTime } from './written-times';

type Row = readonly Cell[];

const SAMPLE_ROWS = 200;
const HEADING_ROWS_ABOVE = 2;

/** One of the tables that stand side by side, as time cards and the two copies of Form 48 do. */
export interface Panel {
  /** How far it is to the right of the first. */
  offset: number;
  /** The row with the other panels' cells blanked. */
  of: (cells: Row) => Row;
  /** Where people go across the page: the name over the headings of a row. */
  nameOver?: (headingRow: number) => Cell | undefined;
}

export const WHOLE_WIDTH: Panel = { offset: 0, of: (cells) => cells };

/** The rows that could head a table. It pauses by yielding. */
export function* findHeadingRows(rows: readonly Row[]) {
  const found: number[] = [];
  for (const [index, cells] of rows.entries()) {
    if (headingCount(cells)) found.push(index);
    yield;
  }
  return found;
}

const isTime = (cell: Cell | undefined) => isTimeField(headingOf(cell)?.field);

/** A new panel begins wherever a heading such as Date comes again, with the same kind of time after it. */
function panelStarts(rows: readonly Row[], index: number) {
  const headers = rows[index]!.map((cell, column) => cell ?? rows[index - 1]?.[column] ?? null);
  const leading = headers.slice(0, headers.findIndex(isTime)).filter((header) => headingOf(header));
  return leading
    .map((header) => [...headers.keys()].filter((column) => squashed(headers[column]) === squashed(header)))
    .find((columns) => {
      const firstTimes = columns.map(
        (start, position) => headingOf(headers.slice(start, columns[position + 1]).find(isTime))?.field,
      );
      return columns.length > 1 && firstTimes.every((field) => field && field === firstTimes[0]);
    });
}

/** The columns before the first panel are shared by all. */
function panelsAt(starts: number[]): Panel[] {
  const shared = starts[0]!;
  return starts.map((start, position) => {
    const end = starts[position + 1] ?? Infinity;
    const isOwn = (column: number) => column < shared || (column >= start && column < end);
    return { offset: start - shared, of: (cells) => cells.map((cell, column) => (isOwn(column) ? cell : null)) };
  });
}

/** Dates go down the page, and each person's name stands over their own In and Out. */
function panelsOfPeople(rows: readonly Row[], index: number) {
  if (saysWhose(rows, index)) return undefined;
  const headers = rows[index]!;
  for (let height = 1; height <= HEADING_ROWS_ABOVE; height++) {
    const above = rows[index - height] ?? [];
    const starts = [...headers.keys()].filter((column) => isTime(headers[column]) && above[column]);
    const names = starts.map((column) => above[column]);
    if (new Set(names).size > 1 && names.every(isLikelyName))
      return panelsAt(starts).map((panel, position): Panel => ({
        ...panel,
        nameOver: (headingRow) => rows[headingRow - height]?.[starts[position]!],
      }));
  }
  return undefined;
}

export function panelsOf(rows: readonly Row[], headingRows: number[]): Panel[] {
  const timed = headingRows.filter((index) => index < HEADER_WITHIN_ROWS && rows[index]!.some(isTime));
  const starts = timed.map((index) => panelStarts(rows, index)).find(Boolean);
  if (starts) return panelsAt(starts);
  return timed.map((index) => panelsOfPeople(rows, index)).find(Boolean) ?? [WHOLE_WIDTH];
}

/** The columns under each heading row that has times, by the index of the first row that they apply to. */
export function* tablesOf(rows: readonly Row[], headingRows: number[], panel: Panel, chosen: ImportChoices['columns']) {
  const corrections = chosen.map(({ index, field }) => ({ index: index + panel.offset, field }));
  const tables = new Map<number, Column[]>();
  for (const [position, index] of headingRows.entries()) {
    const end = Math.min(headingRows[position + 1] ?? Infinity, index + SAMPLE_ROWS);
    const columns = columnsOf({
      above: rows.slice(Math.max(0, index - HEADING_ROWS_ABOVE), index).map(panel.of),
      headers: panel.of(rows[index]!),
      body: rows.slice(index + 1, end).map(panel.of),
      corrections,
      isGuessed: false,
      isOwnerNamed: () => saysWhose(rows, index),
    });
    if (timeColumnsOf(columns).length) tables.set(index + 1, columns);
    yield;
  }
  return tables;
}

/** For a sheet with no heading that is known: the table begins at the first row of several cells that has a time. */
export function guessedTable(rows: readonly Row[], corrections: ImportChoices['columns']) {
  const filledCount = (cells: Row) => cells.filter((cell) => cell !== null).length;
  const first = rows.slice(0, SAMPLE_ROWS).findIndex((cells) => filledCount(cells) > 1 && cells.some(showsTime));
  if (first < 0) return new Map<number, Column[]>();
  const before = rows[first - 1] ?? [];
  const headers = filledCount(before) > 1 ? before : [];
  const body = rows.slice(first, first + SAMPLE_ROWS);
  const isOwnerNamed = () => saysWhose(rows, first);
  return new Map([[first, columnsOf({ above: [], headers, body, corrections, isGuessed: true, isOwnerNamed })]]);
}
