import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { honestSubmission } from '@/dev/company/steps';
import { selfieHashes } from '@/server/db/schema/face-checks';
import { punches as storedPunches } from '@/server/db/schema/punches';
import { recheckWaitingPunches } from '@/server/features/punches/face-check';
import { storePunches } from '@/server/features/punches/intake';
import { sendLatePunchesToHr } from '@/server/upgrades/late-punches';
import { deviceApi } from '@/shared/api/devices';
import { payrollApi } from '@/shared/api/payroll';
import { latePunchApi, punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { undoApi } from '@/shared/api/undo';
import { ApiError } from '@/shared/contract/api-error';
import { placeNorthOf } from '@/shared/geofence';
import { serverForTests } from '@/test/support/api';
import { setUpBranches } from '@/test/support/branches';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { hireExempt } from '@/test/support/exempt-punches';
import { faces } from '@/test/support/faces';
import { titlesSentTo } from '@/test/support/messages';
import { setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();
afterEach(() => vi.restoreAllMocks());

const SUNDAY_NIGHT = '2026-06-07 20:00';
const FRIDAY = ['2026-06-05 07:55 in', '2026-06-05 17:00 out'];
const reason = 'The server was down';

function takenAt(time) {
  const { capturedAt, clock } = honestSubmission(MAKATI, manila(time), undefined, server.clock.now());
  return { capturedAt, clock };
}

describe('the server is down from Friday to Sunday', () => {
  async function setUp() {
    const company = await setUpPayroll(server, {}, SUNDAY_NIGHT);
    const people = [await hireExempt(server, company), await hireExempt(server, company)];
    const sendQueues = () => Promise.all(people.flatMap((person) => FRIDAY.map((punch) => person.send(punch))));
    return { ...company, people, sendQueues };
  }

  test('the punches wait for HR, payroll’s review counts them, and accepting them at once pays the day', async () => {
    const { hr, admin, people, sendQueues, draft, run } = await setUp();
    const id = await draft('2026-06-01');
    for (const answer of await sendQueues()) expect(answer).toMatchObject({ rejectReason: 'too_old', withHr: true });
    await people[0].send('2026-06-06 08:00 in', { near: placeNorthOf(MAKATI, 900) });
    expect(await hr(payrollApi.problemCounts, { id })).toContainEqual({ kind: 'waiting_punch', people: 2 });
    const { rows } = await hr(payrollApi.problems, { id, kind: 'waiting_punch' });
    expect(rows[1].problems).toMatchObject([{ date: '2026-06-05', detail: 'Clock In, 7:55 AM\nSent too late' }, {}]);
    expect(await hr(latePunchApi.summary, {})).toMatchObject({ passed: { punches: 4, people: 2 }, notPassed: 1 });

    const { preview } = await carefulCaller(server, admin.id);
    expect((await preview(latePunchApi.accept, { reason })).effect).toMatchObject({ affected: 2, gross: 1600_00 });
    const twice = await Promise.allSettled([1, 2].map(() => hr(latePunchApi.accept, { reason })));
    expect(twice.map((each) => each.value?.accepted ?? each.reason.code).sort()).toEqual([4, 'already_decided']);
    expect(await titlesSentTo(server, people[1])).toEqual(['HR accepted the punches that arrived late']);
    const [{ id: leftId }, ...others] = (await hr(punchReviewApi.queue, {})).rows;
    expect([await hr(punchReviewApi.get, { id: leftId }), others]).toMatchObject([{ otherChecks: 'outside_zone' }, []]);
    server.clock.set(manila('2026-06-16 09:00'));
    expect(await run('2026-06-01')).toMatchObject([{ gross: 800_00 }, { gross: 800_00 }]);
  });

  test('accepted after posting they are paid on the next payslip, and an undo sends them back to review', async () => {
    const { hr, sendQueues, draft, stored, run } = await setUp();
    await sendQueues();
    server.clock.set(manila('2026-07-01 09:00'));
    expect(await run('2026-06-01')).toMatchObject([{ gross: 0 }, { gross: 0 }]);
    const { undoId } = await hr(latePunchApi.accept, { reason });
    expect((await hr(undoApi.plan, { id: undoId })).steps).toEqual(['Sends back to review 4 late punches']);
    await hr(undoApi.undo, { id: undoId });
    expect(await stored(await draft('2026-06-16'))).toMatchObject([{ gross: 0 }, { gross: 0 }]);
    expect(await hr(latePunchApi.accept, { reason })).toMatchObject({ accepted: 4 });
    expect(await run('2026-06-16')).toMatchObject([{ gross: 800_00 }, { gross: 800_00 }]);
  });

  test('a preview measures more people than one trial takes, and a revoked kiosk’s punch is left out', async () => {
    const { hr, admin, hireMany } = await setUpPayroll(server, {}, SUNDAY_NIGHT);
    const late = {
      status: 'rejected',
      rejectReason: 'too_old',
      otherChecks: 'passed',
      inReview: true,
      source: 'kiosk',
      marks: ['sent_late'],
    };
    const sunday = (await hireMany(260)).flatMap((employeeId) => [
      { ...late, employeeId, type: 'in', at: manila('2026-06-07 08:00'), receivedAt: server.clock.now() },
      { ...late, employeeId, type: 'out', at: manila('2026-06-07 17:00'), receivedAt: server.clock.now() },
    ]);
    await storePunches(server.context.db, [...sunday, { ...sunday[0], marks: ['sent_late', 'revoked_kiosk'] }]);
    const { preview, save } = await carefulCaller(server, admin.id);
    const { effect, token } = await preview(latePunchApi.accept, { reason });
    expect(effect).toMatchObject({ affected: 260, gross: 260 * 1040_00 });
    expect(await save(latePunchApi.accept, { reason }, token)).toMatchObject({ accepted: 520 });
    expect((await hr(punchReviewApi.queue, {})).rows).toMatchObject([{ status: 'rejected' }]);
  });

  test('only faces that pass are accepted, also where the matcher was too busy at first', async () => {
    server.clock.set(manila(SUNDAY_NIGHT));
    const { hr, hire } = await setUpCompany(server);
    const ana = await hire({ face: faces.own });
    const selfie = faces.own.selfie();
    const of = { selfie: () => selfie };
    vi.spyOn(server.context.faces, 'read').mockRejectedValueOnce(new ApiError(503, 'busy', 'Busy'));
    await ana.punch({ ...takenAt('2026-06-05 07:55'), of });
    expect(await hr(latePunchApi.summary, {})).toMatchObject({ passed: null, beingChecked: 1, notPassed: 0 });
    server.clock.advance(20_000);
    await recheckWaitingPunches.run(server.context);

    const foundIn = async (changes) => (await hr(punchReviewApi.get, await ana.punch(changes))).otherChecks;
    expect(await foundIn({ ...takenAt('2026-06-05 17:00'), of: faces.stranger })).toBe('face_mismatch');
    expect(await foundIn({ ...takenAt('2026-06-04 07:55'), of })).toBe('reused_selfie');
    expect(await foundIn({ ...takenAt('2026-06-04 17:00'), selfieUrl: undefined })).toBe('no_face');
    expect(await hr(latePunchApi.accept, { reason })).toMatchObject({ accepted: 1 });
  });

  test('a branch manager accepts only their own people’s, and none that arrived after they looked', async () => {
    server.clock.set(manila(SUNDAY_NIGHT));
    const branches = await setUpBranches(server);
    const { hr, manager, cebu } = branches;
    const ana = await hireExempt(server, branches);
    const zed = await hireExempt(server, branches, { officeIds: [cebu.id] });
    await Promise.all([ana.send(FRIDAY[0]), zed.send(FRIDAY[0], { near: cebu })]);
    const { receivedBy, punches } = (await manager(latePunchApi.summary, {})).passed;
    server.clock.advance(1000);
    await ana.send(FRIDAY[1]);
    expect([punches, (await manager(latePunchApi.accept, { reason, receivedBy })).accepted]).toEqual([1, 1]);
    expect((await hr(latePunchApi.summary, {})).passed.punches).toBe(2);
  });
});

test('the upgrade sends HR those that 1.1.0 rejected as too old, unless their day is posted or HR declined them', async () => {
  const { db } = server.context;
  const company = await setUpPayroll(server, {}, '2026-06-21 20:00');
  const { hr } = company;
  const ana = await company.hire({ face: faces.own });
  const ben = await hireExempt(server, company);
  await company.run('2026-06-01');
  await ana.punch(takenAt('2026-06-19 07:55'));
  for (const punch of ['2026-06-15 08:00 in', '2026-06-19 08:00 in']) await ben.send(punch);
  await ben.send('2026-06-19 17:00 out', { near: placeNorthOf(MAKATI, 900) });
  const declined = await ben.send('2026-06-18 08:00 in');
  await db.update(storedPunches).set({ inReview: false, otherChecks: null });
  await db
    .update(storedPunches)
    .set({ marks: ['appealed'] })
    .where(eq(storedPunches.id, declined.id));
  await db.update(selfieHashes).set({ rejectedAt: manila('2026-06-19 07:55') });

  const { runBatch } = sendLatePunchesToHr(server.clock);
  expect(await runBatch(db, await runBatch(db, ''))).toBeNull();
  server.clock.advance(20_000);
  await recheckWaitingPunches.run(server.context);
  expect(await hr(latePunchApi.summary, {})).toMatchObject({ passed: { punches: 2, people: 2 }, notPassed: 1 });
});

test('a punch of 7:55 from a changed clock goes to HR unasked, is judged by itself, and counts at 7:55', async () => {
  const company = await setUpCompany(server);
  const { hr } = company;
  const ana = await hireExempt(server, company);
  server.clock.set(manila('2026-06-01 12:30'));
  const clock = { ...takenAt('2026-06-01 07:55').clock, sentAt: manila('2026-06-01 13:30').toISOString() };
  const { id, ...answer } = await ana.send('2026-06-01 07:55 in', { clock });
  expect(answer).toMatchObject({ rejectReason: 'clock_changed', withHr: true });
  expect((await hr(latePunchApi.summary, {})).passed).toBeNull();
  expect(await hr(punchReviewApi.get, { id })).toMatchObject({
    receivedAt: expect.stringContaining('T12:3'),
    otherChecks: 'passed',
    inReview: true,
  });
  // An app from before 1.2.0 still offers to send it.
  await ana.call(punchReviewApi.appeal, { id });
  await hr(punchReviewApi.accept, { id, reason: 'I saw her at the gate' });
  expect((await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).firstIn).toBe('2026-06-01T07:55:00.000+08:00');
});

describe('a refused punch', () => {
  async function setUp() {
    const company = await setUpCompany(server);
    const ana = await hireExempt(server, company);
    const refused = await ana.punchAt('2026-06-01 07:55 in', { accuracyM: 500 });
    const standingOf = async ({ id, type, at } = refused) =>
      (await ana.call(punchApi.standing, { id, type, at })).standing;
    return { ...company, ana, refused, standingOf };
  }

  test('that is a new hire’s only one is listed, and can be sent to HR', async () => {
    const { hr, ana, refused, standingOf } = await setUp();
    const { id } = refused;
    expect(await ana.call(timeRecordApi.mine, {})).toMatchObject({ started: false, rejected: [{ id, appeal: null }] });
    await ana.call(punchReviewApi.appeal, { id });
    expect(await standingOf()).toBe('with_hr');
    await hr(punchReviewApi.accept, { id, reason: 'First day' });
    expect(await standingOf()).toBe('settled');
    expect(await ana.call(timeRecordApi.mine, {})).toMatchObject({ started: true, rejected: [] });
  });

  test('is settled by a retry that is accepted', async () => {
    const { ana, standingOf } = await setUp();
    expect(await standingOf()).toBe('open');
    await ana.punchAt('2026-06-01 08:03 in');
    expect(await standingOf()).toBe('settled');
    expect(await standingOf({ id: randomUUID(), type: 'out', at: manila('2026-06-01 17:00').toISOString() })).toBe(
      'open',
    );
  });

  test('is not settled by clocking in at noon, but by a missed punch that is approved a week later', async () => {
    const { hr, ana, standingOf } = await setUp();
    await ana.punchAt('2026-06-01 12:30 in');
    expect(await standingOf()).toBe('punched_later');
    const missed = { type: 'missed_punch', dateFrom: '2026-06-01', timeFrom: '08:20', reason: 'Weak GPS' };
    const { id } = await ana.call(requestApi.file, missed);
    expect(await standingOf()).toBe('filed');
    server.clock.set(manila('2026-06-09 09:00'));
    await hr(requestApi.decideAsAdmin, { id, action: 'approve' });
    expect(await standingOf()).toBe('settled');
  });
});

test('someone whose phone HR releases is told once, by e-mail too, what to do about its unsent punches', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  const [{ id }] = await ana.call(deviceApi.mine, {});
  await hr(deviceApi.release, { id });
  await hr(deviceApi.release, { id });
  expect(await titlesSentTo(server, ana)).toEqual(['HR released your device']);
  expect((await server.inbox.take(ana.email, 'HR released your device')).text).toContain(
    'File those as missed punches',
  );
});
