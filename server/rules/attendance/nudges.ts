import type { RequestType } from '@/shared/api/requests';
import type { Nudge } from '@/shared/api/time-records';
import type { CalendarDate } from '@/shared/calendar';
import { clockAt, instantOfMinute, type Minute } from '@/shared/company-time';
import { missedTimes } from '@/shared/missed-times';
import type { AttendanceDay } from './types';

/** A shorter stay is packing up. */
const WORTH_FILING_MIN = 30;

interface Filed {
  type: RequestType;
  dateFrom: CalendarDate;
  dateTo: CalendarDate;
}

const clockOf = (minute: Minute) => clockAt(instantOfMinute(minute));

function nudgeFor({ plan, record }: AttendanceDay, overtimeExempt: boolean): Nudge | undefined {
  const { date, exceptions, firstIn, lastOut, otMin } = record;
  const missing = exceptions.find(
    (exception) => exception === 'no_out' || exception === 'no_in' || exception === 'in_again',
  );
  if (missing) return { type: 'missed_punch', date, minutes: 0, ...missedTimes(record) };
  if (overtimeExempt || !otMin || firstIn === null || lastOut === null) return undefined;
  // Every approved minute is paid, so the request reaches back over the threshold.
  const minutes = Math.min(otMin + plan.terms.otThresholdMin, lastOut - firstIn);
  if (minutes < WORTH_FILING_MIN) return undefined;
  return { type: 'ot', date, minutes, timeFrom: clockOf(lastOut - minutes), timeTo: clockOf(lastOut) };
}

/** The requests that these days call for and that nobody has filed, latest first. */
export const nudgesFor = (days: AttendanceDay[], filed: Filed[], overtimeExempt: boolean): Nudge[] =>
  days
    .flatMap((day) => nudgeFor(day, overtimeExempt) ?? [])
    .filter(
      ({ type, date }) => !filed.some((each) => each.type === type && each.dateFrom <= date && date <= each.dateTo),
    )
    .reverse();
