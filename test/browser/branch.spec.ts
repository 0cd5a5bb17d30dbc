import { expect } from '@playwright/test';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { attendanceApi } from '@/shared/api/attendance';
import { suspensionApi } from '@/shared/api/suspensions';
import { setUpBranches } from '@/test/support/branches';
import { manila } from '@/test/support/company';
import { fill, fillAll, press, see, signIn, test } from './fixtures';

test('on a phone, a branch manager corrects a day, closes the branch and tells its people', async ({
  server,
  openDevice,
}) => {
  const { hr, appoint, makati, ana, zed } = await setUpBranches(server);
  const inMakati = (role) => ({ role, reach: 'offices', within: [makati.id] });
  const manager = await appoint(['branch_manager', 'hr_officer'].map(inMakati));
  server.clock.set(manila('2026-06-02 07:00'));
  await ana.enter('2026-06-01 08:00 in');
  const phone = await openDevice();
  await signIn(phone, server, manager.email);
  await phone.waitForURL(/hr/);

  await phone.goto('/hr/attendance');
  await see(phone, 'Ana Abad');
  await expect(phone.getByText('Zed Zamora')).toHaveCount(0);
  await press(phone, /^Ana Abad, Mon, 1 Jun/);
  await press(phone, 'Enter punch');
  await fill(phone, 'Reason', 'She closed the shop');
  await press(phone, 'Save punch');
  await see(phone, 'Reason: She closed the shop');
  expect((await hr(attendanceApi.day, { employeeId: ana.id, date: '2026-06-01' })).regularMin).toBe(480);

  await phone.goto('/hr/holidays/suspension');
  await fill(phone, 'Reason', 'Flood');
  await see(phone, 'Covers 2 people');
  await phone.getByRole('checkbox', { name: /Pay the time lost/ }).click();
  await press(phone, 'Save');
  await see(phone, 'Paid');
  expect((await hr(suspensionApi.list, {})).rows).toMatchObject([{ officeIds: [makati.id] }]);

  await phone.goto('/hr/announcements/edit');
  await fillAll(phone, { Title: 'Stay home', Message: 'The street is under water.' });
  await see(phone, 'Makati');
  await press(phone, 'Save');
  await see(phone, 'Saved');
  expect((await ana.call(myAnnouncementApi.list, {})).total).toBe(1);
  expect((await zed.call(myAnnouncementApi.list, {})).total).toBe(0);
});
