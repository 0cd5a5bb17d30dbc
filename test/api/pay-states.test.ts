import { expect, test } from 'vitest';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { PAY_STATES, payStateApi } from '@/shared/api/pay-states';
import { payslipApi } from '@/shared/api/payslips';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpEmployments } from '@/test/support/employments';
import { amountsOf, LOAN, SALARIED } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();

const startDate = '2026-06-01';
const ALLOWANCE = { kind: 'allowance_nontaxable', name: 'Fares', amount: 2000_00, recurring: true, startDate };
const COMMISSION = { kind: 'other_comp', name: 'Commission', amount: 700_00, recurring: false, startDate };
const HMO = { kind: 'standing', name: 'HMO', monthlyAmount: 800_00, startDate };
const CLAWBACK = { part: 'taxable', amount: -500_00, reason: 'Paid twice' };

async function withAna() {
  const company = await setUpEmployments(server);
  const ana = await company.hire(SALARIED);
  const pay = async (date) => (await company.run(date))[0];
  const stateOf = async (api, { id }) => (await company.hr(api.get, { id })).payState;
  return { ...company, ana, pay, stateOf };
}

/** Each filter gives exactly the rows that show its state. */
async function statesIn(hr, api) {
  const { rows } = await hr(api.list, {});
  for (const state of Object.keys(PAY_STATES))
    expect((await hr(api.list, { state })).rows).toEqual(rows.filter(({ payState }) => payState.state === state));
  return Object.fromEntries(
    rows.map(({ name, reason, payState }) => [name ?? reason, payState.obstacle ?? payState.state]),
  );
}

test('an item names the payday that it waits for, and then the payslips that had it', async () => {
  const { hr, ana, pay, stateOf } = await withAna();
  const fares = await ana.add(earningApi.create, ALLOWANCE);
  const commission = await ana.add(earningApi.create, { ...COMMISSION, startDate: '2026-06-20' });
  const clawback = await ana.add(adjustmentApi.create, CLAWBACK);
  const hmo = await ana.add(deductionApi.create, { ...HMO, takenOn: 'last', endDate: '2026-07-10' });
  expect([fares, commission, clawback, hmo].map(({ payState }) => payState.next)).toEqual([
    { payDate: '2026-06-15', amount: 2000_00 },
    { payDate: '2026-06-30', amount: 700_00 },
    { payDate: '2026-06-15', amount: -500_00 },
    { payDate: '2026-06-30', amount: 800_00 },
  ]);

  const first = await pay('2026-06-01');
  const second = await pay('2026-06-16');
  expect(await stateOf(earningApi, fares)).toMatchObject({
    next: { payDate: '2026-07-15' },
    lastPayslip: { id: second.id },
  });
  expect(await stateOf(earningApi, commission)).toMatchObject({ lastPayslip: { id: second.id } });
  expect(await stateOf(adjustmentApi, clawback)).toMatchObject({ lastPayslip: { id: first.id } });
  expect(await stateOf(deductionApi, hmo)).toMatchObject({ lastPayslip: { id: second.id } });
  expect(await hr(earningApi.payslips, { id: fares.id })).toEqual([
    { id: second.id, payDate: '2026-06-30', amount: 2000_00 },
    { id: first.id, payDate: '2026-06-15', amount: 2000_00 },
  ]);
  expect(await statesIn(hr, earningApi)).toEqual({ Fares: 'waiting', Commission: 'paid' });
  expect(await statesIn(hr, adjustmentApi)).toEqual({ 'Paid twice': 'paid' });
  expect(await statesIn(hr, deductionApi)).toEqual({ HMO: 'paid' });
});

test('what a separation strands is counted until HR deals with it', async () => {
  const { hr, ana, pay } = await withAna();
  await ana.add(earningApi.create, ALLOWANCE);
  await ana.add(deductionApi.create, HMO);
  const commission = await ana.add(earningApi.create, { ...COMMISSION, startDate: '2026-08-03' });
  const loan = await ana.add(deductionApi.create, { ...LOAN, principal: 90_000_00, startDate: '2026-06-02' });
  await ana.separate('2026-06-15');
  await pay('2026-06-01');

  expect(await statesIn(hr, earningApi)).toEqual({ Fares: 'paid', Commission: 'outside_employment' });
  expect(await statesIn(hr, deductionApi)).toEqual({ HMO: 'paid', Loan: 'final_pay_done' });
  expect(await hr(payStateApi.unpayable, {})).toEqual({ earnings: 1, adjustments: 0, deductions: 1 });

  await hr(loanApi.stop, { id: loan.id, stopped: true });
  await hr(earningApi.update, { ...commission, startDate: '2026-06-15' });
  expect(await hr(payStateApi.unpayable, {})).toEqual({ earnings: 0, adjustments: 0, deductions: 0 });
  expect(amountsOf(await pay('2026-06-16'), 'other_comp')).toEqual([700_00]);
});

