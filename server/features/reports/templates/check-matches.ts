import { rowsThatPay } from '@/server/rules/reports/templates/filling';
import { openTemplate, readTemplate } from '@/server/services/spreadsheets/templates/open';
import { isAmongPeople, type TemplateMatches } from '@/shared/api/bank-templates';
import { nameOfCell } from '@/shared/cell-names';
import { invalid } from '@/shared/contract/api-error';

/** More than this is an earlier payroll, whose names and accounts would travel on inside the workbook. */
const MOST_EXAMPLES = 5;

/** Refuses matches under which the filled file would pay anyone, or anything, but its batch. */
export async function checkMatches(bytes: Buffer, matches: TemplateMatches) {
  const sheet = (await readTemplate(bytes))[matches.sheet];
  if (!sheet) throw invalid({ sheet: 'The template has no such sheet.' });
  const paying = rowsThatPay(sheet.rows, matches);
  if (paying.length > MOST_EXAMPLES)
    throw invalid({ firstRow: `This file already lists ${paying.length} people. Upload a blank template.` });
  const kept = paying.find((row) => !isAmongPeople(matches, row));
  if (kept !== undefined)
    throw invalid({
      [kept < matches.firstRow ? 'firstRow' : 'footerRow']:
        `Row ${kept + 1} has an account and an amount, so the bank could pay it. Make it one of the people’s rows, which clears it.`,
    });
  const { formulas } = await openTemplate(bytes, matches);
  const worked = formulas.find(({ row, column }) => isAmongPeople(matches, row) && matches.columns[column]?.holds);
  if (worked)
    throw invalid({
      [`columns.${worked.column}.holds`]: `${nameOfCell(worked)} has a formula. Leave this column empty, or keep the rows from ${worked.row + 1} down.`,
    });
}
