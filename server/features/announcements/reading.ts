import { and, desc, eq, isNotNull, notExists } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { matching, readPage } from '@/server/db/paging';
import { announcementReads, announcements } from '@/server/db/schema/announcements';
import { handle } from '@/server/http/handler';
import { markDealtWith } from '@/server/services/messages';
import { myAnnouncementApi } from '@/shared/api/announcements';
import { ApiError } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { publishedTo } from './audience';

const EXCERPT_LENGTH = 140;

export function excerptOf(body: string) {
  const letters = [...body.replace(/\s+/g, ' ')];
  return letters.slice(0, EXCERPT_LENGTH).join('') + (letters.length > EXCERPT_LENGTH ? '…' : '');
}

const readBy = (employeeId: string) =>
  and(eq(announcementReads.announcementId, announcements.id), eq(announcementReads.employeeId, employeeId));

const countUnreadAnnouncements = async (db: Db, employeeId: string) =>
  db.$count(
    announcements,
    and(await publishedTo(db, employeeId), notExists(db.select().from(announcementReads).where(readBy(employeeId)))),
  );

function selectFor(db: Db, employeeId: string) {
  const { id, title, body, publishedAt } = announcements;
  return db
    .select({ id, title, body, publishedAt, read: isNotNull(announcementReads.readAt).mapWith(Boolean) })
    .from(announcements)
    .leftJoin(announcementReads, readBy(employeeId));
}

async function findPublished(db: Db, employeeId: string, id: string) {
  const isPublished = await publishedTo(db, employeeId);
  const [announcement] = await selectFor(db, employeeId).where(and(isPublished, eq(announcements.id, id)));
  if (!announcement) throw new ApiError(404, 'not_found', translatable('HR has withdrawn this announcement.'));
  return announcement;
}

export const readingHandlers = [
  handle(myAnnouncementApi.list, async ({ db, actor, input }) => {
    const isPublished = await publishedTo(db, actor.employeeId);
    const where = and(isPublished, matching(input.search, [announcements.title, announcements.body]));
    const { rows, total } = await readPage(
      input,
      selectFor(db, actor.employeeId).where(where).orderBy(desc(announcements.publishedAt), announcements.id),
      db.$count(announcements, where),
    );
    return { rows: rows.map((row) => ({ ...row, excerpt: excerptOf(row.body) })), total };
  }),

  handle(myAnnouncementApi.unread, async ({ db, actor }) => ({
    count: await countUnreadAnnouncements(db, actor.employeeId),
  })),

  handle(myAnnouncementApi.get, ({ db, actor, input }) => findPublished(db, actor.employeeId, input.id)),

  handle(myAnnouncementApi.markRead, async ({ db, clock, input, actor: { employeeId } }) => {
    const { id } = await findPublished(db, employeeId, input.id);
    await db.insert(announcementReads).ignore().values({ announcementId: id, employeeId, readAt: clock.now() });
    await markDealtWith({ db, clock }, id, [employeeId]);
  }),
];
