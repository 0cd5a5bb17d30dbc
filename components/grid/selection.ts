export interface Place {
  row: number;
  column: number;
}

/** The block between `anchor` and `corner`. The `active` cell has the keyboard. */
export interface Selection {
  active: Place;
  anchor: Place;
  corner: Place;
}

export interface Fill {
  from: Place;
  to: Place;
}

export const only = (place: Place): Selection => ({ active: place, anchor: place, corner: place });

export const isSamePlace = (a: Place, b: Place) => a.row === b.row && a.column === b.column;

export const isRange = ({ anchor, corner }: Selection) => !isSamePlace(anchor, corner);

export const boundsOf = ({ anchor, corner }: Selection) => ({
  top: Math.min(anchor.row, corner.row),
  bottom: Math.max(anchor.row, corner.row),
  left: Math.min(anchor.column, corner.column),
  right: Math.max(anchor.column, corner.column),
});

export function isSelected(selection: Selection, { row, column }: Place) {
  const { top, bottom, left, right } = boundsOf(selection);
  return row >= top && row <= bottom && column >= left && column <= right;
}

const numbersFrom = (first: number, last: number) => Array.from({ length: last - first + 1 }, (_, n) => first + n);

/** Row by row. */
export function placesIn(selection: Selection): Place[][] {
  const { top, bottom, left, right } = boundsOf(selection);
  return numbersFrom(top, bottom).map((row) => numbersFrom(left, right).map((column) => ({ row, column })));
}

/** As in Excel, a selection of one row is filled down from the row above it, and one column from the column before. */
export function fillsOf(selection: Selection, direction: 'down' | 'right' | 'fromActive'): Fill[] {
  const { top, bottom, left, right } = boundsOf(selection);
  const sourceOf = {
    down: ({ column }: Place) => ({ row: top === bottom ? top - 1 : top, column }),
    right: ({ row }: Place) => ({ row, column: left === right ? left - 1 : left }),
    fromActive: () => selection.active,
  }[direction];
  return placesIn(selection)
    .flat()
    .map((to) => ({ from: sourceOf(to), to }))
    .filter(({ from, to }) => from.row >= 0 && from.column >= 0 && !isSamePlace(from, to));
}
