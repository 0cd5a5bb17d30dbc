import { unapprovedOvertimeOf } from '@/server/rules/attendance/loose-ends';
import { suspendedTimeAt } from '@/server/rules/attendance/suspension';
import type { AttendanceDay, DayRecord } from '@/server/rules/attendance/types';
import { hasUnpaidGaps } from '@/server/rules/attendance/worked-time';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { intersect, type Span } from '@/shared/attendance/spans';
import type { CalendarDate } from '@/shared/calendar';
import { instantOfMinute, type Minute } from '@/shared/company-time';
import { sumOf } from '@/shared/money';

export const instantOrNull = (minute: Minute | null) => (minute === null ? null : instantOfMinute(minute));

export const presentPunch = ({ type, at }: DayPunch) => ({ type, at: instantOfMinute(at) });

const intervalOf = ([from, to]: Span) => ({ from: instantOfMinute(from), to: instantOfMinute(to) });

const presentRecord = (record: DayRecord) => ({
  ...record,
  firstIn: instantOrNull(record.firstIn),
  lastOut: instantOrNull(record.lastOut),
  hours: record.hours && intervalOf(record.hours),
  stretches: record.stretches.map(({ from, to, officeId }) => ({ ...intervalOf([from, to]), officeId })),
  overtime: record.overtime.map(intervalOf),
});

const suspendedTimeOf = ({ plan, record: { suspension, hours, officeId } }: AttendanceDay) =>
  suspension && hours ? intersect([hours], suspendedTimeAt(plan, officeId)) : [];

/**
 * The day as it now stands. A locked one is given as it was posted, with the present day beside it.
 * One that was paid ahead was posted with no real times, so it is given only as it stands.
 */
export function presentDay(
  day: AttendanceDay,
  locked?: Map<CalendarDate, DayRecord>,
  standingAsPosted?: Set<CalendarDate>,
) {
  const posted = locked?.get(day.plan.date);
  const asPosted = posted?.paidAhead ? undefined : posted;
  return {
    ...presentRecord(asPosted ?? day.record),
    paidAhead: posted?.paidAhead,
    locked: posted !== undefined,
    current: asPosted ? presentRecord(day.record) : null,
    standsAsPosted: standingAsPosted?.has(day.plan.date) ?? false,
    employed: day.plan.employed,
    onCall: day.plan.onCall,
    gapsUnpaid: hasUnpaidGaps(day.plan),
    suspended: suspendedTimeOf(day).map(intervalOf),
    paidAsOvertimeMin: sumOf(day.paidTime, ({ kind, minutes }) => (kind === 'overtime' ? minutes : 0)),
    unapprovedOvertime: unapprovedOvertimeOf(day).map(intervalOf),
    rejectedOvertime: day.rejected.map(intervalOf),
    strays: day.strays.map(presentPunch),
  };
}
