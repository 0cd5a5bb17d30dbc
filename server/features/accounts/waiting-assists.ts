import { and, count, eq, gt, inArray, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { holdsARole } from '@/server/db/schema/access';
import { sessions, signInAssists } from '@/server/db/schema/accounts';
import { employees } from '@/server/db/schema/employees';
import { isApproving } from '@/server/features/employees/approving';
import { withAllPayInReach } from '@/server/features/employees/assists';
import type { Context } from '@/server/services/context';
import { isOwner } from '@/server/services/reach';
import { clearancesBelow } from '@/shared/clearance';

// Conditions on `signInAssists`, joined to `employees`.

export const ofAssistedEmployee = eq(employees.id, signInAssists.employeeId);
const isPresentAddress = eq(signInAssists.email, employees.email);
export const isStaffAddress = sql`(${and(isPresentAddress, holdsARole)}) is true`;

export const isSignedInThrough = ({ db, clock }: Context) =>
  sql`exists ${db
    .select({ id: sessions.assistId })
    .from(sessions)
    .where(and(eq(sessions.assistId, signInAssists.id), gt(sessions.expiresAt, clock.now())))}`;

const isInUse = (context: Context) => or(isPresentAddress, isSignedInThrough(context));
const hidesPay = inArray(signInAssists.clearance, clearancesBelow('pay'));
const closesApprovals = (context: Context) => and(eq(signInAssists.clearance, 'pay'), isApproving(context));
const closesAdminArea = and(inArray(signInAssists.clearance, clearancesBelow('roles')), isStaffAddress);
const canSignIn = eq(employees.archived, false);

/** An owner can confirm all that waits. */
export const waitsForOwner = (context: Context) =>
  and(canSignIn, or(and(or(hidesPay, closesApprovals(context)), isInUse(context)), closesAdminArea));

export const wasHelpedByAnother = ({ caller }: Context) => ne(signInAssists.helperId, caller.id!);

export function waitsForCaller(context: Context) {
  if (isOwner(context)) return waitsForOwner(context);
  return and(
    canSignIn,
    or(hidesPay, and(wasHelpedByAnother(context), closesApprovals(context))),
    isInUse(context),
    sql`not (${isStaffAddress})`,
    withAllPayInReach(context),
  );
}

export async function countWaiting(db: Db, where: SQL | undefined) {
  const [row] = await db
    .select({ total: count() })
    .from(signInAssists)
    .innerJoin(employees, ofAssistedEmployee)
    .where(where);
  return row!.total;
}
