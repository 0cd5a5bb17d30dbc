import type { Readable } from 'node:stream';
import readWorkbook from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';
import { type Sheet, tidyCell } from '@/server/rules/imports/cells';
import { mapInTurns } from '@/server/services/turns';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { ApiError } from '@/shared/contract/api-error';
import { MB, tooLarge, tooManyCells, unreadable } from './refusals';

const MOST_PARTS = 2000;
const MOST_CELLS = IMPORT_LIMITS.rows * IMPORT_LIMITS.columns;
/** The address of a row or a cell, and the slash of an empty one. */
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]{0,300}?(\/?)>/g;
const LONGEST_TAG = 400;

function refuseAsDamaged(error: unknown): never {
  throw error instanceof ApiError
    ? error
    : unreadable('This file is damaged, or is not an Excel workbook. Open it in Excel and save it again as .xlsx.');
}

/** The reader fills in every gap, so one stray cell in a far corner costs as much as a full sheet. */
async function cellsSpannedBy(part: Readable) {
  let [rows, filledRows, columns, tail] = [0, 0, 0, ''];
  for await (const chunk of part) {
    const xml = tail + (chunk as Buffer).toString('latin1');
    for (const [, letters, row, empty] of xml.matchAll(ADDRESS)) {
      rows = Math.max(rows, Number(row));
      if (!letters || empty) continue;
      filledRows = Math.max(filledRows, Number(row));
      columns = Math.max(
        columns,
        [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
      );
    }
    tail = xml.slice(-LONGEST_TAG);
  }
  if (filledRows > IMPORT_LIMITS.rows || columns > IMPORT_LIMITS.columns) throw tooManyCells();
  return Math.max(rows, filledRows * columns);
}

async function measure(bytes: Buffer) {
  // yauzl fails a part as soon as it unpacks to more than it declared.
  const zip = await fromBufferPromise(bytes);
  let [unpacked, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > IMPORT_LIMITS.unpackedMb * MB || zip.entryCount > MOST_PARTS)
      throw tooLarge(
        `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMb} MB. Copy the one sheet into a new workbook.`,
      );
    cells += await cellsSpannedBy(await zip.openReadStreamPromise(entry));
    if (cells > MOST_CELLS) throw tooManyCells();
  }
}

export const refuseHugeWorkbook = (bytes: Buffer) => measure(bytes).catch(refuseAsDamaged);

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for (const { sheet, data } of await readWorkbook(new Uint8Array(bytes).buffer).catch(refuseAsDamaged))
    sheets.push({ name: sheet, rows: await mapInTurns(data, (cells) => cells.map(tidyCell)) });
  return sheets.length ? sheets : refuseAsDamaged(undefined);
}
