import { and, between, desc, eq } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { requests } from '@/server/db/schema/requests';
import { requestedDayColumns, requestedDays } from '@/server/db/schema/schedule-requests';
import type { DateRange } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { AS_USUAL, type Assignment, isSameAssignment, keyOfDay, type PersonsDay } from '@/shared/roster/assignments';

/** Tells the days that an approved swap, change of shift or change of rest day has set from those that a manager has. */
export async function loadGrantedDays(db: Db, employeeIds: string[], { start, end }: DateRange) {
  const { requestId, employeeId, date } = requestedDays;
  const newestFirst = await db
    .select(requestedDayColumns)
    .from(requestedDays)
    .innerJoin(requests, eq(requests.id, requestId))
    .where(and(isAmong(employeeId, employeeIds), between(date, start, end), eq(requests.status, 'approved')))
    .orderBy(desc(requests.updatedAt), desc(requests.id));
  const grants = groupBy(newestFirst, keyOfDay);
  const grantsOn = (day: PersonsDay) => grants.get(keyOfDay(day)) ?? [];

  return {
    isGranted: (day: PersonsDay, present: Assignment) => grantsOn(day).some(({ to }) => isSameAssignment(to, present)),

    /** What the day would be had nobody asked to change it. */
    beforeGrants(day: PersonsDay, present: Assignment) {
      let assignment = present;
      for (const { from, to, wasRostered } of grantsOn(day))
        if (isSameAssignment(to, assignment)) assignment = wasRostered ? from : AS_USUAL;
      return assignment;
    },
  };
}
