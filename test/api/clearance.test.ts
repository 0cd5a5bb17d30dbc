import { expect, test } from 'vitest';
import { verifyBooks } from '@/server/cli/verify';
import { approvalChainApi } from '@/shared/api/approval-chains';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { separationApi } from '@/shared/api/employees';
import { leavingApi } from '@/shared/api/leaving';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { rosterApi } from '@/shared/api/roster';
import { formatPeso } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { formsIn } from '@/test/support/form-2316';
import { amountsOf, LOAN } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { centavosIn, setUpFiling, tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();

async function setUpLeaver({ start = '2026-06-01', separatedOn = '2026-06-15', now = '2026-06-20', ...terms } = {}) {
  const company = await setUpFiling(server, { firstPeriodStart: start }, `${now} 09:00`);
  const { hr, hire, run } = company;
  const ana = await hire({ hiredOn: '2023-12-16', payMethod: 'bpi', bankAccount: '1234567890' });
  const separate = (fields) => hr(separationApi.set, { id: ana.id, separatedOn, ...fields });
  await separate({ leavingCause: 'redundancy', ...terms });
  const [final] = await run(start);
  const deduct = (name, amount) => hr(leavingApi.deduct, { id: final.id, name, amount });
  const hold = (held) => hr(payslipApi.hold, { id: final.id, held });
  return { ...company, ana, final, separate, deduct, hold };
}

const balancesOf = async (journal) =>
  Object.fromEntries(
    (await tableOf(journal)).rows.map((row) => [row.Account, centavosIn(row.Debit) - centavosIn(row.Credit)]),
  );

test('leaving pay lands in its own items of each form', async () => {
  const { file, final, ana } = await setUpLeaver({ exGratia: 7000_00 });
  const run = { payPeriodId: final.payPeriodId, format: 'csv' };
  const [row] = (await tableOf(await file('register', run))).rows;
  expect([row['Separation pay'], row['Ex gratia pay']].map(centavosIn)).toEqual([90_000_00, 7000_00]);
  expect((await balancesOf(await file('journal', run)))['Separation and retirement pay']).toBe(97_000_00);
  const [{ amounts }] = await formsIn(await file('bir_2316', { year: 2026 }));
  expect(amounts).toMatchObject({ 37: 90_000_00, '51A': 7000_00 });
  expect(await textOf(await file('bir_1601c', { month: '2026-06', format: 'csv' }))).toMatch(/^20,\D+90000\.00/m);
  expect(await textOf(await file('alphalist', { year: 2026 }))).toMatch(/90000.*7000/s);
  expect(await textOf(await file('final_pay', { employeeId: ana.id }))).toContain('₱30,000.00 × 1 × 3 = ₱90,000.00');
});

test('deductions found at clearance come off the held pay, and every record agrees', async () => {
  const { hr, file, preview, post, stored, ana, final, deduct, hold } = await setUpLeaver();
  const run = await deduct('Laptop', 20_000_00);
  expect(await deduct('Uniform', 500_00)).toEqual(run);
  const left = final.net - 20_500_00;
  expect((await refusalOf(deduct('Car', left + 1))).fields.amount).toContain(formatPeso(left));
  expect((await refusalOf(hold(false))).code).toBe('deduction_not_posted');

  const [further] = await post(run.id);
  expect(further).toMatchObject({ kind: 'final', gross: 0, contributions: 0, tax: 0, net: -20_500_00, held: false });
  expect(await stored(final.payPeriodId)).toEqual([{ ...final, setOff: 20_500_00 }]);
  await hold(false);

  const { payPeriodId } = final;
  expect((await preview('bpi', { payPeriodId })).totals).toMatchObject([{ amount: left }]);
  expect(await hr(reportApi.payouts, { id: payPeriodId })).toMatchObject([{ amount: left }]);
  expect(await hr(reportApi.payouts, run)).toEqual([]);
  expect(await balancesOf(await file('journal', { payPeriodId: run.id, format: 'csv' }))).toEqual({
    'Loans to employees': -20_500_00,
    'Net pay payable': 20_500_00,
  });
  expect(await textOf(await file('final_pay', { employeeId: ana.id }))).toContain(`received ${formatPeso(left)}`);
  expect(await verifyBooks(server.context)).toMatch(/are consistent/);

  expect((await refusalOf(deduct('Keys', 100))).code).toBe('not_held');
  await file('bpi', { payPeriodId });
  await hold(true);
  expect((await refusalOf(deduct('Keys', 100))).code).toBe('not_held');
});

test('a loan that is larger than the held pay takes all of it, and no more', async () => {
  const { hr, ana, final, runSpecial, hold } = await setUpLeaver();
  const loan = await ana.add(deductionApi.create, { ...LOAN, principal: 500_000_00 });
  expect(await runSpecial('off_cycle', '2026-06-20')).toMatchObject([{ net: -final.net }]);
  expect((await refusalOf(runSpecial('off_cycle', '2026-06-20'))).code).toBe('nobody_to_pay');
  expect((await hr(deductionApi.get, { id: loan.id })).balance).toBe(500_000_00 - final.net);
  await hold(false);
  expect(await hr(reportApi.payouts, { id: final.payPeriodId })).toEqual([]);
});

test('a deduction that is deleted before posting takes nothing', async () => {
  const { hr, final, deduct, hold } = await setUpLeaver();
  const run = await deduct('Laptop', 20_000_00);
  await hr(deductionApi.remove, { id: (await hr(deductionApi.list, {})).rows[0].id });
  expect((await refusalOf(hr(payrollApi.post, run))).code).toBe('draft_changed');
  await hr(payrollApi.removeRun, run);
  await hold(false);
  expect(await hr(reportApi.payouts, { id: final.payPeriodId })).toMatchObject([{ amount: final.net }]);
});

test('leaving pay that was posted by mistake comes off the held pay, and its tax comes back', async () => {
  const { post, final, separate, deduct } = await setUpLeaver({ exGratia: 300_000_00 });
  await separate({ leavingCause: 'retrenchment', exGratia: 30_000_00 });
  const [further] = await post((await deduct(null, null)).id);
  expect([amountsOf(further, 'separation_pay'), amountsOf(further, 'ex_gratia')]).toEqual([
    [-45_000_00],
    [-270_000_00],
  ]);
  expect(final.tax).toBeGreaterThan(0);
  expect(further).toMatchObject({ contributions: 0, tax: -final.tax, net: final.tax - 315_000_00 });
  expect(further.items).toEqual({ otherExempt: -45_000_00, taxableOther: -270_000_00 });
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
  expect(await verifyBooks(server.context)).toMatch(/are consistent/);
});

test('a deduction in January from December’s final pay makes no form for the new year', async () => {
  const { post, preview, deduct } = await setUpLeaver({
    start: '2026-12-16',
    separatedOn: '2026-12-22',
    now: '2027-01-12',
  });
  expect(await post((await deduct('Laptop', 20_000_00)).id)).toMatchObject([{ gross: 0, tax: 0, net: -20_000_00 }]);
  expect((await preview('bir_2316', { year: 2027 })).people).toBe(0);
});

test('what a leaver leaves open is listed', async () => {
  const { hr, hire, shift } = await setUpFiling(server, {}, '2026-06-10 09:00');
  const ana = await hire({ isApprover: true });
  const ben = await hire();
  const overtime = (dateFrom) => ({ type: 'ot', dateFrom, timeFrom: '17:00', timeTo: '19:00' });
  await hr(approvalChainApi.create, {
    scope: 'employee',
    employeeId: ben.id,
    requestType: 'ot',
    tier1ApproverId: ana.id,
  });
  await ben.approve({ ...overtime('2026-06-09'), approved: false });
  await ana.approve({ ...overtime('2026-06-08'), approved: false });
  for (const date of ['2026-06-09', '2026-06-20']) {
    await ana.approve(overtime(date));
    await ana.add(earningApi.create, { kind: 'bonus', name: 'Bonus', amount: 100, recurring: false, startDate: date });
    await hr(rosterApi.set, { entries: [{ employeeId: ana.id, date, shiftId: shift.id }] });
  }
  await ana.add(deductionApi.create, LOAN);

  expect(await hr(leavingApi.openItems, { id: ana.id, separatedOn: '2026-06-15' })).toMatchObject({
    loans: [{ balance: 3000_00 }],
    requests: [{ dateFrom: '2026-06-08' }, { dateFrom: '2026-06-20' }],
    toDecide: [{ employeeName: ben.name }],
    chains: [{ employeeName: ben.name }],
    rosterDates: ['2026-06-20'],
    earnings: [{ startDate: '2026-06-20' }],
  });
});
