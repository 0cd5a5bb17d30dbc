import { bigint, index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { code, instant, primaryId, sealedJson, sealedText, uuid, words } from '@/server/db/columns';
import { storedPayChange } from '@/server/db/stored/pay-changes';
import type { PayMethod } from '@/shared/api/file-settings';
import type { RunEventKind } from '@/shared/api/maker-checker';
import type { PayChangeKind } from '@/shared/api/pay-changes';
import { ownedByEmployee } from './employees';
import { payPeriods } from './pay-groups';
import { payslips } from './payslips';

/** Who did something, and when. For an API key, `actorId` is the owner who made it. It is null for the server's own work. */
const deedColumns = () => ({ actorId: uuid(), apiKeyId: uuid(), at: instant().notNull() });

const accountColumns = () => ({ payMethod: code<PayMethod>().notNull(), bankAccount: sealedText() });

const ownedByRun = () =>
  uuid()
    .notNull()
    .references(() => payPeriods.id, { onDelete: 'cascade' });

/** It has its one row while payroll needs a second person. */
export const makerChecker = mysqlTable('maker_checker', { id: int().primaryKey() });

export const runEvents = mysqlTable('run_events', {
  id: primaryId(),
  payPeriodId: ownedByRun(),
  /** Its place among its run's events. */
  position: int().notNull(),
  kind: code<RunEventKind>().notNull(),
  /** Of a submission, the draft that it was for. */
  draftVersion: int(),
  remark: words(500),
  ...deedColumns(),
});
export type RunEvent = typeof runEvents.$inferSelect;

/** Where each person's pay went when their run was last submitted. They are kept until it is posted. */
export const submittedAccounts = mysqlTable(
  'submitted_accounts',
  { payPeriodId: ownedByRun(), employeeId: ownedByEmployee(), ...accountColumns() },
  (table) => [primaryKey({ columns: [table.payPeriodId, table.employeeId] })],
);

/** The account that a checker last saw for a person, or that they had when an owner turned checking on. */
export const checkedAccounts = mysqlTable('checked_accounts', {
  employeeId: ownedByEmployee().primaryKey(),
  ...accountColumns(),
});

/** Pay that counted as paid and was marked unpaid. It could be paid twice, so it waits here for a checker. */
export const reopenedPay = mysqlTable('reopened_pay', {
  payslipId: uuid()
    .primaryKey()
    .references(() => payslips.id),
  ...deedColumns(),
});

/** What staff changed in people's pay, for the review of the next run. */
export const payChanges = mysqlTable(
  'pay_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().autoincrement(),
    employeeId: ownedByEmployee(),
    kind: code<PayChangeKind>().notNull(),
    change: sealedJson(storedPayChange).notNull(),
    /** The cutoff that it was reviewed with. */
    payPeriodId: uuid().references(() => payPeriods.id, { onDelete: 'set null' }),
    ...deedColumns(),
  },
  (table) => [index('pay_changes_by_run').on(table.payPeriodId, table.kind, table.employeeId, table.actorId)],
);
