import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { importFile, uploadFile } from '@/dev/company/files';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { importApi, parallelRunApi } from '@/shared/api/imports';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payslipApi } from '@/shared/api/payslips';
import { serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { previewOf, problemsOf } from '@/test/support/imports';

const server = serverForTests();
const fixture = (kind) => readFileSync(`test/fixtures/imports/${kind}.csv`, 'utf8');

async function setUp() {
  const company = await setUpCompany(server);
  const maria = await company.hire({ employeeNo: '00123', firstName: 'María', lastName: 'Peña' });
  return {
    ...company,
    maria,
    juan: await company.hire({ employeeNo: '00124', firstName: 'Juan', lastName: 'Dela Cruz' }),
  };
}

test('loans come in once, with their balances', async () => {
  const { hr } = await setUp();
  expect(await importFile(hr, 'loans', fixture('loans'))).toEqual({ 'New loans': 2, 'Already in Tapat': 0 });
  expect(await importFile(hr, 'loans', fixture('loans').replaceAll('0012', '12'))).toEqual({
    'New loans': 0,
    'Already in Tapat': 2,
  });
  expect((await hr(deductionApi.list, {})).rows).toMatchObject([
    { employeeName: 'María Peña', kind: 'loan', principal: 600000, balance: 350050 },
    { employeeName: 'Juan Dela Cruz', kind: 'sss_loan', monthlyAmount: 100000, balance: 1900000 },
  ]);
  expect(
    await problemsOf(
      hr,
      'loans',
      'ID,Name,Principal,Start,End\n9,,100,2026-06-01,\n123,Juan Dela Cruz,100,2026-06-01,\n124,,100,2026-06-01,2026-05-01',
    ),
  ).toEqual([
    expect.stringMatching(/^2 ID: Nobody has this number/),
    expect.stringMatching(/^3 Name: Number 00123 is María Peña/),
    '4 End: The end can’t be before the start.',
  ]);
});

test('the deduction that is saved is the one that the preview showed as new', async () => {
  const { hr } = await setUp();
  const hmo = (...amounts) =>
    ['ID,Kind,Monthly amount,Start', ...amounts.map((amount) => `123,Standing deduction,${amount},2026-06-01`)].join(
      '\n',
    );
  await importFile(hr, 'loans', hmo(500));
  expect(await importFile(hr, 'loans', hmo(600, 500))).toEqual({ 'New loans': 1, 'Already in Tapat': 1 });
  expect((await hr(deductionApi.list, {})).rows.map(({ monthlyAmount }) => monthlyAmount).sort()).toEqual([
    500_00, 600_00,
  ]);
});

test('earnings come in once, and a corrected amount is not paid on top', async () => {
  const { hr } = await setUp();
  for (let time = 0; time < 2; time++) await importFile(hr, 'earnings', fixture('earnings'));
  expect((await hr(earningApi.list, {})).rows).toMatchObject([
    { kind: 'bonus', amount: 123450, recurring: false },
    { kind: 'other_comp', amount: 800000 },
  ]);
  expect(await problemsOf(hr, 'earnings', fixture('earnings').replace('8000', '8500'))).toEqual([
    expect.stringContaining('already has May commission'),
  ]);
  expect(await problemsOf(hr, 'earnings', 'ID,Bonus\n123,500')).toEqual([
    expect.stringContaining('kind of pay'),
    expect.stringContaining('date in the cutoff'),
  ]);
  expect(
    await importFile(hr, 'earnings', 'ID,Bonus\n123,500', { earningKind: 'bonus', date: '2026-06-01' }),
  ).toMatchObject({ 'New earnings': 1 });
});

test('opening balances must add up, and a later file changes only what it gives', async () => {
  const { hr, juan } = await setUp();
  expect(await problemsOf(hr, 'balances', fixture('balances').replace('91500', '90000'))).toEqual([
    expect.stringMatching(/^2 YTD Gross: .* add up to ₱98,500.00/),
  ]);
  await importFile(hr, 'balances', fixture('balances'));
  expect(await importFile(hr, 'balances', fixture('balances'))).toEqual({
    'New balances': 0,
    Changed: 0,
    Unchanged: 2,
  });
  await importFile(hr, 'balances', 'ID,Year,Tax withheld,13th month\n124,2026,,5000');
  expect(await hr(openingBalanceApi.list, { employeeId: juan.id })).toMatchObject([
    {
      year: 2026,
      basic: 15000050,
      thirteenthMonth: 500000,
      tax: 503758,
      items: { taxableBasic: 13775050, contributions: 1225000 },
      previousEmployer: null,
    },
  ]);
});

test('earlier commission and hazard pay keep their own items of BIR 2316', async () => {
  const { hr, juan } = await setUp();
  await importFile(hr, 'balances', 'ID,Year,Taxable pay,Commission,Minimum-wage hazard pay\n124,2026,82000,7000,900');
  expect(await hr(openingBalanceApi.list, { employeeId: juan.id })).toMatchObject([
    { items: { taxableBasic: 75_000_00, taxableCommission: 7000_00, minimumWageHazard: 900_00 } },
  ]);
});

test('balances with no year wait for one, and the first period’s is offered', async () => {
  const { hr, juan } = await setUp();
  server.clock.set(manila('2027-01-08 09:00'));
  const file = 'ID,Basic pay,Taxable pay\n124,90000,82000';
  expect((await previewOf(hr, 'balances', file)).decisions.rows).toMatchObject([
    {
      key: 'year',
      answer: null,
      options: [{ value: '2025' }, { label: '2026, the first period’s year' }, { value: '2027' }],
    },
  ]);
  await expect(importFile(hr, 'balances', file)).rejects.toMatchObject({ code: 'has_problems' });
  await importFile(hr, 'balances', file, { answers: { year: '2026' } });
  expect(await hr(openingBalanceApi.list, { employeeId: juan.id })).toMatchObject([{ year: 2026, basic: 90_000_00 }]);
});

test('a parallel run shows who differs, and on which line', async () => {
  const { hr, hire, maria, juan, payGroup } = await setUp();
  const third = await hire();
  server.clock.set(manila('2026-06-16 09:00'));
  for (const person of [maria, juan, third])
    await person.enter('2026-06-01 08:00 in', '2026-06-01 17:00 out', '2026-06-02 08:30 in', '2026-06-02 17:00 out');
  const payPeriodId = await findPeriodId(hr, payGroup.id, '2026-06-01');
  expect(await problemsOf(hr, 'register', fixture('register'), { payPeriodId })).toEqual([
    expect.stringContaining('no payslips yet'),
  ]);
  await computeDraft(hr, payPeriodId);
  const { net } = (await hr(payslipApi.list, { payPeriodId })).rows[0];

  const register = `ID,Basic,Late,Net Pay\n123,1600,(50.00),${net / 100}\n124,1600,100,${(net - 5000) / 100}\n999,800,,20\nTOTAL,4000,,9`;
  const reading = { id: await uploadFile(hr, 'register', register), choices: JSON.stringify({ payPeriodId }) };
  const preview = await hr(importApi.preview, reading);
  expect(preview.counts.map(({ count }) => count)).toEqual([1, 1, 1, 1]);
  expect(preview.changes.rows[0]).toEqual({ subject: 'Basic pay', detail: '1 person · ₱50.00 more in Tapat' });
  expect((await hr(parallelRunApi.people, reading)).rows).toMatchObject([
    { employeeNo: 'E3', verdict: 'only_tapat' },
    {
      employeeNo: '00124',
      verdict: 'differs',
      lines: [
        { label: 'Basic pay', old: 150000, tapat: 155000 },
        { label: 'Net pay', old: net - 5000, tapat: net },
      ],
    },
    { employeeNo: '999', verdict: 'only_old' },
  ]);
  const { bytes } = await hr(parallelRunApi.download, { ...reading, format: 'csv' });
  expect(Buffer.from(bytes).toString()).toContain('00124,Juan Dela Cruz,Differs,Basic pay,1500.00,1550.00,50.00');
});
