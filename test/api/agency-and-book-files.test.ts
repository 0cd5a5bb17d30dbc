import { unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { deductionApi } from '@/shared/api/deductions';
import { termApi } from '@/shared/api/employments';
import { officeApi } from '@/shared/api/offices';
import { reportApi } from '@/shared/api/reports';
import { sumOf } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { formsIn } from '@/test/support/form-2316';
import { importIntoQuickBooks, importIntoXero, readPagibigSheet, readPagibigText } from '@/test/support/portals';
import { centavosIn, setUpFiling, tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();

const month = '2026-06';

test('Pag-IBIG’s sheet has savings and MP2, its text only savings, and loans come in both', async () => {
  const { hr, hire, run, file, preview } = await setUpFiling(server, { frequency: 'monthly' });
  const startDate = '2026-06-01';
  const saver = await hire({ lastName: 'Abad', birthDate: '1990-01-31' });
  const joiner = await hire({ lastName: 'Peña', birthDate: '2001-12-05', hiredOn: '2026-06-08' });
  const mp2 = { term: 'mp2Savings', from: startDate, value: 1000_00, mp2Account: '501234567890' };
  await hr(termApi.set, { id: saver.id, ...mp2 });
  const loan = { kind: 'pagibig_loan', name: 'MPL', principal: 9000_00, monthlyAmount: 750_50, startDate };
  await saver.add(deductionApi.create, loan);
  await run(startDate);
  const sheet = { month, format: 'pagibig_sheet' };
  const text = { month, format: 'pagibig_text' };

  expect(await readPagibigSheet(await file('pagibig', sheet))).toEqual([
    ['F1', '202606', 200_00, 200_00, null],
    ['M2', '202606', 1000_00, 0, null],
    ['F1', '202606', 200_00, 200_00, 'N 06/08/26'],
  ]);
  expect((await preview('pagibig', sheet)).totals[0].amount).toBe(
    (await preview('pagibig', { month })).totals[2].amount,
  );
  expect(readPagibigText(await file('pagibig', text))).toEqual({
    month: '202606',
    kind: 'MC',
    shares: Array(2).fill([200_00, 200_00]),
  });
  expect(await preview('pagibig', text)).toMatchObject({
    totals: [{ amount: 800_00 }],
    warnings: [expect.stringMatching(/MP2.*₱1,000.00.*Ana Abad$/)],
  });
  expect(readPagibigText(await file('pagibig_loan', text))).toMatchObject({ kind: 'ST', shares: [[750_50, 0]] });
  expect((await readSheet(Buffer.from((await file('pagibig_loan', sheet)).bytes))).map(String)).toEqual([
    'PAGIBIG NO,ID NUMBER,LAST NAME,FIRST NAME,MIDDLE NAME,EE AMT,ER AMT,TIN,BIRTHDATE',
    `${saver.hdmf},${saver.employeeNo},ABAD,ANA,,750.5,0,${saver.tin},19900131`,
  ]);

  await joiner.change({ hdmf: null, middleName: 'x'.repeat(31) });
  expect((await refusalOf(file('pagibig', text))).message).toMatch(
    /Ana Peña: The Pag-IBIG number is missing. Ana Peña: The middle name has 31/,
  );
});

async function setUpTwoOffices() {
  const company = await setUpFiling(server, {}, '2026-06-20 09:00');
  const { hr, hire, office } = company;
  const cebu = await hr(officeApi.create, { ...office, name: 'Cebu' });
  await hire({ lastName: 'Abad', department: 'Sales' });
  const bello = await hire({ lastName: 'Bello', department: 'Sales', officeIds: [cebu.id], rate: 40_000_00 });
  const cruz = await hire({ lastName: 'Cruz', department: 'Plant', officeIds: [cebu.id], punchExempt: false });
  await cruz.enter('2026-06-01 08:20 in', '2026-06-01 18:30 out');
  await cruz.approve({ type: 'ot', dateFrom: '2026-06-01', timeFrom: '17:00', timeTo: '18:30' });
  await cruz.work('2026-06-03', '2026-06-15');
  const payslips = await company.run('2026-06-01');
  return { ...company, cebu, bello, payslips, payPeriodId: payslips[0].payPeriodId };
}

test('Xero and QuickBooks import the journal, with the company’s own accounts and its offices', async () => {
  const { office, file, changeSettings, payslips, payPeriodId } = await setUpTwoOffices();
  const { accountCodes, books } = await changeSettings({
    accountCodes: { wages: '0477' },
    books: { xeroTaxRate: 'No VAT', xeroOfficeCategory: 'Branch', accountNames: { wages: 'Payroll:Wages' } },
  });
  const locations = [office.name, 'Cebu'];
  const xero = { codes: Object.values(accountCodes), taxRates: ['No VAT'], tracking: { Branch: locations } };
  const costInCebu = sumOf(payslips.slice(1), ({ employerCost }) => employerCost);

  const forXero = await file('journal', { payPeriodId, format: 'xero' });
  const inCebu = importIntoXero(forXero, xero).filter((line) => line.TrackingOption1 === 'Cebu');
  expect(sumOf(inCebu, (line) => centavosIn(line['*Amount']))).toBe(costInCebu);
  expect(inCebu.filter((line) => line['*AccountCode'] === '0477')).toHaveLength(1);
  expect(() => importIntoXero(forXero, { ...xero, taxRates: ['Tax Exempt'] })).toThrow('Unknown tax rate');

  const lines = importIntoQuickBooks(await file('journal', { payPeriodId, format: 'quickbooks' }), {
    names: Object.values(books.accountNames),
    locations,
  }).filter(({ Location }) => Location === 'Cebu');
  expect(sumOf(lines, (line) => centavosIn(line['*Debits']))).toBe(costInCebu);
  expect(lines[0]['*AccountName']).toBe('Payroll:Wages');
});

test('a journal past Xero’s 300 lines comes in parts that each balance', async () => {
  const { hire, run, file, changeSettings } = await setUpFiling(server);
  const departments = Array.from({ length: 34 }, (_, index) => `Team ${index}`);
  for (const department of departments) await hire({ department });
  const payslips = await run('2026-06-01');
  const { accountCodes } = await changeSettings({ books: { tracksDepartments: true } });
  const xero = { codes: Object.values(accountCodes), taxRates: ['Tax Exempt'], tracking: { Department: departments } };
  const zip = await file('journal', { payPeriodId: payslips[0].payPeriodId, format: 'xero' });
  const parts = Object.values(unzipSync(zip.bytes)).map((bytes) => importIntoXero({ bytes }, xero));
  const netPayable = parts.flat().filter((line) => line['*AccountCode'] === accountCodes.netPayable);
  expect([parts.length, sumOf(netPayable, (line) => -centavosIn(line['*Amount']))]).toEqual([
    2,
    sumOf(payslips, ({ net }) => net),
  ]);
});

test('lists are limited to an office or department as it was then, and the register has hours', async () => {
  const { hr, appoint, office, cebu, bello, file, preview, payPeriodId } = await setUpTwoOffices();
  await hr(termApi.set, { id: bello.id, term: 'department', from: '2026-06-16', value: 'Plant' });
  const covered = { payPeriodId, start: '2026-06-01', end: '2026-06-15', month, year: 2026 };
  for (const report of ['register', 'payslips', 'time_records', 'attendance']) {
    const named = async (division) => [
      ...new Set((await textOf(await file(report, { ...covered, ...division }))).match(/Abad|Bello|Cruz/g)),
    ];
    expect(await named({ officeId: cebu.id }), report).toEqual(['Bello', 'Cruz']);
    expect(await named({ department: 'Sales' }), report).toEqual(['Abad', 'Bello']);
  }

  const register = await file('register', { payPeriodId, officeId: cebu.id, department: 'Plant' });
  const { titles, rows } = await tableOf(register);
  expect(`${register.fileName} ${titles[1]}`).toMatch(/Cebu, Plant\.xlsx .*Cebu, Plant/);
  expect(rows).toMatchObject([
    { 'Hours worked': 81.17, 'Overtime hours': 1.5, 'Hours absent': 8, 'Minutes late': 20, 'Undertime minutes': 0 },
  ]);

  for (const report of ['sss', 'pagibig', 'bir_1601c', 'bir_2316', 'alphalist', 'thirteenth_month', 'cash', 'journal'])
    for (const division of [{ officeId: cebu.id }, { department: 'Sales' }])
      expect((await refusalOf(preview(report, { ...covered, ...division }))).status, report).toBe(422);
  const manager = await appoint({ role: 'branch_manager', reach: 'offices', within: [office.id] });
  const elsewhere = manager.asStaff(reportApi.preview, { ...covered, report: 'attendance', officeId: cebu.id });
  expect((await refusalOf(elsewhere)).status).toBe(404);
});

const NAMES = ['陈伟明', '蔡鴻圖', '佐藤さくら', '김민준', 'محمد', 'कमल', 'สมชาย', 'Nguyễn', 'Иванова', 'ᜋᜇᜌ'];

test('names in any script print, on the letterhead’s pages and on BIR’s form', async () => {
  const { hire, run, file } = await setUpFiling(server);
  await hire({ lastName: NAMES.slice(0, 5).join(' '), firstName: NAMES.slice(5).join(' '), phone: '+63 917 123 4567' });
  const [{ payPeriodId }] = await run('2026-06-01');
  const [form] = await formsIn(await file('bir_2316', { year: 2026 }));
  // A character that its font lacks is drawn as an empty box, and can't be read back.
  for (const text of [form.entries, await textOf(await file('register', { payPeriodId, format: 'pdf' }))])
    expect([...NAMES.join('')].filter((character) => !text.includes(character))).toEqual([]);
  expect(form).toMatchObject({ inches: [8.5, 13], entries: expect.stringMatching(/^NOT FINAL .*09171234567/) });
});
