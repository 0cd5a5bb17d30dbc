import { z } from 'zod';
import { SEES_PAY, SEES_POSTED_PAY } from '@/shared/access';
import { addMonths, type CalendarDate, yearOf } from '@/shared/calendar';
import {
  across,
  calendarDate,
  centavos,
  id,
  instant,
  oneOf,
  optional,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import type { Finding } from '@/shared/pay-wording/problems';
import { employerName } from './employers';
import { startedJob } from './jobs';
import { officeCost } from './labour-costs';
import { payPeriod, PERIOD_STATUSES } from './pay-groups';
import { payslipTotals, permissions, phraseData, RUN_KINDS } from './payslips';

/** The year that a 13th-month run is for, unless HR names one. A run in January is late, not eleven months early. */
export const usualYearOfRun = (payDate: CalendarDate) => yearOf(addMonths(payDate, -1));

/** How long before its last shift ends a period can be posted, if HR chooses to pay ahead. */
export const MOST_DAYS_AHEAD = 5;

export const NOBODY_TO_PAY =
  'This run has nobody to pay. An adjustment that only takes pay back waits for the next regular payslip.';

const listedPeriod = payPeriod.extend({
  kind: oneOf(RUN_KINDS),
  /** The year whose 13th month it pays. */
  year: z.number().nullable(),
  payGroupName: z.string(),
  employerName,
});

/** The `details` of 409 `draft_changed` and `draft_replaced`. A null net means no payslip. */
export const draftChanges = z.array(
  z.object({ employeeId: id, employeeName: z.string(), draftNet: centavos.nullable(), net: centavos.nullable() }),
);
export type DraftChange = z.output<typeof draftChanges>[number];

export const PROBLEM_KINDS = {
  waiting_punch: 'Punches waiting for review',
  unpublished_roster: 'Worked a roster that isn’t published',
  missing_punch: 'Missing punches',
  clocked_in: 'Still clocked in',
  stray_punch: 'Punches that fit no shift',
  off_shift: 'Worked other hours',
  double_punch: 'A punch missing between two others',
  long_gap: 'Long gaps',
  not_employed: 'Punches outside employment',
  unplanned_work: 'Rest-day work not rostered or approved',
  pending_request: 'Pending requests',
  unreleased_cash: 'Cash requests not released',
  unapproved_overtime: 'Overtime not approved',
  piece_count: 'Pieces and hours that disagree',
  totals: 'Totals of time to check',
  below_minimum: 'Below the minimum wage',
  exempt_above_minimum: 'Tax-exempt above the minimum wage',
  may_be_exempt: 'May be exempt from a contribution',
  missing_number: 'Missing bank or government numbers',
  shared_number: 'Shared bank or government numbers',
  deduction_short: 'Loans not taken in full',
  heavy_arrears: 'Arrears that take most of their pay',
  not_covered: 'Dues that pay can’t cover',
  net_moved: 'Net pay moved sharply',
  maternity: 'Maternity benefit not confirmed',
  sickness: 'Sickness benefit not confirmed',
  benefit_cancelled: 'SSS benefit paid for cancelled leave',
  final_pay_waits: 'Final pay in the next run',
  after_leaving: 'Earnings dated after leaving',
  stopped_loan: 'Leavers with a stopped or archived loan',
  no_last_day: 'Deactivated, but still paid',
  always_absent: 'Absent for the whole period',
  no_opening: 'Year settled without opening balances',
};
export type ProblemKind = keyof typeof PROBLEM_KINDS;

const wordedProblem = z.object({
  kind: oneOf(PROBLEM_KINDS),
  /** A second line, if there is one, explains the first. */
  detail: z.string(),
  detailData: phraseData,
  date: calendarDate.optional(),
  /** The request, deduction, earning or other employee that it is about. */
  subjectId: id.optional(),
});
export type WordedProblem = z.output<typeof wordedProblem>;

/** A problem as it is found and stored. */
export interface Problem extends Omit<WordedProblem, 'detail' | 'detailData'> {
  detail: Finding;
}

const costs = { gross: centavos, reimbursed: centavos.optional(), net: centavos, employerCost: centavos };

export const payrollApi = {
  periods: route({
    method: 'GET',
    path: '/admin/pay-periods',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'List pay periods and special runs',
    input: listQuery.extend({
      payGroupId: id.optional(),
      status: oneOf(PERIOD_STATUSES).optional(),
      kind: oneOf(RUN_KINDS).optional(),
    }),
    output: pageOf(
      listedPeriod.extend({
        /** Null until it is posted. */
        costs: z.object(costs).nullable(),
      }),
    ),
  }),
  period: route({
    method: 'GET',
    path: '/admin/pay-periods/:id',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    about: 'run',
    summary: 'Read a pay period with its totals',
    input: withId,
    output: listedPeriod.extend({
      computedAt: instant.nullable(),
      /** Rises whenever the draft's amounts or payday change. */
      draftVersion: z.number(),
      /** Where it pays ahead, the day from which shifts that had not ended count as scheduled. */
      aheadFrom: calendarDate.nullable(),
      /** It is a regular period, and today is among its last days. */
      canPayAhead: z.boolean(),
      postedAt: instant.nullable(),
      payslips: z.number(),
      held: z.number(),
      totals: payslipTotals.extend({ employerCost: centavos }),
      /** Why it can't be posted yet, where another period is the reason. */
      outOfTurn: z.string().nullable(),
      /** People whose pay could not be computed. */
      failures: z.array(z.object({ employeeId: id, employeeName: z.string(), message: z.string(), permissions })),
    }),
  }),
  problemCounts: route({
    method: 'GET',
    path: '/admin/pay-periods/:id/problem-counts',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'run',
    summary: 'Count the people with each kind of problem in a draft',
    input: withId,
    output: z.array(z.object({ kind: oneOf(PROBLEM_KINDS), people: z.number() })),
  }),
  problems: route({
    method: 'GET',
    path: '/admin/pay-periods/:id/problems',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'run',
    summary: 'List the people with one kind of problem in a draft',
    input: listQuery.extend({ id, kind: oneOf(PROBLEM_KINDS) }),
    output: pageOf(
      z.object({ id, employeeId: id, employeeName: z.string(), permissions, problems: z.array(wordedProblem) }),
    ),
  }),
  costs: route({
    method: 'GET',
    path: '/admin/pay-periods/:id/costs',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    about: 'run',
    summary: 'Read a period’s cost by department and office, and the periods before it',
    input: withId,
    output: z.object({
      departments: z.array(z.object({ department: z.string().nullable(), people: z.number(), ...costs })),
      /** Largest first. Empty in a company with one office. */
      offices: z.array(officeCost),
      /** Oldest first. */
      earlier: z.array(z.object({ end: calendarDate, ...costs })),
    }),
  }),
  compute: route({
    method: 'POST',
    path: '/admin/pay-periods/:id/compute',
    scope: 'admin',
    permission: 'payroll',
    about: 'run',
    summary: 'Compute draft payroll',
    input: withId.extend({
      /** Counts the shifts to come as scheduled, so that the period can be posted before they end. */
      payAhead: z.boolean().optional(),
    }),
    output: startedJob,
  }),
  computeOne: route({
    method: 'POST',
    path: '/admin/pay-periods/:id/compute/:employeeId',
    scope: 'admin',
    permission: 'payroll',
    about: 'run',
    summary: 'Compute one draft payslip again',
    input: withId.extend({ employeeId: id }),
    output: nothing,
  }),
  post: route({
    method: 'POST',
    path: '/admin/pay-periods/:id/post',
    scope: 'admin',
    permission: 'payroll',
    about: 'run',
    summary: 'Post payroll',
    input: withId.extend({
      /** Of the draft that was reviewed. If the draft now differs from it, nothing is posted. */
      draftVersion: wholeNumber(1, 1_000_000).optional(),
    }),
    output: nothing,
    slow: true,
  }),
  addRun: route({
    method: 'POST',
    path: '/admin/pay-periods',
    scope: 'admin',
    permission: 'payroll',
    summary: 'Add 13th-month or off-cycle run',
    input: z
      .object({
        payGroupId: id,
        kind: oneOf(RUN_KINDS).exclude(['regular']),
        payDate: calendarDate,
        /** Whose 13th month it pays. If left out, the payday's year, or for a payday in January the year before. */
        year: optional(wholeNumber(2022, 2099)),
        /** Empty for everyone in the group. */
        employeeIds: z.array(id).max(500).default([]),
      })
      .check(
        across(['kind', 'payDate'], ({ kind, payDate }, refuse) => {
          if (kind === 'thirteenth_month' && payDate.slice(5) > '12-24')
            refuse('payDate', 'The 13th month is due by 24 December. After that, the year’s last payslip pays it.');
        }),
        across(['year', 'payDate'], ({ year, payDate }, refuse) => {
          if (year && year !== yearOf(payDate) && year !== yearOf(payDate) - 1)
            refuse('year', 'Choose the payday’s year, or the one before.');
        }),
      ),
    output: withId,
  }),
  removeRun: route({
    method: 'DELETE',
    path: '/admin/pay-periods/:id',
    scope: 'admin',
    permission: 'payroll',
    about: 'run',
    summary: 'Delete 13th-month or off-cycle run',
    input: withId,
    output: nothing,
  }),
};
