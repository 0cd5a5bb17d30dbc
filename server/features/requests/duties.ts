import { and, count, eq, inArray, isNotNull, not, type SQL } from 'drizzle-orm';
import type { MySqlColumn } from 'drizzle-orm/mysql-core';
import { isAmong } from '@/server/db/bulk';
import { matching } from '@/server/db/paging';
import { employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { isActiveOn } from '@/server/db/schema/employments';
import { approvalChains as chains, isPending, requests } from '@/server/db/schema/requests';
import { chainsInReach, isChainInUse } from '@/server/features/employees/approving';
import { findEmployee } from '@/server/features/employees/lookup';
import { pageOfPeople } from '@/server/features/schedules/people';
import { handle } from '@/server/http/handler';
import { type Context, today } from '@/server/services/context';
import { inReach, reachedAmong } from '@/server/services/reach';
import { approverApi, type Duty, type DutyCounts } from '@/shared/api/approvers';
import { idsOf } from '@/shared/collections';
import { notFound } from '@/shared/contract/api-error';
import { requestsInReach } from './lookup';
import { loadPeople } from './people';

const NO_DUTIES: DutyCounts = { requests: 0, chains: 0, reports: 0 };

/** What rests on each approver `among` the employees, as far as the caller's reach goes. Those with nothing are left out. */
async function countDuties(context: Context, among: SQL | undefined) {
  const { db } = context;
  const ofRequests = requestsInReach(context);
  const ofChains = and(isChainInUse(context), chainsInReach(context));
  const namings: [Duty, MySqlColumn, SQL | undefined][] = [
    ['requests', requests.t1ApproverId, and(eq(requests.status, 'pending_t1'), ofRequests)],
    ['requests', requests.t2ApproverId, and(isPending, ofRequests)],
    ['chains', chains.tier1ApproverId, ofChains],
    ['chains', chains.tier2ApproverId, ofChains],
    ['reports', employees.supervisorId, and(isActiveOn(today(context)), inReach(context))],
  ];
  const wanted = among && db.select({ id: employees.id }).from(employees).where(among);
  const duties = new Map<string, DutyCounts>();
  for (const [duty, column, where] of namings) {
    const rows = await db
      .select({ id: column, total: count() })
      .from(column.table)
      .where(and(where, wanted ? inArray(column, wanted) : isNotNull(column)))
      .groupBy(column);
    for (const { id, total } of rows as { id: string; total: number }[]) {
      const counts = duties.get(id) ?? NO_DUTIES;
      duties.set(id, { ...counts, [duty]: counts[duty] + total });
    }
  }
  return duties;
}

/** Someone outside the caller's reach is found only while they approve for people inside it. */
export async function findApprover(context: Context, id: string) {
  await findEmployee(context.db, id);
  const duties = (await countDuties(context, eq(employees.id, id))).get(id);
  const isReached = await reachedAmong(context, [id]);
  if (!duties && !isReached(id)) throw notFound('employee');
  return { ...(await loadPeople(context, [id])).get(id), duties: duties ?? NO_DUTIES, inReach: isReached(id) };
}

export const dutyHandlers = [
  handle(approverApi.list, async (context) => {
    const { db, input } = context;
    const hasLeft = input.left ? not(isActiveOn(today(context))!) : undefined;
    const duties = await countDuties(context, and(hasLeft, matching(input.search, employeeSearchColumns)));
    const { people: page, total } = await pageOfPeople(db, isAmong(employees.id, [...duties.keys()]), input);
    const people = await loadPeople(context, idsOf(page));
    return { rows: page.map(({ id }) => ({ ...people.get(id), duties: duties.get(id)! })), total };
  }),
  handle(approverApi.get, (context) => findApprover(context, context.input.id)),
];
