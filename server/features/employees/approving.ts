import { and, eq, gte, inArray, isNull, or, type SQL } from 'drizzle-orm';
import { type Employee, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { approvalChains as chains, requests, standIns } from '@/server/db/schema/requests';
import { type Context, today } from '@/server/services/context';
import { ofPeopleInReach, reachOf } from '@/server/services/reach';
import { awaitsApprover } from './consequences';

type Dated = Pick<Context, 'db' | 'clock'>;

export const reportsTo = (context: Dated, supervisorId: string) =>
  and(eq(employees.supervisorId, supervisorId), isActiveOn(today(context)));

/** A supervisor or a stand-in needs no tick, and stays an approver until what came to them is decided. */
export async function approvesRequests(context: Dated, { id, isApprover }: Pick<Employee, 'id' | 'isApprover'>) {
  if (isApprover) return true;
  const { db } = context;
  const duties = await Promise.all([
    db.$count(employees, reportsTo(context, id)),
    db.$count(standIns, and(eq(standIns.standInId, id), gte(standIns.dateTo, today(context)))),
    db.$count(requests, awaitsApprover(id)),
  ]);
  return duties.some(Boolean);
}

/** A chain is in reach only if everyone whom it could ever govern is. */
export function chainsInReach(context: Context): SQL | undefined {
  const reach = reachOf(context, 'leave');
  if (reach === 'everyone') return undefined;
  return or(
    ofPeopleInReach(context, chains.employeeId, 'leave'),
    inArray(chains.department, reach.departments),
    inArray(chains.officeId, reach.offices),
  );
}

/** A leaver's own chain routes nothing. */
export const isChainInUse = (context: Dated) =>
  and(
    eq(chains.archived, false),
    or(
      isNull(chains.employeeId),
      inArray(
        chains.employeeId,
        context.db
          .select({ id: employees.id })
          .from(employees)
          .where(isActiveOn(today(context))),
      ),
    ),
  );
