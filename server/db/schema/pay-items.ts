import { and, eq, isNotNull, isNull, lte, not, or } from 'drizzle-orm';
import { boolean, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, code, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import { storedOpeningBalance } from '@/server/db/stored/opening-balances';
import type { ADJUSTED_PAY } from '@/shared/api/adjustments';
import type { DEDUCTION_STATUSES, DeductionKind, PAYMENT_SOURCES } from '@/shared/api/deductions';
import type { DeMinimisKind, EarningKind } from '@/shared/api/earnings';
import type { CutoffChoice } from '@/shared/pay-calendar';
import { ofEmployer } from './company';
import { employeeReference, ownedByEmployee } from './employees';

export const earnings = mysqlTable(
  'earnings',
  {
    ...recordColumns(),
    employeeId: employeeReference().notNull(),
    kind: code<EarningKind>().notNull(),
    deMinimis: code<DeMinimisKind>(),
    name: words(60).notNull(),
    amount: centavos().notNull(),
    recurring: boolean().notNull(),
    startDate: calendarDate().notNull(),
    endDate: calendarDate(),
    /** The end of the last posted period that paid it. */
    paidThrough: calendarDate(),
    /** It was restored or extended without the periods that had been posted by this day. */
    skippedThrough: calendarDate(),
  },
  (table) => [index('earnings_by_start').on(table.archived, table.startDate)],
);

export const isPaidInFull = and(
  isNotNull(earnings.paidThrough),
  or(eq(earnings.recurring, false), and(isNotNull(earnings.endDate), lte(earnings.endDate, earnings.paidThrough))),
)!;

/** It may still have a period to be paid in. */
export const isUnpaidEarning = and(eq(earnings.archived, false), not(isPaidInFull));

export const adjustments = mysqlTable(
  'adjustments',
  {
    ...recordColumns(),
    employeeId: ownedByEmployee(),
    part: code<keyof typeof ADJUSTED_PAY>().notNull(),
    amount: centavos().notNull(),
    reason: words(200).notNull(),
    addedOn: calendarDate().notNull(),
    /** The posted payslip that it went on. */
    payslipId: uuid(),
  },
  (table) => [index('adjustments_by_payslip').on(table.payslipId)],
);
export const isWaitingAdjustment = and(isNull(adjustments.payslipId), eq(adjustments.archived, false));

export const deductions = mysqlTable(
  'deductions',
  {
    ...recordColumns(),
    employeeId: employeeReference().notNull(),
    kind: code<DeductionKind>().notNull().default('loan'),
    name: words(60).notNull(),
    principal: centavos(),
    monthlyAmount: centavos(),
    takenOn: code<CutoffChoice>().notNull().default('every'),
    perPeriod: centavos().notNull(),
    startDate: calendarDate().notNull(),
    endDate: calendarDate(),
    openingBalance: centavos(),
    /** The principal less the ledger's payments. */
    balance: centavos().notNull(),
    arrears: centavos().notNull().default(0),
    /** Where HR has spread the arrears, the most of them that one payslip takes. */
    arrearsPerPeriod: centavos(),
    /** The instalments that it missed up to this day have been added to its arrears. */
    caughtUpThrough: calendarDate(),
    status: code<keyof typeof DEDUCTION_STATUSES>().notNull(),
  },
  (table) => [index('deductions_by_start').on(table.archived, table.startDate)],
);
export type DeductionRow = typeof deductions.$inferSelect;

/** Rows are only ever added, except that the opening one follows the loan's terms until there is another. */
export const loanPayments = mysqlTable('loan_payments', {
  id: primaryId(),
  deductionId: uuid()
    .notNull()
    .references(() => deductions.id, { onDelete: 'cascade' }),
  source: code<keyof typeof PAYMENT_SOURCES>().notNull().default('payslip'),
  payslipId: uuid(),
  paidOn: calendarDate().notNull(),
  amount: centavos().notNull(),
  note: words(200),
});

export const openingBalances = mysqlTable(
  'opening_balances',
  {
    employeeId: ownedByEmployee(),
    year: int().notNull(),
    employerId: ofEmployer(),
    balance: json(storedOpeningBalance).notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.year, table.employerId] })],
);
