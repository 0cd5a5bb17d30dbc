import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import type { Employee } from '@/server/db/schema/employees';
import { punches } from '@/server/db/schema/punches';
import { requests } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { type Context, today } from '@/server/services/context';
import type { SheetSpan } from '@/shared/api/time-records';
import { type CalendarDate, laterOf } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';
import { loadAttendance } from './attendance';
import { cutoffHolding } from './cutoff';
import { loadLockedDays, presentDay } from './locked-days';

async function hasStarted(db: Db, { id, punchExempt }: Employee) {
  const found = await Promise.all([
    db
      .select({ id: punches.id })
      .from(punches)
      .where(and(eq(punches.employeeId, id), eq(punches.status, 'accepted')))
      .limit(1),
    db
      .select({ id: requests.id })
      .from(requests)
      .where(and(eq(requests.employeeId, id), eq(requests.status, 'approved')))
      .limit(1),
  ]);
  return punchExempt || found.flat().length > 0;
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
  const earliest = laterOf(employee.hiredOn, group?.firstPeriodStart ?? employee.hiredOn);
  const range = cutoffHolding(date, { group: by === 'cutoff' ? group : undefined, today: today(context), earliest });
  const [[attendance], locked, started] = await Promise.all([
    loadAttendance(db, [employee], range, minuteOf(clock.now())),
    loadLockedDays(db, employeeId, range),
    hasStarted(db, employee),
  ]);
  // A month can begin before the first cutoff, and those days were never recorded here.
  const days = attendance!.days.filter(({ plan }) => by === 'cutoff' || plan.date >= earliest);
  return { ...range, started, days: days.map((day) => presentDay(day, locked)) };
}
