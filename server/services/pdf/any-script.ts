import makeBidi from 'bidi-js';
import type { Font } from 'fontkit';
import { sumOf } from '@/shared/money';
import type { FONT_FILES } from './look';
import { fontFinder, isBeyondInter } from './script-fonts';

// pdfkit sets a text in one font, from left to right. A name can need several, and run the other way.

interface Pen {
  font: keyof typeof FONT_FILES;
  size: number;
}

/** Characters in one font and one direction. */
interface Run {
  text: string;
  /** Inter, if there is none. */
  font?: Font;
}

const bidi = makeBidi();
const characters = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Inter's, as shares of its size. Every font stands on its baseline. */
const ASCENT = 0.96875;
export const LINE_HEIGHT = 1.21;

/** From left to right. A font turns its own right-to-left letters round. */
function runsOf(line: string): Run[] {
  if (!isBeyondInter(line)) return [{ text: line }];
  const fontOf = fontFinder(line);
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const runs = new Map<number, Run & { level: number }>();
  let last: (Run & { level: number }) | undefined;
  for (const { segment, index } of characters.segment(line)) {
    const font = fontOf(segment);
    const level = embedding.levels[index]!;
    const isTurnedSign = !font && level % 2 === 1;
    if (last && last.font === font && last.level === level && !isTurnedSign) last.text += segment;
    else {
      last = { text: (isTurnedSign && bidi.getMirroredCharacter(segment)) || segment, font, level };
      runs.set(index, last);
    }
  }
  return bidi.getReorderedIndices(line, embedding).flatMap((index) => runs.get(index) ?? []);
}

function setLine(pdf: PDFKit.PDFDocument, line: string, pen: Pen) {
  // pdfkit takes an opened font, though its types don't say so.
  const take = ({ font }: Run) => pdf.font((font as unknown as Buffer | undefined) ?? pen.font, pen.size);
  const runs = runsOf(line).map((run) => ({ ...run, width: take(run).widthOfString(run.text) }));
  return {
    width: sumOf(runs, ({ width }) => width),
    draw(left: number, top: number) {
      let x = left;
      for (const run of runs) {
        take(run).text(run.text, x, top + ASCENT * pen.size, { lineBreak: false, baseline: 'alphabetic' });
        x += run.width;
      }
    },
  };
}

/** A text's lines at a width. They break at spaces, or between characters where a word is too long. */
export function setLines(pdf: PDFKit.PDFDocument, text: string, pen: Pen, width: number) {
  const fits = (line: string) => setLine(pdf, line.trimEnd(), pen).width <= width;
  function wrap(paragraph: string) {
    if (fits(paragraph)) return [paragraph];
    const pieces = paragraph
      .split(/(?<= )/)
      .flatMap((word) => (fits(word) ? word : Array.from(characters.segment(word), ({ segment }) => segment)));
    const lines = [pieces.shift()!];
    for (const piece of pieces) lines.push(fits(lines.at(-1) + piece) ? lines.pop() + piece : piece);
    return lines;
  }
  return text
    .normalize()
    .split('\n')
    .flatMap(wrap)
    .map((line) => setLine(pdf, line.trimEnd(), pen));
}
