import { afterEach, expect, test } from 'vitest';
import { holidayApi } from '@/shared/api/holidays';
import { leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { payrollApi } from '@/shared/api/payroll';
import { serverForTests } from '@/test/support/api';
import { COLA, linesOn, setUpItems, SHIRTS } from '@/test/support/pay-items';
import { amountsOf } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';

const server = serverForTests();
afterEach(async () => expect(await faultsOfPayslips(server.context.db)).toEqual([]));

/** ₱8 a piece in Metro Manila, whose minimum is ₱755 by October 2026. */
async function setUp() {
  const company = await setUpItems(server, { firstPeriodStart: '2026-10-01' });
  return { ...company, ana: await company.hire({ rate: 755_00 }), shirts: await company.give(SHIRTS) };
}

test('a day’s pieces are topped up to the minimum wage for its hours, or to a higher agreed rate', async () => {
  const { ana, shirts, hire, run } = await setUp();
  const [ben, cora] = [await hire({ rate: 700_00 }), await hire({ rate: 800_00 })];
  await ana.work('2026-10-01');
  await ben.enter('2026-10-01 08:00 in', '2026-10-01 12:00 out');
  await cora.work('2026-10-01', '2026-10-02');
  await shirts.enter(ana, { '2026-10-01': 80 });
  await shirts.enter(ben, { '2026-10-01': 45 });
  await shirts.enter(cora, { '2026-10-01': 200, '2026-10-05': 10 });
  const payslips = await run('2026-10-01');
  expect(payslips.map((payslip) => linesOn(payslip, 'basic'))).toEqual([
    { 'Piece work': 640_00, 'Top-up to the minimum wage': 115_00 },
    { 'Piece work': 360_00, 'Top-up to the minimum wage': 17_50 },
    { 'Piece work': 1680_00, 'Top-up to the agreed rate': 800_00 },
  ]);
  expect([payslips[0].taxable, payslips[0].carry.thirteenthMonth.basic]).toEqual([0, 755_00]);
  expect(payslips[2].problems.filter(({ kind }) => kind === 'piece_count').map(({ detail }) => detail)).toEqual([
    ['no_pieces', 480],
    ['pieces_without_time', 80_00],
  ]);

  await shirts.enter(ana, { '2026-10-01': 100 });
  expect(amountsOf((await run('2026-10-16'))[0], 'adjustment')).toEqual([45_00]);
});

test('a workday with neither time nor pieces is absence, on the payslip and in labour cost', async () => {
  const { hr, office, ana, shirts, run } = await setUp();
  await hr(officeApi.create, { ...office, name: 'Pasig' });
  await ana.work('2026-10-01', '2026-10-13');
  await shirts.enter(ana, { '2026-10-14': 80 });
  const [{ lines, payPeriodId }] = await run('2026-10-01');
  expect(lines[0].unpaidTime).toEqual([{ kind: 'absence', minutes: 480, amount: 755_00 }]);
  expect((await hr(payrollApi.costs, { id: payPeriodId })).offices).toMatchObject([{ absenceMin: 480 }]);
});

test('a wage order’s COLA is not topped up a second time', async () => {
  const { shirts, hire, give, run } = await setUp();
  const ben = await hire({ rate: 745_00 });
  await give(COLA, { employeeIds: [ben.id] });
  await ben.work('2026-10-01');
  await shirts.enter(ben, { '2026-10-01': 80 });
  expect((await run('2026-10-01'))[1]).toMatchObject({ gross: 755_00, taxable: 0 });
});

test('a holiday and leave pay the average of the last seven days worked, and at least the minimum wage', async () => {
  const { hr, ana, shirts, hire, run } = await setUp();
  const ben = await hire({ rate: 755_00 });
  await hr(holidayApi.create, { name: 'Holiday', date: '2026-10-16', type: 'regular' });
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Paid leave' });
  await ana.work('2026-10-06', '2026-10-15');
  await shirts.setOwn(ana, '2026-10-15', 5_00);
  const days = ['06', '07', '08', '09', '12', '13', '14'].map((day) => [`2026-10-${day}`, day === '06' ? 300 : 100]);
  await shirts.enter(ana, { ...Object.fromEntries(days), '2026-10-15': 179 });
  await ana.approve({ type: 'leave', dateFrom: '2026-10-19', leaveTypeId });
  await ben.work('2026-10-15');
  await shirts.enter(ben, { '2026-10-15': 50 });
  await run('2026-10-01');
  const [anas, bens] = await run('2026-10-16');
  expect(anas.lines.find(({ code }) => code === 'holiday').workings[0]).toEqual([
    'piece_average',
    '2026-10-16',
    5695_00,
    7,
    813_57,
  ]);
  expect([amountsOf(anas, 'holiday'), amountsOf(anas, 'basic'), amountsOf(bens, 'holiday')]).toEqual([
    [813_57],
    [813_57],
    [755_00],
  ]);
  expect([anas.terms.minimumWageEarner, bens.terms.minimumWageEarner]).toEqual([false, true]);
});

test('overtime and rest days build on what that day’s pieces earned an hour', async () => {
  const { ana, shirts, run } = await setUp();
  await ana.enter('2026-10-02 08:00 in', '2026-10-02 19:00 out', '2026-10-03 08:00 in', '2026-10-03 17:00 out');
  await ana.approve({ type: 'ot', dateFrom: '2026-10-02', timeFrom: '17:00', timeTo: '19:00' });
  await shirts.enter(ana, { '2026-10-02': 150, '2026-10-03': 80 });
  const [payslip] = await run('2026-10-01');
  expect(['basic', 'overtime', 'premium'].map((code) => amountsOf(payslip, code))).toEqual([
    [960_00],
    [300_00],
    [981_50],
  ]);
});

test('a piece rate is offered a wage order’s percentage', async () => {
  const { hire, give } = await setUpItems(server, {}, '2026-10-01 09:00');
  await hire({ rate: 695_00 });
  const shirts = await give(SHIRTS);
  expect((await shirts.read()).wageOrderRaise).toMatchObject({ from: '2026-09-26', amount: 8_69 });
  expect((await shirts.change({ amount: 8_69, effectiveFrom: '2026-09-26' })).wageOrderRaise).toBeNull();
});
