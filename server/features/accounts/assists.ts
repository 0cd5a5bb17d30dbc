import { and, eq } from 'drizzle-orm';
import { newId } from '@/server/db/columns';
import { brokenUniqueKey } from '@/server/db/errors';
import { signInAssists } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { callerAsHelper } from '@/server/features/employees/assists';
import { followEmployeeChange } from '@/server/features/employees/consequences';
import { about, findEmployee } from '@/server/features/employees/lookup';
import { reviseEmployees } from '@/server/features/employees/revise';
import { handle } from '@/server/http/handler';
import { isStaff } from '@/server/services/access';
import type { Context } from '@/server/services/context';
import { authApi } from '@/shared/api/auth';
import { signInAssistApi } from '@/shared/api/sign-in-assists';
import { conflict, forbidden, invalid } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { issueCode } from './codes';
import { countWaiting, waitsForOwner } from './waiting-assists';

/** An address that someone else has is refused on `field`. */
export const storeEmail = ({ db }: Context, id: string, email: string | null, field: string) =>
  reviseEmployees(db, [id], { email }).catch((error: unknown) => {
    throw brokenUniqueKey(error) ? invalid({ [field]: translatable('Another employee has this address.') }) : error;
  });

/** The caller holds the employee's lock. */
export async function changeEmailFor(context: Context, employee: Employee, email: string | null) {
  await storeEmail(context, employee.id, email, 'email');
  await followEmployeeChange(context, { before: employee, after: { ...employee, email } });
}

/** Gives the assist's id, or null for an owner. */
async function noteIssuer(context: Context, employeeId: string) {
  const helper = (await callerAsHelper(context, [employeeId]))(employeeId);
  if (!helper) return null;
  const id = newId();
  await context.db.insert(signInAssists).values({ ...helper, id, employeeId, madeAt: context.clock.now() });
  return id;
}

export const assistHandlers = [
  handle(signInAssistApi.loginOf, async (context) => {
    const { db, input } = context;
    return {
      ...(await findEmployee(db, input.id)),
      isStaff: await isStaff(db, input.id),
      waiting: (await countWaiting(db, and(eq(employees.id, input.id), waitsForOwner(context)))) > 0,
    };
  }),

  handle(signInAssistApi.setEmail, async (context) => {
    const { id, email } = context.input;
    const employee = await findEmployee(context.db, id, { lock: true });
    await changeEmailFor(context, employee, email);
    context.audit({ ...about(employee), before: { email: employee.email }, after: { email } });
  }),

  handle(authApi.issueCode, async (context) => {
    const employee = await findEmployee(context.db, context.input.id);
    if (await isStaff(context.db, employee.id))
      throw forbidden('They hold a role, so their code goes only to their own e-mail.');
    if (employee.archived)
      throw conflict('deactivated', 'A deactivated employee can’t sign in. Reactivate them first.');
    context.audit(about(employee));
    const assistId = await noteIssuer(context, employee.id);
    return {
      code: await issueCode(context, { employeeId: employee.id, purpose: 'issued_by_hr', assistId }),
      login: employee.email ?? employee.employeeNo,
    };
  }),
];
