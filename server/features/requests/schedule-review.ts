import { and, eq, gte, inArray, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { employeeName, employees } from '@/server/db/schema/employees';
import { offices } from '@/server/db/schema/offices';
import { isLive, requests, type StoredRequest } from '@/server/db/schema/requests';
import { loadShifts } from '@/server/features/schedules/facts';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { computeAttendance } from '@/server/rules/attendance/attendance';
import { planDay } from '@/server/rules/attendance/plan';
import { type RequestedDay, standsAs } from '@/server/rules/requests/schedule-claims';
import { withAssignments } from '@/server/rules/roster/duties';
import { reachOfWarnings, restWarnings } from '@/server/rules/roster/warnings';
import { type Context, today } from '@/server/services/context';
import { isUndecidedStatus, type ScheduleReview } from '@/shared/api/requests';
import { type DateRange, isWithin, rangeHolding } from '@/shared/calendar';
import { idsOf } from '@/shared/collections';
import { minuteOf } from '@/shared/company-time';
import { formatDate } from '@/shared/format';
import { peopleOf, type PersonsDay } from '@/shared/roster/assignments';
import { t, translatable } from '@/shared/translate';
import { loadDayPresenter } from './days';
import { loadRequestedDays } from './requested-days';

/** Why a day can't change as asked: said to its own person, and to whoever decides. */
const OBSTACLES = translatable({
  not_employed: { own: 'You are not employed on {{date}}.', about: '{{name}} is not employed on {{date}}.' },
  leave: {
    own: 'You have leave on {{date}}, or have asked for it.',
    about: '{{name}} has leave on {{date}}, or has asked for it.',
  },
  changed: {
    own: 'Your schedule for {{date}} has changed since this was filed.',
    about: '{{name}}’s schedule for {{date}} has changed since this was filed.',
  },
  archived: {
    own: 'The shift or the office that you would have on {{date}} is no longer in use.',
    about: 'The shift or the office that {{name}} would have on {{date}} is no longer in use.',
  },
});

export const rangeOfDays = (days: PersonsDay[]) => rangeHolding(days.map(({ date }) => date));
export const asAsked = (days: RequestedDay[]) => days.map(({ employeeId, date, to }) => ({ employeeId, date, ...to }));

/** Gives the test of whether someone has pending or approved leave on a day. */
export async function loadLeaveTest(db: Db, employeeIds: string[], { start, end }: DateRange) {
  const { employeeId, type, dateFrom, dateTo } = requests;
  const leaves = await db
    .select({ employeeId, start: dateFrom, end: dateTo })
    .from(requests)
    .where(and(inArray(employeeId, employeeIds), gte(dateTo, start), lte(dateFrom, end), eq(type, 'leave'), isLive));
  return (day: PersonsDay) => leaves.some((leave) => leave.employeeId === day.employeeId && isWithin(day.date, leave));
}

/** Gives the function that judges some of these days as they now stand. The queries are the same for one request or many. */
export async function loadReviewer(context: Context, everyDay: RequestedDay[]) {
  const { db } = context;
  const ids = peopleOf(everyDay);
  const range = rangeOfDays(everyDay);
  const people = await db
    .select({ id: employees.id, name: employeeName, archived: employees.archived })
    .from(employees)
    .where(inArray(employees.id, ids));
  const [everyone, shifts, archivedOfficeIds, hasLeaveOn, presenterFor] = await Promise.all([
    loadAttendanceFacts(db, people, reachOfWarnings(range)),
    loadShifts(db),
    db.select({ id: offices.id }).from(offices).where(eq(offices.archived, true)).then(idsOf),
    loadLeaveTest(db, ids, range),
    loadDayPresenter(db, ids, range),
  ]);
  const factsOf = (id: string) => everyone.find(({ employee }) => employee.id === id)!;

  function obstacleOn(day: RequestedDay): keyof typeof OBSTACLES | undefined {
    const facts = factsOf(day.employeeId);
    const plan = planDay(facts, day.date);
    if (facts.employee.archived || !plan?.employed) return 'not_employed';
    if (hasLeaveOn(day)) return 'leave';
    if (!standsAs(plan, day.from)) return 'changed';
    const isArchived = shifts.get(day.to.shiftId ?? '')?.archived || archivedOfficeIds.includes(day.to.officeId ?? '');
    return isArchived ? 'archived' : undefined;
  }

  function wordObstacle(days: RequestedDay[], readerId: string) {
    const day = days.find(obstacleOn);
    if (!day) return null;
    const { own, about } = OBSTACLES[obstacleOn(day)!];
    const { name } = factsOf(day.employeeId).employee;
    // Someone's leave or leaving is not for a colleague to know.
    const toOthers = peopleOf(days).includes(readerId) ? translatable('{{name}} can’t swap on {{date}}.') : about;
    return () => t(day.employeeId === readerId ? own : toOthers, { name, date: formatDate(day.date) });
  }

  function effectOn(employeeId: string, days: RequestedDay[]) {
    const own = days.filter((day) => day.employeeId === employeeId);
    const span = rangeOfDays(own);
    const before = factsOf(employeeId);
    const after = withAssignments(before, asAsked(own), shifts);
    const standing = restWarnings(before, span).map((warning) => JSON.stringify(warning));
    const begunDaysIn = (facts: typeof before) =>
      computeAttendance(facts, span, minuteOf(context.clock.now()))
        .filter(({ plan }) => plan.date <= today(context) && own.some(({ date }) => date === plan.date))
        .map(presenterFor(employeeId));
    const onceApproved = begunDaysIn(after);
    return {
      employeeId,
      // A rest day that one week loses, another gains.
      warnings: restWarnings(after, span).filter(
        (warning) => warning.kind !== 'rest_day_lost' && !standing.includes(JSON.stringify(warning)),
      ),
      worked: begunDaysIn(before)
        .map((day, index) => ({ before: day, after: onceApproved[index]! }))
        .filter((day) => day.before.date < today(context) || day.before.punches.length || day.after.punches.length),
    };
  }

  /** Each of the two in a swap is shown only their own rest and punches. */
  return (days: RequestedDay[], readerId: string): ScheduleReview => ({
    obstacle: wordObstacle(days, readerId),
    people: (peopleOf(days).includes(readerId) ? [readerId] : peopleOf(days)).map((id) => effectOn(id, days)),
  });
}

/** Gives a look-up of the review of each of these requests that would change a schedule and is still undecided. */
export async function loadScheduleReviews(context: Context, rows: StoredRequest[], readerId: string) {
  const undecided = rows.filter(({ status }) => isUndecidedStatus(status));
  const asked = await loadRequestedDays(context.db, undecided);
  const review = asked.size ? await loadReviewer(context, [...asked.values()].flat()) : undefined;
  return (id: string) => (review && asked.has(id) ? review(asked.get(id)!, readerId) : null);
}
