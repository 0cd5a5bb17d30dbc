import { and, eq, ne, notExists, or, sql } from 'drizzle-orm';
import { employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { isPending, requests } from '@/server/db/schema/requests';
import type { Decider } from '@/server/rules/requests/decision';
import { type Context, today } from '@/server/services/context';

/** Whom a pending request's waiting tier names. */
export const namedApproverId = sql`if(${requests.status} = 'pending_t1', ${requests.t1ApproverId}, ${requests.t2ApproverId})`;

export const lacksApprover = (context: Context) =>
  notExists(
    context.db
      .select({ id: employees.id })
      .from(employees)
      .where(and(eq(employees.id, namedApproverId), isActiveOn(today(context)))),
  );

/** The requests that this person can decide now: `waitingTiers` as a condition. */
export function inQueueOf(context: Context, { employeeId, scope }: Decider) {
  const byName = or(
    and(eq(requests.t1ApproverId, employeeId), eq(requests.status, 'pending_t1')),
    and(eq(requests.t2ApproverId, employeeId), eq(requests.status, 'pending_t2')),
  );
  if (scope !== 'admin') return byName;
  return and(isPending, ne(requests.employeeId, employeeId), or(byName, lacksApprover(context)));
}

export const countQueue = (context: Context, decider: Decider) =>
  context.db.$count(requests, inQueueOf(context, decider));
