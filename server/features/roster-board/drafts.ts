import { createHash } from 'node:crypto';
import { and, between, eq, exists, gte, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { employments } from '@/server/db/schema/employments';
import { offices } from '@/server/db/schema/offices';
import { rosterEntries } from '@/server/db/schema/roster';
import { rosterDrafts } from '@/server/db/schema/roster-board';
import { namesById } from '@/server/features/employees/lookup';
import type { ChangedDay } from '@/server/features/schedules/roster-notices';
import { loadRosterReach, mayRoster } from '@/server/features/schedules/roster-reach';
import { listedIn } from '@/server/features/schedules/roster-week';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import type { PeopleFilter } from '@/shared/api/roster';
import type { DraftScope, DraftSummary, WeekOfPeople } from '@/shared/api/roster-board';
import { addDays, ALL_TIME, type DateRange, weekHolding } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import {
  assignmentOf,
  isSameAssignment,
  keyOfAssignment,
  keyOfDay,
  peopleOf,
  type PersonsDay,
} from '@/shared/roster/assignments';

/** Enough of the later weeks' days to find one that is the caller's to publish. */
const DAYS_PROBED = 200;

/** `before` is what is published now. */
export interface DraftedDay extends ChangedDay {
  draftedBy: string;
  /** It is `overtaken` once its day has changed or its office has closed, and `moot` if it would do nothing. */
  state: 'waiting' | 'overtaken' | 'moot';
}

export const isWaiting = ({ state }: DraftedDay) => state === 'waiting';
export const isOvertaken = ({ state }: DraftedDay) => state === 'overtaken';

/** What the waiting ones would put in the roster. */
export const entriesOfDrafts = (drafts: DraftedDay[]) =>
  drafts.filter(isWaiting).map(({ employeeId, date, after }) => ({ employeeId, date, ...after }));

async function loadDrafts(db: Db, ofPeople: SQL, { start, end }: DateRange, limit?: number): Promise<DraftedDay[]> {
  const { employeeId, date } = rosterDrafts;
  const employment = db
    .select({ id: employments.id })
    .from(employments)
    .where(
      and(
        eq(employments.employeeId, employeeId),
        lte(employments.hiredOn, date),
        or(isNull(employments.separatedOn), gte(employments.separatedOn, date)),
      ),
    );
  const query = db
    .select({
      draft: rosterDrafts,
      published: rosterEntries,
      isOfficeClosed: offices.archived,
      isEmployed: exists(employment).mapWith(Number),
    })
    .from(rosterDrafts)
    .leftJoin(rosterEntries, and(eq(rosterEntries.employeeId, employeeId), eq(rosterEntries.date, date)))
    .leftJoin(offices, eq(offices.id, rosterDrafts.officeId))
    .where(and(ofPeople, between(date, start, end)))
    .orderBy(employeeId, date);
  return (await (limit ? query.limit(limit) : query)).map(({ draft, published, isOfficeClosed, isEmployed }) => {
    const before = assignmentOf(published);
    const after = assignmentOf(draft);
    const stands = draft.draftedOver === keyOfAssignment(before) && !isOfficeClosed;
    const state = !isEmployed || isSameAssignment(before, after) ? 'moot' : stands ? 'waiting' : 'overtaken';
    return { employeeId: draft.employeeId, date: draft.date, draftedBy: draft.draftedBy, before, after, state };
  });
}

export const loadDraftsOf = (db: Db, employeeIds: string[], range: DateRange) =>
  loadDrafts(db, isAmong(rosterDrafts.employeeId, employeeIds), range);

/** An office's board also lists those who are only drafted there. */
export function listedOnBoard(db: Db, range: DateRange, { search, department, officeId }: PeopleFilter) {
  const listed = listedIn(db, range, { search, department, officeId });
  if (!officeId) return listed;
  const draftedThere = db
    .select({ id: rosterDrafts.employeeId })
    .from(rosterDrafts)
    .where(and(eq(rosterDrafts.officeId, officeId), between(rosterDrafts.date, range.start, range.end)));
  return or(listed, and(listedIn(db, range, { search, department }), inArray(employees.id, draftedThere)));
}

/** The query for those on a board whom the caller rosters. */
export const ownPeopleOnBoard = (context: Context, range: DateRange, filter: PeopleFilter) =>
  context.db
    .select({ id: employees.id })
    .from(employees)
    .where(and(listedOnBoard(context.db, range, filter), inReach(context)));

/** Those that the caller may publish or discard. */
export async function loadOwnDrafts(context: Context, scope: DraftScope, limit?: number) {
  const week = weekHolding(scope.week);
  const range = scope.andLater ? { ...week, end: ALL_TIME.end } : week;
  const ofPeople = inArray(rosterDrafts.employeeId, ownPeopleOnBoard(context, range, scope));
  const drafts = await loadDrafts(context.db, ofPeople, range, limit);
  const reach = await loadRosterReach(context, peopleOf(drafts));
  return drafts.filter(({ employeeId, before, after }) => mayRoster(reach, employeeId, [before, after]));
}

export async function hasLaterDraft(context: Context, scope: WeekOfPeople) {
  const later = { ...scope, week: addDays(scope.week, 7), andLater: true };
  return (await loadOwnDrafts(context, later, DAYS_PROBED)).some(isWaiting);
}

export function digestOfDrafts(drafts: DraftedDay[]) {
  const hash = createHash('sha256');
  for (const draft of drafts.filter(isWaiting)) hash.update(`${keyOfDay(draft)} ${keyOfAssignment(draft.after)}\n`);
  return hash.digest('base64url');
}

export async function summariseDrafts({ db, caller }: Context, drafts: DraftedDay[]): Promise<DraftSummary> {
  const waiting = drafts.filter(isWaiting);
  const others = new Set(waiting.map(({ draftedBy }) => draftedBy).filter((id) => id !== caller.id));
  return {
    days: waiting.length,
    people: peopleOf(waiting).length,
    overtaken: drafts.filter(isOvertaken).length,
    colleagues: [...(await namesById(db, [...others])).values()],
    digest: digestOfDrafts(drafts),
  };
}

/** Each day's `before` must be what is published. */
export function storeDrafts({ db, caller }: Context, days: ChangedDay[]) {
  const { shiftId, restDay, officeId, draftedOver, draftedBy } = rosterDrafts;
  const rows = days.map(({ employeeId, date, before, after }) => ({
    ...after,
    employeeId,
    date,
    draftedOver: keyOfAssignment(before),
    draftedBy: caller.id!,
  }));
  return insertAll(db, rosterDrafts, rows, { overwrite: [shiftId, restDay, officeId, draftedOver, draftedBy] });
}

export async function deleteDrafts(db: Db, days: PersonsDay[]) {
  for (const [date, ofDate] of groupBy(days, (day) => day.date))
    await db
      .delete(rosterDrafts)
      .where(and(isAmong(rosterDrafts.employeeId, peopleOf(ofDate)), eq(rosterDrafts.date, date)));
}
