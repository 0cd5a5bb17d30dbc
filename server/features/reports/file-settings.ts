import { desc } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { fileSettings } from '@/server/db/schema/reports';
import { firstEmployerId } from '@/server/features/company/employers';
import { handle } from '@/server/http/handler';
import { saveNextVersion } from '@/server/http/versioned-settings';
import { fileSettingsApi, fileSettingsFields } from '@/shared/api/file-settings';

export async function readFileSettings(db: Db) {
  const [latest] = await db.select().from(fileSettings).orderBy(desc(fileSettings.version)).limit(1);
  return fileSettingsFields.parse(latest?.settings ?? {});
}

export const fileSettingsHandlers = [
  handle(fileSettingsApi.get, ({ db }) => readFileSettings(db)),
  handle(fileSettingsApi.update, async ({ db, ...request }) =>
    saveNextVersion(request, { subject: 'File settings', before: await readFileSettings(db) }, async (row) =>
      db.insert(fileSettings).values({ ...row, employerId: await firstEmployerId(db) }),
    ),
  ),
];
