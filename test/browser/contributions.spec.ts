import { expect } from '@playwright/test';
import { setUpFiling } from '@/test/support/reports';
import { DESKTOP, fill, fillAll, press, see, signIn, test } from './fixtures';

test('HR raises someone to the minimum, exempts them and adds MP2, and the payslip and list follow', async ({
  server,
  openDevice,
}) => {
  const company = await setUpFiling(
    server,
    { frequency: 'monthly', firstPeriodStart: '2026-10-01' },
    '2026-11-03 10:00',
  );
  const ana = await company.hire({ rateKind: 'daily', rate: 695_00, nationality: 'Japanese' });
  const hr = await openDevice({ viewport: DESKTOP });
  await hr.goto('/hr');
  await signIn(hr, server, company.admin.email);

  await test.step('Admin Home asks for the tier, and then names who is under it', async () => {
    await press(hr, 'Highest tier, ₱755.00');
    await see(hr, /₱695.00 → ₱755.00/);
    await press(hr, /^Review \d raise/);
    await press(hr, 'Select all');
    await press(hr, /^Raise \d/);
    await press(hr, 'Raise');
    await see(hr, 'Nobody to raise');
  });

  await test.step('MP2 savings need their account number', async () => {
    await hr.goto(`/hr/employee/${ana.id}`);
    await press(hr, /^MP2 savings/);
    await fillAll(hr, { 'MP2 savings': '500', From: '2026-10-01' });
    await press(hr, 'Save');
    await see(hr, /credits MP2 savings by this number/);
    await fill(hr, 'MP2 account number', '5012 3456 7890');
    await press(hr, 'Save');
    await see(hr, /Account 5012-3456-7890/);
  });

  await test.step('the review suggests an exemption, and one click applies it', async () => {
    const periodId = await company.draft('2026-10-01');
    await hr.goto('/hr/payroll');
    await hr.getByRole('row', { name: /^1–31 Oct/ }).click();
    await press(hr, /May be exempt/);
    await press(hr, 'Exempt them');
    await see(hr, 'All clear');
    const [payslip] = await company.post(periodId);
    expect(payslip).toMatchObject({ gross: 22 * 755_00, employer: { pagibig: 0 } });
    await hr.goto(`/hr/payslips/${payslip.id}`);
    await see(hr, 'Pag-IBIG MP2 savings');
    await hr.goto('/hr/reports/pagibig?month=2026-10');
    await see(hr, 'Total to remit');
  });
});
