import { isDeepStrictEqual } from 'node:util';
import { desc, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { fileSettings } from '@/server/db/schema/reports';
import { findEmployer, firstEmployerId, loadEmployerNames } from '@/server/features/company/employers';
import { tellOfBankSettings } from '@/server/features/payroll/checker/setting';
import { handle } from '@/server/http/handler';
import { saveNextVersion } from '@/server/http/versioned-settings';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { hasEmployer } from '@/shared/access';
import { fileSettingsApi, fileSettingsFields } from '@/shared/api/file-settings';
import { forbidden } from '@/shared/contract/api-error';
import { withEmployer } from '@/shared/employer-wording';

export async function readFileSettings(db: Db, employerId: string) {
  const [latest] = await db
    .select()
    .from(fileSettings)
    .where(eq(fileSettings.employerId, employerId))
    .orderBy(desc(fileSettings.version))
    .limit(1);
  return fileSettingsFields.parse(latest?.settings ?? {});
}

/** They shape the bank files of all of an employer's pay groups, so one group's officer has no say in them. */
export async function findOwnEmployer(context: Context, id: string) {
  if (!hasEmployer(reachOf(context), id))
    throw forbidden('File settings are for an owner, or a payroll officer of the whole employer.');
  return findEmployer(context.db, id);
}

export const fileSettingsHandlers = [
  handle(fileSettingsApi.get, async (context) => {
    const { db, input } = context;
    const { id } = await findOwnEmployer(context, input.employerId ?? FIRST_EMPLOYER_ID);
    return { ...(await readFileSettings(db, id)), employerId: id };
  }),

  handle(fileSettingsApi.update, async (context) => {
    const { db, audit } = context;
    const { employerId, ...input } = context.input;
    const firstId = await firstEmployerId(db);
    const { id } = await findOwnEmployer(context, employerId ?? firstId);
    const nameOfEmployer = await loadEmployerNames(db);
    const before = await readFileSettings(db, id);
    const accountCodes = { ...before.accountCodes, ...input.accountCodes };
    const banks = { ...before.banks, ...input.banks };
    const saved = await saveNextVersion(
      { input: { ...before, ...input, accountCodes, banks }, audit },
      { subject: withEmployer('File settings', nameOfEmployer(id)), before },
      (row) => db.insert(fileSettings).values({ ...row, employerId: id }),
    );
    if (!isDeepStrictEqual([saved.banks, saved.csvColumns], [before.banks, before.csvColumns]))
      await tellOfBankSettings(context, id);
    return { ...saved, employerId: id };
  }),
];
