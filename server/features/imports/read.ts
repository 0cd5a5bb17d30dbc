import type { Fields } from '@/server/rules/imports/fields';
import { findHeader } from '@/server/rules/imports/headers';
import { MASTERLIST_FIELDS } from '@/server/rules/imports/masterlist-fields';
import { masterlistRows } from '@/server/rules/imports/masterlist-rows';
import { openSheet } from '@/server/rules/imports/sheet-reader';
import { readSpreadsheet } from '@/server/services/spreadsheets/read';
import { mapInTurns } from '@/server/services/turns';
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
