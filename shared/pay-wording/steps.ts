import { LINE_NAMES, type LineCode, UNPAID_TIME_KINDS, type UnpaidTimeKind } from '@/shared/api/payslips';
import type { SharedBy } from '@/shared/api/service-charges';
import type { CalendarDate } from '@/shared/calendar';
import { countOf, formatDate, formatMinutes, formatMonth, formatRange } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { formatQuantity, type PickedDays, wordPickedDays } from '@/shared/pay-item-wording';
import {
  addition,
  equation,
  formatMultiplier,
  formatPeriods,
  formatPrice,
  formatWorked,
  percentage,
  type Price,
} from './arithmetic';
import { type Occasion, wordPremium } from './labels';
import { type Phrase, wordingBy } from './phrase';

/** Some minutes at an hourly or daily rate, and what they come to. */
export type PricedTime = [minutes: number, rate: Price, minutesPerRate: number, amount: Centavos];
type Percentage = Parameters<typeof percentage>;

const step = (heading: string, arithmetic: string) => ({ heading, arithmetic });

// The usual shapes of a step, each of which needs only its heading.
const anAmount = (heading: string) => (amount: Centavos) => step(heading, formatPeso(amount));
const aSum =
  (heading: string) =>
  (...amounts: Centavos[]) =>
    step(heading, addition(amounts));
const aPercentage =
  (heading: string) =>
  (...share: Percentage) =>
    step(heading, percentage(...share));
const aProjection = (heading: string) => (soFar: Centavos, cutoffs: number, cutoff: number, projected: Centavos) =>
  step(heading, equation(`${formatPeso(soFar)} × ${cutoffs} ÷ ${cutoff}`, projected));
const aTime =
  (heading: string) =>
  (...time: PricedTime) =>
    timeStep(heading, time);

const onDays = (heading: string, picked: PickedDays) =>
  picked.some(Boolean) ? `${heading} on days ${wordPickedDays(picked)}` : heading;

const forEachYear =
  (unit: string) =>
  (units: number, price: Price, years: number, start: CalendarDate, end: CalendarDate, amount: Centavos) =>
    step(
      `${units === 0.5 ? `Half a ${unit}` : countOf(units, unit)} of pay a year, for ${countOf(years, 'year')} of service (${formatRange({ start, end })})`,
      equation(`${formatPrice(price, units * years, amount)} × ${units} × ${years}`, amount),
    );

function timeStep(heading: string, [minutes, rate, minutesPerRate, amount]: PricedTime, percent = 100) {
  const hourlyRate = formatPrice((rate * 60) / minutesPerRate, (minutes * percent) / 6000, amount);
  const hours = `${formatMinutes(minutes)} × ${hourlyRate}`;
  if (percent !== 100) return step(heading, equation(`${hours} × ${formatMultiplier(percent)}`, amount));
  const dailyRate = `${formatPeso(Math.round(rate))} a day of ${formatMinutes(minutesPerRate)}`;
  return step(minutesPerRate === 60 ? heading : `${heading} (${dailyRate})`, equation(hours, amount));
}

