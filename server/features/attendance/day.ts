import { eq } from 'drizzle-orm';
import type { Employee } from '@/server/db/schema/employees';
import { shifts } from '@/server/db/schema/shifts';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { officeNameFor, reachesOffice } from '@/server/features/offices/reach';
import { withPlacesInReach } from '@/server/features/punches/punch-detail';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { readDay } from '@/server/features/time-records/day';
import { handle } from '@/server/http/handler';
import { fittingShifts } from '@/server/rules/attendance/fitting-shifts';
import { daysAround } from '@/server/rules/attendance/presence';
import type { Context } from '@/server/services/context';
import { reachedAmong } from '@/server/services/reach';
import { attendanceApi } from '@/shared/api/attendance';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import type { CalendarDate } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';

async function findFittingShifts({ db, clock }: Context, employee: Employee, date: CalendarDate) {
  const [[facts], inUse] = await Promise.all([
    loadAttendanceFacts(db, [employee], daysAround(date)),
    db.select().from(shifts).where(eq(shifts.archived, false)).orderBy(shifts.name),
  ]);
  return fittingShifts(facts!, date, inUse, minuteOf(clock.now()));
}

export const dayHandler = handle(attendanceApi.day, async (context) => {
  const { employeeId, date } = context.input;
  const employee = await findEmployee(context.db, employeeId);
  const day = await readDay(context, employeeId, date);
  const offShift = openExceptionsOf(day.current ?? day).includes('off_shift');
  const hasMisfits = offShift || day.strays.length > 0 || day.lateOut !== null;
  const rostersFor = await reachedAmong(context, [employeeId], 'roster');
  return {
    ...day,
    punches: await withPlacesInReach(context, day.punches),
    offices: day.offices.map((office) => ({ ...office, name: officeNameFor(context, office) })),
    employee: { ...employee, name: nameOf(employee) },
    mayRoster: rostersFor(employeeId) && (!day.officeId || reachesOffice(context, day.officeId, 'roster')),
    fittingShifts: hasMisfits ? await findFittingShifts(context, employee, date) : [],
  };
});
