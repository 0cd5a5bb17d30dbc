import { inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import type { StoredRequest } from '@/server/db/schema/requests';
import { requestedDayColumns, requestedDays } from '@/server/db/schema/schedule-requests';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { loadShifts } from '@/server/features/schedules/facts';
import type { RequestedDay } from '@/server/rules/requests/schedule-claims';
import { isScheduleRequest, type RequestedChanges } from '@/shared/api/requests';
import { type CalendarDate, inForceOn } from '@/shared/calendar';
import { groupBy, idsOf } from '@/shared/collections';
import { type Assignment, peopleOf } from '@/shared/roster/assignments';

export const storeRequestedDays = (db: Db, requestId: string, days: RequestedDay[]) =>
  db.insert(requestedDays).values(
    days.map(({ employeeId, date, from, to }) => ({
      requestId,
      employeeId,
      date,
      fromShiftId: from.shiftId,
      fromRestDay: from.restDay,
      fromOfficeId: from.officeId,
      toShiftId: to.shiftId,
      toRestDay: to.restDay,
      toOfficeId: to.officeId,
    })),
  );

/** The days of those of these requests that change a schedule, by request. */
export async function loadRequestedDays(db: Db, rows: StoredRequest[]) {
  const ids = idsOf(rows.filter(isScheduleRequest));
  const query = db
    .select(requestedDayColumns)
    .from(requestedDays)
    .where(inArray(requestedDays.requestId, ids))
    .orderBy(requestedDays.date);
  return groupBy(ids.length ? await query : [], ({ requestId }) => requestId);
}

/** Gives the function that names the people, shifts and offices in some of these days. */
export async function loadDayNamer(db: Db, everyDay: RequestedDay[]) {
  const [shifts, officeNames, names] = await Promise.all([
    loadShifts(db),
    loadOfficeNames(db),
    namesById(db, peopleOf(everyDay)),
  ]);
  function nameDuty({ shiftId, restDay, officeId }: Assignment, date: CalendarDate) {
    const shift = shifts.get(shiftId ?? '');
    return {
      shift: shift ? { ...inForceOn(shift.terms, date)!, name: shift.name } : null,
      restDay,
      officeName: officeNames.get(officeId ?? '') ?? null,
    };
  }
  return (days: RequestedDay[], requesterId: string): RequestedChanges =>
    [...byEmployee(days)]
      .sort(([a], [b]) => Number(b === requesterId) - Number(a === requesterId))
      .map(([employeeId, own]) => ({
        employeeId,
        employeeName: names.get(employeeId)!,
        days: own
          .map(({ date, from, to }) => ({ date, before: nameDuty(from, date), after: nameDuty(to, date) }))
          .sort((a, b) => a.date.localeCompare(b.date)),
      }));
}

/** Gives a look-up of what each of these requests asks of the roster. */
export async function loadRequestedChanges(db: Db, rows: StoredRequest[]) {
  const asked = await loadRequestedDays(db, rows);
  const nameDays = asked.size ? await loadDayNamer(db, [...asked.values()].flat()) : undefined;
  return ({ id, employeeId }: StoredRequest) =>
    nameDays && asked.has(id) ? nameDays(asked.get(id)!, employeeId) : null;
}
