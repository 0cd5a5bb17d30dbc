import type { z } from 'zod';
import { canBeAnsweredForAll, type DecisionTopic, type ImportChoices } from '@/shared/api/imports';
import { type Cell, type Filled, type Sheet, textOf, Unreadable } from './cells';
import type { Fields, Values } from './fields';
import { type Findings, quoted } from './findings';
import { columnLetter, findHeader, matchHeaders } from './headers';

export interface SheetRow<F extends Fields> {
  /** As Excel numbers it. */
  row: number;
  values: Values<F>;
}

const TOTAL_OR_FOOTER =
  /^\W*((grand |sub[- ]?)?totals?|sum|head ?count|nothing follows|end of|(prepared|checked|approved|noted|certified|generated|printed) (by|on|correct))\b/i;
const FORMULA_ERROR = /^#(n\/a|ref!|value!|name\?|div\/0!|num!|null!|error!|#+)$/i;
/** Taken as blank in a column where they can't be a value. An amount that is not known yet would count as zero. */
const NOTHING = /^(na|none|nil|null|wala|0|0\.00)$/i;
const NOT_KNOWN_YET = /^(tba|tbd|to follow|pending)$/i;

const isFilled = (cell: Cell | undefined): cell is Filled => cell !== null && cell !== undefined;
const hasWords = (cell: Filled) => typeof cell === 'string' && /\p{L}/u.test(cell.replace(/^(php|p) ?(?=\d)/i, ''));

function chooseSheet(sheets: Sheet[], fields: Fields, wanted: string | null) {
  const found = sheets.map((sheet) => ({ sheet, header: findHeader(sheet.rows, fields) }));
  return found.find(({ sheet }) => sheet.name === wanted) ?? found.sort((a, b) => b.header.known - a.header.known)[0]!;
}

interface Asked<Answer extends string> {
  topic: DecisionTopic;
  /** Without one, it is about the whole file. */
  row?: number;
  /** Tells apart questions of one topic that have no row. */
  key?: string;
  message: string;
  detail?: string;
  options: Record<Answer, string>;
  /** Taken until HR says otherwise. Without one, the import waits for an answer. */
  usual?: NoInfer<Answer>;
}

export const asking =
  ({ answers }: ImportChoices, findings: Findings) =>
  <Answer extends string>({
    topic,
    row,
    key = row ? `${topic}-${row}` : topic,
    message,
    detail,
    options,
    usual,
  }: Asked<Answer>) => {
    const answer = [answers[key], canBeAnsweredForAll(topic) ? answers[topic] : undefined, usual].find(
      (given): given is Answer => given !== undefined && Object.hasOwn(options, given),
    );
    findings.noteDecision({
      key,
      topic,
      row: row ?? null,
      message,
      detail: detail ?? null,
      options: Object.entries<string>(options).map(([value, label]) => ({ value, label })),
      answer: answer ?? null,
    });
    return answer;
  };

