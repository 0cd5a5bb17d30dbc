import { afterAll, beforeAll, expect, test } from 'vitest';
import { MADE_UP_BANKS, sampledFormatsOf } from '@/dev/demo/files';
import { deductionApi } from '@/shared/api/deductions';
import { separationApi, PAY_METHODS } from '@/shared/api/employees';
import { employerApi } from '@/shared/api/employers';
import { employmentApi } from '@/shared/api/employments';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { officeApi } from '@/shared/api/offices';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payslipApi } from '@/shared/api/payslips';
import { privacyApi } from '@/shared/api/privacy';
import { reportApi } from '@/shared/api/reports';
import { workforceApi } from '@/shared/api/workforce';
import { sumOf } from '@/shared/money';
import { REPORTS } from '@/shared/report-catalogue';
import { refusalOf, startServerForFile } from '@/test/support/api';
import { formsIn } from '@/test/support/form-2316';
import { centavosIn, recordsOf, setUpFiling, tableOf, textOf } from '@/test/support/reports';

// Mia Mover works for Trading until 9 July, for Foods from then to 30 October, and for Trading again from 2 November.
// Abad works only for Trading, and Bello only for Foods.
const trading = { name: 'Peña Trading, Inc.', tin: '001234567', onlyHere: 'Abad', payslips: [] };
const foods = { name: 'Luzon Foods Corp.', tin: '007654321', onlyHere: 'Bello', payslips: [] };
const year = 2026;

let server, company, hr, mia, bello, employments;

beforeAll(async () => {
  server = await startServerForFile();
  company = await setUpFiling(server, {}, '2027-01-05 09:00');
  hr = company.hr;
  await hr(officeApi.update, { ...company.office, wageRegion: 'NCR' });
  trading.id = company.payGroup.employerId;
  trading.group = company.payGroup;
  foods.id = (
    await hr(employerApi.create, {
      ...foods,
      address: 'Clark',
      sss: '0398765432',
      philhealth: '009876543211',
      hdmf: '209876543210',
    })
  ).id;
  foods.group = await hr(payGroupApi.create, { ...trading.group, name: 'Kitchen', employerId: foods.id });
  const bpi = { ...MADE_UP_BANKS.bpi, companyCode: '98765' };
  await hr(fileSettingsApi.update, {
    employerId: foods.id,
    signatoryName: 'Lita Uy',
    banks: { bpi },
    pagibigBranch: '88',
  });

  const hire = (lastName, fields) =>
    company.hire({ lastName, position: 'Clerk', payMethod: 'bpi', bankAccount: '1234567890', ...fields });
  await hire('Abad', {});
  bello = await hire('Bello', { payGroupId: foods.group.id });
  mia = await hire('Mover', { firstName: 'Mia', rate: 60_000_00, department: 'Sales' });
  await mia.add(openingBalanceApi.set, {
    year,
    periods: 10,
    basic: 300_000_00,
    items: { taxableBasic: 282_750_00, contributions: 17_250_00 },
    tax: 32_000_00,
  });
  await mia.add(deductionApi.create, {
    name: 'Loan',
    principal: 6000_00,
    startDate: '2026-06-01',
    endDate: '2026-08-31',
  });
  const { id } = mia;
  await hr(employmentApi.transfer, {
    id,
    hiredOn: '2026-07-10',
    payGroupId: foods.group.id,
    rate: 70_000_00,
    position: 'Buyer',
    department: 'Purchasing',
    carriesLoans: true,
  });
  await hr(separationApi.set, { id, separatedOn: '2026-10-30', leavingReason: 'resigned' });
  await hr(employmentApi.rehire, {
    id,
    hiredOn: '2026-11-02',
    payGroupId: trading.group.id,
    position: 'Manager',
    department: 'Sales',
  });
  employments = (await hr(employmentApi.timeline, { id })).employments;

  for (const month of ['06', '07', '08', '09', '10', '11', '12'])
    for (const day of ['01', '16'])
      for (const employer of [trading, foods])
        employer.payslips.push(...(await company.run(`${year}-${month}-${day}`, employer.group.id)));
});
afterAll(() => server.close());

const miasWith = ({ payslips }) => payslips.filter(({ employeeId }) => employeeId === mia.id);
const total = (payslips, figure) => sumOf(payslips, (payslip) => payslip[figure]);
const runOfTransfer = ({ payslips }) => payslips.find(({ periodEnd }) => periodEnd === '2026-07-15').payPeriodId;

const choiceOf = (employer, report) => ({
  employerId: employer.id,
  ...{
    run: { payPeriodId: runOfTransfer(employer) },
    month: { month: '2026-07' },
    year: { year },
    dates: { start: '2026-07-01', end: '2026-07-15' },
    day: { date: '2026-07-15' },
    employee: { employeeId: mia.id },
  }[REPORTS[report].covers],
});
const fileOf = (employer, report, more = {}) => company.file(report, { ...choiceOf(employer, report), ...more });

async function miasRows(employer, report) {
  const { rows } = await tableOf(await fileOf(employer, report, { format: 'xlsx' }));
  return rows.filter((row) => (row.Name ?? row['Last name']).startsWith('Mover'));
}

