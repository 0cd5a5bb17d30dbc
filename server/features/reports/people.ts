import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { openingBalances } from '@/server/db/schema/pay-items';
import { batchesOf, byId } from '@/shared/collections';

/** Each read holds up the server while its rows are parsed, so it is kept short. */
const ROWS_AT_ONCE = 250;

/** Whole records, in the order of their ids. */
export async function* employeesInBatches(db: Db, ids: string[], size = ROWS_AT_ONCE): AsyncGenerator<Employee[]> {
  for (const batch of batchesOf(ids, size)) {
    const found = byId(await db.select().from(employees).where(inArray(employees.id, batch)));
    yield batch.flatMap((each) => found.get(each) ?? []);
  }
}

export async function loadOpenings(db: Db, ids: string[], year: number) {
  const openings = new Map<string, (typeof openingBalances.$inferSelect)['balance']>();
  for (const batch of batchesOf(ids, ROWS_AT_ONCE))
    for (const row of await db
      .select()
      .from(openingBalances)
      .where(and(eq(openingBalances.year, year), inArray(openingBalances.employeeId, batch))))
      openings.set(row.employeeId, row.balance);
  return openings;
}

export const hasOpeningIn = (db: Db, year: number) =>
  inArray(
    employees.id,
    db.select({ id: openingBalances.employeeId }).from(openingBalances).where(eq(openingBalances.year, year)),
  );
