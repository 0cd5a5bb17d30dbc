import { index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, flag, uuid } from '@/server/db/columns';
import { employeeReference } from './employees';
import { offices } from './offices';
import { requests } from './requests';
import { shifts } from './shifts';

/** Each day that a change of shift, a change of rest day or a swap would change, as it was at filing and as it is asked for. */
export const requestedDays = mysqlTable(
  'requested_days',
  {
    requestId: uuid()
      .notNull()
      .references(() => requests.id, { onDelete: 'cascade' }),
    employeeId: employeeReference().notNull(),
    date: calendarDate().notNull(),
    fromShiftId: uuid().references(() => shifts.id),
    fromRestDay: flag(),
    fromOfficeId: uuid().references(() => offices.id),
    toShiftId: uuid().references(() => shifts.id),
    toRestDay: flag(),
    toOfficeId: uuid().references(() => offices.id),
    /** The approval replaced a roster entry. Otherwise a cancellation returns the day to the usual schedule. */
    wasRostered: flag(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.employeeId, table.date] }),
    index('requested_days_by_employee').on(table.employeeId, table.date),
  ],
);

export const requestedDayColumns = {
  requestId: requestedDays.requestId,
  employeeId: requestedDays.employeeId,
  date: requestedDays.date,
  wasRostered: requestedDays.wasRostered,
  from: {
    shiftId: requestedDays.fromShiftId,
    restDay: requestedDays.fromRestDay,
    officeId: requestedDays.fromOfficeId,
  },
  to: { shiftId: requestedDays.toShiftId, restDay: requestedDays.toRestDay, officeId: requestedDays.toOfficeId },
};
