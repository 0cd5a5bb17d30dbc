import { requestTimesOn, spanOfTimes } from '@/server/rules/attendance/request-times';
import type { DayPlan, FiledRequest } from '@/server/rules/attendance/types';
import { intersect } from '@/shared/attendance/spans';

type Claim = Omit<FiledRequest, 'id' | 'leave'>;

/** Whether two requests of one type claim the same part of a day. */
export function claimSameTime(a: Claim, b: Claim, plan: DayPlan): boolean {
  if ([a, b].some(({ dateFrom, dateTo }) => plan.date < dateFrom || plan.date > dateTo)) return false;
  if (a.type === 'leave') return !a.half || !b.half || a.half === b.half;
  if (a.type === 'missed_punch') return Boolean((a.timeFrom && b.timeFrom) || (a.timeTo && b.timeTo));
  return intersect(spanOfTimes(requestTimesOn(a, plan)), spanOfTimes(requestTimesOn(b, plan))).length > 0;
}
