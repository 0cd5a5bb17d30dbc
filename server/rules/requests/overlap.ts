import { punchesOfTimes, requestTimesOn, spanOfTimes } from '@/server/rules/attendance/request-times';
import type { AttendanceDay, FiledRequest } from '@/server/rules/attendance/types';
import type { RequestStatus } from '@/shared/api/requests';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { intersect } from '@/shared/attendance/spans';
import { coversDate } from './meaning';

type Claim = Omit<FiledRequest, 'leave'>;
/** Pending or approved. */
export type LiveRequest = Claim & { status: RequestStatus };

/**
 * Two outs are one punch unless an in lies between them, as on a day with break punches. An approved one can't be
 * withdrawn by the employee, so it stands in the way only of a copy of itself.
 */
function claimSamePunch(claim: Claim, other: LiveRequest, day: AttendanceDay) {
  const punchesOf = (request: Claim) => punchesOfTimes(request.id, 'missed_punch', requestTimesOn(request, day.plan));
  const claimed = punchesOf(claim);
  const taken = punchesOf(other);
  if (other.status === 'approved')
    return claimed.every(({ type, at }) => taken.some((each) => each.type === type && each.at === at));
  const areApart = (a: DayPunch, b: DayPunch) =>
    [...day.punches, ...claimed].some(
      ({ type, at }) => type !== a.type && at > Math.min(a.at, b.at) && at < Math.max(a.at, b.at),
    );
  return claimed.some((punch) => taken.some((each) => each.type === punch.type && !areApart(punch, each)));
}

/** Whether a new request claims the same part of a day as a live one of its type. */
export function claimSameTime(claim: Claim, other: LiveRequest, day: AttendanceDay): boolean {
  const { plan } = day;
  if (claim.type !== other.type || !coversDate(claim, plan.date) || !coversDate(other, plan.date)) return false;
  if (claim.type === 'leave') return !claim.half || !other.half || claim.half === other.half;
  if (claim.type === 'missed_punch') return claimSamePunch(claim, other, day);
  return intersect(spanOfTimes(requestTimesOn(claim, plan)), spanOfTimes(requestTimesOn(other, plan))).length > 0;
}
