import type { RunPeriod } from '@/app/admin/payroll/run-period';
import type { Tone } from '@/constants/theme';
import { useAccess, useApiIfAllowed } from '@/hooks/use-access';
import { useApi } from '@/hooks/use-api';
import { SEES_PAY } from '@/shared/access';
import { type ApprovalState, runApprovalApi } from '@/shared/api/maker-checker';
import { MINUTE_MS } from '@/shared/calendar';
import type { Received } from '@/shared/contract/route';

export type Approval = Received<typeof runApprovalApi.get>;

export const APPROVAL_TONES: Record<ApprovalState, Tone> = {
  not_submitted: 'neutral',
  submitted: 'warning',
  sent_back: 'danger',
  void: 'danger',
  approved: 'good',
};

/** Undefined where the company needs none, and for someone who only keeps the books. */
export function useApproval(period: RunPeriod | undefined) {
  const { holdsForGroup } = useAccess();
  const enabled = period !== undefined && holdsForGroup(SEES_PAY, period.payGroupId);
  const { data } = useApi(runApprovalApi.get, { id: period?.id ?? '' }, { enabled });
  return data?.required ? data : undefined;
}

export function useApprovalsUnderWay() {
  const { data } = useApiIfAllowed(runApprovalApi.underWay, {}, { refetchInterval: MINUTE_MS });
  return data ?? { required: false, runs: [] };
}
