import type { Employee } from '@/server/db/schema/employees';
import { today } from '@/server/services/context';
import { drawParagraph, startTable } from '@/server/services/pdf/blocks';
import type { Letterhead, Paper } from '@/server/services/pdf/paper';
import { pdfDownload } from '@/server/services/pdf/write';
import type { Column } from '@/server/services/spreadsheets/table';
import { spreadsheetDownload } from '@/server/services/spreadsheets/write';
import type { Download } from '@/shared/contract/route';
import { formatDate } from '@/shared/format';
import { type Agency, formatGovernmentNumber } from '@/shared/government-numbers';
import { type Centavos, sumOf } from '@/shared/money';
import { REPORTS } from '@/shared/report-catalogue';
import type { Order } from './report';

export type ListColumn<Row> = Column<Row> & { summed?: boolean };

export const words = <Row>(
  header: string,
  value: (row: Row) => string | null | undefined,
  width?: number,
): ListColumn<Row> => ({ header, value, width });
/** An amount that has no total, such as a rate. */
export const figure = <Row>(header: string, value: (row: Row) => Centavos | null | undefined): ListColumn<Row> => ({
  header,
  kind: 'amount',
  value,
});
export const money = <Row>(header: string, value: (row: Row) => Centavos | null | undefined): ListColumn<Row> => ({
  ...figure(header, value),
  summed: true,
});

export type Listed = Pick<Employee, 'employeeNo' | 'lastName' | 'firstName' | 'middleName' | 'suffix'>;

/** `Dela Cruz, Juan Jr. Santos` */
export const filingName = ({ lastName, firstName, suffix, middleName }: Listed) =>
  `${lastName}, ${[firstName, suffix, middleName].filter(Boolean).join(' ')}`;

export const WHO: ListColumn<{ employee: Listed }>[] = [
  words('Employee no.', ({ employee }) => employee.employeeNo),
  words('Name', ({ employee }) => filingName(employee), 32),
];
export const DEPARTMENT = words<{ employee: Employee }>('Department', ({ employee }) => employee.department, 20);

export const numberOf = (holder: Record<Agency, string | null>, agency: Agency) =>
  holder[agency] && formatGovernmentNumber(agency, holder[agency]);

export const signatoryOf = ({ fileSettings }: Order) => ({
  name: fileSettings.signatoryName,
  role: fileSettings.signatoryPosition ?? 'For the employer',
});

export const nameOfFile = ({ choice }: Order, subject: string) =>
  `${REPORTS[choice.report].title}, ${subject}`.replace(/[/\\]/g, '-');

const letterhead = (order: Order, name: string): Letterhead => ({
  name,
  company: order.company,
  footer: `Made with Tapat on ${formatDate(today(order))}`,
});

export const textFile = (fileName: string, records: string[]): Download => ({
  type: 'text/plain',
  fileName,
  body: Buffer.from(`${records.join('\r\n')}\r\n`),
});

/** A PDF in which each item begins a document of its own. */
export const documentsFile = <Item>(
  order: Order,
  name: string,
  items: Iterable<Item> | AsyncIterable<Item>,
  count: number,
  draw: (paper: Paper, item: Item) => void,
) =>
  pdfDownload(letterhead(order, name), {
    items: order.counted(items, count),
    start: (paper) => (item) => draw(paper, item),
  });

const TOTAL = Symbol('The row of totals');

/** Adds a last row with the totals of the columns that are summed, if any is. */
export function withTotals<Row>(columns: ListColumn<Row>[], rows: Row[]) {
  const totalOf = ({ summed, value }: ListColumn<Row>, index: number) =>
    summed ? sumOf(rows, (row) => Number(value(row) ?? 0)) : index ? null : 'Total';
  return {
    columns: columns.map(
      (column, index) =>
        ({
          ...column,
          value: (row: Row | typeof TOTAL) => (row === TOTAL ? totalOf(column, index) : column.value(row)),
        }) as Column<Row | typeof TOTAL>,
    ),
    rows: (columns.some(({ summed }) => summed) ? [...rows, TOTAL] : rows) as (Row | typeof TOTAL)[],
    isTotal: (row: unknown) => row === TOTAL,
  };
}

interface List<Row> {
  subject: string;
  /** A line under the title, such as the employer's number. */
  remark?: string;
  draft?: boolean;
  columns: ListColumn<Row>[];
  rows: Row[];
  /** What only a PDF has. */
  print?: { rowPadding?: number; above?: (paper: Paper) => void; below?: (paper: Paper) => void };
}

const MOST_UPRIGHT_COLUMNS = 6;

/** One table, as a spreadsheet or a PDF. */
export function listFile<Row>(order: Order, { subject, remark, draft, print, ...list }: List<Row>): Download {
  const { title } = REPORTS[order.choice.report];
  const stamp = draft ? 'Draft' : undefined;
  const name = nameOfFile(order, draft ? `${subject} (Draft)` : subject);
  const { columns, rows: all, isTotal } = withTotals(list.columns, list.rows);
  const rows = order.counted(all, all.length);
  if (order.format !== 'pdf') {
    const titles = [
      order.company.name,
      [stamp, title, subject, 'Made with Tapat'].filter(Boolean).join(' · '),
      remark,
    ].flatMap((line) => line ?? []);
    return spreadsheetDownload(order.format === 'csv' ? 'csv' : 'xlsx', { name, titles, stamp, columns, rows });
  }
  return pdfDownload(
    { ...letterhead(order, name), stamp, landscape: columns.length > MOST_UPRIGHT_COLUMNS },
    {
      items: rows,
      start(paper) {
        paper.begin(title, subject);
        if (remark) drawParagraph(paper, remark);
        print?.above?.(paper);
        const addRow = startTable(paper, columns, print?.rowPadding);
        return (row) => addRow(row, { total: isTotal(row) });
      },
      finish: print?.below,
    },
  );
}
