import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { auditApi } from '@/shared/api/audit';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { amountsOf, setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();
const date = '2026-06-01';

/** Out from 11:00 to 15:00, which is three hours more than the break. */
const LONG_GAP = ['08:00 in', '11:00 out', '15:00 in', '17:00 out'].map((punch) => `${date} ${punch}`);

test('reviewed absences leave the counts, stay in the record, are logged, and can be taken back', async () => {
  const { hr, hire } = await setUpPayroll(server, {}, '2026-06-03 07:00');
  const ana = await hire();
  const ben = await hire();
  const days = [ana, ben].flatMap(({ id }) => [date, '2026-06-02'].map((date) => ({ employeeId: id, date })));
  const toAttend = async () => (await hr(attendanceApi.grid, {})).exceptionDays;
  expect(await toAttend()).toBe(4);

  await ben.work(date);
  expect(await hr(attendanceApi.review, { days, exception: 'absent', note: 'Phoned in' })).toEqual({ reviewed: 3 });
  expect(await toAttend()).toBe(0);
  const own = await ana.call(timeRecordApi.myDay, { date });
  expect(own).toMatchObject({ exceptions: ['absent'], reviews: [{ exception: 'absent', decision: 'reviewed' }] });
  expect(JSON.stringify(own)).not.toContain('Phoned in');

  await hr(attendanceApi.undoReview, { days: [days[0]], exception: 'absent' });
  await hr(attendanceApi.undoReview, { days: [days[0]], exception: 'absent' });
  expect(await toAttend()).toBe(1);
  const [undone, reviewed] = (await hr(auditApi.list, { employeeId: ana.id })).rows;
  expect(undone.action).toBe('Undo the review of an attendance exception');
  expect(JSON.stringify(reviewed)).toContain('Absent, reviewed: Phoned in');
});

test('a long gap is paid if excused and unpaid if docked, and the worker is told why', async () => {
  const { hr, hire, draft, stored } = await setUpPayroll(server);
  const ana = await hire();
  await ana.enter(...LONG_GAP);
  const gap = { days: [{ employeeId: ana.id, date }], exception: 'long_gap' };
  const basicPay = async () => amountsOf((await stored(await draft(date)))[0], 'basic');

  expect(await refusalOf(hr(attendanceApi.review, { ...gap, decision: 'docked' }))).toMatchObject({
    fields: { note: 'Say why. The employee will see it.' },
  });
  await hr(attendanceApi.review, { ...gap, decision: 'docked', note: 'A personal errand' });
  expect(await basicPay()).toEqual([500_00]);
  expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject({
    regularMin: 300,
    gapMin: 240,
    gapsUnpaid: true,
    dockedFor: 'A personal errand',
  });

  await hr(attendanceApi.review, gap);
  expect(await basicPay()).toEqual([800_00]);
  expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject({ exceptions: ['long_gap'], dockedFor: null });
});

test('a gap docked after posting leaves the day as posted, shows it as it is now, and is adjusted', async () => {
  const { hr, hire, run } = await setUpPayroll(server);
  const ana = await hire();
  await ana.enter(...LONG_GAP);
  await ana.work('2026-06-16');
  await run(date);
  const days = [{ employeeId: ana.id, date }];
  await hr(attendanceApi.review, { days, exception: 'long_gap', decision: 'docked', note: 'A personal errand' });

  const both = {
    locked: true,
    regularMin: 480,
    exceptions: ['long_gap'],
    current: { regularMin: 300, exceptions: [] },
  };
  expect(await ana.call(timeRecordApi.myDay, { date })).toMatchObject(both);
  expect(await hr(attendanceApi.day, days[0])).toMatchObject(both);
  expect(amountsOf((await run('2026-06-16'))[0], 'adjustment')).toEqual([-300_00]);
});

test('only an exception that a day has can be reviewed, and only a long gap docked', async () => {
  const { hr, hire } = await setUpPayroll(server);
  const { id: employeeId } = await hire();
  const review = (fields) => refusalOf(hr(attendanceApi.review, { days: [{ employeeId, date }], ...fields }));
  expect(await review({ exception: 'long_gap', decision: 'docked', note: 'No' })).toMatchObject({
    code: 'nothing_to_review',
  });
  expect(await review({ exception: 'absent', decision: 'docked', note: 'No' })).toMatchObject({
    fields: { decision: 'Only a long gap can be docked.' },
  });
  expect(await review({ exception: 'no_out' })).toMatchObject({ code: 'invalid' });
  const farApart = [date, '1999-01-01'].map((date) => ({ employeeId, date }));
  expect(await review({ exception: 'absent', days: farApart })).toMatchObject({ code: 'invalid' });
});
