import { type Decision, REQUEST_STATUSES, type RequestStatus, type RequestType } from '@/shared/api/requests';
import type { Clearance } from '@/shared/clearance';
import { type ApiError, conflict, forbidden } from '@/shared/contract/api-error';
import { NEEDS_SECOND_PERSON } from '@/shared/request-wording';
import { t, translatable } from '@/shared/translate';

export interface Routing {
  employeeId: string;
  /** The other person in a swap. */
  colleagueId?: string | null;
  status: RequestStatus;
  t1ApproverId: string | null;
  t2ApproverId: string | null;
}
export interface Decider {
  employeeId: string;
  scope: 'mobile' | 'admin';
  /** A key counts as its maker, but never as the approver whom a tier names. */
  apiKeyId?: string;
  assist?: { clearance: Clearance } | null;
  /** Left out, it is all of them. */
  knownRequestTypes?: RequestType[];
}
export interface Availability {
  canAct: (approverId: string) => boolean;
  /** Who is away today, each with their stand-in, or null if that person can't act either. */
  absences: Map<string, string | null>;
}

/** Those whose days or pay a request changes. Neither of them decides it. */
export const ownersOf = ({ employeeId, colleagueId }: Pick<Routing, 'employeeId' | 'colleagueId'>) =>
  colleagueId ? [employeeId, colleagueId] : [employeeId];

/** The tiers still to decide, in order. HR has one that neither its approver nor a stand-in is there to decide. */
export function waitingTiers(request: Routing, { canAct, absences }: Availability) {
  const { status, t1ApproverId, t2ApproverId } = request;
  function tierOf(tier: 1 | 2, approverId: string | null) {
    if (!approverId || !canAct(approverId)) return { tier, approverId: null, standInId: null, withHr: true };
    const standIn = absences.get(approverId) ?? null;
    const isBarred = ownersOf(request).some((id) => id === standIn) || (tier === 2 && standIn === t1ApproverId);
    const standInId = isBarred ? null : standIn;
    return { tier, approverId, standInId, withHr: absences.has(approverId) && !standInId };
  }
  if (status === 'pending_t2') return [tierOf(2, t2ApproverId)];
  if (status !== 'pending_t1') return [];
  const first = tierOf(1, t1ApproverId);
  return t2ApproverId ? [first, tierOf(2, t2ApproverId)] : [first];
}

/** The tier that is waiting now, with whom it names even if they have left. */
export const namedTier = (request: Routing) => waitingTiers(request, { canAct: () => true, absences: new Map() })[0];

export const movedOn = ({ status }: Routing) =>
  conflict('already_decided', () =>
    t('This request has moved on. It is now: {{status}}.', { status: t(REQUEST_STATUSES[status]) }),
  );

/** Why this person can't do this now, or undefined if they can. */
export function refusalOf(
  request: Routing,
  { employeeId, scope, apiKeyId }: Decider,
  action: Decision['action'],
  availability: Availability,
): ApiError | undefined {
  const isOwn = ownersOf(request).includes(employeeId);
  const [current] = waitingTiers(request, availability);
  if (action === 'cancel') {
    const awaitsColleague = request.status === 'pending_colleague';
    if (request.employeeId === employeeId) return current?.tier === 1 || awaitsColleague ? undefined : movedOn(request);
    if (scope !== 'admin' || isOwn)
      return forbidden(translatable('Only the person who filed a request, or HR, can cancel it.'));
    return current || awaitsColleague || request.status === 'approved' ? undefined : movedOn(request);
  }
  if (isOwn) return forbidden(translatable('You can’t decide your own request.'));
  if (!current) return movedOn(request);
  if (!apiKeyId && [current.approverId, current.standInId].includes(employeeId)) return undefined;
  if (current.tier === 2 && request.t1ApproverId === employeeId && current.withHr)
    return conflict('already_decided', NEEDS_SECOND_PERSON);
  if (current.withHr && scope === 'admin') return undefined;
  return request.t1ApproverId === employeeId
    ? movedOn(request)
    : forbidden(translatable('This request is waiting for someone else.'));
}

/** The colleague in a swap can back out until Tier 1 decides, as the requester can. */
export const answersOpenTo = ({ colleagueId, status }: Routing, employeeId: string) => ({
  agree: colleagueId === employeeId && status === 'pending_colleague',
  decline: colleagueId === employeeId && (status === 'pending_colleague' || status === 'pending_t1'),
});

/** What an allowed decision changes. */
export function outcomeOf(
  request: Routing,
  deciderId: string,
  { action, remark }: Omit<Decision, 'id'>,
  availability: Availability,
) {
  const [current, next] = waitingTiers(request, availability);
  if (action === 'cancel') return { status: 'cancelled' as const };
  const status: RequestStatus = action === 'approve' ? 'approved' : 'rejected';
  if (current?.tier === 2) return { status, t2ApproverId: deciderId, t2Remark: remark };
  const decided = { status, t1ApproverId: deciderId, t1Remark: remark };
  if (action === 'reject' || !next) return decided;
  // Two tiers are two people, so whoever stood in at Tier 1 gives up their own Tier 2.
  const t2ApproverId = next.approverId === deciderId ? null : next.approverId;
  return { ...decided, status: 'pending_t2' as const, t2ApproverId };
}
