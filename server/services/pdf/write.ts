import { takingTurns } from '@/server/services/turns';
import type { Download } from '@/shared/contract/route';
import { type Letterhead, Paper } from './paper';

export interface Drawing<Item> {
  items: Iterable<Item> | AsyncIterable<Item>;
  /** Draws whatever comes first, and gives the way to draw each item. */
  start: (paper: Paper) => (item: Item) => void;
  finish?: (paper: Paper) => void;
}

async function* writePdf<Item>(
  head: Letterhead,
  { items, start, finish }: Drawing<Item>,
): AsyncGenerator<Uint8Array | string> {
  const paper = new Paper(head);
  const draw = start(paper);
  for await (const item of takingTurns(items)) {
    draw(item);
    const finishedPages = paper.pdf.read();
    if (finishedPages) yield finishedPages;
  }
  finish?.(paper);
  paper.pdf.end();
  yield* paper.pdf;
}

/** The reply of a `download` route. Pages are drawn only as fast as they are sent. */
export const pdfDownload = <Item>(head: Letterhead, drawing: Drawing<Item>): Download => ({
  type: 'application/pdf',
  fileName: `${head.name}.pdf`,
  body: writePdf(head, drawing),
});
