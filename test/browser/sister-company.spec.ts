import { expect } from '@playwright/test';
import { employmentApi } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { setUpFiling } from '@/test/support/reports';
import { choose, DESKTOP, fill, fillAll, openTab, press, see, signIn, test } from './fixtures';

test('HR adds a sister company, and someone who moves to it gets a 2316 from each employer', async ({
  server,
  openDevice,
}) => {
  const company = await setUpFiling(server, { firstPeriodStart: '2026-12-16' }, '2027-01-04 09:00');
  const kitchen = await company.hr(payGroupApi.create, { ...company.payGroup, name: 'Kitchen' });
  const ana = await company.hire({ lastName: 'Peña' });
  const hr = await openDevice({ viewport: DESKTOP });
  await signIn(hr, server, company.admin.email);
  await see(hr, 'Admin Home');

  await test.step('add it, with a slip, and give it a pay group', async () => {
    await hr.goto('/hr/company');
    await press(hr, 'Add a sister company');
    await fillAll(hr, { 'Registered name': 'Luzon Foods and Beverages Corporation', TIN: '001-234-567' });
    await press(hr, 'Save');
    await see(hr, /This is the TIN of Peña Trading/);
    await fill(hr, 'TIN', '007-654-321');
    await press(hr, 'Save');
    await see(hr, 'Sister companies');
    await hr.goto(`/hr/pay-groups/edit/${kitchen.id}`);
    await choose(hr, 'Employer', /Luzon/);
    await press(hr, 'Save');
    await see(hr, 'Saved');
  });

  await company.hr(employmentApi.transfer, { id: ana.id, hiredOn: '2026-12-23', payGroupId: kitchen.id });
  await company.run('2026-12-16');
  await company.run('2026-12-16', kitchen.id);

  await test.step('release each employer’s forms', async () => {
    await hr.goto('/hr');
    await press(hr, /BIR 2316/);
    for (const employer of [/Luzon/, /Peña Trading/]) {
      await choose(hr, 'Employer', employer);
      await press(hr, 'Release to employees');
      await press(hr, 'Release');
      await see(hr, 'Withdraw');
    }
  });

  const phone = await openDevice();
  await signIn(phone, server, ana.email);
  await openTab(phone, 'Payslips');
  await see(phone, /BIR 2316 for 2026.*Peña Trading/);
  const [file] = await Promise.all([phone.waitForEvent('download'), press(phone, /BIR 2316 for 2026.*Luzon/)]);
  expect(file.suggestedFilename()).toMatch(/^Luzon Foods/);
});
