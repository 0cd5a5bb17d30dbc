import type { CellLook } from '@/components/grid/text-cell';
import { markOf } from '@/components/time/day-mark';
import { formatIntervalOn } from '@/components/time/day-times';
import { HOLIDAY_TYPES } from '@/shared/api/holidays';
import { type Exception, EXCEPTIONS } from '@/shared/api/time-records';
import type { CountedDay } from '@/shared/api/timesheets';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { wordLeave } from '@/shared/day-wording';
import { formatMinutes } from '@/shared/format';

const SHORT_EXCEPTIONS: Partial<Record<Exception, string>> = {
  no_out: 'No out',
  no_in: 'No in',
  long_gap: 'Long gap',
  off_shift: 'Off shift',
  outside_shift: 'Off shift',
  punched_on_leave: 'On leave',
};

/** `8h`, `7h45` or `15m` */
function brief(minutes: number) {
  const hours = Math.floor(minutes / 60);
  return hours ? `${hours}h${minutes % 60 ? String(minutes % 60).padStart(2, '0') : ''}` : `${minutes}m`;
}

const faultsOf = (day: CountedDay) => openExceptionsOf(day).filter((exception) => exception !== 'absent');

/** The one thing that a cell has room to say. */
export function lookOfDay(day: CountedDay): CellLook {
  const { regularMin, lateMin, undertimeMin, paidOtMin, holidayType, restDay } = day;
  const [fault] = faultsOf(day);
  const isHoliday = holidayType !== null && holidayType !== 'special_working';
  if (fault) return { note: SHORT_EXCEPTIONS[fault] ?? 'Check', tone: 'danger' };
  if (day.totals) return { note: 'Totals' };
  if (day.unapprovedOtMin) return { note: 'OT unpaid', tone: 'warning' };
  if (lateMin) return { note: `Late ${brief(lateMin)}`, tone: 'warning' };
  if (undertimeMin) return { note: `Only ${brief(regularMin)}`, tone: 'warning' };
  if (paidOtMin) return { note: `OT ${brief(paidOtMin)}`, tone: 'good' };
  if (regularMin) return { note: `${isHoliday ? 'Hol ' : restDay ? 'RD ' : ''}${brief(regularMin)}`, tone: 'good' };
  if (day.exceptions.includes('absent')) return { note: 'Absent' };
  if (day.leaves.length) return { note: 'Leave', tone: 'info' };
  if (day.suspension) return { note: 'Closed', tone: 'info' };
  if (isHoliday) return { note: 'Holiday', tone: 'info', shaded: true };
  return restDay ? { note: 'Rest', shaded: true } : {};
}

/** `8:15 AM – 5:00 PM · Regular 7 h 45 min · Late 15 min` */
export function describeDay(day: CountedDay) {
  const timed = (label: string, minutes: number) => minutes > 0 && `${label} ${formatMinutes(minutes)}`;
  if (!day.stretches.length) return markOf(day)?.label ?? 'Nothing yet';
  return [
    day.stretches.map((stretch) => formatIntervalOn(day.date, stretch)).join(', '),
    day.restDay && 'Rest day',
    day.holidayType && HOLIDAY_TYPES[day.holidayType],
    ...day.leaves.map(wordLeave),
    timed('Regular', day.regularMin),
    timed('Late', day.lateMin),
    timed('Undertime', day.undertimeMin),
    timed('Paid overtime', day.paidOtMin),
    timed('Overtime not approved', day.unapprovedOtMin),
    timed('Night', day.nightDiffMin),
    ...faultsOf(day).map((exception) => EXCEPTIONS[exception]),
  ]
    .filter(Boolean)
    .join(' · ');
}
