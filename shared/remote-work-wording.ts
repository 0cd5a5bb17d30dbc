import { WEEKDAY_NAMES } from './api/employees';
import { type CalendarDate, WEEKDAYS } from './calendar';
import { formatDate, formatRange } from './format';
import type { RemoteDays } from './remote-work';

/** As it reads on `today`: a first day that has passed is left out. */
export function describeRemoteDays({ weekdays, dateFrom, dateTo }: RemoteDays, today: CalendarDate) {
  const names = WEEKDAYS.filter((day) => weekdays.includes(day)).map((day) => WEEKDAY_NAMES[day]);
  const days = names.join(', ') || 'Every day';
  if (dateFrom < today) return dateTo ? `${days}, until ${formatDate(dateTo)}.` : `${days}.`;
  if (!dateTo) return `${days}, from ${formatDate(dateFrom)}.`;
  return dateFrom === dateTo
    ? `On ${formatDate(dateTo)}.`
    : `${days}, ${formatRange({ start: dateFrom, end: dateTo })}.`;
}

export function describeArrangement(arrangement: RemoteDays & { allowsBrowser: boolean }, today: CalendarDate) {
  const devices = arrangement.allowsBrowser ? 'Phone app or browser.' : 'Phone app only.';
  return `${describeRemoteDays(arrangement, today)} ${devices}`;
}
