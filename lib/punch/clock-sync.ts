import { create } from 'zustand';

/** How the phone's clock stood against the server's at the last sync. */
export const useClockSync = create(() => ({ skewMs: 0, syncedAt: new Date().toISOString() }));

export const recordSync = (serverTime: string) =>
  useClockSync.setState({ skewMs: Date.now() - Date.parse(serverTime), syncedAt: serverTime });

export const trueNow = () => Date.now() - useClockSync.getState().skewMs;
