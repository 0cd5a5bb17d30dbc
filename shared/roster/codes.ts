import type { ClockTime } from '@/shared/company-time';
import { AS_USUAL, type Assignment, REST_DAY } from './assignments';

interface Named {
  id: string;
  name: string;
}

interface NamedShift extends Named {
  start: ClockTime;
  end: ClockTime;
}

const REST = /^(off|rd|r\/d|rest|rest-?day|day-?off|do|d\/o|pahinga)$/;
/** The roster doesn't hold these. Requests and the holiday calendar do. */
const NOT_ROSTERED = /^(vl|sl|el|ml|pl|sil|loa|lwop|(on|sick|vacation)?leave|holiday)$/;
const ON_A_REST_DAY = /\((rd|rdot|restday)\)$/;
const WRITTEN_TIME = /^(\d\d?):?(\d\d)?(?::00)?(am?|pm?|nn|mn|h|hrs)?$/;
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const PARTS_OF_THE_DAY: [words: RegExp, startsThen: (start: ClockTime) => boolean][] = [
  [/^(am|morning|day|ds|umaga)$/, (start) => start >= '04:00' && start < '12:00'],
  [/^(pm|afternoon|hapon)$/, (start) => start >= '12:00' && start < '18:00'],
  [/^(gy|graveyard|night|ns|noc|gabi)$/, (start) => start >= '18:00' || start < '04:00'],
];

/** `8 – 5`, `8-5` and `8 to 5` are one code. */
export const keyOfCode = (code: string) =>
  code
    .toLowerCase()
    .replace(/[‐-―−~]|\bto\b/g, '-')
    .replace(/[\s.]/g, '');

const withoutTheWordShift = (key: string) => key.replace(/^shift|shift$/, '') || key;

/** Each time of day that one end of a range can mean. */
function timesMeantBy(written: string, isOn24HourClock: boolean): ClockTime[] {
  const [, digits, minutes = '00', half = ''] = WRITTEN_TIME.exec(written) ?? [];
  const hour = Number(digits);
  if (!digits || hour > 24) return [];
  const at = (ofDay: number) => `${String(ofDay).padStart(2, '0')}:${minutes}`;
  const beforeNoon = at(hour % 12);
  const afterNoon = at((hour % 12) + 12);
  if (/^(a|mn)/.test(half)) return [beforeNoon];
  if (/^(p|nn)/.test(half)) return [afterNoon];
  return isOn24HourClock ? [at(hour % 24)] : [beforeNoon, afterNoon];
}

/** Excel takes `8-5` for a date, and shows `5-Aug` or `8-May`. Either number may then be the start. */
function rangesMeantBy(key: string): string[][] {
  const parts = key.replace(/^(\w+[-/]\w+)[-/]20\d\d$/, '$1').split(/[-/]/);
  if (parts.length !== 2) return [];
  const numbers = parts.map((part) => String(MONTHS.indexOf(part) + 1 || part));
  return parts.some((part) => MONTHS.includes(part)) ? [numbers, [numbers[1]!, numbers[0]!]] : [parts];
}

function hasHours({ start, end }: NamedShift, range: string[]) {
  const hours = range.map((time) => Number(WRITTEN_TIME.exec(time)?.[1]));
  const isOn24HourClock = hours.some((hour) => hour === 0 || hour > 12);
  const [starts, ends] = range.map((time) => timesMeantBy(time, isOn24HourClock));
  return starts!.includes(start) && ends!.includes(end);
}

/** The surest way that fits any shift decides, and a code that fits two means neither. */
function shiftMeantBy(key: string, shifts: NamedShift[]) {
  const word = withoutTheWordShift(key);
  const startsThen = PARTS_OF_THE_DAY.find(([words]) => words.test(word))?.[1];
  const ways: ((shift: NamedShift) => unknown)[] = [
    ({ name }) => keyOfCode(name) === key,
    ({ name }) => withoutTheWordShift(keyOfCode(name)) === word,
    (shift) => rangesMeantBy(key).some((range) => hasHours(shift, range)),
    ({ start }) => startsThen?.(start),
  ];
  const fitting = ways.map((fits) => shifts.filter(fits)).find(({ length }) => length);
  return fitting?.length === 1 ? fitting[0] : undefined;
}

/**
 * Gives the reader of what managers write in a cell: a shift's name, `8-5`, `AM`, `OFF`, `Night (RD)` or `8-5 @ Pasig`.
 * It gives an empty assignment for leave or a holiday, and undefined for what it doesn't know.
 */
export function codeReader(shifts: NamedShift[], offices: Named[]) {
  const officeCalled = (key: string) => offices.find(({ name }) => keyOfCode(name) === key);

  function readHours(key: string): Assignment | undefined {
    const shift = shiftMeantBy(key, shifts);
    if (shift) return { ...AS_USUAL, shiftId: shift.id };
    if (REST.test(key)) return REST_DAY;
    if (!key || NOT_ROSTERED.test(key)) return AS_USUAL;
    const calledIn = shiftMeantBy(key.replace(ON_A_REST_DAY, ''), shifts);
    return calledIn && { ...REST_DAY, shiftId: calledIn.id };
  }

  function readAtOffice(key: string) {
    const at = key.indexOf('@');
    const office = officeCalled(key.slice(at + 1));
    const hours = readHours(key.slice(0, Math.max(0, at)));
    return office && hours && { ...hours, officeId: office.id };
  }

  return (code: string) => readHours(keyOfCode(code)) ?? readAtOffice(keyOfCode(code));
}

/** What `codeReader` reads back as the same day. */
export function writeCode(day: { shiftName: string | null; restDay: boolean; officeName: string | null }) {
  if (!day.shiftName) return day.restDay ? 'RD' : '';
  return `${day.shiftName}${day.restDay ? ' (RD)' : ''}${day.officeName ? ` @ ${day.officeName}` : ''}`;
}
