import { computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import { expectedTimeOf } from '@/server/rules/attendance/expected-time';
import { shiftOwed } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay, DayPlan, ScheduleFacts, Shift } from '@/server/rules/attendance/types';
import { shiftHours } from '@/shared/api/shifts';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { lengthOf, subtract } from '@/shared/attendance/spans';
import { ALL_TIME, type CalendarDate, type DateRange } from '@/shared/calendar';
import { midnightOf } from '@/shared/company-time';
import { type Assignment, assignmentOf, isUsual } from '@/shared/roster/assignments';

const AFTERWARDS = midnightOf(ALL_TIME.end);

export const hasShift = (plan: DayPlan) => plan.employed && (plan.rostered || (plan.workday && !plan.onCall));

export const namedShiftOf = (plan: DayPlan) =>
  hasShift(plan) ? { ...shiftHours.parse(plan.terms), name: plan.shift.name } : null;

/** What a day asks of someone, whether the roster or their usual schedule says so. Their home office goes unsaid. */
export const dutyOf = (plan: DayPlan): Assignment => ({
  shiftId: hasShift(plan) ? plan.shift.id : null,
  restDay: plan.restDay,
  officeId: plan.rosteredOfficeId === plan.homeOfficeId ? null : plan.rosteredOfficeId,
});

export function assignmentOn({ roster }: Pick<ScheduleFacts, 'roster'>, date: CalendarDate) {
  const entry = roster.find((each) => each.date === date);
  return assignmentOf(entry && { ...entry, shiftId: entry.shift?.id });
}

/** Someone's facts as they would be with these days rostered. */
export function withAssignments<Facts extends ScheduleFacts>(
  facts: Facts,
  days: (Assignment & { date: CalendarDate })[],
  shifts: Map<string, Shift>,
): Facts {
  const dates = new Set(days.map(({ date }) => date));
  const entries = days
    .filter((day) => !isUsual(day))
    .map(({ date, shiftId, restDay, officeId }) => ({ date, restDay, officeId, shift: shifts.get(shiftId ?? '') }));
  return { ...facts, roster: [...facts.roster.filter(({ date }) => !dates.has(date)), ...entries] };
}

/** Days as they are planned, whatever has been punched or typed. The facts must cover `withNeighbours(range)`. */
export const plannedDays = (facts: ScheduleFacts, range: DateRange) =>
  computeAttendance({ ...facts, punches: [], totals: undefined }, range, AFTERWARDS);

export const plannedMinutesOf = (day: AttendanceDay) =>
  lengthOf(subtract(expectedTimeOf(day).hours, shiftOwed(day.plan, null).unpaidBreak));

/** Days as they would be if the person clocked exactly the hours that are expected of them. */
export function workedAsPlanned(facts: ScheduleFacts, range: DateRange) {
  const punches = plannedDays(facts, withNeighbours(range))
    .flatMap((day) => expectedTimeOf(day).hours)
    .flatMap(([from, to]): DayPunch[] => [
      { id: `in ${from}`, type: 'in', at: from },
      { id: `out ${to}`, type: 'out', at: to },
    ])
    .sort((a, b) => a.at - b.at);
  return computeAttendance({ ...facts, punches, totals: undefined }, range, AFTERWARDS);
}
