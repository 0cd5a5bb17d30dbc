import { brokenUniqueKey } from '@/server/db/errors';
import { companySettings } from '@/server/db/schema/company';
import { type Feature, handle } from '@/server/http/handler';
import { companyApi } from '@/shared/api/company';
import { conflict } from '@/shared/contract/api-error';
import { readCompany } from './settings';

const editedMeanwhile = () =>
  conflict('edited_meanwhile', 'Someone else changed these settings after you opened them. Nothing was saved.');

export const companyFeature: Feature = {
  handlers: [
    handle(companyApi.get, ({ db }) => readCompany(db)),
    handle(companyApi.update, async ({ db, input, audit }) => {
      const before = await readCompany(db);
      if (before.version !== input.version) throw editedMeanwhile();
      const settings = { ...input, version: input.version + 1 };
      audit({ subject: 'Company settings', before, after: settings });
      await db
        .insert(companySettings)
        .values({ version: settings.version, settings })
        .catch((error: unknown) => {
          throw brokenUniqueKey(error) ? editedMeanwhile() : error;
        });
      return settings;
    }),
  ],
};
