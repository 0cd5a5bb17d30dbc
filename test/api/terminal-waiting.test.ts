import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { importFile } from '@/dev/company/files';
import { findPeriodId } from '@/dev/company/steps';
import { punches } from '@/server/db/schema/punches';
import { terminalUsers } from '@/server/db/schema/terminals';
import { findEmployee } from '@/server/features/employees/lookup';
import { erasePersonalData } from '@/server/features/privacy/erasure';
import { punchReviewApi } from '@/shared/api/punch-review';
import { shiftApi } from '@/shared/api/shifts';
import { terminalNumberApi } from '@/shared/api/terminal-numbers';
import { heldTapApi, terminalApi } from '@/shared/api/terminals';
import { timeRecordApi } from '@/shared/api/time-records';
import { undoApi } from '@/shared/api/undo';
import { DAY_MS, HOUR_MS } from '@/shared/calendar';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpBranches } from '@/test/support/branches';
import { manila } from '@/test/support/company';
import { setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';
import { installTerminal } from '@/test/support/terminals';

const server = serverForTests();

const MONDAY = { start: '2026-06-01', end: '2026-06-01' };
const punchesOf = ({ id }) => server.context.db.select().from(punches).where(eq(punches.employeeId, id));
const minutesOf = async (person, date = '2026-06-01') => (await person.call(timeRecordApi.myDay, { date })).regularMin;

async function setUp(model = {}) {
  const company = await setUpPayroll(server, {}, '2026-06-01 07:00');
  const { hr, office } = company;
  const match = (terminalNo, { id }) =>
    hr(terminalNumberApi.match, { officeId: office.id, matches: [{ terminalNo, employeeId: id }] });
  const ana = await company.hire();
  await match('7', ana);
  const terminal = await installTerminal(server, company, model);
  async function work(date, ...users) {
    for (const user of users) await terminal.tapAt(`${date} 07:55`, user);
    for (const user of users) await terminal.tapAt(`${date} 17:02`, user);
  }
  return { ...company, ana, terminal, match, work };
}

test('a pushed night shift is paid as if HR had entered it', async () => {
  const { hr, hire, match, terminal, draft, post } = await setUp();
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '07:00' });
  const [ben, cora] = [await hire({ shiftId: night.id }), await hire({ shiftId: night.id })];
  await match('8', ben);
  await terminal.tapAt('2026-06-15 21:55', 8, 0);
  await terminal.tapAt('2026-06-16 07:03', 8, 0);
  await cora.enter('2026-06-15 21:55 in', '2026-06-16 07:03 out');

  const payslips = await post(await draft('2026-06-15'));
  const grossOf = ({ id }) => payslips.find(({ employeeId }) => employeeId === id).gross;
  // ₱800, and 10% on the eight hours from 22:00 to 06:00.
  expect([grossOf(ben), grossOf(cora)]).toEqual([880_00, 880_00]);
});

test('taps that came by serial number alone are accepted a day at a time, with their effect on pay and an undo', async () => {
  const { hr, admin, ana, terminal, work } = await setUp({ bySerial: true });
  await work('2026-06-01', 7, 99);
  await work('2026-06-02', 7);
  expect(await punchesOf(ana)).toEqual([]);
  expect(await terminal.page()).toMatchObject({
    usesSecret: false,
    waiting: 6,
    heldDays: [{ date: '2026-06-02' }, { hold: 'unproven', date: '2026-06-01', taps: 2, people: 1 }],
    unmatched: { rows: [{ terminalNo: '99', taps: 2, lastDate: '2026-06-01' }] },
  });

  const monday = { id: terminal.id, hold: 'unproven', ...MONDAY, taps: 2 };
  const bothDays = { ...monday, end: '2026-06-02', taps: 4 };
  expect(await refusalOf(hr(heldTapApi.accept, bothDays))).toHaveProperty('fields.end');
  expect(await refusalOf(hr(heldTapApi.accept, { ...monday, taps: 1 }))).toMatchObject({ code: 'edited_meanwhile' });
  const { preview } = await carefulCaller(server, admin.id);
  expect((await preview(heldTapApi.accept, monday)).effect).toMatchObject({ affected: 1, gross: 800_00 });
  const { undoId } = await hr(heldTapApi.accept, monday);
  expect([await minutesOf(ana), await minutesOf(ana, '2026-06-02')]).toEqual([480, 0]);
  expect(await refusalOf(hr(heldTapApi.accept, monday))).toMatchObject({ code: 'already_decided' });

  await hr(undoApi.undo, { id: undoId });
  expect(await punchesOf(ana)).toEqual([]);
  const discarded = await hr(heldTapApi.discard, bothDays);
  for (const tap of terminal.log) tap.isSent = false;
  await terminal.sendTaps();
  expect((await terminal.page()).heldDays).toEqual([]);
  await hr(undoApi.undo, { id: discarded.undoId });
  await hr(heldTapApi.accept, monday);
  expect(await minutesOf(ana)).toBe(480);
});

