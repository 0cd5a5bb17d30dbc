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
  reason,
  text,
  wholeNumber,
  withId,
  words,
} from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';
import { mediaUrl } from './media';
import { CASH_REQUEST_TYPES, CASH_STAGES, EARLIER_CLAIMS, requestDetail, requestRow } from './requests';

const MOST_INSTALMENTS = 52;
export const MOST_RELEASED_AT_ONCE = 100;

const claim = z.object({
  type: oneOf(CASH_REQUEST_TYPES),
  amount: positiveAmount,
  /** How many payslips repay an advance. */
  instalments: optional(wholeNumber(1, MOST_INSTALMENTS)),
  /** The date on a reimbursement's receipt. */
  spentOn: optional(calendarDate),
  receiptNo: optional(text(40)),
  attachmentUrl: optional(mediaUrl),
});
export type CashClaim = z.output<typeof claim>;

const needsItsOwnFields: z.core.$ZodCheck<CashClaim> = across(
  ['type', 'instalments', 'spentOn'],
  ({ type, instalments, spentOn }, refuse) => {
    if (type === 'cash_advance' && !instalments)
      refuse('instalments', translatable('Choose how many payslips repay it.'));
    if (type === 'reimbursement' && !spentOn) refuse('spentOn', translatable('Choose the day on which it was spent.'));
  },
);

const cashRequestFields = claim
  .extend({
    reason,
    /** A reimbursement needs this or a photo. */
    noReceipt: z.boolean().default(false),
    /** Files one that looks like an earlier claim, which otherwise answers 409 `claimed_before`. */
    isAnotherExpense: z.boolean().default(false),
  })
  .check(
    needsItsOwnFields,
    across(['type', 'attachmentUrl', 'noReceipt'], ({ type, attachmentUrl, noReceipt }, refuse) => {
      if (type === 'reimbursement' && !attachmentUrl && !noReceipt)
        refuse('attachmentUrl', translatable('Add a photo of the receipt, or tick that there is none.'));
    }),
  );
export type CashRequestFields = z.output<typeof cashRequestFields>;

export const cashClaimQuery = claim
  .extend({ amount: queryNumber(1, positiveAmount.maxValue!), instalments: optional(queryNumber(1, MOST_INSTALMENTS)) })
  .check(needsItsOwnFields);

const preview = z.object({
  /** What filing it would answer: a message for each field at fault. */
  refusal: z.record(z.string(), words).nullable(),
  /** The payslip that would pay a reimbursement, or those that would repay an advance that is handed over today. */
  payslips: z.array(z.object({ payDate: calendarDate, amount: centavos, final: z.boolean() })),
  claimedBefore: oneOf(EARLIER_CLAIMS).nullable(),
});
export type CashPreview = z.output<typeof preview>;

const settings = z.object({
  /** 0 until the settings are first saved. */
  version: wholeNumber(0, 2_000_000_000).default(0),
  offersAdvances: z.boolean().default(false),
  /** The most that one person's advances may come to, owed and asked for together. */
  advanceLimit: optional(positiveAmount),
  mostInstalments: wholeNumber(1, MOST_INSTALMENTS).default(4),
  offersReimbursements: z.boolean().default(false),
});
export type CashRequestSettings = z.output<typeof settings>;

const advanceTerms = z.object({ advanceLimit: centavos.nullable(), mostInstalments: z.number() });

export const cashRequestSettingsApi = {
  get: route({
    method: 'GET',
    path: '/admin/cash-request-settings',
    scope: 'admin',
    permission: ['leave', ...SEES_PAY],
    about: 'company',
    summary: 'Read which cash requests are offered',
    input: nothing,
    output: settings,
  }),
  update: route({
    method: 'PUT',
    path: '/admin/cash-request-settings',
    scope: 'admin',
    permission: 'pay',
    about: 'company',
    summary: 'Change which cash requests are offered',
    input: settings,
    output: settings,
  }),
};

/** Once filed, these are read and decided as any request is. */
export const cashRequestApi = {
  terms: route({
    method: 'GET',
    path: '/cash-requests/terms',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'Read the limits on a cash advance',
    input: nothing,
    output: advanceTerms,
  }),
  preview: route({
    method: 'GET',
    path: '/cash-requests/preview',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'See which payslips a cash request would reach',
    input: cashClaimQuery,
    output: preview,
  }),
  file: route({
    method: 'POST',
    path: '/cash-requests',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'Ask for a cash advance or a reimbursement',
    input: cashRequestFields,
    output: requestRow,
  }),
  previewFor: route({
    method: 'GET',
    path: '/admin/cash-requests/preview',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'See which payslips an employee’s cash request would reach',
    input: cashClaimQuery.safeExtend({ employeeId: id }),
    output: preview,
  }),
  fileFor: route({
    method: 'POST',
    path: '/admin/cash-requests',
    scope: 'admin',
    permission: 'leave',
    about: 'employee',
    summary: 'File a cash request for an employee',
    input: cashRequestFields.safeExtend({ employeeId: id, approved: z.boolean().default(false) }),
    output: requestRow,
  }),
};

/** An approval moves no money. Whoever sets the person's pay does, by releasing the request. */
export const cashReleaseApi = {
  list: route({
    method: 'GET',
    path: '/admin/cash-requests',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'List cash advances and reimbursements',
    input: listQuery.extend({ type: oneOf(CASH_REQUEST_TYPES).optional(), stage: oneOf(CASH_STAGES).optional() }),
    output: pageOf(requestRow),
  }),
  get: route({
    method: 'GET',
    path: '/admin/cash-requests/:id',
    scope: 'admin',
    permission: SEES_PAY,
    summary: 'Read a cash advance or a reimbursement',
    input: withId,
    output: requestDetail.extend({
      deductionId: id.nullable(),
      earningId: id.nullable(),
      /** The request that it looks like, if that is in the caller's reach. */
      earlierClaimId: id.nullable(),
      /** The caller sets this person's pay, and doesn't only read it. */
      changeable: z.boolean(),
    }),
  }),
  release: route({
    method: 'POST',
    path: '/admin/cash-releases',
    scope: 'admin',
    permission: 'pay',
    summary: 'Release cash request',
    input: z.object({
      ids: z.array(id).min(1).max(MOST_RELEASED_AT_ONCE),
      /** The day on which they got the money outside payroll. An advance needs one. Without it, a payslip pays. */
      handedOverOn: optional(calendarDate),
    }),
    output: nothing,
  }),
  recall: route({
    method: 'DELETE',
    path: '/admin/cash-releases/:id',
    scope: 'admin',
    permission: 'pay',
    summary: 'Take back a cash request’s release',
    input: withId,
    output: nothing,
  }),
  cancel: route({
    method: 'POST',
    path: '/admin/cash-requests/:id/cancellation',
    scope: 'admin',
    permission: 'pay',
    summary: 'Cancel an approved cash request',
    input: withId.extend({ remark: reason }),
    output: nothing,
  }),
};
