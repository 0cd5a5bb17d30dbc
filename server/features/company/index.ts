import { companySettings } from '@/server/db/schema/company';
import { type Feature, handle } from '@/server/http/handler';
import { saveNextVersion } from '@/server/http/versioned-settings';
import { companyApi } from '@/shared/api/company';
import { firstEmployerId } from './employers';
import { readCompany } from './settings';

export const companyFeature: Feature = {
  handlers: [
    handle(companyApi.get, ({ db }) => readCompany(db)),
    handle(companyApi.update, async ({ db, ...request }) =>
      saveNextVersion(request, { subject: 'Company settings', before: await readCompany(db) }, async (row) =>
        db.insert(companySettings).values({ ...row, employerId: await firstEmployerId(db) }),
      ),
    ),
  ],
};
