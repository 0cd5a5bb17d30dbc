import { missedTimesOf } from '@/server/rules/attendance/loose-ends';
import { formTimesOf } from '@/server/rules/attendance/nudges';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { FormOpening } from '@/shared/api/request-previews';
import type { Nudge } from '@/shared/api/time-records';
import { addDays, type CalendarDate } from '@/shared/calendar';
import { dateOfMinute, type Minute } from '@/shared/company-time';

/** The shift that is being worked or was just worked, which after midnight is not the calendar's date. */
function shiftDayAtHand(type: FormOpening['type'], days: AttendanceDay[], unfiled: Nudge[], now: Minute): CalendarDate {
  const date = dateOfMinute(now);
  const today = days.find(({ plan }) => plan.date === date);
  const yesterday = days.find(({ plan }) => plan.date === addDays(date, -1));
  if (!today || !yesterday) return date;
  const begun = days.findLast(({ plan, record }) => plan.date >= date && (record.firstIn ?? Infinity) <= now)?.plan;
  // Someone at work files overtime for the end of this shift, but a missed punch for the day that lacks one.
  const evident = type === 'ot' ? (begun ?? unfiled[0]) : (unfiled[0] ?? begun);
  if (evident) return evident.date;
  if (!yesterday.plan.workday && !yesterday.punches.length) return date;
  const goesOn = now <= yesterday.closes && (!today.plan.workday || yesterday.punches.at(-1)?.type === 'in');
  return goesOn || now < today.plan.opens ? yesterday.plan.date : date;
}

/** The date and times that a form starts with, from the days around that date and their nudges. */
export function startingPointOf({ type, dateFrom }: FormOpening, days: AttendanceDay[], nudges: Nudge[], now: Minute) {
  const unfiled = nudges.filter((nudge) => nudge.type === type);
  const date = dateFrom ?? shiftDayAtHand(type, days, unfiled, now);
  const day = days.find(({ plan }) => plan.date === date);
  if (type === 'ot' || !day) return { ...unfiled.find((nudge) => nudge.date === date), dateFrom: date };
  const { from, to } = missedTimesOf(day);
  const ifPast = (minute: Minute | undefined) => (minute !== undefined && minute <= now ? minute : undefined);
  return { ...formTimesOf(date, { from: ifPast(from), to: ifPast(to) }), dateFrom: date };
}
