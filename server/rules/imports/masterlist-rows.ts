import { type Cell, squashed, textOf, Unreadable } from './cells';
import type { Values } from './fields';
import type { MasterlistFields } from './masterlist-fields';
import { rateIn, type Rates } from './masterlist-rates';
import { endingInMiddleName, type NameParts, readFullName, withSurnameMarked } from './names';
import { type GuessedColumn, refuseRepeats, type Review, type SheetRow } from './sheet-reader';

/** The database tells employee numbers apart by neither case nor accents, and a spreadsheet may add spaces. */
export const numberKey = (employeeNo: string) => textOf(employeeNo).replace(/[\p{L} ]+/gu, squashed);

export interface ListedRow {
  row: number;
  values: Omit<Values<MasterlistFields>, 'fullName' | `${string}Rate`>;
  /** Where the row has several, and doesn't say which is paid. */
  rates?: Rates;
  /** The other way to read a name such as `CRUZ, PEDRO SANTOS`. */
  withMiddleName?: Required<Pick<NameParts, 'firstName' | 'middleName'>>;
}
export type MasterlistRow = ListedRow & { values: { employeeNo: string } };

/** Beside a column of surnames, “Name” holds the given names, unless it repeats the surnames. */
export function reconsiderMasterlist(columns: GuessedColumn[], records: Cell[][]) {
  const fields = columns.map(({ field }) => field);
  const surnames = fields.indexOf('lastName');
  const names = columns.findIndex(
    ({ header, field, isChosen }) => !field && !isChosen && /^(name|pangalan)$/.test(squashed(header.join())),
  );
  if (surnames < 0 || names < 0 || fields.includes('firstName')) return fields;
  const whole = records.filter((cells) => squashed(cells[names]).includes(squashed(cells[surnames])));
  return whole.length * 2 > records.length ? fields : fields.with(names, 'firstName');
}

/** Gives the reader of a column of full names. Where one with no comma leaves its surname open, HR is asked once for all. */
function nameReader(names: string[], { ask, refuse }: Review) {
  const isOpen = (name: string) =>
    !name.includes(',') && name.includes(' ') && readFullName(name) instanceof Unreadable;
  const example = names.find(isOpen);
  const surname =
    example &&
    ask({
      topic: 'surname',
      message: `In names with no comma, such as “${example}”, where is the surname?`,
      options: { last: 'At the end', first: 'At the start' },
    });
  return (row: number, name: string) => {
    if (!surname && isOpen(name)) return undefined;
    const needsMark = surname === 'first' ? !name.includes(',') : isOpen(name);
    const parts = readFullName(surname && needsMark ? withSurnameMarked(name, surname) : name);
    return parts instanceof Unreadable ? void refuse(row, 'lastName', parts.message) : parts;
  };
}

/** Splits full names, settles which rate counts, and refuses what two rows can't share. */
export function masterlistRows(read: SheetRow<MasterlistFields>[], review: Review) {
  const { refuse } = review;
  const readName = nameReader(
    read.flatMap(({ values }) => values.fullName ?? []),
    review,
  );
  const rows = read.flatMap(({ row, values: cells }): ListedRow[] => {
    const { fullName, rate, rateKind, hourlyRate, dailyRate, monthlyRate, semiMonthlyRate, ...rest } = cells;
    const name = fullName ? readName(row, fullName) : {};
    const { rates, lacks, ...paid } = rateIn({ rate, rateKind, hourlyRate, dailyRate, monthlyRate, semiMonthlyRate });
    if (lacks) refuse(row, 'rateKind', `This row has no ${lacks} rate.`);
    if (lacks || !name) return [];
    const values = { ...name, ...rest, ...paid };
    const split = fullName ? endingInMiddleName(values.firstName ?? '') : undefined;
    if (!values.middleName) return [{ row, values, rates, withMiddleName: split }];
    const isSaidTwice = squashed(split?.middleName) === squashed(values.middleName);
    return [{ row, rates, values: isSaidTwice ? { ...values, ...split } : values }];
  });
  // Where most have an initial or a middle name of their own, the others have none.
  if (rows.filter(({ values }) => values.middleName).length * 2 > rows.length)
    for (const listed of rows) delete listed.withMiddleName;
  const numberOf = ({ values: { employeeNo } }: ListedRow) => employeeNo && numberKey(employeeNo);
  return refuseRepeats(
    refuseRepeats(rows, 'employeeNo', numberOf, refuse),
    'email',
    ({ values }) => values.email,
    refuse,
  );
}
