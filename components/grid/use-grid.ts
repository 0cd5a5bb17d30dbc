import { useEffect, useEffectEvent, useState } from 'react';
import type { View } from 'react-native';
import { isBrowser } from '@/lib/device/identity';
import { readBlock, writeBlock } from './clipboard';
import { cellAround, createCursor, placeOf } from './cursor';
import { type Fill, fillsOf, isRange, only, type Place, placesIn, type Selection } from './selection';

const MOVES: Record<string, Place> = {
  ArrowDown: { row: 1, column: 0 },
  ArrowUp: { row: -1, column: 0 },
  ArrowRight: { row: 0, column: 1 },
  ArrowLeft: { row: 0, column: -1 },
};
const FIRST: Place = { row: 0, column: 0 };

interface Options {
  rowCount: number;
  columnCount: number;
  /** What a cell puts on the clipboard. */
  textAt: (place: Place) => string;
  onPaste?: (block: string[][], selection: Selection) => void;
  onFill?: (fills: Fill[]) => void;
  onClear?: (places: Place[]) => void;
  onUndo?: () => void;
  onRedo?: () => void;
  onEscape?: () => void;
  /** Gives what a letter does, if anything. Where cells are inputs, it is asked only while several are selected. */
  actionOfLetter?: (letter: string) => ((places: Place[]) => void) | undefined;
}

const focusedInput = () => (document.activeElement instanceof HTMLInputElement ? document.activeElement : undefined);

/** A cell's text is selected whole on arrival. Once it has a caret in its place, some keys belong to the text. */
const hasCaret = ({ selectionStart, selectionEnd, value }: HTMLInputElement) =>
  selectionStart !== 0 || selectionEnd !== value.length;

function staysInText(input: HTMLInputElement | undefined, by: Place, { shiftKey }: KeyboardEvent) {
  if (!input || !by.column || !hasCaret(input)) return false;
  return shiftKey || (by.column < 0 ? input.selectionStart !== 0 : input.selectionEnd !== input.value.length);
}

/** So that the next key replaces the cell's text, also where an action has just changed it. */
const selectTextOnceDrawn = () => queueMicrotask(() => focusedInput()?.select());

const reveal = (target: unknown) =>
  target && cellAround(target as HTMLElement)?.scrollIntoView({ block: 'nearest', inline: 'nearest' });

const within = (count: number, index: number) => Math.max(0, Math.min(count - 1, index));

/**
 * A spreadsheet's selection, keys and clipboard, for cells that the caller draws. Give `setFrame` to the view around
 * them as its ref. Each cell takes `markOfPlace`, and calls `cursor.register` and `cursor.arrive`.
 */
export function useGrid(options: Options) {
  const { rowCount, columnCount, textAt, onPaste, onFill, onClear, onUndo, onRedo, onEscape } = options;
  const [selection, setSelection] = useState(only(FIRST));
  const [cursor] = useState(() => createCursor(setSelection));
  const [frame, setFrame] = useState<View | null>(null);
  const { active, corner } = selection;
  const last = { row: rowCount - 1, column: columnCount - 1 };
  const selectedPlaces = () => placesIn(selection).flat();

  function step(by: Place, stretches: boolean) {
    if (!stretches) return cursor.move(active, by);
    const next = { row: within(rowCount, corner.row + by.row), column: within(columnCount, corner.column + by.column) };
    cursor.stretchTo(next);
    reveal(cursor.cellAt(next));
  }

  function leap(by: Place, stretches: boolean) {
    const far = { row: by.row * rowCount, column: by.column * columnCount };
    if (stretches) return step(far, true);
    const edge = {
      row: within(rowCount, active.row + far.row),
      column: within(columnCount, active.column + far.column),
    };
    cursor.move({ row: edge.row + by.row, column: edge.column + by.column }, { row: -by.row, column: -by.column });
  }

  function actionOf(event: KeyboardEvent): (() => void) | undefined | false {
    const { key, shiftKey } = event;
    const isCommand = event.ctrlKey || event.metaKey;
    const input = focusedInput();
    const by = MOVES[key];
    if (by) return !staysInText(input, by, event) && (() => (isCommand ? leap : step)(by, shiftKey));
    if (isCommand)
      return {
        a: () => cursor.select(FIRST, last),
        d: () => onFill?.(fillsOf(selection, 'down')),
        r: () => onFill?.(fillsOf(selection, 'right')),
        enter: () => onFill?.(fillsOf(selection, 'fromActive')),
        z: shiftKey ? onRedo : onUndo,
        y: onRedo,
      }[key.toLowerCase()];
    if (key === 'Enter') return shiftKey && (() => cursor.move(active, MOVES.ArrowUp!));
    if (key === 'F2') return () => input?.setSelectionRange(input.value.length, input.value.length);
    if (key === 'Escape')
      return () => {
        onEscape?.();
        cursor.goTo(active);
      };
    if (input && !isRange(selection)) return undefined;
    const act =
      key === 'Delete' || (key === 'Backspace' && !input) ? onClear : options.actionOfLetter?.(key.toLowerCase());
    const isTyping = input && hasCaret(input);
    return act && !isTyping && (() => act(selectedPlaces()));
  }

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const action = placeOf(event.target) && !event.altKey && !event.isComposing && actionOf(event);
    if (!action) return;
    event.preventDefault();
    action();
    if (event.key !== 'F2') selectTextOnceDrawn();
  });

  const onClipboard = useEffectEvent((event: ClipboardEvent) => {
    const pasted = event.type === 'paste' ? (event.clipboardData?.getData('text/plain') ?? '') : undefined;
    if (focusedInput() && !isRange(selection) && !/[\t\r\n]/.test(pasted ?? '')) return;
    event.preventDefault();
    if (pasted) onPaste?.(readBlock(pasted), selection);
    if (pasted === undefined)
      event.clipboardData?.setData('text/plain', writeBlock(placesIn(selection).map((line) => line.map(textAt))));
    if (event.type === 'cut') onClear?.(selectedPlaces());
    selectTextOnceDrawn();
  });

  useEffect(() => {
    if (!isBrowser || !frame) return;
    const element = frame as unknown as HTMLElement;
    const listening = new AbortController();
    const { signal } = listening;
    let isDragging = false;

    function onMouseDown(event: MouseEvent) {
      const place = placeOf(event.target);
      if (!place || event.button) return;
      isDragging = true;
      // A second click in a cell puts the caret in its text.
      if (event.shiftKey || event.target !== document.activeElement) event.preventDefault();
      if (event.shiftKey && element.contains(document.activeElement)) cursor.stretchTo(place);
      else cursor.goTo(place);
    }
    function onMouseMove(event: MouseEvent) {
      const place = isDragging && event.buttons > 0 && placeOf(event.target);
      if (place) cursor.stretchTo(place);
    }
    function onFocusIn({ target }: FocusEvent) {
      focusedInput()?.select();
      reveal(target);
    }

    element.addEventListener('keydown', (event) => onKeyDown(event), { signal });
    element.addEventListener('mousedown', onMouseDown, { signal });
    element.addEventListener('mousemove', onMouseMove, { signal });
    element.addEventListener('focusin', onFocusIn, { signal });
    document.addEventListener('mouseup', () => (isDragging = false), { signal });
    // With no text selected, a browser sends these to the page and not to the cell.
    for (const type of ['copy', 'cut', 'paste'] as const)
      document.addEventListener(type, (event) => element.contains(document.activeElement) && onClipboard(event), {
        signal,
      });
    return () => listening.abort();
  }, [frame, cursor]);

  return { selection, cursor, setFrame };
}
