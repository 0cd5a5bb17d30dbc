import { desc } from 'drizzle-orm';
import { matching } from '@/server/db/paging';
import { announcements } from '@/server/db/schema/announcements';
import type { Feature } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { announcementApi } from '@/shared/api/announcements';

export const announcementsFeature: Feature = {
  handlers: recordHandlers(announcementApi, {
    table: announcements,
    noun: 'announcement',
    nameOf: (announcement) => announcement.title,
    where: ({ search }) => [matching(search, [announcements.title, announcements.body])],
    usualOrder: [desc(announcements.publishedAt)],
    toColumns: ({ clock }, _fields, before) => ({ publishedAt: before?.publishedAt ?? clock.now() }),
  }),
};
