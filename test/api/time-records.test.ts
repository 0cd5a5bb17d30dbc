import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { punchApi } from '@/shared/api/punches';
import { requestApi } from '@/shared/api/requests';
import { timeRecordApi } from '@/shared/api/time-records';
import { HOUR_MS } from '@/shared/calendar';
import { serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();
const date = '2026-06-01';

test('a night shift still in progress is neither absent nor no_out', async () => {
  const { hr, hire } = await setUpCompany(server, { shift: { start: '22:00', end: '06:00' } });
  const [working, missing] = [await hire(), await hire()];
  const exceptions = async () =>
    Promise.all([working, missing].map(async ({ call }) => (await call(timeRecordApi.myDay, { date })).exceptions));
  server.clock.set(manila('2026-06-02 03:00'));
  await working.enter('2026-06-01 22:00 in');
  expect(await exceptions()).toEqual([[], []]);
  expect(await hr(attendanceApi.grid, {})).toMatchObject({ exceptionDays: 0 });
  expect(await working.call(timeRecordApi.nudges, {})).toMatchObject({ nudges: [] });

  server.clock.set(manila('2026-06-02 14:01'));
  expect(await exceptions()).toEqual([['no_out'], ['absent']]);
  expect(await hr(attendanceApi.grid, {})).toMatchObject({ exceptionDays: 2 });
});

test('a punch that arrives 20 hours late recomputes its day', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ face: faces.own });
  server.clock.set(manila('2026-06-01 17:00'));
  await ana.enter('2026-06-01 08:00 in');
  const queued = await ana.submission({ type: 'out' });

  server.clock.advance(20 * HOUR_MS);
  expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject({ exceptions: ['no_out'], regularMin: 0 });
  expect(await hr(attendanceApi.grid, {})).toMatchObject({ exceptionDays: 1 });

  await ana.call(punchApi.submit, { ...queued, clock: { ...queued.clock, sentAt: server.clock.now().toISOString() } });
  expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject({ exceptions: [], regularMin: 480 });
  expect(await hr(attendanceApi.grid, {})).toMatchObject({ exceptionDays: 0 });
});

test('a nudge goes when its request is filed, returns if it is cancelled, and ends as an added punch', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire();
  server.clock.set(manila('2026-06-02 07:00'));
  await ana.enter('2026-06-01 08:00 in');
  const nudges = async () => (await ana.call(timeRecordApi.nudges, {})).nudges;
  const [nudge] = await nudges();
  const file = () => ana.call(requestApi.file, { ...nudge, dateFrom: nudge.date, reason: 'My battery died' });

  const { id } = await file();
  expect(await nudges()).toEqual([]);
  await ana.call(requestApi.decide, { id, action: 'cancel' });
  expect(await nudges()).toEqual([
    { type: 'missed_punch', date, missing: 'out', timeTo: '17:00', dayTo: 0, minutes: 0 },
  ]);

  await hr(requestApi.decideAsAdmin, { id: (await file()).id, action: 'approve' });
  expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject({
    regularMin: 480,
    added: [{ type: 'out', at: '2026-06-01T17:00:00.000+08:00', by: 'missed_punch' }],
    requests: [{ status: 'approved' }],
  });
});

test('a month spans its cutoffs, and shows no absence before the first of them', async () => {
  const { hire } = await setUpCompany(server, { payGroup: { firstPeriodStart: '2026-05-16' } });
  const { call } = await hire();
  expect(await call(timeRecordApi.mine, { by: 'month' })).toMatchObject({
    start: date,
    end: '2026-06-30',
    previous: '2026-05-31',
    next: null,
  });
  const may = await call(timeRecordApi.mine, { by: 'month', period: '2026-05-31' });
  expect([may.days[0].date, may.previous]).toEqual(['2026-05-16', null]);
});
