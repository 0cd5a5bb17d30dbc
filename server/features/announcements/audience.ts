import { and, eq, exists, inArray, ne, not, notExists, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { announcementGroups as groups, announcements } from '@/server/db/schema/announcements';
import { employeeOffices, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { messages } from '@/server/db/schema/messages';
import { type Context, today } from '@/server/services/context';
import { peopleIn, reachOf } from '@/server/services/reach';
import { type LimitedReach, NOBODY } from '@/shared/access';
import type { ChosenReach } from '@/shared/api/access';
import { codesOf, groupBy, idsOf } from '@/shared/collections';

export type Announcement = typeof announcements.$inferSelect;

/** Gives whom each of these is for. */
export async function loadAddressees(db: Db, rows: Announcement[]) {
  const stored = await db
    .select()
    .from(groups)
    .where(inArray(groups.announcementId, idsOf(rows)))
    .orderBy(groups.value);
  const byAnnouncement = groupBy(stored, ({ announcementId }) => announcementId);
  return ({ id, reach }: Announcement): ChosenReach => ({
    reach,
    within: byAnnouncement.get(id)?.map(({ value }) => value) ?? [],
  });
}

export async function storeAddressees(db: Db, announcementId: string, { within }: ChosenReach) {
  await db.delete(groups).where(eq(groups.announcementId, announcementId));
  if (within.length)
    await db
      .insert(groups)
      .ignore()
      .values(within.map((value) => ({ announcementId, value })));
}

export const keyOf = ({ reach, within }: ChosenReach) => JSON.stringify([reach, within.toSorted()]);

/** For a query that reads `employees`. */
export const inAudience = (context: Context, { reach, within }: ChosenReach) =>
  and(isActiveOn(today(context)), peopleIn(reach === 'everyone' ? reach : { ...NOBODY, [reach]: within }))!;

const isOneOf = (reach: LimitedReach) =>
  or(...codesOf(reach).map((kind) => and(eq(announcements.reach, kind), inArray(groups.value, reach[kind]))))!;

const itsGroups = (db: Db, which: SQL) =>
  db
    .select({ found: sql`1` })
    .from(groups)
    .where(and(eq(groups.announcementId, announcements.id), which));

/** Staff with a limited reach have only the announcements that go to nobody beyond it. */
export function announcementsInReach(context: Context) {
  const reach = reachOf(context);
  if (reach === 'everyone') return undefined;
  return and(ne(announcements.reach, 'everyone'), notExists(itsGroups(context.db, not(isOneOf(reach)))));
}

async function loadGroupsOf(db: Db, employeeId: string): Promise<LimitedReach> {
  const { employerId, department, payGroupId } = employees;
  const rows = await db
    .select({ employerId, department, payGroupId, officeId: employeeOffices.officeId })
    .from(employees)
    .leftJoin(employeeOffices, eq(employeeOffices.employeeId, employees.id))
    .where(eq(employees.id, employeeId));
  const all = (field: keyof (typeof rows)[number]) => rows.flatMap((row) => row[field] ?? []);
  return {
    employers: all('employerId'),
    offices: all('officeId'),
    departments: all('department'),
    payGroups: all('payGroupId'),
  };
}

/** The condition for one person's announcements. Someone who has moved keeps those that they were told of. */
export async function publishedTo(db: Db, employeeId: string) {
  const toldOf = db.select({ id: messages.subjectId }).from(messages).where(eq(messages.employeeId, employeeId));
  return and(
    eq(announcements.archived, false),
    or(
      eq(announcements.reach, 'everyone'),
      exists(itsGroups(db, isOneOf(await loadGroupsOf(db, employeeId)))),
      inArray(announcements.id, toldOf),
    ),
  );
}
