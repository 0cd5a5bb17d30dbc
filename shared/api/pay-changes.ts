import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { id, instant, oneOf, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { route } from '@/shared/contract/route';
import { PAY_METHODS } from './employees';

/** A change that someone made for themselves is listed under `own`, as well as under its kind. */
export const PAY_CHANGE_KINDS = {
  own: 'Changed for themselves',
  account: 'Bank accounts',
  rate: 'Rates',
  hire: 'New people',
  earning: 'Allowances and bonuses',
  pay_item: 'Pay items',
  quantity: 'Quantities and commissions',
  service_charge: 'Service charges',
  adjustment: 'Adjustments',
  deduction: 'Loans and deductions',
  term: 'Last days and other terms',
  balance: 'Leave, benefits and opening balances',
  payout: 'Posted pay released or marked unpaid',
};
export type PayChangeKind = keyof typeof PAY_CHANGE_KINDS;

/** Where someone's pay goes. */
export const payAccount = z.object({ payMethod: oneOf(PAY_METHODS), bankAccount: z.string().nullable() });
export type PayAccount = z.output<typeof payAccount>;

const ofRun = { method: 'GET', scope: 'admin', permission: SEES_PAY, about: 'run' } as const;

export const payChangeApi = {
  counts: route({
    ...ofRun,
    path: '/admin/pay-periods/:id/change-counts',
    summary: 'Count each kind of change since the last cutoff',
    input: withId,
    output: z.array(z.object({ kind: oneOf(PAY_CHANGE_KINDS), changes: z.number() })),
  }),
  list: route({
    ...ofRun,
    path: '/admin/pay-periods/:id/changes',
    summary: 'List one kind of change since the last cutoff, newest first',
    input: listQuery.pick({ search: true, offset: true, limit: true }).extend({ id, kind: oneOf(PAY_CHANGE_KINDS) }),
    output: pageOf(
      z.object({
        id: z.number(),
        employeeId: id,
        employeeName: z.string(),
        /** In words. The first is null for something new, and the second for something removed. */
        before: z.string().nullable(),
        after: z.string().nullable(),
        by: z.string(),
        at: instant,
        /** The employee made it, or an API key of theirs did. */
        own: z.boolean(),
      }),
    ),
  }),
  sharedAccounts: route({
    ...ofRun,
    path: '/admin/pay-periods/:id/shared-accounts',
    summary: 'List the account numbers that someone in a run now shares with another person',
    input: listQuery.pick({ offset: true, limit: true }).extend({ id }),
    output: pageOf(z.object({ account: payAccount, holders: z.array(z.string()) })),
  }),
};
