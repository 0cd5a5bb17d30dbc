import { MINUTE_MS } from '@/shared/calendar';
import type { ReceivedFile } from '@/shared/contract/route';

export async function saveFile({ fileName, type, bytes }: ReceivedFile) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

export const discardCopy = async (uri: string) => URL.revokeObjectURL(uri);
