import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { terminalNumbers } from '@/server/db/schema/imports';
import { punches } from '@/server/db/schema/punches';
import { byEmployee } from '@/server/features/employees/terms';
import { loadScheduleFacts } from '@/server/features/schedules/facts';
import { punchedWithin } from '@/server/features/time-records/attendance';
import type { DateRange } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';

export const PEOPLE_AT_ONCE = 100;

/** In the order of the punches' index, which the database then fills from one end. */
export const batchesOfPeople = <Item>(items: Item[], idOf: (item: Item) => string) =>
  batchesOf(
    items.toSorted((a, b) => (idOf(a) < idOf(b) ? -1 : 1)),
    PEOPLE_AT_ONCE,
  );

function loadTerminalPunches(db: Db, ids: string[], range: DateRange) {
  const { id, employeeId, at, capturedAt, type, typeInferred, status, officeId, terminalNo, deviceId, version } =
    punches;
  const isOwnNumber = sql`${terminalNumbers.employeeId} <=> ${employeeId}`.mapWith((same) => Number(same) === 1);
  return db
    .select({ id, employeeId, at, capturedAt, type, typeInferred, status, terminalNo, isOwnNumber, deviceId, version })
    .from(punches, { forceIndex: 'punches_by_employee' })
    .leftJoin(terminalNumbers, and(eq(terminalNumbers.officeId, officeId), eq(terminalNumbers.terminalNo, terminalNo)))
    .where(and(inArray(employeeId, ids), punchedWithin(range), eq(punches.source, 'terminal')))
    .then(byEmployee);
}

/** What each person's taps are read against, whether pushed or imported: their shifts and their terminal punches. */
export async function loadTapBasis(db: Db, ids: string[], range: DateRange) {
  const people = ids.map((id) => ({ id }));
  const [schedules, stored] = await Promise.all([
    loadScheduleFacts(db, people, range),
    loadTerminalPunches(db, ids, range),
  ]);
  return schedules.map((facts) => ({ facts, stored: stored.get(facts.employee.id) ?? [] }));
}
