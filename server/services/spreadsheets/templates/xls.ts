import { read, utils } from '@e965/xlsx';
import { asXlsCell, asXlsRow } from '@/server/services/spreadsheets/write-upload';
import { writeXls } from '@/server/services/spreadsheets/write-xls';
import { isAmongPeople, type TemplateMatches } from '@/shared/api/bank-templates';
import type { OpenTemplate } from './open-template';

/** The old format is written anew, with its sheets, cells, merges and widths. Its look, formulas and macros are lost. */
export function openXls(bytes: Buffer, matches: TemplateMatches): OpenTemplate {
  const book = read(bytes, { dense: true, cellNF: true, cellStyles: true });
  const sheet = book.Sheets[book.SheetNames[matches.sheet]!]!;
  const rows = (sheet['!data'] ??= []);
  return {
    type: 'xls',
    formulas: rows.flatMap((cells, row) => cells.flatMap((cell, column) => (cell?.f ? { row, column } : []))),
    async fill({ people, cells }) {
      for (const row of rows.keys()) if (isAmongPeople(matches, row)) rows[row] = [];
      utils.sheet_add_aoa(sheet, people.map(asXlsRow), { origin: matches.firstRow - 1 });
      for (const cell of cells)
        utils.sheet_add_aoa(sheet, [[asXlsCell(cell)]], { origin: { r: cell.row, c: cell.column } });
      // The library reads some document properties that it can't write.
      return writeXls({ ...book, Props: undefined, Custprops: undefined });
    },
  };
}
