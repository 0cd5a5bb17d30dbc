import { z } from 'zod';
import { permissionsIn, SEES_POSTED_PAY } from '@/shared/access';
import {
  calendarDate,
  calendarMonth,
  centavos,
  id,
  instant,
  oneOf,
  queryNumber,
  text,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { download, nothing, route } from '@/shared/contract/route';
import { FILE_FORMATS, REPORTS } from '@/shared/report-catalogue';
import { PAY_METHODS } from './employees';
import { employerName } from './employers';
import { COST_GROUPINGS, costFilter } from './labour-costs';
import { permissions } from './payslips';

export const LONGEST_REPORT_DAYS = 366;

const report = oneOf(REPORTS);

/** Each file then needs its own, as the catalogue says. */
const MAKES_A_FILE = [...new Set(Object.values(REPORTS).flatMap(({ permission }) => permissionsIn(permission)))];

/** A report reads the fields for what it `covers`, and refuses to go without them. */
const choice = z.object({
  report,
  format: oneOf(FILE_FORMATS).optional(),
  payPeriodId: id.optional(),
  month: calendarMonth.optional(),
  year: queryNumber(2000, 2099).optional(),
  start: calendarDate.optional(),
  end: calendarDate.optional(),
  /** The day of a balance, or on which a bank is to credit the pay. */
  date: calendarDate.optional(),
  /** Needed where there are several, unless the run or the employee leaves only one. */
  employerId: id.optional(),
  employeeId: id.optional(),
  /** Of a final pay statement. If left out, the employee's latest that has final pay. */
  employmentId: id.optional(),
  /** Of a bank or cash file. If left out, whoever is in no file yet, or else the latest batch. */
  batch: queryNumber(1, 9_999_999).optional(),
  /** From the preview. A batch that is no longer as it was shown is refused. */
  digest: z.string().max(40).optional(),
  /** With `officeId`, it limits a list to the people who were there on its last day. */
  department: text(60).optional(),
  /** Of labour cost, as are the filters: what each row is. If left out, an office. */
  by: oneOf(COST_GROUPINGS).optional(),
  ...costFilter.shape,
});
export type ReportChoice = z.output<typeof choice>;

const obstacle = z.object({
  fixIn: z.enum(['employee', 'file_settings', 'company', 'template']),
  employeeId: id.optional(),
  name: z.string(),
  message: z.string(),
});
/** Something that stops a file. */
export type Obstacle = z.output<typeof obstacle>;

const chart = z.object({ title: z.string(), bars: z.array(z.object({ label: z.string(), value: z.number() })) });
export type Chart = z.output<typeof chart>;

const whose = z.object({ employerId: id, employerName });

const payInBatch = z.object({ payslipId: id, name: z.string(), amount: centavos });

const preview = whose.extend({
  /** What it covers, in words. */
  subject: z.string(),
  people: z.number(),
  totals: z.array(z.object({ label: z.string(), amount: centavos })),
  /** The first few. */
  obstacles: z.array(obstacle.extend({ permissions })),
  obstacleCount: z.number(),
  warnings: z.array(z.string()),
  charts: z.array(chart).optional(),
  payout: z
    .object({
      batch: z.number(),
      creditDate: calendarDate,
      /** Stands for who is in the batch, and whether it has been made. */
      digest: z.string(),
      /** In the batch, but now on hold, paid another way or owed another sum. They stop a new copy. */
      dropped: z.array(payInBatch),
      /** In a batch of “Another bank”, and now at a listed one. They stop no copy. */
      bankNamedSince: z.array(payInBatch),
      batches: z.array(z.object({ batch: z.number(), people: z.number(), madeAt: instant.nullable() })),
    })
    .optional(),
  /** How many of the tax forms are final, and how many employees can get theirs. */
  release: z.object({ ready: z.number(), released: z.number() }).optional(),
});
export type Preview = z.output<typeof preview>;

const dueFiling = whose.extend({
  report,
  month: calendarMonth.optional(),
  year: z.number().optional(),
  dueOn: calendarDate,
  /** Where a form has a deadline for each of its readers. */
  goesTo: z.string().optional(),
  amount: centavos,
  /** More pay will be posted for it. */
  partial: z.boolean(),
});
export type DueFiling = z.output<typeof dueFiling>;

export const reportApi = {
  preview: route({
    method: 'GET',
    path: '/admin/reports/:report',
    scope: 'admin',
    permission: MAKES_A_FILE,
    summary: 'Read a file’s totals, and what stops it',
    input: choice,
    output: preview,
    slow: true,
  }),
  download: route({
    method: 'GET',
    path: '/admin/reports/:report/file',
    scope: 'admin',
    permission: MAKES_A_FILE,
    summary: 'Download a file',
    input: choice.extend({ /** Made up by the caller, to ask for progress with. */ progressId: id.optional() }),
    output: download,
    slow: true,
  }),
  progress: route({
    method: 'GET',
    path: '/admin/downloads/:id',
    scope: 'admin',
    permission: MAKES_A_FILE,
    about: 'caller',
    summary: 'Read a download’s progress',
    input: withId,
    output: z.object({ done: z.number(), total: z.number() }),
  }),
  payouts: route({
    method: 'GET',
    path: '/admin/pay-periods/:id/payouts',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    about: 'run',
    summary: 'Total a run’s payable net pay by bank',
    input: withId,
    output: z.array(
      z.object({
        payMethod: oneOf(PAY_METHODS),
        people: z.number(),
        amount: centavos,
        inNoFile: z.number(),
        paidOutside: z.number(),
      }),
    ),
  }),
  markUnpaid: route({
    method: 'DELETE',
    path: '/admin/payslips/:id/payout',
    scope: 'admin',
    permission: 'payroll',
    summary: 'Mark pay in a bank or cash file as unpaid',
    input: withId.extend({
      /** The batch that did not pay it. If the pay is by now in another, it stays there. */
      payMethod: oneOf(PAY_METHODS).optional(),
      batch: choice.shape.batch,
    }),
    output: nothing,
  }),
  due: route({
    method: 'GET',
    path: '/admin/due-filings',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'List the next remittances and filings',
    input: nothing,
    output: z.object({ today: calendarDate, filings: z.array(dueFiling) }),
    slow: true,
  }),
  releaseTaxForms: route({
    method: 'PUT',
    path: '/admin/tax-forms',
    scope: 'admin',
    permission: 'payroll',
    summary: 'Release or withdraw BIR 2316',
    input: z.object({
      year: wholeNumber(2000, 2099),
      employerId: id.optional(),
      employeeId: id.optional(),
      released: z.boolean(),
    }),
    output: nothing,
    slow: true,
  }),
  myTaxForms: route({
    method: 'GET',
    path: '/tax-forms',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'List own released tax forms',
    input: nothing,
    output: z.array(whose.extend({ year: z.number() })),
    openToLeavers: true,
  }),
  myEmployers: route({
    method: 'GET',
    path: '/employers',
    scope: 'mobile',
    summary: 'List own employers, or those between two dates',
    input: choice.pick({ start: true, end: true }),
    output: z.array(whose),
    openToLeavers: true,
  }),
  downloadMine: route({
    method: 'GET',
    path: '/files/:report',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'Download own file',
    input: choice
      .pick({ employerId: true, payPeriodId: true, year: true, start: true, end: true })
      .extend({ report: report.extract(['payslips', 'time_records', 'bir_2316']) }),
    output: download,
    openToLeavers: true,
  }),
};
