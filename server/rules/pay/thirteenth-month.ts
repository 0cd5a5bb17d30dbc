import { Exact } from '@/server/rules/exact';
import { yearOf } from '@/shared/calendar';
import { type Centavos, sumOf } from '@/shared/money';
import type { Step } from '@/shared/pay-wording/steps';
import { partsOf, wholly } from './parts';
import { timePay } from './time-pay';
import type { Cutoff, PayFacts } from './types';
import { RunningTotal } from './workings';

/** Adds a payslip's basic pay to the year's and, where `pays`, gives whatever of its twelfth is still due. */
export function thirteenthMonth(
  basicNow: Centavos,
  pays: boolean,
  { carry, openings, projected }: PayFacts,
  { end, law }: Cutoff,
) {
  const carried = carry?.thirteenthMonth;
  const before = carried && carried.year >= yearOf(end) ? carried : { year: yearOf(end), basic: 0, paid: 0 };
  const soFar = { ...before, basic: before.basic + basicNow };
  if (!pays) return { earned: [], soFar };

  const opening = openings.find(({ year }) => year === before.year);
  const toDate = soFar.basic + (opening?.basic ?? 0);
  const toCome = sumOf(projected, (time) => partsOf(timePay(time, law)).basic ?? 0);
  const twelfth = Exact.of(toDate + toCome, 12).round();
  const steps: Step[] = toCome ? [['basic_projected', toDate, toCome]] : [];
  steps.push(['twelfth', before.year, toDate + toCome, twelfth]);
  const alreadyPaid = before.paid + (opening?.thirteenthMonth ?? 0);
  const { result } = new RunningTotal(twelfth, steps).less('already_paid', alreadyPaid);
  if (result.amount <= 0) return { earned: [], soFar };
  return {
    earned: [wholly('benefits', { code: 'thirteenth_month', ...result })],
    soFar: { ...soFar, paid: before.paid + result.amount },
  };
}