test('each employer has its own bank codes and series of batches', async () => {
  for (const [employer, companyCode] of [
    [trading, '12345'],
    [foods, '98765'],
  ]) {
    expect((await company.preview('bpi', choiceOf(employer, 'bpi'))).payout.batch).toBe(1);
    expect(recordsOf(await fileOf(employer, 'bpi'))[0]).toMatch(`H${companyCode}`);
  }
});

const EMPTY = [
  ...Object.keys(PAY_METHODS).filter((payMethod) => payMethod !== 'bpi'),
  'sss_loan',
  'pagibig_loan',
  'leave_balances',
];

test.each(Object.keys(REPORTS).filter((report) => !EMPTY.includes(report)))('%s holds one employer', async (report) => {
  for (const [employer, other] of [
    [trading, foods],
    [foods, trading],
  ])
    for (const format of sampledFormatsOf(report)) {
      const text = await textOf(await fileOf(employer, report, { format }));
      expect(text).not.toMatch(new RegExp(other.onlyHere, 'i'));
      if (report !== 'bir_2316') expect(text).not.toContain(other.name);
      if (['pdf', 'xlsx'].includes(format)) expect(text).toContain(employer.name);
      if (format === 'dat') expect(text).toContain(`H1604C,${employer.tin}`);
    }
});

test('a request that leaves the employer open is refused', async () => {
  for (const report of Object.keys(REPORTS).filter((each) => REPORTS[each].covers !== 'run'))
    expect((await refusalOf(fileOf(trading, report, { employerId: undefined }))).fields, report).toEqual({
      employerId: 'Choose the employer.',
    });
  expect((await refusalOf(hr(reportApi.releaseTaxForms, { year, released: true }))).fields).toHaveProperty(
    'employerId',
  );
  expect((await refusalOf(fileOf(trading, 'register', { employerId: foods.id }))).message).toMatch('another employer');
  expect((await company.preview('bir_2316', { year, employeeId: bello.id })).employerName).toBe(foods.name);
});

test('in the month of the move, each employer remits and files for what it paid', async () => {
  for (const [employer, remarks] of [
    [trading, 'Left 9 Jul 2026'],
    [foods, 'Hired 10 Jul 2026'],
  ]) {
    const inJuly = ({ month }) => month === '2026-07';
    const taken = miasWith(employer)
      .filter(inJuly)
      .flatMap(({ lines }) => lines.filter(({ code }) => code === 'philhealth'));
    const [row] = await miasRows(employer, 'philhealth');
    expect([centavosIn(row['Employee share']), row.Remarks]).toEqual([total(taken, 'amount'), remarks]);
    const { totals } = await company.preview('bir_1601c', choiceOf(employer, 'bir_1601c'));
    expect(totals[0].amount).toBe(total(employer.payslips.filter(inJuly), 'gross'));
  }
});

test('the sister reports her first employment as her previous employer, and not the later one', async () => {
  const first = miasWith(trading).filter(({ employmentId }) => employmentId === employments[0].id);
  const [row] = await miasRows(foods, 'alphalist');
  expect(centavosIn(row['Present: gross'])).toBe(total(miasWith(foods), 'gross'));
  expect(centavosIn(row['Previous: gross'])).toBe(300_000_00 + total(first, 'gross'));
  expect(centavosIn(row['Withheld by previous employer'])).toBe(32_000_00 + total(first, 'tax'));
  expect(row['Withheld as adjusted']).toBe(row['Tax due']);

  const [{ entries }] = await formsIn(await fileOf(foods, 'bir_2316', { employeeId: mia.id }));
  expect(entries).toMatch(/^202607101030.*007654321.*Luzon Foods.*001234567.*Peña Trading.*Lita Uy/);
});

test('her two employments with the first employer share one row and one 2316, with the sister as previous', async () => {
  const [row, ...others] = await miasRows(trading, 'alphalist');
  expect(others).toEqual([]);
  expect(centavosIn(row['Present: gross'])).toBe(300_000_00 + total(miasWith(trading), 'gross'));
  expect(centavosIn(row['Previous: gross'])).toBe(total(miasWith(foods), 'gross'));
  expect(row).toMatchObject({ 'Reason for leaving': 'NA', 'Substituted filing': 'N' });

  const everyPayslip = [...miasWith(trading), ...miasWith(foods)];
  const taxable = 282_750_00 + total(everyPayslip, 'taxable');
  const taxDue = 22_500_00 + Math.round((taxable - 400_000_00) * 0.2);
  expect([centavosIn(row['Tax due']), 32_000_00 + total(everyPayslip, 'tax')]).toEqual([taxDue, taxDue]);

  const [{ entries, amounts }] = await formsIn(await fileOf(trading, 'bir_2316', { employeeId: mia.id }));
  expect(entries).toContain('Employed from 1 January 2020 to 9 July 2026 and since 2 November 2026.');
  expect(entries).toMatch(/Peña Trading.*007654321.*Luzon Foods Corp/);
  expect(amounts[28]).toBe(taxDue);
  expect((await company.preview('bir_2316', choiceOf(trading, 'bir_2316'))).warnings).toEqual([]);
});

