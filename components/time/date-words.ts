import { WEEKDAY_NAMES } from '@/shared/api/employees';
import { type CalendarDate, dayOfMonth, daysBetween, weekdayOf } from '@/shared/calendar';
import { formatAs } from '@/shared/format';
import { t } from '@/shared/translate';

/** `Mon` */
export const formatWeekday = (date: CalendarDate) => formatAs(date, 'EEE');

/** `today`, `yesterday` or `on Tuesday`, for a date in the last week. */
export const formatRecentDay = (date: CalendarDate, today: CalendarDate) =>
  [t('today'), t('yesterday')][daysBetween(date, today)] ??
  t('on {{weekday}}', { weekday: t(WEEKDAY_NAMES[weekdayOf(date)]) });

/** `Mon` over `1` */
export const dayHeading = (date: CalendarDate) => `${formatWeekday(date)}\n${dayOfMonth(date)}`;
