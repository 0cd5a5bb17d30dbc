import { type AttendanceFacts, computeAttendance } from '@/server/rules/attendance/attendance';
import { expectedTimeOf } from '@/server/rules/attendance/expected-time';
import { overtimeToReach, unapprovedOvertimeOf } from '@/server/rules/attendance/loose-ends';
import { EARLY_ARRIVAL_MIN } from '@/server/rules/attendance/nudges';
import { clockedPunchesOf } from '@/server/rules/attendance/plan';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { withApproved } from '@/server/rules/requests/effect';
import { requestDayOf } from '@/server/rules/requests/settle-times';
import type { CLOSED_DAYS } from '@/shared/api/timesheets';
import { type DayPunch, LONGEST_OVERTIME_MIN } from '@/shared/attendance/shift-day';
import { type Span, subtract, unite } from '@/shared/attendance/spans';
import type { CalendarDate, DateRange } from '@/shared/calendar';
import { clockOf, dateOfMinute, type Minute } from '@/shared/company-time';
import { type Clocking, inTypedOrder, isSameClocking, writeTimes } from './typed-times';

/** All that the timesheet holds for one person's day. */
export interface TypedCell {
  date: CalendarDate;
  clockings: Clocking[];
  /** HR's word that the day was an absence. */
  absence: { note: string | null } | null;
  /** Approved by typing it. */
  overtime: Span[];
}

export interface PersonSheet {
  /** Without the punches and overtime of its cells. They reach far enough for `range`. */
  facts: AttendanceFacts;
  range: DateRange;
  cells: TypedCell[];
  /** Dates whose overtime has been filed, and waits for its approver. */
  awaitingApproval: CalendarDate[];
}

export const cellOn = ({ cells }: PersonSheet, date: CalendarDate): TypedCell =>
  cells.find((cell) => cell.date === date) ?? { date, clockings: [], absence: null, overtime: [] };

export const overtimeRequestOf = (date: CalendarDate, [from, to]: Span) => ({
  type: 'ot' as const,
  dateFrom: date,
  dateTo: date,
  timeFrom: clockOf(from),
  timeTo: clockOf(to),
  days: [requestDayOf(date, { from, to })],
});

/** In the days below, a typed punch has its cell's date for an id. */
export const isTypedOn = (date: CalendarDate, { id }: DayPunch) => id === date;

/** The person's days, with these cells in place of the stored ones. */
export function daysWith({ facts, range, cells }: PersonSheet, changed: TypedCell[], now: Minute) {
  const all = [...changed, ...cells.filter(({ date }) => !changed.some((cell) => cell.date === date))];
  const typed = all.flatMap(({ date, clockings }) =>
    clockings.map((clocking) => ({ ...clocking, id: date, fromTimesheet: true })),
  );
  const approved = all.flatMap(({ date, overtime }) =>
    overtime.map((span) => ({ ...overtimeRequestOf(date, span), id: date, half: null, leave: null })),
  );
  // In the order in which the database would give them.
  const punches = [...facts.punches, ...typed].sort((a, b) => a.at - b.at || a.type.localeCompare(b.type));
  return computeAttendance({ ...withApproved(facts, approved), punches }, range, now);
}

/** A day's punches from anywhere but the timesheet, which can't change them. */
export const punchedOn = (day: AttendanceDay, { cells }: PersonSheet) =>
  clockedPunchesOf(day).filter((punch) => !cells.some(({ date }) => isTypedOn(date, punch)));

export function overtimeToApprove(day: AttendanceDay, { awaitingApproval }: PersonSheet): Span[] {
  const { plan } = day;
  if (awaitingApproval.includes(plan.date)) return [];
  const isEarlyArrival = ([from, to]: Span) => !plan.restDay && from < plan.start && to - from <= EARLY_ARRIVAL_MIN;
  const stays = unapprovedOvertimeOf(day).filter(
    (stay) => !isEarlyArrival(stay) && stay[1] - stay[0] <= LONGEST_OVERTIME_MIN,
  );
  const reaching = overtimeToReach(day);
  return unite(reaching ? [reaching] : [], stays);
}

export const clockingsOf = (stays: Span[]): Clocking[] =>
  stays.flatMap(([from, to]) => [
    { type: 'in', at: from },
    { type: 'out', at: to },
  ]);

/** Without the cell's own overtime, and the time that official business or an exemption from punching already gives. */
export const scheduledStaysOf = (day: AttendanceDay, sheet: PersonSheet) =>
  subtract(expectedTimeOf(day).hours, [...day.plan.unclocked, ...cellOn(sheet, day.plan.date).overtime]);

export function whyClosed({ plan, record }: AttendanceDay, now: Minute): keyof typeof CLOSED_DAYS | null {
  if (record.totals) return 'totals';
  if (!plan.employed) return 'not_employed';
  return plan.date > dateOfMinute(now) ? 'to_come' : null;
}

/** A stored day as the timesheet shows it. */
export function shownAs(day: AttendanceDay, sheet: PersonSheet) {
  const { clockings: typed, absence, overtime } = cellOn(sheet, day.plan.date);
  const punched = punchedOn(day, sheet);
  const all = inTypedOrder([
    ...punched,
    ...typed.filter((each) => !punched.some((punch) => isSameClocking(punch, each))),
  ]);
  const isApproved = overtime.length > 0 && day.record.paidOtMin > 0 && !overtimeToApprove(day, sheet).length;
  return {
    text: all.length
      ? `${writeTimes(all, day.plan)}${isApproved ? ' OT' : ''}`
      : absence && day.plan.workday
        ? 'A'
        : '',
    punched: punched.length > 0,
    doubled: punched.length > 0 && typed.length > 0 && all.some(({ type }, index) => type === all[index - 1]?.type),
  };
}
