import { z } from 'zod';
import { ANY_STAFF } from '@/shared/access';
import { plannedChanges, revision } from '@/shared/contract/dated-terms';
import { across, id, oneOf, optional, reason, text, wholeNumber, withId } from '@/shared/contract/fields';
import { recordApi, storedRecord } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';

export const LEAVE_KINDS = {
  ordinary: 'Ordinary',
  sick: 'Company sick leave',
  maternity: 'Maternity',
  sss_sickness: 'SSS sickness',
};
export type LeaveKind = keyof typeof LEAVE_KINDS;
export const kindSuggestedBy = (name: string): LeaveKind => (/\b(sick|sl)\b/i.test(name) ? 'sick' : 'ordinary');

/** Leave of these kinds counts calendar days, and an SSS benefit takes the place of pay for time. */
export const SSS_LEAVE_KINDS = ['maternity', 'sss_sickness'] as const;
export type SssLeaveKind = (typeof SSS_LEAVE_KINDS)[number];
export const isSssLeave = (kind?: LeaveKind) => SSS_LEAVE_KINDS.some((each) => each === kind);

export const LEAVE_GRANTS = {
  unlimited: 'No limit',
  yearly: 'Each January',
  monthly: 'Month by month',
  anniversary: 'After each year of service',
  per_event: 'Per event',
};
export type LeaveGrant = keyof typeof LEAVE_GRANTS;
export const hasCredits = (grant: LeaveGrant) => grant !== 'unlimited' && grant !== 'per_event';

export const LEDGER_KINDS = translatable({
  grant: 'Granted',
  rule_change: 'Rules changed',
  use: 'Leave taken',
  expiry: 'Expired',
  not_carried: 'Not carried over, due in cash',
  carry_over: 'Carried over',
  pro_rata: 'Pro rata on leaving',
  adjustment: 'Adjustment',
  import: 'Balance imported',
  due: 'Converted, due in cash',
  conversion: 'Converted to cash',
});

const dayCount = (least: number) => z.number().min(least).max(366).multipleOf(0.001, 'Use at most three decimals.');

/** Whom a type is for: anyone who fits one of these, or everyone if all are empty. */
const holders = z.object({
  employeeIds: z.array(id).max(500).default([]),
  payGroupIds: z.array(id).max(100).default([]),
  departments: z.array(text(60)).max(100).default([]),
});
export const isLimited = ({ employeeIds, payGroupIds, departments }: z.output<typeof holders>) =>
  employeeIds.length + payGroupIds.length + departments.length > 0;

/** The rules that can change from a date, leaving earlier credits alone. */
export const creditTerms = z.object({
  grant: oneOf(LEAVE_GRANTS).default('unlimited'),
  /** The days for a year, or the most for one event. */
  days: optional(dayCount(0.5)),
  serviceMonths: wholeNumber(0, 120).default(0),
  /** Empty carries everything over. */
  carryOverDays: optional(dayCount(0)),
  /** A joiner gets January’s days only for the rest of their first year. */
  proRata: z.boolean().default(true),
  ...holders.shape,
});
export type CreditTerms = z.output<typeof creditTerms>;

const leaveType = creditTerms.extend({
  name: text(60),
  kind: oneOf(LEAVE_KINDS),
  paid: z.boolean().default(true),
  /** Counts rest days and holidays too. */
  calendarDays: z.boolean().default(false),
  convertible: z.boolean().default(false),
});

export const leaveTypeFields = leaveType
  .extend({
    /** If left out, a new type is sick leave if named so, or else ordinary. */
    kind: oneOf(LEAVE_KINDS).optional(),
    ...revision.shape,
  })
  .check(
    across(['grant', 'days'], ({ grant, days }, refuse) => {
      if (grant !== 'unlimited' && !days) refuse('days', 'Enter the number of days.');
    }),
  );

export const leaveTypeApi = recordApi({
  path: '/admin/leave-types',
  noun: 'leave type',
  permission: 'leave',
  toRead: ANY_STAFF,
  about: 'company',
  fields: leaveTypeFields,
  kept: ['kind', 'proRata', ...holders.keyof().options],
  row: leaveType.extend({ ...storedRecord, planned: plannedChanges(creditTerms) }),
});

/** `available` is what today's `balance` can spare, given the days `booked` ahead and those `pending`. */
export const leaveCredits = z.object({
  balance: z.number(),
  booked: z.number(),
  pending: z.number(),
  available: z.number(),
});
export type LeaveCredits = z.output<typeof leaveCredits>;

const leaveBalance = leaveType
  .pick({ grant: true, days: true, name: true, paid: true, calendarDays: true, convertible: true })
  .extend({
    leaveTypeId: id,
    qualifiesOn: z.string(),
    /** Null where the type has no credits. */
    credits: leaveCredits.nullable(),
    /** Days that have left the balance, and that the next payslip pays. */
    dueInCash: z.number(),
  });
export type LeaveBalance = z.output<typeof leaveBalance>;

const ledgerLine = z.object({
  date: z.string(),
  kind: oneOf(LEDGER_KINDS),
  days: z.number(),
  balance: z.number(),
  note: z.string().nullish(),
});
export type LedgerLine = z.output<typeof ledgerLine>;

export const leaveApi = {
  myBalances: route({
    method: 'GET',
    path: '/leave',
    scope: 'mobile',
    summary: 'List own leave types and balances',
    input: nothing,
    output: z.array(leaveBalance),
  }),
  myLedger: route({
    method: 'GET',
    path: '/leave/:leaveTypeId',
    scope: 'mobile',
    summary: 'Read own leave ledger',
    input: z.object({ leaveTypeId: id }),
    output: z.array(ledgerLine),
  }),
  balances: route({
    method: 'GET',
    path: '/admin/employees/:id/leave',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'List an employee’s leave balances',
    input: withId,
    output: z.array(leaveBalance),
  }),
  ledger: route({
    method: 'GET',
    path: '/admin/employees/:id/leave/:leaveTypeId',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'Read an employee’s leave ledger',
    input: withId.extend({ leaveTypeId: id }),
    output: z.array(ledgerLine),
  }),
  adjust: route({
    method: 'POST',
    path: '/admin/employees/:id/leave/:leaveTypeId',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'Adjust leave balance',
    addsToRecord: true,
    input: withId.extend({
      leaveTypeId: id,
      days: dayCount(-366).refine((days) => days !== 0, 'Enter a number other than zero.'),
      note: reason,
    }),
    output: nothing,
  }),
  addStatutory: route({
    method: 'POST',
    path: '/admin/leave-types/statutory',
    scope: 'admin',
    permission: 'leave',
    about: 'company',
    summary: 'Add the statutory leave types',
    input: nothing,
    output: z.object({ added: z.number() }),
  }),
};
