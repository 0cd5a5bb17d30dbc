import { char, index, int, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import {
  calendarDate,
  centavos,
  code,
  codeSet,
  exactText,
  flag,
  instant,
  json,
  primaryId,
  uuid,
  words,
} from '@/server/db/columns';
import { packedJson } from '@/server/db/packed-json';
import { storedCarry } from '@/server/db/stored/carry';
import { storedDays } from '@/server/db/stored/days';
import { storedLines } from '@/server/db/stored/payslip-lines';
import {
  storedApprovals,
  storedEmployerShares,
  storedLoanBalances,
  storedPayslipTerms,
  storedTaxItems,
  storedYearToDate,
} from '@/server/db/stored/payslips';
import { storedProblems } from '@/server/db/stored/problems';
import type { ProblemKind } from '@/shared/api/payroll';
import type { PayslipKind } from '@/shared/api/payslips';
import { payPeriods } from './pay-groups';

/** A payslip is a draft until its period is posted. After that, only how it is paid out changes. */
export const payslips = mysqlTable(
  'payslips',
  {
    id: primaryId(),
    payPeriodId: uuid()
      .notNull()
      .references(() => payPeriods.id, { onDelete: 'cascade' }),
    // No foreign key: its locks would hold up everyone's punches for as long as a cutoff is being written.
    employeeId: uuid().notNull(),
    employmentId: uuid().notNull(),
    employerId: uuid().notNull(),
    /** Its place among the person's posted payslips. Two postings that start from the same one collide on it. */
    serial: int(),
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
    /** Costs paid back. They are in net pay, and not in gross pay. */
    reimbursed: centavos().notNull().default(0),
    net: centavos().notNull(),
    /** Gross pay and all that the employer remits on top of it. */
    employerCost: centavos().notNull(),
    /** A held payslip stays out of bank files. */
    held: flag(),
    releasedAt: instant(),
    /** HR has said so, and it goes in no bank file or cash sheet. */
    paidOutside: flag(),
    /** A net pay below zero is set off against held pay: negative on the first, and positive on the second. */
    setOff: centavos().notNull().default(0),
    /** What the review found. */
    problemKinds: codeSet<ProblemKind>().notNull(),
    /** Tells a posting whether the draft still stands, without reading it back. */
    digest: exactText().notNull(),
  },
  (table) => [
    unique('payslips_once_each').on(table.payPeriodId, table.employeeId, table.employmentId),
    unique('payslips_in_series').on(table.employeeId, table.serial),
    index('payslips_by_employee').on(table.employeeId, table.periodEnd),
  ],
);

/** Apart from the totals, so that lists and sums read small rows. */
export const payslipDetails = mysqlTable('payslip_details', {
  payslipId: uuid()
    .primaryKey()
    .references(() => payslips.id, { onDelete: 'cascade' }),
  lines: json(storedLines).notNull(),
  items: json(storedTaxItems).notNull(),
  employer: json(storedEmployerShares).notNull(),
  carry: json(storedCarry).notNull(),
  yearToDate: json(storedYearToDate).notNull(),
  /** Balances after this payslip. */
  loans: json(storedLoanBalances).notNull(),
  terms: json(storedPayslipTerms).notNull(),
  /** The period's time records, which posting locks. */
  days: packedJson(storedDays).notNull(),
  /** The days of earlier periods that its adjustments rest on, as they then stood. */
  adjustedDays: json(storedDays).notNull(),
  approvals: json(storedApprovals).notNull(),
  problems: json(storedProblems).notNull(),
});
