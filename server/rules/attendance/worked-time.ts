import type { ShiftTerms } from '@/shared/api/shifts';
import { dateOfMinute, DAY_MIN, type Minute, nextMinuteShowing } from '@/shared/company-time';
import { intersect, leading, lengthOf, type Span, span, subtract, unite } from './spans';
import type { DayPlan, PaidTime } from './types';

const NORMAL_DAY_MIN = 480;

const regularMinutesOf = (plan: DayPlan) => plan.end - plan.start - plan.terms.breakMin;
/** The minutes that one daily rate pays for. */
export const minutesPerDailyRate = (plan: DayPlan) => Math.min(regularMinutesOf(plan), NORMAL_DAY_MIN);
/** The minutes of a full shift that are not overtime. */
export const straightMinutesOf = (plan: DayPlan) =>
  plan.terms.compressedWeek ? regularMinutesOf(plan) : minutesPerDailyRate(plan);

/** The shift as it is owed on the day: moved to the first in on a rest day, and less any half day of leave. */
export function shiftOwed(plan: DayPlan, firstIn: Minute) {
  const { breakMin, breakStart } = plan.terms;
  const moved = plan.restDay ? firstIn - plan.start : 0;
  const breakFrom =
    moved +
    (breakStart ? nextMinuteShowing(breakStart, plan.start) : plan.start + Math.floor(regularMinutesOf(plan) / 2));
  const mealBreak = span(breakFrom, breakFrom + breakMin);
  let [start, end] = [plan.start + moved, plan.end + moved];
  // Of two halves, time worked in an unpaid one counts, as it does on a whole day of unpaid leave.
  const half = plan.leaves.find(({ paid }) => paid || plan.leaves.length === 1)?.half;
  if (half) {
    const regular = subtract(span(start, end), mealBreak);
    const firstHalf = leading(regular, Math.floor(lengthOf(regular) / 2));
    if (half === 'first') start = subtract(regular, firstHalf)[0]?.[0] ?? end;
    else end = firstHalf.at(-1)?.[1] ?? start;
  }
  return { start, end, mealBreak };
}

const pastGrace = (plan: DayPlan, minutes: number) => (minutes > plan.terms.graceMin ? minutes : 0);
export const lateMinutes = (plan: DayPlan, firstIn: Minute) =>
  pastGrace(plan, firstIn - shiftOwed(plan, firstIn).start);
/** The first minute at which a clock-in on a workday is late. */
export const lateFrom = (plan: DayPlan): Minute => shiftOwed(plan, plan.start).start + plan.terms.graceMin + 1;

function nightsAround({ nightStart, nightEnd }: ShiftTerms, from: Minute, to: Minute): Span[] {
  const nights: Span[] = [];
  for (let dusk = nextMinuteShowing(nightStart, from) - DAY_MIN; dusk < to; dusk += DAY_MIN) {
    const dawn = nextMinuteShowing(nightEnd, dusk);
    if (dawn > from && dawn > dusk) nights.push([dusk, dawn]);
  }
  return nights;
}

function addPaidTime(paidTime: PaidTime[], kind: PaidTime['kind'], night: boolean, spans: Span[]) {
  for (const [start, end] of spans) {
    for (let from = start; from < end;) {
      const to = Math.min(end, from - (from % DAY_MIN) + DAY_MIN);
      paidTime.push({ kind, night, date: dateOfMinute(from), minutes: to - from });
      from = to;
    }
  }
}

export function measureWork(plan: DayPlan, firstIn: Minute, lastOut: Minute, overtimeExempt: boolean) {
  const { terms } = plan;
  const { start, end, mealBreak } = shiftOwed(plan, firstIn);
  const lateMin = pastGrace(plan, firstIn - start);
  // Within grace, the day counts from the shift's start.
  const arrived = lateMin ? firstIn : Math.min(firstIn, start);
  const present = span(arrived, lastOut);
  const inShift = intersect(present, span(start, end));
  const regular = subtract(inShift, mealBreak);
  const approved = subtract(intersect(present, plan.approvedOvertime), span(start, end));
  const overtime = [
    ...intersect(approved, span(-Infinity, start)),
    ...intersect(present, span(end + terms.otThresholdMin, Infinity)),
  ];

  const nights = nightsAround(terms, arrived, lastOut);
  const unplacedBreakAtNight = terms.breakStart ? [] : intersect(intersect(inShift, mealBreak), nights);
  const straight = leading(regular, straightMinutesOf(plan));
  const paidOvertime = overtimeExempt ? [] : unite(subtract(regular, straight), approved);

  const paidTime: PaidTime[] = [];
  addPaidTime(paidTime, 'regular', false, subtract(straight, nights));
  addPaidTime(paidTime, 'regular', true, intersect(straight, nights));
  addPaidTime(paidTime, 'overtime', false, subtract(paidOvertime, nights));
  addPaidTime(paidTime, 'overtime', true, intersect(paidOvertime, nights));
  addPaidTime(paidTime, 'break', true, unplacedBreakAtNight);

  return {
    regularMin: lengthOf(regular),
    lateMin,
    undertimeMin: plan.restDay ? 0 : Math.max(0, end - lastOut),
    otMin: lengthOf(overtime),
    nightDiffMin: lengthOf(intersect([...regular, ...overtime], nights)) + lengthOf(unplacedBreakAtNight),
    paidTime,
  };
}
