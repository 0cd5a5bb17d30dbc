import { afterEach, expect, test } from 'vitest';
import { contributionApi } from '@/shared/api/contributions';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { termApi } from '@/shared/api/employments';
import { workforceApi } from '@/shared/api/workforce';
import { grossOf } from '@/shared/tax-items';
import { refusalOf, serverForTests } from '@/test/support/api';
import { formsIn } from '@/test/support/form-2316';
import { amountsOf } from '@/test/support/payroll';
import { faultsOfPayslips } from '@/test/support/payslip-faults';
import { centavosIn, setUpFiling, tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();

afterEach(async () => expect(await faultsOfPayslips(server.context.db)).toEqual([]));

async function setUp(group = {}) {
  const company = await setUpFiling(server, group);
  return {
    ...company,
    setTerm: ({ id }, term, from, value, more = {}) => company.hr(termApi.set, { id, term, from, value, ...more }),
    list: async (report, choice) => tableOf(await company.file(report, { format: 'csv', ...choice })),
  };
}

const JUNE = { month: '2026-06' };
const sharesIn = (row) => [centavosIn(row['Employee share']), centavosIn(row['Employer share'])];

test('a change of coverage in mid-month settles the whole month, and the list follows it', async () => {
  const { hire, setTerm, run, list, preview } = await setUp();
  const exempted = await hire();
  const employerOnly = await hire();
  const joined = await hire();
  await setTerm(joined, 'sssCoverage', '2026-01-01', 'exempt');
  expect((await run('2026-06-01')).map((payslip) => amountsOf(payslip, 'sss'))).toEqual([[750_00], [750_00], []]);

  await setTerm(exempted, 'sssCoverage', '2026-06-20', 'exempt');
  await setTerm(employerOnly, 'sssCoverage', '2026-06-20', 'employer_only');
  await setTerm(joined, 'sssCoverage', '2026-06-20', 'table');
  const payslips = await run('2026-06-16');
  expect(payslips.map((payslip) => amountsOf(payslip, 'sss'))).toEqual([[-750_00], [-750_00], [1500_00]]);
  expect(payslips.map(({ employer }) => employer.sss)).toEqual([-1500_00, 1500_00, 3000_00]);

  expect((await list('sss', JUNE)).rows.map((row) => [centavosIn(row.Total), row.Remarks])).toEqual([
    [3030_00, 'Employer’s share only'],
    [4530_00, ''],
  ]);
  expect((await preview('sss', JUNE)).warnings).toEqual([]);
});

test('solo parents and people with a disability pay no PhilHealth from their circulars’ months', async () => {
  const { hire, setTerm, run, list } = await setUp({ frequency: 'monthly', firstPeriodStart: '2026-08-01' });
  await setTerm(await hire(), 'philhealthCoverage', '2026-01-01', 'solo_parent');
  await setTerm(await hire(), 'philhealthCoverage', '2026-01-01', 'disability');
  const taken = async (date) => (await run(date)).map((payslip) => amountsOf(payslip, 'philhealth'));
  expect(await taken('2026-08-01')).toEqual([[750_00], [750_00]]);
  expect(await taken('2026-09-01')).toEqual([[], [750_00]]);
  expect(await taken('2026-10-01')).toEqual([[], []]);
  expect(sharesIn((await list('philhealth', { month: '2026-10' })).total)).toEqual([0, 1500_00]);
});

test('savings come after tax, and are on Pag-IBIG’s list, the register and the journal', async () => {
  const { hire, setTerm, run, list, file } = await setUp();
  const saver = await hire();
  await hire();
  await setTerm(saver, 'extraSavings', '2026-06-01', 300_00);
  expect((await refusalOf(setTerm(saver, 'mp2Savings', '2026-06-20', 1000_00))).fields).toHaveProperty('mp2Account');
  await setTerm(saver, 'mp2Savings', '2026-06-20', 1000_00, { mp2Account: '5012-3456-7890' });
  await saver.change({ position: 'Clerk' });
  await run('2026-06-01');

  const [saved, plain] = await run('2026-06-16');
  expect(saved).toMatchObject({ tax: plain.tax, deductionsTotal: 1150_00, net: plain.net - 1150_00 });
  expect((await list('pagibig', JUNE)).rows.map((row) => [row['MP2 account'], ...sharesIn(row)])).toEqual([
    ['', 500_00, 200_00],
    ['5012-3456-7890', 1000_00, 0],
    ['', 200_00, 200_00],
  ]);
  const { payPeriodId } = saved;
  expect(centavosIn((await list('register', { payPeriodId })).total['Extra Pag-IBIG savings'])).toBe(150_00);
  expect(await textOf(await file('journal', { payPeriodId, format: 'csv' }))).toMatch(/MP2 savings payable.*1,?000/);
});

test('savings take only what is left, and are not advanced', async () => {
  const { hire, setTerm, run, list } = await setUp({ frequency: 'monthly' });
  await setTerm(await hire(), 'extraSavings', '2026-06-01', 50_000_00);
  const [{ net, deductionsTotal }] = await run('2026-06-01');
  expect(net).toBe(0);
  expect(sharesIn((await list('pagibig', JUNE)).total)).toEqual([200_00 + deductionsTotal, 200_00]);
});

test('union dues come before tax, and are with contributions on BIR’s forms', async () => {
  const { hr, hire, run, file } = await setUp({ frequency: 'monthly', firstPeriodStart: '2026-11-01' });
  const member = await hire();
  await hire();
  const dues = await member.add(deductionApi.create, {
    kind: 'union_dues',
    name: 'Dues',
    monthlyAmount: 200_00,
    startDate: '2026-11-01',
  });
  const [paid, plain] = await run('2026-11-01');
  expect(paid).toMatchObject({
    contributions: 2450_00,
    taxable: plain.taxable - 200_00,
    tax: plain.tax - 30_00,
    deductionsTotal: 200_00,
    net: plain.net - 170_00,
  });
  expect(grossOf(paid.items)).toBe(paid.gross);
  expect(await hr(loanApi.ledger, dues)).toMatchObject([{ amount: 200_00 }]);

  await run('2026-12-01');
  expect(await textOf(await file('bir_1601c', { month: '2026-11', format: 'pdf' }))).toMatch(/19 Employees\D+5,100.00/);
  const [{ amounts }] = await formsIn(await file('bir_2316', { year: 2026, employeeId: member.id }));
  expect(amounts[36]).toBe(5300_00);
  expect(await textOf(await file('alphalist', { year: 2026, format: 'dat' }))).toContain(',5300.00,');
});

test('an exemption is suggested and never applied, until HR decides either way', async () => {
  const { hr, hire, setTerm, draft, stored } = await setUp();
  const foreigner = await hire({ nationality: 'Japanese', hdmf: null });
  const elder = await hire({ birthDate: '1961-05-10' });
  const lateStarter = await hire({ birthDate: '1963-01-01', hiredOn: '2026-01-01', sss: null });
  const local = await hire({ nationality: 'FILIPINA', birthDate: '1964-01-01' });
  const suggestedFor = async ({ id }) => (await hr(contributionApi.get, { id })).suggestions;
  expect(await Promise.all([foreigner, elder, lateStarter, local].map(suggestedFor))).toEqual([
    [{ ground: 'foreigner', from: '2020-01-01' }],
    [{ ground: 'aged_65', from: '2026-06-01' }],
    [{ ground: 'hired_after_60', from: '2026-01-01' }],
    [],
  ]);
  const [before] = await stored(await draft('2026-06-01'));
  expect(before.problemKinds.toSorted()).toEqual(['may_be_exempt', 'missing_number']);
  expect(amountsOf(before, 'pagibig')).toEqual([100_00]);

  await setTerm(foreigner, 'pagibigCoverage', '2020-01-01', 'exempt');
  await setTerm(elder, 'sssCoverage', '2026-06-01', 'table');
  const [exempt, kept] = await stored(await draft('2026-06-01'));
  expect([exempt.problemKinds, kept.problemKinds, amountsOf(exempt, 'pagibig')]).toEqual([[], [], []]);
  expect(await hr(workforceApi.needsOf, foreigner)).not.toContain('government_numbers');
});
