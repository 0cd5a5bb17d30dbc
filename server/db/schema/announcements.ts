import { mysqlTable, text } from 'drizzle-orm/mysql-core';
import { instant, recordColumns, words } from '@/server/db/columns';

export const announcements = mysqlTable('announcements', {
  ...recordColumns(),
  title: words(150).notNull(),
  body: text().notNull(),
  publishedAt: instant().notNull(),
});
