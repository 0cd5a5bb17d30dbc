import { FUNDS } from '@/server/rules/pay/contributions';
import type { JournalAccount } from '@/shared/api/file-settings';
import { addsToNetPay, type LineCode } from '@/shared/api/payslips';
import type { Centavos } from '@/shared/money';
import { type Contributing, employerShare } from './remittance';

const ACCOUNT_OF: Record<LineCode, JournalAccount> = {
  basic: 'wages',
  holiday: 'wages',
  adjustment: 'wages',
  maternity_top_up: 'wages',
  premium: 'premiumPay',
  overtime: 'premiumPay',
  night: 'premiumPay',
  allowance_nontaxable: 'allowances',
  item_allowance: 'allowances',
  item_pay: 'otherPay',
  other_comp: 'otherPay',
  bonus: 'otherPay',
  leave_conversion: 'otherPay',
  separation_pay: 'leavingPay',
  retirement_pay: 'leavingPay',
  ex_gratia: 'leavingPay',
  thirteenth_month: 'thirteenthMonthPay',
  maternity_benefit: 'maternityReceivable',
  sickness_benefit: 'sicknessReceivable',
  reimbursement: 'reimbursements',
  sss: 'sssPayable',
  philhealth: 'philhealthPayable',
  pagibig: 'pagibigPayable',
  tax: 'taxPayable',
  loan: 'loansReceivable',
  sss_loan: 'sssLoansPayable',
  pagibig_loan: 'pagibigLoansPayable',
  standing: 'deductionsPayable',
  union_dues: 'unionDuesPayable',
  pagibig_extra: 'pagibigPayable',
  mp2: 'mp2Payable',
};

/** A debit is positive and a credit negative, so a balanced entry sums to zero. */
export type JournalEntry = Partial<Record<JournalAccount, Centavos>>;

export function addToEntry(
  entry: JournalEntry,
  { lines, employer, net }: Contributing & { net: Centavos },
): JournalEntry {
  const sums = { ...entry };
  const debit = (account: JournalAccount, amount: Centavos) => (sums[account] = (sums[account] ?? 0) + amount);
  for (const { code, amount } of lines) debit(ACCOUNT_OF[code], addsToNetPay(code) ? amount : -amount);
  for (const fund of FUNDS) {
    const [own, covered] = [employerShare(employer, fund), employer.advanced[fund] + employer.prepaid[fund]];
    debit(`${fund}Expense`, own);
    debit('sharesCovered', covered);
    debit(`${fund}Payable`, -own - covered);
  }
  debit('netPayable', -net);
  return sums;
}
