import { and, asc, desc, eq, gte, inArray, lte, not, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Db } from '@/server/db/connection';
import { equalsIfGiven, matching, ordered, readPage } from '@/server/db/paging';
import { employees } from '@/server/db/schema/employees';
import type { PayPeriod } from '@/server/db/schema/pay-groups';
import { concerns, isAboutCash, isUndecided, requests } from '@/server/db/schema/requests';
import { awaitsApprover } from '@/server/features/employees/consequences';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { findPeriod } from '@/server/features/pay-groups/periods';
import type { Decider } from '@/server/rules/requests/decision';
import type { Context } from '@/server/services/context';
import type { requestApi } from '@/shared/api/requests';
import type { ListQuery } from '@/shared/contract/records';
import { presentInContext, presentRequests } from './present';
import { inQueueOf } from './queue';
import { typesShownTo } from './types';

/** A search looks for the employee, or among one employee's requests for the reason. */
async function pageOfRequests(
  db: Db,
  query: ListQuery & { employeeId?: string },
  condition: SQL | undefined,
  usualOrder: SQL,
) {
  const where = and(
    condition,
    query.employeeId
      ? matching(query.search, [requests.reason])
      : ofEmployeeMatching(db, requests.employeeId, query.search),
  );
  const order = ordered(query, {
    sortable: { dateFrom: requests.dateFrom, filedAt: requests.id },
    usualOrder: [usualOrder],
  });
  return readPage(
    query,
    db
      .select()
      .from(requests)
      .where(where)
      .orderBy(...order),
    db.$count(requests, where),
  );
}

/** The requests of a period's people that cover any of its days. */
export const bearingOn = (db: Db, { start, end, payGroupId }: PayPeriod) =>
  and(
    not(isAboutCash),
    lte(requests.dateFrom, end),
    gte(requests.dateTo, start),
    inArray(
      requests.employeeId,
      db.select({ id: employees.id }).from(employees).where(eq(employees.payGroupId, payGroupId)),
    ),
  );

/** Newest first. */
export async function listRequests(
  context: Context & { actor: Decider },
  query: z.output<typeof requestApi.all.input>,
  among?: SQL,
) {
  const condition = and(
    among,
    inArray(requests.type, typesShownTo(context.actor)),
    query.approverId ? awaitsApprover(query.approverId) : undefined,
    query.employeeId ? concerns(query.employeeId) : undefined,
    equalsIfGiven(requests.type, query.type),
    query.payPeriodId ? bearingOn(context.db, await findPeriod(context.db, query.payPeriodId)) : undefined,
    query.status === 'pending' ? isUndecided : equalsIfGiven(requests.status, query.status),
  );
  const { rows, total } = await pageOfRequests(context.db, query, condition, desc(requests.id));
  return { rows: await presentRequests(context, rows), total };
}

/** Longest waiting first. */
export async function listQueue(context: Context, decider: Decider, query: ListQuery) {
  const { rows, total } = await pageOfRequests(context.db, query, await inQueueOf(context, decider), asc(requests.id));
  return { rows: await presentInContext(context, decider, rows), total };
}
