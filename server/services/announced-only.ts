import type { Db } from '@/server/db/connection';
import type { CalendarDate } from '@/shared/calendar';
import { type Context, today } from './context';

const shownOn = new WeakMap<Db, CalendarDate>();

/**
 * The same context, but employments, terms and rates are read through it without what HR has only planned. The
 * employee side's reads all get one, so that no day, estimate or refusal gives a plan away. Store nothing that is
 * computed through it.
 */
export function announcedOnly<Scoped extends Context>(context: Scoped): Scoped {
  const db: Db = Object.create(context.db);
  shownOn.set(db, today(context));
  return { ...context, db };
}

/** For the readers of those tables. `announced` cuts the rows down if the context asks for that. */
export function asShownBy<Rows>(db: Db, rows: Rows, announced: (rows: Rows, today: CalendarDate) => Rows) {
  const date = shownOn.get(db);
  return date ? announced(rows, date) : rows;
}

/** The same for rows that are grouped by person. */
export const eachAsShownBy = <Rows>(
  db: Db,
  byPerson: Map<string, Rows>,
  announced: NoInfer<(rows: Rows, today: CalendarDate) => Rows>,
) => asShownBy(db, byPerson, (all, date) => new Map([...all].map(([id, rows]) => [id, announced(rows, date)])));
