import { expect } from '@playwright/test';
import { StandInTerminal } from '@/dev/company/terminal';
import { timeRecordApi } from '@/shared/api/time-records';
import { manila, setUpCompany } from '@/test/support/company';
import { DESKTOP, fillAll, press, see, signIn, test } from './fixtures';

test('HR adds a terminal, matches a number and accepts a day', async ({ server, openDevice }) => {
  const { admin, office, hire } = await setUpCompany(server);
  const ana = await hire({ lastName: 'Cruz' });
  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, admin.email);
  await see(page, 'Admin Home');
  await page.goto(`/hr/offices/edit/${office.id}`);
  await press(page, 'Add a terminal');
  await page.getByRole('dialog').getByLabel('Name', { exact: true }).fill('Main gate');
  await fillAll(page, { 'Serial number': 'ckj001' });
  await press(page, 'Approve');
  const address = await page.getByText(/\/t\/\w{16}$/).textContent();
  await press(page, 'Done');
  await see(page, 'Waiting for its first call');

  // At first it has only the server's name.
  const terminal = new StandInTerminal({ serial: 'CKJ001', address: server.url, now: server.clock.now });
  await terminal.enrol(417, 'ANA CRUZ');
  await terminal.tap(417);
  server.clock.set(manila('2026-06-01 17:02'));
  terminal.model.address = `http://${address}`;
  await terminal.tap(417);

  await page.goto('/hr');
  await press(page, /^Terminal punches waiting/);
  await press(page, /^Number 417/);
  await press(page, 'Match');
  await press(page, /^Mon, 1 Jun/);
  await see(page, /₱800\.00/);
  await press(page, 'Accept 1 punch');
  await see(page, 'Nothing waits');
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({ regularMin: 480 });
});
