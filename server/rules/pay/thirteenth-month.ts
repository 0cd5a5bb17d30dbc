import { Exact } from '@/server/rules/exact';
import type { CalendarDate } from '@/shared/calendar';
import { type Centavos, sumOf } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import { itemsToCount } from './items/settle-items';
import { wholly } from './parts';
import { partsDueFor, timePay } from './time-pay';
import type { Cutoff, PayFacts, PayrollEmployment } from './types';
import { RunningTotal } from './workings';

/** For projecting pay: earlier days stand as they are, and from this one on the person is fully present. */
export const presentFrom = <Employed extends Pick<PayrollEmployment, 'terms'>>(
  date: CalendarDate,
  employment: Employed,
): Employed => ({
  ...employment,
  terms: [
    ...employment.terms.filter(({ term, from }) => term !== 'punchExempt' || from < date),
    { term: 'punchExempt', from: date, value: true },
  ],
});

/** Adds a payslip's basic pay to the year's and, where `pays`, gives whatever of its twelfth is still due. */
export function thirteenthMonth(
  basicNow: Centavos,
  pays: boolean,
  { earlier, openings, projected }: PayFacts,
  { thirteenthMonthYear: year, law }: Cutoff,
) {
  const latest = earlier.findLast(({ carry }) => carry.thirteenthMonth.year === year);
  const before = latest?.carry.thirteenthMonth ?? { year, basic: 0, paid: 0 };
  const soFar = { ...before, basic: before.basic + basicNow };
  if (!pays) return { earned: [], soFar };

  const opening = openings.find((each) => each.year === year);
  const toDate = soFar.basic + (opening?.basic ?? 0);
  const toCome = sumOf(
    projected,
    (time) =>
      (partsDueFor(time.span, timePay(time, law)).basic ?? 0) - (time.paid.basic ?? 0) + itemsToCount(time, law),
  );
  const twelfth = Exact.of(toDate + toCome, 12).round();
  const steps: Step[] = toCome ? [['basic_projected', toDate, toCome]] : [];
  steps.push(['twelfth', year, toDate + toCome, twelfth]);
  const alreadyPaid = before.paid + (opening?.thirteenthMonth ?? 0);
  const { result } = new RunningTotal(twelfth, steps).less('already_paid', alreadyPaid);
  if (result.amount <= 0) return { earned: [], soFar };
  return {
    earned: [wholly('benefits', { code: 'thirteenth_month', ...result })],
    soFar: { ...soFar, paid: before.paid + result.amount },
  };
}
