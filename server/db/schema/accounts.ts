import { index, int, mysqlTable, unique } from 'drizzle-orm/mysql-core';
import { code, exactText, flag, instant, primaryId, uuid, words } from '@/server/db/columns';
import type { Clearance } from '@/shared/clearance';
import { ownedByEmployee } from './employees';

export const devices = mysqlTable(
  'devices',
  {
    id: primaryId(),
    employeeId: ownedByEmployee(),
    deviceId: exactText().notNull(),
    model: words(100).notNull(),
    browser: flag(),
    /** A browser that holds no place under the device limit, and can't punch until it takes one. */
    outsideLimit: flag(),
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

/** A way into someone's account that a colleague who is no owner made, and so could use too: a code, or an address. */
export const signInAssists = mysqlTable(
  'sign_in_assists',
  {
    id: primaryId(),
    employeeId: ownedByEmployee(),
    /** Null for a code. The row outlasts its address, so that putting the address back can't clear it. */
    email: exactText(),
    /** An employee's id or an API key's. */
    helperId: uuid().notNull(),
    madeAt: instant().notNull(),
    clearance: code<Clearance>().notNull(),
  },
  (table) => [unique('sign_in_assists_by_employee').on(table.employeeId, table.email)],
);
export type SignInAssist = typeof signInAssists.$inferSelect;

const throughAssist = () => uuid().references(() => signInAssists.id, { onDelete: 'cascade' });

export const sessions = mysqlTable('sessions', {
  tokenHash: exactText().primaryKey(),
  employeeId: ownedByEmployee(),
  scope: code<'mobile' | 'admin'>().notNull(),
  /** Null for an admin session, which is outside the device limit. */
  registrationId: uuid().references(() => devices.id, { onDelete: 'cascade' }),
  assistId: throughAssist(),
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
    assistId: throughAssist(),
    digits: int().notNull(),
    spent: flag(),
    wrongTries: int().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index('codes_guessed_at').on(table.wrongTries, table.expiresAt)],
);
