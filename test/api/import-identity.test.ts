import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { employees } from '@/server/db/schema/employees';
import { deductionApi } from '@/shared/api/deductions';
import { employeeApi } from '@/shared/api/employees';
import { deletionApi } from '@/shared/api/privacy';
import { serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';
import { previewOf, problemsOf } from '@/test/support/imports';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();
const MARIA = { firstName: 'Maria', lastName: 'Santos', birthDate: '1990-03-04', tin: '200100001' };
const masterlist = (...rows) => ['ID,First name,Last name,Email,Birth date,TIN,Hired', ...rows].join('\n');

async function setUp() {
  const company = await setUpCompany(server);
  const { id } = await company.hire(MARIA);
  return { ...company, mariaId: id, maria: () => company.hr(employeeApi.get, { id }) };
}

test('no row and no answer hands a record to someone else', async () => {
  const { hr, hire, maria } = await setUp();
  await hire({ firstName: 'Ben', lastName: 'Go', email: null });
  const before = await maria();
  const answers = { 'person-2': 'rename', 'spelling-2': 'rename' };
  for (const [file, problem] of [
    [masterlist('E1,Liza,Reyes,liza@example.test,,,2026-05-04'), /is Maria Santos, but this row names “Liza Reyes”/],
    [masterlist('E1,Liza,Reyes,,1990-03-04,200100001,'), /names “Liza Reyes”/],
    [masterlist('E1,Maria,Reyes,reyes@example.test,,,'), /names “Maria Reyes”/],
    [masterlist('E1,Liza,Santos,,,,2026-05-04'), /names “Liza Santos”/],
    [masterlist('E1,Maria,Santos,other@example.test,1999-09-19,,'), /namesake.*Birth date, E-mail/],
    [masterlist('E1,M.,Santos,other@example.test,,,'), /differs in: E-mail/],
    ['ID,Email\nE1,liza@example.test', /must have their first and last name/],
    ['ID,Surname,Email\nE2,Go,liza@example.test', /must have their first and last name/],
    ['ID,Bank,Account no\nE1,BDO,001234567890', /must have their first and last name/],
    ['ID,TIN\nE1,300100009', /must have their first and last name/],
  ]) {
    expect(await problemsOf(hr, 'employees', file, { answers })).toEqual([expect.stringMatching(problem)]);
    await expect(importFile(hr, 'employees', file, { answers })).rejects.toMatchObject({ code: 'has_problems' });
  }
  expect(await maria()).toEqual(before);
});

test('a short form keeps the stored name, and a new surname needs HR’s word for that row', async () => {
  const { hr, maria } = await setUp();
  await importFile(hr, 'employees', 'ID,Name,Position\nE1,"SANTOS, M.",Clerk');
  expect(await maria()).toMatchObject({ name: 'Maria Santos', position: 'Clerk' });

  const married = masterlist('E1,Maria,Reyes,,1990-03-04,,');
  expect(await problemsOf(hr, 'employees', married, { answers: { person: 'rename' } })).toEqual([
    expect.stringContaining('Is it the same person?'),
  ]);
  await importFile(hr, 'employees', married, { answers: { 'person-2': 'rename' } });
  expect(await maria()).toMatchObject({ name: 'Maria Reyes', email: 'e1@example.test' });
});

test('a fuller list adds what a record lacks', async () => {
  const { hr, hire } = await setUp();
  const { id } = await hire({ firstName: 'José', lastName: 'Peña', email: null });
  await importFile(hr, 'employees', 'ID,Surname,First name,Middle name,Email\nE2,PENA,JOSE,Lim,jose@example.test');
  expect(await hr(employeeApi.get, { id })).toMatchObject({
    name: 'José Peña',
    middleName: 'Lim',
    email: 'jose@example.test',
  });
});

test('every other file stops at a number whose holder shares only part of the row’s name', async () => {
  const { hr, hire } = await setUp();
  await hire({ firstName: 'Maria', lastName: 'Reyes' });
  const loan = ['Principal,Start,End', '6000,2026-06-01,2026-08-31'];
  const problemsWith = (kind, [headers, cells], nameHeaders, name) =>
    problemsOf(hr, kind, `ID,${nameHeaders},${headers}\nE1,${name},${cells}`, { answers: { 'person-2': 'keep' } });
  for (const [kind, columns] of Object.entries({
    loans: loan,
    earnings: ['Kind,Amount,Date', 'Bonus,500,2026-06-01'],
    balances: ['Year,Taxable pay', '2026,1000'],
    leave: ['As of', '2026-05-31'],
    register: ['Net pay', '9000'],
  }))
    for (const name of [
      ['Name', '"REYES, MARIA"'],
      ['Surname,Given name', 'Reyes,Maria'],
    ])
      expect(await problemsWith(kind, columns, ...name)).toContainEqual(
        expect.stringContaining('Number E1 is Maria Santos, but this row names Maria Reyes (E2)'),
      );

  const loanOf = (name) => `ID,Name,${loan[0]}\nE1,${name},${loan[1]}`;
  for (const name of ['Ma. Santoz', 'Santos']) expect(await problemsOf(hr, 'loans', loanOf(name))).toEqual([]);
  for (const name of ['Maria', 'Maria Lim'])
    expect(await problemsOf(hr, 'loans', loanOf(name))).toEqual([expect.stringContaining('Is it the same person?')]);
  await importFile(hr, 'loans', loanOf('Maria Lim'), { answers: { 'person-2': 'keep' } });
  expect((await hr(deductionApi.list, {})).rows).toMatchObject([{ employeeName: 'Maria Santos' }]);
});

test('a second record for one person is questioned in a file and on the form', async () => {
  const { hr, admin } = await setUp();
  const file = masterlist(
    'N1,MARIA,SANTOS,,1990-03-04,200-100-001-000,2026-05-04',
    'N2,Ben,Go,,1991-01-21,,2026-05-04',
    'N3,Ben,Go,,1991-01-21,,2026-05-04',
    'N4,Maria,Santos,,1999-09-19,,2026-05-04',
  );
  expect(await problemsOf(hr, 'employees', file)).toEqual([
    expect.stringMatching(/^2 .*Maria Santos \(E1\)/),
    expect.stringMatching(/^4 .*row 3/),
  ]);
  const answers = { 'duplicate-2': 'skip', 'duplicate-4': 'skip' };
  expect(await importFile(hr, 'employees', file, { answers })).toMatchObject({ 'New people': 2 });

  const { lastLook } = await carefulCaller(server, admin.id);
  const { asked } = await lastLook(employeeApi.create, { ...MARIA, employeeNo: 'N9', hiredOn: '2026-05-04' });
  expect(asked).toEqual([expect.stringContaining('Maria Santos (E1)')]);
});

test('a birth date that the form refuses is a problem', async () => {
  const { hr } = await setUp();
  expect(await problemsOf(hr, 'employees', masterlist('N1,Ben,Go,,2031-01-21,,2026-05-04'))).toEqual([
    expect.stringMatching(/^2 Birth date/),
  ]);
});

test('erased details don’t come back, under the old number or a new one', async () => {
  const { hr, maria, mariaId } = await setUp();
  await hr(deletionApi.grant, { id: (await hr(deletionApi.record, { employeeId: mariaId })).id });
  const listing = (number) =>
    `ID,Name,Email,Mobile,Address,Position,Hired\n${number},Maria Santos,e1@example.test,09171234567,Pasig,Clerk,2020-01-01`;
  expect((await previewOf(hr, 'employees', listing('E1'))).leftOut.rows).toMatchObject([
    { row: 2, message: expect.stringContaining('stay empty: E-mail, Mobile number, Address') },
  ]);
  await importFile(hr, 'employees', listing('E1'));
  expect(await maria()).toMatchObject({ email: null, phone: null, address: null, position: 'Clerk' });
  await expect(importFile(hr, 'employees', listing('N1'))).rejects.toMatchObject({ code: 'has_problems' });
  expect(await server.context.db.$count(employees)).toBe(2);
});
