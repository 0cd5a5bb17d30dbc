import { mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, instant, json, uuid } from '@/server/db/columns';
import { storedPaidSpan } from '@/server/db/stored/paid-spans';

/** Where each employee's pay stands after their latest posted payslip, so that a run reads no history. */
export const payPositions = mysqlTable('pay_positions', {
  employeeId: uuid().primaryKey(),
  payslipId: uuid().notNull(),
  /** The first and last shift days that any pay group has paid. */
  paidFrom: calendarDate(),
  paidThrough: calendarDate(),
  /** When the last day's window closed. A fact that is later can't change posted pay. */
  closesAt: instant(),
  /** The separation date that a final pay last settled. */
  settledLeaving: calendarDate(),
});

/** What has been paid for each posted stretch of days, adjustments included. */
export const paidSpans = mysqlTable(
  'paid_spans',
  {
    employeeId: uuid().notNull(),
    start: calendarDate().notNull(),
    closesAt: instant().notNull(),
    span: json(storedPaidSpan).notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.start] })],
);