test('each employer has paid the 13th month on its own basic pay', async () => {
  for (const employer of [trading, foods]) {
    const paid = miasWith(employer).flatMap(({ lines }) => lines.filter(({ code }) => code === 'thirteenth_month'));
    const [row] = await miasRows(employer, 'thirteenth_month');
    expect([row['One twelfth'], row.Paid].map(centavosIn)).toEqual(Array(2).fill(total(paid, 'amount')));
  }
});

test('a carried loan leaves one ledger and enters the other', async () => {
  const repaidTo = (employer) => total(miasWith(employer), 'deductionsTotal') / 100;
  const carried = 6000 - repaidTo(trading);
  const ofTrading = await miasRows(trading, 'loan_ledger');
  const ofFoods = await miasRows(foods, 'loan_ledger');
  expect([ofTrading[0], ofTrading.at(-1), ofFoods[0], ofFoods.at(-1)]).toMatchObject([
    { Entry: 'Lent', Owed: 6000 },
    { Entry: 'Transferred out', Owed: -carried, Balance: 0 },
    { Entry: 'Transferred in', Owed: carried },
    { Balance: 0 },
  ]);
  expect(sumOf(ofFoods, (row) => row.Paid ?? 0)).toBe(repaidTo(foods));
});

test('her days, certificates and final pay are each employer’s own', async () => {
  expect((await miasRows(trading, 'attendance'))[0]).toMatchObject({ 'Days worked': 7, Department: 'Sales' });
  expect((await miasRows(foods, 'attendance'))[0]).toMatchObject({ 'Days worked': 4, Department: 'Purchasing' });
  expect(await textOf(await fileOf(trading, 'certificate'))).toContain(
    'from 1 January 2020 to 9 July 2026 and since 2 November 2026, and holds the position of Manager in Sales.',
  );
  expect(await textOf(await fileOf(foods, 'certificate'))).toContain(
    'from 10 July 2026 to 30 October 2026, and last held the position of Buyer in Purchasing.',
  );
  for (const [index, employer] of [trading, foods].entries()) {
    const final = miasWith(employer).filter(({ kind }) => kind === 'final');
    expect(
      await company.preview('final_pay', { employeeId: mia.id, employmentId: employments[index].id }),
    ).toMatchObject({
      employerName: employer.name,
      totals: [{ amount: total(final, 'net') }],
    });
  }
});

test('each employer has its own deadlines and amounts', async () => {
  const { filings } = await hr(reportApi.due, {});
  expect(filings.filter(({ report }) => report === 'philhealth')).toMatchObject([
    { employerName: foods.name, dueOn: '2027-01-15', amount: 1500_00 },
    { employerName: trading.name, dueOn: '2027-01-20', amount: 1500_00 + 3500_00 },
  ]);
});

test('she gets each employer’s 2316 once it is released, and her payslips, under its own letterhead', async () => {
  const hers = (choice) => mia.call(reportApi.downloadMine, { report: 'bir_2316', year, ...choice });
  await hr(reportApi.releaseTaxForms, { year, employerId: foods.id, released: true });
  expect((await refusalOf(hers({ employerId: trading.id }))).code).toBe('not_released');
  expect((await hers({})).fileName).toBe('Luzon Foods Corp., BIR 2316, Mia Mover, 2026.pdf');

  await hr(reportApi.releaseTaxForms, { year, employerId: trading.id, released: true });
  expect((await refusalOf(hers({}))).fields).toHaveProperty('employerId');
  const both = [trading, foods].map(({ id, name }) => ({ employerId: id, employerName: name }));
  expect(await mia.call(reportApi.myTaxForms, {})).toMatchObject(both);
  expect(await mia.call(reportApi.myEmployers, { start: '2026-07-01', end: '2026-07-15' })).toEqual(both);
  for (const employer of [trading, foods]) {
    for (const choice of [{ employerId: employer.id }, { report: 'payslips', payPeriodId: runOfTransfer(employer) }])
      expect((await textOf(await hers(choice))).match(/Peña Trading, Inc\.|Luzon Foods Corp\./)[0]).toBe(employer.name);
    const { id } = miasWith(employer)[0];
    expect((await mia.call(payslipApi.myPayslip, { id })).employerName).toBe(employer.name);
  }

  await hr(reportApi.releaseTaxForms, { year, employerId: foods.id, released: false });
  expect(await mia.call(reportApi.myTaxForms, {})).toMatchObject([{ employerId: trading.id }]);
});

test('an invitation and the privacy notice come from the person’s own employer', async () => {
  await hr(workforceApi.invite, { people: { only: [bello.id], count: 1 } });
  expect((await server.inbox.take(bello.email, 'invites you')).subject).toBe('Luzon Foods Corp. invites you to Tapat');
  expect((await bello.call(privacyApi.notice, {})).company).toMatchObject({
    name: foods.name,
    selfieRetentionDays: 90,
  });
});
