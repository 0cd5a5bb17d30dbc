import { mysqlTable, primaryKey, text } from 'drizzle-orm/mysql-core';
import { instant, recordColumns, uuid, words } from '@/server/db/columns';
import { ownedByEmployee } from './employees';

export const announcements = mysqlTable('announcements', {
  ...recordColumns(),
  title: words(150).notNull(),
  body: text().notNull(),
  publishedAt: instant().notNull(),
});

export const announcementReads = mysqlTable(
  'announcement_reads',
  {
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    employeeId: ownedByEmployee(),
    readAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.announcementId, table.employeeId] })],
);
