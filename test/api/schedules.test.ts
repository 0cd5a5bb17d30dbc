import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { auditApi } from '@/shared/api/audit';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { timeRecordApi } from '@/shared/api/time-records';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';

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
  expect([await copy(), await copy()]).toMatchObject([{ changed: 2 }, { changed: 0 }]);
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

test('a shift’s planned hours outlast a change from today, and can be put off or called off', async () => {
  const { hr, shift, hire } = await setUpCompany(server);
  const ana = await hire();
  const starts = async () => (await ana.call(timeRecordApi.mine, {})).days.slice(0, 3).map((day) => day.shift.start);
  await ana.enter('2026-06-01 07:50 in');
  const planned = await hr(shiftApi.update, { ...shift, start: '07:00', effectiveFrom: '2026-06-02' });
  const edited = await hr(shiftApi.update, { ...planned, end: '18:00', graceMin: 5, effectiveFrom: '2026-06-01' });
  const plan = { from: '2026-06-02', start: '07:00', end: '17:00', graceMin: 5 };
  expect(edited).toMatchObject({ start: '08:00', end: '18:00', plannedFrom: plan.from, planned: [plan] });
  expect(await starts()).toEqual(['08:00', '07:00', '07:00']);
  const moved = await hr(shiftApi.update, {
    ...edited,
    ...plan,
    cancelPlanned: [plan.from],
    effectiveFrom: '2026-06-03',
  });
  expect(await starts()).toEqual(['08:00', '08:00', '07:00']);
  await hr(shiftApi.update, { ...moved, cancelPlanned: ['2026-06-03'] });
  expect(await starts()).toEqual(['08:00', '08:00', '08:00']);
});

test('a change to a shift leaves earlier days alone', async () => {
  const { hr, shift, hire } = await setUpCompany(server);
  const ana = await hire();
  server.clock.set(manila('2026-06-02 20:00'));
  await ana.enter('2026-06-01 09:00 in', '2026-06-01 17:00 out', '2026-06-02 09:00 in', '2026-06-02 17:00 out');
  await hr(shiftApi.update, { ...shift, start: '09:00' });
  expect((await ana.call(timeRecordApi.mine, {})).days.slice(0, 2)).toMatchObject([{ lateMin: 60 }, { lateMin: 0 }]);
});

test('a back-dated change to a shift undoes no later one, whose own date can still be corrected', async () => {
  const { hr, shift, hire } = await setUpCompany(server);
  const ana = await hire();
  server.clock.set(manila('2026-06-03 07:00'));
  const later = await hr(shiftApi.update, { ...shift, start: '09:00' });
  expect((await refusalOf(hr(shiftApi.update, { ...later, graceMin: 5, effectiveFrom: '2026-06-01' }))).fields).toEqual(
    {
      effectiveFrom: 'This would undo the change of 3 Jun 2026. Choose that day or a later one.',
    },
  );
  await hr(shiftApi.update, { ...later, effectiveFrom: '2026-06-02' });
  const { days } = await ana.call(timeRecordApi.mine, {});
  expect(days.slice(0, 3).map((day) => day.shift.start)).toEqual(['08:00', '09:00', '09:00']);
});
