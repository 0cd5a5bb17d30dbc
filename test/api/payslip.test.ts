import { expect, test } from 'vitest';
import { adjustmentApi } from '@/shared/api/adjustments';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { payslipApi } from '@/shared/api/payslips';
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
