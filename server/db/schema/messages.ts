import { bigint, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { code, instant, json, uuid, words } from '@/server/db/columns';
import { storedMessage } from '@/server/db/stored/messages';
import type { Message } from '@/shared/api/messages';

export const messages = mysqlTable(
  'messages',
  {
    id: bigint({ mode: 'number' }).primaryKey().autoincrement(),
    employeeId: uuid().notNull(),
    /** Its place in the order in which the employee's messages were collected. Null until then. */
    position: int(),
    kind: code<Message['kind']>().notNull(),
    /** The request, announcement, payslip or punch that it is about. */
    subjectId: uuid(),
    phrase: json(storedMessage),
    /** Only a message from before release 1.2.0 has these two, in place of a phrase. */
    title: words(200),
    body: words(1000),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [index('messages_by_employee').on(table.employeeId, table.position)],
);
