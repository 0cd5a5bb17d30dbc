import { ne, or } from 'drizzle-orm';
import { char, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, codeSet, flag, primaryId, uuid, words } from '@/server/db/columns';
import { ownedByEmployee } from './employees';
import { requests } from './requests';

/** The benefit that HR has confirmed for a leave, and how much of it is posted. The next payslip pays the difference. */
export const sssClaims = mysqlTable('sss_claims', {
  requestId: uuid()
    .primaryKey()
    .references(() => requests.id),
  days: int().notNull(),
  sssBenefit: centavos().notNull(),
  /** The day of the birth or miscarriage, or the first day of sickness. */
  eventOn: calendarDate(),
  /** The salary credits that the benefit rests on. Null where HR entered the amount. */
  creditTotal: centavos(),
  creditMonths: codeSet<string>(),
  notifiedOn: calendarDate(),
  /** HR confirmed these figures after the leave was cancelled. */
  settledAfterCancelling: flag(),
  paidDays: int().notNull().default(0),
  paidBenefit: centavos().notNull().default(0),
  paidTopUp: centavos().notNull().default(0),
  /** The latest posted payslip that paid or corrected it. */
  payslipId: uuid(),
});
export const isWaitingClaim = or(
  ne(sssClaims.days, sssClaims.paidDays),
  ne(sssClaims.sssBenefit, sssClaims.paidBenefit),
);

export const sssRepayments = mysqlTable('sss_repayments', {
  id: primaryId(),
  requestId: uuid()
    .notNull()
    .references(() => sssClaims.requestId, { onUpdate: 'cascade' }),
  date: calendarDate().notNull(),
  amount: centavos().notNull(),
  /** SSS refused this much, and the company bears it. */
  writtenOff: flag(),
  note: words(200),
});

/** Entered by HR from the member's SSS record. One takes the place of what that month's payslips give. */
export const salaryCredits = mysqlTable(
  'salary_credits',
  {
    employeeId: ownedByEmployee(),
    month: char({ length: 7 }).notNull(),
    credit: centavos().notNull(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.month] })],
);
