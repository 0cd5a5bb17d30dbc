import { z } from 'zod';
import { SEES_TIME } from '@/shared/access';
import {
  across,
  calendarDate,
  clockTime,
  id,
  instant,
  oneOf,
  optional,
  queryFlag,
  queryNumber,
  reason,
} from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { REMOTE_PLACES } from '@/shared/remote-work';
import { translatable } from '@/shared/translate';
import { DAY_OFFSETS } from './requests';
import { listedPerson, peopleFilter } from './roster';
import { clocking, cutoff, DAY_DECISIONS, dayDetail, EXCEPTIONS, timeRecord } from './time-records';

/** Someone who came stays `in` or `late` for that day after clocking out. `not_in` turns `absent` when the day's window closes. */
export const PRESENCES = translatable({
  in: 'On time',
  late: 'Late',
  not_in: 'Not in',
  absent: 'Absent',
  on_leave: 'On leave',
  on_business: 'Official business',
  expected: 'Due later',
  off: 'Day off',
  on_call: 'On call',
  suspended: 'Work suspended',
  /** The day has only an out. */
  no_in: 'No clock-in',
  /** Still clocked in, an hour after an earlier date's hours. */
  no_out: 'Not clocked out',
});
export type Presence = keyof typeof PRESENCES;

const headcounts = z.record(oneOf(PRESENCES), z.number());

export const companyPresence = z.object({
  /** Each person counts once, on the shift day that they are on. */
  now: headcounts,
  clockedIn: z.number(),
  /** The last seven days, ending today. */
  days: z.array(z.object({ date: calendarDate, counts: headcounts })),
});
export type CompanyPresence = z.output<typeof companyPresence>;

export const dayInBrief = timeRecord.pick({
  date: true,
  restDay: true,
  holidayType: true,
  leave: true,
  leaves: true,
  suspension: true,
  firstIn: true,
  regularMin: true,
  lateMin: true,
  undertimeMin: true,
  exceptions: true,
  reviews: true,
  totals: true,
});
export type DayInBrief = z.input<typeof dayInBrief>;

/** In place of a group's id, for the people who are in none. */
export const NO_PAY_GROUP = 'none';

/** The exceptions that can be true as they stand. The others go only when the day is corrected. */
const reviewable = z.enum(['absent', 'long_gap', 'double_punch', 'off_shift']);
export type Reviewable = z.output<typeof reviewable>;

/** More than a full page of the grid holds. */
const MOST_DAYS_REVIEWED = 2000;

const reviewedDays = z.object({
  days: z
    .array(z.object({ employeeId: id, date: calendarDate }))
    .min(1, 'Choose a day.')
    .max(MOST_DAYS_REVIEWED),
  exception: reviewable,
});
export type ReviewedDays = z.output<typeof reviewedDays>;

/** How many days after the shift day a time is, where it was moved. */
const daysMoved = queryNumber(DAY_OFFSETS.least, DAY_OFFSETS.most).optional();

export const attendanceApi = {
  grid: route({
    method: 'GET',
    path: '/admin/attendance',
    scope: 'admin',
    permission: SEES_TIME,
    summary: 'List a cutoff’s attendance, exceptions first',
    input: listQuery.extend({
      ...peopleFilter.shape,
      /** The first of `payGroups` if left out. */
      payGroupId: id.or(z.literal(NO_PAY_GROUP)).optional(),
      /** Any date in the cutoff; today if left out. */
      period: calendarDate.optional(),
      onlyExceptions: queryFlag.default(false),
    }),
    output: cutoff.extend({
      ...pageOf(
        listedPerson.extend({
          days: z.array(dayInBrief),
          /** Someone who has never had a shift has no days, only the dates of their punches. */
          punchedWithoutShift: z.array(calendarDate),
        }),
      ).shape,
      payGroupId: id.nullable(),
      /** Those to choose from. A caller with a limited reach gets the ones that their people are in. */
      payGroups: z.array(z.object({ id, name: z.string() })),
      /** Days with an exception that HR has not reviewed. */
      exceptionDays: z.number(),
      peopleWithExceptions: z.number(),
    }),
  }),
  day: route({
    method: 'GET',
    path: '/admin/attendance/:employeeId/:date',
    scope: 'admin',
    permission: SEES_TIME,
    about: 'employee',
    summary: 'Read an employee’s day with its punches',
    input: z.object({ employeeId: id, date: calendarDate }),
    output: dayDetail.extend({
      employee: listedPerson,
      /** HR's reviews as they now stand, on a locked day too. */
      decisions: z.array(
        z.object({ exception: oneOf(EXCEPTIONS), decision: oneOf(DAY_DECISIONS), note: z.string().nullable() }),
      ),
      /** The caller makes the roster for this person, at this day's office. */
      mayRoster: z.boolean(),
      /** For punches that look like another shift's: the day as it would be with each shift that does fit. */
      fittingShifts: z.array(
        timeRecord.pick({ date: true, shift: true, restDay: true, regularMin: true, lateMin: true }),
      ),
    }),
  }),
  previewEntry: route({
    method: 'GET',
    path: '/admin/attendance/:employeeId/:date/entry',
    scope: 'admin',
    permission: 'time',
    about: 'employee',
    summary: 'See what entering an in or an out on a shift day would do',
    input: z.object({
      employeeId: id,
      date: calendarDate,
      /** The in, as on a missed-punch request. */
      timeFrom: clockTime.optional(),
      dayFrom: daysMoved,
      /** The out. */
      timeTo: clockTime.optional(),
      dayTo: daysMoved,
    }),
    output: z.object({
      punches: z.array(
        clocking.extend({
          /** The shift day that would take it, if any would. */
          countsOn: calendarDate.nullable(),
          /** It would count as a like punch that was made just before. */
          repeats: z.boolean(),
        }),
      ),
      after: timeRecord,
    }),
  }),
  review: route({
    method: 'POST',
    path: '/admin/attendance/reviews',
    scope: 'admin',
    permission: 'time',
    summary: 'Review an attendance exception',
    input: reviewedDays.extend({ decision: oneOf(DAY_DECISIONS).default('reviewed'), note: optional(reason) }).check(
      across(['exception', 'decision', 'note'], ({ exception, decision, note }, refuse) => {
        if (decision !== 'docked') return;
        if (exception !== 'long_gap') refuse('decision', 'Only a long gap can be docked.');
        else if (!note) refuse('note', 'Say why. The employee will see it.');
      }),
    ),
    /** Days that no longer have the exception are left alone, and not counted. */
    output: z.object({ reviewed: z.number() }),
  }),
  undoReview: route({
    method: 'POST',
    path: '/admin/attendance/reviews/undo',
    scope: 'admin',
    permission: 'time',
    summary: 'Undo the review of an attendance exception',
    input: reviewedDays,
    output: nothing,
  }),
  now: route({
    method: 'GET',
    path: '/admin/attendance/now',
    scope: 'admin',
    permission: SEES_TIME,
    summary: 'List who is in, late or away now',
    input: listQuery.extend({ ...peopleFilter.shape, presence: oneOf(PRESENCES).optional() }),
    output: pageOf(
      listedPerson.extend({
        date: calendarDate,
        shift: timeRecord.shape.shift,
        presence: oneOf(PRESENCES),
        clockedIn: z.boolean(),
        firstIn: instant.nullable(),
        /** Of the day's latest punch. */
        remotePlace: oneOf(REMOTE_PLACES).nullable(),
        lateMin: z.number(),
      }),
    ),
  }),
};
