import { z } from 'zod';
import { calendarDate, clockTime, id, instant, oneOf } from '@/shared/contract/fields';
import { route } from '@/shared/contract/route';
import { HOLIDAY_TYPES } from './holidays';
import { punch } from './punches';

export const EXCEPTIONS = {
  absent: 'Absent',
  no_out: 'No clock-out',
  no_in: 'No clock-in',
  in_again: 'No clock-out after the last clock-in',
  punched_on_leave: 'Punched while on leave',
  outside_shift: 'A punch fits no shift',
};
export type Exception = keyof typeof EXCEPTIONS;

export const timeRecord = z.object({
  date: calendarDate,
  shift: z.object({ id, name: z.string(), start: clockTime, end: clockTime }),
  restDay: z.boolean(),
  holidayType: oneOf(HOLIDAY_TYPES).nullable(),
  leave: z.object({ name: z.string(), paid: z.boolean(), wholeDay: z.boolean() }).nullable(),
  firstIn: instant.nullable(),
  lastOut: instant.nullable(),
  regularMin: z.number(),
  lateMin: z.number(),
  undertimeMin: z.number(),
  otMin: z.number(),
  approvedOtMin: z.number(),
  nightDiffMin: z.number(),
  exceptions: z.array(oneOf(EXCEPTIONS)),
  locked: z.boolean(),
});
export type TimeRecord = z.input<typeof timeRecord>;

export const cutoff = z.object({
  start: calendarDate,
  end: calendarDate,
  today: calendarDate,
  /** A date in each neighbouring period, where there is one. */
  previous: calendarDate.nullable(),
  next: calendarDate.nullable(),
});

const timeSheet = cutoff.extend({
  /** False until the employee has an accepted punch or an approved request. */
  started: z.boolean(),
  days: z.array(timeRecord),
});
export type TimeSheet = z.input<typeof timeSheet>;

/** Any date in the cutoff; today if left out. */
const period = calendarDate.optional();

export const timeRecordApi = {
  mine: route({
    method: 'GET',
    path: '/dtr',
    scope: 'mobile',
    summary: 'Read own time records for a cutoff',
    input: z.object({ period }),
    output: timeSheet,
  }),
  myDay: route({
    method: 'GET',
    path: '/dtr/:date',
    scope: 'mobile',
    summary: 'Read one day with its punches',
    input: z.object({ date: calendarDate }),
    output: timeRecord.extend({ punches: z.array(punch) }),
  }),
  ofEmployee: route({
    method: 'GET',
    path: '/admin/employees/:id/dtr',
    scope: 'admin',
    summary: 'Read an employee’s time records for a cutoff',
    input: z.object({ id, period }),
    output: timeSheet,
  }),
};
