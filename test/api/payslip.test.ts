import { expect, test } from 'vitest';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { leaveTypeApi } from '@/shared/api/leave';
import { payslipApi } from '@/shared/api/payslips';
import { shiftApi } from '@/shared/api/shifts';
import { suspensionApi } from '@/shared/api/suspensions';
import { formatPeso, sumOf } from '@/shared/money';
import { serverForTests } from '@/test/support/api';
import { LOAN } from '@/test/support/payroll';
import { pagesOf, setUpFiling } from '@/test/support/reports';

const server = serverForTests();

const allowance = (name, amount, more = {}) => ({
  kind: 'allowance_nontaxable',
  name,
  amount,
  recurring: true,
  startDate: '2026-06-01',
  ...more,
});

test('lines that would share a name are told apart, and so are their loans’ balances', async () => {
  const { hire, run } = await setUpFiling(server);
  const ana = await hire();
  await ana.add(earningApi.create, allowance('Travel', 100_00, { recurring: false }));
  await ana.add(earningApi.create, allowance('travel', 200_00, { recurring: false, startDate: '2026-06-09' }));
  await ana.add(earningApi.create, allowance('SSS', 300_00));
  for (const amount of [10_00, 20_00]) await ana.add(adjustmentApi.create, { part: 'basic', amount, reason: 'Short' });
  await ana.add(deductionApi.create, LOAN);
  await ana.add(deductionApi.create, { ...LOAN, principal: 600_00 });
  const [{ id }] = await run('2026-06-01');

  const { lines, loans } = await ana.call(payslipApi.myPayslip, { id });
  expect(lines.map(({ label }) => label)).toEqual([
    'Basic pay',
    'Travel, 1 Jun 2026',
    'travel, 9 Jun 2026',
    'SSS, from 1 Jun 2026',
    'Adjustment: Short',
    'Adjustment: Short (2)',
    'SSS',
    'PhilHealth',
    'Pag-IBIG',
    'Withholding tax',
    'Loan',
    'Loan (2)',
  ]);
  expect(loans).toMatchObject([
    { name: 'Loan', balance: 2500_00 },
    { name: 'Loan (2)', balance: 500_00 },
  ]);
  expect(lines.at(-1)).toMatchObject({
    labelData: { key: 'recurring', values: ['Loan', '2026-06-01'] },
    workings: ['This cutoff’s instalment: ₱100.00'],
    steps: [{ key: 'instalment', values: [100_00], heading: 'This cutoff’s instalment', arithmetic: '₱100.00' }],
  });
});

test('the PDF’s deductions are the payslip’s, without contributions and tax', async () => {
  const { hire, run, file } = await setUpFiling(server);
  await (await hire()).add(deductionApi.create, LOAN);
  const [{ payPeriodId, contributions, tax }] = await run('2026-06-01');
  const [page] = await pagesOf(await file('payslips', { payPeriodId }));
  expect(page.match(/deductions\s+−?₱[\d,.]+/gi)).toEqual(['Deductions −₱500.00']);
  expect(page).toContain(`Contributions ${formatPeso(-contributions)}`);
  expect(page).toContain(`Tax ${formatPeso(-tax)}`);
});

test('a payslip says which lines moved since the last cutoff’s, passing over a special run', async () => {
  const { hr, hire, run, runSpecial, draft, stored, post, file } = await setUpFiling(server);
  const ana = await hire();
  await ana.add(earningApi.create, allowance('Rice', 500_00, { endDate: '2026-06-15' }));
  await ana.add(earningApi.create, allowance('Rice', 700_00, { startDate: '2026-06-16' }));
  await ana.add(earningApi.create, allowance('Uniform', 300_00, { recurring: false }));
  const phone = await ana.add(earningApi.create, allowance('Phone', 400_00));
  await ana.add(deductionApi.create, LOAN);
  await ana.add(deductionApi.create, { ...LOAN, principal: 500_00, startDate: '2026-06-16' });
  const [first] = await run('2026-06-01');
  await ana.add(adjustmentApi.create, { part: 'exempt', amount: 50_00, reason: 'Fare' });
  const [offCycle] = await runSpecial('off_cycle', '2026-06-20');
  await hr(earningApi.update, { ...(await hr(earningApi.get, { id: phone.id })), name: 'Mobile load' });
  const payPeriodId = await draft('2026-06-16');
  const [{ id, net }] = await stored(payPeriodId);

  const { sinceLast } = await hr(payslipApi.get, { id });
  expect(sinceLast).toMatchObject({
    start: '2026-06-01',
    end: '2026-06-15',
    net: first.net,
    changes: [
      { label: 'Uniform', before: 300_00, now: 0, netEffect: -300_00 },
      { label: 'Rice', before: 500_00, now: 700_00, netEffect: 200_00 },
      { label: 'Loan, from 16 Jun 2026', before: 0, now: 100_00, netEffect: -100_00 },
    ],
  });
  expect(sumOf(sinceLast.changes, ({ netEffect }) => netEffect)).toBe(net - first.net);

  await post(payPeriodId);
  expect((await ana.call(payslipApi.myPayslip, { id })).sinceLast).toEqual(sinceLast);
  for (const other of [first, offCycle])
    expect((await ana.call(payslipApi.myPayslip, { id: other.id })).sinceLast).toBeNull();
  const pages = await pagesOf(await file('payslips', { payPeriodId, employeeId: ana.id }));
  expect(pages.join()).toContain('Rice Was ₱500.00, now ₱700.00 +₱200.00');
});

