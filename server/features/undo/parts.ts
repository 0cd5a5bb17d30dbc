import { and, eq, inArray } from 'drizzle-orm';
import { BATCH_ROWS } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { undoParts, type UndoRecord } from '@/server/db/schema/undo';
import type { Cells, Replaced, ReplacedRow } from '@/server/db/stored/undo';
import { lockPeople } from '@/server/services/lock-people';
import { digestOfPerson, keyOf, takeSnapshot } from '@/server/services/undo/rows';
import { type TableName, TABLES_OF, TRACKED } from '@/server/services/undo/tables';
import { rangeHolding } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';

/** `now` is the row as it is stored today, if it is. */
export type ChangedRow = ReplacedRow & { employeeId: string; now: Cells | undefined };

/** One person's share of a change, beside their present records. */
export interface Part extends Omit<Replaced, 'rows'> {
  employeeId: string;
  employeeName: string;
  isErased: boolean;
  /** The change added them, and so all their rows. */
  isNew: boolean;
  isNewAndEdited: boolean;
  rows: ChangedRow[];
  stored(table: TableName): Cells[];
}

/** Why a change can't be undone for someone. */
export interface Obstacle {
  employeeId: string;
  reason: string;
}

export const changedRows = (parts: Part[], table: TableName) =>
  parts.flatMap(({ rows }) => rows.filter((row) => row.table === table));

/** The person's rows as undoing would leave them. */
export function rowsOnceUndone(part: Part, table: TableName) {
  const changed = changedRows([part], table);
  const untouched = part.stored(table).filter((row) => !changed.some(({ key }) => key === keyOf(table, row)));
  return [...untouched, ...changed.flatMap(({ before, now }) => (before ? [{ ...now, ...before }] : []))];
}

const partsAmong = (undoId: string, ids: string[]) =>
  and(eq(undoParts.undoId, undoId), inArray(undoParts.employeeId, ids));

export async function listPeople(db: Db, undoId: string) {
  const { employeeId } = undoParts;
  const parts = await db.select({ employeeId }).from(undoParts).where(eq(undoParts.undoId, undoId)).orderBy(employeeId);
  return parts.map((part) => part.employeeId);
}

/** Takes one batch of people. */
export async function loadParts(db: Db, record: UndoRecord, ids: string[], lock: boolean): Promise<Part[]> {
  const tables = TABLES_OF[record.kind];
  if (lock && tables.length) await lockPeople(db, ids);
  const parts = await db
    .select({ employeeId: undoParts.employeeId, employeeName, replaced: undoParts.replaced })
    .from(undoParts)
    .innerJoin(employees, eq(employees.id, undoParts.employeeId))
    .where(partsAmong(record.id, ids));
  const days = parts
    .flatMap(({ replaced }) => replaced?.rows ?? [])
    .filter(({ table }) => TRACKED[table].key[0] === 'date');
  const dates = days.length ? rangeHolding([...new Set(days.map(({ key }) => key.split(' ')[0]!))]) : undefined;
  const snapshot = await takeSnapshot(db, tables, ids, { dates, lock });
  return parts.map(({ replaced, ...person }) => {
    const { employeeId } = person;
    const own = new Map(tables.map((table) => [table, snapshot(employeeId, table)]));
    const isNew = Boolean(replaced?.added);
    const rows = isNew
      ? [...own].flatMap(([table, stored]) => [...stored].map(([key, now]) => ({ table, key, employeeId, now })))
      : (replaced?.rows ?? []).map((row) => ({ ...row, employeeId, now: own.get(row.table)?.get(row.key) }));
    return {
      ...person,
      ...replaced,
      rows,
      isErased: !replaced,
      isNew,
      isNewAndEdited: isNew && replaced?.added !== digestOfPerson(snapshot, tables, employeeId),
      stored: (table) => [...(own.get(table)?.values() ?? [])],
    };
  });
}

export async function deleteParts(db: Db, undoId: string, ids: string[]) {
  for (const batch of batchesOf(ids, BATCH_ROWS)) await db.delete(undoParts).where(partsAmong(undoId, batch));
}
