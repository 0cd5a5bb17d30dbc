import { DAY_MIN, midnightOf, type Minute } from '@/shared/company-time';
import { AROUND_OVERTIME_MIN, CLOSES_AFTER_END_MIN, type PairedDay } from './shift-day';
import { gapBetween, overlapOf, type Span } from './spans';

/** The work that a lone in is taken to begin, or a lone out to end. */
const PRESUMED_WORK_MIN = 4 * 60;
/** Work that follows a rest day's out this soon is more of the same. */
const RESUMED_WITHIN_MIN = 60;

const wouldBeFirstIn = ({ plan, punches }: PairedDay, minute: Minute) =>
  [...punches, ...plan.added].every(({ type, at }) => type === 'out' || at > minute);

/** A rest day has no set hours, so its window follows its first in. */
export const windowAfterFirstIn = ({ plan, opens, closes }: PairedDay, firstIn: Minute) => ({
  opens: Math.min(opens, firstIn),
  closes: Math.max(closes, firstIn + plan.end - plan.start + CLOSES_AFTER_END_MIN),
});

export const opensRestDay = (day: PairedDay, inAt: Minute) => day.plan.restDay && wouldBeFirstIn(day, inAt);

/** The last minute at which work on a rest day can begin. */
export const lastFirstInOf = ({ date, end, due }: PairedDay['plan']) =>
  Math.max(midnightOf(date) + DAY_MIN - 1, end, (due.at(-1)?.[1] ?? 0) + AROUND_OVERTIME_MIN);

function holds(day: PairedDay, inAt: Minute | undefined, last: Minute) {
  const first = inAt ?? last;
  if (inAt === undefined || !day.plan.restDay) return first >= day.opens && last <= day.closes;
  if (inAt < Math.min(day.opens, midnightOf(day.plan.date))) return false;
  if (inAt > lastFirstInOf(day.plan)) return last <= day.closes && !wouldBeFirstIn(day, inAt);
  return last <= (wouldBeFirstIn(day, inAt) ? windowAfterFirstIn(day, inAt) : day).closes;
}

/** A day's claims to some work, strongest first. */
function claimsOf({ plan, punches }: PairedDay, work: Span): number[] {
  const [from, to] = work;
  const hours: Span = [plan.start, plan.end];
  const midnight = midnightOf(plan.date);
  const resumes = [...punches, ...plan.added].some(
    ({ type, at }) => type === 'out' && at <= from && from - at <= RESUMED_WITHIN_MIN,
  );
  const asRestDay = [
    Number(resumes),
    overlapOf([hours], from, to),
    Number(from >= midnight && from < midnight + DAY_MIN),
  ];
  return [overlapOf(plan.due, from, to), ...(plan.restDay ? asRestDay : [0, 0, 0]), -gapBetween(hours, work)];
}

function outranks(claims: number[], others: number[]) {
  const deciding = claims.findIndex((claim, index) => claim !== others[index]);
  return deciding >= 0 && claims[deciding]! > others[deciding]!;
}

/** Of the days whose window holds a stretch, or a lone in or out, the one that it was worked for. */
export function chooseDay<Day extends PairedDay>(days: Day[], inAt: Minute | undefined, outAt: Minute | undefined) {
  const last = (outAt ?? inAt)!;
  const work: Span = [inAt ?? last - PRESUMED_WORK_MIN, outAt ?? last + PRESUMED_WORK_MIN];
  let chosen: Day | undefined;
  for (const day of days)
    if (holds(day, inAt, last) && (!chosen || outranks(claimsOf(day, work), claimsOf(chosen, work)))) chosen = day;
  return chosen;
}
