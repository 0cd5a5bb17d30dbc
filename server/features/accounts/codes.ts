import { randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, type SQL, sql } from 'drizzle-orm';
import { total } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { keyedHash } from '@/server/db/data-key';
import { oneTimeCodes } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { findEmployee } from '@/server/features/employees/lookup';
import { CommittedRefusal } from '@/server/http/handler';
import { isStaff } from '@/server/services/access';
import type { Context } from '@/server/services/context';
import { CODE_DIGITS, CODE_LIFETIME_MIN, MOST_LIVE_CODES } from '@/shared/api/auth';
import { DAY_MS, MINUTE_MS } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';

export type OneTimeCode = typeof oneTimeCodes.$inferSelect;
type CodeContext = Pick<Context, 'db' | 'clock'>;

const LIFETIME_MS = CODE_LIFETIME_MIN * MINUTE_MS;

/**
 * Refusing a much-guessed address would let a stranger lock its owner out. So guessing closes nothing: it makes the
 * next codes too long to guess, first for that person and then, if it is spread over many, for the whole company.
 * A try counts once for each code that it could have hit.
 */
export const MOST_TRIES = { code: 5, person: 15, company: 1000 };
export const TRIES_REMEMBERED_MS = 30 * DAY_MS;

export const wrongCode = () =>
  invalid({ code: translatable('This code is wrong or has expired. Check it, or ask for a new one.') });

export const randomDigits = (length: number) => Array.from({ length }, () => randomInt(10)).join('');

const hashOf = (employeeId: string, code: string) => keyedHash(`${employeeId} ${code}`);

async function wrongTries({ db, clock }: CodeContext, whose?: SQL) {
  const since = new Date(+clock.now() - TRIES_REMEMBERED_MS);
  const [sum] = await db
    .select({ tries: total(oneTimeCodes.wrongTries) })
    .from(oneTimeCodes)
    .where(and(whose, gt(oneTimeCodes.wrongTries, 0), gt(oneTimeCodes.expiresAt, since)));
  return sum?.tries ?? 0;
}

const isCompanyGuessedAt = async (context: CodeContext) => (await wrongTries(context)) >= MOST_TRIES.company;

const usableBy = async (context: CodeContext, employeeId: string, purposes: OneTimeCode['purpose'][]) =>
  and(
    eq(oneTimeCodes.employeeId, employeeId),
    inArray(oneTimeCodes.purpose, purposes),
    gt(oneTimeCodes.expiresAt, context.clock.now()),
    eq(oneTimeCodes.spent, false),
    (await isCompanyGuessedAt(context))
      ? eq(oneTimeCodes.digits, CODE_DIGITS.long)
      : lt(oneTimeCodes.wrongTries, MOST_TRIES.code),
  );

/** Wrong tries just before a right one were typing mistakes. Their codes end, so that none gets more than its tries. */
const forgiveTypos = ({ db, clock }: CodeContext, employeeId: string) =>
  db
    .delete(oneTimeCodes)
    .where(
      and(
        eq(oneTimeCodes.employeeId, employeeId),
        gt(oneTimeCodes.wrongTries, 0),
        gt(oneTimeCodes.expiresAt, clock.now()),
      ),
    );

/** Whoever sets the address gets the next code, so this would turn a mobile token into an admin one. */
async function refuseIfStaff(db: Db, employeeId: string, field: 'email' | 'code') {
  if (await isStaff(db, employeeId))
    throw invalid({ [field]: translatable('You hold a role, so an owner changes your address, in the admin area.') });
}

/** A login is an e-mail address or, in its place, an employee number. */
export async function findByLogin(db: Db, login: string): Promise<Employee | undefined> {
  const isLogin = login.includes('@') ? eq(employees.email, login.toLowerCase()) : eq(employees.employeeNo, login);
  const [employee] = await db
    .select()
    .from(employees)
    .where(and(isLogin, eq(employees.archived, false)));
  return employee;
}

/** Caps the mail that one person can be sent, but only while they hold a working code with half of its life left. */
export async function hasTooManyCodes(context: CodeContext, employeeId: string, purpose: OneTimeCode['purpose']) {
  const usable = await context.db
    .select({ expiresAt: oneTimeCodes.expiresAt })
    .from(oneTimeCodes)
    .where(await usableBy(context, employeeId, [purpose]));
  return (
    usable.length >= MOST_LIVE_CODES &&
    usable.some(({ expiresAt }) => +expiresAt - +context.clock.now() > LIFETIME_MS / 2)
  );
}

export async function issueCode(
  context: CodeContext,
  issued: Pick<typeof oneTimeCodes.$inferInsert, 'employeeId' | 'purpose' | 'newEmail' | 'assistId'>,
) {
  if (issued.newEmail) await refuseIfStaff(context.db, issued.employeeId, 'email');
  const guessedAt =
    (await wrongTries(context, eq(oneTimeCodes.employeeId, issued.employeeId))) >= MOST_TRIES.person ||
    (await isCompanyGuessedAt(context));
  const digits = guessedAt ? CODE_DIGITS.long : CODE_DIGITS.usual;
  const code = randomDigits(digits);
  const expiresAt = new Date(+context.clock.now() + LIFETIME_MS);
  await context.db
    .insert(oneTimeCodes)
    .values({ ...issued, digits, codeHash: hashOf(issued.employeeId, code), expiresAt });
  return guessedAt ? code.replace(/\d{4}(?!$)/g, '$& ') : code;
}

interface Attempt {
  employeeId: string;
  code: string;
  purposes: OneTimeCode['purpose'][];
}

/** Gives the employee, locked, if the code is right. The code stays good until it is spent. */
export async function acceptCode(context: Context, { employeeId, code, purposes }: Attempt) {
  const { db } = context;
  const employee = await findEmployee(db, employeeId, { lock: true });
  const usable = and(await usableBy(context, employeeId, purposes), eq(oneTimeCodes.digits, code.length));
  const [match] = await db
    .select()
    .from(oneTimeCodes)
    .where(and(usable, eq(oneTimeCodes.codeHash, hashOf(employeeId, code))));
  if (!match) {
    if (code.length === CODE_DIGITS.usual)
      await db
        .update(oneTimeCodes)
        .set({ wrongTries: sql`${oneTimeCodes.wrongTries} + 1` })
        .where(usable);
    throw new CommittedRefusal(wrongCode());
  }
  if (match.newEmail) await refuseIfStaff(db, employeeId, 'code');
  return { employee, code: match };
}

/** If the write is then refused, the code stays good. */
export async function spendCode(context: CodeContext, { id, employeeId, digits }: OneTimeCode) {
  if (digits === CODE_DIGITS.usual) await forgiveTypos(context, employeeId);
  await context.db.update(oneTimeCodes).set({ spent: true, newEmail: null }).where(eq(oneTimeCodes.id, id));
}
