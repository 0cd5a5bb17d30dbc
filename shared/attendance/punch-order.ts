import type { DayPunch } from './shift-day';

export const DUPLICATE_WITHIN_MIN = 2;

function collapseDuplicates(punches: readonly DayPunch[]): DayPunch[] {
  const lastKept = { in: -Infinity, out: -Infinity };
  return punches.filter(({ type, at }) => {
    if (at - lastKept[type] <= DUPLICATE_WITHIN_MIN) return false;
    lastKept[type] = at;
    return true;
  });
}

/** Within a minute, an added out ends what came before it and an added in begins what follows. */
const placeInMinute = ({ addedBy, type }: DayPunch) =>
  !addedBy || addedBy === 'handover' ? 0 : type === 'in' ? 1 : -1;

export const inTimeOrder = <Made extends DayPunch, Added extends DayPunch>(
  punches: Made[],
  added: readonly Added[],
): (Made | Added)[] =>
  added.length ? [...punches, ...added].sort((a, b) => a.at - b.at || placeInMinute(a) - placeInMinute(b)) : punches;

/** The punches that count, from accepted ones in time order and those that were missed and approved. */
export function punchSequence(accepted: readonly DayPunch[], missed: DayPunch[]): DayPunch[] {
  const sequence = inTimeOrder(collapseDuplicates(accepted), missed);
  // Between two duties, an out and an in of one minute may be stored either way round.
  for (let index = 1; index < sequence.length - 2; index++) {
    const first = sequence[index]!;
    const second = sequence[index + 1]!;
    if (first.at !== second.at || first.type !== 'in' || second.type !== 'out') continue;
    if (sequence[index - 1]!.type === 'in' && sequence[index + 2]!.type === 'out')
      sequence.splice(index, 2, second, first);
  }
  return sequence;
}