/** Every step of a payslip line's workings. A step's arithmetic ends with its result. */
const STEPS = {
  /** As a release before 1.2.0 stored it. */
  verbatim: step,
  total: aSum('In all'),
  total_before_rounding: (total: Centavos, ...shown: Centavos[]) =>
    step('In all, added before rounding', addition(shown, total)),
  not_covered: aSum('Less what this pay can’t cover'),
  /** Never stored. It stands in for workings that their reader may not see. */
  rests_on_hidden_pay: anAmount('Worked out with pay from a pay group that you don’t look after'),

  // Pay for time
  worked: aTime('Worked'),
  paid_leave: aTime('Paid leave'),
  paid_suspension: aTime('Paid suspension'),
  no_work: anAmount('No work or paid leave'),
  not_worked: aTime('Not worked'),
  less_time_worked: aTime('Less time worked'),
  premium: (code: LineCode, occasions: Occasion[], percent: number, ...time: PricedTime) =>
    timeStep(wordPremium(code, occasions), time, percent),

  // Salaries
  salary: (monthly: Centavos, periods: number, amount: Centavos) =>
    step('Salary for the cutoff', equation(`${formatPeso(monthly)} × 12 ÷ ${periods}`, amount)),
  part_salary: (monthly: Centavos, periods: number, days: number, allDays: number, amount: Centavos) =>
    step(
      `Salary for ${days} of ${allDays} days`,
      equation(`${formatPeso(monthly)} × 12 ÷ ${periods} × ${days} ÷ ${allDays}`, amount),
    ),
  days_employed: aTime('Days employed'),
  less_unpaid: (kind: UnpaidTimeKind, ...time: PricedTime) =>
    timeStep(`Less ${UNPAID_TIME_KINDS[kind].toLowerCase()}`, time),
  salary_floor: aTime('Time paid at the daily rate, which is more than the salary less time missed'),
  half_salary: (salary: Centavos, half: Centavos) =>
    step(
      'Half the salary, which the time paid is worth at the daily rate',
      equation(`${formatPeso(salary)} ÷ 2`, half),
    ),
  holidays_only: aTime('Regular holidays, with no work or paid leave'),
  beyond_usual_day: aTime('Worked beyond the usual day'),

  // Earnings
  every_cutoff: (start: CalendarDate, amount: Centavos) =>
    step(`Every cutoff from ${formatDate(start)}`, formatPeso(amount)),
  once: (date: CalendarDate, amount: Centavos) => step(`Once, for ${formatDate(date)}`, formatPeso(amount)),
  above_ceiling: aSum('Within its tax-free ceiling, and above it'),
  sick_leave_converted: anAmount('Sick leave is not de minimis, so it counts with the 13th month and other benefits'),
  unused_leave: (days: number, dailyRate: Price, amount: Centavos) =>
    step('Unused', equation(`${countOf(days, 'day')} × ${formatPrice(dailyRate, days, amount)}`, amount)),

  // Pay items
  each_cutoff: anAmount('Each cutoff'),
  each_month: anAmount('Each month'),
  share_of_month: (monthly: Centavos, cutoffs: number, amount: Centavos) =>
    step(
      `A month’s amount, for one of its ${cutoffs} cutoffs`,
      equation(`${formatPeso(monthly)} ÷ ${cutoffs}`, amount),
    ),
  share_of_days: (whole: Price, days: number, allDays: number, amount: Centavos) =>
    step(
      `For ${days} of ${allDays} days`,
      equation(`${formatPrice(whole, days / allDays, amount)} × ${days} ÷ ${allDays}`, amount),
    ),
  pro_rata: (picked: PickedDays, whole: Price, paid: number, scheduled: number, amount: Centavos) =>
    step(
      `${onDays('For the time paid', picked)}, out of the time scheduled`,
      equation(
        `${formatPrice(whole, paid / scheduled, amount)} × ${formatMinutes(paid)} ÷ ${formatMinutes(scheduled)}`,
        amount,
      ),
    ),
  item_days: (paidDaysToo: boolean, picked: PickedDays, days: number, price: Centavos) =>
    step(
      `Days ${paidDaysToo ? 'worked or paid' : 'worked'} ${wordPickedDays(picked)}`.trim(),
      equation(`${countOf(days, 'day')} × ${formatPeso(price)}`, days * price),
    ),
  item_hours: (picked: PickedDays, minutes: number, price: Centavos, amount: Centavos) =>
    step(onDays('Time worked', picked), equation(`${formatMinutes(minutes)} × ${formatPeso(price)}`, amount)),
  item_units: (name: string, quantity: number, price: Centavos, amount: Centavos) =>
    step(name, equation(`${formatQuantity(quantity)} × ${formatPeso(price)}`, amount)),
  lost_by_absence: (date: CalendarDate) =>
    step(`Not earned, since ${formatDate(date)} was an absence, unpaid leave or short of a punch`, formatPeso(0)),
  lost_by_total_absence: anAmount('Not earned, since the totals of time have an absence or unpaid leave'),
  lost_by_lateness: (lateMin: number, limitMin: number) =>
    step(
      `Not earned, with ${formatMinutes(lateMin)} of lateness${limitMin > 1 ? ` against a limit of under ${formatMinutes(limitMin)}` : ''}`,
      formatPeso(0),
    ),
  with_minimum_wage: anAmount('Tax-free, as the minimum wage is'),
  on_minimum_wage_days: aSum('Tax-free on minimum-wage days, and taxable on the others'),
  settled_in_final_pay: anAmount('Less what this month’s final pay already settled'),
  item_not_due: anAmount('Due as those days now stand'),

  // Piece work
  pieces_in_premium_time: anAmount('Less the pieces of overtime and rest days, which those lines pay'),
  topped_up: (date: CalendarDate, minutes: number, hourlyRate: Price, least: Centavos, topUp: Centavos) =>
    step(
      `Time worked on ${formatDate(date)}, less its pieces`,
      equation(
        `${formatMinutes(minutes)} × ${formatPrice(hourlyRate, minutes / 60, least)} − ${formatPeso(least - topUp)}`,
        topUp,
      ),
    ),
  piece_average: (date: CalendarDate, total: Centavos, days: number, average: Centavos) =>
    step(
      `Average pieces of the last ${countOf(days, 'day')} worked before ${formatDate(date)}`,
      equation(`${formatPeso(total)} ÷ ${days}`, average),
    ),

  // Service charges
  pool_share: (pool: Centavos, sharedBy: SharedBy, worked: number, allWorked: number, share: Centavos) =>
    step(
      `What was collected, by own ${sharedBy} there out of everyone’s`,
      equation(`${formatPeso(pool)} × ${formatWorked(worked, sharedBy)} ÷ ${formatWorked(allWorked, sharedBy)}`, share),
    ),
  no_share: anAmount('The share as it now stands'),

  // Adjustments
  rules_as_posted: aSum('Without the effect of rules that changed after it was posted'),
  less_paid: (code: LineCode, owed: Centavos, paid: Centavos) =>
    step(`${LINE_NAMES[code]} as it now stands, less what was paid`, addition([owed, -paid])),
  not_paid_before: (code: LineCode, owed: Centavos) => step(`${LINE_NAMES[code]} not paid before`, formatPeso(owed)),
  entered_by_hr: anAmount('Entered by HR'),
  left_from_last: anAmount('Left from the last payslip'),
  overpayment_deferred: aSum('With what this pay can’t cover carried over'),

  // The 13th month
  basic_projected: aSum('Basic pay so far, and the rest of the year with days to come at full attendance'),
  twelfth: (year: number, basicPay: Centavos, twelfth: Centavos) =>
    step(`A twelfth of basic pay in ${year}`, equation(`${formatPeso(basicPay)} ÷ 12`, twelfth)),
  already_paid: aSum('Less what was already paid'),

  // Separation and retirement
  month_of_days: (dailyRate: Price, daysPerYear: number, monthly: Centavos) =>
    step(
      'A month’s pay',
      equation(`${formatPrice(dailyRate, daysPerYear / 12, monthly)} × ${daysPerYear} ÷ 12`, monthly),
    ),
  with_allowances: aSum('A month’s pay with regular allowances'),
  months_per_year: forEachYear('month'),
  days_per_year: forEachYear('day'),
  one_month_at_least: anAmount('Raised to one month’s pay, the least that is due'),
  overruled_by_hr: anAmount('Set by HR in its place'),
  tax_free_part: aSum('Tax-free, and taxable'),
  no_longer_due: anAmount('Due now that the separation is corrected'),

  // SSS benefits
  salary_credits: (months: string[], total: Centavos) =>
    step(`The highest salary credits, of ${months.map(formatMonth).join(', ')}`, formatPeso(total)),
  benefit_for_days: (credits: Centavos, divisor: number, percent: number, days: number, benefit: Centavos) =>
    step(
      `For ${countOf(days, 'day')}`,
      equation(`${formatPeso(credits)} ÷ ${divisor} × ${percent}% × ${days}`, benefit),
    ),
  holiday_in_sickness: (percent: number, ...time: PricedTime) =>
    timeStep('Regular holidays while on the SSS sickness benefit', time, percent),
  left_for_later: anAmount('What this pay can’t cover of the correction'),
  advanced_for_sss: (start: CalendarDate, end: CalendarDate, benefit: Centavos) =>
    step(`Advanced for SSS, for ${formatRange({ start, end })}`, formatPeso(benefit)),
  maternity_full_pay: (monthlyRate: Price, days: number, daysPerMonth: number, pay: Centavos) =>
    step(
      'Full pay',
      equation(`${formatPrice(monthlyRate, days / daysPerMonth, pay)} × ${days} ÷ ${daysPerMonth}`, pay),
    ),
  maternity_contributions: aSum('Less contributions for that time'),
  sss_benefit: aSum('Less the SSS benefit'),
  benefit_not_cut: aSum('The benefit is not cut to fit'),

  // Contributions
  month_pay: anAmount('The month’s pay'),
  projected_pay: aProjection('The month’s pay, projected'),
  month_basic_pay: anAmount('On call, so the month’s basic pay is the monthly rate'),
  projected_basic_pay: aProjection('On call, so the month’s basic pay, projected, is the monthly rate'),
  exempt_from_fund: anAmount('Exempt for this month'),
  employer_share_only: anAmount('Only the employer pays for this month'),
  share_waived: (source: string) => step(`Only the employer pays, under ${source}`, formatPeso(0)),
  month_savings: anAmount('The month’s savings'),
  month_without_pay: anAmount('Due on a month with no pay'),
  sss_under: (bracketEnd: Centavos, ...share: Percentage) =>
    step(`Salary credit for the bracket under ${formatPeso(bracketEnd)}`, percentage(...share)),
  sss_from: (bracketStart: Centavos, ...share: Percentage) =>
    step(`Salary credit for the bracket from ${formatPeso(bracketStart)}`, percentage(...share)),
  premium_on_rate: aPercentage('Premium on the monthly rate'),
  premium_on_floor: aPercentage('Premium on the salary floor'),
  premium_on_ceiling: aPercentage('Premium on the salary ceiling'),
  employer_half: aSum('Less the employer’s half'),
  on_pay: aPercentage('On that pay'),
  on_ceiling: aPercentage('On the ceiling'),
  due_by_cutoff: (cutoff: number, cutoffs: number, monthly: Centavos, sharesDue: number, due: Centavos) =>
    step(`Due by cutoff ${cutoff} of ${cutoffs}`, equation(`${formatPeso(monthly)} × ${sharesDue} ÷ ${cutoffs}`, due)),
  taken_earlier: aSum('Less what was taken earlier this month'),
  kept_from_top_up: aSum('Less what was kept from the maternity top-up'),

  // Tax
  taxable: anAmount('Taxable pay'),
  with_supplementary: aSum('Regular pay, which picks the bracket, and supplementary pay'),
  year_taxable: (year: number, earlier: Centavos, now: Centavos) =>
    step(`Taxable pay in ${year}, earlier and now`, addition([earlier, now])),
  average_taxable: (earlier: Centavos, now: Centavos, periods: number, average: Centavos) =>
    step(
      'Cumulative average of this year’s taxable pay',
      equation(`(${formatPeso(earlier)} + ${formatPeso(now)}) ÷ ${formatPeriods(periods)}`, average),
    ),
  below_brackets: (firstStart: Centavos) =>
    step(`Tax below the first bracket, which starts at ${formatPeso(firstStart)}`, formatPeso(0)),
  bracket: (start: Centavos, fixed: Centavos, percent: number, pay: Centavos, tax: Centavos) =>
    step(
      `Bracket from ${formatPeso(start)}`,
      equation(`${formatPeso(fixed)} + ${percent}% × (${formatPeso(pay)} − ${formatPeso(start)})`, tax),
    ),
  tax_for_periods: (tax: Centavos, periods: number, total: Centavos) =>
    step(
      `For ${countOf(Number(periods.toFixed(2)), 'period')}`,
      equation(`${formatPeso(tax)} × ${formatPeriods(periods)}`, total),
    ),
  already_withheld: aSum('Less tax already withheld'),
  catch_up_share: (behind: Centavos, paydays: number, share: Centavos) =>
    step(
      `Tax still due on earlier pay after a change of employer, shared by the ${countOf(paydays, 'payday')} left this year`,
      equation(`${formatPeso(behind)} ÷ ${paydays}`, share),
    ),
  catch_up_later: aSum('Less the shares of later paydays'),
  refund_waits: aSum('Any refund waits for the year’s end'),

  // Loans and standing deductions
  instalment: anAmount('This cutoff’s instalment'),
  balance_on_leaving: anAmount('The balance, due on leaving'),
  arrears: aSum('With what was not taken before'),
  beyond_balance: aSum('Less what is beyond the balance'),
  arrears_spread: aSum('Less what is spread over later payslips'),
  instalment_deferred: aSum('Less what this pay can’t cover, carried over'),
};

export type Step = Phrase<typeof STEPS>;
export const wordStep = wordingBy(STEPS);

type Steps = typeof STEPS;
type KeyTaking<Values> = { [Key in keyof Steps]: Values extends Parameters<Steps[Key]> ? Key : never }[keyof Steps];
export type SumKey = KeyTaking<Centavos[]>;
