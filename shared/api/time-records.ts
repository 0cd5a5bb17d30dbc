import { z } from 'zod';
import { SEES_TIME } from '@/shared/access';
import { anyInstant, calendarDate, clockTime, id, instant, oneOf, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';
import { HOLIDAY_TYPES } from './holidays';
import { punch, PUNCH_TYPES } from './punches';
import { HALVES, REQUEST_STATUSES, TIME_REQUEST_TYPES } from './request-kinds';

export const EXCEPTIONS = translatable({
  absent: 'Absent',
  no_out: 'No clock-out',
  no_in: 'No clock-in',
  in_again: 'No clock-out after the last clock-in',
  punched_on_leave: 'Punched while on leave',
  outside_shift: 'A punch fits no shift',
  double_punch: 'A punch is missing between two others',
  long_gap: 'Long gap',
  off_shift: 'Worked other hours',
  not_employed: 'Punched while not employed',
  punched_with_totals: 'Punched on a day paid from totals',
});
export type Exception = keyof typeof EXCEPTIONS;

/** What HR can say of an exception. Only a long gap can be docked. */
export const DAY_DECISIONS = { reviewed: 'Reviewed', docked: 'Docked' };
export type DayDecision = keyof typeof DAY_DECISIONS;

export const clocking = z.object({ type: oneOf(PUNCH_TYPES), at: anyInstant });

const interval = z.object({ from: anyInstant, to: anyInstant });
export type Interval = z.input<typeof interval>;

/** The totals that a day is paid from, with its share of their absences. */
export const dayTotals = z.object({
  start: calendarDate,
  end: calendarDate,
  source: z.string().nullable(),
  absentDays: z.number(),
});
export type DayTotals = z.output<typeof dayTotals>;

/** What was measured of a day. Posting payroll locks a copy. */
const measuredDay = z.object({
  date: calendarDate,
  shift: z.object({ id, name: z.string(), start: clockTime, end: clockTime }),
  /** When the shift was owed, after any move or half day of leave. A call-in on a day off has no set hours. */
  hours: interval.nullable(),
  /** The rostered office, or else the one where it was punched, or else the home office. */
  officeId: id.nullable(),
  restDay: z.boolean(),
  holidayType: oneOf(HOLIDAY_TYPES).nullable(),
  leave: z.object({ name: z.string(), paid: z.boolean(), wholeDay: z.boolean() }).nullable(),
  /** Each by itself, where `leave` sums them up. */
  leaves: z.array(z.object({ name: z.string(), paid: z.boolean(), half: oneOf(HALVES).nullable() })),
  suspension: z.object({ reason: z.string(), lostMin: z.number(), paidMin: z.number() }).nullable(),
  firstIn: anyInstant.nullable(),
  lastOut: anyInstant.nullable(),
  stretches: z.array(interval.extend({ officeId: id.nullable() })),
  /** Where `otMin` lies. */
  overtime: z.array(interval),
  regularMin: z.number(),
  lateMin: z.number(),
  undertimeMin: z.number(),
  /** Time clocked out during the shift, between the first in and the last out. */
  gapMin: z.number(),
  otMin: z.number(),
  approvedOtMin: z.number(),
  /** Both approved and clocked. */
  paidOtMin: z.number(),
  nightDiffMin: z.number(),
  exceptions: z.array(oneOf(EXCEPTIONS)),
  reviews: z.array(z.object({ exception: oneOf(EXCEPTIONS), decision: oneOf(DAY_DECISIONS) })),
  /** A payslip counted it as scheduled before it was over. The next payslip settles what happened. */
  paidAhead: z.literal(true).optional(),
  /** It then has no times, and its minutes and leave are only its share of the totals. */
  totals: dayTotals.optional(),
});
export type MeasuredDay = z.input<typeof measuredDay>;

export const timeRecord = measuredDay.extend({
  /** The fields above are then as they were posted. Those below are always as the day now stands. */
  locked: z.boolean(),
  /** Only a locked day has this. */
  current: measuredDay.nullable(),
  /** An earlier release posted it, and nobody has corrected it. Only the rules make `current` differ, and that is not paid. */
  standsAsPosted: z.boolean(),
  employed: z.boolean(),
  onCall: z.boolean(),
  /** By the shift's terms, or because HR docked the day. */
  gapsUnpaid: z.boolean(),
  /** The part of `hours` in which work was suspended. */
  suspended: z.array(interval),
  /** The minutes that earn the overtime rate. It starts after eight hours, wherever a long or a short shift ends. */
  paidAsOvertimeMin: z.number(),
  /** Clocked stays of half an hour or more that only an approval would pay. */
  unapprovedOvertime: z.array(interval),
  /** Clocked time for which overtime was filed and rejected. */
  rejectedOvertime: z.array(interval),
  /** Punches that fit no shift, and most likely belong to this day. */
  strays: z.array(clocking),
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

/** `appeal` says where a rejected punch stands that was sent to HR. */
const dayPunch = punch.extend({ appeal: z.enum(['waiting', 'declined']).nullable() });

const timeSheet = cutoff.extend({
  /** False until the employee has an accepted punch or an approved request. */
  started: z.boolean(),
  /** Until then, their latest rejected punches, which no listed day leads to. */
  rejected: z.array(dayPunch.omit({ distanceM: true })),
  days: z.array(timeRecord),
  /** Someone who has never had a shift has no days, so their punches count on none. */
  punchesWithoutShift: z.array(clocking),
});
export type TimeSheet = z.input<typeof timeSheet>;

export const SHEET_SPANS = translatable({ cutoff: 'Cutoff', month: 'Month' });
export type SheetSpan = keyof typeof SHEET_SPANS;

/** The times that a request's form should start with, each with how many days after the shift day it is. */
export const formTimes = z.object({
  timeFrom: clockTime.optional(),
  dayFrom: z.number().optional(),
  timeTo: clockTime.optional(),
  dayTo: z.number().optional(),
});

/** A request that a day calls for. */
const nudge = formTimes.extend({
  type: z.enum(['ot', 'missed_punch']),
  date: calendarDate,
  missing: oneOf(PUNCH_TYPES).optional(),
  /** How long the overtime is. */
  minutes: z.number(),
  beforeShift: z.boolean().optional(),
});
export type Nudge = z.output<typeof nudge>;

export const ADDED_BY = translatable({
  missed_punch: 'Approved missed punch',
  ob: 'Official business',
  exempt: 'Exempt from punching',
  handover: 'Two shifts meet',
});

export const dayDetail = timeRecord.extend({
  /** Its window has opened. */
  begun: z.boolean(),
  punches: z.array(dayPunch),
  /** The punches that count though nobody clocked. */
  added: z.array(clocking.extend({ by: oneOf(ADDED_BY) })),
  /** Those of `punches` that fit no shift. */
  strayIds: z.array(id),
  /** The out that followed the day's last in, too late for its window. It may have gone to the next day. */
  lateOut: instant.nullable(),
  /** For an absence, the work of its date that counts on another shift day. */
  workOnOtherDays: z.array(interval.extend({ date: calendarDate })),
  employment: z.object({ hiredOn: calendarDate, separatedOn: calendarDate.nullable() }),
  /** Names the day's offices. It is empty in a company that has only one. */
  offices: z.array(z.object({ id, name: z.string() })),
  /** An earlier release posted its period, which today's rules would pay differently. No adjustment pays that part. */
  postedByEarlierRules: z.boolean(),
  /** Their group's swaps from or to this day. One doesn't apply to someone who is off on the new day anyway. */
  holidaySwaps: z.array(z.object({ name: z.string(), from: calendarDate, to: calendarDate, applies: z.boolean() })),
  /** Why HR docked the day's gaps. */
  dockedFor: z.string().nullable(),
  requests: z.array(
    z.object({
      id,
      type: oneOf(TIME_REQUEST_TYPES),
      status: oneOf(REQUEST_STATUSES),
      date: calendarDate,
      timeFrom: clockTime.nullable(),
      timeTo: clockTime.nullable(),
      /** How many days after this one each time is. */
      dayFrom: z.number().nullable(),
      dayTo: z.number().nullable(),
    }),
  ),
  overtimeToFile: formTimes.extend({ beforeShift: nudge.shape.beforeShift }).nullable(),
  /** The in and out that were due and are missing. */
  missedTimes: formTimes,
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
    permission: SEES_TIME,
    about: 'employee',
    summary: 'Read an employee’s time records for a cutoff',
    input: z.object({ id, period }),
    output: timeSheet,
  }),
};
