import type { Cell, Sheet } from './cells';

/** The rows as they look, with a merged cell's value in every cell that it covers. */
export function withMergesFilled({ rows, merges }: Pick<Sheet, 'rows' | 'merges'>): Cell[][] {
  const filled = [...rows];
  for (const { top, left, bottom, right } of merges)
    for (let row = top; row <= bottom; row++) {
      if (filled[row] === rows[row]) filled[row] = [...rows[row]!];
      filled[row]!.fill(rows[top]![left]!, left, right + 1);
    }
  return filled;
}
