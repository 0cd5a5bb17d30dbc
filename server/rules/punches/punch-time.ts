import type { DeviceClock } from '@/shared/api/punches';
import { DAY_MS, MINUTE_MS } from '@/shared/calendar';

export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** The true time of a punch, from a phone whose clock may be wrong or may have been changed. */
export function judgePunchTime(
  capturedAt: Date,
  clock: DeviceClock,
  now: Date,
): { at: Date; refusal: 'clock_changed' | 'too_old' | null } {
  const skewAtSending = +clock.sentAt - +now;
  const at = +capturedAt - clock.skewMs;
  const changed =
    Math.abs(+capturedAt - +clock.queuedAt) > CLOCK_TOLERANCE_MS ||
    // Even a clock that is right now: nothing says whether it was put right before the punch or after.
    Math.abs(skewAtSending - clock.skewMs) > CLOCK_TOLERANCE_MS ||
    at > +now + CLOCK_TOLERANCE_MS ||
    at < +clock.syncedAt - CLOCK_TOLERANCE_MS;
  // The phone's word is worth nothing here, so the rejected punch is filed under the time it arrived.
  if (changed) return { at: now, refusal: 'clock_changed' };
  return { at: new Date(Math.min(at, +now)), refusal: +now - at > DAY_MS ? 'too_old' : null };
}
