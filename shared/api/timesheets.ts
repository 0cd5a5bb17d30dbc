import { z } from 'zod';
import { daysBetween, rangeHolding } from '@/shared/calendar';
import { across, asJson, calendarDate, id, oneOf, optional, text } from '@/shared/contract/fields';
import { pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { FIGURES, OCCASIONS } from '@/shared/time-figures';
import { LONGEST_TYPED_DAY } from '@/shared/typed-day';
import { attendanceApi, dayInBrief } from './attendance';
import { listedPerson } from './roster';
import { cutoff, timeRecord } from './time-records';
import { undoable } from './undo';

const MOST_DAYS_SAVED = 4000;
const MOST_TOTALS_SAVED = 500;
const MOST_DAYS_APART = 93;
const TOO_FAR_APART = `Save days that lie within ${MOST_DAYS_APART} days of each other.`;

function areNear(dates: string[]) {
  if (!dates.length || !dates.every((date) => calendarDate.safeParse(date).success)) return true;
  const { start, end } = rangeHolding(dates);
  return daysBetween(start, end) < MOST_DAYS_APART;
}

const keepingTime = { scope: 'admin', permission: 'time' } as const;

/** With no `period`, it is the group's first cutoff that is not posted. */
export const sheetQuery = attendanceApi.grid.input.omit({ onlyExceptions: true });

const sheetOf = <Row extends z.ZodType>(row: Row) =>
  cutoff.extend({
    ...pageOf(row).shape,
    ...attendanceApi.grid.output.pick({ payGroupId: true, payGroups: true }).shape,
    posted: z.boolean(),
  });

const countedDay = dayInBrief.extend({
  ...timeRecord.pick({ stretches: true, paidOtMin: true, nightDiffMin: true }).shape,
  /** What `OT` after its times would approve. */
  unapprovedOtMin: z.number(),
});
export type CountedDay = z.input<typeof countedDay>;

export const CLOSED_DAYS = {
  not_employed: 'They are not employed on this day.',
  to_come: 'This day has not come yet.',
  totals: 'This day is paid from totals. Clear those first.',
};

const sheetDay = z.object({
  date: calendarDate,
  /** As it would be typed, with the times that were punched among them. */
  text: z.string(),
  punched: z.boolean(),
  /** Punches arrived for times that had been typed. */
  doubled: z.boolean(),
  /** The text for being present as scheduled, once those hours are over. */
  scheduled: z.string().nullable(),
  closed: oneOf(CLOSED_DAYS).nullable(),
  counts: countedDay,
});

const typedDay = z.object({
  employeeId: id,
  date: calendarDate,
  /** `8-5`, `8:15-12 1-5`, `22-6`, `8a-7p OT`, `P` or `A`. A blank removes what was typed. */
  text: z.string().max(LONGEST_TYPED_DAY),
  /** The day's text when it was read. If a colleague has changed it since, the save is refused. */
  seen: optional(z.string().max(2000)),
});
export type TypedEntry = z.output<typeof typedDay>;

const typedDays = z
  .array(typedDay)
  .min(1, 'Type a day.')
  .max(MOST_DAYS_SAVED, `Save at most ${MOST_DAYS_SAVED} days at once.`)
  .refine((days) => areNear(days.map(({ date }) => date)), TOO_FAR_APART)
  .refine(
    (days) => new Set(days.map(({ employeeId, date }) => employeeId + date)).size === days.length,
    'Two of these are for the same person and day.',
  );

export const timesheetApi = {
  sheet: route({
    ...keepingTime,
    method: 'GET',
    path: '/admin/timesheet',
    summary: 'Read a cutoff’s timesheet',
    input: sheetQuery,
    output: sheetOf(listedPerson.extend({ days: z.array(sheetDay), mayApproveOvertime: z.boolean() })),
  }),
  check: route({
    ...keepingTime,
    method: 'GET',
    path: '/admin/timesheet/check',
    summary: 'See what typed days would count as',
    input: z.object({ days: asJson(typedDays) }),
    output: z.object({
      rows: z.array(
        typedDay.omit({ seen: true }).extend({
          /** Why it can't be saved. It then has no `counts`. */
          fault: z.string().nullable(),
          changedMeanwhile: z.boolean(),
          counts: countedDay.nullable(),
        }),
      ),
    }),
  }),
  save: route({
    ...keepingTime,
    method: 'PUT',
    path: '/admin/timesheet',
    summary: 'Type days in the timesheet',
    input: z.object({ days: typedDays }),
    output: undoable,
  }),
};

const figure = oneOf(FIGURES);
/** A name that ends in `Min` holds minutes. */
const figures = z.partialRecord(figure, z.number().min(0).max(1_000_000));

const totalsEntry = z
  .object({
    employeeId: id,
    /** A cutoff, or a part of one. */
    start: calendarDate,
    end: calendarDate,
    /** They replace the person's totals within those days. With none, those are removed. */
    figures,
    /** The `stamp` that was read. If a colleague has changed the totals since, the save is refused. */
    seen: optional(z.string().max(20)),
  })
  .check(
    across(['start', 'end'], ({ start, end }, refuse) => {
      if (end < start) refuse('end', 'The last day is before the first.');
    }),
  );
export type TotalsEntry = z.output<typeof totalsEntry>;

const totalsEntries = z
  .array(totalsEntry)
  .min(1, 'Type someone’s totals.')
  .max(MOST_TOTALS_SAVED)
  .refine((entries) => areNear(entries.flatMap(({ start, end }) => [start, end])), TOO_FAR_APART);

const examinedTotals = z.object({
  start: calendarDate,
  end: calendarDate,
  figures,
  /** By their schedule, without rest days, holidays and days on which work was suspended. */
  workdays: z.number(),
  /** As given, or as the other figures leave them. */
  daysWorked: z.number(),
  /** One with no figure is about the whole row. */
  faults: z.array(z.object({ figure: figure.nullable(), message: z.string() })),
});
export type ExaminedTotals = z.output<typeof examinedTotals>;

export const timeTotalsApi = {
  sheet: route({
    ...keepingTime,
    method: 'GET',
    path: '/admin/time-totals',
    summary: 'Read a cutoff’s totals of time',
    input: sheetQuery,
    /** Someone whose terms change within the cutoff has a row for each part. */
    output: sheetOf(
      examinedTotals.extend({
        ...listedPerson.shape,
        source: z.string().nullable(),
        stamp: z.string(),
        /** The kinds of day that the row has. */
        occasions: z.array(oneOf(OCCASIONS)),
        worksNights: z.boolean(),
        /** Why it can take no totals. */
        closed: z.string().nullable(),
      }),
    ),
  }),
  check: route({
    ...keepingTime,
    method: 'GET',
    path: '/admin/time-totals/check',
    summary: 'See whether totals of time fit their days',
    input: z.object({ entries: asJson(totalsEntries) }),
    output: z.object({ rows: z.array(examinedTotals.extend({ employeeId: id, changedMeanwhile: z.boolean() })) }),
  }),
  save: route({
    ...keepingTime,
    method: 'PUT',
    path: '/admin/time-totals',
    summary: 'Enter totals of time',
    /** The payslip names the `source`. Left out, totals that are replaced keep theirs. */
    input: z.object({ entries: totalsEntries, source: optional(text()) }),
    output: undoable,
  }),
};
