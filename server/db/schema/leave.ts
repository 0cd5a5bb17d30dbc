import { boolean, decimal, mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, code, flag, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import { storedLeaveTerms } from '@/server/db/stored/leave';
import type { LeaveKind } from '@/shared/api/leave';
import { ownedByEmployee } from './employees';
import { employments } from './employments';

export const leaveTypes = mysqlTable('leave_types', {
  ...recordColumns(),
  name: words(60).notNull().unique('leave_types_name'),
  kind: code<LeaveKind>().notNull().default('ordinary'),
  paid: boolean().notNull(),
  calendarDays: flag(),
  convertible: flag(),
  /** Oldest first. */
  terms: json(storedLeaveTerms).notNull(),
  /** The law that grants it, so that a renamed statutory type is not added again. */
  statute: code(),
});
export type LeaveType = typeof leaveTypes.$inferSelect;

/** The ledger's lines that follow from no other fact. They are never changed or deleted. */
export const leaveEntries = mysqlTable('leave_entries', {
  id: primaryId(),
  employeeId: ownedByEmployee(),
  employmentId: uuid()
    .notNull()
    .references(() => employments.id, { onDelete: 'cascade' }),
  leaveTypeId: uuid()
    .notNull()
    .references(() => leaveTypes.id),
  kind: code<'adjustment' | 'conversion'>().notNull(),
  date: calendarDate().notNull(),
  days: decimal({ precision: 8, scale: 3, mode: 'number' }).notNull(),
  note: words(500),
});
