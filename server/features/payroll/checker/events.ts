import { eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import type { Db } from '@/server/db/connection';
import { type RunEvent, runEvents } from '@/server/db/schema/maker-checker';
import { authorOf } from '@/server/services/authors';
import type { Context } from '@/server/services/context';

type NewEvent = Pick<typeof runEvents.$inferInsert, 'kind' | 'draftVersion' | 'remark'>;

export const isComputing = ({ kind }: RunEvent) => kind === 'computed' || kind === 'computed_one';

/** Oldest first. */
export const loadRunEvents = (db: Db, runId: string) =>
  db.select().from(runEvents).where(eq(runEvents.payPeriodId, runId)).orderBy(runEvents.position);

/** Notes what the caller has done to a run that they have locked, and gives the event's id. */
export async function addRunEvent(context: Context, payPeriodId: string, event: NewEvent) {
  const { db, clock } = context;
  const id = newId();
  const position = await db.$count(runEvents, eq(runEvents.payPeriodId, payPeriodId));
  const author = await authorOf(context);
  await db.insert(runEvents).values({ ...event, ...author, id, payPeriodId, position, at: clock.now() });
  return id;
}

/** Computing the whole run replaces every payslip, so whoever computed it before that has no part in this draft. */
export function computersOfDraft(events: RunEvent[]) {
  const lastWhole = events.findLastIndex(({ kind }) => kind === 'computed');
  return events
    .slice(Math.max(lastWhole, 0))
    .filter(isComputing)
    .map(({ actorId }) => actorId);
}
