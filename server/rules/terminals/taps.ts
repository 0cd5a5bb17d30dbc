import { type Employment, isEmployedIn } from '@/server/rules/employment';
import type { PunchType } from '@/shared/api/punches';
import { OPENS_BEFORE_START_MIN } from '@/shared/attendance/shift-day';
import { addDays, MINUTE_MS } from '@/shared/calendar';
import { dateAt } from '@/shared/company-time';

/** In and out, then the start and end of a break, of overtime and of a meal. */
const KEYS: Record<number, PunchType> = { 0: 'in', 1: 'out', 2: 'out', 3: 'in', 4: 'in', 5: 'out', 8: 'out', 9: 'in' };

/** What the key that was pressed says, by the state that a ZKTeco terminal logs for it. */
export const keyOfState = (state: string | undefined) => (state ? (KEYS[Number(state)] ?? null) : null);

/** A last night shift ends on the morning after the last day, and a first midnight shift is clocked into the evening before. */
export function wasEmployedAt(at: number, employments: Employment[]) {
  const shiftDays = { start: addDays(dateAt(at), -1), end: dateAt(at + OPENS_BEFORE_START_MIN * MINUTE_MS) };
  return employments.some((employment) => isEmployedIn(shiftDays, employment));
}
