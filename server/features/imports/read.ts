import type { Fields } from '@/server/rules/imports/fields';
import { findHeader } from '@/server/rules/imports/header-rows';
import { withHeadings } from '@/server/rules/imports/headings';
import { MASTERLIST_FIELDS } from '@/server/rules/imports/masterlist-fields';
import { masterlistRows, reconsiderMasterlist } from '@/server/rules/imports/masterlist-rows';
import { reconsiderRegister } from '@/server/rules/imports/register-columns';
import { describeArithmetic, REGISTER_FIELDS, registerRows, withFractions } from '@/server/rules/imports/register-rows';
import { openSheet, type SheetHabits } from '@/server/rules/imports/sheet-reader';
import { openTable, type Table } from '@/server/rules/imports/table';
import { readSpreadsheet } from '@/server/services/spreadsheets/read';
import { mapInTurns } from '@/server/services/turns';
import type { Source } from './importer';

type Habits = SheetHabits & { prepare?: (table: Table) => Table };

export async function readSheet<F extends Fields>(source: Source, fields: F, { prepare, ...habits }: Habits = {}) {
  const sheets = await readSpreadsheet(source.bytes, (top) => findHeader(top, fields).known);
  const opened = openTable(sheets, fields, source.choices.sheet);
  const table = { ...opened, lines: await mapInTurns(opened.lines(), (line) => line) };
  const sheet = openSheet(prepare?.(table) ?? table, fields, source, habits);
  return { ...sheet, rows: await mapInTurns(sheet.rows(), (row) => row) };
}

export async function readMasterlist(source: Source) {
  // A person's employer follows from their pay group.
  const prepare = (table: Table) => withHeadings(table, source.choices.attended ? 'payGroupId' : null);
  const sheet = await readSheet(source, MASTERLIST_FIELDS, { prepare, reconsider: reconsiderMasterlist });
  return { ...sheet, rows: masterlistRows(sheet.rows, sheet) };
}

export async function readRegister(source: Source) {
  const habits = { prepare: withFractions, reconsider: reconsiderRegister, hasBareTotals: true };
  const sheet = await readSheet(source, REGISTER_FIELDS, habits);
  const rows = registerRows(sheet.rows);
  return { ...sheet, rows, layout: { ...sheet.layout, notes: describeArithmetic(rows) } };
}
