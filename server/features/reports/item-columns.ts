import type { LineCode, PayslipLine } from '@/shared/api/payslips';
import { totalOf } from '@/shared/money';
import { money } from './columns';

/** A payslip's pay items, their adjustments too, each under the item's name. */
export const itemsAmong = (lines: PayslipLine[]) =>
  lines.flatMap(({ code, label, amount }) =>
    label?.[0] === 'pay_item' || label?.[0] === 'item_adjustment' ? { code, name: label[1], amount } : [],
  );

export interface WithItems {
  payItems: ReturnType<typeof itemsAmong>;
}

/** The register's columns for the pay items of one code. Most codes have none. */
export function itemColumns<Row extends WithItems>(rows: Row[], code: LineCode) {
  const ofCode = ({ payItems }: Row) => payItems.filter((item) => item.code === code);
  const names = new Set(rows.flatMap(ofCode).map(({ name }) => name));
  return [...names]
    .sort()
    .map((name) => money<Row>(name, (row) => totalOf(ofCode(row).filter((item) => item.name === name))));
}
