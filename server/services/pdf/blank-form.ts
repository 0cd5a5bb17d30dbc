/** In points from the page's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A box with a place for each digit. */
export type Comb = Box & { places: number };

interface Lettering {
  size?: number;
  /** Longer text is squeezed into it. */
  width?: number;
  centred?: boolean;
}

const FACES = { plain: 'Helvetica', bold: 'Helvetica-Bold', italic: 'Helvetica-Oblique' };
const FIELD_HEIGHT = 15;
const TICK_HEIGHT = 5;

/** Stars round words make them bold, and underscores italic. A star alone is printed. */
const piecesOf = (line: string) =>
  line.split(/(\*[^*]*\*|_[^_]*_)/).flatMap((piece, index): { face: keyof typeof FACES; text: string }[] => {
    if (index % 2) return [{ face: piece[0] === '*' ? 'bold' : 'italic', text: piece.slice(1, -1) }];
    return piece ? [{ face: 'plain', text: piece }] : [];
  });

/**
 * A government form's rules, boxes and words. They are stored in the file once, as a PDF form object, and shown on each
 * page, which makes thousands of pages several times quicker and smaller.
 */
export class BlankForm {
  private readonly operators: string[] = [];

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly size: [width: number, height: number],
  ) {}

  /** `grey` fills it, from 0 for black to 1 for white. */
  frame({ x, y, width, height }: Box, { grey, weight = 0.5 }: { grey?: number; weight?: number } = {}) {
    const outline = `${x} ${this.size[1] - y - height} ${width} ${height} re`;
    this.operators.push(`${weight} w ${grey ?? 0} g ${outline} ${grey === undefined ? 'S' : weight ? 'B' : 'f'} 0 g`);
  }

  line(x: number, y: number, width: number) {
    this.frame({ x, y, width, height: 0 });
  }

  /** ASCII only. `y` is the top of its first line. */
  words(text: string, x: number, y: number, { size = 7.5, width = Infinity, centred }: Lettering = {}) {
    for (const [index, line] of text.split('\n').entries()) {
      const pieces = piecesOf(line);
      let natural = 0;
      // Letter by letter, since they are set without kerning.
      for (const piece of pieces)
        for (const letter of piece.text) natural += this.pdf.font(FACES[piece.face], size).widthOfString(letter);
      const left = centred ? x + Math.max(0, width - natural) / 2 : x;
      const baseline = this.size[1] - y - size * (0.85 + index * 1.15);
      const shown = pieces.map((piece) => `/${piece.face} ${size} Tf (${piece.text.replace(/[()\\]/g, '\\$&')}) Tj`);
      const squeeze = 100 * Math.min(1, width / natural);
      this.operators.push(
        `BT ${squeeze.toFixed(1)} Tz ${left.toFixed(2)} ${baseline.toFixed(2)} Td ${shown.join(' ')} ET`,
      );
    }
  }

  field(x: number, y: number, width: number, height = FIELD_HEIGHT): Box {
    const box = { x, y, width, height };
    this.frame(box, { grey: 1 });
    return box;
  }

  comb(x: number, y: number, width: number, places: number): Comb {
    const box = this.field(x, y, width);
    for (let place = 1; place < places; place++) {
      const at = Number((x + (place * width) / places).toFixed(2));
      this.frame({ x: at, y: y + FIELD_HEIGHT - TICK_HEIGHT, width: 0, height: TICK_HEIGHT });
    }
    return { ...box, places };
  }

  /** Gives the way to start a page with the form on it. */
  finish() {
    const { pdf } = this;
    const fonts = Object.entries(FACES).map(([face, name]) => [
      face,
      { Type: 'Font', Subtype: 'Type1', BaseFont: name, Encoding: 'WinAnsiEncoding' },
    ]);
    const form = pdf.ref({
      Type: 'XObject',
      Subtype: 'Form',
      BBox: [0, 0, ...this.size],
      Resources: { Font: Object.fromEntries(fonts) },
    });
    form.end(this.operators.join('\n'));
    return () => {
      pdf.addPage().page.xobjects.Blank = form;
      // pdfkit counts from the top of the page, and the form from the bottom.
      pdf.save().transform(1, 0, 0, -1, 0, this.size[1]).addContent('/Blank Do').restore();
    };
  }
}
