import type { Punch } from './api/punches';
import { type Instant, type Minute, minuteOf } from './company-time';
import { nearestDay, type ShiftWindow } from './shift-day';

type ShiftDay = ShiftWindow & { restDay: boolean };

/** How long a clock-in with no set hours still shows as In. */
const UNSCHEDULED_IN_LASTS_MIN = 12 * 60;

/** A rest day's shift starts at the clock-in, so it can run past the usual window. */
function inUntil(inAt: Minute, day: ShiftDay | undefined): Minute {
  const unscheduled = inAt + UNSCHEDULED_IN_LASTS_MIN;
  if (!day) return unscheduled;
  return day.restDay ? Math.max(day.closes, unscheduled) : day.closes;
}

/** Out or In, and the shift day that this belongs to. Punches are in time order, and waiting ones count. */
export function punchStateAt<Day extends ShiftDay, Made extends Pick<Punch, 'type' | 'at' | 'status'>>(
  days: Day[],
  punches: Made[],
  now: Instant,
) {
  const minute = minuteOf(now);
  const lastPunch = punches.findLast(({ status }) => status === 'accepted' || status === 'pending_sync');
  const inAt = lastPunch?.type === 'in' ? minuteOf(lastPunch.at) : undefined;
  const dayOfIn = inAt === undefined ? undefined : nearestDay(days, inAt, 'start');
  const isIn = inAt !== undefined && minute <= inUntil(inAt, dayOfIn);
  const day =
    (isIn ? dayOfIn : undefined) ?? nearestDay(days, minute, 'start') ?? days.find(({ opens }) => opens > minute);
  return { isIn, day, lastPunch };
}
