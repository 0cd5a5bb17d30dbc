import { mostKnownHeadings } from '@/server/rules/reports/templates/likely-matches';
import { isMarkup, isWorkbook, isZip } from '@/server/services/spreadsheets/formats';
import { readSpreadsheet } from '@/server/services/spreadsheets/read';
import { unreadable } from '@/server/services/spreadsheets/refusals';
import { tooLarge } from '@/server/services/too-large';
import { TEMPLATE_LIMITS, type TemplateMatches } from '@/shared/api/bank-templates';
import { ApiError } from '@/shared/contract/api-error';
import { openCsv } from './csv';
import { openXls } from './xls';
import { openXlsx } from './xlsx';

const cannotBeFilled = () =>
  unreadable('This kind of file can’t be filled in. Open it in Excel, and save it as .xlsx.');

export async function readTemplate(bytes: Buffer) {
  if (isMarkup(bytes)) throw cannotBeFilled();
  const sheets = await readSpreadsheet(bytes, mostKnownHeadings, TEMPLATE_LIMITS);
  if (sheets.length > TEMPLATE_LIMITS.sheets) throw tooLarge(`A template can have ${TEMPLATE_LIMITS.sheets} sheets.`);
  if (!sheets.some(({ rows }) => rows.some((cells) => cells.filter((cell) => cell !== null).length > 1)))
    throw unreadable('This file has no row of headings. Choose the template that your bank gave you.');
  return sheets;
}

/** Only for a file that `readTemplate` has passed, since that one reads it apart from the server, within limits. */
export async function openTemplate(bytes: Buffer, matches: TemplateMatches) {
  try {
    if (isZip(bytes)) return await openXlsx(bytes, matches);
    return isWorkbook(bytes) ? openXls(bytes, matches) : openCsv(bytes, matches);
  } catch (error) {
    throw error instanceof ApiError ? error : cannotBeFilled();
  }
}
