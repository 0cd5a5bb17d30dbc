import { mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, code, json, recordColumns, words } from '@/server/db/columns';
import { storedIds } from '@/server/db/stored/fields';
import type { HolidayType } from '@/shared/api/holidays';

export const holidays = mysqlTable(
  'holidays',
  {
    ...recordColumns(),
    date: calendarDate().notNull(),
    name: words(100).notNull(),
    type: code<HolidayType>().notNull(),
    officeIds: json(storedIds).notNull(),
  },
  // A holiday entered twice would be paid as a double one.
  (table) => [unique('holidays_name').on(table.date, table.name)],
);
