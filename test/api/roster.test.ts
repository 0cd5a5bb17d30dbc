import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { auditApi } from '@/shared/api/audit';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpCompany } from '@/test/support/company';

const server = serverForTests();

async function twoDepartments() {
  const { hr, hire, shift, admin } = await setUpCompany(server);
  const night = await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  const [ana, ben] = [await hire({ department: 'Plant' }), await hire({ department: 'Sales' })];
  /** A letter for each day: its shift's, in lower case on a rest day, or a dash for plain rest. */
  const letter = (day) =>
    !day.restDay ? day.shift.name[0] : day.rostered?.shiftId ? day.shift.name[0].toLowerCase() : '-';
  const weekOf = async ({ id }, week) =>
    (await hr(rosterApi.week, { week })).rows
      .find((row) => row.id === id)
      .days.map(letter)
      .join('');
  const set = ({ id }, date, entry = {}) => hr(rosterApi.set, { entries: [{ employeeId: id, date, ...entry }] });
  return { hr, admin, day: shift, night, ana, ben, weekOf, set };
}

test('each person’s history has what a day was before it was set, rotated or copied over', async () => {
  const { hr, night, ana, ben, set } = await twoDepartments();
  const latestOf = async ({ id }) => (await hr(auditApi.list, { employeeId: id })).rows[0].changes.map(Object.values);
  await set(ana, '2026-06-01', { shiftId: night.id });
  await set(ana, '2026-06-01', { restDay: true });
  expect(await latestOf(ana)).toEqual([['1 Jun 2026', 'Night', 'Rest day']]);

  const steps = [{ shiftId: night.id, days: 1 }];
  await hr(rosterApi.rotate, { employeeIds: [ana.id, ben.id], from: '2026-06-08', until: '2026-06-08', steps });
  expect(await latestOf(ben)).toEqual([['8 Jun 2026', 'Usual schedule', 'Night']]);

  await hr(rosterApi.copyLastWeek, { week: '2026-06-08' });
  expect([...(await latestOf(ana)), ...(await latestOf(ben))]).toEqual([
    ['8 Jun 2026', 'Night', 'Rest day'],
    ['8 Jun 2026', 'Night', 'Usual schedule'],
  ]);
});

test('a day takes a shift, rest, or rest with its own shift, and can go back to usual', async () => {
  const { hr, night, ana, weekOf, set } = await twoDepartments();
  await set(ana, '2026-06-01', { restDay: true });
  await set(ana, '2026-06-01', { shiftId: night.id });
  await set(ana, '2026-06-02', { restDay: true });
  await set(ana, '2026-06-07', { shiftId: night.id, restDay: true });
  expect(await weekOf(ana, '2026-06-07')).toBe('N-DDD-n');
  await set(ana, '2026-06-02');
  expect(await weekOf(ana, '2026-06-01')).toBe('NDDDD-n');
  expect(await hr(rosterApi.week, { department: 'Plant' })).toMatchObject({
    total: 1,
    start: '2026-06-01',
    rows: [{ id: ana.id }],
  });
});

test('copying last week replaces this one for the people chosen, and changes nothing the second time', async () => {
  const { hr, night, ana, ben, weekOf, set } = await twoDepartments();
  for (const person of [ana, ben]) await set(person, '2026-06-01', { shiftId: night.id });
  await set(ana, '2026-06-10', { restDay: true });
  const copy = () => hr(rosterApi.copyLastWeek, { week: '2026-06-10', department: 'Plant' });
  expect([await copy(), await copy()]).toEqual([{ changed: 2 }, { changed: 0 }]);
  expect([await weekOf(ana, '2026-06-08'), await weekOf(ben, '2026-06-08')]).toEqual(['NDDDD--', 'DDDDD--']);
});

test('a rotation repeats until its last day, staggered between people', async () => {
  const { hr, day, night, ana, ben, weekOf } = await twoDepartments();
  const steps = [{ shiftId: day.id, days: 2 }, { shiftId: night.id, days: 2 }, { days: 2 }];
  await hr(rosterApi.rotate, {
    employeeIds: [ana.id, ben.id],
    from: '2026-06-01',
    until: '2026-06-10',
    steps,
    staggerDays: 2,
  });
  expect([await weekOf(ana, '2026-06-01'), await weekOf(ana, '2026-06-08')]).toEqual(['DDNN--D', 'DNNDD--']);
  expect(await weekOf(ben, '2026-06-01')).toBe('NN--DDN');
});

test('a roster for a shift that is gone, someone with no usual shift, or too long a time is refused whole', async () => {
  const { hr, admin, night, ana, weekOf, set } = await twoDepartments();
  const rotate = (changes) =>
    refusalOf(
      hr(rosterApi.rotate, {
        employeeIds: [ana.id],
        from: '2026-06-01',
        until: '2026-06-30',
        steps: [{ shiftId: night.id, days: 1 }],
        ...changes,
      }),
    );
  expect(await refusalOf(set(ana, '2026-06-01', { shiftId: randomUUID() }))).toMatchObject({ status: 422 });
  expect((await rotate({ employeeIds: [ana.id, admin.id] })).fields).toEqual({
    employeeIds: 'Give Helen Ramos a usual shift first.',
  });
  expect((await rotate({ until: '2027-06-02' })).fields).toEqual({ until: 'A rotation covers at most 366 days.' });
  expect(await weekOf(ana, '2026-06-01')).toBe('DDDDD--');
});
