import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { oneTimeCodes, sessions } from '@/server/db/schema/accounts';
import { type Employee, employees } from '@/server/db/schema/employees';
import { type Context, today } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { conflict } from '@/shared/contract/api-error';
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

async function endLostAccess(db: Db, before: Employee, after: Employee) {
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
  if (before?.role === 'admin') await keepOneAdministrator(context.db);
  if (!before || !after) return;
  await endLostAccess(context.db, before, after);
  await markPayChanged(context, before, after);
  await tellOfSensitiveChanges(context, [{ before, after }]);
}
