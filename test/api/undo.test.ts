import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { actingAs } from '@/dev/company/actors';
import { importFile } from '@/dev/company/files';
import { verifyBooks } from '@/server/cli/verify';
import { unseal } from '@/server/db/data-key';
import { undoParts } from '@/server/db/schema/undo';
import { expireUndoRecords } from '@/server/features/undo/expiry';
import { auditApi } from '@/shared/api/audit';
import { deductionApi, loanApi } from '@/shared/api/deductions';
import { earningApi } from '@/shared/api/earnings';
import { employeeApi, rateApi } from '@/shared/api/employees';
import { leaveTypeApi } from '@/shared/api/leave';
import { officeApi } from '@/shared/api/offices';
import { payGroupApi } from '@/shared/api/pay-groups';
import { deletionApi } from '@/shared/api/privacy';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { undoApi } from '@/shared/api/undo';
import { wageRaiseApi } from '@/shared/api/wage-raises';
import { workforceApi } from '@/shared/api/workforce';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, manila } from '@/test/support/company';
import { problemsOf } from '@/test/support/imports';
import { amountsOf, LOAN, SALARIED, setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';
import { everyRow } from '@/test/support/rows';

const server = serverForTests();

/** What tells of a change or follows from one, and is no part of it. */
const TRACES =
  /^(audit_entries|data_keys|undo_|import_|jobs|messages|sessions|rate_counts|idempotency_keys|fact_|attendance_summaries|pay_periods|payslip|labour_costs|replaced_drafts|pay_changes|run_events)/;

/** A version only rises. Each save seals a TIN anew, and writes a loan's opening line anew. */
const comparable = (row) => ({
  ...row,
  version: 0,
  ...(row.tin && { tin: String(unseal(row.tin)) }),
  ...(row.source === 'opening' && { id: '' }),
});

async function records() {
  const tables = Object.entries(await everyRow(server.context.db)).filter(([name]) => !TRACES.test(name));
  return Object.fromEntries(tables.map(([name, rows]) => [name, (rows as object[]).map(comparable)]));
}

async function setUp() {
  const company = await setUpPayroll(server, {}, '2026-06-19 09:00');
  const { hr, hire, office, shift, payGroup, draft, stored } = company;
  const ana = await hire({ employeeNo: '1', lastName: 'Cruz', rate: 600_00, position: 'Clerk', tin: '111222333' });
  const ben = await hire({ employeeNo: '2', firstName: 'Ben', lastName: 'Uy', ...SALARIED });
  const matches = [ana, ben].map(({ id, employeeNo }) => ({ employeeId: id, terminalNo: employeeNo }));
  await hr(terminalNumberApi.match, { officeId: office.id, matches });
  await ana.work('2026-06-08', '2026-06-11');
  const choices = {
    officeId: office.id,
    shiftId: shift.id,
    payGroupId: payGroup.id,
    rateKind: 'daily',
    answers: { correction: 'correct' },
    date: '2026-06-01',
    start: '2026-06-01',
    end: '2026-06-15',
  } as const;
  const lastChange = async () => (await hr(auditApi.list, {})).rows.find(({ undoId }) => undoId).undoId;
  return {
    ...company,
    ana,
    ben,
    both: { only: [ana.id, ben.id], count: 2 },
    lastChange,
    async bring(kind, ...lines) {
      expect(await problemsOf(hr, kind, lines.join('\n'), choices)).toEqual([]);
      await importFile(hr, kind, lines.join('\n'), choices);
      return lastChange();
    },
    find: async (search) => (await hr(employeeApi.list, { search })).rows[0],
    blockedIn: async (id) =>
      (await hr(undoApi.plan, { id })).blocked.rows.map((row) => `${row.employeeName}: ${row.reason}`),
    undoThePart: async (id) => hr(undoApi.undo, { id, leaveOut: (await hr(undoApi.plan, { id })).leaveOut }),
    payroll: async (date = '2026-06-01') =>
      (await stored(await draft(date))).map(({ id, payslipId, ...payslip }) => payslip),
  };
}

const tap = (number, time, key) => `${number}\t2026-06-${time}:00\t1\t${key}\t1\t0`;
const TWO_DAYS = [tap(1, '01 08:00', 0), tap(1, '01 17:00', 1), tap(1, '02 08:00', 0), tap(1, '02 17:00', 1)];
const NEW_PEOPLE = 'Employee no,First name,Last name,Date hired,Rate,Email';
const LOANS = 'Employee no,Principal,Start,End';
const restFirst = (shift) => [
  { shiftId: null, days: 2 },
  { shiftId: shift.id, days: 5 },
];
const RAISE = { raisePercent: 10, effectiveFrom: '2026-06-01' };

/** Each sets the scene, and gives the change. */
const CHANGES = {
  'a masterlist that adds and changes people':
    async ({ bring }) =>
    () =>
      bring(
        'employees',
        `${NEW_PEOPLE},Department,TIN,Terminal no`,
        '1,Ana,Cruz,2019-03-01,900,,Plant,,2',
        '2,Ben,Uy,,,ben@example.test,,999888777,1',
        '3,Cora,Lim,2026-06-01,800,cora@example.test,Plant,,3',
      ),
  'a masterlist that rehires one and separates another': async ({ bring, hire }) => {
    await hire({ employeeNo: '3', firstName: 'Cora', lastName: 'Lim', punchExempt: true, separatedOn: '2025-01-31' });
    return () =>
      bring(
        'employees',
        `${NEW_PEOPLE},Date separated`,
        '3,Cora,Lim,2026-06-01,900,,2026-12-31',
        '2,Ben,Uy,,,,2026-06-10',
      );
  },
  'opening balances, new and replaced': async ({ bring }) => {
    await bring('balances', 'Employee no,Year,Taxable pay', '1,2026,50000');
    return () => bring('balances', 'Employee no,Year,Taxable pay', '1,2026,60000', '2,2026,150000');
  },
  'leave balances, new and replaced': async ({ hr, bring }) => {
    await hr(leaveTypeApi.create, { name: 'Vacation leave', paid: true, grant: 'yearly', days: 10 });
    await bring('leave', 'Employee no,Vacation leave', '1,4.5');
    return () => bring('leave', 'Employee no,Vacation leave', '1,7', '2,3');
  },
  'loans, new and corrected': async ({ bring }) => {
    await bring('loans', `${LOANS},Balance`, '1,6000,2026-03-01,2026-08-31,3000');
    return () =>
      bring('loans', `${LOANS},Balance`, '1,6000,2026-03-01,2026-08-31,200', '2,3000,2026-05-01,2026-08-31,2000');
  },
  'one-off earnings':
    async ({ bring }) =>
    () =>
      bring('earnings', 'Employee no,Kind,Amount', '1,Bonus,500', '2,Bonus,700'),
  'a terminal log':
    async ({ bring }) =>
    () =>
      bring('punches', ...TWO_DAYS),
  'a bulk change of everything': async ({ hr, ana, both }) => {
    await hr(rateApi.set, { id: ana.id, from: '2026-06-10', kind: 'daily', amount: 700_00 });
    const shift = await hr(shiftApi.create, { name: 'Early', start: '06:00', end: '15:00' });
    const office = await hr(officeApi.create, { name: 'Pasig', ...MAKATI, radiusM: 100, allowsBrowser: true });
    const group = await hr(payGroupApi.create, {
      name: 'Plant',
      frequency: 'semi_monthly',
      firstPeriodStart: '2026-06-01',
    });
    return () =>
      hr(workforceApi.change, {
        people: both,
        ...RAISE,
        shiftId: shift.id,
        officeIds: [office.id],
        payGroupId: group.id,
      });
  },
  'a raise to the minimum wage': async ({ hr, office }) => {
    await hr(officeApi.update, { ...office, wageTier: 'highest' });
    return () => hr(wageRaiseApi.give, { count: 1 });
  },
  'a copy of last week’s roster': async ({ hr, ana }) => {
    const entries = ['2026-06-01', '2026-06-09'].map((date) => ({
      employeeId: ana.id,
      date,
      shiftId: null,
      restDay: true,
    }));
    await hr(rosterApi.set, { entries });
    return () => hr(rosterApi.copyLastWeek, { week: '2026-06-08' });
  },
  'a rotation': async ({ hr, ana, ben, shift }) => {
    await hr(rosterApi.set, { entries: [{ employeeId: ana.id, date: '2026-06-08', shiftId: null, restDay: true }] });
    const steps = [
      { shiftId: shift.id, days: 2 },
      { shiftId: null, days: 1 },
    ];
    return () =>
      hr(rosterApi.rotate, { employeeIds: [ana.id, ben.id], from: '2026-06-08', until: '2026-07-31', steps });
  },
};

test.each(Object.keys(CHANGES))('undoing %s leaves the records and the next payroll as they were', async (name) => {
  const company = await setUp();
  const { hr, admin, payroll, lastChange } = company;
  const app = await carefulCaller(server, admin.id);
  const change = await CHANGES[name](company);
  const payBefore = await payroll();
  const before = await records();
  const netOf = (payslips) => payslips.map(({ net }) => net);

  await change();
  const netChanged = netOf(await payroll());
  expect(await records()).not.toEqual(before);
  const id = await lastChange();
  expect(await hr(undoApi.plan, { id })).toMatchObject({ refusal: null, blocked: { rows: [] } });
  await app.save(undoApi.undo, { id }, (await app.preview(undoApi.undo, { id })).token);
  expect(await records()).toEqual(before);
  expect(await verifyBooks(server.context)).toMatch(/consistent/);
  expect(await payroll()).toEqual(payBefore);
  expect(await refusalOf(hr(undoApi.undo, { id }))).toMatchObject({ code: 'already_undone' });

  await change();
  expect(await lastChange()).not.toBe(id);
  expect(netOf(await payroll())).toEqual(netChanged);
});

describe('what was edited since', () => {
  test('is never overwritten, and the rest is undone only by someone who saw who is left out', async () => {
    const { hr, hire, ana, ben, blockedIn, undoThePart } = await setUp();
    const cora = await hire({ firstName: 'Cora' });
    const ratesOf = async ({ id }) => (await hr(rateApi.list, { id })).map(({ amount }) => amount);
    const { undoId: id } = await hr(workforceApi.change, {
      people: { only: [ana.id, ben.id, cora.id], count: 3 },
      ...RAISE,
    });
    await hr(rateApi.set, { id: ana.id, from: '2026-06-01', kind: 'daily', amount: 750_00 });
    const { leaveOut } = await hr(undoApi.plan, { id });
    await hr(rateApi.set, { id: ben.id, from: '2026-08-01', kind: 'monthly', amount: 40_000_00 });
    for (const seen of [undefined, leaveOut])
      expect(await refusalOf(hr(undoApi.undo, { id, leaveOut: seen }))).toMatchObject({ code: 'only_part' });
    expect(await blockedIn(id)).toEqual([
      'Ana Cruz: Their rate has been changed since.',
      'Ben Uy: Their rates have been changed since.',
    ]);

    expect(await undoThePart(id)).toEqual({ done: 1, leftOut: 2 });
    expect(await ratesOf(ana)).toEqual([600_00, 750_00]);
    expect(await ratesOf(cora)).toEqual([800_00]);
    await hr(rateApi.remove, { id: ben.id, from: '2026-08-01' });
    expect(await undoThePart(id)).toEqual({ done: 1, leftOut: 1 });
    expect(await ratesOf(ben)).toEqual([30_000_00]);
    expect(await refusalOf(undoThePart(id))).toMatchObject({ code: 'all_blocked' });
  });

  test('stands in the way only where the change set the same field or day', async () => {
    const { hr, ana, ben, shift, bring, blockedIn, undoThePart } = await setUp();
    const id = await bring('employees', 'Employee no,Position', '1,Cashier', '2,Driver');
    const opened = await ana.change({ address: 'Pasig' });
    await ben.change({ position: 'Manager' });
    expect(await blockedIn(id)).toEqual(['Ben Uy: Their employment term has been changed since.']);
    await undoThePart(id);
    expect(await hr(employeeApi.get, { id: ana.id })).toMatchObject({ position: 'Clerk', address: 'Pasig' });
    expect((await refusalOf(hr(employeeApi.update, opened))).status).toBe(409);

    const rest = { employeeIds: [ana.id, ben.id], from: '2026-07-01', until: '2026-07-02', steps: restFirst(shift) };
    const { undoId } = await hr(rosterApi.rotate, rest);
    const day = { shiftId: shift.id, restDay: false };
    await hr(rosterApi.set, {
      entries: [
        { ...day, employeeId: ana.id, date: '2026-07-02' },
        { ...day, employeeId: ben.id, date: '2026-07-03' },
      ],
    });
    expect(await blockedIn(undoId)).toEqual(['Ana Cruz: Their roster for 2 Jul 2026 has been changed since.']);
  });

  test('includes an address, a terminal number or a shift that can no longer be given back', async () => {
    const { hr, hire, office, shift, ana, bring, blockedIn } = await setUp();
    const id = await bring(
      'employees',
      'Employee no,First name,Last name,Email,Terminal no',
      '1,Ana,Cruz,new@example.test,',
      '2,Ben,Uy,,9',
    );
    const cora = await hire({ firstName: 'Cora', lastName: 'Lim', email: ana.email });
    await hr(terminalNumberApi.match, { officeId: office.id, matches: [{ employeeId: cora.id, terminalNo: '2' }] });
    expect(await blockedIn(id)).toEqual([
      'Ana Cruz: Cora Lim has their earlier e-mail address now.',
      'Ben Uy: Cora Lim has their earlier terminal number now.',
    ]);

    const date = '2026-07-01';
    const early = await hr(shiftApi.create, { name: 'Early', start: '06:00', end: '15:00' });
    await hr(rosterApi.set, { entries: [{ employeeId: ana.id, date, shiftId: early.id, restDay: false }] });
    const { undoId } = await hr(rosterApi.rotate, {
      employeeIds: [ana.id],
      from: date,
      until: date,
      steps: restFirst(shift),
    });
    await hr(shiftApi.remove, early);
    expect(await blockedIn(undoId)).toEqual(['Ana Cruz: The shift that they had before has been deleted.']);
  });
});

test('an imported person stays once they have punched or been paid, and the others go with their access', async () => {
  const { hr, run, ana, bring, find, blockedIn, undoThePart } = await setUp();
  const id = await bring(
    'employees',
    NEW_PEOPLE,
    '1,Ana,Cruz,,,stranger@example.test',
    '3,Cora,Lim,2026-06-01,800,',
    '4,Dan,Go,2026-06-17,800,',
    '5,Eva,Sy,2026-06-17,800,eva@example.test',
    '6,Fe,Yu,2026-06-17,800,',
    '7,Gil,Ong,2026-06-17,800,',
  );
  const [cora, dan, eva] = await Promise.all(['Cora', 'Dan', 'Eva'].map(find));
  await hr(earningApi.create, {
    employeeId: cora.id,
    kind: 'bonus',
    name: 'Bonus',
    amount: 5000_00,
    recurring: false,
    startDate: '2026-06-05',
  });
  await run('2026-06-01');
  await hr(punchApi.enter, {
    employeeId: dan.id,
    reason: 'Logbook',
    punches: [{ type: 'in', at: manila('2026-06-18 08:00').toISOString() }],
  });
  const loans = await bring('loans', LOANS, '6,3000,2026-07-01,2026-08-31');
  await hr(rateApi.set, { id: (await find('Gil')).id, from: '2026-08-01', kind: 'daily', amount: 900_00 });
  await hr(workforceApi.invite, { people: { only: [eva.id], count: 1 } });
  const signedIn = await Promise.all([eva, ana].map((person) => carefulCaller(server, person.id, 'mobile')));
  for (const { send } of signedIn) expect(await send({}, loanApi.mine, {})).toEqual([]);

  expect(await blockedIn(id)).toEqual([
    'Cora Lim: They have been paid since.',
    'Dan Go: They have punched since.',
    'Fe Yu: They have been given a loan or deduction since.',
    'Gil Ong: Their details or terms have been changed since.',
  ]);
  await hr(undoApi.undo, { id: loans });
  expect((await hr(undoApi.plan, { id })).steps).toEqual([
    'Removes 2 new people',
    'Puts back 1 earlier employee record',
  ]);
  expect(await undoThePart(id)).toEqual({ done: 3, leftOut: 3 });
  for (const { send } of signedIn) expect((await refusalOf(send({}, loanApi.mine, {}))).status).toBe(401);
  expect((await records()).devices).toEqual([]);
  expect(await actingAs(server, ana.id)(loanApi.mine, {})).toEqual([]);
});

test('a loan or an earning stays once a posted payslip has taken it', async () => {
  const { run, bring, blockedIn } = await setUp();
  const loans = await bring('loans', LOANS, '1,3000,2026-07-01,2026-08-31', '2,3000,2026-06-01,2026-08-31');
  const earnings = await bring(
    'earnings',
    'Employee no,Kind,Amount,Date',
    '1,Bonus,500,2026-06-05',
    '2,Bonus,700,2026-06-20',
  );
  await run('2026-06-01');
  expect(await blockedIn(loans)).toEqual(['Ben Uy: A posted payslip has taken an instalment of “Company loan”.']);
  expect(await blockedIn(earnings)).toEqual(['Ana Cruz: A posted payslip has paid “Bonus”.']);
});

test('a leave balance stays once leave is filed against it', async () => {
  const { hr, ana, bring, blockedIn } = await setUp();
  const type = await hr(leaveTypeApi.create, { name: 'Vacation leave', paid: true, grant: 'yearly', days: 1 });
  const id = await bring('leave', 'Employee no,Vacation leave', '1,7', '2,3');
  await ana.approve({ type: 'leave', leaveTypeId: type.id, dateFrom: '2026-07-01', dateTo: '2026-07-03' });
  expect(await blockedIn(id)).toEqual(['Ana Cruz: Leave has been filed or approved against this balance since.']);
});

test.each([
  ['punches', -1200_00, ({ bring }) => bring('punches', ...TWO_DAYS)],
  ['a raise', -240_00, ({ hr, ana }) => hr(workforceApi.change, { people: { only: [ana.id], count: 1 }, ...RAISE })],
  [
    'a rest day',
    -180_00,
    ({ hr, ana, shift }) =>
      hr(rosterApi.rotate, { employeeIds: [ana.id], from: '2026-06-08', until: '2026-06-08', steps: restFirst(shift) }),
  ],
])('undoing %s in a posted period adjusts the next payslip, as the preview says', async (_name, amount, change) => {
  const company = await setUp();
  const { hr, admin, ana, run, stored, payroll, lastChange } = company;
  await change(company);
  const id = await lastChange();
  const posted = await run('2026-06-01');
  await ana.work('2026-06-16', '2026-06-18');
  const { effect } = await (await carefulCaller(server, admin.id)).preview(undoApi.undo, { id });
  expect(effect.posted).toBe(amount);
  await hr(undoApi.undo, { id });
  expect(await stored(posted[0].payPeriodId)).toEqual(posted);
  expect((await payroll('2026-06-16'))[0].gross).toBe(1800_00 + amount);
  expect(await verifyBooks(server.context)).toMatch(/consistent/);
});

test('undoing a terminal log leaves another log’s punches, and one that HR voided', async () => {
  const { hr, bring } = await setUp();
  const fromTerminal = async () => (await records()).punches.filter((punch) => punch['source'] === 'terminal');
  const id = await bring('punches', TWO_DAYS[0], TWO_DAYS[3]);
  await hr(punchReviewApi.void, { id: (await fromTerminal())[0]['id'], reason: 'Not hers' });
  await bring('punches', TWO_DAYS[1], TWO_DAYS[2]);
  expect((await hr(undoApi.plan, { id })).steps).toEqual(['Removes 1 punch']);
  await hr(undoApi.undo, { id });
  expect(await fromTerminal()).toMatchObject([{ status: 'voided' }, { status: 'accepted' }, { status: 'accepted' }]);
});

describe('an early payment', () => {
  const pay = (hr, { id }, amount) => hr(loanApi.payEarly, { id, amount, paidOn: '2026-06-10' });

  test('is reversed once, with the arrears that it cleared, however many press Undo', async () => {
    const { hr, ben, run, payroll } = await setUp();
    await run('2026-06-01');
    const loan = await ben.add(deductionApi.create, LOAN);
    const payBefore = await payroll('2026-06-16');
    const before = await records();
    const { undoId: id } = await pay(hr, loan, 3000_00);
    const presses = await Promise.allSettled([1, 2, 3].map(() => hr(undoApi.undo, { id })));
    expect(presses.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    expect(await hr(loanApi.ledger, loan)).toMatchObject([
      { source: 'early', amount: 3000_00 },
      { source: 'reversal', amount: -3000_00 },
    ]);
    expect({ ...(await records()), loan_payments: [] }).toEqual(before);
    expect(amountsOf(payBefore[1], 'loan').reduce((sum, each) => sum + each)).toBe(1000_00);
    expect(await payroll('2026-06-16')).toEqual(payBefore);
    expect(await verifyBooks(server.context)).toMatch(/consistent/);
    expect((await hr(auditApi.list, { search: 'Undo' })).rows).toMatchObject([{ subject: 'Ben Uy', undoId: null }]);
  });

  test('can be reversed after a later instalment, and a stopped loan stays stopped', async () => {
    const { hr, ben, run } = await setUp();
    const loan = await ben.add(deductionApi.create, LOAN);
    const first = await pay(hr, loan, 1000_00);
    await run('2026-06-01');
    await hr(loanApi.stop, { id: loan.id, stopped: true });
    const last = await pay(hr, loan, 1500_00);
    for (const { undoId } of [last, first]) await hr(undoApi.undo, { id: undoId });
    expect(await hr(deductionApi.get, loan)).toMatchObject({ balance: 2500_00, status: 'stopped' });
    expect(await verifyBooks(server.context)).toMatch(/consistent/);
  });
});

test('erasure and expiry reach what a change replaced', async () => {
  const { hr, ana, bring, blockedIn } = await setUp();
  const id = await bring('employees', NEW_PEOPLE, '1,Ana,Cruz,,,a@example.test', '2,Ben,Uy,,,b@example.test');
  const kept = async () => JSON.stringify(await server.context.db.select().from(undoParts));
  expect(await kept()).toContain(ana.email);
  expect(String((await everyRow(server.context.db)).undo_parts.map(({ replaced }) => replaced))).not.toContain(
    'example',
  );
  await hr(deletionApi.grant, await hr(deletionApi.record, { employeeId: ana.id }));
  expect(await kept()).not.toContain(ana.email);
  expect(await blockedIn(id)).toEqual([expect.stringMatching(/^Ana Cruz: Their personal data has been erased/)]);

  for (const [now, isKept] of [
    ['2026-07-19 08:00', true],
    ['2026-07-19 10:00', false],
  ]) {
    server.clock.set(manila(now));
    await expireUndoRecords.run(server.context, undefined, async () => {});
    expect((await kept()) !== '[]').toBe(isKept);
  }
  expect(await refusalOf(hr(undoApi.undo, { id }))).toMatchObject({ code: 'too_old' });
});

test('a change from before the upgrade says so, and one that changed nothing offers no undo', async () => {
  const { hr, lastChange } = await setUp();
  expect(await hr(rosterApi.copyLastWeek, { week: '2026-06-08' })).toEqual({ changed: 0, leftAlone: 0, undoId: null });
  await server.context.db.execute(sql`update audit_entries set undo_id = id where action like 'Copy last week%'`);
  const id = await lastChange();
  expect((await hr(undoApi.plan, { id })).refusal.message).toMatch(/before the upgrade/);
  expect(await refusalOf(hr(undoApi.undo, { id }))).toMatchObject({ code: 'before_upgrade' });
});

test('a large undo is previewed in shares, and done whole', async () => {
  const { hr, admin, hireMany } = await setUp();
  const only = await hireMany(260);
  const app = await carefulCaller(server, admin.id);
  const before = await records();
  const change = { people: { only, count: only.length }, ...RAISE };
  const raise = await app.preview(workforceApi.change, change);
  const { undoId: id } = await hr(workforceApi.change, change);
  const { effect, token } = await app.preview(undoApi.undo, { id });
  expect(effect).toMatchObject({ affected: 260, gross: -raise.effect.gross });
  expect(await app.save(undoApi.undo, { id }, token)).toEqual({ done: 260, leftOut: 0 });
  expect(await records()).toEqual(before);
});
