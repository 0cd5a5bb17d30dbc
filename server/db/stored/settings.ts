import { z } from 'zod';
import { storedFormat } from './format';

// Every setting is optional, since one that a row lacks takes its default when it is read.

const text = z.string().nullable();

const company = z.strictObject({
  version: z.int(),
  name: text,
  address: text,
  zipCode: text,
  phone: text,
  tin: text,
  sss: text,
  philhealth: text,
  hdmf: text,
  rdoCode: text,
  selfieRetentionDays: z.int(),
});

export const storedCompanySettings = storedFormat('company settings', company.partial());

const bank = z.strictObject({
  companyCode: text,
  fundingAccount: text,
  branchCode: text,
  accountName: text,
  accountType: text.optional(),
});

export const columnContent = z.enum([
  'account',
  'name',
  'amount',
  'lastName',
  'firstName',
  'middleName',
  'employeeNo',
  'email',
  'phone',
  'creditDate',
  'sequence',
  'fixed',
  'reference',
  'plainName',
  'mobileAccount',
  'centavos',
]);

const csvColumn = z.strictObject({ holds: columnContent, heading: text, text });

const journalAccount = z.enum([
  'wages',
  'premiumPay',
  'allowances',
  'otherPay',
  'thirteenthMonthPay',
  'leavingPay',
  'sssExpense',
  'philhealthExpense',
  'pagibigExpense',
  'sharesCovered',
  'reimbursements',
  'maternityReceivable',
  'sicknessReceivable',
  'loansReceivable',
  'sssPayable',
  'philhealthPayable',
  'pagibigPayable',
  'taxPayable',
  'sssLoansPayable',
  'pagibigLoansPayable',
  'deductionsPayable',
  'netPayable',
  'mp2Payable',
  'unionDuesPayable',
  'serviceChargePayable',
]);

const files = z.strictObject({
  version: z.int(),
  signatoryName: text,
  signatoryPosition: text,
  banks: z.partialRecord(z.enum(['bpi', 'bdo', 'metrobank', 'security_bank', 'unionbank', 'rcbc', 'chinabank']), bank),
  csvHeadings: z.boolean(),
  csvColumns: z.array(csvColumn),
  accountCodes: z.partialRecord(journalAccount, z.string()),
  books: z.strictObject({
    tracksOffices: z.boolean(),
    tracksDepartments: z.boolean(),
    xeroTaxRate: z.string(),
    xeroOfficeCategory: z.string(),
    xeroDepartmentCategory: z.string(),
    accountNames: z.partialRecord(journalAccount, z.string()),
  }),
  pagibigBranch: text,
});

export const storedFileSettings = storedFormat('file settings', files.partial());
