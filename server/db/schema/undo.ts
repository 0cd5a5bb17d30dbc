import { mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { code, instant, primaryId, sealedJson, uuid, words } from '@/server/db/columns';
import { storedReplaced } from '@/server/db/stored/undo';
import type { UndoKind } from '@/shared/api/undo';
import { ownedByEmployee } from './employees';

/** A change that can be undone. It outlasts its parts, to say why it no longer can. */
export const undoRecords = mysqlTable('undo_records', {
  id: primaryId(),
  kind: code<UndoKind>().notNull(),
  subject: words(255),
  madeAt: instant().notNull(),
  madeBy: uuid().notNull(),
  /** When it was last undone, for everyone or for some. */
  undoneAt: instant(),
  undoneBy: uuid(),
});
export type UndoRecord = typeof undoRecords.$inferSelect;

/** One person's share of a change. It is deleted once it is undone or has expired. */
export const undoParts = mysqlTable(
  'undo_parts',
  {
    undoId: uuid()
      .notNull()
      .references(() => undoRecords.id, { onDelete: 'cascade' }),
    employeeId: ownedByEmployee(),
    /** Null once the person's data has been erased. */
    replaced: sealedJson(storedReplaced),
  },
  (table) => [primaryKey({ columns: [table.undoId, table.employeeId] })],
);
