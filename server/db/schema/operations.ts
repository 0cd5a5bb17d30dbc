import { char, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { exactText, instant } from '@/server/db/columns';

/** The ids of the keys that stored values may be sealed under. */
export const dataKeys = mysqlTable('data_keys', { id: char({ length: 8 }).primaryKey() });

export const rateCounts = mysqlTable('rate_counts', {
  /** A hash of the limit, whom it counts and the window. */
  counter: exactText().primaryKey(),
  hits: int().notNull(),
  expiresAt: instant().notNull(),
});
