import { type Read, Unreadable } from '@/server/rules/imports/cells';
import type { WrittenDay, WrittenTime } from './written-days';
import { DAY_S, HOUR_S } from './written-times';

const HALF_DAY_S = DAY_S / 2;
/** Overtime's in can be written a little before the day's out. */
const OUT_OF_ORDER_S = HOUR_S;
const LONGEST_LIKELY_STAY_S = 16 * HOUR_S;
const LONGEST_AFTERNOON_S = 14 * HOUR_S;
const LONGEST_DAY_S = 26 * HOUR_S;
const SECOND_TAP_S = 120;

const AM_OR_PM = new Unreadable('The last time could be in the morning or the evening. Write AM or PM after it.');
const NOT_ONE_DAY = new Unreadable('These times are out of order, or run for more than a day. Check their AM and PM.');

const modulo = (value: number, cycle: number) => ((value % cycle) + cycle) % cycle;

/** Whether times without AM or PM are on a 24-hour clock: 17:00 says so, and 5:00 after 8:00 says not. */
export function clockEvidence(days: WrittenDay[]) {
  let lateHours = 0;
  let falls = 0;
  for (const { times } of days)
    for (const [index, { toldBy, seconds }] of times.entries()) {
      const before = times[index - 1];
      if (toldBy === 'hour') lateHours++;
      else if (!toldBy && before && !before.toldBy && before.seconds - seconds > OUT_OF_ORDER_S) falls++;
    }
  return lateHours || falls ? lateHours >= falls : undefined;
}

/** `7:00, 7:10` is a twelve-hour duty, and `8:00, 12:00` a half day. `8:00, 9:30` could be either kind. */
function onlyStay(gap: number, { seconds }: WrittenTime): Read<number> {
  if (gap <= SECOND_TAP_S && seconds % (HOUR_S / 2)) return gap;
  if (gap <= HOUR_S / 2) return gap + HALF_DAY_S;
  return gap < 3 * HOUR_S && seconds >= 6 * HOUR_S && seconds < 11 * HOUR_S ? AM_OR_PM : gap;
}

/** How long after the time before it a time is. */
function gapBefore(time: WrittenTime, before: WrittenTime, at: number, count: number, is24Hour: boolean): Read<number> {
  const cycle = time.toldBy || is24Hour ? DAY_S : HALF_DAY_S;
  const gap = time.seconds >= DAY_S && time.seconds > at ? time.seconds - at : modulo(time.seconds - at, cycle);
  const isStay = before.pressed === 'in' && time.pressed === 'out';
  if (!isStay && cycle - gap <= OUT_OF_ORDER_S && gap < cycle) return gap - cycle;
  if (time.toldBy) return gap;
  if (!is24Hour) return isStay && count === 2 && !time.half ? onlyStay(gap, time) : gap;
  if (time.half === 'pm' && (gap >= LONGEST_AFTERNOON_S || (gap > HALF_DAY_S && !isStay))) return gap - HALF_DAY_S;
  return gap > LONGEST_LIKELY_STAY_S ? AM_OR_PM : gap;
}

function placedFrom(first: number, times: WrittenTime[], is24Hour: boolean): Read<number[]> {
  const placed = [first];
  for (const [index, time] of times.slice(1).entries()) {
    const gap = gapBefore(time, times[index]!, placed[index]!, times.length, is24Hour);
    if (gap instanceof Unreadable) return gap;
    placed.push(placed[index]! + gap);
  }
  return placed.at(-1)! - first > LONGEST_DAY_S ? NOT_ONE_DAY : placed;
}

/** Whether a day's first time, which has no AM or PM, is likelier in the afternoon. */
function isLikelyPm({ seconds, half, pressed }: WrittenTime, is24Hour: boolean) {
  if (half === 'am') return false;
  if (is24Hour) return half === 'pm' && pressed === 'in' && seconds < 5 * HOUR_S;
  return seconds < (half === 'pm' || pressed === 'out' ? 11 : 5) * HOUR_S;
}

/**
 * Each time in seconds since the day's midnight. Each follows the one before it, so a night's out is on the next day.
 * `isDaytimeGuess` says that nothing but the person's shift can tell it from a day twelve hours away.
 */
export function placeTimes(
  times: WrittenTime[],
  is24Hour: boolean,
): Read<{ seconds: number[]; isDaytimeGuess: boolean }> {
  const first = times[0]!;
  const likely = first.seconds + (!first.toldBy && isLikelyPm(first, is24Hour) ? HALF_DAY_S : 0);
  const isOpen = !first.toldBy && !first.half && !is24Hour;
  const isToldLater = isOpen && times.some(({ toldBy }) => toldBy);
  const lengthOf = (placed: Read<number[]>) => (placed instanceof Unreadable ? 2 * DAY_S : placed.at(-1)! - placed[0]!);
  const daytime = placedFrom(likely, times, is24Hour);
  const other =
    isToldLater &&
    lengthOf(daytime) > LONGEST_LIKELY_STAY_S &&
    placedFrom((likely + HALF_DAY_S) % DAY_S, times, is24Hour);
  const seconds = other && lengthOf(other) < lengthOf(daytime) ? other : daytime;
  return seconds instanceof Unreadable ? seconds : { seconds, isDaytimeGuess: isOpen && !isToldLater };
}
