import { employmentBefore, employmentOwning } from '@/server/rules/employment';
import type { Deduction } from '@/shared/api/deductions';
import type { Cutoff, Earning, PayFacts, PayrollEmployment } from './types';

type Items = Pick<PayFacts, 'earnings' | 'adjustments' | 'deductions'>;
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

/** Of all that waits for a person, what this employment pays or takes. HR's adjustments go to the latest that has begun. */
export function ownItems(items: Items, standing: Standing, cutoff: Cutoff): Items {
  const { employment, employments } = standing;
  const soFar = employments.filter(({ hiredOn }) => hiredOn <= employment.hiredOn);
  return {
    earnings: items.earnings.filter((earning) => isEarnedIn(earning, standing)),
    adjustments: cutoff.kind !== 'thirteenth_month' && cutoff.end <= employment.ownDates.end ? items.adjustments : [],
    deductions: items.deductions.filter(
      (deduction) =>
        deduction.startDate <= employment.ownDates.end &&
        (deduction.principal === null || collectorOf(deduction, soFar) === employment.employerId),
    ),
  };
}
