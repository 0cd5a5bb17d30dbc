import type { Carry, EmployerShares, Fund } from '@/server/rules/pay/types';
import type { LineCode, PayslipLine } from '@/shared/api/payslips';
import { sumOf } from '@/shared/money';

export interface Contributing {
  lines: PayslipLine[];
  employer: EmployerShares;
}

export const paidAs = ({ lines }: Pick<Contributing, 'lines'>, code: LineCode) =>
  sumOf(lines, (line) => (line.code === code ? line.amount : 0));

/** With Employees' Compensation, which goes to SSS. */
export const employerShare = (employer: Pick<EmployerShares, Fund | 'compensation'>, fund: Fund) =>
  employer[fund] + (fund === 'sss' ? employer.compensation : 0);

/** What one person's month owes a fund. The payslips are the month's, in the order in which they were posted. */
export function remittanceTo(fund: Fund, payslips: (Contributing & { carry: Carry })[]) {
  const { month } = payslips.at(-1)!.carry;
  const [employee, employer] = [month.employee[fund] + month.advanced[fund], employerShare(month.employer, fund)];
  const employerBeyond = sumOf(payslips, (payslip) => employerShare(payslip.employer, fund)) - employer;
  const beyond =
    employerBeyond +
    sumOf(
      payslips,
      (payslip) => paidAs(payslip, fund) + payslip.employer.advanced[fund] + payslip.employer.prepaid[fund],
    ) -
    employee;
  // Payslips take less than the month owes where an earlier system took the rest, and more where they settle the month before.
  const takenBeforeTapat = employerBeyond ? 0 : Math.max(0, -beyond);
  const forMonthBefore = beyond + takenBeforeTapat;
  const { pagibig_extra: extra = 0, mp2 = 0 } = (fund === 'pagibig' && month.savings) || {};
  return {
    base: month.bases[fund],
    employee: employee + extra + mp2,
    employer: month.employer[fund],
    takenBeforeTapat,
    forMonthBefore,
    /** The employer's part of that. */
    employerForMonthBefore: employerBeyond,
    total: employee + extra + mp2 + employer + forMonthBefore,
  };
}
