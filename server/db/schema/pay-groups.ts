import { eq } from 'drizzle-orm';
import { int, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, code, instant, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import { storedIds } from '@/server/db/stored/fields';
import { storedCitations, storedCutoffRules, storedRunCosts, storedRunFailures } from '@/server/db/stored/pay-groups';
import type { PERIOD_STATUSES } from '@/shared/api/pay-groups';
import type { RunKind } from '@/shared/api/payslips';
import type { CutoffChoice, Frequency } from '@/shared/pay-calendar';
import { ofEmployer } from './company';

export const payGroups = mysqlTable('pay_groups', {
  ...recordColumns(),
  employerId: ofEmployer(),
  name: words(100).notNull().unique('pay_groups_name'),
  frequency: code<Frequency>().notNull(),
  firstPeriodStart: calendarDate().notNull(),
  cutoffRules: json(storedCutoffRules).notNull(),
  contributionsOn: code<CutoffChoice>().notNull().default('every'),
});
export type PayGroup = typeof payGroups.$inferSelect;

/** A group's regular periods, and its 13th-month and off-cycle runs, which start and end on their pay date. */
export const payPeriods = mysqlTable(
  'pay_periods',
  {
    id: primaryId(),
    payGroupId: uuid()
      .notNull()
      .references(() => payGroups.id, { onDelete: 'cascade' }),
    kind: code<RunKind>().notNull().default('regular'),
    /** 0 for a regular period. */
    runNumber: int().notNull().default(0),
    /** The year whose 13th month a run pays. */
    year: int(),
    /** Limits a special run to some of the group. */
    employeeIds: json(storedIds),
    start: calendarDate().notNull(),
    end: calendarDate().notNull(),
    payDate: calendarDate().notNull(),
    status: code<keyof typeof PERIOD_STATUSES>().notNull().default('open'),
    computedAt: instant(),
    postedAt: instant(),
    failures: json(storedRunFailures),
    citations: json(storedCitations),
    /** Summed at posting, for the chart across periods. */
    costs: json(storedRunCosts),
  },
  (table) => [unique('pay_periods_start').on(table.payGroupId, table.start, table.runNumber)],
);
export type PayPeriod = typeof payPeriods.$inferSelect;
export type RunFailure = NonNullable<PayPeriod['failures']>[number];

export const isRegularPeriod = eq(payPeriods.kind, 'regular');
