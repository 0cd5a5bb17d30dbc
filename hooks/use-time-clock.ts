import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { call } from '@/lib/api';
import { useParts } from '@/lib/device/parts';
import { recordSync, trueNow } from '@/lib/punch/clock-sync';
import { punchApi } from '@/shared/api/punches';

async function readTimeClock() {
  const timeClock = await call(punchApi.timeClock, {});
  recordSync(timeClock.serverTime);
  return timeClock;
}

export const useTimeClock = () =>
  useQuery({ queryKey: [punchApi.timeClock.path], queryFn: readTimeClock, subscribed: useIsFocused() });

/** The server's time, ticking each second while the screen shows. */
export function useNow(): number {
  const [now, setNow] = useState(trueNow);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    const timer = setInterval(() => setNow(trueNow()), 1000);
    return () => clearInterval(timer);
  }, [focused]);
  return now;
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
