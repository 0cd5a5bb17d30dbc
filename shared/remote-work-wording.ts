import { WEEKDAY_NAMES } from './api/employees';
import { type CalendarDate, WEEKDAYS } from './calendar';
import { formatDate, formatRange } from './format';
import type { RemoteDays } from './remote-work';
import { t } from './translate';

/** As it reads on `today`: a first day that has passed is left out. */
export function describeRemoteDays({ weekdays, dateFrom, dateTo }: RemoteDays, today: CalendarDate) {
  const names = WEEKDAYS.filter((day) => weekdays.includes(day)).map((day) => t(WEEKDAY_NAMES[day]));
  const days = names.join(', ') || t('Every day');
  if (dateFrom < today) return dateTo ? t('{{days}}, until {{date}}.', { days, date: formatDate(dateTo) }) : `${days}.`;
  if (!dateTo) return t('{{days}}, from {{date}}.', { days, date: formatDate(dateFrom) });
  return dateFrom === dateTo
    ? t('On {{date}}.', { date: formatDate(dateTo) })
    : `${days}, ${formatRange({ start: dateFrom, end: dateTo })}.`;
}

export function describeArrangement(arrangement: RemoteDays & { allowsBrowser: boolean }, today: CalendarDate) {
  const devices = arrangement.allowsBrowser ? t('Phone app or browser.') : t('Phone app only.');
  return `${describeRemoteDays(arrangement, today)} ${devices}`;
}
