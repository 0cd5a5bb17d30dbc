import { and, count, desc, eq, getTableColumns } from 'drizzle-orm';
import type { z } from 'zod';
import { equalsIfGiven, ordered, readPage } from '@/server/db/paging';
import { awaitsRelease, cashOfRequest, cashRequests } from '@/server/db/schema/cash-requests';
import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { ofEmployeeMatching } from '@/server/features/employees/lookup';
import { cashStage, loadCash } from '@/server/features/requests/cash';
import { findRequest, lockRequest, requestNotFound } from '@/server/features/requests/lookup';
import { presentRequests, readDetail } from '@/server/features/requests/present';
import type { Decider } from '@/server/rules/requests/decision';
import type { Context } from '@/server/services/context';
import { ofPeopleInReach, reachedAmong } from '@/server/services/reach';
import type { cashReleaseApi } from '@/shared/api/cash-requests';

async function cashInReach(context: Context, request: StoredRequest) {
  const isReached = await reachedAmong(context, [request.employeeId]);
  const cash = (await loadCash(context.db, [request]))(request.id);
  if (!cash || !isReached(request.employeeId)) throw requestNotFound();
  return cash;
}

export async function lockCashRequest(context: Context, id: string) {
  const { employee, request } = await lockRequest(context.db, id);
  return { employee, request, cash: await cashInReach(context, request) };
}
export type CashRequest = Awaited<ReturnType<typeof lockCashRequest>>;

export async function readCashRequest(context: Context, reader: Decider, id: string) {
  const cash = await cashInReach(context, await findRequest(context.db, id));
  const { employeeId, deductionId, earningId, earlierClaim } = cash;
  const [detail, setsPayOf, isReached] = await Promise.all([
    readDetail(context, { ...reader, knownRequestTypes: undefined }, id),
    reachedAmong(context, [employeeId], 'pay'),
    reachedAmong(context, earlierClaim ? [earlierClaim.employeeId] : []),
  ]);
  const earlierClaimId = earlierClaim && isReached(earlierClaim.employeeId) ? earlierClaim.id : null;
  return { ...detail, deductionId, earningId, earlierClaimId, changeable: setsPayOf(employeeId) };
}

/** Those that wait for payroll first, and then the newest. */
export async function listCashRequests(context: Context, query: z.output<typeof cashReleaseApi.list.input>) {
  const { db } = context;
  const where = and(
    ofPeopleInReach(context, requests.employeeId),
    ofEmployeeMatching(db, requests.employeeId, query.search),
    equalsIfGiven(requests.type, query.type),
    query.stage && eq(cashStage, query.stage),
  );
  const order = ordered(query, {
    sortable: { dateFrom: requests.dateFrom, amount: cashRequests.amount },
    usualOrder: [desc(awaitsRelease!), desc(requests.id)],
  });
  const { rows, total } = await readPage(
    query,
    db
      .select(getTableColumns(requests))
      .from(cashRequests)
      .innerJoin(requests, cashOfRequest)
      .where(where)
      .orderBy(...order),
    db
      .select({ total: count() })
      .from(cashRequests)
      .innerJoin(requests, cashOfRequest)
      .where(where)
      .then(([counted]) => counted!.total),
  );
  return { rows: await presentRequests(context, rows), total };
}
