import { mysqlTable } from 'drizzle-orm/mysql-core';
import { instant, primaryId, sealedBytes, uuid, words } from '@/server/db/columns';
import { ownedByEmployee } from './employees';
import { media } from './media';

export const referencePhotos = mysqlTable('reference_photos', {
  id: primaryId(),
  employeeId: ownedByEmployee(),
  mediaId: uuid()
    .notNull()
    .references(() => media.id, { onDelete: 'cascade' }),
  model: words(60).notNull(),
  embedding: sealedBytes().notNull(),
  consentedAt: instant().notNull(),
});
