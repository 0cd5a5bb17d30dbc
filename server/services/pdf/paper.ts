import { LOGO } from '@/shared/logo';
import { sumOf } from '@/shared/money';
import { setLines } from './any-script';
import { INKS, type Style, STYLES } from './look';
import { isBeyondInter } from './script-fonts';

export interface Letterhead {
  name: string;
  company: { name: string | null; address: string | null };
  footer: string;
  landscape?: boolean;
  /** Stands in red on every page. */
  stamp?: string;
}

export interface Cell {
  text: string;
  /** Its share of the row's width; 1 if left out. */
  share?: number;
  style?: Style;
  right?: boolean;
  /** An amount: aligned on its decimal point, and made smaller rather than broken. */
  figure?: boolean;
}

interface RowLook {
  /** Above and below the text. */
  padding?: number;
  filled?: boolean;
  ruled?: boolean;
  indent?: number;
}

const MARGIN = 36;
const FOOTER_HEIGHT = 48;
export const INSET = 4;
/** Text shrinks this far before one of its words is broken. */
const LEAST_SCALE_FOR_A_WORD = 0.65;

/**
 * pdfkit shapes each new word slowly and keeps it. Amounts rarely repeat, but their groups of digits do, so setting those
 * one by one is several times quicker and keeps its cache small.
 */
const BETWEEN_DIGIT_GROUPS = /(?<=\d[,.])(?=\d)/;

/** A4 pages under the company's letterhead, filled from the top a row at a time. */
export class Paper {
  readonly left = MARGIN;
  y = 0;
  /** Draws what each further page starts with, such as a table's header. */
  onNextPage?: () => void;
  private part = { title: '', subtitle: '', pages: 0 };

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly head: Letterhead,
  ) {}

  get width() {
    return this.pdf.page.width - 2 * MARGIN;
  }

  /** Starts a document of its own on a new page. One file can hold many. */
  begin(title: string, subtitle: string) {
    this.part = { title, subtitle, pages: 0 };
    this.onNextPage = undefined;
    this.turnPage();
  }

  /** Turns the page unless this much still fits on it. */
  reserve(height: number) {
    if (this.y + height > this.pdf.page.height - FOOTER_HEIGHT) this.turnPage();
  }

  /** Text wraps within its cell, so nothing is ever cut short. */
  row(cells: Cell[], { padding = 3, filled, ruled, indent = 0 }: RowLook = {}) {
    const unit = (this.width - indent) / sumOf(cells, ({ share = 1 }) => share);
    const fitted = cells.map((cell) => this.fit(cell, unit * (cell.share ?? 1) - 2 * INSET));
    const height = Math.max(...fitted.map((cell) => cell.height)) + 2 * padding;
    this.reserve(height);
    if (filled) this.pdf.rect(MARGIN, this.y, this.width, height).fill(INKS.soft);
    let x = MARGIN + indent + INSET;
    for (const { draw, width } of fitted) {
      draw?.(x, this.y + padding);
      x += width + 2 * INSET;
    }
    this.y += height;
    if (ruled) this.rule();
  }

  rule({ x = MARGIN, width = this.width, color = INKS.rule, weight = 0.5 } = {}) {
    this.pdf.rect(x, this.y - weight, width, weight).fill(color);
  }

  private fit({ text, style = 'body', figure, right = figure }: Cell, width: number) {
    if (!text) return { width, height: 0 };
    const { font, size, color } = STYLES[style];
    const pen = (scale = 1) => this.pdf.font(font).fontSize(size * scale);
    const lineHeight = pen().currentLineHeight();
    const lineGap = style === 'letter' ? 5 : 0;
    if (isBeyondInter(text)) {
      const lines = setLines(this.pdf, text, { font, size }, width);
      return {
        width,
        height: lines.length * (lineHeight + lineGap),
        draw(x: number, y: number) {
          pen().fillColor(color);
          lines.forEach((line, index) =>
            line.draw(right ? x + width - line.width : x, y + index * (lineHeight + lineGap)),
          );
        },
      };
    }
    const pieces = text.split(BETWEEN_DIGIT_GROUPS);
    const needed = sumOf(figure ? pieces.with(-1, '00') : pieces, (piece) => this.pdf.widthOfString(piece));
    if (!figure && (needed > width || text.includes('\n'))) {
      const wrapped = {
        width,
        align: right ? ('right' as const) : ('left' as const),
        lineGap,
      };
      const longestWord = Math.max(...text.split(/[\s-]/).map((word) => this.pdf.widthOfString(`${word} `)));
      const smaller = Math.max(LEAST_SCALE_FOR_A_WORD, Math.min(1, (width - 0.1) / longestWord));
      return {
        width,
        height: pen(smaller).heightOfString(text, wrapped),
        draw: (x: number, y: number) => pen(smaller).fillColor(color).text(text, x, y, wrapped),
      };
    }
    const scale = Math.min(1, width / needed);
    return {
      width,
      height: lineHeight,
      draw(x: number, y: number) {
        const pdf = pen(scale).fillColor(color);
        pdf.x = right ? x + width - needed * scale : x;
        for (const piece of pieces) pdf.text(piece, pdf.x, y, { lineBreak: false });
      },
    };
  }

  private turnPage() {
    const { pdf, head, part } = this;
    pdf.addPage();
    pdf
      .save()
      .translate(MARGIN, MARGIN)
      .scale(0.3)
      .roundedRect(0, 0, 100, 100, 24)
      .fill(LOGO.green)
      .lineCap('round')
      .lineJoin('round');
    for (const { path, color, width } of LOGO.strokes) pdf.path(path).lineWidth(width).stroke(color);
    pdf.restore();

    const across = (cell: Cell, y: number) => this.fit(cell, this.width - 2 * INSET).draw?.(MARGIN + INSET, y);
    across({ text: head.stamp ?? '', style: 'stamp', right: true }, MARGIN - 15);
    across({ text: head.footer, style: 'caption' }, pdf.page.height - MARGIN);
    across({ text: `Page ${++part.pages}`, style: 'caption', right: true }, pdf.page.height - MARGIN);

    this.y = MARGIN;
    const besideLogo = { padding: 0.5, indent: 35 };
    this.row(
      [
        { text: head.company.name ?? 'Tapat', style: 'company' },
        { text: part.title, style: 'title', right: true },
      ],
      besideLogo,
    );
    this.row(
      [
        { text: head.company.address ?? '', style: 'caption' },
        { text: part.subtitle, right: true },
      ],
      besideLogo,
    );
    this.y += 9;
    this.rule({ color: INKS.gold, weight: 1.2 });
    this.y += 8;
    this.onNextPage?.();
  }
}
