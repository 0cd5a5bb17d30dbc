import { PassThrough } from 'node:stream';
import { stream } from 'exceljs';
import { takingTurns } from '@/server/services/turns';
import type { Column, Table } from './table';

/** `@` makes Excel keep what is typed into the column as text, leading zeros included. */
const NUMBER_FORMATS = { text: '@', date: 'yyyy-mm-dd', amount: '#,##0.00', number: 'General' };
const LONGEST_SHEET_NAME = 31;

function cellOf<Row>({ kind, value: valueOf }: Column<Row>, row: Row) {
  const value = valueOf(row) ?? null;
  if (value === null) return null;
  return kind === 'amount' ? Number(value) / 100 : kind === 'date' ? new Date(value) : value;
}

/** Sends a workbook while `fill` is still adding to it. */
export async function* streamWorkbook(
  fill: (book: stream.xlsx.WorkbookWriter, output: PassThrough) => Promise<void>,
): AsyncGenerator<Uint8Array> {
  const output = new PassThrough();
  // Without shared strings, text is stored as if it were a formula's result.
  const book = new stream.xlsx.WorkbookWriter({ stream: output, useStyles: true, useSharedStrings: true });
  fill(book, output)
    .then(() => (output.destroyed ? undefined : book.commit()))
    .catch((error: Error) => output.destroy(error));
  yield* output;
}

export const writeXlsx = <Row>({ name, titles = [], stamp, columns, rows }: Table<Row>) =>
  streamWorkbook(async (book, output) => {
    const sheet = book.addWorksheet(name.replace(/[*?:/\\[\]']/g, ' ').slice(0, LONGEST_SHEET_NAME), {
      views: [{ state: 'frozen', ySplit: titles.length + 1 }],
      ...(stamp && { headerFooter: { oddHeader: `&C&B${stamp}` } }),
    });
    sheet.columns = columns.map(({ header, kind = 'text', width }) => ({
      width: width ?? Math.max(header.length + 3, 16),
      style: { numFmt: NUMBER_FORMATS[kind] },
    }));
    for (const cells of [...titles.map((title) => [title]), columns.map(({ header }) => header)])
      Object.assign(sheet.addRow(cells), { font: { bold: true } }).commit();
    for await (const row of takingTurns(rows)) {
      if (output.destroyed) return;
      sheet.addRow(columns.map((column) => cellOf(column, row))).commit();
    }
  });
