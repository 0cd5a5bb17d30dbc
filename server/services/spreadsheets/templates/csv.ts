import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import { encode } from 'iconv-lite';
import { mostKnownHeadings } from '@/server/rules/reports/templates/likely-matches';
import { AS_PEOPLE_SAVE_IT, separatorOf } from '@/server/services/spreadsheets/read-csv';
import { decodeText } from '@/server/services/spreadsheets/text';
import { csvLine } from '@/server/services/spreadsheets/write-csv';
import { asCsvCell } from '@/server/services/spreadsheets/write-upload';
import { mapInTurns } from '@/server/services/turns';
import type { TemplateMatches } from '@/shared/api/bank-templates';
import type { OpenTemplate } from './open-template';

const BYTE_ORDER_MARKS = { efbbbf: 'utf8', fffe: 'utf16le', feff: 'utf16be' };

function encodedLike(original: Buffer, text: string) {
  const opening = original.toString('hex', 0, 3);
  const marked = Object.entries(BYTE_ORDER_MARKS).find(([mark]) => opening.startsWith(mark))?.[1];
  return encode(text, marked ?? (isUtf8(original) ? 'utf8' : 'win1252'), { addBOM: Boolean(marked) });
}

/** It keeps the file's encoding, separator and line ends. Its footer follows the last person. */
export function openCsv(bytes: Buffer, { firstRow, footerRow }: TemplateMatches): OpenTemplate {
  const text = decodeText(bytes);
  const delimiter = separatorOf(bytes, mostKnownHeadings);
  const lineEnd = /\r\n|\n|\r/.exec(text)?.[0] ?? '\r\n';
  const dialect = { delimiter, record_delimiter: lineEnd };
  const stored = parse(text, { ...AS_PEOPLE_SAVE_IT, delimiter, raw: true }) as unknown as {
    record: string[];
    raw: string;
  }[];
  return {
    type: 'csv',
    formulas: [],
    async fill({ people, cells }) {
      function keptLine(row: number) {
        const { record = [], raw = '' } = stored[row] ?? {};
        const own = cells.filter((cell) => cell.row === row);
        if (!own.length) return raw.replace(/^\n|\r?\n$|\r$/g, '') + lineEnd;
        const values = record.map((value) => asCsvCell({ text: value }));
        for (const cell of own) values[cell.column] = asCsvCell(cell);
        return csvLine([...values], dialect);
      }
      const length = Math.max(stored.length, firstRow - 1, ...cells.map(({ row }) => row + 1));
      const kept = Array.from({ length }, (_, row) => keptLine(row));
      const lines = [
        ...kept.slice(0, firstRow - 1),
        ...(await mapInTurns(people, (row) => csvLine(row.map(asCsvCell), dialect))),
        ...(footerRow ? kept.slice(footerRow - 1) : []),
      ];
      return encodedLike(bytes, lines.join(''));
    },
  };
}
