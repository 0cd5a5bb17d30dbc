import { and, eq, inArray } from 'drizzle-orm';
import { employeeName, employees } from '@/server/db/schema/employees';
import { employmentOn } from '@/server/rules/employment';
import { type Context, today } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { inReach } from '@/server/services/reach';
import { ANY_STAFF } from '@/shared/access';
import type { ChosenPeople } from '@/shared/api/workforce';
import { idsOf } from '@/shared/collections';
import { conflict } from '@/shared/contract/api-error';
import { countOf } from '@/shared/format';
import { employeesMatching } from './filters';
import { loadEmployments } from './history';

const isChosen = (chosen: ChosenPeople, context: Context) =>
  and(eq(employees.archived, false), inReach(context, ANY_STAFF), ...employeesMatching(chosen, context));

export function refuseIfListChanged({ count }: Pick<ChosenPeople, 'count'>, people: unknown[]) {
  if (people.length !== count)
    throw conflict(
      'list_changed',
      `You chose ${countOf(count, 'person', 'people')}, but the list now has ${people.length}. Reload it and choose again.`,
    );
}

export async function listChosenIds(context: Context, chosen: ChosenPeople) {
  const people = await context.db.select({ id: employees.id }).from(employees).where(isChosen(chosen, context));
  refuseIfListChanged(chosen, people);
  return idsOf(people);
}

export async function lockChosenPeople(context: Context, chosen: ChosenPeople) {
  const { id, firstName, email, payGroupId, supervisorId, payMethod } = employees;
  const ids = await listChosenIds(context, chosen);
  await lockPeople(context.db, ids);
  const people = await context.db
    .select({ id, name: employeeName, firstName, email, payGroupId, supervisorId, payMethod })
    .from(employees)
    .where(and(inArray(id, ids), isChosen(chosen, context)))
    .orderBy(id);
  refuseIfListChanged(chosen, people);
  const employed = await loadEmployments(context.db, idsOf(people));
  return people.map((person) => {
    const { employerId, hiredOn, separatedOn } = employmentOn(employed.get(person.id)!, today(context));
    return { ...person, employerId, hiredOn, separatedOn };
  });
}
export type ChosenPerson = Awaited<ReturnType<typeof lockChosenPeople>>[number];

/** For `audit`: says whose data a write to several people touched. */
export function aboutAll(people: { id: string; name: string }[]) {
  const [first] = people;
  return first && people.length === 1
    ? { subject: first.name, employeeId: first.id }
    : { subject: countOf(people.length, 'employee') };
}
