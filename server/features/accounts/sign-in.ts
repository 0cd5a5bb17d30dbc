import { eq } from 'drizzle-orm';
import { devices, sessions } from '@/server/db/schema/accounts';
import type { Employee } from '@/server/db/schema/employees';
import { about, findEmployee, hasLeft } from '@/server/features/employees/lookup';
import { handle } from '@/server/http/handler';
import { atomically, type Context, today } from '@/server/services/context';
import { sendMail } from '@/server/services/mail-outbox';
import { authApi, CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { forbidden } from '@/shared/contract/api-error';
import { findByLogin, hasTooManyCodes, issueCode, type OneTimeCode, withCode, wrongCode } from './codes';
import { activeDevicesOf, signInOnDevice } from './devices';
import { startSession } from './sessions';

async function withSignInCode<Result>(
  request: Context & { input: { email: string; code: string } },
  { spend }: { spend: boolean },
  work: (context: Context, employee: Employee, code: OneTimeCode) => Promise<Result>,
) {
  const employee = await findByLogin(request.db, request.input.email);
  if (!employee) throw wrongCode();
  return withCode(
    request,
    { employeeId: employee.id, code: request.input.code, purposes: ['sign_in', 'issued_by_hr'], spend },
    work,
  );
}

const opensAdminArea = (context: Context, employee: Employee, code: OneTimeCode) =>
  employee.role === 'admin' && code.purpose === 'sign_in' && !hasLeft(employee, today(context));

export const signInHandlers = [
  handle(authApi.requestCode, (request) =>
    atomically(request, async (context) => {
      const employee = await findByLogin(context.db, context.input.email);
      if (!employee?.email || (await hasTooManyCodes(context, employee.id))) return;
      const code = await issueCode(context, { employeeId: employee.id, purpose: 'sign_in' });
      await sendMail(context, {
        to: employee.email,
        subject: 'Your Tapat sign-in code',
        text: `Your sign-in code is ${code}. It lasts ${CODE_LIFETIME_MIN} minutes.\n\nShare it with nobody. If you didn’t ask for it, ignore this message.`,
      });
    }),
  ),

  handle(authApi.checkCode, (request) =>
    withSignInCode(request, { spend: false }, async (...found) => ({ opensAdminArea: opensAdminArea(...found) })),
  ),

  handle(authApi.verify, (request) =>
    withSignInCode(request, { spend: true }, (context, employee) => signInOnDevice(context, employee, request.input)),
  ),

  handle(authApi.verifyAdmin, (request) =>
    withSignInCode(request, { spend: true }, (context, employee, code) => {
      if (!opensAdminArea(context, employee, code)) throw forbidden('Only administrators can open the admin area.');
      return startSession(context, employee, null);
    }),
  ),

  handle(authApi.openEmployeeSide, async (context) => {
    const employee = await findEmployee(context.db, context.actor.employeeId, { lock: true });
    context.audit(about(employee));
    return signInOnDevice(context, employee, context.input);
  }),

  handle(authApi.askForRelease, (request) =>
    withSignInCode(request, { spend: false }, async ({ db, clock }, employee) => {
      await db.update(devices).set({ releaseAskedAt: clock.now() }).where(activeDevicesOf(employee.id));
    }),
  ),

  handle(authApi.signOut, async ({ db, actor }) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, actor.tokenHash));
  }),

  handle(authApi.issueCode, async (context) => {
    const employee = await findEmployee(context.db, context.input.id);
    if (employee.role === 'admin') throw forbidden('An administrator’s code goes only to their own e-mail.');
    context.audit(about(employee));
    return {
      code: await issueCode(context, { employeeId: employee.id, purpose: 'issued_by_hr' }),
      login: employee.email ?? employee.employeeNo,
    };
  }),
];
