import type { Law } from '@/shared/api/law';
import { LINE_NAMES } from '@/shared/api/payslips';
import { addDays, isWithin } from '@/shared/calendar';
import { minuteAt } from '@/shared/company-time';
import { basicPayLine } from './basic-pay';
import { unworkedHolidays } from './holiday-pay';
import { type Earned, partsOf, wholly } from './parts';
import { premiumPay } from './premium-pay';
import { ratesOf } from './rates';
import { reckon } from './time-tally';
import type { PaidSpan, TimePayFacts } from './types';

export const daysOfSpan = ({ days, span }: TimePayFacts) => days.filter(({ plan }) => isWithin(plan.date, span));

/** The pay for a span's days. Payslips, adjustments, projections and estimates all come from here. */
export function timePay(facts: TimePayFacts, law: Law): Earned[] {
  const rateOn = ratesOf(facts);
  const days = daysOfSpan(facts);
  const earned = [wholly('basic', basicPayLine(days, facts, law, rateOn))];

  // A monthly salary already covers holidays.
  const holidays = unworkedHolidays(
    days.filter(({ plan }) => plan.holidays.length && rateOn(plan).kind === 'daily'),
    facts,
    law,
    rateOn,
  );
  const terms = holidays.terms('Not worked');
  if (terms.length)
    earned.push(
      wholly('holiday', { code: 'holiday', label: LINE_NAMES.holiday, ...reckon(terms), dates: holidays.dates }),
    );

  return [...earned, ...premiumPay(days, facts.holidays, law, rateOn)];
}

export const paidSpanOf = ({ span, days }: TimePayFacts, earned: Earned[]): PaidSpan => ({
  ...span,
  paid: partsOf(earned),
  closes: Math.max(minuteAt(addDays(span.end, 1), '00:00'), ...days.map(({ closes }) => closes)),
});
