import type { AttendanceDay } from '@/server/rules/attendance/types';
import { sumOf } from '@/shared/money';

export const straightMinutesWorked = (day: AttendanceDay) =>
  sumOf(day.paidTime, ({ kind, minutes }) => (kind === 'regular' ? minutes : 0));

export const paidSuspendedMinutes = ({ record }: AttendanceDay) => record.suspension?.paidMin ?? 0;

/** A workday whose shift is over, or that has a result. */
export const wasDue = ({ plan, upcoming }: AttendanceDay) => plan.workday && !upcoming;

/** Of the minutes owed on a day, those that neither work, paid leave nor a paid suspension covers. */
export const minutesMissed = (day: AttendanceDay, owed: number) =>
  Math.max(0, owed * (1 - day.paidLeaveDays) - straightMinutesWorked(day) - paidSuspendedMinutes(day));
