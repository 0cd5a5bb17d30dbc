import { Unreadable } from '@/server/rules/imports/cells';
import type { Findings } from '@/server/rules/imports/findings';
import { HEADER_WITHIN_ROWS } from '@/server/rules/imports/headers';
import { keyOfState } from '@/server/rules/terminals/taps';
import type { DateOrder } from '@/shared/api/imports';
import { withoutLeadingZeros } from '@/shared/api/terminal-numbers';
import { DAY_MS } from '@/shared/calendar';
import { instantAt } from '@/shared/company-time';
import { headingCount, headingOf, isPersonField } from './headings';
import { remembering } from './remembering';
import type { Tap } from './taps';

/** User, date and time, with a space between their parts, and whatever else the time's cell holds. */
const WHO_AND_WHEN =
  /^(\w{1,20}) (?!\d\d?:)(\S+|\S+ \S+ \d{2,4})[ T]([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?(?: ?([AP])M)?(?: (.+))?$/i;
const END_OF_TIME = /:\d\d|\d{5}\.\d{4}|^[AP]M$/i;
/** After the time come the terminal, the state, the method and up to two more numbers. */
const STATE_INDEX = 1;
const MOST_CODES = 5;
const LONGEST_LINE = 200;
const CORRUPT = 'This line is not a terminal number followed by a real date and time.';

/** Excel can save a date and time as `46174.3321`, and a whole number as `101.0`. */
const withoutFractions = (line: string) =>
  line
    .replace(
      /(?<=^\S+ \d{5})\.\d{4,}/,
      (fraction) => ` ${new Date(Math.min(Number(fraction) * DAY_MS + 500, DAY_MS - 1)).toISOString().slice(11, 19)}`,
    )
    .replace(/\.0+(?= |$)/g, '');

const cellsOf = (line: string) => line.split(/[\t,;|]/).map((cell) => cell.replace(/[\s"\0]+/g, ' ').trim());

/** The user, date and time can be spread over cells in any way. After them, an empty cell keeps its place. */
function parseLine(line: string) {
  if (line.length > LONGEST_LINE) return undefined;
  const tidy = line.includes('.') ? withoutFractions : (text: string) => text;
  const cells = cellsOf(line);
  const afterTime = cells.findLastIndex((cell) => END_OF_TIME.test(cell)) + 1;
  const match = WHO_AND_WHEN.exec(tidy(cells.slice(0, afterTime).filter(Boolean).join(' ')));
  if (!match) return undefined;
  const [, user = '', date = '', hours, minutes, seconds = 0, half, besideTime] = match;
  const rest = cells.slice(afterTime);
  const codes = tidy((besideTime ? [besideTime, ...rest] : rest).join(' ').trimEnd()).split(' ');
  if (codes.filter(Boolean).length > MOST_CODES || codes.some((code) => /\D/.test(code))) return undefined;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return {
    terminalNo: withoutLeadingZeros(user),
    date,
    intoDayMs: ((hour * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000,
    // With more cells than codes, some of the empty ones are padding, and the state's place is not known.
    pressed: codes.length <= MOST_CODES ? keyOfState(codes[STATE_INDEX]) : null,
  };
}

/** Whether a text's first lines are a terminal's own log, which has no headings to say whose each line is. */
export function isAttlog(lines: string[]) {
  const namesPeople = (cells: string[]) => cells.some((cell) => isPersonField(headingOf(cell)?.field));
  const top = lines.slice(0, HEADER_WITHIN_ROWS).map(cellsOf);
  if (top.some((cells) => headingCount(cells) && namesPeople(cells))) return false;
  return lines.filter(parseLine).length * 2 > lines.filter((line) => /\d:\d\d/.test(line)).length;
}

/** Reads a ZKTeco `attlog.dat`, also after a spreadsheet has saved it again. It pauses by yielding nothing. */
export function* readAttlog(
  lines: string[],
  order: DateOrder | undefined,
  findings: Findings,
): Generator<Tap | undefined> {
  const written = new Set<string>();
  for (const line of lines) yield void written.add(parseLine(line)?.date ?? '');
  const readDate = findings.settleDates('at', 'Date and time', [...written], order);
  const midnights = new Map(
    [...written]
      .map((text) => [text, readDate(text)] as const)
      .map(([text, date]) => [text, typeof date === 'string' ? +instantAt(date) : date]),
  );

  const personOf = remembering(String, (terminalNo: string) => ({ terminalNo }));
  let readable = false;
  for (const [index, line] of lines.entries()) {
    if (!/[\p{L}\d]/u.test(line)) continue;
    const row = index + 1;
    const parts = parseLine(line);
    const midnight = parts && midnights.get(parts.date);
    if (!parts || midnight instanceof Unreadable) {
      yield void findings.leaveOut(CORRUPT, {
        row,
        value: line
          .slice(0, LONGEST_LINE)
          .replace(/[\s\p{Cc}]+/gu, ' ')
          .trim(),
      });
      continue;
    }
    readable = true;
    yield midnight === undefined
      ? undefined
      : { person: personOf(parts.terminalNo), at: midnight + parts.intoDayMs, pressed: parts.pressed };
  }
  if (!readable)
    findings.refuse('No line of this file is a punch. Choose the attlog.dat that the terminal writes to a USB drive.');
}
