import type { Column } from '@/server/services/spreadsheets/table';
import type { Chart } from '@/shared/api/reports';
import { formatDate } from '@/shared/format';
import { formatAmount } from '@/shared/money';
import { INKS, type Style } from './look';
import { type Cell, INSET, type Paper } from './paper';

export function drawHeading(paper: Paper, text: string) {
  // Keeps it with the first rows beneath.
  paper.reserve(56);
  paper.y += 7;
  paper.row([{ text: text.toUpperCase(), style: 'eyebrow' }]);
}

export const drawParagraph = (paper: Paper, text: string, style: Style = 'body') =>
  paper.row([{ text, style }], { padding: 7 });

/** One row of values, each under its label. */
export function drawFacts(paper: Paper, facts: [label: string, value: string | null | undefined, share?: number][]) {
  paper.reserve(26);
  paper.row(
    facts.map(([text, , share]) => ({ text, share, style: 'caption' })),
    { padding: 0 },
  );
  paper.row(
    facts.map(([, value, share]) => ({ text: value || '—', share, style: 'strong' })),
    { padding: 1 },
  );
  paper.y += 4;
}

/** Lines to sign on, side by side, kept on one page with the words that are signed. */
export function drawSignatures(paper: Paper, signers: { name?: string | null; role: string }[], declaration?: string) {
  paper.onNextPage = undefined;
  paper.reserve(declaration ? 100 : 66);
  if (declaration) drawParagraph(paper, declaration, 'cell');
  paper.y += 32;
  const places = signers.length > 1 ? signers : [...signers, { role: '' }];
  const width = paper.width / places.length;
  signers.forEach((_, index) =>
    paper.rule({ x: paper.left + index * width + INSET, width: width - 36, color: INKS.ink }),
  );
  paper.row(
    places.map(({ name }) => ({ text: name ?? '', style: 'strong' })),
    { padding: 1.5 },
  );
  paper.row(
    places.map(({ role }) => ({ text: role, style: 'caption' })),
    { padding: 0 },
  );
}

function textOf<Row>({ kind, value: valueOf }: Column<Row>, row: Row) {
  const value = valueOf(row) ?? '';
  if (typeof value === 'number') return kind === 'amount' ? formatAmount(value) : String(value);
  return kind === 'date' && value ? formatDate(value) : value;
}

/** Draws a table's header, here and on each further page, and gives the way to add its rows. */
export function startTable<Row>(paper: Paper, columns: Column<Row>[], padding?: number) {
  const places = columns.map(({ kind, width = 14 }) => ({
    share: width,
    right: kind === 'amount' || kind === 'number',
  }));
  const header = columns.map(({ header: text }, index): Cell => ({ ...places[index], text, style: 'strongCell' }));
  paper.reserve(60);
  paper.onNextPage = () => paper.row(header, { filled: true, padding: 4 });
  paper.onNextPage();
  return (row: Row, { total = false } = {}) =>
    paper.row(
      columns.map((column, index) => ({
        ...places[index],
        text: textOf(column, row),
        figure: column.kind === 'amount',
        style: total ? 'strongCell' : 'cell',
      })),
      total ? { filled: true, padding: 4 } : { ruled: true, padding },
    );
}

const TALLEST_BAR = 64;

/** Bar charts, side by side. */
export function drawCharts(paper: Paper, charts: Chart[]) {
  const { pdf } = paper;
  paper.reserve(TALLEST_BAR + 60);
  paper.row(charts.map(({ title }) => ({ text: title, style: 'strong' })));
  paper.y += TALLEST_BAR + 14;
  const width = paper.width / charts.length;
  charts.forEach(({ bars }, place) => {
    const [left, step] = [paper.left + place * width + INSET, (width - 24) / bars.length];
    const largest = Math.max(...bars.map(({ value }) => value)) || 1;
    bars.forEach(({ label, value }, index) => {
      const [x, height] = [left + index * step, (value / largest) * TALLEST_BAR];
      pdf.rect(x + step * 0.2, paper.y - height, step * 0.6, height).fill(place % 2 ? INKS.gold : INKS.green);
      pdf
        .font('regular')
        .fontSize(bars.length > 8 ? 5 : 7)
        .fillColor(INKS.muted);
      const centred = (text: string, y: number) =>
        pdf.text(text, x + (step - pdf.widthOfString(text)) / 2, y, { lineBreak: false });
      centred(value.toLocaleString('en-US'), paper.y - height - 10);
      centred(label, paper.y + 3);
    });
    paper.rule({ x: left, width: width - 24 });
  });
  paper.y += 24;
}
