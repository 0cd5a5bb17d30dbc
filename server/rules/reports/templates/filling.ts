import { type Cell, textOf } from '@/server/rules/imports/cells';
import {
  type Credit,
  fieldWriter,
  type OnFault,
  type Transfer,
  type UploadCell,
} from '@/server/rules/reports/bank-file';
import { chosenField } from '@/server/rules/reports/bank-values';
import type { TemplateMatches } from '@/shared/api/bank-templates';
import { ACCOUNT_CONTENTS, AMOUNT_CONTENTS } from '@/shared/api/file-settings';
import { type CellPlace, placeOfCell } from '@/shared/cell-names';

/** What goes into a template. */
export interface Filling {
  /** A row for each, from column A. */
  people: UploadCell[][];
  cells: (CellPlace & UploadCell)[];
}

export function templateWriter({ columns, cells, dateStyle }: TemplateMatches, transfer: Transfer, onFault: OnFault) {
  const write = fieldWriter(transfer, onFault);
  const fields = columns.map(({ holds, text }) => (holds ? chosenField({ holds, text }, dateStyle) : ''));
  return {
    cells: cells.map((cell) => ({ ...placeOfCell(cell.at), ...write(chosenField(cell, dateStyle)) })),
    detail: (credit: Credit) => fields.map((field) => write(field, credit)),
  };
}

const SHORTEST_ACCOUNT = 6;

/** The rows, from 0, that already have an account and an amount. A bank would pay any that stayed in the file. */
export function rowsThatPay(rows: Cell[][], { columns, cells }: TemplateMatches) {
  const columnOf = (contents: unknown[]) => columns.findIndex(({ holds }) => contents.includes(holds));
  const account = columnOf(ACCOUNT_CONTENTS);
  const amount = columnOf(AMOUNT_CONTENTS);
  const summaries = new Set(cells.map(({ at }) => placeOfCell(at).row));
  const digitsIn = (cell: Cell | undefined) => /^[\d\s,.+-]+$/.exec(textOf(cell))?.[0].replace(/\D/g, '') ?? '';
  return rows.flatMap((row, index) =>
    digitsIn(row[account]).length >= SHORTEST_ACCOUNT && Number(digitsIn(row[amount])) && !summaries.has(index)
      ? index
      : [],
  );
}
