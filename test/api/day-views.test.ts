import { expect, test } from 'vitest';
import { paidSpans } from '@/server/db/schema/pay-positions';
import { attendanceApi } from '@/shared/api/attendance';
import { officeApi } from '@/shared/api/offices';
import { payrollApi } from '@/shared/api/payroll';
import { requestApi } from '@/shared/api/requests';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpPayroll } from '@/test/support/payroll';

const server = serverForTests();
const MONDAY = '2026-06-08';

const setUp = () => setUpPayroll(server, {}, '2026-06-10 09:00');
const onMonday = (...punches) => punches.map((punch) => `${MONDAY} ${punch}`);

test.each([
  ['a night worker after a rest day', '22:00', '06:00', onMonday('07:55 in', '17:02 out')],
  ['the same with lunch punches', '22:00', '06:00', onMonday('07:55 in', '12:00 out', '13:00 in', '17:02 out')],
  ['an evening worker whose in fits no window', '14:00', '22:00', onMonday('07:55 in', '17:02 out')],
  ['an early worker whose window holds both', '03:00', '11:00', onMonday('07:55 in', '17:02 out')],
])('HR is offered the day shift for %s', async (_who, start, end, punches) => {
  const { hr, hire, shift } = await setUp();
  const usual = await hr(shiftApi.create, { name: 'Usual', start, end });
  const noel = await hire({ shiftId: usual.id, restDays: ['sun'] });
  await noel.enter(...punches);
  const monday = { employeeId: noel.id, date: MONDAY };
  const [offer] = (await hr(attendanceApi.day, monday)).fittingShifts;
  expect(offer).toMatchObject({ date: MONDAY, shift: { id: shift.id }, regularMin: 480 });

  await hr(rosterApi.set, { entries: [{ ...monday, shiftId: shift.id }] });
  expect(await hr(attendanceApi.day, monday)).toMatchObject({ regularMin: 480, exceptions: [], fittingShifts: [] });
  expect(await hr(attendanceApi.day, { ...monday, date: '2026-06-07' })).toMatchObject({
    regularMin: 0,
    exceptions: [],
  });
});

test('an absence tells the worker and HR which day took the work of its date', async () => {
  const { hr, hire } = await setUp();
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  const noel = await hire({ shiftId: night.id, restDays: ['sun'] });
  await noel.enter('2026-06-02 06:00 in', '2026-06-02 14:00 out');
  await noel.enter('2026-06-03 22:00 in', '2026-06-04 06:00 out');
  const told = {
    exceptions: ['absent'],
    workOnOtherDays: [{ date: '2026-06-01', from: '2026-06-02T06:00:00.000+08:00' }],
  };
  expect(await noel.call(timeRecordApi.myDay, { date: '2026-06-02' })).toMatchObject(told);
  expect(await hr(attendanceApi.day, { employeeId: noel.id, date: '2026-06-02' })).toMatchObject(told);
  expect(await noel.call(timeRecordApi.myDay, { date: '2026-06-04' })).toMatchObject({ ...told, workOnOtherDays: [] });
});

test.each([
  ['07:31', false, false],
  ['07:15', true, false],
  ['05:30', true, true],
])('unpaid time from an in at %s is shown: %s, and Home offers to file for it: %s', async (time, shown, offered) => {
  const { hr, hire, draft } = await setUp();
  const ana = await hire();
  await ana.enter(...onMonday(`${time} in`, '17:00 out'));
  expect(await ana.call(timeRecordApi.myDay, { date: MONDAY })).toMatchObject({
    regularMin: 480,
    otMin: 0,
    unapprovedOvertime: shown ? [{ to: `${MONDAY}T08:00:00.000+08:00` }] : [],
  });
  const review = await hr(payrollApi.problems, { id: await draft(MONDAY), kind: 'unapproved_overtime' });
  expect(review.total).toBe(Number(shown));
  expect((await ana.call(timeRecordApi.nudges, {})).nudges).toHaveLength(Number(offered));
});

