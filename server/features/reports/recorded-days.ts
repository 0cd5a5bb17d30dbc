import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import { employees, employeeSchedules } from '@/server/db/schema/employees';
import { payGroups } from '@/server/db/schema/pay-groups';
import { loadHistories } from '@/server/features/employees/history';
import { idsByName } from '@/server/features/schedules/people';
import { loadAttendance } from '@/server/features/time-records/attendance';
import { loadLockedDaysOfMany } from '@/server/features/time-records/locked-days';
import { datesStandingAsPosted } from '@/server/rules/attendance/release-1-postings';
import type { DayRecord } from '@/server/rules/attendance/types';
import { termOn } from '@/server/rules/employee-terms';
import { employmentOwning } from '@/server/rules/employment';
import { today } from '@/server/services/context';
import { peopleIn } from '@/server/services/reach';
import { type DateRange, daysBetween, earlierOf } from '@/shared/calendar';
import { byId, idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { employedBy, employeesInBatches, inDepartmentOn, onPayrollOf } from './people';
import type { ReportRequest } from './report';

const DAYS_AT_ONCE = 1500;

/** A locked day is as it was posted, and `current` is how it now stands. */
export type RecordedDay = DayRecord & { current?: DayRecord };

/** People's days with an employer up to today: as posting locked them, or else as they now stand. Days before Tapat was in use are left out. */
export async function recordedDays(request: ReportRequest, { start, end }: DateRange, employeeId?: string) {
  const { db, clock, employer, reach } = request;
  const range = { start, end: earlierOf(end, today(request)) };
  const groups = byId(await db.select().from(payGroups));
  const isRecorded = and(
    peopleIn(reach),
    request.division.peopleOn(end),
    equalsIfGiven(employees.id, employeeId),
    inArray(employees.id, db.select({ id: employeeSchedules.employeeId }).from(employeeSchedules)),
    or(
      and(isNull(employees.payGroupId), eq(employees.archived, false), employedBy(db, employer, range)),
      await onPayrollOf(db, employer, range),
    ),
  );
  const ids = range.end < start ? [] : await idsByName(db, isRecorded);

  async function* each() {
    for await (const people of employeesInBatches(
      db,
      ids,
      Math.ceil(DAYS_AT_ONCE / (daysBetween(start, range.end) + 5)),
    )) {
      const [attendance, locked, historyOf] = await Promise.all([
        loadAttendance(db, people, range, minuteOf(clock.now())),
        loadLockedDaysOfMany(db, idsOf(people), range),
        loadHistories(db, idsOf(people)),
      ]);
      for (const { employee, days, facts } of attendance) {
        const own = locked(employee.id);
        const standingAsPosted = datesStandingAsPosted(facts, range, own);
        const { employments, terms } = historyOf(employee.id);
        const recorded = days.flatMap(({ plan, record }): RecordedDay[] => {
          if (employmentOwning(employments, plan.date).employerId !== employer.id) return [];
          const posted = own.get(plan.date);
          if (posted && !posted.paidAhead)
            return [standingAsPosted.has(plan.date) ? posted : { ...posted, current: record }];
          const first = groups.get(termOn(terms, 'payGroupId', plan.date) ?? '')?.firstPeriodStart ?? start;
          const isShown = plan.employed || record.exceptions.length > 0;
          return isShown && plan.date >= first ? [record] : [];
        });
        yield {
          employee: inDepartmentOn(recorded.at(-1)?.date ?? range.end, employee, terms),
          days: recorded,
          punchExempt: recorded.some(({ date }) => termOn(terms, 'punchExempt', date)),
        };
      }
    }
  }
  return { range, count: ids.length, each };
}
