import { eq } from 'drizzle-orm';
import { int, mysqlTable, primaryKey, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, code, flag, instant, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import { storedIds } from '@/server/db/stored/fields';
import {
  storedCitations,
  storedCutoffRules,
  storedReplacedPayslips,
  storedRunCosts,
  storedRunFailures,
} from '@/server/db/stored/pay-groups';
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
    /** Rises whenever the draft's amounts or payday change. */
    draftVersion: int().notNull().default(1),
    /** Where HR pays ahead, the day on which the pay was worked out. Shifts that had not ended count as scheduled. */
    aheadFrom: calendarDate(),
    postedAt: instant(),
    /** None of its pay waits for a file, so Admin Home need not read its payslips. */
    paidOut: flag(),
    failures: json(storedRunFailures),
    citations: json(storedCitations),
    /** Summed at posting, for the chart across periods. */
    costs: json(storedRunCosts),
  },
  (table) => [unique('pay_periods_start').on(table.payGroupId, table.start, table.runNumber)],
);
export type PayPeriod = typeof payPeriods.$inferSelect;
export type RunFailure = NonNullable<PayPeriod['failures']>[number];

/** How each earlier version of a draft differed from the next. They are kept until the run is posted. */
export const replacedDrafts = mysqlTable(
  'replaced_drafts',
  {
    payPeriodId: uuid()
      .notNull()
      .references(() => payPeriods.id, { onDelete: 'cascade' }),
    version: int().notNull(),
    payDate: calendarDate().notNull(),
    paysAhead: flag(),
    payslips: json(storedReplacedPayslips).notNull(),
  },
  (table) => [primaryKey({ columns: [table.payPeriodId, table.version] })],
);

export const isRegularPeriod = eq(payPeriods.kind, 'regular');
