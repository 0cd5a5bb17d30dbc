import { boolean, mysqlTable } from 'drizzle-orm/mysql-core';
import { recordColumns, words } from '@/server/db/columns';

export const leaveTypes = mysqlTable('leave_types', {
  ...recordColumns(),
  name: words(60).notNull().unique('leave_types_name'),
  paid: boolean().notNull(),
});
