import type { Download } from '@/shared/contract/route';
import type { SpreadsheetFormat } from '@/shared/spreadsheet-formats';
import type { Table } from './table';
import { writeCsv } from './write-csv';
import { writeXlsx } from './write-xlsx';

const WRITERS = {
  csv: { type: 'text/csv; charset=utf-8', write: writeCsv },
  xlsx: { type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', write: writeXlsx },
};

/** The reply of a `download` route. Rows are read as the file is sent. */
export function spreadsheetDownload<Row>(format: SpreadsheetFormat, table: Table<Row>): Download {
  const { type, write } = WRITERS[format];
  return { type, fileName: `${table.name}.${format}`, body: write(table) };
}
