import { CsvError, type Options, parse } from 'csv-parse/sync';
import { type Cell, type Sheet, tidyCell } from '@/server/rules/imports/cells';
import { HEADER_WITHIN_ROWS } from '@/server/rules/imports/headers';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { tooManyCells, tooMuchToRead, unreadable } from './refusals';
import { decodeText } from './text';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 65_536;
export const AS_PEOPLE_SAVE_IT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

/** Fills `rows` as it goes, so that the caller keeps what came before a fault. */
function parseInto(rows: Cell[][], text: string, options: Options, mostRows: number) {
  let cellCount = 0;
  parse(text, {
    ...AS_PEOPLE_SAVE_IT,
    ...options,
    on_record(cells: string[]) {
      cellCount += cells.length;
      if (rows.length === mostRows || cells.length > IMPORT_LIMITS.columns) throw tooManyCells(mostRows);
      if (cellCount > IMPORT_LIMITS.cells) throw tooMuchToRead();
      rows.push(cells.map(tidyCell));
      return null;
    },
  });
}

/** Counts the headers that it knows in a file's first rows. */
export type HeaderCounter = (rows: Cell[][]) => number;

/** The separator that reveals the most headers, or else the most cells. */
export function separatorOf(bytes: Buffer, knownHeaders: HeaderCounter) {
  const sample = decodeText(bytes.subarray(0, SAMPLE_BYTES));
  const trials = SEPARATORS.map((delimiter) => {
    const top: Cell[][] = [];
    try {
      parseInto(top, sample, { delimiter, to: HEADER_WITHIN_ROWS }, IMPORT_LIMITS.rows);
    } catch {
      // The wrong separator breaks quotes, and the sample may end inside them.
    }
    return { delimiter, known: knownHeaders(top), cells: top.flat().length };
  });
  return trials.sort((a, b) => b.known - a.known || b.cells - a.cells)[0]!.delimiter;
}

export function readCsv(bytes: Buffer, delimiter: string, mostRows: number): Sheet {
  const rows: Cell[][] = [];
  try {
    parseInto(rows, decodeText(bytes), { delimiter }, mostRows);
  } catch (error) {
    throw error instanceof CsvError
      ? unreadable(`Row ${rows.length + 1} has a quotation mark that is not closed properly.`)
      : error;
  }
  return { name: 'CSV', rows, merges: [], hidden: false };
}
