import { mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, instant, uuid } from '@/server/db/columns';

/** Where each employee's pay stands after their latest posted payslip, so that a run reads no history. */
export const payPositions = mysqlTable('pay_positions', {
  employeeId: uuid().primaryKey(),
  payslipId: uuid().notNull(),
  /** The last shift day that any pay group has paid. */
  paidThrough: calendarDate(),
  /** When that day's window closed. A fact that is later can't change posted pay. */
  closesAt: instant(),
  /** The separation date that a final pay last settled. */
  settledLeaving: calendarDate(),
});
