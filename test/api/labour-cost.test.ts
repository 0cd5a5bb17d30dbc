import { sql } from 'drizzle-orm';
import { afterEach, expect, test } from 'vitest';
import { seededRandom } from '@/dev/random';
import { verifyBooks } from '@/server/cli/verify';
import { adjustmentApi } from '@/shared/api/adjustments';
import { earningApi } from '@/shared/api/earnings';
import { holidayApi } from '@/shared/api/holidays';
import { labourCostApi } from '@/shared/api/labour-costs';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { rosterApi } from '@/shared/api/roster';
import { datesIn } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { refusalOf, serverForTests } from '@/test/support/api';
import { centavosIn, setUpFiling, tableOf, textOf } from '@/test/support/reports';

const server = serverForTests();
afterEach(({ task }) => task.name.startsWith('verify') || verifyBooks(server.context));

const DAILY = { rateKind: 'daily', rate: 800_00, punchExempt: false };
const YEAR = { start: '2026-01-01', end: '2026-12-31' };

/** Makati, and a mall that the company guards for Ayala. */
async function setUp() {
  const company = await setUpFiling(server);
  const { hr, office, shift } = company;
  const mall = await hr(officeApi.create, { ...office, name: 'Mall', client: 'Ayala' });
  return {
    ...company,
    mall,
    roster: (id, officeId, ...dates) =>
      hr(rosterApi.set, { entries: dates.map((date) => ({ employeeId: id, date, shiftId: shift.id, officeId })) }),
    async costsOf([{ payPeriodId }]) {
      const { offices } = await hr(payrollApi.costs, { id: payPeriodId });
      return Object.fromEntries(
        offices.map((each) => [each.officeName, { ...each, pay: each.cost - each.employerShares }]),
      );
    },
  };
}

test('cost follows the days worked, in the run, the register, the journal and the report', async () => {
  const { hr, hire, run, file, mall, roster, costsOf } = await setUp();
  const ana = await hire(DAILY);
  await roster(ana.id, mall.id, '2026-06-01', '2026-06-02', '2026-06-03');
  await ana.work('2026-06-04', '2026-06-15');
  await ana.work('2026-06-01');
  await ana.enter('2026-06-02 08:00 in', '2026-06-02 19:00 out');
  await ana.approve({ type: 'ot', dateFrom: '2026-06-02', timeFrom: '17:00', timeTo: '19:00' });
  const posted = await run('2026-06-01');
  const [{ id, payPeriodId, employerCost }] = posted;

  const costs = await costsOf(posted);
  expect(costs).toMatchObject({
    Makati: { pay: 8 * 800_00, workedMin: 8 * 480, overtimeMin: 0, absenceMin: 0, client: null },
    Mall: { pay: 1850_00, overtimePay: 250_00, overtimeMin: 120, absenceMin: 480, absencePay: 800_00, client: 'Ayala' },
  });
  expect(costs.Makati.cost + costs.Mall.cost).toBe(employerCost);
  expect((await hr(payslipApi.get, { id })).officeCosts).toHaveLength(2);

  const journal = await tableOf(await file('journal', { payPeriodId }));
  expect(journal.total.Debit).toBe(journal.total.Credit);
  const atMall = journal.rows.filter((row) => row.Office === 'Mall' && row.Client === 'Ayala');
  expect(sumOf(atMall, (row) => centavosIn(row.Debit))).toBe(costs.Mall.cost);
  const [line] = (await tableOf(await file('register', { payPeriodId }))).rows;
  expect([line.Office, line['Cost by office']]).toEqual(['Makati', expect.stringMatching(/^Makati ₱.* · Mall ₱/)]);
  expect(await textOf(await file('register', { payPeriodId, format: 'pdf' }))).toContain('Mall Ayala');

  expect((await hr(labourCostApi.summary, YEAR)).clients).toMatchObject([{ client: null }, { client: 'Ayala' }]);
  const people = (narrower) => hr(labourCostApi.people, { ...YEAR, ...narrower }).then(({ rows }) => rows);
  expect(await people({ client: 'Ayala' })).toMatchObject([{ employeeId: ana.id, cost: costs.Mall.cost }]);
  expect(await people({ without: 'client', figure: 'overtimeMin' })).toEqual([]);
  for (const by of ['office', 'client', 'month', 'person'])
    expect(centavosIn((await tableOf(await file('labour_cost', { ...YEAR, by }))).total['Labour cost'])).toBe(
      employerCost,
    );
});

test('posted costs stand, and a correction costs the office of its own day in the next run', async () => {
  const { hire, run, mall, roster, costsOf } = await setUp();
  const ana = await hire(DAILY);
  await roster(ana.id, mall.id, '2026-06-01');
  await ana.work('2026-06-02', '2026-06-30');
  const first = await run('2026-06-01');
  const asPosted = await costsOf(first);

  await ana.work('2026-06-01');
  await roster(ana.id, mall.id, '2026-06-02');
  expect(await costsOf(await run('2026-06-16'))).toMatchObject({
    Makati: { pay: 10 * 800_00, workedMin: 10 * 480 },
    Mall: { pay: 2 * 800_00, workedMin: 2 * 480, absenceMin: -480 },
  });
  expect(await costsOf(first)).toEqual(asPosted);
});

