import type { Presence } from '@/shared/api/attendance';
import { addDays, type CalendarDate, type DateRange } from '@/shared/calendar';
import { dateOfMinute, type Minute, nextMinuteShowing } from '@/shared/company-time';
import { shiftOwed } from './shift-owed';
import { suspendedTimeAt } from './suspension';
import type { AttendanceDay, DayPlan } from './types';
import { lateMinutes } from './worked-time';

/** The first minute at which a clock-in on a workday is late. */
const lateFrom = (plan: DayPlan): Minute => shiftOwed(plan, null).start + plan.terms.graceMin + 1;

export interface DayPresence {
  day: AttendanceDay;
  presence: Presence;
  clockedIn: boolean;
  firstIn: Minute | null;
  /** Known from the clock-in, where the time record waits for the clock-out. */
  lateMin: number;
}

/** How one shift day stands at `now`. */
export function presenceOn(day: AttendanceDay, now: Minute): DayPresence {
  const { plan, record } = day;
  // Requests and exemption add their punches ahead of time.
  const made = day.punches.filter(({ at }) => at <= now);
  const arrival = made.find(({ type }) => type === 'in');
  const lateMin =
    arrival && record.hours && !record.leave?.wholeDay
      ? lateMinutes(plan, record.hours[0], arrival.at, suspendedTimeAt(plan, record.officeId))
      : 0;

  function presence(): Presence {
    if (record.leave?.wholeDay) return 'on_leave';
    if (arrival?.addedBy === 'ob') return 'on_business';
    if (made.length) return lateMin ? 'late' : 'in';
    if (!plan.workday) return 'off';
    if (record.exceptions.includes('absent')) return 'absent';
    return now < lateFrom(plan) ? 'expected' : 'not_in';
  }

  return {
    day,
    lateMin,
    presence: presence(),
    firstIn: arrival?.at ?? null,
    clockedIn: made.at(-1)?.type === 'in' && now <= day.closes,
  };
}

/** The days that `presenceAt` needs. */
export const daysAround = (today: CalendarDate): DateRange => ({ start: addDays(today, -1), end: addDays(today, 1) });

/**
 * Where someone is now: on the day they are clocked in on, or last night's shift while it lasts, or else today's.
 * Undefined for someone with no shift, or not employed on that day.
 */
export function presenceAt(days: AttendanceDay[], now: Minute): DayPresence | undefined {
  const today = dateOfMinute(now);
  const open = days
    .filter(({ plan, closes }) => plan.employed && (plan.date >= today || now <= closes))
    .map((day) => presenceOn(day, now));
  return (
    open.findLast(({ clockedIn }) => clockedIn) ??
    open.find(({ day: { plan } }) => plan.date === today || (plan.date < today && plan.workday && now < plan.end))
  );
}

/** The first minute at which time alone can change these days' presence or exceptions. */
export function nextChangeAfter(days: AttendanceDay[], now: Minute): Minute {
  const moments = [nextMinuteShowing('00:00', now + 1)];
  for (const { plan, punches, closes } of days) {
    if (closes < now) continue;
    moments.push(...punches.map(({ at }) => at));
    if (dateOfMinute(plan.end) > plan.date) moments.push(plan.end);
    if (punches.at(-1)?.type !== 'out') moments.push(closes + 1);
    if (plan.workday && !punches.some(({ at }) => at <= now)) moments.push(lateFrom(plan));
  }
  return Math.min(...moments.filter((moment) => moment > now));
}
