import { hash, randomBytes } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { apiKeys, isActiveOwnerOn, roleGrants } from '@/server/db/schema/access';
import { employees } from '@/server/db/schema/employees';
import { accessFrom } from '@/server/services/access';
import { type Context, today } from '@/server/services/context';
import { ONLY_FOR_PEOPLE } from '@/shared/access';
import { MINUTE_MS } from '@/shared/calendar';
import type { Actor } from './handler';

/** Tells a key from a session's token, also for tools that look for leaked secrets. */
const PREFIX = 'tapat_';
/** A key's last use is noted in steps, so that most requests write nothing. */
const LAST_USE_STEP_MS = MINUTE_MS;

export const isApiKey = (token: string) => token.startsWith(PREFIX);

export function newApiKey() {
  const token = PREFIX + randomBytes(32).toString('hex');
  return { token, tokenHash: hash('sha256', token) };
}

export async function accessOfKey(db: Db, id: string) {
  const access = await accessFrom(db, await db.select().from(roleGrants).where(eq(roleGrants.apiKeyId, id)));
  for (const permission of ONLY_FOR_PEOPLE) delete access[permission];
  return access;
}

export async function authenticateKey(context: Context, token: string): Promise<Actor | undefined> {
  const { db, clock } = context;
  const tokenHash = hash('sha256', token);
  const [key] = await db
    .select({ id: apiKeys.id, makerId: apiKeys.makerId, lastUsedAt: apiKeys.lastUsedAt })
    .from(apiKeys)
    .innerJoin(employees, eq(employees.id, apiKeys.makerId))
    .where(and(eq(apiKeys.tokenHash, tokenHash), isNull(apiKeys.revokedAt), isActiveOwnerOn(today(context))));
  if (!key) return undefined;

  const access = await accessOfKey(db, key.id);
  if (!key.lastUsedAt || +clock.now() - +key.lastUsedAt >= LAST_USE_STEP_MS)
    await db.update(apiKeys).set({ lastUsedAt: clock.now() }).where(eq(apiKeys.id, key.id));
  return { employeeId: key.makerId, apiKeyId: key.id, scope: 'admin', access, tokenHash, device: null, hasLeft: false };
}
