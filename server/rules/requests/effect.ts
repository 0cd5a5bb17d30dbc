import { type AttendanceFacts, computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import type { AttendanceDay, FiledRequest } from '@/server/rules/attendance/types';
import { addDays, type CalendarDate, type DateRange, earlierOf } from '@/shared/calendar';
import type { Minute } from '@/shared/company-time';
import { coversDate } from './meaning';

/** A long request is judged by its first week. */
const DAYS_SHOWN = 7;

/** The facts as they would stand if these requests were approved. */
export const withApproved = (facts: AttendanceFacts, requests: FiledRequest[]): AttendanceFacts =>
  requests.length ? { ...facts, requests: [...facts.requests, ...requests] } : facts;

/** Computes days as they would then stand. */
export const asIfApproved =
  (requests: FiledRequest[]): typeof computeAttendance =>
  (facts, range, now) =>
    computeAttendance(withApproved(facts, requests), range, now);

/** The days that are searched for a request's effect. It can take a punch from a neighbour. */
export const reachOf = ({ dateFrom, dateTo, days }: Pick<FiledRequest, 'dateFrom' | 'dateTo' | 'days'>): DateRange =>
  withNeighbours({ start: dateFrom, end: earlierOf(dateTo, addDays(days?.[0]?.date ?? dateFrom, DAYS_SHOWN - 1)) });

export interface Effect {
  days: { before: AttendanceDay; after: AttendanceDay }[];
  /** Only where the request goes on past the days that were compared. */
  shownThrough: CalendarDate | null;
}

const outlineOf = ({ record, punches }: AttendanceDay) => JSON.stringify([record, punches]);

/** The days that an approval would change, or else the request's first. The facts must serve for `reachOf(request)`. */
export function effectOf(facts: AttendanceFacts, request: FiledRequest, now: Minute): Effect {
  const reach = reachOf(request);
  const onceApproved = asIfApproved([request])(facts, reach, now);
  const days = computeAttendance(facts, reach, now).map((before, index) => ({ before, after: onceApproved[index]! }));
  const changed = days.filter(({ before, after }) => outlineOf(before) !== outlineOf(after));
  return {
    days: changed.length ? changed : days.filter(({ before }) => coversDate(request, before.plan.date)).slice(0, 1),
    shownThrough: reach.end < request.dateTo ? reach.end : null,
  };
}
