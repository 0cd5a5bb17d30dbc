import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type CalendarDate, dayOfMonth, daysBetween } from '@/shared/calendar';

/** `Mon` */
export const formatWeekday = (date: CalendarDate) => format(parseISO(date), 'EEE');

/** `today`, `yesterday` or `on Tuesday`, for a date in the last week. */
export const formatRecentDay = (date: CalendarDate, today: CalendarDate) =>
  ['today', 'yesterday'][daysBetween(date, today)] ?? `on ${format(parseISO(date), 'EEEE')}`;

/** `Mon` over `1` */
export const dayHeading = (date: CalendarDate) => `${formatWeekday(date)}\n${dayOfMonth(date)}`;
