import type { Minute } from '@/shared/company-time';
import type { DayPunch } from './shift-day';

export const isUnclocked = ({ addedBy }: DayPunch) => addedBy === 'ob' || addedBy === 'exempt';

/** From the first of each run of ins to the last of the outs that follow it. */
export function betweenPunches(punches: DayPunch[]) {
  const stretches: { from: Minute; to: Minute; officeId: string | null }[] = [];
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
