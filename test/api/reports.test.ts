import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { auditEntries } from '@/server/db/schema/audit';
import { deductionApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { fileSettingsApi } from '@/shared/api/file-settings';
import { leaveApi } from '@/shared/api/leave';
import { openingBalanceApi } from '@/shared/api/opening-balances';
import { payGroupApi } from '@/shared/api/pay-groups';
import { reportApi } from '@/shared/api/reports';
import { formatPeso } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { centavosIn, pagesOf, setUpFiling, tableOf } from '@/test/support/reports';

const server = serverForTests();

const JUNE = { start: '2026-06-01', end: '2026-06-30' };

test('a remittance list names the people of a pay group whose month is not posted', async () => {
  const { hr, hire, run, preview } = await setUpFiling(server);
  const { id: payGroupId } = await hr(payGroupApi.create, {
    name: 'Monthly',
    frequency: 'monthly',
    firstPeriodStart: '2026-06-01',
  });
  await hire();
  await hire({ payGroupId });
  await run('2026-06-01');
  await run('2026-06-16');
  for (const report of ['sss', 'sss_loan'])
    expect((await preview(report, { month: '2026-06' })).warnings).toEqual([
      'Left out, with no pay posted for this month: Ana Cruz 2',
    ]);
  await run('2026-06-01', payGroupId);
  expect(await preview('sss', { month: '2026-06' })).toMatchObject({ people: 2, warnings: [] });
});

test('what is missing or too wide stops the file, names the people, and is not logged as a download', async () => {
  const { hire, run, file, preview, changeSettings } = await setUpFiling(server);
  await hire({ payMethod: 'bpi', bankAccount: '0123456789' });
  await hire({ payMethod: 'bpi', tin: null, sss: null });
  await hire({ payMethod: 'bpi', bankAccount: '01234567890', middleName: 'x'.repeat(51) });
  const [{ payPeriodId }] = await run('2026-06-01');
  await changeSettings({ banks: { bpi: { companyCode: '12345', branchCode: '001' } } });

  expect(await refusalOf(file('bpi', { payPeriodId }))).toMatchObject({
    status: 409,
    message:
      'This file can’t be made yet. BPI settings: The funding account is missing. Ana Cruz 2: The account number is missing. Ana Cruz 3: The account number has 11 characters, and this file needs 10.',
  });
  expect((await refusalOf(file('bpi', { payPeriodId, format: 'bank_csv' }))).message).toMatch(
    /yet. Ana Cruz 2: The account number is missing.$/,
  );
  expect((await refusalOf(file('alphalist', { year: 2026 }))).message).toMatch(
    /Ana Cruz 2: The TIN is missing. Ana Cruz 3: The middle name has 51/,
  );
  expect(await preview('bpi', { payPeriodId })).toMatchObject({
    people: 3,
    obstacleCount: 3,
    payout: { batches: [{ madeAt: null }] },
  });
  expect(
    (await server.context.db.select().from(auditEntries)).filter(({ action }) => action.startsWith('Download')),
  ).toEqual([]);
  expect((await tableOf(await file('sss', { month: '2026-06' }))).rows.map((row) => row['SSS number'])).toEqual([
    '03-1234561-1',
    'Missing',
    '03-1234561-3',
  ]);
});

test('a draft gives only a register, which says Draft on every page, and where text stays text', async () => {
  const { hire, draft, file } = await setUpFiling(server);
  const ana = await hire({ employeeNo: '00042', lastName: '=SUM(A1)', firstName: 'Niño' });
  for (let index = 0; index < 17; index++)
    await hire({ lastName: 'Dimaculangan-Villaseñor de los Santos y Macapagal' });
  const payPeriodId = await draft('2026-06-01');

  for (const report of ['payslips', 'cash', 'bpi', 'journal'])
    expect((await refusalOf(file(report, { payPeriodId }))).code).toBe('not_posted');
  for (const report of ['sss', 'bir_1601c', 'bir_2316', 'thirteenth_month'])
    expect((await refusalOf(file(report, { month: '2026-06', year: 2026 }))).code).toBe('nothing_to_report');
  expect((await refusalOf(ana.call(reportApi.downloadMine, { report: 'payslips', payPeriodId }))).code).toBe(
    'not_posted',
  );

  const [xlsx, csv, pdf] = await Promise.all(
    ['xlsx', 'csv', 'pdf'].map((format) => file('register', { payPeriodId, format })),
  );
  const rowOfAna = async (sheet) => (await tableOf(sheet)).rows.find((row) => row['Employee no.'] === '00042');
  expect(await rowOfAna(xlsx)).toMatchObject({ Name: '=SUM(A1), Niño', Status: 'Draft', 'Gross pay': 15_000 });
  expect(await rowOfAna(csv)).toMatchObject({ Name: "'=SUM(A1), Niño", Status: 'Draft', 'Gross pay': '15000.00' });
  expect(Buffer.from(unzipSync(xlsx.bytes)['xl/worksheets/sheet1.xml']).toString()).toMatch(/<oddHeader>[^<]*Draft/);
  const pages = await pagesOf(pdf);
  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) expect(page).toMatch(/^Draft/);
});

