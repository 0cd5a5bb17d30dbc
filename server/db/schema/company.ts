import { int, mysqlTable } from 'drizzle-orm/mysql-core';
import { sealedJson } from '@/server/db/columns';
import { storedCompanySettings } from '@/server/db/stored/settings';

/** Each save adds a row, so two saves from one version collide on the key. */
export const companySettings = mysqlTable('company_settings', {
  version: int().primaryKey(),
  settings: sealedJson(storedCompanySettings).notNull(),
});
