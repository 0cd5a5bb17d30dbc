import { mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, code, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import { storedIds, storedNames } from '@/server/db/stored/fields';
import type { HolidayType } from '@/shared/api/holidays';
import { groupColumns } from './groups';

export const holidays = mysqlTable(
  'holidays',
  {
    ...recordColumns(),
    date: calendarDate().notNull(),
    name: words(100).notNull(),
    type: code<HolidayType>().notNull(),
    officeIds: json(storedIds).notNull(),
    payGroupIds: json(storedIds)
      .notNull()
      .$defaultFn(() => []),
    departments: json(storedNames)
      .notNull()
      .$defaultFn(() => []),
  },
  // A holiday entered twice would be paid as a double one.
  (table) => [unique('holidays_name').on(table.date, table.name)],
);

/** A group keeps the holiday on `date` in place of its own. */
export const holidaySwaps = mysqlTable('holiday_swaps', {
  id: primaryId(),
  holidayId: uuid()
    .notNull()
    .references(() => holidays.id, { onDelete: 'cascade' }),
  ...groupColumns(),
  date: calendarDate().notNull(),
});
