/** Rows and columns count from 0. */
export interface CellPlace {
  row: number;
  column: number;
}

const LETTERS = 26;
const CODE_OF_A = 65;

/** A, B … Z, AA */
export function columnLetter(column: number): string {
  const before = column < LETTERS ? '' : columnLetter(Math.floor(column / LETTERS) - 1);
  return before + String.fromCharCode(CODE_OF_A + (column % LETTERS));
}

export const nameOfCell = ({ row, column }: CellPlace) => `${columnLetter(column)}${row + 1}`;

/** Of a name such as `B2`. */
export const placeOfCell = (name: string): CellPlace => ({
  row: Number(name.replace(/\D/g, '')) - 1,
  column:
    [...name.replace(/\d/g, '')].reduce((sum, letter) => sum * LETTERS + letter.charCodeAt(0) - CODE_OF_A + 1, 0) - 1,
});
