import { betweenPunches, isUnclocked } from '@/shared/attendance/clocked-time';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { type Span, subtract, unite } from '@/shared/attendance/spans';
import type { Stretch } from './types';

export const spansOf = (stretches: Stretch[]): Span[] => stretches.map(({ from, to }) => [from, to]);

/** A day's clocked time. Official business adds to it, and can stand in for an in or an out, but never cuts it short. */
export function stretchesOf(punches: DayPunch[], unclocked: Span[]): Stretch[] {
  if (!unclocked.length) return betweenPunches(punches);
  const clocked = betweenPunches(punches.filter((punch) => !isUnclocked(punch)));
  const added = subtract(unite(spansOf(betweenPunches(punches)), unclocked), spansOf(clocked));
  return [...clocked, ...added.map(([from, to]) => ({ from, to, officeId: null }))].sort((a, b) => a.from - b.from);
}
