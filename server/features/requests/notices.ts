import type { StoredRequest } from '@/server/db/schema/requests';
import { ownersOf, waitingTiers } from '@/server/rules/requests/decision';
import { settledDatesOf } from '@/server/rules/requests/meaning';
import type { Context } from '@/server/services/context';
import { enqueueAll } from '@/server/services/jobs/queue';
import { mailJob } from '@/server/services/mail-outbox';
import { loadLanguages, type NewMessage, notify } from '@/server/services/messages';
import { groupBy } from '@/shared/collections';
import { type MessagePhrase, type QuotedRequest, type RequestQueue, wordMessage } from '@/shared/message-wording';
import { inLanguage, t } from '@/shared/translate';
import { loadHr } from './hr';
import { loadPeople, partiesTo, type People } from './people';

/** Someone who should act on a request now. */
interface Holder {
  request: StoredRequest;
  person: { id: string; email: string | null };
  queue: RequestQueue;
  approverId: string | null;
}

const QUEUE_PATHS = { own: '/me/approvals', hr: '/hr/requests/queue' };

export function quote(request: StoredRequest): QuotedRequest {
  const { type, dateFrom, dateTo, timeFrom, timeTo, half } = request;
  return { type, dateFrom, dateTo, timeFrom, timeTo, half, ...settledDatesOf(request) };
}

/** An approver who is away is left in peace. With no other HR, the requester is the administrator who must name one. */
async function findHolders(context: Context, requests: StoredRequest[], people: People) {
  const turns = requests.flatMap((request) => {
    const [turn] = waitingTiers(request, people);
    return turn ? { request, ...turn } : [];
  });
  const needingHr = turns.filter(({ withHr }) => withHr).flatMap(({ request }) => ownersOf(request));
  const hrOf = needingHr.length ? await loadHr(context, needingHr) : undefined;
  return turns.flatMap(({ request, approverId, standInId, withHr }): Holder[] => {
    if (!withHr) return [{ request, approverId, queue: 'own', person: people.get(standInId ?? approverId!) }];
    const hr: Holder['person'][] = hrOf?.(...ownersOf(request)) ?? [];
    const staff = hr.length ? hr : [people.get(request.employeeId)];
    return staff.map((person) => ({ request, approverId, queue: 'hr', person }));
  });
}

type Notice = Omit<NewMessage, 'employeeId'> & Pick<Holder, 'person'> & { path: string };

function mailOf({ settings: { PUBLIC_URL } }: Context, { person: { email }, phrase, path }: Notice) {
  const { title, body } = wordMessage(phrase);
  const link = PUBLIC_URL ? `${PUBLIC_URL}${path}` : t('Open Tapat to decide it.');
  return email ? [{ to: email, subject: title, text: `${title}\n${body}\n\n${link}` }] : [];
}

/** Each goes to the app, and by mail. */
async function send(context: Context, notices: Notice[]) {
  await notify(
    context,
    notices.map(({ person, kind, subjectId, phrase }) => ({ employeeId: person.id, kind, subjectId, phrase })),
  );
  const languageOf = await loadLanguages(
    context.db,
    notices.map(({ person }) => person.id),
  );
  const mails = notices.flatMap((notice) => inLanguage(languageOf(notice.person.id), () => mailOf(context, notice)));
  await enqueueAll(context, mailJob, mails);
}

function callToDecide({ request, person, queue, approverId }: Holder, people: People): MessagePhrase {
  const { name } = people.get(request.employeeId);
  if (person.id === request.employeeId) return ['request_needs_approver', quote(request)];
  if (queue === 'hr') return ['request_for_administrators', quote(request), name];
  if (person.id === approverId) return ['request_for_approver', quote(request), name];
  return ['request_for_stand_in', quote(request), name, people.get(approverId!).name];
}

/** Tells whoever a request has just come to, if anyone. */
export async function tellHolders(context: Context, request: StoredRequest, people: People) {
  const holders = await findHolders(context, [request], people);
  await send(
    context,
    holders.map((holder) => ({
      person: holder.person,
      kind: 'approval',
      subjectId: holder.queue === 'own' ? request.id : null,
      phrase: callToDecide(holder, people),
      path: `/${holder.queue === 'own' ? 'me' : 'hr'}/requests/${request.id}`,
    })),
  );
}

export function askColleague(context: Context, swap: StoredRequest, people: People) {
  const { id, employeeId, colleagueId } = swap;
  const phrase: MessagePhrase = ['swap_asked', quote(swap), people.get(employeeId).name];
  const person = people.get(colleagueId!);
  return send(context, [{ person, kind: 'request', subjectId: id, phrase, path: `/me/requests/${id}` }]);
}

/** Tells those who can release a cash request that it has been approved. */
export async function tellPayroll(context: Context, request: StoredRequest, people: People) {
  const { employeeId, id } = request;
  const staff = (await loadHr(context, [employeeId], 'pay'))(employeeId);
  const phrase: MessagePhrase = ['cash_to_release', quote(request), people.get(employeeId).name];
  await send(
    context,
    staff.map((person) => ({ person, kind: 'approval', phrase, path: `/hr/cash-requests/${id}` })),
  );
}

/** Tells each person of all their share of these requests in one message. */
export async function sendDigests(
  context: Context,
  requests: StoredRequest[],
  phraseOf: (theirs: StoredRequest[], queue: RequestQueue) => MessagePhrase,
) {
  if (!requests.length) return;
  const holders = await findHolders(context, requests, await loadPeople(context, requests.flatMap(partiesTo)));
  const shares = groupBy(holders, ({ person, queue }) => `${person.id} ${queue}`);
  await send(
    context,
    [...shares.values()].map((share) => {
      const { person, queue } = share[0]!;
      const theirs = share.map(({ request }) => request);
      // With no subject, the app opens its Requests tab for the one kind and the admin area for the other.
      const kind = queue === 'own' ? 'request' : 'approval';
      return { person, kind, phrase: phraseOf(theirs, queue), path: QUEUE_PATHS[queue] };
    }),
  );
}
