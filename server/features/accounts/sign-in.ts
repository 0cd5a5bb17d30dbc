import { setTimeout as pause } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { devices, sessions } from '@/server/db/schema/accounts';
import type { Employee } from '@/server/db/schema/employees';
import { about, findEmployee, isGoneBy } from '@/server/features/employees/lookup';
import { handle, handleInSteps, type Work } from '@/server/http/handler';
import { isStaff } from '@/server/services/access';
import { type Context, today } from '@/server/services/context';
import { sendCodeMail } from '@/server/services/mail-outbox';
import { authApi, CODE_DIGITS, CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { conflict, forbidden } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { acceptCode, findByLogin, hasTooManyCodes, issueCode, type OneTimeCode, wrongCode } from './codes';
import { activeDevicesOf, signInOnDevice } from './devices';
import { startSession } from './sessions';

/** A known address takes more work than an unknown one, so both answers wait this long. */
const EVEN_ANSWER_MS = 150;

async function acceptSignInCode(
  context: Context & { input: { email: string; code: string } },
  { spend }: { spend: boolean },
) {
  const { email, code } = context.input;
  const employee = await findByLogin(context.db, email);
  if (!employee) throw wrongCode();
  return acceptCode(context, { employeeId: employee.id, code, purposes: ['sign_in', 'issued_by_hr'], spend });
}

const handleCodeTry = <R extends Route>(route: R, work: Work<R>) =>
  handleInSteps(route, async (_request, commit) => {
    const evenTime = pause(EVEN_ANSWER_MS);
    try {
      return await commit(work);
    } catch (refusal) {
      await evenTime;
      throw refusal;
    }
  });

async function mailCode(context: Context, login: string) {
  const employee = await findByLogin(context.db, login);
  if (!employee?.email) return;
  await findEmployee(context.db, employee.id, { lock: true });
  if (await hasTooManyCodes(context, employee.id, 'sign_in')) return;
  const code = await issueCode(context, { employeeId: employee.id, purpose: 'sign_in' });
  const whyLong =
    code.length > CODE_DIGITS.usual ? ' It is longer than usual because wrong codes were tried lately.' : '';
  const text = `Your sign-in code is ${code}. It lasts ${CODE_LIFETIME_MIN} minutes.${whyLong}\n\nShare it with nobody. If you didn’t ask for it, ignore this message.`;
  await sendCodeMail(context, { to: employee.email, subject: 'Your Tapat sign-in code', text });
}

const opensAdminArea = async (context: Context, employee: Employee, code: OneTimeCode) =>
  code.purpose === 'sign_in' &&
  (await isStaff(context.db, employee.id)) &&
  !(await isGoneBy(context.db, employee.id, today(context)));

export const signInHandlers = [
  handleInSteps(authApi.requestCode, async ({ input }, commit) => {
    const [answer] = await Promise.all([commit((context) => mailCode(context, input.email)), pause(EVEN_ANSWER_MS)]);
    return answer;
  }),

  handleCodeTry(authApi.checkCode, async (context) => {
    const { employee, code } = await acceptSignInCode(context, { spend: false });
    return { opensAdminArea: await opensAdminArea(context, employee, code) };
  }),

  handleCodeTry(authApi.verify, async (context) => {
    const { employee } = await acceptSignInCode(context, { spend: true });
    return signInOnDevice(context, employee, context.input);
  }),

  handleCodeTry(authApi.verifyAdmin, async (context) => {
    const { employee, code } = await acceptSignInCode(context, { spend: true });
    if (!(await opensAdminArea(context, employee, code)))
      throw forbidden('Only administrators can open the admin area.');
    return startSession(context, employee, null);
  }),

  handle(authApi.openEmployeeSide, async (context) => {
    const employee = await findEmployee(context.db, context.actor.employeeId, { lock: true });
    context.audit(about(employee));
    return signInOnDevice(context, employee, context.input);
  }),

  handleCodeTry(authApi.askForRelease, async (context) => {
    const { employee } = await acceptSignInCode(context, { spend: false });
    await context.db.update(devices).set({ releaseAskedAt: context.clock.now() }).where(activeDevicesOf(employee.id));
  }),

  handle(authApi.signOut, async ({ db, actor }) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, actor.tokenHash));
  }),

  handle(authApi.issueCode, async (context) => {
    const employee = await findEmployee(context.db, context.input.id);
    if (await isStaff(context.db, employee.id))
      throw forbidden('An administrator’s code goes only to their own e-mail.');
    if (employee.archived)
      throw conflict('deactivated', 'A deactivated employee can’t sign in. Reactivate them first.');
    context.audit(about(employee));
    return {
      code: await issueCode(context, { employeeId: employee.id, purpose: 'issued_by_hr' }),
      login: employee.email ?? employee.employeeNo,
    };
  }),
];
