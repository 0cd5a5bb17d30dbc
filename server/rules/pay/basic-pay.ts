import { straightMinutesOf } from '@/server/rules/attendance/shift-owed';
import type { AttendanceDay, DayPlan } from '@/server/rules/attendance/types';
import type { Law } from '@/shared/api/law';
import { LINE_NAMES, type PayslipLine } from '@/shared/api/payslips';
import { isWithin } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { formatPeso, sumOf } from '@/shared/money';
import { PERIODS_PER_YEAR } from '@/shared/pay-calendar';
import { unworkedHolidays } from './holiday-pay';
import { isOnMaternityLeave } from './maternity';
import { type DayRate, IS_SALARY, minutesPerDailyRate, type RateOn } from './rates';
import { reckon, subtracted, sumOfTerms, type Term, TimeTally } from './time-tally';
import type { TimePayFacts } from './types';

const straightMinutesWorked = (day: AttendanceDay) =>
  sumOf(day.paidTime, ({ kind, minutes }) => (kind === 'regular' ? minutes : 0));
const paidSuspendedMinutes = ({ record }: AttendanceDay) => record.suspension?.paidMin ?? 0;
const earnedSomething = (day: AttendanceDay) =>
  day.paidTime.length > 0 || day.paidLeaveDays > 0 || paidSuspendedMinutes(day) > 0;

function wagesFor(days: AttendanceDay[], rateOn: RateOn): Term[] {
  const worked = new TimeTally(rateOn);
  const leave = new TimeTally(rateOn);
  const suspended = new TimeTally(rateOn);
  for (const day of days) {
    const { plan, paidLeaveDays } = day;
    worked.addMinutes(plan, straightMinutesWorked(day));
    if (plan.shiftsPerYear) leave.addMinutes(plan, paidLeaveDays * plan.regularMinutes);
    else leave.addDays(plan, paidLeaveDays);
    suspended.addMinutes(plan, paidSuspendedMinutes(day));
  }
  return [...worked.terms('Worked'), ...leave.terms('Paid leave'), ...suspended.terms('Paid suspension')];
}

/** In a compressed week, each shift is worth an equal share of the year's salary. */
function shiftRatesOf(rateOn: RateOn) {
  const known: { base: DayRate; rate: DayRate }[] = [];
  return (plan: DayPlan) => {
    const base = rateOn(plan);
    const daysPerYear = plan.shiftsPerYear;
    if (!daysPerYear) return base;
    let rate = known.find((each) => each.base === base && each.rate.daysPerYear === daysPerYear)?.rate;
    if (!rate) {
      rate = { ...base, daysPerYear, daily: base.monthly.times(120).over(Math.round(daysPerYear * 10)) };
      known.push({ base, rate });
    }
    return rate;
  };
}

/** The regular minutes of a day that a salary already pays for. */
const salariedMinutesOf = (plan: DayPlan, rateOn: RateOn) =>
  plan.terms.compressedWeek ? plan.regularMinutes : minutesPerDailyRate(plan, rateOn(plan));

function timeBeyondTheUsualDay(days: AttendanceDay[], rateOn: RateOn): Term[] {
  const beyond = new TimeTally(rateOn);
  for (const day of days)
    beyond.addMinutes(day.plan, Math.max(0, straightMinutesWorked(day) - salariedMinutesOf(day.plan, rateOn)));
  return beyond.terms('Worked beyond the usual day');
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
  const shiftRateOn = shiftRatesOf(rateOn);
  const employed = new TimeTally(shiftRateOn);
  const absent = new TimeTally(shiftRateOn);
  const short = new TimeTally(shiftRateOn);
  const paid = new TimeTally(shiftRateOn);
  for (const day of days.filter(({ plan }) => plan.employed)) {
    const { plan } = day;
    const wholeDay = salariedMinutesOf(plan, rateOn);
    const dayLength = plan.shiftsPerYear ? wholeDay : undefined;
    // A short day that was rostered docks nothing.
    const owed = Math.min(straightMinutesOf(plan), wholeDay);
    const worked = straightMinutesWorked(day) + paidSuspendedMinutes(day);
    const deductible = (plan.workday && !day.upcoming) || isOnMaternityLeave(plan.date, facts);
    const missed = deductible ? Math.max(0, owed * (1 - day.paidLeaveDays) - worked) : 0;
    employed.addMinutes(plan, wholeDay, dayLength);
    (worked ? short : absent).addMinutes(plan, missed, dayLength);
    if (missed < owed) paid.addMinutes(plan, wholeDay - missed, dayLength);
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
  const bySalary = groupBy(scheduled, ({ plan }) => IS_SALARY[rateOn(plan).kind]);
  const terms = wagesFor(bySalary.get(false) ?? [], rateOn);
  const salaried = bySalary.get(true);
  if (salaried) {
    const earnsSalary = days.some((day) => earnedSomething(day) || (day.upcoming && day.plan.workday));
    terms.push(
      ...(earnsSalary
        ? salaryLessTimeMissed(salaried, facts, rateOn)
        : unworkedHolidays(salaried, facts, law, rateOn).terms('Regular holidays, with no work or paid leave')),
      ...timeBeyondTheUsualDay(salaried, rateOn),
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
