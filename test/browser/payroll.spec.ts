import { expect } from '@playwright/test';
import { manila } from '@/test/support/company';
import { setUpPayroll } from '@/test/support/payroll';
import { choose, DESKTOP, fill, fillAll, openTab, press, pressBack, see, signIn, test } from './fixtures';

test('HR lends, mends what the review found and posts, and the employee follows a line to its approval', async ({
  server,
  openDevice,
}) => {
  const { admin, hire, draft } = await setUpPayroll(server, {}, '2026-06-10 09:00');
  const ana = await hire();
  await draft('2026-06-01');
  server.clock.set(manila('2026-06-16 09:00'));
  await ana.work('2026-06-02', '2026-06-15');
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 19:00 out');
  const [hr, phone] = [await openDevice({ viewport: DESKTOP }), await openDevice()];

  await test.step('pay so far leads her to file the overtime', async () => {
    await signIn(phone, server, ana.email);
    await openTab(phone, 'Payslips');
    await press(phone, /₱250.00 more needs an approval/);
    await press(phone, /Overtime, Mon, 1 Jun/);
    await fill(phone, 'Reason', 'Stock count');
    await press(phone, 'Submit request');
    await see(phone, /Pending|Waiting/);
  });

  await test.step('a loan shows its schedule before it is saved', async () => {
    await hr.goto('/hr/deductions');
    await signIn(hr, server, admin.email);
    await press(hr, 'Add deduction');
    await choose(hr, 'Employee', ana.name);
    await fillAll(hr, {
      Name: 'Salary loan',
      Principal: '3,000',
      Starts: '2026-06-01',
      Ends: '2026-08-31',
    });
    await see(hr, /^6 instalments, ₱3,000.00 in all/);
    await press(hr, 'Save');
    await see(hr, '₱500.00 a cutoff');
  });

  await test.step('an early draft is computed again, and its review leads to the pending request', async () => {
    await hr.goto('/hr/payroll');
    await hr.getByRole('row', { name: '1–15 Jun 2026' }).click();
    await expect(hr.getByRole('button', { name: 'Post payroll' })).toBeDisabled();
    await press(hr, 'Compute again');
    await press(hr, /Pending requests/);
    await press(hr, /^Mon, 1 Jun/);
    await press(hr, 'Approve');
    await hr.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await see(hr, 'Approved');
    await pressBack(hr);
    await press(hr, 'Recompute');
    await see(hr, 'All clear');
    await pressBack(hr);
    await see(hr, '₱9,050.00');
    await press(hr, 'Post payroll');
    await press(hr, 'Post');
    await see(hr, '1 payslip sent');
  });

  await test.step('a rate below the law is saved only after a question that names it', async () => {
    await hr.goto('/hr/rates');
    await press(hr, 'Add dated table');
    await fillAll(hr, {
      'In force from': '2026-07-01',
      Source: 'Memo 4',
      'Night differential, %': '5',
    });
    await press(hr, 'Save');
    await see(hr, /Labor Code Art. 86 sets at least 10%/);
    await press(hr, 'Pay below the law');
    await see(hr, 'From 1 Jul 2026');
  });

  await test.step('her payslip explains the overtime', async () => {
    await phone.goto('/me/payslips');
    await press(phone, /Payday/);
    await press(phone, /Overtime, ordinary day/);
    await see(phone, '2 h × ₱100.00 × 1.25 = ₱250.00');
    await see(phone, /8:00 AM – 7:00 PM\s+Overtime approved by Helen Ramos/);
    await see(phone, /^Rule: Labor Code/);
  });
});
