import { lt } from 'drizzle-orm';
import { payPeriods } from '@/server/db/schema/pay-groups';
import { loadLaw } from '@/server/features/law/tables';
import { creditAfter, monthlyReturn, taxMonthOf } from '@/server/rules/reports/monthly-return';
import { type FormItem, taxFreeLimit } from '@/server/rules/reports/tax-year';
import { wholeMonth, yearOf } from '@/shared/calendar';
import { formatMonth } from '@/shared/format';
import { formatPeso } from '@/shared/money';
import { figure, words } from './columns';
import { listFile, numberOf } from './files';
import { hasUnpostedRuns, paidWithin, postedPay } from './posted-pay';
import { chosen, type PrepareReport } from './report';

export const bir1601c: PrepareReport = async (request) => {
  const { db, employer } = request;
  const month = chosen(request, 'month');
  const dates = wholeMonth(month);
  const pay = postedPay(db, employer, paidWithin(dates));
  const [ids, law, earlier, unposted] = await Promise.all([
    pay.people(),
    loadLaw(db),
    postedPay(db, employer, lt(payPeriods.payDate, dates.start)).taxByMonth(),
    hasUnpostedRuns(db, employer, paidWithin(dates)),
  ]);
  const people = [];
  for await (const payslips of pay.byPerson(ids, ['items', 'terms', 'yearToDate']))
    people.push(taxMonthOf(payslips, taxFreeLimit(law, yearOf(month))));
  const { form, gross, due } = monthlyReturn(people, creditAfter(earlier.map(({ tax }) => tax)));
  const subject = formatMonth(month);
  return {
    subject,
    people: ids.length,
    totals: [
      { label: 'Compensation', amount: gross },
      { label: 'Tax to remit', amount: Math.max(0, due) },
    ],
    warnings: [
      unposted && 'These amounts are not final. A run with a payday in this month is not posted.',
      !earlier.length && 'This is the first month paid in Tapat. Add anything that another system paid in it.',
      due < 0 && `Refunds exceed the tax withheld by ${formatPeso(-due)}, which is set against the next return.`,
    ],
    write: () =>
      listFile<FormItem>(request, {
        subject,
        remark: `Figures to enter in eBIRForms or eFPS. TIN: ${numberOf(employer, 'tin') ?? 'Missing'}. RDO: ${employer.rdoCode ?? 'Missing'}.`,
        rows: form,
        columns: [
          words('Item', ([item]) => item, 7),
          words('Description', ([, label]) => label, 64),
          figure('Amount', ([, , amount]) => amount),
        ],
        print: { rowPadding: 6 },
      }),
  };
};
