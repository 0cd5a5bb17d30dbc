import type { Punch } from './api/punches';
import { type Instant, minuteOf } from './company-time';
import { nearestDay, type ShiftWindow } from './shift-day';

/** How long a clock-in that fits no shift still shows as In. */
const STRAY_IN_LASTS_MIN = 12 * 60;

/** Out or In, and the shift day that this belongs to. Punches are in time order, and waiting ones count. */
export function punchStateAt<Day extends ShiftWindow, Made extends Pick<Punch, 'type' | 'at' | 'status'>>(
  days: Day[],
  punches: Made[],
  now: Instant,
) {
  const minute = minuteOf(now);
  const lastPunch = punches.findLast(({ status }) => status === 'accepted' || status === 'pending_sync');
  const inAt = lastPunch?.type === 'in' ? minuteOf(lastPunch.at) : undefined;
  const dayOfIn = inAt === undefined ? undefined : nearestDay(days, inAt, 'start');
  const isIn = inAt !== undefined && minute <= (dayOfIn?.closes ?? inAt + STRAY_IN_LASTS_MIN);
  const day =
    (isIn ? dayOfIn : undefined) ?? nearestDay(days, minute, 'start') ?? days.find(({ opens }) => opens > minute);
  return { isIn, day, lastPunch };
}
