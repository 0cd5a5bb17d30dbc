import { expect, test } from 'vitest';
import { holidayApi } from '@/shared/api/holidays';
import { officeApi } from '@/shared/api/offices';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { suspensionApi } from '@/shared/api/suspensions';
import { refusalOf, serverForTests } from '@/test/support/api';
import { setUpBranches } from '@/test/support/branches';
import { MAKATI, manila } from '@/test/support/company';
import { carefulCaller } from '@/test/support/previews';

const server = serverForTests();
const TUESDAY = '2026-06-02';
const WEDNESDAY = '2026-06-03';
const THURSDAY = '2026-06-04';
const statusOf = async (calling) => (await refusalOf(calling)).status;

test('a branch manager reads no other office, and an accountant no coordinates', async () => {
  const { hr, manager, staff, makati, cebu } = await setUpBranches(server);
  expect(await manager(officeApi.list, {})).toMatchObject({ total: 1, rows: [{ name: 'Makati', ...MAKATI }] });
  expect(await statusOf(manager(officeApi.get, cebu))).toBe(404);
  expect(await statusOf(manager(officeApi.update, { ...makati, radiusM: 1000 }))).toBe(403);

  const accountant = await staff({ role: 'accountant' });
  const read = [...(await accountant(officeApi.list, {})).rows, await accountant(officeApi.get, cebu)];
  expect(read.map(({ name }) => name)).toEqual(['Cebu', 'Makati', 'Cebu']);
  expect(JSON.stringify(read)).not.toMatch(/"lat"|"lng"/);
  expect((await accountant(shiftApi.list, {})).total).toBe(1);

  for (const [name, officeIds] of Object.entries({ All: [], Both: [cebu.id, makati.id], Sinulog: [cebu.id] }))
    await hr(holidayApi.create, { date: TUESDAY, name, type: 'special_working', officeIds });
  expect((await manager(holidayApi.list, {})).rows).toMatchObject([
    { name: 'All', officeIds: [] },
    { name: 'Both', officeIds: [makati.id], officeNames: ['Makati'] },
  ]);
});

test('a branch manager suspends work only at their own offices', async () => {
  const { hr, manager, staff, makati, cebu } = await setUpBranches(server);
  const flood = { reason: 'Flood', dateFrom: TUESDAY };
  expect((await manager(suspensionApi.coverage, flood)).people).toBe(1);
  expect(await statusOf(manager(suspensionApi.coverage, { ...flood, officeIds: cebu.id }))).toBe(422);
  expect(await statusOf(manager(suspensionApi.create, { ...flood, officeIds: [cebu.id] }))).toBe(422);
  const own = await manager(suspensionApi.create, flood);
  await manager(suspensionApi.update, { ...own, officeIds: [], paid: true });
  expect(await hr(suspensionApi.get, own)).toMatchObject({ officeIds: [makati.id], paid: true });

  const suspend = (dateFrom, officeIds) => hr(suspensionApi.create, { reason: 'Typhoon', dateFrom, officeIds });
  const shared = [await suspend(WEDNESDAY, [makati.id, cebu.id]), await suspend(THURSDAY, [])];
  expect(await statusOf(manager(suspensionApi.get, await suspend(TUESDAY, [cebu.id])))).toBe(404);
  expect((await manager(suspensionApi.list, {})).rows).toMatchObject([
    { officeNames: [], changeable: false },
    { officeNames: ['Makati'], changeable: false },
    { id: own.id, changeable: true },
  ]);
  for (const { id } of shared) {
    expect(await statusOf(manager(suspensionApi.update, await manager(suspensionApi.get, { id })))).toBe(403);
    expect(await statusOf(manager(suspensionApi.archive, { id, archived: true }))).toBe(403);
    expect(await statusOf(manager(suspensionApi.remove, { id }))).toBe(403);
  }

  const ofSales = await staff({ role: 'timekeeper', reach: 'departments', within: ['Sales'] });
  expect(await statusOf(ofSales(suspensionApi.create, { ...flood, dateFrom: '2026-06-09' }))).toBe(403);
});

test('the preview of a branch manager’s suspension has no pesos, and nobody from outside their reach', async () => {
  const { hr, appoint, makati, zed } = await setUpBranches(server);
  const manager = await appoint({ role: 'branch_manager', reach: 'offices', within: [makati.id] });
  await hr(rosterApi.set, { entries: [{ employeeId: zed.id, date: TUESDAY, officeId: makati.id }] });
  server.clock.set(manila(`${WEDNESDAY} 09:00`));
  const { preview } = await carefulCaller(server, manager.id);
  const shown = JSON.stringify(await preview(suspensionApi.create, { reason: 'Flood', dateFrom: TUESDAY, paid: true }));
  expect(shown).toContain('Flood');
  expect(shown).not.toMatch(/Zamora|₱|:80000\b/);
});

