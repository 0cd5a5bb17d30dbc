import { PAY_METHODS } from '@/shared/api/employees';
import type { PayMethod } from '@/shared/api/file-settings';
import { codesOf } from '@/shared/collections';
import type { ReportKind } from '@/shared/report-catalogue';
import { alphalist } from './alphalist';
import { attendanceSummary } from './attendance-summary';
import { certificate } from './certificate';
import { finalPay } from './final-pay';
import { journal } from './journal';
import { labourCost } from './labour-cost/file';
import { leaveBalances } from './leave-balances';
import { loanLedger } from './loan-ledger';
import { bir1601c } from './monthly-return';
import { payoutBy } from './payouts';
import { payslipsOfRun } from './payslips';
import { register } from './register';
import { contributionsTo, loanPaymentsOf } from './remittances';
import type { PrepareReport } from './report';
import { bir2316 } from './tax-certificates';
import { thirteenthMonth } from './thirteenth-month';
import { timeRecords } from './time-records';

const PAYOUTS = Object.fromEntries(codesOf(PAY_METHODS).map((method) => [method, payoutBy(method)])) as Record<
  PayMethod,
  PrepareReport
>;

export const PREPARERS: Record<ReportKind, PrepareReport> = {
  register,
  payslips: payslipsOfRun,
  ...PAYOUTS,
  sss: contributionsTo('sss'),
  philhealth: contributionsTo('philhealth'),
  pagibig: contributionsTo('pagibig'),
  sss_loan: loanPaymentsOf('sss_loan'),
  pagibig_loan: loanPaymentsOf('pagibig_loan'),
  bir_1601c: bir1601c,
  bir_2316: bir2316,
  alphalist,
  journal,
  labour_cost: labourCost,
  loan_ledger: loanLedger,
  thirteenth_month: thirteenthMonth,
  leave_balances: leaveBalances,
  time_records: timeRecords,
  attendance: attendanceSummary,
  final_pay: finalPay,
  certificate,
};
