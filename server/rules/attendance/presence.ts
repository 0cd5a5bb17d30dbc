import type { Presence } from '@/shared/api/attendance';
import { isUnclocked } from '@/shared/attendance/clocked-time';
import { currentDay, endOfWork } from '@/shared/attendance/current-day';
import { NEIGHBOURING_DAYS } from '@/shared/attendance/pairing';
import { overlapOf, type Span } from '@/shared/attendance/spans';
import { addDays, type CalendarDate, type DateRange } from '@/shared/calendar';
import { clockOf, dateOfMinute, type Minute, nextMinuteShowing } from '@/shared/company-time';
import { expectedTimeOf, isOnLeave } from './expected-time';
import { suspendedTimeAt } from './suspension';
import type { AttendanceDay, DayRecord } from './types';
import { lateMinutes } from './worked-time';

/** So long after an earlier date's hours, how someone arrived for them is no longer the news. */
const OUT_OVERDUE_AFTER_MIN = 60;

interface DayPresence {
  presence: Presence;
  firstIn: Minute | null;
  /** Known from the clock-in, where the time record waits for the clock-out. */
  lateMin: number;
}

const covers = (spans: Span[], minute: Minute) => overlapOf(spans, minute, minute + 1) > 0;

function presenceBeforeArrival(day: AttendanceDay, now: Minute): Presence {
  if (day.record.exceptions.includes('absent')) return 'absent';
  const { planned, suspended, arrival } = expectedTimeOf(day);
  const stillInTime = arrival && now < arrival.lateFrom;
  if (!stillInTime && day.punches.some(({ at }) => at <= now)) return 'no_in';
  const { onCall, workday } = day.plan;
  if (!planned.length) return onCall && workday ? 'on_call' : 'off';
  if (onCall && now > day.closes) return 'on_call';
  if (!arrival || covers(suspended, Math.min(now, planned.at(-1)![1] - 1))) return 'suspended';
  return stillInTime ? 'expected' : 'not_in';
}

/** How one shift day stands at `now`. */
export function presenceOn(day: AttendanceDay, now: Minute): DayPresence {
  const { plan, record } = day;
  // Requests and exemption add their punches ahead of time.
  const ins = day.punches.filter(({ type, at }) => type === 'in' && at <= now);
  const firstIn = ins[0]?.at ?? null;
  if (isOnLeave(day)) return { presence: 'on_leave', firstIn, lateMin: 0 };
  if (firstIn === null) return { presence: presenceBeforeArrival(day, now), firstIn, lateMin: 0 };
  const lateMin =
    record.hours && (plan.workday || plan.rostered)
      ? lateMinutes(plan, record.hours[0], firstIn, suspendedTimeAt(plan, record.officeId))
      : record.lateMin;
  const onBusiness = ins.at(-1)!.addedBy === 'ob' && (ins.every(isUnclocked) || covers(plan.unclocked, now));
  return { presence: onBusiness ? 'on_business' : lateMin ? 'late' : 'in', firstIn, lateMin };
}

export const daysAround = (date: CalendarDate): DateRange => ({ start: addDays(date, -1), end: addDays(date, 1) });

/** The days that `presenceAt` needs. */
export const presenceRange = (today: CalendarDate): DateRange => ({
  start: addDays(today, -NEIGHBOURING_DAYS),
  end: addDays(today, 1),
});

/** Official business that runs to the end of the day's work stands in for the out. */
function endedOnBusiness(day: AttendanceDay, timeIn: Minute, now: Minute) {
  const end = day.plan.unclocked.at(-1)?.[1] ?? -Infinity;
  return end > timeIn && end <= now && end >= endOfWork(day);
}

/** Totals don't say where someone was on any one day. */
export const hasPresence = ({ plan, record }: AttendanceDay) => plan.employed && !record.totals;

const employedDays = (days: AttendanceDay[]) => days.filter(({ plan }) => plan.employed);

/** A flexible shift is given the hours that it has on the day, which are those that lateness is judged by. */
const shiftAsOwed = ({ plan, record: { shift, hours } }: AttendanceDay) =>
  plan.flexMin && hours ? { ...shift, start: clockOf(hours[0]), end: clockOf(hours[1]) } : shift;

/** Where someone is, on the day that they are on now. Undefined for someone with no shift, or not employed on that day. */
export function presenceAt(
  days: AttendanceDay[],
  now: Minute,
): (DayPresence & { day: AttendanceDay; shift: DayRecord['shift']; clockedIn: boolean }) | undefined {
  const { day, stay } = currentDay(employedDays(days), now);
  if (!day || !hasPresence(day)) return undefined;
  const standing = { ...presenceOn(day, now), day, shift: shiftAsOwed(day), clockedIn: true };
  if (!stay || endedOnBusiness(day, stay.from, now)) return { ...standing, clockedIn: covers(day.plan.unclocked, now) };
  if (day.plan.date < dateOfMinute(now) && now >= stay.dueOut + OUT_OVERDUE_AFTER_MIN)
    return { ...standing, presence: 'no_out' };
  // A clock-in outside the day's window is not the day's, but the person is at work.
  const onlyStray = standing.firstIn === null && standing.presence !== 'on_leave';
  return onlyStray ? { ...standing, presence: 'in', firstIn: stay.from } : standing;
}

function changesOn(day: AttendanceDay, next: AttendanceDay | undefined, now: Minute): Minute[] {
  const { plan, punches, strays, closes, record } = day;
  const moments = [...punches, ...strays].map(({ at }) => at);
  if (closes < now) return moments;
  const end = endOfWork(day);
  if (end > now && (dateOfMinute(end) > plan.date || (next && end >= next.plan.opens))) moments.push(end);
  if (dateOfMinute(plan.opens) < plan.date) moments.push(plan.opens);
  if (punches.at(-1)?.type !== 'out' || !record.stretches.length) moments.push(closes + 1);
  if (punches.some(({ type, at }) => type === 'in' && at <= now)) return moments;
  const { arrival, suspended } = expectedTimeOf(day);
  return [...moments, ...suspended.flat(), arrival?.lateFrom ?? Infinity];
}

/** The first minute at which time alone can change these days' presence or exceptions. */
export function nextChangeAfter(days: AttendanceDay[], now: Minute): Minute {
  const moments = days.flatMap((day, index) => changesOn(day, days[index + 1], now));
  const { stay } = currentDay(employedDays(days), now);
  if (stay) moments.push(stay.until + 1);
  if (stay?.day && stay.day.plan.date < dateOfMinute(now)) moments.push(stay.dueOut + OUT_OVERDUE_AFTER_MIN);
  return Math.min(nextMinuteShowing('00:00', now + 1), ...moments.filter((moment) => moment > now));
}
