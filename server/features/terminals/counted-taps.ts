import { and, between, eq, sql } from 'drizzle-orm';
import { BATCH_ROWS, isAmong, valueByKey } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { idBatches } from '@/server/db/id-batches';
import { terminals, terminalTaps as taps } from '@/server/db/schema/terminals';
import { byEmployee } from '@/server/features/employees/terms';
import { employeeIdsOf } from '@/server/features/pay-items/employee-ids';
import { type NewPunch, rereadPunches, storePunchBatches } from '@/server/features/punches/intake';
import { punchesAfterTaps } from '@/server/rules/imports/new-punches';
import { type Context, today } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { notePayAdded } from '@/server/services/pay-changes/record';
import { shareToTry } from '@/server/services/trial';
import { mapInTurns } from '@/server/services/turns';
import { noteForUndo, undoIdOf } from '@/server/services/undo/record';
import type { TapClock } from '@/shared/api/terminals';
import { DAY_MS } from '@/shared/calendar';
import { batchesOf, idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';
import { batchesOfPeople, loadTapBasis } from './tap-basis';

/** A tap can change how those of a long weekend ago are read. */
const REREAD_MS = 4 * DAY_MS;
/** And those are read with the days beside them. */
const BESIDE_MS = 2 * DAY_MS;

export const WAITING_AGAIN = { status: 'waiting', employeeId: null, at: null, undoId: null } as const;

/** Where someone's taps have changed, in milliseconds. */
interface TapSpan {
  employeeId: string;
  first: number;
  last: number;
}

interface OwnedTap {
  employeeId: string;
  at: Date;
}

export const spansOf = (owned: OwnedTap[]): TapSpan[] =>
  [...byEmployee(owned)].map(([employeeId, own]) => {
    const times = own.map(({ at }) => +at).sort((a, b) => a - b);
    return { employeeId, first: times[0]!, last: times.at(-1)! };
  });

function loadCountedTaps(db: Db, ids: string[], from: number, to: number) {
  const { terminalId, terminalNo, pressed, stampedAt, receivedAt } = taps;
  return db
    .select({
      employeeId: sql<string>`${taps.employeeId}`,
      at: sql`${taps.at}`.mapWith(taps.at),
      terminalId,
      terminalNo,
      pressed,
      stampedAt,
      receivedAt,
      officeId: terminals.officeId,
    })
    .from(taps, { forceIndex: 'terminal_taps_by_employee' })
    .innerJoin(terminals, eq(terminals.id, terminalId))
    .where(
      and(isAmong(taps.employeeId, ids), between(taps.at, new Date(from), new Date(to)), eq(taps.status, 'counted')),
    )
    .orderBy(taps.at, taps.id)
    .then(byEmployee);
}

async function readAgain(db: Db, spans: TapSpan[]) {
  const ids = employeeIdsOf(spans);
  const from = Math.min(...spans.map(({ first }) => first)) - REREAD_MS - BESIDE_MS;
  const to = Math.max(...spans.map(({ last }) => last)) + REREAD_MS + BESIDE_MS;
  const counted = await loadCountedTaps(db, ids, from, to);
  const basis = await loadTapBasis(db, ids, { start: dateAt(from), end: dateAt(to) });
  return mapInTurns(spans.entries(), ([index, { employeeId, first, last }]) => {
    const isWithin = (at: number, margin: number) => at >= first - margin && at <= last + margin;
    const own = (counted.get(employeeId) ?? []).filter(({ at }) => isWithin(+at, REREAD_MS + BESIDE_MS));
    const { added, changed, removed } = punchesAfterTaps(
      own.map(({ at, pressed, terminalNo }) => ({ at: +at, pressed, terminalNo, wanted: isWithin(+at, REREAD_MS) })),
      basis[index]!.facts,
      basis[index]!.stored,
      // A punch from a file has no device, and one that HR has decided on has a later version.
      ({ at, deviceId, version }) => deviceId !== null && version === 1 && isWithin(+at, REREAD_MS),
    );
    const tapAt = new Map(own.map((tap) => [+tap.at, tap]));
    const made = added.map(({ at, type, typeInferred }): NewPunch => {
      const { terminalId, terminalNo, officeId, stampedAt, receivedAt } = tapAt.get(at)!;
      return {
        employeeId,
        at: new Date(at),
        capturedAt: +stampedAt === at ? undefined : stampedAt,
        type,
        typeInferred,
        terminalNo,
        officeId,
        receivedAt,
        deviceId: terminalId,
        importId: undoIdOf(db),
        status: 'accepted',
        source: 'terminal',
      };
    });
    if (made.length) notePayAdded(db, 'imported_punches', [{ employeeId, count: made.length }]);
    return { made, changed, removed };
  });
}

/** Brings the punches of people who are locked into line with their counted taps, in and around these spans. */
export async function followTaps(db: Db, spans: TapSpan[]) {
  const readings: Awaited<ReturnType<typeof readAgain>> = [];
  async function* batches() {
    for (const batch of batchesOfPeople(spans, ({ employeeId }) => employeeId)) {
      const read = await readAgain(db, batch);
      readings.push(...read);
      yield read.flatMap(({ made }) => made);
    }
  }
  await storePunchBatches(db, batches());
  await rereadPunches(db, {
    changed: readings.flatMap(({ changed }) => changed),
    removed: readings.flatMap(({ removed }) => removed),
  });
}

type DecidedTap = OwnedTap & { id: string };

async function endWait(db: Db, decided: DecidedTap[], status: 'counted' | 'discarded', timeBy: TapClock) {
  const at = timeBy === 'server' ? sql`coalesce(${taps.correctedAt}, ${taps.stampedAt})` : sql`${taps.stampedAt}`;
  for (const batch of batchesOf(decided, BATCH_ROWS)) {
    const employeeId = valueByKey(
      taps.id,
      batch.map((tap) => [tap.id, tap.employeeId]),
    );
    await db
      .update(taps)
      .set({ status, at, employeeId, undoId: undoIdOf(db) })
      .where(isAmong(taps.id, idsOf(batch)));
  }
}

/** Makes punches of waiting taps. Call it inside `undoably`, with their terminals locked. */
export async function countTaps(context: Context, all: DecidedTap[], timeBy: TapClock) {
  const { db } = context;
  const people = new Set((await shareToTry(db, today(context), () => employeeIdsOf(all))) ?? employeeIdsOf(all));
  const decided = all.filter(({ employeeId }) => people.has(employeeId));
  await lockPeople(db, [...people]);
  await endWait(db, decided, 'counted', timeBy);
  const spans = spansOf(decided);
  const byPerson = byEmployee(decided);
  for (const { employeeId, ...punches } of spans)
    noteForUndo(db, employeeId, { punches, taps: byPerson.get(employeeId)!.length });
  await followTaps(db, spans);
}

/** They are kept, so that sending them again brings none back. Call it as `countTaps`. */
export async function discardTaps(db: Db, decided: DecidedTap[]) {
  await endWait(db, decided, 'discarded', 'terminal');
  for (const [employeeId, own] of byEmployee(decided)) noteForUndo(db, employeeId, { taps: own.length });
}

interface UndonePart {
  employeeId: string;
  taps?: number;
  punches?: Omit<TapSpan, 'employeeId'>;
}

/**
 * Once an undo has removed its punches, the taps that the change decided wait again. A pushed tap whose punch had come
 * from an undone file gets a punch of its own.
 */
export async function followUndoneTaps(db: Db, undoId: string, parts: UndonePart[]) {
  const spans = parts.flatMap(({ employeeId, punches }) => (punches ? { employeeId, ...punches } : []));
  const withTaps = employeeIdsOf(parts.filter((part) => part.taps));
  if (!(spans.length + withTaps.length) || !(await db.$count(terminals))) return;
  await lockPeople(db, employeeIdsOf(spans));
  for (const batch of await idBatches(db, taps, and(isAmong(taps.employeeId, withTaps), eq(taps.undoId, undoId))))
    await db.update(taps).set(WAITING_AGAIN).where(batch);
  await followTaps(db, spans);
}
