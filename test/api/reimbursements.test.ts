import { expect, test } from 'vitest';
import { checkPayslips } from '@/server/cli/verify/payslips';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { serverForTests } from '@/test/support/api';
import { LOAN } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { centavosIn, setUpFiling, tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();

const FARES = { kind: 'reimbursement', name: 'Fares', amount: 1234_56, recurring: false, startDate: '2026-06-03' };

test('a reimbursement is paid once with wages, and is in no figure that a form reads', async () => {
  const { hire, run, file, preview } = await setUpFiling(server);
  const ana = await hire({ payMethod: 'bpi', bankAccount: '1234567890' });
  await hire();
  await ana.add(earningApi.create, FARES);
  const [hers, twin] = await run('2026-06-01');

  const { gross, contributions, taxable, tax, items, yearToDate, employer, payPeriodId } = twin;
  expect(hers).toMatchObject({ gross, contributions, taxable, tax, yearToDate, employer, net: twin.net + 1234_56 });
  expect(hers.items).toEqual(items);
  expect({ ...hers.carry, last: null }).toEqual({ ...twin.carry, last: null });

  const register = await tableOf(await file('register', { payPeriodId, format: 'csv' }));
  expect(register.rows.map((row) => centavosIn(row.Reimbursements)).sort()).toEqual([0, 1234_56]);
  expect(await textOf(await file('bpi', { payPeriodId, format: 'bank_csv' }))).toMatch('14505.86');
  const [debits, credits] = (await preview('journal', { payPeriodId })).totals;
  expect(debits.amount).toBe(credits.amount);
  expect(await textOf(await file('journal', { payPeriodId, format: 'csv' }))).toMatch('Reimbursed expenses,1234.56');
  expect(await textOf(await file('payslips', { payPeriodId }))).toMatch('Reimbursements ₱1,234.56 Net pay ₱14,505.86');

  expect((await run('2026-06-16'))[0].reimbursed).toBe(0);
  expect(await faultsOfPayslips(server.context.db)).toEqual([]);
  expect((await checkPayslips(server.context.db)).faults).toEqual([]);
});

test('nothing is deducted from a reimbursement', async () => {
  const { hire, run } = await setUpFiling(server);
  const absent = await hire({ rateKind: 'daily', rate: 800_00, punchExempt: false });
  await absent.add(earningApi.create, FARES);
  await absent.add(deductionApi.create, LOAN);
  expect(await run('2026-06-01')).toMatchObject([{ gross: 0, deductionsTotal: 0, reimbursed: 1234_56, net: 1234_56 }]);
});
