import type { BookSettings } from '@/shared/api/file-settings';
import type { CalendarDate } from '@/shared/calendar';
import { batchesOf, groupBy } from '@/shared/collections';
import { formatDate } from '@/shared/format';
import { type Centavos, plainAmount, totalOf } from '@/shared/money';
import type { UploadCell } from './bank-file';
import { writeDate } from './plain-text';

// docs/reports.md says what these rest on. Neither program has tried them.

interface BookAccount {
  id: string;
  name: string;
  code: string;
  nameInBooks: string;
}

/** A debit is positive. */
interface JournalLine {
  account: BookAccount;
  office?: string;
  department?: string;
  amount: Centavos;
}

export interface Journal {
  number: string;
  narration: string;
  date: CalendarDate;
  lines: JournalLine[];
}

const texts = (...values: (string | undefined)[]) => values.map((text = ''): UploadCell => ({ text }));
const figure = (amount: Centavos): UploadCell => ({ text: amount ? plainAmount(amount) : '', figure: 'amount' });

/** One line for each account and whatever the books track. */
function trackedLines(lines: JournalLine[], { tracksOffices, tracksDepartments }: BookSettings): JournalLine[] {
  const tracked = lines.map((line) => ({
    ...line,
    office: tracksOffices ? line.office : undefined,
    department: tracksDepartments ? line.department : undefined,
  }));
  return [
    ...groupBy(tracked, ({ account, office, department }) => [account.id, office, department].join('\t')).values(),
  ]
    .map((alike) => ({ ...alike[0]!, amount: totalOf(alike) }))
    .filter(({ amount }) => amount);
}

const XERO_HEADINGS = texts(
  '*Narration',
  '*Date',
  'Description',
  '*AccountCode',
  '*TaxRate',
  '*Amount',
  'TrackingName1',
  'TrackingOption1',
  'TrackingName2',
  'TrackingOption2',
);
export const XERO_LINES = 300;

/** A journal too long for one file comes in parts. Each is balanced on `clearing`, and those lines sum to nothing. */
export function xeroFiles(journal: Journal, books: BookSettings, clearing: BookAccount): UploadCell[][][] {
  const lines = trackedLines(journal.lines, books);
  // The headings take one line, and the balance another.
  const parts = lines.length < XERO_LINES ? [lines] : batchesOf(lines, XERO_LINES - 2);
  return parts.map((own, index) => {
    const narration = journal.narration + (parts.length > 1 ? `, part ${index + 1} of ${parts.length}` : '');
    const balance = { account: { ...clearing, name: 'Balanced by the other parts' }, amount: -totalOf(own) };
    const rowOf = ({ account, office, department, amount }: JournalLine) => {
      const tracking = [
        ...(office ? [books.xeroOfficeCategory, office] : []),
        ...(department ? [books.xeroDepartmentCategory, department] : []),
      ];
      return [
        ...texts(narration, formatDate(journal.date), account.name, account.code, books.xeroTaxRate),
        figure(amount),
        ...texts(tracking[0], tracking[1], tracking[2], tracking[3]),
      ];
    };
    return [XERO_HEADINGS, ...own.map(rowOf), ...(balance.amount ? [rowOf(balance)] : [])];
  });
}

export const quickBooksFile = ({ number, narration, date, lines }: Journal, books: BookSettings): UploadCell[][] => [
  texts(
    '*JournalNo',
    '*JournalDate',
    '*AccountName',
    '*Debits',
    '*Credits',
    'Description',
    'Name',
    'Currency',
    'Location',
    'Class',
  ),
  ...trackedLines(lines, books).map(({ account, office, department, amount }) => [
    ...texts(number, writeDate(date, 'MM/DD/YYYY'), account.nameInBooks),
    figure(Math.max(0, amount)),
    figure(Math.max(0, -amount)),
    ...texts(narration, '', '', office, department),
  ]),
];
