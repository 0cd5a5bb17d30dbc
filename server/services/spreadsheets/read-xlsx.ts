import type { Readable } from 'node:stream';
import { format as shownAs } from 'numfmt';
import readWorkbook from 'read-excel-file/universal';
import { fromBufferPromise } from 'yauzl';
import { type Cell, type Sheet, tidyCell } from '@/server/rules/imports/cells';
import { MB, tooLarge } from '@/server/services/too-large';
import { mapInTurns } from '@/server/services/turns';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { ApiError } from '@/shared/contract/api-error';
import { identifierCellsOf, loadSheetPaths } from './number-formats';
import { tooManyCells, unreadable } from './refusals';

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

const columnNumber = (letters: string) => [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/**
 * Finds the two things that the reader hides. It fills in every gap, so that one stray cell in a far corner costs as
 * much as a full sheet, and it takes a formula's error for a blank.
 */
async function surveyPart(part: Readable) {
  let [rows, filledRows, lastColumn, tail] = [0, 0, '', ''];
  const errors: { row: number; column: number }[] = [];
  for await (const chunk of part) {
    const xml = tail + (chunk as Buffer).toString('latin1');
    for (const [tag, letters, row, empty] of xml.matchAll(ADDRESS)) {
      rows = Math.max(rows, Number(row));
      if (!letters || empty) continue;
      filledRows = Math.max(filledRows, Number(row));
      if (letters.length > lastColumn.length || (letters.length === lastColumn.length && letters > lastColumn))
        lastColumn = letters;
      if (tag.includes(' t="e"')) errors.push({ row: Number(row) - 1, column: columnNumber(letters) - 1 });
    }
    tail = xml.slice(-LONGEST_TAG);
  }
  const columns = columnNumber(lastColumn);
  if (filledRows > IMPORT_LIMITS.rows || columns > IMPORT_LIMITS.columns) throw tooManyCells();
  return { cells: Math.max(rows, filledRows * columns), errors };
}

async function survey(bytes: Buffer) {
  // yauzl fails a part as soon as it unpacks to more than it declared.
  const zip = await fromBufferPromise(bytes);
  const parts = new Map<string, Awaited<ReturnType<typeof surveyPart>>>();
  let [unpacked, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > IMPORT_LIMITS.unpackedMb * MB || zip.entryCount > MOST_PARTS)
      throw tooLarge(
        `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMb} MB. Copy the one sheet into a new workbook.`,
      );
    const part = await surveyPart(await zip.openReadStreamPromise(entry));
    parts.set(entry.fileName, part);
    cells += part.cells;
    if (cells > MOST_CELLS) throw tooManyCells();
  }
  return parts;
}

/** Refuses a workbook that is damaged or too large, without holding it in memory. */
export const surveyWorkbook = (bytes: Buffer) => survey(bytes).catch(refuseAsDamaged);

/** Excel keeps 15 digits. A longer number stays one, so that it is refused as shortened. */
const LARGEST_EXACT = 1e15;

/** A cell that holds 102 and shows 0102 is read as it shows. */
function showAsFormatted(rows: Cell[][], address: string, format: string) {
  const cells = rows[Number(address.replace(/\D/g, '')) - 1] ?? [];
  const column = columnNumber(address.replace(/\d/g, '')) - 1;
  const value = cells[column];
  if (typeof value === 'number' && Number.isInteger(value) && value > 0 && value < LARGEST_EXACT)
    cells[column] = tidyCell(shownAs(format, value));
}

async function readSheets(bytes: Buffer) {
  const parts = await survey(bytes);
  const paths = await loadSheetPaths(bytes);
  const eachIdentifierCell = await identifierCellsOf(bytes);
  const sheets: Sheet[] = [];
  for (const { sheet, data } of await readWorkbook(new Uint8Array(bytes).buffer)) {
    const path = paths.get(sheet) ?? '';
    const rows = await mapInTurns(data, (cells) => cells.map(tidyCell));
    for (const { row, column } of parts.get(path)?.errors ?? []) {
      const cells = rows[row];
      if (cells?.[column] === null) cells[column] = '#ERROR!';
    }
    await eachIdentifierCell(path, (address, format) => showAsFormatted(rows, address, format));
    sheets.push({ name: sheet, rows });
  }
  return sheets.length ? sheets : refuseAsDamaged(undefined);
}

export const readXlsx = (bytes: Buffer): Promise<Sheet[]> => readSheets(bytes).catch(refuseAsDamaged);
