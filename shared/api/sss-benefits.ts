import { z } from 'zod';
import { SEES_PAY, SEES_POSTED_PAY } from '@/shared/access';
import {
  across,
  amount,
  calendarDate,
  calendarMonth,
  centavos,
  id,
  oneOf,
  optional,
  positiveAmount,
  queryNumber,
  text,
  wholeNumber,
  withId,
} from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, type Received, route } from '@/shared/contract/route';
import { employerName } from './employers';
import { SSS_LEAVE_KINDS } from './leave';
import { withPayState } from './pay-states';

export const MOST_BENEFIT_DAYS = 120;

/** Those that need HR come first. */
export const BENEFIT_STATUSES = {
  cancelled: 'Paid, then cancelled',
  unconfirmed: 'To confirm',
  overpaid: 'To return to SSS',
  waiting: 'Waiting for a run',
  owed: 'Owed by SSS',
  settled: 'Settled',
};
export type BenefitStatus = keyof typeof BENEFIT_STATUSES;

export const CREDIT_SOURCES = {
  payslips: 'From payslips',
  entered: 'Entered by HR',
  incomplete: 'Partly on record',
  missing: 'Not on record',
  /** It counts, and its credit is given as 0, since its payslips are outside the caller's reach. */
  hidden: 'From another pay group’s payslips',
};

const ofLeave = z.object({ requestId: id });

/** `owed` is what was advanced on posted payslips, less what SSS repaid and what was written off. */
const balance = z.object({ advanced: centavos, repaid: centavos, writtenOff: centavos, owed: centavos });

const claim = z.object({
  /** The calendar days of the leave that are paid. */
  days: z.number(),
  sssBenefit: amount,
  /** The latest posted payslip that paid or corrected it. */
  payslipId: id.nullable(),
});

const benefit = balance.extend({
  requestId: id,
  employeeId: id,
  employeeName: z.string(),
  employerId: id,
  kind: z.enum(SSS_LEAVE_KINDS),
  start: calendarDate,
  end: calendarDate,
  cancelled: z.boolean(),
  status: oneOf(BENEFIT_STATUSES),
  /** The last day to tell SSS of a sickness, until that is done. */
  notifyBy: calendarDate.nullable(),
  claim: claim
    .extend({
      eventOn: calendarDate.nullable(),
      notifiedOn: calendarDate.nullable(),
      /** Null where HR entered the amount. */
      creditTotal: centavos.nullable(),
      paidDays: z.number(),
      paidTopUp: centavos,
    })
    .nullable(),
});
export type ListedBenefit = z.output<typeof benefit>;

const computation = z.object({
  eventOn: calendarDate,
  days: z.number(),
  mostDays: z.number(),
  percent: z.number(),
  creditLimit: centavos,
  /** The twelve before the semester of the event. */
  months: z.array(z.object({ month: z.string(), credit: centavos, source: oneOf(CREDIT_SOURCES) })),
  /** Those with the six highest credits, and their sum. */
  creditMonths: z.array(z.string()),
  creditTotal: centavos,
  /** Those that are not wholly on record, where they could raise the benefit. */
  monthsNeeded: z.array(z.string()),
  /** There are three contributions in the twelve months. */
  qualifies: z.boolean(),
  dailyBenefit: centavos,
  sssBenefit: centavos,
});
export type BenefitComputation = z.output<typeof computation>;

const repayment = z.object({
  date: calendarDate,
  amount: positiveAmount,
  /** SSS refused this much, and the company bears it. */
  writtenOff: z.boolean().default(false),
  note: optional(text(200)),
});

const path = '/admin/sss-benefits';

