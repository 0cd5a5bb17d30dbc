import { and, eq, ne } from 'drizzle-orm';
import { TOTP } from 'otpauth';
import type { Db } from '@/server/db/connection';
import { holdsARole } from '@/server/db/schema/access';
import { sessions } from '@/server/db/schema/accounts';
import { authenticators, recoveryCodes, signInRequirements } from '@/server/db/schema/authenticators';
import { type Employee, employeeName, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { about, findEmployee, nameOf } from '@/server/features/employees/lookup';
import type { AuditingContext } from '@/server/http/audit-people';
import { handle } from '@/server/http/handler';
import { type Context, today } from '@/server/services/context';
import { sendMail } from '@/server/services/mail-outbox';
import { authenticatorApi } from '@/shared/api/authenticators';
import { conflict, forbidden } from '@/shared/contract/api-error';
import {
  acceptAppCode,
  findAuthenticator,
  hasAuthenticator,
  isAuthenticatorRequired,
  NO_WRONG_TRIES,
  passSecondStep,
  removeAuthenticator,
  renewRecoveryCodes,
  updateAuthenticator,
} from './second-step';

const adminSessionsOf = (employeeId: string) => and(eq(sessions.employeeId, employeeId), eq(sessions.scope, 'admin'));

/** Its audit entry takes the place of the usual one, which would keep the code that was typed. */
async function lockOwnRecord({ db, actor, audit }: AuditingContext) {
  const employee = await findEmployee(db, actor.employeeId, { lock: true });
  audit({ ...about(employee), after: {}, seenWith: 'access' });
  return employee;
}

async function refuseUnlessSetUp(db: Db, employee: Employee) {
  if (!(await hasAuthenticator(db, employee.id)))
    throw conflict('no_authenticator', `${nameOf(employee)} has no authenticator app.`);
}

async function tell(context: Context, { email }: Employee, subject: string) {
  if (email)
    await sendMail(context, {
      to: email,
      subject,
      text: `${subject}. If you did not expect this, tell an owner at once.`,
    });
}

/** For a lost phone, which may be signed in too. The caller holds the employee's lock. */
export async function resetAuthenticator(db: Db, employee: Employee) {
  await refuseUnlessSetUp(db, employee);
  await removeAuthenticator(db, employee.id);
  await db.delete(sessions).where(adminSessionsOf(employee.id));
}

const ownHandlers = [
  handle(authenticatorApi.mine, async ({ db, actor: { employeeId } }) => ({
    setUpAt: (await findAuthenticator(db, employeeId))?.setUpAt ?? null,
    recoveryCodesLeft: await db.$count(recoveryCodes, eq(recoveryCodes.employeeId, employeeId)),
    required: await isAuthenticatorRequired(db),
  })),

  handle(authenticatorApi.begin, async (context) => {
    const employee = await lockOwnRecord(context);
    await passSecondStep(context, employee, context.input.authenticatorCode);
    const totp = new TOTP({ issuer: 'Tapat', label: employee.email ?? employee.employeeNo });
    const offer = { ...NO_WRONG_TRIES, offeredSecret: totp.secret.base32 };
    await context.db
      .insert(authenticators)
      .values({ ...offer, employeeId: employee.id })
      .onDuplicateKeyUpdate({ set: offer });
    return { secret: offer.offeredSecret, uri: totp.toString() };
  }),

  handle(authenticatorApi.confirm, async (context) => {
    const { db, clock, actor, input } = context;
    const employee = await lockOwnRecord(context);
    const authenticator = await findAuthenticator(db, employee.id);
    const secret = authenticator?.offeredSecret;
    if (!secret) throw conflict('no_set_up', 'This set-up has ended. Start it again.');
    await acceptAppCode(context, employee, authenticator, { secret, code: input.authenticatorCode });
    await updateAuthenticator(db, employee.id, { secret, offeredSecret: null, setUpAt: clock.now() });
    // Their other sessions never passed this app.
    await db.delete(sessions).where(and(adminSessionsOf(employee.id), ne(sessions.tokenHash, actor.tokenHash)));
    await tell(context, employee, 'An authenticator app was set up for your Tapat sign-in');
    return { recoveryCodes: await renewRecoveryCodes(db, employee.id) };
  }),

  handle(authenticatorApi.renewRecoveryCodes, async (context) => {
    const employee = await lockOwnRecord(context);
    await refuseUnlessSetUp(context.db, employee);
    await passSecondStep(context, employee, context.input.authenticatorCode);
    return { recoveryCodes: await renewRecoveryCodes(context.db, employee.id) };
  }),

  handle(authenticatorApi.turnOff, async (context) => {
    const employee = await lockOwnRecord(context);
    if (await isAuthenticatorRequired(context.db))
      throw conflict('still_required', 'An owner requires it of all staff, so it can’t be turned off.');
    await refuseUnlessSetUp(context.db, employee);
    await passSecondStep(context, employee, context.input.authenticatorCode);
    await removeAuthenticator(context.db, employee.id);
    await tell(context, employee, 'The authenticator app for your Tapat sign-in was turned off');
  }),
];

const ownersHandlers = [
  handle(authenticatorApi.ofStaff, (context) =>
    context.db
      .select({ id: employees.id, name: employeeName, setUpAt: authenticators.setUpAt })
      .from(employees)
      .leftJoin(authenticators, eq(authenticators.employeeId, employees.id))
      .where(and(holdsARole, isActiveOn(today(context))))
      .orderBy(employees.lastName, employees.firstName),
  ),

  handle(authenticatorApi.require, async ({ db, actor, input: { required }, audit }) => {
    if (required && !(await hasAuthenticator(db, actor.employeeId)))
      throw conflict('no_authenticator', 'Set up your own authenticator app first.');
    audit({ before: { required: await isAuthenticatorRequired(db) }, after: { required } });
    if (required) await db.insert(signInRequirements).ignore().values({ requirement: 'authenticator' });
    else await db.delete(signInRequirements).where(eq(signInRequirements.requirement, 'authenticator'));
  }),

  handle(authenticatorApi.reset, async (context) => {
    const { db, actor, input } = context;
    if (input.id === actor.employeeId) throw forbidden('Your own is changed with its code or a recovery code.');
    const employee = await findEmployee(db, input.id, { lock: true });
    await resetAuthenticator(db, employee);
    await tell(context, employee, 'An owner reset the authenticator app for your Tapat sign-in');
    context.audit(about(employee));
  }),
];

export const authenticatorHandlers = [...ownHandlers, ...ownersHandlers];
