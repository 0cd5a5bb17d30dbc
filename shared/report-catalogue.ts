import { type Needed, SEES_PAY, SEES_POSTED_PAY, SEES_TIME } from './access';
import { PAY_METHODS } from './api/employees';
import { SPREADSHEET_FORMATS } from './spreadsheet-formats';

export const FILE_FORMATS = {
  ...SPREADSHEET_FORMATS,
  pdf: 'PDF',
  dat: 'BIR’s .DAT',
  bank: 'Bank’s layout',
  bank_fixed: 'Fixed width',
  bank_csv: 'Your own CSV',
};
export type FileFormat = keyof typeof FILE_FORMATS;

export const REPORT_GROUPS = {
  payday: 'Payday',
  banks: 'Banks',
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
}

const LIST: Report['formats'] = ['xlsx', 'csv', 'pdf'];
const bank = (title: string, formats: Report['formats'] = ['bank', 'bank_csv']): Report => ({
  group: 'banks',
  title,
  purpose: 'The payroll upload file',
  permission: SEES_POSTED_PAY,
  covers: 'run',
  formats,
});
const remittance = (title: string, purpose: string): Report => ({
  group: 'agencies',
  title,
  purpose,
  permission: SEES_POSTED_PAY,
  covers: 'month',
  formats: LIST,
});

const CATALOGUE = {
  register: {
    group: 'payday',
    title: 'Payroll register',
    purpose: 'Everyone’s pay and deductions',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: LIST,
  },
  payslips: {
    group: 'payday',
    title: 'Payslips',
    purpose: 'All in one file, for printing',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: ['pdf'],
    narrows: true,
  },
  cash: {
    group: 'payday',
    title: 'Cash signature sheet',
    purpose: 'For people paid in cash',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: ['pdf'],
  },
  bpi: bank(PAY_METHODS.bpi),
  bdo: bank(PAY_METHODS.bdo, ['bank', 'bank_fixed', 'bank_csv']),
  metrobank: bank(PAY_METHODS.metrobank),
  security_bank: bank(PAY_METHODS.security_bank),
  unionbank: bank(PAY_METHODS.unionbank),
  other_bank: { ...bank('Other banks', ['bank_csv']), purpose: 'A CSV whose columns you arrange' },
  sss: remittance('SSS contributions', 'Both shares, with EC and MPF'),
  philhealth: remittance('PhilHealth premiums', 'Both shares, with basic salary'),
  pagibig: remittance('Pag-IBIG contributions', 'In the remittance form’s columns'),
  sss_loan: remittance('SSS loan payments', 'What the month’s payslips took'),
  pagibig_loan: remittance('Pag-IBIG loan payments', 'What the month’s payslips took'),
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
    purpose: 'Debits and credits by department',
    permission: SEES_POSTED_PAY,
    covers: 'run',
    formats: LIST,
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
  },
  time_records: {
    group: 'labour',
    title: 'Daily time records',
    purpose: 'With lines for signatures',
    permission: SEES_TIME,
    covers: 'dates',
    formats: ['pdf'],
    narrows: true,
  },
  attendance: {
    group: 'labour',
    title: 'Lateness, absence and overtime',
    purpose: 'Totals by person, with charts',
    permission: SEES_TIME,
    covers: 'dates',
    formats: ['pdf', 'xlsx', 'csv'],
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
