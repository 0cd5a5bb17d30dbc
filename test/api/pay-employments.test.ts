import { expect, test } from 'vitest';
import { verifyBooks } from '@/server/cli/verify';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { termApi } from '@/shared/api/employments';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { serverForTests } from '@/test/support/api';
import { manila } from '@/test/support/company';
import { setUpEmployments } from '@/test/support/employments';
import { amountsOf, LOAN, SALARIED } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';

const server = serverForTests();

const ALLOWANCE = {
  kind: 'allowance_nontaxable',
  name: 'Fares',
  amount: 500_00,
  recurring: true,
  startDate: '2026-06-01',
};
const VACATION = { name: 'Vacation', grant: 'yearly', days: 12, convertible: true, effectiveFrom: '2026-01-01' };
const overtimeOn = (dateFrom) => ({ type: 'ot', dateFrom, timeFrom: '17:00', timeTo: '21:00' });

test('a rehire in the form before the final pay is posted leaves both employments paid', async () => {
  const { hire, run } = await setUpEmployments(server, { firstPeriodStart: '2026-11-16' });
  const ana = await hire({ ...SALARIED, rate: 33_750_00, separatedOn: '2026-12-22' });
  for (const date of ['2026-11-16', '2026-12-01']) await run(date);
  await ana.change({ hiredOn: '2027-01-06', separatedOn: null });

  // Five days and eight, at ₱33,750 × 12 ÷ 261.
  const [final] = await run('2026-12-16');
  expect([final.kind, amountsOf(final, 'basic'), amountsOf(final, 'thirteenth_month')]).toEqual([
    'final',
    [7758_62],
    [3459_05],
  ]);
  expect(await run('2027-01-01')).toMatchObject([{ kind: 'regular', gross: 12_413_79 }]);
});

test('a rehire in January starts its rate on the hire date, and takes nothing from the old year', async () => {
  const { hire, run } = await setUpEmployments(server, { firstPeriodStart: '2026-12-01' });
  const ana = await hire({ punchExempt: true, separatedOn: '2026-12-11' });
  for (const date of ['2026-12-01', '2026-12-16']) await run(date);
  await ana.change({ hiredOn: '2027-01-11', separatedOn: null, rate: 1000_00 });
  expect(await run('2027-01-01')).toMatchObject([{ gross: 5000_00, yearToDate: { gross: 5000_00 } }]);
  expect((await ana.timeline()).employments).toMatchObject([
    { hiredOn: '2020-01-01', separatedOn: '2026-12-11', finalPayPosted: true },
    { hiredOn: '2027-01-11', serviceFrom: '2027-01-11' },
  ]);
});

test('leaving and coming back within a period gives two payslips, and pays each item once', async () => {
  const { hire, run } = await setUpEmployments(server);
  const ana = await hire({ punchExempt: true, separatedOn: '2026-06-05' });
  await ana.add(earningApi.create, ALLOWANCE);
  await ana.add(deductionApi.create, LOAN);
  await ana.add(adjustmentApi.create, { part: 'taxable', amount: 100_00, reason: 'Short' });
  await ana.rehire('2026-06-10', { rate: 900_00 });

  const payslips = await run('2026-06-01');
  const paid = (code) => payslips.map((payslip) => amountsOf(payslip, code));
  expect(paid('basic')).toEqual([[5 * 800_00], [4 * 900_00]]);
  expect([paid('allowance_nontaxable'), paid('loan'), paid('adjustment')]).toEqual([
    [[500_00], []],
    [[3000_00], []],
    [[], [100_00]],
  ]);
  expect(payslips.map(({ days }) => days.length)).toEqual([9, 6]);
  expect(payslips[1].carry.year).toMatchObject({ periods: 1, gross: payslips[0].gross + payslips[1].gross });
  expect(await verifyBooks(server.context)).toMatch(/are consistent/);
});

test('a leaver’s late overtime settles their last month, even beside a later employment', async () => {
  const { hire, run } = await setUpEmployments(server, { firstPeriodStart: '2026-10-01' });
  const leaver = await hire({ rate: 900_00, hiredOn: '2026-10-01', separatedOn: '2026-10-30', punchExempt: true });
  const back = await hire({ rate: 900_00, hiredOn: '2026-10-01', separatedOn: '2026-10-30', punchExempt: true });
  await back.rehire('2026-11-02', { rate: 2000_00 });
  for (const date of ['2026-10-01', '2026-10-16', '2026-11-01']) await run(date);
  for (const person of [leaver, back]) {
    await person.enter('2026-10-30 08:00 in', '2026-10-30 21:00 out');
    await person.approve(overtimeOn('2026-10-30'));
  }
  const late = { kind: 'final', month: '2026-10', gross: 562_50, contributions: 25_00 };
  expect(await run('2026-11-16')).toMatchObject([
    { ...late, net: 537_50 },
    { ...late, carry: { year: { annualised: false } } },
    { kind: 'regular', month: '2026-11', carry: { month: { pay: 21 * 2000_00 } } },
  ]);
});

