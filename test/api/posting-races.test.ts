import { and, eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { actingAs } from '@/dev/company/actors';
import { computeDraft, findPeriodId } from '@/dev/company/steps';
import { verifyBooks } from '@/server/cli/verify';
import { newId } from '@/server/db/columns';
import { employeeRates } from '@/server/db/schema/employees';
import { factChanges } from '@/server/db/schema/fact-changes';
import { messages } from '@/server/db/schema/messages';
import { payPositions } from '@/server/db/schema/pay-positions';
import { findHistory } from '@/server/features/employees/history';
import { FEWEST_PEOPLE_FOR_THREADS } from '@/server/features/payroll/run';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { termApi } from '@/shared/api/employments';
import { payGroupApi } from '@/shared/api/pay-groups';
import { payrollApi } from '@/shared/api/payroll';
import { payslipApi } from '@/shared/api/payslips';
import { refusalOf, serverForTests } from '@/test/support/api';
import { amountsOf, LOAN, SALARIED, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();

const countNotices = () => server.context.db.$count(messages, eq(messages.kind, 'payslip'));

async function quietly(work) {
  server.context.log.silent = true;
  return work().finally(() => (server.context.log.silent = false));
}

/** Waits until some of this database's connections are held up at such a statement, and gives them. */
const connectionsAt = (statement) =>
  vi.waitFor(
    async () => {
      const [waiting] = await server.context.db.execute(
        sql`select id from information_schema.processlist where db = database() and info like ${statement} and id <> connection_id()`,
      );
      expect(waiting).not.toEqual([]);
      return waiting;
    },
    { timeout: 30_000 },
  );

/** Runs `meanwhile` while a posting's threads wait to read a table that nothing else reads. */
async function whileThreadsRead(post, meanwhile) {
  let posting;
  await server.context.db.transaction(async (tx) => {
    await tx.execute(sql`lock tables opening_balances write`);
    posting = post();
    await connectionsAt('select%opening_balances%')
      .then(meanwhile)
      .finally(() => tx.execute(sql`unlock tables`));
  });
  return posting;
}

/** Runs `meanwhile` after a posting has read an employee's facts and before it has recorded anything for them. */
async function duringPosting(employeeId, post, meanwhile) {
  const { db } = server.context;
  const [{ id: employmentId }] = (await findHistory(db, employeeId)).employments;
  let posting;
  await db.transaction(async (tx) => {
    // MySQL lists a statement for a moment after it has answered, so this one must not read like the posting's.
    await tx.insert(payPositions).ignore().values({ employeeId, employmentId, payslipId: newId() });
    posting = post();
    await connectionsAt('insert into _pay_positions%');
    await meanwhile();
    // By its whole key, so that no lock is needed beyond the one that the posting waits for.
    await tx
      .delete(payPositions)
      .where(and(eq(payPositions.employeeId, employeeId), eq(payPositions.employmentId, employmentId)));
  });
  return posting;
}

test('three drafts use up no instalment', async () => {
  const { hr, hire, draft, post } = await setUpPayroll(server);
  const { id } = await (await hire(SALARIED)).add(deductionApi.create, LOAN);
  await draft('2026-06-01');
  await draft('2026-06-01');
  const period = await draft('2026-06-01');
  expect([(await hr(deductionApi.get, { id })).balance, await hr(loanApi.ledger, { id })]).toEqual([3000_00, []]);
  await post(period);
  expect((await hr(deductionApi.get, { id })).balance).toBe(2500_00);
});

test('a run pressed twice, and by two people, gives one payslip each', async () => {
  const { hr, hire, payGroup, stored } = await setUpPayroll(server);
  const [ana, second] = [await hire(SALARIED), await hire({ ...SALARIED, role: 'admin' })];
  const loan = await ana.add(deductionApi.create, LOAN);
  const pressers = [hr, hr, actingAs(server, second.id, 'admin')];
  const id = await findPeriodId(hr, payGroup.id, '2026-06-01');

  await Promise.all(pressers.map((call) => computeDraft(call, id)));
  const posts = await Promise.allSettled(pressers.map((call) => call(payrollApi.post, { id })));

  expect(posts.map(({ reason }) => reason?.code).sort()).toEqual(['already_posted', 'already_posted', undefined]);
  expect((await stored(id)).map(({ employeeId }) => employeeId)).toEqual([ana.id, second.id]);
  expect([await countNotices(), (await hr(deductionApi.get, { id: loan.id })).balance]).toEqual([2, 2500_00]);
});

test('a posting that fails at person 150 of 300 shows nobody anything, and the retry gives each a payslip', async () => {
  const { db } = server.context;
  const { hr, hire, hireMany, draft, post } = await setUpPayroll(server);
  const first = await hire(SALARIED);
  const loan = await first.add(deductionApi.create, LOAN);
  const rest = await hireMany(299);
  const id = await draft('2026-06-01');

  // The second failure comes after a whole batch of people has been written.
  for (const person of [150, 290]) {
    await db.execute(sql`alter table pay_positions add constraint stumble check (employee_id <> ${rest[person - 2]})`);
    const refusal = await quietly(() => refusalOf(post(id))).finally(() =>
      db.execute(sql`alter table pay_positions drop constraint stumble`),
    );
    expect(refusal.status).toBe(500);
    expect([
      (await first.call(payslipApi.mine, {})).total,
      await countNotices(),
      await hr(loanApi.ledger, { id: loan.id }),
    ]).toEqual([0, 0, []]);
  }

  expect(new Set((await post(id)).map(({ employeeId }) => employeeId)).size).toBe(300);
  expect([(await first.call(payslipApi.mine, {})).total, await countNotices()]).toEqual([1, 300]);
});

test.each([
  ['a punch', (ana) => ana.work('2026-06-02'), 800_00],
  [
    'an approval',
    (ana) => ana.approve({ type: 'ot', dateFrom: '2026-06-01', timeFrom: '17:00', timeTo: '19:00' }),
    250_00,
  ],
])('%s that races a posting is paid once, on the next payslip', async (_name, race, worth) => {
  const { hire, draft, post, run } = await setUpPayroll(server);
  const ana = await hire();
  await ana.enter('2026-06-01 08:00 in', '2026-06-01 19:00 out');
  const id = await draft('2026-06-01');

  const [raced] = await duringPosting(
    ana.id,
    () => post(id),
    () => race(ana),
  );

  expect(raced.gross).toBe(800_00);
  expect(amountsOf((await run('2026-06-16'))[0], 'adjustment')).toEqual([worth]);
  expect(await server.context.db.$count(factChanges, eq(factChanges.employeeId, ana.id))).toBe(0);
  expect((await run('2026-07-01'))[0].gross).toBe(0);
});

test('of two pay groups that post one person at once, the second is refused', async () => {
  const { hr, hire, draft, post, payGroup } = await setUpPayroll(server);
  const other = await hr(payGroupApi.create, { ...payGroup, name: 'Other' });
  const ana = await hire(SALARIED);
  await hr(termApi.set, { id: ana.id, term: 'payGroupId', from: '2026-06-08', value: other.id });
  const drafts = [await draft('2026-06-01'), await draft('2026-06-01', other.id)];
  let second;
  await duringPosting(
    ana.id,
    () => post(drafts[0]),
    async () => {
      second = refusalOf(post(drafts[1]));
      await connectionsAt('select%from _employments_%for update');
    },
  );
  expect((await second).code).toBe('posted_meanwhile');
  expect(await post(await draft('2026-06-01', other.id))).toMatchObject([
    { serial: 2, yearToDate: { gross: 15_000_00 } },
  ]);
});

test('someone who is moved to another group while theirs posts is paid for those days once', async () => {
  const { hr, hire, draft, post, run, payGroup } = await setUpPayroll(server);
  const other = await hr(payGroupApi.create, { ...payGroup, name: 'Other' });
  const ana = await hire(SALARIED);
  await run('2026-06-01');
  await run('2026-06-01', other.id);
  const id = await draft('2026-06-16');

  let first;
  let second;
  await server.context.db.transaction(async (tx) => {
    await tx.select().from(payPositions).where(eq(payPositions.employeeId, ana.id)).for('update');
    first = post(id);
    await connectionsAt('insert into _pay_positions%');
    await hr(termApi.set, { id: ana.id, term: 'payGroupId', from: '2026-06-16', value: other.id });
    second = refusalOf(post(await draft('2026-06-16', other.id)));
    await connectionsAt('update _payslips_ set _serial%');
  });

  expect(await first).toMatchObject([{ gross: 15_000_00 }]);
  expect(await second).toMatchObject({ status: 409, code: 'posted_meanwhile' });
  expect(await run('2026-06-16', other.id)).toEqual([]);
  expect(await run('2026-07-01', other.id)).toMatchObject([{ gross: 15_000_00, yearToDate: { gross: 45_000_00 } }]);
  await verifyBooks(server.context);
});

test('paying off a loan during a posting waits for it, so nothing is repaid twice', async () => {
  const { hr, hire, draft, post } = await setUpPayroll(server);
  const ana = await hire(SALARIED);
  const { id } = await ana.add(deductionApi.create, LOAN);
  const period = await draft('2026-06-01');
  let payment;
  await duringPosting(
    ana.id,
    () => post(period),
    async () => {
      payment = refusalOf(hr(loanApi.payEarly, { id, amount: 3000_00, paidOn: '2026-06-15' }));
      await hr(deductionApi.get, { id });
    },
  );
  expect((await payment).fields).toEqual({ amount: 'Only ₱2,500.00 is owed.' });
});

test('a bad record is named, hides nobody else’s result, and stops the posting until it is mended', async () => {
  const { db } = server.context;
  const { hr, hire, draft, post } = await setUpPayroll(server);
  const [, unrated, garbled] = [await hire(SALARIED), await hire(SALARIED), await hire(SALARIED), await hire(SALARIED)];
  const setRestDays = (text) =>
    db.execute(sql`update employee_schedules set rest_days = ${text} where employee_id = ${garbled.id}`);
  await db.delete(employeeRates).where(eq(employeeRates.employeeId, unrated.id));
  await setRestDays('["sat"');

  const id = await quietly(() => draft('2026-06-01'));
  expect(await hr(payrollApi.period, { id })).toMatchObject({
    payslips: 2,
    totals: { gross: 30_000_00 },
    failures: [{ employeeName: unrated.name, message: 'No rate of pay is set.' }, { employeeName: garbled.name }],
  });
  expect(await quietly(() => refusalOf(post(id)))).toMatchObject({
    code: 'bad_record',
    message: expect.stringContaining(unrated.name),
  });

  await unrated.change(SALARIED);
  await setRestDays('["sun"]');
  for (const { id: employeeId } of [unrated, garbled]) await hr(payrollApi.computeOne, { id, employeeId });
  expect(await hr(payrollApi.period, { id })).toMatchObject({ failures: [], totals: { gross: 60_000_00 } });
  expect(await post(id)).toHaveLength(4);
});

test('threads give a large company the same payslips, and one that fails posts nothing', async () => {
  const { db, payThreads } = server.context;
  const { hr, hire, hireMany, draft } = await setUpPayroll(server);
  const [unrated] = await hireMany(FEWEST_PEOPLE_FOR_THREADS);
  const ana = await hire();
  const loan = await ana.add(deductionApi.create, LOAN);
  await ana.work('2026-06-01', '2026-06-03');
  await db.delete(employeeRates).where(eq(employeeRates.employeeId, unrated));

  const id = await draft('2026-06-01');
  expect(payThreads.pool.completed).toBeGreaterThan(1);
  expect(await hr(payrollApi.period, { id })).toMatchObject({
    payslips: FEWEST_PEOPLE_FOR_THREADS,
    failures: [{ employeeId: unrated, message: 'No rate of pay is set.' }],
  });
  const [hers] = (await hr(payslipApi.list, { employeeId: ana.id })).rows;
  const onThread = await hr(payslipApi.get, hers);
  await hr(payrollApi.computeOne, { id, employeeId: ana.id });
  expect(onThread).toEqual({ ...(await hr(payslipApi.get, hers)), gross: 2400_00 });

  await db.insert(employeeRates).values({ employeeId: unrated, from: '2020-01-01', kind: 'daily', amount: 800_00 });
  await hr(payrollApi.computeOne, { id, employeeId: unrated });
  const refusalAfter = (mishap) =>
    quietly(() => whileThreadsRead(() => refusalOf(hr(payrollApi.post, { id })), mishap));
  const cutOff = await refusalAfter(([connection]) => db.execute(sql`kill ${connection.id}`));
  const died = await refusalAfter(() => Promise.all(payThreads.pool.threads.map((thread) => thread.terminate())));
  expect([cutOff.code, died.code, await countNotices()]).toEqual(['database_unavailable', 'server_fault', 0]);

  await hr(payrollApi.post, { id });
  expect([await countNotices(), (await hr(deductionApi.get, loan)).balance]).toEqual([
    FEWEST_PEOPLE_FOR_THREADS + 1,
    2500_00,
  ]);
});
