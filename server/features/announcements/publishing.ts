import { and, count, desc, eq, inArray, isNotNull, isNull, not, type SQL } from 'drizzle-orm';
import { idBatches } from '@/server/db/id-batches';
import { matching, readPage } from '@/server/db/paging';
import { announcementReads as reads, announcements } from '@/server/db/schema/announcements';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { messages } from '@/server/db/schema/messages';
import { BY_NAME } from '@/server/features/schedules/people';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import { type Context, today } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { announcementApi } from '@/shared/api/announcements';
import { idsOf } from '@/shared/collections';
import type { MessagePhrase } from '@/shared/message-wording';
import { excerptOf } from './reading';

type Announcement = typeof announcements.$inferSelect;

async function withReadCounts(context: Context, rows: Announcement[]) {
  const { db } = context;
  const inAudience = isActiveOn(today(context))!;
  async function countReads(by?: SQL) {
    const counted = await db
      .select({ id: reads.announcementId, readers: count() })
      .from(reads)
      .where(and(inArray(reads.announcementId, idsOf(rows)), by))
      .groupBy(reads.announcementId);
    return new Map(counted.map(({ id, readers }) => [id, readers]));
  }
  // Taking off the few who have left is far cheaper than looking up every reader.
  const [audience, all, gone] = await Promise.all([
    db.$count(employees, inAudience),
    countReads(),
    countReads(inArray(reads.employeeId, db.select({ id: employees.id }).from(employees).where(not(inAudience)))),
  ]);
  return rows.map((row) => ({ ...row, audience, readCount: (all.get(row.id) ?? 0) - (gone.get(row.id) ?? 0) }));
}

const quoting = ({ title, body }: Announcement): MessagePhrase => ['announcement', title, excerptOf(body)];

async function tellEveryone(context: Context, announcement: Announcement) {
  const audience = await context.db
    .select({ employeeId: employees.id })
    .from(employees)
    .where(isActiveOn(today(context)));
  const message = { kind: 'announcement' as const, subjectId: announcement.id, phrase: quoting(announcement) };
  await notify(
    context,
    audience.map((reader) => ({ ...reader, ...message })),
  );
}

/** Each person's message quotes the announcement, so it follows a correction and must not outlive a withdrawal. */
async function reviseMessages({ db, clock }: Context, id: string, announcement: Announcement | undefined) {
  const change: { phrase: MessagePhrase; readAt?: Date } =
    announcement && !announcement.archived
      ? { phrase: quoting(announcement) }
      : { phrase: ['announcement_withdrawn'], readAt: clock.now() };
  for (const batch of await idBatches(db, messages, eq(messages.subjectId, id)))
    await db
      .update(messages)
      .set({ ...change, title: null, body: null })
      .where(batch);
}

export const publishingHandlers = [
  ...recordHandlers(announcementApi, {
    table: announcements,
    noun: 'announcement',
    nameOf: (announcement) => announcement.title,
    where: ({ search }) => [matching(search, [announcements.title, announcements.body])],
    usualOrder: [desc(announcements.publishedAt)],
    sortable: { title: announcements.title, publishedAt: announcements.publishedAt },
    toColumns: ({ clock }, _fields, before) => ({ publishedAt: before?.publishedAt ?? clock.now() }),
    present: withReadCounts,
    async onChange(context, { before, after }) {
      if (before) await reviseMessages(context, before.id, after);
      else if (after) await tellEveryone(context, after);
    },
  }),

  handle(announcementApi.readers, async (context) => {
    const { db, input } = context;
    const theirRead = and(eq(reads.announcementId, input.id), eq(reads.employeeId, employees.id));
    const where = and(
      isActiveOn(today(context)),
      matching(input.search, employeeSearchColumns),
      input.read === undefined ? undefined : (input.read ? isNotNull : isNull)(reads.readAt),
    );
    return readPage(
      input,
      db
        .select({ id: employees.id, name: employeeName, department: employees.department, readAt: reads.readAt })
        .from(employees)
        .leftJoin(reads, theirRead)
        .where(where)
        .orderBy(...BY_NAME),
      db
        .select({ total: count() })
        .from(employees)
        .leftJoin(reads, theirRead)
        .where(where)
        .then(([all]) => all!.total),
    );
  }),
];
