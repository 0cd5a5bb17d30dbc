import { expect } from '@playwright/test';
import { holdWaitsFrom, PUNCH_PATIENCE_MS } from '@/test/support/app-timers';
import { manila } from '@/test/support/company';
import { hireExempt } from '@/test/support/exempt-punches';
import { setUpPayroll } from '@/test/support/payroll';
import { DESKTOP, fill, press, see, signIn, standingAt, test } from './fixtures';

test('someone sent home clocks in there, and their clock-out is paid though it arrives two days late', async ({
  server,
  openDevice,
}) => {
  const company = await setUpPayroll(server, {}, '2026-06-05 07:50');
  const ana = await hireExempt(server, company);
  const phone = await openDevice({ geolocation: standingAt(9000) });
  await signIn(phone, server, ana.email);
  await press(phone, 'Clock In');
  await press(phone, 'File official business');
  await expect(phone).toHaveURL(/type=ob&dateFrom=2026-06-05&timeFrom=07%3A5\d&dayFrom=0&timeTo=17%3A00/);

  const desk = await openDevice({ viewport: DESKTOP });
  await signIn(desk, server, company.admin.email);
  await see(desk, 'Needs attention');
  await desk.goto('/hr/employees');
  for (const button of ['Select all', 'Remote work']) await press(desk, button);
  await desk.getByRole('radio', { name: 'Allow browsers too' }).click();
  await press(desk, 'Allow');
  await see(desk, /^Remote work allowed for/);

  await phone.goto('/me');
  await phone.evaluate(holdWaitsFrom, PUNCH_PATIENCE_MS);
  for (const button of ['Send my home’s place', 'Send this place']) await press(phone, button);
  await see(phone, 'Your home’s place is with HR');
  await desk.goto('/hr');
  for (const button of [/Homes to approve/, 'Select all', 'Approve 1 home', 'Approve']) await press(desk, button);
  await see(desk, 'No homes to approve');

  for (const button of ['Clock In', 'Submit']) await press(phone, button);
  await see(phone, 'You clocked in at home.');
  await press(phone, 'Done');

  const clocksDifferBy = Date.now() - +server.clock.now();
  async function waitUntil(time) {
    server.clock.set(manila(time));
    await phone.clock.setSystemTime(+manila(time) + clocksDifferBy);
  }
  await phone.context().setOffline(true);
  await waitUntil('2026-06-05 17:01');
  for (const button of ['Clock Out', 'Submit']) await press(phone, button);
  await see(phone, /^Open Tapat with a signal by Sat, 6 Jun, 5:0\d PM/);
  await press(phone, 'Done');
  await waitUntil('2026-06-07 20:00');
  await phone.context().setOffline(false);
  await see(phone, /^Your clock-out of Fri, 5 Jun, 5:0\d PM is waiting for HR/);

  await desk.goto('/hr');
  await signIn(desk, server, company.admin.email);
  await press(desk, /Punches that arrived too late/);
  await fill(desk, 'Reason', 'The server was down');
  await press(desk, 'Continue');
  await see(desk, /₱800\.00/);
  await press(desk, 'Accept 1 punch');
  await see(desk, 'Accepted 1 punch');
  await phone.reload();
  await see(phone, 'Hello, Ana');
  await expect(phone.getByText(/waiting for HR/)).toHaveCount(0);
  expect(await company.stored(await company.draft('2026-06-01'))).toMatchObject([{ gross: 800_00 }]);
});
