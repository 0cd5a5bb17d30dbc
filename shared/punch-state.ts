import type { Punch, PunchType, TimeClock } from './api/punches';
import { betweenPunches, isUnclocked } from './attendance/clocked-time';
import { currentDay, findPunch } from './attendance/current-day';
import { pairPunches } from './attendance/pairing';
import { inTimeOrder } from './attendance/punch-order';
import type { DayPunch, PairedDay } from './attendance/shift-day';
import { type Span, span } from './attendance/spans';
import type { CalendarDate } from './calendar';
import { dateAt, type Instant, instantOfMinute, type Minute, minuteOf } from './company-time';
import { sumOf } from './money';

type KnownClock = Pick<TimeClock, 'days' | 'punches' | 'hiredOn' | 'separatedOn'>;

export interface ClockPunch extends DayPunch {
  instant: Instant;
  /** It counts on Home already, but in pay only once it is accepted or approved. */
  waitsFor?: 'hr' | 'approval';
}

/** An out this close to the end of the day's hours is leaving, and not a break. */
const LEAVING_WITHIN_MIN = 60;

/** Release 1.1 sent only a shift's window, and a phone may still hold such a day. */
function completed(day: TimeClock['days'][number]) {
  const hours = day.restDay ? [] : span(day.start, day.end);
  const expected = day.holidayName || day.leaveName ? [] : hours;
  return { due: hours, expected, added: [], rostered: false, flexMin: 0, suspensions: [], ...day };
}
export type ClockDay = PairedDay<ReturnType<typeof completed>>;

const mayCount = ({ status, withHr }: TimeClock['punches'][number]) =>
  status === 'accepted' || status === 'pending_sync' || withHr;

function pair(timeClock: KnownClock) {
  const made = timeClock.punches.filter(mayCount).map(({ id, type, at, withHr }): ClockPunch => ({
    id,
    type,
    at: minuteOf(at),
    instant: at,
    waitsFor: withHr ? 'hr' : undefined,
  }));
  const days: ClockDay[] = pairPunches(timeClock.days.map(completed), made);
  return { days, made };
}

const missedPunchesOf = (days: ClockDay[], now: Minute) =>
  days
    .flatMap(({ plan }) => plan.added)
    .filter(({ addedBy, at }) => addedBy === 'missed_punch' && at <= now)
    .map((punch): ClockPunch => ({
      ...punch,
      instant: instantOfMinute(punch.at),
      waitsFor: punch.pending ? 'approval' : undefined,
    }));

/** When the person is to be clocked in. A flexible shift is at its latest until a first in moves it. */
export function expectedHoursOf({ plan: { expected, flexMin, arrival }, punches }: ClockDay): Span[] {
  const firstIn = punches.find(({ type }) => type === 'in');
  if (!firstIn || !arrival) return expected;
  const earlierMin = Math.min(flexMin, Math.max(0, arrival.dueAt - firstIn.at));
  return expected.map(([from, to]) => [from - earlierMin, to - earlierMin]);
}

/** On a shift with unpaid gaps that is under way: the time at work and on breaks so far. */
function breaksOn(day: ClockDay, isIn: boolean, now: Minute) {
  const clocked = day.punches.filter((punch) => punch.at <= now && !isUnclocked(punch));
  const firstIn = clocked.find(({ type }) => type === 'in');
  if (!day.plan.gapsUnpaid || !firstIn) return undefined;
  const beforeLeaving = (expectedHoursOf(day).at(-1)?.[1] ?? -Infinity) - LEAVING_WITHIN_MIN;
  const onBreak = !isIn && now < beforeLeaving;
  if (!isIn && !onBreak) return undefined;
  const stretches = betweenPunches(isIn ? [...clocked, { id: 'now', type: 'out', at: now }] : clocked);
  const workedMin = sumOf(stretches, ({ from, to }) => to - from);
  return { onBreak, mayStart: isIn && now < beforeLeaving, workedMin, breakMin: now - firstIn.at - workedMin };
}

/** Past the grace with no punch. Once work is suspended, nobody is asked to come. */
function isOverdue({ plan: { arrival, suspensions }, punches }: ClockDay, now: Minute) {
  const suspended = suspensions.some(({ from, to }) => now >= (from ?? now) && now < (to ?? Infinity));
  return !!arrival && now >= arrival.lateFrom && !suspended && !punches.some(({ at }) => at <= now);
}

/** Official business that began the day stands in for its in, so at the end of the day only the out is wanted. */
function lacksOnlyOut(day: ClockDay, now: Minute) {
  const leaving = expectedHoursOf(day).at(-1)?.[1] ?? -Infinity;
  const onlyEarlierBusiness = day.punches.every(({ addedBy, at }) => addedBy === 'ob' && at < leaving);
  return day.punches.length > 0 && onlyEarlierBusiness && now >= leaving - LEAVING_WITHIN_MIN;
}

/** Out or In, and the shift day that this belongs to. Punches are in time order, and those that may yet count do. */
export function punchStateAt(timeClock: KnownClock, instant: Instant) {
  const { days, made } = pair(timeClock);
  // The server's time for a punch can be a moment ahead of the phone's.
  const justAhead = made.at(-1)?.at === minuteOf(instant) + 1;
  const now = minuteOf(instant) + Number(justAhead);
  const lastPunch = inTimeOrder(made, missedPunchesOf(days, now)).at(-1);
  const { day, stay } = currentDay(days, now, lastPunch);
  const isIn = stay !== undefined;
  const next: PunchType = isIn || (day && lacksOnlyOut(day, now)) ? 'out' : 'in';
  return {
    isIn,
    next,
    day,
    days,
    lastPunch,
    breaks: day && breaksOn(day, isIn, now),
    overdue: !isIn && !!day && isOverdue(day, now),
  };
}
export type PunchState = ReturnType<typeof punchStateAt>;

export type UncountedReason = 'no_shift' | 'before_hire' | 'after_last_day' | 'fits_no_shift' | 'overtime_pending';

/** The shift date that a punch has, or would have if it were accepted, and why it would earn nothing there. */
export function placeOfPunch(timeClock: KnownClock, punch: Punch): { date: CalendarDate; uncounted?: UncountedReason } {
  const { hiredOn, separatedOn } = timeClock;
  const others = timeClock.punches.filter(({ id }) => id !== punch.id);
  const punches = [...others, { ...punch, status: 'accepted' as const }].sort(byTime);
  const found = findPunch(pair({ ...timeClock, punches }).days, { type: punch.type, at: minuteOf(punch.at) });
  const date = found?.day.plan.date ?? dateAt(punch.at);
  if (hiredOn && date < hiredOn) return { date, uncounted: 'before_hire' };
  if (separatedOn && date > separatedOn) return { date, uncounted: 'after_last_day' };
  if (!timeClock.days.length) return { date, uncounted: 'no_shift' };
  if (!found?.stray) return { date };
  return { date, uncounted: found.day.plan.overtimePending ? 'overtime_pending' : 'fits_no_shift' };
}

export const byTime = (a: Punch, b: Punch) => Date.parse(a.at) - Date.parse(b.at);
