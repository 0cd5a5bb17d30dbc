import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { keptPhotos } from '@/lib/device/kept-photos';
import { ApiError, conflict } from '@/shared/contract/api-error';
import type { Upload } from '@/shared/contract/client';
import { translatable } from '@/shared/translate';

export interface KeptPunch {
  id: string;
  /** By the field that will hold each photo's URL: the name that it is kept under, and that URL once it is uploaded. */
  photos: Record<string, { name: string; url?: string }>;
}

type ByField = Record<string, string | undefined>;

interface Sending<Answer> {
  /** Gives the photo's URL. */
  upload: (file: Upload) => Promise<string>;
  submit: (urls: ByField) => Promise<Answer>;
}

export const removePhotosOf = (punch: KeptPunch | null) =>
  Promise.allSettled(Object.values(punch?.photos ?? {}).map(({ name }) => keptPhotos.remove(name)));

/** Punches that outlast a restart with their photos, each under a key of its own. */
export function punchQueue<Queued extends KeptPunch>(keyPrefix: string, timeOf: (punch: Queued) => number) {
  /** Mirrors the storage, oldest first. */
  const useQueue = create<{ queued: Queued[] }>(() => ({ queued: [] }));
  let loads = 0;

  async function load(): Promise<Queued[]> {
    const thisLoad = ++loads;
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const queued = (await AsyncStorage.multiGet(keys))
      .flatMap(([, stored]): Queued[] => (stored ? [JSON.parse(stored)] : []))
      .sort((a, b) => timeOf(a) - timeOf(b));
    if (thisLoad === loads && JSON.stringify(queued) !== JSON.stringify(useQueue.getState().queued))
      useQueue.setState({ queued });
    return queued;
  }

  const find = async (id: string): Promise<Queued | null> =>
    JSON.parse((await AsyncStorage.getItem(keyPrefix + id)) ?? 'null');

  async function save(punch: KeptPunch) {
    await AsyncStorage.setItem(keyPrefix + punch.id, JSON.stringify(punch));
    await load();
  }

  /**
   * Takes each photo's local address, and the URL of any that the server already has. The photos are kept first, so
   * that no stored punch lacks them. One that is queued again keeps those it has.
   */
  async function add(punch: Omit<Queued, 'photos'> & { id: string; photos: ByField }, urls: ByField = {}) {
    const photos: KeptPunch['photos'] = { ...(await find(punch.id))?.photos };
    for (const [field, uri] of Object.entries(punch.photos)) {
      if (!uri || photos[field]) continue;
      const name = `${punch.id}.${field}.jpg`;
      await keptPhotos.keep(name, uri);
      photos[field] = { name, url: urls[field] };
    }
    await save({ ...punch, photos });
  }

  /** Does nothing if another tab or the background task has settled the punch meanwhile. */
  async function amend(id: string, changes: Partial<Queued> | Pick<KeptPunch, 'photos'>) {
    const stored = await find(id);
    if (stored) await save({ ...stored, ...changes });
  }

  async function remove(id: string) {
    const stored = await find(id);
    await AsyncStorage.removeItem(keyPrefix + id);
    await removePhotosOf(stored);
    await load();
  }

  /** Each URL is stored as it comes, so that a weak signal never has to carry a photo twice. */
  async function uploadPhotos(punch: Queued, upload: Sending<unknown>['upload'], afresh: boolean) {
    const photos: KeptPunch['photos'] = { ...punch.photos };
    for (const [field, { name, url }] of Object.entries(photos)) {
      if (url && !afresh) continue;
      const file = await keptPhotos.open(name);
      if (!file) throw conflict('photo_lost', translatable('Its selfie is no longer on this device.'));
      photos[field] = { name, url: await upload(file) };
      await amend(punch.id, { photos });
    }
    return Object.fromEntries(Object.entries(photos).map(([field, { url }]) => [field, url]));
  }

  async function send<Answer>(punch: Queued, sending: Sending<Answer>, afresh = false): Promise<Answer> {
    const urls = await uploadPhotos(punch, sending.upload, afresh);
    try {
      return await sending.submit(urls);
    } catch (error) {
      const serverLostPhoto = error instanceof ApiError && Object.keys(urls).some((field) => error.fields?.[field]);
      if (serverLostPhoto && !afresh) return send(punch, sending, true);
      throw error;
    }
  }

  return { useQueue, load, find, add, amend, remove, send };
}
