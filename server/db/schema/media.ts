import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { code, instant, primaryId, sealedBytes, uuid } from '@/server/db/columns';
import type { MediaPurpose } from '@/shared/api/media';
import { employees } from './employees';

export const media = mysqlTable(
  'media',
  {
    id: primaryId(),
    ownerId: uuid()
      .notNull()
      .references(() => employees.id, { onDelete: 'cascade' }),
    purpose: code<MediaPurpose>().notNull(),
    storedAt: instant().notNull(),
    jpeg: sealedBytes().notNull(),
  },
  (table) => [index('media_by_age').on(table.purpose, table.storedAt)],
);