test('a clawback waits on held final pay, and stays in view if that is released first', async () => {
  const { hr, ana, pay, run } = await withAna();
  await ana.separate('2026-06-15');
  const { id } = await pay('2026-06-01');
  expect((await ana.add(adjustmentApi.create, CLAWBACK)).payState.next).toEqual({ payDate: null, amount: -500_00 });

  await hr(payslipApi.hold, { id, held: false });
  expect(await run('2026-06-16')).toEqual([]);
  expect(await statesIn(hr, adjustmentApi)).toEqual({ 'Paid twice': 'final_pay_done' });
});

test('what pay leaves of a clawback goes on waiting, the oldest being taken first', async () => {
  const { hr, ana, pay } = await withAna();
  const uncovered = async () => (await hr(adjustmentApi.list, {})).rows.map((row) => row.uncovered);
  await ana.add(adjustmentApi.create, { ...CLAWBACK, amount: -20_000_00 });
  await pay('2026-06-01');
  expect(await uncovered()).toEqual([5000_00]);
  expect(await statesIn(hr, adjustmentApi)).toEqual({ 'Paid twice': 'waiting' });

  await ana.add(adjustmentApi.create, { ...CLAWBACK, amount: -12_000_00, reason: 'And again' });
  await pay('2026-06-16');
  expect(await uncovered()).toEqual([2000_00, 0]);
  expect(await statesIn(hr, adjustmentApi)).toEqual({ 'Paid twice': 'paid', 'And again': 'waiting' });
  expect((await pay('2026-07-01')).gross).toBe(13_000_00);
  expect(await uncovered()).toEqual([0, 0]);
});

test('what final pay leaves of a clawback is counted until it is written off', async () => {
  const { hr, ana, pay } = await withAna();
  await ana.add(adjustmentApi.create, { ...CLAWBACK, amount: -20_000_00 });
  await ana.separate('2026-06-15');
  await pay('2026-06-01');
  // Half a month's pay, and its share of the 13th month.
  expect((await hr(adjustmentApi.list, {})).rows).toMatchObject([{ uncovered: 3750_00 }]);
  expect(await statesIn(hr, adjustmentApi)).toEqual({ 'Paid twice': 'final_pay_done' });
  expect(await hr(payStateApi.unpayable, {})).toMatchObject({ adjustments: 1 });

  await ana.add(adjustmentApi.create, { ...CLAWBACK, amount: 3750_00, reason: 'Written off' });
  expect(await hr(payStateApi.unpayable, {})).toMatchObject({ adjustments: 0 });
  expect(await pay('2026-06-16')).toMatchObject({ gross: 0, net: 0 });
  expect(await statesIn(hr, adjustmentApi)).toEqual({ 'Paid twice': 'paid', 'Written off': 'paid' });
});

test('what no payslip would ever have is refused, with the cause', async () => {
  const { hr, ana, hire, run } = await withAna();
  const leaver = await hire(SALARIED);
  const ungrouped = await hire({ payGroupId: null, rate: null });
  const joiner = await hire({ ...SALARIED, hiredOn: '2026-09-01' });
  await leaver.separate('2026-06-10');
  const [, finalPay] = await run('2026-06-01');
  await hr(payslipApi.hold, { id: finalPay.id, held: false });

  for (const [person, api, item, cause] of [
    [ana, earningApi, { ...COMMISSION, startDate: '2026-05-20' }, 'before their pay group’s first period'],
    [ana, earningApi, { ...ALLOWANCE, startDate: '2026-04-01', endDate: '2026-05-31' }, 'first period'],
    [ana, deductionApi, { ...HMO, endDate: '2026-06-15' }, 'No cutoff'],
    [leaver, earningApi, { ...ALLOWANCE, startDate: '2026-07-01' }, 'outside their employment'],
    [leaver, deductionApi, LOAN, 'final pay is done'],
    [leaver, deductionApi, HMO, 'final pay is done'],
    [leaver, adjustmentApi, CLAWBACK, 'final pay is done'],
    [joiner, earningApi, { ...ALLOWANCE, endDate: '2026-07-31' }, 'outside their employment'],
    [joiner, deductionApi, { ...HMO, endDate: '2026-07-31' }, 'outside their employment'],
    [ungrouped, earningApi, COMMISSION, 'pay group'],
    [ungrouped, adjustmentApi, CLAWBACK, 'pay group'],
    [ungrouped, deductionApi, LOAN, 'pay group'],
  ]) {
    expect(Object.values((await refusalOf(person.add(api.create, item))).fields).join()).toContain(cause);
    expect((await hr(api.list, {})).total).toBe(0);
  }
});

