import { index, int, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { code, exactText, flag, instant, primaryId, uuid, words } from '@/server/db/columns';
import { ownedByEmployee } from './employees';

export const devices = mysqlTable(
  'devices',
  {
    id: primaryId(),
    employeeId: ownedByEmployee(),
    deviceId: exactText().notNull(),
    model: words(100).notNull(),
    browser: flag(),
    status: code<'active' | 'released'>().notNull(),
    registeredAt: instant().notNull(),
    releaseAskedAt: instant(),
    removedByOwnerAt: instant(),
  },
  (table) => [
    unique('devices_of_employee').on(table.employeeId, table.deviceId),
    index('devices_by_device').on(table.deviceId),
  ],
);

export const sessions = mysqlTable('sessions', {
  tokenHash: exactText().primaryKey(),
  employeeId: ownedByEmployee(),
  scope: code<'mobile' | 'admin'>().notNull(),
  /** Null for an admin session, which is outside the device limit. */
  registrationId: uuid().references(() => devices.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

export const oneTimeCodes = mysqlTable(
  'one_time_codes',
  {
    id: primaryId(),
    employeeId: ownedByEmployee(),
    /** A code that HR issued never opens the admin area. */
    purpose: code<'sign_in' | 'issued_by_hr' | 'new_email'>().notNull(),
    codeHash: exactText().notNull(),
    newEmail: exactText(),
    digits: int().notNull(),
    spent: flag(),
    wrongTries: int().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index('codes_guessed_at').on(table.wrongTries, table.expiresAt)],
);
