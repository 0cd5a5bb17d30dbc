import { gt } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { atomically, type Context } from '@/server/services/context';
import type { Mark } from '@/server/services/trial';
import type { CalendarDate } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { dateAt } from '@/shared/company-time';

/** Thrown to undo a transaction and keep what was found in it. */
export class RolledBack<Found> extends Error {
  constructor(readonly found: Found) {
    super('A trial was rolled back.');
  }
}

export const rollingBack = <Scoped extends Context, Found>(
  context: Scoped,
  work: (context: Scoped) => Promise<Found>,
) =>
  atomically(context, async (inside) => Promise.reject(new RolledBack(await work(inside)))).catch((error): Found => {
    if (error instanceof RolledBack) return error.found;
    throw error;
  });

/** Someone whose pay a write may move. */
export interface Reached {
  id: string;
  /** From when their days change, if they do. */
  since: Date | undefined;
  /** The days on which a change starts. */
  dates: CalendarDate[];
}

export function employeeIdsAfter(db: Db, lastId: string, most?: number) {
  const query = db.select({ id: employees.id }).from(employees).where(gt(employees.id, lastId)).orderBy(employees.id);
  return (most ? query.limit(most) : query).then(idsOf);
}

/** Those of a trial's people who come after `lastId`, in order. */
export async function peopleReached(db: Db, marks: Mark[], lastId = ''): Promise<Reached[]> {
  const everyone = marks.some(({ who }) => who === 'everyone') ? await employeeIdsAfter(db, lastId) : [];
  const reached = new Map<string, Reached>();
  for (const { who, from, movesDays } of marks)
    for (const id of who === 'everyone' ? everyone : who) {
      const person = reached.get(id) ?? { id, since: undefined, dates: [] };
      if (from) person.dates.push(dateAt(from));
      if (from && movesDays && from <= (person.since ?? from)) person.since = from;
      reached.set(id, person);
    }
  return [...reached.values()].filter(({ id }) => id > lastId).sort((a, b) => (a.id < b.id ? -1 : 1));
}
