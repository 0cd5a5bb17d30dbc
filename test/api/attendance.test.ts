import { expect, test } from 'vitest';
import { attendanceSummaries } from '@/server/db/schema/attendance';
import { readCompanyPresence } from '@/server/features/attendance';
import { attendanceApi, NO_PAY_GROUP } from '@/shared/api/attendance';
import { holidayApi } from '@/shared/api/holidays';
import { punchReviewApi } from '@/shared/api/punch-review';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { minuteAt } from '@/shared/company-time';
import { serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';

const server = serverForTests();

/** At 09:00 on Wednesday: one who always came, one who forgot an out and is late today, and one who never came. */
async function threeDaysIn() {
  const company = await setUpCompany(server);
  const hiredOn = '2026-06-01';
  const [steady, forgetful, away] = [
    await company.hire({ hiredOn }),
    await company.hire({ hiredOn, department: 'Sales' }),
    await company.hire({ hiredOn }),
  ];
  server.clock.set(manila('2026-06-03 09:00'));
  await steady.enter(
    '2026-06-01 08:00 in',
    '2026-06-01 17:00 out',
    '2026-06-02 08:00 in',
    '2026-06-02 17:00 out',
    '2026-06-03 08:00 in',
  );
  await forgetful.enter('2026-06-01 08:00 in', '2026-06-01 17:00 out', '2026-06-02 08:00 in', '2026-06-03 08:30 in');
  return { ...company, steady, forgetful, away };
}

const idsOf = ({ rows }) => rows.map(({ id }) => id);

test('the grid puts the most exceptions first, and filters and pages', async () => {
  const { hr, office, steady, forgetful, away } = await threeDaysIn();
  const grid = await hr(attendanceApi.grid, {});
  expect(grid).toMatchObject({
    start: '2026-06-01',
    end: '2026-06-15',
    total: 3,
    exceptionDays: 3,
    peopleWithExceptions: 2,
  });
  expect(idsOf(grid)).toEqual([away.id, forgetful.id, steady.id]);
  expect(grid.rows[1].days.slice(0, 3).map((day) => day.exceptions)).toEqual([[], ['no_out'], []]);
  expect(idsOf(await hr(attendanceApi.grid, { onlyExceptions: true, officeId: office.id, offset: 1 }))).toEqual([
    forgetful.id,
  ]);
  expect(idsOf(await hr(attendanceApi.grid, { department: 'Sales' }))).toEqual([forgetful.id]);
  expect(idsOf(await hr(attendanceApi.grid, { search: steady.employeeNo }))).toEqual([steady.id]);
});

test('people with no pay group have a grid of their own, by the month', async () => {
  const { hr, hire } = await setUpCompany(server);
  const { id } = await hire({ payGroupId: null, rate: null });
  expect(await hr(attendanceApi.grid, { payGroupId: NO_PAY_GROUP, search: 'Ana' })).toMatchObject({
    payGroupId: null,
    end: '2026-06-30',
    rows: [{ id }],
  });
});

test('the grid is right at once after each kind of edit', async () => {
  const { hr, forgetful, away } = await threeDaysIn();
  const exceptionDays = async () => (await hr(attendanceApi.grid, {})).exceptionDays;
  expect(await exceptionDays()).toBe(3);
  await forgetful.enter('2026-06-02 17:00 out');
  expect(await exceptionDays()).toBe(2);
  const { punches } = await hr(attendanceApi.day, { employeeId: forgetful.id, date: '2026-06-02' });
  await hr(punchReviewApi.void, { id: punches[1].id, reason: 'Wrong person' });
  expect(await exceptionDays()).toBe(3);
  await hr(holidayApi.create, { name: 'Fiesta', date: '2026-06-01', type: 'special_non_working' });
  expect(await exceptionDays()).toBe(2);
  await away.change({ punchExempt: true });
  expect(await exceptionDays()).toBe(1);
});

test('edits that race reads leave no stale summary', async () => {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire({ restDays: [] });
  server.clock.set(manila('2026-06-13 07:00'));
  const days = Array.from({ length: 12 }, (_, index) => `2026-06-${String(index + 1).padStart(2, '0')}`);
  await Promise.all(
    days.flatMap((day) => [hr(attendanceApi.grid, {}), ana.enter(`${day} 08:00 in`, `${day} 17:00 out`)]),
  );
  expect(await hr(attendanceApi.grid, {})).toMatchObject({ total: 1, exceptionDays: 0 });
});

test('a read computes again only those whose facts changed, and deleted summaries come back the same', async () => {
  const { hr, forgetful } = await threeDaysIn();
  const { db } = server.context;
  await hr(attendanceApi.grid, {});
  server.clock.set(manila('2026-06-03 11:00'));
  await forgetful.enter('2026-06-02 17:00 out');
  const grid = await hr(attendanceApi.grid, {});
  const remade = (await db.select().from(attendanceSummaries)).filter(
    ({ end, holdsFrom }) => end === grid.end && holdsFrom >= minuteAt('2026-06-03', '11:00'),
  );
  expect(remade.map(({ employeeId }) => employeeId)).toEqual([forgetful.id]);

  await db.delete(attendanceSummaries);
  expect(await hr(attendanceApi.grid, {})).toEqual(grid);
});

test('the company’s presence counts everyone once, and follows the clock', async () => {
  const { hr, forgetful } = await threeDaysIn();
  const presence = await readCompanyPresence(server.context);
  expect(presence).toMatchObject({ clockedIn: 2, now: { in: 1, late: 1, not_in: 1, absent: 0 } });
  expect(presence.days.slice(3)).toMatchObject([
    { date: '2026-05-31', counts: { in: 0, absent: 0, off: 0 } },
    { counts: { in: 2, absent: 1 } },
    { counts: { in: 2, absent: 1 } },
    { date: '2026-06-03', counts: { in: 1, late: 1, not_in: 1 } },
  ]);
  expect(await hr(attendanceApi.now, { presence: 'late' })).toMatchObject({
    total: 1,
    rows: [{ id: forgetful.id, lateMin: 30, clockedIn: true }],
  });

  server.clock.set(manila('2026-06-04 07:00'));
  expect(await readCompanyPresence(server.context)).toMatchObject({ clockedIn: 0, now: { expected: 3 } });
  server.clock.set(manila('2026-06-04 08:11'));
  expect(await readCompanyPresence(server.context)).toMatchObject({ now: { expected: 0, not_in: 3 } });
});

test('nobody is charted as absent before the company’s first pay period', async () => {
  await (await setUpCompany(server)).hire({ hiredOn: '2020-01-01' });
  server.clock.set(manila('2026-06-03 07:00'));
  const { days } = await readCompanyPresence(server.context);
  expect(days.filter(({ counts }) => counts.absent).map(({ date }) => date)).toEqual(['2026-06-01', '2026-06-02']);
});

test('a night worker called in by day is paid once HR rosters the shift that is offered', async () => {
  const { hr, hire, shift } = await setUpCompany(server);
  const noel = await hire({ shiftId: (await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' })).id });
  server.clock.set(manila('2026-06-04 07:00'));
  await noel.enter('2026-06-03 08:00 in', '2026-06-03 17:00 out');
  const theDay = { employeeId: noel.id, date: '2026-06-03' };
  const day = await hr(attendanceApi.day, theDay);
  expect(day).toMatchObject({
    regularMin: 0,
    strayIds: [day.punches[0].id],
    fittingShifts: [{ shift: { id: shift.id }, regularMin: 480 }],
  });

  await hr(rosterApi.set, { entries: [{ ...theDay, shiftId: shift.id }] });
  expect(await hr(attendanceApi.day, theDay)).toMatchObject({ regularMin: 480, exceptions: [], fittingShifts: [] });
});
