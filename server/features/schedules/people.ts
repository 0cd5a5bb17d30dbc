import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching, readPage } from '@/server/db/paging';
import { employeeName, employeeOffices, employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { employedIn } from '@/server/db/schema/employments';
import type { PeopleFilter } from '@/shared/api/roster';
import type { DateRange } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import type { ListQuery } from '@/shared/contract/records';

const { id, employeeNo } = employees;

export const listedColumns = { id, employeeNo, name: employeeName };
export const BY_NAME = [employees.lastName, employees.firstName, id];

/** Employed on some day of the range, and not deactivated. */
export const onStaffIn = (range: DateRange) => and(eq(employees.archived, false), employedIn(range));

export const matchingPeople = (db: Db, { search, department, officeId }: PeopleFilter) =>
  and(
    matching(search, employeeSearchColumns),
    equalsIfGiven(employees.department, department),
    officeId
      ? inArray(
          id,
          db
            .select({ id: employeeOffices.employeeId })
            .from(employeeOffices)
            .where(eq(employeeOffices.officeId, officeId)),
        )
      : undefined,
  );

export const idsByName = (db: Db, where?: SQL) =>
  db
    .select({ id })
    .from(employees)
    .where(where)
    .orderBy(...BY_NAME)
    .then(idsOf);

/** One page of people by name, and how many there are in all. */
export async function pageOfPeople(db: Db, where: SQL | undefined, query: ListQuery) {
  const { rows: people, total } = await readPage(
    query,
    db
      .select({ ...listedColumns, position: employees.position })
      .from(employees)
      .where(where)
      .orderBy(...BY_NAME),
    db.$count(employees, where),
  );
  return { people, total };
}
