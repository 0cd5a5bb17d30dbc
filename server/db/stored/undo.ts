import { z } from 'zod';
import { calendarDate, minute } from './fields';
import { storedFormat, type ValueOf } from './format';

/** As the driver gives them, so a JSON column's text keeps its own format number. */
const cells = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));
export type Cells = z.output<typeof cells>;

const replacedRow = z.strictObject({
  table: z.enum([
    'employees',
    'employments',
    'terms',
    'rates',
    'schedules',
    'offices',
    'terminalNumbers',
    'openingBalances',
    'leaveEntries',
    'deductions',
    'earnings',
    'itemEntries',
    'timeTotals',
    'ownAmounts',
    'roster',
    'remoteWork',
  ]),
  /** What tells the row from the person's others, joined by spaces. */
  key: z.string(),
  /** Left out for a row that the change added. */
  before: cells.optional(),
  /** Of the row as the change left it. Left out for one that it removed. */
  digest: z.string().optional(),
});
export type ReplacedRow = z.output<typeof replacedRow>;

const typedDay = z.strictObject({
  date: calendarDate,
  clockings: z.array(z.strictObject({ type: z.enum(['in', 'out']), at: minute })),
  absence: z.strictObject({ note: z.string().nullable() }).nullable(),
  overtime: z.array(z.tuple([minute, minute]).readonly()),
});

export const storedReplaced = storedFormat(
  'what a change replaced',
  z.strictObject({
    rows: z.array(replacedRow),
    /** In place of rows, for a person whom the change added: one digest of all of theirs. */
    added: z.string().optional(),
    /** How many rows the change left in each timeline that it touched. */
    lengths: z.record(z.string(), z.number()).optional(),
    /** Those of the employee record that the change set. Undoing it takes the same permissions. */
    recordParts: z
      .array(z.enum(['details', 'personal', 'numbers', 'schedule', 'exemptions', 'pay', 'role']))
      .optional(),
    /** The first and last instants of the punches that carry the change's id, in milliseconds. */
    punches: z.strictObject({ first: z.number(), last: z.number() }).optional(),
    /** How many of a terminal's waiting taps the change counted or discarded. They carry its id too. */
    taps: z.number().optional(),
    /** Those that the change accepted, each with the version that it left. */
    latePunches: z.array(z.strictObject({ id: z.string(), version: z.number() })).optional(),
    typedDays: z.array(z.strictObject({ before: typedDay, after: typedDay })).optional(),
    payment: z.strictObject({ id: z.string(), arrearsPaid: z.number(), wasStopped: z.boolean() }).optional(),
  }),
);
export type Replaced = ValueOf<typeof storedReplaced>;
