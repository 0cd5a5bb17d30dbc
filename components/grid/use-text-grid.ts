import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { confirmDiscard } from '@/lib/confirm';
import { countOf } from '@/shared/format';
import { pastedLines } from './pasted-people';
import { boundsOf, isRange, type Place, placesIn, type Selection } from './selection';
import { useGrid } from './use-grid';
import { useHistory } from './use-history';

const LINES_NAMED = 3;

export interface TextCell {
  /** Tells it from the cells of every other page and cutoff too. */
  key: string;
  label: string;
  /** Its text as the server has it. */
  saved: string;
  readOnly?: boolean;
}

/** A cell as it was when it was last typed in, with what was typed. */
export type Edit<Cell> = Cell & { text: string };
type Edits<Cell> = Record<string, Edit<Cell>>;

export interface TextRow<Cell> {
  key: string;
  name: string;
  employeeNo: string;
  cells: (Cell | undefined)[];
}

interface Options<Cell> {
  rows: TextRow<Cell>[];
  /** Tells a pasted value from a name or a heading. */
  isValue: (text: string) => boolean;
  /** Where several pasted columns can make one cell. */
  joinColumns?: (lines: string[][]) => string[][];
  /** Why a pasted block with headings is not taken, where its columns could be in any order. */
  headingsRefusal?: string;
  /** The cells that a fill passes over, and what to call one. */
  unfilled?: { test: (cell: Cell, source: Cell) => boolean; reason: string };
  /** What a letter makes of the selected cells. */
  letters?: Record<string, (cells: Edit<Cell>[]) => Edit<Cell>[]>;
}

/** The latest edit comes last, and one that puts the saved text back is dropped. */
function withEdits<Cell extends TextCell>(earlier: Edits<Cell>, typed: Edit<Cell>[]) {
  const edits = { ...earlier };
  for (const edit of typed) {
    delete edits[edit.key];
    if (edit.text !== edit.saved) edits[edit.key] = edit;
  }
  return edits;
}

function wordLeftOut(lines: string[][], values: number) {
  const starts = lines.slice(0, LINES_NAMED).map((line) => `“${line.filter(Boolean).slice(0, 2).join(' ')}”`);
  const sentences = [
    lines.length > 0 &&
      `Left out ${countOf(lines.length, 'pasted line')} that fit no single row of this page: ${starts.join(', ')}.`,
    values > 0 && `Left out ${countOf(values, 'pasted value')} with no open cell to go in.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

/** A sheet of people whose cells are typed as text. What is typed outlasts a change of page, search or cutoff. */
export function useTextGrid<Cell extends TextCell>(options: Options<Cell>) {
  const { rows, isValue, joinColumns, headingsRefusal, unfilled, letters } = options;
  const navigation = useNavigation();
  const history = useHistory<Edits<Cell>>({});
  const { state: edits, change } = history;
  /** What the last paste or fill left out. */
  const [notice, setNotice] = useState<string>();
  const columnCount = rows[0]?.cells.length ?? 0;

  const cellAt = ({ row, column }: Place) => rows[row]?.cells[column];
  const textOf = (cell: Cell | undefined) => (cell ? (edits[cell.key]?.text ?? cell.saved) : '');
  /** One that closed after it was typed in can still be cleared. */
  const isOpen = (cell: Cell | undefined): cell is Cell => !!cell && (!cell.readOnly || cell.key in edits);
  const openCellsAt = (places: Place[]) =>
    places
      .map(cellAt)
      .filter(isOpen)
      .map((cell) => ({ ...cell, text: textOf(cell) }));

  function type(typed: Edit<Cell>[], leftOut?: string) {
    setNotice(leftOut);
    if (typed.length) change((earlier) => withEdits(earlier, typed));
  }

  function fill(fills: { from: Place; to: Place; text?: string }[]) {
    const possible = fills.flatMap(({ from, to, text }) => {
      const cell = cellAt(to);
      const source = cellAt(from);
      return source && isOpen(cell) ? { source, edit: { ...cell, text: text ?? textOf(source) } } : [];
    });
    const made = possible.filter(({ edit, source }) => !unfilled?.test(edit, source)).map(({ edit }) => edit);
    const passed = possible.length - made.length;
    type(made, passed ? `The fill passed over ${countOf(passed, 'cell')}: ${unfilled?.reason}.` : undefined);
  }

  function paste(block: string[][], selection: Selection) {
    const [text, ...more] = block.flat();
    if (!more.length && isRange(selection))
      return fill(placesIn(selection).flatMap((line) => line.map((to) => ({ from: selection.active, to, text }))));
    const { left } = boundsOf(selection);
    const room = joinColumns ? Infinity : columnCount - left;
    const { lines, leftOut, hasHeadings } = pastedLines(block, rows, selection, { isValue, room });
    if (hasHeadings && headingsRefusal) return type([], headingsRefusal);
    const values = lines.map((line) => line.values);
    const placed = (joinColumns?.(values) ?? values).flatMap((line, index) =>
      line.map((text, offset) => ({ text, cell: cellAt({ row: lines[index]!.row, column: left + offset }) })),
    );
    type(
      placed.flatMap(({ cell, text }) => (isOpen(cell) ? [{ ...cell, text }] : [])),
      wordLeftOut(leftOut, placed.filter(({ cell, text }) => text && !isOpen(cell)).length),
    );
  }

  const grid = useGrid({
    rowCount: rows.length,
    columnCount,
    textAt: (place) => textOf(cellAt(place)),
    onPaste: paste,
    onFill: fill,
    onClear: (places) => type(openCellsAt(places).map((cell) => ({ ...cell, text: '' }))),
    onUndo: history.undo,
    onRedo: history.redo,
    onEscape: history.cancelRun,
    actionOfLetter(letter) {
      const edit = letters?.[letter];
      return edit && ((places) => type(edit(openCellsAt(places))));
    },
  });

  const isUnsaved = Object.keys(edits).length > 0;
  useUnloadWarning(isUnsaved);
  usePreventRemove(isUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return {
    ...grid,
    rows,
    edits,
    notice,
    textOf,
    isOpen,
    active: cellAt(grid.selection.active),
    undo: history.canUndo ? history.undo : undefined,
    /** A key in one cell. Those typed before it is left are undone together. */
    onKey: useCallback((edit: Edit<Cell>) => change((earlier) => withEdits(earlier, [edit]), edit.key), [change]),
    onLeave: history.endRun,
    editSelected: (edit: (cells: Edit<Cell>[]) => Edit<Cell>[]) =>
      type(edit(openCellsAt(placesIn(grid.selection).flat()))),
    /** Whatever was typed while they were being saved stays. */
    forget(saved: Edit<Cell>[]) {
      const done = new Set(saved);
      setNotice(undefined);
      history.restart((now) => Object.fromEntries(Object.entries(now).filter(([, edit]) => !done.has(edit))));
    },
  };
}
export type TextSheet<Cell extends TextCell> = ReturnType<typeof useTextGrid<Cell>>;
