import { z } from 'zod';
import { SEES_PAY } from '@/shared/access';
import { calendarDate, centavos, id, instant, oneOf, optional, reason, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { payAccount } from './pay-changes';
import { payrollApi } from './payroll';
import { RUN_KINDS } from './payslips';

export const APPROVAL_STATES = {
  not_submitted: 'Not submitted',
  submitted: 'Waits for approval',
  sent_back: 'Sent back',
  void: 'Changed since submitted',
  approved: 'Approved',
};
export type ApprovalState = keyof typeof APPROVAL_STATES;

/** Its latest submission still stands. */
export const isSubmitted = (state: ApprovalState) => state === 'submitted' || state === 'approved';

export const RUN_EVENTS = {
  computed: 'Computed',
  computed_one: 'One payslip computed',
  submitted: 'Submitted',
  withdrawn: 'Withdrawn',
  sent_back: 'Sent back',
  approved: 'Approved',
  posted: 'Posted',
  posted_unapproved: 'Posted with no approval',
};
export type RunEventKind = keyof typeof RUN_EVENTS;

const setting = { path: '/admin/maker-checker', scope: 'admin', permission: 'access', about: 'company' } as const;

export const makerCheckerApi = {
  get: route({
    ...setting,
    method: 'GET',
    summary: 'Read whether payroll needs a second person',
    input: nothing,
    output: z.object({
      required: z.boolean(),
      /** The names of those who may approve a run of any pay group. */
      approvers: z.array(z.string()),
      /** Null where every pay group has one person to prepare a run and another to approve it. */
      whyImpossible: z.string().nullable(),
    }),
  }),
  set: route({
    ...setting,
    method: 'PUT',
    summary: 'Turn maker and checker on or off',
    input: z.object({ required: z.boolean() }),
    output: nothing,
  }),
};

const ofRun = { scope: 'admin', about: 'run' } as const;
const decision = withId.extend({ /** The one that was reviewed. */ submissionId: id });

export const runApprovalApi = {
  get: route({
    ...ofRun,
    method: 'GET',
    path: '/admin/pay-periods/:id/approval',
    permission: SEES_PAY,
    summary: 'Read how a run’s approval stands',
    input: withId,
    output: z.object({
      required: z.boolean(),
      state: oneOf(APPROVAL_STATES),
      /** The latest. */
      submissionId: id.nullable(),
      /** What has changed since it, where the state is `void`. */
      whyVoid: z.string().nullable(),
      /** The names of those who may approve this draft. */
      checkers: z.array(z.string()),
      /** Null if the caller is one of them. */
      whyNotYou: z.string().nullable(),
      /** Oldest first, without the computing. */
      history: z.array(
        z.object({ kind: oneOf(RUN_EVENTS), by: z.string(), at: instant, remark: z.string().nullable() }),
      ),
    }),
  }),
  submit: route({
    ...ofRun,
    method: 'POST',
    path: '/admin/pay-periods/:id/submit',
    permission: 'payroll',
    summary: 'Submit payroll for approval',
    input: payrollApi.post.input.extend({ remark: optional(reason) }),
    output: z.object({ submissionId: id }),
    slow: true,
  }),
  withdraw: route({
    ...ofRun,
    method: 'POST',
    path: '/admin/pay-periods/:id/withdraw',
    permission: 'payroll',
    summary: 'Withdraw submitted payroll',
    input: decision,
    output: nothing,
  }),
  approve: route({
    ...ofRun,
    method: 'POST',
    path: '/admin/pay-periods/:id/approve',
    permission: 'approve_payroll',
    summary: 'Approve payroll',
    input: decision,
    output: nothing,
  }),
  sendBack: route({
    ...ofRun,
    method: 'POST',
    path: '/admin/pay-periods/:id/send-back',
    permission: 'approve_payroll',
    summary: 'Send payroll back',
    input: decision.extend({ remark: reason }),
    output: nothing,
  }),
  underWay: route({
    method: 'GET',
    path: '/admin/run-approvals',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List submitted drafts, and posted runs with pay that waits for a checker',
    input: nothing,
    output: z.object({
      required: z.boolean(),
      runs: z.array(
        z.object({
          id,
          kind: oneOf(RUN_KINDS),
          year: z.number().nullable(),
          start: calendarDate,
          end: calendarDate,
          payGroupName: z.string(),
          state: oneOf(APPROVAL_STATES),
          /** Of a posted run, how many payslips wait. */
          payoutsToCheck: z.number(),
        }),
      ),
    }),
  }),
};

const payoutChecks = { ...ofRun, path: '/admin/pay-periods/:id/payout-checks' };
const deed = z.object({ by: z.string(), at: instant });

export const payoutCheckApi = {
  list: route({
    ...payoutChecks,
    method: 'GET',
    permission: SEES_PAY,
    summary: 'List a posted run’s pay that goes in no file until a checker confirms it',
    input: listQuery.pick({ offset: true, limit: true }).extend({ id }),
    output: pageOf(
      z.object({
        payslipId: id,
        employeeName: z.string(),
        amount: centavos,
        account: payAccount,
        /** Others who have the same account number. */
        sharedWith: z.array(z.string()),
        /** The account that a checker last saw, where that is another. */
        checkedAccount: payAccount.nullable(),
        accountChanged: deed.nullable(),
        /** It counted as paid until then. */
        markedUnpaid: deed.nullable(),
        /** It counts as paid now, so only a new copy of its file waits. */
        paid: z.boolean(),
        /** What to confirm it with. Null if the caller may not. */
        digest: z.string().nullable(),
      }),
    ).extend({
      /** Of all that the caller may confirm, on every page. */
      confirmable: z.object({ payslips: z.number(), digest: z.string() }),
    }),
  }),
  confirm: route({
    ...payoutChecks,
    method: 'POST',
    permission: 'approve_payroll',
    summary: 'Confirm pay for a bank file',
    input: withId.extend({
      /** If left out, all that the caller may confirm. */
      payslipId: id.optional(),
      digest: z.string().max(64),
    }),
    output: nothing,
  }),
  ask: route({
    ...payoutChecks,
    method: 'POST',
    path: `${payoutChecks.path}/ask`,
    permission: 'payroll',
    summary: 'Ask the checkers to confirm pay',
    input: withId,
    output: z.object({ told: z.array(z.string()) }),
  }),
};
