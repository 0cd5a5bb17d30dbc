import type { LEAVING_REASONS } from './api/employees';

const cause = (reason: keyof typeof LEAVING_REASONS, label: string) => ({ reason, label });

/** Why an employment ended, which decides its leaving pay. Each falls under one of the reasons that BIR's alphalist knows. */
export const LEAVING_CAUSES = {
  resignation: cause('resigned', 'Resignation'),
  end_of_contract: cause('terminated', 'End of contract or probation'),
  just_cause: cause('terminated', 'Dismissal for just cause'),
  redundancy: cause('terminated', 'Redundancy'),
  labour_saving: cause('terminated', 'Labour-saving devices'),
  no_reinstatement: cause('terminated', 'Reinstatement is impossible'),
  retrenchment: cause('terminated', 'Retrenchment'),
  closure: cause('terminated', 'Closure'),
  closure_from_losses: cause('terminated', 'Closure from serious losses'),
  disease: cause('terminated', 'Disease'),
  no_posting: cause('terminated', 'Too long without a posting'),
  retirement: cause('retired', 'Retirement'),
  plan_retirement: cause('retired', 'Retirement under a BIR-approved plan'),
  death: cause('died', 'Death'),
  transfer: cause('transferred', 'Move to another employer'),
};
export type LeavingCause = keyof typeof LEAVING_CAUSES;

export const isRetirement = (code: LeavingCause | null) => code !== null && LEAVING_CAUSES[code].reason === 'retired';
