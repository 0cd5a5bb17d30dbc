import { eq, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { apiKeys } from '@/server/db/schema/access';
import { employeeName, employees } from '@/server/db/schema/employees';
import { byId } from '@/shared/collections';
import type { Context } from './context';

/** Whoever did something. What an API key does counts as its maker's. The server's own work has no actor. */
export interface Author {
  actorId: string | null;
  apiKeyId: string | null;
}

/** For a job too, which knows only its caller. */
export async function authorOf({ db, caller }: Pick<Context, 'db' | 'caller'>): Promise<Author> {
  if (!caller.apiKeyId) return { actorId: caller.id, apiKeyId: null };
  const [key] = await db.select().from(apiKeys).where(eq(apiKeys.id, caller.apiKeyId));
  return { actorId: key!.makerId, apiKeyId: key!.id };
}

export function actorInWords({ actorId, apiKeyId }: Author, nameOf: (id: string) => string) {
  if (!actorId) return 'The server’s operator';
  return apiKeyId ? `API key “${nameOf(apiKeyId)}”, made by ${nameOf(actorId)}` : nameOf(actorId);
}

/** Gives the way to name each of these. */
export async function loadAuthorNames(db: Db, authors: Author[]) {
  const ids = authors.flatMap(({ actorId, apiKeyId }) => [actorId, apiKeyId]).filter((id) => id !== null);
  const found = await Promise.all([
    db.select({ id: employees.id, name: employeeName }).from(employees).where(inArray(employees.id, ids)),
    db.select({ id: apiKeys.id, name: apiKeys.name }).from(apiKeys).where(inArray(apiKeys.id, ids)),
  ]);
  const named = byId(found.flat());
  return (author: Author) => actorInWords(author, (id) => named.get(id)?.name ?? '(deleted since)');
}
