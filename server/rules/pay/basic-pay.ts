import { straightMinutesOf } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { PayslipLine } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { holidaysDuringSickness, unworkedHolidays } from './holiday-pay';
import { hasPiecesOn } from './piece-rates';
import { IS_SALARY, type RateOn } from './rates';
import { salaryLessTimeMissed, timeBeyondTheUsualDay } from './salary';
import { isIdleOnCall, minutesMissed, paidSuspendedMinutes, straightMinutesWorked, wasDue } from './straight-time';
import { addUp, TimeTally } from './time-tally';
import type { TimePayFacts } from './types';
import { mergedByKind, UnpaidTally } from './unpaid-time';

const earnedSomething = (day: AttendanceDay) =>
  day.paidTime.length > 0 || day.paidLeaveDays > 0 || paidSuspendedMinutes(day) > 0;

const earnsSalary = (day: AttendanceDay) =>
  earnedSomething(day) || (day.plan.workday && (day.upcoming || isIdleOnCall(day)));

function wagesFor(days: AttendanceDay[], facts: TimePayFacts, rateOn: RateOn) {
  const worked = new TimeTally(rateOn);
  const leave = new TimeTally(rateOn);
  const suspended = new TimeTally(rateOn);
  const unpaid = new UnpaidTally(rateOn, facts);
  for (const day of days) {
    const { plan, paidLeaveDays } = day;
    if (plan.shiftsPerYear) leave.addMinutes(plan, paidLeaveDays * plan.regularMinutes);
    else leave.addDays(plan, paidLeaveDays);
    suspended.addMinutes(plan, paidSuspendedMinutes(day));
    // Pieces pay for the day's work, so only a day with none of it counts as missed.
    const byThePiece = facts.payItems && rateOn(plan).byThePiece;
    if (byThePiece && (straightMinutesWorked(day) || hasPiecesOn(plan.date, facts))) continue;
    worked.addMinutes(plan, straightMinutesWorked(day));
    if (wasDue(day)) unpaid.addMinutes(day, minutesMissed(day, straightMinutesOf(plan)));
  }
  return {
    subtotals: [
      ...worked.subtotals((time) => ['worked', ...time]),
      ...leave.subtotals((time) => ['paid_leave', ...time]),
      ...suspended.subtotals((time) => ['paid_suspension', ...time]),
    ],
    unpaidTime: unpaid.priced().unpaidTime,
  };
}

/** The first 100% of regular time on days that aren't rest days, and paid leave. */
export function basicPayLine(days: AttendanceDay[], facts: TimePayFacts, rateOn: RateOn): PayslipLine {
  const scheduled = days.filter(({ plan }) => !plan.restDay);
  const bySalary = groupBy(scheduled, ({ plan }) => IS_SALARY[rateOn(plan).kind]);
  const { subtotals, unpaidTime } = wagesFor(bySalary.get(false) ?? [], facts, rateOn);
  const salaried = bySalary.get(true);
  if (salaried) {
    const holidaysOnly = days.some(earnsSalary)
      ? undefined
      : [
          ...unworkedHolidays(salaried, facts, rateOn).subtotals((time) => ['holidays_only', ...time]),
          ...holidaysDuringSickness(salaried, facts, rateOn),
        ];
    const salary = salaryLessTimeMissed(salaried, facts, rateOn, holidaysOnly);
    subtotals.push(...salary.subtotals, ...timeBeyondTheUsualDay(salaried, rateOn));
    unpaidTime.push(...salary.unpaidTime);
  }
  return {
    code: 'basic',
    ...(subtotals.length ? addUp(subtotals) : { amount: 0, workings: [['no_work', 0]] }),
    unpaidTime: unpaidTime.length ? mergedByKind(unpaidTime) : undefined,
    dates: scheduled.filter((day) => earnedSomething(day) || wasDue(day)).map(({ plan }) => plan.date),
  };
}
