import type { z } from 'zod';
import type { CalendarDate } from '@/shared/calendar';
import { checked, type Filled, type Read, readAmount, readIdentifier, readNumber, readYesOrNo, textOf } from './cells';
import type { Header } from './headers';

/** Something that a column of HR's file can hold. */
export interface Field<Value = unknown> {
  /** Its header in the template. */
  label: string;
  /** Other headers that mean it, as `headerKey` writes them. A second pattern counts only where the first finds none. */
  headers: RegExp[];
  /** Takes every column that it is true of, where a pattern can't say enough. */
  isMeantBy?: (header: Header) => boolean;
  kind: 'text' | 'date' | 'amount' | 'number';
  /** Dates have none, because they are read by the column. */
  read?: (cell: Filled, header: string) => Read<Value>;
  /** Another field that the cell says it belongs to, as `746/day` does. */
  fieldNamedIn?: (cell: Filled) => string | undefined;
  required?: boolean;
  /** It is not required where all of one of these lists of fields are given. */
  unlessGiven?: string[][];
  namesPerson?: 'by number' | 'wholly' | 'partly';
  /** HR can give one value for all the rows that have none. With `byImporter`, the importer decides which rows take it. */
  fill?: { labels?: Record<string, string>; byImporter?: boolean };
  /** Few rows need it, so HR can give it for one though the file has no such column. */
  addable?: boolean;
  /** All columns that fit its second pattern are added up. */
  summed?: boolean;
  /** Another way to give the field named here. It is not in the template. */
  standsFor?: string;
  /** It is read even where the file has the field that it stands for. */
  readBeside?: boolean;
  /** It belongs to another layout than the template's. */
  unlisted?: boolean;
}
export type Fields = Record<string, Field>;

type ValueOf<F> = F extends Field<infer Value> ? Value : never;
/** A blank cell gives no value. */
export type Values<F extends Fields> = { [Name in keyof F]?: ValueOf<F[Name]> } & {
  [Name in keyof F as F[Name] extends { required: true } ? Name : never]: ValueOf<F[Name]>;
};

type Headers = RegExp | RegExp[];

export const field = <Value>(
  label: string,
  headers: Headers,
  read?: Field<Value>['read'],
  kind: Field['kind'] = 'text',
): Field<Value> => ({
  label,
  headers: [headers].flat().map(({ source }) => new RegExp(`^(${source})$`)),
  kind,
  read,
});

/** Makes fields that are read one way and then checked by a schema of the contract. */
export const fieldsReadBy =
  (read: (cell: Filled) => unknown, kind?: Field['kind']) =>
  <Value>(label: string, headers: Headers, schema: z.ZodType<Value>) =>
    field<NonNullable<Value>>(label, headers, (cell) => checked(schema, read(cell)), kind);

export const textField = fieldsReadBy(textOf);
export const identifierField = fieldsReadBy(readIdentifier);
export const amountField = fieldsReadBy(readAmount, 'amount');
export const numberField = fieldsReadBy(readNumber, 'number');
export const dateField = (label: string, headers: Headers) => field<CalendarDate>(label, headers, undefined, 'date');
export const flagField = (label: string, headers: Headers) => field<boolean>(label, headers, readYesOrNo);
export const required = <Value>(optional: Field<Value>): Field<Value> & { required: true } => ({
  ...optional,
  required: true,
});

export const missingFields = (fields: Fields, has: (name: string) => boolean) =>
  Object.keys(fields).filter((name) => {
    const { required: isRequired, unlessGiven } = fields[name]!;
    return isRequired && !has(name) && !unlessGiven?.some((others) => others.every(has));
  });
