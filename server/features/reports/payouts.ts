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
import { type CalendarDate, laterOf } from '@/shared/calendar';
import { totalOf } from '@/shared/money';
import { loadBatch, type Payable } from './batches';
import { figure, money, WHO, words } from './columns';
import { listFile, nameOfFile, textFile } from './files';
import { chosenRun, type Maker, obstacleOf, type Order, type Prepared } from './report';

interface Payment {
  subject: string;
  date: CalendarDate;
  batch: number;
  payables: (Payable & { sequence: number })[];
}
type Line = Payment['payables'][number];
type Written = Pick<Prepared, 'obstacles' | 'write'>;

const cashSheet = (order: Order, { subject, payables }: Payment): Written => ({
  write: () =>
    listFile<Line>(order, {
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

function ownCsv(order: Order, { subject, date, payables }: Payment): Written {
  const { csvColumns, csvHeadings } = order.fileSettings;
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
        name: nameOfFile(order, subject),
        upload: { headings: csvHeadings },
        columns: csvColumns.map(columnOf),
        rows: payables,
      }),
  };
}

async function bankFile(
  order: Order,
  bank: keyof typeof BANK_LAYOUTS,
  { subject, payables, ...payment }: Payment,
): Promise<Written> {
  const settings = order.fileSettings.banks[bank];
  const credits = payables.map(({ employee: { bankAccount, lastName, firstName, middleName }, amount, sequence }) => ({
    sequence,
    account: bankAccount ?? '',
    lastName,
    firstName,
    middleName,
    amount,
  }));
  const [ofPeople, ofSettings] = [[] as Obstacle[], new Set<string>()];
  const { fileName, header, detail, trailer } = bankWriter(
    BANK_LAYOUTS[bank][order.format]!,
    { ...settings, ...payment, accountName: settings.accountName ?? order.company.name, credits },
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
    write: () => textFile(fileName ?? `${nameOfFile(order, subject)}.txt`, [...header, ...details, ...trailer]),
  };
}

export const payoutBy =
  (payMethod: PayMethod): Maker =>
  async (order) => {
    const run = await chosenRun(order);
    const { batch, batches, digest, payables, dropped, warnings, record } = await loadBatch(order, run, payMethod);
    const payment = {
      subject: `${run.subject}, batch ${batch}`,
      date: order.choice.date ?? laterOf(run.payDate, today(order)),
      batch,
      payables: payables.map((payable, index) => ({ ...payable, sequence: index + 1 })),
    };
    const { obstacles, write } =
      payMethod === 'cash'
        ? cashSheet(order, payment)
        : payMethod === 'other_bank' || order.format === 'bank_csv'
          ? ownCsv(order, payment)
          : await bankFile(order, payMethod, payment);
    return {
      subject: payment.subject,
      people: payables.length,
      totals: [{ label: 'Total to pay', amount: totalOf(payables) }],
      payout: { batch, batches, digest, dropped, creditDate: payment.date },
      obstacles,
      warnings,
      write: () => record().then(write),
    };
  };
