import { and, eq } from 'drizzle-orm';
import { mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, instant, json, uuid } from '@/server/db/columns';
import { storedDateRanges, storedPaidSpan } from '@/server/db/stored/paid-spans';
import { employments } from './employments';

/** Where each employment's pay stands after its latest posted payslip, so that a run reads no history. */
export const payPositions = mysqlTable(
  'pay_positions',
  {
    employeeId: uuid().notNull(),
    employmentId: uuid().notNull(),
    payslipId: uuid().notNull(),
    /** Earlier days were paid before Tapat. */
    owedFrom: calendarDate(),
    /** The first and last shift days that any pay group has paid, and the days between them that none has yet. */
    paidFrom: calendarDate(),
    paidThrough: calendarDate(),
    gaps: json(storedDateRanges),
    /** When the last day's window closed. A fact that is later can't change posted pay. */
    closesAt: instant(),
    /** The separation date that a final pay last settled. */
    settledLeaving: calendarDate(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.employmentId] })],
);

export const positionOfEmployment = and(
  eq(payPositions.employeeId, employments.employeeId),
  eq(payPositions.employmentId, employments.id),
);

/** What has been paid for each posted stretch of days, adjustments included. */
export const paidSpans = mysqlTable(
  'paid_spans',
  {
    employeeId: uuid().notNull(),
    employmentId: uuid().notNull(),
    start: calendarDate().notNull(),
    closesAt: instant().notNull(),
    span: json(storedPaidSpan).notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.start, table.employmentId] })],
);
