import { punchApi } from '@/shared/api/punches';
import { loadLanguage } from '@/shared/translate';
import { useDismissedNudges } from './dismissed-nudges';
import { spentHeadTurns } from './head-turns';
import { useKiosk } from './kiosk/pairing';
import { ownLanguage, useLanguageChoice } from './language/choice';
import { useLastSeenStore } from './last-seen';
import { useClockSync } from './punch/clock-sync';
import { loadOutbox } from './punch/outbox';
import { useUnconfirmedWrites } from './send-once';
import { useChosenServer } from './server-address';
import { useReplyClock } from './server-date';
import { useSession } from './session';

const read = async ({ persist }: { persist: { hasHydrated(): boolean; rehydrate(): unknown } }) =>
  persist.hasHydrated() || persist.rehydrate();

async function readAll(): Promise<boolean> {
  await Promise.allSettled([
    loadOutbox(),
    read(useClockSync),
    read(useReplyClock),
    read(spentHeadTurns),
    read(useDismissedNudges),
    read(useLastSeenStore),
    read(useUnconfirmedWrites),
    // A token is read only once it is known which server it belongs to.
    read(useChosenServer).then(() => useChosenServer.persist.hasHydrated() && read(useSession)),
    read(useKiosk),
    // Reminders are in the person's own language, whichever area shows.
    read(useLanguageChoice).then(() => loadLanguage(ownLanguage())),
  ]);
  // An earlier release may have stored a reply that lacks something that this one shows.
  const { timeClock } = useLastSeenStore.getState();
  if (timeClock && !punchApi.timeClock.output.safeParse(timeClock).success)
    useLastSeenStore.setState({ timeClock: undefined });
  return useSession.persist.hasHydrated() && useKiosk.persist.hasHydrated();
}

// The screen and the background task can start together, and a store's second reading would cancel its first.
let underWay: Promise<boolean> | undefined;

/** Reads what the last run stored. False if the keychain can't be read now, which leaves what it holds untouched. */
export const restoreState = () => (underWay ??= readAll().finally(() => (underWay = undefined)));
