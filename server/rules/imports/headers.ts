import { type Cell, squashed, textOf } from './cells';
import type { Field, Fields } from './fields';

export const HEADER_WITHIN_ROWS = 30;
const LONGEST_HEADER = 100;
/** “Overtime (hours)” is not overtime pay, and “SSS (ER)” is not the employee's share. */
const CHANGES_THE_MEANING = /\b(hours|hrs?|mins?|minutes|days|er|employer|hourly|daily|weekly|semi|annual)\b/i;
/** Under one of these, “Name” or “SSS” is not the employee's own. */
const SOMEONE_ELSES = /\b(er|employer|previous)\b|emergency|contact person|spouse|father|mother|beneficiar|dependent/i;

/** What stands over a column, from the top down. */
export type Header = string[];

/** `Emp. No.`, `employee_number` and `EMPLOYEE #` all give `employeeno`. */
const headerKey = (header: string) =>
  squashed(
    header
      .replace(/([a-z])([A-Z])|_/g, '$1 $2')
      .replace(/#|\b(number|num|nbr)\b/gi, ' no ')
      .replace(/\bemp(?=\b|no|id|code)|\bemployee['’]s/gi, 'employee'),
  ).replace(/number$/, 'no');

const withoutNotes = (header: string) =>
  header.replace(/\(.*\)|\[.*\]/, (note) => (CHANGES_THE_MEANING.test(note) ? note : ''));

/** As in `S.S.S.` */
const POINT_BETWEEN_INITIALS = /(?<=\b[a-z])\.(?=[a-z]\b)/g;

/** In lower case, with one space between words. */
export const wordsOfHeader = (header: string) =>
  header
    .slice(0, LONGEST_HEADER)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#/g, ' no ')
    .replace(POINT_BETWEEN_INITIALS, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/** The field that each header means, or null. Where two could hold one field, the closer wording wins. */
export function matchHeaders(headers: (Cell | Header)[], fields: Fields): (string | null)[] {
  const matches: (string | null)[] = headers.map(() => null);
  const stacked = headers.map((header) => (Array.isArray(header) ? header : [textOf(header)]));
  function keysOf(wording: (header: Header) => string[]) {
    const whole = stacked.map((header) => wording(header).join(' ').slice(0, LONGEST_HEADER));
    return { exact: whole.map(headerKey), bare: whole.map(withoutNotes).map(headerKey) };
  }
  const hasOwnGroup = (header: Header) => header.length > 1 && !SOMEONE_ELSES.test(header.slice(0, -1).join(' '));
  const downwards = keysOf((header) => header);
  // “Name” over “Last”
  const upwards = keysOf((header) => (hasOwnGroup(header) ? header.slice(-2).reverse() : []));
  const lowest = keysOf((header) => (hasOwnGroup(header) ? header.slice(-1) : []));

  function claim(keys: string[], fitsOf: (field: Field) => (key: string) => boolean | undefined, several = false) {
    const worded = [...keys.keys()].filter((column) => keys[column]);
    for (const [name, field] of worded.length ? Object.entries(fields) : []) {
      if (matches.includes(name)) continue;
      const fits = fitsOf(field);
      const columns = worded.filter((column) => !matches[column] && fits(keys[column]!));
      for (const column of several && field.summed ? columns : columns.slice(0, 1)) matches[column] = name;
    }
  }
  const byPattern = (index: number) => (field: Field) => (key: string) => field.headers[index]?.test(key);
  function claimClosely({ exact, bare }: typeof downwards) {
    for (const keys of [exact, bare]) {
      claim(keys, ({ label, summed, headers: [, parts] }) => {
        const labelKey = headerKey(label);
        return (key) => key === labelKey && !(summed && parts?.test(key));
      });
      claim(keys, byPattern(0));
    }
  }

  claimClosely(downwards);
  claimClosely(upwards);
  for (const [name, { isMeantBy }] of Object.entries(fields))
    for (const [column, header] of isMeantBy ? stacked.entries() : [])
      if (!matches[column] && isMeantBy!(header)) matches[column] = name;
  claimClosely(lowest);
  for (const { bare } of [downwards, lowest]) claim(bare, byPattern(1), true);

  const isNeedless = ({ standsFor = '', readBeside }: Field) => !readBeside && matches.includes(standsFor);
  return matches.map((name) => (name && isNeedless(fields[name]!) ? null : name));
}
