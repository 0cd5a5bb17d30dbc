import type { Employee } from '@/server/db/schema/employees';
import { nameOf } from '@/server/features/employees/lookup';
import { agreedRateOf } from '@/server/rules/reports/payslip-rates';
import { drawFacts, drawHeading } from '@/server/services/pdf/blocks';
import type { Style } from '@/server/services/pdf/look';
import type { Paper } from '@/server/services/pdf/paper';
import { formatRate } from '@/shared/api/employees';
import {
  EARNING_SECTIONS,
  LINE_SECTIONS,
  PAYSLIP_SECTIONS,
  type PayslipLine,
  type PayslipSection,
  type SinceLast,
  type WordedLine,
  type YearToDate,
} from '@/shared/api/payslips';
import { yearOf } from '@/shared/calendar';
import { formatDate, formatRange } from '@/shared/format';
import { type Centavos, formatPeso } from '@/shared/money';
import { distinctNames, namedAsTheirLines, wordLines } from '@/shared/pay-wording/lines';
import { formatChange, grossToNet, wordBeforeAndNow, YEAR_TO_DATE_HIDDEN } from '@/shared/pay-wording/totals';
import { UNPAID_TIME_HEADING, wordUnpaidTime } from '@/shared/pay-wording/unpaid-time';
import { t, translatable, type Translatable } from '@/shared/translate';
import type { PayslipWith } from './posted-pay';

const HEADINGS: [heading: Translatable, sections: PayslipSection[]][] = [
  [translatable('Earnings'), EARNING_SECTIONS],
  [translatable('Contributions and tax'), ['contributions', 'tax']],
  [PAYSLIP_SECTIONS.deductions, ['deductions']],
  [PAYSLIP_SECTIONS.reimbursements, ['reimbursements']],
];

export const amountCells = (label: string, amount: Centavos, style?: Style) => [
  { text: label, style, share: 3 },
  { text: formatPeso(amount), style, figure: true },
];

export function drawNet(paper: Paper, label: string, net: Centavos) {
  paper.y += 8;
  paper.row(amountCells(label, net, 'title'), { filled: true, padding: 8 });
}

type PrintedLine = Pick<WordedLine, 'code' | 'label' | 'amount' | 'unpaidTime'> & { notes?: string[] };

const withNotes = (lines: PayslipLine[]): PrintedLine[] =>
  wordLines(lines).map((line) => ({
    ...line,
    notes: [line.explanation, ...line.steps.map(({ heading, arithmetic }) => `${heading}: ${arithmetic}`)],
  }));

const onlyNamed = (lines: PayslipLine[]): PrintedLine[] =>
  distinctNames(lines).map((label, index) => ({ ...lines[index]!, label }));

function drawLine(paper: Paper, { label, amount, unpaidTime, notes }: PrintedLine) {
  const beneath = { padding: 0, indent: 8 };
  if (notes || unpaidTime) paper.reserve(40);
  paper.row(amountCells(label, amount));
  if (notes) {
    for (const text of notes) paper.row([{ text, style: 'caption', share: 6 }, { text: '' }], beneath);
    paper.y += 4;
  }
  if (unpaidTime) {
    paper.row([{ text: t(UNPAID_TIME_HEADING), style: 'caption' }], beneath);
    // Out of the column of amounts, so that nobody takes them off a second time.
    for (const time of unpaidTime)
      paper.row([...amountCells(wordUnpaidTime(time), -time.amount, 'cell'), { text: '', share: 5 }], beneath);
    paper.y += 4;
  }
  paper.rule();
}

export function drawLines(paper: Paper, payslip: PayslipWith<'lines'>, { withWorkings }: { withWorkings: boolean }) {
  const lines = withWorkings ? withNotes(payslip.lines) : onlyNamed(payslip.lines);
  for (const [heading, sections] of HEADINGS) {
    const shown = lines.filter(({ code }) => sections.includes(LINE_SECTIONS[code]));
    if (shown.length) drawHeading(paper, t(heading));
    for (const line of shown) drawLine(paper, line);
  }
  drawHeading(paper, t('Totals'));
  for (const { label, amount } of grossToNet(payslip)) paper.row(amountCells(label, amount, 'strong'), { padding: 2 });
}

export function drawChanges(paper: Paper, last: SinceLast, net: Centavos) {
  if (!last.changes.length) return;
  drawHeading(paper, t('What changed since {{dates}}', { dates: formatRange(last) }));
  for (const change of last.changes)
    paper.row(
      [
        { text: change.label, share: 3 },
        { text: wordBeforeAndNow(change), style: 'caption', share: 2 },
        { text: formatChange(change.netEffect), figure: true },
      ],
      { ruled: true },
    );
  paper.row([
    { text: t('Change in net pay'), style: 'strong', share: 3 },
    { text: formatChange(net - last.net), style: 'strong', figure: true },
  ]);
}

export function drawStanding(paper: Paper, { yearToDate, lines, loans, payDate }: PrintedPayslip) {
  drawHeading(paper, t('{{year}} to date', { year: yearOf(payDate) }));
  if (!yearToDate) paper.row([{ text: t(YEAR_TO_DATE_HIDDEN), style: 'caption' }]);
  else
    drawFacts(paper, [
      [t('Gross'), formatPeso(yearToDate.gross)],
      [t('Contributions'), formatPeso(yearToDate.contributions)],
      [t('Taxable'), formatPeso(yearToDate.taxable)],
      [t('Tax withheld'), formatPeso(yearToDate.tax)],
    ]);
  if (loans.length) drawHeading(paper, t('Loan balances after this pay'));
  for (const { name, balance } of namedAsTheirLines(loans, lines))
    paper.row(amountCells(name, balance), { ruled: true });
}

export const PRINTED_PARTS = ['lines', 'terms', 'yearToDate', 'loans'] as const;
export type PrintedPayslip = PayslipWith<'lines' | 'terms' | 'loans'> & { yearToDate: YearToDate | null };

export function drawPerson(paper: Paper, employee: Employee, { department, terms, payDate }: PrintedPayslip) {
  const rate = formatRate(agreedRateOf(terms), terms.rateKind);
  drawFacts(paper, [
    [t('Employee'), nameOf(employee), 2],
    [t('Employee no.'), employee.employeeNo],
    [t('Payday'), formatDate(payDate)],
  ]);
  drawFacts(paper, [
    [t('Position'), employee.position, 2],
    [t('Department'), department],
    [t('Rate'), rate],
  ]);
}
