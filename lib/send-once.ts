import { randomUUID } from 'expo-crypto';
import { hasCode } from '@/shared/contract/api-error';
import type { Upload } from '@/shared/contract/client';
import { KEY_LIFETIME_MS, keepsAnswer } from '@/shared/contract/idempotency';
import type { Route } from '@/shared/contract/route';
import { storedState } from './stored-state';

interface Write {
  caller: string;
  route: Route;
  input: unknown;
  file?: Upload;
}

type Address = Pick<Route, 'method' | 'path' | 'addsToRecord'>;

interface Unconfirmed extends Address {
  caller: string;
  checksum: number;
  key: string;
  sentAt: number;
}

/** Writes that were sent and are not known to have succeeded. Sending one again uses the same key. */
export const useUnconfirmedWrites = storedState('tapat.unconfirmed-writes', { writes: [] as Unconfirmed[] });

/** A form that is filled in again may order its fields otherwise, or leave an empty one out. */
function inFixedOrder(_name: string, value: unknown) {
  if (typeof value === 'string') return value.trim() || undefined;
  if (value === null) return undefined;
  if (typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Stored in place of what was typed. A chance match is harmless, since the server compares the whole request. */
function checksumOf({ route, input, file }: Write) {
  const text = JSON.stringify(
    [route.method, route.path, input, file && ('uri' in file ? file.uri : file.size)],
    inFixedOrder,
  );
  return [...text].reduce((sum, character) => (Math.imul(sum, 31) + character.charCodeAt(0)) | 0, 0);
}

const collectionOf = ({ path }: Address) => path.replace(/^\/admin/, '').split('/')[1];

/**
 * After hold, release and hold, the second hold is meant anew, and must not get the first one's answer. An addition
 * is taken back only by an undo, or by another route of its own collection, so its key outlasts other work.
 */
function mayTakeBack(later: Address, earlier: Address) {
  if (collectionOf(later) === 'undo') return true;
  const isSameCollection = collectionOf(later) === collectionOf(earlier);
  // A deduction from held pay is taken back by deleting its run.
  if (earlier.addsToRecord)
    return later.method === 'DELETE' && (isSameCollection || collectionOf(later) === 'pay-periods');
  const isAddition = earlier.method === 'POST' && !earlier.path.includes(':');
  const isSameRoute = later.method === earlier.method && later.path === earlier.path;
  return !isAddition || (!isSameRoute && isSameCollection);
}

function keyFor(write: Write) {
  const { caller, route } = write;
  const checksum = checksumOf(write);
  const recent = useUnconfirmedWrites.getState().writes.filter(({ sentAt }) => Date.now() - sentAt < KEY_LIFETIME_MS);
  const same = recent.find((earlier) => earlier.caller === caller && earlier.checksum === checksum);
  if (same) return same.key;
  const standing = recent.filter((earlier) => earlier.caller !== caller || !mayTakeBack(route, earlier));
  const key = randomUUID();
  const { method, path, addsToRecord } = route;
  const sent = { caller, method, path, addsToRecord, checksum, key, sentAt: Date.now() };
  keep([...standing, sent]);
  return key;
}

/** A full disk must not stop a write, and the keys are still held in memory. */
const keep = (writes: Unconfirmed[]) => void Promise.resolve(useUnconfirmedWrites.setState({ writes })).catch(() => {});

const forget = (key: string) => keep(useUnconfirmedWrites.getState().writes.filter((write) => write.key !== key));

/** Sends a write with its idempotency key: the same one until it is known to be done, and a new one after that. */
export async function sendOnce<Reply>(write: Write, send: (key: string) => Promise<Reply>): Promise<Reply> {
  // A lost token, code or file can only be asked for anew, and a punch is known by its own id.
  if (!keepsAnswer(write.route) || write.route.idempotentById) return send(randomUUID());
  const key = keyFor(write);
  try {
    const reply = await send(key);
    forget(key);
    return reply;
  } catch (error) {
    const isAnotherWrite = hasCode(error, 'key_reused');
    if (!isAnotherWrite && !hasCode(error, 'already_done')) throw error;
    forget(key);
    // An upload is of no use without its answer, and the unused copy is cleared away.
    if (isAnotherWrite || write.file) return sendOnce(write, send);
    throw error;
  }
}
