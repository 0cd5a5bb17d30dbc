import { Exact } from '@/server/rules/exact';
import { addDays, type CalendarDate, daysBetween, earlierOf, isWithin, laterOf } from '@/shared/calendar';
import { type Centavos, sumOf } from '@/shared/money';
import { monthlySharesOn, sharesOf, sumOfShares } from './contributions';
import { type Earned, wholly } from './parts';
import { rateAt } from './rates';
import type { Carry, Cutoff, TimePayFacts } from './types';
import { priceOf, RunningTotal } from './workings';

const DAYS_PER_MONTH = 30;

export const isOnMaternityLeave = (date: CalendarDate, { maternity }: TimePayFacts) =>
  maternity.some((leave) => isWithin(date, leave));

/** Full pay for the span's paid days of maternity leave, on which contributions are still remitted. */
export const payDuringMaternity = (time: TimePayFacts): Centavos =>
  sumOf(time.maternity, ({ start, end, claim }) => {
    if (!claim) return 0;
    const lastDay = [addDays(start, claim.days - 1), end, time.span.end].reduce(earlierOf);
    const days = 1 + daysBetween(laterOf(start, time.span.start), lastDay);
    return rateAt(time, start).monthly.times(Math.max(0, days)).over(DAYS_PER_MONTH).round();
  });

/** The benefit and top-up of each claim that waits: when the leave starts, or ahead of it in an off-cycle run. */
export function maternityPay(time: TimePayFacts, prepaidBefore: Carry['prepaid'], { kind, end, law }: Cutoff) {
  const earned: Earned[] = [];
  let prepaid = prepaidBefore;
  for (const leave of time.maternity) {
    const { claim, start, requestId: sourceId } = leave;
    if (!claim || claim.payslipId || kind === 'thirteenth_month' || (kind === 'regular' && start > end)) continue;
    if (!isWithin(start, time.employment.ownDates)) continue;
    const { monthly } = rateAt(time, start);
    const forTheLeave = (amount: Exact) => amount.times(claim.days).over(DAYS_PER_MONTH).round();
    const shares = monthlySharesOn(monthly, monthly, law, start);
    const keptBack = sharesOf((fund) => forTheLeave(Exact.of(shares[fund].employee)));
    const full = forTheLeave(monthly);
    const topUp = new RunningTotal(full, [['maternity_full_pay', priceOf(monthly), claim.days, DAYS_PER_MONTH, full]])
      .less('maternity_contributions', sumOfShares(keptBack))
      .less('sss_benefit', claim.sssBenefit);
    topUp.plus('benefit_not_cut', Math.max(0, -topUp.amount));

    const unused = prepaid;
    prepaid = { ...sharesOf((fund) => keptBack[fund] + (unused?.[fund] ?? 0)), from: start };
    earned.push(
      wholly('exempt', {
        code: 'maternity_benefit',
        amount: claim.sssBenefit,
        sourceId,
        workings: [['advanced_for_sss', start, leave.end, claim.sssBenefit]],
      }),
      wholly('exempt', { code: 'maternity_top_up', sourceId, ...topUp.result }),
    );
  }
  return { earned, prepaid };
}
