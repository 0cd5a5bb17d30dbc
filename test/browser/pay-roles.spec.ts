import { expect } from '@playwright/test';
import { payGroupApi } from '@/shared/api/pay-groups';
import { setUpFiling } from '@/test/support/reports';
import { DESKTOP, download, press, see, signIn, test } from './fixtures';

test('one pay group’s officer pays it, and the accountant copies what was paid', async ({ server, openDevice }) => {
  const { hr, hire, appoint, draft, payGroup } = await setUpFiling(server, {}, '2026-06-16 09:00');
  const executives = await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
  await hire({ payGroupId: executives.id });
  const ana = await hire({ payMethod: 'bdo', bankAccount: '000000000001', punchExempt: false });
  await ana.work('2026-06-01', '2026-06-11');
  await ana.enter('2026-06-12 08:00 in');
  const id = await draft('2026-06-01');
  async function openAs(grant) {
    const { email } = await appoint(grant, { payGroupId: null, rate: null });
    const page = await openDevice({ viewport: DESKTOP });
    await page.goto(`/hr/payroll/${id}`);
    await signIn(page, server, email);
    return page;
  }

  const officer = await openAs({ role: 'payroll_officer', reach: 'payGroups', within: [payGroup.id] });
  await press(officer, /^Missing punches/);
  await see(officer, 'Ask their timekeeper or branch manager.');
  await press(officer, 'Reports');
  await see(officer, 'Someone else remits and files');
  await officer.goto(`/hr/payroll/${id}`);
  await press(officer, 'Post payroll');
  await press(officer, 'Post');
  await see(officer, 'To download');

  const accountant = await openAs({ role: 'accountant' });
  await see(accountant, '1 in no file yet');
  await expect(accountant.getByRole('button', { name: 'Paid outside Tapat' })).toHaveCount(0);
  await press(accountant, /^BDO/);
  await see(accountant, /Once a payroll officer has made it/);

  await press(officer, /^BDO/);
  const file = await download(officer, 'Download');
  await accountant.reload();
  expect(await download(accountant, 'Download')).toEqual(file);
});
