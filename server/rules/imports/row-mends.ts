import { type FileRow, LONGEST_MENDED_CELL, type RowMend, type SentMend } from '@/shared/api/import-mends';
import { type Cell, textOf, tidyCell } from './cells';
import type { Line } from './table';

export interface MendedLine extends Line {
  /** As the file has them. */
  written: Cell[];
  mend: RowMend | undefined;
}

/** An upload's mends after these changes to them. */
export function withMends(stored: RowMend[], sent: SentMend[]): RowMend[] {
  const mends = new Map(stored.map((mend) => [mend.rowKey, mend]));
  for (const { rowKey, leftOut, cells } of sent) {
    const before = mends.get(rowKey);
    const kept = Object.entries({ ...before?.cells, ...cells }).filter(([, text]) => text !== null);
    mends.set(rowKey, {
      rowKey,
      leftOut: leftOut ?? before?.leftOut ?? false,
      cells: Object.fromEntries(kept) as RowMend['cells'],
    });
  }
  return [...mends.values()].filter(({ leftOut, cells }) => leftOut || Object.keys(cells).length);
}

export function mendLines(lines: Line[], mends: RowMend[]): MendedLine[] {
  const byKey = new Map(mends.map((mend) => [mend.rowKey, mend]));
  return lines.map((line) => {
    const mend = byKey.get(line.key);
    const corrected = (cells: Cell[]) =>
      mend ? cells.map((cell, index) => (index in mend.cells ? tidyCell(mend.cells[index]) : cell)) : cells;
    return { ...line, mend, written: line.cells, cells: corrected(line.cells), asMerged: corrected(line.asMerged) };
  });
}

/** A row as the preview shows it. `columnOf` names a mended cell's column. */
export function describeLine(line: MendedLine, who: string, columnOf: (cell: string) => string): FileRow {
  const { row, key, cells, written, mend } = line;
  const shown = (cell: Cell | undefined) => textOf(cell).slice(0, LONGEST_MENDED_CELL);
  return {
    row,
    key,
    who,
    cells: cells.map(shown),
    leftOut: mend?.leftOut ?? false,
    corrections: Object.entries(mend?.cells ?? {}).map(([cell, now]) => ({
      cell,
      column: columnOf(cell),
      was: shown(written[Number(cell)]),
      now,
    })),
  };
}
