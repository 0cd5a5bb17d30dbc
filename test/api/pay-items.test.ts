import { expect, test } from 'vitest';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { refusalOf, serverForTests } from '@/test/support/api';
import { amountsOf, LOAN, SALARIED, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

async function withOnePerson(fields = SALARIED) {
  const company = await setUpPayroll(server);
  return { ...company, ana: await company.hire(fields), pay: async (date) => (await company.run(date))[0] };
}

test('Acceptance 9: a loan of 3,000 over six semi-monthly periods takes 500, and two postings leave 2,000', async () => {
  const { ana, pay } = await withOnePerson();
  expect(await ana.add(deductionApi.create, LOAN)).toMatchObject({ perPeriod: 500_00, balance: 3000_00 });
  await pay('2026-06-01');
  await pay('2026-06-16');
  expect(await ana.call(loanApi.mine, {})).toMatchObject([{ perPeriod: 500_00, balance: 2000_00, status: 'active' }]);
});

test('a stopped loan resumes without catching up, and an early payment ends it sooner', async () => {
  const { hr, ana, pay } = await withOnePerson();
  const { id } = await ana.add(deductionApi.create, LOAN);
  await hr(loanApi.stop, { id, stopped: true });
  expect((await pay('2026-06-01')).deductionsTotal).toBe(0);
  await hr(loanApi.stop, { id, stopped: false });
  await hr(loanApi.payEarly, { id, amount: 2200_00, paidOn: '2026-06-20' });
  for (const date of ['2026-06-16', '2026-07-01', '2026-07-16']) await pay(date);

  expect((await hr(loanApi.ledger, { id })).map(({ amount }) => amount)).toEqual([2200_00, 500_00, 300_00]);
  expect(await hr(deductionApi.get, { id })).toMatchObject({ balance: 0, status: 'paid' });
  expect(await refusalOf(hr(deductionApi.remove, { id }))).toMatchObject({ code: 'in_use' });
});

test('a loan that is behind when Tapat takes it over goes on at its usual instalment', async () => {
  const { ana, pay } = await withOnePerson();
  await ana.add(deductionApi.create, {
    ...LOAN,
    startDate: '2026-04-01',
    endDate: '2026-06-30',
    openingBalance: 2500_00,
  });
  expect(await pay('2026-06-01')).toMatchObject({ deductionsTotal: 500_00, loans: [{ balance: 2000_00 }] });
});

test('standing deductions and agency loans take a monthly amount on the cutoffs chosen', async () => {
  const { ana, pay } = await withOnePerson();
  const startDate = '2026-06-01';
  await ana.add(deductionApi.create, {
    kind: 'standing',
    name: 'HMO',
    monthlyAmount: 850_01,
    startDate,
    endDate: '2026-06-30',
  });
  await ana.add(deductionApi.create, {
    kind: 'sss_loan',
    name: 'SSS',
    principal: 1500_00,
    monthlyAmount: 923_00,
    takenOn: 'last',
    startDate,
  });
  const taken = [];
  for (const date of ['2026-06-01', '2026-06-16', '2026-07-01', '2026-07-16'])
    taken.push((await pay(date)).deductionsTotal);
  expect(taken).toEqual([425_00, 425_01 + 923_00, 0, 577_00]);
});

test('earnings dated in a posted period go on the next payslip, once', async () => {
  const { hr, ana, pay } = await withOnePerson();
  await pay('2026-06-01');
  const once = await ana.add(earningApi.create, {
    kind: 'other_comp',
    name: 'Commission',
    amount: 700_00,
    recurring: false,
    startDate: '2026-06-03',
  });
  await ana.add(earningApi.create, {
    kind: 'allowance_nontaxable',
    name: 'Fares',
    amount: 100_00,
    recurring: true,
    startDate: '2026-01-01',
  });
  expect([(await pay('2026-06-16')).gross, (await pay('2026-07-01')).gross]).toEqual([15_900_00, 15_100_00]);
  expect((await refusalOf(hr(earningApi.update, { ...once, amount: 1 }))).fields).toHaveProperty('amount');
});

test('what passes a de minimis ceiling uses the 90,000 exclusion, and only what passes that is taxed', async () => {
  const { ana, pay } = await withOnePerson();
  const startDate = '2026-06-01';
  await ana.add(earningApi.create, {
    kind: 'allowance_nontaxable',
    deMinimis: 'rice',
    name: 'Rice',
    amount: 2000_00,
    recurring: true,
    startDate,
  });
  await ana.add(earningApi.create, { kind: 'bonus', name: 'Bonus', amount: 89_000_00, recurring: false, startDate });
  expect((await pay('2026-06-01')).items).toEqual({
    deMinimis: 2000_00,
    exemptBenefits: 89_000_00,
    contributions: 1350_00,
    taxableBasic: 13_650_00,
  });
  expect((await pay('2026-06-16')).items).toMatchObject({
    deMinimis: 500_00,
    exemptBenefits: 1000_00,
    taxableBenefits: 500_00,
  });
  expect((await pay('2026-07-01')).items).toEqual({
    deMinimis: 2000_00,
    contributions: 1225_00,
    taxableBasic: 13_775_00,
  });
});

test('an off-cycle run pays an adjustment once, and the month’s contributions still settle', async () => {
  const { hr, ana, hire, pay, runSpecial } = await withOnePerson();
  await hire(SALARIED);
  await ana.add(deductionApi.create, LOAN);
  const first = await pay('2026-06-01');
  const adjustment = await ana.add(adjustmentApi.create, { part: 'basic', amount: 2000_00, reason: 'Acting pay' });

  expect(await runSpecial('off_cycle', '2026-06-18')).toMatchObject([
    { kind: 'off_cycle', gross: 2000_00, contributions: 0, tax: 300_00, net: 1700_00 },
  ]);
  const second = await pay('2026-06-16');
  expect([second.gross, amountsOf(first, 'sss')[0] + amountsOf(second, 'sss')[0]]).toEqual([15_000_00, 1600_00]);
  expect(second.carry.thirteenthMonth.basic).toBe(32_000_00);
  expect(await refusalOf(hr(adjustmentApi.remove, { id: adjustment.id }))).toMatchObject({ code: 'already_posted' });
});

test('a clawback is taken down to zero pay, and the rest carries over', async () => {
  const { ana, pay } = await withOnePerson();
  await ana.add(adjustmentApi.create, { part: 'taxable', amount: -18_000_00, reason: 'Paid twice' });
  expect(await pay('2026-06-01')).toMatchObject({ gross: 0, net: 0 });
  expect([(await pay('2026-06-16')).gross, (await pay('2026-07-01')).gross]).toEqual([12_000_00, 15_000_00]);
});
