import { expect, test } from 'vitest';
import { attendanceApi } from '@/shared/api/attendance';
import { requestApi } from '@/shared/api/requests';
import { timesheetApi, timeTotalsApi } from '@/shared/api/timesheets';
import { undoApi } from '@/shared/api/undo';
import { refusalOf, serverForTests } from '@/test/support/api';
import { june } from '@/test/support/attendance';
import { setUpBranches } from '@/test/support/branches';
import { amountsOf, setUpPayroll } from '@/test/support/payroll';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();

async function setUp(now = '2026-07-01 09:00') {
  const company = await setUpPayroll(server, {}, now);
  const { hr } = company;
  const ana = await company.hire({ lastName: 'Abad' });
  /** `{ 1: '8-5' }`, by the day of June. */
  const entries = (texts, seen = null) =>
    Object.entries<string>(texts).map(([day, text]) => ({ employeeId: ana.id, date: june(day), text, seen }));
  const days = async () => (await hr(timesheetApi.sheet, { period: june(1) })).rows[0].days;
  return {
    ...company,
    ana,
    entries,
    days,
    type: (texts, as = hr) => as(timesheetApi.save, { days: entries(texts) }),
    check: async (texts, as = hr) => (await as(timesheetApi.check, { days: JSON.stringify(entries(texts)) })).rows,
    texts: async (count) => (await days()).slice(0, count).map(({ text }) => text),
  };
}

test('typed days are paid, typing again replaces them, and each save can be undone', async () => {
  const { hr, admin, ana, type, check, texts, entries, run } = await setUp();
  const week = { 1: 'p', 2: '8:15-12 1-5', 3: 'absent', 4: '8a-7p ot', 5: '8-7', 6: '8-12' };
  expect((await check(week)).map(({ counts }) => counts)).toMatchObject([
    { regularMin: 480 },
    { regularMin: 465, lateMin: 15 },
    { exceptions: ['absent'] },
    { paidOtMin: 120, unapprovedOtMin: 0 },
    { paidOtMin: 0, unapprovedOtMin: 120 },
    { regularMin: 240, restDay: true },
  ]);
  const first = await type(week);
  const saved = ['8-5', '8:15-12 1-5', 'A', '8-7 OT', '8-7', '8-12'];
  expect(await texts(6)).toEqual(saved);
  expect(await type(week)).toEqual({ undoId: null });

  const second = await type({ 1: '9-4', 3: '8-5', 4: 'p', 6: '' });
  expect(await texts(6)).toEqual(['9-4', '8:15-12 1-5', '8-5', '8-5', '8-7', '']);
  expect(await hr(attendanceApi.day, { employeeId: ana.id, date: june(1) })).toMatchObject({
    regularMin: 360,
    punches: { length: 2 },
  });
  expect((await hr(requestApi.all, {})).rows).toMatchObject([{ type: 'ot', status: 'cancelled' }]);
  expect((await refusalOf(hr(undoApi.undo, { id: first.undoId }))).code).toBe('all_blocked');
  await hr(undoApi.undo, { id: second.undoId });
  expect(await texts(6)).toEqual(saved);

  const [payslip] = await run(june(1));
  expect(['basic', 'overtime', 'premium'].map((code) => amountsOf(payslip, code))).toEqual([
    [3175_00],
    [250_00],
    [520_00],
  ]);
  const { lastLook } = await carefulCaller(server, admin.id);
  expect((await lastLook(timesheetApi.save, { days: entries({ 3: 'p' }) })).asked).toHaveLength(1);
  await type({ 3: 'p' });
  expect(amountsOf((await run(june(16)))[0], 'adjustment')).toEqual([800_00]);
});

