import type { Download } from '@/shared/contract/route';
import type { SpreadsheetFormat } from '@/shared/spreadsheet-formats';
import type { Table } from './table';
import { writeCsv } from './write-csv';
import { writeXlsx } from './write-xlsx';

export const MEDIA_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xls: 'application/vnd.ms-excel',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  xlsm: 'application/vnd.ms-excel.sheet.macroEnabled.12',
};

const WRITERS = { csv: writeCsv, xlsx: writeXlsx };

/** The reply of a `download` route. Rows are read as the file is sent. */
export const spreadsheetDownload = <Row>(format: SpreadsheetFormat, table: Table<Row>): Download => ({
  type: MEDIA_TYPES[format],
  fileName: `${table.name}.${format}`,
  body: WRITERS[format](table),
});
