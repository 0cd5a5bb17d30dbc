import { requestEvents, standIns, type StoredRequest } from '@/server/db/schema/requests';
import { approvesRequests } from '@/server/features/employees/approving';
import { findEmployee } from '@/server/features/employees/lookup';
import { ownersOf } from '@/server/rules/requests/decision';
import { type Context, today } from '@/server/services/context';
import { notify } from '@/server/services/messages';
import { isCashRequest, isUndecidedStatus } from '@/shared/api/requests';
import type { MessagePhrase } from '@/shared/message-wording';
import { askColleague, quote, tellHolders, tellPayroll } from './notices';
import { awayDuring, loadPeople, partiesTo, type People } from './people';

type RequestEvent = Omit<typeof requestEvents.$inferInsert, 'requestId' | 'at'>;

function newsOf(request: StoredRequest, people: People, { kind, actorId, remark = null }: RequestEvent): MessagePhrase {
  const actorName = people.get(actorId).name;
  if (kind === 'accepted') return ['swap_accepted', quote(request), actorName];
  if (kind === 'declined') return ['swap_declined', quote(request), actorName];
  return kind === 'approved' && request.status === 'pending_t2'
    ? ['request_passed_tier_1', quote(request), actorName, remark]
    : ['request_changed', kind, quote(request), actorName, remark];
}

/** For an approver's leave of several days that is not over, and that nobody covers. */
async function suggestStandIn(context: Context, { employeeId, dateFrom: start, dateTo: end }: StoredRequest) {
  const { db } = context;
  if (start === end || end <= today(context)) return;
  if (!(await approvesRequests(context, await findEmployee(db, employeeId)))) return;
  if (await db.$count(standIns, awayDuring(employeeId, { start, end }))) return;
  await notify(context, [{ employeeId, kind: 'request', phrase: ['stand_in_wanted', start, end] }]);
}

interface Telling {
  /** The caller tells whoever the request comes to. */
  inDigest?: boolean;
  /** What the employee is told, in place of the usual words. */
  news?: MessagePhrase;
}

/** Adds an event to the timeline of a request as it now stands, and tells the people who should know. */
export async function recordEvent(
  context: Context,
  request: StoredRequest,
  event: RequestEvent,
  telling: Telling = {},
) {
  const { id, employeeId, status } = request;
  await context.db.insert(requestEvents).values({ ...event, requestId: id, at: context.clock.now() });
  const people = await loadPeople(context, [...partiesTo(request), event.actorId]);
  const phrase = telling.news ?? newsOf(request, people, event);
  if (!telling.inDigest) await tellHolders(context, request, people);
  if (status === 'pending_colleague') await askColleague(context, request, people);
  // The colleague in a swap hears only how it ends.
  const told = (isUndecidedStatus(status) ? [employeeId] : ownersOf(request)).filter((each) => each !== event.actorId);
  await notify(
    context,
    told.map((each) => ({ employeeId: each, kind: 'request', subjectId: id, phrase })),
  );
  if (event.kind !== 'approved' || request.status !== 'approved') return;
  if (request.type === 'leave') await suggestStandIn(context, request);
  if (isCashRequest(request)) await tellPayroll(context, request, people);
}
