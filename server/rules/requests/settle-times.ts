import { shiftMovedBy } from '@/server/rules/attendance/shift-owed';
import { spansOf } from '@/server/rules/attendance/stretches';
import type { RequestTimes } from '@/server/rules/attendance/request-times';
import type { AttendanceDay, FiledRequest, RequestDay } from '@/server/rules/attendance/types';
import { lastFirstInOf, opensRestDay } from '@/shared/attendance/choose-day';
import { LONGEST_OVERTIME_MIN, OPENS_BEFORE_START_MIN } from '@/shared/attendance/shift-day';
import { gapBetween, overlapOf, type Span } from '@/shared/attendance/spans';
import type { CalendarDate } from '@/shared/calendar';
import {
  type ClockTime,
  DAY_MIN,
  midnightOf,
  type Minute,
  minuteAt,
  minutesBetween,
  nextMinuteShowing,
} from '@/shared/company-time';

/** `dayFrom` and `dayTo` say how many days after the shift day a time is, where the form has moved it. */
export type TimeClaim = Pick<FiledRequest, 'type' | 'timeFrom' | 'timeTo'> & {
  dayFrom?: number | null;
  dayTo?: number | null;
};

const hoursOf = ({ plan }: AttendanceDay): Span => [plan.start, plan.end + plan.flexMin];

function overtimeStart(day: AttendanceDay, onDate: Minute, length: number): Minute {
  const { plan, record } = day;
  const nextDay = onDate + DAY_MIN;
  if (plan.restDay)
    return overlapOf([hoursOf(day), ...spansOf(record.stretches)], nextDay, nextDay + length) ? nextDay : onDate;
  const eveningBefore = onDate - DAY_MIN;
  const starts = [...(eveningBefore >= plan.start - OPENS_BEFORE_START_MIN ? [eveningBefore] : []), onDate, nextDay];
  const gapOf = (from: Minute) => Math.min(...plan.due.map((due) => gapBetween(due, [from, from + length])));
  const least = Math.min(...starts.map(gapOf));
  const nearest = starts.filter((from) => gapOf(from) === least);

  const isOutside = (from: Minute) => from < plan.start || from + length > plan.end;
  const isInBreak = (from: Minute) => overlapOf(shiftMovedBy(plan, 0).unpaidBreak, from, from + length) === length;
  const isInWindow = (from: Minute) => from <= plan.closes && from + length >= plan.opens;
  // On a 24-hour duty every time lies inside the shift on one of the dates, where it would be no overtime.
  return (
    nearest.findLast((from) => isOutside(from) || isInBreak(from)) ??
    starts.findLast((from) => isOutside(from) && isInWindow(from)) ??
    nearest.at(-1)!
  );
}

function businessStart(day: AttendanceDay, onDate: Minute, length: number): Minute {
  const inShift = (from: Minute) => overlapOf([hoursOf(day)], from, from + length);
  return inShift(onDate + DAY_MIN) > inShift(onDate) ? onDate + DAY_MIN : onDate;
}

function missedIn(day: AttendanceDay, time: ClockTime): Minute {
  const { plan } = day;
  const inWindow = nextMinuteShowing(time, plan.opens);
  return inWindow > lastFirstInOf(plan) && opensRestDay(day, inWindow) ? minuteAt(plan.date, time) : inWindow;
}

/** A rest day's hours run from its in. Uncapped, a few hours on a 24-hour shift would read as over a day. */
const callInEnd = ({ start, end }: AttendanceDay['plan'], timeIn: Minute) =>
  Math.min(end, timeIn + end - start, timeIn + LONGEST_OVERTIME_MIN);

function missedOut({ plan, record }: AttendanceDay, time: ClockTime, timeIn: Minute | null): Minute {
  const end = plan.restDay && timeIn !== null ? callInEnd(plan, timeIn) : (record.hours?.[1] ?? plan.end);
  const nearestEnd = nextMinuteShowing(time, end - DAY_MIN / 2);
  return timeIn !== null && nearestEnd <= timeIn ? nextMinuteShowing(time, timeIn + 1) : nearestEnd;
}

/** The minutes that a request's clock times mean on one shift day, as that day stands at filing. */
export function settleTimes({ type, timeFrom, timeTo, dayFrom, dayTo }: TimeClaim, day: AttendanceDay): RequestTimes {
  const { date } = day.plan;
  const moved = (time: ClockTime, days: number | null | undefined) =>
    days === null || days === undefined ? undefined : minuteAt(date, time) + days * DAY_MIN;
  if (type === 'missed_punch') {
    const from = timeFrom ? (moved(timeFrom, dayFrom) ?? missedIn(day, timeFrom)) : undefined;
    const to = timeTo ? (moved(timeTo, dayTo) ?? missedOut(day, timeTo, from ?? day.record.firstIn)) : undefined;
    return { from, to };
  }
  if (!timeFrom || !timeTo) return {};
  const length = minutesBetween(timeFrom, timeTo);
  const startOf = type === 'ot' ? overtimeStart : businessStart;
  const movedEnd = moved(timeTo, dayTo);
  const from =
    moved(timeFrom, dayFrom) ??
    (movedEnd === undefined ? startOf(day, minuteAt(date, timeFrom), length) : movedEnd - length);
  return { from, to: from + length };
}

/** Settled times as a request keeps them. */
export const requestDayOf = (date: RequestDay['date'], { from, to }: RequestTimes): RequestDay => ({
  date,
  from: from === undefined ? null : from - midnightOf(date),
  to: to === undefined ? null : to - midnightOf(date),
});

type DatedClaim = TimeClaim & { dates: CalendarDate[] | null };

function coveredDays({ type, timeFrom, dates }: DatedClaim, days: AttendanceDay[]) {
  const employed = days.filter(({ plan }) => plan.employed);
  if (dates) return employed.filter(({ plan }) => dates.includes(plan.date));
  // A trip from Friday to Monday seldom means work on the weekend. With no times it follows the roster anyway.
  const workdays = employed.filter(({ plan }) => plan.workday);
  return type === 'ob' && timeFrom && workdays.length ? workdays : employed;
}

/** What a request means on each of the days, from its first to its last, that it covers. */
export const settleDays = (claim: DatedClaim, days: AttendanceDay[]) =>
  claim.type === 'leave'
    ? null
    : coveredDays(claim, days).map((day) => requestDayOf(day.plan.date, settleTimes(claim, day)));
