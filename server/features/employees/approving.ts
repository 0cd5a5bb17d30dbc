import { and, eq, gte, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { type Employee, employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { approvalChains as chains, isPending, requests, standIns } from '@/server/db/schema/requests';
import { type Context, today } from '@/server/services/context';
import { ofPeopleInReach, reachOf } from '@/server/services/reach';

type Dated = Pick<Context, 'db' | 'clock'>;

export const reportsTo = (context: Dated, supervisorId: string) =>
  and(eq(employees.supervisorId, supervisorId), isActiveOn(today(context)));

/** A supervisor or a stand-in needs no tick, and stays an approver until what came to them is decided. */
export function isApproving(context: Dated) {
  const isNamedIn = (column: MySqlColumn, where: SQL | undefined) =>
    inArray(employees.id, context.db.select({ id: column }).from(column.table).where(where));
  return or(
    eq(employees.isApprover, true),
    isNamedIn(employees.supervisorId, isActiveOn(today(context))),
    isNamedIn(standIns.standInId, gte(standIns.dateTo, today(context))),
    isNamedIn(requests.t1ApproverId, eq(requests.status, 'pending_t1')),
    isNamedIn(requests.t2ApproverId, isPending),
  );
}

export const approvesRequests = async (context: Dated, { id }: Pick<Employee, 'id'>) =>
  (await context.db.$count(employees, and(eq(employees.id, id), isApproving(context)))) > 0;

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
