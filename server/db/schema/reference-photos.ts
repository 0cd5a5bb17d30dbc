import { type AnyMySqlColumn, char, index, mysqlTable } from 'drizzle-orm/mysql-core';
import { flag, instant, primaryId, sealedBytes, uuid, words } from '@/server/db/columns';
import { ownedByEmployee } from './employees';
import { media } from './media';

const photoColumns = () => ({
  id: primaryId(),
  employeeId: ownedByEmployee(),
  mediaId: uuid()
    .notNull()
    .references(() => media.id, { onDelete: 'cascade' }),
  consentedAt: instant().notNull(),
});

export const referencePhotos = mysqlTable(
  'reference_photos',
  {
    ...photoColumns(),
    model: words(60).notNull(),
    embedding: sealedBytes().notNull(),
    hash: char({ length: 64 }).notNull(),
    /** Whether it has been compared with everyone else's. */
    compared: flag(),
    /** Another employee's photo of the same face, until HR has looked. */
    lookalikeId: uuid().references((): AnyMySqlColumn => referencePhotos.id, { onDelete: 'set null' }),
  },
  (table) => [index('reference_photos_to_compare').on(table.compared)],
);

/** Taken by the employee. No selfie is matched to one until HR approves it. */
export const offeredPhotos = mysqlTable('offered_photos', photoColumns());
