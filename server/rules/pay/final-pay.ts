import { termOn } from '@/server/rules/employee-terms';
import type { Cutoff, PayFacts, PayrollEmployment } from './types';

type Run = Pick<Cutoff, 'kind' | 'end' | 'group' | 'aheadFrom'>;

export const isSettled = ({ separatedOn, position }: Pick<PayrollEmployment, 'separatedOn' | 'position'>) =>
  separatedOn !== null && position?.settledLeaving === separatedOn;

/** The run pays ahead, and the last day is among its days to come. */
export const finalPayWaits = ({ separatedOn }: PayrollEmployment, { aheadFrom, end }: Run) =>
  aheadFrom !== undefined && separatedOn !== null && aheadFrom <= separatedOn && separatedOn <= end;

/** An employment's last payslip, which its last pay group gives, or a further one that settles everything again. */
export function isFinalPay(employment: PayrollEmployment, cutoff: Run) {
  const { kind, end, group } = cutoff;
  const { separatedOn, terms } = employment;
  if (separatedOn === null || finalPayWaits(employment, cutoff)) return false;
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
