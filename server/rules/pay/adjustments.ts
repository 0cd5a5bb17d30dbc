import { LINE_NAMES } from '@/shared/api/payslips';
import type { DateRange } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { formatRange } from '@/shared/format';
import { type Centavos, formatPeso, sumOf } from '@/shared/money';
import { type Earned, partsOf, type PayPart, type PayParts, sumOfParts, TIME_PARTS, wholly } from './parts';
import { closingSteps, Reckoning, sumStep } from './workings';

/** A posted span's pay for time as it now stands, less what has been paid for it. */
export function timeAdjustment(span: DateRange, now: Earned[], paid: PayParts): Earned[] {
  const due = partsOf(now);
  const parts: PayParts = {};
  const [workings, dates]: [string[], string[]] = [[], []];
  for (const part of TIME_PARTS) {
    const [owed, given] = [due[part] ?? 0, paid[part] ?? 0];
    if (owed === given) continue;
    parts[part] = owed - given;
    for (const { line } of now.filter((each) => each.line.code === part)) {
      workings.push(...line.workings);
      dates.push(...(line.dates ?? []));
    }
    workings.push(
      sumStep(`${LINE_NAMES[part]} ${given ? 'as it now stands, less what was paid' : 'not paid before'}`, [
        owed,
        -given,
      ]),
    );
  }
  if (!workings.length) return [];
  const amount = sumOfParts(parts);
  workings.push(...closingSteps(Object.values(parts), amount));
  return [
    {
      parts,
      line: {
        code: 'adjustment',
        label: `Adjustment for ${formatRange(span)}`,
        amount,
        workings,
        dates: [...new Set(dates)].sort(),
      },
    },
  ];
}

export const enteredAdjustment = ({
  id,
  part,
  amount,
  reason,
}: {
  id: string;
  part: PayPart;
  amount: Centavos;
  reason: string;
}) =>
  wholly(part, {
    code: 'adjustment',
    label: `Adjustment: ${reason}`,
    amount,
    sourceId: id,
    workings: [`Entered by HR: ${formatPeso(amount)}`],
  });

const carriedOver = (parts: PayParts): Earned => ({
  parts,
  line: {
    code: 'adjustment',
    label: 'Overpayment carried over',
    amount: sumOfParts(parts),
    workings: [`Left from the last payslip: ${formatPeso(sumOfParts(parts))}`],
  },
});

/** Negative adjustments are taken only down to zero pay, and the rest is `owed` on the next payslip. */
export function takeAdjustments(adjustments: Earned[], owedBefore: PayParts | undefined, otherPay: Centavos) {
  const all = owedBefore ? [carriedOver(owedBefore), ...adjustments] : adjustments;
  let available = otherPay + sumOf(all, ({ line }) => Math.max(0, line.amount));
  const owed: PayParts = {};

  const taken = all.map(({ line, parts }): Earned => {
    const due = Math.max(0, -line.amount);
    let short = Math.max(0, due - available);
    available -= due - short;
    const { result } = new Reckoning(line.amount, [...line.workings]).plus(
      'With what this pay can’t cover carried over',
      short,
    );
    const kept = { ...parts } as Required<PayParts>;
    for (const part of codesOf(kept)) {
      const deferred = Math.min(short, -kept[part]);
      if (deferred <= 0) continue;
      kept[part] += deferred;
      owed[part] = (owed[part] ?? 0) - deferred;
      short -= deferred;
    }
    return { line: { ...line, ...result }, parts: kept };
  });
  return { taken, owed: sumOfParts(owed) ? owed : undefined };
}
