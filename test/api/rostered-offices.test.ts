import { expect, test } from 'vitest';
import { auditApi } from '@/shared/api/audit';
import { officeApi } from '@/shared/api/offices';
import { punchApi } from '@/shared/api/punches';
import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { officesOpenAt } from '@/shared/punch-place';
import { refusalOf, serverForTests } from '@/test/support/api';
import { manila, setUpCompany } from '@/test/support/company';
import { faces } from '@/test/support/faces';

const server = serverForTests();
const PASIG = { lat: 14.5764, lng: 121.0851 };

async function setUp(employee = {}) {
  const { hr, hire } = await setUpCompany(server);
  const ana = await hire(employee);
  return {
    hr,
    ana,
    pasig: await hr(officeApi.create, { name: 'Pasig', ...PASIG, radiusM: 100, allowsBrowser: true }),
    night: await hr(shiftApi.create, { name: 'Night', start: '22:00', end: '06:00' }),
    set: (date, entry) => hr(rosterApi.set, { entries: [{ employeeId: ana.id, date, ...entry }] }),
    /** The first letter of each day's rostered office, or a dash. */
    async officesIn(week) {
      const [{ days }] = (await hr(rosterApi.week, { week, search: ana.employeeNo })).rows;
      return days.map(({ officeName }) => officeName?.[0] ?? '-').join('');
    },
  };
}

test('a rostered day names an office, and keeps it when a program changes only its shift', async () => {
  const { hr, ana, pasig, night, set, officesIn } = await setUp();
  for (const day of [1, 2, 3, 4, 5]) await set(`2026-06-0${day}`, { officeId: pasig.id });
  await set('2026-06-02', { shiftId: night.id });
  expect((await hr(auditApi.list, { employeeId: ana.id })).rows[0].changes).toEqual([
    { field: '2 Jun 2026', before: 'Usual schedule at Pasig', after: 'Night at Pasig' },
  ]);
  await set('2026-06-03', {});
  await set('2026-06-04', { restDay: true });
  await set('2026-06-05', { shiftId: night.id, officeId: null });
  expect(await officesIn('2026-06-01')).toBe('PP-----');

  const listedAtPasig = async (week) => (await hr(rosterApi.week, { week, officeId: pasig.id })).total;
  expect(await listedAtPasig('2026-06-01')).toBe(1);
  expect(await listedAtPasig('2026-06-08')).toBe(0);
});

test('a rotation’s steps name offices, and a copied week takes them along', async () => {
  const { hr, ana, pasig, night, set, officesIn } = await setUp();
  const steps = [
    { shiftId: night.id, officeId: pasig.id, days: 2 },
    { shiftId: night.id, days: 1 },
    { officeId: pasig.id, days: 1 },
  ];
  await hr(rosterApi.rotate, { employeeIds: [ana.id], from: '2026-06-01', until: '2026-06-06', steps });
  await set('2026-06-14', { officeId: pasig.id });
  await hr(rosterApi.copyLastWeek, { week: '2026-06-08' });
  expect(await officesIn('2026-06-01')).toBe('PP--PP-');
  expect(await officesIn('2026-06-08')).toBe('PP--PP-');
});

test('a rostered office can’t be deleted, nor archived until its days are past, and then takes no more', async () => {
  const { hr, pasig, set, officesIn } = await setUp();
  const archive = () => hr(officeApi.archive, { id: pasig.id, archived: true });
  await set('2026-06-01', { officeId: pasig.id });
  expect((await refusalOf(hr(officeApi.remove, pasig))).message).toContain('1 rostered day');
  expect((await refusalOf(archive())).message).toContain('1 rostered day to come');

  server.clock.set(manila('2026-06-02 01:00'));
  await archive();
  expect((await refusalOf(set('2026-06-03', { officeId: pasig.id }))).message).toContain('archived');
  await hr(rosterApi.copyLastWeek, { week: '2026-06-08' });
  expect(await officesIn('2026-06-08')).toBe('-------');
});

test('someone rostered at another office punches there on that shift day alone, and their phone knows it ahead', async () => {
  const { ana, pasig, night, set } = await setUp({ face: faces.own });
  await set('2026-06-03', { shiftId: night.id, officeId: pasig.id });
  const { offices } = await ana.call(punchApi.timeClock, {});

  for (const [time, type, isOpen] of [
    ['2026-06-02 08:00', 'in', false],
    ['2026-06-03 21:55', 'in', true],
    ['2026-06-04 06:05', 'out', true],
    ['2026-06-04 21:55', 'in', false],
  ]) {
    const namesOnPhone = officesOpenAt(offices, manila(time)).map(({ name }) => name);
    expect(namesOnPhone).toEqual(isOpen ? ['Pasig', 'Makati'] : ['Makati']);
    server.clock.set(manila(time));
    expect(await ana.punch({ type, ...PASIG })).toMatchObject(
      isOpen ? { status: 'accepted', officeId: pasig.id } : { status: 'rejected', rejectReason: 'outside_zone' },
    );
  }
});
