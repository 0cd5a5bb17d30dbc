import { minutesIn, timed } from '@/components/time/day-times';
import type { DayWithPunches } from '@/shared/api/requests';
import { EXCEPTIONS } from '@/shared/api/time-records';
import { openExceptionsOf } from '@/shared/attendance/reviews';
import { dateAt } from '@/shared/company-time';
import { wordLeave } from '@/shared/day-wording';
import { formatInstant, formatTime } from '@/shared/format';
import { t, translatable } from '@/shared/translate';

const FIGURES = translatable({
  regular: '{{duration}} regular',
  onRestDay: '{{duration}} on a rest day',
  late: '{{duration}} late',
  undertime: '{{duration}} undertime',
  paidOt: '{{duration}} overtime paid',
  unapprovedOt: '{{duration}} unapproved overtime',
  idleOt: '{{duration}} approved, paid if clocked',
});

/** `In 8:00 AM · Out Tue, 2 Jun, 2:00 AM` */
export const describePunches = ({ date, punches }: DayWithPunches) =>
  punches
    .map(({ type, at }) =>
      t(type === 'in' ? 'In {{time}}' : 'Out {{time}}', {
        time: dateAt(at) === date ? formatTime(at) : formatInstant(at),
      }),
    )
    .join(' · ');

function describeNoHours({ firstIn, lastOut, restDay }: DayWithPunches) {
  if (firstIn && !lastOut) return t('Clocked in');
  return restDay ? t('Rest day') : t('No hours yet');
}

/** What a day comes to, with a line for each figure. */
export function describeOutcome(day: DayWithPunches) {
  const unapprovedMin = minutesIn(day.unapprovedOvertime);
  // Approved time can also be clocked as regular time, so it is idle only where none of it counts.
  const isIdle = !day.paidOtMin && (day.hours !== null || !day.regularMin);
  const parts = [
    ...day.leaves.map(wordLeave),
    ...openExceptionsOf(day).map((exception) => t(EXCEPTIONS[exception])),
    timed(day.restDay ? FIGURES.onRestDay : FIGURES.regular, day.regularMin),
    timed(FIGURES.late, day.lateMin),
    timed(FIGURES.undertime, day.undertimeMin),
    timed(FIGURES.paidOt, day.paidOtMin),
    timed(FIGURES.unapprovedOt, unapprovedMin),
    isIdle && timed(FIGURES.idleOt, day.approvedOtMin),
  ];
  return parts.filter(Boolean).join('\n') || describeNoHours(day);
}
