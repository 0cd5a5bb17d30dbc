import { z } from 'zod';
import { SEES_POSTED_PAY } from '@/shared/access';
import { calendarDate, centavos, id, oneOf, text } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { permissions } from './payslips';

export const NO_OFFICE = 'No office';
export const NO_CLIENT = 'No client';

/** A correction counts in the run that makes it, so any of these can be below zero. */
export const costFigures = z.object({
  /** Gross pay and all that the employer remits on top of it. The next three are parts of it. */
  cost: centavos,
  employerShares: centavos,
  /** Service charges and SSS benefits, which customers and SSS pay for. */
  passedOn: centavos,
  overtimePay: centavos,
  /** What absences kept from being paid. */
  absencePay: centavos,
  /** Regular time and paid overtime. */
  workedMin: z.number(),
  overtimeMin: z.number(),
  absenceMin: z.number(),
});
export type CostFigures = z.output<typeof costFigures>;
export type CostFigure = keyof CostFigures;

export const officeCost = costFigures.extend({
  officeId: id.nullable(),
  officeName: z.string(),
  client: z.string().nullable(),
});
export type NamedOfficeCost = z.output<typeof officeCost>;

export const COST_GROUPINGS = { office: 'Office', client: 'Client', month: 'Month', person: 'Person' };

export const costFilter = z.object({
  officeId: id.optional(),
  client: text().optional(),
  /** Only the cost that has no office, or no client. */
  without: oneOf(COST_GROUPINGS).extract(['office', 'client']).optional(),
});
export type CostFilter = z.output<typeof costFilter>;

/** The posted runs whose last day is within the dates, of every employer unless one is named. */
const costScope = costFilter.extend({ start: calendarDate, end: calendarDate, employerId: id.optional() });
export type CostScope = z.output<typeof costScope>;

const costOfDates = costFigures.extend({ label: z.string(), start: calendarDate, end: calendarDate });

const summary = z.object({
  total: costFigures,
  /** By cutoff, or where those are many by month. Oldest first. */
  overTime: z.array(costOfDates),
  months: z.array(costOfDates),
  /** Largest first. Empty in a company with one office. */
  offices: z.array(officeCost),
  /** Empty unless one of the offices had a client. */
  clients: z.array(costFigures.extend({ client: z.string().nullable() })),
});
export type CostSummary = z.output<typeof summary>;

export const labourCostApi = {
  summary: route({
    method: 'GET',
    path: '/admin/labour-costs',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'Read labour cost by office, client and month',
    input: costScope,
    output: summary,
  }),
  people: route({
    method: 'GET',
    path: '/admin/labour-costs/people',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'List the people behind a figure of labour cost',
    input: listQuery.extend({
      ...costScope.shape,
      /** Only this run, which can be a draft. */
      payPeriodId: id.optional(),
      /** Only those who have some of this, with the largest first. */
      figure: costFigures.keyof().default('cost'),
    }),
    output: pageOf(
      costFigures.extend({ employeeId: id, employeeName: z.string(), employeeNo: z.string(), permissions }),
    ),
  }),
};
