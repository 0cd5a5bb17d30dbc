import { and, between, eq, gte, inArray, lte, or } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import type { Db } from '@/server/db/connection';
import { dayReviews } from '@/server/db/schema/day-reviews';
import { leaveTypes } from '@/server/db/schema/leave';
import { isAboutTime, requests, timeRequestType } from '@/server/db/schema/requests';
import { rosterEntries } from '@/server/db/schema/roster';
import { shifts } from '@/server/db/schema/shifts';
import { suspensions } from '@/server/db/schema/suspensions';
import { loadDatedTerms, loadEmployments } from '@/server/features/employees/history';
import { byEmployee, loadSchedules } from '@/server/features/employees/terms';
import { loadGroupPremiums, loadPremiums } from '@/server/features/law/tables';
import { announcedTerms } from '@/server/rules/announced';
import { isGroupHoliday, ownHolidays } from '@/server/rules/attendance/own-holidays';
import { ownPremiums } from '@/server/rules/attendance/own-premiums';
import { ATTENDANCE_TERMS } from '@/server/rules/attendance/plan';
import type { ScheduleFacts } from '@/server/rules/attendance/types';
import { GROUP_TERMS } from '@/server/rules/people/groups';
import { asShownBy } from '@/server/services/announced-only';
import { addDays, type CalendarDate, type DateRange, inForceOn, rangeHolding } from '@/shared/calendar';
import { byId, idsOf } from '@/shared/collections';
import { loadHolidayCalendar } from './calendar';
import { loadTimeTotals } from './time-totals';

export interface ScheduledEmployee {
  id: string;
  /** In place of the stored one, as when payroll looks at one employment. */
  history?: ScheduleFacts['history'];
}

export const loadShifts = (db: Db) => db.select().from(shifts).then(byId);

/** Those in use, with their hours on a date, earliest first. */
export const listShifts = async (db: Db, date: CalendarDate) =>
  [...(await loadShifts(db)).values()]
    .filter(({ archived }) => !archived)
    .map(({ id, name, terms }) => ({ ...inForceOn(terms, date)!, id, name }))
    .sort((a, b) => a.start.localeCompare(b.start));

/** A shift can run into a suspension that starts after its date. */
const loadSuspensions = (db: Db, { start, end }: DateRange) =>
  db
    .select()
    .from(suspensions)
    .where(
      and(gte(suspensions.dateTo, start), lte(suspensions.dateFrom, addDays(end, 1)), eq(suspensions.archived, false)),
    )
    .orderBy(suspensions.id);

/** Those that were approved, and overtime that was rejected. */
function loadDecidedRequests(db: Db, ids: string[], range: DateRange) {
  const { id, employeeId, type, dateFrom, dateTo, timeFrom, timeTo, days, half, status } = requests;
  return db
    .select({
      id,
      employeeId,
      type: timeRequestType,
      dateFrom,
      dateTo,
      timeFrom,
      timeTo,
      days,
      half,
      status,
      leave: { name: leaveTypes.name, paid: leaveTypes.paid },
    })
    .from(requests, { forceIndex: 'requests_by_employee' })
    .leftJoin(leaveTypes, eq(leaveTypes.id, requests.leaveTypeId))
    .where(
      and(
        isAmong(employeeId, ids),
        gte(dateTo, range.start),
        lte(dateFrom, range.end),
        isAboutTime,
        or(eq(status, 'approved'), and(eq(status, 'rejected'), eq(type, 'ot'))),
      ),
    )
    .orderBy(id);
}

/** Reads what is expected of these people in a range, with the same few queries for one person or many. */
export async function loadScheduleFacts<Person extends ScheduledEmployee>(
  db: Db,
  people: Person[],
  wanted: DateRange,
  { withRequests = true } = {},
) {
  const ids = idsOf(people);
  const unread = idsOf(people.filter(({ history }) => !history));
  const allTotals = withRequests ? await loadTimeTotals(db, ids, wanted) : [];
  const totals = byEmployee(allTotals);
  const withEmployments = [...new Set([...unread, ...totals.keys()])];
  // A day's share of some totals depends on all of their days.
  const range = rangeHolding([wanted, ...allTotals].flatMap(({ start, end }) => [start, end]));
  const [{ listed, swapDates }, company, groups] = await Promise.all([
    loadHolidayCalendar(db, range),
    loadPremiums(db),
    loadGroupPremiums(db),
  ]);
  const groupsDiffer = groups.length > 0 || swapDates.length > 0 || listed.some(isGroupHoliday);
  const neededTerms = groupsDiffer ? [...ATTENDANCE_TERMS, ...GROUP_TERMS] : ATTENDANCE_TERMS;
  const isRosteredThen = or(
    between(rosterEntries.date, range.start, range.end),
    inArray(rosterEntries.date, swapDates),
  );
  const [allShifts, schedules, employments, terms, roster, decided, reviews, suspended] = await Promise.all([
    loadShifts(db),
    loadSchedules(db, ids),
    withEmployments.length ? loadEmployments(db, withEmployments) : undefined,
    unread.length ? loadDatedTerms(db, unread, neededTerms) : undefined,
    db
      .select()
      .from(rosterEntries)
      .where(and(isAmong(rosterEntries.employeeId, ids), isRosteredThen))
      .then(byEmployee),
    withRequests ? loadDecidedRequests(db, ids, range).then(byEmployee) : undefined,
    db
      .select()
      .from(dayReviews)
      .where(and(isAmong(dayReviews.employeeId, ids), between(dayReviews.date, range.start, range.end)))
      .then(byEmployee),
    loadSuspensions(db, range),
  ]);
  return people.map((employee): ScheduleFacts & { employee: Person } => {
    const employed = employments?.get(employee.id) ?? [];
    const history = employee.history ?? {
      employments: employed,
      terms: asShownBy(db, terms?.get(employee.id) ?? [], (all, date) => announcedTerms(all, employed, date)),
    };
    const filed = decided?.get(employee.id) ?? [];
    const person = {
      history,
      schedules: (schedules.get(employee.id) ?? []).map(({ from, restDays, shiftId }) => ({
        from,
        restDays,
        shift: allShifts.get(shiftId)!,
      })),
      roster: (roster.get(employee.id) ?? []).map(({ date, restDay, shiftId, officeId }) => ({
        date,
        officeId,
        restDay,
        shift: allShifts.get(shiftId ?? ''),
      })),
    };
    return {
      employee,
      ...person,
      ...ownHolidays(listed, person),
      requests: filed.filter(({ status }) => status === 'approved'),
      rejectedOvertime: filed.filter(({ status }) => status === 'rejected'),
      suspensions: suspended,
      reviews: reviews.get(employee.id) ?? [],
      totals: totals.get(employee.id)?.map((each) => ({ ...each, employments: employed, schedules: person.schedules })),
      policies: ownPremiums({ company, groups }, history.terms, range),
    };
  });
}
