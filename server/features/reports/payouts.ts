import { nameOf } from '@/server/features/employees/lookup';
import { bankWriter } from '@/server/rules/reports/bank-file';
import { BANK_LAYOUTS } from '@/server/rules/reports/bank-layouts';
import { writeDate } from '@/server/rules/reports/plain-text';
import { today } from '@/server/services/context';
import { drawSignatures } from '@/server/services/pdf/blocks';
import { spreadsheetDownload } from '@/server/services/spreadsheets/write';
import { mapInTurns } from '@/server/services/turns';
import { PAY_METHODS } from '@/shared/api/employees';
import { CSV_CONTENTS, type CsvColumn, type PayMethod } from '@/shared/api/file-settings';
import type { Obstacle } from '@/shared/api/reports';
import { addDays, type CalendarDate, earlierOf, isWithin, laterOf } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { invalid } from '@/shared/contract/api-error';
import { formatRange } from '@/shared/format';
import { totalOf } from '@/shared/money';
import { loadBatch } from './batches';
import { figure, money, WHO, words } from './columns';
import { listFile, nameOfFile, textFile } from './files';
import type { Payable } from './payables';
import { chosenRun, type PrepareReport, obstacleOf, type ReportRequest, type PreparedReport } from './report';

interface Payment {
  subject: string;
  date: CalendarDate;
  batch: number;
  payables: (Pick<Payable, 'employee' | 'amount'> & { sequence: number })[];
}
type Line = Payment['payables'][number];
type Written = Pick<PreparedReport, 'obstacles' | 'write'>;

const cashSheet = (request: ReportRequest, { subject, payables }: Payment): Written => ({
  write: () =>
    listFile<Line>(request, {
      subject,
      remark: 'By signing, I confirm that I received the amount beside my name in cash.',
      rows: payables,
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

function ownCsv(request: ReportRequest, { subject, date, payables }: Payment): Written {
  const { csvColumns, csvHeadings } = request.fileSettings;
  function columnOf({ holds, heading, text }: CsvColumn) {
    const header = heading ?? (holds === 'fixed' ? '' : CSV_CONTENTS[holds]);
    if (holds === 'amount') return figure<Line>(header, ({ amount }) => amount);
    return words<Line>(header, ({ employee, sequence }) => {
      if (holds === 'fixed') return text;
      if (holds === 'creditDate') return writeDate(date, 'MM/DD/YYYY');
      if (holds === 'sequence') return String(sequence);
      // A plus sign would be escaped as the start of a formula.
      if (holds === 'phone') return employee.phone?.replace(/\D/g, '');
      return holds === 'name' ? nameOf(employee) : employee[holds === 'account' ? 'bankAccount' : holds];
    });
  }
  return {
    obstacles: payables.flatMap(({ employee }) =>
      employee.bankAccount ? [] : obstacleOf(employee, 'The account number is missing.'),
    ),
    write: () =>
      spreadsheetDownload('csv', {
        name: nameOfFile(request, subject),
        upload: { headings: csvHeadings },
        columns: csvColumns.map(columnOf),
        rows: payables,
      }),
  };
}

async function bankFile(
  request: ReportRequest,
  bank: keyof typeof BANK_LAYOUTS,
  { subject, payables, ...payment }: Payment,
): Promise<Written> {
  const settings = request.fileSettings.banks[bank];
  const credits = payables.map(({ employee: { bankAccount, lastName, firstName, middleName }, amount, sequence }) => ({
    sequence,
    account: bankAccount ?? '',
    lastName,
    firstName,
    middleName,
    amount,
  }));
  const ofPeople: Obstacle[] = [];
  const ofSettings = new Set<string>();
  const { fileName, header, detail, trailer } = bankWriter(
    BANK_LAYOUTS[bank][request.format]!,
    { ...settings, ...payment, accountName: settings.accountName ?? request.employer.name, credits },
    (message, credit) =>
      credit ? ofPeople.push(obstacleOf(payables[credit.sequence - 1]!.employee, message)) : ofSettings.add(message),
  );
  const details = await mapInTurns(credits, detail);
  return {
    obstacles: [
      ...[...ofSettings].map((message): Obstacle => ({
        fixIn: 'file_settings',
        name: `${PAY_METHODS[bank]} settings`,
        message,
      })),
      ...ofPeople,
    ],
    write: () => textFile(fileName ?? `${nameOfFile(request, subject)}.txt`, [...header, ...details, ...trailer]),
  };
}

/** A bank may take a second line for one account as a duplicate, so someone's two payslips are paid together. */
const oneLineEach = (payables: Payable[]): Line[] =>
  [...groupBy(payables, ({ employee }) => employee.id).values()].map((own, index) => ({
    employee: own[0]!.employee,
    amount: totalOf(own),
    sequence: index + 1,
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
      payables: oneLineEach(payables),
    };
    const { obstacles, write } =
      payMethod === 'cash'
        ? cashSheet(request, payment)
        : payMethod === 'other_bank' || request.format === 'bank_csv'
          ? ownCsv(request, payment)
          : await bankFile(request, payMethod, payment);
    return {
      subject: payment.subject,
      people,
      totals: [{ label: 'Total to pay', amount: total }],
      payout: { ...payout, creditDate: payment.date },
      obstacles,
      warnings,
      makeBatch: make,
      write() {
        refuseUnlessAsMade();
        return write();
      },
    };
  };
