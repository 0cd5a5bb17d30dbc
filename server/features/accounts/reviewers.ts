import { hash, randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { keyedHash } from '@/server/db/data-key';
import { reviewerCodes, reviewerSessions } from '@/server/db/schema/store-review';
import type { Actor } from '@/server/http/handler';
import { writeAuditEntry } from '@/server/services/audit';
import { atomically, type Context } from '@/server/services/context';
import { CODE_DIGITS } from '@/shared/api/auth';
import { DAY_MS } from '@/shared/calendar';
import { randomDigits, wrongCode } from './codes';

type ReviewerContext = Pick<Context, 'db' | 'clock'>;

/** Whoever reviews the app for a store signs in as this. No mail can go to its reserved domain. */
export const REVIEWER = { email: 'reviewer@tapat.invalid', name: 'App Reviewer', firstName: 'Reviewer' };
/** An employee's token is hexadecimal, so it never begins with this. */
export const REVIEWER_TOKEN_PREFIX = 'review';

export const isReviewer = (login: string) => login.toLowerCase() === REVIEWER.email;

const hashOf = (code: string) => keyedHash(`${REVIEWER.email} ${code}`);
const isUnexpired = ({ clock }: ReviewerContext) => gt(reviewerCodes.expiresAt, clock.now());
const log = (context: ReviewerContext, action: string, after?: object) =>
  writeAuditEntry(context, { action, after, subject: REVIEWER.name, actorId: null, seenWith: 'access' });

/** A new code ends the last one, with its sessions and punches. */
export const openReviewAccount = (outer: ReviewerContext, days: number) =>
  atomically(outer, async (context) => {
    const code = randomDigits(CODE_DIGITS.long);
    const expiresAt = new Date(+context.clock.now() + days * DAY_MS);
    await context.db.delete(reviewerCodes);
    await context.db.insert(reviewerCodes).values({ codeHash: hashOf(code), expiresAt });
    await log(context, 'Open the store review account on the server', { expiresAt });
    return { code, expiresAt };
  });

export const closeReviewAccount = (outer: ReviewerContext) =>
  atomically(outer, async (context) => {
    await context.db.delete(reviewerCodes);
    await log(context, 'Close the store review account on the server');
  });

export async function acceptReviewerCode(context: ReviewerContext, code: string) {
  const [accepted] = await context.db
    .select()
    .from(reviewerCodes)
    .where(and(eq(reviewerCodes.codeHash, hashOf(code)), isUnexpired(context)))
    .for('update');
  if (!accepted) throw wrongCode();
  return accepted;
}

/** Each sign-in starts afresh, so reviewers who share the code don't see each other's punches. */
export async function signInReviewer(context: ReviewerContext, { code, model }: { code: string; model: string }) {
  const { id: codeId, expiresAt } = await acceptReviewerCode(context, code);
  const id = newId();
  const token = REVIEWER_TOKEN_PREFIX + randomBytes(32).toString('hex').slice(REVIEWER_TOKEN_PREFIX.length);
  await context.db.insert(reviewerSessions).values({ id, codeId, tokenHash: hash('sha256', token) });
  await log(context, 'Sign in to the store review account', { model });
  return { token, scope: 'mobile' as const, expiresAt, employeeId: id, name: REVIEWER.name };
}

/** The session's id stands where an employee's would. */
export async function authenticateReviewer(context: ReviewerContext, token: string): Promise<Actor | undefined> {
  const tokenHash = hash('sha256', token);
  const [session] = await context.db
    .select({ employeeId: reviewerSessions.id })
    .from(reviewerSessions)
    .innerJoin(reviewerCodes, eq(reviewerCodes.id, reviewerSessions.codeId))
    .where(and(eq(reviewerSessions.tokenHash, tokenHash), isUnexpired(context)));
  return session && { ...session, scope: 'mobile', access: {}, tokenHash, device: null, hasLeft: false };
}
