import { and, eq, isNull } from 'drizzle-orm';
import { char, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, flag, instant, uuid, words } from '@/server/db/columns';
import { deductions, earnings } from './pay-items';
import { requests } from './requests';

/** What a cash advance or a reimbursement adds to its request. */
export const cashRequests = mysqlTable(
  'cash_requests',
  {
    requestId: uuid()
      .primaryKey()
      .references(() => requests.id, { onDelete: 'cascade' }),
    amount: centavos().notNull(),
    /** How many payslips repay an advance. */
    instalments: int(),
    receiptNo: words(40),
    /** The SHA-256 of the receipt's photo, in hex. */
    receiptDigest: char({ length: 64 }),
    releasedAt: instant(),
    /** Null for a reimbursement that a payslip pays. */
    handedOverOn: calendarDate(),
    /** The loan or the earning that its release made. */
    deductionId: uuid().references(() => deductions.id),
    earningId: uuid().references(() => earnings.id),
  },
  (table) => [
    index('cash_requests_by_amount').on(table.amount),
    index('cash_requests_by_photo').on(table.receiptDigest),
  ],
);
export type StoredCash = typeof cashRequests.$inferSelect;

export const cashOfRequest = eq(cashRequests.requestId, requests.id);
/** For requests that are joined by `cashOfRequest`. */
export const awaitsRelease = and(eq(requests.status, 'approved'), isNull(cashRequests.releasedAt));

/** Each save adds a row, so two saves from one version collide on the key. With none, neither is offered. */
export const cashRequestSettings = mysqlTable('cash_request_settings', {
  version: int().primaryKey(),
  offersAdvances: flag(),
  advanceLimit: centavos(),
  mostInstalments: int().notNull(),
  offersReimbursements: flag(),
});
