import { and, gte, inArray } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { concerns, isUndecided, requests, type StoredRequest } from '@/server/db/schema/requests';
import { withEmployeeNames } from '@/server/features/employees/lookup';
import { loadOfficeNames } from '@/server/features/offices/lookup';
import { handle } from '@/server/http/handler';
import { withNeighbours } from '@/server/rules/attendance/attendance';
import { expectedTimeOf } from '@/server/rules/attendance/expected-time';
import { suspendedHoursOf } from '@/server/rules/attendance/suspended-shifts';
import { officeOfDay } from '@/server/rules/attendance/suspension';
import type { AttendanceDay, DayPlan } from '@/server/rules/attendance/types';
import { termOn } from '@/server/rules/employee-terms';
import { coveringOffice } from '@/server/rules/offices';
import { coversDate } from '@/server/rules/requests/meaning';
import { hasShift, namedShiftOf, plannedDays } from '@/server/rules/roster/duties';
import { today } from '@/server/services/context';
import { myScheduleApi } from '@/shared/api/my-schedule';
import { SCHEDULE_REQUEST_TYPES } from '@/shared/api/requests';
import { addDays, addMonths, type CalendarDate, endOfMonth } from '@/shared/calendar';
import { isClearedFor } from '@/shared/clearance';
import { codesOf } from '@/shared/collections';
import { clockOf, instantOfMinute } from '@/shared/company-time';
import { loadScheduleFacts } from './facts';

/** People often swap first and ask afterwards. */
const DAYS_SHOWN_BACK = 14;

function loadUndecided(db: Db, employeeId: string, from: CalendarDate) {
  const changesSchedule = inArray(requests.type, ['leave', ...codesOf(SCHEDULE_REQUEST_TYPES)]);
  return db
    .select()
    .from(requests)
    .where(and(concerns(employeeId), gte(requests.dateTo, from), isUndecided, changesSchedule))
    .orderBy(requests.dateFrom);
}

function suspensionOf(plan: DayPlan) {
  const lost = suspendedHoursOf(plan);
  const [suspension] = coveringOffice(plan.suspensions, officeOfDay(plan, []));
  return lost && suspension ? { reason: suspension.reason, hours: lost.extent === 'part' ? lost : null } : null;
}

function presentDay(day: AttendanceDay, undecided: StoredRequest[], nameOffice: (id: string | null) => string | null) {
  const { plan } = day;
  const works = hasShift(plan);
  const [firstHours] = works ? expectedTimeOf(day).hours : [];
  return {
    date: plan.date,
    shift: namedShiftOf(plan),
    restDay: plan.restDay,
    officeName: works ? nameOffice(officeOfDay(plan, [])) : null,
    onCall: plan.onCall && !works,
    holiday: plan.holidays[0]?.name ?? null,
    leaves: plan.leaves,
    suspension: suspensionOf(plan),
    approvedOvertime: plan.approvedOvertime.map(([from, to]) => ({ start: clockOf(from), end: clockOf(to) })),
    startsAt: firstHours ? instantOfMinute(firstHours[0]) : null,
    requests: undecided.filter((request) => coversDate(request, plan.date) && (works || request.type !== 'leave')),
  };
}

export const myScheduleHandler = handle(myScheduleApi.get, async (context) => {
  const { db, actor } = context;
  const date = today(context);
  const range = { start: addDays(date, -DAYS_SHOWN_BACK), end: endOfMonth(addMonths(date, 1)) };
  const [[facts], officeNames, filed] = await Promise.all([
    loadScheduleFacts(db, [{ id: actor.employeeId }], withNeighbours(range)),
    loadOfficeNames(db),
    loadUndecided(db, actor.employeeId, range.start),
  ]);
  const undecided = filed.filter(({ type }) => type === 'leave' || isClearedFor('pay', actor.assist));
  const nameOffice = (id: string | null) => officeNames.get(id ?? '') ?? null;
  const toAnswer = undecided.filter(
    ({ status, colleagueId }) => status === 'pending_colleague' && colleagueId === actor.employeeId,
  );
  return {
    homeOfficeName: nameOffice(termOn(facts!.history.terms, 'homeOfficeId', date)),
    days: plannedDays(facts!, range)
      .filter(({ plan }) => plan.employed)
      .map((day) => presentDay(day, undecided, nameOffice)),
    swapsToAnswer: await withEmployeeNames(db, toAnswer),
  };
});
