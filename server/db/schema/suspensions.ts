import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, clockTime, flag, json, recordColumns, words } from '@/server/db/columns';
import { storedIds } from '@/server/db/stored/fields';

export const suspensions = mysqlTable(
  'suspensions',
  {
    ...recordColumns(),
    reason: words(100).notNull(),
    /** Empty for every office. */
    officeIds: json(storedIds).notNull(),
    dateFrom: calendarDate().notNull(),
    dateTo: calendarDate().notNull(),
    /** When work stopped on the first date, and when it began again on the last. */
    timeFrom: clockTime(),
    timeTo: clockTime(),
    paid: flag(),
  },
  (table) => [index('suspensions_by_end').on(table.dateTo)],
);
