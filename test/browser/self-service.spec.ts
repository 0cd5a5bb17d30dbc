import { expect } from '@playwright/test';
import { codeIn } from '@/dev/server/mail-catcher';
import { brokenWords, cutText } from '@/dev/tour/checks';
import { enlargeText } from '@/dev/tour/large-text';
import { announcementApi } from '@/shared/api/announcements';
import { deletionApi } from '@/shared/api/privacy';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { DESKTOP, fill, openTab, press, punch, see, signIn, test } from './fixtures';

test('with the server in UTC and the phone in Tokyo, 07:30 in Manila on the 16th belongs to the 16th and its cutoff', async ({
  server,
  openDevice,
  camera,
}) => {
  // The server runs in this process. There it is still the 15th, and on the phone it is 08:30.
  process.env.TZ = 'UTC';
  const ana = await (await setUpCompany(server)).hire({ face: faces.own });
  const phone = await openDevice({ timezoneId: 'Asia/Tokyo' });
  server.clock.set(manila('2026-06-16 07:30'));
  await signIn(phone, server, ana.email);
  await punch(phone, camera, 'Clock In');
  await see(phone, 'Accepted');

  await phone.goto('/me/time');
  await see(phone, '16–30 Jun 2026');
  await expect(phone.getByRole('button', { name: /Tue, 16 Jun/ })).toContainText(/7:3\d AM/);
  await press(phone, 'Previous cutoff');
  await expect(phone.getByRole('button', { name: /Mon, 15 Jun/ })).toContainText('No punches');
});

test('a day in the calendar opens a missed-punch form that is filled in from it', async ({ server, openDevice }) => {
  const ana = await (await setUpCompany(server)).hire();
  server.clock.set(manila('2026-06-04 07:00'));
  await ana.enter('2026-06-02 08:00 in', '2026-06-02 18:40 out', '2026-06-03 08:00 in');
  const phone = await openDevice();
  await signIn(phone, server, ana.email);
  await see(phone, 'No clock-out yesterday');
  await see(phone, '1 h 40 min past your shift on Tuesday');

  await openTab(phone, 'Time');
  // Or the Tab key would reach it.
  await expect(phone.getByLabel('Dismiss: No clock-out yesterday')).toBeHidden();
  await phone.getByRole('radio', { name: 'Month' }).click();
  await press(phone, 'Wed, 3 Jun: No clock-out');
  await press(phone, 'File missed punch');
  await expect(phone.locator('input[type=date]').first()).toHaveValue('2026-06-03');
  await expect(phone.locator('input[type=time]').first()).toHaveValue('');
  await expect(phone.locator('input[type=time]').last()).toHaveValue('17:00');

  // A browser reports a half-typed time as blank.
  await phone.getByLabel('Time in').pressSequentially('08');
  await fill(phone, 'Reason', 'The battery died');
  await press(phone, 'Submit request');
  await see(phone, 'Choose a time.');
});

test('an employee reads the news, changes their e-mail, takes their data and has it erased', async ({
  server,
  openDevice,
}) => {
  const { hr, hire, admin } = await setUpCompany(server);
  const ana = await hire();
  const { id } = await hr(announcementApi.create, { title: 'Payday moves', body: 'It is on <b>Friday</b>.' });
  const phone = await openDevice();
  await signIn(phone, server, ana.email);

  await openTab(phone, 'More');
  await press(phone, /^Announcements/);
  await see(phone, 'Payday moves');
  await enlargeText(phone, 2);
  await expect.poll(async () => [...(await brokenWords(phone)), ...(await cutText(phone))]).toEqual([]);
  await press(phone, /^Payday moves/);
  await see(phone, 'It is on <b>Friday</b>.');
  await expect.poll(() => hr(announcementApi.get, { id })).toMatchObject({ readCount: 1 });

  await phone.goto('/me/profile');
  await press(phone, 'Edit contact details');
  await fill(phone, 'E-mail', 'ana@example.test');
  await press(phone, 'Save');
  await fill(phone, 'One-time code', codeIn(await server.inbox.take('ana@example.test', 'Confirm')));
  await press(phone, 'Confirm');
  await see(phone, 'ana@example.test');

  await press(phone, /^Request data deletion/);
  const download = phone.waitForEvent('download');
  await press(phone, 'Download my data');
  expect((await download).suggestedFilename()).toBe('tapat-my-data-2026-06-01.zip');
  await press(phone, 'Request data deletion');
  await press(phone, 'Send to HR');
  await see(phone, 'Waiting for HR');

  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, admin.email);
  await desk.getByRole('navigation').getByRole('button', { name: 'Deletion requests', exact: true }).click();
  await desk.getByRole('row', { name: ana.name }).click();
  await desk.getByRole('checkbox', { name: /can’t be undone/ }).click();
  await press(desk, 'Erase their data');
  await see(desk, 'Erased');
  expect(await hr(deletionApi.list, {})).toMatchObject({ rows: [{ status: 'erased', hasEmail: false }] });
});
