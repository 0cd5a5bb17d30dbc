import { type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn, MySqlInsertValue, MySqlTable } from 'drizzle-orm/mysql-core';
import { batchesOf } from '@/shared/collections';
import type { Db } from './connection';

export const BATCH_ROWS = 500;

export async function insertAll<Table extends MySqlTable>(db: Db, table: Table, rows: MySqlInsertValue<Table>[]) {
  for (const batch of batchesOf(rows, BATCH_ROWS)) await db.insert(table).values(batch);
}

/** A sum as a number, and 0 over no rows. */
export const total = (column: MySqlColumn) => sql`coalesce(sum(${column}), 0)`.mapWith(Number);

/** In `onDuplicateKeyUpdate`, the value that the insert brought. */
export const incoming = (column: MySqlColumn): SQL => sql`values(${column})`;
