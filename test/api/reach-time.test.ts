import { expect, test } from 'vitest';
import { newId } from '@/server/db/columns';
import { roles } from '@/server/db/schema/access';
import { punches } from '@/server/db/schema/punches';
import { storePhoto } from '@/server/services/media-store';
import { attendanceApi } from '@/shared/api/attendance';
import { authApi } from '@/shared/api/auth';
import { mediaApi } from '@/shared/api/media';
import { payGroupApi } from '@/shared/api/pay-groups';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpBranches } from '@/test/support/branches';
import { MAKATI, manila } from '@/test/support/company';

const server = serverForTests();
const MONDAY = '2026-06-01';
const DEVICE_ID = 'a-shared-phone';
const statusOf = async (calling) => (await refusalOf(calling)).status;
const photoOf = (person, purpose) => storePhoto(server.context, person.id, purpose, Buffer.from('photo'));

/** A refused selfie that waits for review. It is stored directly, since the matcher plays no part in who sees it. */
async function doubtfulPunch(person, { id: officeId, lat, lng }) {
  const id = newId();
  const at = manila(`${MONDAY} 07:50`);
  await server.context.db.insert(punches).values({
    ...{ id, employeeId: person.id, type: 'in', at, receivedAt: at, source: 'phone', deviceId: DEVICE_ID },
    ...{ status: 'rejected', rejectReason: 'face_mismatch', inReview: true, marks: ['appealed'] },
    ...{ officeId, lat, lng, accuracyM: 10, distanceM: 12, faceScore: 0.3, selfieId: await photoOf(person, 'selfie') },
  });
  return { id };
}

test('attendance lists and counts only those in reach, whoever filled the summaries', async () => {
  const { hr, manager, staff, ana, zed, makati, payGroup } = await setUpBranches(server);
  const crew = await hr(payGroupApi.create, { name: 'Crew', frequency: 'semi_monthly', firstPeriodStart: MONDAY });
  await ana.change({ payGroupId: crew.id });
  server.clock.set(manila('2026-06-02 09:00'));
  expect((await hr(attendanceApi.now, {})).total).toBe(3);

  expect(await manager(attendanceApi.grid, {})).toMatchObject({
    payGroupId: crew.id,
    payGroups: [{ name: 'Crew' }],
    total: 1,
    exceptionDays: 1,
    rows: [{ id: ana.id }],
  });
  expect(await statusOf(manager(attendanceApi.grid, { payGroupId: payGroup.id }))).toBe(404);
  expect(await manager(attendanceApi.now, {})).toMatchObject({ total: 1, rows: [{ id: ana.id }] });
  expect((await manager(attendanceApi.now, { search: 'Zed' })).total).toBe(0);

  await zed.change({ officeIds: [makati.id] });
  expect((await manager(attendanceApi.now, {})).total).toBe(2);
  const ofStaff = { payGroupId: payGroup.id };
  expect(await manager(attendanceApi.grid, ofStaff)).toMatchObject({ total: 1, peopleWithExceptions: 1 });
  expect(await hr(attendanceApi.grid, ofStaff)).toMatchObject({ total: 2, peopleWithExceptions: 2 });

  const payroll = await staff({ role: 'payroll_officer', reach: 'payGroups', within: [crew.id] });
  expect((await payroll(attendanceApi.grid, {})).rows).toMatchObject([{ id: ana.id }]);
  expect(await statusOf((await staff({ role: 'accountant' }))(attendanceApi.grid, {}))).toBe(403);
});

test('a day or a punch out of reach can be neither read nor changed, and one in reach can', async () => {
  const { manager, ana, zed, makati, cebu } = await setUpBranches(server);
  server.clock.set(manila('2026-06-02 09:00'));
  const reason = 'From the logbook';
  const clockIn = { punches: [{ type: 'in' as const, at: manila(`${MONDAY} 08:00`).toISOString() }], reason };
  async function callsAbout(person) {
    const day = { employeeId: person.id, date: MONDAY };
    const punch = await doubtfulPunch(person, makati);
    return [
      () => manager(timeRecordApi.ofEmployee, { id: person.id }),
      () => manager(attendanceApi.day, day),
      () => manager(attendanceApi.previewEntry, day),
      () => manager(attendanceApi.review, { days: [day], exception: 'absent' }),
      () => manager(attendanceApi.undoReview, { days: [day], exception: 'absent' }),
      () => manager(punchApi.enter, { ...day, ...clockIn }),
      () => manager(punchReviewApi.get, punch),
      () => manager(punchReviewApi.uphold, punch),
      () => manager(punchReviewApi.accept, { ...punch, version: 2, reason }),
      () => manager(punchReviewApi.void, { ...punch, reason }),
    ];
  }
  for (const call of await callsAbout(zed)) expect(await statusOf(call())).toBe(404);
  for (const call of await callsAbout(ana)) await call();
  expect(await statusOf(manager(punchApi.enter, { employeeId: ana.id, officeId: cebu.id, ...clockIn }))).toBe(422);
});