test('HR arranges the bank CSV and sets the journal’s codes', async () => {
  const { hr, hire, run, file, changeSettings } = await setUpFiling(server);
  await hire({ lastName: 'Peña', payMethod: 'other_bank', bankAccount: '0007' });
  const [{ payPeriodId, net }] = await run('2026-06-01');
  const csvColumns = [
    { holds: 'account' },
    { holds: 'fixed', text: 'PHP' },
    { holds: 'amount' },
    { holds: 'creditDate' },
    { holds: 'lastName' },
  ];
  await changeSettings({ csvHeadings: false, csvColumns, accountCodes: { wages: '005-10' } });

  expect(String(Buffer.from((await file('other_bank', { payPeriodId, date: '2026-06-16' })).bytes))).toBe(
    `0007,PHP,${(net / 100).toFixed(2)},06/16/2026,Peña\r\n`,
  );
  expect((await tableOf(await file('journal', { payPeriodId }))).rows[0]).toMatchObject({
    'Account code': '005-10',
    Debit: 15_000,
  });
  expect((await refusalOf(changeSettings({ csvColumns: csvColumns.slice(1) }))).fields).toHaveProperty('csvColumns');
  expect((await refusalOf(hr(fileSettingsApi.update, { version: 1 }))).code).toBe('edited_meanwhile');
});

test('employees and leavers get only their own files, a 2316 only once released, and each download is logged', async () => {
  const { admin, hr, hire, run, file } = await setUpFiling(server, {}, '2026-07-02 09:00');
  const [ana, leaver] = [await hire({ lastName: 'Peña' }), await hire({ lastName: 'Lim', separatedOn: '2026-06-20' })];
  await ana.add(deductionApi.create, {
    name: 'Salary loan',
    principal: 4000_00,
    startDate: '2026-06-01',
    endDate: '2026-07-31',
  });
  await run('2026-06-01');
  const [{ payPeriodId, net }] = await run('2026-06-16');
  const own = async (person, report, choice) =>
    (await pagesOf(await person.call(reportApi.downloadMine, { report, ...choice }))).join();

  const payslip = await own(ana, 'payslips', { payPeriodId, employeeId: leaver.id });
  for (const text of [
    'Ana Peña',
    'Peña Trading, Inc.',
    'Tapat',
    `Net pay ${formatPeso(net)}`,
    '₱30,000.00 ₱2,450.00',
    'Salary loan ₱2,000.00',
  ])
    expect(payslip).toContain(text);
  expect(payslip).not.toContain('Lim');
  expect(await own(leaver, 'payslips', { payPeriodId })).toContain('Net pay, on hold');
  expect((await refusalOf(own(leaver, 'time_records', JUNE))).status).toBe(403);
  expect((await refusalOf(own(ana, 'register', { payPeriodId }))).status).toBe(422);
  expect((await refusalOf(ana.call(reportApi.download, { report: 'payslips', payPeriodId }))).status).toBe(403);

  const year = 2026;
  expect((await refusalOf(own(leaver, 'bir_2316', { year }))).code).toBe('not_released');
  expect((await refusalOf(hr(reportApi.releaseTaxForms, { year, employeeId: ana.id, released: true }))).code).toBe(
    'not_final',
  );
  await hr(reportApi.releaseTaxForms, { year, released: true });
  expect([await ana.call(reportApi.myTaxForms, {}), await leaver.call(reportApi.myTaxForms, {})]).toMatchObject([
    [],
    [{ year }],
  ]);
  expect(await own(leaver, 'bir_2316', { year })).toSatisfy(
    (text) => text.includes('Lim, Ana') && !text.includes('Peña, Ana'),
  );
  await hr(reportApi.releaseTaxForms, { year, released: false });
  expect((await refusalOf(own(leaver, 'bir_2316', { year }))).code).toBe('not_released');

  await file('register', { payPeriodId });
  const logged = (await server.context.db.select().from(auditEntries).orderBy(auditEntries.id)).filter(({ action }) =>
    action.startsWith('Download'),
  );
  expect(logged.map(({ actorId, subject }) => [actorId, subject])).toEqual([
    [ana.id, 'Payslips, Ana Peña, 16–30 Jun 2026'],
    [leaver.id, 'Payslips, Ana Lim, 16–30 Jun 2026'],
    [leaver.id, 'BIR 2316, Ana Lim, 2026'],
    [admin.id, 'Payroll register, Staff, 16–30 Jun 2026'],
  ]);
});

