import { inArray } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { columnsOf, digestOf, watchedFields } from '@/server/services/undo/rows';
import { type TableName, TRACKED } from '@/server/services/undo/tables';
import { codesOf } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { type ChangedRow, changedRows, type Obstacle, type Part } from './parts';

const isAsLeft = ({ table, before, now, digest }: ChangedRow) =>
  digest === (now && digestOf(table, now, watchedFields(table, before ?? now)));

function hasOtherRows(part: Part, table: TableName) {
  const left = part.lengths?.[table];
  return left !== undefined && left !== part.stored(table).length;
}

function nameOfRow({ table, key, before, now }: ChangedRow) {
  if (table === 'roster') return `Their roster for ${formatDate(key)}`;
  const name = (now ?? before)?.name;
  return name ? `“${name}”` : `Their ${TRACKED[table].noun}`;
}

function whyEdited(part: Part) {
  if (part.isErased) return 'Their personal data has been erased, and with it the record of this change.';
  if (part.isNew) return part.isNewAndEdited ? 'Their details or terms have been changed since.' : undefined;
  const edited = part.rows.find((row) => !isAsLeft(row));
  if (edited) return `${nameOfRow(edited)} has been ${edited.now ? 'changed' : 'removed'} since.`;
  const grown = codesOf(TRACKED).find((table) => hasOtherRows(part, table));
  return grown && `Their ${TRACKED[grown].noun}s have been changed since.`;
}

export const findLaterEdits = (parts: Part[]): Obstacle[] =>
  parts.flatMap((part) => {
    const reason = whyEdited(part);
    return reason ? { employeeId: part.employeeId, reason } : [];
  });

const REFERENCES: Record<string, string> = {
  shiftId: 'shift',
  officeId: 'office',
  leaveTypeId: 'leave type',
  employerId: 'employer',
  supervisorId: 'supervisor',
  payItemId: 'pay item',
};

/** A row can't be put back once what it named is gone. */
export async function findLostReferences(db: Db, parts: Part[]) {
  const obstacles: Obstacle[] = [];
  for (const name of codesOf(TRACKED)) {
    const rows = changedRows(parts, name);
    const references = getTableConfig(TRACKED[name].table).foreignKeys.map((key) => key.reference());
    for (const [field, column] of Object.entries(columnsOf(name))) {
      const target = references.find(({ columns }) => columns[0] === column)?.foreignColumns[0];
      const naming = target ? rows.filter(({ before }) => before?.[field]) : [];
      if (!target || !naming.length) continue;
      const ids = [...new Set(naming.map(({ before }) => before![field]))];
      const found = await db.select({ id: target }).from(target.table).where(inArray(target, ids));
      const existing = new Set(found.map(({ id }) => id));
      const reason = `The ${REFERENCES[field] ?? 'record'} that they had before has been deleted.`;
      for (const { employeeId, before } of naming)
        if (!existing.has(before![field])) obstacles.push({ employeeId, reason });
    }
  }
  return obstacles;
}
