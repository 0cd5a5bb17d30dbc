import type { CostPart } from '@/server/rules/labour-cost/office-costs';
import { FUNDS } from '@/server/rules/pay/contributions';
import type { EmployerShares, Fund } from '@/server/rules/pay/types';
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
  service_charge: 'serviceChargePayable',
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

/** A debit is positive and a credit negative, so a payslip's costs and dues sum to zero. */
export interface Posting {
  account: JournalAccount;
  amount: Centavos;
  /** What its line comes from. A pay item may have an account of its own. */
  sourceId?: string;
}

const coveredShare = (employer: EmployerShares, fund: Fund) => employer.advanced[fund] + employer.prepaid[fund];

/** What a payslip costs, or one office's part of that. */
export function costsOf(payslip: Contributing, part?: CostPart | null): Posting[] {
  const { employer } = part ?? payslip;
  return [
    ...payslip.lines.flatMap(({ code, amount, sourceId }, index) =>
      addsToNetPay(code) ? { account: ACCOUNT_OF[code], amount: part?.lines[index] ?? amount, sourceId } : [],
    ),
    { account: 'wages', amount: part?.moved ?? 0 },
    ...FUNDS.flatMap((fund): Posting[] => [
      { account: `${fund}Expense`, amount: employerShare(employer, fund) },
      { account: 'sharesCovered', amount: coveredShare(employer, fund) },
    ]),
  ];
}

/** Whom that cost is owed to. The employer owes it, and no office does. */
export const duesOf = ({ lines, employer, net }: Contributing & { net: Centavos }): Posting[] => [
  ...lines.flatMap(({ code, amount }) => (addsToNetPay(code) ? [] : { account: ACCOUNT_OF[code], amount: -amount })),
  ...FUNDS.map((fund): Posting => ({
    account: `${fund}Payable`,
    amount: -employerShare(employer, fund) - coveredShare(employer, fund),
  })),
  { account: 'netPayable', amount: -net },
];
