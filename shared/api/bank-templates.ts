import { z } from 'zod';
import { BANKS } from '@/shared/banks';
import { placeOfCell } from '@/shared/cell-names';
import { across, id, oneOf, optional, text, wholeNumber, withId } from '@/shared/contract/fields';
import { nothing, route } from '@/shared/contract/route';
import { CSV_CONTENTS, holdsAccountAndAmount, NEEDS_ACCOUNT_AND_AMOUNT } from './file-settings';

export const TEMPLATE_LIMITS = { mb: 1, unpackedMb: 8, rows: 12_000, columns: 40, cells: 12, sheets: 20 };

/** What one cell above or below the people can hold. */
export const CELL_CONTENTS = {
  total: 'Total amount',
  count: 'Number of people',
  creditDate: CSV_CONTENTS.creditDate,
  batch: 'Batch number',
  fixed: 'Your own text',
};

export const DATE_STYLES = {
  'MM/DD/YYYY': '01/15/2027',
  'DD/MM/YYYY': '15/01/2027',
  'YYYY-MM-DD': '2027-01-15',
  MMDDYYYY: '01152027',
  YYYYMMDD: '20270115',
  'Month D, YYYY': 'January 15, 2027',
};

const rowNumber = wholeNumber(1, TEMPLATE_LIMITS.rows);
const ownText = optional(text(100));
const cellName = z
  .string()
  .trim()
  .toUpperCase()
  .max(6)
  .regex(/^[A-Z]{1,2}[1-9]\d{0,3}$/, 'Name a cell as Excel does, such as B2.');

/** Rows are numbered as Excel shows them. */
const matches = z.object({
  /** Its place in the workbook, from 0. */
  sheet: wholeNumber(0, TEMPLATE_LIMITS.sheets - 1),
  /** The first person's. Examples from here down are cleared. */
  firstRow: rowNumber,
  /** The first row to keep below the people, such as a total's. */
  footerRow: optional(rowNumber),
  /** From column A. */
  columns: z.array(z.object({ holds: optional(oneOf(CSV_CONTENTS)), text: ownText })).max(TEMPLATE_LIMITS.columns),
  cells: z
    .array(z.object({ at: cellName, holds: oneOf(CELL_CONTENTS), text: ownText }))
    .max(TEMPLATE_LIMITS.cells)
    .default([]),
  dateStyle: oneOf(DATE_STYLES).default('MM/DD/YYYY'),
});
export type TemplateMatches = z.output<typeof matches>;

/** `row` counts from 0. */
export const isAmongPeople = ({ firstRow, footerRow }: Pick<TemplateMatches, 'firstRow' | 'footerRow'>, row: number) =>
  row + 1 >= firstRow && (!footerRow || row + 1 < footerRow);

const savedMatches = matches.extend({ id, version: wholeNumber(1, 2_000_000_000) }).check(
  across(['columns'], ({ columns }, refuse) => {
    if (!holdsAccountAndAmount(columns)) refuse('columns', NEEDS_ACCOUNT_AND_AMOUNT);
  }),
  across(['firstRow', 'footerRow', 'cells'], ({ cells, ...rows }, refuse) => {
    if (rows.footerRow && rows.footerRow < rows.firstRow) refuse('footerRow', 'Choose a row below the first person’s.');
    cells.forEach(({ at }, index) => {
      if (isAmongPeople(rows, placeOfCell(at).row))
        refuse(`cells.${index}.at`, 'Choose a cell above or below the people.');
    });
  }),
);

const template = z.object({
  id,
  version: z.number(),
  fileName: z.string(),
  sheets: z.array(
    z.object({
      name: z.string(),
      /** The first few. */
      rows: z.array(z.array(z.string())),
      /** Going by its headings. */
      likelyMatches: matches,
    }),
  ),
  /** Null until they are saved. Until then, an earlier template stays in use. */
  matches: matches.nullable(),
});
export type BankTemplate = z.output<typeof template>;

const common = { scope: 'admin', permission: 'payroll' } as const;
const path = '/admin/bank-templates';
/** If the employer is left out, the first. */
const whose = z.object({ payMethod: oneOf(BANKS), employerId: id.optional() });

export const bankTemplateApi = {
  latest: route({
    ...common,
    method: 'GET',
    path,
    summary: 'Read a bank’s template',
    input: whose,
    output: z.object({ template: template.nullable() }),
  }),
  upload: route({
    ...common,
    method: 'POST',
    path,
    summary: 'Upload a bank’s template',
    uploadLimitMb: TEMPLATE_LIMITS.mb,
    input: whose.extend({ fileName: text(255) }),
    output: withId,
  }),
  match: route({
    ...common,
    method: 'PUT',
    path: `${path}/:id`,
    summary: 'Match a bank’s template',
    input: savedMatches,
    output: nothing,
  }),
  remove: route({
    ...common,
    method: 'DELETE',
    path: `${path}/:id`,
    summary: 'Remove a bank’s template',
    input: withId,
    output: nothing,
  }),
};
