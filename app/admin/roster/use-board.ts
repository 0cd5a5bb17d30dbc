import { getStringAsync } from 'expo-clipboard';
import { useMemo, useState } from 'react';
import { copyToClipboard } from '@/components/copy-button';
import { readBlock, writeBlock } from '@/components/grid/clipboard';
import { pastedLines } from '@/components/grid/pasted-people';
import {
  boundsOf,
  isRange,
  isSamePlace,
  isSelected,
  type Place,
  placesIn,
  type Selection,
} from '@/components/grid/selection';
import { useGrid } from '@/components/grid/use-grid';
import { showDone, showError } from '@/lib/notices';
import type { BoardPerson } from '@/shared/api/roster-board';
import type { CalendarDate } from '@/shared/calendar';
import { countOf } from '@/shared/format';
import { AS_USUAL, byDay, isSameAssignment, isUsual, keyOfDay } from '@/shared/roster/assignments';
import { codeReader } from '@/shared/roster/codes';
import {
  asEdited,
  assignmentLike,
  type BoardCell,
  type CellChange,
  type Choices,
  codeOf,
  editOf,
  isAllowed,
} from './board-days';
import { type Brush, brushesOf } from './brushes';
import { describeLeftOut, editDraft, redoStep, undoStep, useDraft } from './draft-store';

const refuse = (message: string) => showError(new Error(message));

export function changeCells(changes: CellChange[]) {
  const real = changes.filter(({ after, ...cell }) => !isSameAssignment(editOf({ ...cell, after }).before, after));
  const allowed = real.filter(isAllowed);
  editDraft(allowed.map(editOf));
  if (allowed.length < real.length) refuse(describeLeftOut({ leftAlone: real.length - allowed.length }));
}

function useEditedRows(saved: BoardPerson[], choices: Choices) {
  const unsaved = useDraft((state) => state.unsaved);
  return useMemo(() => {
    const edits = byDay(unsaved);
    return saved.map((person) => ({
      ...person,
      days: person.days.map((day) => {
        const edit = edits.get(keyOfDay({ employeeId: person.id, date: day.date }));
        return edit ? asEdited(day, edit.after, choices) : day;
      }),
    }));
  }, [saved, unsaved, choices]);
}

