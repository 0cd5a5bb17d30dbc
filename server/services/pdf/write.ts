import { streamPdf } from './document';
import { type Letterhead, Paper } from './paper';

interface Drawing<Item> {
  items: Iterable<Item> | AsyncIterable<Item>;
  /** Draws whatever comes first, and gives the way to draw each item. */
  start: (paper: Paper) => (item: Item) => void;
  finish?: (paper: Paper) => void;
}

/** A4 pages under the company's letterhead. */
export const pdfDownload = <Item>(head: Letterhead, { items, start, finish }: Drawing<Item>) =>
  streamPdf(head.name, { size: 'A4', layout: head.landscape ? 'landscape' : 'portrait' }, items, (pdf) => {
    const paper = new Paper(pdf, head);
    return { draw: start(paper), finish: () => finish?.(paper) };
  });
