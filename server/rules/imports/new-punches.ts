import { planDays } from '@/server/rules/attendance/plan';
import type { ScheduleFacts } from '@/server/rules/attendance/types';
import type { PunchType } from '@/shared/api/punches';
import { addDays } from '@/shared/calendar';
import { dateAt, type Minute, minuteOf } from '@/shared/company-time';
import { directionsOf, REPEAT_WITHIN_MIN, withoutRepeats } from './directions';

export const LONGEST_STAY_MIN = 16 * 60;

export interface LoggedTap {
  at: number;
  pressed: PunchType | null;
  /** One that is not wanted only helps to tell the others' direction. */
  wanted: boolean;
}
interface StoredPunch {
  id: string;
  at: Date;
  type: PunchType;
  typeInferred: boolean;
}

/** What one person's taps add to the terminal punches that they have. */
export function punchesFromTaps(logged: LoggedTap[], facts: ScheduleFacts, stored: StoredPunch[]) {
  const taps = withoutRepeats(
    logged
      .toSorted((a, b) => a.at - b.at)
      .map(({ at, pressed, wanted }) => ({ at, pressed, wanted, minute: minuteOf(at) })),
  );
  const days = planDays(facts, { start: addDays(dateAt(taps[0]!.at), -1), end: addDays(dateAt(taps.at(-1)!.at), 1) });
  const types = directionsOf(taps, days);

  const storedAt = new Map(stored.map((punch) => [minuteOf(punch.at), punch]));
  function storedNear(minute: Minute) {
    for (let gap = 0; gap <= REPEAT_WITHIN_MIN; gap++) {
      const punch = storedAt.get(minute - gap) ?? storedAt.get(minute + gap);
      if (punch) return punch;
    }
    return undefined;
  }
  const wanted = taps.flatMap((tap, index) =>
    tap.wanted ? { tap, type: types[index]!, twin: storedNear(tap.minute) } : [],
  );
  const fresh = wanted.filter(({ twin }) => !twin);
  // A log taken in mid-shift has half a day, and the other half can show that its direction was inferred wrongly.
  const retyped = wanted.flatMap(({ tap, type, twin }) =>
    twin?.typeInferred &&
    twin.type !== type &&
    fresh.some((other) => Math.abs(other.tap.minute - tap.minute) <= LONGEST_STAY_MIN)
      ? { id: twin.id, type }
      : [],
  );
  return {
    added: fresh.map(({ tap, type }) => ({ at: tap.at, type, typeInferred: type !== tap.pressed })),
    retyped,
    stored: wanted.length - fresh.length,
    repeats: logged.filter((tap) => tap.wanted).length - wanted.length,
  };
}
