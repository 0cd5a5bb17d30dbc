import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { isBrowser } from '@/lib/device/identity';
import { keptPhotos } from '@/lib/device/kept-photos';
import { belongsTo, type Owner } from '@/lib/owner';
import type { Session } from '@/shared/api/auth';
import type { Punch } from '@/shared/api/punches';
import type { PreparedPunch } from './send';

export const HOLD_UPS = {
  offline: 'The server can’t be reached. It will be sent when you are back online.',
  busy: 'The server is busy. It will be sent again shortly.',
  signed_out: 'Your session had ended. It will be sent again shortly.',
  fault: 'It could not be sent. It will be tried again shortly.',
  checking: 'The server has it, and is still checking the selfie.',
};

/** A stored format, which every later release must still read. */
export interface QueuedPunch extends Omit<PreparedPunch, 'photos'> {
  owner: Owner;
  /** By the field that will hold each photo's URL: the name that it is kept under, and that URL once it is uploaded. */
  photos: Record<string, { name: string; url?: string }>;
  /** Why the last try left it waiting. */
  holdUp?: keyof typeof HOLD_UPS;
  /** Why it didn't count. It then stays, and is not sent again, until the employee dismisses it. */
  refusal?: { why: string; mayRetry?: boolean };
}

const KEY_PREFIX = 'tapat.outbox.v1.';

/** Mirrors the storage: everyone's punches on this device, oldest first. */
export const useOutbox = create<{ queued: QueuedPunch[] }>(() => ({ queued: [] }));

export const queuedBy = (session: Session | undefined, queued = useOutbox.getState().queued) =>
  queued.filter(({ owner }) => belongsTo(session, owner));

type Timed = Pick<QueuedPunch, 'id' | 'facts' | 'clock'>;

export const trueTimeOf = ({ facts, clock }: Timed) => Date.parse(facts.capturedAt) - clock.skewMs;

export const asWaitingPunch = (punch: Timed): Punch => ({
  id: punch.id,
  type: punch.facts.type,
  at: new Date(trueTimeOf(punch)).toISOString(),
  status: 'pending_sync',
  rejectReason: null,
  source: isBrowser ? 'browser' : 'phone',
  officeId: null,
  distanceM: null,
});

let loads = 0;

export async function loadOutbox(): Promise<QueuedPunch[]> {
  const load = ++loads;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const queued = (await AsyncStorage.multiGet(keys))
    .flatMap(([, stored]): QueuedPunch[] => (stored ? [JSON.parse(stored)] : []))
    .sort((a, b) => trueTimeOf(a) - trueTimeOf(b));
  if (load === loads && JSON.stringify(queued) !== JSON.stringify(useOutbox.getState().queued))
    useOutbox.setState({ queued });
  return queued;
}

export const findQueued = async (id: string): Promise<QueuedPunch | null> =>
  JSON.parse((await AsyncStorage.getItem(KEY_PREFIX + id)) ?? 'null');

async function save(punch: QueuedPunch) {
  await AsyncStorage.setItem(KEY_PREFIX + punch.id, JSON.stringify(punch));
  await loadOutbox();
}

/** The photos are kept first, so that no stored punch lacks them. One that is queued again keeps those it has. */
export async function enqueue(prepared: PreparedPunch, owner: Owner) {
  const photos = { ...(await findQueued(prepared.id))?.photos };
  for (const [field, uri] of Object.entries(prepared.photos)) {
    if (!uri || photos[field]) continue;
    const name = `${prepared.id}.${field}.jpg`;
    await keptPhotos.keep(name, uri);
    photos[field] = { name };
  }
  await save({ ...prepared, owner, photos });
}

/** Does nothing if another tab or the background task has settled the punch meanwhile. */
export async function amendQueued(id: string, changes: Partial<QueuedPunch>) {
  const stored = await findQueued(id);
  if (stored) await save({ ...stored, ...changes });
}

export async function removeQueued(id: string) {
  const stored = await findQueued(id);
  await AsyncStorage.removeItem(KEY_PREFIX + id);
  await Promise.allSettled(Object.values(stored?.photos ?? {}).map(({ name }) => keptPhotos.remove(name)));
  await loadOutbox();
}
