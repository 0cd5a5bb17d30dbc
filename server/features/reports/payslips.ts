import { and } from 'drizzle-orm';
import { isAmong } from '@/server/db/bulk';
import { equalsIfGiven } from '@/server/db/paging';
import { payslips } from '@/server/db/schema/payslips';
import { timeTotals } from '@/server/db/schema/time-totals';
import { findEmployee, nameOf } from '@/server/features/employees/lookup';
import { byEmployee } from '@/server/features/employees/terms';
import { loadHistoryHider } from '@/server/features/payroll/hidden-history';
import { sinceLastPayslip } from '@/server/features/payroll/since-last';
import { jobIn } from '@/server/rules/reports/employments';
import { nameOfKind } from '@/shared/api/payslips';
import { formatRange } from '@/shared/format';
import { wordDaysPaidAhead } from '@/shared/pay-wording/paid-ahead';
import { wordDaysFromTotals } from '@/shared/pay-wording/time-totals';
import { inLanguage, t } from '@/shared/translate';
import { documentsFile, nameOfFile } from './files';
import { drawChanges, drawLines, drawNet, drawPerson, drawStanding, PRINTED_PARTS } from './payslip-blocks';
import { employmentsOf } from './people';
import { inRun, postedPay } from './posted-pay';
import { chosenRun, type PrepareReport } from './report';

/** One person's payslip also shows how each line was worked out, and what changed since their last. */
export const payslipsOfRun: PrepareReport = async (request) => {
  const { db, choice, reach, language = 'en' } = request;
  const run = await chosenRun(request);
  const wanted = and(
    inRun(run),
    request.division.payslipsOf(run),
    equalsIfGiven(payslips.employeeId, choice.employeeId),
  );
  const pay = postedPay(db, request.employer, wanted);
  const [ids, totals, count] = await Promise.all([pay.people(), pay.totals(), db.$count(payslips, wanted)]);
  const only = choice.employeeId && (await findEmployee(db, choice.employeeId));
  const subject = only ? `${nameOf(only)}, ${formatRange(run)}` : run.subject;
  const hasTotals = (await db.$count(timeTotals, isAmong(timeTotals.employeeId, ids))) > 0;

  async function* pages() {
    const employed = byEmployee(await employmentsOf(db, ids));
    const hideHistory = await loadHistoryHider(db, reach, ids);
    // Days are slow to read, and only those paid ahead or from totals print anything.
    const parts = run.aheadFrom || hasTotals ? ([...PRINTED_PARTS, 'days', 'adjustedDays'] as const) : PRINTED_PARTS;
    for await (const { employee, payslips: own } of pay.each(ids, parts))
      for (const payslip of own) {
        const employments = employed.get(employee.id)!;
        const employment = employments.find(({ id }) => id === payslip.employmentId)!;
        const last = only ? await sinceLastPayslip(db, payslip, reach, language) : null;
        yield {
          employee: { ...employee, ...jobIn(employment, employments, employee) },
          payslip: hideHistory({ ...payslip, year: run.year }),
          last,
        };
      }
  }

  return {
    subject,
    people: ids.length,
    totals,
    write: () =>
      documentsFile(request, nameOfFile(request, subject), pages(), count, (paper, { employee, payslip, last }) =>
        inLanguage(language, () => {
          paper.begin(
            payslip.kind === 'regular'
              ? t('Payslip')
              : t('Payslip: {{kind}}', { kind: nameOfKind({ kind: payslip.kind, year: run.year }) }),
            formatRange(payslip),
          );
          paper.onNextPage = () => drawPerson(paper, employee, payslip);
          paper.onNextPage();
          drawLines(paper, payslip, { withWorkings: Boolean(only) });
          drawNet(paper, payslip.held ? t('Net pay, on hold') : t('Net pay'), payslip.net);
          const paidAhead = run.aheadFrom && wordDaysPaidAhead(payslip.days);
          if (paidAhead) paper.row([{ text: paidAhead, style: 'caption' }]);
          const fromTotals = hasTotals && wordDaysFromTotals([...payslip.adjustedDays, ...payslip.days]);
          if (fromTotals) paper.row([{ text: fromTotals, style: 'caption' }]);
          if (last) drawChanges(paper, last, payslip.net);
          drawStanding(paper, payslip);
        }),
      ),
  };
};
