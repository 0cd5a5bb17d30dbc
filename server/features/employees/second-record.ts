import { and, eq, ne, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { type Employee, employees } from '@/server/db/schema/employees';
import { detailOf, isSamePerson, LIFELONG_DETAILS } from '@/server/rules/people/same-person';
import { askFirst, isTrial } from '@/server/services/trial';
import { nameOf } from './lookup';

/** Government numbers are sealed and can't be searched, so the search is by name. */
export async function askAboutSecondRecord(db: Db, added: Employee) {
  if (!isTrial(db) || !LIFELONG_DETAILS.some((name) => detailOf(added, name))) return;
  const sharesName = or(eq(employees.lastName, added.lastName), eq(employees.firstName, added.firstName));
  const namesakes = await db
    .select()
    .from(employees)
    .where(and(sharesName, ne(employees.id, added.id)));
  const stored = namesakes.find((other) => isSamePerson(added, other));
  if (stored) askFirst(db, ['second_record', nameOf(stored), stored.employeeNo]);
}
