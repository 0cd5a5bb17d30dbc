import { createHash } from 'node:crypto';
import { and, between, eq, inArray, or } from 'drizzle-orm';
import { insertAll, isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { rosterDrafts } from '@/server/db/schema/roster-board';
import { namesById } from '@/server/features/employees/lookup';
import { type DraftedDay, isOvertaken, isWaiting, loadDrafts } from '@/server/features/schedules/roster-drafts';
import type { ChangedDay } from '@/server/features/schedules/roster-notices';
import { loadRosterReach, mayRoster } from '@/server/features/schedules/roster-reach';
import { listedIn } from '@/server/features/schedules/roster-week';
import type { Context } from '@/server/services/context';
import { inReach } from '@/server/services/reach';
import type { PeopleFilter } from '@/shared/api/roster';
import type { DraftScope, DraftSummary, WeekOfPeople } from '@/shared/api/roster-board';
import { addDays, ALL_TIME, type DateRange, weekHolding } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { keyOfAssignment, keyOfDay, peopleOf, type PersonsDay } from '@/shared/roster/assignments';

/** Enough of the later weeks' days to find one that is the caller's to publish. */
const DAYS_PROBED = 200;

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
export async function loadOwnDraftsIn(context: Context, range: DateRange, filter: PeopleFilter, limit?: number) {
  const ofPeople = inArray(rosterDrafts.employeeId, ownPeopleOnBoard(context, range, filter));
  const drafts = await loadDrafts(context.db, ofPeople, range, limit);
  const reach = await loadRosterReach(context, peopleOf(drafts));
  return drafts.filter(({ employeeId, before, after }) => mayRoster(reach, employeeId, [before, after]));
}

export function loadOwnDrafts(context: Context, scope: DraftScope, limit?: number) {
  const week = weekHolding(scope.week);
  return loadOwnDraftsIn(context, scope.andLater ? { ...week, end: ALL_TIME.end } : week, scope, limit);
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
