import { sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { factRevisions } from '@/server/db/schema/attendance';

/** Puts these employees' attendance summaries, and a preview that is reading their pay, out of date. */
export const raiseFactRevisions = (db: Db, ids: string[]) =>
  db
    .insert(factRevisions)
    .values(ids.map((employeeId) => ({ employeeId, revision: 1 })))
    .onDuplicateKeyUpdate({ set: { revision: sql`${factRevisions.revision} + 1` } });