/** What presses, drags, keys and the clipboard do to a week of people. */
export function useBoard(saved: BoardPerson[], dates: CalendarDate[], choices: Choices) {
  const rows = useEditedRows(saved, choices);
  const brushes = brushesOf(choices);
  const [brush, setBrush] = useState<Brush>();
  const [drag, setDrag] = useState<Selection>();
  const [swapping, setSwapping] = useState<BoardCell>();
  const [opened, setOpened] = useState<BoardCell>();

  function cellAt({ row, column }: Place): BoardCell | undefined {
    const person = rows[row];
    const day = person?.days.find(({ date }) => date === dates[column]);
    return person && day && { person, day };
  }
  const cellsAt = (places: Place[]) => places.flatMap((place) => cellAt(place) ?? []);
  const textAt = (place: Place) => cellsAt([place]).map(({ day }) => codeOf(day))[0] ?? '';

  const paint = (chosen: Brush, cells: BoardCell[]) =>
    changeCells(cells.map((cell) => ({ ...cell, after: chosen.paint(cell.day) })));

  /** Half a swap would leave a shift with nobody. */
  function swap(one: BoardCell | undefined, other: BoardCell | undefined) {
    setSwapping(undefined);
    if (!one || !other || codeOf(one.day) === codeOf(other.day)) return;
    const changes = [
      { ...one, after: assignmentLike(other.day, one.day) },
      { ...other, after: assignmentLike(one.day, other.day) },
    ];
    if (changes.every(isAllowed)) changeCells(changes);
    else refuse('One of these days is another office’s to set, so nothing was swapped.');
  }

  function paste(block: string[][], into: Selection) {
    const readCode = codeReader(choices.shifts, choices.offices);
    const { left, right } = boundsOf(into);
    const [first = '', ...others] = block.flat();
    const widened = others.length ? block : [Array<string>(right - left + 1).fill(first)];
    const isValue = (text: string) => !others.length || readCode(text) !== undefined;
    const { lines, leftOut } = pastedLines(widened, rows, into, { isValue, room: dates.length - left });
    const pasted = lines.flatMap(({ row, values }) =>
      values.flatMap((text, offset) =>
        cellsAt([{ row, column: left + offset }]).map((cell) => ({ ...cell, text, after: readCode(text) })),
      ),
    );
    // A word for leave or a holiday changes nothing, and an empty cell makes its day as usual.
    changeCells(
      pasted.flatMap(({ after, text, ...cell }) => (!after || (text && isUsual(after)) ? [] : { ...cell, after })),
    );
    const unknown = pasted.filter(({ after }) => !after);
    if (unknown[0])
      refuse(
        `Left out ${countOf(unknown.length, 'day')}, since “${unknown[0].text.slice(0, 30)}” fits no one shift. Import the sheet to say what it means.`,
      );
    else if (leftOut.length) refuse(`Left out ${countOf(leftOut.length, 'pasted line')} for nobody on this page.`);
  }

  const { selection, cursor, setFrame } = useGrid({
    rowCount: rows.length,
    columnCount: dates.length,
    textAt,
    onPaste: paste,
    onFill: (fills) =>
      changeCells(
        fills.flatMap(({ from, to }) => {
          const source = cellAt(from);
          const target = cellAt(to);
          return source && target ? { ...target, after: assignmentLike(source.day, target.day) } : [];
        }),
      ),
    onClear: (places) => changeCells(cellsAt(places).map((cell) => ({ ...cell, after: AS_USUAL }))),
    onUndo: undoStep,
    onRedo: redoStep,
    onEscape: () => pickUp(undefined),
    actionOfLetter,
  });

  /** After one day it moves on, so that a week is typed as `11122rr`. */
  function actionOfLetter(letter: string): ((places: Place[]) => void) | undefined {
    if (letter === 's') return () => setSwapping(cellAt(selection.active));
    const typed = brushes.find(({ key }) => key === letter);
    if (!typed) return undefined;
    return (places) => {
      paint(typed, cellsAt(places));
      const { row, column } = selection.active;
      const next = [
        { row, column: column + 1 },
        { row: row + 1, column: 0 },
      ].find(cellAt);
      if (next && places.length === 1) cursor.goTo(next);
    };
  }

  function pickUp(chosen: Brush | undefined) {
    setSwapping(undefined);
    setBrush(chosen);
  }

  /** With several days selected, a brush paints them and is not picked up. */
  function choose(chosen: Brush | undefined) {
    if (!chosen || !isRange(selection)) return pickUp(chosen);
    paint(chosen, cellsAt(placesIn(selection).flat()));
    cursor.goTo(selection.active);
  }

  function press(place: Place, { onlySelects = false } = {}) {
    if (swapping) swap(swapping, cellAt(place));
    else if (brush) paint(brush, cellsAt(isSelected(selection, place) ? placesIn(selection).flat() : [place]));
    else if (onlySelects) return;
    else setOpened(cellAt(place));
    cursor.goTo(place);
  }

  /** For a press on a name or a date. */
  function pressAll(anchor: Place, corner: Place) {
    if (!brush) return cursor.select(anchor, corner, { takesFocus: true });
    const cells = cellsAt(placesIn({ active: anchor, anchor, corner }).flat());
    const worked = cells.filter(({ day }) => day.hasShift);
    paint(brush, brush.sparesDaysOff && worked.length ? worked : cells);
  }

  function drop(dragged: Selection) {
    const { anchor, corner } = dragged;
    if (isSamePlace(anchor, corner)) return;
    if (brush) paint(brush, cellsAt(placesIn(dragged).flat()));
    else swap(cellAt(anchor), cellAt(corner));
    cursor.goTo(corner);
  }

  function isMarked(place: Place) {
    if (drag)
      return brush ? isSelected(drag, place) : [drag.anchor, drag.corner].some((end) => isSamePlace(end, place));
    if (swapping) return rows[place.row]?.id === swapping.person.id && dates[place.column] === swapping.day.date;
    return isRange(selection) && isSelected(selection, place);
  }

  return {
    ...{ rows, dates, choices, brushes, brush, choose, swapping, setSwapping, opened, setOpened },
    ...{ selection, cursor, setFrame, cellAt, isMarked, press, pressAll, setDrag, drop },
    copySelected: () =>
      copyToClipboard(writeBlock(placesIn(selection).map((line) => line.map(textAt)))).then(
        () => showDone('Copied'),
        showError,
      ),
    pasteIntoSelected: () =>
      getStringAsync().then(
        (text) => (text ? paste(readBlock(text), selection) : refuse('Copy some days first.')),
        showError,
      ),
  };
}

export type Board = ReturnType<typeof useBoard>;
