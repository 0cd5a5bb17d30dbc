import { and, eq, inArray } from 'drizzle-orm';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { punches } from '@/server/db/schema/punches';
import { byEmployee } from '@/server/features/employees/terms';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { punchedWithin } from '@/server/features/time-records/attendance';
import { LONGEST_STAY_MIN, type LoggedTap, punchesFromTaps } from '@/server/rules/imports/new-punches';
import type { Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { mapInTurns } from '@/server/services/turns';
import { type DateRange, MINUTE_MS } from '@/shared/calendar';
import { batchesOf, groupBy, idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import type { Plan } from './importer';
import type { Person } from './people';

export interface PersonLog {
  person: Person;
  taps: LoggedTap[];
}
export type PlannedPunches = ReturnType<typeof punchesFromTaps> & { person: Person };

const PEOPLE_AT_ONCE = 100;

/** Voided punches count as stored, so that the next log doesn't bring them back. */
function loadTerminalPunches(db: Db, people: Person[], range: DateRange) {
  const { id, employeeId, at, type, typeInferred } = punches;
  return db
    .select({ id, employeeId, at, type, typeInferred })
    .from(punches, { forceIndex: 'punches_by_employee' })
    .where(and(inArray(employeeId, idsOf(people)), punchedWithin(range), eq(punches.source, 'terminal')))
    .then(byEmployee);
}

export async function planPunches(db: Db, logs: PersonLog[], range: DateRange) {
  const planned: PlannedPunches[] = [];
  // In the order of the punches' index, which the database then fills from one end.
  for (const batch of batchesOf(
    logs.toSorted((a, b) => (a.person.id < b.person.id ? -1 : 1)),
    PEOPLE_AT_ONCE,
  )) {
    const people = batch.map(({ person }) => person);
    const [schedules, stored] = await Promise.all([
      loadScheduleFacts(db, people, range),
      loadTerminalPunches(db, people, range),
    ]);
    planned.push(
      ...(await mapInTurns(batch.entries(), ([index, { person, taps }]) => ({
        person,
        ...punchesFromTaps(taps, schedules[index]!, stored.get(person.id) ?? []),
      }))),
    );
  }
  return planned;
}

export async function savePunches(
  { db, clock }: Context,
  officeId: string,
  planned: PlannedPunches[],
  report: Parameters<Plan['save']>[0],
) {
  const receivedAt = clock.now();
  for (const [index, batch] of batchesOf(planned, PEOPLE_AT_ONCE).entries()) {
    await report({ done: index * PEOPLE_AT_ONCE, total: planned.length });
    const rows = batch.flatMap(({ person, added }) =>
      added.map(({ at, type, typeInferred }) => ({
        employeeId: person.id,
        at: new Date(at),
        type,
        typeInferred,
        officeId,
        receivedAt,
        status: 'accepted' as const,
        source: 'terminal' as const,
      })),
    );
    await insertAll(db, punches, rows);
  }
  const corrected = planned.flatMap(({ retyped }) => retyped);
  for (const [type, group] of groupBy(corrected, (punch) => punch.type))
    await db
      .update(punches)
      .set({ type })
      .where(inArray(punches.id, idsOf(group)));
  const changedFrom = ({ added, retyped }: PlannedPunches) =>
    dateAt(added[0]!.at - (retyped.length ? LONGEST_STAY_MIN * MINUTE_MS : 0));
  for (const [date, group] of groupBy(planned, changedFrom))
    await markFactsChanged(
      db,
      group.map(({ person }) => person.id),
      date,
    );
}
