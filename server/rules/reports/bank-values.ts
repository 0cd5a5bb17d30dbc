import type { CELL_CONTENTS } from '@/shared/api/bank-templates';
import type { CsvColumn } from '@/shared/api/file-settings';
import { mobileDigitsOf } from '@/shared/banks';
import { plainAmount, totalOf } from '@/shared/money';
import type { Credit, Field, Value } from './bank-file';
import { plainCapitals, writeDate } from './plain-text';

export const creditDate = (pattern: string): Value => ({
  label: 'credit date',
  ofTransfer: ({ date }) => writeDate(date, pattern),
});
export const COUNT: Value = { label: 'number of people', figure: 'count', ofTransfer: ({ credits }) => credits.length };
export const TOTAL_PESOS: Value = {
  label: 'total',
  figure: 'amount',
  ofTransfer: ({ credits }) => plainAmount(totalOf(credits)),
};
export const SEQUENCE: Value = { label: 'line number', figure: 'count', ofCredit: ({ sequence }) => sequence };
export const ACCOUNT: Value = { label: 'account number', ofCredit: ({ account }) => account };
export const MOBILE_ACCOUNT: Value = {
  label: 'account number',
  ofCredit: ({ account }) => (mobileDigitsOf(account) ? `63${mobileDigitsOf(account)}` : account),
};
export const NAME: Value = {
  label: 'name in Latin letters',
  ofCredit: ({ lastName, firstName, middleName }) => plainCapitals(`${lastName} ${firstName} ${middleName?.[0] ?? ''}`),
};
export const CENTAVOS: Value = { label: 'net pay', figure: 'count', ofCredit: ({ amount }) => amount };
export const PESOS: Value = { label: 'net pay', figure: 'amount', ofCredit: ({ amount }) => plainAmount(amount) };
/** Every copy of a batch has the same one for a person, so that a bank can tell that it has paid them. */
export const REFERENCE: Value = {
  label: 'reference',
  ofCredit: ({ employeeNo }, { bank, batch }) => `${bank.toUpperCase()}-${batch}-${employeeNo}`,
};

const asRecorded = (ofCredit: (credit: Credit) => string | null | undefined): Value => ({
  label: 'detail',
  mayBeEmpty: true,
  ofCredit,
});

type Content = CsvColumn['holds'] | keyof typeof CELL_CONTENTS;

const CHOSEN_VALUES: Record<Exclude<Content, 'fixed' | 'creditDate'>, Value> = {
  account: ACCOUNT,
  mobileAccount: MOBILE_ACCOUNT,
  amount: PESOS,
  centavos: CENTAVOS,
  name: asRecorded(({ name }) => name),
  plainName: NAME,
  lastName: asRecorded(({ lastName }) => lastName),
  firstName: asRecorded(({ firstName }) => firstName),
  middleName: asRecorded(({ middleName }) => middleName),
  employeeNo: asRecorded(({ employeeNo }) => employeeNo),
  email: asRecorded(({ email }) => email),
  // A plus sign would be escaped as the start of a formula.
  phone: asRecorded(({ phone }) => phone?.replace(/\D/g, '')),
  sequence: SEQUENCE,
  reference: REFERENCE,
  total: TOTAL_PESOS,
  count: COUNT,
  batch: { label: 'batch number', figure: 'count', ofTransfer: ({ batch }) => batch },
};

/** What HR chose for a column of their own CSV, or for a place in a bank's template. */
export function chosenField({ holds, text }: { holds: Content; text: string | null }, datePattern: string): Field {
  if (holds === 'fixed') return text ?? '';
  return holds === 'creditDate' ? creditDate(datePattern) : CHOSEN_VALUES[holds];
}
