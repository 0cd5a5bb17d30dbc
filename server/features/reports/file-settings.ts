import { desc, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { fileSettings } from '@/server/db/schema/reports';
import { findEmployer, firstEmployerId, loadEmployerNames } from '@/server/features/company/employers';
import { handle } from '@/server/http/handler';
import { saveNextVersion } from '@/server/http/versioned-settings';
import { fileSettingsApi, fileSettingsFields } from '@/shared/api/file-settings';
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

export const fileSettingsHandlers = [
  handle(fileSettingsApi.get, async ({ db, input }) => {
    const { id } = await findEmployer(db, input.employerId ?? FIRST_EMPLOYER_ID);
    return { ...(await readFileSettings(db, id)), employerId: id };
  }),

  handle(fileSettingsApi.update, async ({ db, input: { employerId, ...input }, audit }) => {
    const firstId = await firstEmployerId(db);
    const { id } = await findEmployer(db, employerId ?? firstId);
    const nameOfEmployer = await loadEmployerNames(db);
    const before = await readFileSettings(db, id);
    const accountCodes = { ...before.accountCodes, ...input.accountCodes };
    const saved = await saveNextVersion(
      { input: { ...input, accountCodes }, audit },
      { subject: withEmployer('File settings', nameOfEmployer(id)), before },
      (row) => db.insert(fileSettings).values({ ...row, employerId: id }),
    );
    return { ...saved, employerId: id };
  }),
];
