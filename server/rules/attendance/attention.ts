import { openExceptionsOf } from '@/shared/attendance/reviews';
import type { DayPunch } from '@/shared/attendance/shift-day';
import { type DateRange, isWithin } from '@/shared/calendar';
import { dateOfMinute } from '@/shared/company-time';
import type { AttendanceFacts } from './attendance';
import type { AttendanceDay } from './types';

/** Someone who has never had a shift has no days, so no time record shows these. */
export const punchesWithoutShift = ({ schedules, punches }: AttendanceFacts, range: DateRange) =>
  schedules.length ? [] : punches.filter(({ at }) => isWithin(dateOfMinute(at), range));

export const datesPunched = (punches: DayPunch[]) => [...new Set(punches.map(({ at }) => dateOfMinute(at)))];

/** How many of one person's days in a range HR has yet to correct or review. */
export const countDaysToAttend = (days: AttendanceDay[], facts: AttendanceFacts, range: DateRange) =>
  days.length
    ? days.filter(({ record }) => openExceptionsOf(record).length).length
    : datesPunched(punchesWithoutShift(facts, range)).length;
