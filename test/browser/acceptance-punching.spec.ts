import { expect } from '@playwright/test';
import { media } from '@/server/db/schema/media';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { openTab, press, punch, punchState, see, signIn, standingAt, test } from './fixtures';

async function signedIn(server, page, company = {}) {
  const ana = await (await setUpCompany(server, company)).hire({ face: faces.own });
  await signIn(page, server, ana.email);
  await see(page, 'Out');
  return ana;
}

async function punchAt(server, page, camera, time, label) {
  server.clock.set(manila(time));
  await page.goto('/me');
  await punch(page, camera, label);
  await see(page, 'Accepted');
  await press(page, 'Done');
}

test('Acceptance 1: a punch 60 m from a 100 m office is accepted, and Home shows In', async ({
  server,
  openDevice,
  camera,
}) => {
  const phone = await openDevice({ geolocation: standingAt(60, 15) });
  await signedIn(server, phone);
  await see(phone, /60 m away/);
  await punchAt(server, phone, camera, '2026-06-01 07:58', 'Clock In');
  await expect(punchState(phone)).toHaveText('In');
});

test('Acceptance 2: at 300 m the punch is refused as outside zone, and no selfie is taken', async ({
  server,
  openDevice,
}) => {
  const phone = await openDevice({ geolocation: standingAt(300) });
  await signedIn(server, phone);
  await press(phone, 'Clock In');
  await see(phone, 'Outside zone');
  await expect(phone.locator('video')).toHaveCount(0);
  expect(await server.context.db.select({ purpose: media.purpose }).from(media)).toEqual([{ purpose: 'reference' }]);
});

test('Acceptance 3: a different person’s selfie is a face mismatch, and makes no time record', async ({
  server,
  openDevice,
  camera,
}) => {
  const phone = await openDevice();
  await signedIn(server, phone);
  await punch(phone, camera, 'Clock In', faces.stranger);
  await see(phone, 'Face mismatch');
  await press(phone, 'Back to Home');
  await openTab(phone, 'Time');
  await expect(phone.getByRole('heading', { name: 'No punches yet' })).toBeVisible();
});

test('Acceptance 5: in at 08:12 and out at 16:30 shows late 12 and undertime 30', async ({
  server,
  openDevice,
  camera,
}) => {
  const phone = await openDevice();
  await signedIn(server, phone);
  await punchAt(server, phone, camera, '2026-06-01 08:12', 'Clock In');
  await punchAt(server, phone, camera, '2026-06-01 16:30', 'Clock Out');
  await openTab(phone, 'Time');
  await expect(phone.getByRole('button', { name: /Mon, 1 Jun/ }).last()).toContainText(/Late 12 min.*Undertime 30 min/);
});

test('Acceptance 6: a 22:00–06:00 shift shows 480 night minutes on its start day', async ({
  server,
  openDevice,
  camera,
}) => {
  const phone = await openDevice();
  await signedIn(server, phone, { shift: { name: 'Night shift', start: '22:00', end: '06:00' } });
  await punchAt(server, phone, camera, '2026-06-01 22:00', 'Clock In');
  await punchAt(server, phone, camera, '2026-06-02 06:00', 'Clock Out');
  await openTab(phone, 'Time');
  await expect(phone.getByRole('button', { name: /Mon, 1 Jun/ }).last()).toContainText('Night 8 h');
});

test('Acceptance 10: a second phone sees the device limit message, and can ask HR', async ({ server, openDevice }) => {
  const ana = await signedIn(server, await openDevice());
  const second = await openDevice();
  await signIn(second, server, ana.email);
  await see(second, 'Device limit reached, ask HR to release a device');
  await press(second, 'Ask HR now');
  await see(second, /HR has your request/);
});
