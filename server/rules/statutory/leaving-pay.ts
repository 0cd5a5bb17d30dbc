import type { LeavingCause } from '@/shared/leaving-causes';
import { translatable } from '@/shared/translate';

export const SEPARATION_SOURCE = translatable(
  'Labor Code Arts. 298 and 299. Tax-free where the cause is beyond the employee’s control',
);

/** Half months of pay for each year of service. These are the causes beyond the employee's control. */
export const HALF_MONTHS_PER_YEAR: Partial<Record<LeavingCause, number>> = {
  redundancy: 2,
  labour_saving: 2,
  no_reinstatement: 2,
  retrenchment: 1,
  closure: 1,
  disease: 1,
  no_posting: 1,
  closure_from_losses: 0,
  death: 0,
};

export const RETIREMENT_SOURCE = translatable('RA 7641, and RA 4917 for an approved plan. Tax-free once');

/** 22.5 days for each year of service. */
export const RETIREMENT = { age: 60, years: 5, halfDaysPerYear: 45 };

/** From when an approved plan's benefit is tax-free. */
export const APPROVED_PLAN = { age: 50, years: 10 };
