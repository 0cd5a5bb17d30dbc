import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { setUpEmployments } from '@/test/support/employments';
import { SALARIED } from '@/test/support/payroll';
import { DESKTOP, fill, fillAll, press, see, signIn, test } from './fixtures';

test('HR rescues a stranded commission, restores an allowance and spreads a loan’s arrears', async ({
  server,
  openDevice,
}) => {
  const company = await setUpEmployments(server, {}, '2026-07-16 09:00');
  const ana = await company.hire(SALARIED);
  const ben = await company.hire(SALARIED);
  const earning = { kind: 'other_comp', amount: 2000_00 };
  const fares = await ana.add(earningApi.create, {
    ...earning,
    name: 'Fares',
    recurring: true,
    startDate: '2026-06-01',
  });
  await ben.add(earningApi.create, { ...earning, name: 'Commission', recurring: false, startDate: '2026-08-03' });
  await ben.separate('2026-06-30');
  await company.run('2026-06-01');
  await company.hr(earningApi.archive, { id: fares.id, archived: true });
  await company.run('2026-06-16');
  const hr = await openDevice({ viewport: DESKTOP });

  await hr.goto('/hr');
  await signIn(hr, server, company.admin.email);
  await press(hr, /Unpayable earnings/);
  await see(hr, 'Outside their employment');
  await hr.getByRole('row', { name: /Commission/ }).click();
  await see(hr, /dated outside their employment/);
  await fill(hr, 'Date', '2026-06-30');
  await press(hr, 'Save');
  await see(hr, 'None is never payable');

  await hr.goto(`/hr/allowances/edit/${fares.id}`);
  await see(hr, /^Payslip of 15 Jun/);
  await press(hr, 'Restore');
  await hr.getByRole('radio', { name: /Also pay the missed ₱2,000.00/ }).click();
  await hr.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();
  await see(hr, 'Restored');

  await hr.goto(`/hr/deductions/edit?employeeId=${ana.id}`);
  await fillAll(hr, { Name: 'Car loan', Principal: '30,000', Starts: '2026-06-01', Ends: '2026-08-31' });
  await see(hr, 'With ₱10,000.00 from earlier cutoffs');
  await press(hr, 'Save');
  await press(hr, 'Confirm');
  await see(hr, 'Saved');

  const run = await company.draft('2026-07-01');
  await hr.goto(`/hr/payroll/${run}`);
  await press(hr, /Arrears that take most of their pay/);
  await see(hr, 'Car loan: ₱10,000.00 of arrears');
  await press(hr, 'Spread arrears');
  await fill(hr, 'Over how many payslips', '4');
  await hr.getByRole('dialog').getByRole('button', { name: 'Spread' }).click();
  await see(hr, 'All clear');

  await company.post(run);
  const [loan] = (await company.hr(deductionApi.list, {})).rows;
  await hr.goto(`/hr/deductions/ledger/${loan.id}`);
  await see(hr, /^3 instalments, ₱22,500.00 in all/);
  await press(hr, /^Payslip, 15 Jul/);
  await see(hr, /Fares.*16.30 Jun/);
  await see(hr, /₱7,500.00/);
});
