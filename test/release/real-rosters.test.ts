import { readFileSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { actingAs } from '@/dev/company/actors';
import { runPayroll } from '@/dev/company/steps';
import { createScratchDatabase } from '@/dev/server/database';
import { startLocalServer } from '@/dev/server/local-server';
import { listRuleDifferences } from '@/server/cli/rule-differences';
import { verifyBooks } from '@/server/cli/verify';
import { employees } from '@/server/db/schema/employees';
import { payslipDetails, payslips } from '@/server/db/schema/payslips';
import { markFactsChanged } from '@/server/services/fact-changes';
import { employeeApi } from '@/shared/api/employees';
import { employmentApi } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payslipApi } from '@/shared/api/payslips';
import { reportApi } from '@/shared/api/reports';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { pagesOf } from '@/test/support/reports';
import { wrongSteps } from '@/test/support/workings';
import { restoreRelease } from './earlier-releases';

// Release 1.1.0 wrote this company and posted its June, on rosters that today's rules pay differently. Each person whose
// number ends in -WAITING also has a correction that was approved after posting. The tests run in order, a cutoff each.
const DUMP = readFileSync('test/fixtures/upgrades/real-rosters-1.1.0.sql.gz');

let database, server, hr, idOf;

beforeAll(async () => {
  database = await createScratchDatabase();
  await restoreRelease(database.url, '1.1.0', { dump: DUMP });
  server = await startLocalServer(database.url, { now: '2026-09-20T09:00:00+08:00' });
  const people = await server.context.db.select().from(employees);
  idOf = (number) => people.find(({ employeeNo }) => employeeNo === number).id;
  hr = actingAs(server, people.find(({ role }) => role === 'admin').id, 'admin');
});
afterAll(async () => {
  await server?.close();
  await database.drop();
});

/** Posts a cutoff, and gives its adjustments by employee number. */
async function adjustmentsOn(date) {
  const payPeriodId = await runPayroll(hr, (await hr(payGroupApi.list, {})).rows[0].id, date);
  const adjustments = {};
  const posted = await server.context.db
    .select({ employeeNo: employees.employeeNo, lines: payslipDetails.lines })
    .from(payslips)
    .innerJoin(payslipDetails, eq(payslipDetails.payslipId, payslips.id))
    .innerJoin(employees, eq(employees.id, payslips.employeeId))
    .where(eq(payslips.payPeriodId, payPeriodId));
  for (const { employeeNo, lines } of posted)
    for (const line of lines.filter(({ code }) => code === 'adjustment')) {
      expect(wrongSteps(line)).toEqual([]);
      adjustments[employeeNo] = (adjustments[employeeNo] ?? 0) + line.amount;
    }
  return adjustments;
}

test('the operator can list who would have been paid differently', async () => {
  const rows = (await listRuleDifferences(server.context)).trim().split('\r\n').slice(1);
  const differences = rows.map((row) => row.split(',')).filter(([number]) => !number.endsWith('-WAITING'));
  expect(Object.fromEntries(differences.map((cells) => [cells[0], cells[4]]))).toEqual({
    // ₱130 more for five hours on a rest day, and ₱500 less for approved hours that were spent at home.
    'CALLED-IN': '-370.00',
    COMPRESSED: '300.00',
    'PART-TIME': '347.50',
    ROTATING: '-128.98',
  });
});

const eventsOf = async (number, ...kinds) =>
  (await hr(employmentApi.timeline, { id: idOf(number) })).events
    .filter(({ kind }) => kinds.includes(kind))
    .map(({ date, kind, value }) => [date, value ?? kind]);

test('a promotion is dated from the first period that was paid under it', async () => {
  expect(await eventsOf('PROMOTED', 'overtimeExempt')).toEqual([['2026-06-16', true]]);
});

