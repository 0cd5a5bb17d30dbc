import { insertAll } from '@/server/db/bulk';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { undoParts, undoRecords } from '@/server/db/schema/undo';
import type { Cells, Replaced, ReplacedRow } from '@/server/db/stored/undo';
import type { Context } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { mapInTurns } from '@/server/services/turns';
import type { UndoKind } from '@/shared/api/undo';
import type { DateRange } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';
import { partsHolding, type RecordPart } from '@/shared/record-parts';
import { digestOf, digestOfPerson, type Snapshot, takeSnapshot, watchedFields } from './rows';
import { type TableName, TABLES_OF, TRACKED } from './tables';

/** A year of rostered days for more people than this could pass the database's limit on one statement. */
const PARTS_PER_WRITE = 100;

type Note = Pick<Replaced, 'punches' | 'taps' | 'latePunches' | 'typedDays' | 'payment'>;

interface Recording {
  id: string;
  tables: TableName[];
  watched?: { ids: string[]; dates: DateRange | undefined; before: Snapshot };
  notes: Map<string, Note>;
  recordParts: Map<string, RecordPart[]>;
}

const recordings = new WeakMap<Db, Recording>();

/** The change that this transaction is recording, or has recorded. */
export const undoIdOf = (db: Db) => recordings.get(db)?.id;

/** Call it once inside `undoably`, before writing, with the ids of new people too. Anywhere else it does nothing. */
export async function watchPeople(db: Db, people: string[], dates?: DateRange) {
  const recording = recordings.get(db);
  if (!recording?.tables.length) return;
  const ids = [...new Set(people)];
  // Otherwise a colleague's edit in the meantime would be recorded as part of this change.
  const existing = await lockPeople(db, ids);
  recording.watched = { ids, dates, before: await takeSnapshot(db, recording.tables, existing, { dates, lock: true }) };
}

/** For a change, or a part of one, that is undone without putting rows back. */
export const noteForUndo = (db: Db, employeeId: string, note: Note) =>
  void recordings.get(db)?.notes.set(employeeId, note);

/** Beside `watchPeople`, for a change to fields that belong to different roles. */
export const noteChangedFields = (db: Db, employeeId: string, fields: string[]) =>
  void recordings.get(db)?.recordParts.set(employeeId, partsHolding(fields));

function compareRow(table: TableName, key: string, before?: Cells, after?: Cells): ReplacedRow[] {
  if (!before || !after) return [{ table, key, before, digest: after && digestOf(table, after) }];
  const changed = watchedFields(table, before).filter((field) => before[field] !== after[field]);
  if (!changed.length) return [];
  const kept = TRACKED[table].byField ? Object.fromEntries(changed.map((field) => [field, before[field]!])) : before;
  return [{ table, key, before: kept, digest: digestOf(table, after, watchedFields(table, kept)) }];
}

async function compareWatched(db: Db, { tables, watched }: Recording) {
  if (!watched) return [];
  const { ids, dates, before } = watched;
  const after = await takeSnapshot(db, tables, ids, { dates });
  return mapInTurns(ids, (employeeId): { employeeId: string; replaced: Replaced } | undefined => {
    if (after(employeeId, 'employees').size > before(employeeId, 'employees').size)
      return { employeeId, replaced: { rows: [], added: digestOfPerson(after, tables, employeeId) } };
    const lengths: Record<string, number> = {};
    const rows = tables.flatMap((table) => {
      const old = before(employeeId, table);
      const now = after(employeeId, table);
      const keys = [...new Set([...old.keys(), ...now.keys()])];
      const changed = keys.flatMap((key) => compareRow(table, key, old.get(key), now.get(key)));
      if (changed.length && TRACKED[table].isTimeline) lengths[table] = now.size;
      return changed;
    });
    return rows.length ? { employeeId, replaced: { rows, lengths } } : undefined;
  });
}

/**
 * Does a write and records what it replaced, in the caller's transaction. The audit entries that follow lead to its undo.
 * `undoId` is null if nothing changed.
 */
export async function undoably<Result>(
  { db, clock, actor }: Pick<Context, 'db' | 'clock'> & { actor: { employeeId: string } },
  { id = newId(), kind, subject }: { id?: string; kind: UndoKind; subject?: string },
  write: () => Promise<Result>,
) {
  const recording: Recording = { id, tables: TABLES_OF[kind], notes: new Map(), recordParts: new Map() };
  recordings.set(db, recording);
  const result = await write();
  const changes = new Map((await compareWatched(db, recording)).map((each) => [each.employeeId, each.replaced]));
  for (const [employeeId, note] of recording.notes)
    changes.set(employeeId, { rows: [], ...changes.get(employeeId), ...note });
  const parts = [...changes].map(([employeeId, replaced]) => ({
    undoId: id,
    employeeId,
    replaced: { ...replaced, recordParts: recording.recordParts.get(employeeId) },
  }));
  if (!parts.length) {
    recordings.delete(db);
    return { result, undoId: null };
  }
  await db.insert(undoRecords).values({ id, kind, subject, madeAt: clock.now(), madeBy: actor.employeeId });
  for (const batch of batchesOf(parts, PARTS_PER_WRITE)) await insertAll(db, undoParts, batch);
  return { result, undoId: id };
}
