import { setTimeout as pause } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { sessions } from '@/server/db/schema/accounts';
import type { Employee } from '@/server/db/schema/employees';
import { findAddressAssist } from '@/server/features/employees/assists';
import { about, findEmployee, isGoneBy } from '@/server/features/employees/lookup';
import { handle, handleInSteps, type RequestContext, type Work } from '@/server/http/handler';
import { isStaff } from '@/server/services/access';
import { type Context, today } from '@/server/services/context';
import { sendCodeMail } from '@/server/services/mail-outbox';
import { authApi, CODE_DIGITS, CODE_LIFETIME_MIN } from '@/shared/api/auth';
import { isClearedFor } from '@/shared/clearance';
import { forbidden } from '@/shared/contract/api-error';
import type { Route } from '@/shared/contract/route';
import { inLanguage, t, translatable } from '@/shared/translate';
import { acceptCode, findByLogin, hasTooManyCodes, issueCode, type OneTimeCode, spendCode, wrongCode } from './codes';
import { signInOnDevice } from './device-limit';
import { askForRelease } from './devices';
import { acceptReviewerCode, isReviewer, signInReviewer } from './reviewers';
import { hasAuthenticator, mustSetUpAuthenticator, passSecondStep } from './second-step';
import { startSession } from './sessions';

/** A known address takes more work than an unknown one, so both answers wait this long. */
const EVEN_ANSWER_MS = 150;

async function acceptSignInCode(context: Context & { input: { email: string; code: string } }) {
  const { email, code } = context.input;
  const employee = await findByLogin(context.db, email);
  if (!employee) throw wrongCode();
  return acceptCode(context, { employeeId: employee.id, code, purposes: ['sign_in', 'issued_by_hr'] });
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

function wordCodeMail(code: string) {
  const sentences = [
    t('Your sign-in code is {{code}}. It lasts {{minutes}} minutes.', { code, minutes: CODE_LIFETIME_MIN }),
    code.length > CODE_DIGITS.usual && t('It is longer than usual because wrong codes were tried lately.'),
  ];
  const warning = t('Share it with nobody. If you didn’t ask for it, ignore this message.');
  return { subject: t('Your Tapat sign-in code'), text: `${sentences.filter(Boolean).join(' ')}\n\n${warning}` };
}

async function mailCode(context: Context & Pick<RequestContext, 'language'>, login: string) {
  const found = await findByLogin(context.db, login);
  // Read again under the lock, so that no code goes to an address that has just been replaced.
  const employee = found && (await findEmployee(context.db, found.id, { lock: true }));
  if (!employee?.email || (await hasTooManyCodes(context, employee.id, 'sign_in'))) return;
  const assist = await findAddressAssist(context.db, employee);
  const code = await issueCode(context, { employeeId: employee.id, purpose: 'sign_in', assistId: assist?.id });
  await sendCodeMail(context, { to: employee.email, ...inLanguage(context.language, () => wordCodeMail(code)) });
}

/** Undefined if this code opens the admin area. */
async function whyAdminAreaIsClosed(context: Context, employee: Employee, code: OneTimeCode) {
  const { db } = context;
  const holdsRole = (await isStaff(db, employee.id)) && !(await isGoneBy(db, employee.id, today(context)));
  if (code.purpose !== 'sign_in' || !holdsRole)
    return translatable('Only someone who holds a role can open the admin area.');
  if (code.assistId && !isClearedFor('roles', await findAddressAssist(db, employee)))
    return translatable(
      'A colleague entered your e-mail address, so the admin area opens once an owner has confirmed it.',
    );
  return undefined;
}

export const signInHandlers = [
  handleInSteps(authApi.requestCode, async ({ input }, commit) => {
    const [answer] = await Promise.all([commit((context) => mailCode(context, input.email)), pause(EVEN_ANSWER_MS)]);
    return answer;
  }),

  handleCodeTry(authApi.checkCode, async (context) => {
    if (isReviewer(context.input.email)) {
      await acceptReviewerCode(context, context.input.code);
      return { opensAdminArea: false, needsAuthenticatorCode: false };
    }
    const { employee, code } = await acceptSignInCode(context);
    const opensAdminArea = !(await whyAdminAreaIsClosed(context, employee, code));
    return {
      opensAdminArea,
      needsAuthenticatorCode: opensAdminArea && (await hasAuthenticator(context.db, employee.id)),
    };
  }),

  handleCodeTry(authApi.verify, async (context) => {
    if (isReviewer(context.input.email)) return signInReviewer(context, context.input);
    const { employee, code } = await acceptSignInCode(context);
    await spendCode(context, code);
    return signInOnDevice(context, employee, context.input, code.assistId);
  }),

  handleCodeTry(authApi.verifyAdmin, async (context) => {
    const { employee, code } = await acceptSignInCode(context);
    const refusal = await whyAdminAreaIsClosed(context, employee, code);
    if (refusal) throw forbidden(refusal);
    // A wrong second step is committed, to be counted, so the mailed code is spent only after it.
    await passSecondStep(context, employee, context.input.authenticatorCode);
    await spendCode(context, code);
    return {
      ...(await startSession(context, employee, null)),
      mustSetUpAuthenticator: await mustSetUpAuthenticator(context.db, employee.id),
    };
  }),

  handle(authApi.openEmployeeSide, async (context) => {
    const employee = await findEmployee(context.db, context.actor.employeeId, { lock: true });
    context.audit(about(employee));
    return signInOnDevice(context, employee, context.input);
  }),

  handleCodeTry(authApi.askForRelease, async (context) => {
    const { employee } = await acceptSignInCode(context);
    await askForRelease(context, employee.id);
  }),

  handle(authApi.signOut, async ({ db, actor }) => {
    await db.delete(sessions).where(eq(sessions.tokenHash, actor.tokenHash));
  }),
];