export const sssBenefitApi = {
  list: route({
    method: 'GET',
    path,
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List maternity and SSS sickness leave with its benefit',
    input: listQuery.extend({ employeeId: id.optional(), employerId: id.optional() }),
    output: pageOf(benefit),
  }),
  balances: route({
    method: 'GET',
    path: '/admin/sss-balances',
    scope: 'admin',
    permission: SEES_POSTED_PAY,
    summary: 'Read what SSS owes each employer',
    input: nothing,
    output: z.array(balance.extend({ employerId: id, employerName })),
  }),
  get: route({
    method: 'GET',
    path: `${path}/:requestId`,
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Read an SSS benefit, and compute it from the salary credits',
    input: ofLeave.extend({ eventOn: calendarDate.optional(), days: queryNumber(0, MOST_BENEFIT_DAYS).optional() }),
    output: benefit.extend({
      computation,
      changeable: withPayState.changeable,
      /** A cancelled leave whose payment this one takes over, so that only the difference is paid. */
      replaces: benefit.pick({ requestId: true, start: true, end: true, advanced: true }).nullable(),
      repayments: z.array(repayment.extend({ id })),
    }),
  }),
  confirm: route({
    method: 'PUT',
    path: `${path}/:requestId`,
    scope: 'admin',
    permission: 'pay',
    summary: 'Confirm or correct SSS benefit',
    input: ofLeave
      .extend({
        /** The day of the birth or miscarriage, or the first day of sickness. */
        eventOn: calendarDate,
        days: wholeNumber(0, MOST_BENEFIT_DAYS),
        /** Overrules the computed amount. */
        sssBenefit: optional(amount),
      })
      .check(
        across(['days', 'sssBenefit'], ({ days, sssBenefit }, refuse) => {
          if (sssBenefit && !days) refuse('days', 'Enter the days that this amount is for.');
        }),
      ),
    output: nothing,
  }),
  settleCancelled: route({
    method: 'PUT',
    path: `${path}/:requestId/cancellation`,
    scope: 'admin',
    permission: 'pay',
    summary: 'Take back or keep the SSS benefit of cancelled leave',
    input: ofLeave.extend({ takeBack: z.boolean() }),
    output: nothing,
  }),
  setNotified: route({
    method: 'PUT',
    path: `${path}/:requestId/notice`,
    scope: 'admin',
    permission: 'pay',
    summary: 'Record when SSS was told of a sickness',
    input: ofLeave.extend({ notifiedOn: optional(calendarDate) }),
    output: nothing,
  }),
  repay: route({
    method: 'POST',
    path: `${path}/:requestId/repayments`,
    scope: 'admin',
    permission: 'pay',
    summary: 'Record repayment by SSS',
    addsToRecord: true,
    input: repayment.extend(ofLeave.shape),
    output: withId,
  }),
  removeRepayment: route({
    method: 'DELETE',
    path: '/admin/sss-repayments/:id',
    scope: 'admin',
    permission: 'pay',
    summary: 'Take back repayment by SSS',
    input: withId,
    output: nothing,
  }),
  setCredits: route({
    method: 'PUT',
    path: '/admin/employees/:employeeId/salary-credits',
    scope: 'admin',
    permission: 'pay',
    about: 'employee',
    summary: 'Enter SSS salary credits',
    input: z.object({
      employeeId: id,
      /** 0 is a month with no contribution. Null leaves the month to its payslips again. */
      credits: z.array(z.object({ month: calendarMonth, credit: optional(amount) })).max(24),
    }),
    output: nothing,
  }),
};
export type SssBenefit = Received<typeof sssBenefitApi.get>;

export const maternityApi = {
  list: route({
    method: 'GET',
    path: '/admin/employees/:employeeId/maternity',
    scope: 'admin',
    permission: ['leave', ...SEES_PAY],
    about: 'employee',
    summary: 'List an employee’s maternity leave with its benefit',
    input: z.object({ employeeId: id }),
    // `claim` is null too for a caller who may not see that pay.
    output: z.array(ofLeave.extend({ start: calendarDate, end: calendarDate, claim: claim.nullable() })),
  }),
  setBenefit: route({
    method: 'PUT',
    path: '/admin/maternity/:requestId',
    scope: 'admin',
    permission: 'pay',
    summary: 'Enter SSS maternity benefit',
    input: ofLeave.extend({ days: wholeNumber(1, MOST_BENEFIT_DAYS), sssBenefit: amount }),
    output: nothing,
  }),
};
