import { centavos } from '@/shared/contract/fields';
import { countOf } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { amountField, required, type Values } from './fields';
import type { Header } from './headers';
import { PERSON_FIELDS } from './pay-item-fields';
import { EARNED, meaningOf, type RegisterLine, TAKEN } from './register-headers';
import type { SheetRow } from './sheet-reader';
import { isNegligible } from './sums';
import type { Table } from './table';

const line = (name: RegisterLine, label: string) => ({
  ...amountField(label, [], centavos),
  isMeantBy: (header: Header) => meaningOf(header).line === name,
  summed: true,
});

export const REGISTER_FIELDS = {
  ...PERSON_FIELDS,
  basic: line('basic', 'Basic pay'),
  timeMissed: line('timeMissed', 'Absences and lateness'),
  overtime: line('overtime', 'Overtime'),
  holiday: line('holiday', 'Holiday and rest day pay'),
  night: line('night', 'Night differential'),
  allowances: line('allowances', 'Allowances'),
  otherPay: line('otherPay', 'Other pay'),
  gross: line('gross', 'Gross pay'),
  sss: line('sss', 'SSS'),
  philhealth: line('philhealth', 'PhilHealth'),
  pagibig: line('pagibig', 'Pag-IBIG'),
  tax: line('tax', 'Withholding tax'),
  taxRefund: { ...line('taxRefund', 'Tax refund'), unlisted: true },
  deductions: line('deductions', 'Loans and deductions'),
  refunds: { ...line('refunds', 'Refund of a deduction'), unlisted: true },
  net: required(line('net', 'Net pay')),
};

export type RegisterRow = SheetRow<typeof REGISTER_FIELDS>;
type Amounts = Values<typeof REGISTER_FIELDS>;

/** A register's figures come from formulas. Where others show that its point is a decimal one, `500.025` is no half million. */
export function withFractions(table: Table): Table {
  const has = (pattern: RegExp) => (cell: unknown) => typeof cell === 'string' && pattern.test(cell);
  const isFraction = has(/^-?[\d,]{1,12}\.\d{3,}$/);
  const isProof = has(/^-?([\d,]{1,12}\.(\d\d?|\d{4,})|[\d,]{4,12}\.\d+)$/);
  if (!table.lines.some(({ cells }) => cells.some(isProof))) return table;
  const lines = table.lines.map((each) => {
    if (!each.cells.some(isFraction)) return each;
    return {
      ...each,
      cells: each.cells.map((cell) => (isFraction(cell) ? Number(String(cell).replaceAll(',', '')) : cell)),
    };
  });
  return { ...table, lines };
}

/** With all that is taken off as positive amounts, less what was given back. */
export function registerRows(rows: RegisterRow[]): RegisterRow[] {
  const totalOf = (names: readonly (typeof TAKEN)[number][]) =>
    sumOf(rows, ({ values }) => sumOf(names, (name) => values[name] ?? 0));
  // Tax alone can be negative for everyone, at the year's end.
  const isNegated = totalOf(TAKEN.filter((name) => name !== 'tax')) < 0;
  return rows.map(({ row, values: { refunds, taxRefund, ...values } }) => {
    for (const name of isNegated ? TAKEN : []) values[name] &&= -values[name];
    values.timeMissed &&= Math.abs(values.timeMissed);
    if (refunds) values.deductions = (values.deductions ?? 0) - Math.abs(refunds);
    if (taxRefund) values.tax = (values.tax ?? 0) - Math.abs(taxRefund);
    return { row, values };
  });
}

const earnedIn = (values: Amounts) => sumOf(EARNED, (name) => values[name] ?? 0) - (values.timeMissed ?? 0);
const takenIn = (values: Amounts) => sumOf(TAKEN, (name) => values[name] ?? 0);

/** With any pay that the register adds or takes off only after its own gross, as Tapat's gross has it. */
export function wholeGrossOf(values: Amounts) {
  const { gross = 0, net } = values;
  const earned = earnedIn(values);
  return isNegligible(earned - takenIn(values) - net) && !isNegligible(earned - gross) ? earned : gross;
}

/** Says whether the columns, as they are matched, give each row's net pay. */
export function describeArithmetic(rows: RegisterRow[]) {
  const checked = rows
    .filter(({ values }) => values.basic !== undefined || values.gross !== undefined)
    .map(({ row, values }) => ({
      row,
      gap: (values.basic === undefined ? values.gross! : earnedIn(values)) - takenIn(values) - values.net,
    }));
  const [first, ...others] = checked.filter(({ gap }) => !isNegligible(gap));
  if (!first) return checked.length ? ['Read this way, the columns add up to the net pay in every row.'] : [];
  return [
    `In ${others.length + 1} of ${countOf(checked.length, 'row')}, the columns don’t add up to the net pay. Row ${first.row} comes to ${formatPeso(Math.abs(first.gap))} ${first.gap > 0 ? 'more' : 'less'}. A column may be missing or wrongly matched.`,
  ];
}
