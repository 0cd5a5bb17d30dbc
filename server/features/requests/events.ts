import { requestEvents, standIns, type StoredRequest } from '@/server/db/schema/requests';
import { approvesRequests } from '@/server/features/employees/approving';
import { findEmployee } from '@/server/features/employees/lookup';
import { type Context, today } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import type { MessagePhrase } from '@/shared/message-wording';
import { quote, tellHolders } from './notices';
import { awayDuring, loadPeople, partiesTo, type People } from './people';

type RequestEvent = Omit<typeof requestEvents.$inferInsert, 'requestId' | 'at'>;

function tellEmployee(
  context: Context,
  request: StoredRequest,
  people: People,
  { kind, actorId, remark = null }: RequestEvent,
) {
  const actorName = people.get(actorId).name;
  const phrase: MessagePhrase =
    kind === 'approved' && request.status === 'pending_t2'
      ? ['request_passed_tier_1', quote(request), actorName, remark]
      : ['request_changed', kind, quote(request), actorName, remark];
  return notify(context, [{ employeeId: request.employeeId, kind: 'request', subjectId: request.id, phrase }]);
}

/** For an approver's leave of several days that is not over, and that nobody covers. */
async function suggestStandIn(context: Context, { employeeId, dateFrom: start, dateTo: end }: StoredRequest) {
  const { db } = context;
  if (start === end || end <= today(context)) return;
  if (!(await approvesRequests(context, await findEmployee(db, employeeId)))) return;
  if (await db.$count(standIns, awayDuring(employeeId, { start, end }))) return;
  await notify(context, [{ employeeId, kind: 'request', phrase: ['stand_in_wanted', start, end] }]);
}

/**
 * Adds an event to the timeline of a request as it now stands, and tells the people who should know. With `inDigest`,
 * the caller tells whoever it comes to.
 */
export async function recordEvent(
  context: Context,
  request: StoredRequest,
  event: RequestEvent,
  { inDigest = false } = {},
) {
  await context.db.insert(requestEvents).values({ ...event, requestId: request.id, at: context.clock.now() });
  const people = await loadPeople(context, [...partiesTo(request), event.actorId]);
  if (!inDigest) await tellHolders(context, request, people);
  if (event.actorId !== request.employeeId) await tellEmployee(context, request, people, event);
  if (event.kind === 'approved' && request.status === 'approved' && request.type === 'leave')
    await suggestStandIn(context, request);
}
