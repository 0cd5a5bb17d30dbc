import { eq } from 'drizzle-orm';
import { requests, type StoredRequest } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import type { Actor } from '@/server/http/handler';
import { atomically, type Context } from '@/server/services/context';
import { markFactsChanged } from '@/server/services/fact-changes';
import { type Decision, REQUEST_STATUSES } from '@/shared/api/requests';
import { conflict, forbidden, notFound } from '@/shared/contract/api-error';
import { findRequest } from './lookup';

type Decider = Pick<Actor, 'employeeId' | 'scope'>;

function outcomeOf(
  request: StoredRequest,
  { employeeId, scope }: Decider,
  { action, remark }: Decision,
  now: Date,
): Partial<StoredRequest> {
  const isOwn = request.employeeId === employeeId;
  const movedOn = conflict(
    'already_decided',
    `This request has moved on. It is now: ${REQUEST_STATUSES[request.status]}.`,
  );
  if (scope !== 'admin' && !isOwn && ![request.t1ApproverId, request.t2ApproverId].includes(employeeId))
    throw notFound('request');

  if (action === 'cancel') {
    if (!isOwn) throw forbidden('Only the person who filed a request can cancel it.');
    if (request.status !== 'pending_t1') throw movedOn;
    return { status: 'cancelled' };
  }
  if (isOwn) throw forbidden('You can’t decide your own request.');
  const final = action === 'approve' ? 'approved' : 'rejected';
  if (request.status === 'pending_t2' && request.t2ApproverId === employeeId)
    return { status: final, t2Remark: remark, t2DecidedAt: now };
  if (request.status !== 'pending_t1') throw movedOn;
  if (request.t1ApproverId ? request.t1ApproverId !== employeeId : scope !== 'admin')
    throw forbidden('This request is waiting for someone else.');
  return {
    status: action === 'approve' && request.t2ApproverId ? 'pending_t2' : final,
    t1ApproverId: employeeId,
    t1Remark: remark,
    t1DecidedAt: now,
  };
}

export const decideRequest = (outer: Context, decider: Decider, decision: Decision) =>
  atomically(outer, async ({ db, clock }) => {
    // Decisions on one person's requests take turns, and each sees the last one's result.
    await findEmployee(db, (await findRequest(db, decision.id)).employeeId, { lock: true });
    const request = await findRequest(db, decision.id);
    const outcome = { ...outcomeOf(request, decider, decision, clock.now()), updatedAt: clock.now() };
    await db.update(requests).set(outcome).where(eq(requests.id, request.id));
    if (outcome.status === 'approved') await markFactsChanged(db, [request.employeeId], request.dateFrom);
    return { ...request, ...outcome };
  });
