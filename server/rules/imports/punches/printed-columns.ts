import { HEADER_WITHIN_ROWS } from '@/server/rules/imports/headers';
import { headingCount } from './headings';

const LONGEST_LINE = 500;

const piecesOf = (line: string) =>
  [...line.slice(0, LONGEST_LINE).matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));

/** For a report whose columns are lined up with spaces, gives the function that parts a line's cells by tabs. */
export function printedColumnsOf(lines: string[]) {
  const top = lines.slice(0, HEADER_WITHIN_ROWS);
  if (top.some((line) => headingCount(line.split(/[\t,;|]/)))) return undefined;
  const headings = top
    .filter((line) => !line.includes(':'))
    .map(piecesOf)
    .find((pieces) => headingCount(pieces.map(({ text }) => text)));
  if (!headings) return undefined;
  return (line: string) => {
    const cells = headings.map((): string[] => []);
    for (const { text, start, end } of piecesOf(line)) {
      const overlaps = headings.map((heading) => Math.min(end, heading.end) - Math.max(start, heading.start));
      cells[overlaps.indexOf(Math.max(...overlaps))]!.push(text);
    }
    return cells.map((texts) => texts.join(' ')).join('\t');
  };
}
