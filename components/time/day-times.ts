import type { Interval, TimeRecord } from '@/shared/api/time-records';
import { lengthOf, type Span } from '@/shared/attendance/spans';
import type { CalendarDate } from '@/shared/calendar';
import { dateAt, type Instant, minuteOf } from '@/shared/company-time';
import { formatDay, formatMinutes, formatTime } from '@/shared/format';
import { t, type Translatable } from '@/shared/translate';

/** A locked day's own fields are as they were posted. This puts its present ones in their place, unless only the rules have changed. */
export const asItStands = <Day extends TimeRecord>(day: Day): Day =>
  day.standsAsPosted ? day : { ...day, ...day.current };

export const spanOf = ({ from, to }: Interval): Span => [minuteOf(from), minuteOf(to)];

export const minutesIn = (intervals: Interval[]) => lengthOf(intervals.map(spanOf));

/** Words a label that holds `{{duration}}`, or gives false where there is no such time. */
export const timed = (label: Translatable, minutes: number) =>
  minutes > 0 && t(label, { duration: formatMinutes(minutes) });

/** `8:00 AM`, or `6:02 AM (Tue, 2 Jun)` for a time that is not on the shift day's date. */
export const formatTimeOn = (date: CalendarDate, at: Instant) =>
  dateAt(at) === date ? formatTime(at) : `${formatTime(at)} (${formatDay(dateAt(at))})`;

/** Where both ends are on one other date, it is named once. */
export function formatIntervalOn(date: CalendarDate, { from, to }: Interval) {
  const start = dateAt(from) === dateAt(to) ? formatTime(from) : formatTimeOn(date, from);
  return `${start} – ${formatTimeOn(date, to)}`;
}

/** Whether anything happened that the day's bar can draw. */
export const hasTimes = ({ firstIn, lastOut, strays, suspended }: TimeRecord) =>
  Boolean(firstIn ?? lastOut) || strays.length > 0 || suspended.length > 0;