test('punch review lists only those in reach, and names neither another office nor its people', async () => {
  const { hr, manager, staff, ana, zed, makati, cebu } = await setUpBranches(server);
  for (const person of [ana, zed]) {
    const { email } = person;
    const device = { deviceId: DEVICE_ID, model: 'Nokia', browser: false };
    await server.anonymous(authApi.verify, { email, code: await server.mailedCode(email), ...device });
    await doubtfulPunch(person, makati);
  }
  await Promise.all([doubtfulPunch(zed, cebu), doubtfulPunch(zed, cebu)]);
  const here = await doubtfulPunch(ana, makati);
  const away = await doubtfulPunch(ana, cebu);

  for (const [call, people] of [
    [hr, 2],
    [manager, 1],
  ] as const) {
    expect((await call(punchReviewApi.counts, {})).punches).toBe(3 * people);
    expect((await call(punchReviewApi.queue, {})).total).toBe(3 * people);
    expect((await call(punchReviewApi.list, { status: 'rejected' })).total).toBe(3 * people);
    expect((await call(punchReviewApi.oftenRefused, {})).total).toBe(people);
  }
  // Cebu has most of the company, whose punches are listed and counted in another way.
  const ofMost = await staff({ role: 'timekeeper', reach: 'offices', within: [cebu.id] });
  expect(await ofMost(punchReviewApi.list, { status: 'rejected' })).toMatchObject({
    rows: Array(3).fill({ employeeId: zed.id }),
    total: 3,
  });
  expect((await hr(punchReviewApi.get, here)).deviceSharedWith).toEqual(['Zed Zamora']);
  expect(await manager(punchReviewApi.get, here)).toMatchObject({
    fix: MAKATI,
    deviceSharedWith: ['Another employee'],
  });
  expect(await manager(punchReviewApi.get, away)).toMatchObject({ madeElsewhere: true, fix: null, office: null });
});

test('selfies, places, scores and devices need their own permission, for that very person', async () => {
  const { staff, ana, zed, makati, cebu } = await setUpBranches(server);
  const clerk = { id: newId(), name: 'Clerk', permissions: ['time' as const] };
  await server.context.db.insert(roles).values(clerk);
  const call = await staff([{ role: clerk.id }, { role: 'timekeeper', reach: 'departments', within: ['Sales'] }]);
  const seen = await doubtfulPunch(ana, makati);
  const withheld = await doubtfulPunch(zed, cebu);

  expect(await call(punchReviewApi.get, seen)).toMatchObject({ faceScore: 0.3, distanceM: 12, office: MAKATI });
  const blank = { selfieUrl: null, faceScore: null, distanceM: null, fix: null, office: null, deviceModel: null };
  expect(await call(punchReviewApi.get, withheld)).toMatchObject({ evidenceWithheld: true, ...blank });
  expect((await call(punchReviewApi.queue, {})).rows).toMatchObject([{ distanceM: 12 }, { distanceM: null }]);
  const { punches: ofDay } = await call(attendanceApi.day, { employeeId: zed.id, date: MONDAY });
  expect(ofDay).toMatchObject([{ ...withheld, distanceM: null }]);
});

test('each kind of photo opens only for the roles that work with it, in their reach', async () => {
  const { manager, staff, appoint, ana, zed, makati } = await setUpBranches(server);
  const photos = [];
  for (const person of [ana, zed])
    for (const purpose of ['selfie', 'reference', 'attachment'])
      photos.push({ id: await photoOf(person, purpose), label: `${person.firstName} ${purpose}` });
  async function openedBy(call) {
    const tries = await Promise.allSettled(photos.map(({ id }) => call(mediaApi.read, { id })));
    return photos.filter((_, index) => tries[index].status === 'fulfilled').map(({ label }) => label);
  }
  expect(await openedBy(manager)).toEqual(['Ana selfie', 'Ana reference']);
  const officer = await staff({ role: 'hr_officer', reach: 'offices', within: [makati.id] });
  expect(await openedBy(officer)).toEqual(['Ana reference', 'Ana attachment']);
  expect(await openedBy(await staff([{ role: 'accountant' }, { role: 'payroll_officer' }]))).toEqual([]);
  expect(await openedBy((await appoint({ role: 'timekeeper' })).call)).toEqual([]);
});
