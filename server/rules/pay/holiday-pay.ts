import { planDay } from '@/server/rules/attendance/plan';
import { isClosed } from '@/server/rules/attendance/suspension';
import type { AttendanceDay, DayPlan, Holiday, PaidTime, ScheduleFacts } from '@/server/rules/attendance/types';
import { employmentOwning } from '@/server/rules/employment';
import { benefitDatesOf, SICKNESS } from '@/server/rules/statutory/sss-benefits';
import { addDays, type CalendarDate, type DateRange, datesIn, earlierOf, isWithin } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { isOnMaternityLeave } from './maternity';
import { minutesPerDailyRate, type RateOn } from './rates';
import { cameToWork, isIdleOnCall } from './straight-time';
import { type Subtotal, TimeTally } from './time-tally';
import type { TimePayFacts } from './types';

/** Longer than any run of rest days and holidays that a calendar makes. Beyond it, the holiday is owed. */
export const LOOK_BACK_DAYS = 14;

function lastWorkdayBefore(holiday: CalendarDate, facts: ScheduleFacts) {
  const earliest = addDays(holiday, -LOOK_BACK_DAYS);
  const wasOpen = (plan?: DayPlan) => plan?.workday && !plan.onCall && !isClosed(plan, []);
  const { hiredOn } = employmentOwning(facts.history.employments, holiday);
  const decides = (date: CalendarDate) => date < hiredOn || wasOpen(planDay(facts, date));
  return datesIn({ start: earliest, end: addDays(holiday, -1) }).findLast(decides) ?? earliest;
}

/** Pay needs the day before the cutoff, whose night shift runs into it, and the days that qualify its holidays. */
export function firstDayNeeded(period: DateRange, facts: ScheduleFacts): CalendarDate {
  return facts.holidays
    .filter(({ type, date }) => type === 'regular' && isWithin(date, period))
    .reduce((first, { date }) => earlierOf(first, lastWorkdayBefore(date, facts)), addDays(period.start, -1));
}

/** The date whose holidays some worked minutes are paid at. */
export const holidayDateOf = (time: PaidTime, plan: DayPlan) =>
  time.date !== plan.date && plan.policy.holidaysFollowShiftDay ? plan.date : time.date;

export const groupRulesOf = (holidays: Holiday[]) =>
  holidays.map(({ groupRule }) => groupRule).filter((rule) => rule !== undefined);

const qualifies = (day: AttendanceDay) => cameToWork(day) || day.paidLeaveDays > 0;

function isOwed(holiday: CalendarDate, { days, span, employment }: TimePayFacts): boolean {
  const earlier = days.filter(
    (day) => day.plan.date < holiday && ((day.plan.workday && !day.closed) || qualifies(day)),
  );
  const before = earlier.at(-1);
  if (!before || before.plan.date < employment.hiredOn || before.plan.date < span.firstPeriodStart) return true;
  if (!isIdleOnCall(before)) return qualifies(before);
  // Idle days are passed over as rest days are, but someone who is never called earns no holidays.
  const lastCalled = earlier.findLast((day) => !isIdleOnCall(day));
  return lastCalled !== undefined && lastCalled.plan.date >= addDays(holiday, -LOOK_BACK_DAYS) && qualifies(lastCalled);
}

const regularHolidaysOn = ({ holidays }: DayPlan) =>
  Math.min(2, holidays.filter(({ type }) => type === 'regular').length);

/** How many regular holidays a day is paid for, even if it is not worked. */
export function regularHolidaysPaidOn(plan: DayPlan, facts: TimePayFacts) {
  const holidays = regularHolidaysOn(plan);
  return holidays && plan.employed && !isOnMaternityLeave(plan.date, facts) && isOwed(plan.date, facts) ? holidays : 0;
}

/** The regular holidays that are owed on these days, less the share of a day that was worked on each. */
export function unworkedHolidays(days: AttendanceDay[], facts: TimePayFacts, rateOn: RateOn): TimeTally {
  const tally = new TimeTally(rateOn);
  for (const { plan } of days) {
    const holidays = regularHolidaysPaidOn(plan, facts);
    if (!holidays) continue;
    const worked = facts.days.map((day) => ({
      minutes: sumOf(day.paidTime, (time) =>
        time.kind === 'regular' && holidayDateOf(time, day.plan) === plan.date ? time.minutes : 0,
      ),
      minutesPerDay: minutesPerDailyRate(day.plan, rateOn(plan)),
    }));
    if (sumOf(worked, ({ minutes, minutesPerDay }) => minutes / minutesPerDay) >= 1) continue;
    tally.addDays(plan, holidays);
    for (const { minutes, minutesPerDay } of worked) tally.addMinutes(plan, -holidays * minutes, minutesPerDay);
  }
  return tally;
}

const drawsSicknessBenefit = (date: CalendarDate, { sssLeave }: TimePayFacts) =>
  sssLeave.some(
    ({ kind, cancelled, claim, ...dates }) =>
      kind === 'sss_sickness' && !cancelled && claim?.sssBenefit && isWithin(date, benefitDatesOf(dates, claim.days)),
  );

/** A regular holiday that a sickness would have cost is paid at the SSS benefit's percentage. */
export function holidaysDuringSickness(days: AttendanceDay[], facts: TimePayFacts, rateOn: RateOn): Subtotal[] {
  const tally = new TimeTally(rateOn, SICKNESS.percent);
  for (const { plan } of days.filter((day) => !cameToWork(day)))
    if (plan.employed && drawsSicknessBenefit(plan.date, facts) && !isOwed(plan.date, facts))
      tally.addDays(plan, regularHolidaysOn(plan));
  return tally.subtotals((time) => ['holiday_in_sickness', SICKNESS.percent, ...time]);
}
