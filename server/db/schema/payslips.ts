import { char, index, int, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import {
  calendarDate,
  centavos,
  code,
  exactText,
  flag,
  instant,
  json,
  primaryId,
  uuid,
  words,
} from '@/server/db/columns';
import { packedJson } from '@/server/db/packed-json';
import type { DayRecord } from '@/server/rules/attendance/types';
import type { Carry, EmployerShares, PayslipTerms } from '@/server/rules/pay/types';
import type { Problem } from '@/shared/api/payroll';
import type { Approval, LoanBalance, PayslipKind, PayslipLine, YearToDate } from '@/shared/api/payslips';
import type { TaxItems } from '@/shared/tax-items';
import { payPeriods } from './pay-groups';

/** A payslip is a draft until its period is posted. After that, only its hold changes. */
export const payslips = mysqlTable(
  'payslips',
  {
    id: primaryId(),
    payPeriodId: uuid()
      .notNull()
      .references(() => payPeriods.id, { onDelete: 'cascade' }),
    // No foreign key: its locks would hold up everyone's punches for as long as a cutoff is being written.
    employeeId: uuid().notNull(),
    kind: code<PayslipKind>().notNull(),
    periodEnd: calendarDate().notNull(),
    /** Tax follows this date. */
    payDate: calendarDate().notNull(),
    /** The month that its contributions belong to, written `2026-06`. */
    month: char({ length: 7 }).notNull(),
    department: words(60),
    gross: centavos().notNull(),
    contributions: centavos().notNull(),
    taxable: centavos().notNull(),
    tax: centavos().notNull(),
    deductionsTotal: centavos().notNull(),
    net: centavos().notNull(),
    /** Gross pay and all that the employer remits on top of it. */
    employerCost: centavos().notNull(),
    /** A held payslip stays out of bank files. */
    held: flag(),
    releasedAt: instant(),
    /** A bit for each kind of problem that the review found. */
    problemKinds: int().notNull(),
    /** Tells a posting whether the draft still stands, without reading it back. */
    digest: exactText().notNull(),
  },
  (table) => [
    unique('payslips_once').on(table.payPeriodId, table.employeeId),
    index('payslips_by_employee').on(table.employeeId, table.periodEnd),
  ],
);

/** Apart from the totals, so that lists and sums read small rows. */
export const payslipDetails = mysqlTable('payslip_details', {
  payslipId: uuid()
    .primaryKey()
    .references(() => payslips.id, { onDelete: 'cascade' }),
  format: int().notNull().default(1),
  lines: json<PayslipLine[]>().notNull(),
  items: json<TaxItems>().notNull(),
  employer: json<EmployerShares>().notNull(),
  carry: json<Carry>().notNull(),
  yearToDate: json<YearToDate>().notNull(),
  /** Balances after this payslip. */
  loans: json<LoanBalance[]>().notNull(),
  terms: json<PayslipTerms>().notNull(),
  /** The period's time records, which posting locks. */
  days: packedJson<DayRecord[]>().notNull(),
  /** The days of earlier periods that its adjustments rest on, as they then stood. */
  adjustedDays: json<DayRecord[]>().notNull(),
  approvals: json<Approval[]>().notNull(),
  problems: json<Problem[]>().notNull(),
});
