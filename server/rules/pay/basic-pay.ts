import type { AttendanceDay } from '@/server/rules/attendance/types';
import { straightMinutesOf } from '@/server/rules/attendance/worked-time';
import { Exact } from '@/server/rules/exact';
import type { PayslipLine } from '@/shared/api/payslips';
import { formatPeso, sumOf } from '@/shared/money';
import type { Frequency } from '@/shared/pay-calendar';
import { unworkedHolidayMinutes } from './holiday-pay';
import type { RateOn } from './rates';
import { TimeTally } from './time-tally';
import type { Cutoff, TimePayFacts } from './types';

interface Part {
  amount: Exact;
  workings: string[];
}

const PERIODS_PER_YEAR: Record<Frequency, number> = { weekly: 52, semi_monthly: 24, monthly: 12 };

const straightMinutesWorked = (day: AttendanceDay) =>
  sumOf(day.paidTime, ({ kind, minutes }) => (kind === 'regular' ? minutes : 0));
const earnedSomething = (day: AttendanceDay) => day.paidTime.length > 0 || day.paidLeaveDays > 0;

function dailyWages(days: AttendanceDay[], rateOn: RateOn): Part {
  const [worked, leave] = [new TimeTally(rateOn), new TimeTally(rateOn)];
  for (const day of days) {
    worked.addMinutes(day.plan, straightMinutesWorked(day));
    leave.addDays(day.plan, day.paidLeaveDays);
  }
  return {
    amount: worked.amount.plus(leave.amount),
    workings: [...worked.workings('Worked'), ...leave.workings('Paid leave')],
  };
}

function holidaysAlone(days: AttendanceDay[], facts: TimePayFacts, cutoff: Cutoff, rateOn: RateOn): Part {
  const holidays = new TimeTally(rateOn);
  for (const day of days) holidays.addMinutes(day.plan, unworkedHolidayMinutes(day, facts, cutoff));
  return {
    amount: holidays.amount,
    workings: ['No work or paid leave in this cutoff', ...holidays.workings('Regular holidays')],
  };
}

function salaryLessTimeMissed(days: AttendanceDay[], salary: Exact, rateOn: RateOn): Part {
  const [employed, absent, short, paid] = [
    new TimeTally(rateOn),
    new TimeTally(rateOn),
    new TimeTally(rateOn),
    new TimeTally(rateOn),
  ];
  for (const day of days.filter(({ plan }) => plan.employed)) {
    const [owed, worked] = [straightMinutesOf(day.plan), straightMinutesWorked(day)];
    const missed = day.plan.workday && !day.upcoming ? Math.max(0, owed * (1 - day.paidLeaveDays) - worked) : 0;
    employed.addMinutes(day.plan, owed);
    (worked ? short : absent).addMinutes(day.plan, missed);
    paid.addMinutes(day.plan, owed - missed);
  }
  const partPeriod = days.some(({ plan }) => !plan.employed) && salary.exceeds(employed.amount);
  const amount = (partPeriod ? employed.amount : salary).minus(absent.amount).minus(short.amount);
  const floor = paid.amount.atMost(salary.over(2));
  const workings = [
    ...(partPeriod ? employed.workings('Days employed') : [`Salary for the cutoff: ${formatPeso(salary.round())}`]),
    ...absent.workings('Less absence'),
    ...short.workings('Less lateness and undertime'),
  ];
  if (floor.exceeds(amount))
    workings.push(`Raised to the daily rate for each day paid, up to half the salary: ${formatPeso(floor.round())}`);
  return { amount: amount.atLeast(floor), workings };
}

/** The first 100% of regular time on days that aren't rest days, and paid leave. */
export function basicPayLine(days: AttendanceDay[], facts: TimePayFacts, cutoff: Cutoff, rateOn: RateOn): PayslipLine {
  const scheduled = days.filter(({ plan }) => !plan.restDay);
  const salaried = scheduled.filter(({ plan }) => rateOn(plan).kind === 'monthly');
  const parts = [
    dailyWages(
      scheduled.filter(({ plan }) => rateOn(plan).kind === 'daily'),
      rateOn,
    ),
  ];
  if (salaried.length) {
    const salary = Exact.sum(salaried.map(({ plan }) => rateOn(plan).monthly))
      .times(12)
      .over(PERIODS_PER_YEAR[cutoff.group.frequency] * scheduled.length);
    const earnsSalary = days.some((day) => earnedSomething(day) || (day.upcoming && day.plan.workday));
    parts.push(
      earnsSalary ? salaryLessTimeMissed(salaried, salary, rateOn) : holidaysAlone(salaried, facts, cutoff, rateOn),
    );
  }
  return {
    code: 'basic',
    label: 'Basic pay',
    amount: Exact.sum(parts.map(({ amount }) => amount)).round(),
    workings: parts.flatMap(({ workings }) => workings),
    dates: scheduled.filter(earnedSomething).map(({ plan }) => plan.date),
  };
}
