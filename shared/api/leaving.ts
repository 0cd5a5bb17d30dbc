import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import {
  across,
  calendarDate,
  centavos,
  id,
  oneOf,
  optional,
  positiveAmount,
  queryNumber,
  text,
  withId,
} from '@/shared/contract/fields';
import { route } from '@/shared/contract/route';
import { LEAVING_CAUSES } from '@/shared/leaving-causes';
import { KEEPS_RECORDS } from '@/shared/record-parts';
import { SSS_LEAVE_KINDS, type SssLeaveKind } from './leave';
import { wordedLine } from './payslips';
import { REQUEST_STATUSES, REQUEST_TYPES } from './requests';

/** Why the law gives nothing. */
export const NO_LEAVING_PAY = {
  cause: 'The law gives no separation pay for this cause.',
  no_birth_date: 'Retirement pay depends on their age. Add their birth date under Edit first.',
  not_eligible:
    'The law gives retirement pay from the age of 60, after five years of service. They have not reached both.',
  not_on_payroll: 'They have no pay group on their last day, so Tapat pays them nothing.',
};

export const BENEFIT_ON_LEAVING: Record<SssLeaveKind, string> = {
  maternity: 'Her maternity pay stays due in full, so keep the leave approved.',
  sss_sickness: 'Advance the benefit only up to their last day. They claim the rest from SSS.',
};

const queryAmount = queryNumber(0, positiveAmount.maxValue!).optional();

const request = z.object({
  id,
  type: oneOf(REQUEST_TYPES),
  status: oneOf(REQUEST_STATUSES),
  dateFrom: calendarDate,
  dateTo: calendarDate,
});

const openItems = z.object({
  loans: z.array(z.object({ id, name: z.string(), balance: centavos, stopped: z.boolean() })),
  /** Their own that are pending, or approved for after the last day. */
  requests: z.array(request),
  /** Leave with an SSS benefit that the last day falls in. It is not among the requests. */
  sssLeave: z.array(z.object({ requestId: id, kind: z.enum(SSS_LEAVE_KINDS), start: calendarDate, end: calendarDate })),
  /** Other people's that wait for them. */
  toDecide: z.array(request.extend({ employeeName: z.string() })),
  /** Those that name them as an approver. The company's own have no employee. */
  chains: z.array(z.object({ id, requestType: oneOf(REQUEST_TYPES), employeeName: z.string().nullable() })),
  /** These two lie after the last day. */
  rosterDates: z.array(calendarDate),
  earnings: z.array(z.object({ id, name: z.string(), amount: centavos, startDate: calendarDate })),
});
export type OpenItems = z.output<typeof openItems>;

export const leavingApi = {
  pay: route({
    method: 'GET',
    path: '/admin/employees/:id/employments/:employmentId/leaving-pay',
    scope: 'admin',
    permission: SEES_PAY,
    about: 'employee',
    summary: 'Work out separation or retirement pay',
    input: withId.extend({
      employmentId: id,
      separatedOn: calendarDate,
      leavingCause: oneOf(LEAVING_CAUSES),
      leavingPay: queryAmount,
      exGratia: queryAmount,
    }),
    output: z.object({
      whyNoneByLaw: oneOf(NO_LEAVING_PAY).nullable(),
      lines: z.array(wordedLine.extend({ taxFree: centavos })),
      alreadyPaid: centavos,
    }),
  }),
  openItems: route({
    method: 'GET',
    path: '/admin/employees/:id/open-items',
    scope: 'admin',
    permission: KEEPS_RECORDS,
    about: 'employee',
    summary: 'List what is still open for a leaver',
    input: withId.extend({ separatedOn: calendarDate }),
    output: openItems,
  }),
  /** Drafts an off-cycle run for this one person, and gives its id. Posting it lowers what the held payslip pays out. */
  deduct: route({
    method: 'POST',
    path: '/admin/payslips/:id/clearance',
    scope: 'admin',
    permission: 'payroll',
    summary: 'Deduct from held final pay',
    addsToRecord: true,
    /** With neither, the run takes only the loans and overpayments that are already on record. */
    input: withId.extend({ name: optional(text(60)), amount: optional(positiveAmount) }).check(
      across(['name', 'amount'], ({ name, amount }, refuse) => {
        if (amount && !name) refuse('name', 'Say what it is for.');
        if (name && !amount) refuse('amount', 'Enter the amount.');
      }),
    ),
    output: withId,
  }),
};
