import { strToU8, zipSync } from 'fflate';
import type { UploadCell } from '@/server/rules/reports/bank-file';
import { type Journal, quickBooksFile, XERO_LINES, xeroFiles } from '@/server/rules/reports/journal-imports';
import { csvLine } from '@/server/services/spreadsheets/write-csv';
import { asCsvCell, uploadSheet } from '@/server/services/spreadsheets/write-upload';
import type { CalendarDate } from '@/shared/calendar';
import type { Download } from '@/shared/contract/route';
import { nameOfFile } from './files';
import type { PreparedReport, ReportRequest } from './report';

function zipOf(name: string, parts: UploadCell[][][]): Download {
  const files = parts.map((rows, index) => [
    `Part ${index + 1} of ${parts.length}.csv`,
    strToU8(rows.map((row) => csvLine(row.map(asCsvCell))).join('')),
  ]);
  return { type: 'application/zip', fileName: `${name}.zip`, body: zipSync(Object.fromEntries(files)) };
}

/** A run's journal as Xero or QuickBooks imports it. */
export function journalImport(
  request: ReportRequest,
  run: { id: string; end: CalendarDate; subject: string },
  lines: Journal['lines'],
  netPayable: Journal['lines'][number]['account'],
): Pick<PreparedReport, 'warnings' | 'write'> {
  const { books } = request.fileSettings;
  const journal = {
    // QuickBooks joins the rows that share a number, which has at most 21 characters.
    number: `PAY-${run.end.replaceAll('-', '')}-${run.id.slice(-6).toUpperCase()}`,
    narration: `Payroll, ${run.subject.replace(/[–·]/g, '-')}`,
    date: run.end,
    lines,
  };
  const isXero = request.format === 'xero';
  const parts = isXero ? xeroFiles(journal, books, netPayable) : [quickBooksFile(journal, books)];
  const name = nameOfFile(request, `${run.subject}, for ${isXero ? 'Xero' : 'QuickBooks'}`);
  return {
    warnings: [
      parts.length > 1 &&
        `Xero takes ${XERO_LINES} lines a file, so this is a zip of ${parts.length} balanced parts. Import them all.`,
    ],
    write: () => (parts.length > 1 ? zipOf(name, parts) : uploadSheet(name, { type: 'csv' }, parts[0]!)),
  };
}
