import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { importApi } from '@/shared/api/imports';
import { leaveApi, leaveTypeApi } from '@/shared/api/leave';
import { leaveCashApi } from '@/shared/api/leave-cash';
import { serverForTests } from '@/test/support/api';
import { previewOf, problemsOf } from '@/test/support/imports';
import { setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();
const FILE = readFileSync('test/fixtures/imports/leave.csv', 'utf8');

async function setUp() {
  const { hr, hire } = await setUpPayroll(server, {}, '2026-06-10 09:00');
  const maria = await hire({ employeeNo: '00123', firstName: 'María', lastName: 'Peña' });
  const juan = await hire({ employeeNo: '00124', firstName: 'Juan', lastName: 'Dela Cruz' });
  const add = (name, fields = {}) => hr(leaveTypeApi.create, { name, grant: 'yearly', days: 15, ...fields });
  const vacation = await add('Vacation leave', { convertible: true, carryOverDays: 5 });
  await add('Sick leave');
  /** Sick leave, then vacation leave. */
  const balancesOf = async ({ id }) => (await hr(leaveApi.balances, { id })).map(({ credits }) => credits.balance);
  return { hr, maria, juan, add, vacation, balancesOf };
}

test('balances are set as of their date, and importing again corrects them', async () => {
  const { hr, maria, juan, vacation, balancesOf } = await setUp();
  await maria.approve({ type: 'leave', leaveTypeId: vacation.id, dateFrom: '2026-06-08' });
  expect((await previewOf(hr, 'leave', FILE)).changes.rows).toContainEqual({
    row: 2,
    subject: 'María Peña',
    detail: 'Vacation leave · 15 → 7.5 days on 31 May 2026 · 6.5 today',
  });
  expect(await importFile(hr, 'leave', FILE)).toEqual({ 'Balances changed': 4, Unchanged: 0 });
  expect(await importFile(hr, 'leave', FILE)).toEqual({ 'Balances changed': 0, Unchanged: 4 });
  expect(await balancesOf(maria)).toEqual([4, 6.5]);
  expect(await balancesOf(juan)).toEqual([0, 12.25]);

  const rowForEachType = 'Employee number;Leave type;Balance (days)\n123;VL;9,5\n124;sick;2 ½ days';
  await importFile(hr, 'leave', rowForEachType, { date: '2026-04-30' });
  expect(await balancesOf(juan)).toEqual([2.5, 12.25]);
  expect(await maria.call(leaveApi.myLedger, { leaveTypeId: vacation.id })).toMatchObject([
    { kind: 'grant' },
    { kind: 'import', date: '2026-04-30', balance: 9.5 },
    { kind: 'use', balance: 8.5 },
  ]);
});

test('imported days that last year could not carry over wait for HR', async () => {
  const { hr, maria } = await setUp();
  await importFile(hr, 'leave', 'Employee number,VL\n00123,12', { date: '2025-12-31' });
  expect((await hr(leaveCashApi.expired, {})).rows).toMatchObject([{ id: maria.id, days: 7 }]);
  await importFile(hr, 'leave', 'Employee number,VL\n00123,5', { date: '2025-12-31' });
  expect(await hr(leaveCashApi.waiting, {})).toEqual({ due: 0, expired: 0 });
});

test('the template has the company’s own types, and a file’s faults are named', async () => {
  const { hr, maria, add } = await setUp();
  await add('Solo parent leave', { employeeIds: [maria.id] });
  const { bytes } = await hr(importApi.template, { kind: 'leave', format: 'csv' });
  const template = Buffer.from(bytes).toString();
  expect(template).toContain('Employee number,Employee name,Sick leave,Solo parent leave,Vacation leave,As of');
  const rows = ['123,,lots,,,2026-05-31', '123,,1,,,2026-07-01', '124,,1,7,,2026-05-31', '124,,2,,,2026-05-31'];
  expect(await problemsOf(hr, 'leave', template + rows.join('\r\n'))).toEqual([
    '2 Sick leave: Write a number of days, such as 7.5.',
    '3 As of: Choose today or an earlier day.',
    '4 Solo parent leave: Solo parent leave is limited to other people.',
    '5 Employee number: Row 4 has this too.',
  ]);
  expect(await problemsOf(hr, 'leave', 'Employee number,VL\n123,1\n124,1')).toEqual([
    expect.stringContaining('Choose above the day'),
  ]);
});
