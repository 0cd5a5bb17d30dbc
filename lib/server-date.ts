import { dateAt } from '@/shared/company-time';
import { setReadersClock } from '@/shared/format';
import { useClockSync } from './punch/clock-sync';
import { storedState } from './stored-state';

/** A smaller difference is only a slow reply. */
const LEAST_DRIFT_MS = 30_000;

/**
 * How the device's clock stood against the date on the server's replies, in any session. That is too rough for a punch,
 * which has `useClockSync`.
 */
export const useReplyClock = storedState<{ skewMs?: number }>('tapat.reply-clock', {});

export function noteReplyTime(answeredAt: number) {
  setReadersClock(answeredAt);
  const skewMs = Date.now() - answeredAt;
  const known = useReplyClock.getState().skewMs;
  if (known !== undefined && Math.abs(skewMs - known) < LEAST_DRIFT_MS) return;
  // A full disk must not fail a reply.
  Promise.resolve(useReplyClock.setState({ skewMs })).catch(() => {});
}

export const roughServerTime = () => Date.now() - (useReplyClock.getState().skewMs ?? useClockSync.getState().skewMs);

export const serverToday = () => dateAt(roughServerTime());
