import { and, eq, inArray, ne, not, notExists, or, type SQL, sql } from 'drizzle-orm';
import { withoutIndex } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { isPending, requests } from '@/server/db/schema/requests';
import type { Decider } from '@/server/rules/requests/decision';
import { type Context, today } from '@/server/services/context';
import { loadHr } from './hr';
import { requestsInReach } from './lookup';
import { loadAbsences } from './people';
import { typesShownTo } from './types';

/** Whom a pending request's waiting tier names. */
export const namedApproverId = sql`if(${requests.status} = 'pending_t1', ${requests.t1ApproverId}, ${requests.t2ApproverId})`;

export const lacksApprover = (context: Context) =>
  notExists(
    context.db
      .select({ id: employees.id })
      .from(employees)
      .where(and(eq(employees.id, namedApproverId), isActiveOn(today(context)))),
  );

export const waitsFor = (approverId: string) =>
  or(
    and(eq(requests.t1ApproverId, approverId), eq(requests.status, 'pending_t1')),
    and(eq(requests.t2ApproverId, approverId), eq(requests.status, 'pending_t2')),
  );

const swapsWith = (employeeId: string) => sql`(${requests.colleagueId} <=> ${employeeId})`;

/** A stand-in decides neither their own request nor a second tier of one. */
const isBarredTo = (standInId: string) =>
  or(
    eq(requests.employeeId, standInId),
    swapsWith(standInId),
    and(eq(requests.status, 'pending_t2'), eq(requests.t1ApproverId, standInId)),
  )!;

/** Whether some of their own requests are HR's, and they are all the HR that there is. */
async function hasStrandedRequests(context: Context, employeeId: string, withHr: SQL | undefined) {
  if (!(await context.db.$count(requests, and(eq(requests.employeeId, employeeId), isPending, withHr)))) return false;
  return !(await loadHr(context, [employeeId]))(employeeId).length;
}

/**
 * The requests that this person can decide now: `waitingTiers` as a condition. The only administrator also has their
 * own that nobody can decide, to give each an approver.
 */
async function isDecidableBy(context: Context, { employeeId, scope, apiKeyId }: Decider) {
  const absences = [...(await loadAbsences(context))];
  const asStandIn = absences
    .filter(([, standInId]) => standInId === employeeId)
    .map(([approverId]) => and(waitsFor(approverId), not(isBarredTo(employeeId))));
  const byName = or(waitsFor(employeeId), ...asStandIn);
  if (scope !== 'admin') return byName;

  const uncovered = absences.map(([approverId, standInId]) =>
    and(waitsFor(approverId), standInId ? isBarredTo(standInId) : undefined),
  );
  const withHr = or(lacksApprover(context), ...uncovered);
  return and(
    isPending,
    withoutIndex(requestsInReach(context)),
    not(swapsWith(employeeId)),
    (await hasStrandedRequests(context, employeeId, withHr)) ? undefined : ne(requests.employeeId, employeeId),
    apiKeyId ? withHr : or(byName, withHr),
  );
}

export const inQueueOf = async (context: Context, decider: Decider) =>
  and(await isDecidableBy(context, decider), inArray(requests.type, typesShownTo(decider)));

export const countQueue = async (context: Context, decider: Decider) =>
  context.db.$count(requests, await inQueueOf(context, decider));
