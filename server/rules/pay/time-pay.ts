import type { PayslipLine } from '@/shared/api/payslips';
import { isWithin } from '@/shared/calendar';
import { basicPayLine } from './basic-pay';
import { unworkedHolidayMinutes } from './holiday-pay';
import { premiumLines } from './premium-pay';
import { ratesOf } from './rates';
import { TimeTally } from './time-tally';
import type { Cutoff, TimePayFacts } from './types';

export function timePayLines(facts: TimePayFacts, cutoff: Cutoff): PayslipLine[] {
  const rateOn = ratesOf(facts);
  const days = facts.days.filter(({ plan }) => isWithin(plan.date, cutoff));
  const lines = [basicPayLine(days, facts, cutoff, rateOn)];

  // A monthly salary already covers holidays.
  const holidays = new TimeTally(rateOn);
  for (const day of days) {
    if (day.plan.holidays.length && rateOn(day.plan).kind === 'daily')
      holidays.addMinutes(day.plan, unworkedHolidayMinutes(day, facts, cutoff));
  }
  if (!holidays.isEmpty)
    lines.push({
      code: 'holiday',
      label: 'Unworked regular holidays',
      amount: holidays.amount.round(),
      workings: holidays.workings(),
      dates: holidays.dates,
    });

  return [...lines, ...premiumLines(days, facts.holidays, cutoff.law.premiums, rateOn)];
}
