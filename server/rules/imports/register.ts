import type { ComparedPerson } from '@/shared/api/imports';
import { LINE_SECTIONS, type LineCode, type PayslipLine, type PayslipSection } from '@/shared/api/payslips';
import { groupBy } from '@/shared/collections';
import { centavos } from '@/shared/contract/fields';
import { type Centavos, sumOf } from '@/shared/money';
import { amountField, required } from './fields';
import { writtenName } from './name-check';
import { PERSON_FIELDS } from './pay-item-fields';
import { indexByNumber } from './people-index';
import type { SheetRow } from './sheet-reader';

/** A column with the total wins over the columns of its parts. */
const line = (label: string, total: RegExp, parts: RegExp) => ({
  ...amountField(label, [total, parts], centavos),
  summed: true,
});
const share = (label: string, { source }: RegExp) =>
  line(
    label,
    new RegExp(`total(${source})ee`),
    new RegExp(`(${source})(mpf|wisp)?(ee|employee)?(share|cont|contri|contributions?|prem|premium)?`),
  );

export const REGISTER_FIELDS = {
  ...PERSON_FIELDS,
  basic: amountField('Basic pay', [/basic|reg(ular)?pay/, /(basic)?salary/], centavos),
  timeMissed: line(
    'Absences and lateness',
    /totalabsencesandlateness/,
    /(absen(t|ces?)|lates?|lateness|tard(y|iness)|undertime|ut|lwop|and)+(deductions?|amount)?/,
  ),
  overtime: line(
    'Overtime',
    /total(ot|overtime)(pay)?/,
    /(reg|regular|rd|restday|holiday|special|legal|lh|sh)*(ot|overtime)(pay|amount)?/,
  ),
  holiday: line(
    'Holiday and rest day pay',
    /total(holiday|premium)(pay)?/,
    /(reg|regular|legal|special)?(holiday|restday|rd|premium|and)+(pay|amount)?/,
  ),
  night: line(
    'Night differential',
    /total(nd|nightdiff(erential)?)/,
    /(nd|nsd|night(shift)?(diff|differential|premium))(pay|amount)?/,
  ),
  allowances: line('Allowances', /totalallowances?/, /.*allowances?|deminimis.*|ricesubsidy/),
  otherPay: line(
    'Other pay',
    /totalother(pay|earnings|income)/,
    /other(pay|earnings|income)|.*(bonus|incentives?|commissions?|adjustments?)|13thmonth(pay)?/,
  ),
  gross: amountField('Gross pay', /(total)?gross(pay|income|earnings|salary)?|totalearnings/, centavos),
  sss: share('SSS', /sss/),
  philhealth: share('PhilHealth', /philhealth|phic/),
  pagibig: share('Pag-IBIG', /pagibig|hdmf/),
  tax: amountField('Withholding tax', /(w|wh|income)?tax(withheld)?|wht/, centavos),
  deductions: line(
    'Loans and deductions',
    /total(loans|otherdeductions)/,
    /.*loans?|cashadvances?|ca|vale|otherdeductions?|uniondues/,
  ),
  net: required(amountField('Net pay', /(total)?net(pay|salary|amount|income)?|(net)?takehome(pay)?/, centavos)),
};

type RegisterRow = SheetRow<typeof REGISTER_FIELDS>;
type Line = Exclude<keyof typeof REGISTER_FIELDS, keyof typeof PERSON_FIELDS | 'timeMissed'>;

const EARNED: Line[] = ['basic', 'overtime', 'holiday', 'night', 'allowances', 'otherPay', 'gross'];
const TAKEN: Line[] = ['sss', 'philhealth', 'pagibig', 'tax', 'deductions'];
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

/** Everyone in either, largest difference in net pay first. Only the lines that the register has are compared. */
export function compareRegister(
  rows: RegisterRow[],
  has: (line: Line) => boolean,
  payslips: ComparedPayslip[],
): ComparedPerson[] {
  const names = [...EARNED, ...TAKEN, 'net' as const].filter(has);
  // Some registers write all that is taken off as negative.
  const takenSign =
    sumOf(rows, ({ values }) => sumOf(TAKEN, (name) => (name === 'tax' ? 0 : (values[name] ?? 0)))) < 0 ? -1 : 1;
  const oldAmount = ({ values }: RegisterRow, name: Line) =>
    (values[name] ?? 0) * (TAKEN.includes(name) ? takenSign : 1) -
    (name === 'basic' ? Math.abs(values.timeMissed ?? 0) : 0);

  function compare(row: RegisterRow | undefined, payslip: ComparedPayslip | undefined): ComparedPerson {
    const lines = names.map((name) => ({
      label: REGISTER_FIELDS[name].label,
      old: row ? oldAmount(row, name) : 0,
      tapat: payslip ? amountOn(payslip, name) : 0,
    }));
    const { employeeNo, employeeName = writtenName(row?.values ?? {}) ?? employeeNo } = payslip ?? row!.values;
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
  const listed = rows.map((row) => compare(row, find(row.values.employeeNo)));
  const matched = new Set(listed.map(({ payslipId }) => payslipId));
  const weight = ({ verdict, lines }: ComparedPerson) =>
    verdict === 'same' ? -1 : Math.abs(lines.at(-1)!.tapat - lines.at(-1)!.old);
  return [...listed, ...people.filter(({ id }) => !matched.has(id)).map((payslip) => compare(undefined, payslip))].sort(
    (a, b) => weight(b) - weight(a),
  );
}
