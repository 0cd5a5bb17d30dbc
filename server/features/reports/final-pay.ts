import { eq } from 'drizzle-orm';
import { payslips } from '@/server/db/schema/payslips';
import { findHistory } from '@/server/features/employees/history';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { isVisibleRun } from '@/server/features/pay-groups/visible-runs';
import { loadHistoryHider } from '@/server/features/payroll/hidden-history';
import { jobIn } from '@/server/rules/reports/employments';
import { drawFacts, drawSignatures } from '@/server/services/pdf/blocks';
import { LEAVING_REASONS } from '@/shared/api/employees';
import { formatDate, formatRange } from '@/shared/format';
import { formatPeso, sumOf } from '@/shared/money';
import { documentsFile, nameOfFile, signatoryOf } from './files';
import {
  amountCells,
  drawLines,
  drawNet,
  drawPerson,
  drawStanding,
  PRINTED_PARTS,
  type PrintedPayslip,
} from './payslip-blocks';
import { postedPay } from './posted-pay';
import { chosen, type PrepareReport } from './report';

/** Each employment has its own: the one that is named, or else the latest that has final pay. */
export const finalPay: PrepareReport = async (request) => {
  const { db, employer, choice, reach } = request;
  const employee = await findEmployee(db, chosen(request, 'employeeId'));
  const { employments } = await findHistory(db, employee.id);
  const finals: PrintedPayslip[] = [];
  const pay = postedPay(db, employer, eq(payslips.kind, 'final'), isVisibleRun(request));
  const hideHistory = await loadHistoryHider(db, reach, [employee.id]);
  for await (const person of pay.each([employee.id], PRINTED_PARTS)) finals.push(...person.payslips.map(hideHistory));
  const settled = employments.filter(
    ({ id, separatedOn }) => separatedOn && finals.some(({ employmentId }) => employmentId === id),
  );
  const employment = choice.employmentId ? settled.find(({ id }) => id === choice.employmentId) : settled.at(-1);
  const settlements = finals.filter(({ employmentId }) => employmentId === employment?.id);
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
      documentsFile(request, nameOfFile(request, subject), employment ? [employment] : [], 1, (paper, ended) => {
        const last = settlements.at(-1)!;
        paper.begin('Final pay statement', subject);
        drawPerson(paper, { ...employee, ...jobIn(ended, employments, employee) }, last);
        drawFacts(paper, [
          ['Employed', formatRange({ start: ended.hiredOn, end: ended.separatedOn! }), 2],
          ['Reason for leaving', ended.leavingReason && LEAVING_REASONS[ended.leavingReason], 2],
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
          [{ name: subject, role: 'Employee’s signature and date' }, signatoryOf(request)],
          `I have received ${formatPeso(net)} as my final pay, worked out as above.`,
        );
      }),
  };
};
