import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeOffices } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { invalid } from '@/shared/contract/api-error';

/** Where someone can clock in, home office first. */
export const officesOf = (db: Db, employeeId: string) =>
  db
    .select(getTableColumns(offices))
    .from(employeeOffices)
    .innerJoin(offices, eq(offices.id, employeeOffices.officeId))
    .where(and(eq(employeeOffices.employeeId, employeeId), eq(offices.archived, false)))
    .orderBy(employeeOffices.position);

export async function loadOfficeNames(db: Db) {
  const all = await db.select({ id: offices.id, name: offices.name }).from(offices);
  return new Map(all.map(({ id, name }) => [id, name]));
}

/** For records that are limited to some offices. */
export async function withOfficeNames<Row extends { officeIds: string[] }>(db: Db, rows: Row[]) {
  const names = await loadOfficeNames(db);
  return rows.map((row) => ({ ...row, officeNames: row.officeIds.flatMap((id) => names.get(id) ?? []) }));
}

export async function refuseUnknownOffices(db: Db, officeIds: string[]) {
  if ((await db.$count(offices, inArray(offices.id, officeIds))) < new Set(officeIds).size)
    throw invalid({ officeIds: NO_LONGER_EXISTS });
}
