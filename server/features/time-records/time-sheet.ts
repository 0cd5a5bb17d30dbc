import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { punches } from '@/server/db/schema/punches';
import { requests } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { type Context, today } from '@/server/services/context';
import type { SheetSpan } from '@/shared/api/time-records';
import { type CalendarDate, earlierOf, laterOf } from '@/shared/calendar';
import { dateAt, minuteOf } from '@/shared/company-time';
import { loadAttendance } from './attendance';
import { cutoffHolding } from './cutoff';
import { loadLockedDays } from './locked-days';
import { presentDay, presentPunch } from './present';

async function loadFirstPunchDate(db: Db, employeeId: string) {
  const [first] = await db
    .select({ at: punches.at })
    .from(punches, { forceIndex: 'punches_by_employee' })
    .where(and(eq(punches.employeeId, employeeId), eq(punches.status, 'accepted')))
    .orderBy(punches.at)
    .limit(1);
  return first && dateAt(first.at);
}

async function hasApprovedRequest(db: Db, employeeId: string) {
  return (await db.$count(requests, and(eq(requests.employeeId, employeeId), eq(requests.status, 'approved')))) > 0;
}

/** The cutoff that holds a date, or the month for someone in no pay group. */
export async function readTimeSheet(
  context: Context,
  employeeId: string,
  date: CalendarDate = today(context),
  by: SheetSpan = 'cutoff',
) {
  const { db, clock } = context;
  const employee = await findEmployee(db, employeeId);
  const group = employee.payGroupId ? await findPayGroup(db, employee.payGroupId) : undefined;
  const firstPunchedOn = await loadFirstPunchDate(db, employeeId);
  // A punch from before the hire date must be within reach, to show why it doesn't count.
  const firstDay = earlierOf(employee.hiredOn, firstPunchedOn ?? employee.hiredOn);
  const earliest = laterOf(firstDay, group?.firstPeriodStart ?? firstDay);
  const range = cutoffHolding(date, { group: by === 'cutoff' ? group : undefined, today: today(context), earliest });
  const [[attendance], locked, started] = await Promise.all([
    loadAttendance(db, [employee], range, minuteOf(clock.now())),
    loadLockedDays(db, employeeId, range),
    employee.punchExempt || firstPunchedOn !== undefined || hasApprovedRequest(db, employeeId),
  ]);
  // A month can begin before the first cutoff, and those days were never recorded here.
  const days = attendance!.days.filter(({ plan }) => by === 'cutoff' || plan.date >= earliest);
  return {
    ...range,
    started,
    days: days.map((day) => presentDay(day, locked)),
    punchesWithoutShift: attendance!.punchesWithoutShift.map(presentPunch),
  };
}
