import { and, count, desc, eq, gte, inArray, lt, max, type SQL, sql } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching, readPage } from '@/server/db/paging';
import { employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { punches } from '@/server/db/schema/punches';
import { ofEmployeeMatching, withEmployeeNames } from '@/server/features/employees/lookup';
import { countLookalikes } from '@/server/features/enrolment/lookalikes';
import { countOfferedPhotos } from '@/server/features/enrolment/offered-photos';
import { asNowRead } from '@/server/features/time-records/directions';
import { handle } from '@/server/http/handler';
import { type Context, today } from '@/server/services/context';
import { inReach, ofPeopleInReach, outOfReach } from '@/server/services/reach';
import { OFTEN_REFUSED, punchReviewApi } from '@/shared/api/punch-review';
import type { RejectReason } from '@/shared/api/punches';
import { addDays } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { instantAt } from '@/shared/company-time';
import type { ListQuery } from '@/shared/contract/records';
import { permissionOf } from '@/shared/contract/route';
import { readPunchDetail, withPlacesInReach } from './punch-detail';

const SELFIE_REFUSALS: RejectReason[] = [
  'face_mismatch',
  'no_face',
  'too_dark',
  'blurred',
  'too_far',
  'not_live',
  'head_turn_failed',
];

/** Each count is of what the caller would find in its list. */
export async function countPunchReview(context: Context) {
  const isInReach = ofPeopleInReach(context, punches.employeeId, permissionOf(punchReviewApi.queue));
  const [waiting, photos, lookalikes] = await Promise.all([
    context.db.$count(punches, and(eq(punches.inReview, true), isInReach)),
    countOfferedPhotos(context),
    countLookalikes(context),
  ]);
  return { punches: waiting, photos, lookalikes };
}

interface Listing {
  chosen: SQL | undefined;
  order: (SQL | MySqlColumn)[];
  forceIndex?: string;
  /** Where it was counted in a quicker way. */
  total?: number;
}

const BY_EMPLOYEE = 'punches_by_employee';

async function countPunches(db: Db, where: SQL | undefined, forceIndex?: string) {
  const [all] = await db.select({ total: count() }).from(punches, { forceIndex }).where(where);
  return all!.total;
}

async function pageOfPunches(context: Context, query: ListQuery, { chosen, order, forceIndex, ...listing }: Listing) {
  const { db } = context;
  const where = and(chosen, ofEmployeeMatching(db, punches.employeeId, query.search));
  // Ids come from an index alone, so they are sorted much faster than whole rows.
  const { rows: page, total } = await readPage(
    query,
    db
      .select({ id: punches.id })
      .from(punches, { forceIndex })
      .where(where)
      .orderBy(...order),
    listing.total === undefined ? countPunches(db, where, forceIndex) : Promise.resolve(listing.total),
  );
  const rows = await db
    .select()
    .from(punches)
    .where(inArray(punches.id, idsOf(page)))
    .orderBy(...order);
  const shown = await withPlacesInReach(context, await asNowRead(db, rows));
  const marked = shown.map((row) => ({ ...row, marks: row.marks ?? [] }));
  return { rows: await withEmployeeNames(db, marked), total };
}

/**
 * Everyone's punches are read in the order of the index by status. That one has no person, so a few people's are read
 * from their own. For most of the company, the count is everyone's less the others'.
 */
async function latestInReach(context: Context, chosen: SQL | undefined, search: string | undefined): Promise<Listing> {
  const { db } = context;
  const reached = inReach(context);
  const asIndexed = [punches.at, punches.source, punches.id].map(desc);
  if (!reached) return { chosen, order: asIndexed };
  const ofThose = async (people: SQL | undefined) =>
    and(
      chosen,
      isAmong(punches.employeeId, idsOf(await db.select({ id: employees.id }).from(employees).where(people))),
    );
  const isOfMost = !search && (await db.$count(employees, reached)) * 2 > (await db.$count(employees));
  if (!isOfMost)
    return {
      chosen: await ofThose(and(reached, matching(search, employeeSearchColumns))),
      order: [punches.at, punches.id].map(desc),
      forceIndex: BY_EMPLOYEE,
    };
  const [all, others] = await Promise.all([
    countPunches(db, chosen),
    ofThose(outOfReach(context)).then((theirs) => countPunches(db, theirs, BY_EMPLOYEE)),
  ]);
  const isReached = sql`(select ${reached} from ${employees} where ${employees.id} = ${punches.employeeId})`;
  return { chosen: and(chosen, isReached), order: asIndexed, forceIndex: 'punches_by_status', total: all - others };
}

export const reviewHandlers = [
  handle(punchReviewApi.counts, countPunchReview),
  handle(punchReviewApi.get, (context) => readPunchDetail(context, context.input.id)),

  // Someone's pay waits on each punch that doesn't count yet.
  handle(punchReviewApi.queue, (context) =>
    pageOfPunches(context, context.input, {
      chosen: and(
        eq(punches.inReview, true),
        equalsIfGiven(punches.source, context.input.source),
        ofPeopleInReach(context, punches.employeeId),
      ),
      order: [eq(punches.status, 'accepted'), punches.at, punches.id],
    }),
  ),

  handle(punchReviewApi.list, async (context) => {
    const { status, source, search, weeksAgo } = context.input;
    const weekEnding = addDays(today(context), -7 * weeksAgo);
    const chosen = and(
      eq(punches.status, status),
      equalsIfGiven(punches.source, source),
      gte(punches.at, instantAt(addDays(weekEnding, -6))),
      lt(punches.at, instantAt(addDays(weekEnding, 1))),
    );
    return pageOfPunches(context, context.input, await latestInReach(context, chosen, search));
  }),

  // A refusal that HR overruled counts too: it is the surest sign of a poor reference photo.
  handle(punchReviewApi.oftenRefused, async (context) => {
    const { db, input } = context;
    const since = instantAt(addDays(today(context), -OFTEN_REFUSED.days));
    const people = await db
      .select({
        employeeId: punches.employeeId,
        refusals: count(),
        reasons: sql`group_concat(distinct ${punches.rejectReason})`.mapWith(
          (list: string) => list.split(',') as RejectReason[],
        ),
        latestAt: max(punches.at).mapWith(punches.at),
      })
      .from(punches)
      .where(
        and(
          inArray(punches.rejectReason, SELFIE_REFUSALS),
          gte(punches.at, since),
          ofPeopleInReach(context, punches.employeeId),
          ofEmployeeMatching(db, punches.employeeId, input.search),
        ),
      )
      .groupBy(punches.employeeId)
      .having(gte(count(), OFTEN_REFUSED.times))
      .orderBy(desc(count()), punches.employeeId);
    return {
      rows: await withEmployeeNames(db, people.slice(input.offset, input.offset + input.limit)),
      total: people.length,
    };
  }),
];
