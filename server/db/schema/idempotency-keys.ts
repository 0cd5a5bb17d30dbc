import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { exactText, instant, sealedText } from '@/server/db/columns';

/** Each row commits with its write, so it proves that the write was done. */
export const idempotencyKeys = mysqlTable(
  'idempotency_keys',
  {
    /** A hash of the caller and their key. */
    id: exactText().primaryKey(),
    /** A hash of the route, input and file. It is sealed because a short input could be guessed from it. */
    fingerprint: sealedText().notNull(),
    /** The reply's JSON. Null if it was secret, a file or too long, or has been erased. */
    answer: sealedText(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('idempotency_keys_by_expiry').on(table.expiresAt)],
);
