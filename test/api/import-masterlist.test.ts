import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { Workbook } from 'exceljs';
import { expect, test } from 'vitest';
import { importFile, sampleMasterlist, uploadFile } from '@/dev/company/files';
import { stringify } from 'csv-stringify/sync';
import { auditEntries } from '@/server/db/schema/audit';
import { employeeRates, employees } from '@/server/db/schema/employees';
import { importParts, terminalNumbers } from '@/server/db/schema/imports';
import { eraseOldFiles } from '@/server/features/imports/files';
import { importJob } from '@/server/features/imports/pipeline';
import { employeeApi, rateApi } from '@/shared/api/employees';
import { importApi, importChoices } from '@/shared/api/imports';
import { officeApi } from '@/shared/api/offices';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { previewOf, problemsOf } from '@/test/support/imports';

const server = serverForTests();
const MASTERLIST = readFileSync('test/fixtures/imports/masterlist.csv', 'utf8');

async function setUp() {
  const company = await setUpCompany(server);
  return {
    ...company,
    db: server.context.db,
    defaults: { officeId: company.office.id, shiftId: company.shift.id, payGroupId: company.payGroup.id },
  };
}

test('a row for someone taken out of their pay group needs a group only with a new rate', async () => {
  const { hr, hire } = await setUp();
  const { employeeNo } = await hr(employeeApi.update, { ...(await hire()), payGroupId: null });
  const fileWith = (rate) => `Employee number,Position,Daily rate\n${employeeNo},Clerk,${rate}`;
  expect(await problemsOf(hr, 'employees', fileWith(800))).toEqual([]);
  expect(await problemsOf(hr, 'employees', fileWith(900))).toEqual([expect.stringContaining('Choose the pay group')]);
});

test('a failed import leaves nothing, the corrected file goes in, and a second time adds nothing', async () => {
  const { hr, db, defaults } = await setUp();
  expect(
    await refusalOf(importFile(hr, 'employees', MASTERLIST.replace('121000000023', '1.21E+11'), defaults)),
  ).toMatchObject({ code: 'has_problems', details: { rows: [{ row: 3, column: 'Pag-IBIG #' }] } });
  expect(await db.$count(employees)).toBe(1);

  const twiceAtOnce = await Promise.all([1, 2].map(() => importFile(hr, 'employees', MASTERLIST, defaults)));
  expect(twiceAtOnce.map((counts) => [counts['New people'], counts.Unchanged]).sort()).toEqual([
    [0, 3],
    [3, 0],
  ]);
  const { id } = (await hr(employeeApi.list, { search: '00123' })).rows[0];
  expect(await hr(employeeApi.get, { id })).toMatchObject({
    name: 'María Luisa Peña',
    sss: '0341234567',
    officeIds: [defaults.officeId],
    shiftId: defaults.shiftId,
    payGroupId: defaults.payGroupId,
    restDays: ['sat', 'sun'],
    role: 'employee',
  });
  expect(await hr(rateApi.list, { id })).toEqual([{ from: '2020-01-06', kind: 'daily', amount: 69550 }]);
});

test('an import that breaks off part-way leaves nothing, and its retry saves once', async () => {
  const { hr, db, admin, defaults } = await setUp();
  const input = {
    id: await uploadFile(hr, 'employees', stringify(sampleMasterlist(510))),
    kind: 'employees',
    choices: importChoices.parse(defaults),
    actorId: admin.id,
  };
  const stored = () =>
    Promise.all([employees, employeeRates, terminalNumbers, importParts].map((table) => db.$count(table)));
  await expect(
    importJob.run(server.context, input, async ({ done }) => done && Promise.reject(new Error('Power cut'))),
  ).rejects.toThrow('Power cut');
  expect(await stored()).toEqual([1, 0, 0, 1]);
  for (let attempt = 0; attempt < 2; attempt++)
    expect(await importJob.run(server.context, input, async () => {})).toContainEqual({
      label: 'New people',
      count: 510,
    });
  expect(await stored()).toEqual([511, 510, 510, 0]);
});

