import { mysqlTable } from 'drizzle-orm/mysql-core';
import { calendarDate, code, json, primaryId, words } from '@/server/db/columns';
import { storedGroupRates, storedLawTable } from '@/server/db/stored/law';
import type { LawKind } from '@/shared/api/law';
import { groupColumns } from './groups';

/** The tables that HR has added to those that Tapat ships. */
export const lawTables = mysqlTable('law_tables', {
  id: primaryId(),
  kind: code<LawKind>().notNull(),
  figures: json(storedLawTable).notNull(),
});

/** The premium rates in which a group differs from the company, until the group's next table. */
export const groupPremiums = mysqlTable('group_premiums', {
  id: primaryId(),
  ...groupColumns(),
  from: calendarDate().notNull(),
  source: words(150).notNull(),
  rates: json(storedGroupRates).notNull(),
});
