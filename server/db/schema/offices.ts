import { boolean, double, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { code, recordColumns, words } from '@/server/db/columns';
import type { WageRegion, WageTier } from '@/shared/api/offices';

export const offices = mysqlTable('offices', {
  ...recordColumns(),
  name: words(100).notNull().unique('offices_name'),
  client: words(100),
  lat: double().notNull(),
  lng: double().notNull(),
  radiusM: int().notNull(),
  wageRegion: code<WageRegion>().notNull(),
  wageTier: code<WageTier>(),
  allowsBrowser: boolean().notNull(),
});
