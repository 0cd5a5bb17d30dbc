import { index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, code, exactText, flag, uuid, words } from '@/server/db/columns';
import type { Weekday } from '@/shared/calendar';
import { employees, ownedByEmployee } from './employees';
import { offices } from './offices';
import { shifts } from './shifts';

const goesWithShift = () => uuid().references(() => shifts.id, { onDelete: 'cascade' });
const goesWithOffice = () => uuid().references(() => offices.id, { onDelete: 'cascade' });

/** Days that are not published yet. They change no time record and no pay. */
export const rosterDrafts = mysqlTable(
  'roster_drafts',
  {
    employeeId: ownedByEmployee(),
    date: calendarDate().notNull(),
    shiftId: goesWithShift(),
    restDay: flag(),
    officeId: goesWithOffice(),
    /** What was published when it was drafted. Once that changes, as by a swap, the draft no longer counts. */
    draftedOver: words(80).notNull(),
    /** An employee or an API key. */
    draftedBy: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.date] }), index('roster_drafts_by_date').on(table.date)],
);

export const staffingNeeds = mysqlTable(
  'staffing_needs',
  {
    officeId: goesWithOffice().notNull(),
    shiftId: goesWithShift().notNull(),
    weekday: code<Weekday>().notNull(),
    people: int().notNull(),
  },
  (table) => [primaryKey({ columns: [table.officeId, table.shiftId, table.weekday] })],
);

/** What a code or a name means in one manager's sheets. A row that names nothing leaves it out. */
export const rosterSheetMatches = mysqlTable(
  'roster_sheet_matches',
  {
    /** An employee or an API key. “AM” is another shift in another branch, so each has their own. */
    importerId: uuid().notNull(),
    topic: code<'code' | 'name'>().notNull(),
    written: exactText().notNull(),
    shiftId: goesWithShift(),
    restDay: flag(),
    employeeId: uuid().references(() => employees.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.importerId, table.topic, table.written] })],
);
