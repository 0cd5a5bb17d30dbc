import { IMPORT_LIMITS } from '@/shared/api/imports';
import { groupBy } from '@/shared/collections';
import { type Cell, digestOf, isFigure, isFilled, type Sheet, squashed, textOf } from './cells';
import { type Fields, missingFields } from './fields';
import { findHeader, stackHeaders } from './header-rows';
import { type Header, matchHeaders } from './headers';
import { withMergesFilled } from './merged-cells';

export interface TableColumn {
  header: Header;
  /** The same in any file that has this header, wherever it stands. */
  key: string;
  /** The field that it seems to hold. */
  guess: string | null;
}

/** A filled row under the header. */
export interface Line {
  /** As Excel numbers it. */
  row: number;
  /** The same in any copy of the file that has this row unchanged, wherever it stands. */
  key: string;
  cells: Cell[];
  /** With the value of each cell that is merged down over this row. */
  asMerged: Cell[];
  /** It has more cells than its header. */
  spills: boolean;
}

const MOST_DISTINCT_HEADERS = 1000;

/** Gives the key of each next text. Those that repeat one are told apart by their order. */
function keyMaker() {
  const counts = new Map<string, number>();
  return (text: string) => {
    const digest = digestOf(text);
    counts.set(digest, (counts.get(digest) ?? 0) + 1);
    return `${digest}-${counts.get(digest)}`;
  };
}

export function keyed(headers: Header[]) {
  const keyOf = keyMaker();
  return headers.map((header) => ({ header, key: keyOf(squashed(header.join())) }));
}

function chooseSheet(sheets: Sheet[], fields: Fields, wanted: string | null) {
  const named = sheets.filter(({ name }) => name === wanted);
  const found = (named.length ? named : sheets).map((sheet) => {
    const header = findHeader(sheet.rows, fields, sheet.merges);
    const guesses = matchHeaders(header.headers, fields);
    const lacks = missingFields(fields, (name) => guesses.includes(name)).length + Number(sheet.hidden);
    return { sheet, header, guesses, lacks };
  });
  return found.sort((a, b) => a.lacks - b.lacks || b.header.known - a.header.known)[0]!;
}

/**
 * Finds a file's table. Where the header comes again, as for each page or company, that block's cells are put under the
 * first header's columns. A column that only a later block has joins `columns` as `lines` reaches it.
 */
export function openTable(sheets: Sheet[], fields: Fields, wanted: string | null) {
  const { sheet, header, guesses } = chooseSheet(sheets, fields, wanted);
  const { rows } = sheet;
  const columns: TableColumn[] = keyed(header.headers).map((column, index) => ({ ...column, guess: guesses[index]! }));
  const places = new Map(columns.map(({ key }, index) => [key, index]));
  const headerTexts = new Set(header.headers.flat().map((text) => text.toLowerCase()));
  const mergesFrom = groupBy(sheet.merges, ({ top }) => top);

  function repeatsHeader(row: number, leastCells: number) {
    const filled = (rows[row] ?? []).filter(isFilled);
    const texts = filled.flatMap((cell) => (typeof cell === 'string' ? cell.toLowerCase() : []));
    const known = texts.filter((text) => headerTexts.has(text));
    // A record may say “Bonus” twice under a header that has that word.
    const distinct = new Set(known).size;
    return (
      distinct >= leastCells && known.length * 2 >= filled.length && filled.filter(isFigure).length * 3 <= distinct
    );
  }

  function placeOf({ header: own, key }: Pick<TableColumn, 'header' | 'key'>, taken: (number | undefined)[]) {
    if (places.size >= MOST_DISTINCT_HEADERS) return undefined;
    const [guess = null] = matchHeaders([own], fields);
    const same = guess && !fields[guess]!.summed ? columns.findIndex((column) => column.guess === guess) : -1;
    if (same >= 0 && !taken.includes(same)) places.set(key, same);
    else if (columns.length < IMPORT_LIMITS.columns)
      places.set(key, columns.push({ header: own, key, guess: same < 0 ? guess : null }) - 1);
    return places.get(key);
  }

  function blockAt(row: number) {
    const height = header.last - header.first;
    const first = height && repeatsHeader(row - 1, 1) ? row - 1 : row;
    let last = row;
    while (last - first < height && repeatsHeader(last + 1, 1)) last++;
    const merges = rows.slice(first, last + 1).flatMap((_, offset) => mergesFrom.get(first + offset) ?? []);
    const own = keyed(stackHeaders({ rows, merges }, first, last));
    // A page may repeat only the lowest row of the header.
    if (own.every((each, index) => squashed(each.header.at(-1)) === squashed(columns[index]?.header.at(-1))))
      if (last - first < height) return { last, order: [...own.keys()] };
    const order = own.map(({ key }) => places.get(key));
    for (const [index, column] of own.entries()) order[index] ??= placeOf(column, order);
    return { last, order };
  }

  function* lines(): Generator<Line | undefined> {
    const downwards = sheet.merges.filter(({ top, bottom }) => top > header.last && bottom > top);
    const asMerged = withMergesFilled({ rows, merges: downwards.map((merge) => ({ ...merge, right: merge.left })) });
    const keyOf = keyMaker();
    let order: (number | undefined)[] = [...columns.keys()];
    function inOrder(cells: Cell[]) {
      const placed: Cell[] = columns.map(() => null);
      for (const [index, place] of order.entries()) if (place !== undefined) placed[place] = cells[index] ?? null;
      return placed;
    }

    for (let row = header.last + 1; row < rows.length; row++) {
      const written = rows[row]!;
      if (!written.some(isFilled)) continue;
      if (repeatsHeader(row, Math.min(2, headerTexts.size))) {
        ({ last: row, order } = blockAt(row));
        yield undefined;
        continue;
      }
      const cells = inOrder(written);
      yield {
        row: row + 1,
        key: keyOf(written.map(textOf).join('\t').trimEnd()),
        cells,
        asMerged: asMerged[row] === written ? cells : inOrder(asMerged[row]!),
        spills: written.slice(order.length).some(isFilled),
      };
    }
  }

  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    titles: rows.slice(0, header.first),
    columns,
    lines,
  };
}

export type Table = Omit<ReturnType<typeof openTable>, 'lines'> & { lines: Line[] };
