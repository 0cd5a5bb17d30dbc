import { expect } from '@playwright/test';
import { officeApi } from '@/shared/api/offices';
import { punchApi } from '@/shared/api/punches';
import { shiftApi } from '@/shared/api/shifts';
import { setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';
import { choose, DESKTOP, fill, fillAll, press, publishRoster, punch, punchState, see, signIn, test } from './fixtures';

const PASIG = { latitude: 14.5764, longitude: 121.0851, accuracy: 15 };

test('a shift’s form follows its break until HR chooses, and says what a preset pays', async ({
  server,
  openDevice,
}) => {
  const { admin } = await setUpCompany(server);
  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, admin.email);
  await page.getByRole('navigation').getByRole('button', { name: 'Shifts', exact: true }).click();
  await press(page, 'Add shift');
  const paidBreak = page.getByRole('checkbox', { name: /The break is paid/ });

  await fillAll(page, { Name: 'Kitchen', Starts: '08:00', Ends: '08:00', 'Break in minutes': 30 });
  await see(page, /24 hours from 8:00 AM/);
  await expect(paidBreak).toBeChecked();
  await fill(page, 'Break in minutes', '180');
  await expect(paidBreak).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: /Time clocked out is unpaid/ })).toBeChecked();
  await paidBreak.click();
  await fill(page, 'Break in minutes', '60');
  await expect(paidBreak).toBeChecked();

  await page.getByRole('radio', { name: 'Split' }).click();
  await see(page, 'Pays 8 h of regular time');
  await press(page, 'Save');
  for (const text of ['Kitchen', '10:00 AM – 2:00 PM, 5:00 PM – 9:00 PM', '3 h, clocked']) await see(page, text);
});

test('HR rosters someone at another office and suspends its afternoon, and they punch there offline', async ({
  server,
  openDevice,
  camera,
}) => {
  const { admin, hr, hire } = await setUpCompany(server);
  const zone = { lat: PASIG.latitude, lng: PASIG.longitude, radiusM: 100, allowsBrowser: true };
  const pasig = await hr(officeApi.create, { name: 'Pasig', ...zone });
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  const ana = await hire({ lastName: 'Abad', face: faces.own, deviceLimit: 2 });
  await hire({ officeIds: [pasig.id], shiftId: night.id });
  const page = await openDevice({ viewport: DESKTOP });
  await signIn(page, server, admin.email);
  const open = (name) => page.getByRole('navigation').getByRole('button', { name, exact: true }).click();

  await open('Roster');
  await page.getByRole('button', { name: 'Ana Abad, Mon, 1 Jun: Day shift' }).press('Enter');
  await see(page, /They can clock in there/);
  await choose(page, 'Office', 'Pasig');
  await press(page, 'Save');
  await see(page, 'At Pasig');
  await publishRoster(page);

  await open('Attendance');
  await press(page, 'Suspend work');
  await fillAll(page, { Reason: 'Flood', 'First day': '2026-06-01', 'Work stops at (optional)': '13:00' });
  for (const text of ['Covers 2 people', 'The shift of Mon, 1 Jun loses 1:00 PM – 5:00 PM', 'Called off whole'])
    await see(page, text);
  await press(page, 'Save');
  await see(page, 'Mon, 1 Jun, from 1:00 PM');

  const phone = await openDevice({ geolocation: PASIG });
  await signIn(phone, server, ana.email);
  await see(phone, /inside the zone/);
  await phone.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.context().setOffline(true);
  await punch(phone, camera, 'Clock In');
  await press(phone, 'Done');
  await expect(punchState(phone)).toHaveText('In');
  await phone.context().setOffline(false);
  await expect
    .poll(async () => (await ana.call(punchApi.timeClock, {})).punches)
    .toMatchObject([{ status: 'accepted', officeId: pasig.id }]);
});
