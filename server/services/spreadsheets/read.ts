import { subtle } from 'node:crypto';
import type { Sheet } from '@/server/rules/imports/cells';
import { fileTooLarge, MB } from '@/server/services/too-large';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { isPdfOrPicture, isWorkbook } from './formats';
import { readerApart } from './read-apart';
import { type HeaderCounter, readCsv, separatorOf } from './read-csv';
import { readOnce } from './recently-read';
import { unreadable } from './refusals';

/** Such a text is read in a few milliseconds, sooner than a process starts. */
const SHORT_TEXT_BYTES = 32_768;
const USUAL_LIMITS = { mb: IMPORT_LIMITS.sheetMb, rows: IMPORT_LIMITS.rows };

const readApart = readerApart({ memoryMb: IMPORT_LIMITS.readingMb, seconds: IMPORT_LIMITS.readingSeconds });

function refuseOtherFormats(bytes: Buffer, largestMb: number) {
  if (bytes.length > largestMb * MB) throw fileTooLarge(largestMb);
  if (isPdfOrPicture(bytes)) throw unreadable('This is a PDF or a picture. Choose an Excel workbook or a CSV file.');
}

/** Every sheet of a workbook, or a text file as one sheet. `knownHeaders` helps to choose the text's separator. */
export async function readSpreadsheet(
  bytes: Buffer,
  knownHeaders: HeaderCounter,
  limits = USUAL_LIMITS,
): Promise<Sheet[]> {
  refuseOtherFormats(bytes, limits.mb);
  const separator = isWorkbook(bytes) ? undefined : separatorOf(bytes, knownHeaders);
  const digest = Buffer.from(await subtle.digest('SHA-256', bytes)).toString('hex');
  return readOnce(`${digest} ${separator} ${limits.rows}`, async () =>
    separator && bytes.length <= SHORT_TEXT_BYTES
      ? [readCsv(bytes, separator, limits.rows)]
      : readApart({ bytes, separator, mostRows: limits.rows }),
  );
}

/** Refuses at its upload what no choice could mend. A workbook is then already read for its first preview. */
export async function refuseUnusableSpreadsheet(bytes: Buffer, limits = USUAL_LIMITS) {
  refuseOtherFormats(bytes, limits.mb);
  if (isWorkbook(bytes)) await readSpreadsheet(bytes, () => 0, limits);
}
