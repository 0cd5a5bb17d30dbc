import type { DeviceClock } from '@/shared/api/punches';
import { DAY_MS, MINUTE_MS } from '@/shared/calendar';

const TOLERANCE_MS = 10 * MINUTE_MS;

/** The true time of a punch, from a phone whose clock may be wrong or may have been changed. */
export function judgePunchTime(
  capturedAt: Date,
  clock: DeviceClock,
  now: Date,
): { at: Date; refusal: 'clock_changed' | 'too_old' | null } {
  const at = +capturedAt - clock.skewMs;
  const skewAtSending = +clock.sentAt - +now;
  const changed =
    Math.abs(+capturedAt - +clock.queuedAt) > TOLERANCE_MS ||
    Math.abs(skewAtSending - clock.skewMs) > TOLERANCE_MS ||
    at > +now + TOLERANCE_MS ||
    at < +clock.syncedAt - TOLERANCE_MS;
  // The phone's word is worth nothing here, so the rejected punch is filed under the time it arrived.
  if (changed) return { at: now, refusal: 'clock_changed' };
  return { at: new Date(Math.min(at, +now)), refusal: +now - at > DAY_MS ? 'too_old' : null };
}
