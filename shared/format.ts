import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import { type CalendarDate, type DateRange, dayOfMonth, monthOf, yearOf } from './calendar';
import { clockAt, type ClockTime, dateAt, type Instant } from './company-time';
import { formatCount, plural, t } from './translate';

let readersYear: number | undefined;

/** Only the app calls this. What the server words is kept, mailed or printed, so its dates always have their year. */
export function setReadersClock(now: Instant) {
  readersYear = yearOf(dateAt(now));
}

const nameAt = (index: number, names: string) => names.split(', ')[index]!;

const monthName = (month: number, options?: { width?: string }) =>
  nameAt(
    month,
    options?.width === 'wide'
      ? t('January, February, March, April, May, June, July, August, September, October, November, December')
      : t('Jan, Feb, Mar, Apr, May, Jun, Jul, Aug, Sep, Oct, Nov, Dec'),
  );

// date-fns counts days from Sunday.
const weekdayName = (day: number) => nameAt((day + 6) % 7, t('Mon, Tue, Wed, Thu, Fri, Sat, Sun'));

// date-fns has no Filipino.
const locale = {
  ...enUS,
  localize: { ...enUS.localize, month: monthName, day: weekdayName },
};

/** By a pattern of date-fns, in the reader's language. */
export const formatAs = (date: CalendarDate, pattern: string) => format(parseISO(date), pattern, { locale });

/** `Mon, 1 Jun 2026`, or `Mon, 1 Jun` for a reader in that year */
export const formatDay = (date: CalendarDate) =>
  formatAs(date, yearOf(date) === readersYear ? 'EEE, d MMM' : 'EEE, d MMM yyyy');
/** `1 Jun 2026` */
export const formatDate = (date: CalendarDate) => formatAs(date, 'd MMM yyyy');
/** `1 June 2026` */
export const formatLongDate = (date: CalendarDate) => formatAs(date, 'd MMMM yyyy');
/** `June 2026`, from `2026-06` */
export const formatMonth = (month: string) => formatAs(month, 'MMMM yyyy');

/** `1–15 Jun 2026`, `26 May – 10 Jun 2026` */
export function formatRange({ start, end }: DateRange): string {
  if (start === end) return formatDate(end);
  if (monthOf(start) === monthOf(end)) return `${dayOfMonth(start)}–${formatDate(end)}`;
  return `${yearOf(start) === yearOf(end) ? formatAs(start, 'd MMM') : formatDate(start)} – ${formatDate(end)}`;
}

/** `8:05 AM` */
export function formatClock(time: ClockTime): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export const formatTime = (instant: Instant) => formatClock(clockAt(instant));
/** `Mon, 1 Jun, 8:05 AM`, with a year as in `formatDay` */
export const formatInstant = (instant: Instant) => `${formatDay(dateAt(instant))}, ${formatTime(instant)}`;
/** `8:00 AM – 5:00 PM`, `24 hours from 7:00 AM` */
export const formatHours = ({ start, end }: { start: ClockTime; end: ClockTime }) =>
  start === end
    ? t('24 hours from {{time}}', { time: formatClock(start) })
    : `${formatClock(start)} – ${formatClock(end)}`;

/** `1 h 40 min` */
export function formatMinutes(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (!hours) return t('{{minutes}} min', { minutes: rest });
  return rest ? t('{{hours}} h {{minutes}} min', { hours, minutes: rest }) : t('{{hours}} h', { hours });
}

/** `1.5 days` */
export const formatDays = (days: number) => plural(days, '{{count}} day', '{{count}} days');
export const formatMonths = (months: number) => plural(months, '{{count}} month', '{{count}} months');

/** `Ana and Ben` */
export const joinWithAnd = (parts: string[]) =>
  parts.reduce((first, second) => (first ? t('{{first}} and {{second}}', { first, second }) : second), '');

export const formatDistance = (metres: number) =>
  metres < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;

/** `1 office`, `1,200 people`. Only in English: what employees read uses `plural`. */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;
