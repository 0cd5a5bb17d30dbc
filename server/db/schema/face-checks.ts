import { char, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { code, flag, instant, primaryId, uuid, words } from '@/server/db/columns';
import type { FaceCheck, TurnSide } from '@/shared/api/face-check';
import { ownedByEmployee } from './employees';
import { offices } from './offices';

/** Someone with no row has the usual check. */
export const facePolicies = mysqlTable('face_policies', {
  employeeId: ownedByEmployee().primaryKey(),
  check: code<FaceCheck>().notNull().default('selfie'),
  reason: words(500),
  /** Set by a selfie that failed or nearly failed liveness, and cleared by a head turn. */
  turnOwed: flag(),
});

export const headTurnOffices = mysqlTable('head_turn_offices', {
  officeId: uuid()
    .primaryKey()
    .references(() => offices.id, { onDelete: 'cascade' }),
});

/** Handed to a phone and not yet used. */
export const headTurns = mysqlTable('head_turns', {
  id: primaryId(),
  employeeId: ownedByEmployee(),
  side: code<TurnSide>().notNull(),
  issuedAt: instant().notNull(),
});

/** They outlive the selfies. The key keeps one person's together, so that years of them are one short read. */
export const selfieHashes = mysqlTable(
  'selfie_hashes',
  {
    employeeId: ownedByEmployee(),
    punchId: uuid().notNull(),
    hash: char({ length: 64 }).notNull(),
    rejectedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.employeeId, table.punchId] })],
);
