import type { SuspendedTimes } from './api/suspensions';
import type { CalendarDate } from './calendar';
import type { ClockTime } from './company-time';
import { formatClock, formatDay, formatHours, formatMinutes } from './format';
import { t } from './translate';

const formatMoment = (date: CalendarDate, time: ClockTime | null) =>
  time ? `${formatDay(date)}, ${formatClock(time)}` : formatDay(date);

/** `Mon, 1 Jun, from 1:00 PM`, `Mon, 1 Jun, 10:00 PM to Tue, 2 Jun` */
export function formatSuspendedTimes({ dateFrom, dateTo, timeFrom, timeTo }: SuspendedTimes) {
  if (dateFrom !== dateTo)
    return t('{{from}} to {{to}}', { from: formatMoment(dateFrom, timeFrom), to: formatMoment(dateTo, timeTo) });
  const day = formatDay(dateFrom);
  if (timeFrom && timeTo) return `${day}, ${formatHours({ start: timeFrom, end: timeTo })}`;
  if (timeFrom) return t('{{day}}, from {{time}}', { day, time: formatClock(timeFrom) });
  return timeTo ? t('{{day}}, until {{time}}', { day, time: formatClock(timeTo) }) : day;
}

/** `paidAfterMin` is the work that earns the time lost, which is none in a paid suspension. */
export const describeSuspendedPay = (paidAfterMin: number) =>
  paidAfterMin
    ? t('The time lost is no absence or lateness. It is unpaid, except after {{duration}} of work that day.', {
        duration: formatMinutes(paidAfterMin),
      })
    : t('The time lost is paid.');
