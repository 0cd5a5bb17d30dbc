import { type DayPunch, OPENS_BEFORE_START_MIN } from '@/shared/attendance/shift-day';
import { type Span, span } from '@/shared/attendance/spans';
import { midnightOf, type Minute, nextMinuteShowing } from '@/shared/company-time';
import type { DayPlan, FiledRequest } from './types';

type TimedRequest = Omit<FiledRequest, 'id' | 'half' | 'leave'>;
type Day = Pick<DayPlan, 'date' | 'start' | 'end' | 'workday'>;

export interface RequestTimes {
  from?: Minute;
  to?: Minute;
}

/** Before release 1.2 a time meant the first such time in the day's window, and a trip of several days skipped days off. */
function unsettledTimes({ type, dateFrom, dateTo, timeFrom, timeTo }: TimedRequest, day: Day): RequestTimes {
  if (type === 'ob' && !day.workday && dateFrom !== dateTo) return {};
  const opens = day.start - OPENS_BEFORE_START_MIN;
  const from = timeFrom ? nextMinuteShowing(timeFrom, opens) : undefined;
  return { from, to: timeTo ? nextMinuteShowing(timeTo, (from ?? opens) + 1) : undefined };
}

/** The minutes that overtime, official business or a missed punch means on a date that it covers. */
export function requestTimesOn(request: TimedRequest, day: Day): RequestTimes {
  const settled = request.days?.find(({ date }) => date === day.date);
  if (request.days && !settled) return {};
  if (!request.timeFrom && !request.timeTo) return day.workday ? { from: day.start, to: day.end } : {};
  if (!settled) return unsettledTimes(request, day);
  const midnight = midnightOf(day.date);
  return {
    from: settled.from === null ? undefined : midnight + settled.from,
    to: settled.to === null ? undefined : midnight + settled.to,
  };
}

export const spanOfTimes = ({ from, to }: RequestTimes): Span[] =>
  from === undefined || to === undefined ? [] : span(from, to);

export function punchesOfTimes(id: string, addedBy: DayPunch['addedBy'], { from, to }: RequestTimes): DayPunch[] {
  const punches: DayPunch[] = [];
  if (from !== undefined) punches.push({ id, addedBy, type: 'in', at: from });
  if (to !== undefined) punches.push({ id, addedBy, type: 'out', at: to });
  return punches;
}
