import { employmentBefore, employmentOwning } from '@/server/rules/employment';
import type { Deduction } from '@/shared/api/deductions';
import { isPayableIn } from './service-charge';
import type { Cutoff, Earning, PayFacts, PayrollEmployment } from './types';

type Items = Pick<PayFacts, 'earnings' | 'adjustments' | 'serviceCharges' | 'deductions'>;
type Standing = Pick<PayFacts, 'employment' | 'employments'>;

/** A one-off that is dated between two employments goes to whichever pays it first. */
export function isEarnedIn({ recurring, startDate }: Earning, { employment, employments }: Standing) {
  const leftOn = employmentBefore(employments, employment)?.separatedOn;
  return startDate <= employment.ownDates.end && (recurring || !leftOn || startDate > leftOn);
}

/** The employer at the loan's start, or the one that transfers have since carried it to. */
export function collectorOf(
  loan: Pick<Deduction, 'startDate'>,
  employments: Pick<PayrollEmployment, 'hiredOn' | 'separatedOn' | 'employerId' | 'carriesLoans'>[],
) {
  const lender = employmentOwning(employments, loan.startDate);
  let { employerId } = lender;
  for (const later of employments.slice(employments.indexOf(lender) + 1))
    if (later.carriesLoans && employmentBefore(employments, later)?.employerId === employerId)
      employerId = later.employerId;
  return employerId;
}

export function isTakenIn(deduction: Deduction, { employment, employments }: Standing) {
  const soFar = employments.filter(({ hiredOn }) => hiredOn <= employment.hiredOn);
  return (
    deduction.startDate <= employment.ownDates.end &&
    (deduction.principal === null || collectorOf(deduction, soFar) === employment.employerId)
  );
}

/** HR's adjustments go to the latest employment that has begun. */
export const takesAdjustments = ({ ownDates }: PayrollEmployment, { kind, end }: Pick<Cutoff, 'kind' | 'end'>) =>
  kind !== 'thirteenth_month' && end <= ownDates.end;

/** Of all that waits for a person, what this employment pays or takes. */
export const ownItems = (items: Items, standing: Standing, cutoff: Cutoff): Items => ({
  earnings: items.earnings.filter((earning) => isEarnedIn(earning, standing)),
  adjustments: takesAdjustments(standing.employment, cutoff) ? items.adjustments : [],
  serviceCharges: items.serviceCharges.filter((share) => isPayableIn(share, standing.employment, cutoff)),
  deductions: items.deductions.filter((deduction) => isTakenIn(deduction, standing)),
});
