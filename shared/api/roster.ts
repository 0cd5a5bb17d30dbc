import { z } from 'zod';
import { daysBetween } from '@/shared/calendar';
import { across, calendarDate, id, optional, text, wholeNumber } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { shiftHours } from './shifts';
import { undoable } from './undo';

const LONGEST_ROTATION_DAYS = 366;
export const MOST_ROTATION_STEPS = 20;

/** Narrows a grid of people. */
export const peopleFilter = z.object({
  search: listQuery.shape.search,
  officeId: id.optional(),
  department: text(60).optional(),
});
export type PeopleFilter = z.output<typeof peopleFilter>;

export const listedPerson = z.object({ id, name: z.string(), employeeNo: z.string() });

/** A shift, a rest day, or a rest day with its own shift. With neither, and no office, the date is as usual. */
const assignment = z.object({ shiftId: optional(id), restDay: z.boolean().default(false) });
export const rosterEntry = assignment.extend({
  employeeId: id,
  date: calendarDate,
  /** Where it is worked. If left out, a day that is given a shift keeps its office. */
  officeId: id.nullish(),
});
export type RosterEntry = z.output<typeof rosterEntry>;

export const rosterDay = z.object({
  date: calendarDate,
  shift: shiftHours.extend({ id, name: z.string() }),
  restDay: z.boolean(),
  /** Null where the usual schedule holds. */
  rostered: assignment.extend({ officeId: id.nullable() }).nullable(),
  /** Only where one is rostered. */
  officeName: z.string().nullable(),
  /** How much of the shift a work suspension takes. */
  suspended: z.enum(['whole', 'part']).nullable(),
  /** The leave or holiday that falls on it. */
  note: z.string().nullable(),
  /** False for a visitor's day, and for one that is rostered at an office that the caller doesn't look after. */
  changeable: z.boolean(),
});

export const rosteredPerson = listedPerson.extend({
  /** Their home office is not one that the caller looks after. */
  basedElsewhere: z.boolean(),
  /** Of a visitor from outside the caller's reach, only the days at the caller's offices. */
  days: z.array(rosterDay),
});

const bulkChange = undoable.extend({
  changed: z.number(),
  /** Days that belong to an office that the caller doesn't look after. */
  leftAlone: z.number(),
});

const rotation = z
  .object({
    employeeIds: z.array(id).min(1, 'Choose at least one person.').max(200),
    from: calendarDate,
    until: calendarDate,
    /** A step with no shift is rest. */
    steps: z
      .array(z.object({ shiftId: optional(id), officeId: optional(id), days: wholeNumber(1, 31) }))
      .min(1)
      .max(MOST_ROTATION_STEPS),
    /** Each person starts this many days further into the pattern than the one before. */
    staggerDays: wholeNumber(0, 62).default(0),
  })
  .check(
    across(['from', 'until'], ({ from, until }, refuse) => {
      if (until < from) refuse('until', 'The last day can’t be before the first.');
      if (daysBetween(from, until) >= LONGEST_ROTATION_DAYS)
        refuse('until', `A rotation covers at most ${LONGEST_ROTATION_DAYS} days.`);
    }),
    across(['steps'], ({ steps }, refuse) => {
      if (steps.every(({ shiftId }) => !shiftId)) refuse('steps.0.shiftId', 'Choose a shift for at least one step.');
    }),
  );
export type Rotation = z.output<typeof rotation>;

export const rosterApi = {
  week: route({
    method: 'GET',
    path: '/admin/roster',
    scope: 'admin',
    permission: 'roster',
    summary: 'Read a week of the roster',
    /** `week` is any date from its Monday to its Sunday; today if left out. */
    input: listQuery.extend({ ...peopleFilter.shape, week: calendarDate.optional() }),
    output: pageOf(rosteredPerson).extend({
      start: calendarDate,
      end: calendarDate,
      today: calendarDate,
    }),
  }),
  set: route({
    method: 'PUT',
    path: '/admin/roster',
    scope: 'admin',
    permission: 'roster',
    summary: 'Change roster',
    input: z.object({ entries: z.array(rosterEntry).min(1).max(5000) }),
    output: nothing,
  }),
  copyLastWeek: route({
    method: 'POST',
    path: '/admin/roster/copy',
    scope: 'admin',
    permission: 'roster',
    summary: 'Copy last week’s roster',
    slow: true,
    input: peopleFilter.extend({ week: calendarDate }),
    output: bulkChange,
  }),
  rotate: route({
    method: 'POST',
    path: '/admin/roster/rotation',
    scope: 'admin',
    permission: 'roster',
    summary: 'Roster a repeating rotation',
    slow: true,
    input: rotation,
    output: bulkChange,
  }),
};
