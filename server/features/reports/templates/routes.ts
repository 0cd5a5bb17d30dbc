import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { bankTemplates, isTemplateOf, type StoredTemplate } from '@/server/db/schema/reports';
import { firstEmployerId } from '@/server/features/company/employers';
import { tellOfBankSettings } from '@/server/features/payroll/checker/setting';
import { findOwnEmployer } from '@/server/features/reports/file-settings';
import { handle, handleInSteps } from '@/server/http/handler';
import { type Sheet, textOf } from '@/server/rules/imports/cells';
import { likelyMatches, mostKnownHeadings } from '@/server/rules/reports/templates/likely-matches';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { openTemplate, readTemplate } from '@/server/services/spreadsheets/templates/open';
import { hasEmployer } from '@/shared/access';
import { bankTemplateApi, TEMPLATE_LIMITS } from '@/shared/api/bank-templates';
import { BANKS } from '@/shared/banks';
import { conflict, notFound } from '@/shared/contract/api-error';
import { checkMatches } from './check-matches';

const ROWS_SHOWN = 40;
const LONGEST_CELL_SHOWN = 80;

/** The likeliest first. */
const describeSheets = (sheets: Sheet[]) =>
  sheets
    .map((sheet, index) => ({ ...sheet, index, headings: sheet.hidden ? 0 : mostKnownHeadings(sheet.rows) }))
    .filter(({ rows }) => rows.length)
    .sort((a, b) => b.headings - a.headings)
    .map(({ name, rows, index }) => ({
      name,
      rows: rows
        .slice(0, ROWS_SHOWN)
        .map((cells) =>
          cells.slice(0, TEMPLATE_LIMITS.columns).map((cell) => textOf(cell).slice(0, LONGEST_CELL_SHOWN)),
        ),
      likelyMatches: likelyMatches(rows, index),
    }));

async function lockOwnTemplate(context: Context, id: string) {
  const reach = reachOf(context);
  const [template] = await context.db.select().from(bankTemplates).where(eq(bankTemplates.id, id)).for('update');
  if (!template || !hasEmployer(reach, template.employerId)) throw notFound('template');
  return template;
}

const subjectOf = ({ payMethod }: Pick<StoredTemplate, 'payMethod'>) => `${BANKS[payMethod]} template`;

export const bankTemplateHandlers = [
  handle(bankTemplateApi.latest, async (context) => {
    const { employerId = FIRST_EMPLOYER_ID, payMethod } = context.input;
    await findOwnEmployer(context, employerId);
    const [latest] = await context.db
      .select()
      .from(bankTemplates)
      .where(isTemplateOf({ employerId, payMethod }))
      .orderBy(desc(bankTemplates.id))
      .limit(1);
    return { template: latest ? { ...latest, sheets: describeSheets(await readTemplate(latest.bytes)) } : null };
  }),

  handleInSteps(bankTemplateApi.upload, async ({ file: { bytes } }, commit) => {
    const [likeliest] = describeSheets(await readTemplate(bytes));
    await openTemplate(bytes, likeliest!.likelyMatches);
    return commit(async (context) => {
      const { db, input, audit } = context;
      const firstId = await firstEmployerId(db);
      const employer = await findOwnEmployer(context, input.employerId ?? firstId);
      const template = { ...input, id: newId(), employerId: employer.id, bytes };
      await db.delete(bankTemplates).where(and(isTemplateOf(template), isNull(bankTemplates.matches)));
      await db.insert(bankTemplates).values(template);
      audit({ subject: subjectOf(template) });
      return template;
    });
  }),

  handle(bankTemplateApi.match, async (context) => {
    const { db, audit } = context;
    const { id, version, ...matches } = context.input;
    const template = await lockOwnTemplate(context, id);
    if (template.version !== version)
      throw conflict('edited_meanwhile', 'Someone else matched this template after you opened it. Nothing was saved.');
    await checkMatches(template.bytes, matches);
    await db.delete(bankTemplates).where(and(isTemplateOf(template), ne(bankTemplates.id, id)));
    await db
      .update(bankTemplates)
      .set({ matches, version: version + 1 })
      .where(eq(bankTemplates.id, id));
    audit({ subject: subjectOf(template), before: template.matches ?? undefined, after: matches });
    await tellOfBankSettings(context, template.employerId);
  }),

  handle(bankTemplateApi.remove, async (context) => {
    const template = await lockOwnTemplate(context, context.input.id);
    await context.db.delete(bankTemplates).where(eq(bankTemplates.id, template.id));
    context.audit({ subject: subjectOf(template), before: { fileName: template.fileName }, after: undefined });
  }),
];
