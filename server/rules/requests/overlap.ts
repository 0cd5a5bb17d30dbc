import { requestMinutes } from '@/server/rules/attendance/plan';
import type { ApprovedRequest } from '@/server/rules/attendance/types';
import type { Minute } from '@/shared/company-time';

type Claim = Pick<ApprovedRequest, 'type' | 'timeFrom' | 'timeTo' | 'half'>;

/** Whether two requests of one type claim the same part of a day that both cover, whose window opens at `opens`. */
export function claimSameTime(a: Claim, b: Claim, opens: Minute): boolean {
  if (a.type === 'leave') return !a.half || !b.half || a.half === b.half;
  if (a.type === 'missed_punch') return Boolean((a.timeFrom && b.timeFrom) || (a.timeTo && b.timeTo));
  const [first, second] = [requestMinutes(a, opens), requestMinutes(b, opens)];
  return (first.from ?? -Infinity) < (second.to ?? Infinity) && (second.from ?? -Infinity) < (first.to ?? Infinity);
}