test.each(['csv', 'xlsx'])('export as %s and then import changes nothing', async (format) => {
  const { hr, db, hire, office, defaults } = await setUp();
  await importFile(hr, 'employees', MASTERLIST, defaults);
  const cebu = await hr(officeApi.create, { name: 'Cebu, North', ...MAKATI, radiusM: 100, allowsBrowser: false });
  const { id } = await hire({
    employeeNo: '123',
    position: '=SUM(A1)',
    phone: '+63 917 000 0000',
    address: '12 "Rizal" St,\nPasig  City',
    officeIds: [cebu.id, office.id],
    restDays: [],
    payMethod: 'bdo',
    bankAccount: '001234567890',
    separatedOn: '2026-07-01',
    leavingReason: 'retired',
  });
  await hr(terminalNumberApi.match, { officeId: cebu.id, matches: [{ terminalNo: '9', employeeId: id }] });
  const before = await db.select().from(employees).orderBy(employees.id);

  const { bytes, fileName } = await hr(importApi.exportMasterlist, { format });
  expect(fileName).toBe(`Masterlist 2026-06-01.${format}`);
  expect((await previewOf(hr, 'employees', bytes)).layout.columns.filter(({ field }) => !field)).toEqual([]);
  expect(await importFile(hr, 'employees', bytes, defaults)).toEqual({ 'New people': 0, Changed: 0, Unchanged: 5 });
  expect(await db.select().from(employees).orderBy(employees.id)).toEqual(before);
});

test('a change is previewed, dated and audited, and blank or worn cells erase nothing', async () => {
  const { hr, db, hire } = await setUp();
  const { id } = await hire({
    employeeNo: '00123',
    lastName: 'Peña',
    middleName: 'Reyes',
    sss: '0341234567',
    payMethod: 'bdo',
    bankAccount: '001234567890',
  });
  const file = 'ID,Name,Email,SSS,Account No,Rate,Role,Status\n123,"PEÑA, ANA R.",,,1234567890,850,admin,Active';
  expect((await previewOf(hr, 'employees', file)).changes.rows).toEqual([
    { row: 2, subject: 'Ana Peña (00123)', detail: 'Rate: ₱800.00 → ₱850.00' },
  ]);
  expect(await problemsOf(hr, 'employees', 'ID,Rate\n123,850\n00123,900')).toEqual(['3 ID: Row 2 has this too.']);
  await importFile(hr, 'employees', file, { date: '2026-06-16' });
  expect(await hr(employeeApi.get, { id })).toMatchObject({
    employeeNo: '00123',
    middleName: 'Reyes',
    email: 'e1@example.test',
    sss: '0341234567',
    bankAccount: '001234567890',
    role: 'employee',
  });
  expect((await hr(rateApi.list, { id })).map(({ from, amount }) => [from, amount])).toEqual([
    ['2020-01-01', 80000],
    ['2026-06-16', 85000],
  ]);
  expect(
    (await db.select().from(auditEntries).orderBy(auditEntries.id)).filter(
      ({ action }) => action === 'Import masterlist',
    ),
  ).toMatchObject([
    { employeeId: id, change: { before: { rate: 80000 }, after: { rate: 85000 } } },
    { subject: 'file.csv', change: { after: { Changed: 1 } } },
  ]);
  expect(await importFile(hr, 'employees', file, { date: '2026-06-16' })).toMatchObject({ Changed: 0 });
});

test('someone whose bank account or address a file changes is told at the old address', async () => {
  const { hr, hire } = await setUp();
  const ana = await hire({ payMethod: 'bpi', bankAccount: '1111222233' });
  await importFile(
    hr,
    'employees',
    `Employee number,First name,Last name,E-mail,Account number\n${ana.employeeNo},Ana,Cruz 1,new@example.test,9999888877`,
    {},
  );
  expect((await server.inbox.take(ana.email, 'bank account')).text).toContain('ending in 8877');
  expect((await server.inbox.take(ana.email, 'e-mail address')).text).toContain('new@example.test');
});

