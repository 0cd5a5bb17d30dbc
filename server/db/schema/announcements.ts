import { mysqlTable, primaryKey, text } from 'drizzle-orm/mysql-core';
import { code, instant, recordColumns, uuid, words } from '@/server/db/columns';
import type { ReachKind } from '@/shared/access';
import { ownedByEmployee } from './employees';

export const announcements = mysqlTable('announcements', {
  ...recordColumns(),
  title: words(150).notNull(),
  body: text().notNull(),
  publishedAt: instant().notNull(),
  reach: code<ReachKind>().notNull().default('everyone'),
});

const ownedByAnnouncement = () =>
  uuid()
    .notNull()
    .references(() => announcements.id, { onDelete: 'cascade' });

/** The groups that an announcement is for, unless it is for everyone. */
export const announcementGroups = mysqlTable(
  'announcement_groups',
  {
    announcementId: ownedByAnnouncement(),
    /** The id of an employer, an office or a pay group, or a department's name. */
    value: words(60).notNull(),
  },
  (table) => [primaryKey({ columns: [table.announcementId, table.value] })],
);

export const announcementReads = mysqlTable(
  'announcement_reads',
  {
    announcementId: ownedByAnnouncement(),
    employeeId: ownedByEmployee(),
    readAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.announcementId, table.employeeId] })],
);
