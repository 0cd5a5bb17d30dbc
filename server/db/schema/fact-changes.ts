import { int, mysqlTable } from 'drizzle-orm/mysql-core';
import { instant, uuid } from '@/server/db/columns';

const markColumns = () => ({
  since: instant().notNull(),
  /** Rises with each change, so that a posting can tell whether one raced it. */
  revision: int().notNull(),
});

/** For each employee, the earliest time whose facts have changed since payroll last settled them. */
export const factChanges = mysqlTable('fact_changes', { employeeId: uuid().primaryKey(), ...markColumns() });

/** A posting that clears a person's mark leaves one of these for each employment of theirs that another run pays. */
export const employmentFactChanges = mysqlTable('employment_fact_changes', {
  employmentId: uuid().primaryKey(),
  ...markColumns(),
});
