import type { BankSettings } from '@/shared/api/file-settings';
import type { CalendarDate } from '@/shared/calendar';
import type { Centavos } from '@/shared/money';

export interface Credit {
  sequence: number;
  account: string;
  lastName: string;
  firstName: string;
  middleName: string | null;
  amount: Centavos;
}

export interface Transfer extends BankSettings {
  date: CalendarDate;
  batch: number;
  credits: Credit[];
}

/** How a shorter value is brought to its field's width. An account is never padded with digits, which could make it another's. */
const FILLS = {
  exact: (text: string) => text,
  zeros: (text: string, width: number) => text.padStart(width, '0'),
  left: (text: string, width: number) => text.padEnd(width),
  right: (text: string, width: number) => text.padStart(width),
};

type Written = string | number | bigint | null;
export type Value = { label: string } & (
  { ofTransfer: (transfer: Transfer) => Written } | { ofCredit: (credit: Credit) => Written }
);
/** Fixed text, a value as it is, or a value at a width. */
export type Field = string | Value | [value: Value, width: number, fill: keyof typeof FILLS];

export interface BankLayout {
  header?: Field[];
  detail: Field[];
  trailer?: Field[];
  separator?: string;
  /** Each record is padded with spaces to this. */
  recordLength?: number;
  fileName?: Field[];
}

/** Writes a transfer's records one at a time. What is missing or doesn't fit is given to `onFault`, and never cut. */
export function bankWriter(
  layout: BankLayout,
  transfer: Transfer,
  onFault: (message: string, credit?: Credit) => void,
) {
  function write(field: Field, credit?: Credit) {
    if (typeof field === 'string') return field;
    const [value, width, fill] = Array.isArray(field) ? field : [field];
    const owner = 'ofCredit' in value ? credit : undefined;
    const text = String(('ofCredit' in value ? value.ofCredit(credit!) : value.ofTransfer(transfer)) ?? '');
    const filled = width && fill ? FILLS[fill](text, width) : text;
    if (!text) onFault(`The ${value.label} is missing.`, owner);
    else if (width && filled.length !== width)
      onFault(
        `The ${value.label} has ${text.length} characters, and this file ${fill === 'exact' ? 'needs' : 'has room for'} ${width}.`,
        owner,
      );
    return filled;
  }
  const record = (fields: Field[], credit?: Credit) =>
    fields
      .map((field) => write(field, credit))
      .join(layout.separator ?? '')
      .padEnd(layout.recordLength ?? 0);
  return {
    fileName: layout.fileName?.map((field) => write(field)).join(''),
    header: layout.header ? [record(layout.header)] : [],
    detail: (credit: Credit) => record(layout.detail, credit),
    trailer: layout.trailer ? [record(layout.trailer)] : [],
  };
}
