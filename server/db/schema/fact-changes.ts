import { int, mysqlTable } from 'drizzle-orm/mysql-core';
import { instant, uuid } from '@/server/db/columns';

/** For each employee, the earliest time whose facts have changed since payroll last settled them. */
export const factChanges = mysqlTable('fact_changes', {
  employeeId: uuid().primaryKey(),
  since: instant().notNull(),
  /** Rises with each change, so that a posting can tell whether one raced it. */
  revision: int().notNull(),
});
