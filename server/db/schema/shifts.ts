import { mysqlTable } from 'drizzle-orm/mysql-core';
import { json, recordColumns, words } from '@/server/db/columns';
import type { ShiftTerms } from '@/shared/api/shifts';
import type { CalendarDate } from '@/shared/calendar';

export const shifts = mysqlTable('shifts', {
  ...recordColumns(),
  name: words(100).notNull().unique('shifts_name'),
  /** Oldest first, so that a change leaves earlier days alone. */
  terms: json<(ShiftTerms & { from: CalendarDate })[]>().notNull(),
});