test('after a move, the two pay groups give the same totals in either order', async () => {
  const totals = [];
  for (const newGroupFirst of [false, true]) {
    await server.reset();
    const { hire, run, addGroup } = await setUpEmployments(server);
    const monthly = await addGroup('Monthly', { frequency: 'monthly', firstPeriodStart: '2026-07-01' });
    const ana = await hire(SALARIED);
    await ana.add(earningApi.create, ALLOWANCE);
    await run('2026-06-01');
    await ana.setTerm('payGroupId', '2026-07-01', monthly.id);
    const runs = [() => run('2026-06-16'), () => run('2026-07-01', monthly.id)];
    for (const post of newGroupFirst ? runs.reverse() : runs) await post();
    const [{ yearToDate }] = await run('2026-08-01', monthly.id);
    totals.push(yearToDate);
  }
  expect(totals[0]).toMatchObject({ gross: 90_000_00 + 4 * 500_00, contributions: 3 * 2450_00 });
  expect(totals[1]).toEqual(totals[0]);
});

test('opening periods count as their share of a year after a move to weekly pay', async () => {
  const { hire, run, addGroup } = await setUpEmployments(server, {
    frequency: 'monthly',
    firstPeriodStart: '2026-05-01',
  });
  const weekly = await addGroup('Weekly', { frequency: 'weekly', firstPeriodStart: '2026-06-01' });
  const ana = await hire({ ...SALARIED, rate: 52_000_00 });
  await ana.add(openingBalanceApi.set, {
    year: 2026,
    periods: 4,
    averaged: true,
    items: { taxableBasic: 4 * 48_750_00 },
    tax: 4 * 4958_40,
  });
  await run('2026-05-01');
  await ana.change({ payGroupId: weekly.id });
  // ₱254,937.50 over 22⅔ weeks is ₱11,247.24, which is taxed ₱1,143.65.
  expect(await run('2026-06-01', weekly.id)).toMatchObject([{ tax: Math.round((1143_65 * 68) / 3) - 5 * 4958_40 }]);
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
});

test('a move to a group whose next payday is in January settles the year on the last payslip before it', async () => {
  const { hire, run, addGroup } = await setUpEmployments(server, { firstPeriodStart: '2026-11-16' });
  const monthly = await addGroup('Monthly', {
    frequency: 'monthly',
    firstPeriodStart: '2026-12-01',
    cutoffRules: { payLagDays: 5 },
  });
  const ana = await hire({ ...SALARIED, rate: 60_000_00 });
  await ana.setTerm('payGroupId', '2026-12-01', monthly.id);
  // A year's pay of ₱30,000 owes no tax, and earns a 13th month of ₱2,500.
  expect(await run('2026-11-16')).toMatchObject([{ gross: 32_500_00, tax: 0 }]);
  expect(await run('2026-12-01', monthly.id)).toMatchObject([{ payDate: '2027-01-05', gross: 65_000_00 }]);
});

test('a rehired person’s bonus for a posted period goes on their next payslip', async () => {
  const { hire, run } = await setUpEmployments(server);
  const ana = await hire(SALARIED);
  await ana.separate('2026-06-03');
  await ana.rehire('2026-06-08');
  await run('2026-06-01');
  const bonus = { kind: 'bonus', name: 'Bonus', amount: 5000_00, recurring: false, startDate: '2026-06-10' };
  expect(await ana.add(earningApi.create, bonus)).toMatchObject({ payState: { state: 'waiting' } });
  expect((await run('2026-06-16')).flatMap((payslip) => amountsOf(payslip, 'bonus'))).toEqual([5000_00]);
});

