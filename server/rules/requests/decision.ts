import { type Decision, REQUEST_STATUSES, type RequestStatus } from '@/shared/api/requests';
import { type ApiError, conflict, forbidden } from '@/shared/contract/api-error';
import { NEEDS_SECOND_PERSON } from '@/shared/request-wording';

export interface Routing {
  employeeId: string;
  status: RequestStatus;
  t1ApproverId: string | null;
  t2ApproverId: string | null;
}
export interface Decider {
  employeeId: string;
  scope: 'mobile' | 'admin';
}
type CanAct = (approverId: string) => boolean;

/** The tiers still to decide, in order. One with no approver, or whose approver has left, is the administrators'. */
export function waitingTiers({ status, t1ApproverId, t2ApproverId }: Routing, canAct: CanAct) {
  const tierOf = (tier: 1 | 2, id: string | null) => ({ tier, approverId: id && canAct(id) ? id : null });
  if (status === 'pending_t2') return [tierOf(2, t2ApproverId)];
  if (status !== 'pending_t1') return [];
  const first = tierOf(1, t1ApproverId);
  return t2ApproverId ? [first, tierOf(2, t2ApproverId)] : [first];
}

export const mayRead = (request: Routing, { employeeId, scope }: Decider) =>
  scope === 'admin' || [request.employeeId, request.t1ApproverId, request.t2ApproverId].includes(employeeId);

export const movedOn = ({ status }: Routing) =>
  conflict('already_decided', `This request has moved on. It is now: ${REQUEST_STATUSES[status]}.`);

/** Why this person can't do this now, or undefined if they can. */
export function refusalOf(
  request: Routing,
  { employeeId, scope }: Decider,
  action: Decision['action'],
  canAct: CanAct,
): ApiError | undefined {
  const isOwn = request.employeeId === employeeId;
  const [current] = waitingTiers(request, canAct);
  if (action === 'cancel') {
    if (isOwn) return current?.tier === 1 ? undefined : movedOn(request);
    if (scope !== 'admin') return forbidden('Only the person who filed a request, or HR, can cancel it.');
    return current || request.status === 'approved' ? undefined : movedOn(request);
  }
  if (isOwn) return forbidden('You can’t decide your own request.');
  if (!current) return movedOn(request);
  if (current.tier === 2 && request.t1ApproverId === employeeId && !current.approverId)
    return conflict('already_decided', NEEDS_SECOND_PERSON);
  if (current.approverId ? current.approverId === employeeId : scope === 'admin') return undefined;
  return request.t1ApproverId === employeeId
    ? movedOn(request)
    : forbidden('This request is waiting for someone else.');
}

/** What an allowed decision changes. */
export function outcomeOf(
  request: Routing,
  deciderId: string,
  { action, remark }: Omit<Decision, 'id'>,
  canAct: CanAct,
) {
  const [current, next] = waitingTiers(request, canAct);
  if (action === 'cancel') return { status: 'cancelled' as const };
  const status: RequestStatus = action === 'approve' ? 'approved' : 'rejected';
  if (current?.tier === 2) return { status, t2ApproverId: deciderId, t2Remark: remark };
  const decided = { status, t1ApproverId: deciderId, t1Remark: remark };
  if (action === 'reject' || !next) return decided;
  // Two tiers are two people, so an administrator who stood in at Tier 1 gives up their own Tier 2.
  const t2ApproverId = next.approverId === deciderId ? null : next.approverId;
  return { ...decided, status: 'pending_t2' as const, t2ApproverId };
}
