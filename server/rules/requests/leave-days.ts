import { planDays } from '@/server/rules/attendance/plan';
import type { FiledRequest, ScheduleFacts } from '@/server/rules/attendance/types';
import { datesIn } from '@/shared/calendar';
import type { LeaveDay } from './leave-ledger';

export type LeaveSpan = Pick<FiledRequest, 'dateFrom' | 'dateTo' | 'half'>;

/** The days that a leave costs under the schedule, roster and holidays as they now stand. */
export function daysCoveredBy(
  { dateFrom, dateTo, half }: LeaveSpan,
  calendarDays: boolean,
  facts: ScheduleFacts,
): LeaveDay[] {
  const range = { start: dateFrom, end: dateTo };
  const dates = calendarDays
    ? datesIn(range)
    : planDays(facts, range).flatMap(({ date, workday }) => (workday ? [date] : []));
  return dates.map((date) => ({ date, days: half ? 0.5 : 1 }));
}
