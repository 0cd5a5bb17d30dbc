import { LINE_NAMES, type LineCode, UNPAID_TIME_KINDS, type UnpaidTimeKind } from '@/shared/api/payslips';
import type { SharedBy } from '@/shared/api/service-charges';
import type { CalendarDate } from '@/shared/calendar';
import { formatDate, formatDays, formatMinutes, formatMonth, formatMonths, formatRange } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { formatQuantity, type PickedDays, wordPickedDays } from '@/shared/pay-item-wording';
import { plural, t, translatable, type Translatable } from '@/shared/translate';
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
const anAmount = (heading: Translatable) => (amount: Centavos) => step(t(heading), formatPeso(amount));
const aSum =
  (heading: Translatable) =>
  (...amounts: Centavos[]) =>
    step(t(heading), addition(amounts));
const aPercentage =
  (heading: Translatable) =>
  (...share: Percentage) =>
    step(t(heading), percentage(...share));
const aProjection =
  (heading: Translatable) => (soFar: Centavos, cutoffs: number, cutoff: number, projected: Centavos) =>
    step(t(heading), equation(`${formatPeso(soFar)} × ${cutoffs} ÷ ${cutoff}`, projected));
const aTime =
  (heading: Translatable) =>
  (...time: PricedTime) =>
    timeStep(t(heading), time);

const onDays = (heading: string, picked: PickedDays) =>
  picked.some(Boolean)
    ? t('{{heading}}, on days {{condition}}', { heading, condition: wordPickedDays(picked) })
    : heading;

const forEachYear =
  (wordUnits: (units: number) => string) =>
  (units: number, price: Price, years: number, start: CalendarDate, end: CalendarDate, amount: Centavos) =>
    step(
      plural(
        years,
        '{{time}} of pay a year, for {{count}} year of service ({{dates}})',
        '{{time}} of pay a year, for {{count}} years of service ({{dates}})',
        { time: wordUnits(units), dates: formatRange({ start, end }) },
      ),
      equation(`${formatPrice(price, units * years, amount)} × ${units} × ${years}`, amount),
    );

function timeStep(heading: string, [minutes, rate, minutesPerRate, amount]: PricedTime, percent = 100) {
  const hourlyRate = formatPrice((rate * 60) / minutesPerRate, (minutes * percent) / 6000, amount);
  const hours = `${formatMinutes(minutes)} × ${hourlyRate}`;
  if (percent !== 100) return step(heading, equation(`${hours} × ${formatMultiplier(percent)}`, amount));
  const dailyRate = t('{{price}} a day of {{duration}}', {
    price: formatPeso(Math.round(rate)),
    duration: formatMinutes(minutesPerRate),
  });
  return step(minutesPerRate === 60 ? heading : `${heading} (${dailyRate})`, equation(hours, amount));
}

