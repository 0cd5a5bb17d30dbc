import type { Minute } from './company-time';

/** A shift on one date, and the window whose punches belong to it. Both ends count. */
export interface ShiftWindow {
  opens: Minute;
  start: Minute;
  end: Minute;
  closes: Minute;
}

export const windowHolds = (window: ShiftWindow, minute: Minute) => minute >= window.opens && minute <= window.closes;

/** Of the days whose window holds the minute, the one whose `edge` is nearest. */
export function nearestDay<Day extends ShiftWindow>(days: readonly Day[], minute: Minute, edge: 'start' | 'end') {
  let nearest: Day | undefined;
  for (const day of days) {
    if (!windowHolds(day, minute)) continue;
    if (!nearest || Math.abs(day[edge] - minute) < Math.abs(nearest[edge] - minute)) nearest = day;
  }
  return nearest;
}