test('night differential on overtime has a name of its own', async () => {
  const { hr, hire, run } = await setUpFiling(server);
  const shift = await hr(shiftApi.create, { name: 'Swing', start: '14:00', end: '23:00' });
  const ana = await hire({ punchExempt: false, rateKind: 'daily', rate: 800_00, shiftId: shift.id });
  await ana.approve({ type: 'ot', dateFrom: '2026-06-01', timeFrom: '23:00', timeTo: '01:00' });
  await ana.enter('2026-06-01 14:00 in', '2026-06-02 01:00 out');
  const [{ id }] = await run('2026-06-01');
  expect((await hr(payslipApi.get, { id })).lines.filter(({ code }) => code === 'night')).toMatchObject([
    { label: 'Night differential, ordinary day', amount: 10_00 },
    { label: 'Night differential, overtime, ordinary day', amount: 25_00 },
  ]);
});

test.each([
  { rateKind: 'daily', rate: 800_00, hourly: 100_00, fullPay: 8800_00 },
  { rateKind: 'hourly', rate: 120_00, hourly: 120_00, fullPay: 10_560_00 },
  { rateKind: 'monthly', rate: 26_100_00, hourly: 150_00, fullPay: 13_050_00 },
])('a $rateKind rate’s payslip prices each kind of unpaid time by itself', async ({ hourly, fullPay, ...rate }) => {
  const { hr, hire, run, file } = await setUpFiling(server);
  const ana = await hire({ punchExempt: false, ...rate });
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Personal', paid: false });
  const at = (day, from, to) => ana.enter(`2026-06-${day} ${from} in`, `2026-06-${day} ${to} out`);
  // The lunch hour lies inside this day's lateness, and inside the next day's undertime.
  await at('01', '13:30', '16:45');
  await at('02', '08:30', '12:00');
  await ana.approve({ type: 'leave', leaveTypeId, dateFrom: '2026-06-04', half: 'first' });
  await at('04', '13:15', '17:00');
  await hr(suspensionApi.create, { reason: 'Typhoon', dateFrom: '2026-06-05', timeFrom: '11:00' });
  await at('05', '08:00', '11:00');
  await ana.enter('2026-06-08 08:00 in');
  await ana.work('2026-06-09', '2026-06-15');
  const [{ id, payPeriodId }] = await run('2026-06-01');

  const hours = { lateness: 5.25, undertime: 4.25, absence: 8, missing_punch: 8, unpaid_leave: 4, suspension: 5 };
  const [basic] = (await ana.call(payslipApi.myPayslip, { id })).lines;
  expect(basic.unpaidTime).toEqual(
    Object.entries(hours).map(([kind, length]) => ({ kind, minutes: length * 60, amount: length * hourly })),
  );
  expect(basic.amount).toBe(fullPay - 34.5 * hourly);
  const [page] = await pagesOf(await file('payslips', { payPeriodId }));
  expect(page).toContain(`Lateness, 5 h 15 min ${formatPeso(-5.25 * hourly)}`);
});

test('where a salary is docked less than the daily rate, the payslip lists what was really withheld', async () => {
  const { hr, hire, run } = await setUpFiling(server);
  const ana = await hire({ punchExempt: false, rate: 26_100_00 });
  const { id: leaveTypeId } = await hr(leaveTypeApi.create, { name: 'Personal', paid: false });
  await ana.work('2026-06-01');
  await ana.approve({ type: 'leave', leaveTypeId, dateFrom: '2026-06-02', dateTo: '2026-06-05' });
  const [{ lines }] = await run('2026-06-01');
  // Of a salary of 13,050, the one day worked keeps 1,200.
  expect(lines[0]).toMatchObject({
    amount: 1200_00,
    unpaidTime: [
      { kind: 'absence', minutes: 6 * 480, amount: 7110_00 },
      { kind: 'unpaid_leave', minutes: 4 * 480, amount: 4740_00 },
    ],
  });
});
