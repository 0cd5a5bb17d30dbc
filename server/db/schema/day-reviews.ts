import { mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, code, words } from '@/server/db/columns';
import type { DayDecision, Exception } from '@/shared/api/time-records';
import { ownedByEmployee } from './employees';

/** HR's word on one of a day's exceptions. */
export const dayReviews = mysqlTable(
  'day_reviews',
  {
    employeeId: ownedByEmployee(),
    date: calendarDate().notNull(),
    exception: code<Exception>().notNull(),
    decision: code<DayDecision>().notNull(),
    note: words(500),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.date, table.exception] })],
);
