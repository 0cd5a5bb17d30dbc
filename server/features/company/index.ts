import { FIRST_EMPLOYER_ID } from '@/server/db/schema/company';
import { type Feature, handle } from '@/server/http/handler';
import { saveNextVersion } from '@/server/http/versioned-settings';
import { companyApi } from '@/shared/api/company';
import { readCompany, storeSettings } from './settings';
import { employerHandlers } from './sister-companies';

export const companyFeature: Feature = {
  handlers: [
    handle(companyApi.get, ({ db }) => readCompany(db)),
    handle(companyApi.update, async ({ db, ...request }) =>
      saveNextVersion(request, { subject: 'Company settings', before: await readCompany(db) }, ({ settings }) =>
        storeSettings(db, FIRST_EMPLOYER_ID, settings),
      ),
    ),
    ...employerHandlers,
  ],
};
