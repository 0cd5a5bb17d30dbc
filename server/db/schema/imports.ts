import { index, int, mysqlTable, primaryKey } from 'drizzle-orm/mysql-core';
import { code, codeSet, instant, json, primaryId, sealedBytes, sealedJson, uuid, words } from '@/server/db/columns';
import { storedImportCounts, storedRowMends } from '@/server/db/stored/imports';
import type { ImportKind } from '@/shared/api/imports';
import { employees, ownedByEmployee } from './employees';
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
    /** What HR corrected or left out in the preview. */
    mends: sealedJson(storedRowMends),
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

/** What HR has said that a column or a value in one kind of file means. */
export const importMatches = mysqlTable(
  'import_matches',
  {
    id: primaryId(),
    kind: code<ImportKind>().notNull(),
    topic: code().notNull(),
    /** A digest of the header or the value as it is written. */
    key: code().notNull(),
    value: words(40).notNull(),
    /** Repeats a value that is a person, so that the match goes when they do. */
    employeeId: uuid().references(() => employees.id, { onDelete: 'cascade' }),
    /** For a column, digests of the headers that it stood among. It holds only for files with much the same. */
    headers: codeSet().notNull(),
  },
  (table) => [index('import_matches_by_key').on(table.kind, table.topic, table.key)],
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
