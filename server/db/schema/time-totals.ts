import { mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, json, words } from '@/server/db/columns';
import { storedFigures } from '@/server/db/stored/time-totals';
import { employeeReference } from './employees';

/** Time that was kept elsewhere, for a cutoff or a part of one. A person's never overlap. */
export const timeTotals = mysqlTable(
  'time_totals',
  {
    employeeId: employeeReference().notNull(),
    start: calendarDate().notNull(),
    end: calendarDate().notNull(),
    figures: json(storedFigures).notNull(),
    /** Where they came from, as the payslip says it. */
    source: words(100),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.start] })],
);
export type StoredTotals = typeof timeTotals.$inferSelect;
