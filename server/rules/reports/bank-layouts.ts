import type { Bank } from '@/shared/api/file-settings';
import { plainAmount, totalOf } from '@/shared/money';
import type { FileFormat } from '@/shared/report-catalogue';
import type { BankLayout, Credit, Field, Transfer, Value } from './bank-file';
import { plainCapitals, writeDate } from './plain-text';

/** Files hold a batch's last two digits, from 01 to 99, so the series skips the hundreds. */
export const batchAfter = (latest: number) => latest + (latest % 100 === 99 ? 2 : 1);

const sum =
  (valueOf: (credit: Credit) => number | string) =>
  ({ credits }: Transfer) =>
    credits.reduce((total, credit) => total + BigInt(valueOf(credit)), BigInt(0));

const bpiHash = ({ account, amount }: Credit) =>
  amount * (Number(account.slice(4, 6)) + Number(account.slice(6, 8)) + Number(account.slice(8, 10)));

const date = (pattern: string): Value => ({
  label: 'credit date',
  ofTransfer: (transfer) => writeDate(transfer.date, pattern),
});
const branchCode = (label: string): Value => ({ label, ofTransfer: (transfer) => transfer.branchCode });
const COMPANY_CODE: Value = { label: 'company code', ofTransfer: ({ companyCode }) => companyCode };
const COMPANY_NAME: Value = {
  label: 'account name',
  ofTransfer: ({ accountName }) => plainCapitals(accountName ?? ''),
};
const FUNDING_ACCOUNT: Value = { label: 'funding account', ofTransfer: ({ fundingAccount }) => fundingAccount };
const BATCH: Value = { label: 'batch number', ofTransfer: ({ batch }) => batch % 100 };
const COUNT: Value = { label: 'number of people', ofTransfer: ({ credits }) => credits.length };
const TOTAL_CENTAVOS: Value = { label: 'total', ofTransfer: ({ credits }) => totalOf(credits) };
const TOTAL_PESOS: Value = { label: 'total', ofTransfer: ({ credits }) => plainAmount(totalOf(credits)) };
const LARGEST: Value = {
  label: 'largest net pay',
  ofTransfer: ({ credits }) => credits.reduce((most, { amount }) => Math.max(most, amount), 0),
};
const ACCOUNT_SUM: Value = { label: 'sum of account numbers', ofTransfer: sum(({ account }) => account) };
const HASH_SUM: Value = { label: 'sum of hashes', ofTransfer: sum(bpiHash) };
const SEQUENCE: Value = { label: 'line number', ofCredit: ({ sequence }) => sequence };
const ACCOUNT: Value = { label: 'account number', ofCredit: ({ account }) => account };
const NAME: Value = {
  label: 'name in Latin letters',
  ofCredit: ({ lastName, firstName, middleName }) => plainCapitals(`${lastName} ${firstName} ${middleName?.[0] ?? ''}`),
};
const CENTAVOS: Value = { label: 'net pay', ofCredit: ({ amount }) => amount };
const PESOS: Value = { label: 'net pay', ofCredit: ({ amount }) => plainAmount(amount) };
const HASH: Value = { label: 'hash of account and pay', ofCredit: bpiHash };

const BPI_START: Field[] = [[COMPANY_CODE, 5, 'exact'], date('MMDDYY'), [BATCH, 2, 'zeros']];
const METROBANK_BRANCH: Field = [branchCode('branch code'), 3, 'exact'];

/** docs/reports.md says what each rests on. No bank has tried them. */
export const BANK_LAYOUTS: Record<Exclude<Bank, 'other_bank'>, Partial<Record<FileFormat, BankLayout>>> = {
  bpi: {
    bank: {
      header: [
        'H',
        ...BPI_START,
        '1',
        [FUNDING_ACCOUNT, 10, 'exact'],
        [branchCode('presenting office'), 3, 'exact'],
        [LARGEST, 12, 'zeros'],
        [TOTAL_CENTAVOS, 12, 'zeros'],
        '1',
      ],
      detail: ['D', ...BPI_START, '3', [ACCOUNT, 10, 'exact'], [CENTAVOS, 12, 'zeros'], [HASH, 12, 'zeros']],
      trailer: [
        'T',
        ...BPI_START,
        '2',
        [FUNDING_ACCOUNT, 10, 'exact'],
        [ACCOUNT_SUM, 15, 'zeros'],
        [TOTAL_CENTAVOS, 15, 'zeros'],
        [HASH_SUM, 18, 'zeros'],
        [COUNT, 5, 'zeros'],
      ],
      recordLength: 128,
    },
  },
  bdo: {
    bank: {
      detail: [[ACCOUNT, 12, 'exact'], PESOS],
      separator: '\t',
      fileName: [COMPANY_CODE, date('MMDDYY'), [BATCH, 2, 'zeros'], '.txt'],
    },
    bank_fixed: {
      header: [
        'H',
        [BATCH, 10, 'right'],
        [FUNDING_ACCOUNT, 10, 'exact'],
        [COMPANY_CODE, 10, 'right'],
        date('YYYYMMDD'),
      ],
      detail: [[ACCOUNT, 16, 'left'], PESOS],
      trailer: ['T', [COUNT, 10, 'right'], TOTAL_PESOS],
    },
  },
  metrobank: {
    bank: {
      detail: [
        '2',
        METROBANK_BRANCH,
        '26001',
        METROBANK_BRANCH,
        '0000000',
        [COMPANY_NAME, 40, 'left'],
        [ACCOUNT, 10, 'exact'],
        [CENTAVOS, 15, 'zeros'],
        '9',
        [COMPANY_CODE, 5, 'exact'],
        date('MMDDYYYY'),
      ],
      fileName: ['PAYROLL.dat'],
    },
  },
  security_bank: {
    bank: {
      header: ['PHP01', [FUNDING_ACCOUNT, 13, 'exact'], date('MMDDYY'), '200', [TOTAL_CENTAVOS, 13, 'zeros']],
      detail: [
        'PHP10',
        [ACCOUNT, 13, 'exact'],
        [branchCode('bank code'), 4, 'exact'],
        '00700',
        [CENTAVOS, 13, 'zeros'],
      ],
    },
  },
  unionbank: { bank: { detail: [SEQUENCE, ACCOUNT, NAME, PESOS], separator: ';' } },
};
