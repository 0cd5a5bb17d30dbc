import type { CalendarDate } from '@/shared/calendar';
import { formatAs } from '@/shared/format';

/** Capitals with no accents, quotes or separators, for files that are read by position or that reject Ñ. */
export const plainCapitals = (text: string) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .replaceAll('Đ', 'D')
    .replace(/[\p{M}'’.]/gu, '')
    .replace(/[^A-Z\d&-]+/g, ' ')
    .replace(/^[ -]+| $/g, '');

/** `writeDate('2026-06-15', 'MM/DD/YYYY')` */
export const writeDate = (date: CalendarDate, pattern: string) =>
  pattern
    .replace('Month D', () => formatAs(date, 'MMMM d'))
    .replace('YYYY', date.slice(0, 4))
    .replace('YY', date.slice(2, 4))
    .replace('MM', date.slice(5, 7))
    .replace('DD', date.slice(8));
