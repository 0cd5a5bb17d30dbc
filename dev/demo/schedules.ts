import { rosterApi } from '@/shared/api/roster';
import { rosterDraftApi, staffingNeedApi } from '@/shared/api/roster-board';
import { shiftApi } from '@/shared/api/shifts';
import { suspensionApi } from '@/shared/api/suspensions';
import { addDays, WEEKDAYS, weekHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import type { Demo } from './organisation';

const OTHER_SHIFTS = [
  { name: 'Split shift', start: '10:00', end: '21:00', breakMin: 180, breakStart: '14:00', gapsUnpaid: true },
  { name: 'Flexible hours', start: '07:00', end: '16:00', latestStart: '10:00' },
  { name: '24-hour duty', start: '07:00', end: '07:00', breakMin: 0 },
];

/** Next week, a dispatcher works each other kind of shift at the warehouse, and Cebu loses an afternoon. */
export async function planNextWeek({ hr, people, today }: Demo) {
  const monday = addDays(weekHolding(today).start, 7);
  const holderOf = (position: string) => people.find((person) => person.position === position)!;
  for (const [day, fields] of OTHER_SHIFTS.entries()) {
    const shift = await hr(shiftApi.create, fields);
    const entry = {
      employeeId: holderOf('Dispatcher').id,
      date: addDays(monday, day * 2 + 1),
      shiftId: shift.id,
      officeId: holderOf('Stock Clerk').office.id,
    };
    await hr(rosterApi.set, { entries: [entry] });
  }
  await hr(suspensionApi.create, {
    reason: 'Scheduled power cut',
    officeIds: [holderOf('Support Agent').office.id],
    dateFrom: addDays(monday, 2),
    timeFrom: '13:00',
    timeTo: '18:00',
    paid: true,
  });
}

/** The warehouse needs a whole shift's staff on weekdays, and a draft for next week leaves it one short. */
export async function draftNextWeek({ hr, people, today }: Demo) {
  const monday = addDays(weekHolding(today).start, 7);
  const { id: employeeId, office } = people.find(({ position }) => position === 'Stock Clerk')!;
  const { rows } = await hr(rosterApi.week, { week: monday, officeId: office.id });
  const shiftId = rows.find(({ id }) => id === employeeId)!.days[0]!.shift.id;
  const colleagues = people.filter((person) => person.office.id === office.id);
  const needed = rows.filter(({ id, days }) => days[0]?.shift.id === shiftId && idsOf(colleagues).includes(id)).length;
  const needs = WEEKDAYS.slice(0, 5).map((weekday) => ({ shiftId, weekday, people: needed }));
  await hr(staffingNeedApi.set, { officeId: office.id, needs });
  await hr(rosterDraftApi.set, {
    entries: [
      { employeeId, date: addDays(monday, 3), restDay: true },
      { employeeId, date: addDays(monday, 6), shiftId },
    ],
  });
}

/** A rotation for the month after next, with one day changed since, so that only part of it can be undone. */
export async function planRotation({ hr, people, today }: Demo) {
  const from = addDays(weekHolding(today).start, 63);
  const employeeIds = ['Dispatcher', 'Stock Clerk', 'Support Agent'].map(
    (job) => people.find(({ position }) => position === job)!.id,
  );
  const shiftId = (await hr(shiftApi.list, { search: 'Flexible' })).rows[0]!.id;
  const steps = [
    { shiftId, days: 5 },
    { shiftId: null, days: 2 },
  ];
  await hr(rosterApi.rotate, { employeeIds, from, until: addDays(from, 13), steps });
  await hr(rosterApi.set, { entries: [{ employeeId: employeeIds[0]!, date: from, shiftId: null, restDay: true }] });
}
