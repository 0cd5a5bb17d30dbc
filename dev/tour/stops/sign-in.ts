import type { Page } from '@playwright/test';
import { answering, refusing } from '@/dev/tour/replies';
import { pressing, type Stop } from '@/dev/tour/stop';
import { authApi, DEVICE_LIMIT_MESSAGE } from '@/shared/api/auth';

async function askForCode(page: Page) {
  await page.getByLabel('E-mail').fill('ana@example.test');
  await pressing('Send code')(page);
}

export const stops: Stop[] = [
  { name: 'sign-in', as: 'nobody', path: '/' },
  { name: 'sign-in-code', as: 'nobody', path: '/', act: askForCode },
  {
    name: 'sign-in-device-limit',
    as: 'nobody',
    path: '/',
    given: [
      answering(authApi.requestCode, () => ({})),
      answering(authApi.checkCode, () => ({ opensAdminArea: false })),
      refusing(authApi.verify, 409, { code: 'device_limit', message: DEVICE_LIMIT_MESSAGE }),
    ],
    callFails: true,
    async act(page) {
      await askForCode(page);
      await page.getByLabel('One-time code').fill('482913');
      await pressing('Sign in')(page);
    },
  },
];
