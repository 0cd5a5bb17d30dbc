import { type Sheet, textOf } from '@/server/rules/imports/cells';
import { quoted } from '@/server/rules/imports/findings';
import { HEADER_WITHIN_ROWS } from '@/server/rules/imports/headers';
import { withMergesFilled } from '@/server/rules/imports/merged-cells';
import type { ImportChoices } from '@/shared/api/imports';
import type { Column } from './columns';
import { gridAt, readDaysAcross } from './days-across';
import { PUNCH_FIELDS } from './headings';
import { readRowsDown } from './rows-down';
import { findHeadingRows, guessedTable, panelsOf, tablesOf, WHOLE_WIDTH } from './tables';
import type { Found } from './written-days';

const ALL_SHEETS = 'All sheets';
const NOT_OF_PUNCHES = /schedul|roster|setting/i;

/** A sheet, or one of the tables that stand side by side on it. */
export interface Part extends Found {
  sheet: string;
  /** Those of its first table. Days across the page have none. */
  columns?: Column[];
}

const firstFilled = (tables: Map<number, Column[]>) =>
  [...tables.values()].find((columns) => columns.some(({ values }) => values.length));

const hasDatesDown = ({ columns, days }: Part) =>
  columns?.some(({ field }) => field === 'date') && days.some(({ date }) => date);

function* partsOfSheet({ name, rows: stored, merges }: Sheet, file: string, { columns: corrections }: ImportChoices) {
  // A name or a date that is merged down is each row's.
  const rows = withMergesFilled({ rows: stored, merges: merges.map((merge) => ({ ...merge, right: merge.left })) });
  const titles = { sheet: name, file };
  const headingRows = yield* findHeadingRows(rows);
  const parts: Part[] = [];
  for (const panel of panelsOf(rows, headingRows)) {
    const tables = yield* tablesOf(rows, headingRows, panel, corrections);
    parts.push({ ...(yield* readRowsDown(rows, tables, panel, titles)), sheet: name, columns: firstFilled(tables) });
  }
  const hasGrid = stored.slice(0, HEADER_WITHIN_ROWS).some((_, index) => gridAt(stored, index));
  const across = hasGrid && !parts.some(hasDatesDown) ? yield* readDaysAcross(stored, titles) : undefined;
  return across ? [{ ...across, sheet: name }] : parts;
}

/** All that a file's sheets hold, and how HR is shown that it was read. It pauses by yielding. */
export function* partsOfSheets(sheets: Sheet[], file: string, choices: ImportChoices) {
  const filled = sheets.filter(({ rows }) => rows.length);
  const chosen = filled.find(({ name }) => name === choices.sheet);
  const likely = filled.filter(({ hidden, name }) => !hidden && !NOT_OF_PUNCHES.test(name));
  const wanted = chosen ? [chosen] : likely.length ? likely : filled;
  const parts: Part[] = [];
  for (const sheet of wanted) parts.push(...(yield* partsOfSheet(sheet, file, choices)));

  const hasTimes = ({ days, faults }: Part) => days.length > 0 || faults.length > 0;
  for (const { name, rows } of parts.some(hasTimes) ? [] : wanted) {
    const tables = guessedTable(rows, choices.columns);
    const found = yield* readRowsDown(rows, tables, WHOLE_WIDTH, { sheet: name, file });
    parts.push({ ...found, sheet: name, columns: firstFilled(tables) });
  }

  const used = parts.filter(hasTimes);
  const { columns = [] } = used[0] ?? parts.findLast((part) => part.columns) ?? {};
  const names = filled.map(({ name }) => name);
  const layout = {
    sheet: chosen?.name ?? (names.length > 1 ? ALL_SHEETS : (names[0] ?? '')),
    sheets: names.length > 1 ? [ALL_SHEETS, ...names] : names,
    columns: columns
      .filter(({ values, field }) => values.length || field)
      .map(({ index, header, field, values: [example] }) => ({
        index,
        header,
        field,
        example: example instanceof Date ? shownDate(example) : quoted(textOf(example)),
      })),
    fields: Object.entries(PUNCH_FIELDS).map(([value, label]) => ({ value, label })),
  };
  return { parts: used, layout };
}

const shownDate = (cell: Date) =>
  cell
    .toISOString()
    .slice(0, 16)
    .replace(/^1899-12-30T|T00:00$/, '')
    .replace('T', ' ');
