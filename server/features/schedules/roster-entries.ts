import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import { loadEmployments } from '@/server/features/employees/history';
import { namesById } from '@/server/features/employees/lookup';
import { byEmployee, loadSchedules } from '@/server/features/employees/terms';
import { NO_LONGER_EXISTS } from '@/server/http/references';
import { isEmployedIn } from '@/server/rules/employment';
import { markFactsChanged } from '@/server/services/fact-changes';
import type { RosterEntry } from '@/shared/api/roster';
import { groupBy } from '@/shared/collections';
import { invalid, noEffect } from '@/shared/contract/api-error';

const ASSIGNED = ['shiftId', 'restDay', 'officeId'] as const;

const byDay = (entries: RosterEntry[]) => new Map(entries.map((entry) => [`${entry.employeeId} ${entry.date}`, entry]));
const isUsual = ({ shiftId, restDay, officeId }: RosterEntry) => !shiftId && !restDay && !officeId;
const peopleByDate = (entries: RosterEntry[]) =>
  [...groupBy(entries, ({ date }) => date)].map(([date, ofDate]) => ({
    date,
    ids: ofDate.map(({ employeeId }) => employeeId),
  }));

/** A roster varies a usual schedule, so it would do nothing for someone who has none, or who is not employed then. */
export async function refuseUnrosterable(
  db: Db,
  entries: RosterEntry[],
  fields: Record<'people' | 'shifts' | 'offices', string>,
) {
  const shiftIds = [...new Set(entries.flatMap(({ shiftId }) => shiftId ?? []))];
  if ((await db.$count(shifts, inArray(shifts.id, shiftIds))) < shiftIds.length)
    throw invalid({ [fields.shifts]: 'A chosen shift no longer exists. Choose another.' });
  const officeIds = [...new Set(entries.flatMap(({ officeId }) => officeId ?? []))];
  if ((await db.$count(offices, and(inArray(offices.id, officeIds), eq(offices.archived, false)))) < officeIds.length)
    throw invalid({ [fields.offices]: 'A chosen office is archived or no longer exists. Choose another.' });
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
async function changesAmong(db: Db, entries: RosterEntry[]) {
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
    const keptOfficeId = given.shiftId && replaced ? replaced.officeId : null;
    const entry = { ...given, officeId: given.officeId === undefined ? keptOfficeId : given.officeId };
    const isSame = replaced ? ASSIGNED.every((field) => replaced[field] === entry[field]) : isUsual(entry);
    return isSame ? [] : { ...entry, replaced };
  });
}
export type RosterChange = Awaited<ReturnType<typeof changesAmong>>[number];

/** Gives the days that it changed. */
export async function saveRoster(db: Db, given: RosterEntry[]) {
  const entries = await changesAmong(db, given);
  for (const { date, ids } of peopleByDate(entries.filter(isUsual)))
    await db.delete(rosterEntries).where(and(inArray(rosterEntries.employeeId, ids), eq(rosterEntries.date, date)));
  await insertAll(
    db,
    rosterEntries,
    entries.filter((entry) => !isUsual(entry)),
    { overwrite: ASSIGNED.map((field) => rosterEntries[field]) },
  );
  const earliest = [...byEmployee(entries).values()].map((own) => own.reduce((a, b) => (b.date < a.date ? b : a)));
  for (const { date, ids } of peopleByDate(earliest)) await markFactsChanged(db, ids, date);
  return entries;
}
