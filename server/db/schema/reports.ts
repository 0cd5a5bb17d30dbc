import { and, eq, isNull } from 'drizzle-orm';
import { index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { centavos, code, instant, primaryId, sealedBytes, sealedJson, uuid, words } from '@/server/db/columns';
import { storedTemplateMatches } from '@/server/db/stored/bank-templates';
import { storedFileSettings } from '@/server/db/stored/settings';
import type { PayMethod } from '@/shared/api/file-settings';
import type { Bank } from '@/shared/banks';
import type { FileFormat } from '@/shared/report-catalogue';
import { ownedByEmployer } from './company';
import { ownedByEmployee } from './employees';
import { payslips } from './payslips';

/** Each save adds a row, so two saves from one version collide on the key. */
export const fileSettings = mysqlTable(
  'file_settings',
  {
    employerId: ownedByEmployer(),
    version: int().notNull(),
    settings: sealedJson(storedFileSettings).notNull(),
  },
  (table) => [primaryKey({ columns: [table.employerId, table.version] })],
);

/** A bank's blank file. Each bank has at most one that is matched, and one that waits to take its place. */
export const bankTemplates = mysqlTable('bank_templates', {
  id: primaryId(),
  version: int().notNull().default(1),
  employerId: ownedByEmployer(),
  payMethod: code<Bank>().notNull(),
  fileName: words(255).notNull(),
  bytes: sealedBytes().notNull(),
  matches: sealedJson(storedTemplateMatches),
});
export type StoredTemplate = typeof bankTemplates.$inferSelect;

export const isTemplateOf = ({ employerId, payMethod }: Pick<StoredTemplate, 'employerId' | 'payMethod'>) =>
  and(eq(bankTemplates.employerId, employerId), eq(bankTemplates.payMethod, payMethod));

/** A payslip's place in a bank or cash batch. No row is ever deleted, so a batch keeps its number and its history. */
export const payouts = mysqlTable(
  'payouts',
  {
    payslipId: uuid()
      .notNull()
      .references(() => payslips.id),
    /** One more than the batches that it was taken out of. Two batches that take it at once collide on this. */
    attempt: int().notNull().default(1),
    payPeriodId: uuid().notNull(),
    payMethod: code<PayMethod>().notNull(),
    batch: int().notNull(),
    amount: centavos().notNull(),
    madeAt: instant().notNull(),
    /** When HR said that this batch did not pay it. */
    takenOutAt: instant(),
    /** The one that its batch was made for, which is offered first next time. */
    format: code<FileFormat>(),
  },
  (table) => [
    primaryKey({ columns: [table.payslipId, table.attempt] }),
    index('payouts_by_run').on(table.payPeriodId, table.payMethod, table.batch),
  ],
);

export type Payout = typeof payouts.$inferSelect;

export const isStandingPayout = isNull(payouts.takenOutAt);
/** Joins a payslip to the one batch that pays it. */
export const payoutOfPayslip = and(eq(payouts.payslipId, payslips.id), isStandingPayout);

export const taxFormReleases = mysqlTable(
  'tax_form_releases',
  { employeeId: ownedByEmployee(), year: int().notNull(), employerId: ownedByEmployer() },
  (table) => [primaryKey({ columns: [table.employeeId, table.year, table.employerId] })],
);

/** A row lasts while a long file is being sent, so that any server can say how far it is. */
export const downloadProgress = mysqlTable('download_progress', {
  id: uuid().primaryKey(),
  done: int().notNull(),
  total: int().notNull(),
});
