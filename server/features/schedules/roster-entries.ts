import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import { loadEmployments } from '@/server/features/employees/history';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee, loadSchedules } from '@/server/features/employees/terms';
import { officesInReach } from '@/server/features/offices/reach';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { isEmployedIn } from '@/server/rules/employment';
import type { Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { notePayChanges } from '@/server/services/pay-changes/record';
import type { RosterEntry } from '@/shared/api/roster';
import { groupBy } from '@/shared/collections';
import { invalid, noEffect } from '@/shared/contract/api-error';
import { assignmentOf, byDay, isSameAssignment, isUsual, peopleOf } from '@/shared/roster/assignments';
import type { ChangedDay } from './roster-notices';
import { loadRosterReach, mayRoster, type RosterReach, withOfficeSettled } from './roster-reach';

const ASSIGNED = ['shiftId', 'restDay', 'officeId'] as const;

const peopleByDate = (entries: RosterEntry[]) =>
  [...groupBy(entries, ({ date }) => date)].map(([date, ofDate]) => ({
    date,
    ids: ofDate.map(({ employeeId }) => employeeId),
  }));

/** A roster varies a usual schedule, so it would do nothing for someone who has none, or who is not employed then. */
export async function refuseUnrosterable(
  context: Context,
  entries: RosterEntry[],
  fields = { people: 'entries', shifts: 'entries', offices: 'entries' },
) {
  const { db } = context;
  const shiftIds = [...new Set(entries.flatMap(({ shiftId }) => shiftId ?? []))];
  if ((await db.$count(shifts, inArray(shifts.id, shiftIds))) < shiftIds.length)
    throw invalid({ [fields.shifts]: 'A chosen shift no longer exists. Choose another.' });
  const officeIds = [...new Set(entries.flatMap(({ officeId }) => officeId ?? []))];
  const isOpen = and(eq(offices.archived, false), officesInReach(context, 'roster'));
  if ((await db.$count(offices, and(inArray(offices.id, officeIds), isOpen))) < officeIds.length)
    throw invalid({
      [fields.offices]: 'A chosen office is archived, gone, or not one that you look after. Choose another.',
    });
  const people = byEmployee(entries);
  const ids = [...people.keys()];
  const [schedules, employments] = await Promise.all([loadSchedules(db, ids), loadEmployments(db, ids)]);
  const nameOf = async (id: string) => (await namesById(db, [id])).get(id);
  const unscheduled = ids.find((id) => !schedules.has(id));
  if (unscheduled) {
    const name = await nameOf(unscheduled);
    throw invalid({ [fields.people]: name ? `Give ${name} a usual shift first.` : NO_LONGER_EXISTS });
  }
  const counts = (entry: RosterEntry) =>
    isUsual(entry) ||
    employments.get(entry.employeeId)!.some((each) => isEmployedIn({ start: entry.date, end: entry.date }, each));
  const away = ids.find((id) => !people.get(id)!.some(counts));
  if (away) throw noEffect(fields.people, `${await nameOf(away)} is not employed on any of these days.`);
}

/** The entries that differ from what is stored, each with what it replaces. Of two for one person and date, the later holds. */
async function changesAmong(db: Db, entries: RosterEntry[], reach: RosterReach) {
  const among = (column: 'employeeId' | 'date') =>
    inArray(rosterEntries[column], [...new Set(entries.map((entry) => entry[column]))]);
  const stored = byDay(
    await db
      .select()
      .from(rosterEntries)
      .where(and(among('employeeId'), among('date'))),
  );
  return [...byDay(entries)].flatMap(([day, given]) => {
    const replaced = stored.get(day);
    const entry = withOfficeSettled(reach, given, assignmentOf(replaced));
    return isSameAssignment(entry, assignmentOf(replaced)) ? [] : { ...given, ...entry, replaced };
  });
}
export type RosterChange = Awaited<ReturnType<typeof changesAmong>>[number];

export const changedDayOf = ({ employeeId, date, replaced, ...entry }: RosterChange): ChangedDay => ({
  employeeId,
  date,
  before: assignmentOf(replaced),
  after: assignmentOf(entry),
});

/** Gives the days that it changed, and those that it left alone because they are another office's. */
export async function saveRoster(context: Context, given: RosterEntry[]) {
  const { db } = context;
  const reach = await loadRosterReach(context, peopleOf(given));
  const wanted = await changesAmong(db, given, reach);
  const isAllowed = (change: RosterChange) =>
    mayRoster(reach, change.employeeId, [assignmentOf(change.replaced), change]);
  const entries = wanted.filter(isAllowed);
  for (const { date, ids } of peopleByDate(entries.filter(isUsual)))
    await db.delete(rosterEntries).where(and(inArray(rosterEntries.employeeId, ids), eq(rosterEntries.date, date)));
  await insertAll(
    db,
    rosterEntries,
    entries.filter((entry) => !isUsual(entry)),
    { overwrite: ASSIGNED.map((field) => rosterEntries[field]) },
  );
  notePayChanges(
    db,
    'roster',
    entries.map((entry) => ({ before: entry.replaced, after: entry })),
  );
  const earliest = [...byEmployee(entries).values()].map((own) => own.reduce((a, b) => (b.date < a.date ? b : a)));
  for (const { date, ids } of peopleByDate(earliest)) await markFactsChanged(db, ids, date);
  return { changes: entries, leftAlone: wanted.filter((change) => !isAllowed(change)) };
}
