import { and, eq, ne, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { approvalChains as chains } from '@/server/db/schema/requests';
import { namesApprover } from '@/server/features/employees/consequences';
import { onStaffIn, pageOfPeople } from '@/server/features/schedules/people';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { instantOrNull } from '@/server/features/time-records/present';
import { handle } from '@/server/http/handler';
import { presenceAt, presenceRange } from '@/server/rules/attendance/presence';
import { today } from '@/server/services/context';
import { teamApi } from '@/shared/api/team';
import { idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { governedBy } from './routing';

/** An approver's direct reports, and everyone whose requests of some type would come to them. */
export async function onTeamOf(db: Db, approverId: string) {
  const isReport = eq(employees.supervisorId, approverId);
  const reports = idsOf(await db.select({ id: employees.id }).from(employees).where(isReport));
  const namingNextUp = or(eq(chains.tier1Superior, 'next_up'), eq(chains.tier2Superior, 'next_up'));
  const asNextUp = reports.length
    ? and(isAmong(employees.supervisorId, reports), await governedBy(db, namingNextUp))
    : undefined;
  return and(ne(employees.id, approverId), or(isReport, asNextUp, await governedBy(db, namesApprover(approverId))));
}

export const teamHandler = handle(teamApi.today, async (context) => {
  const { db, actor, input } = context;
  const date = today(context);
  const now = minuteOf(context.clock.now());
  const where = and(
    onStaffIn({ start: date, end: date }),
    await onTeamOf(db, actor.employeeId),
    matching(input.search, employeeSearchColumns),
  );
  const { people, total } = await pageOfPeople(db, where, input);
  const rows = (await loadAttendance(db, people, presenceRange(date), now)).map(({ employee, days }) => {
    const current = presenceAt(days, now);
    return {
      ...employee,
      now: current ? { ...current, firstIn: instantOrNull(current.firstIn) } : null,
    };
  });
  return { rows, total };
});
