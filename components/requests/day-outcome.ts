import { minutesIn } from '@/components/time/day-times';
import type { DayWithPunches } from '@/shared/api/requests';
import { EXCEPTIONS } from '@/shared/api/time-records';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { dateAt } from '@/shared/company-time';
import { wordLeave } from '@/shared/day-wording';
import { formatInstant, formatMinutes, formatTime } from '@/shared/format';

/** `In 8:00 AM · Out Tue, 2 Jun, 2:00 AM` */
export const describePunches = ({ date, punches }: DayWithPunches) =>
  punches
    .map(
      ({ type, at }) => `${type === 'in' ? 'In' : 'Out'} ${dateAt(at) === date ? formatTime(at) : formatInstant(at)}`,
    )
    .join(' · ');

function describeNoHours({ firstIn, lastOut, restDay }: DayWithPunches) {
  if (firstIn && !lastOut) return 'Clocked in';
  return restDay ? 'Rest day' : 'No hours yet';
}

/** What a day comes to, with a line for each figure. */
export function describeOutcome(day: DayWithPunches) {
  const timed = (minutes: number, what: string) => minutes > 0 && `${formatMinutes(minutes)} ${what}`;
  const unapprovedMin = minutesIn(day.unapprovedOvertime);
  // Approved time can also be clocked as regular time, so it is idle only where none of it counts.
  const isIdle = !day.paidOtMin && (day.hours !== null || !day.regularMin);
  const parts = [
    ...day.leaves.map(wordLeave),
    ...openExceptionsOf(day).map((exception) => EXCEPTIONS[exception]),
    timed(day.regularMin, day.restDay ? 'on a rest day' : 'regular'),
    timed(day.lateMin, 'late'),
    timed(day.undertimeMin, 'undertime'),
    timed(day.paidOtMin, 'overtime paid'),
    timed(unapprovedMin, 'unapproved overtime'),
    isIdle && timed(day.approvedOtMin, 'approved, paid if clocked'),
  ];
  return parts.filter(Boolean).join('\n') || describeNoHours(day);
}
