import type { AttendanceDay } from '@/server/rules/attendance/types';
import { sumOf } from '@/shared/money';

export const straightMinutesWorked = (day: AttendanceDay) =>
  sumOf(day.paidTime, ({ kind, minutes }) => (kind === 'regular' ? minutes : 0));

/** With overtime. */
export const paidMinutesWorked = (day: AttendanceDay) =>
  sumOf(day.paidTime, ({ kind, minutes }) => (kind === 'break' ? 0 : minutes));

export const paidSuspendedMinutes = ({ record }: AttendanceDay) => record.suspension?.paidMin ?? 0;

/** A day that is paid from totals has work and no punch. */
export const cameToWork = ({ punches, paidTime }: AttendanceDay) => punches.length > 0 || paidTime.length > 0;

/** Someone on call owes no time on a day without a punch or leave. */
export const isIdleOnCall = (day: AttendanceDay) => day.plan.onCall && !cameToWork(day) && !day.plan.leaves.length;

/** A workday whose shift is over, or that has a result. */
export const wasDue = (day: AttendanceDay) => day.plan.workday && !day.upcoming && !isIdleOnCall(day);

/** Of the minutes owed on a day, those that neither work, paid leave nor a paid suspension covers. */
export const minutesMissed = (day: AttendanceDay, owed: number) =>
  Math.max(0, owed * (1 - day.paidLeaveDays) - straightMinutesWorked(day) - paidSuspendedMinutes(day));
