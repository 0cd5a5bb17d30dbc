import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { calendarDate, centavos, id, oneOf, queryNumber } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';

export const DAYS_TO_CONVERT = { excess: 'What can’t be carried over', all: 'All unused days' };
export const EXPIRY_DECISIONS = { pay: 'Pay', restore: 'Restore', let_go: 'Let go' };

const whose = z.object({
  search: listQuery.shape.search,
  payGroupId: id.optional(),
  leaveTypeId: id.optional(),
});

/** The ticked rows of a list: `only` these, or else all that match, `except` those. */
const ticked = whose.extend({ only: z.array(id).max(2000).optional(), except: z.array(id).max(2000).optional() });
export type Ticked = z.output<typeof ticked>;

/** This year's balances are today's, and last year's those of 31 December. */
const conversion = z.object({ year: queryNumber(2000, 2099), converts: oneOf(DAYS_TO_CONVERT).default('excess') });
export type ConversionChoice = z.output<typeof conversion> & Ticked;

const daysOfPerson = z.object({
  /** The employee's. */
  id,
  name: z.string(),
  employeeNo: z.string(),
  /** `date` is the day on which they were unused. */
  leave: z.array(z.object({ name: z.string(), date: calendarDate, days: z.number() })),
  days: z.number(),
  /** At today's daily rate, before tax. Null for someone with no rate or shift. */
  amount: centavos.nullable(),
});
export type DaysOfPerson = z.output<typeof daysOfPerson>;

const listed = whose.extend(listQuery.shape);
const outcome = z.object({ people: z.number(), days: z.number() });
export type LeaveOutcome = z.output<typeof outcome>;

export const leaveCashApi = {
  waiting: route({
    method: 'GET',
    path: '/admin/leave-cash',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Count the people with leave due in cash, or expired leave to decide',
    input: nothing,
    output: z.object({ due: z.number(), expired: z.number() }),
    slow: true,
  }),
  convertible: route({
    method: 'GET',
    path: '/admin/leave-cash/convertible',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List the leave that a conversion would pay',
    input: listed.extend(conversion.shape),
    output: pageOf(daysOfPerson),
    slow: true,
  }),
  convert: route({
    method: 'POST',
    path: '/admin/leave-cash/conversions',
    scope: 'admin',
    permission: 'pay',
    summary: 'Convert leave to cash',
    input: ticked.extend(conversion.shape),
    output: outcome,
    slow: true,
  }),
  due: route({
    method: 'GET',
    path: '/admin/leave-cash/due',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List the leave that is due in cash',
    input: listed,
    output: pageOf(daysOfPerson),
    slow: true,
  }),
  takeBack: route({
    method: 'POST',
    path: '/admin/leave-cash/take-back',
    scope: 'admin',
    permission: 'pay',
    summary: 'Take back leave conversion',
    input: ticked,
    output: outcome,
  }),
  expired: route({
    method: 'GET',
    path: '/admin/leave-cash/expired',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List convertible leave that expired unpaid',
    input: listed,
    output: pageOf(daysOfPerson),
  }),
  decide: route({
    method: 'POST',
    path: '/admin/leave-cash/expired',
    scope: 'admin',
    permission: 'pay',
    summary: 'Decide expired leave',
    input: ticked.extend({ decision: oneOf(EXPIRY_DECISIONS) }),
    output: outcome,
    slow: true,
  }),
};
