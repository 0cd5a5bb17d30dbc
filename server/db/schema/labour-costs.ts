import { and, eq } from 'drizzle-orm';
import { bigint, foreignKey, int, mysqlTable, primaryKey, smallint } from 'drizzle-orm/mysql-core';
import { centavos, json, uuid, words } from '@/server/db/columns';
import { storedCostPart } from '@/server/db/stored/labour-costs';
import { payPeriods } from './pay-groups';
import { payslips } from './payslips';

const amountColumns = () => ({
  cost: centavos().notNull(),
  employerShares: centavos().notNull(),
  passedOn: centavos().notNull(),
  overtimePay: centavos().notNull(),
  absencePay: centavos().notNull(),
});

/** What each payslip costs each office. Rows lie in the order of their runs, so that a report reads them in one sweep. */
export const labourCosts = mysqlTable(
  'labour_costs',
  {
    payPeriodId: uuid().notNull(),
    employeeId: uuid().notNull(),
    employmentId: uuid().notNull(),
    /** Its place among the payslip's offices. */
    position: smallint().notNull(),
    officeId: uuid(),
    ...amountColumns(),
    workedMin: int().notNull(),
    overtimeMin: int().notNull(),
    absenceMin: int().notNull(),
    /** Null where the office bears the whole payslip, as is usual. */
    part: json(storedCostPart),
  },
  ({ payPeriodId, employeeId, employmentId, position }) => [
    primaryKey({ name: 'labour_costs_key', columns: [payPeriodId, employeeId, employmentId, position] }),
    foreignKey({
      name: 'labour_costs_of_payslip',
      columns: [payPeriodId, employeeId, employmentId],
      foreignColumns: [payslips.payPeriodId, payslips.employeeId, payslips.employmentId],
    }).onDelete('cascade'),
  ],
);

export const costOfPayslip = and(
  eq(labourCosts.payPeriodId, payslips.payPeriodId),
  eq(labourCosts.employeeId, payslips.employeeId),
  eq(labourCosts.employmentId, payslips.employmentId),
);

/** The same, summed for each office when a run is posted. */
export const runCosts = mysqlTable(
  'run_costs',
  {
    payPeriodId: uuid()
      .notNull()
      .references(() => payPeriods.id, { onDelete: 'cascade' }),
    position: smallint().notNull(),
    officeId: uuid(),
    /** The office's client at the time. */
    client: words(100),
    ...amountColumns(),
    workedMin: bigint({ mode: 'number' }).notNull(),
    overtimeMin: bigint({ mode: 'number' }).notNull(),
    absenceMin: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.payPeriodId, table.position] })],
);
