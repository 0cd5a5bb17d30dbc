import type { LeavingTerms } from '@/server/rules/pay/leaving-pay';

export const NO_LEAVING_TERMS: LeavingTerms = { leavingCause: null, leavingPay: null, exGratia: null };

export const leavingTermsOf = ({ leavingCause, leavingPay, exGratia }: LeavingTerms): LeavingTerms => ({
  leavingCause,
  leavingPay,
  exGratia,
});