test('matching a number doesn’t accept what came without the secret, but sending it again with the secret does', async () => {
  const { hire, match, terminal } = await setUp({ bySerial: true });
  const ben = await hire();
  await terminal.tapAt('2026-06-01 07:55', 8);
  await match('8', ben);
  expect(await punchesOf(ben)).toEqual([]);
  expect(await terminal.page()).toMatchObject({ heldDays: [{ taps: 1 }], unmatched: { total: 0 } });

  terminal.model.address += terminal.secretPath;
  terminal.log[0].isSent = false;
  await terminal.sendTaps();
  expect(await punchesOf(ben)).toHaveLength(1);
  expect((await terminal.page()).waiting).toBe(0);
});

test('unmatched numbers wait with a likely owner, and become punches when they are matched', async () => {
  const { hr, hire, match, terminal, work } = await setUp();
  const ben = await hire({ firstName: 'Benjamin', lastName: 'Peña' });
  const cora = await hire({ employeeNo: '0042', firstName: 'Cora' });
  await hire({ employeeNo: '43' });
  await match('44', await hire({ lastName: 'Left', separatedOn: '2026-05-15', payGroupId: null, rate: null }));
  terminal.users.set('41', 'PIN=41\tName=PENA, BENJAMIN');
  await terminal.enrol(43, 'AGENCY GUARD');
  await work('2026-06-01', 41, 42, 43, 44);
  expect((await terminal.page()).unmatched.rows).toMatchObject([
    { terminalNo: '41', taps: 2, likely: { id: ben.id, by: 'name' } },
    { terminalNo: '42', likely: { id: cora.id, by: 'employee_number' } },
    { terminalNo: '43', name: 'AGENCY GUARD', likely: null },
    { terminalNo: '44', notEmployed: 'Ana Left', likely: null },
  ]);

  const slip = await match('41', cora);
  expect(await minutesOf(cora)).toBe(480);
  await hr(undoApi.undo, { id: slip.undoId });
  expect(await punchesOf(cora)).toEqual([]);
  expect((await terminal.page()).unmatched.rows[0]).toMatchObject({ terminalNo: '41', likely: { id: ben.id } });
  await match('41', ben);
  await match('44', cora);
  expect([await minutesOf(ben), await minutesOf(cora)]).toEqual([480, 480]);

  await hr(terminalApi.ignoreNumber, { id: terminal.id, terminalNo: '43', ignored: true });
  await terminal.enrol(43, 'AGENCY GUARD');
  expect(await terminal.page()).toMatchObject({ waiting: 2, unmatched: { rows: [{}, { ignored: true, taps: 2 }] } });
  await terminal.enrol(43, 'DINA SY');
  expect((await terminal.page()).waiting).toBe(4);

  const { db } = server.context;
  await erasePersonalData(db, await findEmployee(db, ben.id));
  expect(await db.select().from(terminalUsers)).toMatchObject([{ name: 'DINA SY' }]);
});

