import { expect, test } from 'vitest';
import { myScheduleApi } from '@/shared/api/my-schedule';
import { payrollApi } from '@/shared/api/payroll';
import { rosterApi } from '@/shared/api/roster';
import { rosterDraftApi } from '@/shared/api/roster-board';
import { scheduleRequestApi } from '@/shared/api/schedule-requests';
import { shiftApi } from '@/shared/api/shifts';
import { undoApi } from '@/shared/api/undo';
import { isWithin, weekHolding } from '@/shared/calendar';
import { assignmentOf, keyOfAssignment } from '@/shared/roster/assignments';
import { refusalOf, serverForTests } from '@/test/support/api';
import { june } from '@/test/support/attendance';
import { manila } from '@/test/support/company';
import { setUpCrew } from '@/test/support/crew';
import { titlesSentTo } from '@/test/support/messages';
import { decide } from '@/test/support/requests';

const server = serverForTests();

const on = ({ id }, day, shift = undefined) => ({
  employeeId: id,
  date: june(day),
  shiftId: shift?.id,
  restDay: !shift,
});

async function agreedSwap(person, colleague, date, otherDate = undefined) {
  const swap = { type: 'shift_swap', colleagueId: colleague.id, date, otherDate, reason: 'Family matter' };
  const { id } = await person.call(scheduleRequestApi.file, swap);
  return colleague.call(scheduleRequestApi.answer, { id, agrees: true });
}

/** As the worker sees it: each shift's first letter, or a dash for rest. */
const weekOf = async (person, day) =>
  (await person.call(myScheduleApi.get, {})).days
    .filter(({ date }) => isWithin(date, weekHolding(june(day))))
    .map(({ shift }) => shift?.name[0] ?? '-')
    .join('');

test('an approved swap outlasts an earlier draft, the undoing of its publish, and a second publish', async () => {
  const { hr, ana, ben, marco, night } = await setUpCrew(server);
  const week = june(8);
  await hr(rosterDraftApi.set, { entries: [on(ana, 9), on(ana, 13, night)] });
  await decide(marco, await agreedSwap(ana, ben, june(9)), 'approve');
  expect(await hr(rosterDraftApi.review, { week })).toMatchObject({ days: 1, overtaken: 1 });
  await hr(undoApi.undo, { id: (await hr(rosterDraftApi.publish, { week })).undoId });
  expect(await weekOf(ana, 8)).toBe('DNDDDD-');
  const { undoId } = await hr(rosterDraftApi.publish, { week });
  expect([await weekOf(ana, 8), await weekOf(ben, 8)]).toEqual(['DNDDDN-', 'ND-NNNN']);
  expect((await titlesSentTo(server, ana)).filter((title) => title === 'Your schedule has changed')).toHaveLength(3);

  const moved = { type: 'rest_day_change' as const, date: june(14), otherDate: june(13), reason: 'A wedding' };
  await decide(marco, await ana.call(scheduleRequestApi.file, moved), 'approve');
  expect(await refusalOf(hr(undoApi.undo, { id: undoId }))).toMatchObject({ status: 409 });
  expect(await weekOf(ana, 8)).toBe('DNDDD-N');
});

test('a copy neither repeats nor wipes an approved swap, and a day that is changed on purpose is warned of', async () => {
  const { hr, ana, ben, marco, night, shift } = await setUpCrew(server);
  const week = june(8);
  await hr(rosterApi.set, { entries: [on(ana, 5, night), on(ben, 5, shift)] });
  for (const day of [2, 5, 11]) await decide(marco, await agreedSwap(ana, ben, june(day)), 'approve');
  expect(await hr(rosterDraftApi.copyLastWeek, { week })).toMatchObject({ changed: 2, keptAsApproved: 2 });
  await hr(rosterDraftApi.publish, { week });
  expect([await weekOf(ana, 1), await weekOf(ana, 8)]).toEqual(['DNDDDD-', 'DDDNND-']);

  const rotation = { employeeIds: [ana.id], from: june(11), until: june(11), steps: [{ shiftId: shift.id, days: 1 }] };
  expect(await hr(rosterDraftApi.rotate, rotation)).toMatchObject({ changed: 0, keptAsApproved: 1 });
  const seen = [keyOfAssignment(assignmentOf({ shiftId: night.id }))];
  await hr(rosterDraftApi.set, { entries: [{ ...on(ana, 11), seen }] });
  expect((await hr(rosterDraftApi.review, { week })).replacedApprovals).toMatchObject([
    { name: 'Ana Cruz', date: june(11) },
  ]);
});

test('payroll’s review names the drafted days that were kept to, and publishing after posting pays them next time', async () => {
  const { hr, ana, ben, night, shift, draft, post, payThrough } = await setUpCrew(server);
  const entries = [on(ana, 2), on(ana, 3, night), on(ana, 5, night), on(ana, 6), on(ben, 2, shift)];
  await hr(rosterDraftApi.set, { entries });
  server.clock.set(manila('2026-06-16 19:00'));
  await ana.work(june(2), june(3));
  await ana.enter(`${june(5)} 21:00 in`, `${june(6)} 06:00 out`);
  await agreedSwap(ana, ben, june(9));

  const id = await draft(june(15));
  expect(await hr(payrollApi.problemCounts, { id })).toEqual(
    expect.arrayContaining([
      { kind: 'unpublished_roster', people: 1 },
      { kind: 'pending_request', people: 2 },
    ]),
  );
  const { rows } = await hr(payrollApi.problems, { id, kind: 'unpublished_roster' });
  expect(rows.flatMap(({ problems }) => problems)).toMatchObject([
    { date: june(5), detail: 'Drafted: Night shift\nPublished: Day shift' },
    { date: june(6), detail: 'Drafted: Rest day\nPublished: Day shift' },
  ]);

  expect((await post(id)).find(({ employeeId }) => employeeId === ana.id).gross).toBe(1600_00);
  await hr(rosterDraftApi.set, { entries: [on(ana, 2, shift), on(ana, 3, shift)] });
  await hr(rosterDraftApi.publish, { week: june(1) });
  expect((await payThrough(june(30)))[0].gross).toBe(870_00);
});

test('a swap of unequal shifts across a cutoff pays each in the cutoff in which they worked', async () => {
  const { hr, ana, ben, marco, payThrough } = await setUpCrew(server);
  const long = await hr(shiftApi.create, { name: 'Long', start: '06:00', end: '18:00', breakMin: 0 });
  await hr(rosterApi.set, { entries: [on(ben, 14, long)] });
  await decide(marco, await agreedSwap(ana, ben, june(14), june(17)), 'approve');
  server.clock.set(manila('2026-06-15 07:00'));
  await ana.enter(`${june(14)} 06:00 in`, `${june(14)} 18:00 out`);
  // Her Sunday is now an ordinary day, with four hours of overtime.
  expect((await payThrough(june(15))).map(({ gross }) => gross)).toEqual([1300_00, 0]);
  server.clock.set(manila('2026-06-18 07:00'));
  await ben.enter(`${june(17)} 08:00 in`, `${june(17)} 17:00 out`);
  expect((await payThrough(june(30))).map(({ gross }) => gross)).toEqual([0, 800_00]);
});
