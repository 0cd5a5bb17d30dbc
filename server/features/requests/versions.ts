import { count, eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { requestEvents, type StoredRequest } from '@/server/db/schema/requests';
import type { Context } from '@/server/services/context';
import { REQUEST_STATUSES } from '@/shared/api/requests';
import { conflict } from '@/shared/contract/api-error';
import { t, translatable } from '@/shared/translate';
import { loadPeople } from './people';

const EVENTS = translatable({
  filed: '{{name}} filed it',
  approved: '{{name}} approved it',
  rejected: '{{name}} rejected it',
  cancelled: '{{name}} cancelled it',
  reassigned: '{{name}} reassigned it to {{assignee}}',
  released: '{{name}} released it',
  recalled: '{{name}} recalled it',
  accepted: '{{name}} accepted it',
  declined: '{{name}} declined it',
});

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
  const wordEvent = ({ kind, actorId, assigneeId }: (typeof unseen)[number]) =>
    t(EVENTS[kind], { name: people.get(actorId).name, assignee: assigneeId ? people.get(assigneeId).name : '' });
  throw conflict('edited_meanwhile', () =>
    t('Since you opened this request, {{events}}. It is now: {{status}}.', {
      events: unseen.map(wordEvent).reduce((first, next) => t('{{first}}, then {{next}}', { first, next })),
      status: t(REQUEST_STATUSES[request.status]),
    }),
  );
}
