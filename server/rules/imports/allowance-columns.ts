import { amount } from '@/shared/contract/fields';
import { groupBy } from '@/shared/collections';
import { type Centavos, pesos } from '@/shared/money';
import { checked, readAmount, squashed, Unreadable } from './cells';
import type { Field } from './fields';
import type { Header } from './headers';
import { type PayUnit, splitHeaderUnit, splitUnit } from './pay-units';

interface AllowanceCell {
  header: string;
  amount: Centavos;
  /** If the cell itself says, as `50/day` does. */
  unit?: PayUnit;
}

const SAYS_ALLOWANCE = /\b(allow\w*|allw\w*|alw|subsid(y|ies)|de ?minimis)\b/g;
const IS_ONE_BY_ITSELF = /^(rice|meals?|e? ?cola|transpo(rt(ation)?)?|laundry|clothing|hazard pay)?$/;
const MAY_BE_ONE =
  /^(phone|cell ?phone|mobile|load|comm\w*|uniform|medical|gas\w*|housing|travel|food|regular|others?|amount|(non ?)?taxable)$/;
const IS_NO_AMOUNT = /\b(total|gross|type|kind|date|remarks?|frequency|with|w|plus|incl\w*|basic|entitled|eligible)\b/;

function isAllowance(header: Header) {
  const { words } = splitHeaderUnit(header.at(-1) ?? '');
  if (IS_NO_AMOUNT.test(words)) return false;
  if (words.match(SAYS_ALLOWANCE) || (words && IS_ONE_BY_ITSELF.test(words))) return true;
  const isUnderOne = splitHeaderUnit(header.at(-2) ?? '').words.match(SAYS_ALLOWANCE);
  return Boolean(isUnderOne) && (IS_ONE_BY_ITSELF.test(words) || MAY_BE_ONE.test(words));
}

export const allowancesField: Field<AllowanceCell[]> = {
  label: 'An allowance',
  headers: [],
  isMeantBy: isAllowance,
  kind: 'amount',
  summed: true,
  unlisted: true,
  read(cell, header) {
    const { amount: written, unit } = splitUnit(cell);
    const read = checked(amount, readAmount(written));
    return read instanceof Unreadable ? read : [{ header, amount: read, unit }];
  },
};

/** What an allowance is for: `rice` for both “Rice Subsidy” and “Monthly rice allowance”. */
export function purposeOf(name: string) {
  const { words } = splitHeaderUnit(name);
  const purpose = squashed(words.replace(SAYS_ALLOWANCE, '').replace(/\b(amount|php)\b/g, ''));
  return purpose.replace(/^transpo.*/, 'transport') || (/minimis/.test(words) ? 'deminimis' : 'allowance');
}

/** A smaller allowance is as likely to be for a day as for a month. */
const LEAST_FOR_A_MONTH = pesos(300);
const MOST_FOR_A_DAY = pesos(500);

function unitOf(stated: PayUnit | undefined, usualAmount: Centavos) {
  if (stated) return stated === 'day' && usualAmount > MOST_FOR_A_DAY ? undefined : stated;
  return usualAmount >= LEAST_FOR_A_MONTH ? 'month' : undefined;
}

/** A masterlist's allowances by column, each with its commonest amount, and with its unit unless that is in doubt. */
export function allowanceColumns(rows: { row: number; values: { allowances?: AllowanceCell[] } }[]) {
  const all = rows.flatMap(({ row, values }) => (values.allowances ?? []).map((cell) => ({ ...cell, row })));
  return [...groupBy(all, ({ header, unit }) => (unit ? `${header} per ${unit}` : header))].map(([name, cells]) => {
    const paid = cells.filter((cell) => cell.amount);
    const [commonest] = [...groupBy(paid, (cell) => cell.amount)].sort(([, a], [, b]) => b.length - a.length);
    const usualAmount = commonest?.[0] ?? 0;
    const stated = cells[0]!.unit ?? splitHeaderUnit(name).unit;
    return {
      name,
      cells,
      usualAmount,
      purpose: purposeOf(cells[0]!.header),
      stated,
      unit: unitOf(stated, usualAmount),
    };
  });
}
export type AllowanceColumn = ReturnType<typeof allowanceColumns>[number];
