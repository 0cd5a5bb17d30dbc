import { CSV_CONTENTS, type FileSettings } from '@/shared/api/file-settings';
import type { Bank } from '@/shared/banks';
import { pesos, totalOf } from '@/shared/money';
import type { FileFormat } from '@/shared/report-catalogue';
import type { BankLayout, Credit, Field, Transfer, Value } from './bank-file';
import {
  ACCOUNT,
  CENTAVOS,
  chosenField,
  COUNT,
  creditDate,
  MOBILE_ACCOUNT,
  NAME,
  PESOS,
  REFERENCE,
  SEQUENCE,
  TOTAL_PESOS,
} from './bank-values';
import { plainCapitals } from './plain-text';

/** Files hold a batch's last two digits, from 01 to 99, so the series skips the hundreds. */
export const batchAfter = (latest: number) => latest + (latest % 100 === 99 ? 2 : 1);

const sum =
  (valueOf: (credit: Credit) => number | string) =>
  ({ credits }: Transfer) =>
    credits.reduce((total, credit) => total + BigInt(valueOf(credit)), BigInt(0));

const bpiHash = ({ account, amount }: Credit) =>
  amount * (Number(account.slice(4, 6)) + Number(account.slice(6, 8)) + Number(account.slice(8, 10)));

const branchCode = (label: string): Value => ({ label, ofTransfer: (transfer) => transfer.branchCode });
const COMPANY_CODE: Value = { label: 'company code', ofTransfer: ({ companyCode }) => companyCode };
const COMPANY_NAME: Value = {
  label: 'account name',
  ofTransfer: ({ accountName }) => plainCapitals(accountName ?? ''),
};
const FUNDING_ACCOUNT: Value = { label: 'funding account', ofTransfer: ({ fundingAccount }) => fundingAccount };
const BATCH: Value = { label: 'batch number', ofTransfer: ({ batch }) => batch % 100 };
const TOTAL_CENTAVOS: Value = { label: 'total', ofTransfer: ({ credits }) => totalOf(credits) };
const LARGEST: Value = {
  label: 'largest net pay',
  ofTransfer: ({ credits }) => credits.reduce((most, { amount }) => Math.max(most, amount), 0),
};
const ACCOUNT_SUM: Value = { label: 'sum of account numbers', ofTransfer: sum(({ account }) => account) };
const HASH_SUM: Value = { label: 'sum of hashes', ofTransfer: sum(bpiHash) };
const HASH: Value = { label: 'hash of account and pay', ofCredit: bpiHash };

const BPI_START: Field[] = [[COMPANY_CODE, 5, 'exact'], creditDate('MMDDYY'), [BATCH, 2, 'zeros']];
const BRANCH: Field = [branchCode('branch code'), 3, 'exact'];

const inCapitals = (label: string, nameOf: (credit: Credit) => string): Value => ({
  label: `${label} in Latin letters`,
  ofCredit: (credit) => plainCapitals(nameOf(credit)),
});
const withoutDashes = (name: string) => name.replaceAll('-', ' ');

const RCBC_ACCOUNT_WIDTH = 14;
const wholePesos = ({ amount }: Credit) => Math.floor(amount / 100);
const RCBC_BRANCH_OF_ACCOUNT: Value = {
  label: 'account’s branch',
  ofCredit: ({ account }) => account.padStart(RCBC_ACCOUNT_WIDTH, '0').slice(5, 8).replace('000', '001'),
};
const rcbcRecord = (branch: Field): Field[] => [
  '01001',
  branch,
  '000',
  [ACCOUNT, RCBC_ACCOUNT_WIDTH, 'zeros'],
  '80111',
  [CENTAVOS, 16, 'zeros'],
  creditDate('MMDDYY'),
  '0',
  ' '.repeat(25),
  '00001',
];
const rcbcSum = (label: string, valueOf: (credit: Credit) => number): Field => [
  { label, ofTransfer: sum(valueOf) },
  20,
  'zeros',
];

