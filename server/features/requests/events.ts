import { requestEvents, type StoredRequest } from '@/server/db/schema/requests';
import { waitingTiers } from '@/server/rules/requests/decision';
import type { Context } from '@/server/services/context';
import { sendMail } from '@/server/services/mail-outbox';
import { notify } from '@/server/services/messages';
import { REQUEST_TYPES } from '@/shared/api/requests';
import { describeWhen } from '@/shared/request-wording';
import { loadOtherAdministrators, loadPeople, partiesTo, type People } from './people';

type RequestEvent = Omit<typeof requestEvents.$inferInsert, 'requestId' | 'at'>;

/** Mail and lock screens are seen by others, so they name neither the leave type nor the reason. */
export async function tellApprovers(
  context: Context,
  request: StoredRequest,
  people: People,
  approverId: string | null,
) {
  const recipients = approverId ? [people.get(approverId)] : await loadOtherAdministrators(context, request.employeeId);
  const title = `${REQUEST_TYPES[request.type]} request from ${people.get(request.employeeId).name}`;
  const body = `${describeWhen(request)}. For ${approverId ? 'you to decide, under Approvals' : 'an administrator to decide, under Requests in the admin area'}.`;
  await notify(
    context,
    recipients.map(({ id }) => ({
      employeeId: id,
      kind: 'approval',
      subjectId: approverId ? request.id : null,
      title,
      body,
    })),
  );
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
  { kind, actorId, remark }: RequestEvent,
) {
  const stage = kind === 'approved' && request.status === 'pending_t2' ? ' at Tier 1' : '';
  return notify(context, [
    {
      employeeId: request.employeeId,
      kind: 'request',
      subjectId: request.id,
      title: `${REQUEST_TYPES[request.type]} request ${kind}${stage}`,
      body: `${describeWhen(request)}. By ${people.get(actorId).name}${remark ? `: ${remark}` : '.'}`,
    },
  ]);
}

/** Adds an event to the timeline of a request as it now stands, and tells the people who should know. */
export async function recordEvent(context: Context, request: StoredRequest, event: RequestEvent) {
  await context.db.insert(requestEvents).values({ ...event, requestId: request.id, at: context.clock.now() });
  const people = await loadPeople(context, [...partiesTo(request), event.actorId]);
  const [current] = waitingTiers(request, people.canAct);
  if (current) await tellApprovers(context, request, people, current.approverId);
  if (event.actorId !== request.employeeId) await tellEmployee(context, request, people, event);
}
