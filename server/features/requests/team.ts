import { and, count, eq, inArray, isNotNull, isNull, ne, notInArray, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { matching } from '@/server/db/paging';
import { employees, employeeSearchColumns } from '@/server/db/schema/employees';
import { approvalChains as chains } from '@/server/db/schema/requests';
import { onStaffIn, pageOfPeople } from '@/server/features/schedules/people';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { instantOrNull } from '@/server/features/time-records/present';
import { handle } from '@/server/http/handler';
import { presenceAt, presenceRange } from '@/server/rules/attendance/presence';
import { today } from '@/server/services/context';
import { teamApi } from '@/shared/api/team';
import { minuteOf } from '@/shared/company-time';

/** Those whose own chain names the approver, and those with a type of request left to a company chain that does. */
async function onTeamOf(db: Db, approverId: string) {
  const current = eq(chains.archived, false);
  const naming = and(current, or(eq(chains.tier1ApproverId, approverId), eq(chains.tier2ApproverId, approverId)));
  const ownersOfChains = () => db.select({ id: chains.employeeId }).from(chains);
  const byOwnChain = inArray(employees.id, ownersOfChains().where(naming));
  const companyWide = await db
    .select({ type: chains.requestType })
    .from(chains)
    .where(and(naming, isNull(chains.employeeId)));
  if (!companyWide.length) return byOwnChain;
  const overridingAll = ownersOfChains()
    .where(
      and(
        current,
        isNotNull(chains.employeeId),
        inArray(
          chains.requestType,
          companyWide.map(({ type }) => type),
        ),
      ),
    )
    .groupBy(chains.employeeId)
    .having(eq(count(), companyWide.length));
  return or(byOwnChain, notInArray(employees.id, overridingAll));
}

export const teamHandler = handle(teamApi.today, async (context) => {
  const { db, actor, input } = context;
  const date = today(context);
  const now = minuteOf(context.clock.now());
  const where = and(
    onStaffIn({ start: date, end: date }),
    ne(employees.id, actor.employeeId),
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
