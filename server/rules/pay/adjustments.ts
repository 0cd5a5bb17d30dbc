import type { CalendarDate } from '@/shared/calendar';
import { codesOf } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';
import { distinctRules, type GroupRule } from '@/shared/pay-wording/group-rules';
import type { Step } from '@/shared/pay-wording/steps';
import { type Earned, partsOf, type PayPart, type PayParts, sumOfParts, TIME_PARTS, wholly } from './parts';
import { partsDueFor } from './time-pay';
import type { TimeSpan } from './types';
import { closingSteps, RunningTotal } from './workings';

/** A posted span's pay for time as it now stands, less what has been paid for it. */
export function timeAdjustment(span: TimeSpan, now: Earned[], paid: PayParts): Earned[] {
  const asItStands = partsOf(now);
  const due = partsDueFor(span, now);
  const parts: PayParts = {};
  const workings: Step[] = [];
  const dates: CalendarDate[] = [];
  const groupRules: GroupRule[] = [];
  for (const part of TIME_PARTS) {
    const earned = asItStands[part] ?? 0;
    const owed = due[part] ?? 0;
    const given = paid[part] ?? 0;
    if (owed === given) continue;
    parts[part] = owed - given;
    for (const { line } of now.filter((each) => each.line.code === part)) {
      workings.push(...line.workings);
      dates.push(...(line.dates ?? []));
      groupRules.push(...(line.groupRules ?? []));
    }
    if (owed !== earned) workings.push(['rules_as_posted', earned, owed - earned]);
    workings.push(given ? ['less_paid', part, owed, given] : ['not_paid_before', part, owed]);
  }
  if (!workings.length) return [];
  const amount = sumOfParts(parts);
  workings.push(...closingSteps(Object.values(parts), amount));
  return [
    {
      parts,
      line: {
        code: 'adjustment',
        label: ['period_adjustment', span.start, span.end],
        amount,
        workings,
        dates: [...new Set(dates)].sort(),
        groupRules: distinctRules(groupRules),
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
    label: ['entered_adjustment', reason],
    amount,
    sourceId: id,
    workings: [['entered_by_hr', amount]],
  });

const carriedOver = (parts: PayParts): Earned => ({
  parts,
  line: {
    code: 'adjustment',
    label: ['overpayment'],
    amount: sumOfParts(parts),
    workings: [['left_from_last', sumOfParts(parts)]],
  },
});

/** Negative adjustments are taken only down to zero pay, and the rest is `owed` on the next payslip. */
export function takeAdjustments(adjustments: Earned[], owedBefore: PayParts | undefined, otherPay: Centavos) {
  const all = owedBefore ? [carriedOver(owedBefore), ...adjustments] : adjustments;
  let available = otherPay + sumOf(all, ({ line }) => Math.max(0, line.amount));
  const owed: PayParts = {};

  const taken = all.map(({ line, parts, ...treatment }): Earned => {
    const due = Math.max(0, -line.amount);
    let short = Math.max(0, due - available);
    available -= due - short;
    const { result } = new RunningTotal(line.amount, [...line.workings]).plus('overpayment_deferred', short);
    const kept = { ...parts } as Required<PayParts>;
    for (const part of codesOf(kept)) {
      const deferred = Math.min(short, -kept[part]);
      if (deferred <= 0) continue;
      kept[part] += deferred;
      owed[part] = (owed[part] ?? 0) - deferred;
      short -= deferred;
    }
    return { line: { ...line, ...result }, parts: kept, ...treatment };
  });
  return { taken, owed: sumOfParts(owed) ? owed : undefined };
}
