import { type Cell, isFigure, isFilled, type Sheet, squashed, textOf } from './cells';
import type { Fields } from './fields';
import { type Header, HEADER_WITHIN_ROWS, matchHeaders } from './headers';
import { withMergesFilled } from './merged-cells';

const TALLEST_HEADER = 4;
/** A title's words, which would make a header read differently at each cutoff. */
const OF_A_TITLE = /:$|\b(19|20)\d\d\b|\b(january|february|march|april|june|july|august|\w+ember|october|as of)\b/i;

type Grid = Pick<Sheet, 'rows' | 'merges'>;

/** Each column's header in the rows from `first` to `last`. */
export function stackHeaders({ rows, merges }: Grid, first: number, last: number): Header[] {
  const within = merges
    .filter(({ top }) => top >= first && top <= last)
    .map((merge) => ({ ...merge, top: merge.top - first, bottom: Math.min(merge.bottom, last) - first }));
  const own = rows.slice(first, last + 1);
  const width = Math.max(0, ...own.map(({ length }) => length));
  const grid = withMergesFilled({ rows: own, merges: within }).map((cells) =>
    Array.from({ length: width }, (_, column) => textOf(cells[column])),
  );
  // A CSV loses its merges. There a group's name stands over its first column, and reaches to the next name.
  for (const [level, cells] of within.length ? [] : grid.entries()) {
    const above = grid[level - 1] ?? [];
    const below = grid[level + 1] ?? [];
    for (let column = 1; column < width; column++)
      if (below[column] && below[column - 1] && above[column] === above[column - 1])
        cells[column] ||= cells[column - 1]!;
  }
  return Array.from({ length: width }, (_, column) => {
    const isOnlyCovered = !own.some((cells) => isFilled(cells[column]));
    return isOnlyCovered ? [] : [...new Set(grid.map((cells) => cells[column]!).filter(Boolean))];
  });
}

/** Finds the header under any titles. It may take several rows, as when Name is merged over Last and First. */
export function findHeader(rows: Cell[][], fields: Fields, allMerges: Sheet['merges'] = []) {
  const merges = allMerges.filter(({ top }) => top < HEADER_WITHIN_ROWS + TALLEST_HEADER);
  const filledIn = (row: number) => (rows[row] ?? []).filter(isFilled);
  const knownIn = (headers: (Cell | Header)[]) => matchHeaders(headers, fields).filter(Boolean).length;
  const isMergedWithNext = (row: number) => merges.some(({ top, bottom }) => top <= row && bottom > row);
  function spanning(first: number, last: number) {
    const headers = stackHeaders({ rows, merges }, first, last);
    return { first, last, headers, known: knownIn(headers) };
  }
  type Found = ReturnType<typeof spanning>;

  function hasGroupsAbove({ first, headers }: Found) {
    const row = first - 1;
    const filled = filledIn(row);
    if (!filled.length || filled.filter(isFigure).length * 2 >= filled.length) return false;
    if (isMergedWithNext(row)) return true;
    const cells = rows[row]!;
    if (knownIn(cells.filter((_, column) => !headers[column]?.length))) return true;
    if (filled.some((cell) => OF_A_TITLE.test(textOf(cell)))) return false;
    const groups = merges.filter(({ top, left, right }) => top === row && right > left).length;
    const isOverFirstColumn = isFilled(cells[headers.findIndex(({ length }) => length)]);
    return groups > 1 || (!isOverFirstColumn && filled.length + groups > 1);
  }

  /** A record has someone's number or name where a further row of the header has nothing, or more of its wording. */
  function goesOnBelow({ first, last, headers, known }: Found) {
    const filled = filledIn(last + 1);
    if (!rows[last + 1] || isMergedWithNext(last)) return Boolean(rows[last + 1]);
    if (!filled.length || filled.some(isFigure)) return false;
    const taller = spanning(first, last + 1);
    const namesPerson = (name: string | null | undefined) => Boolean(name && fields[name]!.namesPerson);
    const personColumns = matchHeaders(headers, fields).flatMap((name, column) => (namesPerson(name) ? column : []));
    const namesNobody = personColumns.every(
      (column) => !isFilled(rows[last + 1]![column]) || namesPerson(matchHeaders([taller.headers[column]!], fields)[0]),
    );
    const isPlainlyHeader = personColumns.length > 0 && filled.length > 1;
    return namesNobody && (taller.known > known || (isPlainlyHeader && taller.known === known));
  }

  const [best] = rows
    .slice(0, HEADER_WITHIN_ROWS)
    .map((cells, row) => ({ row, known: knownIn(cells.filter((cell) => isFilled(cell) && !isFigure(cell))) }))
    .sort((a, b) => b.known - a.known || (a.known ? 0 : filledIn(b.row).length - filledIn(a.row).length));
  // An earlier block may have the same header, less a few columns.
  const wording = new Set(filledIn(best?.row ?? 0).map(squashed));
  const isMuchTheSame = (cells: Cell[]) => {
    const shared = new Set(cells.map(squashed).filter((text) => wording.has(text))).size;
    return shared > 1 && shared * 2 > wording.size;
  };
  const earlier = rows.slice(0, best?.row ?? 0).findIndex(isMuchTheSame);
  const start = earlier < 0 ? (best?.row ?? 0) : earlier;
  let found = spanning(start, start);
  const mayGrow = () => found.last - found.first + 1 < TALLEST_HEADER;
  while (mayGrow() && found.first > 0) {
    const taller = spanning(found.first - 1, found.last);
    const isSplitWording = taller.known > found.known && filledIn(taller.first).length * 2 > found.headers.length;
    if (!isSplitWording && !hasGroupsAbove(found)) break;
    found = taller;
  }
  while (mayGrow() && goesOnBelow(found)) found = spanning(found.first, found.last + 1);
  return found;
}
