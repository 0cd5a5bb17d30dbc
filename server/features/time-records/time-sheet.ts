import { and, eq } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import type { Employee } from '@/server/db/schema/employees';
import { punches } from '@/server/db/schema/punches';
import { requests } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { findPayGroup } from '@/server/features/pay-groups/periods';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { type Context, today } from '@/server/services/context';
import { addDays, type CalendarDate, endOfMonth, laterOf, startOfMonth } from '@/shared/calendar';
import { dateAt, minuteOf } from '@/shared/company-time';
import { notFound } from '@/shared/contract/api-error';
import { periodHolding } from '@/shared/pay-calendar';
import { nearestDay } from '@/shared/shift-day';
import { loadAttendance, punchedWithin } from './attendance';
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
export async function readTimeSheet(context: Context, employeeId: string, date: CalendarDate = today(context)) {
  const { db, clock } = context;
  const employee = await findEmployee(db, employeeId);
  const group = employee.payGroupId ? await findPayGroup(db, employee.payGroupId) : undefined;
  const range = group ? periodHolding(group, date) : { start: startOfMonth(date), end: endOfMonth(date) };
  const [[attendance], locked, started] = await Promise.all([
    loadAttendance(db, [employee], range, minuteOf(clock.now())),
    loadLockedDays(db, employeeId, range),
    hasStarted(db, employee),
  ]);
  return {
    ...range,
    started,
    today: today(context),
    previous:
      range.start > laterOf(employee.hiredOn, group?.firstPeriodStart ?? employee.hiredOn)
        ? addDays(range.start, -1)
        : null,
    next: range.end < today(context) ? addDays(range.end, 1) : null,
    days: attendance!.days.map((day) => presentDay(day, locked)),
  };
}

/** One day with every punch that belongs to it, rejected and repeated ones too. */
export async function readDay({ db, clock }: Context, employeeId: string, date: CalendarDate) {
  const range = withNeighbours({ start: date, end: date });
  const [[attendance], locked, nearby] = await Promise.all([
    loadAttendance(db, [await findEmployee(db, employeeId)], range, minuteOf(clock.now())),
    loadLockedDays(db, employeeId, range),
    db
      .select()
      .from(punches)
      .where(and(eq(punches.employeeId, employeeId), punchedWithin(range)))
      .orderBy(punches.at),
  ]);
  const { days } = attendance!;
  const day = days.find(({ plan }) => plan.date === date);
  if (!day) throw notFound('day');
  const plans = days.map(({ plan }) => plan);
  const dateOf = ({ id, type, at }: (typeof nearby)[number]) => {
    const paired = days.find((each) => each.punches.some((punch) => punch.id === id))?.plan;
    return (paired ?? nearestDay(plans, minuteOf(at), type === 'in' ? 'start' : 'end'))?.date ?? dateAt(at);
  };
  return { ...presentDay(day, locked), punches: nearby.filter((punch) => dateOf(punch) === date) };
}
