import type { Db } from '@/server/db/connection';
import { employees } from '@/server/db/schema/employees';
import { atomically, type Context } from '@/server/services/context';
import type { Trial } from '@/server/services/trial';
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

/** Those whom a trial marked and has to measure, in the order of their ids. */
export async function peopleReached(db: Db, { marks, isToBeMeasured }: Trial): Promise<Reached[]> {
  const marksEveryone = marks.some(({ who }) => who === 'everyone');
  const everyone = marksEveryone ? idsOf(await db.select({ id: employees.id }).from(employees)) : [];
  const reached = new Map<string, Reached>();
  for (const { who, from, movesDays } of marks)
    for (const id of (who === 'everyone' ? everyone : who).filter(isToBeMeasured)) {
      const person = reached.get(id) ?? { id, since: undefined, dates: [] };
      if (from) person.dates.push(dateAt(from));
      if (from && movesDays && from <= (person.since ?? from)) person.since = from;
      reached.set(id, person);
    }
  return [...reached.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}
