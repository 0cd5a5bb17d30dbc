import type { Ceilings } from '@/server/rules/pay/de-minimis';
import { amountOf, type Earned, type PayParts, sumOfParts } from '@/server/rules/pay/parts';
import type { TimePayFacts, TimeSpan } from '@/server/rules/pay/types';
import { RunningTotal } from '@/server/rules/pay/workings';
import type { Law } from '@/shared/api/law';
import type { PayslipLine } from '@/shared/api/payslips';
import { codesOf } from '@/shared/collections';
import { sumOf } from '@/shared/money';
import { codeOf, type EarnedItem, itemPay, keyOf, type PaidItem, type TreatedItem } from './item-pay';

/** Without the parts that come to nothing. */
function combined(parts: PayParts, others: PayParts, sign: 1 | -1): PayParts {
  const sums: PayParts = {};
  for (const part of codesOf({ ...parts, ...others } as Required<PayParts>)) {
    const sum = (parts[part] ?? 0) + sign * (others[part] ?? 0);
    if (sum) sums[part] = sum;
  }
  return sums;
}

export const totalPaid = (items: PaidItem[] = []) => sumOf(items, ({ parts }) => sumOfParts(parts));

/** What is due of an item beyond what was paid, and what will then have been paid in all. */
function settled(item: TreatedItem, line: PayslipLine, due: PayParts, paid: PayParts, ceilings: Ceilings) {
  const { deMinimis, contributes, inThirteenthMonth } = item;
  const unpaid =
    deMinimis && deMinimis !== 'meal' ? ceilings.hold(deMinimis, line, paid) : { line, parts: combined(due, paid, -1) };
  return {
    earned: { ...unpaid, contributes, inThirteenthMonth } satisfies Earned,
    paid: { ...item, parts: combined(paid, unpaid.parts, 1) },
  };
}

const gathered = (all: ReturnType<typeof settled>[], isShown: (earned: Earned) => boolean) => ({
  earned: all.map(({ earned }): Earned => earned).filter(isShown),
  paidItems: all.length ? all.map(({ paid }) => paid) : undefined,
});

/** The pay items of a payslip's own days. */
export function itemsDue(facts: TimePayFacts, law: Law, ceilings: Ceilings) {
  const all = itemPay(facts, law).map(({ item, line, parts }) => {
    if (item.deMinimis === 'meal') ceilings.use('meal', parts.deMinimis!);
    return settled(item, line, parts, {}, ceilings);
  });
  return gathered(all, () => true);
}

function adjustmentLine(item: TreatedItem, span: TimeSpan, now: EarnedItem | undefined, paid: PayParts): PayslipLine {
  const due = now ? new RunningTotal(now.line.amount, now.line.workings) : new RunningTotal(0, [['item_not_due', 0]]);
  return {
    code: codeOf(item.taxKind),
    label: ['item_adjustment', item.name, span.start, span.end, item.taxKind],
    sourceId: item.itemId,
    dates: now?.line.dates,
    ...due.less('already_paid', sumOfParts(paid)).result,
  };
}

/** An earlier span's pay items as they now stand, less what has been paid. Each keeps its treatment, in a line of its own. */
export function itemAdjustments(facts: TimePayFacts, law: Law, ceilings: Ceilings) {
  const { span } = facts;
  const due = new Map(itemPay(facts, law).map((earned) => [keyOf(earned.item), earned]));
  const paid = new Map(span.paidItems?.map((item) => [keyOf(item), item]));
  const all = [...new Set([...paid.keys(), ...due.keys()])].map((key) => {
    const now = due.get(key);
    const item = now?.item ?? paid.get(key)!;
    const paidParts = paid.get(key)?.parts ?? {};
    return settled(item, adjustmentLine(item, span, now, paidParts), now?.parts ?? {}, paidParts, ceilings);
  });
  return gathered(all, ({ parts }) => Object.values(parts).some(Boolean));
}

/** What a span's items have still to add to the pay that the 13th month counts. */
export const itemsToCount = (facts: TimePayFacts, law: Law) =>
  amountOf(itemPay(facts, law).filter(({ item }) => item.inThirteenthMonth)) -
  totalPaid(facts.span.paidItems?.filter(({ inThirteenthMonth }) => inThirteenthMonth));
