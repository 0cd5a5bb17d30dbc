import {
  addDays,
  type CalendarDate,
  type DateRange,
  datesIn,
  dayOfMonth,
  daysBetween,
  endOfMonth,
  monthNumber,
  startOfMonth,
  type Weekday,
  weekdayOf,
} from './calendar';
import { translatable } from './translate';

export const FREQUENCIES = translatable({ weekly: 'Weekly', semi_monthly: 'Semi-monthly', monthly: 'Monthly' });
export type Frequency = keyof typeof FREQUENCIES;

export const PERIODS_PER_YEAR: Record<Frequency, number> = { weekly: 52, semi_monthly: 24, monthly: 12 };

/** A period of one frequency is a whole number of these parts of any other's, so converting loses nothing. */
export const PARTS_PER_PERIOD = 312;

/** The same share of a year at another frequency: two months are 8⅔ weeks. */
export const convertPeriods = (periods: number, from: Frequency, to: Frequency) =>
  Math.round((periods * PERIODS_PER_YEAR[to] * PARTS_PER_PERIOD) / PERIODS_PER_YEAR[from]) / PARTS_PER_PERIOD;

export interface CutoffRules {
  weekEndsOn: Weekday;
  /** Where a semi-monthly group's first period of the month ends. */
  firstCutoffDay: number;
  /** Where the month's last period ends. A shorter month ends it on its last day. */
  lastCutoffDay: number;
  payLagDays: number;
}
export interface PayCalendar {
  frequency: Frequency;
  cutoffRules: CutoffRules;
}
export interface PeriodDates extends DateRange {
  payDate: CalendarDate;
}

function endsPeriod({ frequency, cutoffRules }: PayCalendar, date: CalendarDate): boolean {
  if (frequency === 'weekly') return weekdayOf(date) === cutoffRules.weekEndsOn;
  const day = dayOfMonth(date);
  if (frequency === 'semi_monthly' && day === cutoffRules.firstCutoffDay) return true;
  return (
    day === cutoffRules.lastCutoffDay || (day >= 28 && day < cutoffRules.lastCutoffDay && date === endOfMonth(date))
  );
}

export function periodHolding(calendar: PayCalendar, date: CalendarDate): PeriodDates {
  let [start, end] = [date, date];
  while (!endsPeriod(calendar, addDays(start, -1))) start = addDays(start, -1);
  while (!endsPeriod(calendar, end)) end = addDays(end, 1);
  return { start, end, payDate: addDays(end, calendar.cutoffRules.payLagDays) };
}

export function periodsTouching(calendar: PayCalendar, range: DateRange): PeriodDates[] {
  const periods: PeriodDates[] = [];
  for (let date = range.start; date <= range.end;) {
    const period = periodHolding(calendar, date);
    periods.push(period);
    date = addDays(period.end, 1);
  }
  return periods;
}

/** How many periods a range touches, without listing them. */
export function countPeriods(calendar: PayCalendar, range: DateRange): number {
  const [first, last] = [periodHolding(calendar, range.start).end, periodHolding(calendar, range.end).end];
  if (calendar.frequency === 'weekly') return daysBetween(first, last) / 7 + 1;
  const serialOf = (end: CalendarDate) => {
    if (calendar.frequency === 'monthly') return monthNumber(end);
    return monthNumber(end) * 2 + (dayOfMonth(end) === calendar.cutoffRules.firstCutoffDay ? 0 : 1);
  };
  return serialOf(last) - serialOf(first) + 1;
}

/** A period is number `index`, from 1, of the `count` that end in its month. */
export interface PlaceInMonth {
  index: number;
  count: number;
}

/** When a monthly amount is taken. */
export const CUTOFF_CHOICES = { every: 'Every cutoff', first: 'First cutoff', last: 'Last cutoff' };
export type CutoffChoice = keyof typeof CUTOFF_CHOICES;

/** How many of a monthly amount's `count` equal shares are due by a period. */
export function sharesDueBy(choice: CutoffChoice, { index, count }: PlaceInMonth): number {
  if (choice === 'every') return index;
  return index >= (choice === 'first' ? 1 : count) ? count : 0;
}

export function placeInMonth(calendar: PayCalendar, end: CalendarDate): PlaceInMonth {
  const ends = datesIn({ start: startOfMonth(end), end: endOfMonth(end) }).filter((date) => endsPeriod(calendar, date));
  return { index: ends.filter((date) => date <= end).length, count: ends.length };
}