test('a payslip with many lines goes on to further pages, each under its owner’s name', async () => {
  const { hire, run, file } = await setUpFiling(server);
  const ana = await hire();
  const names = Array.from({ length: 45 }, (_, index) => `Allowance ${index + 1}`);
  for (const name of names)
    await ana.add(earningApi.create, {
      kind: 'other_comp',
      name,
      amount: 100_00,
      recurring: true,
      startDate: '2026-06-01',
    });
  const [{ payPeriodId }] = await run('2026-06-01');
  const pages = await pagesOf(await file('payslips', { payPeriodId }));
  expect(pages.map((page) => page.includes('Ana Cruz 1'))).toEqual([true, true]);
  expect(pages.join().match(/Allowance \d+(?= ₱100.00)/g)).toEqual(names);
});

test('time records and their summary show locked days as they were paid, and later days as they stand', async () => {
  const { hire, run, file, preview } = await setUpFiling(server, {}, '2026-06-17 07:00');
  const ana = await hire({ punchExempt: false });
  await ana.enter('2026-06-01 08:20 in', '2026-06-01 19:00 out');
  await ana.work('2026-06-03', '2026-06-15');
  await run('2026-06-01');
  await ana.work('2026-06-02');
  await ana.enter('2026-06-16 08:30 in', '2026-06-16 12:00 out', '2026-06-16 13:00 in');

  const dates = { ...JUNE, start: '2026-05-25' };
  const [page] = await pagesOf(await ana.call(reportApi.downloadMine, { report: 'time_records', ...dates }));
  for (const text of [
    'Mon, 1 Jun 08:00–17:00 08:20 19:00 460 20 120',
    'Tue, 2 Jun 08:00–17:00 Absent',
    'Tue, 16 Jun 08:00–17:00 08:30',
    'Employee’s signature',
  ])
    expect(page).toContain(text);
  expect(page).not.toMatch(/, 29 May|, 18 Jun/);
  expect((await tableOf(await file('attendance', { ...dates, format: 'xlsx' }))).rows).toMatchObject([
    {
      'Days worked': 11,
      'Days absent': 1,
      'Days with a missing punch': 1,
      'Times late': 2,
      'Minutes late': 50,
      'Overtime minutes': 120,
    },
  ]);
  expect((await preview('attendance', JUNE)).charts.map(({ bars }) => bars.map(({ value }) => value).join())).toEqual([
    '1,0,1',
    '1,0,0',
    '2,0,0',
  ]);
  expect((await pagesOf(await file('attendance', JUNE)))[0]).toMatch(/Late arrivals[^]*Total 11 1/);
  expect((await refusalOf(file('attendance', { start: '2020-01-01', end: JUNE.end }))).fields).toHaveProperty('end');
});

test('leave balances are those that the employee sees', async () => {
  const { hr, hire, file } = await setUpFiling(server);
  await hr(leaveApi.addStatutory, {});
  const ana = await hire();
  const seen = (await ana.call(leaveApi.myBalances, {})).filter(({ credits }) => credits);
  expect(
    (await tableOf(await file('leave_balances', {}))).rows
      .filter((row) => row['Employee no.'] === ana.employeeNo)
      .map((row) => [row.Leave, row.Available]),
  ).toEqual(seen.map(({ name, credits }) => [name, credits.available]));
});

test('after a start in mid-month, the month’s remittance and the year’s forms include what the old system paid', async () => {
  const { hire, run, preview } = await setUpFiling(server, { firstPeriodStart: '2026-06-16' });
  const [ana, gone] = [await hire(), await hire({ separatedOn: '2026-03-31' })];
  await ana.add(openingBalanceApi.set, {
    year: 2026,
    periods: 11,
    items: { taxableBasic: 165_000_00 },
    tax: 5000_00,
    month: { pay: 15_000_00, sss: 750_00 },
  });
  await gone.add(openingBalanceApi.set, { year: 2026, items: { taxableBasic: 90_000_00 } });
  const [{ tax }] = await run('2026-06-16');
  expect(await preview('sss', { month: '2026-06' })).toMatchObject({
    totals: [{ amount: 1500_00 }, { amount: 3030_00 }, { amount: 4530_00 }],
    warnings: [expect.stringContaining('₱750.00')],
  });
  expect(await preview('alphalist', { year: 2026 })).toMatchObject({
    people: 2,
    obstacles: [],
    totals: [{ amount: 270_000_00 }, { amount: 5000_00 + tax }],
  });
});

test('a month that a change of pay group left unsettled is remitted in full with the next', async () => {
  const { hr, hire, run, file } = await setUpFiling(server);
  const ana = await hire();
  await run('2026-06-01');
  const { id: payGroupId } = await hr(payGroupApi.create, {
    name: 'Monthly',
    frequency: 'monthly',
    firstPeriodStart: '2026-07-01',
  });
  await ana.change({ payGroupId });
  await run('2026-07-01', payGroupId);
  const [june, july] = await Promise.all(
    ['2026-06', '2026-07'].map(async (month) => (await tableOf(await file('philhealth', { month }))).total),
  );
  expect([june.Total, july['For the month before'], july.Total].map(centavosIn)).toEqual([750_00, 750_00, 2250_00]);
});
