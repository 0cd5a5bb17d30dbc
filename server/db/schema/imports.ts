import { index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { code, instant, json, primaryId, sealedBytes, uuid, words } from '@/server/db/columns';
import { storedImportCounts } from '@/server/db/stored/imports';
import type { ImportKind } from '@/shared/api/imports';
import { ownedByEmployee } from './employees';
import { offices } from './offices';

export const importFiles = mysqlTable(
  'import_files',
  {
    id: primaryId(),
    kind: code<ImportKind>().notNull(),
    name: words(255).notNull(),
    uploadedAt: instant().notNull(),
    /** An employee or an API key. Nobody else can read the file. */
    uploaderId: uuid(),
    /** Set by the import's own transaction, so that a job which runs again saves nothing twice. */
    saved: json(storedImportCounts),
  },
  (table) => [index('import_files_by_kind').on(table.kind)],
);

/** In parts, since a whole log can pass the database's limit on one statement. */
export const importParts = mysqlTable(
  'import_parts',
  {
    fileId: uuid()
      .notNull()
      .references(() => importFiles.id, { onDelete: 'cascade' }),
    position: int().notNull(),
    bytes: sealedBytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.position] })],
);

export const terminalNumbers = mysqlTable(
  'terminal_numbers',
  {
    officeId: uuid()
      .notNull()
      .references(() => offices.id, { onDelete: 'cascade' }),
    terminalNo: words(20).notNull(),
    employeeId: ownedByEmployee(),
  },
  (table) => [primaryKey({ columns: [table.officeId, table.terminalNo] })],
);
