import { and, eq, isNull } from 'drizzle-orm';
import { boolean, decimal, index, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, code, flag, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import { storedLeaveTerms } from '@/server/db/stored/leave';
import type { LeaveKind } from '@/shared/api/leave';
import { ownedByEmployee } from './employees';
import { employments } from './employments';
import { payslips } from './payslips';

export const leaveTypes = mysqlTable('leave_types', {
  ...recordColumns(),
  name: words(60).notNull().unique('leave_types_name'),
  kind: code<LeaveKind>().notNull().default('ordinary'),
  paid: boolean().notNull(),
  calendarDays: flag(),
  convertible: flag(),
  /** The day on which it became convertible in Tapat. Later year ends owe cash for what they can't carry over. */
  dueInCashAfter: calendarDate(),
  /** Oldest first. */
  terms: json(storedLeaveTerms).notNull(),
  /** The law that grants it, so that a renamed statutory type is not added again. */
  statute: code(),
});
export type LeaveType = typeof leaveTypes.$inferSelect;

const daysOfLedger = () => ({
  employeeId: ownedByEmployee(),
  employmentId: uuid()
    .notNull()
    .references(() => employments.id, { onDelete: 'cascade' }),
  leaveTypeId: uuid()
    .notNull()
    .references(() => leaveTypes.id),
  date: calendarDate().notNull(),
  days: decimal({ precision: 8, scale: 3, mode: 'number' }).notNull(),
});

/** The ledger's lines that follow from no other fact. One that is `due` becomes a `conversion` when its payslip is posted. */
export const leaveEntries = mysqlTable(
  'leave_entries',
  {
    id: primaryId(),
    ...daysOfLedger(),
    kind: code<'adjustment' | 'import' | 'due' | 'conversion'>().notNull(),
    note: words(500),
    /** Empty too for final pay that was posted by 1.1.0 or earlier. */
    payslipId: uuid().references(() => payslips.id),
  },
  (table) => [index('leave_entries_by_kind').on(table.kind, table.employeeId)],
);
export const isDueLeave = eq(leaveEntries.kind, 'due');

/** Convertible days that expired at the end of `date`, before Tapat paid such days by itself. */
export const expiredLeave = mysqlTable(
  'expired_leave',
  {
    ...daysOfLedger(),
    /** The entry that pays or restores them. If it is taken back, they wait for HR again. */
    entryId: uuid().references(() => leaveEntries.id, { onDelete: 'set null' }),
    letGo: flag(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.leaveTypeId, table.date] })],
);
export const isUndecidedExpiry = and(isNull(expiredLeave.entryId), eq(expiredLeave.letGo, false));
