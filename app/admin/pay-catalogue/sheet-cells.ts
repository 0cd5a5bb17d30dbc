import { parseNumber } from '@/components/form/parse-number';
import type { TextCell, TextRow } from '@/components/grid/use-text-grid';
import { type Basis, quantity, type quantityApi, totalFigureOf } from '@/shared/api/pay-items';
import { type DateRange, datesIn, isWithin, rangeHolding } from '@/shared/calendar';
import { amount } from '@/shared/contract/fields';
import type { Received } from '@/shared/contract/route';
import { formatRange } from '@/shared/format';
import { formatAmount, parsePeso } from '@/shared/money';

type Sheet = Received<typeof quantityApi.sheet>;
type Person = Sheet['rows'][number];

/** One person's figure for some days, as the server has it. */
interface Cell extends TextCell, DateRange {
  employeeId: string;
  employeeName: string;
  stored: number;
}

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
type Figures = ReturnType<typeof figuresOf>;

/** Pieces are entered by the day, since each day is topped up by itself. */
export const columnsOf = ({ start, end }: Sheet, basis: Basis): DateRange[] =>
  basis === 'piece' ? datesIn({ start, end }).map((date) => ({ start: date, end: date })) : [{ start, end }];

function cellOf(
  { employeeId, employeeName, dates, entries }: Person,
  column: DateRange,
  { write }: Figures,
): Cell | undefined {
  const own = entries.filter(({ date }) => isWithin(date, column));
  const days = [...dates.filter((date) => isWithin(date, column)), ...own.map(({ date }) => date)];
  if (!days.length) return undefined;
  const range = rangeHolding(days);
  const stored = totalFigureOf(own);
  const label = `${employeeName}, ${formatRange(range)}`;
  return { ...range, key: employeeId + range.start, label, employeeId, employeeName, stored, saved: write(stored) };
}

/** A row has no cell for a day on which its person doesn't get the item. */
export const rowsOf = (sheet: Sheet, columns: DateRange[], figures: Figures, readOnly: boolean): TextRow<Cell>[] =>
  sheet.rows.map((person) => ({
    key: person.employeeId,
    name: person.employeeName,
    employeeNo: person.employeeNo,
    cells: columns.map((column) => cellOf(person, column, figures)).map((cell) => cell && { ...cell, readOnly }),
  }));
