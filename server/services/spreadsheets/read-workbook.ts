import { buffer } from 'node:stream/consumers';
import { type CellObject, type ParsingOptions, read, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { isDateFormat, format as shownAs } from 'numfmt';
import { fromBufferPromise } from 'yauzl';
import { type Cell, type Sheet, tidyCell } from '@/server/rules/imports/cells';
import { MB, tooLarge } from '@/server/services/too-large';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { ApiError } from '@/shared/contract/api-error';
import { isMarkup, isZip } from './formats';
import { tooManyCells, unreadable } from './refusals';
import { decodeText } from './text';

const MOST_PARTS = 2000;
/** Excel keeps 15 digits. A longer number stays one, so that it is refused as shortened. */
const LARGEST_EXACT = 1e15;
const DAY_SECONDS = 86_400;
/** `raw` keeps the library from guessing that a web page's 03/04 is in March. */
const VALUES_AND_FORMATS: ParsingOptions = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const damaged = () =>
  unreadable('This file is damaged, or is not an Excel workbook. Open it in Excel and save it again as .xlsx.');

/** The same archive with nothing compressed, so that the library has nothing to inflate past the limit. */
async function unpacked(bytes: Buffer) {
  // yauzl fails a part as soon as it unpacks to more than it declared.
  const zip = await fromBufferPromise(bytes);
  const parts = new Map<string, Buffer>();
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > IMPORT_LIMITS.unpackedMb * MB || zip.entryCount > MOST_PARTS)
      throw tooLarge(
        `This workbook unpacks to more than ${IMPORT_LIMITS.unpackedMb} MB. Copy the one sheet into a new workbook.`,
      );
    parts.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  }
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
}

/** Excel shows all of a page's tables on one sheet, and forgives a row that is closed but never opened. */
function asOneTable(page: string) {
  const rows = page
    // The library decodes only the entities of HTML's own syntax.
    .replace(/&(n)tilde;/gi, '$1\u0303')
    .replace(/&#(39|[1-9]\d{2,4});/g, (_, code: string) => String.fromCodePoint(Number(code)))
    .replace(/<\/?(table|thead|tbody|tfoot)\b[^<>]*>/gi, '')
    .split(/<\/?tr\b[^<>]*>/i)
    .filter((row) => /<t[dh]\b/i.test(row));
  return `<table>${rows.map((row) => `<tr>${row}</tr>`).join('')}</table>`;
}

async function parseWorkbook(bytes: Buffer) {
  if (!isMarkup(bytes)) return read(isZip(bytes) ? await unpacked(bytes) : bytes, VALUES_AND_FORMATS);
  const markup = decodeText(bytes).trim();
  const isExcelXml = /<(\w+:)?Workbook[\s>]/.test(markup);
  return read(isExcelXml ? markup : asOneTable(markup), { ...VALUES_AND_FORMATS, type: 'string' });
}

/** Whole digits with the text between them, such as `0000`, `00-0000000-0` or `"EMP-"000`. No amount or date is one. */
const isIdentifierFormat = (format: string) =>
  /^[-0# ()+]*$/.test(format.replace(/"[^"]*"|\\./g, '')) && /0.*0/.test(format.replace(/"[^"]*"/g, ''));

/** A date or a time is a `Date` whose UTC fields are what Excel shows. A time alone falls on day zero. */
function cellOf({ t: type, v: value, z: format }: CellObject, dayZero: number): Cell {
  if (type === 'e') return '#ERROR!';
  if (typeof value !== 'number' || typeof format !== 'string' || format === 'General') return tidyCell(value ?? null);
  if (isDateFormat(format)) return tidyCell(new Date(dayZero + Math.round(value * DAY_SECONDS) * 1000));
  // A cell that holds 102 and shows 0102 is read as it shows.
  const isIdentifier = Number.isInteger(value) && value > 0 && value < LARGEST_EXACT && isIdentifierFormat(format);
  return isIdentifier ? tidyCell(shownAs(format, value)) : value;
}

/** The filled cells by row and column, with gaps left as holes, so that one in a far corner costs nothing yet. */
function filledCellsOf(sheet: WorkSheet, dayZero: number) {
  const filled: Cell[][] = [];
  let width = 0;
  for (const [row, stored] of Object.entries<CellObject[] | undefined>(sheet['!data'] ?? []))
    stored?.forEach((each, column) => {
      const cell = each && cellOf(each, dayZero);
      if (cell === null || cell === undefined || Number.isNaN(cell)) return;
      (filled[Number(row)] ??= [])[column] = cell;
      width = Math.max(width, column + 1);
    });
  return { filled, width };
}

async function readSheets(bytes: Buffer, mostRows: number) {
  const { SheetNames: names, Sheets: stored, Workbook: settings } = await parseWorkbook(bytes);
  const dayZero = Date.parse(settings?.WBProps?.date1904 ? '1904-01-01' : '1899-12-30');
  let cellCount = 0;
  let mergedCount = 0;
  const sheets = names.map((name, index): Sheet => {
    const sheet = stored[name];
    if (!sheet) throw damaged();
    const { filled, width } = filledCellsOf(sheet, dayZero);
    const merges = (sheet['!merges'] ?? [])
      .filter(({ s: start }) => filled[start.r]?.[start.c] !== undefined)
      .map(({ s: start, e: end }) => ({
        top: start.r,
        left: start.c,
        bottom: Math.max(start.r, Math.min(end.r, filled.length - 1)),
        right: Math.max(start.c, Math.min(end.c, width - 1)),
      }));
    cellCount += filled.length * width;
    for (const { top, left, bottom, right } of merges) mergedCount += (bottom - top + 1) * (right - left + 1);
    const isTooWide = width > IMPORT_LIMITS.columns;
    if (filled.length > mostRows || isTooWide || Math.max(cellCount, mergedCount) > IMPORT_LIMITS.cells)
      throw tooManyCells(mostRows);
    const rows = Array.from(filled, (cells) => Array.from({ length: width }, (_, column) => cells?.[column] ?? null));
    return { name, rows, merges, hidden: Boolean(settings?.Sheets?.[index]?.Hidden) };
  });
  if (!sheets.length) throw damaged();
  return sheets;
}

/** Every sheet of an `.xlsx`, `.xls` or `.ods`. It blocks, so only the reading process calls it. */
export const readWorkbook = (bytes: Buffer, mostRows: number) =>
  readSheets(bytes, mostRows).catch((error: unknown) => {
    if (error instanceof ApiError) throw error;
    throw /password|encrypt/i.test(String(error))
      ? unreadable('This workbook has a password. Open it in Excel, and save a copy with none.')
      : damaged();
  });