test('a sister company counts the first as previous employer, which still pays its own late overtime', async () => {
  const { hire, run, addSister, payGroup } = await setUpEmployments(server);
  const sister = await addSister('2026-07-01');
  const ana = await hire({ ...SALARIED, rate: 348_000_00, hiredOn: '2026-06-01' });
  await ana.transfer('2026-07-01', sister.id);
  await run('2026-06-01');
  const [final] = await run('2026-06-16');
  await ana.enter('2026-06-30 08:00 in', '2026-06-30 21:00 out');
  await ana.approve(overtimeOn('2026-06-30'));

  // Each of three periods has ₱171,775 of taxable pay, which is taxed ₱43,303.30. Twelve paydays share what was refunded.
  const share = Math.round((2 * 43_303_30 - final.yearToDate.tax) / 12);
  expect(await run('2026-07-01', sister.id)).toMatchObject([
    { employerId: sister.employerId, tax: 43_303_30 + share, yearToDate: { gross: 174_000_00 } },
  ]);
  expect(await run('2026-07-01')).toMatchObject([{ employerId: payGroup.employerId, gross: 10_000_00, tax: 1500_00 }]);
  expect(await run('2026-07-16')).toEqual([]);
});

test('the tax that a transfer refunds comes back evenly over the rest of the year', async () => {
  const { hire, run, runSpecial, addSister } = await setUpEmployments(server, { frequency: 'monthly' });
  const sister = await addSister('2026-07-01');
  const ana = await hire({ ...SALARIED, rate: 60_000_00 });
  // A month has ₱56,550 of taxable pay, which is taxed ₱6,518.40.
  const items = { taxableBasic: 5 * 56_550_00 };
  await ana.add(openingBalanceApi.set, { year: 2026, periods: 5, items, tax: 5 * 6518_40 });
  await ana.transfer('2026-07-01', sister.id);
  const [final] = await run('2026-06-01');
  expect(final.yearToDate.tax).toBe(13_395_00);

  const taxes = [];
  for (const month of ['07', '08', '09', '10', '11', '12']) {
    taxes.push((await run(`2026-${month}-01`, sister.id))[0].tax);
    if (month === '10')
      expect(await runSpecial('thirteenth_month', '2026-11-10', { payGroupId: sister.id })).toMatchObject([{ tax: 0 }]);
  }
  expect(taxes.slice(0, 5)).toEqual(Array(5).fill(6518_40 + (6 * 6518_40 - 13_395_00) / 6));
  expect(taxes.reduce((sum, tax) => sum + tax, 13_395_00)).toBe(78_220_00);
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
});

test('the month of a transfer takes its savings once, and the books agree', async () => {
  const { hr, hire, run, addSister } = await setUpEmployments(server, { frequency: 'monthly' });
  const sister = await addSister('2026-06-01');
  const ana = await hire(SALARIED);
  await hr(termApi.set, {
    id: ana.id,
    term: 'mp2Savings',
    from: '2026-06-01',
    value: 1000_00,
    mp2Account: '501234567890',
  });
  await ana.transfer('2026-06-16', sister.id);
  const runs = [await run('2026-06-01'), await run('2026-06-01', sister.id), await run('2026-07-01', sister.id)];
  expect(runs.map(([payslip]) => amountsOf(payslip, 'mp2'))).toEqual([[1000_00], [], [1000_00]]);
  expect(await verifyBooks(server.context)).toMatch(/are consistent/);
});

test('a transfer carries leave, service and loans only if it is asked to', async () => {
  const { hr, hire, run, addSister } = await setUpEmployments(server);
  const sister = await addSister('2026-07-01');
  await hr(leaveTypeApi.create, { ...VACATION, serviceMonths: 12 });
  const people = [await hire(SALARIED), await hire(SALARIED)];
  for (const person of people) await person.add(deductionApi.create, LOAN);
  await people[0].transfer('2026-07-01', sister.id, { carriesService: true, carriesLeave: true, carriesLoans: true });
  await people[1].transfer('2026-07-01', sister.id);

  await run('2026-06-01');
  const finals = await run('2026-06-16');
  expect(finals.map((payslip) => amountsOf(payslip, 'loan'))).toEqual([[500_00], [2500_00]]);
  expect(finals.map((payslip) => amountsOf(payslip, 'leave_conversion'))).toEqual([[], [8275_86]]);
  expect((await run('2026-07-01', sister.id)).map((payslip) => amountsOf(payslip, 'loan'))).toEqual([[500_00], []]);
  server.clock.set(manila('2026-07-20 09:00'));
  const balances = await Promise.all(people.map(({ id }) => hr(leaveApi.balances, { id })));
  expect(balances.map(([{ credits }]) => credits.balance)).toEqual([12, 0]);
  expect(await verifyBooks(server.context)).toMatch(/are consistent/);
});
