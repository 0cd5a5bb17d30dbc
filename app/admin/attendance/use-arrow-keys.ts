import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { isBrowser } from '@/lib/device/identity';

const MOVES: Record<string, [rows: number, columns: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

/**
 * In a browser a grid is one stop for Tab, and the arrow keys move within it. `present` says which cells exist, by row
 * and column, and the result gives a cell's props.
 */
export function useArrowKeys(present: boolean[][]) {
  const cells = useRef(new Map<string, View | null>());
  const [[lastRow, lastColumn], setLast] = useState([0, 0]);
  const firstRow = present.findIndex((row) => row.includes(true));
  const tabStop = String(
    present[lastRow]?.[lastColumn] ? [lastRow, lastColumn] : [firstRow, present[firstRow]?.indexOf(true)],
  );

  function move(event: KeyboardEvent, row: number, column: number) {
    const step = MOVES[event.key];
    if (!step || event.altKey) return;
    event.preventDefault();
    do [row, column] = [row + step[0], column + step[1]];
    while (present[row]?.[column] === false);
    cells.current.get(String([row, column]))?.focus();
  }

  return (row: number, column: number) =>
    isBrowser && {
      ref: (cell: View | null) => void cells.current.set(String([row, column]), cell),
      tabIndex: String([row, column]) === tabStop ? (0 as const) : (-1 as const),
      onFocus: () => setLast([row, column]),
      onKeyDown: (event: KeyboardEvent) => move(event, row, column),
    };
}
