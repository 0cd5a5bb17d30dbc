import { int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, code, flag, uuid, words } from '@/server/db/columns';
import type { Presence } from '@/shared/api/attendance';

// Neither table has a foreign key, whose locks would hold up punches while summaries are written.

/** Rises with each change to an employee's facts. */
export const factRevisions = mysqlTable('fact_revisions', {
  employeeId: uuid().primaryKey(),
  revision: int().notNull(),
});

/** What lists of everyone sort and count by, for one employee and range of days. Any row can be deleted and is made again. */
export const attendanceSummaries = mysqlTable(
  'attendance_summaries',
  {
    start: calendarDate().notNull(),
    end: calendarDate().notNull(),
    employeeId: uuid().notNull(),
    /** Of the facts and the employee record that it was made from. */
    revision: int().notNull(),
    /** The minutes on the company's clock in which it holds: from the first, up to the second. */
    holdsFrom: int().notNull(),
    holdsUntil: int().notNull(),
    exceptionDays: int().notNull(),
    /** One character for each day's presence. */
    presences: words(40).notNull(),
    presenceNow: code<Presence>(),
    clockedIn: flag(),
  },
  (table) => [primaryKey({ columns: [table.start, table.end, table.employeeId] })],
);
