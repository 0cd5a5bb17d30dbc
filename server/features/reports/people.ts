import { and, eq, gte, inArray, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { employments, inPayGroupDuring, type StoredEmployment } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { openingBalances } from '@/server/db/schema/pay-items';
import { loadEmployments } from '@/server/features/employees/history';
import { byEmployee } from '@/server/features/employees/terms';
import { loadOpeningBalances } from '@/server/features/pay-items/opening-balances';
import { type TermEntry, termOn } from '@/server/rules/employee-terms';
import type { Employer } from '@/shared/api/employers';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import { batchesOf, byId } from '@/shared/collections';

/** Each read holds up the server while its rows are parsed, so it is kept short. */
export const ROWS_AT_ONCE = 250;

/** Whole records, in the order of their ids. */
export async function* employeesInBatches(db: Db, ids: string[], size = ROWS_AT_ONCE): AsyncGenerator<Employee[]> {
  for (const batch of batchesOf(ids, size)) {
    const found = byId(await db.select().from(employees).where(isAmong(employees.id, batch)));
    yield batch.flatMap((each) => found.get(each) ?? []);
  }
}

/** With every employer, since one of them can be another's previous employer. */
export async function loadOpenings(db: Db, ids: string[], year: number) {
  const openings = [];
  for (const batch of batchesOf(ids, ROWS_AT_ONCE))
    openings.push(...(await loadOpeningBalances(db, batch)).filter((opening) => opening.year === year));
  return openings;
}

/** One employer's rows, by person. */
export const byEmployeeWith = <Row extends { employeeId: string; employerId: string }>(
  employer: Employer,
  rows: Row[],
) => byEmployee(rows.filter(({ employerId }) => employerId === employer.id));

/** Oldest first for each person. */
export async function employmentsOf(db: Db, ids: string[]) {
  const all: StoredEmployment[] = [];
  for (const batch of batchesOf(ids, ROWS_AT_ONCE))
    all.push(...[...(await loadEmployments(db, batch)).values()].flat());
  return all;
}

export const hasOpeningIn = (db: Db, employer: Employer, year: number) =>
  inArray(
    employees.id,
    db
      .select({ id: openingBalances.employeeId })
      .from(openingBalances)
      .where(and(eq(openingBalances.employerId, employer.id), eq(openingBalances.year, year))),
  );

/** Selects those who work for an employer on some day of a range. `where` may name `employments`. */
export function employedBy(db: Db, employer: Employer, { start, end }: DateRange, where?: SQL) {
  const { employeeId, employerId, hiredOn, separatedOn } = employments;
  const overlaps = and(lte(hiredOn, end), or(isNull(separatedOn), gte(separatedOn, start)));
  return inArray(
    employees.id,
    db
      .select({ employeeId })
      .from(employments)
      .where(and(eq(employerId, employer.id), overlaps, where)),
  );
}

/** Selects those of them who are in a pay group that Tapat had begun to pay. */
export async function onPayrollOf(db: Db, employer: Employer, range: DateRange) {
  const groups = await db
    .select({ id: payGroups.id })
    .from(payGroups)
    .where(and(eq(payGroups.employerId, employer.id), lte(payGroups.firstPeriodStart, range.end)));
  return employedBy(db, employer, range, or(sql`false`, ...groups.map(({ id }) => inPayGroupDuring(id, range))));
}

/** A record holds today's department, and a file about the past shows the one of its time. */
export const inDepartmentOn = (date: CalendarDate, employee: Employee, terms: TermEntry[] = []): Employee => ({
  ...employee,
  department: termOn(terms, 'department', date),
});