/** docs/reports.md says what each rests on. No bank has tried them. */
export const BANK_LAYOUTS: Partial<Record<Bank, Partial<Record<FileFormat, BankLayout>>>> = {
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
    bizlink: {
      header: [
        'H',
        'Payroll Date',
        creditDate('Month D, YYYY'),
        'Payroll Time',
        '',
        'Total Amount',
        TOTAL_PESOS,
        'Total Count',
        COUNT,
        'FUNDING ACCOUNT',
        [FUNDING_ACCOUNT, 10, 'exact'],
      ],
      headings: ['DETAIL CONSTANT', 'EMPLOYEE NAME', 'EMPLOYEE ACCOUNT', 'AMOUNT', 'REMARKS'],
      detail: ['D', NAME, [ACCOUNT, 10, 'exact'], PESOS, ''],
      sheet: { type: 'xls' },
    },
  },
  bdo: {
    bank: {
      detail: [[ACCOUNT, 12, 'exact'], PESOS],
      separator: '\t',
      fileName: [COMPANY_CODE, creditDate('MMDDYY'), [BATCH, 2, 'zeros'], '.txt'],
    },
    bank_fixed: {
      header: [
        'H',
        [BATCH, 10, 'right'],
        [FUNDING_ACCOUNT, 10, 'exact'],
        [COMPANY_CODE, 10, 'right'],
        creditDate('YYYYMMDD'),
      ],
      detail: [[ACCOUNT, 16, 'left'], PESOS],
      trailer: ['T', [COUNT, 10, 'right'], TOTAL_PESOS],
    },
  },
  metrobank: {
    bank: {
      detail: [
        '2',
        BRANCH,
        '26001',
        BRANCH,
        '0000000',
        [COMPANY_NAME, 40, 'left'],
        [ACCOUNT, 10, 'exact'],
        [CENTAVOS, 15, 'zeros'],
        '9',
        [COMPANY_CODE, 5, 'exact'],
        creditDate('MMDDYYYY'),
      ],
      fileName: ['PAYROLL.dat'],
    },
  },
  security_bank: {
    bank: {
      header: ['PHP01', [FUNDING_ACCOUNT, 13, 'exact'], creditDate('MMDDYY'), '200', [TOTAL_CENTAVOS, 13, 'zeros']],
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
  landbank: {
    bank: {
      detail: [
        '"',
        [ACCOUNT, 10, 'exact'],
        '","',
        inCapitals('last name', ({ lastName }) => withoutDashes(lastName)),
        ', ',
        inCapitals('first name', ({ firstName, middleName }) => withoutDashes(`${firstName} ${middleName?.[0] ?? ''}`)),
        '",',
        CENTAVOS,
      ],
      lineEnd: '\n',
      fileName: [creditDate('MMDDYY'), [BATCH, 2, 'zeros'], '.csv'],
    },
  },
  maya: { bank: { headings: ['Mobile Number', 'Amount'], detail: [MOBILE_ACCOUNT, PESOS], sheet: { type: 'csv' } } },
  chinabank: {
    bank: {
      headings: ['Last Name', 'First Name', 'Account Number', 'Account Type', 'Amount'],
      detail: [
        inCapitals('last name', ({ lastName }) => lastName),
        inCapitals('first name', ({ firstName }) => firstName),
        ACCOUNT,
        { label: 'account type', ofTransfer: ({ accountType }) => accountType },
        PESOS,
      ],
      sheet: { type: 'xlsx' },
    },
  },
  eastwest: {
    bank: {
      headings: ['HDR', 'Account Number', 'Amount', 'Remarks'],
      detail: ['DTL', ACCOUNT, PESOS, NAME],
      trailer: ['TLR', COUNT, TOTAL_PESOS],
      sheet: { type: 'xlsx' },
    },
  },
  rcbc: {
    bank: {
      detail: [...rcbcRecord(RCBC_BRANCH_OF_ACCOUNT), ' '.repeat(10), BRANCH, ' '.repeat(4)],
      trailer: [
        'H',
        [ACCOUNT_SUM, 20, 'zeros'],
        rcbcSum('total', wholePesos),
        rcbcSum('sum of hashes', (credit) => wholePesos(credit) * Number(credit.account.slice(-6))),
      ],
    },
    bank_short: { detail: rcbcRecord(BRANCH) },
  },
};

const XENDIT_CHANNELS: Record<Bank, string | null> = {
  bpi: 'PH_BPI',
  bdo: 'PH_BDO',
  metrobank: 'PH_MET',
  security_bank: 'PH_SEC',
  unionbank: 'PH_UBP',
  landbank: 'PH_LBP',
  gcash: 'PH_GCASH',
  maya: 'PH_PAYMAYA',
  aub: 'PH_AUB',
  chinabank: 'PH_CBC',
  dbp: 'PH_DBP',
  eastwest: 'PH_EWB',
  gotyme: 'PH_GOTYME',
  maribank: 'PH_SEA',
  pnb: 'PH_PNB',
  psbank: 'PH_PSB',
  rcbc: 'PH_RCBC',
  other_bank: null,
};

export const INSTAPAY_LIMIT = pesos(50_000);

export const XENDIT_LAYOUT: BankLayout = {
  headings: [
    'Reference ID',
    'Amount',
    'Channel Code',
    'Bank Account Name',
    'Bank Account Number',
    'Description',
    'Email',
    'Email CC',
    'Email BCC',
  ],
  detail: [
    REFERENCE,
    PESOS,
    { label: 'channel code', ofTransfer: ({ bank }) => XENDIT_CHANNELS[bank] },
    inCapitals('name', ({ name }) => name),
    ACCOUNT,
    'Payroll',
  ],
  sheet: { type: 'xlsx', name: 'Template' },
  mostCredits: 10_000,
};

export const ownCsvLayout = ({ csvColumns, csvHeadings }: FileSettings): BankLayout => ({
  headings: csvHeadings
    ? csvColumns.map(({ holds, heading }) => heading ?? (holds === 'fixed' ? '' : CSV_CONTENTS[holds]))
    : undefined,
  detail: csvColumns.map((column) => chosenField(column, 'MM/DD/YYYY')),
  sheet: { type: 'csv' },
});
