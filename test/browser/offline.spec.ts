import { once } from 'node:events';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import express from 'express';
import { sessions } from '@/server/db/schema/accounts';
import { punches } from '@/server/db/schema/punches';
import { webApp } from '@/server/middleware/web-app';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { openTab, press, punch, punchState, see, signIn, test } from './fixtures';

const isCached = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const storedPunches = ({ context }) =>
  context.db
    .select({ employeeId: punches.employeeId, type: punches.type, status: punches.status })
    .from(punches)
    .orderBy(punches.at);

async function punchOffline(page, camera, label, person = faces.own) {
  await punch(page, camera, label, person);
  await press(page, 'Done');
}

test('Acceptance 4: a punch in airplane mode outlasts an offline reload, and is accepted on reconnecting', async ({
  server,
  openDevice,
  camera,
}) => {
  const ana = await (await setUpCompany(server)).hire({ face: faces.own });
  const phone = await openDevice({ timezoneId: 'Asia/Tokyo' });
  await signIn(phone, server, ana.email);
  await expect(punchState(phone)).toHaveText('Out');
  await isCached(phone);

  await phone.context().setOffline(true);
  await phone.reload();
  for (const text of ['You’re offline', 'Day shift', 'Makati', 'Mon, 1 Jun']) await see(phone, text);
  await punchOffline(phone, camera, 'Clock In');
  await expect(phone).toHaveURL(/\/me$/);
  await phone.reload();
  await expect(punchState(phone)).toHaveText('In');
  await press(phone, /1 punch waiting/);
  await see(phone, /Open Tapat with a signal by Tue, 2 Jun, 7:5\d AM/);
  expect(await storedPunches(server)).toEqual([]);

  await phone.context().setOffline(false);
  await see(phone, 'Nothing is waiting');
  expect(await storedPunches(server)).toEqual([{ employeeId: ana.id, type: 'in', status: 'accepted' }]);
  await phone.goto('/me/time/2026-06-01');
  await see(phone, 'Accepted');
});

test('three queued punches outlast an expired token and another employee, and the rejected one is told', async ({
  server,
  openDevice,
  camera,
}) => {
  const { hire } = await setUpCompany(server);
  const [ana, ben] = [await hire({ face: faces.own }), await hire({ firstName: 'Ben' })];
  const phone = await openDevice();
  await signIn(phone, server, ana.email);
  await expect(punchState(phone)).toHaveText('Out');

  await phone.context().setOffline(true);
  const made = [
    ['Clock In', faces.own],
    ['Clock Out', faces.own],
    ['Clock In', faces.stranger],
  ];
  for (const [index, [label, person]] of made.entries()) {
    await punchOffline(phone, camera, label, person);
    server.clock.advance(3_600_000);
    await phone.clock.setSystemTime(Date.now() + (index + 1) * 3_600_000);
  }
  await see(phone, '3 punches waiting');
  await server.context.db.update(sessions).set({ expiresAt: server.clock.now() });
  await phone.context().setOffline(false);
  await see(phone, '3 punches not sent yet');

  await signIn(phone, server, ben.email);
  await see(phone, 'Hello, Ben');
  await expect(punchState(phone)).toHaveText('Out');
  await openTab(phone, 'More');
  await press(phone, 'Sign out');
  expect(await storedPunches(server)).toEqual([]);

  await signIn(phone, server, ana.email);
  await openTab(phone, 'Home');
  await expect
    .poll(() => storedPunches(server), { timeout: 60_000 })
    .toEqual([
      { employeeId: ana.id, type: 'in', status: 'accepted' },
      { employeeId: ana.id, type: 'out', status: 'accepted' },
      { employeeId: ana.id, type: 'in', status: 'rejected' },
    ]);
  await see(phone, /Your clock-in of Mon, 1 Jun, 9:5\d AM was not counted/);
  await see(phone, 'Face mismatch.');
  await press(phone, 'File missed punch');
  await expect(phone).toHaveURL(/type=missed_punch&dateFrom=2026-06-01&timeFrom=09%3A5\d/);
});

test('a reload brings a new release at once, and with the server gone the app opens from files alone', async ({
  browser,
}, testInfo) => {
  const folder = testInfo.outputPath('web');
  cpSync('dist/web', folder, { recursive: true });
  const site = express()
    .get('/health', (_, response) => response.json({}))
    .use(webApp(folder))
    .listen(0, '127.0.0.1');
  await once(site, 'listening');
  const page = await browser.newPage();
  const reachesApi = () =>
    page.evaluate(() =>
      fetch('/health').then(
        ({ ok }) => ok,
        () => false,
      ),
    );
  try {
    await page.goto(`http://127.0.0.1:${site.address().port}/`);
    await isCached(page);
    const index = `${folder}/index.html`;
    writeFileSync(index, readFileSync(index, 'utf8').replace('<body', '<body data-release="next"'));
    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    expect(await reachesApi()).toBe(true);
  } finally {
    site.close().closeAllConnections();
  }
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await see(page, 'Welcome');
  expect(await reachesApi()).toBe(false);
  await page.close();
});