test('the first administrator takes their own row, and no file can lock them out', async () => {
  const { hr, admin, defaults } = await setUp();
  await importFile(hr, 'employees', 'ID,Email,Hired,Monthly rate\nE9,HR@example.test,2019-05-20,40000', defaults);
  expect(await hr(employeeApi.get, { id: admin.id })).toMatchObject({
    employeeNo: 'E9',
    role: 'admin',
    rate: 4000000,
    payGroupId: defaults.payGroupId,
  });
  expect(
    await problemsOf(hr, 'employees', 'ID,Name,Email,Last day\nE9,Helen Ramos,other@example.test,2026-05-01'),
  ).toEqual([
    expect.stringMatching(/^2 Email: .*lock them out/),
    expect.stringMatching(/^2 Last day: .*lock them out/),
  ]);
});

test('rows are checked against the company, and a missing column is named once', async () => {
  const { hr, hire, defaults } = await setUp();
  const { id } = await hire();
  await hr(terminalNumberApi.match, { officeId: defaults.officeId, matches: [{ terminalNo: '5', employeeId: id }] });
  const rows = [
    'A,Ana Go,e1@example.test,,,800',
    'B,Ben Go,,Davao,,800',
    'C,Cy Go,,makati,005,800',
    'D,Di Go,,,,25000',
  ];
  expect(
    await problemsOf(
      hr,
      'employees',
      ['ID,Name,Email,Branch,Bio ID,Rate,Hired', ...rows.map((row) => `${row},2026-01-05`)].join('\n'),
      { ...defaults, rateKind: 'daily' },
    ),
  ).toEqual([
    '2 Email: Ana Cruz 1 (E1) has this address.',
    expect.stringMatching(/^3 Branch: There is no office called “Davao”/),
    '4 Bio ID: Ana Cruz 1 has this number at the same office.',
    expect.stringMatching(/^5 Rate: ₱25,000.00 doesn’t look like a daily rate/),
  ]);
  expect(await problemsOf(hr, 'employees', 'ID,Name,Rate\nA,Ana Go,800\nB,Ben Go,800', defaults)).toEqual([
    expect.stringContaining('daily or monthly'),
    expect.stringContaining('“Hire date”'),
  ]);
});

test('two people can swap biometric IDs', async () => {
  const { hr, hire } = await setUp();
  await hire();
  await hire();
  await importFile(hr, 'employees', 'ID,Biometric ID\nE1,1\nE2,2');
  await importFile(hr, 'employees', 'ID,Biometric ID\nE1,2\nE2,1');
  expect((await hr(terminalNumberApi.list, {})).rows.map((row) => `${row.terminalNo} ${row.employeeName}`)).toEqual([
    '1 Ana Cruz 2',
    '2 Ana Cruz 1',
  ]);
});

test('numbers are read as their cells show them, and amounts as they are', async () => {
  const { hr, db, defaults } = await setUp();
  const book = new Workbook();
  book.addWorksheet('Notes').addRow([102]);
  const sheet = book.addWorksheet('R&D');
  sheet.addRow(['ID', 'Name', 'Hired', 'Monthly rate', 'SSS', 'Bank', 'Account no']);
  for (const [number, name, numberFormat] of [
    [102, 'Go, Ben', '0000'],
    [7, 'Uy, Cora', '"EMP-"000'],
  ]) {
    const row = sheet.addRow([number, name, new Date('2026-01-05'), 25000.5, 341234000 + number, 'BDO', 1234567890]);
    [numberFormat, '@', 'mm/dd/yyyy', '#,##0', '00\\-0000000\\-0', '@', '0000-0000-0000'].forEach(
      (numFmt, index) => (row.getCell(index + 1).numFmt = numFmt),
    );
  }
  await importFile(hr, 'employees', Buffer.from(await book.xlsx.writeBuffer()), defaults);
  const [ben, , cora] = await db.select().from(employees).orderBy(employees.employeeNo);
  expect(ben).toMatchObject({ employeeNo: '0102', sss: '0341234102', bankAccount: '001234567890' });
  expect(await hr(employeeApi.get, { id: cora.id })).toMatchObject({
    employeeNo: 'EMP-007',
    rate: 25_000_50,
    hiredOn: '2026-01-05',
  });
});

