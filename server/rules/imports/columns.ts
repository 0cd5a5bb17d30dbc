import { COLUMN_TOPIC, MOST_LAYOUT_KEYS } from '@/shared/api/import-mends';
import type { Reading, Remembered } from './asking';
import { isFilled, textOf } from './cells';
import type { Fields } from './fields';
import type { Table, TableColumn } from './table';

/** A mended file may gain or lose a few columns, and still be the same list. */
const SAME_LAYOUT_FROM = 0.6;
const LINES_TO_JUDGE_BY = 20;
const SURNAME_FIRST = /^[\p{L} .'’-]{2,40}, ?[\p{L} .'’-]{2,60}$/u;

type Headed = { columns: Pick<TableColumn, 'header' | 'key'>[] };

export const layoutKeysOf = ({ columns }: Headed) =>
  [...new Set(columns.filter(({ header }) => header.length).map(({ key }) => key.slice(0, 3)))]
    .sort()
    .slice(0, MOST_LAYOUT_KEYS);

export function isSameLayout(a: string[], b: string[]) {
  const shared = a.filter((key) => b.includes(key)).length;
  return shared >= SAME_LAYOUT_FROM * Math.max(a.length, b.length);
}

/** Each column's field by its header. Names often have none, and then show by being written surname first. */
export function guessFields({ columns, lines }: Table, fields: Fields) {
  const guesses = columns.map(({ guess }) => guess);
  const nameField = Object.keys(fields).find((name) => fields[name]!.namesPerson === 'wholly');
  if (!nameField || guesses.some((name) => name && fields[name]!.namesPerson)) return guesses;
  const first = lines.slice(0, LINES_TO_JUDGE_BY);
  const unheaded = columns.findIndex(({ header }, index) => {
    const filled = first.map(({ cells }) => cells[index]).filter(isFilled);
    return !header.length && filled.filter((cell) => SURNAME_FIRST.test(textOf(cell))).length * 2 > filled.length;
  });
  return guesses.map((guess, index) => (index === unheaded ? nameField : guess));
}

export function rememberedColumns(table: Headed, remembered: Remembered[]) {
  const layout = layoutKeysOf(table);
  return remembered
    .filter(({ topic, headers }) => topic === COLUMN_TOPIC && isSameLayout(headers, layout))
    .map(({ key, value }) => ({ index: table.columns.findIndex((column) => column.key === key), field: value }))
    .filter(({ index }) => index >= 0);
}

/** HR's matches of a table's columns: the remembered ones, and then those that came with the request. */
export function chosenColumns(table: Table, fields: Fields, { choices, remembered = [] }: Reading) {
  const earlier = rememberedColumns(table, remembered);
  const all = [...earlier, ...choices.columns];
  const chosen = new Map(all.map(({ index, field }) => [index, field && Object.hasOwn(fields, field) ? field : null]));

  function fieldAt(guess: string | null, index: number) {
    const name = chosen.has(index) ? chosen.get(index) : guess;
    // HR's latest choice takes a field from whichever column had it.
    const home = all.findLast((choice) => chosen.get(choice.index) === name)?.index ?? index;
    return name && (home === index || fields[name]!.summed) ? name : null;
  }

  return {
    over: (guesses: (string | null)[]) => guesses.map(fieldAt),
    isChosen: (index: number) => chosen.has(index),
    isRemembered: (index: number) => earlier.some((choice) => choice.index === index),
  };
}
