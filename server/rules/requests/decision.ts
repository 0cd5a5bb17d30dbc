import { type Decision, REQUEST_STATUSES, type RequestStatus } from '@/shared/api/requests';
import { type ApiError, conflict, forbidden } from '@/shared/contract/api-error';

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
  const [first, second] = [tierOf(1, t1ApproverId), tierOf(2, t2ApproverId)];
  // The administrators decide once, even where both tiers have fallen to them.
  return t2ApproverId && (first.approverId || second.approverId) ? [first, second] : [first];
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
  const goesOn = action === 'approve' && next && next.approverId !== deciderId;
  const decided = { status, t1ApproverId: deciderId, t1Remark: remark };
  return goesOn ? { ...decided, status: 'pending_t2' as const, t2ApproverId: next.approverId } : decided;
}
