import { z } from 'zod';
import { calendarDate, id, instant, oneOf, queryFlag } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { listedPerson, peopleFilter } from './roster';
import { cutoff, dayDetail, timeRecord } from './time-records';

/** Someone who came stays `in` or `late` for that day after clocking out. `not_in` turns `absent` when the day's window closes. */
export const PRESENCES = {
  in: 'On time',
  late: 'Late',
  not_in: 'Not in',
  absent: 'Absent',
  on_leave: 'On leave',
  on_business: 'Official business',
  expected: 'Due later',
  off: 'Day off',
};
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

const dayInBrief = timeRecord.pick({
  date: true,
  restDay: true,
  holidayType: true,
  leave: true,
  firstIn: true,
  regularMin: true,
  lateMin: true,
  undertimeMin: true,
  exceptions: true,
});
export type DayInBrief = z.input<typeof dayInBrief>;

/** In place of a group's id, for the people who are in none. */
export const NO_PAY_GROUP = 'none';

export const attendanceApi = {
  grid: route({
    method: 'GET',
    path: '/admin/attendance',
    scope: 'admin',
    summary: 'List a cutoff’s attendance, exceptions first',
    input: listQuery.extend({
      ...peopleFilter.shape,
      /** The first group if left out. */
      payGroupId: id.or(z.literal(NO_PAY_GROUP)).optional(),
      /** Any date in the cutoff; today if left out. */
      period: calendarDate.optional(),
      onlyExceptions: queryFlag.default(false),
    }),
    output: cutoff.extend({
      ...pageOf(listedPerson.extend({ days: z.array(dayInBrief) })).shape,
      payGroupId: id.nullable(),
      exceptionDays: z.number(),
      peopleWithExceptions: z.number(),
    }),
  }),
  day: route({
    method: 'GET',
    path: '/admin/attendance/:employeeId/:date',
    scope: 'admin',
    summary: 'Read an employee’s day with its punches',
    input: z.object({ employeeId: id, date: calendarDate }),
    output: dayDetail.extend({
      employee: listedPerson,
      /** For punches that fit no shift: the day as it would be with each shift that does fit. */
      fittingShifts: z.array(
        timeRecord.pick({ date: true, shift: true, restDay: true, regularMin: true, lateMin: true }),
      ),
    }),
  }),
  now: route({
    method: 'GET',
    path: '/admin/attendance/now',
    scope: 'admin',
    summary: 'List who is in, late or away now',
    input: listQuery.extend({ ...peopleFilter.shape, presence: oneOf(PRESENCES).optional() }),
    output: pageOf(
      listedPerson.extend({
        date: calendarDate,
        shift: timeRecord.shape.shift,
        presence: oneOf(PRESENCES),
        clockedIn: z.boolean(),
        firstIn: instant.nullable(),
        lateMin: z.number(),
      }),
    ),
  }),
};
