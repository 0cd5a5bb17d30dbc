import { and, inArray, lte } from 'drizzle-orm';
import { employments, inPayGroupDuring } from '@/server/db/schema/employments';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import type { PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { type Context, today } from '@/server/services/context';
import { refuseOutOfReach } from '@/server/services/reach';
import { askFirst } from '@/server/services/trial';
import { type CalendarDate, monthOf } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';

export async function refuseOutsiders(
  context: Context,
  run: Pick<PeriodWithGroup, 'group' | 'start' | 'end' | 'employeeIds'>,
) {
  if (!run.employeeIds?.length) return;
  const { db } = context;
  const { employeeId, hiredOn } = employments;
  const members = await db
    .select({ employeeId })
    .from(employments)
    .where(and(inArray(employeeId, run.employeeIds), inPayGroupDuring(run.group.id, run), lte(hiredOn, run.end)));
  const outsider = run.employeeIds.find((id) => !members.some((member) => member.employeeId === id));
  if (!outsider) return;
  await refuseOutOfReach(context, outsider);
  throw invalid({
    employeeIds: `${nameOf(await findEmployee(db, outsider))} is not in ${run.group.name} on this payday. Add a run in their own pay group.`,
  });
}

/** Tax is filed by the month of its payday, and Tapat is not told when a return has gone in. */
export function askIfMonthIsOver(context: Context, payDate: CalendarDate) {
  if (monthOf(payDate) < monthOf(today(context))) askFirst(context.db, ['month_over', monthOf(payDate)]);
}
