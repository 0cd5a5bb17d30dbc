import { UNUSED } from '@/shared/api/import-mends';
import { countOf } from '@/shared/format';
import { AS_BLANK, type Asking, labelled, type Reading } from './asking';
import { type Cell, type Filled, isFigure, isFilled, textOf, tidyCell, Unlisted, Unreadable } from './cells';
import { dateColumn } from './dates';
import { type Field, type Fields, missingFields } from './fields';
import type { MendedLine } from './row-mends';

const FORMULA_ERROR = /^#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|error!|#+)$/i;
/** Taken as blank in a column where they can't be a value. */
const NOTHING = /^(na|none|nil|null|wala|0|0\.00|not applicable|cash)$/i;
/** These too, except for a figure, which would then count as zero. */
const NOT_KNOWN_YET =
  /^(pending|processing|applied|ongoing|unknown|new|\?+|x+|(for|to be|no|not yet|still|waiting|awaiting) [\p{L} .#-]{2,30}|not yet)$/iu;
/** No column has these for a value. */
const TO_FOLLOW = /^(tba|tbd|to follow|(on|in|under)[- ]?process(ing)?|not (yet )?available|none yet|wala pa)\.?$/i;

/** A field, with the column that it is read from. */
export interface UsedColumn extends Omit<Field, 'read'> {
  name: string;
  index: number;
  column: string;
  /** A date is undefined while HR has yet to say whether the day or the month comes first. */
  read: (cell: Filled, header: string) => unknown;
}

/** The cell has a problem, or waits for an answer. */
const UNSETTLED = Symbol('unsettled');

/** For a value that HR gives where the file has no column. */
const readAlone = (field: Field) => field.read ?? ((cell: Filled) => dateColumn([cell], 'mdy').read(cell));

/** The values that HR has given for all the rows that lack one. */
function readFills(fields: Fields, { choices, findings }: Reading) {
  const fills = Object.entries(fields).flatMap(([name, field]) => {
    const cell = field.fill && tidyCell(choices.fills[name] ?? null);
    const value = cell ? readAlone(field)(cell, field.label) : undefined;
    if (value instanceof Unreadable) findings.refuse(value.message, { column: field.label, value: textOf(cell) });
    return value === undefined || value instanceof Unreadable ? [] : [[name, value] as const];
  });
  return new Map(fills);
}

/** Gives the function that reads a row's cells. It tells HR of each fault, and then gives nothing for that row. */
export function rowReader(fields: Fields, used: UsedColumn[], reading: Reading, { match }: Asking) {
  const { findings } = reading;
  const fills = readFills(fields, reading);
  const forEveryRow = Object.fromEntries([...fills].filter(([name]) => !fields[name]!.fill!.byImporter));
  const addable = Object.entries(fields).filter(
    ([name, { addable }]) => addable && !used.some((of) => of.name === name),
  );
  const toFollow = new Map<string, string[]>();

  function readCell(cell: Filled, source: Omit<UsedColumn, 'index'>, place: { row: number; cell: string }) {
    const { name, column, kind, read } = source;
    const text = textOf(cell);
    const value = FORMULA_ERROR.test(text)
      ? new Unreadable('Excel shows an error in this cell. Correct it or clear it.')
      : read(cell, column);
    const isNoValue = value instanceof Unreadable || (source.namesPerson === 'by number' && !isFigure(cell));
    if (isNoValue && NOTHING.test(text)) return undefined;
    const isToFollow = TO_FOLLOW.test(text) || (isNoValue && kind !== 'number' && NOT_KNOWN_YET.test(text));
    if (isToFollow && kind !== 'amount') {
      if (!toFollow.has(column)) toFollow.set(column, []);
      return void toFollow.get(column)!.push(text);
    }
    if (value instanceof Unlisted) {
      const meant = match({ topic: name, written: text, row: place.row, column }, () => ({
        message: value.message,
        options: [...labelled(value.labels), AS_BLANK],
      }));
      if (!meant) return UNSETTLED;
      return meant === UNUSED ? undefined : read(meant, column);
    }
    if (!(value instanceof Unreadable)) return kind === 'date' ? (value ?? UNSETTLED) : value;
    findings.refuse(value.message, { ...place, column, value: text });
    return UNSETTLED;
  }

  function readRow({ row, mend }: MendedLine, cells: Cell[]) {
    const values: Record<string, unknown> = {};
    const unsettled = new Set<string>();
    function take(cell: Cell | undefined, source: Omit<UsedColumn, 'index'>, at: string) {
      const value = isFilled(cell) ? readCell(cell, source, { row, cell: at }) : undefined;
      if (value === UNSETTLED) unsettled.add(source.name);
      if (value === UNSETTLED || value === undefined) return;
      const name = source.fieldNamedIn?.(cell!) ?? source.name;
      if (!source.summed || !(name in values)) values[name] = value;
      else values[name] = Array.isArray(value) ? [values[name], value].flat() : Number(values[name]) + Number(value);
    }

    for (const source of used) take(cells[source.index], source, String(source.index));
    for (const [name, field] of mend ? addable : [])
      take(tidyCell(mend!.cells[name] ?? null), { ...field, name, column: field.label, read: readAlone(field) }, name);
    const all = { ...forEveryRow, ...values };
    const lacking = missingFields(fields, (name) => name in all || unsettled.has(name));
    for (const name of lacking) {
      const standsIn = (each: UsedColumn) => fields[name]!.unlessGiven?.flat().includes(each.name);
      const source = used.find((each) => each.name === name) ?? used.find(standsIn);
      findings.refuse('This is required.', { row, column: source?.column, cell: source && String(source.index) });
    }
    return unsettled.size || lacking.length ? undefined : all;
  }

  function noteBlanks() {
    for (const [column, texts] of toFollow)
      findings.leaveOut(`Taken as blank, since it is not known yet (${countOf(texts.length, 'cell')}).`, {
        column,
        value: texts[0],
      });
  }

  return { fills: Object.fromEntries(fills), readRow, noteBlanks };
}
