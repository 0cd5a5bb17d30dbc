import path from 'node:path';
import { and, isNotNull } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { bankTemplates, isTemplateOf } from '@/server/db/schema/reports';
import { firstFew, type PreparedReport } from '@/server/features/reports/report';
import type { OnFault, Transfer } from '@/server/rules/reports/bank-file';
import { templateWriter } from '@/server/rules/reports/templates/filling';
import { openTemplate } from '@/server/services/spreadsheets/templates/open';
import type { OpenTemplate } from '@/server/services/spreadsheets/templates/open-template';
import { MEDIA_TYPES } from '@/server/services/spreadsheets/write';
import { mapInTurns } from '@/server/services/turns';
import type { TemplateMatches } from '@/shared/api/bank-templates';
import type { Obstacle } from '@/shared/api/reports';
import { BANKS } from '@/shared/banks';
import { nameOfCell } from '@/shared/cell-names';
import { notFound } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';

function formulaWarning({ type, formulas }: OpenTemplate, { cells }: TemplateMatches) {
  const unmatched = formulas.map(nameOfCell).filter((name) => !cells.some(({ at }) => at === name));
  if (!unmatched.length) return false;
  return type === 'xls'
    ? `An .xls copy can’t keep the template’s formulas, so check these cells: ${firstFew(unmatched)}`
    : `Open the file in Excel and save it before you upload it, so that its formulas are worked out: ${firstFew(unmatched)}`;
}

/** `name` is the file's, without its ending. */
export async function filledTemplate(
  db: Db,
  { employerId, name }: { employerId: string; name: string },
  transfer: Transfer,
  onFault: OnFault,
): Promise<Pick<PreparedReport, 'obstacles' | 'warnings' | 'write'>> {
  const { bank, credits } = transfer;
  const obstacle = (message: string): Obstacle => ({ fixIn: 'template', name: `${BANKS[bank]} template`, message });
  const [stored] = await db
    .select()
    .from(bankTemplates)
    .where(and(isTemplateOf({ employerId, payMethod: bank }), isNotNull(bankTemplates.matches)));
  if (!stored?.matches)
    return {
      obstacles: [obstacle('Upload the bank’s blank template, and match its columns once.')],
      write: () => Promise.reject(notFound('template')),
    };

  const { bytes, matches, fileName } = stored;
  const template = await openTemplate(bytes, matches);
  const { cells, detail } = templateWriter(matches, transfer, onFault);
  const people = await mapInTurns(credits, detail);
  const { type } = template;
  const room = matches.footerRow && type !== 'csv' ? matches.footerRow - matches.firstRow : Infinity;
  const lackOfRoom = `It has room for ${countOf(room, 'person', 'people')} above row ${matches.footerRow}. Insert rows there in Excel, and upload it again.`;
  const ending = type === 'csv' && /\.(txt|tsv|dat)$/i.test(fileName) ? path.extname(fileName) : `.${type}`;
  return {
    obstacles: credits.length > room ? [obstacle(lackOfRoom)] : [],
    warnings: [formulaWarning(template, matches)],
    write: async () => ({
      type: MEDIA_TYPES[type],
      fileName: name + ending,
      body: await template.fill({ people, cells }),
    }),
  };
}
