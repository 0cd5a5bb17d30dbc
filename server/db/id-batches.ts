import { inArray, type SQL } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import { batchesOf } from '@/shared/collections';
import { BATCH_ROWS } from './bulk';
import type { Db } from './connection';

/**
 * Finds rows by a read, and gives a condition on their ids for each batch. A write that did its own long search would
 * hold its locks throughout, and could deadlock on a row that it only passed.
 */
export async function idBatches(
  db: Db,
  table: MySqlTable & { id: MySqlColumn },
  where: SQL | undefined,
  size = BATCH_ROWS,
) {
  const ids = (await db.select({ id: table.id }).from(table).where(where)).map(({ id }) => id);
  return batchesOf(ids, size).map((batch) => inArray(table.id, batch));
}
