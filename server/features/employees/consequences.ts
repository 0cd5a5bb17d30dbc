import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { sessions } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { employments } from '@/server/db/schema/employments';
import { roleGrants } from '@/server/db/schema/access';
import { messages } from '@/server/db/schema/messages';
import { approvalChains as chains, isPending, requests } from '@/server/db/schema/requests';
import { isStaff } from '@/server/services/access';
import type { Context } from '@/server/services/context';
import { idsOf } from '@/shared/collections';
import { conflict, invalid } from '@/shared/contract/api-error';
import { followLoginChanges } from './logins';
import { tellOfSensitiveChanges } from './notices';
import { STAFF_NEED_EMAIL } from './odd-details';
import { checkReportingLines } from './supervisors';

export async function keepOneAdministrator(db: Db) {
  // A locking read, so that two administrators can't remove each other at the same moment.
  const administrators = await db
    .select({ id: employees.id })
    .from(employees)
    .where(and(eq(employees.role, 'admin'), eq(employees.archived, false), isNotNull(employees.email)))
    .for('update');
  const staying = and(inArray(employments.employeeId, idsOf(administrators)), isNull(employments.separatedOn));
  if (!(await db.$count(employments, staying)))
    throw conflict('last_administrator', 'This is the last owner. Make someone else an owner first.');
}

export const namesApprover = (id: string) =>
  and(eq(chains.archived, false), or(eq(chains.tier1ApproverId, id), eq(chains.tier2ApproverId, id)));

export const awaitsApprover = (id: string) =>
  or(
    and(eq(requests.t1ApproverId, id), eq(requests.status, 'pending_t1')),
    and(eq(requests.t2ApproverId, id), isPending),
  );

/** The app shows Approvals only to an approver, so requests sent to anyone else would wait unseen. */
async function keepNamedApprover(db: Db, id: string) {
  if (await db.$count(chains, namesApprover(id)))
    throw invalid({ isApprover: 'An approval chain names them. Give it another approver first.' });
  if (await db.$count(requests, awaitsApprover(id)))
    throw invalid({ isApprover: 'Requests still wait for them. Have those decided or reassigned first.' });
}

/** Sessions were opened for the old role. */
async function endLostAccess(db: Db, before: Employee, after: Employee) {
  if (after.archived) await db.delete(sessions).where(eq(sessions.employeeId, after.id));
  else if (after.role !== before.role)
    await db.delete(sessions).where(and(eq(sessions.employeeId, after.id), eq(sessions.scope, 'admin')));
}

/** All that a change to an employee's own row brings with it. It undoes the change by throwing. */
export async function followEmployeeChange(
  context: Context,
  { before, after }: { before?: Employee; after?: Employee },
) {
  const { db } = context;
  if (after && after.supervisorId !== before?.supervisorId) await checkReportingLines(context, [after]);
  if (after) await followLoginChanges(context, [{ before, after }]);
  if (!before) return;
  if (before.role === 'admin') await keepOneAdministrator(db);
  if (!after) {
    // Messages have no foreign key, so they don't go with the row.
    await db.delete(messages).where(eq(messages.employeeId, before.id));
    return;
  }
  if (before.isApprover && !after.isApprover) await keepNamedApprover(db, after.id);
  if (before.email && !after.email && (await isStaff(db, after.id))) throw invalid({ email: STAFF_NEED_EMAIL });
  // An owner's earlier roles must not come back when they stop being one.
  if (before.role !== after.role) await db.delete(roleGrants).where(eq(roleGrants.employeeId, after.id));
  await endLostAccess(db, before, after);
  await tellOfSensitiveChanges(context, [{ before, after }]);
}
