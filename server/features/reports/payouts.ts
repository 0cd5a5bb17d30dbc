import { today } from '@/server/services/context';
import { drawSignatures } from '@/server/services/pdf/blocks';
import type { PayMethod } from '@/shared/api/file-settings';
import { addDays, type CalendarDate, earlierOf, isWithin, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { totalOf } from '@/shared/money';
import { bankFile, type Payment, type PayoutFile } from './bank-files';
import { loadBatch } from './batches';
import { money, WHO, words } from './columns';
import { listFile } from './files';
import type { Payable } from './payables';
import { chosenRun, type PrepareReport, type ReportRequest } from './report';

type Line = Payment['lines'][number];

const cashSheet = (request: ReportRequest, { subject, lines }: Payment): PayoutFile => ({
  write: () =>
    listFile<Line>(request, {
      subject,
      remark: 'By signing, I confirm that I received the amount beside my name in cash.',
      rows: lines,
      columns: [
        ...WHO,
        money('Net pay', ({ amount }) => amount),
        words('', () => '', 2),
        words('Signature', () => '', 28),
        words('Date', () => '', 12),
      ],
      print: {
        rowPadding: 10,
        below: (paper) => drawSignatures(paper, [{ role: 'Paid by' }, { role: 'Witnessed by' }]),
      },
    }),
});

/** A bank may take a second line for one account as a duplicate, so someone's two payslips are paid together. */
const oneLineEach = (payables: Payable[]): Line[] =>
  [...groupBy(payables, ({ employee }) => employee.id).values()].map((own) => ({
    employee: own[0]!.employee,
    amount: totalOf(own),
  }));

const MOST_CREDIT_DAYS_AHEAD = 31;

/** A copy for the records may bear any day since the run's period began. */
function creditDateOf(request: ReportRequest, run: { start: CalendarDate; payDate: CalendarDate }) {
  const usual = laterOf(run.payDate, today(request));
  const date = request.choice.date ?? usual;
  const allowed = { start: earlierOf(run.start, today(request)), end: addDays(usual, MOST_CREDIT_DAYS_AHEAD) };
  if (!isWithin(date, allowed)) throw invalid({ date: `Choose a credit date in ${formatRange(allowed)}.` });
  return date;
}

export const payoutBy =
  (payMethod: PayMethod): PrepareReport =>
  async (request) => {
    const run = await chosenRun(request);
    const { payout, people, total, payables, warnings, refuseUnlessAsMade, make } = await loadBatch(
      request,
      run,
      payMethod,
    );
    const { batch } = payout;
    const payment = {
      subject: `${run.subject}, batch ${batch}`,
      date: creditDateOf(request, run),
      batch,
      lines: oneLineEach(payables),
    };
    const file = payMethod === 'cash' ? cashSheet(request, payment) : await bankFile(request, payMethod, payment);
    return {
      subject: payment.subject,
      people,
      totals: [{ label: 'Total to pay', amount: total }],
      payout: { ...payout, creditDate: payment.date },
      obstacles: file.obstacles,
      warnings: [...warnings, ...(file.warnings ?? [])],
      makeBatch: make,
      write() {
        refuseUnlessAsMade();
        return file.write();
      },
    };
  };
