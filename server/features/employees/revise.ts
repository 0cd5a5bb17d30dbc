import { and, inArray, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';

/** Writes outside the employee form go through this, so that a form opened earlier can't undo them. */
export const reviseEmployees = (db: Db, ids: string[], columns: Partial<Employee> = {}, onlyIf?: SQL) =>
  db
    .update(employees)
    .set({ ...columns, version: sql`${employees.version} + 1` })
    .where(and(inArray(employees.id, ids), onlyIf));
