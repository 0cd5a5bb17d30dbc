import { expect } from '@playwright/test';
import { requestApi } from '@/shared/api/requests';
import { shiftApi } from '@/shared/api/shifts';
import { manila } from '@/test/support/company';
import { setUpApprovers } from '@/test/support/requests';
import { fill, fillAll, openTab, press, see, signIn, test } from './fixtures';

test('a night worker sees what each request will do, and corrects a slip before sending it', async ({
  server,
  openDevice,
}) => {
  const { hr, hire } = await setUpApprovers(server);
  server.clock.set(manila('2026-06-02 08:10'));
  const night = await hr(shiftApi.create, { name: 'Night shift', start: '22:00', end: '06:00', breakMin: 0 });
  const noel = await hire({ shiftId: night.id, deviceLimit: 2 });
  await noel.enter('2026-06-01 22:00 in', '2026-06-02 08:00 out');
  const phone = await openDevice();
  await signIn(phone, server, noel.email);

  await openTab(phone, 'Requests');
  await press(phone, 'File request');
  await see(phone, 'Adds ₱250.00 to your pay');
  await expect(phone.getByLabel('Date', { exact: true })).toHaveValue('2026-06-01');
  await fill(phone, 'Until', '05:00');
  await see(phone, /This makes 23 h/);
  await fill(phone, 'Until', '07:00');
  await see(phone, 'Adds ₱125.00 to your pay');
  await expect(phone.getByText(/This makes 23 h/)).toHaveCount(0);
  await press(phone, 'Starts a day earlier');
  await see(phone, /^Mon, 1 Jun.*, 6:00 AM$/);
  await press(phone, 'Starts a day later');
  await see(phone, 'Adds ₱125.00 to your pay');
  await fill(phone, 'Reason', 'Late relief');
  await press(phone, 'Submit request');
  await see(phone, /shift · Tue, 2 Jun.*, 6:00 AM – 7:00 AM/);

  await press(phone, 'File request');
  await phone.getByRole('radio', { name: 'Official business' }).click();
  await fillAll(phone, {
    'First day': '2026-06-05',
    'Last day (optional)': '2026-06-08',
    'From (optional)': '22:00',
    'Until (optional)': '06:00',
    Reason: 'Relief at Cebu',
  });
  const saturday = phone.getByRole('checkbox', { name: /Sat, 6 Jun/ });
  await expect(saturday).not.toBeChecked();
  await saturday.click();
  await see(phone, /on a rest day/);
  await press(phone, 'Submit request');
  await see(phone, /3 days in 5–8 Jun 2026/);
  expect((await noel.call(requestApi.mine, {})).rows[0].dates).toEqual(['2026-06-05', '2026-06-06', '2026-06-08']);
});
