import type { CalendarDate, DateRange } from '@/shared/calendar';

export interface Employment {
  hiredOn: CalendarDate;
  /** The last day worked. */
  separatedOn: CalendarDate | null;
}

/** On at least one day of the range. */
export const isEmployedIn = ({ start, end }: DateRange, { hiredOn, separatedOn }: Employment) =>
  hiredOn <= end && (separatedOn === null || separatedOn >= start);
