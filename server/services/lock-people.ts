import { inArray } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { batchesOf, idsOf } from '@/shared/collections';

/** Gives those who exist. Nobody can then add a row for them, since its foreign key waits for this lock. */
export async function lockPeople(db: Db, ids: string[]) {
  const locked: { id: string }[] = [];
  // MariaDB keeps the lock on every row that a scan passes, which would hold up other people's punches.
  for (const batch of batchesOf(ids.toSorted(), BATCH_ROWS))
    locked.push(
      ...(await db
        .select({ id: employees.id })
        .from(employees, { forceIndex: 'primary' })
        .where(inArray(employees.id, batch))
        .for('update')),
    );
  return idsOf(locked);
}
