import { DAY_MS, MINUTE_MS } from '@/shared/calendar';

const TRIES_BEFORE_PAUSE = 5;
const FIRST_PAUSE_MS = 15 * MINUTE_MS;
const LONGEST_PAUSE_MS = DAY_MS;

/** After a few wrong tries in a row at a short secret, each pauses it for twice as long as the one before. */
export function pauseAfter(wrongTries: number, now: Date) {
  if (wrongTries < TRIES_BEFORE_PAUSE) return null;
  return new Date(+now + Math.min(FIRST_PAUSE_MS * 2 ** (wrongTries - TRIES_BEFORE_PAUSE), LONGEST_PAUSE_MS));
}
