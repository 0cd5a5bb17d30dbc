import { type Cell, squashed, textOf } from './cells';
import type { Field, Fields } from './fields';

export const HEADER_WITHIN_ROWS = 30;
const LONGEST_HEADER = 100;
/** “Overtime (hours)” is not overtime pay, and “SSS (ER)” is not the employee's share. */
const CHANGES_THE_MEANING = /\b(hours|hrs?|mins?|minutes|days|er|employer|hourly|weekly|semi|annual)\b/i;

/** `Emp. No.`, `employee_number` and `EMPLOYEE #` all give `employeeno`. */
const headerKey = (header: string) =>
  squashed(
    header
      .replace(/([a-z])([A-Z])|_/g, '$1 $2')
      .replace(/#|\b(number|num|nbr)\b/gi, ' no ')
      .replace(/\bemp(?=\b|no|id|code)|\bemployee['’]s/gi, 'employee'),
  ).replace(/number$/, 'no');

/** The field that each header means, or null. Where two could hold one field, the closer wording wins. */
export function matchHeaders(headers: Cell[], fields: Fields): (string | null)[] {
  const matches: (string | null)[] = headers.map(() => null);
  const whole = headers.map((header) => textOf(header).slice(0, LONGEST_HEADER));
  const withoutNotes = whole.map((header) =>
    header.replace(/\(.*\)|\[.*\]/, (note) => (CHANGES_THE_MEANING.test(note) ? note : '')),
  );
  const [exactKeys, bareKeys] = [whole.map(headerKey), withoutNotes.map(headerKey)];

  function claim(keys: string[], fitsOf: (field: Field) => (key: string) => boolean | undefined, several = false) {
    for (const [name, field] of Object.entries(fields)) {
      if (matches.includes(name)) continue;
      const fits = fitsOf(field);
      const columns = [...keys.keys()].filter((column) => !matches[column] && keys[column] && fits(keys[column]));
      for (const column of several && field.summed ? columns : columns.slice(0, 1)) matches[column] = name;
    }
  }
  for (const keys of [exactKeys, bareKeys]) {
    claim(keys, ({ label, summed, headers: [, parts] }) => {
      const labelKey = headerKey(label);
      return (key) => key === labelKey && !(summed && parts?.test(key));
    });
    claim(
      keys,
      ({ headers: [close] }) =>
        (key) =>
          close?.test(key),
    );
  }
  claim(
    bareKeys,
    ({ headers: [, loose] }) =>
      (key) =>
        loose?.test(key),
    true,
  );
  return matches.map((name) => (name && matches.includes(fields[name]!.standsFor ?? '') ? null : name));
}

const filledCount = (cells: unknown[]) => cells.filter((cell) => cell !== null).length;

/** Finds the header under any titles. It may take two rows, as when Name is merged over Last and First. */
export function findHeader(rows: Cell[][], fields: Fields) {
  const candidate = (headers: Cell[], index: number) => ({
    headers,
    index,
    known: filledCount(matchHeaders(headers, fields)),
  });
  const single = rows.slice(0, HEADER_WITHIN_ROWS).map(candidate);
  const double = single
    .filter(({ index, known }) => known > 1 && single[index - 1]?.known)
    .map(({ headers, index }) =>
      candidate(
        Array.from(
          { length: Math.max(headers.length, rows[index - 1]!.length) },
          (_, column) => headers[column] ?? rows[index - 1]![column] ?? null,
        ),
        index,
      ),
    );
  const [best] = [...single, ...double].sort(
    (a, b) => b.known - a.known || (a.known ? 0 : filledCount(b.headers) - filledCount(a.headers)),
  );
  return best ?? candidate([], 0);
}

/** `A` for 0, and `AA` for 26. */
export const columnLetter = (index: number): string =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
