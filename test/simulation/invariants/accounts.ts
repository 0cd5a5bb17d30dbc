import { LINE_SECTIONS } from '@/shared/api/payslips';
import { datesIn, isWithin, laterOf } from '@/shared/calendar';
import { sumOf } from '@/shared/money';
import { dayOf } from '@/test/simulation/truth/days';
import { cutoffsOf, employmentOn } from '@/test/simulation/truth/people';
import { rateOn, worthOf } from './day-worth';

/** Each line of a payslip is rounded once. */
export const ROUNDING = 25;

const MONTHS_IN = { weekly: 12 / 52, semi_monthly: 1 / 2, monthly: 1 };

/** The least, or the most, that one employment's days in a cutoff can rightly earn. */
function worthOfDays({ record: { person }, days: shown }, { period, group }, days, isLeast) {
  const worths = days.map((day) => worthOf(person, day, shown, isLeast));
  const pay = sumOf(worths, (worth) => worth.pay);
  const rates = days
    .filter(({ restDay }) => !restDay)
    .map((day) => rateOn(person, day))
    .filter(({ salary }) => salary);
  if (!rates.length) return pay;

  const dutyDays = datesIn(period).filter((date) => !dayOf(person, date).restDay).length;
  const share = sumOf(rates, ({ salary }) => (salary * MONTHS_IN[group.frequency]) / dutyDays);
  // Part of a period can fairly be paid as a share of the salary, or by the day.
  const byTheDay = rates.length < dutyDays ? sumOf(rates, ({ perMinute, dayMin }) => perMinute * dayMin) : share;
  const salary = (isLeast ? Math.min : Math.max)(share, byTheDay);
  const earned = Math.max(0, salary - sumOf(worths, ({ docked }) => docked));
  if (isLeast) return pay + (days.some(({ date }) => shown.get(date).paidMin) ? earned : 0);
  // Someone who was mostly absent may be paid for the days worked, up to half the salary.
  const half = (Math.max(...rates.map((rate) => rate.salary)) * MONTHS_IN[group.frequency]) / 2;
  return pay + Math.max(earned, half);
}

function worthOfCutoff(file, cutoff, isLeast) {
  const { person } = file.record;
  return sumOf(person.employments, (employment) => {
    const dates = datesIn(cutoff).filter((date) => employmentOn(person, date) === employment);
    const days = dates.map((date) => dayOf(person, date));
    return worthOfDays(file, cutoff, days, isLeast);
  });
}

/** An overpayment that is shown as owed counts as taken back. */
export const amountDue = ({ amount, workings }) =>
  workings.find(([key]) => key === 'overpayment_deferred')?.[1] ?? amount;

/** Pay for time, by the first day of the period that earned it. */
const paymentsOn = ({ lines, run }) =>
  lines.flatMap(({ code, label, amount, workings }) => {
    if (LINE_SECTIONS[code] === 'time') return { date: run.start, amount };
    if (label?.[0] !== 'period_adjustment') return [];
    return { date: label[1], amount: amountDue({ amount, workings }) };
  });

/** What each of someone's periods was finally `paid` for time. Periods that overlap, after a move, are taken together. */
export function accountsOf(file) {
  const { person } = file.record;
  const accounts = [];
  for (const cutoff of cutoffsOf(person).sort((a, b) => a.period.start.localeCompare(b.period.start))) {
    const { start, end } = cutoff.period;
    if (!(accounts.at(-1)?.end >= start)) accounts.push({ start, end, cutoffs: [] });
    accounts.at(-1).end = laterOf(accounts.at(-1).end, end);
    accounts.at(-1).cutoffs.push(cutoff);
  }
  const payments = file.payslips.flatMap(paymentsOn);
  return accounts
    .filter(({ start, end }) => start >= person.company.start && end <= person.company.end)
    .map(({ cutoffs, ...range }) => ({
      ...range,
      paid: sumOf(payments, ({ date, amount }) => (isWithin(date, range) ? amount : 0)),
      least: () => Math.round(sumOf(cutoffs, (cutoff) => worthOfCutoff(file, cutoff, true))),
      most: () => Math.round(sumOf(cutoffs, (cutoff) => worthOfCutoff(file, cutoff, false))),
    }));
}
