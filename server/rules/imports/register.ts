import type { ComparedPerson } from '@/shared/api/imports';
import { LINE_SECTIONS, type LineCode, type PayslipLine, type PayslipSection } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { type Centavos, sumOf } from '@/shared/money';
import { writtenName } from './name-check';
import { indexByNumber } from './people-index';
import { EARNED, TAKEN } from './register-headers';
import { REGISTER_FIELDS, type RegisterRow, wholeGrossOf } from './register-rows';

const LINES = [...EARNED, 'gross', ...TAKEN, 'net'] as const;
type Line = (typeof LINES)[number];

const BY_CODE: Partial<Record<LineCode, Line>> = {
  basic: 'basic',
  holiday: 'holiday',
  premium: 'holiday',
  overtime: 'overtime',
  night: 'night',
  sss: 'sss',
  philhealth: 'philhealth',
  pagibig: 'pagibig',
};
const BY_SECTION: Partial<Record<PayslipSection, Line>> = {
  allowances: 'allowances',
  tax: 'tax',
  deductions: 'deductions',
};

export interface ComparedPayslip {
  id: string;
  employeeNo: string;
  employeeName: string;
  gross: Centavos;
  net: Centavos;
  lines: Pick<PayslipLine, 'code' | 'amount'>[];
}

function amountOn(payslip: ComparedPayslip, name: Line) {
  if (name === 'gross' || name === 'net') return payslip[name];
  const pay = payslip.lines.filter(({ code }) => code !== 'reimbursement');
  return sumOf(pay, ({ code, amount }) =>
    (BY_CODE[code] ?? BY_SECTION[LINE_SECTIONS[code]] ?? 'otherPay') === name ? amount : 0,
  );
}

/** A register has a row for each person, and someone with two employments in a period has two payslips. */
const oneForEachPerson = (payslips: ComparedPayslip[]) =>
  [...groupBy(payslips, ({ employeeNo }) => employeeNo).values()].map((own) => ({
    ...own[0]!,
    gross: sumOf(own, ({ gross }) => gross),
    net: sumOf(own, ({ net }) => net),
    lines: own.flatMap(({ lines }) => lines),
  }));

/** For someone whom a register lists twice, as under two clients. */
export function addedUp(first: RegisterRow, { values }: RegisterRow): RegisterRow {
  const sums = [...LINES, 'timeMissed' as const].map((name) => [name, (first.values[name] ?? 0) + (values[name] ?? 0)]);
  return { ...first, values: { ...first.values, ...Object.fromEntries(sums) } };
}

/** Everyone in either, largest difference in net pay first. Only the lines that the register has are compared. */
export function compareRegister(
  rows: RegisterRow[],
  has: (line: Line) => boolean,
  payslips: ComparedPayslip[],
): ComparedPerson[] {
  const names = LINES.filter((name) => has(name) || rows.some(({ values }) => values[name]));
  const oldAmount = ({ values }: RegisterRow, name: Line) =>
    name === 'gross' ? wholeGrossOf(values) : (values[name] ?? 0) - (name === 'basic' ? (values.timeMissed ?? 0) : 0);

  function compare(row: RegisterRow | undefined, payslip: ComparedPayslip | undefined): ComparedPerson {
    const lines = names.map((name) => ({
      label: REGISTER_FIELDS[name].label,
      old: row ? oldAmount(row, name) : 0,
      tapat: payslip ? amountOn(payslip, name) : 0,
    }));
    const { employeeNo = '', employeeName = writtenName(row?.values ?? {}) ?? employeeNo } = payslip ?? row!.values;
    const verdict = !payslip
      ? 'only_old'
      : !row
        ? 'only_tapat'
        : lines.some(({ old, tapat }) => old !== tapat)
          ? 'differs'
          : 'same';
    return { employeeNo, employeeName, payslipId: payslip?.id ?? null, verdict, lines };
  }

  const people = oneForEachPerson(payslips);
  const { find } = indexByNumber(people);
  const listed = rows.map((row) => compare(row, find(row.values.employeeNo ?? '')));
  const matched = new Set(listed.map(({ payslipId }) => payslipId));
  const weight = ({ verdict, lines }: ComparedPerson) =>
    verdict === 'same' ? -1 : Math.abs(lines.at(-1)!.tapat - lines.at(-1)!.old);
  return [...listed, ...people.filter(({ id }) => !matched.has(id)).map((payslip) => compare(undefined, payslip))].sort(
    (a, b) => weight(b) - weight(a),
  );
}