test('a number that a masterlist gives out is offered with its waiting taps', async () => {
  const { hr, hire, terminal, work } = await setUp();
  const ben = await hire();
  await work('2026-06-01', 41);
  await importFile(hr, 'employees', `Employee no,Biometric ID\n${ben.employeeNo},41`);
  expect((await terminal.page()).unmatched.rows).toMatchObject([{ likely: { id: ben.id, by: 'terminal_number' } }]);
});

test('a voided punch stays out, and after a wrong match its tap is offered to the right person', async () => {
  const { hr, ana, hire, match, terminal, work } = await setUp();
  const ben = await hire();
  await work('2026-06-01', 7);
  for (const { id } of await punchesOf(ana)) await hr(punchReviewApi.void, { id, reason: 'These are Ben’s' });
  await match('8', ana);
  await work('2026-06-02', 8);
  expect([await minutesOf(ana), await minutesOf(ana, '2026-06-02')]).toEqual([0, 480]);

  await match('7', ben);
  await hr(heldTapApi.accept, { id: terminal.id, hold: 'rematched', ...MONDAY, taps: 2 });
  expect([await minutesOf(ana), await minutesOf(ben)]).toEqual([0, 480]);
});

test.each([
  ['in GMT', -8 * HOUR_MS],
  ['a day behind', -DAY_MS],
  ['back in 2000', -9600 * DAY_MS],
  ['an hour ahead', HOUR_MS],
])('a clock that is %s pays nobody until HR accepts the true times', async (_, clockAheadMs) => {
  const { hr, ana, office, terminal, work } = await setUp();
  terminal.clockAheadMs = clockAheadMs;
  await work('2026-06-01', 7);
  expect(await punchesOf(ana)).toEqual([]);
  const { clock, heldDays } = await terminal.page();
  expect(clock).toMatchObject({ isWrong: true, aheadMin: expect.closeTo(clockAheadMs / 60_000, -1) });
  expect(heldDays).toEqual([{ hold: 'clock', date: '2026-06-01', taps: 2, people: 1 }]);

  await hr(heldTapApi.accept, { id: terminal.id, hold: 'clock', ...MONDAY, taps: 2 });
  expect(await minutesOf(ana)).toBe(480);
  await hr(terminalApi.setClock, { id: terminal.id });
  await work('2026-06-02', 7);
  expect(await minutesOf(ana, '2026-06-02')).toBe(480);

  const file = terminal.log.map(({ user, time }) => `${user}\t${time}\t1\t255\t1\t0`).join('\r\n');
  const days = { officeId: office.id, start: '2026-05-30', end: '2026-06-02' };
  expect(await importFile(hr, 'punches', file, days)).toMatchObject({ 'New punches': 0 });
});

test('a backlog that ends in the future is held whole, and a tap never counts at a time after its arrival', async () => {
  const { hr, ana, terminal } = await setUp();
  terminal.clockAheadMs = 8 * HOUR_MS;
  terminal.record(7, manila('2026-06-01 07:55'));
  terminal.record(7, manila('2026-06-01 17:02'));
  server.clock.set(manila('2026-06-01 18:00'));
  await terminal.start();
  server.clock.set(manila('2026-06-05 09:00'));
  expect(await punchesOf(ana)).toEqual([]);
  const held = { id: terminal.id, hold: 'clock', ...MONDAY };
  expect(await hr(heldTapApi.list, held)).toMatchObject({ taps: 2, countable: 0 });
  expect(await hr(heldTapApi.list, { ...held, timeBy: 'terminal' })).toMatchObject({ taps: 2, countable: 1 });
});

