import { expect } from '@playwright/test';
import sharp from 'sharp';
import { sessionOf } from '@/dev/company/actors';
import { deviceApi } from '@/shared/api/devices';
import { holdWaitsFrom } from '@/test/support/app-timers';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { MISSING, removeBuiltIns } from '@/test/support/old-browsers';
import { openTab, press, punch, see, signIn, test } from './fixtures';

const MESSENGER =
  'Mozilla/5.0 (Linux; Android 13; SM-A145F; wv) AppleWebKit/537.36 (KHTML, like Gecko) Version/4.0 Chrome/120.0.0.0 Mobile Safari/537.36 [FB_IAB/Orca-Android;FBAV/440.0.0.0.0;]';

test('without what Safari 15.3 and Chromium 96 lack, a worker punches, and keeps their device when storage is cleared', async ({
  server,
  openDevice,
  camera,
}) => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ face: faces.own });
  const phone = await openDevice();
  await phone.addInitScript(removeBuiltIns, MISSING);
  await phone.reload();
  expect(await phone.evaluate(() => [[].toSorted, navigator.permissions].map(Boolean))).toEqual([false, false]);

  await signIn(phone, server, ana.email);
  await punch(phone, camera, 'Clock In');
  await see(phone, 'Accepted');
  await press(phone, 'Done');
  await openTab(phone, 'Time');
  await see(phone, /Mon, 1 Jun/);

  await phone.evaluate(() => localStorage.clear());
  await phone.goto('/');
  await signIn(phone, server, ana.email);
  await see(phone, 'Hello, Ana');
  expect(await hr(deviceApi.ofEmployee, { id: ana.id })).toHaveLength(1);
});

test('inside Messenger, the page sends people to a real browser, where it can go on the home screen', async ({
  openDevice,
}) => {
  const phone = await openDevice({ userAgent: MESSENGER });
  await see(phone, 'Open Tapat in your browser');
  await expect(phone.getByLabel('E-mail')).toHaveCount(0);
  await press(phone, 'This is my browser');
  await expect(phone.getByLabel('E-mail')).toBeVisible();

  const { errors, data } = await (await phone.context().newCDPSession(phone)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  const appleIcon = await phone.locator('link[rel=apple-touch-icon]').getAttribute('href');
  for (const { src, sizes } of [...icons, { src: appleIcon, sizes: '180x180' }]) {
    const { width, height } = await sharp(await (await phone.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('a notice leaves Back free, on a phone and beside the sidebar', async ({ server, openDevice }) => {
  const { admin, hire } = await setUpCompany(server);
  const ana = await hire();
  const page = await openDevice();
  await signIn(page, server, admin.email);
  await see(page, 'HR back office');
  for (const width of [390, 900]) {
    await sessionOf(server, ana.id, 'mobile');
    await page.setViewportSize({ width, height: 800 });
    await page.goto(`/hr/employee/${ana.id}`);
    // So that the notice stays until it has been measured.
    await page.evaluate(holdWaitsFrom, 2000);
    await press(page, 'Release');
    await page.getByRole('dialog').getByRole('button', { name: 'Release' }).click();
    const notice = await page.getByRole('status').filter({ hasText: 'Device released' }).boundingBox();
    const back = await page.getByRole('button', { name: 'Back', exact: true }).boundingBox();
    expect(notice.x).toBeGreaterThan(back.x + back.width);
  }
});
