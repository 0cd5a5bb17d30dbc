import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ReceivedFile } from '@/shared/contract/route';

export async function saveFile({ fileName, type, bytes }: ReceivedFile) {
  // The app that takes a file may read it after the sheet closes, so each stays until the next is saved.
  const folder = new Directory(Paths.cache, 'downloads');
  if (folder.exists) folder.delete();
  folder.create();
  // Android refuses these in a file's address, and the library doesn't escape them.
  const file = new File(folder, fileName.replace(/[[\]^]/g, ''));
  file.create();
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: fileName });
}

/** The camera and the picker leave megabytes in the cache for each photo. A file anywhere else is not ours to delete. */
export async function discardCopy(uri: string) {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
