import { planDays } from '@/server/rules/attendance/plan';
import type { ScheduleFacts } from '@/server/rules/attendance/types';
import type { Punch, PunchType } from '@/shared/api/punches';
import { DUPLICATE_WITHIN_MIN } from '@/shared/attendance/punch-order';
import { addDays } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { dateAt, minuteOf } from '@/shared/company-time';
import { directionsOf, withoutRepeats } from './directions';

export interface LoggedTap {
  at: number;
  pressed: PunchType | null;
  terminalNo: string;
  /** One that is not wanted only helps to tell the others' direction. */
  wanted: boolean;
}
interface TerminalPunch<Time> {
  at: Time;
  type: PunchType;
  typeInferred: boolean;
}

interface StoredPunch extends TerminalPunch<Date> {
  status: Punch['status'];
  terminalNo: string | null;
  /** Whether the person still has that number. */
  isOwnNumber: boolean;
}

/**
 * A voided punch keeps its tap from coming back. One that came by a wrong match is no tap of theirs, and so keeps
 * nothing out. Where its number was not kept, the very second of a tap shows that it is theirs.
 */
const standsForTap = ({ status, terminalNo, isOwnNumber, at }: StoredPunch, logged: LoggedTap[]) =>
  status !== 'voided' || (terminalNo ? isOwnNumber : logged.some((tap) => tap.at === +at));

/** Each stored punch answers for one logged punch near its time, unless their keys both stand and differ. */
function notYetStored(logged: TerminalPunch<number>[], stored: TerminalPunch<Date>[]) {
  const unmatched = groupBy(stored, ({ at }) => minuteOf(at));
  function takeTwin({ at, type, typeInferred }: TerminalPunch<number>, minutesAway: number) {
    const near = unmatched.get(minuteOf(at) + minutesAway);
    if (!near) return false;
    const index = near.findIndex((twin) => +twin.at === at || twin.type === type || twin.typeInferred || typeInferred);
    if (index >= 0) near.splice(index, 1);
    return index >= 0;
  }
  return logged.filter((punch) => {
    for (let gap = 0; gap <= DUPLICATE_WITHIN_MIN; gap++)
      if (takeTwin(punch, -gap) || takeTwin(punch, gap)) return false;
    return true;
  });
}

/** What one person's taps add to the terminal punches that they have. */
export function punchesFromTaps(logged: LoggedTap[], facts: ScheduleFacts, stored: StoredPunch[]) {
  const inOrder = logged
    .toSorted((a, b) => a.at - b.at)
    .map(({ at, pressed, wanted }) => ({ at, pressed, wanted, minute: minuteOf(at) }));
  const plans = planDays(facts, {
    start: addDays(dateAt(inOrder[0]!.at), -1),
    end: addDays(dateAt(inOrder.at(-1)!.at), 1),
  });
  const taps = withoutRepeats(inOrder, plans);
  const directions = directionsOf(taps, plans);
  const punches = taps.flatMap(({ at, wanted }, index) => (wanted ? { at, ...directions[index]! } : []));
  const numbers = new Map(logged.map(({ at, terminalNo }) => [at, terminalNo]));
  const standing = stored.filter((punch) => standsForTap(punch, logged));
  const added = notYetStored(punches, standing).map((punch) => ({ ...punch, terminalNo: numbers.get(punch.at) }));
  return {
    added,
    stored: punches.length - added.length,
    repeats: logged.filter((tap) => tap.wanted).length - punches.length,
  };
}
