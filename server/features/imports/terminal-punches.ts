import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { terminalNumbers } from '@/server/db/schema/imports';
import { punches } from '@/server/db/schema/punches';
import { byEmployee } from '@/server/features/employees/terms';
import { type NewPunch, storePunchBatches } from '@/server/features/punches/intake';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { punchedWithin } from '@/server/features/time-records/attendance';
import { type LoggedTap, punchesFromTaps } from '@/server/rules/imports/new-punches';
import type { Context } from '@/server/services/context';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { mapInTurns } from '@/server/services/turns';
import { noteForUndo, undoIdOf } from '@/server/services/undo/record';
import type { DateRange } from '@/shared/calendar';
import { batchesOf, idsOf } from '@/shared/collections';
import type { Report } from './importer';
import type { Person } from './people';

export interface PersonLog {
  person: Person;
  taps: LoggedTap[];
}
export type PlannedPunches = ReturnType<typeof punchesFromTaps> & { person: Person };

const PEOPLE_AT_ONCE = 100;

function loadTerminalPunches(db: Db, people: Person[], range: DateRange) {
  const { employeeId, at, type, typeInferred, status, officeId, terminalNo } = punches;
  const isOwnNumber = sql`${terminalNumbers.employeeId} <=> ${employeeId}`.mapWith((same) => Number(same) === 1);
  return db
    .select({ employeeId, at, type, typeInferred, status, terminalNo, isOwnNumber })
    .from(punches, { forceIndex: 'punches_by_employee' })
    .leftJoin(terminalNumbers, and(eq(terminalNumbers.officeId, officeId), eq(terminalNumbers.terminalNo, terminalNo)))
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

export async function savePunches({ db, clock }: Context, officeId: string, planned: PlannedPunches[], report: Report) {
  const receivedAt = clock.now();
  const importId = undoIdOf(db);
  for (const { person, added } of planned) {
    const times = added.map(({ at }) => at).sort((a, b) => a - b);
    noteForUndo(db, person.id, { punches: { first: times[0]!, last: times.at(-1)! } });
    notePayAdded(db, 'imported_punches', [{ employeeId: person.id, count: added.length }]);
  }
  const punchesOf = ({ person, added }: PlannedPunches) =>
    added.map(({ at, type, typeInferred, terminalNo }): NewPunch => ({
      employeeId: person.id,
      at: new Date(at),
      type,
      typeInferred,
      terminalNo,
      officeId,
      receivedAt,
      importId,
      status: 'accepted',
      source: 'terminal',
    }));
  async function* batches() {
    for (const [index, batch] of batchesOf(planned, PEOPLE_AT_ONCE).entries()) {
      await report({ done: index * PEOPLE_AT_ONCE, total: planned.length });
      yield batch.flatMap(punchesOf);
    }
  }
  await storePunchBatches(db, batches());
}
