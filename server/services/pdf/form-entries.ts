import { type Centavos, formatAmount } from '@/shared/money';
import { LINE_HEIGHT, setLines } from './any-script';
import type { Box, Comb } from './blank-form';

const SIZE = 9;
const INSET = 3;
const SHRINK_BY = 0.92;

/** Fills in the boxes of a blank form. */
export function formFiller(pdf: PDFKit.PDFDocument) {
  const typed = () => pdf.font('Helvetica', SIZE);
  const type = (text: string, x: number, { y, height }: Box, characterSpacing = 0) =>
    typed().text(text, x, y + height / 2 + 0.36 * SIZE, { lineBreak: false, baseline: 'alphabetic', characterSpacing });

  /** Long text is made smaller, and then takes more lines. It is never cut. */
  function text(box: Box, words: string | null | undefined, { centred = false, size = SIZE } = {}) {
    if (!words) return;
    const width = box.width - 2 * INSET;
    const lines = setLines(pdf, words.replace(/\s+/g, ' '), { font: 'regular', size }, width);
    const lineHeight = LINE_HEIGHT * size;
    const room = box.height - lines.length * lineHeight;
    if (room < 0) return text(box, words, { centred, size: size * SHRINK_BY });
    lines.forEach((line, index) =>
      line.draw(box.x + INSET + (centred ? (width - line.width) / 2 : 0), box.y + room / 2 + index * lineHeight),
    );
  }

  return {
    text,

    digits(comb: Comb, digits: string | null | undefined) {
      if (!digits) return;
      if (digits.length > comb.places) return text(comb, digits);
      const pitch = comb.width / comb.places;
      const gap = pitch - typed().widthOfString('0');
      type(digits, comb.x + gap / 2, comb, gap);
    },

    amount(box: Box, amount: Centavos | undefined) {
      if (amount === undefined) return;
      const written = formatAmount(amount);
      type(written, box.x + box.width - INSET - typed().widthOfString(written), box);
    },

    mark: (box: Box) => type('X', box.x + (box.width - typed().widthOfString('X')) / 2, box),
  };
}
export type FormFiller = ReturnType<typeof formFiller>;
