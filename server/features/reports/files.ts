import { today } from '@/server/services/context';
import { drawParagraph, startTable } from '@/server/services/pdf/blocks';
import type { Letterhead, Paper } from '@/server/services/pdf/paper';
import { pdfDownload } from '@/server/services/pdf/write';
import { spreadsheetDownload } from '@/server/services/spreadsheets/write';
import type { Download } from '@/shared/contract/route';
import { formatDate } from '@/shared/format';
import { type Agency, formatGovernmentNumber } from '@/shared/government-numbers';
import { REPORTS } from '@/shared/report-catalogue';
import { type ListColumn, withTotals } from './columns';
import type { ReportRequest } from './report';

export const numberOf = (holder: Record<Agency, string | null>, agency: Agency) =>
  holder[agency] && formatGovernmentNumber(agency, holder[agency]);

export const signatoryOf = ({ fileSettings }: ReportRequest) => ({
  name: fileSettings.signatoryName,
  role: fileSettings.signatoryPosition ?? 'For the employer',
});

export const nameOfFile = ({ choice, employerName, division }: ReportRequest, subject: string) =>
  [employerName, REPORTS[choice.report].title, division.named(subject)]
    .filter(Boolean)
    .join(', ')
    .replace(/[/\\]/g, '-');

const letterhead = (request: ReportRequest, name: string): Letterhead => ({
  name,
  company: request.employer,
  footer: `Made with Tapat on ${formatDate(today(request))}`,
});

export const textFile = (fileName: string, records: string[], lineEnd = '\r\n'): Download => ({
  type: 'text/plain',
  fileName,
  body: Buffer.from(records.join(lineEnd) + lineEnd),
});

/** A PDF in which each item begins a document of its own. */
export const documentsFile = <Item>(
  request: ReportRequest,
  name: string,
  items: Iterable<Item> | AsyncIterable<Item>,
  count: number,
  draw: (paper: Paper, item: Item) => void,
) =>
  pdfDownload(letterhead(request, name), {
    items: request.withProgress(items, count),
    start: (paper) => (item) => draw(paper, item),
  });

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
export function listFile<Row>(request: ReportRequest, { subject, remark, draft, print, ...list }: List<Row>): Download {
  const { title } = REPORTS[request.choice.report];
  const subtitle = request.division.named(subject);
  const stamp = draft ? 'Draft' : undefined;
  const name = nameOfFile(request, draft ? `${subject} (Draft)` : subject);
  const { columns, rows: all, isTotal } = withTotals(list.columns, list.rows);
  const rows = request.withProgress(all, all.length);
  if (request.format !== 'pdf') {
    const titles = [
      request.employer.name,
      [stamp, title, subtitle, 'Made with Tapat'].filter(Boolean).join(' · '),
      remark,
    ].flatMap((line) => line ?? []);
    return spreadsheetDownload(request.format === 'csv' ? 'csv' : 'xlsx', { name, titles, stamp, columns, rows });
  }
  return pdfDownload(
    { ...letterhead(request, name), stamp, landscape: columns.length > MOST_UPRIGHT_COLUMNS },
    {
      items: rows,
      start(paper) {
        paper.begin(title, subtitle);
        if (remark) drawParagraph(paper, remark);
        print?.above?.(paper);
        const addRow = startTable(paper, columns, print?.rowPadding);
        return (row) => addRow(row, { total: isTotal(row) });
      },
      finish: print?.below,
    },
  );
}
