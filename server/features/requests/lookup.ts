import { and, eq, isNull, or } from 'drizzle-orm';
import type { Db } from '@/server/db/connection';
import { isAboutCash, requestEvents, requests, type StoredRequest } from '@/server/db/schema/requests';
import { findEmployee } from '@/server/features/employees/lookup';
import { type Decider, ownersOf, waitingTiers } from '@/server/rules/requests/decision';
import type { Context } from '@/server/services/context';
import { lockPeople } from '@/server/services/lock-people';
import { ofPeopleInReach, reachedAmong } from '@/server/services/reach';
import { isTimeRequest } from '@/shared/api/requests';
import { isClearedFor } from '@/shared/clearance';
import { ApiError } from '@/shared/contract/api-error';
import { translatable } from '@/shared/translate';
import { loadPeople, partiesTo } from './people';

export const requestNotFound = () =>
  new ApiError(
    404,
    'not_found',
    translatable('This request is not with you, so there is nothing to do. It may have been reassigned.'),
  );

export async function findRequest(db: Db, id: string): Promise<StoredRequest> {
  const [request] = await db.select().from(requests).where(eq(requests.id, id));
  if (!request) throw requestNotFound();
  return request;
}

/** Changes to one person's requests take turns, and each sees the last one's result. */
export async function lockRequest(db: Db, id: string) {
  const unlocked = await findRequest(db, id);
  if (unlocked.colleagueId) await lockPeople(db, ownersOf(unlocked));
  const employee = await findEmployee(db, unlocked.employeeId, { lock: true });
  return { employee, request: await findRequest(db, id) };
}

/** A swap is in reach only if both its people are. */
export function requestsInReach(context: Context) {
  const ofRequesters = ofPeopleInReach(context, requests.employeeId, 'leave');
  const ofColleagues = or(isNull(requests.colleagueId), ofPeopleInReach(context, requests.colleagueId, 'leave'));
  return ofRequesters && and(ofRequesters, ofColleagues);
}

/**
 * Staff read those of the people whom the route's permission reaches. On a phone: its owner, its approvers, and their
 * stand-ins while it waits.
 */
export async function mayRead(context: Context, request: StoredRequest, { employeeId, scope, assist }: Decider) {
  if (!isClearedFor('pay', assist)) return request.employeeId === employeeId && isTimeRequest(request);
  // Whoever helped an approver sign in could be the one who filed it.
  if (!isClearedFor('approvals', assist)) return ownersOf(request).includes(employeeId);
  if (scope === 'admin') return ownersOf(request).every(await reachedAmong(context, ownersOf(request)));
  if (partiesTo(request).includes(employeeId)) return true;
  const [current] = waitingTiers(request, await loadPeople(context, partiesTo(request)));
  if (current?.standInId === employeeId) return true;
  const decidedForThem = and(eq(requestEvents.requestId, request.id), eq(requestEvents.onBehalfOfId, employeeId));
  return (await context.db.$count(requestEvents, decidedForThem)) > 0;
}

export async function approvesAttachment(context: Context, approverId: string, mediaId: string) {
  for (const request of await context.db.select().from(requests).where(eq(requests.attachmentId, mediaId)))
    if (await mayRead(context, request, { employeeId: approverId, scope: 'mobile' })) return true;
  return false;
}

export const isAttachedToCashRequest = async (db: Db, mediaId: string) =>
  (await db.$count(requests, and(eq(requests.attachmentId, mediaId), isAboutCash))) > 0;
