import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { notifications } from '@/lib/device/notifications';
import { inOwnLanguage } from '@/lib/language/choice';
import { employeeSession, ownerOf } from '@/lib/owner';
import { refreshAll } from '@/lib/query-client';
import type { Session } from '@/shared/api/auth';
import type { PunchAnswer, punchApi } from '@/shared/api/punches';
import type { Sent } from '@/shared/contract/route';
import { formatInstant } from '@/shared/format';
import { t, translatable } from '@/shared/translate';
import { useClockSync } from './clock-sync';
import { deliver, type Delivery } from './deliver';
import {
  amendQueued,
  asWaitingPunch,
  enqueue,
  findQueued,
  loadOutbox,
  queuedBy,
  removeQueued,
  trueTimeOf,
} from './outbox';

type Submission = Sent<typeof punchApi.submit>;
type PhotoField = Extract<keyof Submission, `${string}Url`>;
/** Each photo's local address, under the field that will hold its URL. */
type Photos = Pick<Submission, PhotoField>;

/** How long someone at the door is kept waiting for the server's answer. */
const PATIENCE_MS = 4000;
/** After this long, a screen that is still open no longer means that someone is looking at it. */
const ATTENTION_MS = 30_000;

/** Fixes the punch's id and clock readings, so that it is the same punch however often it is sent. */
export const preparePunch = (facts: Omit<Submission, 'id' | 'clock' | PhotoField>, photos: Photos) => ({
  id: randomUUID(),
  facts,
  photos,
  clock: { ...useClockSync.getState(), queuedAt: new Date().toISOString() },
});
export type PreparedPunch = ReturnType<typeof preparePunch>;

/** The same punch, at the same time, with the head turn that the server asked for after seeing its selfie. */
export const withAskedTurn = (punch: PreparedPunch, headTurnUrl: string): PreparedPunch => ({
  ...punch,
  photos: { ...punch.photos, headTurnUrl },
  clock: { ...punch.clock, queuedAt: new Date().toISOString() },
});

/** By punch id, since the app started: the try that is under way, and the server's latest answer. */
export const useDeliveries = create<Record<string, { underWay?: Promise<Delivery>; answer?: PunchAnswer }>>(() => ({}));

/** By punch id: whether its sender is still looking at the screen, and is told there. */
const watchers = new Map<string, () => boolean>();
/** By punch id: whether its sender could still be asked for a head turn. It outlasts the wait for the answer. */
const attenders = new Map<string, () => boolean>();

const REFUSAL_NOTICES = translatable({
  open: {
    in: 'Your clock-in was not counted',
    out: 'Your clock-out was not counted',
    advice: 'You can file a missed punch.',
  },
  with_hr: {
    in: 'Your clock-in is waiting for HR',
    out: 'Your clock-out is waiting for HR',
    advice: 'It counts if HR accepts it.',
  },
});

async function deliverAndTell(session: Session, id: string): Promise<Delivery> {
  const punch = await findQueued(id);
  if (!punch || punch.refusal) return {};
  const isAttended = attenders.get(id) ?? (() => false);
  const delivery = await deliver(session, punch, isAttended);
  if (watchers.get(id)?.() || (delivery.answer?.turnAsked && isAttended())) return delivery;
  if (delivery.answer) void refreshAll();
  const refusal = (await findQueued(id))?.refusal;
  if (!refusal) return delivery;
  const notice = REFUSAL_NOTICES[refusal.standing === 'with_hr' ? 'with_hr' : 'open'];
  const words = inOwnLanguage(() => ({
    title: t(notice[punch.facts.type]),
    body: `${formatInstant(trueTimeOf(punch))}: ${refusal.why} ${t(notice.advice)}`,
  }));
  await notifications.show({ ...words, subject: { kind: 'outbox' } });
  return delivery;
}

/** Joins the try that is under way, if there is one. */
function tryOnce(session: Session, id: string): Promise<Delivery> {
  const known = useDeliveries.getState()[id];
  if (known?.underWay) return known.underWay;
  const underWay = deliverAndTell(session, id)
    // The storage failed, so the punch stays as it was for the next try.
    .catch((): Delivery => ({}))
    .then((delivery) => {
      useDeliveries.setState({ [id]: { answer: delivery.answer ?? known?.answer } });
      return delivery;
    });
  useDeliveries.setState({ [id]: { ...known, underWay } });
  return underWay;
}

/**
 * Stores the punch, then sends it. With no answer in a few seconds it is `pending_sync`, and the sending goes on.
 * One that doesn't count stays in the outbox, unless it `isWatched` when the answer comes. One that waits
 * for a head turn stays even then, so that Home reminds someone who walks away from it.
 */
export async function sendPunch(prepared: PreparedPunch, isWatched = () => false): Promise<PunchAnswer> {
  const session = employeeSession();
  if (!session) throw new Error(t('Your session has ended. Sign in again.'));
  await enqueue(prepared, ownerOf(session)).catch((cause: unknown) => {
    throw new Error(t('This device could not save the punch. Free some space and try again.'), { cause });
  });

  const sentAt = Date.now();
  useDeliveries.setState({ [prepared.id]: { underWay: useDeliveries.getState()[prepared.id]?.underWay } });
  watchers.set(prepared.id, isWatched);
  attenders.set(prepared.id, () => Date.now() - sentAt < ATTENTION_MS && isWatched());
  const { answer, refused } = await new Promise<Delivery>((resolve) => {
    const patience = setTimeout(() => resolve({}), PATIENCE_MS);
    void tryOnce(session, prepared.id)
      .then(resolve)
      .finally(() => clearTimeout(patience));
  });
  watchers.delete(prepared.id);

  if (isWatched() && (refused || (answer?.status === 'rejected' && !answer.turnAsked))) await removeQueued(prepared.id);
  if (refused) throw refused;
  return answer ?? asWaitingPunch(prepared);
}

/** Sends the signed-in employee's waiting punches, oldest first. One that keeps failing holds up no other. */
export async function sendWaitingPunches() {
  const session = employeeSession();
  if (!session) return;
  for (const { id, refusal } of queuedBy(session, await loadOutbox())) {
    if (refusal) continue;
    await tryOnce(session, id);
    if ((await findQueued(id))?.holdUp === 'busy') return;
  }
}

export async function sendRefusedAgain(id: string) {
  await amendQueued(id, { refusal: undefined });
  await sendWaitingPunches();
}