async function setUpRoster() {
  const company = await setUpBranches(server);
  const night = await company.hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' });
  return {
    ...company,
    night,
    nightOn: (date, person, office = undefined) => ({
      entries: [{ employeeId: person.id, date, shiftId: night.id, officeId: office?.id }],
    }),
    /** As the owner sees them. */
    async rosteredDays({ employeeNo }, week = TUESDAY) {
      const [{ days }] = (await company.hr(rosterApi.week, { week, search: employeeNo })).rows;
      return days
        .filter(({ rostered }) => rostered)
        .map((day) => `${day.date.slice(8)} ${day.restDay ? 'Rest' : day.shift.name} ${day.officeName ?? 'home'}`);
    },
  };
}

test('a branch manager rosters only their own people, at their own offices', async () => {
  const { manager, ana, zed, cebu, night, nightOn, rosteredDays } = await setUpRoster();
  const steps = [{ shiftId: night.id, days: 1 }];
  expect(await statusOf(manager(rosterApi.set, nightOn(TUESDAY, zed)))).toBe(404);
  expect(
    await statusOf(manager(rosterApi.rotate, { employeeIds: [ana.id, zed.id], from: TUESDAY, until: TUESDAY, steps })),
  ).toBe(404);
  expect(await statusOf(manager(rosterApi.set, nightOn(TUESDAY, ana, cebu)))).toBe(422);
  await manager(rosterApi.set, nightOn(WEDNESDAY, ana));
  expect(await rosteredDays(ana)).toEqual(['03 Night home']);
  for (const filter of [{ search: 'Zed' }, { officeId: cebu.id }, { department: 'Stores' }])
    expect((await manager(rosterApi.week, filter)).total).toBe(0);
});

test('a day lent to another office is left to that office, and a visitor shows only for their visit', async () => {
  const { hr, manager, ana, zed, makati, cebu, night, nightOn, rosteredDays } = await setUpRoster();
  await hr(rosterApi.set, nightOn(TUESDAY, ana, cebu));
  await hr(rosterApi.set, nightOn(THURSDAY, zed, makati));
  const week = await manager(rosterApi.week, {});
  expect(JSON.stringify(week)).not.toContain('Cebu');
  expect(week.rows[0].days.slice(0, 2)).toMatchObject([
    { changeable: true },
    { changeable: false, officeName: 'another office' },
  ]);
  expect(week.rows[1]).toMatchObject({
    id: zed.id,
    basedElsewhere: true,
    days: [{ date: THURSDAY, changeable: false }],
  });

  expect(await refusalOf(manager(rosterApi.set, nightOn(TUESDAY, ana, makati)))).toMatchObject({
    status: 403,
    message: expect.stringContaining('Ana Abad is rostered at another office'),
  });
  const rotation = { employeeIds: [ana.id], from: TUESDAY, until: WEDNESDAY, steps: [{ shiftId: night.id, days: 1 }] };
  expect(await manager(rosterApi.rotate, rotation)).toMatchObject({ changed: 1, leftAlone: 1 });
  expect(await rosteredDays(ana)).toEqual(['02 Night Cebu', '03 Night home']);

  const nextWeek = '2026-06-08';
  await hr(rosterApi.set, nightOn(nextWeek, ana, cebu));
  expect(await manager(rosterApi.copyLastWeek, { week: nextWeek })).toMatchObject({ changed: 1, leftAlone: 1 });
  expect(await rosteredDays(ana, nextWeek)).toEqual(['08 Night Cebu', '10 Night home']);
  expect(await rosteredDays(zed, nextWeek)).toEqual([]);
});

test('two branch managers share someone who works at both offices, and neither overwrites the other', async () => {
  const { hire, manager, staff, makati, cebu, nightOn, rosteredDays } = await setUpRoster();
  const ofCebu = await staff({ role: 'branch_manager', reach: 'offices', within: [cebu.id] });
  const bea = await hire({ officeIds: [cebu.id, makati.id] });
  const plain = (date, restDay) => ({ entries: [{ employeeId: bea.id, date, restDay }] });
  await manager(rosterApi.set, nightOn(TUESDAY, bea));
  await ofCebu(rosterApi.set, nightOn(WEDNESDAY, bea));
  expect(await statusOf(ofCebu(rosterApi.set, plain(TUESDAY, false)))).toBe(403);
  expect(await statusOf(manager(rosterApi.set, plain(WEDNESDAY, false)))).toBe(403);
  expect((await refusalOf(manager(rosterApi.set, plain(THURSDAY, true)))).message).toContain('sets their rest days');
  await ofCebu(rosterApi.set, plain(THURSDAY, true));
  expect(await rosteredDays(bea)).toEqual(['02 Night Makati', '03 Night home', '04 Rest home']);

  await manager(rosterApi.copyLastWeek, { week: '2026-06-08' });
  expect(await rosteredDays(bea, '2026-06-08')).toEqual(['09 Night Makati']);
  await manager(rosterApi.set, plain(TUESDAY, false));
  expect(await rosteredDays(bea)).toEqual(['03 Night home', '04 Rest home']);
});
