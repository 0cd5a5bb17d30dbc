import { eq } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import type { Employee } from '@/server/db/schema/employees';
import { payslips } from '@/server/db/schema/payslips';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { drawFacts, drawHeading, drawSignatures } from '@/server/services/pdf/blocks';
import type { Style } from '@/server/services/pdf/look';
import type { Paper } from '@/server/services/pdf/paper';
import { formatRate, LEAVING_REASONS } from '@/shared/api/employees';
import { isEarning, PAYSLIP_KINDS } from '@/shared/api/payslips';
import { yearOf } from '@/shared/calendar';
import { formatDate, formatRange } from '@/shared/format';
import { type Centavos, formatPeso, sumOf, totalOf } from '@/shared/money';
import { wordLines } from '@/shared/pay-wording/lines';
import { documentsFile, nameOfFile, signatoryOf } from './files';
import { inRun, type PayslipWith, postedPay } from './posted-pay';
import { chosen, chosenRun, type Maker } from './report';

const PARTS = ['lines', 'terms', 'yearToDate', 'loans'] as const;
type Payslip = PayslipWith<(typeof PARTS)[number]>;

const amountCells = (label: string, amount: Centavos, style?: Style) => [
  { text: label, style, share: 3 },
  { text: formatPeso(amount), style, figure: true },
];

function drawNet(paper: Paper, label: string, net: Centavos) {
  paper.y += 8;
  paper.row(amountCells(label, net, 'title'), { filled: true, padding: 8 });
}

function drawPerson(paper: Paper, employee: Employee, { department, terms, payDate }: Payslip) {
  const rate = formatRate(terms.rateKind === 'daily' ? terms.dailyRate : terms.monthlyRate, terms.rateKind);
  drawFacts(paper, [
    ['Employee', nameOf(employee), 2],
    ['Employee no.', employee.employeeNo],
    ['Payday', formatDate(payDate)],
  ]);
  drawFacts(paper, [
    ['Position', employee.position, 2],
    ['Department', department],
    ['Rate', rate],
  ]);
}

function drawLines(paper: Paper, payslip: Payslip, { withWorkings }: { withWorkings: boolean }) {
  const lines = wordLines(payslip.lines);
  for (const [heading, total, shown] of [
    ['Earnings', 'Gross pay', lines.filter(({ code }) => isEarning(code))],
    ['Deductions', 'Total deductions', lines.filter(({ code }) => !isEarning(code))],
  ] as const) {
    drawHeading(paper, heading);
    for (const { label, amount, workings } of shown) {
      if (withWorkings) paper.reserve(40);
      paper.row(amountCells(label, amount));
      if (withWorkings) {
        for (const text of workings)
          paper.row([{ text, style: 'caption', share: 6 }, { text: '' }], { padding: 0, indent: 8 });
        paper.y += 4;
      }
      paper.rule();
    }
    paper.row(amountCells(total, totalOf(shown), 'strong'));
  }
}

function drawStanding(paper: Paper, { yearToDate, loans, payDate }: Payslip) {
  drawHeading(paper, `${yearOf(payDate)} to date`);
  drawFacts(paper, [
    ['Gross', formatPeso(yearToDate.gross)],
    ['Contributions', formatPeso(yearToDate.contributions)],
    ['Taxable', formatPeso(yearToDate.taxable)],
    ['Tax withheld', formatPeso(yearToDate.tax)],
  ]);
  if (loans.length) drawHeading(paper, 'Loan balances after this pay');
  for (const { name, balance } of loans) paper.row(amountCells(name, balance), { ruled: true });
}

/** One person's payslip also shows how each line was worked out. */
export const payslipsOfRun: Maker = async (order) => {
  const { db, choice } = order;
  const run = await chosenRun(order);
  const pay = postedPay(db, inRun(run), equalsIfGiven(payslips.employeeId, choice.employeeId));
  const [ids, totals] = await Promise.all([pay.people(), pay.totals()]);
  const only = choice.employeeId && (await findEmployee(db, choice.employeeId));
  const subject = only ? `${nameOf(only)}, ${formatRange(run)}` : run.subject;
  return {
    subject,
    people: ids.length,
    totals,
    write: () =>
      documentsFile(
        order,
        nameOfFile(order, subject),
        pay.each(ids, PARTS),
        ids.length,
        (paper, { employee, payslips: own }) => {
          for (const payslip of own) {
            paper.begin(
              payslip.kind === 'regular' ? 'Payslip' : `Payslip: ${PAYSLIP_KINDS[payslip.kind]}`,
              formatRange(payslip),
            );
            paper.onNextPage = () => drawPerson(paper, employee, payslip);
            paper.onNextPage();
            drawLines(paper, payslip, { withWorkings: Boolean(only) });
            drawNet(paper, payslip.held ? 'Net pay, on hold' : 'Net pay', payslip.net);
            drawStanding(paper, payslip);
          }
        },
      ),
  };
};

export const finalPay: Maker = async (order) => {
  const employee = await findEmployee(order.db, chosen(order, 'employeeId'));
  const settlements: Payslip[] = [];
  for await (const person of postedPay(order.db, eq(payslips.kind, 'final')).each([employee.id], PARTS))
    settlements.push(...person.payslips.filter(({ end }) => employee.separatedOn && end >= employee.hiredOn));
  const [subject, net] = [nameOf(employee), sumOf(settlements, (payslip) => payslip.net)];
  return {
    subject,
    people: settlements.length ? 1 : 0,
    totals: [{ label: 'Final pay', amount: net }],
    warnings: [
      settlements.some(({ held }) => held) && 'This pay is on hold. Release it from the payslip once they are cleared.',
    ],
    write: () =>
      documentsFile(order, nameOfFile(order, subject), settlements.slice(-1), 1, (paper, last) => {
        paper.begin('Final pay statement', subject);
        drawPerson(paper, employee, last);
        drawFacts(paper, [
          ['Employed', formatRange({ start: employee.hiredOn, end: employee.separatedOn! }), 2],
          ['Reason for leaving', employee.leavingReason && LEAVING_REASONS[employee.leavingReason], 2],
        ]);
        for (const payslip of settlements) {
          drawLines(paper, payslip, { withWorkings: true });
          if (settlements.length > 1)
            paper.row(amountCells(`Net pay of ${formatDate(payslip.payDate)}`, payslip.net, 'strong'), {
              filled: true,
            });
        }
        drawNet(paper, 'Final pay', net);
        drawStanding(paper, last);
        drawSignatures(
          paper,
          [{ name: subject, role: 'Employee’s signature and date' }, signatoryOf(order)],
          `I have received ${formatPeso(net)} as my final pay, worked out as above.`,
        );
      }),
  };
};
