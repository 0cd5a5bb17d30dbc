import PDFDocument from 'pdfkit';
import { takingTurns } from '@/server/services/turns';
import type { Download } from '@/shared/contract/route';
import { FONT_FILES } from './look';

interface Pages<Item> {
  draw: (item: Item) => void;
  finish?: () => void;
}

/** The reply of a `download` route. Pages are drawn only as fast as they are sent. */
export function streamPdf<Item>(
  name: string,
  page: Pick<PDFKit.PDFDocumentOptions, 'size' | 'layout'>,
  items: Iterable<Item> | AsyncIterable<Item>,
  start: (pdf: PDFKit.PDFDocument) => Pages<Item>,
): Download {
  async function* write(): AsyncGenerator<Uint8Array | string> {
    const info = { Title: name, Creator: 'Tapat' };
    const pdf = new PDFDocument({ ...page, margin: 0, autoFirstPage: false, lang: 'en-PH', info });
    for (const [font, file] of Object.entries(FONT_FILES)) pdf.registerFont(font, file);
    const { draw, finish } = start(pdf);
    for await (const item of takingTurns(items)) {
      draw(item);
      const finishedPages = pdf.read();
      if (finishedPages) yield finishedPages;
    }
    finish?.();
    pdf.end();
    yield* pdf;
  }
  return { type: 'application/pdf', fileName: `${name}.pdf`, body: write() };
}
