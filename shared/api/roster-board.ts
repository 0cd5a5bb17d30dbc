import { z } from 'zod';
import { WEEKDAYS } from '@/shared/calendar';
import { calendarDate, centavos, id, optional, queryFlag, wholeNumber } from '@/shared/contract/fields';
import { pageOf } from '@/shared/contract/records';
import { download, nothing, route } from '@/shared/contract/route';
import { peopleFilter, rosterApi, rosterDay, rosteredPerson, rosterEntry } from './roster';
import { shiftHours } from './shifts';
import { undoable } from './undo';

/** With what was seen in each, more could pass the limit on a request's size. */
export const MOST_DAYS_DRAFTED = 2500;
/** The most people whom a headcount, a cost or a print covers. */
export const MOST_PEOPLE_TOTALLED = 500;

const forRosterers = { scope: 'admin', permission: 'roster' } as const;

export const assignment = z.object({
  shiftId: optional(id),
  restDay: z.boolean().default(false),
  officeId: optional(id),
});

/** What a day asks of someone, whether the roster or their usual schedule says so. */
export const duty = z.object({
  shift: shiftHours.extend({ name: z.string() }).nullable(),
  restDay: z.boolean(),
  officeName: z.string().nullable(),
});
export type Duty = z.output<typeof duty>;

export const dutyChange = z.object({ date: calendarDate, before: duty, after: duty });
export type DutyChange = z.output<typeof dutyChange>;

export const restWarning = z.object({
  kind: z.enum(['seventh_day', 'short_turnaround', 'overlap', 'rest_day_lost']),
  /** The day to mark. The days from `start` to `end` cause it, and can lie in the weeks beside. */
  date: calendarDate,
  start: calendarDate,
  end: calendarDate,
  /** Minutes of a turnaround or an overlap, and otherwise days. */
  amount: z.number(),
  /** It comes about only if the next week, which has no roster yet, stays as usual. */
  isProvisional: z.boolean(),
});
export type RestWarning = z.output<typeof restWarning>;

/** As it would be once the draft is published. */
const boardDay = rosterDay.omit({ note: true }).extend({
  published: assignment,
  /** An `overtaken` draft doesn't show or count, since the day was changed after it was drafted. */
  draft: z.enum(['waiting', 'overtaken']).nullable(),
  /** False on a rest day, a holiday or a day on call for which no shift is rostered. */
  hasShift: z.boolean(),
  /** What the day would be with no roster. */
  usual: assignment,
  leave: z.object({ name: z.string(), half: z.boolean(), pending: z.boolean() }).nullable(),
  holiday: z.string().nullable(),
});
export type BoardDay = z.output<typeof boardDay>;

const boardPerson = rosteredPerson.extend({
  days: z.array(boardDay),
  /** Of work, with approved overtime, and without leave or unpaid breaks. */
  minutes: z.number(),
  warnings: z.array(restWarning),
});
export type BoardPerson = z.output<typeof boardPerson>;

/** `week` is any date from its Monday to its Sunday. */
const weekOfPeople = peopleFilter.extend({ week: calendarDate });
export type WeekOfPeople = z.output<typeof weekOfPeople>;

const draftScope = weekOfPeople.extend({ andLater: queryFlag.default(false) });
export type DraftScope = z.output<typeof draftScope>;

const draftSummary = z.object({
  days: z.number(),
  people: z.number(),
  overtaken: z.number(),
  /** Who else drafted some of it. */
  colleagues: z.array(z.string()),
  /** Send it with a publish or a discard, to be refused if the draft has changed since. */
  digest: z.string(),
});
export type DraftSummary = z.output<typeof draftSummary>;

const draftAsSeen = draftScope.extend({ digest: z.string().max(64).optional() });

const draftEdit = z.object({
  employeeId: id,
  date: calendarDate,
  published: assignment,
  before: assignment,
  after: assignment,
});
export type DraftEdit = z.output<typeof draftEdit>;

export const drafted = z.object({
  changed: z.number(),
  /** Days that belong to an office that the caller doesn't look after. */
  leftAlone: z.number(),
  /** Days that were no longer as the caller had seen them. */
  changedMeanwhile: z.number(),
  /** Days that stay as an approved swap, change of shift or change of rest day set them. */
  keptAsApproved: z.number(),
  /** For taking it back. Empty where there are too many. */
  edits: z.array(draftEdit),
});
export type Drafted = z.output<typeof drafted>;

const draftEntry = rosterEntry.extend({
  /**
   * The day as the caller saw it published and drafted, each as `shiftId/rest/officeId`. If it is now neither, it is left
   * alone. Without this, a day that an approved request has set is left alone.
   */
  seen: z.array(z.string().max(80)).max(2).optional(),
});
export type DraftEntry = z.output<typeof draftEntry>;

const headcount = z.object({
  date: calendarDate,
  shiftId: id,
  people: z.number(),
  needed: z.number(),
  /** Summed by office, so that one's surplus doesn't hide another's gap. */
  short: z.number(),
});
export type Headcount = z.output<typeof headcount>;

