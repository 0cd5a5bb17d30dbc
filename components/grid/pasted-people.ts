import { boundsOf, type Selection } from './selection';

interface Person {
  name: string;
  employeeNo: string;
}

interface Reading {
  /** Whether a text could be one of the grid's cells. A blank one can. */
  isValue: (text: string) => boolean;
  /** The most values that a line has room for. */
  room: number;
}

/** A row's number, an employee number and a name. */
const MOST_LABELS = 3;
/** A shorter employee number could as well be a count of days. */
const TELLING_NUMBER_LENGTH = 3;

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\d]+/gu) ?? [];

function matcherFor(people: Person[], { isValue }: Reading) {
  const names = people.map(({ name }) => wordsOf(name));
  const isWords = (text = '') => !/\d/.test(text) && !isValue(text);

  function onlyRow(fits: (row: number) => boolean) {
    const rows = [...people.keys()].filter(fits);
    return rows.length === 1 ? rows[0] : undefined;
  }

  function rowNamed(text: string) {
    const written = wordsOf(text);
    return onlyRow((row) => names[row]!.every((word) => written.includes(word)));
  }

  /** A first column that only counts the lines is told by the names beside it. */
  function rowNumbered([number = '', name]: string[]) {
    const row = onlyRow((each) => people[each]!.employeeNo.toLowerCase() === number.toLowerCase());
    if (row === undefined || name === undefined) return undefined;
    const written = wordsOf(name);
    const shared = written.filter((word) => names[row]!.includes(word));
    return !isWords(name) || shared.length >= Math.min(2, written.length) ? row : undefined;
  }

  const nameColumnOf = (line: string[]) => line.slice(0, MOST_LABELS).findIndex((text) => rowNamed(text) !== undefined);
  const rowOf = (line: string[]) => rowNamed(line[nameColumnOf(line)] ?? '') ?? rowNumbered(line);
  return { isWords, rowNumbered, nameColumnOf, rowOf };
}

function saysWhose(lines: string[][], matcher: ReturnType<typeof matcherFor>, { isValue, room }: Reading) {
  if (lines.every((line) => line.length < 2)) return false;
  const firsts = lines.map((line) => line[0]!);
  const numbered = lines.filter((line) => matcher.rowNumbered(line) !== undefined);
  return (
    lines.some((line) => matcher.nameColumnOf(line) >= 0) ||
    numbered.some((line) => line.length > room || !isValue(line[0]!)) ||
    firsts.every(matcher.isWords) ||
    (new Set(numbered.map((line) => line[0])).size === lines.length &&
      firsts.every((number) => number.length >= TELLING_NUMBER_LENGTH))
  );
}

/**
 * Whose each pasted line is. Lines that begin with a name or an employee number go to those people, in any order.
 * Values alone fill down from the selection, and a single line of them fills each of its rows.
 */
export function pastedLines(block: string[][], people: Person[], selection: Selection, reading: Reading) {
  const matcher = matcherFor(people, reading);
  const isHeading = (line: string[]) =>
    matcher.rowOf(line) === undefined &&
    line.filter(Boolean).length > 1 &&
    line.every((text) => !text || !reading.isValue(text));
  const firstLine = Math.max(
    0,
    block.findIndex((line) => !isHeading(line)),
  );
  const hasHeadings = firstLine > 0;
  const body = block.slice(firstLine);
  const filled = body.filter((line) => line.some(Boolean));

  if (!saysWhose(filled, matcher, reading)) {
    const { top, bottom } = boundsOf(selection);
    const lines = body.length === 1 ? Array.from({ length: bottom - top + 1 }, () => body[0]!) : body;
    const fitting = people.length - top;
    return {
      hasHeadings,
      lines: lines.slice(0, fitting).map((values, index) => ({ row: top + index, values })),
      leftOut: lines.slice(fitting).filter((line) => line.some(Boolean)),
    };
  }

  const known = filled.filter((line) => matcher.rowOf(line) !== undefined);
  let labels = 1 + Math.max(0, ...known.map(matcher.nameColumnOf));
  while (labels < MOST_LABELS && known.every((line) => matcher.isWords(line[labels]))) labels++;
  return {
    hasHeadings,
    lines: known.map((line) => ({ row: matcher.rowOf(line)!, values: line.slice(labels) })),
    leftOut: filled.filter((line) => !known.includes(line)),
  };
}
