import { type DeviceClock, PUNCH_LASTS_MS } from '@/shared/api/punches';
import { DAY_MS, MINUTE_MS } from '@/shared/calendar';

export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;
const LONGEST_QUEUED_MS = 366 * DAY_MS;

/**
 * The true time of a punch, from a phone whose clock may be wrong or may have been changed. A refused punch keeps that
 * time too, for HR to judge, unless it can't be true: then it has the time of its arrival.
 */
export function judgePunchTime(
  capturedAt: Date,
  clock: DeviceClock,
  now: Date,
): { at: Date; refusal: 'clock_changed' | 'too_old' | null } {
  const skewAtSending = +clock.sentAt - +now;
  const corrected = +capturedAt - clock.skewMs;
  // A flat battery can send a clock back by years.
  const wasReset = corrected < Math.max(+clock.syncedAt - DAY_MS, +now - LONGEST_QUEUED_MS);
  if (wasReset) return { at: now, refusal: 'clock_changed' };
  const at = new Date(Math.min(corrected, +now));
  const changed =
    Math.abs(+capturedAt - +clock.queuedAt) > CLOCK_TOLERANCE_MS ||
    // Even a clock that is right now: nothing says whether it was put right before the punch or after.
    Math.abs(skewAtSending - clock.skewMs) > CLOCK_TOLERANCE_MS ||
    corrected > +now + CLOCK_TOLERANCE_MS ||
    corrected < +clock.syncedAt - CLOCK_TOLERANCE_MS;
  if (changed) return { at, refusal: 'clock_changed' };
  return { at, refusal: +now - corrected > PUNCH_LASTS_MS ? 'too_old' : null };
}
