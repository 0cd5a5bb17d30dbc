import { type Options, stringify } from 'csv-stringify/sync';
import { takingTurns } from '@/server/services/turns';
import { plainAmount } from '@/shared/money';
import type { Column, Table } from './table';

/** Written as it is, where text that starts with a minus would be escaped. */
interface Figure {
  figure: string;
}

export const csvLine = (cells: (string | Figure | null)[], dialect?: Pick<Options, 'delimiter' | 'record_delimiter'>) =>
  stringify([cells], {
    record_delimiter: 'windows',
    ...dialect,
    quoted_match: /[\r\n;\t]/,
    cast: {
      string: (value) => ({ value, escape_formulas: true }),
      object: (cell) => (cell as unknown as Figure).figure,
    },
  });

function cellOf<Row>({ kind, value: valueOf }: Column<Row>, row: Row) {
  const value = valueOf(row) ?? null;
  if (typeof value !== 'number') return value;
  return { figure: kind === 'amount' ? plainAmount(value) : String(value) };
}

export async function* writeCsv<Row>({ titles = [], columns, rows }: Table<Row>): AsyncGenerator<string> {
  // Without the byte order mark, Excel shows ñ as Ã±.
  yield '\uFEFF';
  for (const title of titles) yield csvLine([title]);
  yield csvLine(columns.map(({ header }) => header));
  for await (const row of takingTurns(rows)) yield csvLine(columns.map((column) => cellOf(column, row)));
}