const WAYS_BACK = {
  restored: {
    pause: (hr, api, { id }) => hr(api.archive, { id, archived: true }),
    resume: (hr, api, { id }, choice) => hr(api.archive, { id, archived: false, ...choice }),
  },
  extended: {
    pause: (hr, api, item) => hr(api.update, { ...item, endDate: '2026-06-15' }),
    resume: (hr, api, item, choice) => hr(api.update, { ...item, version: 2, endDate: null, ...choice }),
  },
  resumed: {
    pause: (hr, _api, { id }) => hr(loanApi.stop, { id, stopped: true }),
    resume: (hr, _api, { id }, choice) => hr(loanApi.stop, { id, stopped: false, ...choice }),
  },
};

test.each([
  ['allowance_nontaxable', 'restored', earningApi, ALLOWANCE, 2000_00],
  ['allowance_nontaxable', 'extended', earningApi, ALLOWANCE, 2000_00],
  ['standing', 'extended', deductionApi, HMO, 400_00],
  ['standing', 'resumed', deductionApi, HMO, 400_00],
  ['loan', 'restored', deductionApi, LOAN, 500_00],
])('%s, %s after two cutoffs, makes up for them only if HR says so', async (code, way, api, fields, usual) => {
  const { hr, ana, hire, run, stateOf } = await withAna();
  const ben = await hire(SALARIED);
  const items = [await ana.add(api.create, fields), await ben.add(api.create, fields)];
  const totals = async (date) =>
    (await run(date)).map((payslip) => amountsOf(payslip, code).reduce((a, b) => a + b, 0));
  await run('2026-06-01');
  for (const item of items) await WAYS_BACK[way].pause(hr, api, item);
  await run('2026-06-16');
  await run('2026-07-01');

  await WAYS_BACK[way].resume(hr, api, items[0], {});
  await WAYS_BACK[way].resume(hr, api, items[1], { catchUp: true });
  // Saying it again adds nothing.
  await hr(api.update, { ...(await hr(api.get, { id: items[1].id })), catchUp: true });
  expect(await stateOf(api, items[0])).toMatchObject({ next: { amount: usual }, missed: 2 * usual });
  expect(await stateOf(api, items[1])).toMatchObject({ next: { amount: 3 * usual }, missed: 0 });
  expect(await totals('2026-07-16')).toEqual([usual, 3 * usual]);
  expect(await totals('2026-08-01')).toEqual([usual, usual]);
});

test('an allowance extended only over a leaver’s posted cutoffs is refused, unless HR pays them', async () => {
  const { hr, ana, pay, run } = await withAna();
  const fares = await ana.add(earningApi.create, { ...ALLOWANCE, endDate: '2026-06-15' });
  await ana.separate('2026-06-30');
  await pay('2026-06-01');
  await pay('2026-06-16');

  const extended = { ...fares, endDate: '2026-06-30' };
  expect(await refusalOf(hr(earningApi.update, extended))).toMatchObject({ code: 'no_effect' });
  await hr(earningApi.update, { ...extended, catchUp: true });
  expect(await run('2026-07-01')).toMatchObject([{ kind: 'final', gross: 2000_00 }]);
  expect(await run('2026-07-16')).toEqual([]);
});

test('archiving a loan says that collection stops, and final pay’s review names what is owed', async () => {
  const { hr, admin, ana, pay } = await withAna();
  const { id } = await ana.add(deductionApi.create, { ...LOAN, principal: 6000_00 });
  await pay('2026-06-01');
  const { asked } = await (
    await carefulCaller(server, admin.id)
  ).lastLook(deductionApi.archive, { id, archived: true });
  expect(asked).toContain(
    `${ana.name} still owes ₱5,000.00 on “Loan”. Archiving it stops collection, from final pay too.`,
  );

  await hr(deductionApi.archive, { id, archived: true });
  expect(await hr(deductionApi.get, { id })).toMatchObject({ status: 'stopped', payState: { state: 'stopped' } });
  expect((await hr(deductionApi.list, { archived: true, status: 'active' })).total).toBe(0);
  await ana.separate('2026-06-30');
  const { deductionsTotal, problems } = await pay('2026-06-16');
  expect(deductionsTotal).toBe(0);
  expect(problems).toContainEqual({ kind: 'stopped_loan', subjectId: id, detail: ['still_owed', 'Loan', 5000_00] });
});
