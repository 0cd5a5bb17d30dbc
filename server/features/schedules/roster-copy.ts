import { and, between, eq, inArray, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { rosterEntries } from '@/server/db/schema/roster';
import type { Context } from '@/server/services/context';
import type { RosterEntry } from '@/shared/api/roster';
import { addDays, type DateRange } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { AS_USUAL, assignmentOf, peopleOf } from '@/shared/roster/assignments';
import { loadGrantedDays } from './granted-days';
import { loadRosterReach } from './roster-reach';

export const withLastWeek = ({ start, end }: DateRange) => ({ start: addDays(start, -7), end });

export function loadWithLastWeek(db: Db, people: string[] | SQLWrapper, week: DateRange) {
  const { start, end } = withLastWeek(week);
  return db
    .select()
    .from(rosterEntries)
    .where(and(inArray(rosterEntries.employeeId, people), between(rosterEntries.date, start, end)));
}

/**
 * From the entries of a week and of the one before, those that clear it and then make it the same as that one.
 * A swap or another change that someone asked for was for its own dates, so it is not repeated.
 */
export async function asLastWeek(context: Context, week: DateRange, entries: RosterEntry[]) {
  const { db } = context;
  const { isOwn } = await loadRosterReach(context, peopleOf(entries));
  const { beforeGrants } = await loadGrantedDays(db, peopleOf(entries), withLastWeek(week));
  const last = entries
    .filter(({ date }) => date < week.start)
    .map((entry) => ({ ...entry, ...beforeGrants(entry, assignmentOf(entry)) }))
    .filter(isOwn);
  const present = entries.filter(({ date }) => date >= week.start);
  const open = new Set(idsOf(await db.select({ id: offices.id }).from(offices).where(eq(offices.archived, false))));
  return [
    ...present.map((entry) => ({ ...entry, ...AS_USUAL })),
    ...last.map(({ date, officeId, ...entry }) => ({
      ...entry,
      date: addDays(date, 7),
      officeId: officeId && open.has(officeId) ? officeId : null,
    })),
  ];
}
