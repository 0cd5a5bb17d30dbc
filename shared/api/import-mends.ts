import { z } from 'zod';
import { text } from '@/shared/contract/fields';

export const MOST_MENDED_ROWS = 2000;
export const LONGEST_MENDED_CELL = 300;
const MOST_AT_ONCE = 500;
export const MOST_LAYOUT_KEYS = 120;

/** As a match's value: the cell counts as blank, or the column is not used. */
export const UNUSED = '-';
/** The topics of matches, beside the names of fields. */
export const COLUMN_TOPIC = 'column';
export const PERSON_TOPIC = 'person';

const key = (longest: number) => text(longest).regex(/^[\w-]+$/, 'Send a key from the preview.');
export const labelledValue = z.object({ value: z.string(), label: z.string() });
export type LabelledValue = z.output<typeof labelledValue>;

export const rowMends = z
  .array(
    z.object({
      rowKey: key(40),
      leftOut: z.boolean().optional(),
      /** By a column's index, or a problem's `cell`. Empty text clears the cell, and null puts back what the file has. */
      cells: z
        .record(key(40), z.string().max(LONGEST_MENDED_CELL).nullable())
        .refine((cells) => Object.keys(cells).length <= MOST_AT_ONCE)
        .meta({ maxProperties: MOST_AT_ONCE })
        .optional(),
    }),
  )
  .max(MOST_AT_ONCE);
export type SentMend = z.output<typeof rowMends>[number];

/** All that HR has changed of one row. */
export interface RowMend {
  rowKey: string;
  leftOut: boolean;
  cells: Record<string, string>;
}

/** A value of null forgets the match. */
export const sentMatches = z
  .array(z.object({ topic: key(40), key: key(40), value: text(40).nullable() }))
  .max(MOST_AT_ONCE);
export type SentMatch = z.output<typeof sentMatches>[number];

/** Stands for a file's headers. A column's match holds for files with much the same. */
export const layoutKeys = z.array(key(3)).max(MOST_LAYOUT_KEYS);

/** A value that Tapat doesn't know, and that HR matches once for all its rows. */
export const valueMatch = z.object({
  topic: z.string(),
  key: z.string(),
  column: z.string().nullable(),
  written: z.string(),
  /** The first row that has it. With the message, it is among the problems too while it waits. */
  row: z.number().nullable(),
  message: z.string(),
  rowCount: z.number(),
  /** For leaving its rows out. Empty where there are too many. */
  rowKeys: z.array(z.string()),
  /** For a person these are only the likeliest, and any employee's id will do. */
  options: z.array(labelledValue),
  likely: z.string().nullable(),
  value: z.string().nullable(),
  remembered: z.boolean(),
  waiting: z.boolean(),
});
export type ValueMatch = z.output<typeof valueMatch>;

export const fileRow = z.object({
  row: z.number(),
  /** It follows from the row's cells, so it finds the row again in a corrected copy of the file. */
  key: z.string(),
  who: z.string(),
  /** By their columns' indexes, with HR's corrections. */
  cells: z.array(z.string()),
  leftOut: z.boolean(),
  corrections: z.array(z.object({ cell: z.string(), column: z.string(), was: z.string(), now: z.string() })),
});
export type FileRow = z.output<typeof fileRow>;
