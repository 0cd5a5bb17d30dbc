import { and, between, eq, exists, gte, isNull, lte, or, type SQL } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employments } from '@/server/db/schema/employments';
import { offices } from '@/server/db/schema/offices';
import { rosterEntries } from '@/server/db/schema/roster';
import { rosterDrafts } from '@/server/db/schema/roster-board';
import type { DateRange } from '@/shared/calendar';
import { assignmentOf, isSameAssignment, keyOfAssignment } from '@/shared/roster/assignments';
import type { ChangedDay } from './roster-notices';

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

export async function loadDrafts(
  db: Db,
  ofPeople: SQL,
  { start, end }: DateRange,
  limit?: number,
): Promise<DraftedDay[]> {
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
