import { dateOfMinute, type Minute } from '@/shared/company-time';
import { isUnclocked } from './clocked-time';
import { handoversAmong } from './pairing';
import { DUPLICATE_WITHIN_MIN } from './punch-order';
import { CLOSES_AFTER_END_MIN, type DayPunch, type PairedDay, type ShiftDay } from './shift-day';

type RosteredDay = PairedDay<ShiftDay & { rostered: boolean }>;
type TimedPunch = Pick<DayPunch, 'type' | 'at'>;

/** How long someone is taken to stay after a clock-in that fits no shift. */
const UNSCHEDULED_STAY_MIN = 12 * 60;
/** A clock-in up to this long before a shift is an early start of it, though its window has not opened. */
const EARLY_START_MIN = 8 * 60;
/** This long past their hours, and this close to the next shift, someone who is still clocked in forgot their out. */
const FORGOTTEN_AFTER_MIN = 3 * 60;
const ARRIVING_WITHIN_MIN = 60;

/** When a day's work should be over. A rest day that nobody planned or worked has none. */
export function endOfWork({ plan, punches, closes }: RosteredDay): Minute {
  const dueEnd = plan.due.at(-1)?.[1] ?? -Infinity;
  return plan.restDay && (plan.rostered || punches.length) ? Math.max(dueEnd, closes - CLOSES_AFTER_END_MIN) : dueEnd;
}

/** Where pairing put a punch, or the punch that it repeats. */
export function findPunch<Day extends PairedDay>(days: Day[], { type, at }: TimedPunch) {
  const isIt = (punch: DayPunch) =>
    punch.type === type && punch.at <= at && at - punch.at <= DUPLICATE_WITHIN_MIN && !isUnclocked(punch);
  const day = days.findLast(({ punches, strays }) => punches.some(isIt) || strays.some(isIt));
  return day && { day, stray: !day.punches.some(isIt) };
}

function lastClockedBy(days: PairedDay[], now: Minute) {
  let last: DayPunch | undefined;
  for (const { punches, strays } of days)
    for (const punch of strays.length ? [...punches, ...strays] : punches)
      if (punch.at <= now && punch.at >= (last?.at ?? -Infinity) && !isUnclocked(punch)) last = punch;
  return last;
}

/** The stay that a clock-in begins: its day, when its out is due, and the last minute at which it is still open. */
function stayFrom<Day extends RosteredDay>(days: Day[], timeIn: TimedPunch) {
  const from = timeIn.at;
  const { day, stray } = findPunch(days, timeIn) ?? {};
  if (!day || (stray && (from > day.plan.start || from < day.plan.start - EARLY_START_MIN)))
    return { day, from, dueOut: from + UNSCHEDULED_STAY_MIN, until: from + UNSCHEDULED_STAY_MIN };
  const next = days[days.indexOf(day) + 1];
  if (next && handoversAmong([day.plan, next.plan]).length)
    return { day, from, dueOut: endOfWork(next), until: next.closes };
  const dueOut = Math.max(from, endOfWork(day));
  const nextArrival = (next?.plan.due[0]?.[0] ?? Infinity) - ARRIVING_WITHIN_MIN;
  return { day, from, dueOut, until: Math.min(day.closes, Math.max(dueOut + FORGOTTEN_AFTER_MIN, nextArrival)) };
}

/**
 * The day that someone is on now: the one that they are clocked in on, or the one whose hours are under way or are
 * next, or else today's. They have a `stay` only while they are clocked in.
 */
export function currentDay<Day extends RosteredDay>(
  days: Day[],
  now: Minute,
  lastPunch: TimedPunch | undefined = lastClockedBy(days, now),
) {
  const begun = lastPunch?.type === 'in' ? stayFrom(days, lastPunch) : undefined;
  const stay = begun && now <= begun.until ? begun : undefined;
  const today = dateOfMinute(now);
  const day =
    stay?.day ??
    days.find((each) => now < endOfWork(each) && (each.plan.date <= today || now >= each.plan.opens)) ??
    days.find(({ plan }) => plan.date === today);
  return { day, stay };
}
