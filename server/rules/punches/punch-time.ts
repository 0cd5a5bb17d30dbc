import type { DeviceClock } from '@/shared/api/punches';
import { DAY_MS, MINUTE_MS } from '@/shared/calendar';

export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;
const RIGHT_WITHIN_MS = MINUTE_MS;

/** The true time of a punch, from a phone whose clock may be wrong or may have been changed. */
export function judgePunchTime(
  capturedAt: Date,
  clock: DeviceClock,
  now: Date,
): { at: Date; refusal: 'clock_changed' | 'too_old' | null } {
  const skewAtSending = +clock.sentAt - +now;
  // A punch just taken on a clock that is right needs no correction, whatever the clock showed at its last sync.
  const isRightNow = Math.abs(skewAtSending) <= RIGHT_WITHIN_MS && Math.abs(+now - +capturedAt) <= CLOCK_TOLERANCE_MS;
  const skewMs = isRightNow && Math.abs(clock.skewMs) > RIGHT_WITHIN_MS ? 0 : clock.skewMs;
  const at = +capturedAt - skewMs;
  const changed =
    Math.abs(+capturedAt - +clock.queuedAt) > CLOCK_TOLERANCE_MS ||
    Math.abs(skewAtSending - skewMs) > CLOCK_TOLERANCE_MS ||
    at > +now + CLOCK_TOLERANCE_MS ||
    at < +clock.syncedAt - CLOCK_TOLERANCE_MS;
  // The phone's word is worth nothing here, so the rejected punch is filed under the time it arrived.
  if (changed) return { at: now, refusal: 'clock_changed' };
  return { at: new Date(Math.min(at, +now)), refusal: +now - at > DAY_MS ? 'too_old' : null };
}
