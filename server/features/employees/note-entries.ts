import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeRates, type employeeSchedules } from '@/server/db/schema/employees';
import { notePayChanges } from '@/server/services/pay-changes/record';
import { inForceOn } from '@/shared/calendar';
import { byEmployee } from './terms';

export type DatedTable = typeof employeeRates | typeof employeeSchedules;

export const nounOf = (table: DatedTable) => (table === employeeRates ? 'rate' : 'schedule');

/** Call it before rates or schedules are written, so that the run's review shows each with the one that it follows. */
export async function noteNewEntries(db: Db, table: DatedTable, entries: DatedTable['$inferInsert'][]) {
  if (!entries.length) return;
  const ids = entries.map(({ employeeId }) => employeeId);
  const stored = byEmployee(await db.select().from(table).where(isAmong(table.employeeId, ids)).orderBy(table.from));
  notePayChanges(
    db,
    nounOf(table),
    entries.map((after) => ({ before: inForceOn(stored.get(after.employeeId) ?? [], after.from), after })),
  );
}
