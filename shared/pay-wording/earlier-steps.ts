import { DAY_KINDS } from '@/shared/api/law';
import { LINE_NAMES } from '@/shared/api/payslips';
import { codesOf } from '@/shared/collections';
import type { Occasion } from './labels';
import type { PricedTime, Step } from './steps';

// Releases before 1.2.0 stored each step as an English sentence. Those sentences can no longer change, so their figures
// can be read back out of them.

/** In the order in which they are written: pesos as centavos, time as minutes, and what is taken away as negative. */
const figuresIn = (text: string) =>
  [...text.matchAll(/(− ?)?₱([\d,]+\.\d+)|(?:(\d+) h )?([\d.]+) min|(\d+) h|\d+(?:\.\d+)?/g)].map(
    ([figure, minus, pesos, hours = 0, minutes, wholeHours]) => {
      if (pesos) return Number(`${minus ? '-' : ''}${pesos.replaceAll(',', '')}e2`);
      if (minutes) return Number(hours) * 60 + Number(minutes);
      return wholeHours ? Number(wholeHours) * 60 : Number(figure);
    },
  );

type PickValues = (figures: number[]) => number[];

const at =
  (...places: number[]): PickValues =>
  (figures) =>
    places.map((place) => figures[place]!);
const asWritten: PickValues = (figures) => figures;
const addends: PickValues = (figures) => (figures.length > 1 ? figures.slice(0, -1) : [...figures, 0]);
/** `(₱800.00 a day of 8 h): 16 h × ₱100.00 = ₱1,600.00` */
const timeAtDailyRate = at(2, 0, 1, 4);

/** By how a heading starts. The first that fits is taken. */
const HEADINGS: [start: string, key: Step[0], values: PickValues][] = [
  ['In all, added before rounding', 'total_before_rounding', (figures) => [figures.at(-1)!, ...addends(figures)]],
  ['In all', 'total', addends],
  ['Worked (', 'worked', timeAtDailyRate],
  ['Paid leave (', 'paid_leave', timeAtDailyRate],
  ['No work or paid leave', 'no_work', asWritten],
  ['Not worked (', 'not_worked', timeAtDailyRate],
  ['Less time worked (', 'less_time_worked', timeAtDailyRate],
  ['Salary for the cutoff', 'salary', at(0, 2, 3)],
  ['Salary for', 'part_salary', at(2, 4, 0, 1, 7)],
  ['Days employed (', 'days_employed', timeAtDailyRate],
  ['Less lateness and undertime (', 'less_short_time', timeAtDailyRate],
  ['Time paid at the daily rate', 'salary_floor', timeAtDailyRate],
  ['Half the salary', 'half_salary', at(0, 2)],
  ['Regular holidays, with no work', 'holidays_only', timeAtDailyRate],
  ['Within its tax-free ceiling', 'above_ceiling', addends],
  ['Unused', 'unused_leave', asWritten],
  ['Entered by HR', 'entered_by_hr', asWritten],
  ['Left from the last payslip', 'left_from_last', asWritten],
  ['With what this pay can’t cover', 'overpayment_deferred', addends],
  ['Basic pay so far', 'basic_projected', addends],
  ['A twelfth of basic pay', 'twelfth', at(0, 1, 3)],
  ['Less what was already paid', 'already_paid', addends],
  ['Full pay', 'maternity_full_pay', asWritten],
  ['Less contributions for that time', 'maternity_contributions', addends],
  ['Less the SSS benefit', 'sss_benefit', addends],
  ['The benefit is not cut to fit', 'benefit_not_cut', addends],
  ['The month’s pay, projected', 'projected_pay', asWritten],
  ['The month’s pay', 'month_pay', asWritten],
  ['Due on a month with no pay', 'month_without_pay', asWritten],
  ['Salary credit for the bracket under', 'sss_under', asWritten],
  ['Salary credit for the bracket from', 'sss_from', asWritten],
  ['Premium on the monthly rate', 'premium_on_rate', asWritten],
  ['Premium on the salary floor', 'premium_on_floor', asWritten],
  ['Premium on the salary ceiling', 'premium_on_ceiling', asWritten],
  ['Less the employer’s half', 'employer_half', addends],
  ['On that pay', 'on_pay', asWritten],
  ['On the ceiling', 'on_ceiling', asWritten],
  ['Due by cutoff', 'due_by_cutoff', at(0, 1, 2, 3, 5)],
  ['Less what was taken earlier', 'taken_earlier', addends],
  ['Less what was kept from the maternity', 'kept_from_top_up', addends],
  ['Less what this pay can’t cover, carried over', 'instalment_deferred', addends],
  ['Less what this pay can’t cover', 'not_covered', addends],
  ['Taxable pay in', 'year_taxable', ([year, ...sum]) => [year!, ...addends(sum)]],
  ['Taxable pay', 'taxable', asWritten],
  ['Regular pay, which picks the bracket', 'with_supplementary', addends],
  ['Cumulative average', 'average_taxable', asWritten],
  ['Tax below the first bracket', 'below_brackets', at(0)],
  ['Bracket from', 'bracket', at(0, 1, 2, 3, 5)],
  ['For ', 'tax_for_periods', at(1, 2, 3)],
  ['Less tax already withheld', 'already_withheld', addends],
  ['Any refund waits', 'refund_waits', addends],
  ['This cutoff’s instalment', 'instalment', asWritten],
  ['The balance, due on leaving', 'balance_on_leaving', asWritten],
  ['With what was not taken before', 'arrears', addends],
  ['Less what is beyond the balance', 'beyond_balance', addends],
];

/** `overtime, special day on a rest day` */
function occasionIn(words: string): Occasion {
  const day = codesOf(DAY_KINDS).findLast((kind) => words.includes(DAY_KINDS[kind])) ?? 'ordinary';
  return [day, words.includes('rest day'), words.includes('overtime')];
}

/** A step whose heading starts with the name of a line. */
function stepOfLine(heading: string, figures: number[]): Step | undefined {
  const code = codesOf(LINE_NAMES).find((each) => heading.startsWith(LINE_NAMES[each]));
  if (!code) return undefined;
  const rest = heading.slice(LINE_NAMES[code].length);
  const [owed = 0, lessPaid = 0] = addends(figures);
  if (rest.startsWith(' not paid before')) return ['not_paid_before', code, owed];
  if (rest.startsWith(' as it now stands')) return ['less_paid', code, owed, -lessPaid];
  if (!rest.startsWith(', ')) return undefined;
  const occasions = rest.split(' and ').map(occasionIn);
  if (rest.endsWith(')')) return ['premium', code, occasions, 100, ...(timeAtDailyRate(figures) as PricedTime)];
  const [minutes = 0, hourlyRate = 0, multiplier = 0, amount = 0] = figures;
  return ['premium', code, occasions, Number(`${multiplier}e2`), minutes, hourlyRate, 60, amount];
}

/** A step that was posted in words, as it would be stored today. Any other, and one that is not known, stays as it is. */
export function recoverStep(step: Step): Step {
  if (step[0] !== 'verbatim') return step;
  const [, heading, arithmetic] = step;
  const figures = figuresIn(`${heading}: ${arithmetic}`);
  if (heading.startsWith('Less absence ('))
    return ['less_unpaid', 'absence', ...(timeAtDailyRate(figures) as PricedTime)];
  const known = HEADINGS.find(([start]) => heading.startsWith(start));
  return known ? ([known[1], ...known[2](figures)] as Step) : (stepOfLine(heading, figures) ?? step);
}
