import { boolean, mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, code, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import type { DEDUCTION_STATUSES } from '@/shared/api/deductions';
import type { EarningKind } from '@/shared/api/earnings';
import { employeeReference } from './employees';

export const earnings = mysqlTable('earnings', {
  ...recordColumns(),
  employeeId: employeeReference().notNull(),
  kind: code<EarningKind>().notNull(),
  name: words(60).notNull(),
  amount: centavos().notNull(),
  recurring: boolean().notNull(),
  startDate: calendarDate().notNull(),
  endDate: calendarDate(),
});

export const deductions = mysqlTable('deductions', {
  ...recordColumns(),
  employeeId: employeeReference().notNull(),
  name: words(60).notNull(),
  principal: centavos().notNull(),
  perPeriod: centavos().notNull(),
  startDate: calendarDate().notNull(),
  endDate: calendarDate().notNull(),
  /** The principal less the ledger's payments. */
  balance: centavos().notNull(),
  status: code<keyof typeof DEDUCTION_STATUSES>().notNull(),
});

/** Rows are only ever added. */
export const loanPayments = mysqlTable('loan_payments', {
  id: primaryId(),
  deductionId: uuid()
    .notNull()
    .references(() => deductions.id),
  payslipId: uuid(),
  paidOn: calendarDate().notNull(),
  amount: centavos().notNull(),
});
