import { type AnyMySqlColumn, char, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { flag, instant, primaryId, sealedFloats, uuid, words } from '@/server/db/columns';
import { ownedByEmployee } from './employees';
import { media } from './media';
import { punches } from './punches';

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
    /** The matcher's, when it read the photo. */
    revision: int().notNull().default(1),
    embedding: sealedFloats().notNull(),
    hash: char({ length: 64 }).notNull(),
    /** Whether it has been compared with everyone else's. */
    compared: flag(),
    /** Another employee's photo of the same face, until HR has looked. */
    lookalikeId: uuid().references((): AnyMySqlColumn => referencePhotos.id, { onDelete: 'set null' }),
  },
  (table) => [
    index('reference_photos_to_compare').on(table.compared),
    index('reference_photos_to_renew').on(table.revision),
  ],
);

const furtherPhoto = () => uuid().references(() => media.id, { onDelete: 'set null' });

/** Up to three, taken by the employee at one sitting. No selfie is matched to them until HR approves. */
export const offeredPhotos = mysqlTable('offered_photos', {
  ...photoColumns(),
  secondMediaId: furtherPhoto(),
  thirdMediaId: furtherPhoto(),
});

/** The faces in someone's latest strong selfies, which join their reference photos. Each is deleted with its selfie. */
export const recentFaces = mysqlTable('recent_faces', {
  id: primaryId(),
  employeeId: ownedByEmployee(),
  punchId: uuid()
    .notNull()
    .references(() => punches.id, { onDelete: 'cascade' }),
  selfieId: uuid()
    .notNull()
    .references(() => media.id, { onDelete: 'cascade' }),
  model: words(60).notNull(),
  embedding: sealedFloats().notNull(),
});
