import { index, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, centavos, exactText, json, primaryId, uuid } from '@/server/db/columns';
import type { DayRecord } from '@/server/rules/attendance/types';
import type { Carry, EmployerShares } from '@/server/rules/pay/types';
import type { PayslipLine } from '@/shared/api/payslips';
import { payPeriods } from './pay-groups';

/** A payslip is a draft until its period is posted, and never changes after that. */
export const payslips = mysqlTable(
  'payslips',
  {
    id: primaryId(),
    payPeriodId: uuid()
      .notNull()
      .references(() => payPeriods.id, { onDelete: 'cascade' }),
    // No foreign key: its locks would hold up everyone's punches for as long as a cutoff is being written.
    employeeId: uuid().notNull(),
    periodEnd: calendarDate().notNull(),
    gross: centavos().notNull(),
    contributions: centavos().notNull(),
    taxable: centavos().notNull(),
    tax: centavos().notNull(),
    deductionsTotal: centavos().notNull(),
    net: centavos().notNull(),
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
  lines: json<PayslipLine[]>().notNull(),
  employer: json<EmployerShares>().notNull(),
  carry: json<Carry>().notNull(),
  /** The period's time records, which posting locks. */
  days: json<DayRecord[]>().notNull(),
});
