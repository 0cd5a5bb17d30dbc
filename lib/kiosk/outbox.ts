import { holdUpOf } from '@/lib/punch/deliver';
import { trueTimeOf } from '@/lib/punch/outbox';
import { type KeptPunch, punchQueue, removePhotosOf } from '@/lib/punch/queue';
import { type KioskAnswer, kioskDeviceApi } from '@/shared/api/kiosk-device';
import { DAY_MS } from '@/shared/calendar';
import { hasCode } from '@/shared/contract/api-error';
import type { Sent } from '@/shared/contract/route';
import type { KioskProblem } from '@/shared/kiosk-wording';
import { callAsKiosk, checkIn, currentPairing, type Pairing, useKiosk } from './pairing';

type Submission = Sent<typeof kioskDeviceApi.punch>;

/** A stored format, which every later release must still read. It holds no name. */
export interface KioskPunch extends KeptPunch {
  /** It is sent only while the device is paired to the same office. */
  madeAt: { server: string; officeId: string };
  facts: Pick<Submission, 'employeeNo' | 'sealedPin' | 'type' | 'capturedAt' | 'fix'>;
  clock: Omit<Submission['clock'], 'sentAt'>;
  /** It then stays for a while without its photos, for its person to read of. */
  notCounted?: { problem: KioskProblem; since: number };
}

const REPORTED_FOR_MS = 3 * DAY_MS;

export const kioskOutbox = punchQueue<KioskPunch>('tapat.kiosk-outbox.v1.', trueTimeOf);

export const waitingAmong = (queued: KioskPunch[]) => queued.filter(({ notCounted }) => !notCounted);

/** Punches whose person is still at the kiosk. Until they go, only they send it. */
export const attendedIds = new Set<string>();

async function reportNotCounted(punch: KioskPunch, problem: KioskProblem) {
  const { employeeNo, type, capturedAt } = punch.facts;
  await kioskOutbox.amend(punch.id, {
    facts: { employeeNo, type, capturedAt },
    photos: {},
    notCounted: { problem, since: Date.now() },
  });
  await removePhotosOf(punch);
}

/** One try. It throws if the punch should be tried again, and gives no answer if it was settled without one. */
export async function deliverKioskPunch(pairing: Pairing, id: string): Promise<KioskAnswer | undefined> {
  const punch = await kioskOutbox.find(id);
  if (!punch || punch.notCounted) return undefined;
  const call = callAsKiosk(pairing);
  try {
    const answer = await kioskOutbox.send(punch, {
      upload: async (file) => (await call(kioskDeviceApi.upload, {}, file)).id,
      submit(photoIds) {
        const clock = { ...punch.clock, sentAt: new Date().toISOString() };
        return call(kioskDeviceApi.punch, { id, ...punch.facts, ...photoIds, attended: attendedIds.has(id), clock });
      },
    });
    if (answer.outcome === 'counted') await kioskOutbox.remove(id);
    if (answer.outcome === 'with_hr') await reportNotCounted(punch, answer.problem!);
    return answer;
  } catch (error) {
    if (holdUpOf(error)) throw error;
    // Without its selfie it can't count, but HR should still hear of it.
    if (hasCode(error, 'photo_lost')) await kioskOutbox.amend(id, { photos: {} });
    else await reportNotCounted(punch, 'never_sent');
    return undefined;
  }
}

async function sendWaiting(pairing: Pairing, waiting: KioskPunch[]) {
  for (const punch of waiting) {
    if (attendedIds.has(punch.id)) continue;
    const { server, officeId } = punch.madeAt;
    try {
      if (server === pairing.server && officeId === pairing.office.id) await deliverKioskPunch(pairing, punch.id);
      else await reportNotCounted(punch, 'never_sent');
    } catch (error) {
      // One punch that keeps failing holds up no other.
      if (holdUpOf(error) !== 'fault') throw error;
    }
  }
}

async function checkInAndSend() {
  const pairing = currentPairing();
  if (!pairing) return;
  const queued = await kioskOutbox.load();
  for (const { id, notCounted } of queued)
    if (notCounted && Date.now() - notCounted.since > REPORTED_FOR_MS) await kioskOutbox.remove(id);
  const waiting = waitingAmong(queued);
  await checkIn(pairing, waiting.length);
  if (!waiting.length) return;
  await sendWaiting(pairing, waiting);
  await checkIn(pairing, waitingAmong(await kioskOutbox.load()).length);
}

let underWay: Promise<void> | undefined;

/** Tells the server that the kiosk is alive, and sends what waits, oldest first. */
export const syncKiosk = () => (underWay ??= checkInAndSend().finally(() => (underWay = undefined)));

export async function forgetKiosk() {
  for (const { id } of await kioskOutbox.load()) await kioskOutbox.remove(id);
  useKiosk.setState({ showing: false }, true);
}
