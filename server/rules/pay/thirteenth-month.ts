import { Exact } from '@/server/rules/exact';
import { LINE_NAMES } from '@/shared/api/payslips';
import { yearOf } from '@/shared/calendar';
import { type Centavos, formatPeso, sumOf } from '@/shared/money';
import { partsOf, wholly } from './parts';
import { timePay } from './time-pay';
import type { Cutoff, PayFacts } from './types';
import { Reckoning, sumStep } from './workings';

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
  const { result } = new Reckoning(twelfth, [
    ...(toCome ? [sumStep('Basic pay so far, and the rest of the year at full attendance', [toDate, toCome])] : []),
    `A twelfth of basic pay in ${before.year}: ${formatPeso(toDate + toCome)} ÷ 12 = ${formatPeso(twelfth)}`,
  ]).less('what was already paid', before.paid + (opening?.thirteenthMonth ?? 0));
  if (result.amount <= 0) return { earned: [], soFar };
  return {
    earned: [wholly('benefits', { code: 'thirteenth_month', label: LINE_NAMES.thirteenth_month, ...result })],
    soFar: { ...soFar, paid: before.paid + result.amount },
  };
}
