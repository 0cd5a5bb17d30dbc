import { type Needed, SEES_PAY, SEES_POSTED_PAY, SEES_TIME } from './access';
import { type Bank, BANKS } from './banks';
import { codesOf } from './collections';
import { SPREADSHEET_FORMATS } from './spreadsheet-formats';

export const FILE_FORMATS = {
  ...SPREADSHEET_FORMATS,
  pdf: 'PDF',
  dat: 'BIR’s .DAT',
  bank: 'Bank’s layout',
  bank_fixed: 'Fixed width',
  bank_short: 'Short, with no totals',
  bizlink: 'BizLink sheet',
  bank_csv: 'Your own CSV',
  template: 'Bank’s template',
  xendit: 'Xendit',
  pagibig_sheet: 'Pag-IBIG’s sheet',
  pagibig_text: 'Pag-IBIG’s text',
  xero: 'Xero',
  quickbooks: 'QuickBooks',
};
export type FileFormat = keyof typeof FILE_FORMATS;

export const REPORT_GROUPS = {
  payday: 'Payday',
  banks: 'Banks and wallets',
  agencies: 'SSS, PhilHealth and Pag-IBIG',
  bir: 'BIR',
  accounting: 'Accounting',
  labour: 'Labour inspection and leavers',
};
export type ReportGroup = keyof typeof REPORT_GROUPS;

interface Report {
  group: ReportGroup;
  title: string;
  purpose: string;
  permission: Needed;
  /** What HR chooses before making it. */
  covers: 'run' | 'month' | 'year' | 'dates' | 'day' | 'employee';
  /** The first is the usual one. */
  formats: [FileFormat, ...FileFormat[]];
  /** It can be limited to one employee. */
  narrows?: boolean;
  /** It can be limited to an office or a department. Nothing that goes to the government or a bank can. */
  divides?: boolean;
}

const LIST: Report['formats'] = ['xlsx', 'csv', 'pdf'];

const OWN_LAYOUTS: Partial<Record<Bank, FileFormat[]>> = {
  bpi: ['bank', 'bizlink'],
  bdo: ['bank', 'bank_fixed'],
  metrobank: ['bank'],
  security_bank: ['bank'],
  unionbank: ['bank'],
  landbank: ['bank'],
  maya: ['bank'],
  chinabank: ['bank'],
  eastwest: ['bank'],
  rcbc: ['bank', 'bank_short'],
};

function fileOfBank(bank: Bank): Report {
  const isListed = bank !== 'other_bank';
  // Xendit must be told which bank it is.
  const formats = [...(OWN_LAYOUTS[bank] ?? []), 'bank_csv', 'template', ...(isListed ? ['xendit'] : [])];
  return {
    group: 'banks',
    title: isListed ? BANKS[bank] : 'Other banks',
    purpose: 'The payroll upload file',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: formats as Report['formats'],
  };
}
const BANK_FILES = Object.fromEntries(codesOf(BANKS).map((bank) => [bank, fileOfBank(bank)])) as Record<Bank, Report>;

const PAGIBIG_FILES: Report['formats'] = [...LIST, 'pagibig_sheet', 'pagibig_text'];
const remittance = (title: string, purpose: string, formats = LIST): Report => ({
  group: 'agencies',
  title,
  purpose,
  permission: SEES_POSTED_PAY,
  covers: 'month',
  formats,
});

const CATALOGUE = {
  register: {
    group: 'payday',
    title: 'Payroll register',
    purpose: 'Everyone’s pay and deductions',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: LIST,
    divides: true,
  },
  payslips: {
    group: 'payday',
    title: 'Payslips',
    purpose: 'All in one file, for printing',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: ['pdf'],
    narrows: true,
    divides: true,
  },
  cash: {
    group: 'payday',
    title: 'Cash signature sheet',
    purpose: 'For people paid in cash',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: ['pdf'],
  },
  ...BANK_FILES,
  sss: remittance('SSS contributions', 'Both shares, with EC and MPF'),
  philhealth: remittance('PhilHealth premiums', 'Both shares, with basic salary'),
  pagibig: remittance('Pag-IBIG contributions', 'A list, or the Fund’s own files, with MP2', PAGIBIG_FILES),
  sss_loan: remittance('SSS loan payments', 'What the month’s payslips took'),
  pagibig_loan: remittance('Pag-IBIG loan payments', 'What the month’s payslips took', PAGIBIG_FILES),
  bir_1601c: {
    group: 'bir',
    title: 'BIR 1601-C',
    purpose: 'The month’s figures by item number',
    permission: SEES_POSTED_PAY,
    covers: 'month',
    formats: ['pdf', 'xlsx', 'csv'],
  },
  bir_2316: {
    group: 'bir',
    title: 'BIR 2316',
    purpose: 'Each employee’s tax certificate',
    permission: SEES_POSTED_PAY,
    covers: 'year',
    formats: ['pdf'],
    narrows: true,
  },
  alphalist: {
    group: 'bir',
    title: 'BIR 1604-C alphalist',
    purpose: 'The year’s pay and tax, by person',
    permission: SEES_POSTED_PAY,
    covers: 'year',
    formats: ['dat', 'xlsx'],
  },
  journal: {
    group: 'accounting',
    title: 'Journal',
    purpose: 'Debits and credits, for Xero and QuickBooks too',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: [...LIST, 'xero', 'quickbooks'],
  },
  labour_cost: {
    group: 'accounting',
    title: 'Labour cost',
    purpose: 'With overtime and absence over time',
    permission: SEES_POSTED_PAY,
    covers: 'dates',
    formats: LIST,
  },
  loan_ledger: {
    group: 'accounting',
    title: 'Loan ledger',
    purpose: 'Every payment and balance',
    permission: SEES_POSTED_PAY,
    covers: 'year',
    formats: LIST,
    narrows: true,
    divides: true,
  },
  thirteenth_month: {
    group: 'accounting',
    title: '13th-month report',
    purpose: 'Earned, paid and still due',
    permission: SEES_POSTED_PAY,
    covers: 'year',
    formats: LIST,
  },
  leave_balances: {
    group: 'accounting',
    title: 'Leave balances',
    purpose: 'Everyone’s credits on a date',
    permission: ['leave', ...SEES_POSTED_PAY],
    covers: 'day',
    formats: LIST,
    divides: true,
  },
  time_records: {
    group: 'labour',
    title: 'Daily time records',
    purpose: 'With lines for signatures',
    permission: SEES_TIME,
    covers: 'dates',
    formats: ['pdf'],
    narrows: true,
    divides: true,
  },
  attendance: {
    group: 'labour',
    title: 'Lateness, absence and overtime',
    purpose: 'Totals by person, with charts',
    permission: SEES_TIME,
    covers: 'dates',
    formats: ['pdf', 'xlsx', 'csv'],
    divides: true,
  },
  final_pay: {
    group: 'labour',
    title: 'Final pay statement',
    purpose: 'A leaver’s last pay, worked out',
    permission: SEES_POSTED_PAY,
    covers: 'employee',
    formats: ['pdf'],
  },
  certificate: {
    group: 'labour',
    title: 'Certificate of employment',
    purpose: 'Due three days after it is asked for',
    permission: ['people', ...SEES_PAY],
    covers: 'employee',
    formats: ['pdf'],
  },
} satisfies Record<string, Report>;

export type ReportKind = keyof typeof CATALOGUE;
/** Every file that Tapat makes. The routes, the screens and the tour all follow this list. */
export const REPORTS: Record<ReportKind, Report> = CATALOGUE;
