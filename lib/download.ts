import type { download, ReceivedFile, Route, Sent } from '@/shared/contract/route';
import { call } from './api';
import { saveFile } from './device/files';

/** Fetches a file from the server. A browser downloads it, and a phone offers it in the share sheet. */
export async function saveDownload<R extends Route & { output: typeof download }>(route: R, input: Sent<R>) {
  await saveFile((await call(route, input)) as ReceivedFile);
}
