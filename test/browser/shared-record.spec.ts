import { expect } from '@playwright/test';
import { setUpConfidential } from '@/test/support/confidential';
import { choose, DESKTOP, fill, fillAll, press, see, signIn, test } from './fixtures';

test('HR hires someone without pay, payroll gives the rate, and HR’s next edit keeps it', async ({
  server,
  openDevice,
}) => {
  const { staff, run } = await setUpConfidential(server);
  const hr = await openDevice({ viewport: DESKTOP });
  await hr.goto('/hr/employees/edit');
  await signIn(hr, server, (await staff('hr_officer')).email);
  await fillAll(hr, { 'First name': 'Nina', 'Last name': 'Nuevo', 'Employee number': 'N1', 'Hire date': '2026-06-01' });
  await choose(hr, 'Shift', /Day shift/);
  await expect(hr.getByLabel('Rate', { exact: true })).toHaveCount(0);
  await press(hr, 'Save');
  await see(hr, 'Timeline');

  const payroll = await openDevice({ viewport: DESKTOP });
  await payroll.goto(hr.url());
  await signIn(payroll, server, (await staff('payroll_officer')).email);
  await see(payroll, 'They would go unpaid');
  await press(payroll, 'Edit');
  await fill(payroll, 'Rate', '812');
  await choose(payroll, 'Pay group', 'Staff');
  await press(payroll, 'Save');
  await see(payroll, '₱812.00 a day');

  await press(hr, 'Edit');
  await press(hr, /^Pay rules/);
  await hr.getByRole('checkbox', { name: /Exempt from punching/ }).click();
  await press(hr, 'Save');
  await see(hr, 'Timeline');
  await expect(hr.getByText('₱')).toHaveCount(0);
  server.clock.set('2026-06-17T09:00:00+08:00');
  expect((await run('2026-06-01')).map(({ gross }) => gross)).toContain(13 * 812_00);
});
