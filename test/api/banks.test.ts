import { expect, test } from 'vitest';
import { employeeApi } from '@/shared/api/employees';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { payoutCheckApi } from '@/shared/api/maker-checker';
import { payChangeApi } from '@/shared/api/pay-changes';
import { payoutApi } from '@/shared/api/payouts';
import { reportApi } from '@/shared/api/reports';
import { undoApi } from '@/shared/api/undo';
import { workforceApi } from '@/shared/api/workforce';
import { comparableAccount } from '@/shared/banks';
import { refusalOf, serverForTests } from '@/test/support/api';
import { changePerson, setUpMakerAndChecker } from '@/test/support/maker-checker';
import { PORTALS } from '@/test/support/portals';
import { setUpFiling, textOf } from '@/test/support/reports';

const server = serverForTests();

const ACCOUNTS = {
  bpi: ['0012345678', '1234567890'],
  landbank: ['0123456789', '3401000012'],
  rcbc: ['9012345678', '1000654321'],
  eastwest: ['000012345678', '200012345679'],
  chinabank: ['0101234567', '110212345678'],
  maya: ['0917 123 4567', '+63 918 765 4321'],
  gcash: ['9171230000', '639187650000'],
};

test('each bank’s own reader pays its people their net pay, and nobody else', async () => {
  const { hire, run, file } = await setUpFiling(server);
  const people = [];
  for (const [payMethod, accounts] of Object.entries(ACCOUNTS))
    for (const bankAccount of accounts) {
      const name = { lastName: 'Peña-D’Souza "Jr."', firstName: '=Ma. Niña', middleName: 'Ñol' };
      people.push(await hire({ ...name, payMethod, bankAccount, rate: 30_000_00 + people.length * 1234_57 }));
    }
  const payslips = await run('2026-06-01');
  const [{ payPeriodId }] = payslips;
  const comparable = (credits) => credits.map(([account, amount]) => [comparableAccount(account), amount]).sort();

  for (const name of [...Object.keys(PORTALS).filter((each) => each !== 'xendit'), 'gcash xendit', 'maya xendit']) {
    const [bank, format] = name.split(' ');
    const paid = await (PORTALS[name] ?? PORTALS[format])(await file(bank, { payPeriodId, format }));
    const owed = people
      .filter(({ payMethod }) => payMethod === bank)
      .map(({ id, bankAccount }) => [bankAccount, payslips.find(({ employeeId }) => employeeId === id).net]);
    expect(comparable(paid), name).toEqual(comparable(owed));
  }
});

test('a wallet’s file stops for a number that is no mobile number, and Xendit’s names pay above InstaPay’s limit', async () => {
  const { hire, run, preview } = await setUpFiling(server);
  await hire({ payMethod: 'gcash', bankAccount: '0917123456', rate: 200_000_00 });
  const [{ payPeriodId }] = await run('2026-06-01');
  const { obstacles, warnings } = await preview('gcash', { payPeriodId, format: 'xendit' });
  expect(obstacles).toMatchObject([{ message: 'A GCash account is a mobile number, such as 0917 123 4567.' }]);
  expect(warnings).toEqual([expect.stringMatching(/₱50,000.00.*Ana Cruz 1/)]);
  expect((await preview('gcash', { payPeriodId })).obstacleCount).toBe(1);
});

test('people move from “Another bank” in bulk, and its batch still counts as having paid them', async () => {
  const { hr, hire, run, file, preview } = await setUpFiling(server);
  await hire({ payMethod: 'other_bank', bankAccount: '09171234567' });
  await hire({ payMethod: 'other_bank', bankAccount: '09181234567' });
  await hire({ payMethod: 'bpi', bankAccount: '0012345678' });
  const [{ payPeriodId }] = await run('2026-06-01');
  const first = await textOf(await file('other_bank', { payPeriodId }));
  await file('bpi', { payPeriodId, format: 'bizlink' });

  const people = { payMethod: 'other_bank', count: 2 };
  const { undoId } = await hr(workforceApi.change, { people, payMethod: 'maya' });
  await hr(undoApi.undo, { id: undoId });
  await hr(workforceApi.change, { people, payMethod: 'gcash' });
  expect((await hr(employeeApi.list, { payMethod: 'gcash' })).total).toBe(2);

  expect((await refusalOf(file('gcash', { payPeriodId }))).code).toBe('nothing_to_report');
  expect(await textOf(await file('other_bank', { payPeriodId }))).toBe(first);
  const { dropped, bankNamedSince } = (await preview('other_bank', { payPeriodId })).payout;
  expect([dropped.length, bankNamedSince.length]).toEqual([0, 2]);
  await hr(reportApi.markUnpaid, { id: bankNamedSince[0].payslipId });
  expect((await textOf(await file('gcash', { payPeriodId }))).match(/09\d{9}/g)).toEqual(['09171234567']);
  expect((await textOf(await file('other_bank', { payPeriodId }))).match(/09\d{9}/g)).toEqual(['09181234567']);

  expect((await hr(payoutApi.banksInUse, {})).map(({ payMethod, usualFormat }) => [payMethod, usualFormat])).toEqual([
    ['bpi', 'bizlink'],
    ['gcash', 'bank_csv'],
    ['other_bank', 'bank_csv'],
  ]);
});

test('a move in bulk after posting waits for the checker, who sees one wallet under its two spellings', async () => {
  const { maker, checker, ana, paolo, runChecked } = await setUpMakerAndChecker(server);
  await changePerson(maker, ana, { payMethod: 'other_bank', bankAccount: '09171234567' });
  await changePerson(maker, paolo, { payMethod: 'gcash', bankAccount: '639171234567' });
  const id = await runChecked('2026-06-01');
  expect((await checker(payChangeApi.sharedAccounts, { id })).total).toBe(1);

  await maker(workforceApi.change, { people: { only: [ana.id], count: 1 }, payMethod: 'maya' });
  expect((await refusalOf(maker(payoutApi.makeBatch, { id, payMethod: 'maya' }))).code).toBe('nothing_to_report');
  expect((await checker(payoutCheckApi.list, { id })).rows).toMatchObject([
    { account: { payMethod: 'maya' }, checkedAccount: { payMethod: 'other_bank' } },
  ]);
});

test('a program that knows only the earlier settings leaves the new ones as they are', async () => {
  const { hr, changeSettings } = await setUpFiling(server);
  const { version } = await changeSettings({ books: { xeroTaxRate: 'No VAT' } });
  expect(await hr(fileSettingsApi.update, { version, banks: { bpi: {} } })).toMatchObject({
    banks: { bpi: { companyCode: null }, rcbc: { branchCode: '215' } },
    books: { xeroTaxRate: 'No VAT' },
    pagibigBranch: '88',
  });
});
