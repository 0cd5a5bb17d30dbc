import { type Cell, textOf, Unreadable } from '@/server/rules/imports/cells';
import type { PunchType } from '@/shared/api/punches';
import type { Weekday } from '@/shared/calendar';
import { HEADER_WITHIN_ROWS } from '@/server/rules/imports/headers';
import { columnLetter } from '@/shared/cell-names';
import { Captions, isFootOrHead, type Titles } from './captions';
import { type Half, halfOf, headingOf, isOfHoursOrShift, isPersonField, keyOfWord, type PersonField } from './headings';
import { holdsNames, saysWhose } from './likely-names';
import { dateIn, datesOfTitle, weekdayIn, type WrittenDate } from './written-dates';
import { type Found, timesOf, type WrittenDay } from './written-days';
import { personOf } from './written-people';
import { showsTime, timesIn } from './written-times';

type Row = readonly Cell[];

interface DayColumns {
  date: WrittenDate;
  weekday?: Weekday;
  columns: { index: number; pressed: PunchType | null; half?: Half }[];
}

const FEWEST_DAYS = 3;
/** A long weekend may have no columns. */
const LONGEST_STEP = 4;
const SAMPLE_ROWS = 30;
/** `8-5`, alone or before a second stay or a remark. */
const STARTS_WITH_STAY = /^[\d.]{1,5}[ap]? ?(?:[-–]|to) ?[\d.]{1,5}(?:[ap]|nn|mn|ot)?(?:$|[ ,;(/])/i;
const MARK_OF_PRESENCE = /^(p|present|[/✓✔√])$/i;
const ONLY_MARKED =
  'Days that are only marked as present have no times. Enter those with P under Attendance → Timesheet.';

function areConsecutive(days: number[]) {
  const steps = days.slice(1).map((day, index) => (day <= LONGEST_STEP && days[index]! > 25 ? 1 : day - days[index]!));
  return steps.includes(1) && steps.every((step) => step > 0 && step <= LONGEST_STEP);
}

/** The dates of a row that heads days across the page, with their columns. */
function datesAcross(cells: Row, below: Row) {
  if (cells.some(showsTime)) return undefined;
  const dates = cells.flatMap((cell, index) => {
    const date = dateIn(cell);
    return date ? { date, index } : [];
  });
  const hasPairs =
    below.filter(keyOfWord).length >= 2 * dates.length && !below.some((cell) => headingOf(cell)?.field === 'date');
  if (dates.length < (hasPairs || cells.some((cell) => isPersonField(headingOf(cell)?.field)) ? 2 : FEWEST_DAYS))
    return undefined;
  const filledCount = cells.slice(dates[0]!.index, dates.at(-1)!.index + 1).filter((cell) => cell !== null).length;
  // A week's total may stand among the days.
  if (
    filledCount - dates.length > dates.length / 5 ||
    dates.some(({ date }) => (date.kind === 'day') !== (dates[0]!.date.kind === 'day'))
  )
    return undefined;
  const texts = dates.map(({ date }) => date.text);
  const isRun =
    dates[0]!.date.kind === 'day' ? areConsecutive(texts.map(Number)) : new Set(texts).size === texts.length;
  return isRun ? dates : undefined;
}

/** A week's sheet may head its days only Mon, Tue and so on, and leave the dates to its title. */
function weekdaysAcross(rows: readonly Row[], cells: Row) {
  const days = cells.flatMap((cell, index) => {
    const text = /^[a-z]{2,9}\.?$/i.test(textOf(cell)) && weekdayIn(cell);
    return text ? { date: { kind: 'weekday', text } satisfies WrittenDate, index } : [];
  });
  const isDated = () => rows.slice(0, HEADER_WITHIN_ROWS).some((row) => datesAcross(row, []));
  return days.length < FEWEST_DAYS || isDated() ? undefined : days;
}

/** The rows under the dates that hold only words: weekdays, AM and PM, In and Out. */
function subheadingsUnder(rows: readonly Row[], index: number) {
  const next = rows.slice(index + 1, index + 4);
  const end = next.findIndex((cells) => cells.some((cell) => /\d\d|^\d/.test(textOf(cell))));
  return end < 0 ? next : next.slice(0, end);
}

/** The days and the columns about people, if this row heads a grid. */
export function gridAt(rows: readonly Row[], index: number) {
  const cells = rows[index]!;
  const under = subheadingsUnder(rows, index);
  const keys = under.find((row) => row.filter(keyOfWord).length > 1);
  const dates = datesAcross(cells, keys ?? []) ?? weekdaysAcross(rows, cells);
  if (!dates) return undefined;
  const near = [rows[index - 1] ?? [], cells, ...under];
  const width = Math.min(...dates.slice(1).map((date, position) => date.index - dates[position]!.index));
  const days = dates.map(({ date, index: start }): DayColumns => {
    let half: Half | undefined;
    const columns = Array.from({ length: width }, (_, offset) => {
      half = under.map((row) => halfOf(row[start + offset])).find(Boolean) ?? half;
      return { index: start + offset, pressed: keyOfWord(keys?.[start + offset]), half };
    });
    const weekday = near
      .map((row) => (textOf(row[start]).includes(':') ? undefined : weekdayIn(row[start])))
      .find(Boolean);
    return { date, weekday, columns: keys ? columns.filter(({ pressed }) => pressed) : columns };
  });

  const firstDay = dates[0]!.index;
  const headed = near.flatMap((row) =>
    row.slice(0, firstDay).flatMap((cell, column) => {
      const { field, isLoose } = headingOf(cell) ?? {};
      // “Name:” is a caption, and “No.” beside a name counts the rows.
      const isCaption = textOf(cell).includes(':');
      return isPersonField(field) && !isCaption
        ? { field, column, isCount: isLoose && !/id|code/i.test(textOf(cell)) }
        : [];
    }),
  );
  const kept = headed.some(({ isCount }) => !isCount) ? headed.filter(({ isCount }) => !isCount) : headed;
  const people = new Map<PersonField, number>(kept.reverse().map(({ field, column }) => [field, column]));
  if (!people.size || kept.every(({ isCount }) => isCount)) {
    const records = rows.slice(index + 1, index + SAMPLE_ROWS).filter((row) => row.slice(firstDay).some(holdsTimes));
    const names = cells.slice(0, firstDay).findIndex((header, column) =>
      holdsNames(
        textOf(header),
        records.flatMap((row) => row[column] ?? []),
      ),
    );
    if (names >= 0 && !saysWhose(rows, index + 1)) {
      people.clear();
      people.set('name', names);
    }
  }
  return { days, firstDay, people };
}

/** A number alone is hours worked or a shift's code here, and never a time. */
const holdsTimes = (cell: Cell | undefined) =>
  cell instanceof Date ||
  showsTime(cell) ||
  (typeof cell === 'string' && STARTS_WITH_STAY.test(cell) && !datesOfTitle(cell)?.period);

/** A title's date and time is not a day's. */
function isTimed(cell: Cell) {
  if (!holdsTimes(cell)) return false;
  const stamp = timesIn(cell);
  return stamp instanceof Unreadable || !stamp.date;
}

const placeOf = (cells: Row, index: number, column: number) => ({
  row: index + 1,
  column: `Column ${columnLetter(column)}`,
  cell: cells[column],
});

/** Reads a grid with a column or two for each day, and one or more rows for each person. It pauses by yielding. */
export function* readDaysAcross(rows: readonly Row[], titles: Titles) {
  const found: Found = { days: [], faults: [] };
  const captions = new Captions(titles);
  let grid: ReturnType<typeof gridAt>;
  let block: { person: WrittenDay['person']; written: string; days: Map<DayColumns, WrittenDay> } | undefined;

  for (const [index, cells] of rows.entries()) {
    yield;
    const heading = gridAt(rows, index);
    if (heading) {
      grid = heading;
      block = undefined;
      continue;
    }
    const lead = cells.slice(0, grid?.firstDay);
    const labels = lead.filter((_, column) => ![...(grid?.people.values() ?? [])].includes(column));
    const keyCell = lead.find((cell) => textOf(cell).length > 1 && keyOfWord(cell));
    const isRecord = cells.slice(grid?.firstDay).some(isTimed) && (keyCell || !lead.some(isFootOrHead));
    if (!grid || !isRecord) captions.read(cells, rows[index - 1]);
    if (!grid || (!isRecord && !grid.people.size)) continue;

    const own = [...grid.people].map(([field, column]) => [field, cells[column] === keyCell ? null : cells[column]]);
    const person = grid.people.size ? personOf(Object.fromEntries(own)) : captions.takePerson();
    const written = JSON.stringify(person);
    if (!block || ((person || !grid.people.size) && written !== block.written))
      block = { person, written, days: new Map() };
    const mark = grid.days
      .flatMap(({ columns }) => columns)
      .find((each) => MARK_OF_PRESENCE.test(textOf(cells[each.index])));
    // A row headed Status only sums up the times beside it.
    if (person && mark && !labels.some((cell) => headingOf(cell)?.field === 'key'))
      found.faults.push({ ...placeOf(cells, index, mark.index), message: ONLY_MARKED });
    const isDatedByExcel =
      person && cells.slice(grid.firstDay).some((cell) => cell instanceof Date) && !lead.some(isFootOrHead);
    if (!(isRecord || isDatedByExcel) || (!keyCell && labels.some(isOfHoursOrShift))) continue;

    for (const day of grid.days)
      for (const { index: column, pressed, half } of day.columns) {
        const cell = cells[column];
        const key = pressed ?? keyOfWord(keyCell);
        const stamp = key || holdsTimes(cell) ? timesIn(cell) : undefined;
        const place = placeOf(cells, index, column);
        if (stamp instanceof Unreadable) found.faults.push({ ...place, message: stamp.message });
        else if (stamp?.date && !showsTime(cell))
          found.faults.push({ ...place, message: 'Excel has made a date of these times. Write them as 8:00-17:00.' });
        else if (stamp?.clocks.length) {
          if (!block.days.has(day)) {
            const { date, weekday } = day;
            block.days.set(day, {
              row: index + 1,
              person: block.person,
              date,
              weekday,
              period: captions.period,
              times: [],
            });
            found.days.push(block.days.get(day)!);
          }
          block.days.get(day)!.times.push(...timesOf(stamp, key, half ?? halfOf(keyCell)));
        }
      }
  }
  // A grid of hours worked, such as 8:00, has one for each day.
  const isOfPunches = found.days.some(({ times }) => times.length > 1 || times[0]!.pressed);
  if (isOfPunches) return found;
  return found.faults.some(({ message }) => message === ONLY_MARKED) ? { ...found, days: [] } : undefined;
}
