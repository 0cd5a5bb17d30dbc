import { mysqlTable } from 'drizzle-orm/mysql-core';
import { code, json, primaryId } from '@/server/db/columns';
import { storedLawTable } from '@/server/db/stored/law';
import type { LawKind } from '@/shared/api/law';

/** The tables that HR has added to those that Tapat ships. */
export const lawTables = mysqlTable('law_tables', {
  id: primaryId(),
  kind: code<LawKind>().notNull(),
  figures: json(storedLawTable).notNull(),
});
