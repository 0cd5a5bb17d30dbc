import type { AttendanceDay, Holiday } from '@/server/rules/attendance/types';
import { minutesPerDailyRate } from '@/server/rules/attendance/worked-time';
import { addDays, type CalendarDate, type DateRange, earlierOf, isWithin } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import type { Cutoff, TimePayFacts } from './types';

/** Longer than any run of rest days and holidays that a calendar makes. Beyond it, the holiday is owed. */
const LOOK_BACK_DAYS = 10;

/** Pay needs the day before the cutoff, whose night shift runs into it, and the days that qualify its holidays. */
export function firstDayNeeded(period: DateRange, holidays: Holiday[]): CalendarDate {
  return holidays
    .filter(({ type, date }) => type === 'regular' && isWithin(date, period))
    .reduce((first, { date }) => earlierOf(first, addDays(date, -LOOK_BACK_DAYS)), addDays(period.start, -1));
}

function isOwed(holiday: CalendarDate, { days, employee }: TimePayFacts, cutoff: Cutoff): boolean {
  const before = days.findLast(({ plan, punches }) => plan.date < holiday && (plan.workday || punches.length > 0));
  if (!before || before.plan.date < employee.hiredOn || before.plan.date < cutoff.group.firstPeriodStart) return true;
  return before.punches.length > 0 || before.paidLeaveDays > 0;
}

/** The minutes of a day's regular holidays that were not worked and are owed all the same. */
export function unworkedHolidayMinutes({ plan }: AttendanceDay, facts: TimePayFacts, cutoff: Cutoff): number {
  const holidays = Math.min(2, plan.holidays.filter(({ type }) => type === 'regular').length);
  if (!holidays || !plan.employed || !isOwed(plan.date, facts, cutoff)) return 0;
  const shareWorked = sumOf(
    facts.days,
    (day) =>
      sumOf(day.paidTime, ({ kind, date, minutes }) => (kind === 'regular' && date === plan.date ? minutes : 0)) /
      minutesPerDailyRate(day.plan),
  );
  return holidays * Math.round(Math.max(0, 1 - shareWorked) * minutesPerDailyRate(plan));
}
