import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useParts } from '@/lib/device/parts';
import { atEveryChance } from '@/lib/every-chance';
import { useLastSeen } from '@/lib/last-seen';
import { useEmployeeSession } from '@/lib/owner';
import { useClockSync } from '@/lib/punch/clock-sync';
import { syncTimeClock, withQueued } from '@/lib/punch/time-clock';
import { queryClient } from '@/lib/query-client';
import { serverToday, useReplyClock } from '@/lib/server-date';
import { punchApi } from '@/shared/api/punches';
import { MINUTE_MS } from '@/shared/calendar';
import { useOwnQueue } from './use-outbox';

const queryKey = [punchApi.timeClock.path];

/** How long a weak signal may hold up a punch. After that it goes by what was last seen. */
const SYNC_PATIENCE_MS = 4000;

export const resyncTimeClock = () =>
  new Promise<void>((resolve) => {
    const patience = setTimeout(resolve, SYNC_PATIENCE_MS);
    void queryClient
      .invalidateQueries({ queryKey, refetchType: 'all' }, { cancelRefetch: false })
      .then(resolve)
      .finally(() => clearTimeout(patience));
  });

/** The time clock as it was last seen, with the punches that wait to be sent. */
export function useKnownTimeClock() {
  const seen = useLastSeen('timeClock');
  const queued = useOwnQueue();
  return useMemo(() => seen && withQueued(seen, queued), [seen, queued]);
}

/** The same, read again while the screen shows. A failure to do so is only a `syncError`, since punching goes on. */
export function useTimeClock() {
  const session = useEmployeeSession();
  const data = useKnownTimeClock();
  const { error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: session ? () => syncTimeClock(session) : skipToken,
    subscribed: useIsFocused(),
  });
  return { data, error: data ? null : error, syncError: data ? error : null, isFetching, refetch };
}

/** The server's time, ticking while the screen shows. */
export function useNow(everyMs = 1000): number {
  const [now, setNow] = useState(Date.now);
  const { skewMs } = useClockSync();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) return atEveryChance(async () => setNow(Date.now()), everyMs);
  }, [focused, everyMs]);
  return now - skewMs;
}

/** The server's date, whatever the device says. */
export function useToday() {
  useNow(MINUTE_MS);
  return useReplyClock(serverToday);
}

/** Where the phone is, if that can be known without asking for permission. */
export function useKnownPlace() {
  const { locator } = useParts();
  const { data } = useQuery({
    queryKey: ['place'],
    queryFn: async () => ((await locator.isAllowed()) ? locator.locate() : 'denied'),
    subscribed: useIsFocused(),
  });
  return typeof data === 'object' ? data : undefined;
}
