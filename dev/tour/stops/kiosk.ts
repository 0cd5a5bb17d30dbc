import type { Page } from '@playwright/test';
import { answering, losing } from '@/dev/tour/replies';
import { pressing, scrollingTo, type Stop } from '@/dev/tour/stop';
import { kioskDeviceApi, type KioskSettings } from '@/shared/api/kiosk-device';
import type { Received } from '@/shared/contract/route';

const ANY_ID = '00000000-0000-4000-8000-000000000000';
const OFFICE = {
  id: ANY_ID,
  name: 'Makati Head Office',
  lat: 14.5547,
  lng: 121.0244,
  radiusM: 100,
  allowsBrowser: true,
};
const ANA = { name: 'Ana Dela Cruz', employeeNo: '103', onBreak: false, mayStartBreak: true, justPunched: null };
const START = 'Clock in or out';

const serverTime = () => new Date().toISOString();

function pairedAs(changes: Partial<KioskSettings> = {}) {
  const settings = { name: 'Lobby tablet', carried: false, revoked: false, office: OFFICE, ...changes };
  return [
    answering(kioskDeviceApi.pair, () => ({ token: 'tour', pinKey: '', settings, serverTime: serverTime() })),
    answering(kioskDeviceApi.checkIn, () => ({ settings, serverTime: serverTime() })),
    (page: Page) => page.route(kioskDeviceApi.upload.path, (call) => call.fulfill({ json: { id: ANY_ID } })),
  ];
}

const identifying = (found: Partial<Received<typeof kioskDeviceApi.identify>>) =>
  answering(kioskDeviceApi.identify, () => ({ serverTime: serverTime(), person: null, problem: null, ...found }));
const asAna = identifying({ person: { ...ANA, next: 'out' } });
const counting = answering(kioskDeviceApi.punch, ({ capturedAt }) => ({ outcome: 'counted' as const, at: capturedAt }));

const atKiosk = (name: string, buttons: string[], text: string, ...given: NonNullable<Stop['given']>): Stop => ({
  name,
  as: 'nobody',
  path: '/kiosk',
  given: [...pairedAs(), ...given],
  async act(page) {
    await page.getByLabel('Pairing code').fill('1234 5678 9012');
    await pressing('Pair', ...buttons)(page);
    await page.getByText(text).first().waitFor();
  },
});

export const stops: Stop[] = [
  { name: 'kiosk-pairing', as: 'nobody', path: '/kiosk' },
  atKiosk('kiosk-waiting', [], 'The kiosk is online'),
  atKiosk('kiosk-confirm', [START], 'Is this you?', asAna),
  atKiosk('kiosk-done', [START, 'Start break'], 'Your break began', asAna, counting),
  atKiosk('kiosk-refused', [START], 'More than one face', identifying({ problem: 'multiple_faces' })),
  atKiosk('kiosk-pin', ['I use a PIN', '7', 'Next', '4', '8'], 'What is your PIN?'),
  {
    ...atKiosk('kiosk-offline', [START, '1', '0', '3'], 'checked later', losing(kioskDeviceApi.identify)),
    callFails: true,
  },
  atKiosk('kiosk-revoked', [], 'This kiosk is closed', ...pairedAs({ revoked: true })),
  {
    name: 'hr-office-kiosks',
    as: 'hr',
    path: ({ people }) => `/hr/offices/edit/${people[0]!.office.id}`,
    act: scrollingTo('Revoke'),
  },
  { name: 'hr-punch-review-numbers', as: 'hr', path: '/hr/punches?tab=numbers' },
];
