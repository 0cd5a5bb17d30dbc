import type { Page } from '@playwright/test';
import { altering, answering, refusing } from '@/dev/tour/replies';
import { pressing, type Stop } from '@/dev/tour/stop';
import { authApi, DEVICE_LIMIT_MESSAGE } from '@/shared/api/auth';
import { authenticatorApi } from '@/shared/api/authenticators';
import { enrolmentApi } from '@/shared/api/enrolment';
import { profileApi } from '@/shared/api/profile';
import { punchApi } from '@/shared/api/punches';

async function askForCode(page: Page) {
  await page.getByLabel('E-mail').fill('ana@example.test');
  await pressing('Send code')(page);
}

async function enterCode(page: Page) {
  await askForCode(page);
  await page.getByLabel('One-time code').fill('482913');
  await pressing('Sign in')(page);
}

const SECRET = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';
const settingUp = [
  answering(authenticatorApi.begin, () => ({ secret: SECRET, uri: `otpauth://totp/Tapat:helen?secret=${SECRET}` })),
];
const unconfirmed = [
  altering(profileApi.get, (profile) => ({ ...profile, unconfirmed: { reference: '7C2E', hidesNumbers: true } })),
];

export const stops: Stop[] = [
  { name: 'sign-in', as: 'nobody', path: '/' },
  { name: 'sign-in-code', as: 'nobody', path: '/', act: askForCode },
  {
    name: 'sign-in-device-limit',
    as: 'nobody',
    path: '/',
    given: [
      answering(authApi.requestCode, () => ({})),
      answering(authApi.checkCode, () => ({ opensAdminArea: false, needsAuthenticatorCode: false })),
      refusing(authApi.verify, 409, { code: 'device_limit', message: DEVICE_LIMIT_MESSAGE }),
    ],
    callFails: true,
    act: enterCode,
  },
  {
    name: 'sign-in-second-step',
    as: 'nobody',
    path: '/',
    given: [
      answering(authApi.requestCode, () => ({})),
      answering(authApi.checkCode, () => ({ opensAdminArea: true, needsAuthenticatorCode: true })),
    ],
    act: enterCode,
  },
  {
    name: 'browser-outside-the-limit',
    as: 'employee',
    path: '/me',
    given: [altering(punchApi.timeClock, (timeClock) => ({ ...timeClock, waitsForPlace: true as const }))],
  },
  {
    name: 'photos-declined',
    as: 'employee',
    path: '/me/reference-photo',
    given: [
      altering(enrolmentApi.mine, (photos) => ({
        ...photos,
        declinedFor: 'Your cap hides your eyes. Please take them again without it, facing a window.',
      })),
    ],
  },
  { name: 'two-step-sign-in', as: 'hr', path: '/hr/authenticator' },
  { name: 'two-step-set-up', as: 'hr', path: '/hr/authenticator', given: settingUp, act: pressing('Set it up') },
  { name: 'sign-ins-to-confirm', as: 'hr', path: '/hr/sign-ins' },
  { name: 'sign-in-unconfirmed', as: 'employee', path: '/me/payslips', given: unconfirmed },
];
