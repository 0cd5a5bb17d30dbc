import { requestEvents, type StoredRequest } from '@/server/db/schema/requests';
import { waitingTiers } from '@/server/rules/requests/decision';
import { settledDatesOf } from '@/server/rules/requests/meaning';
import type { Context } from '@/server/services/context';
import { sendMail } from '@/server/services/mail-outbox';
import { notify } from '@/server/services/messages';
import { type MessagePhrase, type QuotedRequest, wordMessage } from '@/shared/message-wording';
import { loadOtherAdministrators, loadPeople, partiesTo, type People } from './people';

type RequestEvent = Omit<typeof requestEvents.$inferInsert, 'requestId' | 'at'>;

function quote(request: StoredRequest): QuotedRequest {
  const { type, dateFrom, dateTo, timeFrom, timeTo, half } = request;
  return { type, dateFrom, dateTo, timeFrom, timeTo, half, ...settledDatesOf(request) };
}

export async function tellApprovers(
  context: Context,
  request: StoredRequest,
  people: People,
  approverId: string | null,
) {
  const recipients = approverId ? [people.get(approverId)] : await loadOtherAdministrators(context, request.employeeId);
  const phrase: MessagePhrase = [
    approverId ? 'request_for_approver' : 'request_for_administrators',
    quote(request),
    people.get(request.employeeId).name,
  ];
  await notify(
    context,
    recipients.map(({ id }) => ({
      employeeId: id,
      kind: 'approval',
      subjectId: approverId ? request.id : null,
      phrase,
    })),
  );
  const { title, body } = wordMessage(phrase);
  const { PUBLIC_URL } = context.settings;
  const link = PUBLIC_URL
    ? `${PUBLIC_URL}/${approverId ? 'me' : 'hr'}/requests/${request.id}`
    : 'Open Tapat to decide it.';
  for (const { email } of recipients)
    if (email) await sendMail(context, { to: email, subject: title, text: `${title}\n${body}\n\n${link}` });
}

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

/** Adds an event to the timeline of a request as it now stands, and tells the people who should know. */
export async function recordEvent(context: Context, request: StoredRequest, event: RequestEvent) {
  await context.db.insert(requestEvents).values({ ...event, requestId: request.id, at: context.clock.now() });
  const people = await loadPeople(context, [...partiesTo(request), event.actorId]);
  const [current] = waitingTiers(request, people.canAct);
  if (current) await tellApprovers(context, request, people, current.approverId);
  if (event.actorId !== request.employeeId) await tellEmployee(context, request, people, event);
}
