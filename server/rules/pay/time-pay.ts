import type { AttendanceDay } from '@/server/rules/attendance/types';
import type { Law } from '@/shared/api/law';
import { NEIGHBOURING_DAYS } from '@/shared/attendance/pairing';
import { addDays, earlierOf, isWithin } from '@/shared/calendar';
import { DAY_MIN, minuteAt } from '@/shared/company-time';
import { distinctRules } from '@/shared/pay-wording/group-rules';
import { basicPayLine } from './basic-pay';
import { groupRulesOf, holidaysDuringSickness, unworkedHolidays } from './holiday-pay';
import { type Earned, partsLess, partsOf, type PayParts, sumOfParts, wholly } from './parts';
import { averageSteps, withPieces } from './piece-pay';
import { pieceRatesOf } from './piece-rates';
import { premiumPay } from './premium-pay';
import { IS_SALARY, ratesOf } from './rates';
import { addUp } from './time-tally';
import type { PaidSpan, TimePayFacts, TimeSpan } from './types';

export const daysOfSpan = ({ days, span }: TimePayFacts) => days.filter(({ plan }) => isWithin(plan.date, span));

/** Without the days of another employment in the same period. */
export const ownDaysOf = (time: TimePayFacts) =>
  daysOfSpan(time).filter(({ plan }) => isWithin(plan.date, time.employment.ownDates));

/** A plan has a flexible shift's earliest end. The record's hours follow the first in, and are the latest until there is one. */
export function lastShiftEndOf(time: TimePayFacts) {
  const last = ownDaysOf(time).findLast(({ plan, punches }) => plan.workday || punches.length);
  return last && Math.max(last.plan.end, last.record.hours?.[1] ?? 0);
}

/** A span's last day, or the employment's if that is earlier. */
export const closingDayOf = ({ span, employment }: TimePayFacts) =>
  earlierOf(span.end, employment.separatedOn ?? span.end);

/** The pay for a span's days. Payslips, adjustments, projections and estimates all come from here. */
export function timePay(facts: TimePayFacts, law: Law, days = daysOfSpan(facts)): Earned[] {
  const pieces = pieceRatesOf(facts, law);
  const rateOn = pieces?.idleRateOn ?? ratesOf(facts);
  const byTime = basicPayLine(days, facts, rateOn);
  const earned = (pieces ? withPieces(byTime, days, pieces) : [byTime]).map((line) => wholly('basic', line));

  // A monthly salary already covers holidays.
  const unsalaried = days.filter(({ plan }) => plan.holidays.length && !IS_SALARY[rateOn(plan).kind]);
  const holidays = unworkedHolidays(unsalaried, facts, rateOn);
  const subtotals = [
    ...holidays.subtotals((time) => ['not_worked', ...time]),
    ...holidaysDuringSickness(unsalaried, facts, rateOn),
  ];
  if (subtotals.length) {
    const { amount, workings } = addUp(subtotals);
    const { dates } = holidays;
    const paid = unsalaried.filter(({ plan }) => dates.includes(plan.date));
    const groupRules = distinctRules(paid.flatMap(({ plan }) => groupRulesOf(plan.holidays)));
    earned.push(
      wholly('holiday', {
        code: 'holiday',
        amount,
        workings: [...averageSteps(paid, pieces), ...workings],
        dates,
        groupRules,
      }),
    );
  }

  return [...earned, ...premiumPay(days, facts.holidays, pieces?.rateOn ?? rateOn)];
}

/**
 * Someone who is still clocked in can go on into the next days' shifts, and their out then completes this day too.
 * A tap with no trusted key can read otherwise beside the next days' punches.
 */
function lastChangeOf({ closes, punches, strays }: AttendanceDay) {
  const stillIn =
    punches.at(-1)?.type === 'in' || strays.at(-1)?.type === 'in' || punches.at(-1)?.addedBy === 'handover';
  const inferred = punches.some(({ typeInferred }) => typeInferred) || strays.some(({ typeInferred }) => typeInferred);
  return stillIn || inferred ? closes + NEIGHBOURING_DAYS * DAY_MIN : closes;
}

/** Whether a holiday is swapped away depends on the person's roster and employment on the new day. */
const lastChangeBySwap = ({ plan }: AttendanceDay) =>
  plan.holidaySwaps.map(({ to }) => minuteAt(addDays(to, 1), '00:00'));

/** What a span's lines make due. Once nothing is earned, a change of rules can make no difference. */
export function partsDueFor({ ruleDifference }: TimeSpan, earned: Earned[]): PayParts {
  const parts = partsOf(earned);
  if (!ruleDifference || !sumOfParts(parts)) return parts;
  return Object.fromEntries(Object.entries(partsLess(parts, ruleDifference)).filter(([, amount]) => amount > 0));
}

export const paidSpanOf = (
  { span, days }: TimePayFacts,
  earned: Earned[],
  paidItems: PaidSpan['paidItems'],
): PaidSpan => ({
  ...span,
  paid: partsDueFor(span, earned),
  paidItems,
  paidAhead: span.paidAhead && days.find(({ record }) => record.paidAhead)?.record.paidAhead,
  closes: Math.max(
    minuteAt(addDays(span.end, 1), '00:00'),
    ...days.map(lastChangeOf),
    ...days.flatMap(lastChangeBySwap),
  ),
});