/** Every step of a payslip line's workings. A step's arithmetic ends with its result. */
const STEPS = {
  /** As a release before 1.2.0 stored it. */
  verbatim: step,
  total: aSum(translatable('In all')),
  total_before_rounding: (total: Centavos, ...shown: Centavos[]) =>
    step(t('In all, added before rounding'), addition(shown, total)),
  not_covered: aSum(translatable('Less what this pay can’t cover')),
  /** Never stored. It stands in for workings that their reader may not see. */
  rests_on_hidden_pay: anAmount(translatable('Worked out with pay from a pay group that you don’t look after')),

  // Pay for time
  worked: aTime(translatable('Worked')),
  paid_leave: aTime(translatable('Paid leave')),
  paid_suspension: aTime(translatable('Paid suspension')),
  no_work: anAmount(translatable('No work or paid leave')),
  not_worked: aTime(translatable('Not worked')),
  less_time_worked: aTime(translatable('Less time worked')),
  premium: (code: LineCode, occasions: Occasion[], percent: number, ...time: PricedTime) =>
    timeStep(wordPremium(code, occasions), time, percent),

  // Salaries
  salary: (monthly: Centavos, periods: number, amount: Centavos) =>
    step(t('Salary for the cutoff'), equation(`${formatPeso(monthly)} × 12 ÷ ${periods}`, amount)),
  part_salary: (monthly: Centavos, periods: number, days: number, allDays: number, amount: Centavos) =>
    step(
      t('Salary for {{days}} of {{allDays}} days', { days, allDays }),
      equation(`${formatPeso(monthly)} × 12 ÷ ${periods} × ${days} ÷ ${allDays}`, amount),
    ),
  days_employed: aTime(translatable('Days employed')),
  less_unpaid: (kind: UnpaidTimeKind, ...time: PricedTime) =>
    timeStep(t('Less {{unpaidTime}}', { unpaidTime: t(UNPAID_TIME_KINDS[kind]).toLowerCase() }), time),
  /** Only a release before 1.2.0 took these together. */
  less_short_time: aTime(translatable('Less lateness and undertime')),
  salary_floor: aTime(translatable('Time paid at the daily rate, which is more than the salary less time missed')),
  half_salary: (salary: Centavos, half: Centavos) =>
    step(
      t('Half the salary, which the time paid is worth at the daily rate'),
      equation(`${formatPeso(salary)} ÷ 2`, half),
    ),
  holidays_only: aTime(translatable('Regular holidays, with no work or paid leave')),
  beyond_usual_day: aTime(translatable('Worked beyond the usual day')),

  // Earnings
  every_cutoff: (start: CalendarDate, amount: Centavos) =>
    step(t('Every cutoff from {{date}}', { date: formatDate(start) }), formatPeso(amount)),
  once: (date: CalendarDate, amount: Centavos) =>
    step(t('Once, for {{date}}', { date: formatDate(date) }), formatPeso(amount)),
  above_ceiling: aSum(translatable('The part within its tax-free limit, and the part above it')),
  sick_leave_converted: anAmount(translatable('For tax, unused sick leave counts with the 13th month and bonuses')),
  unused_leave: (days: number, dailyRate: Price, amount: Centavos) =>
    step(t('Unused'), equation(`${formatDays(days)} × ${formatPrice(dailyRate, days, amount)}`, amount)),

  // Pay items
  each_cutoff: anAmount(translatable('Each cutoff')),
  each_month: anAmount(translatable('Each month')),
  share_of_month: (monthly: Centavos, cutoffs: number, amount: Centavos) =>
    step(
      t('A month’s amount, for one of its {{cutoffs}} cutoffs', { cutoffs }),
      equation(`${formatPeso(monthly)} ÷ ${cutoffs}`, amount),
    ),
  share_of_days: (whole: Price, days: number, allDays: number, amount: Centavos) =>
    step(
      t('For {{days}} of {{allDays}} days', { days, allDays }),
      equation(`${formatPrice(whole, days / allDays, amount)} × ${days} ÷ ${allDays}`, amount),
    ),
  pro_rata: (picked: PickedDays, whole: Price, paid: number, scheduled: number, amount: Centavos) =>
    step(
      onDays(t('For the time paid, out of the time scheduled'), picked),
      equation(
        `${formatPrice(whole, paid / scheduled, amount)} × ${formatMinutes(paid)} ÷ ${formatMinutes(scheduled)}`,
        amount,
      ),
    ),
  item_days: (paidDaysToo: boolean, picked: PickedDays, days: number, price: Centavos) =>
    step(
      onDays(paidDaysToo ? t('Days worked or paid') : t('Days worked'), picked),
      equation(`${formatDays(days)} × ${formatPeso(price)}`, days * price),
    ),
  item_hours: (picked: PickedDays, minutes: number, price: Centavos, amount: Centavos) =>
    step(onDays(t('Time worked'), picked), equation(`${formatMinutes(minutes)} × ${formatPeso(price)}`, amount)),
  item_units: (name: string, quantity: number, price: Centavos, amount: Centavos) =>
    step(name, equation(`${formatQuantity(quantity)} × ${formatPeso(price)}`, amount)),
  lost_by_absence: (date: CalendarDate) =>
    step(
      t('Not earned, since {{date}} was an absence, unpaid leave or short of a punch', { date: formatDate(date) }),
      formatPeso(0),
    ),
  lost_by_total_absence: anAmount(translatable('Not earned, since the totals of time have an absence or unpaid leave')),
  lost_by_lateness: (lateMin: number, limitMin: number) =>
    step(
      limitMin > 1
        ? t('Not earned, with {{late}} of lateness against a limit of under {{limit}}', {
            late: formatMinutes(lateMin),
            limit: formatMinutes(limitMin),
          })
        : t('Not earned, with {{late}} of lateness', { late: formatMinutes(lateMin) }),
      formatPeso(0),
    ),
  with_minimum_wage: anAmount(translatable('Tax-free, as the minimum wage is')),
  on_minimum_wage_days: aSum(translatable('Tax-free on minimum-wage days, and taxable on the others')),
  settled_in_final_pay: anAmount(translatable('Less what this month’s final pay already settled')),
  item_not_due: anAmount(translatable('Due for those days, as corrected')),

  // Piece work
  pieces_in_premium_time: anAmount(translatable('Less the pieces of overtime and rest days, which those lines pay')),
  topped_up: (date: CalendarDate, minutes: number, hourlyRate: Price, least: Centavos, topUp: Centavos) =>
    step(
      t('Time worked on {{date}}, less its pieces', { date: formatDate(date) }),
      equation(
        `${formatMinutes(minutes)} × ${formatPrice(hourlyRate, minutes / 60, least)} − ${formatPeso(least - topUp)}`,
        topUp,
      ),
    ),
  piece_average: (date: CalendarDate, total: Centavos, days: number, average: Centavos) =>
    step(
      t('A day’s pieces on average, over the last {{time}} worked before {{date}}', {
        time: formatDays(days),
        date: formatDate(date),
      }),
      equation(`${formatPeso(total)} ÷ ${days}`, average),
    ),

  // Service charges
  pool_share: (pool: Centavos, sharedBy: SharedBy, worked: number, allWorked: number, share: Centavos) =>
    step(
      sharedBy === 'days'
        ? t('What was collected, shared by the days that each person worked there')
        : t('What was collected, shared by the hours that each person worked there'),
      equation(`${formatPeso(pool)} × ${formatWorked(worked, sharedBy)} ÷ ${formatWorked(allWorked, sharedBy)}`, share),
    ),
  no_share: anAmount(translatable('The share, as corrected')),

  // Adjustments
  rules_as_posted: aSum(translatable('Leaving out the rules that changed after that payslip')),
  less_paid: (code: LineCode, owed: Centavos, paid: Centavos) =>
    step(t('{{line}} as corrected, less what was paid', { line: t(LINE_NAMES[code]) }), addition([owed, -paid])),
  not_paid_before: (code: LineCode, owed: Centavos) =>
    step(t('{{line}} not paid before', { line: t(LINE_NAMES[code]) }), formatPeso(owed)),
  entered_by_hr: anAmount(translatable('Entered by HR')),
  left_from_last: anAmount(translatable('Left from the last payslip')),
  overpayment_deferred: aSum(translatable('What this pay can’t cover waits for a later payslip')),

  // The 13th month
  basic_projected: aSum(translatable('Basic pay so far, and for the rest of the year if no day is missed')),
  twelfth: (year: number, basicPay: Centavos, twelfth: Centavos) =>
    step(t('All basic pay in {{year}}, divided by 12', { year }), equation(`${formatPeso(basicPay)} ÷ 12`, twelfth)),
  already_paid: aSum(translatable('Less what was already paid')),

  // Separation and retirement
  month_of_days: (dailyRate: Price, daysPerYear: number, monthly: Centavos) =>
    step(
      t('A month’s pay'),
      equation(`${formatPrice(dailyRate, daysPerYear / 12, monthly)} × ${daysPerYear} ÷ 12`, monthly),
    ),
  with_allowances: aSum(translatable('A month’s pay with regular allowances')),
  months_per_year: forEachYear((months) => (months === 0.5 ? t('Half a month') : formatMonths(months))),
  days_per_year: forEachYear(formatDays),
  one_month_at_least: anAmount(translatable('Raised to one month’s pay, the least that is due')),
  overruled_by_hr: anAmount(translatable('Set by HR in its place')),
  tax_free_part: aSum(translatable('The tax-free part, and the taxed part')),
  no_longer_due: anAmount(translatable('Due now that the separation is corrected')),

  // SSS benefits
  salary_credits: (months: string[], total: Centavos) =>
    step(
      t('The pay that SSS counts for the best months: {{months}}', { months: months.map(formatMonth).join(', ') }),
      formatPeso(total),
    ),
  benefit_for_days: (credits: Centavos, divisor: number, percent: number, days: number, benefit: Centavos) =>
    step(
      t('For {{time}}', { time: formatDays(days) }),
      equation(`${formatPeso(credits)} ÷ ${divisor} × ${percent}% × ${days}`, benefit),
    ),
  holiday_in_sickness: (percent: number, ...time: PricedTime) =>
    timeStep(t('Regular holidays while on the SSS sickness benefit'), time, percent),
  left_for_later: anAmount(translatable('What this pay can’t cover of the correction')),
  advanced_for_sss: (start: CalendarDate, end: CalendarDate, benefit: Centavos) =>
    step(t('Paid ahead for SSS, for {{dates}}', { dates: formatRange({ start, end }) }), formatPeso(benefit)),
  maternity_full_pay: (monthlyRate: Price, days: number, daysPerMonth: number, pay: Centavos) =>
    step(
      t('Full pay'),
      equation(`${formatPrice(monthlyRate, days / daysPerMonth, pay)} × ${days} ÷ ${daysPerMonth}`, pay),
    ),
  maternity_contributions: aSum(translatable('Less contributions for that time')),
  sss_benefit: aSum(translatable('Less the SSS benefit')),
  benefit_not_cut: aSum(translatable('The SSS benefit is larger than that, and is paid whole')),

  // Contributions
  month_pay: anAmount(translatable('The month’s pay')),
  projected_pay: aProjection(translatable('The month’s pay, if it goes on like this')),
  month_basic_pay: anAmount(translatable('On call, so the month’s basic pay is the monthly rate')),
  projected_basic_pay: aProjection(
    translatable('On call, so the monthly rate is the month’s basic pay, if it goes on like this'),
  ),
  exempt_from_fund: anAmount(translatable('Exempt for this month')),
  employer_share_only: anAmount(translatable('Only the company pays for this month')),
  share_waived: (source: string) => step(t('Only the company pays, under {{source}}', { source }), formatPeso(0)),
  month_savings: anAmount(translatable('The month’s savings')),
  month_without_pay: anAmount(translatable('Due on a month with no pay')),
  sss_under: (bracketEnd: Centavos, ...share: Percentage) =>
    step(
      t('A month’s share by the SSS table, for pay under {{amount}}', { amount: formatPeso(bracketEnd) }),
      percentage(...share),
    ),
  sss_from: (bracketStart: Centavos, ...share: Percentage) =>
    step(
      t('A month’s share by the SSS table, for pay from {{amount}}', { amount: formatPeso(bracketStart) }),
      percentage(...share),
    ),
  premium_on_rate: aPercentage(translatable('A month of PhilHealth, by the monthly rate')),
  premium_on_floor: aPercentage(translatable('A month of PhilHealth, on the lowest pay that it counts')),
  premium_on_ceiling: aPercentage(translatable('A month of PhilHealth, on the highest pay that it counts')),
  employer_half: aSum(translatable('Less the half that the company pays')),
  on_pay: aPercentage(translatable('A month’s share, on that pay')),
  on_ceiling: aPercentage(translatable('A month’s share, on the highest pay that Pag-IBIG counts')),
  due_by_cutoff: (cutoff: number, cutoffs: number, monthly: Centavos, sharesDue: number, due: Centavos) =>
    step(
      t('The part that is due by cutoff {{cutoff}} of the month’s {{cutoffs}}', { cutoff, cutoffs }),
      equation(`${formatPeso(monthly)} × ${sharesDue} ÷ ${cutoffs}`, due),
    ),
  taken_earlier: aSum(translatable('Less what was taken earlier this month')),
  kept_from_top_up: aSum(translatable('Less what was kept from the maternity top-up')),

  // Tax
  taxable: anAmount(translatable('Pay that counts for tax, after contributions and tax-free pay')),
  with_supplementary: aSum(translatable('Usual pay, which sets the tax rate, plus extras such as overtime')),
  year_taxable: (year: number, earlier: Centavos, now: Centavos) =>
    step(t('Pay that counts for tax in {{year}}, earlier and now', { year }), addition([earlier, now])),
  average_taxable: (earlier: Centavos, now: Centavos, periods: number, average: Centavos) =>
    step(
      t('Pay that counts for tax, on an average payday this year'),
      equation(`(${formatPeso(earlier)} + ${formatPeso(now)}) ÷ ${formatPeriods(periods)}`, average),
    ),
  below_brackets: (firstStart: Centavos) =>
    step(t('No tax on pay under {{amount}}', { amount: formatPeso(firstStart) }), formatPeso(0)),
  bracket: (start: Centavos, fixed: Centavos, percent: number, pay: Centavos, tax: Centavos) =>
    step(
      t('Tax by the BIR’s table, for pay from {{amount}}', { amount: formatPeso(start) }),
      equation(`${formatPeso(fixed)} + ${percent}% × (${formatPeso(pay)} − ${formatPeso(start)})`, tax),
    ),
  tax_for_periods: (tax: Centavos, periods: number, total: Centavos) =>
    step(
      plural(
        Number(periods.toFixed(2)),
        'That tax, for the {{count}} payday so far this year',
        'That tax, for the {{count}} paydays so far this year',
      ),
      equation(`${formatPeso(tax)} × ${formatPeriods(periods)}`, total),
    ),
  already_withheld: aSum(translatable('Less the tax already taken this year')),
  catch_up_share: (behind: Centavos, paydays: number, share: Centavos) =>
    step(
      plural(
        paydays,
        'Tax still due on earlier pay after a change of employer, on the {{count}} payday left this year',
        'Tax still due on earlier pay after a change of employer, shared by the {{count}} paydays left this year',
      ),
      equation(`${formatPeso(behind)} ÷ ${paydays}`, share),
    ),
  catch_up_later: aSum(translatable('Less what later paydays will take')),
  refund_waits: aSum(translatable('Any refund waits for the year’s end')),

  // Loans and standing deductions
  instalment: anAmount(translatable('This cutoff’s instalment')),
  balance_on_leaving: anAmount(translatable('The balance, due on leaving')),
  arrears: aSum(translatable('With what was not taken before')),
  beyond_balance: aSum(translatable('Only what is still owed')),
  arrears_spread: aSum(translatable('Less what is spread over later payslips')),
  instalment_deferred: aSum(translatable('Less what this pay can’t cover, which waits for a later payslip')),
};

export type Step = Phrase<typeof STEPS>;
export const wordStep = wordingBy(STEPS);

type Steps = typeof STEPS;
type KeyTaking<Values> = { [Key in keyof Steps]: Values extends Parameters<Steps[Key]> ? Key : never }[keyof Steps];
export type SumKey = KeyTaking<Centavos[]>;

/** The values of each of these steps that has this key. */
export const valuesOf = <Key extends keyof Steps>(steps: Step[], wanted: Key) =>
  steps.flatMap(([key, ...values]) => (key === wanted ? [values as Parameters<Steps[Key]>] : []));
