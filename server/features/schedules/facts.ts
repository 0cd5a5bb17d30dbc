import { and, between, eq, gte, inArray, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { holidays } from '@/server/db/schema/holidays';
import { leaveTypes } from '@/server/db/schema/leave';
import { requests } from '@/server/db/schema/requests';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import { byEmployee, loadOfficeLinks, loadSchedules } from '@/server/features/employees/terms';
import type { ScheduleFacts } from '@/server/rules/attendance/types';
import { holidaysAt } from '@/server/rules/holidays';
import type { DateRange } from '@/shared/calendar';
import { byId, idsOf } from '@/shared/collections';

export type ScheduledEmployee = ScheduleFacts['employee'] & { id: string };

export const loadHolidays = (db: Db, { start, end }: DateRange) =>
  db
    .select()
    .from(holidays)
    .where(and(between(holidays.date, start, end), eq(holidays.archived, false)))
    .orderBy(holidays.date, holidays.name);

function loadApprovedRequests(db: Db, ids: string[], range: DateRange) {
  const { id, employeeId, type, dateFrom, dateTo, timeFrom, timeTo, half } = requests;
  return db
    .select({
      id,
      employeeId,
      type,
      dateFrom,
      dateTo,
      timeFrom,
      timeTo,
      half,
      leave: { name: leaveTypes.name, paid: leaveTypes.paid },
    })
    .from(requests, { forceIndex: 'requests_by_employee' })
    .leftJoin(leaveTypes, eq(leaveTypes.id, requests.leaveTypeId))
    .where(
      and(
        inArray(employeeId, ids),
        gte(dateTo, range.start),
        lte(dateFrom, range.end),
        eq(requests.status, 'approved'),
      ),
    )
    .orderBy(id);
}

/** Reads what is expected of these people in a range, with the same few queries for one person or many. */
export async function loadScheduleFacts<Person extends ScheduledEmployee>(db: Db, people: Person[], range: DateRange) {
  const ids = idsOf(people);
  const [allShifts, allHolidays, schedules, officeLinks, roster, approved] = await Promise.all([
    db.select().from(shifts).then(byId),
    loadHolidays(db, range),
    loadSchedules(db, ids),
    loadOfficeLinks(db, ids),
    db
      .select()
      .from(rosterEntries)
      .where(and(inArray(rosterEntries.employeeId, ids), between(rosterEntries.date, range.start, range.end)))
      .then(byEmployee),
    loadApprovedRequests(db, ids, range).then(byEmployee),
  ]);
  return people.map((employee): ScheduleFacts & { employee: Person } => {
    const homeOfficeId = officeLinks.get(employee.id)?.[0]?.officeId;
    return {
      employee,
      schedules: (schedules.get(employee.id) ?? []).map(({ from, restDays, shiftId }) => ({
        from,
        restDays,
        shift: allShifts.get(shiftId)!,
      })),
      roster: (roster.get(employee.id) ?? []).map(({ date, restDay, shiftId }) => ({
        date,
        restDay,
        shift: allShifts.get(shiftId ?? ''),
      })),
      holidays: holidaysAt(allHolidays, homeOfficeId),
      requests: approved.get(employee.id) ?? [],
    };
  });
}
