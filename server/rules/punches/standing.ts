import type { AttendanceDay, FiledRequest } from '@/server/rules/attendance/types';
import type { PunchStanding } from '@/shared/api/punches';
import type { DayPunch } from '@/shared/attendance/shift-day';

/** A like punch this close to a refused one was another try at it. */
const RETRY_WITHIN_MIN = 15;

type RefusedPunch = Pick<DayPunch, 'type' | 'at'>;
type PendingRequest = Pick<FiledRequest, 'type' | 'timeFrom' | 'timeTo'>;

function isMadeGood({ type, at }: RefusedPunch, { plan, punches }: AttendanceDay) {
  const before = punches.findLast((punch) => punch.at <= at);
  const after = punches.find((punch) => punch.at >= at);
  const [covering, fallingShort] = type === 'in' ? [before, after] : [after, before];
  if (covering?.type === type) return true;
  if (fallingShort?.type !== type) return false;
  if (fallingShort.addedBy === 'missed_punch' || Math.abs(fallingShort.at - at) <= RETRY_WITHIN_MIN) return true;
  return type === 'in' && fallingShort.at <= (plan.due[0]?.[0] ?? at);
}

const wouldStandIn = (request: PendingRequest, { type }: RefusedPunch) =>
  request.type === 'ob' || (request.type === 'missed_punch' && request[type === 'in' ? 'timeFrom' : 'timeTo']);

/** Whether a day still lacks the time that a refused punch would have given it. */
export function standingOn(day: AttendanceDay, punch: RefusedPunch, pending: PendingRequest[]): PunchStanding {
  if (isMadeGood(punch, day)) return 'settled';
  if (pending.some((request) => wouldStandIn(request, punch))) return 'filed';
  const cameInLater = punch.type === 'in' && day.punches.find(({ at }) => at >= punch.at)?.type === 'in';
  return cameInLater ? 'punched_later' : 'open';
}
