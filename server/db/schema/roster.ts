import { mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, flag, uuid } from '@/server/db/columns';
import { ownedByEmployee } from './employees';
import { offices } from './offices';
import { shifts } from './shifts';

export const rosterEntries = mysqlTable(
  'roster_entries',
  {
    employeeId: ownedByEmployee(),
    date: calendarDate().notNull(),
    shiftId: uuid().references(() => shifts.id),
    restDay: flag(),
    officeId: uuid().references(() => offices.id),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.date] })],
);
