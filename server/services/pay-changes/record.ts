import { isDeepStrictEqual } from 'node:util';
import { insertAll } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { payChanges } from '@/server/db/schema/maker-checker';
import { authorOf } from '@/server/services/authors';
import type { Context } from '@/server/services/context';
import { type CalendarDate, earlierOf } from '@/shared/calendar';
import type { PayFacts } from '@/shared/pay-change-wording';
import { factOf, type Subject, SUBJECTS } from './subjects';

type Row<Key extends Subject> = PayFacts[Key] & { employeeId: string };

export interface RowChange<Key extends Subject> {
  before?: Row<Key>;
  after?: Row<Key>;
}

interface Recording {
  actorId: string | null;
  changes: Pick<typeof payChanges.$inferInsert, 'employeeId' | 'kind' | 'change'>[];
  /** The first of the author's own days that the write marked. */
  ownDaysFrom?: CalendarDate;
}

const recordings = new WeakMap<Db, Recording>();

function noteChange<Key extends Subject>(recording: Recording, subject: Key, { before, after }: RowChange<Key>) {
  if (before && after && before.employeeId !== after.employeeId) {
    noteChange(recording, subject, { before });
    noteChange(recording, subject, { after });
    return;
  }
  const { kind } = SUBJECTS[subject];
  const { employeeId } = (after ?? before)!;
  if (kind === 'own' && employeeId !== recording.actorId) return;
  const change = { before: factOf(subject, before), after: factOf(subject, after) };
  if (!isDeepStrictEqual(change.before, change.after)) recording.changes.push({ employeeId, kind, change });
}

/** Call it wherever such rows are written, so that the next run's review shows them, whatever route led there. */
export function notePayChanges<Key extends Subject>(db: Db, subject: Key, changes: RowChange<NoInfer<Key>>[]) {
  const recording = recordings.get(db);
  if (recording) for (const change of changes) noteChange(recording, subject, change);
}

export const notePayAdded = <Key extends Subject>(db: Db, subject: Key, rows: Row<NoInfer<Key>>[]) =>
  notePayChanges(
    db,
    subject,
    rows.map((after) => ({ after })),
  );

export const notePayRemoved = <Key extends Subject>(db: Db, subject: Key, rows: Row<NoInfer<Key>>[]) =>
  notePayChanges(
    db,
    subject,
    rows.map((before) => ({ before })),
  );

/** A write that changes its author's own days is in the review even if it notes nothing else of theirs. */
export function noteDaysChanged(db: Db, people: string[], from: CalendarDate) {
  const recording = recordings.get(db);
  if (recording?.actorId && people.includes(recording.actorId))
    recording.ownDaysFrom = earlierOf(from, recording.ownDaysFrom ?? from);
}

/** Does a write for a member of staff, and stores what it noted, in the caller's transaction. */
export async function recordingPayChanges<Result>(context: Context, write: () => Promise<Result>) {
  const { db, clock } = context;
  const author = await authorOf(context);
  const recording: Recording = { actorId: author.actorId, changes: [] };
  recordings.set(db, recording);
  const result = await write().finally(() => recordings.delete(db));

  const { actorId, changes, ownDaysFrom } = recording;
  if (actorId && ownDaysFrom && !changes.some(({ employeeId }) => employeeId === actorId))
    noteChange(recording, 'days', { after: { employeeId: actorId, from: ownDaysFrom } });
  const at = clock.now();
  await insertAll(
    db,
    payChanges,
    changes.map((change) => ({ ...change, ...author, at })),
  );
  return result;
}
