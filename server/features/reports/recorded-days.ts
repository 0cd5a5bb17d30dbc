import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees, employeeSchedules } from '@/server/db/schema/employees';
import { employedIn } from '@/server/db/schema/employments';
import { payGroups } from '@/server/db/schema/pay-groups';
import { idsByName } from '@/server/features/schedules/people';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { loadLockedDaysOfMany } from '@/server/features/time-records/locked-days';
import type { DayRecord } from '@/server/rules/attendance/types';
import { type Context, today } from '@/server/services/context';
import { type DateRange, daysBetween, earlierOf } from '@/shared/calendar';
import { byId, idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { employeesInBatches } from './people';

const DAYS_AT_ONCE = 1500;

/** A locked day is as it was posted, and `current` is how it now stands. */
export type RecordedDay = DayRecord & { current?: DayRecord };

/** People's days up to today: as posting locked them, or else as they now stand. Days before Tapat was in use are left out. */
export async function recordedDays(context: Context, { start, end }: DateRange, employeeId?: string) {
  const { db, clock } = context;
  const range = { start, end: earlierOf(end, today(context)) };
  const groups = byId(await db.select().from(payGroups).where(lte(payGroups.firstPeriodStart, range.end)));
  const isRecorded = and(
    equalsIfGiven(employees.id, employeeId),
    employedIn(range),
    inArray(employees.id, db.select({ id: employeeSchedules.employeeId }).from(employeeSchedules)),
    or(
      and(isNull(employees.payGroupId), eq(employees.archived, false)),
      inArray(employees.payGroupId, [...groups.keys()]),
    ),
  );
  const ids = range.end < start ? [] : await idsByName(db, isRecorded);

  async function* each() {
    for await (const people of employeesInBatches(
      db,
      ids,
      Math.ceil(DAYS_AT_ONCE / (daysBetween(start, range.end) + 5)),
    )) {
      const [attendance, locked] = await Promise.all([
        loadAttendance(db, people, range, minuteOf(clock.now())),
        loadLockedDaysOfMany(db, idsOf(people), range),
      ]);
      for (const { employee, days } of attendance) {
        const own = locked(employee.id);
        const first = groups.get(employee.payGroupId ?? '')?.firstPeriodStart ?? start;
        yield {
          employee,
          punchExempt: days.some(({ punches }) => punches.some(({ addedBy }) => addedBy === 'exempt')),
          days: days.flatMap(({ plan, record }): RecordedDay[] => {
            const posted = own.get(plan.date);
            if (posted) return [{ ...posted, current: record }];
            const isShown = plan.employed || record.exceptions.length > 0;
            return isShown && plan.date >= first ? [record] : [];
          }),
        };
      }
    }
  }
  return { range, count: ids.length, each };
}
