import { eq } from 'drizzle-orm';
import type { Employee } from '@/server/db/schema/employees';
import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { costLeave } from '@/server/features/leave/cost';
import { type Decider, movedOn, namedTier, outcomeOf, refusalOf, waitingTiers } from '@/server/rules/requests/decision';
import { atomically, type Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { markDealtWith } from '@/server/services/messages';
import { reachOf } from '@/server/services/reach';
import { meansToCut } from '@/server/services/trial';
import type { Decisions } from '@/shared/api/approvals';
import { type Decision, isCashRequest, isScheduleRequest, isTimeRequest } from '@/shared/api/requests';
import { ApiError, invalid } from '@/shared/contract/api-error';
import { translatable, type Words } from '@/shared/translate';
import type { RequestChange } from './audit-entry';
import { refuseIfReleased } from './cash';
import { recordEvent } from './events';
import { lockRequest, mayRead, requestNotFound } from './lookup';
import { loadAbsences, loadPeople, markAsApprovers, partiesTo, refuseUnfitApprovers, withStandIns } from './people';
import { putRosterBack, refuseIfOvertaken, rosterAsAsked } from './roster-changes';
import { refuseIfAppIsTooOld } from './types';
import { refuseIfChangedSince } from './versions';

const EVENT_OF = { cancel: 'cancelled', approve: 'approved', reject: 'rejected' } as const;

/** The request leaves whoever had it, so the message that called them to it is no longer news. */
export async function moveOn(
  context: Context,
  request: StoredRequest,
  changes: Partial<StoredRequest>,
): Promise<StoredRequest> {
  const columns = { ...changes, chased: false, updatedAt: context.clock.now() };
  await context.db.update(requests).set(columns).where(eq(requests.id, request.id));
  const { colleagueId, t1ApproverId, t2ApproverId } = request;
  await markDealtWith(
    context,
    request.id,
    withStandIns([colleagueId, t1ApproverId, t2ApproverId], await loadAbsences(context)).filter(
      (id) => id !== request.employeeId,
    ),
  );
  return { ...request, ...columns };
}

async function refuseUncoveredLeave(context: Context, employee: Employee, { leaveTypeId, ...span }: StoredRequest) {
  const refusal = leaveTypeId && (await costLeave(context, employee, { ...span, leaveTypeId }, 'approval')).refusal;
  if (refusal) throw invalid(refusal);
}

/** Every refusal comes before the first write, so a caller's transaction can go on after one. */
export const decideRequest = (outer: Context, decider: Decider, { id, version, action, remark }: Decision) =>
  atomically(outer, async (context) => {
    const { employee, request } = await lockRequest(context.db, id);
    if (!(await mayRead(context, request, decider))) throw requestNotFound();
    refuseIfAppIsTooOld(request, decider);
    await refuseIfChangedSince(context, request, version);
    const people = await loadPeople(context, partiesTo(request));
    const refusal = refusalOf(request, decider, action, people);
    if (refusal) throw refusal;
    if (isCashRequest(request)) await refuseIfReleased(context.db, { requestId: id });
    if (action === 'cancel' && decider.employeeId !== employee.id && !remark)
      throw invalid({ remark: translatable('Say why you are cancelling it.') });
    const outcome = outcomeOf(request, decider.employeeId, { action, remark }, people);
    if (outcome.status === 'approved') await refuseUncoveredLeave(context, employee, request);
    if (isScheduleRequest(request)) {
      if (action === 'approve') await refuseIfOvertaken(context, request, decider.employeeId);
      if (outcome.status === 'approved') await rosterAsAsked(context, request);
      if (request.status === 'approved') await putRosterBack(context, request);
    }

    const decided = await moveOn(context, request, outcome);
    const [turn] = action === 'cancel' ? [] : waitingTiers(request, people);
    await recordEvent(context, decided, {
      kind: EVENT_OF[action],
      tier: turn?.tier,
      actorId: decider.employeeId,
      onBehalfOfId: turn?.approverId === decider.employeeId ? null : turn?.approverId,
      remark,
    });
    if (isTimeRequest(request) && [request.status, decided.status].includes('approved'))
      await markFactsChanged(context.db, [employee.id], request.dateFrom);
    if (request.status === 'approved') meansToCut(context.db);
    return { employee, before: request, after: decided, remark };
  });

export async function decideEach(context: Context, decider: Decider, { ids, versions, ...verdict }: Decisions) {
  // The write path wants the reach asked for, and with only unknown ids no decision would.
  reachOf(context);
  const changes: RequestChange[] = [];
  const refused: { id: string; message: Words }[] = [];
  for (const id of new Set(ids)) {
    try {
      changes.push(await decideRequest(context, decider, { id, version: versions?.[ids.indexOf(id)], ...verdict }));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      refused.push({ id, message: error.words });
    }
  }
  return { changes, refused };
}

/** Hands the tier that is now waiting to someone else. */
export async function reassignRequest(
  context: Context,
  admin: Decider,
  { id, version, approverId, remark }: { id: string; version?: number; approverId: string; remark: string | null },
) {
  const { employee, request } = await lockRequest(context.db, id);
  if (!(await mayRead(context, request, admin))) throw requestNotFound();
  await refuseIfChangedSince(context, request, version);
  const current = namedTier(request);
  if (!current) throw movedOn(request);
  await refuseUnfitApprovers(context, request.employeeId, { approverId });
  if (approverId === request.colleagueId)
    throw invalid({ approverId: 'This person is in the swap, so they can’t approve it. Choose someone else.' });
  if (approverId === current.approverId) throw invalid({ approverId: 'It is already with this person.' });
  if (current.tier === 2 && approverId === request.t1ApproverId)
    throw invalid({ approverId: 'This person approved Tier 1. Choose someone else.' });
  if (current.tier === 1 && approverId === request.t2ApproverId)
    throw invalid({ approverId: 'This person decides Tier 2, and each tier needs its own. Choose someone else.' });

  await markAsApprovers(context.db, [approverId]);
  const reassigned = await moveOn(
    context,
    request,
    current.tier === 2 ? { t2ApproverId: approverId } : { t1ApproverId: approverId },
  );
  await recordEvent(context, reassigned, {
    kind: 'reassigned',
    tier: current.tier,
    actorId: admin.employeeId,
    assigneeId: approverId,
    remark,
  });
  return { employee, before: request, after: reassigned, remark };
}
