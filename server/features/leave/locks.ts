import { sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { leaveTypes } from '@/server/db/schema/leave';

// A balance has no row to lock, so the few leave types stand for all of them.

/** For a write to many ledgers at once. It waits for every other write that spends days. */
export const lockLedgers = (db: Db) => db.select().from(leaveTypes).orderBy(leaveTypes.id).for('update');

/** For approving leave and posting pay, which can go on side by side. MariaDB has no `for share`. */
export const holdLedgers = (db: Db) => db.execute(sql`select * from ${leaveTypes} order by id lock in share mode`);
