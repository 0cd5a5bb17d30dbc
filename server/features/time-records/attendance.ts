import { and, eq, gte, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { isAmong, unmappedRows } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { punches } from '@/server/db/schema/punches';
import { byEmployee } from '@/server/features/employees/terms';
import { loadScheduleFacts, type ScheduledEmployee } from '@/server/features/schedules/facts';
import { computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import { punchesWithoutShift } from '@/server/rules/attendance/attention';
import { mapInTurns } from '@/server/services/turns';
import { addDays, type DateRange } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { instantAt, type Minute, minuteOf } from '@/shared/company-time';

export const punchedWithin = ({ start, end }: DateRange) =>
  and(gte(punches.at, instantAt(start)), lt(punches.at, instantAt(addDays(end, 1))));

/** The index lacks `sheetDate`. A typed punch has no office, so only those rows are looked up. */
function isFromTimesheet(db: Db) {
  const whole = alias(punches, 'whole_punch');
  const sheetDate = db.select({ sheetDate: whole.sheetDate }).from(whole).where(eq(whole.id, punches.id));
  return sql<number>`if(${punches.officeId} is null, ${sheetDate} is not null, 0)`;
}

export async function loadAcceptedPunches(db: Db, ids: string[], range: DateRange) {
  const query = db
    .select({
      id: punches.id,
      employeeId: sql<string>`${punches.employeeId}`.as('employeeId'),
      type: punches.type,
      typeInferred: sql<number>`${punches.typeInferred}`.as('typeInferred'),
      officeId: sql<string>`${punches.officeId}`.as('officeId'),
      fromTimesheet: isFromTimesheet(db).as('fromTimesheet'),
      at: sql<number>`timestampdiff(second, date '1970-01-01', ${punches.at}) * 1000`.as('at'),
    })
    .from(punches, { forceIndex: 'punches_by_employee' })
    .where(and(isAmong(punches.employeeId, ids), punchedWithin(range), eq(punches.status, 'accepted')))
    .orderBy(punches.employeeId, punches.at, punches.status, punches.type);
  const rows = await unmappedRows(db, query);
  for (const row of rows) row.at = minuteOf(row.at);
  return byEmployee(rows);
}

/** All that `computeAttendance` needs for these people's days in a range. */
export async function loadAttendanceFacts<Person extends ScheduledEmployee>(
  db: Db,
  people: Person[],
  range: DateRange,
) {
  const reach = withNeighbours(range);
  const [schedules, accepted] = await Promise.all([
    loadScheduleFacts(db, people, reach),
    loadAcceptedPunches(db, idsOf(people), reach),
  ]);
  return schedules.map((facts) => ({ ...facts, punches: accepted.get(facts.employee.id) ?? [] }));
}

/** Time records are not stored until posting locks them: this derives them from the facts as they now stand. */
export async function loadAttendance<Person extends ScheduledEmployee>(
  db: Db,
  people: Person[],
  range: DateRange,
  now: Minute,
) {
  return mapInTurns(await loadAttendanceFacts(db, people, range), (facts) => ({
    employee: facts.employee as Person,
    facts,
    holidays: facts.holidays,
    days: computeAttendance(facts, range, now),
    punchesWithoutShift: punchesWithoutShift(facts, range),
  }));
}
