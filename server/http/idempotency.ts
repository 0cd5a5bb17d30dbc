import { createHash, hash } from 'node:crypto';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { keyedHash } from '@/server/db/data-key';
import { idBatches } from '@/server/db/id-batches';
import { idempotencyKeys } from '@/server/db/schema/idempotency-keys';
import type { Context } from '@/server/services/context';
import { CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { MINUTE_MS } from '@/shared/calendar';
import { ApiError, conflict } from '@/shared/contract/api-error';
import { KEY_HEADER, KEY_LIFETIME_MS, KEY_PATTERN } from '@/shared/contract/idempotency';
import type { Route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';
import type { Answer, RequestContext } from './handler';

export const LONGEST_ANSWER_BYTES = 256 * 1024;
/** A repeat must not say that a code was sent once that code is about to expire. */
const SIGN_IN_KEY_LIFETIME_MS = (CODE_LIFETIME_MIN / 2) * MINUTE_MS;

type Key = Omit<typeof idempotencyKeys.$inferSelect, 'answer'>;

/** The same for two requests only if they ask for the same write. */
export const fingerprintOf = (route: Route, { input, file }: RequestContext) =>
  createHash('sha256')
    .update(JSON.stringify([route.method, route.path, input]))
    .update(route.uploadLimitMb ? file.bytes : '')
    .digest('hex');

/** Ties the key that was sent to its caller and to what they ask for. */
export function keyOf(route: Route, request: RequestContext, sent: string): Key {
  const { actor, kiosk, clock } = request;
  const scope = kiosk ? 'kiosk' : actor?.scope;
  if (!KEY_PATTERN.test(sent))
    throw new ApiError(400, 'malformed', `An ${KEY_HEADER} has 1 to 255 ASCII characters, such as a UUID.`);
  const fingerprint = fingerprintOf(route, request);
  // Before signing in, callers differ only by the login and code that they send.
  const caller = scope ? `${scope} ${request.caller.id}` : keyedHash(fingerprint);
  const lifetimeMs = scope ? KEY_LIFETIME_MS : SIGN_IN_KEY_LIFETIME_MS;
  return { id: hash('sha256', `${caller} ${sent}`), fingerprint, expiresAt: new Date(+clock.now() + lifetimeMs) };
}

/**
 * Takes the key for this transaction, or gives the answer of the write that took it first. The insert waits for a
 * first sending that is still at work, on any server.
 */
export async function claimKey({ db, clock }: Context, key: Key): Promise<Answer | undefined> {
  const [{ affectedRows }] = await db.insert(idempotencyKeys).ignore().values(key);
  if (affectedRows) return undefined;
  const isThisKey = eq(idempotencyKeys.id, key.id);
  // The ignored insert left a lock on the row, so it is still there.
  const first = (await db.select().from(idempotencyKeys).where(isThisKey))[0]!;
  if (first.expiresAt <= clock.now()) {
    await db
      .update(idempotencyKeys)
      .set({ ...key, answer: null })
      .where(isThisKey);
    return undefined;
  }
  if (first.fingerprint !== key.fingerprint)
    throw new ApiError(422, 'key_reused', `This ${KEY_HEADER} was used for a different request. Send a new key.`);
  if (first.answer === null)
    throw conflict('already_done', translatable('This went through the first time, so it was not done again.'));
  return { body: JSON.parse(first.answer), replayed: true };
}

export async function storeAnswer(db: Db, { id }: Key, body: unknown) {
  const answer = JSON.stringify(body);
  if (Buffer.byteLength(answer) <= LONGEST_ANSWER_BYTES)
    await db.update(idempotencyKeys).set({ answer }).where(eq(idempotencyKeys.id, id));
}

export const releaseKey = (db: Db, { id }: Key) => db.delete(idempotencyKeys).where(eq(idempotencyKeys.id, id));

/** Anyone's answer may quote the person being erased, so all go. The keys stay, and still stop a repeat. */
export async function eraseStoredAnswers(db: Db) {
  for (const batch of await idBatches(db, idempotencyKeys, isNotNull(idempotencyKeys.answer)))
    await db.update(idempotencyKeys).set({ answer: null }).where(batch);
}

export async function forgetExpiredKeys({ db, clock }: Pick<Context, 'db' | 'clock'>) {
  const expired = lte(idempotencyKeys.expiresAt, clock.now());
  for (const batch of await idBatches(db, idempotencyKeys, expired))
    await db.delete(idempotencyKeys).where(and(batch, expired));
}
