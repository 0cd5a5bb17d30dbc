import { rosterApi } from '@/shared/api/roster';
import { shiftApi } from '@/shared/api/shifts';
import { suspensionApi } from '@/shared/api/suspensions';
import { addDays, weekHolding } from '@/shared/calendar';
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
