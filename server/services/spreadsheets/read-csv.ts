import { Readable } from 'node:stream';
import { CsvError, type Options, parse } from 'csv-parse';
import { type Cell, type Sheet, tidyCell } from '@/server/rules/imports/cells';
import { HEADER_WITHIN_ROWS } from '@/server/rules/imports/headers';
import { takingTurns } from '@/server/services/turns';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { tooManyCells, unreadable } from './refusals';
import { decodeText } from './text';

const SEPARATORS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 16_384;
const AS_PEOPLE_SAVE_IT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

function* chunksOf(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) yield bytes.subarray(start, start + CHUNK_BYTES);
}

/** Fills `rows` as it goes, so that the caller keeps what came before a fault. */
async function parseInto(rows: Cell[][], utf8: Buffer, options: Options) {
  const parser = parse({
    ...AS_PEOPLE_SAVE_IT,
    ...options,
    on_record(cells: string[]) {
      if (rows.length === IMPORT_LIMITS.rows || cells.length > IMPORT_LIMITS.columns) throw tooManyCells();
      rows.push(cells.map(tidyCell));
      return cells;
    },
  });
  await Readable.from(takingTurns(chunksOf(utf8)))
    .pipe(parser)
    .forEach(() => {});
}

export async function readCsv(bytes: Buffer, knownHeaders: (rows: Cell[][]) => number): Promise<Sheet> {
  const utf8 = Buffer.from(decodeText(bytes));
  const trials = await Promise.all(
    SEPARATORS.map(async (delimiter) => {
      const top: Cell[][] = [];
      await parseInto(top, utf8.subarray(0, 4 * CHUNK_BYTES), { delimiter, to: HEADER_WITHIN_ROWS }).catch(() => {});
      return { delimiter, known: knownHeaders(top), cells: top.flat().length };
    }),
  );
  const { delimiter } = trials.sort((a, b) => b.known - a.known || b.cells - a.cells)[0]!;
  const rows: Cell[][] = [];
  await parseInto(rows, utf8, { delimiter }).catch((error: unknown) => {
    throw error instanceof CsvError
      ? unreadable(`Row ${rows.length + 1} has a quotation mark that is not closed properly.`)
      : error;
  });
  return { name: 'CSV', rows };
}
