import { likeliestDirections, timeOnDuty } from '@/server/rules/attendance/directions';
import type { DayPlan } from '@/server/rules/attendance/types';
import type { PunchType } from '@/shared/api/punches';
import { SECOND_SHIFT_PAST_MIN } from '@/shared/attendance/pairing';
import { DUPLICATE_WITHIN_MIN } from '@/shared/attendance/punch-order';
import { overlapOf, type Span } from '@/shared/attendance/spans';
import { DAY_MIN, type Minute } from '@/shared/company-time';

interface KeyedTap {
  minute: Minute;
  pressed: PunchType | null;
}

/** A longer stay is believed only if nearly all of it was on duty. */
const LONGEST_UNPLANNED_STAY_MIN = 16 * 60;
const MOST_OFF_DUTY_MIN = 4 * 60;

/** Whether an out and the in just after it end one duty and begin another, where they could be a key and its correction. */
function isBetweenDuties(kept: KeyedTap[], tap: KeyedTap, next: KeyedTap | undefined, onDuty: Span[]) {
  const arrival = kept.at(-2);
  if (arrival?.pressed !== 'in' || kept.at(-1)!.pressed !== 'out' || tap.pressed !== 'in') return false;
  const stayMin = tap.minute - arrival.minute;
  const offDutyMin = stayMin - overlapOf(onDuty, arrival.minute, tap.minute);
  if (stayMin > LONGEST_UNPLANNED_STAY_MIN && offDutyMin > MOST_OFF_DUTY_MIN) return false;
  const dutyFollows = overlapOf(onDuty, tap.minute, tap.minute + 2 * SECOND_SHIFT_PAST_MIN) > SECOND_SHIFT_PAST_MIN;
  return dutyFollows || next?.pressed !== 'in';
}

/** A repeat keeps the first tap's time and the last one's key, since people tap again to correct the key. */
export function withoutRepeats<Each extends KeyedTap>(taps: Each[], plans: DayPlan[]): Each[] {
  const onDuty = timeOnDuty(plans);
  const kept: Each[] = [];
  let next = 0;
  for (const tap of taps) {
    while (next < taps.length && taps[next]!.minute - tap.minute <= DUPLICATE_WITHIN_MIN) next++;
    const last = kept.at(-1);
    if (last && tap.minute - last.minute <= DUPLICATE_WITHIN_MIN && !isBetweenDuties(kept, tap, taps[next], onDuty))
      kept[kept.length - 1] = { ...last, pressed: tap.pressed ?? last.pressed };
    else kept.push(tap);
  }
  return kept;
}

/** An in and then an out, with no second in before them and no second out after, stand whatever the roster says. */
function beginsClearStretch(taps: KeyedTap[], index: number) {
  const isRepeatedBy = (tap: KeyedTap, other: KeyedTap | undefined) =>
    other?.pressed === tap.pressed && Math.abs(other.minute - tap.minute) < DAY_MIN;
  const timeIn = taps[index];
  const timeOut = taps[index + 1];
  if (timeIn?.pressed !== 'in' || timeOut?.pressed !== 'out') return false;
  return !isRepeatedBy(timeIn, taps[index - 1]) && !isRepeatedBy(timeOut, taps[index + 2]);
}

/** Which of one person's keys stand, and how the other taps now read. They must be in time order and without repeats. */
export function directionsOf(logged: KeyedTap[], plans: DayPlan[]) {
  // Someone who never changes the key says nothing by it.
  const usesKeys = logged.some(({ pressed }) => pressed !== logged[0]!.pressed);
  const taps = logged.map(({ minute, pressed }, index) => ({
    at: minute,
    key: usesKeys ? pressed : null,
    trusted: beginsClearStretch(logged, index) || beginsClearStretch(logged, index - 1),
  }));
  return likeliestDirections(taps, plans).map((type, index) => ({ type, typeInferred: type !== taps[index]!.key }));
}
