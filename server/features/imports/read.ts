import type { Fields } from '@/server/rules/imports/fields';
import { findHeader } from '@/server/rules/imports/headers';
import { MASTERLIST_FIELDS } from '@/server/rules/imports/masterlist-fields';
import { masterlistRows } from '@/server/rules/imports/masterlist-rows';
import { openSheet } from '@/server/rules/imports/sheet-reader';
import { readTerminalLog } from '@/server/rules/imports/terminal-log';
import { isWorkbook } from '@/server/services/spreadsheets/formats';
import { readSpreadsheet } from '@/server/services/spreadsheets/read';
import { unreadable } from '@/server/services/spreadsheets/refusals';
import { decodeText } from '@/server/services/spreadsheets/text';
import { fileTooLarge, MB, tooLarge } from '@/server/services/too-large';
import { mapInTurns } from '@/server/services/turns';
import { IMPORT_LIMITS } from '@/shared/api/imports';
import { countOf } from '@/shared/format';
import type { Source } from './importer';

export async function readSheet<F extends Fields>({ bytes, choices, findings }: Source, fields: F) {
  const sheet = openSheet(
    await readSpreadsheet(bytes, (top) => findHeader(top, fields).known),
    fields,
    choices,
    findings,
  );
  return { ...sheet, rows: await mapInTurns(sheet.rows(), (row) => row) };
}

export async function readMasterlist(source: Source) {
  const sheet = await readSheet(source, MASTERLIST_FIELDS);
  return { ...sheet, rows: masterlistRows(sheet.rows, sheet.refuse) };
}

export function logLinesOf(bytes: Buffer) {
  const { logMb, logLines } = IMPORT_LIMITS;
  if (bytes.length > logMb * MB) throw fileTooLarge(logMb);
  if (isWorkbook(bytes))
    throw unreadable(
      'This is a spreadsheet report. Choose the attlog.dat that the terminal writes when you download attendance data to a USB drive.',
    );
  const lines = decodeText(bytes)
    .trimEnd()
    .split(/\r\r?\n|[\r\n]/, logLines + 1);
  if (lines.length > logLines)
    throw tooLarge(`The log has more than ${countOf(logLines, 'line')}. Download a shorter range from the terminal.`);
  return lines;
}

export const readLog = ({ bytes, choices, findings }: Source) =>
  mapInTurns(readTerminalLog(logLinesOf(bytes), choices.dateOrders.at, findings), (line) => line);
