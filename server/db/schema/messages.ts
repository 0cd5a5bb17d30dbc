import { bigint, index, mysqlTable } from 'drizzle-orm/mysql-core';
import { code, instant, uuid, words } from '@/server/db/columns';

export const messages = mysqlTable(
  'messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().autoincrement(),
    employeeId: uuid().notNull(),
    kind: code<'approval' | 'request' | 'announcement' | 'payslip' | 'punch' | 'profile'>().notNull(),
    /** The request, announcement, payslip or punch that it is about. */
    subjectId: uuid(),
    title: words(200).notNull(),
    body: words(1000).notNull(),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [index('messages_by_employee').on(table.employeeId, table.id)],
);