test('someone who was rehired gets their first employment back, with its final pay', async () => {
  expect(await eventsOf('REHIRED', 'hired', 'separated', 'rehired')).toEqual([
    ['2020-01-01', 'hired'],
    ['2026-06-10', 'separated'],
    ['2026-06-22', 'rehired'],
  ]);
  const [first, second] = (await hr(employmentApi.timeline, { id: idOf('REHIRED') })).employments;
  expect(first.finalPayPosted).toBe(true);
  expect((await hr(payslipApi.list, { employeeId: idOf('REHIRED') })).rows).toMatchObject([
    { kind: 'regular', employmentId: second.id },
    { kind: 'final', employmentId: first.id },
  ]);
});

test('a posted day stands as it was paid, unless it has been corrected', async () => {
  async function correctedDaysOf(number) {
    const { days } = await hr(timeRecordApi.ofEmployee, { id: idOf(number), period: '2026-06-01' });
    return days.filter(({ standsAsPosted }) => !standsAsPosted).map(({ date }) => date);
  }
  for (const number of ['CALLED-IN', 'COMPRESSED', 'PART-TIME', 'ROTATING']) {
    expect(await correctedDaysOf(number)).toEqual([]);
    expect(await correctedDaysOf(`${number}-WAITING`)).toHaveLength(1);
  }
});

test('the printed time record notes only what was corrected since posting', async () => {
  async function notesFor(number) {
    const june = { report: 'time_records', start: '2026-06-01', end: '2026-06-15' };
    const [page] = await pagesOf(await actingAs(server, idOf(number))(reportApi.downloadMine, june));
    return page.match(/Since posting/g) ?? [];
  }
  expect(await notesFor('ROTATING')).toEqual([]);
  expect(await notesFor('ROTATING-WAITING')).toHaveLength(1);
});

test('the first payroll pays the corrections that were waiting, as 1.1.0 would have, and nothing else', async () => {
  expect(await adjustmentsOn('2026-07-01')).toEqual({
    'ROTATING-WAITING': 285_71,
    'CALLED-IN-WAITING': 250_00,
    'PART-TIME-WAITING': 400_00,
    'COMPRESSED-WAITING': 375_00,
  });
});

test('a trip that 1.1.0 approved over a weekend still covers only its workdays', async () => {
  const { days } = await hr(timeRecordApi.ofEmployee, { id: idOf('CALLED-IN'), period: '2026-07-01' });
  expect(days.slice(2, 6).map(({ regularMin }) => regularMin)).toEqual([480, 0, 0, 480]);
});

test('a ticked minimum-wage box outlives a past raise, and pay at the minimum is exempt without one', async () => {
  const julyOf = async (number) => (await hr(payslipApi.list, { employeeId: idOf(number) })).rows[0];
  expect(await julyOf('TICKED')).toMatchObject({ end: '2026-07-15', gross: 11 * 720_00, taxable: 0 });
  expect(await julyOf('UNTICKED')).toMatchObject({ end: '2026-07-15', gross: 11 * 695_00, taxable: 0 });
  expect((await hr(employeeApi.get, { id: idOf('TICKED') })).minimumWageEarner).toBe(true);
  expect((await hr(employeeApi.get, { id: idOf('UNTICKED') })).minimumWageEarner).toBe(false);
});

test('looking at every posted period again makes no adjustment', async () => {
  await markFactsChanged(server.context.db, 'everyone', '2020-01-01');
  expect(await adjustmentsOn('2026-07-16')).toEqual({});
});

test('a later correction pays only what it adds', async () => {
  const overtime = { type: 'ot', dateFrom: '2026-06-01', reason: 'Found late', approved: true };
  await hr(requestApi.fileFor, { ...overtime, employeeId: idOf('CALLED-IN'), timeFrom: '17:00', timeTo: '19:00' });
  await hr(requestApi.fileFor, { ...overtime, employeeId: idOf('ROTATING'), timeFrom: '14:00', timeTo: '16:00' });
  expect(await adjustmentsOn('2026-08-01')).toEqual({ 'CALLED-IN': 250_00, ROTATING: 285_71 });
  await markFactsChanged(server.context.db, 'everyone', '2020-01-01');
  expect(await adjustmentsOn('2026-08-16')).toEqual({});
  expect(await verifyBooks(server.context)).toMatch(/are consistent/);
});
