import { handoversAmong, SECOND_SHIFT_PAST_MIN } from '@/shared/attendance/pairing';
import { inTimeOrder } from '@/shared/attendance/punch-order';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { overlapOf } from '@/shared/attendance/spans';
import { likeliestDirections } from './directions';
import type { DayPlan } from './types';

/** One tap between two duties, with an in before it and an out after it, ends the first and begins the second. */
function splitAtHandovers(punches: DayPunch[], plans: DayPlan[]): DayPunch[] {
  const handovers = handoversAmong(plans);
  if (!handovers.length) return punches;
  return punches.flatMap((punch, index): DayPunch[] => {
    const before = punches[index - 1];
    const after = punches[index + 1];
    if (!punch.typeInferred || before?.type !== 'in' || after?.type !== 'out') return [punch];
    const joinsDuties = handovers.some(
      ({ at, earlier, later }) =>
        Math.abs(punch.at - at) <= SECOND_SHIFT_PAST_MIN &&
        overlapOf(earlier.due, before.at, punch.at) > SECOND_SHIFT_PAST_MIN &&
        overlapOf(later.due, punch.at, after.at) > SECOND_SHIFT_PAST_MIN &&
        before.at >= earlier.opens &&
        after.at <= later.closes,
    );
    if (!joinsDuties) return [punch];
    return [
      { ...punch, type: 'out' },
      { id: 'handover', addedBy: 'handover', type: 'in', at: punch.at, officeId: punch.officeId },
    ];
  });
}

/** Accepted punches, with each that has no trusted key read against the days as they are now planned. */
export function withDirections(punches: DayPunch[], plans: DayPlan[]): DayPunch[] {
  if (!punches.some(({ typeInferred }) => typeInferred)) return punches;
  const isMissed = ({ addedBy }: DayPunch) => addedBy === 'missed_punch';
  const sequence = inTimeOrder(punches, plans.flatMap(({ added }) => added).filter(isMissed));
  const taps = sequence.map(({ at, type, typeInferred }) => ({
    at,
    key: typeInferred ? null : type,
    trusted: !typeInferred,
  }));
  const types = likeliestDirections(taps, plans);
  const read = sequence.map((punch, index) =>
    punch.type === types[index] ? punch : { ...punch, type: types[index]! },
  );
  return splitAtHandovers(read, plans).filter((punch) => !isMissed(punch));
}
