import { and, eq, gte, lte } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import type { Employee } from '@/server/db/schema/employees';
import { isLive, requests } from '@/server/db/schema/requests';
import { costLeave } from '@/server/features/leave/cost';
import { loadAttendanceFacts } from '@/server/features/time-records/attendance';
import { refuseMissingReferences } from '@/server/http/references';
import { computeAttendance, withNeighbours } from '@/server/rules/attendance/attendance';
import { withApproved } from '@/server/rules/requests/effect';
import { refuseClaim } from '@/server/rules/requests/refusals';
import { settleDays } from '@/server/rules/requests/settle-times';
import type { Context } from '@/server/services/context';
import { isTimeRequest, type RequestClaim } from '@/shared/api/requests';
import type { DateRange } from '@/shared/calendar';
import { minuteOf } from '@/shared/company-time';

/** Keeps only the fields that the type uses. */
function tidied({ type, dateFrom, dateTo, dates, timeFrom, timeTo, dayFrom, dayTo, leaveTypeId, half }: RequestClaim) {
  const particulars =
    type === 'leave'
      ? { leaveTypeId, half, timeFrom: null, timeTo: null }
      : { leaveTypeId: null, half: null, timeFrom, timeTo };
  return { type, dateFrom, dateTo: dateTo ?? dateFrom, dates, dayFrom, dayTo, ...particulars };
}

const loadLiveRequests = (db: Db, employeeId: string, { start, end }: DateRange) =>
  db
    .select()
    .from(requests)
    .where(and(eq(requests.employeeId, employeeId), isLive, gte(requests.dateTo, start), lte(requests.dateFrom, end)));

/** Settles what a request means, and says why it can't be filed. Filing and its preview both come through here. */
export async function examineClaim(context: Context, employee: Employee, fields: RequestClaim) {
  const { db, clock } = context;
  const claim = tidied(fields);
  const { leaveTypeId } = claim;
  const range = { start: claim.dateFrom, end: claim.dateTo };
  const now = minuteOf(clock.now());
  await refuseMissingReferences(db, requests, claim);
  const facts = (await loadAttendanceFacts(db, [employee], withNeighbours(range)))[0]!;
  const live = (await loadLiveRequests(db, employee.id, range)).filter(isTimeRequest);
  const cost = leaveTypeId ? await costLeave(context, employee, { ...claim, leaveTypeId }, 'filing') : undefined;

  // A missed punch may lean on overtime or another missed punch that is still with its approver.
  const leanedOn = live
    .filter(({ type, status }) => claim.type === 'missed_punch' && type !== 'leave' && status !== 'approved')
    .map((request) => ({ ...request, leave: null }));
  const days = computeAttendance(withApproved(facts, leanedOn), range, now);
  const request = { ...claim, id: 'unfiled', days: settleDays(claim, days), leave: cost?.leave ?? null };
  const leaveDays = cost?.days ?? null;
  const { employments } = facts.history;
  const refusal = refuseClaim(request, { employments, days, live, leaveDays, now }) ?? cost?.refusal;
  return { request, refusal, facts, days, leaveDays };
}
