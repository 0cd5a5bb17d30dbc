import {
  addDays,
  type CalendarDate,
  type DateRange,
  datesIn,
  endOfMonth,
  startOfMonth,
  type Weekday,
  weekdayOf,
} from './calendar';
import type { Centavos } from './money';

export const FREQUENCIES = { weekly: 'Weekly', semi_monthly: 'Semi-monthly', monthly: 'Monthly' };
export type Frequency = keyof typeof FREQUENCIES;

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
  const day = Number(date.slice(8));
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

/** A period is number `index`, from 1, of the `count` that end in its month. */
export function placeInMonth(calendar: PayCalendar, end: CalendarDate) {
  const ends = datesIn({ start: startOfMonth(end), end: endOfMonth(end) }).filter((date) => endsPeriod(calendar, date));
  return { index: ends.filter((date) => date <= end).length, count: ends.length };
}

/** Equal instalments rounded down, with the remainder in the last. */
export function loanSchedule(
  calendar: PayCalendar,
  loan: { principal: Centavos; startDate: CalendarDate; endDate: CalendarDate },
) {
  const periods = periodsTouching(calendar, { start: loan.startDate, end: loan.endDate });
  const perPeriod = Math.floor(loan.principal / periods.length);
  return periods.map((period, index) => ({
    ...period,
    amount: index < periods.length - 1 ? perPeriod : loan.principal - perPeriod * index,
  }));
}
