import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { clientFor, sessionOf } from '@/dev/company/actors';
import { auditEntries } from '@/server/db/schema/audit';
import { homeZones, offeredHomes, remoteArrangements } from '@/server/db/schema/remote-work';
import { expirePersonalData } from '@/server/features/privacy/retention';
import { attendanceApi } from '@/shared/api/attendance';
import { auditApi } from '@/shared/api/audit';
import { deletionApi, privacyApi } from '@/shared/api/privacy';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { homeZoneApi, remoteWorkApi } from '@/shared/api/remote-work';
import { timeRecordApi } from '@/shared/api/time-records';
import { undoApi } from '@/shared/api/undo';
import { checkZone, placeNorthOf } from '@/shared/geofence';
import { judgePlace } from '@/shared/punch-place';
import { refusalOf, serverForTests } from '@/test/support/api';
import { CEBU, setUpBranches } from '@/test/support/branches';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { hireExempt } from '@/test/support/exempt-punches';
import { titlesSentTo } from '@/test/support/messages';
import { setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();
const HOME = { lat: 14.676543, lng: 121.043789 };
const AT_HOME = { ...HOME, accuracyM: 15 };

const only = (...people) => ({ only: people.map(({ id }) => id), count: people.length });
const allow = (call, person, terms = {}) =>
  call(remoteWorkApi.allow, { people: only(person), place: 'home', allowsBrowser: false, ...terms });
const resultOf = (punching) =>
  punching.then(({ rejectReason, remotePlace }) => rejectReason ?? remotePlace ?? 'office');

async function setUp(terms = {}, companyFields = {}) {
  const company = await setUpCompany(server, companyFields);
  const ana = await hireExempt(server, company);
  await allow(company.hr, ana, terms);
  await company.hr(homeZoneApi.set, { id: ana.id, ...HOME, radiusM: 100 });
  return { ...company, ana };
}

/** Holds the server, and a phone that has been offline since the first of these, to the same results. */
async function expectAtHome(ana, expected) {
  const kept = await ana.call(punchApi.timeClock, {});
  for (const [written, result] of Object.entries(expected)) {
    const { refusal, remotePlace } = judgePlace(AT_HOME, kept, manila(written.slice(0, 16)), false);
    const onServer = await resultOf(ana.punchAt(written, { near: HOME }));
    expect([written, onServer, refusal ?? remotePlace]).toEqual([written, result, result]);
  }
}

test('a day at home is paid, counts for the home office, and shows as such', async () => {
  const company = await setUpPayroll(server, {}, '2026-06-01 07:00');
  const { hr, office } = company;
  const ana = await hireExempt(server, company);
  await allow(hr, ana);
  expect(await resultOf(ana.punchAt('2026-06-01 07:40 in', { near: HOME }))).toBe('outside_zone');
  await ana.call(homeZoneApi.offer, AT_HOME);
  expect(await resultOf(ana.punchAt('2026-06-01 07:45 in', { near: HOME }))).toBe('outside_zone');
  await hr(homeZoneApi.approve, { count: 1 });
  expect(await titlesSentTo(server, ana)).toEqual(['You can clock in at home', 'Your home zone is set']);

  const { id } = await ana.punchAt('2026-06-01 07:55 in', { near: HOME });
  expect((await hr(attendanceApi.now, {})).rows).toMatchObject([{ id: ana.id, presence: 'in', remotePlace: 'home' }]);
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({ officeId: null, office: { name: 'Home', ...HOME } });
  // An app from before 1.2.0 knows only this check.
  expect(checkZone(AT_HOME, (await ana.call(punchApi.timeClock, {})).offices, false).refusal).toBeNull();
  await ana.punchAt('2026-06-01 17:00 out', { near: HOME });
  expect(await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).toMatchObject({
    regularMin: 480,
    officeId: office.id,
  });
  server.clock.set(manila('2026-06-16 09:00'));
  expect(await company.run('2026-06-01')).toMatchObject([{ gross: 800_00 }]);
});

test('chosen weekdays and dates hold offline too, and a weekend at home doesn’t reach into Monday', async () => {
  const { hr, ana } = await setUp({ weekdays: ['tue'] });
  await allow(hr, ana, { dateFrom: '2026-06-05', dateTo: '2026-06-07' });
  await expectAtHome(ana, {
    '2026-06-01 08:00 in': 'outside_zone',
    '2026-06-02 08:00 in': 'home',
    '2026-06-03 00:30 out': 'home',
    '2026-06-03 08:00 in': 'outside_zone',
    '2026-06-05 08:00 in': 'home',
    '2026-06-07 20:00 in': 'home',
    '2026-06-08 08:00 in': 'outside_zone',
  });
});

test('a night shift goes by the day on which it starts', async () => {
  const { hr, ana } = await setUp({ weekdays: ['wed'] }, { shift: { start: '22:00', end: '06:00' } });
  await expectAtHome(ana, {
    '2026-06-02 21:55 in': 'outside_zone',
    '2026-06-03 06:00 out': 'outside_zone',
    '2026-06-03 21:55 in': 'home',
  });
  server.clock.set(manila('2026-06-04 02:00'));
  await hr(remoteWorkApi.end, { people: only(ana) });
  await expectAtHome(ana, { '2026-06-04 06:00 out': 'home', '2026-06-04 21:55 in': 'outside_zone' });
  // Sent home in the middle of the night, ahead of a storm.
  server.clock.set(manila('2026-06-05 02:00'));
  await allow(hr, ana, { dateTo: '2026-06-05' });
  await expectAtHome(ana, { '2026-06-05 06:00 out': 'home', '2026-06-10 21:55 in': 'outside_zone' });
});

test('anywhere takes a sound fix outside every zone, and records it', async () => {
  const { hr, hire, office, ana } = await setUp({ place: 'anywhere' });
  server.clock.set(manila('2026-06-02 07:55'));
  const punchWith = (changes) => resultOf(ana.send('2026-06-02 07:55 in', { near: HOME, ...changes }));
  expect(await punchWith({ accuracyM: 400 })).toBe('low_accuracy');
  expect(await punchWith({ mocked: true })).toBe('mocked_location');
  expect(await ana.punchAt('2026-06-02 08:00 in')).toMatchObject({ officeId: office.id, remotePlace: null });
  const { id } = await ana.punchAt('2026-06-02 17:00 out', { near: CEBU });
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({
    status: 'accepted',
    remotePlace: 'anywhere',
    fix: { lng: CEBU.lng },
    office: { name: 'Makati' },
    distanceM: expect.closeTo(564_000, -4),
  });

  const ben = await hireExempt(server, { hr, hire });
  await allow(hr, ben, { place: 'anywhere' });
  const call = clientFor(server, (await sessionOf(server, ben.id, 'mobile', { browser: true })).token);
  expect(await punchWith({ call })).toBe('browser_not_allowed');
  await hr(remoteWorkApi.allow, { people: { officeId: office.id, count: 2 }, place: 'anywhere', allowsBrowser: true });
  expect(await punchWith({ call })).toBe('anywhere');
});

test('new usual days take over from their first day, and a few dates leave them alone', async () => {
  const { hr, ana } = await setUp({ weekdays: ['fri', 'mon'] });
  await allow(hr, ana, { weekdays: ['tue'], dateFrom: '2026-07-01' });
  const storm = { dateFrom: '2026-06-03', dateTo: '2026-06-04' };
  await allow(hr, ana, storm);
  expect((await hr(auditApi.list, { employeeId: ana.id })).rows[0].changes[0].after.split('\n')).toEqual([
    'At home: Monday, Friday, until 30 Jun 2026. Phone app only.',
    'At home: Every day, 3–4 Jun 2026. Phone app only.',
    'At home: Tuesday, from 1 Jul 2026. Phone app only.',
  ]);
  expect(await allow(hr, ana, storm)).toMatchObject({ done: 0 });
  expect((await ana.call(remoteWorkApi.mine, {})).arrangements).toHaveLength(3);

  const faultIn = async (terms) => Object.keys((await refusalOf(allow(hr, ana, terms))).fields);
  expect(await faultIn({ ...storm, weekdays: ['mon'] })).toEqual(['weekdays']);
  expect(await faultIn({ dateTo: '2026-05-29' })).toEqual(['dateTo']);
  expect(await faultIn({ allowsBrowser: undefined })).toEqual(['allowsBrowser']);
});

test('400 seats go home at once, and undoing it puts back the days that one of them had', async () => {
  const { hr, hireMany, payGroup } = await setUpPayroll(server, {}, '2026-06-01 07:00');
  const [id] = await hireMany(400);
  await allow(hr, { id }, { weekdays: ['fri'] });
  const before = await hr(remoteWorkApi.ofEmployee, { id });
  const people = { payGroupId: payGroup.id, count: 400 };
  const { done, undoId } = await hr(remoteWorkApi.allow, { people, place: 'home', allowsBrowser: true });
  expect(done).toBe(400);
  await hr(undoApi.undo, { id: undoId });
  expect(await hr(remoteWorkApi.ofEmployee, { id })).toEqual(before);
  expect(await server.context.db.$count(remoteArrangements)).toBe(1);
  expect((await titlesSentTo(server, { id })).at(-1)).toBe('HR changed where you can clock in');
});

test('a sent place needs home days and a sound fix, and HR approves only the one that it saw', async () => {
  const { hr, hire, ana } = await setUp();
  const codeOf = async (person, fix) => (await refusalOf(person.call(homeZoneApi.offer, fix))).code;
  expect(await codeOf(await hire(), AT_HOME)).toBe('no_remote_work');
  expect(await codeOf(ana, { ...HOME, accuracyM: 900 })).toBe('low_accuracy');
  expect(await codeOf(ana, { ...AT_HOME, mocked: true })).toBe('mocked_location');

  await ana.call(homeZoneApi.offer, { ...AT_HOME, ...placeNorthOf(HOME, 2000) });
  const [seen] = (await hr(homeZoneApi.offered, {})).rows;
  expect(seen.movedM).toBeCloseTo(2000);
  await ana.call(homeZoneApi.offer, { ...AT_HOME, ...CEBU });
  expect(await refusalOf(hr(homeZoneApi.approve, only(seen)))).toMatchObject({ code: 'list_changed' });
  const { offered } = await hr(homeZoneApi.get, { id: ana.id });
  await hr(homeZoneApi.decline, { id: offered.id, reason: 'That is a resort' });
  expect(await hr(homeZoneApi.get, { id: ana.id })).toMatchObject({ zone: HOME, offered: null });
});

test('a branch manager arranges only their own people, and a role without places never learns where a home is', async () => {
  const branches = await setUpBranches(server);
  const { hr, manager, staff, zed } = branches;
  const ana = await hireExempt(server, branches);
  await allow(manager, ana);
  expect(await refusalOf(allow(manager, zed))).toMatchObject({ code: 'list_changed' });
  await allow(hr, zed);
  for (const person of [ana, zed]) await person.call(homeZoneApi.offer, AT_HOME);
  expect((await manager(homeZoneApi.offered, {})).rows).toMatchObject([{ employeeId: ana.id }]);
  await manager(homeZoneApi.approve, { count: 1 });
  expect(await refusalOf(manager(homeZoneApi.get, { id: zed.id }))).toMatchObject({ status: 404 });
  expect((await hr(homeZoneApi.offered, {})).rows).toMatchObject([{ employeeId: zed.id }]);

  const { id } = await ana.punchAt('2026-06-01 07:58 in', { near: HOME });
  const officer = await staff({ role: 'hr_officer' });
  expect(await refusalOf(officer(homeZoneApi.get, { id: ana.id }))).toMatchObject({ status: 403 });
  const seen = await Promise.all([
    officer(remoteWorkApi.ofEmployee, { id: ana.id }),
    officer(punchReviewApi.get, { id }),
    server.context.db.select().from(auditEntries),
  ]);
  expect(JSON.stringify(seen)).not.toContain(String(HOME.lng));
});

test('a home is in its owner’s download, and goes with an erasure or when it has long been unused', async () => {
  const { hr, hire, ana } = await setUp();
  const { db } = server.context;
  const others = { ended: await hire(), left: await hire({ separatedOn: '2026-06-30' }), staying: await hire() };
  for (const person of Object.values(others)) {
    await allow(hr, person, { dateTo: person === others.ended ? '2026-06-30' : null });
    await hr(homeZoneApi.set, { id: person.id, ...MAKATI, radiusM: 50 });
  }
  await ana.call(homeZoneApi.offer, AT_HOME);
  const files = unzipSync((await ana.call(privacyApi.download, {})).bytes);
  expect(JSON.parse(strFromU8(files['my-data.json']))).toMatchObject({ homeZones: [HOME], offeredHomes: [HOME] });

  await hr(deletionApi.grant, await ana.call(privacyApi.askForDeletion, {}));
  expect([await db.$count(homeZones), await db.$count(offeredHomes)]).toEqual([3, 0]);
  server.clock.set(manila('2026-10-15 09:00'));
  await expirePersonalData.run(server.context, undefined, async () => {});
  expect(await db.select().from(homeZones)).toMatchObject([{ employeeId: others.staying.id }]);
});
