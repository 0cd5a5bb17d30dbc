import { Directory, File, Paths } from 'expo-file-system';
import type { Upload } from '@/shared/contract/client';

// The system may empty the cache, and on iOS this folder's path changes with each update, so only names are stored.
const folder = () => new Directory(Paths.document, 'outbox');

/** The photos of punches that wait to be sent. */
export const keptPhotos = {
  async keep(name: string, uri: string) {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name), { overwrite: true });
  },

  async open(name: string): Promise<Upload | undefined> {
    const file = new File(folder(), name);
    return file.exists ? { uri: file.uri, name, type: 'image/jpeg' } : undefined;
  },

  remove: async (name: string) => new File(folder(), name).delete(),
};
