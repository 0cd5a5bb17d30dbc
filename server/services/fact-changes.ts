import { sql } from 'drizzle-orm';
import { BATCH_ROWS, incoming } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { factChanges } from '@/server/db/schema/fact-changes';
import type { CalendarDate } from '@/shared/calendar';
import { batchesOf, idsOf } from '@/shared/collections';
import { instantAt } from '@/shared/company-time';
import { raiseFactRevisions } from './fact-revisions';

/**
 * Call this in the transaction of every write that can change pay for time: a punch, approval, rate, schedule or holiday.
 * Payroll then knows which posted periods to look at again, and need not recompute a year for everyone.
 */
export async function markFactsChanged(db: Db, who: string[] | 'everyone', from: Date | CalendarDate) {
  const ids = who === 'everyone' ? idsOf(await db.select({ id: employees.id }).from(employees)) : [...new Set(who)];
  const since = typeof from === 'string' ? instantAt(from) : from;
  for (const batch of batchesOf(ids.sort(), BATCH_ROWS)) {
    await db
      .insert(factChanges)
      .values(batch.map((employeeId) => ({ employeeId, since, revision: 1 })))
      .onDuplicateKeyUpdate({
        set: {
          since: sql`least(${factChanges.since}, ${incoming(factChanges.since)})`,
          revision: sql`${factChanges.revision} + 1`,
        },
      });
    await raiseFactRevisions(db, batch);
  }
}
