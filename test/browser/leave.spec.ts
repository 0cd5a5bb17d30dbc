import { leaveTypeApi } from '@/shared/api/leave';
import { manila } from '@/test/support/company';
import { setUpPayroll } from '@/test/support/payroll';
import { DESKTOP, fill, openTab, press, see, signIn, test, upload } from './fixtures';

test('HR imports leave balances and converts them, and the employee follows the days to her payslip', async ({
  server,
  openDevice,
}) => {
  const company = await setUpPayroll(server, { firstPeriodStart: '2026-12-16' }, '2026-12-31 09:00');
  const ana = await company.hire({ punchExempt: true });
  const terms = { grant: 'yearly', days: 15, carryOverDays: 5, convertible: true };
  await company.hr(leaveTypeApi.create, { name: 'Vacation leave', employeeIds: [ana.id], ...terms });
  const hr = await openDevice({ viewport: DESKTOP });
  const phone = await openDevice();

  await hr.goto('/hr/imports');
  await signIn(hr, server, company.admin.email);
  await press(hr, /^Leave balances/);
  await upload(hr, /^Choose/, 'leave.csv', `Employee number,VL\n${ana.employeeNo},18`);
  await fill(hr, 'Balances as of', '2026-11-30');
  await see(hr, /15 → 18 days/);
  await press(hr, /^Import/);
  await see(hr, /Imported/);

  await hr.goto('/hr/leave-types/cash?year=2026');
  async function convert() {
    await see(hr, '₱10,400.00');
    await press(hr, 'Select all');
    await press(hr, 'Review and convert');
    await see(hr, /This converts 13 days for 1 person/);
    await press(hr, 'Convert');
    await see(hr, 'Due in cash (1)');
  }
  await convert();
  await press(hr, 'Select all');
  await press(hr, 'Take back');
  await hr.getByRole('dialog').getByRole('button', { name: 'Take back' }).click();
  await see(hr, 'No leave is due in cash');
  await openTab(hr, 'Convert');
  await convert();

  await phone.goto('/me/leave');
  await signIn(phone, server, ana.email);
  await see(phone, 'The next payslip pays 13 days of Vacation leave.');
  server.clock.set(manila('2026-12-31 18:00'));
  await company.run('2026-12-16');
  await phone.goto('/me/payslips');
  await press(phone, /Payday/);
  await press(phone, /Vacation leave, converted/);
  await see(phone, '13 days × ₱800.00 = ₱10,400.00');
});
