import type { Cell, Sheet } from '@/server/rules/imports/cells';
import { MB } from '@/server/services/too-large';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { ApiError } from '@/shared/contract/api-error';
import type { ErrorBody } from '@/shared/contract/route';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { tooMuchToRead } from './refusals';

export interface FileToRead {
  bytes: Buffer;
  /** A workbook has none. */
  separator?: string;
  mostRows: number;
}

export type ReadingMessage =
  { sheet: Omit<Sheet, 'rows'> } | { rows: Cell[][] } | { refusal: ErrorBody; status: number } | { done: true };

/** The server takes in this much in a few milliseconds. */
const BYTES_PER_MESSAGE = 100_000;
const BYTES_PER_CELL = 8;

const tell = (message: ReadingMessage) => new Promise((sent) => process.send!(message, sent));

const sizeOf = (cells: Cell[]) =>
  cells.reduce<number>((size, cell) => size + BYTES_PER_CELL + (typeof cell === 'string' ? cell.length : 0), 1);

async function sendSheets(sheets: Sheet[]) {
  // A workbook stores a text once, however many cells show it. The server would get every copy.
  let size = 0;
  let sizeSent = 0;
  for (const { rows, ...sheet } of sheets) {
    await tell({ sheet });
    let unsent: Cell[][] = [];
    for (const cells of rows) {
      size += sizeOf(cells);
      if (size > IMPORT_LIMITS.unpackedMb * MB) throw tooMuchToRead();
      unsent.push(cells);
      if (size - sizeSent < BYTES_PER_MESSAGE) continue;
      await tell({ rows: unsent });
      unsent = [];
      sizeSent = size;
    }
    await tell({ rows: unsent });
  }
}

process.on('message', async ({ bytes, separator, mostRows }: FileToRead) => {
  try {
    await sendSheets(separator ? [readCsv(bytes, separator, mostRows)] : await readWorkbook(bytes, mostRows));
    await tell({ done: true });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await tell({ refusal: error.body, status: error.status });
  }
});
