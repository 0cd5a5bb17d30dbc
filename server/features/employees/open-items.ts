import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { employeeName, employees } from '@/server/db/schema/employees';
import { deductions, earnings } from '@/server/db/schema/pay-items';
import { approvalChains, isLive, isUndecided, requests } from '@/server/db/schema/requests';
import { rosterEntries } from '@/server/db/schema/roster';
import { handle } from '@/server/http/handler';
import { ofPeopleInReach } from '@/server/services/reach';
import { holds, type Needed, SEES_PAY, SEES_TIME } from '@/shared/access';
import { leavingApi } from '@/shared/api/leaving';
import { loadSssLeaveCutShort } from './after-leaving';
import { chainsInReach } from './approving';
import { awaitsApprover, namesApprover } from './consequences';
import { findEmployee, withEmployeeNames } from './lookup';
import { accessTo } from './record-access';

/** Of each kind. More come into view as these are settled. */
const MOST_LISTED = 50;

export const openItemsHandler = handle(leavingApi.openItems, async (context) => {
  const { db } = context;
  const { id, separatedOn } = context.input;
  await findEmployee(db, id);
  const selectRequests = () => db.select().from(requests).orderBy(requests.dateFrom).limit(MOST_LISTED);
  const [sssLeave, loans, own, toDecide, chains, roster, later] = await Promise.all([
    loadSssLeaveCutShort(db, id, separatedOn),
    db
      .select()
      .from(deductions)
      .where(and(eq(deductions.employeeId, id), eq(deductions.archived, false), gt(deductions.balance, 0))),
    selectRequests().where(
      and(eq(requests.employeeId, id), or(isUndecided, and(isLive, gt(requests.dateTo, separatedOn)))),
    ),
    selectRequests().where(and(awaitsApprover(id), ofPeopleInReach(context, requests.employeeId, 'leave'))),
    db
      .select({ chain: approvalChains, employeeName })
      .from(approvalChains)
      .leftJoin(employees, eq(employees.id, approvalChains.employeeId))
      .where(and(namesApprover(id), chainsInReach(context)))
      .limit(MOST_LISTED),
    db
      .select()
      .from(rosterEntries)
      .where(
        and(eq(rosterEntries.employeeId, id), gt(rosterEntries.date, separatedOn), eq(rosterEntries.restDay, false)),
      )
      .orderBy(rosterEntries.date),
    db
      .select()
      .from(earnings)
      .where(
        and(
          eq(earnings.employeeId, id),
          eq(earnings.archived, false),
          isNull(earnings.paidThrough),
          gt(earnings.startDate, separatedOn),
        ),
      ),
  ]);
  const access = await accessTo(context, id);
  const seenWith = <Item>(needed: Needed, items: Item[]) => (holds(access, needed) ? items : []);
  return {
    loans: seenWith(SEES_PAY, loans).map((loan) => ({ ...loan, stopped: loan.status === 'stopped' })),
    requests: seenWith('leave', own).filter((request) => !sssLeave.some(({ requestId }) => requestId === request.id)),
    sssLeave,
    toDecide: await withEmployeeNames(db, toDecide),
    chains: chains.map((row) => ({ ...row.chain, employeeName: row.chain.employeeId && row.employeeName })),
    rosterDates: seenWith(SEES_TIME, roster).map(({ date }) => date),
    earnings: seenWith(SEES_PAY, later),
  };
});