test('a 13th month follows the year’s cost, and an off-cycle run the last cutoff’s', async () => {
  const { hire, run, runSpecial, mall, roster, costsOf } = await setUp();
  const ana = await hire({ ...DAILY, hiredOn: '2026-06-01' });
  const weekdays = ['16', '17', '18', '19', '22', '23', '24', '25', '26', '29', '30'];
  await roster(ana.id, mall.id, ...weekdays.map((day) => `2026-06-${day}`));
  await ana.work('2026-06-01', '2026-06-30');
  await run('2026-06-01');
  await run('2026-06-16');

  await ana.add(adjustmentApi.create, { part: 'taxable', amount: 500_00, reason: 'Left out' });
  expect(await costsOf(await runSpecial('off_cycle', '2026-07-02'))).toEqual({
    Mall: expect.objectContaining({ cost: 500_00 }),
  });
  const { Makati, Mall } = await costsOf(await runSpecial('thirteenth_month', '2026-07-03'));
  expect(Makati.cost / Mall.cost).toBeCloseTo(1, 1);
});

test('cost stays with the client that it was for, unless the name is corrected', async () => {
  const { hr, hire, run, mall } = await setUp();
  await hire({ officeIds: [mall.id] });
  const clients = async () => (await hr(labourCostApi.summary, YEAR)).clients.map(({ client }) => client).sort();
  await run('2026-06-01');
  const handedOver = await hr(officeApi.update, { ...mall, client: 'Robinsom' });
  await run('2026-06-16');
  expect(await clients()).toEqual(['Ayala', 'Robinsom']);
  await hr(officeApi.update, { ...handedOver, client: 'Robinsons', correctsClient: true });
  expect(await clients()).toEqual(['Ayala', 'Robinsons']);
});

test('the report holds only the posted runs of the reader’s pay groups', async () => {
  const { hr, hire, appoint, run, draft, payGroup } = await setUp();
  const executives = await hr(payGroupApi.create, { ...payGroup, name: 'Executives' });
  const ana = await hire();
  await hire({ payGroupId: executives.id });
  const [{ employerCost }] = await run('2026-06-01');
  const [hidden] = await run('2026-06-01', executives.id);
  const drafted = await draft('2026-06-16');
  const { asStaff } = await appoint({ role: 'accountant', reach: 'payGroups', within: [payGroup.id] });

  expect((await asStaff(labourCostApi.summary, YEAR)).total.cost).toBe(employerCost);
  expect((await asStaff(labourCostApi.people, YEAR)).rows).toMatchObject([{ employeeId: ana.id, cost: employerCost }]);
  for (const payPeriodId of [hidden.payPeriodId, drafted])
    expect((await refusalOf(asStaff(labourCostApi.people, { ...YEAR, payPeriodId }))).status).toBe(404);
});

test('a company with one office meets no cost centre', async () => {
  const { hr, hire, run, file } = await setUpFiling(server);
  await hire();
  const [{ payPeriodId }] = await run('2026-06-01');
  expect((await hr(payrollApi.costs, { id: payPeriodId })).offices).toEqual([]);
  for (const report of ['register', 'journal', 'labour_cost'])
    expect(await textOf(await file(report, { payPeriodId, ...YEAR }))).not.toMatch(/office|client/i);
});

test('whoever works wherever, each office’s costs add up to the run and to its journal', async () => {
  const { hr, hire, run, file, office, mall, roster, costsOf } = await setUp();
  const random = seededRandom(59);
  const sites = [office, mall, await hr(officeApi.create, { ...office, name: 'Port' })];
  await hr(holidayApi.create, { name: 'Independence Day', date: '2026-06-12', type: 'regular' });
  const someDays = (start, end) => datesIn({ start, end }).filter(() => random.between(0, 2) > 0);
  const people = [];
  for (const [rateKind, least] of [
    ['daily', 700_00],
    ['monthly', 20_000_00],
    ['hourly', 95_00],
    ['monthly', 50_000_00],
  ])
    people.push(await hire({ ...DAILY, rateKind, rate: Number(least) + random.between(1, 9999) }));

  async function scatter(person, start, end) {
    for (const site of sites) await roster(person.id, site.id, start, ...someDays(start, end).slice(1, 5));
  }
  for (const person of people) {
    const allowance = { kind: 'other_comp', name: 'Load', recurring: true, startDate: '2026-06-01' };
    await person.add(earningApi.create, { ...allowance, amount: random.between(1, 99_999) });
    await scatter(person, '2026-06-08', '2026-06-15');
    await person.enter(
      ...someDays('2026-06-02', '2026-06-30').flatMap((date) => [
        `${date} 08:${random.between(10, 59)} in`,
        `${date} ${random.between(15, 23)}:${random.between(10, 59)} out`,
      ]),
    );
  }
  for (const start of ['2026-06-01', '2026-06-16']) {
    const posted = await run(start);
    const costs = Object.values(await costsOf(posted));
    expect(sumOf(costs, ({ cost }) => cost)).toBe(sumOf(posted, ({ employerCost }) => employerCost));
    const { rows } = await tableOf(await file('journal', { payPeriodId: posted[0].payPeriodId }));
    for (const { officeName, cost } of costs) {
      const own = rows.filter((row) => row.Office === officeName);
      expect(sumOf(own, (row) => centavosIn(row.Debit) - centavosIn(row.Credit))).toBe(cost);
    }
    if (start === '2026-06-01')
      for (const person of people) {
        await person.work('2026-06-01');
        await scatter(person, '2026-06-02', '2026-06-10');
        await scatter(person, '2026-06-16', '2026-06-30');
      }
  }
});

test('verify finds costs that don’t add up', async () => {
  const { hire, run } = await setUp();
  await hire();
  await run('2026-06-01');
  await server.context.db.execute(sql`update labour_costs set cost = cost + 1`);
  await expect(verifyBooks(server.context)).rejects.toThrow('costs its offices more or less than it costs');
});
