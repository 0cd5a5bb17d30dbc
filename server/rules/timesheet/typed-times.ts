import { shiftOwed } from '@/server/rules/attendance/shift-owed';
import type { DayPlan } from '@/server/rules/attendance/types';
import { CLOSES_AFTER_END_MIN, type DayPunch, OPENS_BEFORE_START_MIN } from '@/shared/attendance/shift-day';
import { daysBetween } from '@/shared/calendar';
import { batchesOf } from '@/shared/collections';
import { dateOfMinute, DAY_MIN, midnightOf, type Minute } from '@/shared/company-time';
import { timesIn, type WrittenTime } from '@/shared/typed-day';

export type Clocking = Pick<DayPunch, 'type' | 'at'>;

const HALF_DAY_MIN = DAY_MIN / 2;
/** An arrival this early, or a stay this late, is no likelier than the reading twelve hours from it. */
const DOUBTFULLY_EARLY_MIN = 2 * 60;
const DOUBTFULLY_LATE_MIN = 4 * 60;

interface Reading {
  at: Minute;
  inDoubt?: boolean;
}

const cycleOf = ({ exact }: WrittenTime) => (exact ? DAY_MIN : HALF_DAY_MIN);

function nextShowing(time: WrittenTime, from: Minute): Minute {
  const cycle = cycleOf(time);
  return from + ((time.minutes - (from % cycle) + cycle) % cycle);
}

function readFirstIn(time: WrittenTime, { date, start, end, flexMin }: DayPlan): Reading {
  const at = nextShowing(time, start - OPENS_BEFORE_START_MIN);
  if (time.exact) return { at: at < end + flexMin ? at : nextShowing(time, midnightOf(date)) };
  return { at, inDoubt: at <= start - DOUBTFULLY_EARLY_MIN && at + HALF_DAY_MIN < end };
}

/** Of the times that it could be, the nearest to the shift's end. */
function readLastOut(time: WrittenTime, plan: DayPlan, firstIn: Minute, after: Minute): Reading {
  const { end } = shiftOwed(plan, firstIn);
  const later = nextShowing(time, Math.max(after, end - cycleOf(time) / 2 - 1) + 1);
  const sooner = later - cycleOf(time);
  if (sooner <= after) return { at: later };
  const isTooLong = later - firstIn > plan.end - plan.start + CLOSES_AFTER_END_MIN;
  if (isTooLong) return { at: sooner };
  const isFar = later - end > DOUBTFULLY_LATE_MIN;
  if (time.exact) return { at: isFar ? sooner : later };
  return { at: later, inDoubt: isFar || (time.padded && sooner % DAY_MIN < HALF_DAY_MIN && later - end > 60) };
}

const FORMS = ['bare', 'withHalf', 'withDay'] as const;

/** `8`, `5:30p` or `1p+1` */
function writeTime(at: Minute, plan: DayPlan, form: (typeof FORMS)[number]) {
  const minutes = at % DAY_MIN;
  const clock = `${Math.floor(minutes / 60) % 12 || 12}${minutes % 60 ? `:${String(minutes % 60).padStart(2, '0')}` : ''}`;
  if (form === 'bare') return clock;
  const daysLater = daysBetween(plan.date, dateOfMinute(at));
  return `${clock}${minutes < HALF_DAY_MIN ? 'a' : 'p'}${form === 'withDay' && daysLater >= 0 ? `+${daysLater}` : ''}`;
}

/** The minutes that typed ins and outs mean on a shift day. `doubt` asks about one that could be morning or evening. */
export function readTimes(times: (WrittenTime | null)[], plan: DayPlan) {
  const clockings: Clocking[] = [];
  let doubt: string | undefined;
  function read(time: WrittenTime, index: number): Reading {
    const before = clockings.at(-1)?.at ?? plan.start;
    if (time.daysLater !== undefined) return { at: midnightOf(plan.date) + time.daysLater * DAY_MIN + time.minutes };
    if (index === times.length - 1) return readLastOut(time, plan, clockings[0]?.at ?? before, before);
    return index ? { at: nextShowing(time, before + (index % 2)) } : readFirstIn(time, plan);
  }
  for (const [index, time] of times.entries()) {
    if (!time) continue;
    const { at, inDoubt } = read(time, index);
    const clock = writeTime(at, plan, 'bare');
    if (inDoubt) doubt ??= `${clock} could be morning or evening here. Write ${clock}a or ${clock}p.`;
    clockings.push({ type: index % 2 ? 'out' : 'in', at });
  }
  return { clockings, doubt };
}

export const isSameClocking = (a: Clocking, b: Clocking) => a.type === b.type && a.at === b.at;

/** Within a minute, the out ends one stay before the in begins the next. */
export const inTypedOrder = (clockings: Clocking[]) =>
  clockings.toSorted((a, b) => a.at - b.at || b.type.localeCompare(a.type));

/** The shortest text that reads back as these clockings, which must be in order. */
export function writeTimes(clockings: Clocking[], plan: DayPlan) {
  const byTurns: (Minute | null)[] = [];
  for (const { type, at } of clockings)
    byTurns.push(...(byTurns.length % 2 === Number(type === 'in') ? [null, at] : [at]));
  if (byTurns.length % 2) byTurns.push(null);
  const texts = FORMS.map((form) =>
    batchesOf(byTurns, 2)
      .map((stay) => stay.map((at) => (at === null ? '?' : writeTime(at, plan, form))).join('-'))
      .join(' '),
  );
  function readsBack(text: string) {
    const read = readTimes(timesIn(text)!, plan);
    return !read.doubt && read.clockings.every((each, index) => isSameClocking(each, clockings[index]!));
  }
  return texts.find(readsBack) ?? texts.at(-1)!;
}
