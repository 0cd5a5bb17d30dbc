import { eq } from 'drizzle-orm';
import { equalsIfGiven } from '@/server/db/paging';
import type { Employee } from '@/server/db/schema/employees';
import { payslips } from '@/server/db/schema/payslips';
import { findHistory } from '@/server/features/employees/history';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { sinceLastPayslip } from '@/server/features/payroll/since-last';
import { agreedRateOf } from '@/server/rules/reports/payslip-rates';
import { drawFacts, drawSignatures } from '@/server/services/pdf/blocks';
import type { Paper } from '@/server/services/pdf/paper';
import { formatRate, LEAVING_REASONS } from '@/shared/api/employees';
import { PAYSLIP_KINDS } from '@/shared/api/payslips';
import { formatDate, formatRange } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { documentsFile, nameOfFile, signatoryOf } from './files';
import { amountCells, drawChanges, drawLines, drawNet, drawStanding } from './payslip-blocks';
import { inRun, type PayslipWith, postedPay } from './posted-pay';
import { chosen, chosenRun, type Maker } from './report';

const PARTS = ['lines', 'terms', 'yearToDate', 'loans'] as const;
type Payslip = PayslipWith<(typeof PARTS)[number]>;

function drawPerson(paper: Paper, employee: Employee, { department, terms, payDate }: Payslip) {
  const rate = formatRate(agreedRateOf(terms), terms.rateKind);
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

/** One person's payslip also shows how each line was worked out, and what changed since their last. */
export const payslipsOfRun: Maker = async (order) => {
  const { db, choice } = order;
  const run = await chosenRun(order);
  const pay = postedPay(db, inRun(run), equalsIfGiven(payslips.employeeId, choice.employeeId));
  const [ids, totals] = await Promise.all([pay.people(), pay.totals()]);
  const only = choice.employeeId && (await findEmployee(db, choice.employeeId));
  const subject = only ? `${nameOf(only)}, ${formatRange(run)}` : run.subject;

  async function* pages() {
    for await (const { employee, payslips: own } of pay.each(ids, PARTS))
      for (const payslip of own) yield { employee, payslip, last: only ? await sinceLastPayslip(db, payslip) : null };
  }

  return {
    subject,
    people: ids.length,
    totals,
    write: () =>
      documentsFile(order, nameOfFile(order, subject), pages(), ids.length, (paper, { employee, payslip, last }) => {
        paper.begin(
          payslip.kind === 'regular' ? 'Payslip' : `Payslip: ${PAYSLIP_KINDS[payslip.kind]}`,
          formatRange(payslip),
        );
        paper.onNextPage = () => drawPerson(paper, employee, payslip);
        paper.onNextPage();
        drawLines(paper, payslip, { withWorkings: Boolean(only) });
        drawNet(paper, payslip.held ? 'Net pay, on hold' : 'Net pay', payslip.net);
        if (last) drawChanges(paper, last, payslip.net);
        drawStanding(paper, payslip);
      }),
  };
};

export const finalPay: Maker = async (order) => {
  const employee = await findEmployee(order.db, chosen(order, 'employeeId'));
  const finalPays: Payslip[] = [];
  for await (const person of postedPay(order.db, eq(payslips.kind, 'final')).each([employee.id], PARTS))
    finalPays.push(...person.payslips);
  const { employments } = await findHistory(order.db, employee.id);
  const employment =
    employments.findLast(({ id }) => finalPays.some(({ employmentId }) => employmentId === id)) ?? employments[0]!;
  const settlements = finalPays.filter(({ employmentId }) => employment.separatedOn && employmentId === employment.id);
  const subject = nameOf(employee);
  const net = sumOf(settlements, (payslip) => payslip.net);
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
          ['Employed', formatRange({ start: employment.hiredOn, end: employment.separatedOn! }), 2],
          ['Reason for leaving', employment.leavingReason && LEAVING_REASONS[employment.leavingReason], 2],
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
