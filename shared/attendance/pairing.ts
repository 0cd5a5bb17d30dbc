import { dateOfMinute, type Minute } from '@/shared/company-time';
import { chooseDay, lastFirstInOf, opensRestDay, windowAfterFirstIn } from './choose-day';
import { inTimeOrder, punchSequence } from './punch-order';
import { type DayPunch, LONGEST_OVERTIME_MIN, type PairedDay, type ShiftDay } from './shift-day';
import { overlapOf } from './spans';

/** How many days on each side can compete for a day's punches. */
export const NEIGHBOURING_DAYS = 3;
/** An in and an out further apart are two slips. The limit also keeps a day the same in whatever range it is read. */
const LONGEST_STRETCH_MIN = (NEIGHBOURING_DAYS * 24 + 1) * 60;
/** Less time in a second shift is an early start or a late finish of the first. */
export const SECOND_SHIFT_PAST_MIN = 60;
/** A lone out this early on a date most likely ends the day before. */
const SMALL_HOURS_MIN = 4 * 60;

interface Handover {
  at: Minute;
  earlier: ShiftDay;
  later: ShiftDay;
}

/** The minutes at which one day's due time runs into the next's. */
export function handoversAmong(plans: readonly ShiftDay[]): Handover[] {
  const handovers: Handover[] = [];
  for (let index = 1; index < plans.length; index++) {
    const earlier = plans[index - 1]!;
    const later = plans[index]!;
    const at = later.due.find(([from]) => earlier.due.some((each) => each[0] < from && from <= each[1]))?.[0];
    if (at !== undefined) handovers.push({ at, earlier, later });
  }
  return handovers;
}

const worksThrough = ({ at, earlier, later }: Handover, from: Minute, to: Minute) =>
  from < at && at < to && [earlier, later].every(({ due }) => overlapOf(due, from, to) > SECOND_SHIFT_PAST_MIN);

/** The day that has one end of a stretch, if the whole could be its work and overtime. */
function ifPartOf<Day extends PairedDay>(day: Day | undefined, from: Minute, to: Minute) {
  if (!day || from < day.plan.start - LONGEST_OVERTIME_MIN || to > day.plan.end + LONGEST_OVERTIME_MIN)
    return undefined;
  return day.plan.restDay || day.punches.length > 1 || overlapOf(day.plan.due, from, to) ? day : undefined;
}

function openDay<Plan extends ShiftDay>(plan: Plan): PairedDay<Plan> {
  const day: PairedDay<Plan> = { plan, punches: [], strays: [], opens: plan.opens, closes: plan.closes };
  const addedIns = plan.restDay ? plan.added.filter(({ type }) => type === 'in').map(({ at }) => at) : [];
  return addedIns.length ? { ...day, ...windowAfterFirstIn(day, Math.min(...addedIns)) } : day;
}

/**
 * Deals punches, which must be in time order, to the shift days that they were worked for. An in and the out straight
 * after it are a stretch, and stay together. Time records, payroll and the phone's Home all pair through here.
 */
export function pairPunches<Plan extends ShiftDay>(plans: readonly Plan[], accepted: readonly DayPunch[]) {
  type Day = PairedDay<Plan>;
  const days = plans.map(openDay);
  const handovers = handoversAmong(plans);
  const filedFor = new Map<DayPunch, Day>();
  for (const day of days)
    for (const punch of day.plan.added) if (punch.addedBy === 'missed_punch') filedFor.set(punch, day);

  function give(day: Day, punch: DayPunch) {
    if (punch.type === 'in' && opensRestDay(day, punch.at)) Object.assign(day, windowAfterFirstIn(day, punch.at));
    day.punches.push(punch);
  }

  function placeAlone(punch: DayPunch, among = days) {
    const day =
      filedFor.get(punch) ??
      (punch.type === 'in' ? chooseDay(among, punch.at, undefined) : chooseDay(among, undefined, punch.at));
    if (day) give(day, punch);
    return day;
  }

  function keepStray(punch: DayPunch, likelyDay?: Day) {
    const date = dateOfMinute(punch.type === 'in' ? punch.at : punch.at - SMALL_HOURS_MIN);
    const day = likelyDay ?? days.find(({ plan }) => plan.date === date);
    if (!punch.addedBy) day?.strays.push(punch);
    return day;
  }

  /** No window holds both, so each finds its own day. One that finds none is shown beside the other. */
  function placeApart(timeIn: DayPunch, timeOut: DayPunch) {
    const placedIn = placeAlone(timeIn);
    // A rest day that was over before this work began has no claim to its out either.
    const wasOver = ({ plan }: Day) => !placedIn && plan.restDay && timeIn.at > lastFirstInOf(plan);
    const dayOfOut = placeAlone(
      timeOut,
      days.filter((day) => !wasOver(day)),
    );
    const dayOfIn = placedIn ?? keepStray(timeIn, ifPartOf(dayOfOut, timeIn.at, timeOut.at));
    if (!dayOfOut) keepStray(timeOut, placedIn ? ifPartOf(placedIn, timeIn.at, timeOut.at) : dayOfIn);
    const endsOtherWork = dayOfOut && overlapOf(dayOfOut.plan.due, -Infinity, timeOut.at) > 0;
    if (placedIn && !endsOtherWork && !timeOut.addedBy && timeOut.at <= placedIn.plan.end + LONGEST_OVERTIME_MIN)
      placedIn.lateOut = timeOut;
  }

  function placeStretch(timeIn: DayPunch, timeOut: DayPunch) {
    const filed = filedFor.get(timeIn) ?? filedFor.get(timeOut);
    if (filed && filedFor.has(timeIn) && filedFor.has(timeOut))
      return [timeIn, timeOut].forEach((punch) => placeAlone(punch));
    const at = handovers.find((each) => worksThrough(each, timeIn.at, timeOut.at))?.at;
    if (at !== undefined) {
      const handover = { id: 'handover', addedBy: 'handover', at, officeId: timeIn.officeId } as const;
      placeStretch(timeIn, { ...handover, type: 'out' });
      return placeStretch({ ...handover, type: 'in' }, timeOut);
    }
    const day = chooseDay(filed ? [filed] : days, timeIn.at, timeOut.at);
    if (!day) return placeApart(timeIn, timeOut);
    give(day, timeIn);
    give(day, timeOut);
  }

  const sequence = punchSequence(accepted, [...filedFor.keys()]);
  for (let index = 0; index < sequence.length; index++) {
    const punch = sequence[index]!;
    const next = sequence[index + 1];
    if (punch.type === 'in' && next?.type === 'out' && next.at - punch.at <= LONGEST_STRETCH_MIN) {
      placeStretch(punch, next);
      index++;
    } else if (!placeAlone(punch)) keepStray(punch);
  }

  for (const day of days) {
    if (!day.plan.added.length) continue;
    const unclocked = day.plan.added.filter((punch) => !filedFor.has(punch));
    day.punches = inTimeOrder(day.punches, unclocked);
  }
  return days;
}
