import { parseNumber } from '@/components/form/parse-number';
import { type Basis, quantity, type quantityApi, totalFigureOf } from '@/shared/api/pay-items';
import { type DateRange, datesIn, isWithin, rangeHolding } from '@/shared/calendar';
import { amount } from '@/shared/contract/fields';
import type { Received } from '@/shared/contract/route';
import { formatAmount, parsePeso } from '@/shared/money';

export type Sheet = Received<typeof quantityApi.sheet>;
type Person = Sheet['rows'][number];

/** One person's figure for some days, as the server has it. */
export interface Cell extends DateRange {
  key: string;
  employeeId: string;
  employeeName: string;
  stored: number;
}
export type Typed = Cell & { text: string };

/** A row has no cell for a day on which its person doesn't get the item. */
export type SheetRow = Person & { cells: (Cell | undefined)[] };

const QUANTITIES = {
  title: 'Quantities',
  read: (text: string) => quantity.safeParse(parseNumber(text)).data,
  write: String,
};
const AMOUNTS = {
  title: 'Amounts',
  read: (text: string) => amount.safeParse(parsePeso(text)).data,
  write: formatAmount,
};

/** What an item's figures are called, and how they are typed. */
export function figuresOf(basis: Basis) {
  const { title, read, write } = basis === 'amount' ? AMOUNTS : QUANTITIES;
  return {
    title: basis === 'piece' ? 'Pieces' : title,
    /** Undefined for what is no figure. A blank or a dash is zero. */
    read: (text: string) => (/^\s*-?\s*$/.test(text) ? 0 : read(text)),
    write: (figure: number) => (figure ? write(figure) : ''),
  };
}
export type Figures = ReturnType<typeof figuresOf>;

/** Pieces are entered by the day, since each day is topped up by itself. */
export const columnsOf = ({ start, end }: Sheet, basis: Basis): DateRange[] =>
  basis === 'piece' ? datesIn({ start, end }).map((date) => ({ start: date, end: date })) : [{ start, end }];

function cellOf({ employeeId, employeeName, dates, entries }: Person, column: DateRange): Cell | undefined {
  const own = entries.filter(({ date }) => isWithin(date, column));
  const days = [...dates.filter((date) => isWithin(date, column)), ...own.map(({ date }) => date)];
  if (!days.length) return undefined;
  const range = rangeHolding(days);
  return { ...range, key: employeeId + range.start, employeeId, employeeName, stored: totalFigureOf(own) };
}

export const rowsOf = (sheet: Sheet, columns: DateRange[]): SheetRow[] =>
  sheet.rows.map((person) => ({ ...person, cells: columns.map((column) => cellOf(person, column)) }));

export interface Place {
  row: number;
  column: number;
}

/**
 * Where a block from a spreadsheet goes. Figures alone fill down and to the right. Lines that begin with an employee
 * number, with or without a name after it, go to those people. A line that doesn't fit whole is left out.
 */
export function pasted(text: string, rows: SheetRow[], at: Place, { read }: Figures) {
  const lines = text
    .replace(/[\r\n]+$/, '')
    .split(/\r\n?|\n/)
    .map((line) => line.split('\t').map((cell) => cell.trim()));
  const room = rows[at.row]!.cells.length - at.column;
  const isFigure = (cell: string) => read(cell) !== undefined;
  const holderOf = (number = '') => rows.find(({ employeeNo }) => employeeNo.toLowerCase() === number.toLowerCase());
  const startsWithNumber = (line: string[]) => line.length > 1 && holderOf(line[0]);
  const hasNumbers =
    lines.every(startsWithNumber) ||
    lines.some((line) => line.length > 1 && (line.length > room || !line.every(isFigure)));

  const typed: Typed[] = [];
  let leftOut = 0;
  for (const [index, line] of lines.entries()) {
    const row = hasNumbers ? holderOf(line[0]) : rows[at.row + index];
    const figures = hasNumbers ? line.slice(isFigure(line[1] ?? '') ? 1 : 2) : line;
    const cells = figures.map((figure, offset) => ({ cell: row?.cells[at.column + offset], figure }));
    if (!row || cells.some(({ cell, figure }) => !cell && read(figure) !== 0)) leftOut++;
    else typed.push(...cells.flatMap(({ cell, figure }) => (cell ? { ...cell, text: figure } : [])));
  }
  return { typed, leftOut };
}