test('real punches are kept and completed, and never overwritten or paid twice', async () => {
  const { ana, type, check, days, run } = await setUp();
  await ana.enter('2026-06-01 08:20 in');
  expect((await days())[0]).toMatchObject({ text: '8:20-?', punched: true });
  for (const text of ['8-5', 'A']) expect((await check({ 1: text }))[0].fault).toContain('clock-in at 8:20 AM');
  await type({ 1: '8:20-5', 2: '8-5' });
  await ana.enter('2026-06-02 08:40 in', '2026-06-02 17:10 out');
  expect((await days()).slice(0, 2)).toMatchObject([
    { text: '8:20-5', doubled: false, counts: { lateMin: 20 } },
    { doubled: true, counts: { regularMin: 480 } },
  ]);
  await type({ 1: '', 2: '' });
  expect((await days()).slice(0, 2)).toMatchObject([{ text: '8:20-?' }, { text: '8:40-5:10' }]);

  // Payroll's review names the typed days that hide lateness or undertime, and not one that the punches bear out.
  await type({ 3: 'P', 4: 'P', 5: 'P' });
  await ana.enter('2026-06-03 08:40 in', '2026-06-04 16:30 out', '2026-06-05 07:50 in', '2026-06-05 17:10 out');
  const [{ problems }] = await run(june(1));
  expect(problems.filter(({ kind }) => kind === 'double_punch')).toMatchObject([
    { date: june(3), detail: ['typed_and_punched', '08:00', '08:40', '17:00'] },
    { date: june(4), detail: ['typed_and_punched', '08:00', '16:30', '17:00'] },
  ]);
});

test('each slip is named on its day, and a save with one stores nothing', async () => {
  const { type, check, texts } = await setUp('2026-06-11 12:00');
  const typed = { 1: '8-5', 2: '8-10', 3: 'VL', 4: '8a-9a+1', 5: '8-5', 8: '8a-5a', 10: 'RD', 11: '8-5', 12: 'A' };
  expect((await check(typed)).map(({ fault }) => fault)).toEqual([
    null,
    ...[
      '10a or 10p',
      'No leave',
      'overlap',
      'overlap',
      'would count on Tue, 9 Jun',
      'a workday',
      '5:00 PM has not come',
      'not come yet',
    ].map((words) => expect.stringContaining(words)),
  ]);
  expect(Object.keys((await refusalOf(type(typed))).fields)).toEqual(['days.1.text']);
  expect(await texts(1)).toEqual(['']);
  expect((await check({ 8: '8a-5a OT' }))[0].counts).toMatchObject({ paidOtMin: 720, exceptions: [] });
});

test('a colleague’s change is not overwritten unseen, and only those who may approve overtime touch it', async () => {
  const { hr, admin, appoint, type, check, texts, entries } = await setUp();
  const keeper = (await appoint({ role: 'timekeeper' })).asStaff;
  const both = await Promise.allSettled(
    [hr, keeper].map((as, index) => as(timesheetApi.save, { days: entries({ 1: `${8 + index}-5` }, '') })),
  );
  expect(both.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'edited_meanwhile' } }]);

  expect((await check({ 2: '8-7 OT' }, keeper))[0].fault).toContain('can’t approve');
  const { undoId } = await type({ 2: '8-7 OT' }, admin.call);
  expect((await keeper(undoApi.plan, { id: undoId })).blocked.rows[0].reason).toContain('overtime');
  await type({ 2: '8:30-7' }, keeper);
  expect((await texts(2))[1]).toBe('8:30-7 OT');

  const owner = await appoint({ role: 'owner' });
  const own = owner.asStaff(timesheetApi.save, { days: [{ employeeId: owner.id, date: june(1), text: '8-7 OT' }] });
  expect((await refusalOf(own)).message).toContain('can’t approve');
});

test('a branch manager sees and types only their own people', async () => {
  const { manager, ana, zed } = await setUpBranches(server);
  const days = [{ employeeId: zed.id, date: june(1), text: 'A' }];
  const entries = [{ employeeId: zed.id, start: june(1), end: june(15), figures: { daysAbsent: 0 } }];
  for (const [api, field, list] of [
    [timesheetApi, 'days', days],
    [timeTotalsApi, 'entries', entries],
  ] as const) {
    expect((await manager(api.sheet, {})).rows.map(({ id }) => id)).toEqual([ana.id]);
    expect((await refusalOf(manager(api.check, { [field]: JSON.stringify(list) }))).status).toBe(404);
    expect((await refusalOf(manager(api.save, { [field]: list }))).status).toBe(404);
  }
});