/** Works out a file's layout, with HR's corrections. `rows` then reads it, and gives the rows that have no problem. */
export function openSheet<F extends Fields>(sheets: Sheet[], fields: F, choices: ImportChoices, findings: Findings) {
  const { sheet, header } = chooseSheet(sheets, fields, choices.sheet);
  const body = sheet.rows.slice(header.index + 1);
  const corrections = new Map(
    choices.columns.map(({ index, field }) => [index, field && Object.hasOwn(fields, field) ? field : null]),
  );
  function fieldAt(index: number, match: string | null) {
    const name = corrections.has(index) ? corrections.get(index) : match;
    // HR's latest choice takes a field from whichever column had it.
    const home = choices.columns.findLast(({ field }) => field === name)?.index ?? index;
    return name && (home === index || fields[name]!.summed) ? name : null;
  }

  const columns = matchHeaders(header.headers, fields).map((match, index) => ({
    index,
    header: quoted(textOf(header.headers[index])) || `Column ${columnLetter(index)}`,
    example: quoted(textOf(body.find((cells) => isFilled(cells[index]))?.[index])),
    field: fieldAt(index, match),
  }));
  const used = columns.flatMap(({ field: name, index, header: column }) => {
    if (!name) return [];
    const field = fields[name]!;
    const read =
      field.read ??
      findings.settleDates(name, column, body.map((cells) => cells[index]).filter(isFilled), choices.dateOrders[name]);
    return { ...field, name, index, column, read };
  });
  const missing = Object.entries(fields).filter(
    ([name, field]) => field.required && !used.some((each) => each.name === name),
  );
  for (const [, { label }] of missing)
    findings.refuse(`No column was recognised as “${label}”. Add one, or match it to one of the file’s columns.`, {
      column: label,
    });

  /** Totals, signatures, group headings and the header repeated on each page. */
  function isNotARecord(cells: Cell[], [first, ...rest]: Filled[]) {
    if (used.every(({ index }) => cells[index] === header.headers[index])) return true;
    if (!used.some(({ index }) => isFilled(cells[index]))) return true;
    if (!rest.length && isFilled(cells[0]) && used.length > 1 && !/^\S*\d\S*$/.test(textOf(first))) return true;
    const key = cells[used.find((each) => each.required)?.index ?? 0];
    return TOTAL_OR_FOOTER.test(textOf(first)) && (!isFilled(key) || key === first || !rest.some(hasWords));
  }

  function readRow(cells: Cell[], row: number) {
    const values: Record<string, unknown> = {};
    for (const { name, index, column, read, required, summed, kind } of used) {
      const cell = cells[index];
      if (!isFilled(cell)) {
        if (required) findings.refuse('This is required.', { row, column });
        continue;
      }
      const text = textOf(cell);
      const value = FORMULA_ERROR.test(text)
        ? new Unreadable('Excel shows an error in this cell. Correct it or clear it.')
        : read(cell);
      if (value instanceof Unreadable) {
        const isBlank = NOTHING.test(text) || (kind !== 'amount' && NOT_KNOWN_YET.test(text));
        if (required || !isBlank) findings.refuse(value.message, { row, column, value: text });
      } else if (value !== undefined) values[name] = summed ? Number(values[name] ?? 0) + Number(value) : value;
    }
    return values;
  }

  function* rows(): Generator<SheetRow<F> | undefined> {
    if (missing.length) return;
    let records = 0;
    for (const [offset, cells] of body.entries()) {
      const [row, filled, problemsBefore] = [
        header.index + offset + 2,
        cells.filter(isFilled),
        findings.problems.length,
      ];
      if (!filled.length) continue;
      if (isNotARecord(cells, filled)) {
        findings.leaveOut('This looks like a total, a heading or a note.', {
          row,
          value: filled.map(textOf).join(' · '),
        });
        continue;
      }
      records++;
      const spills = cells.slice(header.headers.length).some(isFilled);
      if (spills)
        findings.refuse(
          'This row has more cells than the header. Put quotes around a value that contains the separator.',
          { row },
        );
      const values = spills ? {} : readRow(cells, row);
      const whole =
        findings.problems.length === problemsBefore && used.every(({ name, required }) => !required || name in values);
      yield whole ? { row, values: values as Values<F> } : undefined;
    }
    if (!records) findings.refuse('There are no rows under the header.');
  }

  const columnOf = (name: string) => used.find((each) => each.name === name || each.standsFor === name);
  const reportedOnce = new Set<string>();

  return {
    rows,
    has: (name: keyof F & string) => columnOf(name) !== undefined,
    layout: {
      sheet: sheet.name,
      sheets: sheets.map(({ name }) => name),
      columns: columns.filter(({ index, example }) => example || isFilled(header.headers[index])),
      fields: Object.entries(fields).map(([value, { label }]) => ({ value, label })),
    },
    /** Blames a cell. Where the file has no such column, that is said once and not for every row. */
    refuse(row: number, name: string, message: string) {
      const [found, label] = [columnOf(name), fields[name]?.label];
      if (found || !label)
        return findings.refuse(message, {
          row,
          column: found?.column,
          value: found && textOf(sheet.rows[row - 1]![found.index]),
        });
      if (!reportedOnce.has(name))
        findings.refuse(`${message} No column was recognised as “${label}”.`, { row, column: label });
      reportedOnce.add(name);
    },
    leaveOut: (row: number, message: string) => findings.leaveOut(message, { row }),
    ask: asking(choices, findings),
  };
}

export type Refuse = (row: number, field: string, message: string) => void;

/** The ways of telling HR about a row. */
export interface Review {
  refuse: Refuse;
  leaveOut: (row: number, message: string) => void;
  ask: ReturnType<typeof asking>;
}

/** Checks a whole row by the contract's schema, and blames each fault on its column. */
export function checkRow<Schema extends z.ZodType>(
  schema: Schema,
  values: object,
  row: number,
  refuse: Refuse,
): z.output<Schema> | undefined {
  const parsed = schema.safeParse(values);
  for (const { path, message } of parsed.error?.issues ?? []) refuse(row, path.join('.'), message);
  return parsed.data;
}

/** Refuses each row whose key an earlier row has, and gives the others. */
export function refuseRepeats<Row extends { row: number }>(
  rows: Row[],
  name: string,
  keyOf: (row: Row) => string | null | undefined,
  refuse: Refuse,
) {
  const firstRows = new Map<string, number>();
  return rows.filter((each) => {
    const key = keyOf(each);
    const first = key && firstRows.get(key);
    if (first) refuse(each.row, name, `Row ${first} has this too.`);
    else if (key) firstRows.set(key, each.row);
    return !first;
  });
}
