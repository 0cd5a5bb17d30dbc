import { int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { flag, primaryId, sealedJson, uuid } from '@/server/db/columns';
import { storedCompanySettings } from '@/server/db/stored/settings';

/** The same in every install, and before every other id in order. */
export const FIRST_EMPLOYER_ID = '00000000-0000-7000-8000-000000000001';

/** A company that pays people and files under its own numbers. Its name and numbers are in `companySettings`. */
export const employers = mysqlTable('employers', { id: primaryId(), archived: flag() });

export const ofEmployer = () =>
  uuid()
    .notNull()
    .references(() => employers.id);

/** For rows that go when their employer does. */
export const ownedByEmployer = () =>
  uuid()
    .notNull()
    .references(() => employers.id, { onDelete: 'cascade' });

/** Each save adds a row, so two saves from one version collide on the key. */
export const companySettings = mysqlTable(
  'company_settings',
  {
    employerId: ownedByEmployer(),
    version: int().notNull(),
    settings: sealedJson(storedCompanySettings).notNull(),
  },
  (table) => [primaryKey({ columns: [table.employerId, table.version] })],
);
