import { expect } from '@playwright/test';
import { leaveTypeApi } from '@/shared/api/leave';
import { SALARIED, setUpPayroll } from '@/test/support/payroll';
import { DESKTOP, fill, openTab, press, see, signIn, test } from './fixtures';

test('HR fills in the months behind a maternity benefit, it reaches her payslip, and SSS repays it', async ({
  server,
  openDevice,
}) => {
  const company = await setUpPayroll(server, {}, '2026-06-16 09:00');
  const ana = await company.hire(SALARIED);
  const type = await company.hr(leaveTypeApi.create, { name: 'Maternity leave', kind: 'maternity' });
  await ana.approve({ type: 'leave', leaveTypeId: type.id, dateFrom: '2026-06-01', dateTo: '2026-09-13' });
  const hr = await openDevice({ viewport: DESKTOP });
  const phone = await openDevice();

  await hr.goto('/hr');
  await signIn(hr, server, company.admin.email);
  await press(hr, /SSS benefits to see to/);
  await hr.getByRole('row', { name: ana.name }).click();
  await see(hr, 'Tapat has no full record of 12 months');
  await press(hr, 'Fill in the months');
  await fill(hr, 'July 2025', '20,000');
  await press(hr, 'Repeat into empty months');
  await press(hr, 'Save');
  await see(hr, '₱70,000.00');
  await press(hr, 'Confirm the benefit');
  await see(hr, 'Waiting for a run');
  await company.run('2026-06-01');

  await signIn(phone, server, ana.email);
  await openTab(phone, 'Payslips');
  await press(phone, /Payday/);
  await press(phone, /^SSS maternity benefit/);
  await see(phone, /₱120,000.00\s÷\s180/);

  await hr.goto('/hr');
  await press(hr, /SSS owes ₱70,000.00/);
  await hr.getByRole('row', { name: ana.name }).click();
  await press(hr, 'Record a repayment');
  await fill(hr, 'Date', '2026-06-16');
  await press(hr, 'Record');
  await see(hr, 'Settled');
  await hr.goto('/hr');
  await see(hr, 'Needs attention');
  await expect(hr.getByText(/SSS owes/)).toHaveCount(0);
});
