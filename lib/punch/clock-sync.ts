import { storedState } from '@/lib/stored-state';

/** How the phone's clock stood against the server's at the last sync. */
export const useClockSync = storedState('tapat.clock', { skewMs: 0, syncedAt: new Date().toISOString() });

/**
 * The server read its clock at some moment between the asking and the answer, so a reply only puts bounds on the skew.
 * The skew moves no further than they demand, and a reply that was slow, or was slept through, can't spoil it.
 */
export function recordSync(serverTime: string, askedAt: number, answeredAt: number) {
  const server = Date.parse(serverTime);
  const skewMs = Math.min(Math.max(useClockSync.getState().skewMs, askedAt - server), answeredAt - server);
  useClockSync.setState({ skewMs, syncedAt: serverTime });
}

export const trueNow = () => Date.now() - useClockSync.getState().skewMs;
