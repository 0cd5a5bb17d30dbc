import { and, eq, like } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { signInAssists } from '@/server/db/schema/accounts';
import { employees } from '@/server/db/schema/employees';
import { startFirstEmployments } from '@/server/features/employees/hire';
import { about, findEmployee, isGoneBy } from '@/server/features/employees/lookup';
import { reviseEmployees } from '@/server/features/employees/revise';
import { writeAuditEntry } from '@/server/services/audit';
import { atomically, type Context, today } from '@/server/services/context';
import { invalid } from '@/shared/contract/api-error';
import { resetAuthenticator } from './authenticators';
import { findByLogin, issueCode } from './codes';

type OperatorContext = Pick<Context, 'db' | 'clock'>;

async function freeAdminNumber({ db }: OperatorContext) {
  const taken = await db
    .select({ number: employees.employeeNo })
    .from(employees)
    .where(like(employees.employeeNo, 'ADMIN-%'));
  return `ADMIN-${Math.max(0, ...taken.map(({ number }) => Number(number.split('-')[1]) || 0)) + 1}`;
}

export const appointAdministrator = (
  outer: OperatorContext,
  person: { email: string; firstName: string; lastName: string },
) =>
  atomically(outer, async (context) => {
    const { db } = context;
    const [existing] = await db.select({ id: employees.id }).from(employees).where(eq(employees.email, person.email));
    const id = existing?.id ?? newId();
    if (existing) await reviseEmployees(db, [id], { role: 'admin', archived: false });
    else {
      await db.insert(employees).values({ ...person, id, role: 'admin', employeeNo: await freeAdminNumber(context) });
      await startFirstEmployments(db, [{ id, hiredOn: today(context) }]);
    }
    // The operator has just vouched for this address.
    await db
      .update(signInAssists)
      .set({ clearance: 'roles' })
      .where(and(eq(signInAssists.employeeId, id), eq(signInAssists.email, person.email)));
    const admin = await findEmployee(db, id);
    if (await isGoneBy(db, id, today(context)))
      throw invalid({
        email: 'This person has left the company, so the admin area would not open for them. Use another address.',
      });
    await writeAuditEntry(context, {
      ...about(admin),
      actorId: null,
      action: 'Appoint administrator on the server',
      after: { role: 'admin' },
    });
    return admin;
  });

/** Locks the person whom a command names, and logs what it does to them. */
async function lockAndLog(context: OperatorContext, login: string, action: string) {
  const found = await findByLogin(context.db, login.trim());
  if (!found) throw invalid({ email: 'Nobody who can sign in has this address.' });
  const employee = await findEmployee(context.db, found.id, { lock: true });
  await writeAuditEntry(context, { ...about(employee), actorId: null, action });
  return employee;
}

export const issueCodeFromCommandLine = (outer: OperatorContext, login: string) =>
  atomically(outer, async (context) => {
    const employee = await lockAndLog(context, login, 'Issue a sign-in code on the server');
    return issueCode(context, { employeeId: employee.id, purpose: 'sign_in' });
  });

export const resetAuthenticatorFromCommandLine = (outer: OperatorContext, login: string) =>
  atomically(outer, async (context) =>
    resetAuthenticator(context.db, await lockAndLog(context, login, 'Reset an authenticator app on the server')),
  );
