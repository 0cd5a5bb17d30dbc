import { randomInt } from 'node:crypto';
import { and, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { keyedHash } from '@/server/db/data-key';
import { oneTimeCodes } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { findEmployee } from '@/server/features/employees/lookup';
import { atomically, type Context } from '@/server/services/context';
import { CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { MINUTE_MS } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';

export type OneTimeCode = typeof oneTimeCodes.$inferSelect;

const MOST_TRIES = 5;
const MOST_LIVE_CODES = 5;

export const wrongCode = () => invalid({ code: 'This code is wrong or has expired. Check it, or ask for a new one.' });

const hashOf = (employeeId: string, code: string) => keyedHash(`${employeeId} ${code}`);
const unexpired = (employeeId: string, now: Date) =>
  and(eq(oneTimeCodes.employeeId, employeeId), gt(oneTimeCodes.expiresAt, now));

/** A login is an e-mail address or, in its place, an employee number. */
export async function findByLogin(db: Db, login: string): Promise<Employee | undefined> {
  const isLogin = login.includes('@') ? eq(employees.email, login.toLowerCase()) : eq(employees.employeeNo, login);
  const [employee] = await db
    .select()
    .from(employees)
    .where(and(isLogin, eq(employees.archived, false)));
  return employee;
}

/** Caps the mail that one person can be sent. Their earlier codes still work, so the cap locks nobody out. */
export const hasTooManyCodes = async ({ db, clock }: Context, employeeId: string) =>
  (await db.$count(oneTimeCodes, unexpired(employeeId, clock.now()))) >= MOST_LIVE_CODES;

export async function issueCode(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  issued: Pick<typeof oneTimeCodes.$inferInsert, 'employeeId' | 'purpose' | 'newEmail'>,
) {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const expiresAt = new Date(+clock.now() + CODE_LIFETIME_MIN * MINUTE_MS);
  await db.insert(oneTimeCodes).values({ ...issued, codeHash: hashOf(issued.employeeId, code), expiresAt });
  return code;
}

interface Attempt {
  employeeId: string;
  code: string;
  purposes: OneTimeCode['purpose'][];
  /** Whether success uses the code up. */
  spend: boolean;
}

/** Runs `work`, with the employee locked, if the code is right. If `work` refuses, the code stays good. */
export async function withCode<Result>(
  outer: Context,
  attempt: Attempt,
  work: (context: Context, employee: Employee, code: OneTimeCode) => Promise<Result>,
) {
  const { employeeId, purposes } = attempt;
  const outcome = await atomically(outer, async (context) => {
    const { db, clock } = context;
    const employee = await findEmployee(db, employeeId, { lock: true });
    const live = and(
      unexpired(employeeId, clock.now()),
      inArray(oneTimeCodes.purpose, purposes),
      lt(oneTimeCodes.wrongTries, MOST_TRIES),
    );
    const [match] = await db
      .select()
      .from(oneTimeCodes)
      .where(and(live, eq(oneTimeCodes.codeHash, hashOf(employeeId, attempt.code))));
    // A wrong try has to be committed, so it is refused outside the transaction.
    if (!match)
      return void (await db
        .update(oneTimeCodes)
        .set({ wrongTries: sql`${oneTimeCodes.wrongTries} + 1` })
        .where(live));
    if (attempt.spend) await db.delete(oneTimeCodes).where(eq(oneTimeCodes.id, match.id));
    return { result: await work(context, employee, match) };
  });
  if (!outcome) throw wrongCode();
  return outcome.result;
}
