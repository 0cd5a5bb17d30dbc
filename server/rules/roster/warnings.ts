import { withNeighbours } from '@/server/rules/attendance/attendance';
import { expectedTimeOf } from '@/server/rules/attendance/expected-time';
import { isRestDay } from '@/server/rules/attendance/plan';
import type { AttendanceDay, ScheduleFacts } from '@/server/rules/attendance/types';
import type { RestWarning } from '@/shared/api/roster-board';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  daysBetween,
  isWithin,
  WEEKDAYS,
  weekHolding,
} from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { DAY_MIN, type Minute } from '@/shared/company-time';
import { plannedDays } from './duties';

/** Labor Code, Art. 91: 24 consecutive hours of rest after six consecutive workdays. */
const MOST_DAYS_IN_A_ROW = 6;
/** No law sets it. Less leaves no time to travel home and sleep. */
const SHORTEST_TURNAROUND_MIN = 10 * 60;

/** `arisesOn` is the first day that is worked with too little rest. */
type Finding = Omit<RestWarning, 'isProvisional'> & { arisesOn: CalendarDate };

interface WorkDay {
  date: CalendarDate;
  from: Minute;
  to: Minute;
}

const withRunsBeside = ({ start, end }: DateRange) => ({
  start: addDays(start, -MOST_DAYS_IN_A_ROW - 1),
  end: addDays(end, MOST_DAYS_IN_A_ROW + 1),
});

/** What someone's facts must cover for `restWarnings`. */
export const reachOfWarnings = (range: DateRange) => withNeighbours(withRunsBeside(range));

function workDayOf(day: AttendanceDay): WorkDay[] {
  const { hours } = expectedTimeOf(day);
  return hours.length ? [{ date: day.plan.date, from: hours[0]![0], to: hours.at(-1)![1] }] : [];
}

/** A day off between a night and an early morning can be shorter than 24 hours. */
const restsBetween = (earlier: WorkDay, later: WorkDay) =>
  daysBetween(earlier.date, later.date) > 1 && later.from - earlier.to >= DAY_MIN;

function seventhDays(workDays: WorkDay[], range: DateRange): Finding[] {
  const runs: CalendarDate[][] = [];
  workDays.forEach((day, index) => {
    if (!index || restsBetween(workDays[index - 1]!, day)) runs.push([]);
    runs.at(-1)!.push(day.date);
  });
  return runs.flatMap((run) => {
    const seventh = run[MOST_DAYS_IN_A_ROW];
    const inRange = run.filter((date) => isWithin(date, range));
    if (!seventh || !inRange.length) return [];
    const date = inRange.find((each) => each >= seventh) ?? inRange.at(-1)!;
    return { kind: 'seventh_day', date, start: run[0]!, end: run.at(-1)!, amount: run.length, arisesOn: seventh };
  });
}

const quickReturns = (workDays: WorkDay[], range: DateRange): Finding[] =>
  workDays.slice(1).flatMap((later, index) => {
    const earlier = workDays[index]!;
    const restMin = later.from - earlier.to;
    const date = [later.date, earlier.date].find((each) => isWithin(each, range));
    if (!date || restMin >= SHORTEST_TURNAROUND_MIN) return [];
    const kind = restMin < 0 ? 'overlap' : 'short_turnaround';
    return { kind, date, start: earlier.date, end: later.date, amount: Math.abs(restMin), arisesOn: later.date };
  });

/** A shift in place of a rest day earns no premium, and adds nothing to a salary. */
function lostRestDays({ schedules }: ScheduleFacts, days: AttendanceDay[], range: DateRange): Finding[] {
  const plans = days.map(({ plan }) => plan).filter(({ employed, onCall }) => employed && !onCall);
  return [...groupBy(plans, ({ date }) => weekHolding(date).start).values()].flatMap((week) => {
    const usual = week.filter(({ date }) => isRestDay({ schedules, roster: [] }, date));
    const lost = usual.length - week.filter(({ restDay }) => restDay).length;
    const date = usual.find((plan) => !plan.restDay && isWithin(plan.date, range))?.date;
    if (!date || lost <= 0 || week.length < WEEKDAYS.length) return [];
    return { kind: 'rest_day_lost', date, ...weekHolding(date), amount: lost, arisesOn: date };
  });
}

/** Where someone's schedule leaves them too little rest in a range, also because of the days beside it. */
export function restWarnings(facts: ScheduleFacts, range: DateRange): RestWarning[] {
  const days = plannedDays(facts, withRunsBeside(range));
  const workDays = days.flatMap(workDayOf);
  const findings = [
    ...seventhDays(workDays, range),
    ...quickReturns(workDays, range),
    ...lostRestDays(facts, days, range),
  ];
  const isRosteredLater = facts.roster.some(({ date }) => date > range.end);
  return findings.map(({ arisesOn, ...warning }) => ({
    ...warning,
    isProvisional: arisesOn > range.end && !isRosteredLater,
  }));
}
