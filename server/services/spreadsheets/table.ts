import type { CalendarDate } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';

interface ColumnOf<Row, Value> {
  header: string;
  value: (row: Row) => Value | null | undefined;
  /** In characters. */
  width?: number;
}

/** A column is text unless it says otherwise. Amounts are written in pesos. */
export type Column<Row> =
  | ({ kind?: 'text' } & ColumnOf<Row, string>)
  | ({ kind: 'date' } & ColumnOf<Row, CalendarDate>)
  | ({ kind: 'amount' } & ColumnOf<Row, Centavos>)
  | ({ kind: 'number' } & ColumnOf<Row, number>);

export interface Table<Row> {
  /** Names the file and its sheet. */
  name: string;
  /** Lines above the header. */
  titles?: string[];
  /** Printed at the top of every page of an xlsx. */
  stamp?: string;
  columns: Column<Row>[];
  rows: Iterable<Row> | AsyncIterable<Row>;
}
