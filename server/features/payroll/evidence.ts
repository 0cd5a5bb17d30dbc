import { and, eq } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { requestEvents, requests, timeRequestType } from '@/server/db/schema/requests';
import { byEmployee } from '@/server/features/employees/terms';
import type { AttendanceDay, DayRecord } from '@/server/rules/attendance/types';
import type { Approval } from '@/shared/api/payslips';
import { groupBy, idsOf } from '@/shared/collections';
import { instantOfMinute } from '@/shared/company-time';

/** Reads who approved these requests. Gives a look-up of those that are behind some of an employee's days. */
export async function loadApprovals(db: Db, approved: { id: string }[]) {
  const ids = [...new Set(idsOf(approved))];
  const { id, employeeId, dateFrom, dateTo } = requests;
  const query = db
    .select({ employeeId, request: { id, type: timeRequestType, dateFrom, dateTo }, approver: employeeName })
    .from(requests)
    .innerJoin(requestEvents, and(eq(requestEvents.requestId, id), eq(requestEvents.kind, 'approved')))
    .innerJoin(employees, eq(employees.id, requestEvents.actorId))
    .where(isAmong(id, ids))
    .orderBy(requestEvents.id);
  const decisions = byEmployee(ids.length ? await query : []);
  return (who: string, days: AttendanceDay[]) => {
    const behindDays = (decisions.get(who) ?? []).filter(({ request }) =>
      days.some(({ plan }) => plan.requests.some((each) => each.id === request.id)),
    );
    return [...groupBy(behindDays, ({ request }) => request.id).values()].map((tiers): Approval => ({
      ...tiers[0]!.request,
      approvers: tiers.map(({ approver }) => approver),
    }));
  };
}

export const presentPunches = ({ date, firstIn, lastOut, leave, paidAhead, totals }: DayRecord) => ({
  date,
  paidAhead,
  totals,
  firstIn: firstIn === null ? null : instantOfMinute(firstIn),
  lastOut: lastOut === null ? null : instantOfMinute(lastOut),
  leave: leave?.name ?? null,
});
