import { type CellObject, utils } from '@e965/xlsx';
import type { UploadCell } from '@/server/rules/reports/bank-file';
import { takingTurns } from '@/server/services/turns';
import type { Download } from '@/shared/contract/route';
import { MEDIA_TYPES } from './write';
import { csvLine } from './write-csv';
import { writeXls } from './write-xls';
import { streamWorkbook } from './write-xlsx';

// Spreadsheets that a bank's or an agency's program reads. They have their cells and nothing else.

const NUMBER_FORMATS = { text: '@', amount: '0.00', count: '0' };

export const asCsvCell = ({ text, figure }: UploadCell) => (figure ? { figure: text } : text);

export const asXlsCell = ({ text, figure }: UploadCell): CellObject =>
  figure ? { t: 'n', v: Number(text), z: NUMBER_FORMATS[figure] } : { t: 's', v: text, z: NUMBER_FORMATS.text };

export const asXlsRow = (row: UploadCell[]) => row.map((cell) => (cell.text ? asXlsCell(cell) : undefined));

const WRITERS = {
  async *csv(rows: UploadCell[][]) {
    for await (const row of takingTurns(rows)) yield csvLine(row.map(asCsvCell));
  },

  async *xls(rows: UploadCell[][], sheetName: string) {
    yield writeXls(utils.book_new(utils.aoa_to_sheet(rows.map(asXlsRow), { dense: true }), sheetName));
  },

  xlsx: (rows: UploadCell[][], sheetName: string) =>
    streamWorkbook(async (book) => {
      const sheet = book.addWorksheet(sheetName, { properties: { defaultColWidth: 22 } });
      const styles = {
        text: { numFmt: NUMBER_FORMATS.text },
        amount: { numFmt: NUMBER_FORMATS.amount },
        count: { numFmt: NUMBER_FORMATS.count },
      };
      for await (const cells of takingTurns(rows)) {
        const row = sheet.addRow(cells.map(({ text, figure }) => (text && figure ? Number(text) : text || null)));
        row.eachCell((cell, column) => (cell.style = styles[cells[column - 1]!.figure ?? 'text']));
        row.commit();
      }
    }),
};

export const uploadSheet = (
  name: string,
  { type, name: sheetName = 'Sheet1' }: { type: keyof typeof WRITERS; name?: string },
  rows: UploadCell[][],
): Download => ({ type: MEDIA_TYPES[type], fileName: `${name}.${type}`, body: WRITERS[type](rows, sheetName) });
