import type { DayPunch } from '@/shared/attendance/shift-day';
import { type Span, subtract, unite } from '@/shared/attendance/spans';
import type { Stretch } from './types';

export const spansOf = (stretches: Stretch[]): Span[] => stretches.map(({ from, to }) => [from, to]);

export const isUnclocked = ({ addedBy }: DayPunch) => addedBy === 'ob' || addedBy === 'exempt';

/** From the first of each run of ins to the last of the outs that follow it. */
function betweenPunches(punches: DayPunch[]): Stretch[] {
  const stretches: Stretch[] = [];
  let timeIn: DayPunch | undefined;
  punches.forEach((punch, index) => {
    if (punch.type === 'in') timeIn ??= punch;
    else if (timeIn && punches[index + 1]?.type !== 'out') {
      const officeId = timeIn.officeId ?? punch.officeId ?? null;
      if (punch.at > timeIn.at) stretches.push({ from: timeIn.at, to: punch.at, officeId });
      timeIn = undefined;
    }
  });
  return stretches;
}

/** A day's clocked time. Official business adds to it, and can stand in for an in or an out, but never cuts it short. */
export function stretchesOf(punches: DayPunch[], unclocked: Span[]): Stretch[] {
  if (!unclocked.length) return betweenPunches(punches);
  const clocked = betweenPunches(punches.filter((punch) => !isUnclocked(punch)));
  const added = subtract(unite(spansOf(betweenPunches(punches)), unclocked), spansOf(clocked));
  return [...clocked, ...added.map(([from, to]) => ({ from, to, officeId: null }))].sort((a, b) => a.from - b.from);
}
