import type { BankSettings } from '@/shared/api/file-settings';
import type { Bank } from '@/shared/banks';
import type { CalendarDate } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';
import { atWidth, type Fill } from './fixed-width';

export interface Credit {
  sequence: number;
  account: string;
  employeeNo: string;
  lastName: string;
  firstName: string;
  middleName: string | null;
  /** As it is said. */
  name: string;
  email: string | null;
  phone: string | null;
  amount: Centavos;
}

export interface Transfer extends Partial<BankSettings> {
  bank: Bank;
  date: CalendarDate;
  batch: number;
  credits: Credit[];
}

type Written = string | number | bigint | null | undefined;
export type Value = {
  label: string;
  /** A spreadsheet holds any other value as text, so that it keeps its leading zeros. */
  figure?: 'amount' | 'count';
  mayBeEmpty?: boolean;
} & ({ ofTransfer: (transfer: Transfer) => Written } | { ofCredit: (credit: Credit, transfer: Transfer) => Written });
/** Fixed text, a value as it is, or a value at a width. */
export type Field = string | Value | [value: Value, width: number, fill: Fill];

/** What a spreadsheet for another program holds in one place. */
export type UploadCell = { text: string } & Pick<Value, 'figure'>;

export interface BankLayout {
  header?: Field[];
  /** A row of them, after the header. */
  headings?: string[];
  detail: Field[];
  trailer?: Field[];
  fileName?: Field[];
  mostCredits?: number;
  /** Each field is then a cell. Without it the file is plain text, which the rest describe. */
  sheet?: { type: 'xlsx' | 'xls' | 'csv'; name?: string };
  separator?: string;
  /** Each record is padded with spaces to this. */
  recordLength?: number;
  lineEnd?: string;
}

export type OnFault = (message: string, credit?: Credit) => void;

/** What is missing or doesn't fit is given to `onFault`, with the credit if it is at fault. */
export const fieldWriter =
  (transfer: Transfer, onFault: OnFault) =>
  (field: Field, credit?: Credit): UploadCell => {
    if (typeof field === 'string') return { text: field };
    const [value, width, fill] = Array.isArray(field) ? field : [field];
    const { label, figure, mayBeEmpty } = value;
    const blame = (message: string) => onFault(message, 'ofCredit' in value ? credit : undefined);
    const text = String(('ofCredit' in value ? value.ofCredit(credit!, transfer) : value.ofTransfer(transfer)) ?? '');
    if (!text && !mayBeEmpty) blame(`The ${label} is missing.`);
    return { text: width && fill ? atWidth(text, { label, width, fill }, blame) : text, figure };
  };

/** Writes a transfer's rows one at a time. */
export function bankWriter(layout: BankLayout, transfer: Transfer, onFault: OnFault) {
  const write = fieldWriter(transfer, onFault);
  const rowOf = (fields: Field[], credit?: Credit) => fields.map((field) => write(field, credit));
  const rowsOf = (...parts: (Field[] | undefined)[]) => parts.flatMap((fields) => (fields ? [rowOf(fields)] : []));
  return {
    fileName: layout.fileName?.map((field) => write(field).text).join(''),
    header: rowsOf(layout.header, layout.headings),
    detail: (credit: Credit) => rowOf(layout.detail, credit),
    trailer: rowsOf(layout.trailer),
  };
}

/** A row as a line of a plain text file. */
export const recordOf = ({ separator = '', recordLength = 0 }: BankLayout, row: UploadCell[]) =>
  row
    .map(({ text }) => text)
    .join(separator)
    .padEnd(recordLength);
