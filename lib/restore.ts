import { punchApi } from '@/shared/api/punches';
import { spentHeadTurns } from './head-turns';
import { useLastSeenStore } from './last-seen';
import { useClockSync } from './punch/clock-sync';
import { loadOutbox } from './punch/outbox';
import { useChosenServer } from './server-address';
import { useSession } from './session';

const read = async ({ persist }: { persist: { hasHydrated(): boolean; rehydrate(): unknown } }) =>
  persist.hasHydrated() || persist.rehydrate();

/** Reads what the last run stored. False if the keychain can't be read now, which leaves what it holds untouched. */
export async function restoreState(): Promise<boolean> {
  await Promise.allSettled([
    loadOutbox(),
    read(useClockSync),
    read(spentHeadTurns),
    read(useLastSeenStore),
    // A token is read only once it is known which server it belongs to.
    read(useChosenServer).then(() => useChosenServer.persist.hasHydrated() && read(useSession)),
  ]);
  // An earlier release may have stored a reply that lacks something that this one shows.
  const { timeClock } = useLastSeenStore.getState();
  if (timeClock && !punchApi.timeClock.output.safeParse(timeClock).success)
    useLastSeenStore.setState({ timeClock: undefined });
  return useSession.persist.hasHydrated();
}
