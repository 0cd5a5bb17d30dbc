import type { DayPlan } from '@/server/rules/attendance/types';
import type { PunchType } from '@/shared/api/punches';
import { DAY_MIN, type Minute } from '@/shared/company-time';
import { nearestDay } from '@/shared/shift-day';

export interface Tap {
  minute: Minute;
  pressed: PunchType | null;
}
type Hours = Pick<DayPlan, 'start' | 'end'>;
type Day = Pick<DayPlan, 'opens' | 'start' | 'end' | 'closes' | 'restDay'>;

export const REPEAT_WITHIN_MIN = 2;
/** A tap this close to a shift's start or end is taken as the arrival or the leaving. */
const NEAR_EDGE_MIN = 90;
/** Taps closer together than this are one arrival or one leaving, and not a day's work. */
const SHORTEST_STAY_MIN = 30;

/** A repeat keeps the first tap's time and the last one's key, since people tap again to correct the key. */
export function withoutRepeats<Each extends Tap>(taps: Each[]): Each[] {
  const kept: Each[] = [];
  for (const tap of taps) {
    const last = kept.at(-1);
    if (last && tap.minute - last.minute <= REPEAT_WITHIN_MIN)
      kept[kept.length - 1] = { ...last, pressed: tap.pressed ?? last.pressed };
    else kept.push(tap);
  }
  return kept;
}

function dayOf(days: Day[], minute: Minute) {
  const [starting, ending] = [nearestDay(days, minute, 'start'), nearestDay(days, minute, 'end')];
  return starting && ending && Math.abs(starting.start - minute) < Math.abs(ending.end - minute) ? starting : ending;
}

/** Each shift day's taps. A tap that fits no shift stands alone, without hours. */
function byShiftDay(taps: Tap[], days: Day[]) {
  const groups: { day?: Day; hours?: Hours; taps: Tap[] }[] = [];
  for (const tap of taps) {
    const { minute } = tap;
    const [last, day] = [groups.at(-1), dayOf(days, minute)];
    const endsRestDay =
      last?.day?.restDay &&
      last.taps.length % 2 === 1 &&
      tap.pressed !== 'in' &&
      Math.abs(last.hours!.end - minute) < (day ? Math.abs(day.start - minute) : DAY_MIN / 3);
    if (last && (endsRestDay || (day && day === last.day))) last.taps.push(tap);
    // A rest day's shift starts at its first tap.
    else
      groups.push({
        day,
        hours: day?.restDay ? { start: minute, end: minute + day.end - day.start } : day,
        taps: [tap],
      });
  }
  return groups;
}

const isAStay = (taps: Tap[]) => Math.abs(taps.at(-1)!.minute - taps[0]!.minute) >= SHORTEST_STAY_MIN;

function fromShiftAlone(taps: Tap[], { start, end }: Hours): PunchType[] {
  if (!isAStay(taps)) return taps.map(() => (taps[0]!.minute <= (start + end) / 2 ? 'in' : 'out'));
  let inside = false;
  return taps.map(({ minute }, index) => {
    const sinceLast = minute - (taps[index - 1]?.minute ?? -Infinity);
    const backFromLunch = !inside && minute < end - NEAR_EDGE_MIN && sinceLast <= NEAR_EDGE_MIN;
    if (minute <= start) inside = true;
    else if (minute >= end || (index === taps.length - 1 && !backFromLunch)) inside = false;
    else inside = !inside;
    return inside ? 'in' : 'out';
  });
}

/** Whether the first of `taps` should have been `wanted`. They run from that edge of the shift towards its middle. */
function isWrongKey(taps: Tap[], edge: Minute, wanted: PunchType) {
  const [outer, next] = taps as [Tap, Tap?];
  const distance = ({ minute }: Tap) => Math.abs(minute - edge);
  if (outer.pressed === wanted || taps.some((tap) => tap.pressed === wanted && distance(tap) < distance(outer)))
    return false;
  if (distance(outer) <= NEAR_EDGE_MIN) return true;
  const isLunch = next?.pressed === wanted && (wanted === 'in' ? outer.minute > edge : outer.minute < edge);
  return !isLunch && isAStay(taps) && taps.at(-1)!.pressed === outer.pressed;
}

function fromKeys(taps: Tap[], { start, end }: Hours): PunchType[] {
  const types = taps.map(({ pressed }) => pressed!);
  if (isWrongKey(taps, start, 'in')) types[0] = 'in';
  if (isWrongKey(taps.toReversed(), end, 'out')) types[types.length - 1] = 'out';
  return types;
}

/** The direction of each of one person's taps, which must be in time order and without repeats. */
export function directionsOf(given: Tap[], days: Day[]): PunchType[] {
  // Someone who never changes the key says nothing by it.
  const usesKeys = given.some(({ pressed }) => pressed !== given[0]!.pressed);
  const taps = usesKeys ? given : given.map(({ minute }) => ({ minute, pressed: null }));
  const types: PunchType[] = [];
  for (const { day, hours, taps: ofDay } of byShiftDay(taps, days)) {
    if (day && hours) {
      const decide = ofDay.every(({ pressed }) => pressed) ? fromKeys : fromShiftAlone;
      for (const type of decide(ofDay, isAStay(ofDay) ? hours : day)) types.push(type);
      continue;
    }
    const { minute, pressed } = ofDay[0]!;
    const stillInside = types.at(-1) === 'in' && minute - taps[types.length - 1]!.minute < DAY_MIN;
    types.push(pressed ?? (stillInside ? 'out' : 'in'));
  }
  return types;
}
