import { int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { code, exactText, instant, sealedText } from '@/server/db/columns';
import { ownedByEmployee } from './employees';

export const authenticators = mysqlTable('authenticators', {
  employeeId: ownedByEmployee().primaryKey(),
  /** This and `setUpAt` are null until a first set-up is confirmed. */
  secret: sealedText(),
  setUpAt: instant(),
  /** It has been shown, and takes the place of `secret` once a code of its own is entered. */
  offeredSecret: sealedText(),
  /** The 30-second step of the last code that was accepted. No code of that step or an earlier one works again. */
  lastStep: int().notNull().default(0),
  /** Since the last right one. */
  wrongTries: int().notNull().default(0),
  pausedUntil: instant(),
});
export type Authenticator = typeof authenticators.$inferSelect;

export const recoveryCodes = mysqlTable(
  'recovery_codes',
  { employeeId: ownedByEmployee(), codeHash: exactText().notNull() },
  (table) => [primaryKey({ columns: [table.employeeId, table.codeHash] })],
);

/** What an owner has required of all staff. */
export const signInRequirements = mysqlTable('sign_in_requirements', {
  requirement: code<'authenticator'>().primaryKey(),
});
