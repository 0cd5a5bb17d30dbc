import type { AttendanceDay } from '@/server/rules/attendance/types';
import { straightMinutesOf } from '@/server/rules/attendance/worked-time';
import type { Law } from '@/shared/api/law';
import { LINE_NAMES, type PayslipLine } from '@/shared/api/payslips';
import { isWithin } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatPeso, sumOf } from '@/shared/money';
import { PERIODS_PER_YEAR } from '@/shared/pay-calendar';
import { unworkedHolidays } from './holiday-pay';
import { isOnMaternityLeave } from './maternity';
import type { RateOn } from './rates';
import { reckon, subtracted, sumOfTerms, type Term, TimeTally } from './time-tally';
import type { TimePayFacts } from './types';

const straightMinutesWorked = (day: AttendanceDay) =>
  sumOf(day.paidTime, ({ kind, minutes }) => (kind === 'regular' ? minutes : 0));
const earnedSomething = (day: AttendanceDay) => day.paidTime.length > 0 || day.paidLeaveDays > 0;

function dailyWages(days: AttendanceDay[], rateOn: RateOn): Term[] {
  const [worked, leave] = [new TimeTally(rateOn), new TimeTally(rateOn)];
  for (const day of days) {
    worked.addMinutes(day.plan, straightMinutesWorked(day));
    leave.addDays(day.plan, day.paidLeaveDays);
  }
  return [...worked.terms('Worked'), ...leave.terms('Paid leave')];
}

/** A period's salary is spread evenly over its days that aren't rest days. */
function salaryFor(days: AttendanceDay[], { days: all, span }: TimePayFacts, rateOn: RateOn): Term[] {
  const spreadOver = all.filter(({ plan }) => !plan.restDay && isWithin(plan.date, span.period)).length;
  const periods = PERIODS_PER_YEAR[span.frequency];
  return [...groupBy(days, ({ plan }) => rateOn(plan))].map(([{ monthly }, { length }]) => {
    const amount = monthly.times(12 * length).over(periods * spreadOver);
    const [heading, share] =
      length === spreadOver ? ['the cutoff', ''] : [`${length} of ${spreadOver} days`, ` × ${length} ÷ ${spreadOver}`];
    return {
      amount,
      working: `Salary for ${heading}: ${formatPeso(monthly.round())} × 12 ÷ ${periods}${share} = ${formatPeso(amount.round())}`,
    };
  });
}

function salaryLessTimeMissed(days: AttendanceDay[], facts: TimePayFacts, rateOn: RateOn): Term[] {
  const tally = () => new TimeTally(rateOn);
  const [employed, absent, short, paid] = [tally(), tally(), tally(), tally()];
  for (const day of days.filter(({ plan }) => plan.employed)) {
    const [owed, worked] = [straightMinutesOf(day.plan), straightMinutesWorked(day)];
    const deductible = (day.plan.workday && !day.upcoming) || isOnMaternityLeave(day.plan.date, facts);
    const missed = deductible ? Math.max(0, owed * (1 - day.paidLeaveDays) - worked) : 0;
    employed.addMinutes(day.plan, owed);
    (worked ? short : absent).addMinutes(day.plan, missed);
    paid.addMinutes(day.plan, owed - missed);
  }
  const salary = salaryFor(days, facts, rateOn);
  const whole = sumOfTerms(salary);
  const byTheDay = days.every(({ plan }) => plan.employed) ? salary : employed.terms('Days employed');
  const terms = [
    ...(whole.exceeds(sumOfTerms(byTheDay)) ? byTheDay : salary),
    ...subtracted([...absent.terms('Less absence'), ...short.terms('Less lateness and undertime')]),
  ];

  const [amount, half] = [sumOfTerms(terms), whole.over(2)];
  if (!half.exceeds(amount)) return terms;
  const floor = paid.terms('Time paid at the daily rate, which is more than the salary less time missed');
  if (!sumOfTerms(floor).exceeds(amount)) return terms;
  if (half.exceeds(sumOfTerms(floor))) return floor;
  return [
    {
      amount: half,
      working: `Half the salary, which the time paid is worth at the daily rate: ${formatPeso(whole.round())} ÷ 2 = ${formatPeso(half.round())}`,
    },
  ];
}

/** The first 100% of regular time on days that aren't rest days, and paid leave. */
export function basicPayLine(days: AttendanceDay[], facts: TimePayFacts, law: Law, rateOn: RateOn): PayslipLine {
  const scheduled = days.filter(({ plan }) => !plan.restDay);
  const byKind = groupBy(scheduled, ({ plan }) => rateOn(plan).kind);
  const terms = dailyWages(byKind.get('daily') ?? [], rateOn);
  const salaried = byKind.get('monthly');
  if (salaried) {
    const earnsSalary = days.some((day) => earnedSomething(day) || (day.upcoming && day.plan.workday));
    terms.push(
      ...(earnsSalary
        ? salaryLessTimeMissed(salaried, facts, rateOn)
        : unworkedHolidays(salaried, facts, law, rateOn).terms('Regular holidays, with no work or paid leave')),
    );
  }
  return {
    code: 'basic',
    label: LINE_NAMES.basic,
    ...(terms.length ? reckon(terms) : { amount: 0, workings: [`No work or paid leave: ${formatPeso(0)}`] }),
    dates: scheduled
      .filter((day) => earnedSomething(day) || (day.plan.workday && !day.upcoming))
      .map(({ plan }) => plan.date),
  };
}
