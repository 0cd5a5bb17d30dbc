import { mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { calendarDate, code, instant, json, primaryId, recordColumns, uuid, words } from '@/server/db/columns';
import type { PERIOD_STATUSES } from '@/shared/api/pay-groups';
import type { CutoffRules, Frequency } from '@/shared/pay-calendar';

export const payGroups = mysqlTable('pay_groups', {
  ...recordColumns(),
  name: words(100).notNull().unique('pay_groups_name'),
  frequency: code<Frequency>().notNull(),
  firstPeriodStart: calendarDate().notNull(),
  cutoffRules: json<CutoffRules>().notNull(),
});
export type PayGroup = typeof payGroups.$inferSelect;

export const payPeriods = mysqlTable(
  'pay_periods',
  {
    id: primaryId(),
    payGroupId: uuid()
      .notNull()
      .references(() => payGroups.id, { onDelete: 'cascade' }),
    start: calendarDate().notNull(),
    end: calendarDate().notNull(),
    payDate: calendarDate().notNull(),
    status: code<keyof typeof PERIOD_STATUSES>().notNull().default('open'),
    computedAt: instant(),
    postedAt: instant(),
  },
  (table) => [unique('pay_periods_start').on(table.payGroupId, table.start)],
);
export type PayPeriod = typeof payPeriods.$inferSelect;
