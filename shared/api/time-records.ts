import { z } from 'zod';
import { calendarDate, clockTime, id, instant, oneOf, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { HOLIDAY_TYPES } from './holidays';
import { punch } from './punches';
import { REQUEST_STATUSES, REQUEST_TYPES } from './request-kinds';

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

export const SHEET_SPANS = { cutoff: 'Cutoff', month: 'Month' };
export type SheetSpan = keyof typeof SHEET_SPANS;

/** A request that a day calls for, as its form should start. */
const nudge = z.object({
  type: z.enum(['ot', 'missed_punch']),
  date: calendarDate,
  timeFrom: clockTime.optional(),
  timeTo: clockTime.optional(),
  /** How long they stayed after the shift. */
  minutes: z.number(),
});
export type Nudge = z.output<typeof nudge>;

export const ADDED_BY = {
  missed_punch: 'Approved missed punch',
  ob: 'Official business',
  exempt: 'Exempt from punching',
};

export const dayDetail = timeRecord.extend({
  /** Its window has opened. */
  begun: z.boolean(),
  /** `appeal` says where a rejected punch stands that was sent to HR. */
  punches: z.array(punch.extend({ appeal: z.enum(['waiting', 'declined']).nullable() })),
  /** The punches that count though nobody clocked. */
  added: z.array(punch.pick({ type: true, at: true }).extend({ by: oneOf(ADDED_BY) })),
  /** Those of `punches` that fit no shift. */
  strayIds: z.array(id),
  requests: z.array(
    z.object({
      id,
      type: oneOf(REQUEST_TYPES),
      status: oneOf(REQUEST_STATUSES),
      timeFrom: clockTime.nullable(),
      timeTo: clockTime.nullable(),
    }),
  ),
  overtimeToFile: nudge.pick({ timeFrom: true, timeTo: true }).nullable(),
});
export type DayDetail = z.input<typeof dayDetail>;

/** Any date in the cutoff; today if left out. */
const period = calendarDate.optional();

export const timeRecordApi = {
  mine: route({
    method: 'GET',
    path: '/dtr',
    scope: 'mobile',
    summary: 'Read own time records for a cutoff or a month',
    input: z.object({ period, by: oneOf(SHEET_SPANS).default('cutoff') }),
    output: timeSheet,
  }),
  myDay: route({
    method: 'GET',
    path: '/dtr/:date',
    scope: 'mobile',
    summary: 'Read one day with its punches',
    input: z.object({ date: calendarDate }),
    output: dayDetail,
  }),
  dayOfPunch: route({
    method: 'GET',
    path: '/punches/:id/day',
    scope: 'mobile',
    summary: 'Read the day that an own punch belongs to',
    input: withId,
    output: dayDetail,
  }),
  nudges: route({
    method: 'GET',
    path: '/dtr/nudges',
    scope: 'mobile',
    summary: 'List the requests that own last days call for',
    input: nothing,
    output: z.object({ today: calendarDate, nudges: z.array(nudge) }),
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
