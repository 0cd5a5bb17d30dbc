import { z } from 'zod';
import type { Needed } from '@/shared/access';
import { WEEKDAYS } from '@/shared/calendar';
import { asJson, calendarDate, centavos, id, oneOf, optional, text, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { download, nothing, route } from '@/shared/contract/route';
import { KEEPS_RECORDS } from '@/shared/record-parts';
import { spreadsheetFormat } from '@/shared/spreadsheet-formats';
import { EARNING_KINDS } from './earnings';
import { RATE_KINDS, USUAL_REST_DAYS } from './employees';
import { fileRow, labelledValue, layoutKeys, rowMends, sentMatches, valueMatch } from './import-mends';
import { startedJob } from './jobs';
import { loggedName } from './logged-names';

export const SHEET_KINDS = {
  employees: 'Masterlist',
  balances: 'Opening balances',
  leave: 'Leave balances',
  loans: 'Loans',
  earnings: 'One-off earnings',
  quantities: 'Quantities and commissions',
  totals: 'Time totals',
  register: 'Payroll register',
};
export type SheetKind = keyof typeof SHEET_KINDS;
export const IMPORT_KINDS = { ...SHEET_KINDS, punches: 'Terminal log' };
export type ImportKind = keyof typeof IMPORT_KINDS;

export const IMPORTED_WITH: Record<ImportKind, Needed> = {
  employees: KEEPS_RECORDS,
  balances: 'pay',
  leave: 'leave',
  loans: 'pay',
  earnings: 'pay',
  quantities: 'pay',
  totals: 'time',
  register: 'payroll',
  punches: 'time',
};

export const IMPORT_LIMITS = {
  sheetMb: 10,
  unpackedMb: 80,
  rows: 25_000,
  columns: 200,
  cells: 5_000_000,
  /** What the process that reads a file may take. */
  readingMb: 320,
  readingSeconds: 60,
  logMb: 40,
  logLines: 1_000_000,
  logDays: 400,
  logFiles: 100,
  keptHours: 2,
};
export const largestMbOf = (kind: ImportKind) => (kind === 'punches' ? IMPORT_LIMITS.logMb : IMPORT_LIMITS.sheetMb);

export const DATE_ORDERS = { mdy: 'Month first', dmy: 'Day first' };
export type DateOrder = keyof typeof DATE_ORDERS;

const decisionTopic = z.enum([
  'year',
  'bank',
  'person',
  'spelling',
  'duplicate',
  'correction',
  'repeat',
  'clock',
  'door',
  'unread',
  'unit',
  'night',
  'presence',
  'who',
  'number',
  'middle',
  'surname',
  'rate',
  'rest',
]);
export type DecisionTopic = z.output<typeof decisionTopic>;
/** Who a row is about is settled one row at a time, and which door a file is from one file at a time. */
export const canBeAnsweredForAll = (topic: DecisionTopic) => !['person', 'who', 'duplicate', 'door'].includes(topic);
export const MOST_ANSWERS = 300;

/** HR's corrections to how a file is read, and what to use where it says nothing. Each kind takes those it needs. */
export const importChoices = z.object({
  sheet: optional(z.string().max(100)),
  columns: z
    .array(z.object({ index: z.int().min(0).max(IMPORT_LIMITS.columns), field: text(40).nullable() }))
    .max(IMPORT_LIMITS.columns)
    .default([]),
  dateOrders: z
    .record(text(40), oneOf(DATE_ORDERS))
    .refine((orders) => Object.keys(orders).length <= IMPORT_LIMITS.columns)
    .meta({ maxProperties: IMPORT_LIMITS.columns })
    .default({}),
  /** To the preview's decisions, by their key. An answer under a topic is for all its rows that have none. */
  answers: z
    .record(text(20), text(20))
    .refine((answers) => Object.keys(answers).length <= MOST_ANSWERS)
    .meta({ maxProperties: MOST_ANSWERS })
    .default({}),
  /** By field, one value for the rows that have none. In a masterlist it is only for new people. */
  fills: z
    .record(text(40), text(100))
    .refine((fills) => Object.keys(fills).length <= IMPORT_LIMITS.columns)
    .meta({ maxProperties: IMPORT_LIMITS.columns })
    .default({}),
  /** Someone is there to answer. Without it, a masterlist's middle names and company headings raise no question, and only allowances that were matched are read. */
  attended: z.boolean().default(false),
  /** Whose opening balances they are, or who hires new people that have no pay group. */
  employerId: optional(id),
  officeId: optional(id),
  shiftId: optional(id),
  payGroupId: optional(id),
  restDays: z.array(z.enum(WEEKDAYS)).max(7).default(USUAL_REST_DAYS),
  rateKind: optional(oneOf(RATE_KINDS)),
  /** In place of `rateKind`: each rate is daily or monthly, whichever its size shows. */
  ratesBySize: z.boolean().default(false),
  earningKind: optional(oneOf(EARNING_KINDS)),
  payItemId: optional(id),
  /** When changed rates and shifts start, or the date of earnings, quantities or leave balances that have none. */
  date: optional(calendarDate),
  start: optional(calendarDate),
  end: optional(calendarDate),
  payPeriodId: optional(id),
  /** Other uploads of punches, which are read and saved with this one. */
  moreFiles: z
    .array(id)
    .max(IMPORT_LIMITS.logFiles - 1)
    .default([]),
});
export type ImportChoices = z.output<typeof importChoices>;

/** In a query string or a screen's address, choices are JSON. */
export const choicesAsJson = asJson(importChoices).prefault('{}');

const problem = z.object({
  row: z.number().nullable(),
  column: z.string().nullable(),
  value: z.string().nullable(),
  message: z.string(),
  /** What to correct it under, if one cell is at fault. */
  cell: z.string().optional(),
});
export type Problem = z.output<typeof problem>;

const dateQuestion = z.object({
  field: z.string(),
  column: z.string(),
  written: z.string(),
  dmy: calendarDate,
  mdy: calendarDate,
});
export type DateQuestion = z.output<typeof dateQuestion>;

/** What only HR can say about a row or the whole file. Until it has an answer, it is among the problems too. */
const decision = z.object({
  key: z.string(),
  topic: decisionTopic,
  row: z.number().nullable(),
  message: z.string(),
  detail: z.string().nullable(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
  answer: z.string().nullable(),
});
export type Decision = z.output<typeof decision>;

/** Also the result of the job that saves. */
export const importCounts = z.array(z.object({ label: z.string(), count: z.number() }));
export type ImportCounts = z.output<typeof importCounts>;

const preview = z.object({
  id,
  fileName: z.string(),
  /** Null for an attlog.dat, whose columns are fixed. */
  layout: z
    .object({
      sheet: z.string(),
      sheets: z.array(z.string()),
      columns: z.array(
        z.object({
          index: z.number(),
          key: z.string(),
          header: z.string(),
          example: z.string(),
          field: z.string().nullable(),
          remembered: z.boolean(),
        }),
      ),
      keys: z.array(z.string()),
      fields: z.array(
        labelledValue.extend({
          isDate: z.boolean(),
          /** Null unless rows lack it and it can be in `fills`. Empty where it is not one of a list. */
          fillWith: z.array(labelledValue).nullable(),
        }),
      ),
      notes: z.array(z.string()),
    })
    .nullable(),
  dateQuestions: z.array(dateQuestion),
  decisions: pageOf(decision),
  matches: pageOf(valueMatch),
  /** Those that the problems and changes name, and those that HR has changed. */
  rows: z.array(fileRow),
  counts: importCounts,
  /** Each page holds the first few. Nothing can be saved while there are problems. */
  problems: pageOf(problem),
  leftOut: pageOf(problem),
  changes: pageOf(z.object({ subject: z.string(), detail: z.string(), row: z.number().optional() })),
  /** Terminal numbers that are nobody's yet. `likely` is whoever has the file's name for it, or the same employee number. */
  unmatched: z.array(
    z.object({
      terminalNo: z.string(),
      name: z.string().optional(),
      lines: z.number(),
      likely: z.object({ id, name: z.string() }).nullable(),
    }),
  ),
  loggedNames: z.array(loggedName),
});
export type ImportPreview = z.output<typeof preview>;

export const VERDICTS = {
  differs: 'Differs',
  only_old: 'Not in Tapat’s run',
  only_tapat: 'Not in the register',
  same: 'Same',
};

const comparedLine = z.object({ label: z.string(), old: centavos, tapat: centavos });
const comparedPerson = z.object({
  employeeNo: z.string(),
  employeeName: z.string(),
  payslipId: id.nullable(),
  verdict: oneOf(VERDICTS),
  /** Net pay is the last. */
  lines: z.array(comparedLine),
});
export type ComparedPerson = z.output<typeof comparedPerson>;

const [scope, path] = ['admin', '/admin/imports/:id'] as const;
/** The kind of file narrows it to one. */
const permission = [...new Set(Object.values(IMPORTED_WITH).flat())];
const reading = withId.extend({ choices: choicesAsJson });

export const importApi = {
  template: route({
    method: 'GET',
    path: '/admin/import-templates/:kind',
    scope,
    permission,
    about: 'caller',
    summary: 'Download an import template',
    input: z.object({ kind: oneOf(SHEET_KINDS), format: spreadsheetFormat }),
    output: download,
  }),
  exportMasterlist: route({
    method: 'POST',
    path: '/admin/masterlist-exports',
    scope,
    permission: IMPORTED_WITH.employees,
    summary: 'Export masterlist',
    input: z.object({ format: spreadsheetFormat }),
    output: download,
    slow: true,
  }),
  upload: route({
    method: 'POST',
    path: '/admin/imports',
    scope,
    permission,
    about: 'caller',
    summary: 'Upload a file to check',
    uploadLimitMb: IMPORT_LIMITS.logMb,
    /** The corrections of the upload that it `replaces` hold for each row that is still the same. */
    input: z.object({ kind: oneOf(IMPORT_KINDS), fileName: text(255), replaces: id.optional() }),
    output: withId,
    slow: true,
  }),
  preview: route({
    method: 'GET',
    path,
    scope,
    permission,
    about: 'caller',
    summary: 'Preview an import',
    input: reading,
    output: preview,
    slow: true,
  }),
  mend: route({
    method: 'PUT',
    path: `${path}/rows`,
    scope,
    permission,
    about: 'caller',
    summary: 'Correct rows of an uploaded file',
    input: withId.extend({ rows: rowMends }),
    output: nothing,
  }),
  /** What is matched holds for every later file of this one's kind. */
  match: route({
    method: 'PUT',
    path: `${path}/matches`,
    scope,
    permission,
    about: 'caller',
    summary: 'Match an uploaded file’s columns and values',
    input: withId.extend({ matches: sentMatches, layoutKeys: layoutKeys.default([]) }),
    output: nothing,
  }),
  save: route({
    method: 'POST',
    path: `${path}/save`,
    scope,
    permission,
    about: 'caller',
    summary: 'Start an import',
    input: withId.extend({ choices: importChoices.prefault({}) }),
    output: startedJob,
  }),
  discard: route({
    method: 'DELETE',
    path,
    scope,
    permission,
    about: 'caller',
    summary: 'Discard an uploaded file',
    input: withId,
    output: nothing,
  }),
};

export const parallelRunApi = {
  people: route({
    method: 'GET',
    path: `${path}/comparison`,
    scope,
    permission: IMPORTED_WITH.register,
    summary: 'Compare a register with a period',
    input: reading.extend({ ...listQuery.shape, verdict: oneOf(VERDICTS).optional() }),
    output: pageOf(comparedPerson),
    slow: true,
  }),
  download: route({
    method: 'GET',
    path: `${path}/differences`,
    scope,
    permission: IMPORTED_WITH.register,
    summary: 'Download a parallel run’s differences',
    input: reading.extend({ format: spreadsheetFormat }),
    output: download,
    slow: true,
  }),
};
