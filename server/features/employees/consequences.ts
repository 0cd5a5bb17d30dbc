import { and, eq, isNotNull, isNull, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { oneTimeCodes, sessions } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { messages } from '@/server/db/schema/messages';
import { approvalChains as chains, isPending, requests } from '@/server/db/schema/requests';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { conflict, invalid } from '@/shared/contract/api-error';
import { tellOfSensitiveChanges } from './notices';

const UNDATED_PAY_FIELDS = ['payGroupId', 'daysPerYear', 'minimumWageEarner', 'overtimeExempt', 'punchExempt'] as const;

async function keepOneAdministrator(db: Db) {
  // A locking read, so that two administrators can't remove each other at the same moment.
  const remaining = await db
    .select({ id: employees.id })
    .from(employees)
    .where(
      and(
        eq(employees.role, 'admin'),
        eq(employees.archived, false),
        isNull(employees.separatedOn),
        isNotNull(employees.email),
      ),
    )
    .for('update');
  if (!remaining.length)
    throw conflict(
      'last_administrator',
      'This is the last administrator. Appoint another, with an e-mail address, first.',
    );
}

/** The app shows Approvals only to an approver, so requests sent to anyone else would wait unseen. */
async function keepNamedApprover(db: Db, id: string) {
  const inChain = and(eq(chains.archived, false), or(eq(chains.tier1ApproverId, id), eq(chains.tier2ApproverId, id)));
  if (await db.$count(chains, inChain))
    throw invalid({ isApprover: 'An approval chain names them. Give it another approver first.' });
  const awaitsThem = or(
    and(eq(requests.t1ApproverId, id), eq(requests.status, 'pending_t1')),
    and(eq(requests.t2ApproverId, id), isPending),
  );
  if (await db.$count(requests, awaitsThem))
    throw invalid({ isApprover: 'Requests still wait for them. Have those decided or reassigned first.' });
}

/** An archived group opens no periods. */
export async function refuseArchivedPayGroup(db: Db, id: string) {
  const { name, archived } = await findPayGroup(db, id);
  if (archived) throw invalid({ payGroupId: `${name} is archived, and pays nobody. Choose another, or restore it.` });
}

/** Codes went to the old address, and sessions were opened for the old role. */
export async function endLostAccess(db: Db, before: Employee, after: Employee) {
  if (after.email !== before.email) await db.delete(oneTimeCodes).where(eq(oneTimeCodes.employeeId, after.id));
  if (after.archived) await db.delete(sessions).where(eq(sessions.employeeId, after.id));
  else if (after.role !== before.role)
    await db.delete(sessions).where(and(eq(sessions.employeeId, after.id), eq(sessions.scope, 'admin')));
}

async function markPayChanged(context: Context, before: Employee, after: Employee) {
  const changed = (field: keyof Employee) => before[field] !== after[field];
  const dates = (['hiredOn', 'separatedOn'] as const).filter(changed).flatMap((field) => [before[field], after[field]]);
  if (UNDATED_PAY_FIELDS.some(changed)) dates.push(today(context));
  const [earliest] = dates.filter((date) => date !== null).sort();
  if (earliest) await markFactsChanged(context.db, [after.id], earliest);
}

/** All that a change to an employee's own row brings with it. It undoes the change by throwing. */
export async function followEmployeeChange(
  context: Context,
  { before, after }: { before?: Employee; after?: Employee },
) {
  const { db } = context;
  const joinsGroup = after?.payGroupId !== before?.payGroupId || (before?.separatedOn && !after?.separatedOn);
  if (after?.payGroupId && joinsGroup) await refuseArchivedPayGroup(db, after.payGroupId);
  if (!before) return;
  if (before.role === 'admin') await keepOneAdministrator(db);
  if (!after) {
    // Messages have no foreign key, so they don't go with the row.
    await db.delete(messages).where(eq(messages.employeeId, before.id));
    return;
  }
  if (before.isApprover && !after.isApprover) await keepNamedApprover(db, after.id);
  await endLostAccess(db, before, after);
  await markPayChanged(context, before, after);
  await tellOfSensitiveChanges(context, [{ before, after }]);
}