test('an out past the window is shown on its day with the overtime that would take it in', async () => {
  const ana = await (await setUp()).hire();
  await ana.enter(`${MONDAY} 08:00 in`, '2026-06-09 02:00 out');
  const day = await ana.call(timeRecordApi.myDay, { date: MONDAY });
  expect(day).toMatchObject({
    strays: [{ type: 'out', at: '2026-06-09T02:00:00.000+08:00' }],
    overtimeToFile: { timeFrom: '17:00', timeTo: '02:00', dayTo: 1 },
  });

  await ana.approve({ type: 'ot', dateFrom: MONDAY, ...day.overtimeToFile });
  expect(await ana.call(timeRecordApi.myDay, { date: MONDAY })).toMatchObject({ strays: [], paidOtMin: 540 });
});

test('paid, rejected and unapproved overtime are told apart', async () => {
  const { hr, hire } = await setUp();
  const ana = await hire();
  await ana.enter(...onMonday('08:00 in', '21:00 out'));
  const overtime = { type: 'ot', dateFrom: MONDAY };
  await ana.approve({ ...overtime, timeFrom: '17:00', timeTo: '18:00' });
  const { id } = await ana.approve({ ...overtime, timeFrom: '18:00', timeTo: '20:00', approved: false });
  await hr(requestApi.decideAsAdmin, { id, action: 'reject', remark: 'Not asked for' });
  const at = (time) => `${MONDAY}T${time}:00.000+08:00`;
  expect(await ana.call(timeRecordApi.myDay, { date: MONDAY })).toMatchObject({
    otMin: 240,
    paidOtMin: 60,
    rejectedOvertime: [{ from: at('18:00'), to: at('20:00') }],
    unapprovedOvertime: [{ from: at('20:00'), to: at('21:00') }],
  });
});

test('a day names its offices only in a company that has several', async () => {
  const { hr, hire, office } = await setUp();
  const ana = await hire();
  await ana.work(MONDAY);
  expect((await ana.call(timeRecordApi.myDay, { date: MONDAY })).offices).toEqual([]);
  await hr(officeApi.create, { ...office, name: 'Cebu' });
  expect((await ana.call(timeRecordApi.myDay, { date: MONDAY })).offices).toEqual([
    { id: office.id, name: office.name },
  ]);
});

test('punches of someone with no shift are shown to them, and need HR’s attention', async () => {
  const { hr, hire } = await setUp();
  const ana = await hire({ shiftId: null, payGroupId: null, rate: null });
  await ana.enter(...onMonday('08:00 in', '17:00 out'));
  expect(await ana.call(timeRecordApi.mine, {})).toMatchObject({
    started: true,
    days: [],
    punchesWithoutShift: [{ type: 'in' }, { type: 'out' }],
  });
  expect((await refusalOf(ana.call(timeRecordApi.myDay, { date: MONDAY }))).message).toContain('No shift is set');
  expect(await hr(attendanceApi.grid, { payGroupId: 'none', onlyExceptions: true })).toMatchObject({
    exceptionDays: 1,
    rows: [{ id: ana.id, punchedWithoutShift: [MONDAY] }],
  });
});

test('a punch before the hire date can be reached, and says why it does not count', async () => {
  const { hire } = await setUpPayroll(server, {}, '2026-06-17 09:00');
  const ana = await hire({ hiredOn: '2026-06-16' });
  await ana.work(MONDAY);
  expect(await ana.call(timeRecordApi.mine, {})).toMatchObject({ previous: '2026-06-15' });
  const { days } = await ana.call(timeRecordApi.mine, { by: 'month' });
  expect(days[0]).toMatchObject({ date: MONDAY, employed: false, regularMin: 0, exceptions: ['not_employed'] });
});

test('a posted day says when an upgrade found that its period would now pay differently', async () => {
  const { hire, run } = await setUpPayroll(server);
  const ana = await hire();
  await ana.work(MONDAY);
  await run(MONDAY);
  const monday = () => ana.call(timeRecordApi.myDay, { date: MONDAY });
  expect(await monday()).toMatchObject({ locked: true, postedByEarlierRules: false });

  const { db } = server.context;
  const [{ span }] = await db.select().from(paidSpans);
  await db.update(paidSpans).set({ span: { ...span, ruleDifference: { basic: 100_00 } } });
  expect(await monday()).toMatchObject({ postedByEarlierRules: true });
});
