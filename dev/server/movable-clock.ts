import type { Instant } from '@/shared/company-time';

/** A clock that keeps running from wherever it is set. */
export function movableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set: (instant: Instant) => void (offsetMs = +new Date(instant) - Date.now()),
    advance: (ms: number) => void (offsetMs += ms),
  };
}
