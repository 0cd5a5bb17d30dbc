import { expectedTimeOf } from '@/server/rules/attendance/expected-time';
import { clockedPunchesOf } from '@/server/rules/attendance/plan';
import type { AttendanceDay } from '@/server/rules/attendance/types';
import { lengthOf, type Span, subtract, unite } from '@/shared/attendance/spans';
import { hasShift } from './duties';

const clockedTimeOf = (day: AttendanceDay) =>
  clockedPunchesOf(day).length ? day.record.stretches.map(({ from, to }): Span => [from, to]) : [];

/** A day that holds only the end of the night before is not called absent. */
const isMissed = ({ record }: AttendanceDay) =>
  record.exceptions.some((exception) => exception === 'absent' || exception === 'no_in');

/** Given one day as each roster reads it: whether its punches, or its absence, fit the draft better. */
export function followsDraft(published: AttendanceDay, drafted: AttendanceDay) {
  const clocked = unite(clockedTimeOf(published), clockedTimeOf(drafted));
  if (!clocked.length) return isMissed(published) && !hasShift(drafted.plan) && !drafted.punches.length;

  function minutesAmiss(day: AttendanceDay) {
    const { hours } = expectedTimeOf(day);
    return lengthOf(subtract(hours, clocked)) + lengthOf(subtract(clocked, hours));
  }
  return minutesAmiss(drafted) < minutesAmiss(published);
}
