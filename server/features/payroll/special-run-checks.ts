import { and, eq, gt, inArray, lte, not, notExists } from 'drizzle-orm';
import { alias } from 'drizzle-orm/mysql-core';
import { employments, inPayGroupDuring } from '@/server/db/schema/employments';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import type { PeriodWithGroup } from '@/server/features/pay-groups/periods';
import { type Context, today } from '@/server/services/context';
import { ofPeopleInReach, refuseOutOfReach } from '@/server/services/reach';
import { askFirst } from '@/server/services/trial';
import { type CalendarDate, monthOf } from '@/shared/calendar';
import { invalid } from '@/shared/contract/api-error';

type SpecialRun = Pick<PeriodWithGroup, 'group' | 'start' | 'end' | 'employeeIds'>;

export async function refuseOutsiders(context: Context, run: SpecialRun) {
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

/** A special run pays all that someone is owed today, so one dated in their time in this group would show another's pay. */
export async function refusePeopleOutOfReach(context: Context, run: SpecialRun) {
  const reached = ofPeopleInReach(context, employments.employeeId);
  if (!reached) return;
  const { db } = context;
  const { employeeId, hiredOn } = employments;
  const next = alias(employments, 'next_employment');
  const begunSince = db
    .select({ id: next.id })
    .from(next)
    .where(and(eq(next.employeeId, employeeId), gt(next.hiredOn, hiredOn), lte(next.hiredOn, run.end)));
  const isInRun = and(
    inPayGroupDuring(run.group.id, run),
    lte(hiredOn, run.end),
    notExists(begunSince),
    run.employeeIds?.length ? inArray(employeeId, run.employeeIds) : undefined,
  );
  if (await db.$count(employments, and(isInRun, not(reached))))
    throw invalid({
      payDate: `Someone who is in ${run.group.name} on this day is not yours to pay today. Choose another payday, or name the people.`,
    });
}

/** Tax is filed by the month of its payday, and Tapat is not told when a return has gone in. */
export function askIfMonthIsOver(context: Context, payDate: CalendarDate) {
  if (monthOf(payDate) < monthOf(today(context))) askFirst(context.db, ['month_over', monthOf(payDate)]);
}
