import { z } from 'zod';
import { codesOf } from '@/shared/collections';
import { id, oneOf, optional, text, wholeNumber } from '@/shared/contract/fields';
import { route } from '@/shared/contract/route';
import { digits, type PAY_METHODS } from './employees';

export type PayMethod = keyof typeof PAY_METHODS;

const bankFields = z.object({
  companyCode: optional(text(20).regex(/^[A-Za-z\d]+$/, 'Use letters and digits only.')),
  fundingAccount: optional(digits),
  branchCode: optional(digits),
  /** If empty, the company's registered name. */
  accountName: optional(text(40)),
  /** Of the employees' accounts, as the bank writes it. */
  accountType: optional(text(20)),
});
export type BankSettings = z.output<typeof bankFields>;
const bankSettings = bankFields.prefault({});

/** The other banks' files need no settings. */
const banks = z.object({
  bpi: bankSettings,
  bdo: bankSettings,
  metrobank: bankSettings,
  security_bank: bankSettings,
  unionbank: bankSettings,
  rcbc: bankSettings,
  chinabank: bankSettings,
});

export const CSV_CONTENTS = {
  account: 'Account number',
  name: 'Full name',
  amount: 'Amount',
  lastName: 'Last name',
  firstName: 'First name',
  middleName: 'Middle name',
  employeeNo: 'Employee number',
  email: 'E-mail',
  phone: 'Phone',
  creditDate: 'Credit date',
  sequence: 'Line number',
  reference: 'Unique reference',
  plainName: 'Name as CRUZ JUAN D',
  mobileAccount: 'Account number as 639…',
  centavos: 'Amount in centavos',
  fixed: 'The same text on every line',
};
export const ACCOUNT_CONTENTS = ['account', 'mobileAccount'];
export const AMOUNT_CONTENTS = ['amount', 'centavos'];
export const NEEDS_ACCOUNT_AND_AMOUNT = 'A bank file needs the account number and the amount.';
export const holdsAccountAndAmount = (columns: { holds: string | null }[]) =>
  [ACCOUNT_CONTENTS, AMOUNT_CONTENTS].every((needed) => columns.some(({ holds }) => holds && needed.includes(holds)));

export const MOST_CSV_COLUMNS = 20;
const csvColumn = z.object({ holds: oneOf(CSV_CONTENTS), heading: optional(text(60)), text: optional(text(100)) });
export type CsvColumn = z.output<typeof csvColumn>;

export const JOURNAL_ACCOUNTS = {
  wages: { name: 'Salaries and wages', code: '6010' },
  premiumPay: { name: 'Overtime, premium and night pay', code: '6020' },
  allowances: { name: 'Allowances', code: '6030' },
  otherPay: { name: 'Bonuses and other pay', code: '6040' },
  thirteenthMonthPay: { name: '13th month pay', code: '6050' },
  leavingPay: { name: 'Separation and retirement pay', code: '6060' },
  sssExpense: { name: 'SSS and EC, employer’s share', code: '6110' },
  philhealthExpense: { name: 'PhilHealth, employer’s share', code: '6120' },
  pagibigExpense: { name: 'Pag-IBIG, employer’s share', code: '6130' },
  sharesCovered: { name: 'Employees’ shares paid by the employer', code: '6140' },
  reimbursements: { name: 'Reimbursed expenses', code: '6210' },
  maternityReceivable: { name: 'Maternity benefits due from SSS', code: '1220' },
  sicknessReceivable: { name: 'Sickness benefits due from SSS', code: '1230' },
  loansReceivable: { name: 'Loans to employees', code: '1210' },
  sssPayable: { name: 'SSS contributions payable', code: '2110' },
  philhealthPayable: { name: 'PhilHealth premiums payable', code: '2120' },
  pagibigPayable: { name: 'Pag-IBIG contributions payable', code: '2130' },
  mp2Payable: { name: 'Pag-IBIG MP2 savings payable', code: '2135' },
  taxPayable: { name: 'Withholding tax payable', code: '2140' },
  sssLoansPayable: { name: 'SSS loans payable', code: '2150' },
  pagibigLoansPayable: { name: 'Pag-IBIG loans payable', code: '2160' },
  deductionsPayable: { name: 'Other deductions payable', code: '2170' },
  unionDuesPayable: { name: 'Union dues payable', code: '2175' },
  serviceChargePayable: { name: 'Service charges payable', code: '2180' },
  netPayable: { name: 'Net pay payable', code: '2100' },
};
export type JournalAccount = keyof typeof JOURNAL_ACCOUNTS;

const byAccount = <Field extends z.ZodType>(fieldOf: (usual: { name: string; code: string }) => Field) =>
  z.object(
    Object.fromEntries(
      codesOf(JOURNAL_ACCOUNTS).map((account) => [account, fieldOf(JOURNAL_ACCOUNTS[account])]),
    ) as Record<JournalAccount, Field>,
  );
const accountCode = text(40);

/** What Xero and QuickBooks need beside the account codes. */
const books = z.object({
  tracksOffices: z.boolean().default(true),
  tracksDepartments: z.boolean().default(false),
  xeroTaxRate: text(50).default('Tax Exempt'),
  xeroOfficeCategory: text(100).default('Office'),
  xeroDepartmentCategory: text(100).default('Department'),
  /** QuickBooks finds an account by its name. */
  accountNames: byAccount(({ name }) => text(200).default(name.replaceAll('’', "'"))).prefault({}),
});
export type BookSettings = z.output<typeof books>;

const pagibigBranch = digits.length(2, 'The code has 2 digits.');

export const fileSettingsFields = z.object({
  /** 0 until the settings are first saved. */
  version: wholeNumber(0, 2_000_000_000).default(0),
  signatoryName: optional(text(100)),
  signatoryPosition: optional(text(60)),
  banks: banks.prefault({}),
  csvHeadings: z.boolean().default(true),
  csvColumns: z
    .array(csvColumn)
    .max(MOST_CSV_COLUMNS)
    .refine(holdsAccountAndAmount, NEEDS_ACCOUNT_AND_AMOUNT)
    .prefault([{ holds: 'account' }, { holds: 'name' }, { holds: 'amount' }]),
  accountCodes: byAccount(({ code }) => accountCode.default(code)).prefault({}),
  books: books.prefault({}),
  pagibigBranch: optional(pagibigBranch),
});
export type FileSettings = z.output<typeof fileSettingsFields>;

const path = '/admin/file-settings';
/** If left out, the first employer. */
const whose = z.object({ employerId: id.optional() });
/** An account's code, RCBC, Chinabank and the last two stay as they are if they are left out. */
const changes = fileSettingsFields.extend({
  ...whose.shape,
  accountCodes: byAccount(() => accountCode.optional()).default({}),
  banks: banks.extend({ rcbc: bankFields.optional(), chinabank: bankFields.optional() }).prefault({}),
  books: books.optional(),
  pagibigBranch: pagibigBranch.nullish(),
});
const output = fileSettingsFields.extend({ employerId: id, csvColumns: z.array(csvColumn) });

export const fileSettingsApi = {
  get: route({
    method: 'GET',
    path,
    scope: 'admin',
    permission: 'payroll',
    summary: 'Read file settings',
    input: whose,
    output,
  }),
  update: route({
    method: 'PUT',
    path,
    scope: 'admin',
    permission: 'payroll',
    summary: 'Change file settings',
    input: changes,
    output,
  }),
};
