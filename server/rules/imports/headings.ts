import { type Cell, digestOf, isFigure, isFilled, squashed, textOf } from './cells';
import { isCompanyName, isTotalOrFooter } from './not-records';
import type { Line, Table } from './table';

function headingIn(cells: Cell[]) {
  const [first, second] = cells.filter(isFilled);
  return first && !second && !isFigure(first) && !isTotalOrFooter(first) ? textOf(first) : undefined;
}

function withColumn(table: Table, label: string, guess: string | null, counts: (heading: string) => boolean): Table {
  const countedIn = (cells: Cell[]) => [headingIn(cells)].find((heading) => heading && counts(heading));
  let current = table.titles.map(countedIn).findLast(Boolean);
  const headings = table.lines.map(({ cells }) => {
    current = countedIn(cells) ?? current;
    return cells.filter(isFilled).length > 1 ? (current ?? null) : null;
  });
  if (new Set(headings.filter(isFilled).map(squashed)).size < 2) return table;
  const extended = (line: Line, index: number): Line => ({
    ...line,
    cells: [...line.cells, ...table.columns.slice(line.cells.length).map(() => null), headings[index]!],
  });
  const column = { header: [label], key: digestOf(label), guess };
  return { ...table, columns: [...table.columns, column], lines: table.lines.map(extended) };
}

/** Where rows stand under the names of companies or sections, those become columns, which HR can match like any other. */
export function withHeadings(table: Table, companyField: string | null) {
  const guess = table.columns.some((column) => column.guess === companyField) ? null : companyField;
  const withCompanies = withColumn(table, 'Company above the rows', guess, isCompanyName);
  return withColumn(withCompanies, 'Heading above the rows', null, (heading) => !isCompanyName(heading));
}
