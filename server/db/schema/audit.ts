import { index, mysqlTable } from 'drizzle-orm/mysql-core';
import { codeSet, instant, primaryId, sealedJson, uuid, words } from '@/server/db/columns';
import type { Permission } from '@/shared/access';

export const auditEntries = mysqlTable(
  'audit_entries',
  {
    id: primaryId(),
    at: instant().notNull(),
    /** Null for a command run on the server. */
    actorId: uuid(),
    /** Where a key did it, for the owner in `actorId`. */
    apiKeyId: uuid(),
    action: words(200).notNull(),
    subject: words(200),
    employeeId: uuid(),
    /** The run's, or the person's at the time. */
    payGroupId: uuid(),
    /** Any of these lets a reader of the log see it. Null for an entry from before there were roles. */
    seenWith: codeSet<Permission>(),
    /** The change that undoing this entry takes back. One from before 1.2.0 has its own id here, and no record. */
    undoId: uuid(),
    change: sealedJson<{ before?: unknown; after?: unknown }>(),
  },
  (table) => [
    index('audit_by_employee').on(table.employeeId),
    index('audit_by_actor').on(table.actorId),
    index('audit_by_time').on(table.at),
    index('audit_by_reader').on(table.seenWith, table.employeeId, table.payGroupId, table.action),
  ],
);
