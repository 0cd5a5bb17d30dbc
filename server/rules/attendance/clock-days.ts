import { coveringOffice } from '@/server/rules/offices';
import { subtract } from '@/shared/attendance/spans';
import { type DateRange, isWithin } from '@/shared/calendar';
import { clockOf, type Minute } from '@/shared/company-time';
import { type AttendanceFacts, computeAttendance } from './attendance';
import { expectedTimeOf, staysOf } from './expected-time';
import { shiftMovedBy } from './shift-owed';
import type { AttendanceDay, DayPlan, FiledRequest } from './types';

function shiftOf(plan: DayPlan) {
  const { start, end, latestStart, breakMin } = plan.terms;
  const parts = staysOf(plan, shiftMovedBy(plan, 0)).map(([from, to]) => ({ start: clockOf(from), end: clockOf(to) }));
  return { name: plan.shift.name, start, end, latestStart, breakMin, parts: parts.length > 1 ? parts : null };
}

function clockDayOf(day: AttendanceDay, pending: FiledRequest[]) {
  const { plan, record } = day;
  const { hours, arrival, planned } = expectedTimeOf(day);
  const asked = pending.filter(({ dateFrom, dateTo }) => isWithin(plan.date, { start: dateFrom, end: dateTo }));
  const askedToBeAway = asked.some(({ type }) => type === 'leave' || type === 'ob');
  return {
    ...plan,
    shift: shiftOf(plan),
    onCall: plan.onCall && !plan.rostered,
    // The app takes a named holiday for a day off, which a special working day is not.
    holidayName: plan.workday ? null : (plan.holidays[0]?.name ?? null),
    leaveName: plan.leaves[0]?.name ?? null,
    due: [...plan.due],
    added: plan.added.map((punch) => ({ ...punch, pending: pending.some(({ id }) => id === punch.id) })),
    expected: subtract(hours, plan.unclocked),
    arrival: askedToBeAway ? null : arrival,
    overtimePending: asked.some(({ type }) => type === 'ot'),
    gapsUnpaid: plan.terms.gapsUnpaid,
    suspensions: coveringOffice(planned.length ? plan.suspensions : [], record.officeId).map(
      ({ reason, span: [from, to] }) => ({
        reason,
        from: from > plan.start ? from : null,
        to: to < plan.end + plan.flexMin ? to : null,
      }),
    ),
  };
}

/** The days that a phone keeps. A missed punch counts while it is pending, so that Home offers the punch after it. */
export function clockDaysOf(facts: AttendanceFacts, pending: FiledRequest[], range: DateRange, now: Minute) {
  const requests = [...facts.requests, ...pending.filter(({ type }) => type === 'missed_punch')];
  return computeAttendance({ ...facts, requests }, range, now).map((day) => clockDayOf(day, pending));
}
