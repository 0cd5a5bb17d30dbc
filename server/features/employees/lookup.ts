import { and, eq, inArray, lt, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { type Employee, employeeName, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { lastDayEmployed } from '@/server/db/schema/employments';
import type { Employment } from '@/server/rules/employment';
import type { Context } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import { ANY_STAFF } from '@/shared/access';
import type { CalendarDate } from '@/shared/calendar';
import { notFound } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

export const nameOf = ({ firstName, lastName, suffix }: Pick<Employee, 'firstName' | 'lastName' | 'suffix'>) =>
  [firstName, lastName, suffix].filter(Boolean).join(' ');

export const hasLeft = ({ separatedOn }: Pick<Employment, 'separatedOn'>, date: CalendarDate) =>
  separatedOn !== null && separatedOn < date;

export const isGoneBy = async (db: Db, id: string, date: CalendarDate) =>
  (await db.$count(employees, and(eq(employees.id, id), lt(lastDayEmployed, date)))) > 0;

/** With `lock`, writes that must not race each other for this employee take turns. */
export async function findEmployee(db: Db, id: string, { lock = false } = {}): Promise<Employee> {
  const query = db.select().from(employees).where(eq(employees.id, id));
  const [employee] = await (lock ? query.for('update') : query);
  if (!employee) throw notFound(translatable('employee'));
  return employee;
}

export async function namesById(db: Db, ids: (string | null)[]): Promise<Map<string, string>> {
  const rows = await db
    .select({ id: employees.id, name: employeeName })
    .from(employees)
    .where(
      inArray(
        employees.id,
        ids.filter((id) => id !== null),
      ),
    );
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** For naming a third person in a message. One whom no permission of the caller's reaches has no name. */
export async function namesInReach(context: Context, ids: string[]) {
  const [names, isReached] = await Promise.all([namesById(context.db, ids), reachedAmong(context, ids, ANY_STAFF)]);
  return new Map([...names].map(([id, name]) => [id, isReached(id) ? name : 'Someone else']));
}

export async function withEmployeeNames<Row extends { employeeId: string }>(db: Db, rows: Row[]) {
  const names = await namesById(
    db,
    rows.map((row) => row.employeeId),
  );
  return rows.map((row) => ({ ...row, employeeName: names.get(row.employeeId) ?? '' }));
}

/** For lists of other things that are searched by their person's name or number. */
export const ofEmployeeMatching = (db: Db, column: MySqlColumn, search: string | undefined): SQL | undefined =>
  search
    ? inArray(column, db.select({ id: employees.id }).from(employees).where(matching(search, employeeSearchColumns)))
    : undefined;

/** For `audit`: says whose data an admin write touched. */
export const about = (employee: Employee) => ({ subject: nameOf(employee), employeeId: employee.id });
