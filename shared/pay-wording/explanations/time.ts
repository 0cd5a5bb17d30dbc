import type { PayslipLine } from '@/shared/api/payslips';
import { formatDays, formatMinutes, joinWithAnd } from '@/shared/format';
import { sumOf } from '@/shared/money';
import { type PricedTime, type Step, valuesOf } from '@/shared/pay-wording/steps';
import { plural, t } from '@/shared/translate';
import { type Explainer, spoken } from './explainer';

/** `9 days and 7 h 48 min`, or for someone who is paid by the hour `79 h 48 min` */
function lengthOf([minutes, , minutesPerRate]: PricedTime) {
  if (minutesPerRate === 60 || minutes < minutesPerRate) return formatMinutes(minutes);
  const days = formatDays(Math.floor(minutes / minutesPerRate));
  return minutes % minutesPerRate ? joinWithAnd([days, formatMinutes(minutes % minutesPerRate)]) : days;
}

function atItsRate(priced: PricedTime) {
  const [, rate, minutesPerRate] = priced;
  const values = { time: lengthOf(priced), price: spoken(rate) };
  return minutesPerRate === 60 ? t('{{time}} at {{price}} an hour', values) : t('{{time}} at {{price}} a day', values);
}

const atTheirRates = (times: PricedTime[]) => joinWithAnd(times.map(atItsRate));
const worthOf = (times: PricedTime[]) => sumOf(times, ([, , , amount]) => amount);

function explainWages({ workings, dates = [] }: PayslipLine) {
  const times = valuesOf(workings, 'worked');
  const time = atTheirRates(times);
  // Lateness and long shifts make days of pay that are not the days on which someone came.
  const isAsWorked = times.every(
    ([minutes, , perRate]) => perRate === 60 || (minutes % perRate === 0 && minutes / perRate <= dates.length),
  );
  const leave = joinWithAnd(valuesOf(workings, 'paid_leave').map(time ? lengthOf : atItsRate));
  const suspended = joinWithAnd(valuesOf(workings, 'paid_suspension').map(lengthOf));
  return [
    time && (isAsWorked ? t('You worked {{time}}.', { time }) : t('Your hours of work add up to {{time}}.', { time })),
    leave && t('You get paid leave for {{time}}.', { time: leave }),
    suspended && t('You are paid for {{time}} when work was suspended.', { time: suspended }),
  ];
}

function wordSalary(workings: Step[]) {
  const [whole] = valuesOf(workings, 'salary');
  const [part, anotherPart] = valuesOf(workings, 'part_salary');
  const employed = atTheirRates(valuesOf(workings, 'days_employed'));
  const byTheDay = atTheirRates(valuesOf(workings, 'salary_floor'));
  if (whole) {
    const [monthly, periodsPerYear] = whole;
    const salary = spoken(monthly);
    if (periodsPerYear === 12) return t('Your salary of {{salary}} a month.', { salary });
    return periodsPerYear === 24
      ? t('Half of your salary of {{salary}} a month.', { salary })
      : t('One week of your salary of {{salary}} a month.', { salary });
  }
  if (anotherPart) return t('Your salary changed in this cutoff, so some days have the old one and some the new.');
  if (part) {
    const [monthly, , days, allDays] = part;
    return t('Your salary of {{salary}} a month, for {{days}} of this cutoff’s {{allDays}} days.', {
      salary: spoken(monthly),
      days,
      allDays,
    });
  }
  if (employed) return t('You were employed for part of this cutoff: {{time}}.', { time: employed });
  if (byTheDay) return t('You missed much of this cutoff, so you are paid by the day: {{time}}.', { time: byTheDay });
  if (valuesOf(workings, 'half_salary').length)
    return t('You missed much of this cutoff, so you get half of its salary.');
  if (valuesOf(workings, 'holidays_only').length || valuesOf(workings, 'holiday_in_sickness').length)
    return t('No work or paid leave is counted in this cutoff, so only regular holidays are paid.');
  return undefined;
}

function explainSalary({ workings }: PayslipLine) {
  const unpaid = valuesOf(workings, 'less_unpaid').map(([, ...time]) => time);
  const missed = worthOf([...unpaid, ...valuesOf(workings, 'less_short_time')]);
  const beyond = worthOf(valuesOf(workings, 'beyond_usual_day'));
  return [
    wordSalary(workings),
    missed > 0 && t('Unpaid time takes {{amount}} off it.', { amount: spoken(missed) }),
    beyond > 0 && t('Longer days add {{amount}}.', { amount: spoken(beyond) }),
  ];
}

function explainPieces({ workings }: PayslipLine) {
  const pieces = valuesOf(workings, 'item_units').map(([, quantity, price]) =>
    plural(quantity, '{{count}} piece at {{price}}', '{{count}} pieces at {{price}} each', { price: spoken(price) }),
  );
  return [
    t('You finished {{pieces}}.', { pieces: joinWithAnd(pieces) }),
    valuesOf(workings, 'pieces_in_premium_time').length > 0 &&
      t('Those of overtime and rest days are paid on their own lines.'),
  ];
}

function explainTopUp({ workings }: PayslipLine, toMinimumWage: boolean) {
  const days = formatDays(valuesOf(workings, 'topped_up').length);
  return toMinimumWage
    ? t('On {{days}} your pieces came to less than the minimum wage, so the company adds the rest.', { days })
    : t('On {{days}} your pieces came to less than your agreed rate, so the company adds the rest.', { days });
}

/** With what an hour earns on this line, so that no percentage is needed. */
const premiumTimeIn = ({ workings }: PayslipLine) => ({
  time: atTheirRates(
    valuesOf(workings, 'premium').map(([, , percent, minutes, rate, minutesPerRate, amount]) => [
      minutes,
      (rate * 60 * percent) / (minutesPerRate * 100),
      60,
      amount,
    ]),
  ),
});

export const PAY_FOR_TIME = {
  basic(line) {
    const { label, workings } = line;
    if (label?.[0] === 'piece_work') return explainPieces(line);
    if (label?.[0] === 'wage_top_up') return explainTopUp(line, label[1]);
    if (valuesOf(workings, 'no_work').length) return t('No work or paid leave is counted in this cutoff.');
    return [...explainWages(line), ...explainSalary(line)];
  },

  holiday({ workings }) {
    const time = atTheirRates(valuesOf(workings, 'not_worked'));
    const [whileSick] = valuesOf(workings, 'holiday_in_sickness');
    return [
      time && t('A regular holiday is paid even if you don’t work: {{time}}.', { time }),
      valuesOf(workings, 'less_time_worked').length > 0 && t('The hours that you did work are paid on other lines.'),
      whileSick &&
        t('While you get the SSS sickness benefit, a regular holiday pays {{percent}}% of a day.', {
          percent: whileSick[0],
        }),
    ];
  },

  premium(line) {
    const occasions = valuesOf(line.workings, 'premium').flatMap(([, each]) => each);
    const onRestDay = occasions.map(([, restDay]) => restDay);
    if (!onRestDay.includes(false)) return t('You worked on your rest day: {{time}}.', premiumTimeIn(line));
    return onRestDay.includes(true)
      ? t('You worked on a holiday and on your rest day: {{time}}.', premiumTimeIn(line))
      : t('Extra for working on a holiday, on top of basic pay: {{time}}.', premiumTimeIn(line));
  },

  overtime: (line) => t('You worked overtime: {{time}}.', premiumTimeIn(line)),
  night: (line) => t('Extra for working at night: {{time}}.', premiumTimeIn(line)),
} satisfies Record<string, Explainer>;
