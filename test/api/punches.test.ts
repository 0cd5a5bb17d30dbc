import { expect, test } from 'vitest';
import { punches } from '@/server/db/schema/punches';
import { holidayApi } from '@/shared/api/holidays';
import { punchReviewApi } from '@/shared/api/punch-review';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { DAY_MS } from '@/shared/calendar';
import { placeNorthOf } from '@/shared/geofence';
import { punchStateAt } from '@/shared/punch-state';
import { refusalOf, serverForTests } from '@/test/support/api';
import { MAKATI, manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();

const enrolledEmployee = async () => (await setUpCompany(server)).hire({ face: faces.own });

test('the employee’s own face inside the zone is accepted, and starts the day', async () => {
  const ana = await enrolledEmployee();
  expect(await ana.punch()).toMatchObject({ status: 'accepted', distanceM: expect.closeTo(60) });
  expect((await ana.call(timeRecordApi.myDay, { date: '2026-06-01' })).firstIn).toBe('2026-06-01T07:55:00.000+08:00');
});

test.each([
  ['face_mismatch', { of: faces.stranger }],
  ['no_face', { of: faces.nobody }],
  ['outside_zone', placeNorthOf(MAKATI, 300)],
  ['low_accuracy', { ...placeNorthOf(MAKATI, 300), accuracyM: 101 }],
])('the server rejects for %s, and makes no time record', async (rejectReason, changes) => {
  const ana = await enrolledEmployee();
  expect(await ana.punch(changes)).toMatchObject({ status: 'rejected', rejectReason });
  expect(await ana.call(timeRecordApi.mine, {})).toMatchObject({ started: false });
});

test('punching is blocked until the face is enrolled', async () => {
  const ana = await (await setUpCompany(server)).hire();
  expect(await refusalOf(ana.punch({ of: faces.own }))).toMatchObject({ status: 409, code: 'not_enrolled' });
});

test('a punch sent twice at once, and again days later, is one punch with one answer', async () => {
  const ana = await enrolledEmployee();
  const submission = await ana.submission();
  const send = () => ana.call(punchApi.submit, submission);
  const [first, second] = await Promise.all([send(), send()]);
  server.clock.advance(3 * DAY_MS);
  expect(first.status).toBe('accepted');
  expect([second, await send()]).toEqual([first, first]);
  expect(await server.context.db.$count(punches)).toBe(1);
});

test('a punch that HR enters keeps the office that HR names', async () => {
  const { hr, hire, office } = await setUpCompany(server);
  const ana = await hire();
  const enterAt = (officeId) =>
    hr(punchApi.enter, {
      employeeId: ana.id,
      officeId,
      punches: [{ type: 'in', at: '2026-06-01T07:50:00+08:00' }],
      reason: 'No phone',
    });
  expect(await refusalOf(enterAt(ana.id))).toMatchObject({ fields: { officeId: expect.any(String) } });
  await enterAt(office.id);
  expect((await ana.call(punchApi.timeClock, {})).punches).toMatchObject([{ source: 'hr', officeId: office.id }]);
});

test('the time clock names a holiday that is a day off, and no special working day', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  await hr(holidayApi.create, { name: 'Founding Day', date: '2026-06-02', type: 'special_working' });
  await hr(holidayApi.create, { name: 'Fiesta', date: '2026-06-03', type: 'special_non_working' });
  const { days } = await ana.call(punchApi.timeClock, {});
  expect(days.flatMap(({ holidayName }) => holidayName ?? [])).toEqual(['Fiesta']);
});

test('the time clock says who is exempt from punching', async () => {
  const { call } = await (await setUpCompany(server)).hire({ punchExempt: true });
  expect(await call(punchApi.timeClock, {})).toMatchObject({ punchExempt: true });
});

const stateAtFive = async (employee) =>
  punchStateAt(await employee.call(punchApi.timeClock, {}), manila('2026-06-01 17:01'));

test('a rejected in counts towards Clock Out while HR has it', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ face: faces.own });
  const { id } = await ana.punch({ of: faces.nobody });
  expect(await stateAtFive(ana)).toMatchObject({ next: 'in', overdue: true });
  await ana.call(punchReviewApi.appeal, { id });
  expect(await stateAtFive(ana)).toMatchObject({ next: 'out', overdue: false, lastPunch: { waitsFor: 'hr' } });
  await hr(punchReviewApi.uphold, { id });
  expect(await stateAtFive(ana)).toMatchObject({ next: 'in', overdue: true });
});

test('a missed in counts towards Clock Out from when it is filed until it is withdrawn', async () => {
  const ana = await (await setUpCompany(server)).hire();
  server.clock.set(manila('2026-06-01 10:00'));
  const { id } = await ana.call(requestApi.file, {
    type: 'missed_punch',
    dateFrom: '2026-06-01',
    timeFrom: '08:00',
    reason: 'Flat battery',
  });
  expect(await stateAtFive(ana)).toMatchObject({ next: 'out', lastPunch: { waitsFor: 'approval' } });
  await ana.call(requestApi.decide, { id, action: 'cancel' });
  expect(await stateAtFive(ana)).toMatchObject({ next: 'in', overdue: true });
});