export const rosterBoardApi = {
  week: route({
    ...forRosterers,
    method: 'GET',
    path: '/admin/roster/board',
    summary: 'Read a week of the roster with its draft, hours and warnings',
    input: rosterApi.week.input,
    output: rosterApi.week.output.extend({
      rows: z.array(boardPerson),
      draft: draftSummary,
      hasLaterDraft: z.boolean(),
    }),
  }),
  headcount: route({
    ...forRosterers,
    method: 'GET',
    path: '/admin/roster/headcount',
    summary: 'Count who works each shift of a week, against what is needed',
    input: weekOfPeople.pick({ week: true, officeId: true }),
    output: z.object({ tooMany: z.boolean(), counts: z.array(headcount) }),
  }),
  cost: route({
    ...forRosterers,
    method: 'GET',
    path: '/admin/roster/cost',
    summary: 'Price a week of the roster, for the people whose pay the caller sees',
    input: weekOfPeople,
    output: z.object({
      tooMany: z.boolean(),
      /** Gross pay, if each works as rostered. */
      people: z.array(z.object({ id, withDraft: centavos, published: centavos })),
    }),
  }),
  print: route({
    ...forRosterers,
    method: 'GET',
    path: '/admin/roster/print',
    summary: 'Print a week of the roster',
    input: weekOfPeople,
    output: download,
  }),
};

const named = z.object({ employeeId: id, name: z.string() });

export const rosterDraftApi = {
  set: route({
    ...forRosterers,
    method: 'PUT',
    path: '/admin/roster/draft',
    summary: 'Draft the roster',
    input: z.object({ entries: z.array(draftEntry).min(1).max(MOST_DAYS_DRAFTED) }),
    output: drafted,
  }),
  copyLastWeek: route({
    ...forRosterers,
    method: 'POST',
    path: '/admin/roster/draft/copy',
    summary: 'Copy last week into the roster’s draft',
    slow: true,
    input: weekOfPeople,
    output: drafted,
  }),
  rotate: route({
    ...forRosterers,
    method: 'POST',
    path: '/admin/roster/draft/rotation',
    summary: 'Draft a repeating rotation',
    slow: true,
    input: rosterApi.rotate.input,
    output: drafted,
  }),
  review: route({
    ...forRosterers,
    method: 'GET',
    path: '/admin/roster/draft',
    summary: 'See what publishing the roster’s draft would change',
    slow: true,
    input: draftScope,
    output: draftSummary.extend({
      /** The first people, each with their first days. */
      changes: z.array(named.extend({ days: pageOf(dutyChange) })),
      warnings: pageOf(named.extend({ warning: restWarning })),
      /** The first days that were changed after they were drafted. `before` stays, unless `entry` is drafted again. */
      overtakenDays: z.array(named.extend({ change: dutyChange, entry: draftEntry })),
      /** The first days on which it replaces what an approved request has set. */
      replacedApprovals: z.array(named.extend({ date: calendarDate })),
      /** How many people get a message. */
      told: z.number(),
      /** How many people's rest day changes with less than a week's notice. */
      shortNotice: z.number(),
      hasLaterDraft: z.boolean(),
    }),
  }),
  due: route({
    ...forRosterers,
    method: 'GET',
    path: '/admin/roster/draft/due',
    summary: 'Count the drafted days that have passed or are within a week',
    input: nothing,
    /** It counts no further than `MOST_DAYS_DRAFTED`. */
    output: z.object({ days: z.number(), firstDate: calendarDate.nullable() }),
  }),
  publish: route({
    ...forRosterers,
    method: 'POST',
    path: '/admin/roster/draft/publish',
    summary: 'Publish the roster',
    slow: true,
    input: draftAsSeen,
    output: undoable.extend({ changed: z.number(), told: z.number() }),
  }),
  discard: route({
    ...forRosterers,
    method: 'POST',
    path: '/admin/roster/draft/discard',
    summary: 'Discard the roster’s draft',
    slow: true,
    input: draftAsSeen,
    output: drafted,
  }),
};

const staffingNeed = z.object({ shiftId: id, weekday: z.enum(WEEKDAYS), people: wholeNumber(0, 9999) });
const ofOffice = z.object({ officeId: id });
const staffing = { ...forRosterers, path: '/admin/roster/needs/:officeId', about: 'offices' } as const;

export const staffingNeedApi = {
  get: route({
    ...staffing,
    method: 'GET',
    summary: 'Read how many people an office needs on each shift',
    input: ofOffice,
    output: z.object({ needs: z.array(staffingNeed) }),
  }),
  set: route({
    ...staffing,
    method: 'PATCH',
    summary: 'Set how many people an office needs',
    /** Those that are left out stay as they are. */
    input: ofOffice.extend({ needs: z.array(staffingNeed).max(3500) }),
    output: nothing,
  }),
};
