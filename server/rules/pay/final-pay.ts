import { termOn } from '@/server/rules/employee-terms';
import type { Cutoff, PayFacts, PayrollEmployment } from './types';

export const isSettled = ({ separatedOn, position }: Pick<PayrollEmployment, 'separatedOn' | 'position'>) =>
  separatedOn !== null && position?.settledLeaving === separatedOn;

/** An employment's last payslip, which its last pay group gives, or a further one that settles everything again. */
export function isFinalPay(employment: PayrollEmployment, { kind, end, group }: Cutoff) {
  const { separatedOn, terms } = employment;
  if (separatedOn === null) return false;
  return (
    isSettled(employment) ||
    (kind === 'regular' && separatedOn <= end && termOn(terms, 'payGroupId', separatedOn) === group.id)
  );
}

/** The employer pays them again in a later employment, whose own payslips will close the year. */
export const isBackOnPayroll = ({ employment, employments }: PayFacts) =>
  employments.some(
    (other) =>
      other.hiredOn > employment.hiredOn &&
      other.employerId === employment.employerId &&
      other.position &&
      !isSettled(other),
  );