test('account numbers with no bank wait for one', async () => {
  const { hr, hire, db } = await setUp();
  await hire({ lastName: 'Cruz', payMethod: 'bpi', bankAccount: '1111222233' });
  const file =
    'ID,Name,Hired,ATM NO.\nE1,Ana Cruz,,1111222233\nN1,Ben Go,2026-01-05,001234567890\nN2,Cy Uy,2026-01-05,';
  expect(await problemsOf(hr, 'employees', file)).toEqual([expect.stringContaining('Which bank')]);
  await importFile(hr, 'employees', file, { answers: { bank: 'bdo' } });
  const [, ...people] = await db.select().from(employees).orderBy(employees.employeeNo);
  expect(people.map(({ payMethod }) => payMethod)).toEqual(['bpi', 'bdo', 'cash']);
});

async function workbookWith(address, declaredBytes = undefined) {
  const book = new Workbook();
  book.addWorksheet('People').getCell(address).value = 'ID';
  const bytes = Buffer.from(await book.xlsx.writeBuffer());
  if (declaredBytes) bytes.writeUInt32LE(declaredBytes, bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
  return bytes;
}

test.each([
  ['empty', () => '', 422, /empty/],
  ['an .xls that is cut off', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, /damaged/],
  ['past the size limit', () => Buffer.alloc(11 * 1024 * 1024, 'a'), 413, /larger than 10 MB/],
  ['a workbook that unpacks to gigabytes', () => workbookWith('A1', 3e9), 413, /unpacks to more than 80 MB/],
  ['a workbook that understates its size', () => workbookWith('A1', 10), 422, /damaged/],
  ['a workbook with a cell in a far corner', () => workbookWith('XFD90000'), 413, /25,000 rows or 200 columns/],
  ['a workbook that is cut off', async () => (await workbookWith('A1')).subarray(0, 900), 422, /damaged/],
])('a file that is %s is refused on upload', async (_name, make, status, message) => {
  const { hr } = await setUp();
  expect(await refusalOf(uploadFile(hr, 'employees', await make()))).toMatchObject({
    status,
    message: expect.stringMatching(message),
  });
});

test('an upload is sealed, closed to employees, and erased after two hours', async () => {
  const { hr, db, hire } = await setUp();
  const id = await uploadFile(hr, 'employees', MASTERLIST);
  const [[[onDisk]], [opened]] = await Promise.all([
    db.execute(sql`select bytes from import_parts`),
    db.select().from(importParts),
  ]);
  expect(onDisk.bytes.includes(opened.bytes.subarray(0, 16))).toBe(false);
  const { call } = await hire();
  expect(await refusalOf(call(importApi.preview, { id }))).toMatchObject({ status: 403 });
  expect(await refusalOf(call(importApi.exportMasterlist, {}))).toMatchObject({ status: 403, code: 'forbidden' });

  server.clock.set(manila('2026-06-01 10:00'));
  expect(await refusalOf(hr(importApi.preview, { id }))).toMatchObject({ code: 'file_gone' });
  await eraseOldFiles.run(server.context);
  expect(await db.$count(importParts)).toBe(0);
});

test('a file’s rate can’t be dated before the one in force', async () => {
  const { hr, hire } = await setUp();
  const { id } = await hire();
  await hr(rateApi.set, { id, from: '2026-04-01', kind: 'daily', amount: 120_000 });
  expect(await problemsOf(hr, 'employees', 'ID,Daily rate\nE1,840', { date: '2026-01-01' })).toEqual([
    expect.stringMatching(/^2 Daily rate: Their rate last changed on 1 Apr 2026/),
  ]);
});

test('a future hire whom a file starts sooner on a new rate keeps that rate', async () => {
  const { hr, hire } = await setUp();
  const { id } = await hire({ hiredOn: '2026-08-01' });
  await importFile(hr, 'employees', 'ID,Hire date,Daily rate\nE1,2026-07-01,900');
  expect(await hr(rateApi.list, { id })).toEqual([{ from: '2026-07-01', kind: 'daily', amount: 90_000 }]);
});

test('an upload keeps a name in any script', async () => {
  const { hr } = await setUp();
  const fileName = 'Parañaque 名簿.xlsx';
  const { id } = await hr(importApi.upload, { kind: 'employees', fileName }, new Blob([MASTERLIST]));
  expect(await hr(importApi.preview, { id })).toMatchObject({ fileName });
});
