import { inArray } from 'drizzle-orm';
import { unmappedRows } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { listedColumns } from '@/server/features/schedules/people';
import { loadAttendance } from '@/server/features/time-records/attendance';
import type { DateRange } from '@/shared/calendar';
import { byId } from '@/shared/collections';
import type { Minute } from '@/shared/company-time';
import type { ListQuery } from '@/shared/contract/records';

/** With the deactivated last. An index holds this order, and gives it ten times sooner than MySQL sorts by name. */
export async function inNameOrder<Row extends { employeeId: string }>(db: Db, reading: Promise<Row[]>) {
  const { id, archived, lastName, firstName } = employees;
  const [rows, everyone] = await Promise.all([
    reading,
    unmappedRows(db, db.select({ id }).from(employees).orderBy(archived, lastName, firstName, id)),
  ]);
  const byEmployeeId = new Map(rows.map((row) => [row.employeeId, row]));
  return everyone.map((each) => byEmployeeId.get(each.id)).filter((row) => row !== undefined);
}

/** The people on one page of a list, in its order, with their days. */
export async function loadPageOf(
  db: Db,
  listed: { employeeId: string }[],
  { offset, limit }: Pick<ListQuery, 'offset' | 'limit'>,
  range: DateRange,
  now: Minute,
) {
  const ids = listed.slice(offset, offset + limit).map(({ employeeId }) => employeeId);
  const people = byId(await db.select(listedColumns).from(employees).where(inArray(employees.id, ids)));
  return loadAttendance(
    db,
    ids.flatMap((id) => people.get(id) ?? []),
    range,
    now,
  );
}
