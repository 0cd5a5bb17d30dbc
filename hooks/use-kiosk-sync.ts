import { useEffect } from 'react';
import { atEveryChance } from '@/lib/every-chance';
import { syncKiosk } from '@/lib/kiosk/outbox';
import { currentPairing, useKiosk } from '@/lib/kiosk/pairing';

const CHECK_IN_MS = 20_000;

/** A crew's punches are sent even while the foreman is back in their own time clock. */
export function useKioskSync() {
  const token = useKiosk(currentPairing)?.token;
  useEffect(() => (token ? atEveryChance(syncKiosk, CHECK_IN_MS) : undefined), [token]);
}
