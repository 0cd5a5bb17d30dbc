import { type Cell, squashed, textOf } from '@/server/rules/imports/cells';
import { TEMPLATE_LIMITS, type TemplateMatches } from '@/shared/api/bank-templates';
import { nameOfCell } from '@/shared/cell-names';

type Column = TemplateMatches['columns'][number];
type Meanings<Content> = [Content, RegExp][];

/** The first that fits wins, so the company's own account and the bank's name come before a person's. */
const HEADINGS: Meanings<Column['holds']> = [
  [
    null,
    /source|funding|debit|sender|remitter|company|corporate|total|type|currency|^bank(name|code)|branch|emailb?cc/,
  ],
  ['lastName', /lastname|surname|familyname/],
  ['firstName', /firstname|givenname/],
  ['middleName', /middlename/],
  ['name', /name|^(payee|beneficiary|recipient|employee)$/],
  ['email', /email/],
  ['employeeNo', /^emp(loyee)?(no|number|id|code)?$/],
  ['amount', /amount|amt|netpay|salary/],
  ['account', /account|acct|cardn|wallet|gcash/],
  ['phone', /mobile|phone|msisdn/],
  ['creditDate', /^(credit|value|posting|payroll|payment|transaction|pay)?date/],
  ['reference', /^ref|reference/],
  ['sequence', /^(no|seq(uence)?(no|number)?|line(no)?|item(no)?)$/],
];

const LABELS: Meanings<TemplateMatches['cells'][number]['holds']> = [
  ['count', /^(total|record|item)?count|^(total)?(no|number)of|^total(records|items|transactions|employees)/],
  ['total', /^(grand|batch)?total(payroll|credit)?(amount)?$/],
  ['creditDate', /^(credit|value|posting|payroll|payment|transaction|pay)?date/],
  ['batch', /^batch(no|number)?$/],
];

const HEADINGS_WITHIN_ROWS = 30;
const FOOTER_WORD = /^(t|tlr|trailer|(grand)?total.*|(prepared|approved|checked)by.*)$/;

const meaningOf = <Content>(meanings: Meanings<Content>, cell: Cell | undefined) =>
  meanings.find(([, words]) => words.test(squashed(cell)))?.[0] ?? null;

const isFilled = (cells: Cell[] | undefined) => Boolean(cells?.some((cell) => cell !== null));
const knownHeadingsIn = (cells: Cell[]) => new Set(cells.flatMap((cell) => meaningOf(HEADINGS, cell) ?? [])).size;

export const mostKnownHeadings = (rows: Cell[][]) =>
  Math.max(0, ...rows.slice(0, HEADINGS_WITHIN_ROWS).map(knownHeadingsIn));

function likelyColumns(headings: Cell[], example: Cell[]): Column[] {
  const meanings = headings.map((heading) => meaningOf(HEADINGS, heading));
  // A wallet's template has a mobile number and no other account.
  if (!meanings.includes('account') && meanings.includes('phone')) meanings[meanings.indexOf('phone')] = 'account';
  return meanings.map((holds, column): Column => {
    const sample = textOf(example[column]);
    if (holds === 'account' && /^\+?639\d{9}$/.test(sample)) return { holds: 'mobileAccount', text: null };
    if (holds && meanings.indexOf(holds) === column) return { holds, text: null };
    // Such as D or PHP.
    return /^[A-Z]{1,4}$/.test(sample) ? { holds: 'fixed', text: sample } : { holds: null, text: null };
  });
}

/** A value stands to the right of its label, or under it where that is another label. */
const likelyCells = (rows: Cell[][], from: number, to: number) =>
  rows.slice(from, to).flatMap((cells, index) =>
    cells.flatMap((label, column) => {
      const holds = meaningOf(LABELS, label);
      const row = from + index;
      const place = meaningOf(LABELS, cells[column + 1]) ? { row: row + 1, column } : { row, column: column + 1 };
      return holds && place.row < to ? { at: nameOfCell(place), holds, text: null } : [];
    }),
  );

/** A start for HR, who checks it beside the sheet. */
export function likelyMatches(rows: Cell[][], sheet: number): TemplateMatches {
  const most = mostKnownHeadings(rows);
  const headingRow = most ? rows.findIndex((cells) => knownHeadingsIn(cells) === most) : 0;
  const first = headingRow + 1;
  const footer = rows.findIndex(
    (cells, row) =>
      row >= first &&
      isFilled(cells) &&
      (!isFilled(rows[row - 1]) || FOOTER_WORD.test(squashed(cells.find((cell) => cell !== null)))),
  );
  const below = footer < 0 ? [] : likelyCells(rows, footer, footer + HEADINGS_WITHIN_ROWS);
  return {
    sheet,
    firstRow: first + 1,
    footerRow: footer < 0 ? null : footer + 1,
    columns: likelyColumns(
      rows[headingRow]?.slice(0, TEMPLATE_LIMITS.columns) ?? [],
      footer === first ? [] : (rows[first] ?? []),
    ),
    cells: [...likelyCells(rows, 0, headingRow), ...below].slice(0, TEMPLATE_LIMITS.cells),
    dateStyle: 'MM/DD/YYYY',
  };
}
