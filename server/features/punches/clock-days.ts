import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { offices } from '@/server/db/schema/offices';
import { isPending, requests } from '@/server/db/schema/requests';
import type { ScheduledEmployee } from '@/server/features/schedules/facts';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { clockDaysOf } from '@/server/rules/attendance/clock-days';
import { type Context, today } from '@/server/services/context';
import { isTimeRequest } from '@/shared/api/requests';
import { addDays, type DateRange } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';

const DAYS_BACK = 2;
const DAYS_AHEAD = 7;

/** The days that a phone keeps, to punch while offline. */
export const clockRange = (context: Context) => ({
  start: addDays(today(context), -DAYS_BACK),
  end: addDays(today(context), DAYS_AHEAD),
});

async function loadPendingRequests(db: Db, employeeId: string, { start, end }: DateRange) {
  const pending = await db
    .select()
    .from(requests)
    .where(
      and(eq(requests.employeeId, employeeId), gte(requests.dateTo, start), lte(requests.dateFrom, end), isPending),
    );
  return pending.filter(isTimeRequest).map((request) => ({ ...request, leave: null }));
}

export async function loadClockDays(context: Context, employee: ScheduledEmployee) {
  const { db, clock } = context;
  const range = clockRange(context);
  const [[facts], pending] = await Promise.all([
    loadAttendanceFacts(db, [employee], range),
    loadPendingRequests(db, employee.id, range),
  ]);
  const days = clockDaysOf(facts!, pending, range, minuteOf(clock.now()));
  const officeIds = days.flatMap(({ rosteredOfficeId }) => rosteredOfficeId ?? []);
  const rostered = officeIds.length ? await db.select().from(offices).where(inArray(offices.id, officeIds)) : [];
  return days.map((day) => ({
    ...day,
    rosteredOfficeName: rostered.find(({ id }) => id === day.rosteredOfficeId)?.name ?? null,
  }));
}
