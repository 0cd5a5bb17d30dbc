import { mysqlTable } from 'drizzle-orm/mysql-core';
import { json, recordColumns, words } from '@/server/db/columns';
import { storedShiftTerms } from '@/server/db/stored/schedules';

export const shifts = mysqlTable('shifts', {
  ...recordColumns(),
  name: words(100).notNull().unique('shifts_name'),
  /** Oldest first, so that a change leaves earlier days alone. */
  terms: json(storedShiftTerms).notNull(),
});
