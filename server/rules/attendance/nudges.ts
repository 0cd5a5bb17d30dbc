import type { RequestStatus } from '@/shared/api/requests';
import type { Nudge } from '@/shared/api/time-records';
import { type CalendarDate, daysBetween } from '@/shared/calendar';
import { clockOf, dateOfMinute } from '@/shared/company-time';
import { type Remedy, remedyFor } from './loose-ends';
import type { RequestTimes } from './request-times';
import type { AttendanceDay, FiledRequest } from './types';

type Filed = Pick<FiledRequest, 'type' | 'dateFrom' | 'dateTo'> & { status: RequestStatus };

/** Minutes as a request's form takes them: each a clock time, and how many days after the shift day it is. */
export const formTimesOf = (date: CalendarDate, { from, to }: RequestTimes) => ({
  ...(from !== undefined && { timeFrom: clockOf(from), dayFrom: daysBetween(date, dateOfMinute(from)) }),
  ...(to !== undefined && { timeTo: clockOf(to), dayTo: daysBetween(date, dateOfMinute(to)) }),
});

/** Each day's remedy. An out that ended the day before's overtime is no reason to ask for an in. */
export const remediesFor = (days: AttendanceDay[]) =>
  days.flatMap((day, index): { day: AttendanceDay; remedy: Remedy }[] => {
    const remedy = remedyFor(day);
    const endsDayBefore = day.punches.length === 1 && day.punches[0] === days[index - 1]?.lateOut;
    return remedy && !endsDayBefore ? [{ day, remedy }] : [];
  });

/** Decided overtime already shows in the day, so only a pending request answers for the rest of it. */
const answers = ({ type, status, dateFrom, dateTo }: Filed, nudge: Nudge) =>
  type === nudge.type &&
  dateFrom <= nudge.date &&
  nudge.date <= dateTo &&
  (status.startsWith('pending') || (status === 'rejected' && type === 'missed_punch'));

/** The requests that these days call for and that nobody has filed, latest first. */
export const nudgesFor = (days: AttendanceDay[], filed: Filed[]): Nudge[] =>
  remediesFor(days)
    .map(({ day: { plan, record }, remedy }): Nudge => {
      const form = { type: remedy.type, date: record.date, ...formTimesOf(record.date, remedy) };
      if (remedy.type === 'missed_punch')
        return { ...form, minutes: 0, missing: record.exceptions.includes('no_in') ? 'in' : 'out' };
      const beforeShift = !plan.restDay && remedy.from! < plan.start;
      return { ...form, minutes: remedy.to! - remedy.from!, ...(beforeShift && { beforeShift }) };
    })
    .filter((nudge) => !filed.some((each) => answers(each, nudge)))
    .reverse();

/** Many come this early only to miss the traffic. Their day still shows the time, but Home doesn't ask them to file for it. */
export const EARLY_ARRIVAL_MIN = 60;

export const isWorthAsking = ({ beforeShift, minutes }: Nudge) => !beforeShift || minutes > EARLY_ARRIVAL_MIN;
