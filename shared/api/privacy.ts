import { z } from 'zod';
import { id, instant, oneOf, optional, reason, withId } from '@/shared/contract/fields';
import { listQuery, pageOf } from '@/shared/contract/records';
import { download, nothing, route } from '@/shared/contract/route';
import { translatable } from '@/shared/translate';

export const DELETION_STATUSES = {
  pending: 'Waiting for HR',
  erased: 'Erased',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};
export type DeletionStatus = keyof typeof DELETION_STATUSES;

export const WHAT_IS_ERASED = translatable('photos, face data, locations, devices and contact details');
export const WHAT_THE_LAW_KEEPS = translatable(
  'The law makes the company keep time and payroll records for 3 years from the last entry, and tax records for 5 years from their filing deadline. These stay, with the name, birth date, government numbers and pay account on them.',
);

const deletionRequest = z.object({
  id,
  status: oneOf(DELETION_STATUSES),
  reason: z.string().nullable(),
  askedAt: instant,
  decidedAt: instant.nullable(),
  /** Why HR declined. */
  remark: z.string().nullable(),
});

const asked = z.object({ reason: optional(reason) });

export const privacyApi = {
  publicNotice: route({
    method: 'GET',
    path: '/privacy',
    scope: 'public',
    summary: 'Read the privacy notice as a web page',
    input: z.object({ language: z.string().max(35).optional() }),
    output: download,
  }),
  notice: route({
    method: 'GET',
    path: '/profile/privacy',
    scope: 'mobile',
    summary: 'Read what the privacy notice states, and own latest deletion request',
    input: nothing,
    output: z.object({
      company: z.object({
        name: z.string().nullable(),
        address: z.string().nullable(),
        phone: z.string().nullable(),
        selfieRetentionDays: z.number(),
      }),
      request: deletionRequest.nullable(),
    }),
  }),
  download: route({
    method: 'GET',
    path: '/profile/data',
    scope: 'mobile',
    confirmedOnly: true,
    summary: 'Download own data',
    slow: true,
    input: nothing,
    output: download,
  }),
  askForDeletion: route({
    method: 'POST',
    path: '/profile/delete-request',
    scope: 'mobile',
    summary: 'Ask for own data to be deleted',
    input: asked,
    output: deletionRequest,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/profile/delete-request',
    scope: 'mobile',
    summary: 'Withdraw own deletion request',
    input: nothing,
    output: nothing,
  }),
};

export const deletionApi = {
  list: route({
    method: 'GET',
    path: '/admin/deletion-requests',
    scope: 'admin',
    permission: 'people',
    summary: 'List deletion requests',
    input: listQuery,
    output: pageOf(
      deletionRequest.extend({
        employeeId: id,
        employeeName: z.string(),
        stillEmployed: z.boolean(),
        hasEmail: z.boolean(),
      }),
    ),
  }),
  record: route({
    method: 'POST',
    path: '/admin/deletion-requests',
    scope: 'admin',
    permission: 'people',
    about: 'employee',
    summary: 'Record a deletion request made outside the app',
    input: asked.extend({ employeeId: id }),
    output: deletionRequest,
  }),
  grant: route({
    method: 'POST',
    path: '/admin/deletion-requests/:id/grant',
    scope: 'admin',
    permission: 'people',
    summary: 'Erase personal data',
    slow: true,
    input: withId,
    output: nothing,
  }),
  decline: route({
    method: 'POST',
    path: '/admin/deletion-requests/:id/decline',
    scope: 'admin',
    permission: 'people',
    summary: 'Decline deletion request',
    input: withId.extend({ remark: reason }),
    output: nothing,
  }),
};
