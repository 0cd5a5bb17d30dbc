import type { Exception } from '@/shared/api/time-records';
import { SECOND_SHIFT_PAST_MIN } from '@/shared/attendance/pairing';
import { LONGEST_OVERTIME_MIN } from '@/shared/attendance/shift-day';
import { lengthOf, overlapOf, type Span, span, subtract, unite } from '@/shared/attendance/spans';
import { DAY_MIN, midnightOf } from '@/shared/company-time';
import type { RequestTimes } from './request-times';
import { overtimeFollowingShift, shiftOwed } from './shift-owed';
import type { AttendanceDay, DayRecord } from './types';

const MISSING_PUNCHES: Exception[] = ['no_in', 'no_out', 'in_again'];
/** A shorter stay is packing up, and nobody would file for it. */
export const WORTH_FILING_MIN = 30;

export const missingPunchOf = ({ exceptions }: DayRecord) => exceptions.find((each) => MISSING_PUNCHES.includes(each));

/** The stays that only an approval would pay, longest first. They include the threshold, as an approval would. */
export const unapprovedOvertimeOf = ({ needsApproval }: AttendanceDay): Span[] =>
  needsApproval.filter((each) => lengthOf([each]) >= WORTH_FILING_MIN).sort((a, b) => lengthOf([b]) - lengthOf([a]));

/** For an absence, the neighbouring days' stretches that reach well into its date, beyond their own day's hours. */
export function workOnOtherDays({ plan, record }: AttendanceDay, days: AttendanceDay[]) {
  if (!record.exceptions.includes('absent')) return [];
  const wholeDate = span(midnightOf(plan.date), midnightOf(plan.date) + DAY_MIN);
  return days.flatMap((other) =>
    other.record.stretches
      .filter(({ from, to }) => overlapOf(subtract(wholeDate, [...other.plan.due]), from, to) > SECOND_SHIFT_PAST_MIN)
      .map(({ from, to }) => ({ date: other.plan.date, from, to })),
  );
}

/** When the person was to be at work: the shift as it is owed, and approved overtime. */
function timeOwed({ plan, record }: AttendanceDay): Span[] {
  if (plan.restDay) return unite(plan.rostered ? [[plan.start, plan.end]] : [], plan.approvedOvertime);
  const shiftLength = plan.end - plan.start;
  const { start, end, moved } = shiftOwed(plan, record.firstIn ?? (record.lastOut ?? plan.end) - shiftLength);
  return unite(span(start, end), overtimeFollowingShift(plan, moved));
}

/** The in and the out that were due and are missing. Where none was due, nothing is guessed. */
export function missedTimesOf(day: AttendanceDay): RequestTimes {
  const first = day.punches[0];
  const last = day.punches.at(-1);
  if (day.paidLeaveDays === 1 || (!first && !day.plan.workday && !day.plan.rostered)) return {};
  const owed = timeOwed(day);
  if (!first || !last) return { from: owed[0]?.[0], to: owed[0]?.[1] };
  const lacksOut = last.type === 'in' || day.record.exceptions.includes('no_out');
  return {
    from: first.type === 'out' ? owed.findLast(([from]) => from < first.at)?.[0] : undefined,
    to: lacksOut ? owed.find(([, to]) => to > last.at)?.[1] : undefined,
  };
}

/** The overtime that would bring a punch which the day's window misses into it. */
export function overtimeToReach(day: AttendanceDay): Span | undefined {
  const { plan, lateOut, strays, punches } = day;
  if (plan.overtimeExempt || plan.restDay || !plan.employed || !(lateOut ?? strays[0])) return undefined;
  const owed = timeOwed(day);
  const strayIn = strays.find(({ type }) => type === 'in');
  const from = lateOut ? punches.findLast(({ type }) => type === 'in')?.at : strayIn?.at;
  if (from === undefined) return undefined;
  const laterOuts = [...strays, ...punches].filter(({ type, at }) => type === 'out' && at > from);
  const to = lateOut?.at ?? Math.min(...laterOuts.map(({ at }) => at));
  // Without work in the shift, these were another shift's hours, which is for HR to roster.
  const workedShift = day.record.regularMin > 0 || overlapOf(owed, from, to) > 0;
  const outside = subtract(span(from, to), owed);
  const overtime = lateOut ? outside.at(-1) : outside[0];
  if (!workedShift || !overtime || lengthOf([overtime]) > LONGEST_OVERTIME_MIN) return undefined;
  return overlapOf(plan.rejectedOvertime, ...overtime) ? undefined : overtime;
}

export interface Remedy extends RequestTimes {
  type: 'missed_punch' | 'ot';
}

/** The request that would get the rest of a day's work paid. */
export function remedyFor(day: AttendanceDay): Remedy | undefined {
  const reaching = overtimeToReach(day);
  if (!reaching && missingPunchOf(day.record)) return { type: 'missed_punch', ...missedTimesOf(day) };
  const overtime = reaching ?? unapprovedOvertimeOf(day)[0];
  return overtime && { type: 'ot', from: overtime[0], to: overtime[1] };
}
