/** A cell, and what ends it. Excel puts quotes around one that holds a line break. */
const CELL = /(?:"((?:[^"]|"")*)"|([^\t\n]*))(\t|\n)/g;

/** The rows and cells that a spreadsheet puts on the clipboard. */
export function readBlock(text: string): string[][] {
  const lines: string[][] = [];
  let line: string[] = [];
  const whole = text.replace(/\r\n?/g, '\n');
  for (const [, quoted, bare, end] of (whole.endsWith('\n') ? whole : `${whole}\n`).matchAll(CELL)) {
    line.push((quoted?.replace(/""/g, '"') ?? bare!).replace(/\s+/g, ' ').trim());
    if (end === '\t') continue;
    lines.push(line);
    line = [];
  }
  return lines;
}

export const writeBlock = (block: string[][]) => block.map((line) => line.join('\t')).join('\n');
