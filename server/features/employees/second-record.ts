import { and, eq, ne, or } from 'drizzle-orm';
import { type Employee, employees } from '@/server/db/schema/employees';
import { detailOf, isSamePerson, LIFELONG_DETAILS } from '@/server/rules/people/same-person';
import type { Context } from '@/server/services/context';
import { askFirst, isTrial } from '@/server/services/trial';
import { holds } from '@/shared/access';
import { nameOf } from './lookup';
import { accessTo } from './record-access';

/** Government numbers are sealed and can't be searched, so the search is by name. */
export async function askAboutSecondRecord(context: Context, added: Employee) {
  const { db } = context;
  if (!isTrial(db) || !LIFELONG_DETAILS.some((name) => detailOf(added, name))) return;
  const sharesName = or(eq(employees.lastName, added.lastName), eq(employees.firstName, added.firstName));
  const namesakes = await db
    .select()
    .from(employees)
    .where(and(sharesName, ne(employees.id, added.id)));
  const stored = namesakes.find((other) => isSamePerson(added, other));
  if (!stored) return;
  const isKnown = holds(await accessTo(context, stored.id), 'people');
  askFirst(db, isKnown ? ['second_record', nameOf(stored), stored.employeeNo] : ['second_record_elsewhere']);
}
