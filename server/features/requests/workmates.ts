import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import { employeeName, employeeOffices, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { BY_NAME } from '@/server/features/schedules/people';
import { type Context, today } from '@/server/services/context';

const { id, supervisorId, employerId, department } = employees;
const { officeId } = employeeOffices;

const selectPeople = ({ db }: Context, where: SQL | undefined) =>
  db
    .select({ id, name: employeeName, supervisorId, employerId, officeId, department: sql`lower(${department})` })
    .from(employees)
    .leftJoin(employeeOffices, and(eq(employeeOffices.employeeId, id), eq(employeeOffices.position, 0)))
    .where(where)
    .orderBy(...BY_NAME);
type Person = Awaited<ReturnType<typeof selectPeople>>[number];

const areWorkmates = (a: Person, b: Person) =>
  (a.supervisorId !== null && a.supervisorId === b.supervisorId) ||
  (a.officeId !== null && a.officeId === b.officeId && a.employerId === b.employerId && a.department === b.department);

/**
 * Gives a look-up of whom each of these people works with, by name: those with the same supervisor, and those of the
 * same employer, home office and department.
 */
export async function loadWorkmates(context: Context, employeeIds: string[], among?: SQL) {
  const people = await selectPeople(context, inArray(id, employeeIds));
  const isNear = people.flatMap((person) => [
    sql`${supervisorId} = ${person.supervisorId}`,
    sql`(${officeId} = ${person.officeId} and ${department} <=> ${person.department})`,
  ]);
  const near = await selectPeople(context, and(or(...isNear), isActiveOn(today(context)), among));
  return new Map(
    people.map((person) => [person.id, near.filter((other) => other.id !== person.id && areWorkmates(person, other))]),
  );
}
