import { type Cell, type Sheet } from '@/server/rules/imports/cells';
import { fileTooLarge, MB } from '@/server/services/too-large';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { readCsv } from './read-csv';
import { readXlsx, surveyWorkbook } from './read-xlsx';
import { unreadable } from './refusals';

const startsWith = (bytes: Buffer, hex: string) => bytes.toString('hex', 0, hex.length / 2) === hex;
const isZip = (bytes: Buffer) => startsWith(bytes, '504b0304');
const isOldExcel = (bytes: Buffer) => startsWith(bytes, 'd0cf11e0');

export const isWorkbook = (bytes: Buffer) => isZip(bytes) || isOldExcel(bytes);

function refuseOtherFormats(bytes: Buffer) {
  const howToSave = 'Open it in Excel, choose File, Save As, and pick Excel Workbook (.xlsx)';
  if (bytes.length > IMPORT_LIMITS.sheetMb * MB) throw fileTooLarge(IMPORT_LIMITS.sheetMb);
  if (isOldExcel(bytes))
    throw unreadable(`This is an old .xls file, or a workbook with a password. ${howToSave}, with no password.`);
  if (/^\W{0,9}<(\?xml|html|table|!doctype)/i.test(bytes.toString('utf8', 0, 30)))
    throw unreadable(`This is a web page or XML file, whatever its name says. ${howToSave}.`);
  if (/^(%PDF|.PNG|\xff\xd8\xff)/.test(bytes.toString('latin1', 0, 4)))
    throw unreadable('This is a PDF or a picture. Choose an Excel workbook (.xlsx) or a CSV file.');
}

/** All that can be refused without reading the cells. */
export async function refuseUnusableSpreadsheet(bytes: Buffer) {
  refuseOtherFormats(bytes);
  if (isZip(bytes)) await surveyWorkbook(bytes);
}

/** `knownHeaders` counts the headers that it finds in a file's first rows, which is how a CSV's separator is chosen. */
export async function readSpreadsheet(bytes: Buffer, knownHeaders: (rows: Cell[][]) => number): Promise<Sheet[]> {
  refuseOtherFormats(bytes);
  return isZip(bytes) ? readXlsx(bytes) : [await readCsv(bytes, knownHeaders)];
}
