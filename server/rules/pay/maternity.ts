import { Exact } from '@/server/rules/exact';
import { benefitDatesOf } from '@/server/rules/statutory/sss-benefits';
import type { Law } from '@/shared/api/law';
import { type CalendarDate, daysBetween, earlierOf, isWithin, laterOf } from '@/shared/calendar';
import { type Centavos, sumOf } from '@/shared/money';
import { coveragesOn, monthlySharesOn, sharesOf, sumOfShares } from './contributions';
import { rateAt } from './rates';
import type { Carry, SssClaim, TimePayFacts } from './types';
import { priceOf, RunningTotal } from './workings';

const DAYS_PER_MONTH = 30;

const maternityLeaveOf = ({ sssLeave }: TimePayFacts) =>
  sssLeave.filter(({ kind, cancelled }) => kind === 'maternity' && !cancelled);

export const isOnMaternityLeave = (date: CalendarDate, time: TimePayFacts) =>
  maternityLeaveOf(time).some((leave) => isWithin(date, leave));

/** Full pay for the span's paid days of maternity leave, on which contributions are still remitted. */
export const payDuringMaternity = (time: TimePayFacts): Centavos =>
  sumOf(maternityLeaveOf(time), ({ start, end, claim }) => {
    if (!claim) return 0;
    const lastDay = earlierOf(benefitDatesOf({ start, end }, claim.days).end, time.span.end);
    const days = 1 + daysBetween(laterOf(start, time.span.start), lastDay);
    return rateAt(time, start).monthly.times(Math.max(0, days)).over(DAYS_PER_MONTH).round();
  });

/** The rest of full pay that is still due, and the contributions that are then kept back. */
export function maternityTopUp(
  start: CalendarDate,
  claim: SssClaim,
  time: TimePayFacts,
  prepaidBefore: Carry['prepaid'],
  law: Law,
) {
  const { monthly } = rateAt(time, start);
  const forDays = (amount: Exact, days: number) => amount.times(days).over(DAYS_PER_MONTH).round();
  const shares = monthlySharesOn(monthly, monthly, law, start, coveragesOn(time.employment.terms, start));
  const sharesFor = (days: number) => sharesOf((fund) => forDays(Exact.of(shares[fund].employee), days));
  const keptBack = sharesFor(claim.days);
  const keptBackBefore = sharesFor(claim.paidDays);
  const full = forDays(monthly, claim.days);
  const due = new RunningTotal(full, [['maternity_full_pay', priceOf(monthly), claim.days, DAYS_PER_MONTH, full]])
    .less('maternity_contributions', sumOfShares(keptBack))
    .less('sss_benefit', claim.sssBenefit);
  due.plus('benefit_not_cut', Math.max(0, -due.amount)).less('already_paid', claim.paidTopUp);

  const unused = sharesOf((fund) => Math.max(0, (prepaidBefore?.[fund] ?? 0) + keptBack[fund] - keptBackBefore[fund]));
  return { due, prepaid: sumOfShares(unused) ? { ...unused, from: start } : undefined };
}
