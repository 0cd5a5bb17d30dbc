import { createStore, del, get, set } from 'idb-keyval';
import type { Upload } from '@/shared/contract/client';

const store = createStore('tapat-outbox', 'photos');

export const keptPhotos = {
  // Safari's private windows store bytes, but no Blob.
  keep: async (name: string, uri: string) => set(name, await (await fetch(uri)).arrayBuffer(), store),

  async open(name: string): Promise<Upload | undefined> {
    const bytes = await get<ArrayBuffer>(name, store);
    return bytes && new File([bytes], name, { type: 'image/jpeg' });
  },

  remove: (name: string) => del(name, store),
};