test('history from before the approval waits, and what is accepted after posting is on the next payslip', async () => {
  const company = await setUp();
  const { ana, admin, draft, post, stored } = company;
  server.clock.set(manila('2026-06-17 09:00'));
  await post(await draft('2026-06-01'));
  const added = await installTerminal(server, company, { serial: 'CKJ002' });
  for (const time of ['01 07:55', '01 17:02', '02 07:55', '02 17:02']) added.record(7, manila(`2026-06-${time}`));
  await added.start();
  expect(await punchesOf(ana)).toEqual([]);

  const history = { id: added.id, hold: 'late', start: '2026-06-01', end: '2026-06-02', taps: 4 };
  const { lastLook, save } = await carefulCaller(server, admin.id);
  const look = await lastLook(heldTapApi.accept, history);
  expect(look.effect.posted).toBe(1600_00);
  await save(heldTapApi.accept, history, look.token);
  expect(await stored(await draft('2026-06-16'))).toMatchObject([{ gross: 1600_00 }]);
});

test('a run is told of terminals that are silent or have its people’s taps waiting', async () => {
  const { hr, appoint, payGroup, terminal, work } = await setUp();
  const { asStaff: officer } = await appoint({ role: 'payroll_officer' });
  await work('2026-06-15', 7);
  const id = await findPeriodId(hr, payGroup.id, '2026-06-01');
  expect(await officer(terminalApi.ofRun, { id })).toEqual([]);
  server.clock.set(manila('2026-06-16 09:00'));
  expect(await officer(terminalApi.ofRun, { id })).toMatchObject([{ isSilent: true, waiting: 0 }]);

  terminal.record(99, manila('2026-06-15 22:00'));
  await terminal.start();
  await work('2026-06-18', 99);
  server.clock.set(manila('2026-06-19 09:00'));
  expect(await officer(terminalApi.ofRun, { id })).toMatchObject([{ isSilent: false, waiting: 1 }]);
  expect(await hr(terminalApi.list, {})).toMatchObject([{ isSilent: true, waiting: 3 }]);
});

test('a branch manager sees and accepts only their own terminals and people, and gives no address', async () => {
  const { hr, manager, staff, makati, cebu, ana, zed } = await setUpBranches(server);
  const matches = [ana, zed].map(({ id }, index) => ({ terminalNo: String(index + 1), employeeId: id }));
  await hr(terminalNumberApi.match, { officeId: makati.id, matches });
  const own = await installTerminal(server, { hr, office: makati }, { bySerial: true });
  const other = await installTerminal(server, { hr, office: cebu }, { serial: 'CKJ002' });
  await own.enrol(3, 'JOSE RIZAL');
  for (const user of [1, 2, 3]) await own.tapAt('2026-06-01 08:05', user);

  expect(await manager(terminalApi.list, {})).toMatchObject([{ id: own.id, waiting: 2 }]);
  const day = { hold: 'unproven', ...MONDAY, taps: 1 };
  const { get, revoke, askForHistory, setClock, ignoreNumber, approve, renew, update } = terminalApi;
  const input = { ...day, terminalNo: '3', ignored: true, officeId: makati.id, name: 'Mine', serial: 'CKJ003' };
  for (const route of [get, revoke, askForHistory, setClock, ignoreNumber, ...Object.values(heldTapApi)])
    expect(await refusalOf(manager(route, { ...input, id: other.id }))).toMatchObject({ status: 404 });
  for (const route of [approve, renew, update])
    expect(await refusalOf(manager(route, { ...input, id: own.id }))).toMatchObject({ status: 403 });

  expect((await manager(heldTapApi.list, { ...day, id: own.id })).people.rows).toMatchObject([{ employeeId: ana.id }]);
  await manager(heldTapApi.accept, { ...day, id: own.id });
  expect([(await punchesOf(ana)).length, (await punchesOf(zed)).length]).toEqual([1, 0]);

  const ofSales = await staff({ role: 'timekeeper', reach: 'departments', within: ['Sales'] });
  expect((await own.page(manager)).unmatched.rows).toMatchObject([{ name: 'JOSE RIZAL' }]);
  expect(await own.page(ofSales)).toMatchObject({ heldDays: [], unmatched: { rows: [{ name: null }] } });
});
