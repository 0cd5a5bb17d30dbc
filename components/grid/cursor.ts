import { isBrowser } from '@/lib/device/identity';
import { isSamePlace, only, type Place, placesIn, type Selection } from './selection';

/** More than a page has rows or columns. */
const FURTHEST_MOVE = 500;

const keyOf = ({ row, column }: Place) => `${row} ${column}`;

/** Spread on the frame of each cell, so that the mouse can tell which one it is over. */
export const markOfPlace = (place: Place): object => (isBrowser ? { dataSet: { place: keyOf(place) } } : {});

export const cellAround = (target: EventTarget | null) => (target as HTMLElement).closest<HTMLElement>('[data-place]');

export function placeOf(target: EventTarget | null): Place | undefined {
  const [row, column] = cellAround(target)?.dataset.place!.split(' ').map(Number) ?? [];
  return row === undefined ? undefined : { row, column: column! };
}

/** Knows a grid's cells by their places, and moves the keyboard among them. It stays the same from render to render. */
export function createCursor(setSelection: (update: (now: Selection) => Selection) => void) {
  const cells = new Map<string, { focus(): void } | null>();
  const cellAt = (place: Place) => cells.get(keyOf(place));

  function goTo(place: Place) {
    cellAt(place)?.focus();
    setSelection(() => only(place));
  }

  return {
    goTo,
    cellAt,
    /** After a button has taken the keyboard. The range stays. */
    refocus: (active: Place) => cellAt(active)?.focus(),
    register: (place: Place, cell: { focus(): void } | null) => void cells.set(keyOf(place), cell),
    /** Call it when a cell gets the focus. Coming back to the active one keeps the range. */
    arrive: (place: Place) => setSelection((now) => (isSamePlace(now.active, place) ? now : only(place))),
    stretchTo: (corner: Place) => setSelection((now) => (isSamePlace(now.corner, corner) ? now : { ...now, corner })),

    /** It passes over places that have no cell. At the edge it stays. */
    move(from: Place, by: Place) {
      for (let steps = 1; steps <= FURTHEST_MOVE; steps++) {
        const next = { row: from.row + by.row * steps, column: from.column + by.column * steps };
        if (cellAt(next)) return goTo(next);
      }
      goTo(from);
    },

    select(anchor: Place, corner: Place, { takesFocus = false } = {}) {
      const first = takesFocus && placesIn({ active: anchor, anchor, corner }).flat().find(cellAt);
      if (first) goTo(first);
      setSelection((now) => ({ ...now, anchor, corner }));
    },
  };
}
export type Cursor = ReturnType<typeof createCursor>;
