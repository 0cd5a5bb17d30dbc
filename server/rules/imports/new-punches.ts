import { planDays } from '@/server/rules/attendance/plan';
import type { ScheduleFacts } from '@/server/rules/attendance/types';
import type { Punch, PunchType } from '@/shared/api/punches';
import { DUPLICATE_WITHIN_MIN } from '@/shared/attendance/punch-order';
import { addDays } from '@/shared/calendar';
import { groupBy } from '@/shared/collections';
import { dateAt, type Minute, minuteOf } from '@/shared/company-time';
import { directionsOf, withoutRepeats } from './directions';

export interface LoggedTap {
  at: number;
  pressed: PunchType | null;
  /** Null where a file gave their name or employee number. */
  terminalNo: string | null;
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
  /** The terminal's own time, where HR accepted the punch at another. */
  capturedAt: Date | null;
}

/**
 * A voided punch keeps its tap from coming back. One that came by a wrong match is no tap of theirs, and so keeps
 * nothing out. Where its number was not kept, the very second of a tap shows that it is theirs.
 */
const standsForTap = ({ status, terminalNo, isOwnNumber, at }: StoredPunch, logged: LoggedTap[]) =>
  status !== 'voided' ||
  isOwnNumber ||
  logged.some((tap) => tap.at === +at && tap.terminalNo === (terminalNo ?? tap.terminalNo));

/** Each stored punch answers for the logged punch of its second, or else for one near it, unless their keys both stand and differ. */
function notYetStored<Logged extends TerminalPunch<number>>(logged: Logged[], stored: TerminalPunch<Date>[]) {
  const unmatched = groupBy(stored, ({ at }) => minuteOf(at));
  function takeTwin(minute: Minute, isTwin: (twin: TerminalPunch<Date>) => boolean) {
    const near = unmatched.get(minute);
    if (!near) return false;
    const index = near.findIndex(isTwin);
    if (index >= 0) near.splice(index, 1);
    return index >= 0;
  }
  return logged
    .filter(({ at }) => !takeTwin(minuteOf(at), (twin) => +twin.at === at))
    .filter(({ at, type, typeInferred }) => {
      const isAlike = (twin: TerminalPunch<Date>) => twin.type === type || twin.typeInferred || typeInferred;
      for (let gap = 0; gap <= DUPLICATE_WITHIN_MIN; gap++)
        if (takeTwin(minuteOf(at) - gap, isAlike) || takeTwin(minuteOf(at) + gap, isAlike)) return false;
      return true;
    });
}

/** The punches that one person's wanted taps make. */
function readTaps(logged: LoggedTap[], facts: ScheduleFacts) {
  if (!logged.length) return [];
  const inOrder = logged
    .toSorted((a, b) => a.at - b.at)
    .map((tap) => ({ tap, pressed: tap.pressed, minute: minuteOf(tap.at) }));
  const plans = planDays(facts, {
    start: addDays(dateAt(inOrder[0]!.tap.at), -1),
    end: addDays(dateAt(inOrder.at(-1)!.tap.at), 1),
  });
  const kept = withoutRepeats(inOrder, plans);
  const directions = directionsOf(kept, plans);
  return kept.flatMap(({ tap: { at, terminalNo, wanted } }, index) =>
    wanted ? { at, terminalNo, ...directions[index]! } : [],
  );
}

function missingFrom(stored: StoredPunch[], punches: ReturnType<typeof readTaps>, logged: LoggedTap[]) {
  const standing = stored.filter((punch) => standsForTap(punch, logged));
  const corrected = new Set(standing.map(({ capturedAt }) => capturedAt?.getTime()));
  return notYetStored(punches, standing).filter(({ at }) => !corrected.has(at));
}

/** What one person's taps add to the terminal punches that they have. */
export function punchesFromTaps(logged: LoggedTap[], facts: ScheduleFacts, stored: StoredPunch[]) {
  const punches = readTaps(logged, facts);
  const added = missingFrom(stored, punches, logged);
  return {
    added,
    stored: punches.length - added.length,
    repeats: logged.filter((tap) => tap.wanted).length - punches.length,
  };
}

/**
 * The like for taps that arrive one by one. A later tap can show that an earlier key was a slip, or that an earlier tap
 * was a repeat. So the punches that are `open` to it are changed or removed, to end as the whole log would leave them.
 */
export function punchesAfterTaps<Stored extends StoredPunch>(
  logged: LoggedTap[],
  facts: ScheduleFacts,
  stored: Stored[],
  isOpen: (punch: Stored) => boolean,
) {
  const punches = readTaps(logged, facts);
  const byTime = groupBy(punches, ({ at }) => at);
  const isGone = (punch: Stored) => isOpen(punch) && !byTime.has(+punch.at);
  const staying = stored.filter((punch) => !isGone(punch));
  const changed = staying.filter(isOpen).flatMap((punch) => {
    const readings = byTime.get(+punch.at)!;
    const { type, typeInferred } = readings.find((reading) => reading.type === punch.type) ?? readings[0]!;
    // An inferred type is read again with its day, so the stored one needn't follow.
    const stands = typeInferred === punch.typeInferred && (typeInferred || type === punch.type);
    return stands ? [] : { ...punch, type, typeInferred };
  });
  return { added: missingFrom(staying, punches, logged), changed, removed: stored.filter(isGone) };
}
