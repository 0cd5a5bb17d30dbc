import { batchesOf } from '@/shared/collections';
import { readTypedDay, timesIn } from '@/shared/typed-day';

const HALF_DAY_MIN = 12 * 60;
const MORNING_MIN = { least: 2 * 60, most: 6 * 60 };
const LONGEST_LUNCH_MIN = 2 * 60;

const countOfTimes = (text: string) => timesIn(text)?.length ?? 0;

/** A whole day, or one of its times in a column of its own. */
export const isDayOrTime = (text: string) => readTypedDay(text).kind !== 'slip' || countOfTimes(text) > 0;

/** Whether four times read as one day around its lunch, and not as two days. */
function isAroundLunch(four: string[]) {
  const [timeIn, lunchOut, lunchIn] = four.map((text) => timesIn(text)![0]?.minutes ?? 0) as [number, number, number];
  const between = (from: number, to: number) => (to - from + 2 * HALF_DAY_MIN) % HALF_DAY_MIN;
  const morning = between(timeIn, lunchOut);
  return morning >= MORNING_MIN.least && morning <= MORNING_MIN.most && between(lunchOut, lunchIn) <= LONGEST_LUNCH_MIN;
}

function columnsPerDay(lines: string[][]) {
  const counts = lines.flat().map(countOfTimes);
  const lone = counts.filter((count) => count === 1).length;
  if (lone <= counts.filter((count) => count > 1).length || lines.every((line) => line.length < 2)) return 1;
  // Hours worked, a column a day, are mostly equal to their neighbours. They are no times, and stay as slips.
  const pairs = lines
    .flatMap((line) => batchesOf(line, 2))
    .filter((pair) => pair.length === 2 && pair.every(countOfTimes));
  if (pairs.filter(([first, second]) => first === second && /^[\d.]+$/.test(first!)).length * 3 > pairs.length)
    return 1;
  const fours = lines
    .flatMap((line) => batchesOf(line, 4))
    .filter((four) => four.length === 4 && four.every(countOfTimes));
  return fours.filter(isAroundLunch).length * 2 > fours.length ? 4 : 2;
}

function joinDay(cells: string[]) {
  const words = cells.filter((text) => !countOfTimes(text) && readTypedDay(text).kind !== 'blank');
  const times = cells.map((text) => (countOfTimes(text) ? text : '?'));
  // Someone who didn't clock their lunch has only the first and the last of four.
  const kept = times.length === 4 && times[1] === '?' && times[2] === '?' ? [times[0]!, times[3]!] : times;
  const stays = batchesOf(kept, 2)
    .map(([timeIn, timeOut = '?']) => `${timeIn}-${timeOut}`)
    .filter((stay) => stay !== '?-?');
  return [...stays, ...new Set(words)].join(' ');
}

const shortened = (text: string) =>
  text
    .replace(/(\d:\d\d):\d\d/g, '$1')
    .replace(/(\d) ?([ap])\.?m\b\.?/gi, (_, digit: string, half: string) => digit + half.toLowerCase());

/** Pasted lines as a cell a day, whether a day took one column, an in and an out, or four around lunch. */
export function joinDayColumns(lines: string[][]) {
  const width = columnsPerDay(lines);
  return lines.map((line) => (width === 1 ? line : batchesOf(line, width).map(joinDay)).map(shortened));
}
