import { hash, randomInt } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { TOTP } from 'otpauth';
import type { Db } from '@/server/db/connection';
import {
  type Authenticator,
  authenticators,
  recoveryCodes,
  signInRequirements,
} from '@/server/db/schema/authenticators';
import type { Employee } from '@/server/db/schema/employees';
import { about } from '@/server/features/employees/lookup';
import { CommittedRefusal } from '@/server/http/handler';
import { pauseAfter } from '@/server/rules/guess-pause';
import { writeAuditEntry } from '@/server/services/audit';
import type { Context } from '@/server/services/context';
import { RECOVERY_CODE } from '@/shared/api/auth';
import { MINUTE_MS } from '@/shared/calendar';
import { ApiError, invalid } from '@/shared/contract/api-error';
import { formatMinutes } from '@/shared/format';
import { t, translatable } from '@/shared/translate';

const RECOVERY_CODES = 10;

export const NO_WRONG_TRIES = { wrongTries: 0, pausedUntil: null };

export const isAuthenticatorRequired = async (db: Db) =>
  (await db.$count(signInRequirements, eq(signInRequirements.requirement, 'authenticator'))) > 0;

export async function findAuthenticator(db: Db, employeeId: string): Promise<Authenticator | undefined> {
  const [authenticator] = await db.select().from(authenticators).where(eq(authenticators.employeeId, employeeId));
  return authenticator;
}

export const hasAuthenticator = async (db: Db, employeeId: string) =>
  Boolean((await findAuthenticator(db, employeeId))?.secret);

export const mustSetUpAuthenticator = async (db: Db, employeeId: string) =>
  (await isAuthenticatorRequired(db)) && !(await hasAuthenticator(db, employeeId));

export const updateAuthenticator = (db: Db, employeeId: string, changes: Partial<Authenticator>) =>
  db.update(authenticators).set(changes).where(eq(authenticators.employeeId, employeeId));

export async function removeAuthenticator(db: Db, employeeId: string) {
  for (const table of [authenticators, recoveryCodes]) await db.delete(table).where(eq(table.employeeId, employeeId));
}

/** They are too long to find by trying, so a plain hash will do, and it outlasts a change of the data key. */
const hashOf = (recoveryCode: string) => hash('sha256', recoveryCode);

/** Gives the new codes, as they are shown. The earlier ones end. */
export async function renewRecoveryCodes(db: Db, employeeId: string) {
  const { length, alphabet } = RECOVERY_CODE;
  const codes = Array.from({ length: RECOVERY_CODES }, () =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join(''),
  );
  await db.delete(recoveryCodes).where(eq(recoveryCodes.employeeId, employeeId));
  await db.insert(recoveryCodes).values(codes.map((code) => ({ employeeId, codeHash: hashOf(code) })));
  return codes.map((code) => code.replace(/.{4}(?!$)/g, '$&-'));
}

async function spendRecoveryCode(db: Db, employeeId: string, code: string) {
  const [{ affectedRows }] = await db
    .delete(recoveryCodes)
    .where(and(eq(recoveryCodes.employeeId, employeeId), eq(recoveryCodes.codeHash, hashOf(code))));
  if (!affectedRows)
    throw invalid({ authenticatorCode: translatable('This recovery code is wrong, or has been used.') });
  await updateAuthenticator(db, employeeId, NO_WRONG_TRIES);
}

function refuseIfPaused({ clock }: Context, { pausedUntil, secret }: Authenticator) {
  const minutes = pausedUntil ? Math.ceil((+pausedUntil - +clock.now()) / MINUTE_MS) : 0;
  if (minutes <= 0) return;
  const message = () =>
    t(
      secret
        ? 'Too many wrong codes were tried. Wait {{duration}}, or use a recovery code.'
        : 'Too many wrong codes were tried. Wait {{duration}}, or start the set-up again.',
      { duration: formatMinutes(minutes) },
    );
  throw new ApiError(429, 'too_many', message, { fields: { authenticatorCode: message } });
}

async function countWrongTry(context: Context, employee: Employee, wrongTries: number) {
  const pausedUntil = pauseAfter(wrongTries, context.clock.now());
  await updateAuthenticator(context.db, employee.id, { wrongTries, pausedUntil });
  if (pausedUntil)
    await writeAuditEntry(context, {
      ...about(employee),
      actorId: null,
      action: 'Pause an authenticator app after wrong codes',
      after: { wrongTries },
      seenWith: 'access',
    });
}

/** Takes each code once. The caller holds the employee's lock, so that tries are counted one at a time. */
export async function acceptAppCode(
  context: Context,
  employee: Employee,
  authenticator: Authenticator,
  { secret, code }: { secret: string; code: string },
) {
  refuseIfPaused(context, authenticator);
  const timestamp = +context.clock.now();
  const totp = new TOTP({ secret });
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  if (drift === null) {
    await countWrongTry(context, employee, authenticator.wrongTries + 1);
    throw new CommittedRefusal(
      invalid({
        authenticatorCode: translatable('This code is wrong. If the next one fails too, check your phone’s clock.'),
      }),
    );
  }
  const step = totp.counter({ timestamp }) + drift;
  if (secret === authenticator.secret && step <= authenticator.lastStep)
    throw invalid({
      authenticatorCode: translatable('This code has been used. Wait for the app to show the next one.'),
    });
  await updateAuthenticator(context.db, employee.id, { ...NO_WRONG_TRIES, lastStep: step });
}

/**
 * Passes someone who has no authenticator app, and holds anyone else to its code or a recovery code. Recovery codes
 * are never paused, so a guesser can't lock their owner out.
 */
export async function passSecondStep(context: Context, employee: Employee, code: string | null) {
  const authenticator = await findAuthenticator(context.db, employee.id);
  if (!authenticator?.secret) return;
  if (!code) throw invalid({ authenticatorCode: translatable('Enter the code from your authenticator app.') });
  if (code.length === RECOVERY_CODE.length) await spendRecoveryCode(context.db, employee.id, code);
  else await acceptAppCode(context, employee, authenticator, { secret: authenticator.secret, code });
}
