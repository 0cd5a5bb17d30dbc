import { count, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { requestEvents, type StoredRequest } from '@/server/db/schema/requests';
import type { Context } from '@/server/services/context';
import { REQUEST_STATUSES } from '@/shared/api/requests';
import { conflict } from '@/shared/contract/api-error';
import { loadPeople } from './people';

export const loadTimeline = (db: Db, id: string) =>
  db.select().from(requestEvents).where(eq(requestEvents.requestId, id)).orderBy(requestEvents.id);

/** A request's version is the length of its timeline, which begins with its filing. */
export async function loadVersions(db: Db, ids: string[]) {
  const counts = await db
    .select({ id: requestEvents.requestId, events: count() })
    .from(requestEvents)
    .where(inArray(requestEvents.requestId, ids))
    .groupBy(requestEvents.requestId);
  const versions = new Map(counts.map(({ id, events }) => [id, events]));
  return (id: string) => versions.get(id) ?? 1;
}

/** Refuses a decision that was made on an earlier version, and says what has happened since. */
export async function refuseIfChangedSince(context: Context, request: StoredRequest, version: number | undefined) {
  if (version === undefined) return;
  const unseen = (await loadTimeline(context.db, request.id)).slice(version);
  if (!unseen.length) return;
  const people = await loadPeople(
    context,
    unseen.flatMap(({ actorId, assigneeId }) => [actorId, assigneeId]),
  );
  const steps = unseen.map(({ kind, actorId, assigneeId }) => {
    const toWhom = assigneeId ? ` to ${people.get(assigneeId).name}` : '';
    return `${people.get(actorId).name} ${kind} it${toWhom}`;
  });
  throw conflict(
    'edited_meanwhile',
    `Since you opened this request, ${steps.join(', then ')}. It is now: ${REQUEST_STATUSES[request.status]}.`,
  );
}
