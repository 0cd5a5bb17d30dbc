import { addDays, type CalendarDate, monthOf, wholeMonth } from '@/shared/calendar';
import { type PayCalendar, periodHolding } from '@/shared/pay-calendar';

interface Bounds {
  /** Without one, a cutoff is a calendar month. */
  group: PayCalendar | undefined;
  today: CalendarDate;
  earliest: CalendarDate | undefined;
}

/** The cutoff that holds a date, with a date in each neighbour that there is. */
export function cutoffHolding(date: CalendarDate, { group, today, earliest = today }: Bounds) {
  const { start, end } = group ? periodHolding(group, date) : wholeMonth(monthOf(date));
  return {
    start,
    end,
    today,
    previous: start > earliest ? addDays(start, -1) : null,
    next: end < today ? addDays(end, 1) : null,
  };
}
