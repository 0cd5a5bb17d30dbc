import { and, count, desc, eq, inArray, isNotNull, isNull, not, type SQL } from 'drizzle-orm';
import { matching, readPage } from '@/server/db/paging';
import { announcementReads as reads, announcements } from '@/server/db/schema/announcements';
import { employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { loadNamesWithin, whyWithinIsWrong } from '@/server/features/access/chosen-reach';
import { BY_NAME } from '@/server/features/schedules/people';
import { handle } from '@/server/http/handler';
import { recordHandlers } from '@/server/http/record-handlers';
import type { Context } from '@/server/services/context';
import { reachOf } from '@/server/services/reach';
import { covers } from '@/shared/access';
import type { ChosenReach } from '@/shared/api/access';
import { announcementApi } from '@/shared/api/announcements';
import { byId, groupBy, idsOf } from '@/shared/collections';
import { invalid, notFound } from '@/shared/contract/api-error';
import {
  type Announcement,
  announcementsInReach,
  inAudience,
  keyOf,
  loadAddressees,
  storeAddressees,
} from './audience';
import { reviseMessages, tellAudience } from './notices';

/** For announcements that share an audience: its size, and how many of it have read each. */
async function countReaders(context: Context, ids: string[], addressedTo: ChosenReach) {
  const { db } = context;
  const isAddressed = inAudience(context, addressedTo);
  async function countReadsBy(people?: SQL) {
    const byThem = people && inArray(reads.employeeId, db.select({ id: employees.id }).from(employees).where(people));
    const counted = await db
      .select({ id: reads.announcementId, readers: count() })
      .from(reads)
      .where(and(inArray(reads.announcementId, ids), byThem))
      .groupBy(reads.announcementId)
      .then(byId);
    return (id: string) => counted.get(id)?.readers ?? 0;
  }
  // Taking off the few who have left is far cheaper than looking up every reader.
  async function countReadsByEveryone() {
    const [all, gone] = await Promise.all([countReadsBy(), countReadsBy(not(isAddressed))]);
    return (id: string) => all(id) - gone(id);
  }
  const [audience, readCountOf] = await Promise.all([
    db.$count(employees, isAddressed),
    addressedTo.reach === 'everyone' ? countReadsByEveryone() : countReadsBy(isAddressed),
  ]);
  return ids.map((id) => ({ id, audience, readCount: readCountOf(id) }));
}

async function withAudiences(context: Context, rows: Announcement[]) {
  const addresseesOf = await loadAddressees(context.db, rows);
  const namesOf = await loadNamesWithin(context.db, rows.map(addresseesOf));
  const alike = [...groupBy(rows, (row) => keyOf(addresseesOf(row))).values()];
  const counted = await Promise.all(alike.map((some) => countReaders(context, idsOf(some), addresseesOf(some[0]!))));
  const counts = byId(counted.flat());
  return rows.map((row) => {
    const addressedTo = addresseesOf(row);
    const { id, version, archived, title, body, publishedAt } = row;
    return {
      version,
      archived,
      title,
      body,
      publishedAt,
      ...counts.get(id)!,
      addressedTo,
      addressedToNames: namesOf(addressedTo),
    };
  });
}

async function refuseWrongAddressees(context: Context, addressedTo: ChosenReach, earlier: ChosenReach[]) {
  const own = reachOf(context);
  const { reach, within } = addressedTo;
  if (own !== 'everyone') {
    const beyondReach = 'You can address only the people that you look after.';
    if (reach === 'everyone') throw invalid({ 'addressedTo.reach': beyondReach });
    if (within.some((value) => !covers(own, reach, value))) throw invalid({ 'addressedTo.within': beyondReach });
  }
  const wrong = await whyWithinIsWrong(context.db, addressedTo, earlier);
  if (wrong) throw invalid({ 'addressedTo.within': wrong });
}

export const publishingHandlers = [
  ...recordHandlers(announcementApi, {
    table: announcements,
    noun: 'announcement',
    nameOf: (announcement) => announcement.title,
    reach: announcementsInReach,
    where: ({ search }) => [matching(search, [announcements.title, announcements.body])],
    usualOrder: [desc(announcements.publishedAt)],
    sortable: { title: announcements.title, publishedAt: announcements.publishedAt },
    toColumns: ({ clock }, { addressedTo }, before) => ({
      reach: addressedTo.reach,
      publishedAt: before?.publishedAt ?? clock.now(),
    }),
    async saveRelated(context, announcement, { addressedTo }, before) {
      const earlier = before ? [(await loadAddressees(context.db, [before]))(before)] : [];
      if (earlier.map(keyOf).includes(keyOf(addressedTo))) return;
      await refuseWrongAddressees(context, addressedTo, earlier);
      await storeAddressees(context.db, announcement.id, addressedTo);
      await tellAudience(context, announcement, addressedTo);
    },
    present: withAudiences,
    async onChange(context, { before, after }) {
      if (before) await reviseMessages(context, before.id, after);
    },
  }),

  handle(announcementApi.readers, async (context) => {
    const { db, input } = context;
    const [announcement] = await db
      .select()
      .from(announcements)
      .where(and(eq(announcements.id, input.id), announcementsInReach(context)));
    if (!announcement) throw notFound('announcement');
    const addresseesOf = await loadAddressees(db, [announcement]);
    const theirRead = and(eq(reads.announcementId, input.id), eq(reads.employeeId, employees.id));
    const where = and(
      inAudience(context, addresseesOf(announcement)),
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
