import { int, mysqlTable } from 'drizzle-orm/mysql-core';
import { sealedJson } from '@/server/db/columns';
import type { Company } from '@/shared/api/company';

/** Each save adds a row, so two saves from one version collide on the key. */
export const companySettings = mysqlTable('company_settings', {
  version: int().primaryKey(),
  settings: sealedJson<Partial<Company>>().notNull(),
});
