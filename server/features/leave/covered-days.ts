import type { Db } from '@/server/db/connection';
import { leaveTypes } from '@/server/db/schema/leave';
import { loadScheduleFacts, type ScheduledEmployee } from '@/server/features/schedules/facts';
import { daysCoveredBy, type LeaveSpan } from '@/server/rules/requests/leave-days';
import { rangeHolding } from '@/shared/calendar';
import { byId } from '@/shared/collections';

export type LeaveClaim = LeaveSpan & { employeeId: string; leaveTypeId: string | null };

/** Each leave with its type and the days that it covers, in the same few queries for one leave or many. */
export async function withCoveredDays<Leave extends LeaveClaim>(db: Db, people: ScheduledEmployee[], leaves: Leave[]) {
  if (!leaves.length) return [];
  const owners = new Set(leaves.map(({ employeeId }) => employeeId));
  const range = rangeHolding(leaves.flatMap(({ dateFrom, dateTo }) => [dateFrom, dateTo]));
  const [types, schedules] = await Promise.all([
    db.select().from(leaveTypes).then(byId),
    loadScheduleFacts(
      db,
      people.filter(({ id }) => owners.has(id)),
      range,
      // No request makes or unmakes a workday, and a ledger's years hold many.
      { withRequests: false },
    ),
  ]);
  const factsOf = new Map(schedules.map((facts) => [facts.employee.id, facts]));
  return leaves.map((leave) => {
    const leaveType = types.get(leave.leaveTypeId!)!;
    const covered = daysCoveredBy(leave, leaveType.calendarDays, factsOf.get(leave.employeeId)!);
    return { leaveType, covered, ...leave };
  });
}
