import { expect } from '@playwright/test';
import { earningApi } from '@/shared/api/earnings';
import { setUpFiling } from '@/test/support/reports';
import { DESKTOP, download, press, see, signIn, test } from './fixtures';

const accountsIn = async (page) =>
  String((await download(page, 'Download')).bytes)
    .match(/^\d+/gm)
    .map(Number);

test('two administrators pay a cutoff ahead, and nobody is posted unseen or paid twice', async ({
  server,
  openDevice,
}) => {
  const { admin, hire, draft, stored } = await setUpFiling(server, {}, '2026-06-11 09:00');
  const ana = await hire({
    payMethod: 'bdo',
    bankAccount: '000000000001',
    rateKind: 'daily',
    rate: 800_00,
    punchExempt: false,
  });
  const colleague = await hire({ payMethod: 'bdo', bankAccount: '000000000002', role: 'admin' });
  await ana.work('2026-06-01', '2026-06-10');
  const id = await draft('2026-06-01');
  const desk = await openDevice({ viewport: DESKTOP });
  const phone = await openDevice();
  const openBankFile = (page) => page.goto(`/hr/reports/bdo?payPeriodId=${id}`);

  await test.step('one chooses to pay ahead', async () => {
    await desk.goto(`/hr/payroll/${id}`);
    await signIn(desk, server, admin.email);
    await expect(desk.getByRole('button', { name: 'Post payroll' })).toBeDisabled();
    await press(desk, 'Pay ahead');
    await see(desk, /^Paying ahead from Thu, 11 Jun/);
  });

  await test.step('the other computes a bonus in, so the first is shown it before anything is posted', async () => {
    await press(desk, 'Post payroll');
    await ana.add(earningApi.create, {
      kind: 'bonus',
      name: 'Bonus',
      amount: 50_000_00,
      recurring: false,
      startDate: '2026-06-10',
    });
    await phone.goto(`/hr/payroll/${id}`);
    await signIn(phone, server, colleague.email);
    await press(phone, 'Compute again');
    await see(phone, '₱73,800.00');
    await press(desk, 'Post');
    await see(desk, /no longer the draft that you saw. Pay differs for 1 person/);
    await see(desk, '₱73,800.00');
    await press(desk, 'Post payroll');
    await press(desk, 'Post');
    await see(desk, '2 payslips sent');
  });

  await test.step('both open the bank file, and only one makes its batch', async () => {
    await phone.goto('/hr');
    await see(phone, 'Posted, not paid out');
    await openBankFile(phone);
    await see(phone, 'Total to pay');
    await openBankFile(desk);
    expect(await accountsIn(desk)).toEqual([1, 2]);
    await press(phone, 'Download');
    await see(phone, /This batch has already been made/);
  });

  await test.step('Ana is held, taken out and released, and gets a batch of her own', async () => {
    await phone.goto(`/hr/payslips/${(await stored(id))[0].id}`);
    await see(phone, /Workdays from 11 Jun 2026 are paid ahead/);
    await press(phone, 'Hold pay');
    await press(phone, 'Hold');
    await see(phone, /already in BDO batch 1/);
    await press(phone, 'Confirm');
    await see(phone, 'Release pay');
    await openBankFile(desk);
    await see(desk, 'Take them out before you download again');
    await press(desk, 'Take out');
    await press(desk, 'Take it out');
    expect(await accountsIn(desk)).toEqual([2]);
    await press(phone, 'Release pay');
    await press(phone, 'Release');
    await see(phone, 'Hold pay');
    await openBankFile(desk);
    expect(await accountsIn(desk)).toEqual([1]);
    await see(desk, /batch 2$/);
  });
});
